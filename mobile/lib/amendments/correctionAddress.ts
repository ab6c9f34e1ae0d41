import { t } from 'i18next';

import {
  type AmendedAttempt,
  type AttemptAddress,
  type JobAddress,
  addressOfAttempt,
  addressText,
  addressesOf,
  completeCorrection,
  distanceIfKnown,
  offsetsOfRecord,
  sameAddress,
  snapshotOfAddress,
  zoneNameOf,
} from '@psf/core';

import { distanceText } from '@/lib/attempts/wording';
import { addressKindText } from '@/lib/utils/addressText';

import type { CorrectionSubject, CorrectionValues } from './correctionValues';

/** A job's offsets are those of today, which may not reach back to the attempt. */
function snapshotFor(attempt: AmendedAttempt, onJob: JobAddress) {
  const present = addressOfAttempt(attempt);
  const isSameZone = present?.timeZone === onJob.timeZone;
  return {
    ...snapshotOfAddress(onJob),
    zoneOffsets: (isSameZone && present?.zoneOffsets) || onJob.zoneOffsets,
  };
}

/** The job's addresses that read otherwise than the record, and the one chosen. */
export function planAddress(
  { address: chosen }: CorrectionValues,
  { attempt, job }: CorrectionSubject
) {
  const hasJob = job !== undefined && !job.isNoLongerAssigned;
  const others = (hasJob ? addressesOf(job) : [])
    .map((onJob): AttemptAddress => snapshotFor(attempt, onJob))
    .filter((address) => !completeCorrection(attempt, { address }).isEmpty);
  const isChosen = (it: AttemptAddress | null) =>
    Boolean(chosen && it && sameAddress(it, chosen));
  const address = others.find(isChosen);
  const isGone =
    Boolean(chosen) && !address && !isChosen(addressOfAttempt(attempt));
  return { hasJob, others, address, isGone };
}

/** The record's address, as null, and then the others. They can differ by as little as a county. */
export function addressChoices(
  attempt: AmendedAttempt,
  others: AttemptAddress[]
) {
  const present = addressOfAttempt(attempt);
  const zoneName = (address?: AttemptAddress) =>
    zoneNameOf(
      attempt.attemptedAt,
      address?.zoneOffsets ?? offsetsOfRecord(attempt)
    );
  const hasOneZone = others.every((it) => zoneName(it) === zoneName());
  const detailOf = (at: AttemptAddress, what: string) =>
    [
      what,
      at.county,
      !hasOneZone && zoneName(at),
      distanceText(distanceIfKnown(attempt, at), at.pinSource),
    ]
      .filter(Boolean)
      .join(' · ');
  const onRecord = t('amendments.correct.address.present');
  return [
    {
      address: null,
      label: present ? addressText(present) : t('history.noAddress'),
      detail: present ? detailOf(present, onRecord) : onRecord,
    },
    ...others.map((address) => ({
      address,
      label: addressText(address),
      detail: detailOf(
        address,
        addressKindText(address.addressKind ?? 'other')
      ),
    })),
  ];
}
