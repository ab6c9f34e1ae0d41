import { type Attempt, applyAmendments } from '@psf/core';

import type { LocalAttempt } from '@/lib/outbox/types';

import { type ShownState, shownStateOf } from './shownState';

export interface HistoryRow {
  id: string;
  /** As amended. */
  attemptedAt: string;
  syncState: ShownState;
  /** The backend's record. Null until the attempt is on its job. */
  attempt: Attempt | null;
  /** This phone's record. Null once the attempt is on its job. */
  local: LocalAttempt | null;
}

const syncedRow = (attempt: Attempt): HistoryRow => ({
  id: attempt.id,
  attemptedAt: applyAmendments(attempt).attemptedAt,
  syncState: 'synced',
  attempt,
  local: null,
});

/** Merges the backend's records and the phone's by id, newest first. */
export function historyRows(
  received: readonly Attempt[],
  onPhone: readonly LocalAttempt[]
): HistoryRow[] {
  const rows = new Map(
    received.map((attempt) => [attempt.id, syncedRow(attempt)])
  );
  for (const local of onPhone) {
    const { id, attemptedAt } = local;
    const syncState = shownStateOf(local);
    const isFiled = syncState === 'inReview' && rows.has(id);
    if (syncState === 'synced' || isFiled) continue;
    rows.set(id, {
      id,
      attemptedAt,
      syncState,
      attempt: null,
      local,
    });
  }
  return [...rows.values()].sort(
    (a, b) => Date.parse(b.attemptedAt) - Date.parse(a.attemptedAt)
  );
}
