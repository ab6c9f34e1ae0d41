import { basisOf, completeAttemptInput } from '@psf/core';

import { SERVER, aDraft, bodyOf } from '@/testing/fixtures';

const CENTRAL = [
  { from: 0, minutes: -360, name: 'CST' },
  { from: Date.parse('2027-03-14T08:00:00Z'), minutes: -300, name: 'CDT' },
];

/** The backend's record of a "no answer" on Monday, January 4, 2027. */
export const anAttempt = (job, change = {}, rules = []) => ({
  ...completeAttemptInput(bodyOf(aDraft(job))),
  attemptedAt: '2027-01-04T09:00:27.500-06:00',
  receivedAt: '2027-01-04T16:00:00.000Z',
  basis: { ...basisOf(job, rules), zoneOffsets: CENTRAL },
  userId: SERVER.id,
  userName: SERVER.name,
  distanceM: 0,
  amendments: [],
  ...change,
});

export const anAmendment = (kind, change = {}) => ({
  id: `${kind}-1`,
  kind,
  reason: 'Wrong tap',
  userId: SERVER.id,
  userName: SERVER.name,
  at: '2027-04-01T15:00:00.000Z',
  flags: [],
  ...change,
});
