import { expect, it } from 'vitest';

import { OUTCOMES } from '../common/outcomes';
import { planForm } from '../evidence/attemptForm';
import { texasRule } from '../testing/forms';
import { findUnusableParts, ruleInputSchema } from './rule';
import { STARTER_STATES, startersFor } from './starters';

const everyRule = STARTER_STATES.flatMap((state) => startersFor(state).rules);
const values = (requirements) => requirements.map(({ value }) => value);

function planIn(state, outcome, recipientKind = 'person') {
  const rules = startersFor(state).rules.map((rule) => texasRule(rule));
  return planForm({ rules, recipientKind }, outcome);
}

it('has valid rules, each with a source and a lasting id of its own', () => {
  for (const rule of everyRule) {
    ruleInputSchema.validateSync(rule, { strict: true });
    expect(findUnusableParts(rule)).toEqual({});
    expect(rule.source).toMatch(/\d.*: /);
  }
  expect(new Set(everyRule.map(({ id }) => id)).size).toBe(everyRule.length);
  expect(everyRule[0].id).toBe('57a27e25-0000-4000-8000-4341616e7920');
});

it.each(STARTER_STATES)('leaves a “no answer” in %s as quick', (state) => {
  expect(planIn(state, 'nonservice').fields).toEqual([]);
  for (const outcome of OUTCOMES) {
    expect(planIn(state, outcome)).toMatchObject({
      minPhotos: { value: 1 },
      maxAccuracyM: { value: 100 },
      maxDistanceM: null,
    });
  }
});

it.each([
  ['CA', 18, [], 3, []],
  ['FL', 15, ['livesHere', 'toldContents', 'usualAbode'], undefined, [0]],
  ['IL', 13, ['toldContents'], 3, []],
  ['NY', undefined, [], 20, [0]],
  ['TX', 17, ['courtOrder'], undefined, [0]],
])('says who can be a substitute in %s', (state, ...expected) => {
  const plan = planIn(state, 'substitute');
  expect([
    plan.minRecipientAge?.value,
    values(plan.mustBeYes),
    plan.mailWithinDays?.value,
    values(plan.noServiceDays),
  ]).toEqual(expected);
  expect(planIn(state, 'personal')).toMatchObject({
    mustBeYes: [],
    mailWithinDays: null,
  });
});

it('asks for the description that a state’s proof needs', () => {
  const fieldsIn = (state) => values(planIn(state, 'personal').fields).join();
  expect(fieldsIn('IL')).toBe('sex,race,age');
  expect(fieldsIn('NY')).toBe(
    'sex,race,skinColor,age,height,weight,hair,features'
  );
});

it('allows California’s three exceptions at every visit', () => {
  for (const outcome of OUTCOMES) {
    expect(planIn('CA', outcome).exceptions).toHaveLength(3);
  }
});

it('binds no job to what only evictions or consumer debt need', () => {
  expect(
    everyRule
      .filter(({ diligence }) => diligence)
      .map(({ state, appliesTo, diligence }) => [state, appliesTo, diligence])
  ).toEqual([
    ['CA', 'service', { visits: 3, days: 3, clockHoursApart: 1 }],
    ['NY', 'posted', { visits: 3, clockHoursApart: 2 }],
  ]);
  for (const state of ['CA', 'FL', 'NY']) {
    expect(startersFor(state).leftOut.join()).toMatch(/^Evictions/);
  }
});

it('owns up to each gap and deadline that is not the law’s', () => {
  for (const { diligence, mailWithinDays, source } of everyRule) {
    if (diligence || mailWithinDays === 3) {
      expect(source).toMatch(/only our suggestion/);
    }
    if (mailWithinDays === 20) expect(source).toMatch(/Not checked.*20 days/);
  }
});

it('asks about the home in Florida for a person, and not for a business', () => {
  expect(values(planIn('FL', 'substitute').mustBeYes)).toEqual([
    'livesHere',
    'toldContents',
    'usualAbode',
  ]);
  const { mustBeYes, fields } = planIn('FL', 'substitute', 'business');
  expect(values(mustBeYes)).toEqual(['toldContents']);
  expect(values(fields)).toEqual([
    ...['personServed', 'relationship', 'capacity', 'toldContents', 'age'],
  ]);
});
