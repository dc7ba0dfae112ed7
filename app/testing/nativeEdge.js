// Stand-ins for the native modules that every screen needs. A test fakes the others itself.
import 'react-native-gesture-handler/jestSetup';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo-crypto', () => {
  const { randomFillSync, randomUUID } = require('node:crypto');
  return { getRandomValues: randomFillSync, randomUUID };
});
jest.mock('expo-audio', () => ({
  setAudioModeAsync: jest.fn(async () => {}),
  createAudioPlayer: jest.fn(() => ({ seekTo: jest.fn(async () => {}), play: jest.fn() })),
}));
jest.mock('expo-sharing/build/SharingNativeModule', () => ({ getSharedPayloads: () => [] }));
jest.mock('react-native-blob-util/utils/nativeModule', () => {
  const native = {
    getConstants: () => ({}),
    excludeFromBackupKey: jest.fn(async () => {}),
    fetchBlob: jest.fn(),
    fetchBlobForm: jest.fn(),
    copyToMediaStore: jest.fn(async () => 'content://'),
  };
  return { getNativeModule: () => native, requireNativeModule: () => native };
});
