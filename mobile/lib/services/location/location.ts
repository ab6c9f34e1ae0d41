import { AppState } from 'react-native';

import * as Location from 'expo-location';

import { createFreshnessCheck } from './locationFreshness';
import type { LocationAccess, LocationWatcher, WatchLocation } from './types';

const WATCH_OPTIONS: Location.LocationOptions = {
  accuracy: Location.Accuracy.Highest,
  // Otherwise Android says nothing more until the phone has moved 25 m.
  distanceInterval: 0,
  timeInterval: 1000,
  // Declining Android's offer of network location would end the watch.
  mayShowUserSettingsDialog: false,
};

async function readAccess(shouldAsk: boolean): Promise<LocationAccess> {
  // First, because with location off iOS also reports the permission as denied.
  if (!(await Location.hasServicesEnabledAsync())) return 'off';

  let permission = await Location.getForegroundPermissionsAsync();
  // Not `canAskAgain`, which Android also turns off after a dismissed prompt.
  // Where the permission really is blocked, asking shows nothing.
  if (shouldAsk && !permission.granted) {
    permission = await Location.requestForegroundPermissionsAsync();
  }
  if (!permission.granted) return 'denied';
  const isApproximate =
    permission.ios?.accuracy === 'reduced' ||
    permission.android?.accuracy === 'coarse';
  return isApproximate ? 'approximate' : 'granted';
}

function watchOnce({ shouldAsk, onAccess, onReading }: LocationWatcher) {
  let isStopped = false;
  let isAsking = shouldAsk;

  async function reportAccess(mayAsk: boolean) {
    const access = await readAccess(mayAsk).finally(() => (isAsking = false));
    if (!isStopped) onAccess(access);
    return access;
  }

  async function subscribe(access: LocationAccess) {
    if (isStopped || access === 'denied' || access === 'off') return null;

    const isFresh = createFreshnessCheck(Date.now());
    return Location.watchPositionAsync(
      WATCH_OPTIONS,
      ({ coords, timestamp, mocked }) => {
        if (isStopped || !isFresh(timestamp, Date.now())) return;
        onReading({
          lat: coords.latitude,
          lon: coords.longitude,
          accuracyM: coords.accuracy,
          isMocked: mocked === true,
        });
      },
      () => void reportAccess(false)
    );
  }

  // A watch that fails is one that never reports: the form offers Retry.
  const subscription = reportAccess(shouldAsk)
    .then(subscribe)
    .catch(() => null);
  return {
    isAsking: () => isAsking,
    stop() {
      isStopped = true;
      void subscription.then((active) => active?.remove());
    },
  };
}

export const watchLocation: WatchLocation = (watcher) => {
  let watch = watchOnce(watcher);
  // Access may have changed in the device's settings. The system's prompt also
  // counts as leaving the app, and its answer can come after the return.
  const foreground = AppState.addEventListener('change', (state) => {
    if (state !== 'active' || watch.isAsking()) return;
    watch.stop();
    watch = watchOnce({ ...watcher, shouldAsk: false });
  });
  return () => {
    foreground.remove();
    watch.stop();
  };
};
