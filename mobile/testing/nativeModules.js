/* global jest */
// Stand-ins for native code, the library's own wherever it ships one.
jest.mock('react-native-worklets', () =>
  require('react-native-worklets/src/mock')
);
jest.mock('react-native-reanimated', () => ({
  ...require('react-native-reanimated/mock'),
  useReducedMotion: () => false,
}));
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest')
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default
);
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock')
);
jest.mock('@gorhom/bottom-sheet', () => require('./bottomSheet'));
jest.mock('react-native-maps', () => {
  const { View } = require('react-native');
  return { __esModule: true, default: View };
});
jest.mock('expo-constants', () => ({
  __esModule: true,
  ...jest.requireActual('expo-constants'),
  default: {
    expoConfig: {
      version: '1.0.0',
      extra: {
        apiUrl: 'http://127.0.0.1:4000/api',
        hasMapsKey: { android: true, ios: true },
        hasFirebase: false,
      },
    },
  },
}));
jest.mock('expo-crypto', () => {
  const { webcrypto } = require('node:crypto');
  return {
    ...jest.requireActual('expo-crypto'),
    randomUUID: () => webcrypto.randomUUID(),
    getRandomValues: (array) => webcrypto.getRandomValues(array),
    digest: (algorithm, bytes) => webcrypto.subtle.digest(algorithm, bytes),
  };
});
jest.mock('expo-secure-store', () => {
  const secrets = new Map();
  const checked = (key) => {
    if (!/^[\w.-]+$/.test(key)) throw new Error(`Invalid secret key: ${key}`);
    return key;
  };
  return {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'afterFirstUnlockThisDeviceOnly',
    getItemAsync: jest.fn(async (key) => secrets.get(checked(key)) ?? null),
    setItemAsync: jest.fn(async (key, value) => {
      secrets.set(checked(key), value);
    }),
    deleteItemAsync: jest.fn(async (key) => {
      secrets.delete(checked(key));
    }),
  };
});
jest.mock('expo-network', () => ({
  ...jest.requireActual('expo-network'),
  addNetworkStateListener: jest.fn(() => ({ remove() {} })),
  getNetworkStateAsync: jest.fn(async () => ({
    type: 'WIFI',
    isConnected: true,
    isInternetReachable: true,
  })),
}));
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: require('react-native').View,
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

// Its pause on iOS would make a test depend on how fast the last dialog closed.
jest.mock('@/components/ui/Overlay', () => ({
  Overlay: require('react-native').Modal,
}));
