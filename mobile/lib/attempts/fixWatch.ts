import type { Fix } from '@psf/core';

import type {
  LocationAccess,
  WatchLocation,
} from '@/lib/services/location/types';

import {
  type Aim,
  FIX_WAIT_MS,
  type Tracker,
  refresh,
  renew,
  startTracker,
  stopWaiting,
  takeReading,
  toFix,
} from './fixTracker';

export interface Gps extends Tracker {
  /** Null until the device has answered. */
  access: LocationAccess | null;
  /** The wait for a fix within the limit has run out. */
  isWaitOver: boolean;
}

interface FixWatchOptions {
  fix: Fix | null;
  watchLocation: WatchLocation;
  aim(): Aim;
  onChange(): void;
}

/** Feeds the tracker from the device, and keeps the time that the device won't. */
export function createFixWatch(options: FixWatchOptions) {
  const { fix, watchLocation, aim, onChange } = options;
  let gps: Gps = { ...startTracker(fix), access: null, isWaitOver: !!fix };
  let stopWatch: (() => void) | undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function update(change: Partial<Gps>) {
    gps = { ...gps, ...change };
    onChange();
  }

  function wait() {
    clearTimeout(timer);
    timer = setTimeout(
      () => update({ ...stopWaiting(gps), isWaitOver: true }),
      FIX_WAIT_MS
    );
  }

  function handleAccess(access: LocationAccess) {
    if (access === gps.access) return;
    // Precise location is turned on to better this sitting's fix.
    const isSharper = gps.access === 'approximate' && access === 'granted';
    const mode = isSharper && gps.fix !== fix ? 'seeking' : gps.mode;
    // Time at a permission prompt or in settings was not spent on the search.
    const isSearchNew = mode !== 'held';
    if (isSearchNew) wait();
    update({ access, mode, isWaitOver: gps.isWaitOver && !isSearchNew });
  }

  function watch(shouldAsk: boolean) {
    stopWatch?.();
    stopWatch = watchLocation({
      shouldAsk,
      onAccess: handleAccess,
      onReading(reading) {
        const live = toFix(reading, Date.now());
        if (!live) return;
        // A first fix that comes late gets its own time to improve.
        if (!gps.fix && gps.isWaitOver) wait();
        update(takeReading(gps, live, aim()));
      },
    });
  }

  return {
    current: () => gps,
    /** Starts, or starts again after the server has seen to the permission. */
    start(shouldAsk: boolean) {
      wait();
      watch(shouldAsk);
    },
    stop() {
      clearTimeout(timer);
      stopWatch?.();
    },
    refresh() {
      wait();
      update({ ...refresh(gps), isWaitOver: false });
      watch(true);
    },
    renew() {
      wait();
      update(renew(gps, aim(), Date.now()));
    },
    hold: (chosen: Fix) => update({ fix: chosen, mode: 'held' }),
  };
}
