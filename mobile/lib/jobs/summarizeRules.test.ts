import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { EXCEPTION_KINDS, OUTCOMES, planForm } from '@psf/core';

import { fieldLabel, flagLabel } from '@/lib/attempts/wording';
import { aRule } from '@/testing/fixtures';

import '@/translation';

import { noServiceRequirementOn, summarizeRules } from './summarizeRules';

const outline = (rules, job) =>
  summarizeRules(rules, job).groups.map(({ title, figures, lines }) => [
    title,
    ...figures.map(({ value }) => value),
    ...lines,
  ]);

describe('the outline of a job’s rules', () => {
  it('gives the defaults once where there are none', () => {
    expect(outline([])).toEqual([
      ['Every outcome', '1 or more', '100 m', 'Any'],
    ]);
    expect(summarizeRules([]).sources).toEqual(['Default rules']);
  });

  it('names together the outcomes that share a difference', () => {
    expect(
      outline([aRule(), aRule({ appliesTo: 'posted', minPhotos: 3 })])
    ).toEqual([
      ['Every outcome', '100 m', 'Any'],
      ['Served personally / Substitute / Non-service', '1 or more'],
      ['Posted', '3 or more'],
    ]);
  });

  it('says which exceptions each outcome allows', () => {
    const [shared, ...others] = outline([
      aRule({ exceptions: ['noDoorAccess', 'noName'] }),
      aRule({ appliesTo: 'nonservice', exceptions: ['noGps'] }),
    ]);
    expect(shared.at(-1)).toBe('Exceptions allowed: Could not reach the door');
    expect(others).toEqual([['Non-service', 'Exceptions allowed: No GPS fix']]);
  });

  it('puts visits, Yeses and mailing under the outcomes that need them', () => {
    const [, ...differences] = outline([
      aRule({ diligence: { visits: 3, days: 3 } }),
      aRule({ appliesTo: 'service', noServiceDays: [0] }),
      aRule({
        appliesTo: 'substitute',
        mustBeYes: ['livesHere'],
        mailWithinDays: 10,
      }),
      aRule({
        appliesTo: 'nonservice',
        county: null,
        diligence: { atHome: 1 },
      }),
    ]);
    expect(differences).toEqual([
      ['Any service', 'No service on Sunday'],
      ['Substitute / Posted', 'Only after 3 visits, on 3 different days'],
      [
        'Substitute',
        'Check that “Lives at this address” is true',
        'Mail a copy within 10 days',
      ],
      ['Non-service', 'Before giving up: 1 visit, at home'],
    ]);
  });

  it('says what a business’s form asks for', () => {
    expect(outline([], { recipientKind: 'business' })[1]).toEqual([
      'Served personally / Substitute',
      'Record: Person served · Served as',
    ]);
  });

  it('does not round a limit', () => {
    expect(outline([aRule({ maxDistanceM: 1250 })])[0]).toContain(
      'Up to 1.25 km'
    );
  });

  it('does not run a county and its state together', () => {
    const { groups, sources } = summarizeRules([
      aRule({ minPhotos: 2, maxAccuracyM: 30, requiredFields: ['notes'] }),
      aRule({ county: null, maxDistanceM: 200, requiredFields: ['Dog, cat?'] }),
    ]);
    expect(sources).toEqual(['Office rules for Harris County · Texas']);
    expect(groups[0].lines).toEqual(['Record: Dog, cat? · Notes']);
  });

  it('says which outcomes no rule fits', () => {
    expect(summarizeRules([aRule({ appliesTo: 'service' })]).sources).toEqual([
      'Office rules for Harris County',
      'Default rules for: Non-service',
    ]);
  });
});

describe('the outline of any rules', () => {
  const oneOf = fc.constantFrom;
  const anyRule = fc
    .record({
      appliesTo: oneOf('any', 'service', ...OUTCOMES),
      requiredFields: fc.subarray([
        'description',
        'livesHere',
        'Gate code',
        'notes',
      ]),
      minPhotos: oneOf(0, 1, 2),
      maxAccuracyM: oneOf(50, 100),
      maxDistanceM: oneOf(null, 50, 200),
      noServiceDays: fc.subarray([0, 6]),
      minRecipientAge: oneOf(null, 16, 18),
      diligence: oneOf(null, { visits: 2 }, { visits: 3 }),
      mustBeYes: fc.subarray(['livesHere']),
      mailWithinDays: oneOf(null, 3, 10),
      exceptions: fc.subarray([...EXCEPTION_KINDS]),
    })
    .map(aRule);

  /** What a reader takes from a group, with each list taken apart. */
  const statementsIn = ({ figures, lines }) => [
    ...figures.map(({ label, value }) => `${label}: ${value}`),
    ...lines.flatMap((line) => {
      const [, lead, list] =
        line.match(/^(Record:|No service on|Exceptions allowed:) (.*)/) ?? [];
      return list?.split(/ · |, /).map((item) => `${lead} ${item}`) ?? line;
    }),
  ];

  function statementsDue(rules, recipientKind, outcome) {
    const plan = planForm({ rules, recipientKind }, outcome);
    const { minPhotos, maxDistanceM, minRecipientAge, mailWithinDays } = plan;
    const valuesOf = (key) => plan[key].map(({ value }) => value);
    const toGiveUp = rules.filter(
      (it) =>
        outcome === 'nonservice' && it.appliesTo === outcome && it.diligence
    );
    return [
      `Photos: ${minPhotos.value ? `${minPhotos.value} or more` : 'Optional'}`,
      `GPS accuracy: ${plan.maxAccuracyM.value} m`,
      `Distance: ${maxDistanceM ? `Up to ${maxDistanceM.value} m` : 'Any'}`,
      ...valuesOf('fields').map((field) =>
        valuesOf('mustBeYes').includes(field)
          ? `Check that “${fieldLabel(field)}” is true`
          : `Record: ${fieldLabel(field)}`
      ),
      ...valuesOf('noServiceDays').map(
        (day) => `No service on ${day === 0 ? 'Sunday' : 'Saturday'}`
      ),
      minRecipientAge &&
        `A substitute must be ${minRecipientAge.value} or older`,
      ...valuesOf('diligence').map(
        ({ visits }) => `Only after ${visits} visits`
      ),
      ...toGiveUp.map(
        (it) => `Before giving up: ${it.diligence.visits} visits`
      ),
      mailWithinDays && `Mail a copy within ${mailWithinDays.value} days`,
      ...plan.exceptions.map(
        (kind) => `Exceptions allowed: ${flagLabel(kind)}`
      ),
    ].filter(Boolean);
  }

  it('loses nothing, invents nothing and says nothing twice', () => {
    fc.assert(
      fc.property(
        fc.array(anyRule, { maxLength: 5 }),
        oneOf('person', 'business'),
        (rules, recipientKind) => {
          const { groups } = summarizeRules(rules, { recipientKind });
          for (const outcome of OUTCOMES) {
            const said = groups
              .filter(({ outcomes }) => outcomes.includes(outcome))
              .flatMap(statementsIn);
            expect(new Set(said)).toEqual(
              new Set(statementsDue(rules, recipientKind, outcome))
            );
          }
          const all = [
            ...groups.map(({ title }) => title),
            ...groups.flatMap(statementsIn),
          ];
          expect(all).toEqual([...new Set(all)]);
        }
      ),
      { seed: 1, numRuns: 200 }
    );
  });
});

it('finds a ban on any manner of service, on its day only', () => {
  const rules = [aRule({ appliesTo: 'posted', noServiceDays: [0] })];
  expect(noServiceRequirementOn(rules, 0).rule).toBe(rules[0]);
  expect(noServiceRequirementOn(rules, 1)).toBeUndefined();
});
