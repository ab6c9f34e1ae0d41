import { expect, it } from 'vitest';

import { basisOf } from '@psf/core';

import { aDraft, aJob, aRule, bodyOf } from '@/testing/fixtures';

import '@/translation';

import { attemptSections, measurementsOf } from './attemptSections';
import { attemptAddressText } from './attemptView';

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

it('gives a position but no distance at an address that was added at the door', () => {
  const basis = { ...basisOf(job, []), lat: null, lon: null, pinSource: null };
  expect(textsOf(sectionsOf({ basis, distanceM: null }).place)).toEqual([
    'GPS fix: 29.760200, -95.369400',
    'Accuracy: ±8 m',
    'Distance: Added at the door: no distance',
  ]);
});

it('claims no address for an attempt that recorded none', () => {
  const attempt = { basis: null, distanceM: 12 };
  expect(attemptAddressText(attempt)).toBe('No address recorded');
  expect(measurementsOf(attempt).distance).toBe(
    '12 m from the job’s pin at the time'
  );
});

it('shows a reported hazard, and a case that had no number', () => {
  const { answers, trail } = sectionsOf({
    hazard: 'Dog loose',
    basis: basisOf({ ...job, caseNumber: '' }, []),
  });
  expect(textsOf(answers)).toEqual(['Hazard reported: Dog loose']);
  expect(textsOf(trail)).toContain('Case number: No case number');
});
