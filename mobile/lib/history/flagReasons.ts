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
  addressOfAttempt,
  addressText,
  answersOf,
  findAccountWarnings,
  findDistanceWarnings,
  isKnownFlag,
  isVisitOf,
  mergeRules,
  offsetsOfRecord,
  papersOfAttempt,
  planForm,
  recordedRulesOf,
  rulesOfAttempt,
  toZone,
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

type Sentence = string | false | null | undefined;

/** Without the job, its earlier visits are unknown and so are not counted. */
function warningsUnder(
  rules: readonly RuleSnapshot[],
  attempt: AmendedAttempt,
  job?: Job
) {
  const recipientKind = attempt.basis?.recipientKind ?? job?.recipientKind;
  const { recipientName } = papersOfAttempt(attempt, job ?? NO_PAPERS);
  const plan = planForm({ rules, recipientKind }, attempt.outcome);
  const address = addressOfAttempt(attempt);
  const account = {
    outcome: attempt.outcome,
    attemptedAt: toZone(attempt.attemptedAt, offsetsOfRecord(attempt)),
    answers: answersOf(attempt),
    jobVisits: job?.visits.filter((it) => !isVisitOf(it, attempt)),
    basis: { recipientName, recipientKind },
  };
  return [
    ...(address ? findDistanceWarnings(attempt, address, plan) : []),
    ...findAccountWarnings(account, job ? plan : { ...plan, diligence: [] }),
  ];
}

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
    accuracyM > limit.value &&
      t('attempts.warning.tooFarRule', {
        source: requirementSource(limit, basis?.clientName),
        limit: exactLengthText(limit.value),
      }),
  ];
}

/** For a flag that no rule's warning explains. */
function factSentences(
  flag: Flag,
  attempt: AmendedAttempt,
  job?: Job
): Sentence[] {
  const { attemptedAt, fixAt, basis } = attempt;
  const timeOf = (stamp: string) =>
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
      ];
    case 'timeEdited':
    case 'clockSkew':
    case 'jobClosed':
    case 'mockLocation':
    case 'photoElsewhere':
    case 'photoMissing':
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
            address: addressText(job),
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
  const recorded = warningsUnder(recordedRulesOf(attempt), attempt, job);
  const present = job
    ? warningsUnder(rulesOfAttempt(attempt, job, officeRules), attempt, job)
    : [];
  const clientName = job?.clientName ?? attempt.basis?.clientName;

  function sentencesOf(flag: Flag) {
    const warnings = [recorded, present]
      .map((all) => all.filter((it) => it.flag === flag))
      .find(({ length }) => length > 0);
    return (
      warnings?.map((it) => warningSentence(it, clientName)) ??
      factSentences(flag, attempt, job)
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
