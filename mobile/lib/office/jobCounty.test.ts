import { expect, it } from 'vitest';

import '@/translation';

import { addressValuesOf } from './addressForm';
import { countyAdviceFor, followsAddress } from './jobCounty';
import { aDoorAddress, anAddress, typedAddress } from './testing/jobValues';

const [HARRIS, WALLER, DALLAS] = ['Harris', 'Waller', 'Dallas'].map(
  (name) => `${name} County`
);
const INLAND = { likely: HARRIS, possible: [HARRIS] };
const AT_BORDER = { likely: HARRIS, possible: [HARRIS, WALLER] };

const typed = (county, filledCounty = '') =>
  typedAddress('1 Elm St', { county, filledCounty });

it('lets the form change only a county that is blank or its own', () => {
  expect(followsAddress(typed(''))).toBe(true);
  expect(followsAddress(typed(WALLER, WALLER))).toBe(true);
  expect(followsAddress(typed(WALLER))).toBe(false);
});

it.each([
  [typed(HARRIS, HARRIS), INLAND, undefined],
  [typed(HARRIS, HARRIS), AT_BORDER, 'nearBorder'],
  [typed(HARRIS), AT_BORDER, undefined],
  [typed(WALLER), AT_BORDER, 'lessLikely'],
  [typed(DALLAS), { likely: null, possible: [] }, undefined],
])('lets a county that may be right be saved (%#)', (values, found, kind) => {
  const advice = countyAdviceFor(values, undefined, found);
  expect([advice?.kind, advice?.key]).toEqual([kind, undefined]);
});

it('questions a county that does not fit, and again for another address', () => {
  const advice = countyAdviceFor(typed(DALLAS), undefined, AT_BORDER);
  expect(advice).toMatchObject({ kind: 'misfit', likely: HARRIS });
  const moved = { ...typed(DALLAS), addressLine: '2 Oak St' };
  expect(countyAdviceFor(moved, undefined, AT_BORDER).key).not.toBe(advice.key);
});

it('only remarks on a stored county, until its address or pin changes', () => {
  const stored = anAddress('1 Elm St', { county: DALLAS });
  const adviceAfter = (change) =>
    countyAdviceFor({ ...addressValuesOf(stored), ...change }, stored, INLAND);
  expect(adviceAfter({})).toMatchObject({ kind: 'misfit', key: undefined });
  expect(adviceAfter({ postcode: '77002' }).key).toBeDefined();
  expect(adviceAfter({ coordinates: '29.7, -95.3' }).key).toBeDefined();
});

it('offers a county for an address from the door, and does not fill it in', () => {
  const stored = aDoorAddress('1 Elm St');
  const values = addressValuesOf(stored);
  expect(followsAddress(values, stored)).toBe(false);
  expect(countyAdviceFor(values, stored, INLAND).kind).toBe('blank');
});
