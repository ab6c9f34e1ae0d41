import type { Attempt } from '@psf/core';

import type { LocalAttempt, SyncState } from '@/lib/outbox/types';

export interface HistoryRow {
  id: string;
  attemptedAt: string;
  syncState: SyncState;
  /** The backend's record. Null until the attempt is synced. */
  attempt: Attempt | null;
  /** This phone's record. Null once the attempt is synced. */
  unsent: LocalAttempt | null;
}

const syncedRow = (attempt: Attempt): HistoryRow => ({
  id: attempt.id,
  attemptedAt: attempt.attemptedAt,
  syncState: 'synced',
  attempt,
  unsent: null,
});

/** Merges the backend's records and the phone's by id, newest first. */
export function historyRows(
  received: readonly Attempt[],
  local: readonly LocalAttempt[]
): HistoryRow[] {
  const rows = new Map(
    received.map((attempt) => [attempt.id, syncedRow(attempt)])
  );
  for (const unsent of local) {
    const { id, attemptedAt, syncState } = unsent;
    if (syncState === 'synced') continue;
    rows.set(id, {
      id,
      attemptedAt,
      syncState,
      attempt: null,
      unsent,
    });
  }
  return [...rows.values()].sort(
    (a, b) => Date.parse(b.attemptedAt) - Date.parse(a.attemptedAt)
  );
}
