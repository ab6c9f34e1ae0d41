import '@/translation';

import { expect, it } from 'vitest';

import {
  expiryMark,
  profileFieldFor,
  profileResolver,
  toProfileChange,
} from './profileForm';

const texas = { state: 'TX', number: 'PSC-1', expires: '', county: '' };
const holding = (...licenses) => ({ address: '', dateOfBirth: '', licenses });

it('sends only the given fields, and a cleared day as null', () => {
  expect(toProfileChange({ dateOfBirth: ' ' })).toEqual({ dateOfBirth: null });
  expect(
    toProfileChange({ licenses: [{ ...texas, expires: '6/30/29' }] })
  ).toEqual({ licenses: [{ ...texas, expires: '2029-06-30' }] });
});

it('puts each fault on its own license’s field', async () => {
  const values = holding(
    texas,
    { ...texas, number: 'psc 1' },
    { state: '', number: ' ', expires: 'soon', county: '' }
  );
  const { errors } = await profileResolver(values, undefined, {});
  expect(errors.licenses[0]).toBeUndefined();
  expect(errors.licenses[1].number.message).toMatch(/already listed/);
  expect(errors.licenses[2]).toMatchObject({
    state: { message: 'Required' },
    number: { message: 'Required' },
    expires: { message: expect.stringMatching(/^Give a real/) },
  });
  expect(profileFieldFor('profile.licenses[2].county')).toBe(
    'licenses.2.county'
  );
});

it.each([
  ['02/28/2027', 'Expired'],
  ['03/01/2027', 'Expires today'],
  ['03/02/2027', 'Expires tomorrow'],
  ['03/31/2027', 'Expires in 30 days'],
  ['04/01/2027', undefined],
  ['', undefined],
])('on March 1, marks an expiry of %j as %s', (typed, label) => {
  expect(expiryMark(typed, '2027-03-01')?.label).toBe(label);
});
