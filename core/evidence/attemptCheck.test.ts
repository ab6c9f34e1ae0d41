import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';

import { FIELD_CATALOGUE } from '../rules/catalogue';
import { OPENED_AT, draftWithRule, fixAt, texasRule } from '../testing/forms';
import { findProblems } from './attemptCheck';
import { planForm } from './attemptForm';
import { findWarnings } from './warnings';

const planOf = (draft) => planForm(draft.basis, draft.outcome);
const warningsOf = (draft) => findWarnings(draft, planOf(draft));
const problemsOf = (draft, options = {}) =>
  findProblems(draft, planOf(draft), {
    now: Date.parse(OPENED_AT),
    isLowAccuracyAllowed: false,
    ...options,
  }).map(({ part, field, code }) => `${field ?? part} ${code}`);

describe('planForm', () => {
  it('before an outcome, wants the fewest photos and the best fix', () => {
    const rules = [
      texasRule({ appliesTo: 'service', minPhotos: 3, maxAccuracyM: 20 }),
    ];
    expect(planForm({ rules }, null)).toMatchObject({
      minPhotos: { value: 1 },
      maxAccuracyM: { value: 20 },
    });
  });

  it('requires an age of a substitute only, where a rule sets a minimum', () => {
    const rules = [texasRule({ minRecipientAge: 16 })];
    expect(planForm({ rules }, 'substitute').fields).toMatchObject([
      { value: 'age' },
    ]);
    expect(planForm({ rules }, 'substitute').optionalFields).not.toContain(
      'age'
    );
    expect(planForm({ rules }, 'personal').fields).toEqual([]);
  });
});

describe('findProblems', () => {
  it('lists what a blank form lacks, in the order of the form', () => {
    expect(
      problemsOf(draftWithRule(null, { outcome: null, fix: null }))
    ).toEqual(['fix missing', 'outcome missing', 'photos missing']);
  });

  it('wants a reason for non-service, and a note for "other"', () => {
    const draft = draftWithRule({}, { outcome: 'nonservice' });
    const because = (nonServiceReason) => ({ ...draft, nonServiceReason });
    expect(problemsOf(draft)).toEqual(['reason missing']);
    expect(problemsOf(because('other'))).toEqual(['notes missing']);
    expect(problemsOf(because('vacant'))).toEqual([]);
  });

  it('takes blank text as missing and "No" as an answer', () => {
    const rule = { requiredFields: ['description', 'livesHere', 'toString'] };
    const answers = { description: ' \n\u00a0', livesHere: 'no' };
    expect(problemsOf(draftWithRule(rule, { answers }))).toEqual([
      'description missing',
      'toString missing',
    ]);
  });

  it('holds back a fix past the limit until the wait is over', () => {
    const within = (accuracyM) =>
      draftWithRule({}, { fix: fixAt(0, { accuracyM }) });
    expect(problemsOf(within(100))).toEqual([]);
    expect(problemsOf(within(100.1))).toEqual(['fix imprecise']);
    expect(problemsOf(within(900), { isLowAccuracyAllowed: true })).toEqual([]);
  });

  it.each([
    ['age', ' 35 ', null],
    ['age', '30-35', 'outOfRange'],
    ['age', '0', null],
    ['age', '120', null],
    ['age', '121', 'outOfRange'],
    ['age', '-0', 'outOfRange'],
    ['description', 'x'.repeat(500), null],
    ['description', 'x'.repeat(501), 'tooLong'],
    ['notes', 'x'.repeat(10_000), null],
    ['notes', 'x'.repeat(10_001), 'tooLong'],
    ['notes', 'Dog 🐕', null],
    ['notes', 'Dog \ud83d', 'invalidText'],
  ])('checks what is typed in %s (%#)', (field, value, code) => {
    expect(
      problemsOf(draftWithRule({}, { answers: { [field]: value } }))
    ).toEqual(code ? [`${field} ${code}`] : []);
  });

  it('ignores a wrong answer that the outcome no longer shows', () => {
    const draft = draftWithRule(
      {},
      { outcome: 'posted', answers: { age: 'old' } }
    );
    expect(problemsOf(draft)).toEqual([]);
  });

  it('refuses a time moved into the future, but not a clock set back', () => {
    const later = '2027-01-09T21:31:00.000-06:00';
    expect(
      problemsOf(draftWithRule({}, { attemptedAt: later, isTimeEdited: true }))
    ).toEqual(['time future']);
    expect(problemsOf(draftWithRule({}), { now: 0 })).toEqual([]);
  });

  it.each([
    ['', ['notes unexplained']],
    [' lowAccuracy ', ['notes unexplained']],
    ['Met her at the gate', []],
  ])('wants a note of the server’s own for a warning: %j', (notes, found) => {
    const change = { fix: fixAt(500), answers: { notes } };
    expect(problemsOf(draftWithRule({ maxDistanceM: 200 }, change))).toEqual(
      found
    );
  });
});

describe('findWarnings', () => {
  const flagsOf = (rule, change) =>
    warningsOf(draftWithRule(rule, change)).map(({ flag }) => flag);

  it('finds too far only past the limit', () => {
    const rule = { maxDistanceM: 200 };
    expect(flagsOf(rule, { fix: fixAt(199.9) })).toEqual([]);
    expect(flagsOf(rule, { fix: fixAt(200.1) })).toEqual(['tooFar']);
    expect(flagsOf({}, { fix: fixAt(90_000) })).toEqual([]);
  });

  it('never calls it too far when the pin is a ZIP centre', () => {
    expect(
      flagsOf({ maxDistanceM: 200 }, { fix: fixAt(1500), pinSource: 'zip' })
    ).toEqual(['approximatePin']);
  });

  it('takes the day where the attempt was made, not in UTC', () => {
    expect(flagsOf({ noServiceDays: [0] })).toEqual([]);
    expect(flagsOf({ noServiceDays: [6] })).toEqual(['noServiceDay']);
  });

  it.each([
    ['substitute', '15', ['underAge']],
    ['substitute', '16', []],
    ['substitute', '', []],
    ['personal', '15', []],
  ])('under a minimum age of 16, %s at %j', (outcome, age, flags) => {
    expect(
      flagsOf({ minRecipientAge: 16 }, { outcome, answers: { age } })
    ).toEqual(flags);
  });
});

describe('a number field other than the age', () => {
  const range = { min: -5, max: 500, example: 2 };
  const substituteWith = (vehicles) =>
    draftWithRule(
      { minRecipientAge: 16 },
      { outcome: 'substitute', answers: { age: '40', vehicles } }
    );

  beforeEach(() => {
    const spec = { ...FIELD_CATALOGUE.vehicles, kind: 'number', range };
    vi.spyOn(FIELD_CATALOGUE, 'vehicles', 'get').mockReturnValue(spec);
  });
  afterEach(() => vi.restoreAllMocks());

  it.each(['-5', '0', '121', '500'])('takes %s, within its range', (value) => {
    expect(problemsOf(substituteWith(value))).toEqual([]);
  });

  it.each(['-6', '501', '2.5', '1e2', 'two'])('refuses %s', (value) => {
    expect(problemsOf(substituteWith(value))).toEqual(['vehicles outOfRange']);
  });

  it('is not held to the minimum age', () => {
    expect(warningsOf(substituteWith('2'))).toEqual([]);
  });
});
