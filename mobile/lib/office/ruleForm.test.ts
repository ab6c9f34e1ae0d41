import { describe, expect, it } from 'vitest';

import { CATALOGUE_FIELDS, READY_MADE_WINDOWS } from '@psf/core';

import { aRule } from '@/testing/fixtures';

import '@/translation';

import { hasRemoteChanges, mergeEdits } from './forms';
import { respellRule, ruleResolver } from './ruleFaults';
import {
  FIELD_GROUPS,
  ruleValuesOf,
  toRuleInput,
  unanswerableFields,
} from './ruleForm';
import { ruleSentence } from './ruleSentence';
import { ruleLines } from './ruleText';

const typed = (change) => ({ ...ruleValuesOf(), state: 'TX', ...change });

const errorsIn = async (change) =>
  (await ruleResolver(typed(change), undefined, {})).errors;
const fault = (message) => ({ type: 'validate', message });

const { morning, evening } = READY_MADE_WINDOWS;
const diligent = aRule({
  appliesTo: 'substitute',
  requiredFields: ['personServed', 'livesHere'],
  diligence: {
    visits: 4,
    days: 3,
    hoursApart: 1.5,
    clockHoursApart: 1,
    atHome: 2,
    windows: [
      evening,
      evening,
      { days: [6], from: '09:30', to: '13:00' },
      { days: [1, 5], from: '00:00', to: '24:00' },
    ],
  },
  mustBeYes: ['livesHere'],
  mailWithinDays: 0,
  source: 'Letter of May 2',
});

const strict = aRule({
  requiredFields: ['personServed', 'description', 'Gate code [if "any"]?'],
  minPhotos: 0,
  maxDistanceM: 1049,
  noServiceDays: [0, 6],
  minRecipientAge: 16,
  // The second is a kind that only a newer backend knows.
  exceptions: ['noGps', 'noName'],
});

describe('the body', () => {
  it('starts from the defaults, for every county and client', () => {
    expect(toRuleInput(typed({}))).toEqual({
      state: 'TX',
      county: null,
      clientId: null,
      appliesTo: 'any',
      requiredFields: [],
      minPhotos: 1,
      maxAccuracyM: 100,
      maxDistanceM: null,
      noServiceDays: [],
      minRecipientAge: null,
      exceptions: [],
      diligence: null,
      mustBeYes: [],
      mailWithinDays: null,
      source: '',
    });
  });

  it.each([strict, diligent])(
    'repeats a rule that was not touched',
    async (rule) => {
      const { id, updatedAt } = rule;
      const values = ruleValuesOf(rule);
      expect(await errorsIn(values)).toEqual({});
      expect(respellRule(values)).toEqual({});
      expect({ ...toRuleInput(values), id, updatedAt }).toMatchObject(rule);
    }
  );

  it('asks each question once', () => {
    const values = typed({
      fields: ['age'],
      questions: 'Dog?\n\n Dog? \ndog ?\nage',
    });
    expect(toRuleInput(values).requiredFields).toEqual(['age', 'Dog?']);
  });

  it('takes a catalogue field’s label for that field', () => {
    const values = typed({ questions: 'person SERVED\nPerson served twice?' });
    expect(toRuleInput(values).requiredFields).toEqual([
      'personServed',
      'Person served twice?',
    ]);
  });

  it('ignores days and hours that were added and left blank', () => {
    const values = typed({ ownWindows: [{ days: [], from: ' ', to: '' }] });
    expect(toRuleInput(values).diligence).toBeNull();
  });
});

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
    expect(hasRemoteChanges(opened, mine, ruleValuesOf(stored))).toBe(false);
  });

  it('keeps both changes to one rule’s visits', () => {
    const opened = typed({ visits: '3' });
    const mine = { ...opened, visits: '4' };
    const theirs = { ...opened, readyWindows: ['evening'], source: 'Lee' };
    expect(toRuleInput(mergeEdits(opened, mine, theirs))).toMatchObject({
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

it('offers each field of the catalogue in one group', () => {
  expect(FIELD_GROUPS.flatMap(({ fields }) => fields)).toEqual(
    CATALOGUE_FIELDS
  );
});

it.each([
  ['any', ['personTitle'], ['newAddress']],
  ['nonservice', ['personTitle'], []],
  ['personal', [], ['newAddress']],
])(
  'finds the fields with no true answer under %s',
  (target, atNonService, atService) => {
    const fields = ['newAddress', 'personTitle', 'vehicles', 'notes'];
    expect(unanswerableFields(fields, target)).toEqual({
      atNonService,
      atService,
    });
  }
);

it('sums a rule up with its exact figures', () => {
  expect(ruleLines(strict)).toEqual([
    'No photo needed · GPS ±100\u00a0m · Within 1049\u00a0m',
    'Person served, Description, Gate code [if "any"]?',
    'No service on Sunday, Saturday · Substitute 16 or older',
    'Exceptions allowed: No GPS fix · noName',
  ]);
});

describe('the words for a rule', () => {
  const visits =
    'Before a substitute: 4 visits, on 3 different days, at least 1.5 hours apart, ' +
    'at times of day that differ by 1 hour or more, 2 of them at home, ' +
    'including an evening (2 times), a visit on Saturday from 9:30 AM to 1:00 PM ' +
    'and a visit on Monday or Friday';

  it('are the same in the list and in the sentence', () => {
    expect(ruleLines(diligent).slice(2)).toEqual([
      'Answer Yes to “Lives at this address”',
      visits,
      'Mail a copy the same day',
    ]);
    expect(ruleSentence(diligent, 'Baker & Lowe')).toBe(
      'At a substitute service in Harris County, Texas for Baker & Lowe, the server must ' +
        'take 1 photo, get a GPS fix good to 100 m, record “Person served”, ' +
        `answer Yes to “Lives at this address” and mail a copy the same day. ${visits}.`
    );
  });

  it('leave out what cannot be read yet, and ask no mailing of a non-service', () => {
    const values = typed({
      state: '',
      minPhotos: '',
      maxAccuracyM: 'x',
      minRecipientAge: '?',
      visits: 'x',
      mailWithinDays: '10',
    });
    expect(ruleSentence(toRuleInput(values))).toBe(
      'At every attempt, the server must get a GPS fix. ' +
        'If the papers are served, the server must also mail a copy within 10 days.'
    );
  });
});
