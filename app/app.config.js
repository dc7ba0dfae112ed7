const { ios: texts } = require('./locales/en.json');
const firebase = require('./plugins/firebaseFiles');

const NAVY = '#0f172a';
const appId = process.env.APP_ID ?? 'br.taxdocs.app';

// Firebase's Swift packages refuse static linking, so it comes through CocoaPods.
const crashlyticsPlugins = [
  ['@react-native-firebase/app', { ios: { disableSPM: true } }],
  '@react-native-firebase/crashlytics',
  [
    'expo-build-properties',
    { ios: { useFrameworks: 'static', forceStaticLinking: ['RNFBApp', 'RNFBCrashlytics'] } },
  ],
];

module.exports = {
  name: 'Tax Document Manager',
  slug: 'taxdocs',
  scheme: 'taxdocs',
  version: '1.0.0',
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  locales: { en: './locales/en.json', pt: './locales/pt.json' },
  ios: {
    bundleIdentifier: appId,
    supportsTablet: true,
    googleServicesFile: firebase?.ios,
    infoPlist: {
      CFBundleAllowMixedLocalizations: true,
      NSLocalNetworkUsageDescription: texts.NSLocalNetworkUsageDescription,
    },
  },
  android: {
    package: appId,
    googleServicesFile: firebase?.android,
    // A restored copy would hold a company's documents, and send its old queue again.
    allowBackup: false,
    // Asked for by Expo's template and by libraries. The system's pickers need none of them.
    blockedPermissions: [
      'DOWNLOAD_WITHOUT_NOTIFICATION',
      'READ_EXTERNAL_STORAGE',
      'SYSTEM_ALERT_WINDOW',
      'WRITE_EXTERNAL_STORAGE',
    ].map(name => `android.permission.${name}`),
    adaptiveIcon: {
      foregroundImage: './assets/mark.png',
      monochromeImage: './assets/mark.png',
      backgroundColor: NAVY,
    },
  },
  web: { output: 'single', favicon: './assets/favicon.png' },
  extra: { crashReports: Boolean(firebase), eas: { projectId: process.env.EAS_PROJECT_ID } },
  plugins: [
    [
      'expo-camera',
      {
        cameraPermission: texts.NSCameraUsageDescription,
        microphonePermission: false,
        recordAudioAndroid: false,
      },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission: texts.NSCameraUsageDescription,
        photosPermission: texts.NSPhotoLibraryUsageDescription,
        microphonePermission: false,
      },
    ],
    [
      'expo-audio',
      { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-splash-screen', { image: './assets/mark.png', imageWidth: 240, backgroundColor: NAVY }],
    'expo-localization',
    './plugins/withStorageSize',
    ...(firebase ? crashlyticsPlugins : []),
  ],
};
