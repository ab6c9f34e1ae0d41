import { useState } from 'react';

import { useIsFocused } from '@react-navigation/native';

import { useMutation } from '@tanstack/react-query';

import { type Attempt, awaitsReview } from '@psf/core';

import { sendAmendment } from '@/lib/amendments/sendAmendment';
import { isNewTo } from '@/lib/api/attemptCopies';
import { useAmendAttempt } from '@/lib/hooks/useAmendAttempt';
import { useOnDemandQuery } from '@/lib/hooks/useOnDemandQuery';
import { useReadAttempt } from '@/lib/hooks/useReadAttempt';
import { randomId } from '@/lib/services/ids/randomId';

const showing = (seen: Attempt, wasOvertaken = false) => ({
  seen,
  wasOvertaken,
  id: randomId(),
});

/**
 * Reviews one attempt as it was shown. Only an amendment can add a flag, and the
 * backend refuses a review of a copy that lacks one. So `seen` does not follow
 * `latest` while it can be reviewed: the refusal brings the news instead.
 */
export function useReview(
  latest: Attempt,
  hasLeftList: boolean,
  onReviewed: () => void
) {
  const calls = { amend: useAmendAttempt(), read: useReadAttempt() };
  const [{ seen, wasOvertaken, id }, setShown] = useState(() =>
    showing(latest)
  );
  const { mutate, isPending, error } = useMutation({
    mutationFn: () => sendAmendment(calls, seen, { id, kind: 'review' }),
    gcTime: 0,
    onSuccess(result) {
      if (result.status !== 'overtaken') onReviewed();
      else setShown(showing(result.latest, true));
    },
  });

  // Reading it brings `latest` up to date, with who has dealt with it.
  useOnDemandQuery(
    latest.id,
    () => calls.read(latest.id),
    hasLeftList && awaitsReview(latest)
  );
  const isOpen = awaitsReview(seen);
  const isFixed = useIsFocused() && isOpen && awaitsReview(latest);
  if (!isFixed && !isPending && isNewTo([seen], latest))
    setShown(showing(latest));

  return {
    seen,
    isOpen,
    /** Changes with each copy that is shown. */
    key: id,
    wasOvertaken: isOpen && wasOvertaken,
    isSending: isPending,
    failure: isOpen ? error : null,
    send() {
      if (isOpen && !isPending) mutate();
    },
  };
}

export type Review = ReturnType<typeof useReview>;
