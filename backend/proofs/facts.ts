// What the record gives one server to swear to. A signed proof keeps its facts,
// and is outdated once they differ, so a field here may be added but not changed.
import {
  type Address,
  type AmendedAttempt,
  type Detail,
  type Mailing,
  type Papers,
  type ProofKey,
  type RecipientKind,
  type ZoneOffsets,
  addressOfAttempt,
  answersOf,
  earliestFirst,
  isService,
  papersOfAttempt,
  toZone,
  zoneNameOf,
} from '@psf/core';

import { doorOffsetsOf, knownAddressOf } from '../attempts/standing';
import { zoneOffsetsAround } from '../geocoding';
import { type StoredJob, jurisdictionOf } from '../jobs/rows';

/** A job with all that has happened on it. */
export interface JobRecord {
  job: StoredJob;
  /** Those that are not void, earliest first. */
  attempts: AmendedAttempt[];
  /** Those that are not void. */
  mailings: Mailing[];
}

/** A moment as the clocks read at the door, and the name of their zone. */
export interface DoorTime {
  stamp: string;
  zone: string;
}

/** The flags that bear on a printed time or position. */
const PRINTED_FLAGS = ['timeEdited', 'mockLocation', 'clockSkew'] as const;

export interface AttemptFacts extends Pick<
  AmendedAttempt,
  'id' | 'outcome' | 'nonServiceReason' | 'photoIds'
> {
  /** A service that the proof is of. Any other attempt is a row of its table. */
  isProved: boolean;
  time: DoorTime;
  address: Address & { county: string };
  papers: Papers;
  fix: {
    lat: number;
    lon: number;
    accuracyM: number;
    time: DoorTime | null;
  } | null;
  answers: Detail[];
  exceptions: { kind: string; statement: string }[];
  flags: (typeof PRINTED_FLAGS)[number][];
  lostPhotoCount: number;
}

export interface ProofFacts {
  caption: Pick<
    StoredJob,
    'court' | 'plaintiff' | 'defendant' | 'caseNumber' | 'jurisdiction'
  >;
  papers: Papers & { recipientKind: RecipientKind; received: DoorTime | null };
  /** Earliest first, and never none. */
  attempts: AttemptFacts[];
  mailings: Omit<Mailing, 'jobId' | 'recording' | 'voiding'>[];
}

export const doorTime = (stamp: string, offsets: ZoneOffsets): DoorTime => ({
  stamp: toZone(stamp, offsets),
  zone: zoneNameOf(stamp, offsets),
});

function factsOfAttempt(
  attempt: AmendedAttempt,
  job: StoredJob,
  isProved: boolean
): AttemptFacts {
  const { id, outcome, nonServiceReason, lat, lon, accuracyM, fixAt } = attempt;
  const offsets = doorOffsetsOf(attempt, job);
  const { addressLine, city, state, postcode } = knownAddressOf(attempt, job);
  const county = addressOfAttempt(attempt)?.county ?? '';
  const lostIds = attempt.missingPhotos?.map((photo) => photo.id) ?? [];
  const fixTime = fixAt ? doorTime(fixAt, offsets) : null;
  const hasFix = lat !== null && lon !== null && accuracyM !== null;
  return {
    ...{ id, outcome, nonServiceReason, isProved },
    time: doorTime(attempt.attemptedAt, offsets),
    address: { addressLine, city, state, postcode, county },
    papers: papersOfAttempt(attempt, job),
    fix: hasFix ? { lat, lon, accuracyM, time: fixTime } : null,
    // Sorted, since a correction that is undone can leave them in another order.
    answers: answersOf(attempt)
      .filter(({ value }) => value.trim() !== '')
      .sort((a, b) => (a.field < b.field ? -1 : 1)),
    exceptions: attempt.exceptions ?? [],
    flags: PRINTED_FLAGS.filter((flag) => attempt.flags.includes(flag)),
    photoIds: attempt.photoIds.filter((photoId) => !lostIds.includes(photoId)),
    lostPhotoCount: lostIds.length,
  };
}

export const isSetAside = (job: StoredJob, { id }: { id: string }) =>
  job.standingAttempts.some((it) => it.id === id && it.isSetAside);

/** A service that was set aside is proved only until the same server serves again. */
function provedServices(job: StoredJob, own: AmendedAttempt[]) {
  const services = own.filter(isService);
  const closing = services.filter((service) => !isSetAside(job, service));
  return closing.length > 0 ? closing : services;
}

/** A mailing that follows a service belongs to the proof of that service. */
function mailingsBeforeService({ job, mailings }: JobRecord) {
  const days = job.standingAttempts
    .filter(isService)
    .map(({ attemptedAt }) => attemptedAt.slice(0, 10));
  return mailings.filter(({ date }) => days.every((day) => date < day));
}

/** Null if the server has no attempt of that kind on the job. */
export function factsOf(record: JobRecord, { userId, kind }: ProofKey) {
  const { job } = record;
  const own = record.attempts.filter((attempt) => attempt.userId === userId);
  const services = kind === 'service' ? provedServices(job, own) : [];
  const lastService = services.at(-1);
  const sworn = own.filter((attempt) =>
    kind === 'service'
      ? lastService && earliestFirst(attempt, lastService) <= 0
      : !isService(attempt)
  );
  const last = lastService ?? sworn.at(-1);
  if (!last) return null;

  const { court, plaintiff, defendant, caseNumber, receivedAt } = job;
  const jurisdiction = jurisdictionOf(job);
  const mailings =
    kind === 'service' ? record.mailings : mailingsBeforeService(record);
  const facts: ProofFacts = {
    caption: { court, plaintiff, defendant, caseNumber, jurisdiction },
    papers: {
      ...papersOfAttempt(last, job),
      recipientKind: job.recipientKind,
      received: receivedAt
        ? doorTime(
            receivedAt,
            zoneOffsetsAround(job.timeZone ?? 'UTC', receivedAt)
          )
        : null,
    },
    attempts: sworn.map((it) => factsOfAttempt(it, job, services.includes(it))),
    mailings: mailings.map((mailing) => ({
      id: mailing.id,
      date: mailing.date,
      sender: mailing.sender,
      city: mailing.city,
      address: mailing.address,
      class: mailing.class,
      trackingNumber: mailing.trackingNumber,
    })),
  };
  return facts;
}

export const answerTo = ({ answers }: AttemptFacts, wanted: string) =>
  answers.find(({ field }) => field === wanted)?.value;
