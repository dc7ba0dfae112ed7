module.exports = {
  name: 'Tax Document Manager',
  slug: 'taxdocs',
  scheme: 'taxdocs',
  version: '1.0.0',
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  ios: { bundleIdentifier: 'br.taxdocs.app', supportsTablet: true },
  android: { package: 'br.taxdocs.app' },
  web: { output: 'single' },
  plugins: [
    ['expo-camera', { microphonePermission: false, recordAudioAndroid: false }],
    ['expo-image-picker', { microphonePermission: false }],
    'expo-secure-store',
    'expo-localization',
    './plugins/withStorageSize',
  ],
};
