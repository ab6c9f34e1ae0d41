// What the record gives one server to swear to. A signed proof keeps its facts,
// and is compared with them, so a field here may be added but not changed.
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
  closesJob,
  earliestFirst,
  isService,
  papersOfAttempt,
  sameWords,
  toZone,
  wasAddedAtTheDoor,
  zoneNameOf,
  zoneOf,
} from '@psf/core';

import { doorOffsetsOf, knownAddressOf } from '../attempts/standing';
import { findCounty, zoneOffsetsAround } from '../geocoding';
import { type StoredJob, jurisdictionOf } from '../jobs/rows';
import { type MailingFacts, swornMailings } from './swornMailings';
import {
  printedAnswers,
  printedLine,
  printedLines,
  printedText,
} from './typedText';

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
  recipientKind: RecipientKind;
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
  papers: Papers & { received: DoorTime | null };
  /** Earliest first, and never none. */
  attempts: AttemptFacts[];
  mailings: MailingFacts[];
  /** It is a declaration, on a job that the office has closed as not served. */
  isNonService: boolean;
  /** A service by any server stands on the job. A proof of 1.6.0 or earlier lacks it. */
  isServed?: boolean;
}

/** A snapshot brings its own names for zones, and a program can send any text as one. */
export function doorTime(moment: string, offsets: ZoneOffsets): DoorTime {
  const stamp = toZone(moment, offsets);
  const name = zoneNameOf(stamp, offsets);
  return { stamp, zone: /^[\w+:-]{2,9}$/.test(name) ? name : zoneOf(stamp) };
}

export const printedPapers = (papers: Papers): Papers => ({
  recipientName: printedLine(papers.recipientName),
  documents: printedLines(papers.documents),
});

/** The office can put the kind right, but its word on another recipient is no guide. */
export function recipientKindOf(attempt: AmendedAttempt, job: StoredJob) {
  const { recipientName } = papersOfAttempt(attempt, job);
  const isAsShown =
    recipientName === attempt.basis?.recipientName &&
    !sameWords(recipientName, job.recipientName);
  return (isAsShown && attempt.basis?.recipientKind) || job.recipientKind;
}

function swornAddressOf(attempt: AmendedAttempt, job: StoredJob) {
  const { addressLine, city, state, postcode } = knownAddressOf(attempt, job);
  const recorded = addressOfAttempt(attempt);
  const county = recorded?.county ?? '';
  const isTyped = county && recorded && wasAddedAtTheDoor(recorded);
  return {
    ...{ state, postcode },
    addressLine: printedLine(addressLine),
    city: printedLine(city),
    county: isTyped ? (findCounty(state, county) ?? '') : county,
  };
}

function factsOfAttempt(
  attempt: AmendedAttempt,
  job: StoredJob,
  isProved: boolean
): AttemptFacts {
  const { id, outcome, nonServiceReason, lat, lon, accuracyM, fixAt } = attempt;
  const offsets = doorOffsetsOf(attempt, job);
  const lostIds = attempt.missingPhotos?.map((photo) => photo.id) ?? [];
  const fixTime = fixAt ? doorTime(fixAt, offsets) : null;
  const hasFix = lat !== null && lon !== null && accuracyM !== null;
  return {
    ...{ id, outcome, nonServiceReason, isProved },
    time: doorTime(attempt.attemptedAt, offsets),
    address: swornAddressOf(attempt, job),
    papers: printedPapers(papersOfAttempt(attempt, job)),
    recipientKind: recipientKindOf(attempt, job),
    fix: hasFix ? { lat, lon, accuracyM, time: fixTime } : null,
    answers: printedAnswers(attempt),
    exceptions: (attempt.exceptions ?? []).map(({ kind, statement }) => ({
      kind,
      statement: printedText(statement),
    })),
    flags: PRINTED_FLAGS.filter((flag) => attempt.flags.includes(flag)),
    photoIds: attempt.photoIds.filter((photoId) => !lostIds.includes(photoId)),
    lostPhotoCount: lostIds.length,
  };
}

/** The services that one reopening set aside share a number. Null for one that stands. */
function reopeningOf(job: StoredJob, { id }: { id: string }) {
  const kept = job.standingAttempts.find((it) => it.id === id);
  return kept?.isSetAside ? (kept.setAsideIn ?? 0) : null;
}

export const isSetAside = (job: StoredJob, service: { id: string }) =>
  reopeningOf(job, service) !== null;

/** A service that was set aside is proved only until the same server serves again. */
function provedServices(job: StoredJob, own: AmendedAttempt[]) {
  const services = own.filter(isService);
  const closing = services.filter((service) => !isSetAside(job, service));
  return closing.length > 0 ? closing : services;
}

/** The services that a proof is not of: all, or those made after its own was set aside. */
function otherServices({ job, attempts }: JobRecord, proved?: AmendedAttempt) {
  const services = attempts.filter(isService);
  if (!proved) return services;
  const reopening = reopeningOf(job, proved);
  return services.filter(
    (it) => earliestFirst(proved, it) < 0 && reopeningOf(job, it) !== reopening
  );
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

  const { receivedAt } = job;
  const facts: ProofFacts = {
    caption: {
      court: printedLine(job.court),
      plaintiff: printedLine(job.plaintiff),
      defendant: printedLine(job.defendant),
      caseNumber: printedLine(job.caseNumber),
      jurisdiction: jurisdictionOf(job),
    },
    papers: {
      ...printedPapers(papersOfAttempt(last, job)),
      received: receivedAt
        ? doorTime(
            receivedAt,
            zoneOffsetsAround(job.timeZone ?? 'UTC', receivedAt)
          )
        : null,
    },
    attempts: sworn.map((it) => factsOfAttempt(it, job, services.includes(it))),
    mailings: swornMailings(record, userId, otherServices(record, lastService)),
    isNonService: kind === 'diligence' && job.status === 'nonserved',
    isServed: job.standingAttempts.some(closesJob),
  };
  return facts;
}

export const answerTo = ({ answers }: AttemptFacts, wanted: string) =>
  answers.find(({ field }) => field === wanted)?.value;
