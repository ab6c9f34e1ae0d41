import { expect, it } from 'vitest';

import { STATE_NAMES } from '@psf/core';

import { findOptions } from './choiceSearch';
import { countyOptions } from './countyOptions';

const STATES = Object.entries(STATE_NAMES).map(([value, label]) => ({
  value,
  label,
}));

it.each([
  ['in', 'Indiana'],
  [' TX ', 'Texas'],
  ['kansas', 'Kansas'],
  ['virginia', 'Virginia'],
  ['vir', 'Virginia'],
  ['dakota s', 'South Dakota'],
  ['atlantis', undefined],
])('puts the best match for %j first', (query, label) => {
  expect(findOptions(STATES, query)[0]?.label).toBe(label);
});

const NEW_YORK = [
  'Broome',
  'Kings',
  'New York',
  'Richmond',
  'St. Lawrence',
].map((name) => `${name} County`);

it.each([
  ['brooklyn', ['Kings County']],
  ['broo', ['Broome County', 'Kings County']],
  ['Manhattan', ['New York County']],
  ['staten island', ['Richmond County']],
  ['nyc', ['Kings County', 'New York County', 'Richmond County']],
  ['saint lawrence', ['St. Lawrence County']],
])('finds the counties that are known as %j', (query, counties) => {
  const found = findOptions(countyOptions('NY', NEW_YORK), query);
  expect(found.map(({ value }) => value)).toEqual(counties);
});
