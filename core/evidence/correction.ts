import type { Outcome } from '../common/outcomes';
import { type MaybePoint, distanceIfKnown } from '../geography/distance';
import { isCatalogueField, specOf } from '../rules/catalogue';
import type { CorrectedValues, Correction } from './amendment';
import { type Detail, answersOf, toAnswerFields } from './answers';
import type { AmendedAttempt } from './applyAmendments';
import { addressOfAttempt } from './attemptAddress';
import { snapshotOfAddress } from './basis';
import { NO_PAPERS, type Papers, papersOfAttempt } from './papers';

type Correctable = MaybePoint &
  Pick<AmendedAttempt, keyof CorrectedValues | 'basis' | 'filing' | 'lastMove'>;

const suits = (outcome: Outcome) => (answer: Detail) =>
  !isCatalogueField(answer.field) ||
  specOf(answer.field).offeredFor.includes(outcome);

/** A new outcome does not inherit a reason, or an answer that it never asks for. */
function inheritedBy(outcome: Outcome, attempt: Correctable): CorrectedValues {
  if (outcome === attempt.outcome) return {};
  const answers = answersOf(attempt).filter(suits(outcome));
  return { nonServiceReason: null, ...toAnswerFields(answers) };
}

/** Equal for two ways of writing one value. */
function comparable(name: keyof CorrectedValues, values: CorrectedValues) {
  const { attemptedAt = '', details = [], exceptions = [] } = values;
  switch (name) {
    case 'attemptedAt':
      return Date.parse(attemptedAt);
    case 'details':
      return details
        .filter(({ value }) => value !== '')
        .map(({ field, value }) => [field, value])
        .sort();
    case 'exceptions':
      return exceptions.map(({ kind, statement }) => [kind, statement]).sort();
    case 'address': {
      // All that a proof takes from it. A pin that has moved is still that door.
      const { addressLine, city, state, postcode, county, timeZone } =
        values.address ?? {};
      return [addressLine, city, state, postcode, county || null, timeZone];
    }
    default:
      return values[name] || null;
  }
}

/**
 * Spells out what a correction changes, and the values that it replaces. The
 * job's papers stand in for any that the attempt or the correction leaves out.
 */
export function completeCorrection(
  attempt: Correctable,
  asked: CorrectedValues,
  job: Papers = NO_PAPERS
) {
  const address = addressOfAttempt(attempt);
  const present = {
    ...attempt,
    papers: papersOfAttempt(attempt, job),
    address: address ? snapshotOfAddress(address) : undefined,
  };
  const given = Object.entries(asked).filter(([, it]) => it !== undefined);
  const wanted: CorrectedValues = {
    ...inheritedBy(asked.outcome ?? attempt.outcome, attempt),
    ...Object.fromEntries(given),
  };
  wanted.papers &&= papersOfAttempt({ ...attempt, papers: wanted.papers }, job);
  const names = (Object.keys(wanted) as (keyof CorrectedValues)[]).filter(
    (name) =>
      JSON.stringify(comparable(name, wanted)) !==
      JSON.stringify(comparable(name, present))
  );
  if (wanted.address && names.includes('address')) {
    wanted.distanceM = distanceIfKnown(attempt, wanted.address);
    names.push('distanceM');
  }
  const pick = (values: CorrectedValues): CorrectedValues =>
    Object.fromEntries(names.map((name) => [name, values[name]]));
  return {
    changes: pick(wanted),
    replaced: pick(present),
    isEmpty: names.length === 0,
  };
}

/** An exception is a fact of the visit. Only its statement can be put right. */
export function findExceptionsFault(
  attempt: Pick<Correction, 'exceptions'>,
  asked: Pick<Correction, 'exceptions'>
) {
  const kindsOf = ({ exceptions = [] }: typeof asked) =>
    JSON.stringify(exceptions.map(({ kind }) => kind).sort());
  return !asked.exceptions || kindsOf(asked) === kindsOf(attempt)
    ? null
    : 'A statement can be reworded, but no exception can be added or removed';
}
