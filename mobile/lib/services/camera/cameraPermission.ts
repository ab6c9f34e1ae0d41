import { AppState } from 'react-native';

import { Camera, type PermissionResponse } from 'expo-camera';

/** Asks for the camera unless it is already allowed. */
export async function requestCamera(): Promise<boolean> {
  if ((await Camera.getCameraPermissionsAsync()).granted) return true;
  return (await Camera.requestCameraPermissionsAsync()).granted;
}

/** Reports the permission now, and on each return from the device's settings. */
export function watchCameraPermission(
  listener: (permission: PermissionResponse) => void
) {
  const check = () => void Camera.getCameraPermissionsAsync().then(listener);
  check();
  const foreground = AppState.addEventListener('change', (state) => {
    if (state === 'active') check();
  });
  return () => foreground.remove();
}
