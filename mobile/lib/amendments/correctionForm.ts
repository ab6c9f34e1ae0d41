import {
  type AmendedAttempt,
  type Detail,
  type FormPlan,
  type Job,
  type NonServiceReason,
  type Outcome,
  type Rule,
  addressOfAttempt,
  answersOf,
  completeCorrection,
  fieldKey,
  findAccountWarnings,
  inFormOrder,
  isVisitOf,
  offsetsOfRecord,
  planForm,
  recordedRulesOf,
  rulesOfAttempt,
  shownFields,
  toAnswerFields,
  toZone,
} from '@psf/core';

import { toLocalTime, toTimestamp } from '@/lib/attempts/attemptTime';

/**
 * Only what the user has touched. The rest is read from the record, so the form
 * can be laid over a newer copy and keep both people's changes.
 */
export interface CorrectionValues {
  outcome: Outcome | null;
  nonServiceReason: NonServiceReason | null;
  /** The door's time, as the field holds it. */
  time: string | null;
  answers: Detail[];
  reason: string;
}

export const UNTOUCHED: CorrectionValues = {
  outcome: null,
  nonServiceReason: null,
  time: null,
  answers: [],
  reason: '',
};

export interface CorrectionSubject {
  attempt: AmendedAttempt;
  /** Undefined once it has left this device. */
  job: Job | undefined;
  officeRules: readonly Rule[];
}

export const withAnswer = (answers: Detail[], answer: Detail) => [
  ...answers.filter(({ field }) => field !== answer.field),
  answer,
];

export const valueOf = (answers: Detail[], field: string) =>
  answers.find((answer) => answer.field === field)?.value;

const localTimeOf = (attempt: AmendedAttempt) =>
  toLocalTime(toZone(attempt.attemptedAt, offsetsOfRecord(attempt)));

/** Forgets what was changed and then changed back, lest it undo a colleague's. */
export function withoutReverted(
  values: CorrectionValues,
  attempt: AmendedAttempt
): CorrectionValues {
  const unless = <Value>(recorded: unknown, value: Value) =>
    value === recorded ? null : value;
  return {
    ...values,
    outcome: unless(attempt.outcome, values.outcome),
    nonServiceReason: unless(attempt.nonServiceReason, values.nonServiceReason),
    time: unless(localTimeOf(attempt), values.time),
    answers: values.answers.filter(
      ({ field, value }) =>
        value.trim() !== (valueOf(answersOf(attempt), field) ?? '').trim()
    ),
  };
}

function basisFor({ attempt, job, officeRules }: CorrectionSubject) {
  const { recipientName = '', recipientKind } = job ?? attempt.basis ?? {};
  const rules = job
    ? rulesOfAttempt(attempt, job, officeRules)
    : recordedRulesOf(attempt);
  return { recipientName, recipientKind, rules };
}

/** The recorded answers that this outcome keeps, and those that it drops. */
function splitAnswers(
  attempt: AmendedAttempt,
  outcome: Outcome,
  plan: FormPlan
) {
  const { changes } = completeCorrection(attempt, { outcome });
  const keptKeys = [
    ...answersOf({ ...attempt, ...changes }).map(({ field }) => field),
    ...shownFields(plan),
  ].map(fieldKey);
  const isKept = ({ field }: Detail) => keptKeys.includes(fieldKey(field));
  const recorded = answersOf(attempt);
  return {
    kept: recorded.filter(isKept),
    dropped: recorded.filter((answer) => !isKept(answer)),
  };
}

/** A question that the attempt answered goes by the spelling that it recorded. */
function fieldsOf(plan: FormPlan, kept: Detail[]) {
  const answered = kept.map(({ field }) => field);
  const required = plan.fields.map((requirement) => ({
    ...requirement,
    value:
      answered.find((it) => fieldKey(it) === fieldKey(requirement.value)) ??
      requirement.value,
  }));
  const names = [...required.map(({ value }) => value), ...answered, 'notes'];
  const main = [...new Set(names)]
    .map((value) => ({ value, rule: null }))
    .sort(inFormOrder)
    .map(({ value }) => value);
  const more = plan.optionalFields.filter((field) => !main.includes(field));
  return { required, main, more };
}

/** An answer that was not changed stays exactly as it was recorded. */
function mergeAnswers(kept: Detail[], typed: Detail[]) {
  const changed = typed
    .filter(({ field, value }) => value !== valueOf(kept, field))
    .map(({ field, value }) => ({ field, value: value.trim() }));
  return [
    ...kept.map((it) => ({
      ...it,
      value: valueOf(changed, it.field) ?? it.value,
    })),
    ...changed.filter(({ field }) => valueOf(kept, field) === undefined),
  ];
}

/** What the form shows, and the correction that it would send. */
export function planCorrection(
  values: CorrectionValues,
  subject: CorrectionSubject
) {
  const { attempt } = subject;
  const outcome = values.outcome ?? attempt.outcome;
  const plan = planForm(basisFor(subject), outcome);
  const { kept, dropped } = splitAnswers(attempt, outcome, plan);
  const fields = fieldsOf(plan, kept);
  const typed = values.answers.filter(({ field }) =>
    [...fields.main, ...fields.more].includes(field)
  );

  const zone = offsetsOfRecord(attempt);
  const recordedTime = localTimeOf(attempt);
  const time = values.time ?? recordedTime;
  // The field has no seconds, so its first value must not count as a change.
  const attemptedAt =
    time === recordedTime ? attempt.attemptedAt : toTimestamp(time, zone);

  const corrected = {
    ...attempt,
    outcome,
    nonServiceReason:
      outcome === 'nonservice'
        ? (values.nonServiceReason ?? attempt.nonServiceReason)
        : null,
    attemptedAt: attemptedAt ?? attempt.attemptedAt,
    ...toAnswerFields(mergeAnswers(kept, typed)),
  };
  const asked = {
    outcome,
    nonServiceReason: corrected.nonServiceReason,
    attemptedAt: corrected.attemptedAt,
    ...toAnswerFields(answersOf(corrected)),
  };
  const correction = completeCorrection(attempt, asked);
  return {
    ...correction,
    /** A new outcome would drop what is left out, so it is sent every answer. */
    request: correction.changes.outcome ? asked : correction.changes,
    corrected,
    fields,
    dropped,
    /** As typed, spaces and all. */
    shownAnswers: [...typed, ...kept],
    zone,
    time,
    isTimeWhole: attemptedAt !== null,
  };
}

export type CorrectionPlan = ReturnType<typeof planCorrection>;

/** The rules that the attempt would break, and that it does not break now. */
export function earnedWarnings(
  { corrected }: CorrectionPlan,
  subject: CorrectionSubject
) {
  const { attempt, job } = subject;
  const basis = basisFor(subject);
  // As at the backend, an old record that holds no zone goes by its job's.
  const zone = addressOfAttempt(attempt)?.zoneOffsets ?? job?.zoneOffsets;
  const warningsOf = (version: AmendedAttempt) =>
    findAccountWarnings(
      {
        outcome: version.outcome,
        attemptedAt: toZone(version.attemptedAt, zone),
        answers: answersOf(version),
        jobVisits: job?.visits.filter((it) => !isVisitOf(it, attempt)),
        basis,
      },
      planForm(basis, version.outcome)
    );
  const before = warningsOf(attempt).map(({ flag }) => flag);
  return warningsOf(corrected).filter(
    // Without the job, its visits are not known.
    ({ flag }) => !before.includes(flag) && (job || flag !== 'diligenceShort')
  );
}
