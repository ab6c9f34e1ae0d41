import {
  type Address,
  type AmendedAttempt,
  type CorrectedValues,
  type Detail,
  type NonServiceReason,
  type Outcome,
  type Papers,
  type Rule,
  answersOf,
  offsetsOfRecord,
  toZone,
} from '@psf/core';

import { toLocalTime } from '@/lib/attempts/attemptTime';
import type { PhoneJob } from '@/lib/session/jobList';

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
  /** Each `field` is the kind of an exception. */
  statements: Detail[];
  address: Address | null;
  recipientName: string | null;
  /** One on each line. */
  documents: string | null;
  reason: string;
}

export const UNTOUCHED: CorrectionValues = {
  outcome: null,
  nonServiceReason: null,
  time: null,
  answers: [],
  statements: [],
  address: null,
  recipientName: null,
  documents: null,
  reason: '',
};

export interface CorrectionSubject {
  attempt: AmendedAttempt;
  /** Undefined once it has left this device. */
  job: PhoneJob | undefined;
  officeRules: readonly Rule[];
  /** What the form was opened to put right, as a proof's missing item names it. */
  wantedField?: string;
}

export const withAnswer = (answers: Detail[], answer: Detail) => [
  ...answers.filter(({ field }) => field !== answer.field),
  answer,
];

export const valueOf = (answers: Detail[], field: string) =>
  answers.find((answer) => answer.field === field)?.value;

export const localTimeOf = (attempt: AmendedAttempt) =>
  toLocalTime(toZone(attempt.attemptedAt, offsetsOfRecord(attempt)));

export const recordedStatements = ({ exceptions = [] }: AmendedAttempt) =>
  exceptions.map(({ kind, statement }) => ({ field: kind, value: statement }));

const differing = (typed: Detail[], recorded: Detail[]) =>
  typed.filter(
    ({ field, value }) =>
      value.trim() !== (valueOf(recorded, field) ?? '').trim()
  );

/** Forgets what was changed and then changed back, lest it undo a colleague's. */
export function withoutReverted(
  values: CorrectionValues,
  attempt: AmendedAttempt,
  { changes, replaced }: Record<'changes' | 'replaced', CorrectedValues>
): CorrectionValues {
  const unless = <Value>(isSame: boolean, value: Value) =>
    isSame ? null : value;
  const isSameInPapers = (name: keyof Papers) =>
    JSON.stringify(changes.papers?.[name]) ===
    JSON.stringify(replaced.papers?.[name]);
  return {
    ...values,
    outcome: unless(values.outcome === attempt.outcome, values.outcome),
    nonServiceReason: unless(
      values.nonServiceReason === attempt.nonServiceReason,
      values.nonServiceReason
    ),
    time: unless(!changes.attemptedAt, values.time),
    answers: differing(values.answers, answersOf(attempt)),
    statements: differing(values.statements, recordedStatements(attempt)),
    recipientName: unless(
      isSameInPapers('recipientName'),
      values.recipientName
    ),
    documents: unless(isSameInPapers('documents'), values.documents),
  };
}
