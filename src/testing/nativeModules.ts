// Stands in for the native halves of libraries. Everything above them is the real app.
import { configure } from '@testing-library/react-native';
import axios from 'axios';
import { setUpTests } from 'react-native-reanimated';

setUpTests();
configure({ asyncUtilTimeout: 45_000 });
axios.defaults.adapter = 'http';
axios.defaults.proxy = false;
// For each element, React takes a stack trace, which jest makes 100 deep, and reads a clock whose mock keeps every call.
Error.stackTraceLimit = 10;
performance.now = Date.now;

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo-crypto', () => ({
  getRandomValues: (bytes: Uint8Array) => jest.requireActual('node:crypto').randomFillSync(bytes),
  CryptoDigestAlgorithm: { SHA1: 'sha1' },
  digestStringAsync: async (algorithm, text) => jest.requireActual('node:crypto').hash(algorithm, text),
}));
jest.mock('expo-font', () => ({
  ...jest.requireActual('expo-font'),
  useFonts: () => [true, null],
  isLoaded: () => true,
}));

jest.mock('react-native-keychain', () => {
  const entries = new Map();
  return {
    ACCESSIBLE: { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'afterFirstUnlock' },
    getGenericPassword: async ({ service }) => entries.get(service) ?? false,
    setGenericPassword: async (username, password, { service }) => entries.set(service, { username, password }),
    resetGenericPassword: async ({ service }) => entries.delete(service),
  };
});
jest.requireActual('react-native').NativeModules.RNKeychainManager = {};

jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));
jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');

jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 72 }),
}));

jest.mock('expo-notifications', () => jest.requireActual('./systemNotifications'));
jest.mock('expo-task-manager', () => jest.requireActual('./backgroundTasks'));
jest.mock('expo-background-task', () => jest.requireActual('./backgroundTasks'));
beforeEach(() => jest.requireActual('./systemNotifications').notificationCentre.reset());

jest.mock('expo-localization', () => jest.requireActual('./phoneSystem'));
jest.mock('expo-device', () => ({ ...jest.requireActual('expo-device'), ...jest.requireActual('./phoneSystem') }));
beforeEach(() => jest.requireActual('./phoneSystem').phoneSystem.reset());
