import '@/translation';

import { describe, expect, it } from 'vitest';

import {
  expiryMark,
  profileFieldFor,
  profileMerge,
  profileResolver,
  toProfileChange,
} from './profileForm';

const texas = { state: 'TX', number: 'PSC-1', expires: '', county: '' };
const florida = { ...texas, state: 'FL', number: '22' };
const ohio = { ...texas, state: 'OH', number: '33' };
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

describe('a colleague’s licenses', () => {
  const renewed = { ...texas, expires: '06/30/2031' };
  const renumbered = { ...texas, number: 'PSC-2' };
  it.each([
    ['both add', [texas, ohio], [texas, florida], [texas, ohio, florida]],
    ['they remove', [texas, ohio], [], [ohio]],
    ['I remove', [], [texas, florida], [florida]],
    ['they renew', [texas, ohio], [renewed], [ohio, renewed]],
    ['they renew what I removed', [], [renewed], [renewed]],
    ['both change one', [renumbered], [renewed], [renumbered, renewed]],
  ])('are kept when %s', (_, mine, theirs, merged) => {
    expect(
      profileMerge(holding(texas), holding(...mine), holding(...theirs))
    ).toEqual({ values: holding(...merged), hasNews: true });
  });

  it('are no news when they are the same as mine', () => {
    const both = holding(texas, ohio);
    expect(profileMerge(holding(texas), both, both)).toEqual({
      values: both,
      hasNews: false,
    });
  });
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
