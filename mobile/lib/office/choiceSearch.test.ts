import { expect, it } from 'vitest';

import { STATE_NAMES } from '@psf/core';

import { findOptions } from './choiceSearch';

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
