import { describe, expect, it } from 'vitest';

import { READY_MADE_WINDOWS } from '@psf/core';

import { ruleMerge } from './merging/ruleMerge';
import { respellRule } from './ruleFaults';
import { ruleValuesOf, toRuleInput } from './ruleForm';
import { errorsIn, typed } from './testing/rules';

const { morning, evening } = READY_MADE_WINDOWS;
const fault = (message) => ({ type: 'validate', message });

it.each([
  ['posted', { minRecipientAge: 'abc' }],
  ['personal', { visits: 'many' }],
  ['personal', { ownWindows: [{ days: [], from: '6', to: '' }] }],
  ['nonservice', { mustBeYes: ['livesHere'] }],
  ['nonservice', { mailWithinDays: '0' }],
])(
  'neither saves nor drops what %s cannot use: %j',
  async (appliesTo, part) => {
    expect(await errorsIn({ appliesTo, ...part })).toEqual({
      appliesTo: fault('Remove what cannot apply, or choose another outcome'),
    });
    expect(respellRule(typed({ appliesTo, ...part }))).toEqual({});
  }
);

it.each([
  [
    { visits: '2', days: '3' },
    'days',
    'This needs 3 visits, but you ask for 2',
  ],
  [
    { visits: '1', hoursApart: '6' },
    'hoursApart',
    'This needs 2 visits, but you ask for 1',
  ],
  [
    { visits: '1', readyWindows: ['morning', 'evening'] },
    'readyWindows',
    'This needs 2 visits, but you ask for 1',
  ],
  [
    { visits: '4', clockHoursApart: '7' },
    'clockHoursApart',
    '4 visits cannot all be this far apart in time of day',
  ],
  [
    { ownWindows: Array(7).fill({ days: [1], from: '', to: '' }) },
    'readyWindows',
    'Choose at most 6, with the other days and hours',
  ],
])(
  'puts the fault of an impossible rule by its field (%#)',
  async (change, field, message) => {
    expect(await errorsIn(change)).toEqual({ [field]: fault(message) });
  }
);

it('puts a window’s fault by its own end', async () => {
  const ownWindows = ['9pm', '5pm'].map((to) => ({
    days: [],
    from: '6pm',
    to,
  }));
  expect(await errorsIn({ ownWindows })).toEqual({
    ownWindows: [
      undefined,
      { to: fault('Must be after the start, and by midnight') },
    ],
  });
});

describe('a save that is refused as stale', () => {
  const merge = ruleMerge(String);

  it('finds no colleague in its own change, whose reply was lost', () => {
    const opened = typed({});
    const asTyped = typed({
      maxDistanceM: '1 km',
      hoursApart: '2 days',
      ownWindows: [
        { days: [], from: '5am', to: 'noon' },
        { days: [6], from: '9', to: '5' },
      ],
      mailWithinDays: '2 weeks',
      source: ' A\nletter',
    });
    const mine = { ...asTyped, ...respellRule(asTyped) };
    const stored = toRuleInput(asTyped);
    expect(stored).toMatchObject({
      diligence: {
        hoursApart: 48,
        windows: [morning, { from: '09:00', to: '17:00' }],
      },
      mailWithinDays: 14,
    });
    expect(
      merge({ opened, mine, theirs: ruleValuesOf(stored) }).changes
    ).toEqual([]);
  });

  it('keeps both changes to one rule’s visits', () => {
    const opened = typed({ visits: '3' });
    const mine = { ...opened, visits: '4' };
    const theirs = { ...opened, readyWindows: ['evening'], source: 'Lee' };
    expect(toRuleInput(merge({ opened, mine, theirs }).values)).toMatchObject({
      diligence: { visits: 4, windows: [evening] },
      source: 'Lee',
    });
  });
});

it.each([
  ['minPhotos', '', 'Required'],
  ['minPhotos', 'two', 'Type a whole number'],
  ['minPhotos', '1.5', 'Must be a whole number'],
  ['minPhotos', '21', 'Must be at most 20'],
  ['maxAccuracyM', ' ', 'Required'],
  ['maxAccuracyM', '0', 'Must be at least 1'],
  ['maxDistanceM', '500 ft', 'Type whole meters, such as 200'],
  ['minRecipientAge', '121', 'Must be at most 120'],
  ['visits', '0', 'Must be at least 1'],
  ['visits', '1,000', 'Must be at most 12'],
  ['atHome', 'one', 'Type a whole number'],
  ['hoursApart', '1,5', 'Type hours, such as 6 or 1.5'],
  ['mailWithinDays', '366', 'Must be at most 365'],
  ['source', 'x'.repeat(501), 'Use at most 500 characters'],
  ['questions', 'x'.repeat(501), 'Use at most 500 characters'],
])('refuses a bad %s (%#)', async (field, text, message) => {
  expect(await errorsIn({ [field]: text })).toEqual({
    [field]: fault(message),
  });
});
