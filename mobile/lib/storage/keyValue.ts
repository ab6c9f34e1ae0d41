import AsyncStorage from '@react-native-async-storage/async-storage';

import type { KeyValueStore } from '@/lib/services/types';

export const keyValue: KeyValueStore = {
  get: (key) => AsyncStorage.getItem(key),
  set: (key, value) => AsyncStorage.setItem(key, value),
  remove: (key) => AsyncStorage.removeItem(key),
  keys: () => AsyncStorage.getAllKeys(),
  // Not `multiGet`, which on iOS can report a failed read as a missing value.
  getMany: (keys) => Promise.all(keys.map((key) => AsyncStorage.getItem(key))),
};
