import { describe, expect, it } from 'vitest';

import { CATALOGUE_FIELDS } from '@psf/core';

import { aRule } from '@/testing/fixtures';

import '@/translation';

import {
  FIELD_GROUPS,
  ruleResolver,
  ruleValuesOf,
  toRuleInput,
  unanswerableFields,
} from './ruleForm';
import { ruleLines } from './ruleText';

const typed = (change) => ({ ...ruleValuesOf(), state: 'TX', ...change });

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
    });
  });

  it('repeats a rule that was not touched', async () => {
    const { errors } = await ruleResolver(ruleValuesOf(strict), undefined, {});
    expect(errors).toEqual({});
    expect(strict).toMatchObject(toRuleInput(ruleValuesOf(strict)));
  });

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

  it('leaves out an age that the form no longer shows', () => {
    const values = typed({ appliesTo: 'posted', minRecipientAge: 'abc' });
    expect(toRuleInput(values).minRecipientAge).toBeNull();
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
  ['questions', 'x'.repeat(501), 'Use at most 500 characters'],
])('refuses a bad %s (%#)', async (field, text, message) => {
  const values = typed({ [field]: text });
  const { errors } = await ruleResolver(values, undefined, {});
  expect(errors).toEqual({ [field]: { type: 'validate', message } });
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
