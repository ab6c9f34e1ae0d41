import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { OUTCOMES } from '../common/outcomes';
import { texasRule } from '../testing/forms';
import { mergeRules, rulesInScope } from './merge';
import { RULE_TARGETS } from './rule';

const RUNS = { seed: 48201, numRuns: 1000 };
const values = (requirements) => requirements.map(({ value }) => value);

describe('rulesInScope', () => {
  it('takes the state, with the county and client or none', () => {
    const fitting = [
      texasRule(),
      texasRule({ county: 'Harris County' }),
      texasRule({ clientId: 'ours' }),
      texasRule({ county: 'Harris County', clientId: 'ours' }),
    ];
    const others = [
      texasRule({ state: 'GA', county: 'Harris County' }),
      texasRule({ county: 'Travis County', clientId: 'ours' }),
      texasRule({ county: 'Harris County', clientId: 'theirs' }),
    ];
    const job = { state: 'TX', county: 'Harris County', clientId: 'ours' };
    expect(rulesInScope([...others, ...fitting], job)).toEqual(fitting);
  });
});

describe('mergeRules', () => {
  it('asks for 1 photo and 100 m when no rule fits the outcome', () => {
    const rules = [texasRule({ appliesTo: 'service', minPhotos: 3 })];
    expect(mergeRules(rules, 'nonservice')).toMatchObject({
      fields: [],
      minPhotos: { value: 1, rule: null },
      maxAccuracyM: { value: 100, rule: null },
      maxDistanceM: null,
    });
  });

  it('lets a rule ask for less than the defaults', () => {
    const rules = [texasRule({ minPhotos: 0, maxAccuracyM: 300 })];
    expect(mergeRules(rules, 'posted')).toMatchObject({
      minPhotos: { value: 0 },
      maxAccuracyM: { value: 300 },
    });
  });

  it.each([
    ['any', OUTCOMES],
    ['service', ['personal', 'substitute', 'posted']],
    ['nonservice', ['nonservice']],
    ['substitute', ['substitute']],
  ])('applies a rule for %s to %j', (appliesTo, outcomes) => {
    const rules = [texasRule({ appliesTo })];
    expect(
      OUTCOMES.filter((outcome) => mergeRules(rules, outcome).minPhotos.rule)
    ).toEqual(outcomes);
  });

  it('takes the strictest of each, crediting the broadest rule that asks', () => {
    const state = texasRule({ requiredFields: ['notes'], maxAccuracyM: 50 });
    const client = texasRule({
      clientId: 'ours',
      requiredFields: ['notes', 'Gate code?', 'description'],
      minPhotos: 2,
      maxAccuracyM: 50,
      maxDistanceM: 200,
    });
    expect(mergeRules([client, state], 'personal')).toMatchObject({
      fields: [
        { value: 'description', rule: client },
        { value: 'Gate code?', rule: client },
        { value: 'notes', rule: state },
      ],
      minPhotos: { value: 2, rule: client },
      maxAccuracyM: { value: 50, rule: state },
      maxDistanceM: { value: 200, rule: client },
    });
  });

  it.each([
    ['personal', { diligence: [], mustBeYes: ['toldContents'], mail: 5 }],
    [
      'posted',
      { diligence: [{ visits: 3 }], mustBeYes: ['toldContents'], mail: 5 },
    ],
    [
      'substitute',
      {
        diligence: [{ visits: 3 }, { atHome: 1 }],
        mustBeYes: ['livesHere', 'toldContents'],
        mail: 0,
      },
    ],
    ['nonservice', { diligence: [], mustBeYes: [], mail: undefined }],
  ])('merges visits, Yeses and mailing for %s', (outcome, expected) => {
    const rules = [
      texasRule({
        diligence: { visits: 3 },
        mustBeYes: ['toldContents'],
        mailWithinDays: 5,
      }),
      texasRule({
        county: 'Harris County',
        appliesTo: 'substitute',
        diligence: { atHome: 1 },
        mustBeYes: ['toldContents', 'livesHere'],
        mailWithinDays: 0,
      }),
      // As 1.3.0 stored it, with none of the three.
      texasRule(),
    ];
    const merged = mergeRules(rules, outcome);
    expect({
      diligence: values(merged.diligence),
      mustBeYes: values(merged.mustBeYes),
      mail: merged.mailWithinDays?.value,
    }).toEqual(expected);
    expect(values(merged.fields)).toEqual(expected.mustBeYes);
  });

  const small = fc.integer({ min: 1, max: 5 });
  const anyOutcome = fc.constantFrom(...OUTCOMES);
  const anyRule = fc.record({
    id: fc.noShrink(fc.noBias(fc.uuid())),
    county: fc.constantFrom(null, 'Harris County'),
    clientId: fc.constantFrom(null, 'ours'),
    appliesTo: fc.constantFrom(...RULE_TARGETS),
    requiredFields: fc.shuffledSubarray(['age', 'notes', 'Dog?', 'a.b[0]']),
    minPhotos: fc.nat(4),
    maxAccuracyM: small,
    maxDistanceM: fc.option(small),
    noServiceDays: fc.shuffledSubarray([0, 1, 6]),
    minRecipientAge: fc.option(small),
    diligence: fc.option(fc.record({ visits: small })),
    mustBeYes: fc.shuffledSubarray(['livesHere', 'toldContents']),
    mailWithinDays: fc.option(fc.nat(3)),
  });

  it('gives the same result in any order', () => {
    const twoOrders = fc
      .array(anyRule)
      .chain((rules) =>
        fc.tuple(
          fc.constant(rules),
          fc.shuffledSubarray(rules, { minLength: rules.length })
        )
      );
    fc.assert(
      fc.property(twoOrders, anyOutcome, ([rules, shuffled], outcome) => {
        expect(mergeRules(shuffled, outcome)).toEqual(
          mergeRules(rules, outcome)
        );
      }),
      RUNS
    );
  });

  it('never loosens when a rule joins one that already fits', () => {
    const ceiling = (requirement) => requirement?.value ?? Infinity;
    const floor = (requirement) => requirement?.value ?? 0;
    fc.assert(
      fc.property(
        fc.array(anyRule),
        anyRule,
        anyOutcome,
        (rules, added, outcome) => {
          const before = mergeRules(rules, outcome);
          fc.pre(before.minPhotos.rule !== null);
          const after = mergeRules([...rules, added], outcome);

          for (const key of [
            'fields',
            'noServiceDays',
            'diligence',
            'mustBeYes',
          ]) {
            expect(values(after[key])).toEqual(
              expect.arrayContaining(values(before[key]))
            );
          }
          for (const key of ['minPhotos', 'minRecipientAge']) {
            expect(floor(after[key])).toBeGreaterThanOrEqual(
              floor(before[key])
            );
          }
          for (const key of [
            'maxAccuracyM',
            'maxDistanceM',
            'mailWithinDays',
          ]) {
            expect(ceiling(after[key])).toBeLessThanOrEqual(
              ceiling(before[key])
            );
          }
        }
      ),
      RUNS
    );
  });
});
