import { expect, it } from 'vitest';

import { basisOf } from '@psf/core';

import { aJob, aRule } from '@/testing/fixtures';
import { testId } from '@/testing/memoryDevice';

import '@/translation';

import { addressChoices, likelyAddress, mailingResolver } from './mailingForm';
import { isBeforeService, serviceToMail } from './serviceToMail';

const work = { ...aJob(), id: testId(), addressLine: '5 Mill Rd' };
const job = aJob({
  otherAddresses: [work],
  zoneOffsets: [{ from: 0, minutes: -360, name: 'CST' }],
});
const HOME = '901 Bagby St, Houston, TX 77002';
const WORK = '5 Mill Rd, Houston, TX 77002';

const aService = (attemptedAt, change = {}) => ({
  id: testId(),
  jobId: job.id,
  outcome: 'substitute',
  attemptedAt,
  basis: basisOf(job, [aRule({ mailWithinDays: 3 })], work),
  ...change,
});

it('finds the service that stands and needs the mailing, on the door’s day', () => {
  const later = '2027-01-08T18:00:00Z';
  const service = serviceToMail(job, [
    aService('2027-01-06T02:00:00Z'),
    aService(later, { outcome: 'nonservice' }),
    aService(later, { amendments: [{ kind: 'void' }] }),
    aService(later, { basis: basisOf(job, []) }),
  ]);
  expect(service.day).toBe('2027-01-05');
  expect(isBeforeService('2027-01-04', service)).toBe(true);
  expect(isBeforeService('2027-01-05', service)).toBe(false);
  expect(likelyAddress(job, service)).toBe(WORK);
  expect(addressChoices(job, service)).toEqual([WORK, HOME]);
});

it('does not guess among several addresses', () => {
  const service = serviceToMail(job, [
    aService('2027-01-06T02:00:00Z', { basis: null }),
  ]);
  expect(likelyAddress(job, service)).toBe('');
  expect(likelyAddress(job, null)).toBe('');
  expect(likelyAddress(aJob(), null)).toBe(HOME);
});

it('names each field that is missing', async () => {
  const { errors } = await mailingResolver({
    ...{ date: '', address: ' ', class: '' },
    ...{ city: '', sender: '', trackingNumber: '' },
  });
  expect(
    Object.entries(errors)
      .map(([name, it]) => [name, it.message])
      .sort()
  ).toEqual([
    ['address', 'Required'],
    ['city', 'Required'],
    ['class', 'Choose how it was mailed'],
    ['date', 'Give the day that it was mailed'],
    ['sender', 'Required'],
  ]);
});
