import { expect } from 'vitest';

import { mainAddressOf } from '@psf/core';

import { testId } from '@/testing/memoryDevice';

import { jobValuesOf, toJobInput } from '../jobForm';
import { jobMerge } from '../merging/jobMerge';
import { isConflicting } from '../merging/merge';
import { aJobWith, anAddress } from './jobValues';

export const [elm, oak] = [anAddress('2 Elm St'), anAddress('3 Oak St')];
export const job = aJobWith(elm, oak);
export const MAIN = job.addressLine;

/** What would be saved, once my values have met the job that they saved. */
export function merged(mine, theirChange, opened = job, { keep, lost } = {}) {
  const theirs = { ...opened, ...theirChange };
  const form = jobValuesOf(opened);
  const merge = (choices) =>
    jobMerge(testId, String)(
      { opened: form, mine: { ...form, ...mine }, theirs: jobValuesOf(theirs) },
      { choices, unconfirmed: lost ? [{ ...form, ...lost }] : [] }
    );
  const conflicts = merge({}).changes.filter(isConflicting);
  expect(conflicts.length > 0).toBe(keep !== undefined);
  const { values, changes } = merge(
    Object.fromEntries(conflicts.map(({ key }) => [key, keep]))
  );
  const input = toJobInput(values, theirs);
  const streets = values.addresses.map(({ addressLine }) => addressLine);
  const ids = new Set(values.addresses.map(({ addressId }) => addressId));
  expect(ids.size).toBe(streets.length);
  return { ...input, streets, changes, hasNews: changes.length > 0 };
}

export const myList = (...indexes) => ({
  addresses: indexes.map((at) => jobValuesOf(job).addresses[at] ?? at),
});

/** The job as the backend stores it once `address` is the main one. */
export const promoted = ({ id: _, ...address }, ...rest) => ({
  ...address,
  otherAddresses: [{ ...mainAddressOf(job), id: testId() }, ...rest],
});
