import { t } from 'i18next';

import {
  type AttemptBrief,
  type JobEvent,
  type User,
  type ZoneOffsets,
  addressText,
  offsetsOfRecord,
} from '@psf/core';

import { outcomeText } from '@/lib/attempts/wording';
import {
  type ValueChange,
  amendmentChanges,
  amendmentTitle,
} from '@/lib/history/amendmentText';
import { mailingLines, mailingTitle } from '@/lib/mailings/mailingText';
import { recordedTime, timeOnJob } from '@/lib/utils/timeText';

import { jobValueChanges } from './jobChangeText';

type ProofSigning = Extract<JobEvent, { kind: 'proofSigned' }>;
type Reader = Pick<User, 'id' | 'role'>;

interface EventWords {
  title: string;
  lines?: string[];
  changes?: ValueChange[];
  /** What has since become of an attempt. */
  marks?: string[];
  isStruckOut?: boolean;
  /** The record that it opens. */
  attemptId?: string;
  /** The proof that it opens. */
  proof?: ProofSigning['proof'];
}

export interface TimelineEntry extends EventWords {
  id: string;
  /** Who did it, and when the office learned of it. */
  byline: string;
}

const reasonLines = (reason: string | undefined) =>
  reason ? [t('timeline.reason', { reason })] : [];

const timeAtTheDoor = (attempt: AttemptBrief) =>
  recordedTime(attempt.attemptedAt, 'shortDatetime', offsetsOfRecord(attempt));

function attemptWords(attempt: AttemptBrief, isCorrected: boolean): EventWords {
  const { id, address, isVoid, isMovedAway } = attempt;
  return {
    title: outcomeText(attempt),
    lines: [
      t('timeline.attempted', { time: timeAtTheDoor(attempt) }),
      ...(address ? [addressText(address)] : []),
    ],
    marks: [
      isVoid && t('amendments.mark.void'),
      isCorrected && t('amendments.mark.corrected'),
      isMovedAway && t('timeline.movedAway'),
    ].flatMap((mark) => mark || []),
    isStruckOut: isVoid,
    attemptId: id,
  };
}

/** Only its signer and coordinators may read a proof. */
function proofWords(
  { proof, isOnPaper }: ProofSigning,
  reader: Reader
): EventWords {
  const mayRead = reader.role === 'coordinator' || reader.id === proof.userId;
  return {
    title: t(
      isOnPaper ? 'timeline.proofSignedOnPaper' : 'timeline.proofSigned'
    ),
    lines: [
      proof.title,
      // The byline names whoever recorded it, who may be a coordinator.
      ...(isOnPaper
        ? [t('timeline.signedInInk', { name: proof.userName })]
        : []),
    ],
    ...(mayRead && { proof }),
  };
}

function wordsOf(
  event: JobEvent,
  zone: ZoneOffsets,
  reader: Reader,
  correctedIds: Set<string>
): EventWords {
  switch (event.kind) {
    case 'created':
      return { title: t('timeline.created') };
    case 'edited':
      return {
        title: t('timeline.edited'),
        changes: jobValueChanges(event.changes, zone),
      };
    case 'assigned':
      return {
        title: event.to
          ? t('timeline.assigned', { name: event.to.name })
          : t('jobs.unassigned'),
        lines: event.from
          ? [t('timeline.was', { value: event.from.name })]
          : [],
      };
    case 'closed':
    case 'reopened':
      return {
        title: t(`timeline.status.${event.to}`),
        lines: [
          ...(event.from === 'open'
            ? []
            : [t('timeline.was', { value: t(`jobs.status.${event.from}`) })]),
          ...reasonLines(event.reason),
        ],
      };
    case 'mailed':
    case 'mailingVoided':
      return {
        title: t(`timeline.${event.kind}`),
        lines: [
          mailingTitle(event.mailing),
          ...mailingLines(event.mailing),
          ...reasonLines(event.mailing.voiding?.reason),
        ],
      };
    case 'proofSigned':
      return proofWords(event, reader);
    case 'photoLost':
      return {
        title: t('timeline.photoLost'),
        lines: reasonLines(event.reason),
        attemptId: event.attemptId,
      };
    case 'attempted':
      return attemptWords(event.attempt, correctedIds.has(event.attempt.id));
    case 'amended': {
      const { attempt, amendment } = event;
      return {
        title: amendmentTitle(amendment),
        lines: [
          t('timeline.amendedAttempt', {
            outcome: outcomeText(attempt),
            time: timeAtTheDoor(attempt),
          }),
          ...reasonLines(amendment.reason),
        ],
        changes: amendmentChanges(amendment, offsetsOfRecord(attempt)),
        attemptId: attempt.id,
      };
    }
    default:
      // A kind that a later release adds is shown by its name.
      return { title: (event as Pick<JobEvent, 'kind'>).kind };
  }
}

/** Newest first. `zone` is the job's, and an attempt's own times keep theirs. */
export function timelineEntries(
  events: readonly JobEvent[],
  zone: ZoneOffsets,
  reader: Reader
): TimelineEntry[] {
  const correctedIds = new Set(
    events.flatMap((event) =>
      event.kind === 'amended' && event.amendment.kind === 'correct'
        ? event.attempt.id
        : []
    )
  );
  return events
    .map((event) => ({
      ...wordsOf(event, zone, reader, correctedIds),
      id: event.id,
      byline: t('timeline.byline', {
        time: timeOnJob(event.at, zone),
        name: event.userName,
      }),
    }))
    .reverse();
}

/** A job from before timelines were kept has no event for its creation. */
export const isOlderThanTimeline = (events: readonly JobEvent[]) =>
  !events.some(({ kind }) => kind === 'created');
