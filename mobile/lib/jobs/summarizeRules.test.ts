import { describe, expect, it } from 'vitest';

import { aRule } from '@/testing/fixtures';

import '@/translation';

import { noServiceRequirementOn, summarizeRules } from './summarizeRules';

describe('the outline of a job’s rules', () => {
  it('gives the defaults where there are none', () => {
    const outlines = summarizeRules([]);
    expect(outlines.map(({ title }) => title)).toEqual([
      'Service',
      'Non-service',
    ]);
    expect(outlines[0].figures.map(({ value }) => value)).toEqual([
      '1 or more',
      '100 m',
      'Any',
    ]);
    expect(outlines[0].sources).toBe('Default rules');
  });

  it('tells manners of service apart only where they differ', () => {
    const rules = [aRule(), aRule({ appliesTo: 'posted', minPhotos: 3 })];
    expect(
      summarizeRules(rules).map(({ title, figures }) => [
        title,
        figures[0].value,
      ])
    ).toEqual([
      ['Served personally / Substitute', '1 or more'],
      ['Posted', '3 or more'],
      ['Non-service', '1 or more'],
    ]);
  });

  it('says which exceptions each outcome allows', () => {
    const summaries = summarizeRules([
      aRule({ exceptions: ['noDoorAccess', 'noName'] }),
      aRule({ appliesTo: 'nonservice', exceptions: ['noGps'] }),
    ]);
    expect(summaries.map(({ lines }) => lines)).toEqual([
      ['Exceptions allowed: Could not reach the door'],
      ['Exceptions allowed: No GPS fix · Could not reach the door'],
    ]);
  });

  it('puts visits, Yeses and mailing under the outcomes that need them', () => {
    const summaries = summarizeRules([
      aRule({ diligence: { visits: 3, days: 3 } }),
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
    const visits =
      'Before a substitute or posting: 3 visits, on 3 different days';
    expect(summaries.map(({ title, lines }) => [title, ...lines])).toEqual([
      ['Served personally'],
      [
        'Substitute',
        'Check that “Lives at this address” is true',
        visits,
        'Mail a copy within 10 days',
      ],
      ['Posted', visits],
      ['Non-service', 'Before giving up: 1 visit, at home'],
    ]);
  });

  it('says what a business’s form asks for', () => {
    const [{ lines }] = summarizeRules([], { recipientKind: 'business' });
    expect(lines).toEqual(['Record: Person served · Served as']);
  });

  it('does not round a limit', () => {
    const [{ figures }] = summarizeRules([aRule({ maxDistanceM: 1250 })]);
    expect(figures[2].value).toBe('Up to 1.25 km');
  });

  it('does not run a county and its state together', () => {
    const [service] = summarizeRules([
      aRule({ minPhotos: 2, maxAccuracyM: 30, requiredFields: ['notes'] }),
      aRule({ county: null, maxDistanceM: 200, requiredFields: ['Dog, cat?'] }),
    ]);
    expect(service.sources).toBe('Office rules for Harris County · Texas');
    expect(service.lines).toEqual(['Record: Dog, cat? · Notes']);
  });
});

it('finds a ban on any manner of service, on its day only', () => {
  const rules = [aRule({ appliesTo: 'posted', noServiceDays: [0] })];
  expect(noServiceRequirementOn(rules, 0).rule).toBe(rules[0]);
  expect(noServiceRequirementOn(rules, 1)).toBeUndefined();
});
