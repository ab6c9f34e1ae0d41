import { expect, it } from 'vitest';

import { READY_MADE_WINDOWS, checkDiligence } from '@psf/core';

import '@/translation';

import { diligenceText, shortDiligenceText } from './diligenceText';

const { morning, evening, weekend } = READY_MADE_WINDOWS;
const lunchtime = { days: [1, 3], from: '11:30', to: '13:00' };

// January 15, 2027 is a Friday.
it.each([
  [
    { windows: [morning, evening, weekend] },
    ['15T09:00', '16T19:00'],
    '2 of 3 visits. Still needed: an evening or a weekend.',
    '2 of 3 visits · needs evening or weekend',
  ],
  [
    { visits: 3, windows: [weekend] },
    [],
    '0 of 3 visits. Still needed: 3 more, including a weekend.',
    '0 of 3 visits · needs weekend',
  ],
  [
    { visits: 3, days: 3 },
    [],
    '0 of 3 visits. Still needed: 3 more.',
    '0 of 3 visits',
  ],
  [
    { days: 2, atHome: 1 },
    ['15T09:00', '15T19:00'],
    '1 of 2 visits. Still needed: a visit at home and another day.',
    '1 of 2 visits · needs a visit at home + another day',
  ],
  [
    { windows: [lunchtime] },
    ['15T12:00'],
    '0 of 1 visit. Still needed: a visit on Monday or Wednesday from 11:30 AM to 1:00 PM.',
    '0 of 1 visit · needs a visit on Monday or Wednesday from 11:30 AM to 1:00 PM',
  ],
  [
    { visits: 1 },
    ['15T12:00'],
    'Meets the office’s rule',
    'Diligence meets the office’s rule',
  ],
])('says what is still needed (%#)', (rule, times, text, shortText) => {
  const visits = times.map((time) => ({
    attemptedAt: `2027-01-${time}:00-06:00`,
    addressKind: 'work',
  }));
  const progress = checkDiligence(rule, visits);
  expect(diligenceText(progress)).toBe(text);
  expect(shortDiligenceText(progress)).toBe(shortText);
});
