import { describe, expect, it } from 'vitest';

import { findVisits } from '@psf/core';

import { toVersion3 } from './recordMigrations';

const minute = (number) => `2027-01-04T10:${number}:00.000-06:00`;
const FIX = { lat: 29.76, lon: -95.37, accuracyM: 8, at: minute(20) };
const NOWHERE = { lat: null, lon: null };
const UP_THE_ROAD = { lat: 29.762 };

function visitsOf(fix, ...changes) {
  const createdAt = minute(10);
  const photos = changes.map((change) => ({
    ...{ id: 'photo', lat: FIX.lat, lon: FIX.lon, takenAt: minute(21) },
    ...change,
  }));
  const form = { createdAt, attemptedAt: createdAt, answers: [], fix, photos };
  const { positions } = toVersion3({ content: { form } }).content.form;
  return findVisits(positions, 100);
}

describe('a draft from 1.1.0', () => {
  it.each([
    ['at the fix', FIX, {}],
    ['within a poor fix', { ...FIX, accuracyM: 300 }, UP_THE_ROAD],
    ['with no position, just after the fix', FIX, NOWHERE],
  ])('is one visit with a photo taken %s', (_, fix, photo) => {
    expect(visitsOf(fix, photo)).toMatchObject([{ fix, photoIds: ['photo'] }]);
  });

  it.each([
    ['220 m from the fix', UP_THE_ROAD],
    ['half an hour after the fix', { takenAt: minute(50) }],
    ['well before any fix', { ...NOWHERE, takenAt: minute(14) }],
  ])('is two visits with a photo taken %s', (_, photo) => {
    const visits = visitsOf(FIX, photo);
    expect(visits).toHaveLength(2);
    expect(visits.find(({ fix }) => fix).photoIds).toEqual([]);
  });

  it('keeps its own time when it has no fix and no photo', () => {
    expect(visitsOf(null)).toMatchObject([{ at: minute(10), fix: null }]);
  });
});
