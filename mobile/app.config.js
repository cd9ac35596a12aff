module.exports = {
  name: 'Crop Price',
  slug: 'cropprice',
  scheme: 'cropprice',
  version: require('./package.json').version,
  platforms: ['ios', 'android', 'web'],
  icon: './assets/icon.png',
  userInterfaceStyle: 'light',
  ios: { bundleIdentifier: 'org.cropprice.app', supportsTablet: true },
  android: { package: 'org.cropprice.app', allowBackup: false },
  web: { output: 'single', favicon: './assets/icon.png', lang: 'fr' },
  updates: { enabled: false },
  plugins: [
    'expo-secure-store',
    'expo-background-task',
    'expo-notifications',
    ['expo-localization', { supportedLocales: ['fr', 'en'] }],
    [
      'expo-splash-screen',
      { image: './assets/icon.png', imageWidth: 120, backgroundColor: '#21202B' },
    ],
  ],
  // The web app needs none: it talks to the server that served it.
  extra: { serverUrl: process.env.SERVER_URL },
};
