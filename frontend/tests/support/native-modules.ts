/* eslint-disable @typescript-eslint/no-require-imports -- mock factories run before imports */
// Stand-ins for the native modules that several tests need. A test mocks any other itself.
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () => require('@react-native-community/netinfo/jest/netinfo-mock'));
jest.mock('expo-crypto', () => ({
  ...jest.requireActual('expo-crypto'),
  randomUUID: () => require('node:crypto').randomUUID(),
}));
jest.mock('expo-secure-store', () => {
  const keychain = new Map<string, string>();
  return {
    getItemAsync: jest.fn(async (key: string) => keychain.get(key) ?? null),
    setItemAsync: jest.fn(async (key: string, value: string) => void keychain.set(key, value)),
    deleteItemAsync: jest.fn(async (key: string) => void keychain.delete(key)),
  };
});
jest.mock('expo-notifications', () => require('./notification-centre').expoNotifications);
jest.mock(
  '../../../node_modules/expo-file-system/src/ExpoFileSystem',
  () => require('./device-files').nativeFileSystem,
);
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-camera', () => {
  const granted = async () => ({ granted: true, canAskAgain: true });
  return {
    CameraView: (props: object) => require('react').createElement('View', { testID: 'camera', ...props }),
    Camera: { requestCameraPermissionsAsync: jest.fn(granted), getCameraPermissionsAsync: jest.fn(granted) },
  };
});
jest.mock('expo-audio', () => ({
  setAudioModeAsync: jest.fn(async () => undefined),
  createAudioPlayer: jest.fn(() => ({ currentTime: 0, seekTo: jest.fn(), play: jest.fn() })),
}));
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleDatePicker', () => ({}));
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleTimePicker', () => ({}));
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleMaterialDatePicker', () => ({}));
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleMaterialTimePicker', () => ({}));
jest.mock('../../../node_modules/expo/src/environment/ExpoGo', () => ({
  isRunningInExpoGo: jest.fn(() => false),
  getExpoGoProjectConfig: () => null,
}));
