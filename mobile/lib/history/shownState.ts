import type { LocalAttempt, SyncState } from '@/lib/outbox/types';

/** To the outbox, an attempt in the review tray is synced like any other. */
export type ShownState = SyncState | 'inReview';

export const isInReview = ({ syncState, isForReview }: LocalAttempt) =>
  syncState === 'synced' && isForReview;

export const shownStateOf = (attempt: LocalAttempt): ShownState =>
  isInReview(attempt) ? 'inReview' : attempt.syncState;
