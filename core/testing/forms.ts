import { randomUUID } from 'node:crypto';

import { startDraft } from '../evidence/attemptForm';

/** A Saturday evening in Houston, which is Sunday in UTC. */
export const OPENED_AT = '2027-01-09T21:30:12.000-06:00';

const DOOR = { lat: 29.76, lon: -95.37 };

export const texasRule = (change = {}) => ({
  ...{ id: randomUUID(), updatedAt: OPENED_AT },
  ...{ state: 'TX', county: null, clientId: null, appliesTo: 'any' },
  ...{ minPhotos: 0, maxAccuracyM: 100, maxDistanceM: null },
  ...{ requiredFields: [], noServiceDays: [], minRecipientAge: null },
  ...change,
});

/** A fix due north of the door. */
export const fixAt = (metres, change = {}) => ({
  lat: DOOR.lat + (metres * 180) / (Math.PI * 6_371_000),
  lon: DOOR.lon,
  accuracyM: 8,
  at: OPENED_AT,
  isMocked: false,
  ...change,
});

/** A personal service at the door, under one rule. */
export function draftWithRule(
  rule,
  { answers = {}, pinSource, ...change } = {}
) {
  const job = {
    ...DOOR,
    ...{ id: randomUUID(), recipientName: 'Maria Alvarez' },
    ...{ addressLine: '901 Bagby St', city: 'Houston', state: 'TX' },
    ...{ postcode: '77002', pinSource: pinSource ?? 'point' },
    otherAddresses: [],
  };
  const start = { id: randomUUID(), createdAt: OPENED_AT };
  return {
    ...startDraft(job, rule ? [texasRule(rule)] : [], start),
    outcome: 'personal',
    fix: fixAt(0),
    answers: Object.entries(answers).map(([field, value]) => ({
      field,
      value,
    })),
    ...change,
  };
}
