const { ios: texts } = require('./locales/en.json');
const firebase = require('./plugins/firebaseFiles');

const NAVY = '#0f172a';
const appId = process.env.APP_ID ?? 'br.taxdocs.app';

// Firebase's Swift packages refuse static linking, so it comes through CocoaPods.
const crashlyticsPlugins = [
  ['@react-native-firebase/app', { ios: { disableSPM: true } }],
  '@react-native-firebase/crashlytics',
];
const crashlyticsLinking = {
  useFrameworks: 'static',
  forceStaticLinking: ['RNFBApp', 'RNFBCrashlytics'],
};

// Messengers send an XML or a ZIP under any of these, and often as plain bytes.
const FILE_TYPES = [
  'application/pdf',
  'application/xml',
  'text/xml',
  'application/zip',
  'application/x-zip-compressed',
  'message/rfc822',
  'application/octet-stream',
  'image/*',
];
const FILE_UTIS = [
  'com.adobe.pdf',
  'public.xml',
  'public.zip-archive',
  'com.apple.mail.email',
  'public.email-message',
  'public.image',
];
const MOST_SHARED = 200;

const sharingIn = {
  ios: {
    enabled: true,
    appGroupId: `group.${appId}`,
    activationRule: {
      supportsText: true,
      supportsWebUrlWithMaxCount: 1,
      supportsImageWithMaxCount: MOST_SHARED,
      supportsFileWithMaxCount: MOST_SHARED,
    },
  },
  android: {
    enabled: true,
    singleShareMimeTypes: [...FILE_TYPES, 'text/plain'],
    multipleShareMimeTypes: FILE_TYPES,
  },
};

module.exports = {
  name: 'Tax Document Manager',
  slug: 'taxdocs',
  scheme: 'taxdocs',
  version: '2.0.0',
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
      // "Open with" hands over a copy, which the app may erase.
      LSSupportsOpeningDocumentsInPlace: false,
      CFBundleDocumentTypes: [
        {
          CFBundleTypeName: 'Tax document',
          CFBundleTypeRole: 'Viewer',
          LSHandlerRank: 'Alternate',
          LSItemContentTypes: FILE_UTIS,
        },
      ],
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
    intentFilters: [
      {
        action: 'VIEW',
        category: ['DEFAULT'],
        data: FILE_TYPES.map(mimeType => ({ scheme: 'content', mimeType })),
      },
    ],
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
    ['expo-sharing', sharingIn],
    'expo-background-task',
    // A build with the current Xcode ends at launch without the scene life cycle.
    [
      'expo-build-properties',
      { ios: { enableSceneSupport: true, ...(firebase && crashlyticsLinking) } },
    ],
    './plugins/withScannerConfigChanges',
    './plugins/withStorageSize',
    ...(firebase ? crashlyticsPlugins : []),
  ],
};
