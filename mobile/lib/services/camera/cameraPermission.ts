import { AppState } from 'react-native';

import { Camera } from 'expo-camera';

/** Asks for the camera unless it is already allowed. */
export async function requestCamera(): Promise<boolean> {
  if ((await Camera.getCameraPermissionsAsync()).granted) return true;
  return (await Camera.requestCameraPermissionsAsync()).granted;
}

// On Android an expired "Only this time" and a dismissed prompt also read as
// denied. Only asking tells them from a block, for which it shows nothing.
async function isCameraDenied(shouldAsk: boolean) {
  const { status } = await Camera.getCameraPermissionsAsync();
  if (status !== 'denied') return false;
  return !(shouldAsk && (await requestCamera()));
}

/** Reports a denial now, and on each return from the device's settings. */
export function watchCameraDenial(listener: (isDenied: boolean) => void) {
  const firstReport = isCameraDenied(true).then(listener);
  // The system's prompt also counts as leaving the app, so a return never asks.
  const foreground = AppState.addEventListener('change', (state) => {
    if (state !== 'active') return;
    void firstReport.then(() => isCameraDenied(false)).then(listener);
  });
  return () => foreground.remove();
}
