// What a random pick stands for: a visit, an amendment or a change of address.
import { addressesOf, basisOf } from '@psf/core';

import { aDoorAddress, aDraft } from '@/testing/fixtures';
import { testId } from '@/testing/memoryDevice';

import { pickFrom } from './events';

const STREETS = ['1200 Travis St', '611 Walker St', '901 Bagby St'];

/** At one of the job's addresses, or at one that is typed at the door. */
export function aVisit(job, pick) {
  const typed = aDoorAddress({ addressLine: pickFrom(STREETS, pick >> 4) });
  const address = pickFrom([...addressesOf(job), typed], pick >> 3);
  return aDraft(job, {
    outcome: pick % 5 === 0 ? 'personal' : 'nonservice',
    nonServiceReason: pick % 13 < 2 ? 'wrongAddress' : 'noAnswer',
    basis: basisOf(job, [], address),
  });
}

const correction = (changes) => ({ kind: 'correct', changes });

/** One that its author may make. The backend refuses some, which is a case too. */
export const anAmendment = (pick) => ({
  id: testId(),
  reason: 'A slip',
  ...pickFrom(
    [
      { kind: 'void' },
      { kind: 'void' },
      { kind: 'reinstate' },
      correction({ notes: testId() }),
      correction({ outcome: 'posted' }),
      correction({ outcome: 'nonservice', nonServiceReason: 'vacant' }),
      correction({ attemptedAt: '2027-01-03T19:00:00.000-06:00' }),
    ],
    pick
  ),
});

export function anAddressChange(job, pick) {
  const { city, state, postcode, county, lat, lon, otherAddresses } = job;
  const addressLine = pickFrom(STREETS, pick >> 2);
  const added = { addressLine, city, state, postcode, county, lat, lon };
  const change = pickFrom(
    [
      { addressLine },
      { isRuledOut: !job.isRuledOut },
      { otherAddresses: [...otherAddresses, added] },
      { otherAddresses: otherAddresses.slice(1), hazard: '' },
    ],
    pick
  );
  return { ...job, ...change };
}
