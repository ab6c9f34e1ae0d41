import { expect, it } from 'vitest';

import { buildingKey, doorKey, sameDoor } from './door';

const at = (addressLine: string, rest = {}) => ({
  addressLine,
  city: 'Houston',
  state: 'TX',
  postcode: '77002',
  ...rest,
});

it.each([
  ['901 Bagby St', '901 BAGBY STREET '],
  ['12 N. Main St.', '12 North Main Street'],
  ['1600 K St N.W.', '1600 K Street Northwest'],
  ['5 O’Brien Ave', '5 Obrien Avenue'],
  ['901 Bagby St Apt 4B', '901 Bagby St, #4-b'],
  ['901 Bagby St, Apt. #4', '901 Bagby Street Unit 4'],
  ['9 Elm Rd Bldg 2 Ste 14', '9 Elm Road, Building 2, Suite 14'],
  ['350 Fifth Avenue No. 4', '350 5th Ave Apt No 4'],
  ['12 East Street', '12 East St'],
  ['12 East Fifth', '12 E 5th'],
  ['901 Bagby\u200b St', '901 Bagby St'],
])('takes %s and %s for one door', (a, b) => {
  expect(doorKey(at(a))).toBe(doorKey(at(b)));
});

it.each([
  ['901 Bagby St Apt 4', '901 Bagby St Apt 5'],
  ['901 Bagby St Apt 4', '901 Bagby St'],
  ['901 Bagby St Apt 1-12', '901 Bagby St Apt 11-2'],
  ['901 Bagby St Fl 4', '901 Bagby St Apt 4'],
  ['9 Elm Rd Bldg 2 Apt 14', '9 Elm Rd Bldg 21 Apt 4'],
])('takes %s and %s for two doors of one building', (a, b) => {
  expect(buildingKey(at(a))).toBe(buildingKey(at(b)));
  expect(doorKey(at(a))).not.toBe(doorKey(at(b)));
});

it.each([
  [at('901 Bagby St'), at('901 Bagby Ave')],
  [at('12 N Main St'), at('12 S Main St')],
  [at('12 Main St'), at('12 1/2 Main St')],
  [at('12 Main St'), at('12½ Main St')],
  [at('12 E St'), at('12 East St')],
  [at('100 Hwy #6'), at('100 Hwy #9')],
  [at('8 Old Lot Rd'), at('8 Old Lot Ln')],
  [at('🏠'), at('🏢')],
  [at('12 Main St'), at('12 Main St', { city: 'Dallas' })],
  [at('12 Main St'), at('12 Main St', { postcode: '77026' })],
])('takes %o and %o for two buildings', (a, b) => {
  expect(buildingKey(a)).not.toBe(buildingKey(b));
  expect(sameDoor(a, b)).toBe(false);
});

it('lets a town be spelled two ways, and a ZIP code be longer or missing', () => {
  const door = at('4 Oak St', { city: 'St. Louis', postcode: '63101-1234' });
  const other = { ...door, city: 'saint louis', postcode: '63101' };
  expect(sameDoor(door, other)).toBe(true);
  expect(sameDoor(door, { ...other, postcode: '' })).toBe(true);
});
