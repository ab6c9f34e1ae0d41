import type { Attempt } from '@psf/core';

import { withNewestCopies } from '@/lib/api/attemptCopies';
import { shownStateOf } from '@/lib/history/shownState';

import { useOnDemandQuery } from './useOnDemandQuery';
import { useOutboxValue } from './useOutbox';
import { useReadAttempt } from './useReadAttempt';
import { useAmendedAttempts, useReceipts } from './useReceipts';

/** A copy from the backend, the id of one on this phone, or of one to load. */
export type RecordSource =
  { attempt: Attempt } | { attemptId: string } | { remoteId: string };

function idOf(source: RecordSource) {
  if ('attempt' in source) return source.attempt.id;
  return 'attemptId' in source ? source.attemptId : source.remoteId;
}

/**
 * `original` is the newest copy of the backend's record. One that is at hand is
 * given at once and read again, since anyone may have amended it meanwhile.
 */
export function useAttemptRecord(source: RecordSource) {
  const readAttempt = useReadAttempt();
  const id = idOf(source);
  const isOnPhone = 'attemptId' in source;
  const local = useOutboxValue(({ attempts }) =>
    isOnPhone ? attempts.find((it) => it.id === id) : undefined
  );
  const [receipt] = useReceipts(local ? [local] : []);
  const isOnJob = local
    ? shownStateOf(local) === 'synced'
    : !isOnPhone || receipt !== undefined;

  const { data, status, reload } = useOnDemandQuery(
    id,
    () => readAttempt(id),
    isOnJob
  );
  const copy = data ?? ('attempt' in source ? source.attempt : receipt);
  const amended = useAmendedAttempts().filter((it) => it.id === id);
  const [original] = withNewestCopies(copy ? [copy] : [], amended);
  return { original: isOnJob ? original : undefined, local, status, reload };
}
