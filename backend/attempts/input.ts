// Every attempt carries a copy of the same few rules, which is most of what
// there is to check in it. So a copy that equals a valid one is not checked again.
import { LRUCache } from 'lru-cache';
import { isDeepStrictEqual } from 'node:util';

import {
  type AttemptInput,
  LIMITS,
  type RuleSnapshot,
  attemptInputSchema,
} from '@psf/core';

import { isJsonObject, readInput } from '../http/validation';

const validRules = new LRUCache<NonNullable<unknown>, RuleSnapshot>({
  maxSize: LIMITS.jsonBytes,
  sizeCalculation: (rule) => JSON.stringify(rule).length,
});

function findValidRule(sent: unknown) {
  const valid = isJsonObject(sent) && validRules.get(sent.id ?? '');
  return valid && isDeepStrictEqual(sent, valid) ? valid : undefined;
}

/** Undefined unless each of the body's rules is known to be valid. */
function readWithValidRules(body: unknown) {
  if (!isJsonObject(body) || !isJsonObject(body.basis)) return undefined;
  if (!Array.isArray(body.basis.rules)) return undefined;
  const rules = body.basis.rules.map(findValidRule);
  if (!rules.every((rule) => rule !== undefined)) return undefined;
  const basis = { ...body.basis, rules: [] };
  const attempt = readInput(attemptInputSchema, { ...body, basis });
  return { ...attempt, basis: attempt.basis && { ...attempt.basis, rules } };
}

function readWhole(body: unknown) {
  const attempt = readInput(attemptInputSchema, body);
  for (const rule of attempt.basis?.rules ?? []) validRules.set(rule.id, rule);
  return attempt;
}

export const readAttempt = (body: unknown): AttemptInput =>
  readWithValidRules(body) ?? readWhole(body);
