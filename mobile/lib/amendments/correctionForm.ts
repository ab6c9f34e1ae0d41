import {
  type AmendedAttempt,
  type Correction,
  type Detail,
  type FormPlan,
  type Outcome,
  answersOf,
  completeCorrection,
  fieldKey,
  inFormOrder,
  offsetsOfRecord,
  planForm,
  shownFields,
  toAnswerFields,
} from '@psf/core';

import { toTimestamp } from '@/lib/attempts/attemptTime';

import { planAddress } from './correctionAddress';
import { jobPapersOf, planPapers } from './correctionPapers';
import { basisFor } from './correctionRules';
import {
  type CorrectionSubject,
  type CorrectionValues,
  localTimeOf,
  recordedStatements,
  valueOf,
} from './correctionValues';

/** The answer that the form was opened for, as the record spells its question. */
function wantedAnswerOf({ attempt, wantedField }: CorrectionSubject) {
  if (!wantedField) return undefined;
  const recorded = answersOf(attempt).map(({ field }) => field);
  if (recorded.includes(wantedField)) return wantedField;
  // The one thing besides an answer that a proof can point to.
  if (wantedField === 'attemptedAt') return undefined;
  const key = fieldKey(wantedField);
  return recorded.find((field) => fieldKey(field) === key) ?? wantedField;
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
function fieldsOf(plan: FormPlan, kept: Detail[], wanted?: string) {
  const answered = kept.map(({ field }) => field).concat(wanted ?? []);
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
  return { required, main, more, wanted };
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

/** Each of the attempt's exceptions, with its statement as the form has it. */
const statementsOf = (attempt: AmendedAttempt, typed: Detail[]) =>
  mergeAnswers(recordedStatements(attempt), typed).map(({ field, value }) => ({
    kind: field,
    statement: value,
  }));

/** What the form shows, and the correction that it would send. */
export function planCorrection(
  values: CorrectionValues,
  subject: CorrectionSubject
) {
  const { attempt } = subject;
  const place = planAddress(values, subject);
  const placed = { ...attempt, address: place.address ?? attempt.address };
  const papers = planPapers(values, subject);
  const outcome = values.outcome ?? attempt.outcome;
  const plan = planForm(basisFor(placed, subject), outcome);
  const { kept, dropped } = splitAnswers(attempt, outcome, plan);
  const fields = fieldsOf(plan, kept, wantedAnswerOf(subject));
  const typed = values.answers.filter(({ field }) =>
    [...fields.main, ...fields.more].includes(field)
  );

  const zone = offsetsOfRecord(placed);
  const recordedTime = localTimeOf(placed);
  const time = values.time ?? recordedTime;
  // The field has no seconds, so its first value must not count as a change.
  const attemptedAt =
    time === recordedTime ? attempt.attemptedAt : toTimestamp(time, zone);

  const account = {
    outcome,
    nonServiceReason:
      outcome === 'nonservice'
        ? (values.nonServiceReason ?? attempt.nonServiceReason)
        : null,
    attemptedAt: attemptedAt ?? attempt.attemptedAt,
    ...toAnswerFields(mergeAnswers(kept, typed)),
  };
  const asked = {
    ...account,
    exceptions: statementsOf(attempt, values.statements),
    papers: papers.asked,
    address: place.address,
  };
  const correction = completeCorrection(attempt, asked, jobPapersOf(subject));
  const { changes } = correction;
  // The backend measures the distance itself.
  const { distanceM: _, ...sent } = changes;
  // A new outcome would drop what is left out, so it is sent every answer.
  const request: Correction = { ...sent, ...(changes.outcome && account) };
  return {
    ...correction,
    request,
    corrected: { ...attempt, ...changes, ...account },
    fields,
    dropped,
    /** As typed, spaces and all. */
    shownAnswers: [...typed, ...kept],
    place,
    papers,
    zone,
    time,
    isTimeWhole: attemptedAt !== null,
  };
}

export type CorrectionPlan = ReturnType<typeof planCorrection>;
