import { parseISO } from 'date-fns';

import {
  CATALOGUE_FIELDS,
  type Draft,
  instant,
  stampWithOffset,
  zoneOf,
} from '@psf/core';

import { isStale } from './fixTracker';

/** What the server taps and types, as the form library holds it. */
export interface Entries extends Pick<
  Draft,
  'outcome' | 'nonServiceReason' | 'answers'
> {
  /** `YYYY-MM-DDTHH:mm`, or whatever is left of it while it is being typed. */
  wallClock: string;
}

export const wallClockOf = (stamp: string) => stamp.slice(0, 16);

/**
 * Every field that any outcome could show. The form names an answer by its
 * place here, because a coordinator's question may hold dots or brackets.
 */
export const answerSlots = ({ basis }: Draft): string[] => [
  ...new Set([
    ...CATALOGUE_FIELDS,
    ...basis.rules.flatMap((rule) => rule.requiredFields),
  ]),
];

export const entriesOf = (draft: Draft): Entries => ({
  outcome: draft.outcome,
  nonServiceReason: draft.nonServiceReason,
  wallClock: wallClockOf(draft.attemptedAt),
  answers: answerSlots(draft).map((field) => ({
    field,
    value: draft.answers.find((answer) => answer.field === field)?.value ?? '',
  })),
});

/** The fix's time, if the form was opened too long before to share it. */
export const laterFixTime = ({ fix, createdAt }: Draft) =>
  fix && isStale(fix, Date.parse(createdAt)) ? fix.at : null;

const anInstant = instant();

/** The moment that a wall clock means where the attempt was made, if any. */
export function stampAt(wallClock: string, draft: Draft): string | null {
  const unchanged = [
    draft.createdAt,
    laterFixTime(draft),
    draft.attemptedAt,
  ].find((stamp) => stamp && wallClockOf(stamp) === wallClock);
  if (unchanged) return unchanged;
  if (!anInstant.isValidSync(`${wallClock}Z`)) return null;

  // Only the phone knows its daylight saving, unless it has left that zone.
  const zone = zoneOf(draft.createdAt);
  return zoneOf(stampWithOffset(parseISO(draft.createdAt))) === zone
    ? stampWithOffset(parseISO(wallClock))
    : `${wallClock}:00.000${zone.slice('UTC'.length) || 'Z'}`;
}
