// An attempt carries a copy of its job's rules, and an answer to each question.
// Rules that fill it would stop Save at a door, so the office is refused instead.
import { type JobScope, LIMITS, type Rule, rulesInScope } from '@psf/core';

import { HttpError } from '../http/errors';

const SHORT_ANSWER = 'x'.repeat(10);

function fitInAnAttempt(rules: Rule[]) {
  const fields = new Set(
    rules.flatMap((rule) => [...rule.requiredFields, ...(rule.mustBeYes ?? [])])
  );
  const details = [...fields].map((field) => ({ field, value: SHORT_ANSWER }));
  // An attempt's copy of a rule has no source.
  const copies = rules.map((rule) => ({ ...rule, source: undefined }));
  const bytes = Buffer.byteLength(JSON.stringify([copies, details]));
  return bytes <= LIMITS.ruleBytesPerJob;
}

/** Each kind of job that `rule` fits. Blank stands for one that no rule names. */
function scopesOf(rule: Rule, stateRules: Rule[]): JobScope[] {
  const choices = (key: 'county' | 'clientId') =>
    rule[key] === null
      ? [...new Set(stateRules.map((other) => other[key] ?? ''))]
      : [rule[key]];
  const clientIds = choices('clientId');
  return choices('county').flatMap((county) =>
    clientIds.map((clientId) => ({ state: rule.state, county, clientId }))
  );
}

/** Refuses a new or changed rule if some job's rules would then be too long. */
export function requireRoomFor(rule: Rule, stored: Rule[]) {
  const stateRules = stored
    .filter(({ id, state }) => state === rule.state && id !== rule.id)
    .concat(rule);
  const hasRoom =
    fitInAnAttempt(stateRules) ||
    scopesOf(rule, stateRules).every((scope) =>
      fitInAnAttempt(rulesInScope(stateRules, scope))
    );
  if (hasRoom) return;
  throw new HttpError(
    'tooLarge',
    'With this rule, some jobs would have more rules and questions than an ' +
      'attempt can hold, and a server could not save at the door. Remove ' +
      `questions from it, or delete other ${rule.state} rules.`
  );
}
