// Imported by its own path, which leaves the package's other shapes out of the bundle.
declare module 'react-native-progress/Bar' {
  export { Bar as default } from 'react-native-progress';
}
