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

/** The calendar day at each door, which turns over while a screen stays open. */
export const useTodayAtEach = (zones: readonly ZoneOffsets[]) =>
  useSyncExternalStore(subscribe, () =>
    zones.map((zone) => stampInZone(Date.now(), zone).slice(0, 10)).join()
  ).split(',');

export const useToday = (zone: ZoneOffsets) => useTodayAtEach([zone]).join();

/** The start of the present minute, in epoch milliseconds. */
export const useMinute = () =>
  useSyncExternalStore(
    subscribe,
    () => Math.floor(Date.now() / MINUTE) * MINUTE
  );
