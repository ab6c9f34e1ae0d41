import { aJob } from '@/testing/fixtures';
import { testId } from '@/testing/memoryDevice';

import { prefilledAddressValues } from '../addressForm';
import { jobResolver, jobValuesOf } from '../jobForm';

/** One of a job's other addresses, geocoded. */
export const anAddress = (addressLine, change = {}) => ({
  id: testId(),
  addressLine,
  ...{ city: 'Katy', state: 'TX', postcode: '77449', county: 'Harris County' },
  ...{ lat: 29.83, lon: -95.73, pinSource: 'range' },
  ...{ timeZone: 'America/Chicago', timeZoneSource: 'pin' },
  ...{ addressKind: 'other', isRuledOut: false },
  ...change,
});

export const aDoorAddress = (addressLine) =>
  anAddress(addressLine, { postcode: '', county: '', pinSource: 'visit' });

export const aJobWith = (...otherAddresses) => aJob({ otherAddresses });

/** An address as it is typed into the form. */
export const typedAddress = (addressLine, change = {}) => ({
  ...prefilledAddressValues(testId(), {
    ...anAddress(addressLine),
    lat: null,
    timeZone: null,
  }),
  ...change,
});

/** A job's form, with a change to one of its addresses. */
export function withAddress(job, index, change) {
  const values = jobValuesOf(job);
  Object.assign(values.addresses[index], change);
  return values;
}

const flatten = (errors, path = []) =>
  Object.entries(errors).flatMap(([name, error]) =>
    error.message
      ? [[[...path, name].join('.'), error.message]]
      : flatten(error, [...path, name])
  );

/** The form's messages, by field. */
export async function errorsOf(values, job?) {
  const { errors } = await jobResolver(values, job, {});
  return Object.fromEntries(flatten(errors));
}
