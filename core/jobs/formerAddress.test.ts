import { expect, it } from 'vitest';

import { fixAt } from '../testing/forms';
import { findMendedAddress } from './formerAddress';

const TOWN = { city: 'Houston', state: 'TX', postcode: '77002' };

/** Places are metres north of one spot. With none, a pin is its ZIP code's. */
function isMended(oldLine, newLine, { fix, oldPin, newPin }, town = {}) {
  const pinAt = (metres) => ({
    ...fixAt(metres ?? 2000),
    pinSource: metres === undefined ? 'zip' : 'point',
  });
  const old = { ...TOWN, addressLine: oldLine, pin: pinAt(oldPin) };
  const job = { ...TOWN, ...town, addressLine: newLine, ...pinAt(newPin) };
  const stoodAt = fix === undefined ? null : fixAt(fix);
  return Boolean(
    findMendedAddress({ ...job, otherAddresses: [] }, old, stoodAt)
  );
}

it.each([
  ['901 Bgaby St', '901 Bagby Street', true],
  ['901 Bagby', '901 N Bagby St', true],
  ['901 Bagby Stret', '901 Bagby Street', true],
  ['12 Oakridge Dr #4', '12 Oak Ridge Dr Apt 4', true],
  ['12 5 Ave', '12 5th Ave', true],
  ['901 Bagby St', '901 Main St', false],
  ['901 Bagby St', '910 Bagby St', false],
  ['901A Bagby St', '901B Bagby St', false],
  ['901 N Main St', '901 S Main St', false],
  ['12 5th St', '12 5th Ave', false],
  ['12 5th St', '12 6th St', false],
  ['12 Avenue A', '12 Avenue B', false],
  ['901 Bagby St Apt 2', '901 Bagby St Apt 3', false],
])('with no exact pin, takes %s for %s: %s', (old, now, expected) => {
  expect(isMended(old, now, { fix: 0 })).toBe(expected);
});

it.each([
  ['a typo, by its fix', '901 Bagbi St', { fix: 0, newPin: 120 }, true],
  ['a like name far off', '901 Bagly St', { fix: 0, newPin: 900 }, false],
  ['the same, by its pin', '901 Bagly St', { oldPin: 0, newPin: 900 }, false],
  ['a house found anyway', '9001 Bagby St', { fix: 0, newPin: 20 }, true],
  ['a wrong suffix', '901 Bagby Ave', { fix: 0, newPin: 20 }, true],
  ['the same with no fix', '9001 Bagby St', { newPin: 20 }, false],
  ['the house next door', '903 Bagby St', { fix: 0, newPin: 20 }, false],
  ['one on the corner', '1 Elm St', { fix: 0, oldPin: 5, newPin: 30 }, false],
  ['a pin left over', '1 Elm St', { fix: 0, oldPin: 5, newPin: 5 }, false],
  ['a unit', '901 Bagby St Apt 2', { fix: 0, newPin: 0 }, false],
])('with pins, judges %s', (_what, old, places, expected) => {
  expect(isMended(old, '901 Bagby St', places)).toBe(expected);
});

it('takes the same line in another town for the same door only by a fix', () => {
  const [line, town] = ['1 Elm St', { city: 'Katy', postcode: '77449' }];
  expect(isMended(line, line, { fix: 0 }, town)).toBe(false);
  expect(isMended(line, line, { fix: 0, newPin: 10 }, town)).toBe(true);
});
