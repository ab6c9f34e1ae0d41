import { useEffect, useEffectEvent, useState } from 'react';

import { useMutation } from '@tanstack/react-query';

import type { Attempt } from '@psf/core';

import {
  type AmendmentRequest,
  type SendResult,
  sendAmendment,
} from '@/lib/amendments/sendAmendment';
import {
  type AmendmentEntry,
  amendmentEntries,
} from '@/lib/history/amendmentEntries';
import { randomId } from '@/lib/services/ids/randomId';

import { useAmendAttempt } from './useAmendAttempt';
import { useReadAttempt } from './useReadAttempt';

/** Why a form is still open after the backend has answered. */
export interface AmendmentNews {
  status: SendResult['status'];
  /** The amendments that its user had not seen. */
  entries: AmendmentEntry[];
}

const isRecorded = ({ status }: SendResult) => status === 'recorded';

/**
 * Sends a form's amendment once, however often it is tried. `seen` is the copy
 * that it amends, which never changes unless the user is shown why.
 */
export function useAmendmentSender(
  opened: Attempt,
  onDone: (latest: Attempt) => void,
  resumedId?: string
) {
  const calls = { amend: useAmendAttempt(), read: useReadAttempt() };
  const [seen, setSeen] = useState(opened);
  const [id, setId] = useState(() => resumedId ?? randomId());
  const [news, setNews] = useState<AmendmentNews>();
  const [done, setDone] = useState<Attempt>();
  const { mutate, isPending, error, reset } = useMutation({
    mutationFn: (request: AmendmentRequest) =>
      sendAmendment(calls, seen, { ...request, id }),
    gcTime: 0,
  });

  // After a render, so that the form no longer asks before it is left.
  const finish = useEffectEvent(onDone);
  useEffect(() => {
    if (done) finish(done);
  }, [done]);

  const startFrom = (latest: Attempt, reason?: AmendmentNews) => {
    setSeen(latest);
    setId(randomId());
    setNews(reason);
    reset();
  };

  const send = (request: AmendmentRequest, isFinished = isRecorded) => {
    if (isPending || done) return;
    mutate(request, {
      onSuccess: (result) => {
        const { status, latest } = result;
        if (isFinished(result)) return setDone(latest);
        const entries = amendmentEntries(latest).slice(seen.amendments?.length);
        startFrom(latest, { status, entries });
      },
    });
  };

  return {
    id,
    seen,
    news,
    failure: error,
    isSending: isPending,
    isDone: done !== undefined,
    send,
    startFrom,
  };
}

export type AmendmentSender = ReturnType<typeof useAmendmentSender>;
