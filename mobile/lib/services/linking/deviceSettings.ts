import { openSettings } from 'expo-linking';

/** Opens this app's page in the device's settings. Null where none can. */
export const openDeviceSettings: (() => Promise<void>) | null = openSettings;
