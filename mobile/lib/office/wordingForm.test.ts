import '@/translation';

import { expect, it } from 'vitest';

import {
  byJurisdiction,
  findUnknownFields,
  insertField,
  isListed,
  previewClosing,
  toWordingChange,
} from './wordingForm';

const standard = { closing: 'I declare.', hasNotaryBlock: true };
const updatedAt = '2027-01-01T00:00:00.000Z';
const aWording = (jurisdiction, change = {}) => ({
  ...{ jurisdiction, standard, updatedAt, law: null },
  ...standard,
  ...change,
});

it('lists the general and federal wordings, then states that differ', () => {
  const listed = [
    aWording('TX', { law: 'A law' }),
    aWording('OH'),
    aWording('federal', { law: 'A law' }),
    aWording('AZ', { hasNotaryBlock: false }),
    aWording('general'),
    aWording('AR', { closing: 'I swear.' }),
  ]
    .filter(isListed)
    .sort(byJurisdiction);
  expect(listed.map((it) => it.jurisdiction).join(' ')).toBe(
    'general federal AZ AR TX'
  );
});

it('sends a standard value as null, and no field that is unchanged', () => {
  expect(toWordingChange({ closing: 'I declare.' }, aWording('OH'))).toEqual({
    closing: null,
    updatedAt,
  });
  expect(toWordingChange({ hasNotaryBlock: false }, aWording('OH'))).toEqual({
    hasNotaryBlock: false,
    updatedAt,
  });
});

it('fills only the fields, and names what else is in braces', () => {
  const closing =
    '{name} of {state}: {Name} { day } <b>$& $t(common.save) {Name}';
  expect(previewClosing(closing, 'UT')).toBe(
    'Ana Ruiz of Utah: {Name} { day } <b>$& $t(common.save) {Name}'
  );
  expect(findUnknownFields(closing)).toEqual(['{Name}', '{ day }']);
  expect(findUnknownFields('No braces')).toEqual([]);
});

it.each([
  ['', 0, 0, '{day}|'],
  ['On .', 3, 3, 'On {day}|.'],
  ['On DAY, I', 3, 6, 'On {day}|, I'],
  ['On this', 2, 2, 'On {day}| this'],
  ['On this', 3, 3, 'On {day}| this'],
  ['On ()', 4, 4, 'On ({day}|)'],
  ['Signed.', Infinity, Infinity, 'Signed. {day}|'],
])('inserts a field in %j from %d to %d', (typed, start, end, expected) => {
  const { text, caret } = insertField(typed, { start, end }, '{day}');
  expect(`${text.slice(0, caret)}|${text.slice(caret)}`).toBe(expected);
});
