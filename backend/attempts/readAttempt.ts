import { LRUCache } from 'lru-cache';
import { isDeepStrictEqual } from 'node:util';

import { type AttemptInput, type Rule, attemptInputSchema } from '@psf/core';

import { readInput } from '../http/validation';

const passedRules = new LRUCache<string, Rule>({ max: 500 });

/** The checked copies of these rules, if every one has passed before. */
function asPassed(claimed: unknown) {
  if (!Array.isArray(claimed)) return null;
  const rules = claimed.flatMap((rule) => passedRules.get(rule?.id) ?? []);
  return isDeepStrictEqual(rules, claimed) ? rules : null;
}

/**
 * Checks the body of an upload. Its rules are half of that work, and come with
 * every attempt in their county, so each is checked only once.
 */
export function readAttempt(body: unknown): AttemptInput {
  const claimed = body as Partial<AttemptInput> | null | undefined;
  const rules = asPassed(claimed?.basis?.rules);
  const input = readInput(
    attemptInputSchema,
    rules ? { ...claimed, basis: { ...claimed?.basis, rules: [] } } : body
  );
  if (input.basis && rules) input.basis.rules = rules;
  else input.basis?.rules.forEach((rule) => passedRules.set(rule.id, rule));
  return input;
}
