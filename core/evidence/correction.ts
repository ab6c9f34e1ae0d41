import type { Outcome } from '../common/outcomes';
import { isCatalogueField, specOf } from '../rules/catalogue';
import type { Correction } from './amendment';
import { type Detail, answersOf, toAnswerFields } from './answers';

export type Correctable = Required<Correction>;

const suits = (outcome: Outcome) => (answer: Detail) =>
  !isCatalogueField(answer.field) ||
  specOf(answer.field).offeredFor.includes(outcome);

/** A new outcome does not inherit a reason, or an answer that it never asks for. */
function inheritedBy(outcome: Outcome, attempt: Correctable): Correction {
  if (outcome === attempt.outcome) return {};
  const answers = answersOf(attempt).filter(suits(outcome));
  return { nonServiceReason: null, ...toAnswerFields(answers) };
}

/** Equal for two ways of writing one value. */
function comparable(name: keyof Correction, values: Correction) {
  if (name === 'attemptedAt') return Date.parse(values.attemptedAt ?? '');
  if (name !== 'details') return values[name] || null;
  const filled = values.details?.filter(({ value }) => value !== '') ?? [];
  const pairs = filled.map(({ field, value }) => [field, value]);
  return JSON.stringify(pairs.sort());
}

/** Spells out what a correction changes, and the values that it replaces. */
export function completeCorrection(attempt: Correctable, asked: Correction) {
  const given = Object.entries(asked).filter(([, it]) => it !== undefined);
  const wanted: Correction = {
    ...inheritedBy(asked.outcome ?? attempt.outcome, attempt),
    ...Object.fromEntries(given),
  };
  const names = (Object.keys(wanted) as (keyof Correction)[]).filter(
    (name) => comparable(name, wanted) !== comparable(name, attempt)
  );
  const pick = (values: Correction): Correction =>
    Object.fromEntries(names.map((name) => [name, values[name]]));
  return {
    changes: pick(wanted),
    replaced: pick(attempt),
    isEmpty: names.length === 0,
  };
}
