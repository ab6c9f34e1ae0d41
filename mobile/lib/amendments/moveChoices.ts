import { t } from 'i18next';

import {
  type Attempt,
  type AttemptAddress,
  type Job,
  RECORDED_ADDRESS,
  addressOfAttempt,
  addressText,
  addressesOf,
  applyAmendments,
  distanceIfKnown,
  findAddress,
  likelyAddressOn,
  pointOf,
  sameAddress,
} from '@psf/core';

import { distanceText } from '@/lib/attempts/wording';
import { addressKindText } from '@/lib/utils/addressText';

export interface MoveChoice {
  /** A move's `addressId`. */
  id: string | null;
  label: string;
  detail: string;
}

/** Where an attempt can have been made if it is moved to this job. */
export function moveChoices(original: Attempt, job: Job) {
  const attempt = applyAmendments(original);
  const choice = (id: string | null, at: AttemptAddress, what: string) => ({
    id,
    label: addressText(at),
    detail: `${what} · ${distanceText(distanceIfKnown(attempt, at), at.pinSource)}`,
  });
  // These differ once a move has given it another address.
  const recorded = addressOfAttempt(original);
  const present = addressOfAttempt(attempt);
  const isRecorded = (at: AttemptAddress) =>
    recorded !== null && sameAddress(at, recorded);

  const others = addressesOf(job).filter(
    (it) => !present || !sameAddress(it, present)
  );
  const choices: MoveChoice[] = others.map((it) =>
    choice(
      it.id,
      it,
      isRecorded(it)
        ? t('amendments.move.recorded')
        : addressKindText(it.addressKind)
    )
  );
  const isOnJob = present !== null && findAddress(job, present) !== undefined;
  if (present) {
    const what = t(
      `amendments.move.${isRecorded(present) ? 'recorded' : 'lastMoved'}`
    );
    choices.unshift(
      choice(
        RECORDED_ADDRESS,
        present,
        isOnJob ? what : t('amendments.move.elsewhere', { what })
      )
    );
  }
  // With no fix to go by, an attempt that is moved back returns to its own address.
  const returning =
    pointOf(attempt) || isOnJob ? undefined : others.find(isRecorded);
  const likely = returning ?? likelyAddressOn(job, attempt);
  return { choices, likelyId: likely ? likely.id : RECORDED_ADDRESS };
}
