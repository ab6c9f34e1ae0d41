import { Platform } from 'react-native';

import Constants from 'expo-constants';

/** What app.config.ts fixes when a phone build is made. */
export interface BuildExtra {
  apiUrl: string;
  /** Without its files, Firebase is not linked and must not be imported. */
  hasFirebase: boolean;
  /** Without a key, showing Google's map crashes the app. */
  hasMapsKey: Partial<Record<typeof Platform.OS, boolean>>;
}

const extra = Constants.expoConfig?.extra as BuildExtra;

export const buildSettings = {
  ...extra,
  hasMapsKey: extra.hasMapsKey[Platform.OS] ?? false,
};
