import type { Fix } from '@psf/core';

import type {
  LocationAccess,
  Reading,
  WatchLocation,
} from '@/lib/services/location/types';
import { Observable } from '@/lib/storage/observable';

import {
  type FixCriteria,
  type FixSelection,
  applyReading,
  holdOrSeek,
  renewFix,
  toFix,
} from './fixSelection';
import { type InitialDraft, wasSavedWith } from './initialDraft';

/** How long to wait for a fix within the limit before offering a poor one. */
const FIX_WAIT_MS = 30_000;

export interface GpsState extends FixSelection {
  /** Null until the device has answered. */
  access: LocationAccess | null;
  /** The wait for a fix within the limit has run out. */
  isWaitOver: boolean;
  isLowAccuracyAccepted: boolean;
}

interface GpsTrackerOptions {
  initial: InitialDraft;
  watchLocation: WatchLocation;
  /** The accuracy that the rules ask for, which depends on the outcome. */
  getLimitM(): number;
  onFixChange(oldFix: Fix | null): void;
}

export type GpsTracker = ReturnType<typeof createGpsTracker>;

/** Selects the form's fix from the device's readings, and times the wait. */
export function createGpsTracker(options: GpsTrackerOptions) {
  const { initial, watchLocation, getLimitM, onFixChange } = options;
  const { fix: storedFix, basis } = initial.draft;
  const door = ['manual', 'point'].includes(basis.pinSource) ? basis : null;
  const state = new Observable<GpsState>({
    fix: storedFix,
    latest: null,
    mode: holdOrSeek(storedFix),
    access: null,
    isWaitOver: storedFix !== null,
    isLowAccuracyAccepted: wasSavedWith(initial, 'lowAccuracy'),
  });
  let stopWatching: (() => void) | undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function update(change: Partial<GpsState>) {
    const oldFix = state.get().fix;
    state.patch(change);
    if (state.get().fix !== oldFix) onFixChange(oldFix);
  }

  function getCriteria(): FixCriteria {
    const { fix, isLowAccuracyAccepted } = state.get();
    // Once a poor fix is accepted, no better one is looked for.
    const acceptedM = isLowAccuracyAccepted && fix ? fix.accuracyM : 0;
    return { limitM: Math.max(getLimitM(), acceptedM), door };
  }

  function restartWait() {
    clearTimeout(timer);
    timer = setTimeout(
      () => update({ mode: holdOrSeek(state.get().fix), isWaitOver: true }),
      FIX_WAIT_MS
    );
  }

  function handleAccess(access: LocationAccess) {
    const gps = state.get();
    if (access === gps.access) return;
    // Turning on precise location improves a new fix, but not a stored one.
    const isNowPrecise = gps.access === 'approximate' && access === 'granted';
    const mode = isNowPrecise && gps.fix !== storedFix ? 'seeking' : gps.mode;
    // Time at a permission prompt or in settings does not count as waiting.
    const isSearching = mode !== 'held';
    if (isSearching) restartWait();
    update({ access, mode, isWaitOver: gps.isWaitOver && !isSearching });
  }

  function handleReading(reading: Reading) {
    const gps = state.get();
    const latest = toFix(reading, Date.now());
    if (!latest) return;
    // A first fix that comes after the wait gets a new wait in which to improve.
    if (!gps.fix && gps.isWaitOver) restartWait();
    update(applyReading(gps, latest, getCriteria()));
  }

  function watch(shouldAsk: boolean) {
    stopWatching?.();
    stopWatching = watchLocation({
      shouldAsk,
      onAccess: handleAccess,
      onReading: handleReading,
    });
  }

  return {
    state,
    /** Starts watching, or starts again after the permission has changed. */
    start() {
      restartWait();
      // An edit needs a position only for new photos, so it never asks for one.
      watch(initial.mode !== 'edit');
    },
    stop() {
      clearTimeout(timer);
      stopWatching?.();
    },
    /** The old fix stays until there is a new one. */
    refresh() {
      restartWait();
      update({
        mode: 'refreshing',
        isWaitOver: false,
        isLowAccuracyAccepted: false,
      });
      watch(true);
    },
    renewForPhoto() {
      restartWait();
      update(renewFix(state.get(), getCriteria(), Date.now()));
    },
    hold: (fix: Fix) => update({ fix, mode: 'held' }),
    acceptLowAccuracy: () => update({ isLowAccuracyAccepted: true }),
  };
}
