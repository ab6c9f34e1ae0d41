import { t } from 'i18next';

import {
  type Attempt,
  type AttemptAddress,
  type Job,
  RECORDED_ADDRESS,
  addressOfAttempt,
  addressesOf,
  distanceIfKnown,
  findAddress,
  likelyAddressOn,
  sameAddress,
} from '@psf/core';

import { distanceText } from '@/lib/attempts/wording';
import { addressKindText, addressText } from '@/lib/utils/addressText';

export interface MoveChoice {
  /** A move's `addressId`. */
  id: string | null;
  label: string;
  detail: string;
}

/** Where an attempt, as amended, can have been made if it is moved to this job. */
export function moveChoices(attempt: Attempt, job: Job) {
  const choice = (id: string | null, at: AttemptAddress, what: string) => ({
    id,
    label: addressText(at),
    detail: `${what} · ${distanceText(distanceIfKnown(attempt, at), at.pinSource)}`,
  });
  const recorded = addressOfAttempt(attempt);
  const choices: MoveChoice[] = addressesOf(job)
    .filter((address) => !recorded || !sameAddress(address, recorded))
    .map((it) => choice(it.id, it, addressKindText(it.addressKind)));
  if (recorded) {
    const kind = findAddress(job, recorded) ? 'recorded' : 'recordedElsewhere';
    choices.unshift(
      choice(RECORDED_ADDRESS, recorded, t(`amendments.move.${kind}`))
    );
  }
  const likely = likelyAddressOn(job, attempt);
  return { choices, likelyId: likely ? likely.id : RECORDED_ADDRESS };
}
