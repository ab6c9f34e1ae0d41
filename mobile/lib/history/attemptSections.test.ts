import { expect, it } from 'vitest';

import { basisOf } from '@psf/core';

import { aDraft, aJob, aRule, bodyOf } from '@/testing/fixtures';

import '@/translation';

import { attemptSections } from './attemptSections';

const job = aJob();
const sectionsOf = (change) =>
  attemptSections({ ...bodyOf(aDraft(job)), distanceM: 0, ...change });
const textsOf = (lines) =>
  lines.map(({ label, value }) => `${label}: ${value}`);

it('words figures just past the recorded limits as past them', () => {
  const rule = aRule({ maxDistanceM: 200, maxAccuracyM: 1000 });
  const { place } = sectionsOf({
    basis: basisOf(job, [rule]),
    distanceM: 200.3,
    accuracyM: 1010,
  });
  expect(textsOf(place).slice(1)).toEqual([
    'Accuracy: ±1.01 km',
    'Distance: 201 m from the address',
  ]);
});

it('gives each exception its statement, and an unknown kind its name', () => {
  const { place, exceptions } = sectionsOf({
    ...{ lat: null, lon: null, accuracyM: null, fixAt: null, distanceM: null },
    exceptions: [
      { kind: 'noGps', statement: 'Stairwell {{b}}' },
      { kind: 'noName', statement: 'Would not say' },
    ],
  });
  expect(textsOf(place)).toEqual(['GPS fix: No GPS position']);
  expect(textsOf(exceptions)).toEqual([
    'No GPS fix: Stairwell {{b}}',
    'noName: Would not say',
  ]);
});
