// Why an attempt has each of its flags, in the figures that raised it.
import { formatDistanceStrict } from 'date-fns';
import { t } from 'i18next';

import {
  type AmendedAttempt,
  type Flag,
  type Job,
  NO_PAPERS,
  type Rule,
  type RuleSnapshot,
  type RuleWarning,
  addressText,
  findAddress,
  isKnownFlag,
  mergeRules,
  offsetsOfRecord,
  papersOfAttempt,
  recordedRulesOf,
  rulesOfAttempt,
} from '@psf/core';

import { warningText } from '@/lib/attempts/warningWording';
import {
  accuracyText,
  exactLengthText,
  flagLabel,
  requirementSource,
} from '@/lib/attempts/wording';
import { recordedTime } from '@/lib/utils/timeText';

import { measurementsOf } from './attemptSections';
import { warningsUnder } from './storedWarnings';

type Sentence = string | false | null | undefined;
type TimeOf = (stamp: string) => string;

function warningSentence(warning: RuleWarning, clientName?: string) {
  if (warning.flag === 'nameDiffers') {
    const { given, recipientName: name } = warning;
    return t('incoming.reason.name', { given, name });
  }
  const { title, detail } = warningText(warning, clientName);
  return warning.flag === 'diligenceShort' ? detail : `${title}. ${detail}`;
}

function accuracySentences(attempt: AmendedAttempt): Sentence[] {
  const { accuracyM, basis, outcome } = attempt;
  if (accuracyM === null) return [];
  const limit = mergeRules(basis?.rules ?? [], outcome).maxAccuracyM;
  return [
    t('incoming.reason.accuracy', {
      accuracy: accuracyText(accuracyM, limit.value),
    }),
    // Without a basis, the limit that the phone had is not known.
    basis &&
      accuracyM > limit.value &&
      t('attempts.warning.tooFarRule', {
        source: requirementSource(limit, basis.clientName),
        limit: exactLengthText(limit.value),
      }),
  ];
}

/** An amendment can raise it long after the attempt arrived on an open job. */
function closedSentence(attempt: AmendedAttempt, timeOf: TimeOf) {
  const cause = attempt.amendments?.findLast(
    (it) => 'flags' in it && it.flags.includes('jobClosed')
  );
  if (!cause) {
    return t('incoming.reason.jobClosed', {
      received: timeOf(attempt.receivedAt),
    });
  }
  const how = cause.kind === 'move' ? 'movedToClosed' : 'correctedOnClosed';
  return t(`incoming.reason.${how}`, { time: timeOf(cause.at) });
}

/** For a flag that no rule's warning explains. */
function factSentences(
  flag: Flag,
  attempt: AmendedAttempt,
  job?: Job
): Sentence[] {
  const { attemptedAt, fixAt, basis } = attempt;
  const timeOf: TimeOf = (stamp) =>
    recordedTime(stamp, 'shortDatetime', offsetsOfRecord(attempt));
  const times = {
    time: timeOf(attemptedAt),
    opened: timeOf(attempt.createdAt),
    received: timeOf(attempt.receivedAt),
  };
  const { distance, isDistanceTold } = measurementsOf(attempt);
  const wasAmended = attempt.isCorrected || attempt.lastMove !== null;
  const earlier = wasAmended && t('incoming.reason.earlier');
  switch (flag) {
    case 'lowAccuracy':
      return accuracySentences(attempt);
    case 'staleFix':
      return [
        fixAt &&
          t('incoming.reason.staleFix', {
            gap: formatDistanceStrict(fixAt, attemptedAt),
            time: timeOf(fixAt),
          }),
        earlier,
      ];
    case 'jobClosed':
      return [closedSentence(attempt, timeOf)];
    case 'diligenceShort':
      return [earlier || (job && t('incoming.reason.diligentNow'))];
    case 'timeEdited':
    case 'clockSkew':
    case 'mockLocation':
    case 'photoElsewhere':
    case 'photoMissing':
    case 'sentAfterRestore':
      return [t(`incoming.reason.${flag}`, times)];
    case 'jobChanged':
      return [
        basis &&
          t('incoming.reason.jobChanged', {
            name: basis.recipientName,
            address: addressText(basis),
          }),
        job &&
          t('incoming.reason.jobNow', {
            name: job.recipientName,
            address: addressText((basis && findAddress(job, basis)) ?? job),
          }),
      ];
    case 'tooFar':
    case 'approximatePin':
      return [isDistanceTold && `${distance}.`, earlier];
    case 'noDoorAccess':
      return [isDistanceTold && `${distance}.`];
    case 'noGps':
    case 'unsafePhoto':
      return [];
    default:
      return [earlier];
  }
}

/**
 * The rules that the phone had come first. The office's own explain a flag that
 * an amendment added. A reason is empty where the record gives none.
 */
export function flagReasons(
  attempt: AmendedAttempt,
  job?: Job,
  officeRules: readonly Rule[] = []
) {
  const recipientKind = attempt.basis?.recipientKind ?? job?.recipientKind;
  const { recipientName } = papersOfAttempt(attempt, job ?? NO_PAPERS);
  const under = (rules: RuleSnapshot[]) =>
    warningsUnder({ recipientName, recipientKind, rules }, attempt, job);
  const recorded = under(recordedRulesOf(attempt));
  const present = job ? under(rulesOfAttempt(attempt, job, officeRules)) : [];

  function sentencesOf(flag: Flag) {
    const worded = (warnings: RuleWarning[], clientName?: string) =>
      warnings
        .filter((it) => it.flag === flag)
        .map((it) => warningSentence(it, clientName));
    // The job may have passed to another client since.
    return (
      [
        worded(recorded, attempt.basis?.clientName ?? job?.clientName),
        worded(present, job?.clientName),
      ].find(({ length }) => length > 0) ?? factSentences(flag, attempt, job)
    );
  }

  return attempt.flags.map((flag) => {
    const exception = attempt.exceptions?.find(({ kind }) => kind === flag);
    const sentences = [
      ...(isKnownFlag(flag) ? sentencesOf(flag) : []),
      exception &&
        t('incoming.reason.statement', { statement: exception.statement }),
    ];
    return {
      flag,
      label: flagLabel(flag),
      reason: [...new Set(sentences)].filter(Boolean).join(' '),
    };
  });
}
