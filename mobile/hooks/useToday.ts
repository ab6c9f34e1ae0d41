import { useSyncExternalStore } from 'react';

import { AppState } from 'react-native';

import { type ZoneOffsets, stampInZone } from '@psf/core';

const MINUTE = 60_000;

function subscribe(listener: () => void) {
  const timer = setInterval(listener, MINUTE);
  const foreground = AppState.addEventListener('change', listener);
  return () => {
    clearInterval(timer);
    foreground.remove();
  };
}

/** The calendar day at a door, which turns over while a screen stays open. */
export const useToday = (zone: ZoneOffsets) =>
  useSyncExternalStore(subscribe, () =>
    stampInZone(Date.now(), zone).slice(0, 10)
  );
