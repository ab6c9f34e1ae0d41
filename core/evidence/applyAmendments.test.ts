import { describe, expect, it } from 'vitest';

import { HOME, WORK, jobAtHomeAndWork } from '../testing/jobs';
import { applyAmendments } from './applyAmendments';
import { likelyAddressOn } from './attemptAddress';
import { completeCorrection } from './correction';

const SERVICE = {
  jobId: 'first',
  outcome: 'substitute',
  nonServiceReason: null,
  attemptedAt: '2027-01-09T21:30:00.000-06:00',
  personServed: 'Jose Alvarez',
  description: null,
  notes: 'Porch light on',
  details: [
    { field: 'relationship', value: 'spouse' },
    { field: 'age', value: '40' },
    { field: 'Gate code?', value: '12' },
  ],
  flags: ['tooFar'],
  distanceM: 900,
};

describe('applyAmendments', () => {
  const amended = (...amendments) =>
    applyAmendments({ ...SERVICE, amendments });
  const correct = (changes, flags = []) => ({
    kind: 'correct',
    changes,
    flags,
  });

  it('applies them in order, and leaves the original alone', () => {
    const move = {
      kind: 'move',
      jobId: 'second',
      address: WORK,
      distanceM: 4,
      flags: [],
    };
    const original = structuredClone({
      ...SERVICE,
      amendments: [
        correct({ notes: 'One', personServed: 'Luis' }, ['underAge']),
        { kind: 'void' },
        { kind: 'reinstate' },
        move,
        correct({ notes: 'Two' }),
      ],
    });
    expect(applyAmendments(original)).toMatchObject({
      ...{ notes: 'Two', personServed: 'Luis', flags: ['tooFar', 'underAge'] },
      ...{ jobId: 'second', address: WORK, distanceM: 4, lastMove: move },
      ...{ isVoid: false, isCorrected: true },
    });
    expect(original).toMatchObject(SERVICE);
  });

  it('holds a review until the attempt gains a flag', () => {
    const review = { kind: 'review' };
    expect(amended(review, correct({ notes: '' })).isReviewed).toBe(true);
    expect(amended(review, correct({}, ['timeEdited'])).isReviewed).toBe(false);
  });

  it('passes over a kind from a later release', () => {
    expect(amended({ kind: 'void' }, { kind: 'seal' }).isVoid).toBe(true);
  });
});

describe('completeCorrection', () => {
  it('finds no change in another spelling of the same values', () => {
    const respelled = {
      attemptedAt: '2027-01-10T03:30:00Z',
      description: '',
      details: [...SERVICE.details, { field: 'hair', value: '' }].reverse(),
    };
    expect(completeCorrection(SERVICE, respelled).isEmpty).toBe(true);
  });

  it('keeps the answers that a new outcome asks for, and drops the rest', () => {
    expect(
      completeCorrection(SERVICE, { outcome: 'personal' }).changes
    ).toEqual({
      outcome: 'personal',
      details: SERVICE.details.slice(1),
    });
    const noAnswer = { outcome: 'nonservice', nonServiceReason: 'noAnswer' };
    expect(completeCorrection(SERVICE, noAnswer)).toMatchObject({
      changes: {
        ...noAnswer,
        personServed: null,
        details: [SERVICE.details[2]],
      },
      replaced: { outcome: 'substitute', personServed: 'Jose Alvarez' },
    });
  });
});

describe('the address of a moved attempt', () => {
  const job = jobAtHomeAndWork();
  const elsewhere = { ...HOME, addressLine: '5 Elm St', lat: 30.1 };
  const madeAt = ({ lat, lon }, basis) =>
    likelyAddressOn(job, { lat, lon, basis });

  it('is the new job’s where the server was standing at it', () => {
    expect(madeAt(WORK, elsewhere)).toBe(WORK);
  });

  it('stays as recorded where nothing shows that it was wrong', () => {
    expect(madeAt(elsewhere, elsewhere)).toBeNull();
    expect(madeAt(WORK, HOME)).toBeNull();
    expect(madeAt({ lat: null, lon: null }, elsewhere)).toBeNull();
    expect(madeAt(WORK, { ...elsewhere, lat: null, lon: null })).toBeNull();
  });
});
