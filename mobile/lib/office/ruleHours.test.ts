import { expect, it } from 'vitest';

import '@/translation';

import { parseHours, typedHours } from './ruleHours';

it.each([
  ['6pm', '9 P.M.', '18:00', '21:00'],
  ['6:30 a', '1130am', '06:30', '11:30'],
  ['6.45pm', 'Midnight', '18:45', '24:00'],
  ['12am', '12 pm', '00:00', '12:00'],
  ['12:30pm', '12am', '12:30', '24:00'],
  ['12 noon', '1800', '12:00', '18:00'],
  ['10:00', '11:00', '10:00', '11:00'],
  ['0600', '24:00', '06:00', '24:00'],
  ['9', '5', '09:00', '17:00'],
  ['6 pm', '10:00', '18:00', '22:00'],
  ['', '8am', '00:00', '08:00'],
  ['７ＰＭ', ' ', '19:00', '24:00'],
])('reads %j to %j', (typedFrom, typedTo, from, to) => {
  const parsed = { hours: { from, to }, faults: {} };
  expect(parseHours({ from: typedFrom, to: typedTo })).toEqual(parsed);
  expect(parseHours(typedHours({ from, to }))).toEqual(parsed);
});

it.each([
  ['6', '9', { from: 'unclear', to: 'unclear' }],
  ['6', '9pm', { from: 'unclear' }],
  ['9pm', '6am', { to: 'backwards' }],
  ['11:00', '10:00', { to: 'backwards' }],
  ['noon', '12pm', { to: 'backwards' }],
  ['dusk', '9pm', { from: 'unreadable' }],
  ['13pm', '24:01', { from: 'unreadable', to: 'unreadable' }],
  ['6:60', '6:5', { from: 'unreadable', to: 'unreadable' }],
])('does not guess at %j to %j', (from, to, faults) => {
  expect(parseHours({ from, to })).toEqual({ faults });
});
