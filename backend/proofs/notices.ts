// What a signer should know before signing. None of it stops them.
import {
  type AmendedAttempt,
  type FlaggedAttempt,
  type ProofNotice,
  findAddress,
  recordedPapersOf,
  stampInZone,
  zoneNameOf,
} from '@psf/core';

import { zoneOffsetsAround, zoneOffsetsOf } from '../geocoding';
import { hasValues } from '../http/edits';
import { listChanges } from './changes';
import { type ProofContent, settingsHashOf } from './content';
import {
  type AttemptFacts,
  type JobRecord,
  type ProofFacts,
  isSetAside,
  printedPapers,
} from './facts';
import { findJurisdiction } from './jurisdictions';
import { describeUnprintable } from './words/standIns';
import { dayText, timeText, weekdayTimeText } from './words/times';

/** Each attempt of the proof, beside its whole record. */
const withRecords = ({ attempts }: JobRecord, facts: ProofFacts) =>
  facts.attempts.flatMap((sworn) => {
    const attempt = attempts.find(({ id }) => id === sworn.id);
    return attempt ? { sworn, attempt } : [];
  });

export const listFlagged = (
  record: JobRecord,
  facts: ProofFacts
): FlaggedAttempt[] =>
  withRecords(record, facts)
    .filter(({ attempt }) => attempt.flags.length > 0)
    .map(({ sworn, attempt: { id, flags } }) => ({
      attemptId: id,
      when: weekdayTimeText(sworn.time),
      flags,
    }));

/** How the job's address now differs from the one that the proof gives, if that matters. */
function addressDoubt(
  { job }: JobRecord,
  sworn: AttemptFacts,
  isLast: boolean
) {
  const { address, time, isProved } = sworn;
  const onJob = findAddress(job, address);
  if (!onJob)
    return (isProved || isLast) && 'at an address that the job no longer has';
  const offsets = zoneOffsetsAround(onJob.timeZone ?? 'UTC', time.stamp);
  if (zoneNameOf(time.stamp, offsets) !== time.zone) {
    return 'in another time zone than the job now gives its address';
  }
  const counties = [address.county, onJob.county];
  return (
    isProved &&
    counties.every(Boolean) &&
    address.county !== onJob.county &&
    'in another county than the job now gives its address'
  );
}

/** What the proof takes from the job as it now is, since the attempt has no record of it. */
function listAssumed(attempt: AmendedAttempt) {
  const papers = recordedPapersOf(attempt);
  return [
    ...(attempt.basis ? [] : ['address']),
    ...(papers ? [] : ['recipient']),
    ...(papers?.documents.length ? [] : ['documents']),
  ];
}

function isSignedAsItStands({ facts, earlier }: ProofContent) {
  const signed = earlier.at(-1);
  return signed !== undefined && listChanges(signed.facts, facts).length === 0;
}

function attemptNotices(record: JobRecord, content: ProofContent) {
  const { facts, photos } = content;
  const isSigned = isSignedAsItStands(content);
  const { expectsPhotos } = findJurisdiction(facts.caption.jurisdiction);
  return withRecords(record, facts).flatMap(({ sworn, attempt }) => {
    const named = `attempt of ${timeText(sworn.time)}`;
    const editors = (attempt.amendments ?? [])
      .filter(({ kind }) => kind === 'correct' || kind === 'move')
      .filter(({ userId }) => userId !== attempt.userId)
      .map(({ userName }) => userName);
    const isExcused = sworn.exceptions.some(
      ({ kind }) => kind === 'unsafePhoto'
    );
    const isLast = sworn === facts.attempts.at(-1);
    const doubt = addressDoubt(record, sworn, isLast);
    const unprintable = describeUnprintable(JSON.stringify(sworn));
    const assumed = sworn.isProved || isLast ? listAssumed(attempt) : [];
    return Object.entries({
      amendedByOffice:
        editors.length > 0 &&
        `The ${named} was changed by ${[...new Set(editors)].join(' and ')}. The proof gives it as it now stands.`,
      noPhoto:
        expectsPhotos &&
        !photos.some(({ attemptId }) => attemptId === sworn.id) &&
        !isExcused &&
        `The ${named} has no photo, and no statement of why. This court may ask for one.`,
      standIn:
        unprintable &&
        `The ${named} holds ${unprintable}. The proof gives the Unicode number instead, and can be signed as it is.`,
      addressChanged:
        doubt &&
        `The ${named} was recorded ${doubt}. If that was a slip, correct the attempt’s address.`,
      takenFromJob:
        !isSigned &&
        assumed.length > 0 &&
        `For the ${named}, the proof gives the ${new Intl.ListFormat('en-US').format(assumed)} from the job, and not from your phone. Check that the office has changed nothing since.`,
      setAside:
        sworn.isProved &&
        isSetAside(record.job, sworn) &&
        `The office reopened the job after the ${named}, and set that service aside.`,
    }).flatMap(([code, message]): ProofNotice[] =>
      message ? [{ code, message, attemptId: sworn.id }] : []
    );
  });
}

function papersNotices({ job }: JobRecord, facts: ProofFacts): ProofNotice[] {
  const papers = printedPapers(job);
  if (papers.documents.length === 0 || hasValues(facts.papers, papers))
    return [];
  const shown = {
    recipientName: facts.papers.recipientName,
    documents: facts.papers.documents,
  };
  return [
    {
      code: 'papersChanged',
      message:
        'The job now has a different recipient or other documents than the attempt. The proof gives the attempt’s.',
      corrections: facts.attempts
        .filter((attempt) => hasValues(attempt.papers, shown))
        .map(({ id }) => ({ attemptId: id, papers })),
    },
  ];
}

/** The day of a restore that may have taken something from this proof's record. */
function restoreDay(record: JobRecord, content: ProofContent) {
  const { facts, earlier, restoredAt, timeZone } = content;
  if (restoredAt === null || isSignedAsItStands(content)) return null;
  const isBefore = (moment: string) => Date.parse(moment) < restoredAt;
  const isUnchecked =
    earlier.every(({ signedAt }) => isBefore(signedAt)) &&
    withRecords(record, facts).some(({ attempt }) =>
      isBefore(attempt.createdAt)
    );
  return isUnchecked
    ? dayText(stampInZone(restoredAt, zoneOffsetsOf(timeZone)))
    : null;
}

export function listNotices(
  record: JobRecord,
  content: ProofContent
): ProofNotice[] {
  const { facts, kind, wording, earlier } = content;
  const { mailingDueDate } = record.job;
  const last = earlier.at(-1);
  const restoredOn = restoreDay(record, content);
  const general = Object.entries({
    jurisdiction: findJurisdiction(facts.caption.jurisdiction).notice,
    restored:
      restoredOn &&
      `The office restored a backup on ${restoredOn}. A correction, void, mailing or signing from before then may have been lost, so check that this proof is still right.`,
    mailingDue:
      kind === 'service' &&
      mailingDueDate &&
      `A copy is still to be mailed, by ${dayText(mailingDueDate)}. A proof that is signed before then will need amending.`,
    notary:
      wording.hasNotaryBlock &&
      'This proof has a notary block. If it is to be notarized, print an unsigned copy and sign it before the notary.',
    settingsChanged:
      last &&
      last.settingsHash !== settingsHashOf(content) &&
      'The signer’s profile, the company’s details or the closing has changed since the signing. That does not outdate a proof, but an amended one would have the change.',
  }).flatMap(([code, message]) => (message ? { code, message } : []));
  return [
    ...general,
    ...papersNotices(record, facts),
    ...attemptNotices(record, content),
  ];
}
