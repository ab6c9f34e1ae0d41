// For records that take only their changed fields. A save whose reply was lost
// may have been stored, so what it sent is remembered as `unconfirmed`.
import { normalizedKey } from '@psf/core';

import { isEqual } from './forms';

const fieldsOf = <Values extends object>(values: Values) =>
  Object.keys(values) as (keyof Values)[];

/** A field of an unconfirmed save is sent again, even if it was changed back. */
export function fieldsToSend<Values extends object>(
  opened: Values,
  mine: Values,
  unconfirmed: Partial<Values>[]
) {
  const change: Partial<Values> = {};
  for (const field of fieldsOf(opened)) {
    const wasSent = unconfirmed.some((sent) => field in sent);
    if (wasSent || !isEqual(mine[field], opened[field])) {
      change[field] = mine[field];
    }
  }
  return change;
}

// The backend tidies spaces and line breaks, so only the words are compared.
const wordsOf = (value: unknown): string =>
  value && typeof value === 'object'
    ? Object.values(value).map(wordsOf).join('|')
    : normalizedKey(String(value));

/** The values to merge from, so that a user's own save is not taken for a colleague's. */
export function withOwnSaves<Values extends object>(
  opened: Values,
  stored: Values,
  unconfirmed: Partial<Values>[]
) {
  const known = { ...opened };
  for (const field of fieldsOf(opened)) {
    const isOwn = unconfirmed.some(
      (sent) => field in sent && wordsOf(sent[field]) === wordsOf(stored[field])
    );
    if (isOwn) known[field] = stored[field];
  }
  return known;
}
