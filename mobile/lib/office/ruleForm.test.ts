import { describe, expect, it } from 'vitest';

import { CATALOGUE_FIELDS, STARTER_STATES, startersFor } from '@psf/core';

import { respellRule } from './ruleFaults';
import {
  FIELD_GROUPS,
  ruleValuesOf,
  toRuleInput,
  unanswerableFields,
} from './ruleForm';
import { diligent, errorsIn, strict, typed } from './testing/rules';

describe('the body', () => {
  it('keeps a stored question that looks like an item of a list', () => {
    const stored = { ...strict, requiredFields: ['1. Who answered?'] };
    const values = {
      ...ruleValuesOf(stored),
      ...respellRule(ruleValuesOf(stored), stored),
    };
    expect(toRuleInput(values, stored).requiredFields).toEqual([
      '1. Who answered?',
    ]);
  });

  it.each(STARTER_STATES)('repeats each starter rule of %s', async (state) => {
    for (const { id: _, requiredFields, ...rule } of startersFor(state).rules) {
      const values = ruleValuesOf({ ...rule, requiredFields });
      const input = toRuleInput(values);
      expect(await errorsIn(values)).toEqual({});
      expect(input).toMatchObject(rule);
      expect(new Set(input.requiredFields)).toEqual(new Set(requiredFields));
    }
  });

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
