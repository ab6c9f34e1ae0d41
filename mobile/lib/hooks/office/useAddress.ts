import { type UseFormReturn, useWatch } from 'react-hook-form';

import type { Job } from '@psf/core';

import {
  type AddressValues,
  prefilledAddressValues,
  storedAddressOf,
} from '@/lib/office/addressForm';
import type { JobValues } from '@/lib/office/jobForm';

/** What an address that was just removed reads as, until its card has gone. */
const REMOVED = prefilledAddressValues('removed', {});

/** One address of the job form: its place in the form, its values, its stored copy. */
export function useAddress(
  form: UseFormReturn<JobValues>,
  index: number,
  job: Job | undefined
) {
  const name = `addresses.${index}` as const;
  const values = useWatch({
    control: form.control,
    name,
    // The form changes its values in place, so only a copy can be compared.
    compute: (address: AddressValues = REMOVED) => ({ ...address }),
  });
  return { form, name, values, stored: storedAddressOf(values, job) };
}

export type FormAddress = ReturnType<typeof useAddress>;
