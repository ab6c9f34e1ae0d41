import {
  CLOCK_TOLERANCE_MS,
  type Fix,
  type Position,
  isSameTime,
  stampInZone,
} from '@psf/core';

import type {
  LocationAccess,
  Reading,
  WatchLocation,
} from '@/lib/services/location/types';
import { Observable, keepIfSame } from '@/lib/storage/observable';

import { type InitialDraft, wasSavedWith } from './initialDraft';
import {
  improveLastFix,
  isPlaceholder,
  toFix,
  withChosen,
  withLateFix,
  withoutPhoto,
} from './positions';

/** How long to wait for a fix within the limit before offering a poor one. */
const FIX_WAIT_MS = 30_000;

export interface GpsState {
  positions: Position[];
  /** The latest reading, which may be somewhere else by now. */
  latest: Fix | null;
  /**
   * What the next reading does.
   * - `seeking`, `refreshing`: it becomes a position.
   * - `improving`: it replaces that position's fix, if that misses the limit.
   * - `held`: nothing.
   */
  mode: 'seeking' | 'refreshing' | 'improving' | 'held';
  /** Null until the device has answered. */
  access: LocationAccess | null;
  /** The wait for a fix within the limit has run out. */
  isWaitOver: boolean;
  isLowAccuracyAccepted: boolean;
}

interface GpsTrackerOptions {
  initial: InitialDraft;
  watchLocation: WatchLocation;
  /** The backend's time when the phone last heard from it, in milliseconds. */
  getLastContact(): number | null;
  /** The accuracy that the rules ask for, which depends on the outcome. */
  getLimitM(): number;
  randomId(): string;
  onPositionsChange(): void;
}

export type GpsTracker = ReturnType<typeof createGpsTracker>;

const hasAnyFix = (positions: Position[]) => positions.some(({ fix }) => fix);

/** Records the form's positions from the device's readings, and times the wait. */
export function createGpsTracker(options: GpsTrackerOptions) {
  const { initial, watchLocation, getLastContact, getLimitM } = options;
  const { positions: stored, exceptions, basis } = initial.draft;
  const isSettled = initial.mode === 'edit' || hasAnyFix(stored);
  const hasWaited =
    isSettled || exceptions.some(({ kind }) => kind === 'noGps');
  const state = new Observable<GpsState>({
    positions: stored,
    latest: null,
    mode: isSettled ? 'held' : 'seeking',
    access: null,
    isWaitOver: hasWaited,
    isLowAccuracyAccepted: wasSavedWith(initial, 'lowAccuracy'),
  });
  let stopWatching: (() => void) | undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function update(change: Partial<GpsState>) {
    const before = state.get().positions;
    state.patch(change);
    if (keepIfSame(before, state.get().positions) !== before) {
      options.onPositionsChange();
    }
  }

  const isClockBehind = (moment = Date.now()) =>
    (getLastContact() ?? 0) - moment > CLOCK_TOLERANCE_MS;

  /** Where the phone is at this moment, or indoors where it was last seen. */
  function livePosition(): Position {
    const at = stampInZone(Date.now(), basis.zoneOffsets);
    const { latest } = state.get();
    const fix = latest && isSameTime(latest.at, at) ? latest : null;
    return {
      id: options.randomId(),
      at,
      fix,
      photoId: null,
      isChosen: false,
      isClockBehind:
        isClockBehind() || isClockBehind(Date.parse(fix?.at ?? at)),
    };
  }

  function startWait() {
    clearTimeout(timer);
    timer = setTimeout(() => {
      // Even a poor fix is now held, so that one from the road cannot replace it.
      const mode = hasAnyFix(state.get().positions) ? 'held' : state.get().mode;
      update({ mode, isWaitOver: true });
    }, FIX_WAIT_MS);
  }

  function handleAccess(access: LocationAccess) {
    const gps = state.get();
    const isNewlyGranted =
      access === 'granted' && gps.access !== null && gps.access !== access;
    // Turning on precise location improves a new fix, but not a stored one.
    const isNowPrecise = gps.access === 'approximate' && !isSettled;
    const mode = isNewlyGranted && isNowPrecise ? 'refreshing' : gps.mode;
    // Time at a permission prompt or in settings does not count as waiting.
    const isWaitAnew = isNewlyGranted || (!gps.access && !hasWaited);
    if (!isWaitAnew || mode === 'held') return update({ access });
    startWait();
    update({ access, mode, isWaitOver: false });
  }

  function handleReading(reading: Reading) {
    const { mode, isWaitOver } = state.get();
    const latest = toFix(reading, stampInZone(Date.now(), basis.zoneOffsets));
    if (!latest) return;
    // A stored position is left alone: the phone may have moved while it was shut.
    const positions = state.get().positions.flatMap((position) => {
      if (stored.some(({ id }) => id === position.id)) return position;
      const placed = withLateFix(position, latest);
      return placed.fix && isPlaceholder(position) ? [] : placed;
    });
    if (mode === 'held') return update({ latest, positions });
    if (mode === 'improving') {
      const improved = improveLastFix(positions, latest, getLimitM());
      return update({ latest, positions: improved });
    }

    // A first fix that comes late gets time to improve, but Save does not wait.
    if (isWaitOver) startWait();
    const added = { ...livePosition(), fix: latest };
    const keepsChoice =
      mode === 'seeking' && positions.some((it) => it.isChosen);
    update({
      latest,
      mode: 'improving',
      positions: keepsChoice
        ? [...positions, added]
        : withChosen(positions, [added]),
    });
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
    isClockBehind,
    livePosition,
    /** Starts watching, or starts again after the permission has changed. */
    start() {
      if (!state.get().isWaitOver) startWait();
      // An edit needs a position only for new photos, so it never asks for one.
      watch(initial.mode !== 'edit');
    },
    stop() {
      clearTimeout(timer);
      stopWatching?.();
    },
    /** Takes another position. The earlier ones are kept. */
    refresh() {
      startWait();
      update({
        mode: 'refreshing',
        isWaitOver: false,
        isLowAccuracyAccepted: false,
      });
      watch(true);
    },
    acceptLowAccuracy: () =>
      update({ mode: 'held', isLowAccuracyAccepted: true }),

    /** Notes a form filled in with no fix, so that the road cannot pass for it. */
    noteInput() {
      if (state.get().positions.length > 0) return;
      update({ positions: [livePosition()] });
    },
    /** Makes these the attempt's positions. The live one may be among them. */
    choose(chosen: Position[]) {
      const { positions, mode } = state.get();
      update({
        positions: withChosen(positions, chosen),
        // A Refresh that is still waiting must not undo the choice.
        mode: mode === 'refreshing' ? 'seeking' : mode,
      });
    },
    addPhoto(photoId: string, atShutter: Position) {
      const { positions, latest } = state.get();
      const kept = positions.filter((position) => !isPlaceholder(position));
      const added = { ...withLateFix(atShutter, latest), photoId };
      update({ positions: [...kept, added] });
    },
    removePhoto: (photoId: string) =>
      update({ positions: withoutPhoto(state.get().positions, photoId) }),
  };
}
