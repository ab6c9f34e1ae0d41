import Constants from 'expo-constants';

/** What app.config.ts fixes when a phone build is made. */
export interface BuildSettings {
  apiUrl: string;
  /** Without a key, Google's map crashes an Android app. iOS needs none. */
  hasMapsKey: boolean;
  /** Without its files, Firebase is not linked and must not be imported. */
  hasFirebase: boolean;
}

export const buildSettings = Constants.expoConfig?.extra as BuildSettings;
