export function BidsScreen() {
  return null;
}
