import { LRUCache } from 'lru-cache';
import { isDeepStrictEqual } from 'node:util';

import { type AttemptInput, type Rule, attemptInputSchema } from '@psf/core';

import { readInput } from '../input';

const soundRules = new LRUCache<string, Rule>({ max: 500 });

const isKnownSound = (rule: Rule | null) => {
  const known = rule && soundRules.get(rule.id);
  return Boolean(known) && isDeepStrictEqual(known, rule);
};

/**
 * Checks an uploaded attempt. Every attempt repeats the office's few rules,
 * which are half the work, so one that has passed before is only compared.
 */
export function readAttempt(body: unknown): AttemptInput {
  const unchecked = body as Partial<AttemptInput> | null | undefined;
  const basis = unchecked?.basis;
  if (!Array.isArray(basis?.rules) || !basis.rules.every(isKnownSound)) {
    const input = readInput(attemptInputSchema, body);
    for (const rule of input.basis?.rules ?? []) soundRules.set(rule.id, rule);
    return input;
  }
  const input = readInput(attemptInputSchema, {
    ...unchecked,
    basis: { ...basis, rules: [] },
  });
  // The checked copies have their fields in the order that digests rely on.
  input.basis?.rules.push(
    ...basis.rules.flatMap(({ id }) => soundRules.get(id) ?? [])
  );
  return input;
}
