import {
  MILITARY_MESSAGE,
  STATE_NAMES,
  findStateCode,
  isMilitaryState,
  normalizedKey,
} from '@psf/core';

import { invalid } from '../../http/errors';
import { suggest } from './suggestions';

export { findStateCode };

const STATES = Object.values(STATE_NAMES).map((name) => ({
  name,
  key: normalizedKey(name),
}));

/** The two-letter code for a state's code or name, however it is typed. */
export function canonicalState(text: string): string {
  const code = findStateCode(text);
  if (code) return code;
  if (isMilitaryState(text)) throw invalid({ state: MILITARY_MESSAGE });
  const advice =
    suggest(normalizedKey(text), STATES) ?? 'Give its name or two-letter code.';
  throw invalid({ state: `"${text.trim()}" is not a US state. ${advice}` });
}
