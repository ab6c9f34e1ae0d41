import { expect, it } from 'vitest';

import { isRecipientName } from './sameName';

it.each([
  ['maria  alvarez', 'María Álvarez'],
  ['Maria Alvarez', 'ALVAREZ, MARIA L.'],
  ['Ms. Maria Luisa Alvarez', 'Maria Alvarez'],
  ['Maria Luisa Alvarez', 'Maria L. Alvarez'],
  ['M. Alvarez', 'Maria Alvarez'],
  ['Ana Delacruz', 'Ana De La Cruz'],
  ['Sean OBrien', 'Seán O’Brien'],
  ['Jose Alvarez', 'Jose Alvarez Jr.'],
  ['Maria Gomez', 'Maria Alvarez a/k/a Maria Gomez'],
  ['王伟', '王 伟'],
])('takes %s for %s', (given, recipient) => {
  expect(isRecipientName(given, recipient)).toBe(true);
});

it.each([
  ['Jose Alvarez', 'Maria Alvarez'],
  ['Mario Alvarez', 'Maria Alvarez'],
  ['Mrs. Alvarez', 'Jose Alvarez'],
  ['J. Alvarez', 'Maria Alvarez'],
  ['A. Alvarez', 'Maria Alvarez'],
  ['Lopez Garcia', 'Maria Lopez Smith'],
  ['Jose Alvarez Jr', 'Jose Alvarez'],
  ['Jose Alvarez Sr', 'Jose Alvarez Jr'],
  ['Jose Alvarez, husband of Maria', 'Maria Alvarez'],
  ['Maria Alvarez’s husband', 'Maria Alvarez'],
  ['Luis Alvarez', 'Maria L. Alvarez'],
  ['Her brother', 'Maria Alvarez'],
  ['?', '-'],
])('does not take %s for %s', (given, recipient) => {
  expect(isRecipientName(given, recipient)).toBe(false);
});
