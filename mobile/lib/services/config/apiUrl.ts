import { buildSettings } from './buildSettings';

// The app config refuses this too, but only for a build made by an EAS profile.
if (!__DEV__ && !buildSettings.apiUrl.startsWith('https://')) {
  throw new Error('A release build needs an https:// address in PSF_API_URL.');
}

export const apiUrl: string = buildSettings.apiUrl;
