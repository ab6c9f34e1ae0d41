import { expect, it } from 'vitest';

import { sameAddress } from './sameAddress';

const MAIN = {
  addressLine: '100 Main St Apt 4',
  city: 'Houston',
  state: 'TX',
  postcode: '77002',
};

it.each([
  [{ addressLine: '100 MAIN ST., APT. 4' }, true],
  [{ addressLine: '100 Ma\u200bin St Apt 4' }, true],
  [{ postcode: '\u200e77002-1234' }, true],
  [{ postcode: '' }, true],
  [{ addressLine: '100 Main St Apt 5' }, false],
  [{ postcode: '\u200e77003' }, false],
])('takes %j for the same address: %s', (change, isSame) => {
  expect(sameAddress(MAIN, { ...MAIN, ...change })).toBe(isSame);
});
