import { expect, it } from 'vitest';

import { texasRule } from '../testing/forms';
import { mergeRules } from './merge';
import { distinctFields } from './questions';

const asked = (...rules) =>
  mergeRules(rules.map(texasRule), 'posted').fields.map(({ value }) => value);

it.each([
  ['Gate code?', 'gate code?'],
  ['Gate code?', ' Gate \u00a0\tcode ? '],
  ['Gate code?', 'Ｇａｔｅ co\u200bde？'],
  ['¿Qui\u00e9n abri\u00f3?', '¿QUIE\u0301N ABRIO\u0301?'],
  ['Neighbor’s name', "neighbor's name"],
  ['Straße?', 'STRASSE?'],
])('asks %j and %j once, as the broader rule spells it', (first, second) => {
  expect(distinctFields([first, second])).toEqual([first]);
  expect(asked({ requiredFields: [first, second] })).toEqual([first]);
  expect(
    asked(
      { county: 'Harris County', requiredFields: [second] },
      { requiredFields: [first] }
    )
  ).toEqual([first]);
});

it.each([
  ['Unit 1 2?', 'Unit 12?'],
  ['Over 1.5 m?', 'Over 15 m?'],
  ['¿Papá?', '¿Papa?'],
  ['🐕?', '🐈?'],
  ['age', 'Age'],
])('tells %j from %j', (...requiredFields) => {
  expect(asked({ requiredFields })).toEqual(requiredFields);
});
