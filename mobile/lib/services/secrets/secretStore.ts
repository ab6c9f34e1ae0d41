import * as SecureStore from 'expo-secure-store';

import type { SecretStore } from '@/lib/services/types';

// Readable by an upload that outlasts the screen lock, and never carried to
// another phone by a backup.
const OPTIONS = {
  keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
};

/** Keys may hold only letters, digits, `.`, `-` and `_`. */
export const secretStore: SecretStore = {
  get: (key) => SecureStore.getItemAsync(key, OPTIONS),
  set: (key, value) => SecureStore.setItemAsync(key, value, OPTIONS),
  remove: (key) => SecureStore.deleteItemAsync(key, OPTIONS),
};
