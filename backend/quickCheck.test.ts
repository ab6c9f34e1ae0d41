import { expect, it } from 'vitest';

import * as core from '@psf/core';

import { quickCheck } from './quickCheck';
import { attemptOn, basisOf, photoFor, ruleInput } from './testing/office';

const id = '7f9c24e5-2f1c-4d5a-9b7e-3c8d1e6f0a2b';
const updatedAt = '2027-01-05T10:00:00Z';
const job = {
  id,
  caseNumber: 'CV-1',
  recipientName: 'Dana',
  documents: ['Citation'],
  ...{ addressLine: '1 A St', city: 'Houston', state: 'TX', county: 'Harris' },
  ...{ postcode: '77002', lat: 0, lon: -95, pinSource: 'zip' },
  ...{ clientId: id, assignedUserId: id, dueDate: '2028-02-29', updatedAt },
};
const rule = ruleInput({
  id,
  noServiceDays: [0],
  minRecipientAge: 16,
  updatedAt,
});
const attempt = attemptOn(job, {
  lat: 0,
  photoIds: [id],
  details: [{ field: 'age', value: '' }],
  flags: ['tooFar'],
  basis: basisOf(job, [rule]),
});
const { form, ...photo } = photoFor(attempt, Buffer.from('x'));
const user = {
  email: 'a@b.c',
  name: 'A',
  role: 'server',
  password: 'long enough',
  active: true,
};

const ODD_VALUES = [
  ...[undefined, null, true, '', ' ', 'x', '\0', 'x'.repeat(501), id],
  ...[-1, 0, 1.5, 7, 91, NaN, Infinity, 'personal', 'other', '2027-02-29'],
  ...[[], [null], [undefined], [id, id], Array(51).fill('x'), [{}], {}],
];

/** Copies of a value, each with one part, at any depth, replaced. */
function* variantsOf(value) {
  yield* ODD_VALUES;
  if (typeof value !== 'object' || value === null) return;
  for (const key of Object.keys(value)) {
    for (const part of variantsOf(value[key])) {
      yield Object.assign(structuredClone(value), { [key]: part });
    }
  }
}

it.each([
  ['attemptInputSchema', attempt],
  ['photoInputSchema', photo],
  ['jobInputSchema', job],
  ['ruleInputSchema', rule],
  ['newUserSchema', user],
  ['userChangeSchema', user],
  ['credentialsSchema', user],
  ['statusChangeSchema', { status: 'open' }],
])('agrees with yup on every variant of %s', (name, sound) => {
  const schema = core[name];
  const passes = quickCheck(schema);
  expect(passes(sound)).toBe(true);
  const disagreed = [...variantsOf(sound)].filter(
    (value) => passes(value) !== schema.isValidSync(value, { strict: true })
  );
  expect(disagreed).toEqual([]);
});

it('knows the days of each month', () => {
  const days = [
    '2028-02-29',
    '2027-12-31',
    '2027-02-29',
    '2027-04-31',
    '2027-13-01',
    '2027-00-10',
    '2027-01-00',
  ];
  expect(days.filter(quickCheck(core.calendarDay()))).toEqual(days.slice(0, 2));
});
