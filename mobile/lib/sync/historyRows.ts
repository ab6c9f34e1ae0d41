import {
  type Attempt,
  type NonServiceReason,
  type Outcome,
  distanceBetween,
} from '@psf/core';

import type { LocalAttempt, SyncState } from './types';

export interface HistoryRow {
  id: string;
  attemptedAt: string;
  outcome: Outcome;
  nonServiceReason: NonServiceReason | null;
  distanceM: number;
  /** The distance is from a ZIP code's centre, and not from the address. */
  isFromZipCentre: boolean;
  photoCount: number;
  syncState: SyncState;
  /** The backend's record. Null until the attempt is synced. */
  attempt: Attempt | null;
  /** This phone's record. Null once the attempt is synced. */
  unsent: LocalAttempt | null;
}

const syncedRow = (attempt: Attempt): HistoryRow => ({
  id: attempt.id,
  attemptedAt: attempt.attemptedAt,
  outcome: attempt.outcome,
  nonServiceReason: attempt.nonServiceReason,
  distanceM: attempt.distanceM,
  isFromZipCentre: attempt.basis?.pinSource === 'zip',
  photoCount: attempt.photoIds.length,
  syncState: 'synced',
  attempt,
  unsent: null,
});

/** Merges the backend's records and the phone's by id, newest first. */
export function historyRows(
  held: readonly Attempt[],
  local: readonly LocalAttempt[]
): HistoryRow[] {
  const rows = new Map(held.map((attempt) => [attempt.id, syncedRow(attempt)]));
  for (const unsent of local) {
    const { id, attemptedAt, outcome, syncState, content } = unsent;
    if (syncState === 'synced' || !content) continue;
    const { form, body } = content;
    rows.set(id, {
      id,
      attemptedAt,
      outcome,
      nonServiceReason: body.nonServiceReason ?? null,
      distanceM: distanceBetween(body, form.basis),
      isFromZipCentre: form.basis.pinSource === 'zip',
      photoCount: body.photoIds.length,
      syncState,
      attempt: null,
      unsent,
    });
  }
  return [...rows.values()].sort(
    (a, b) => Date.parse(b.attemptedAt) - Date.parse(a.attemptedAt)
  );
}
