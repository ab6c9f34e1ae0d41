import { useRef } from 'react';

import { type UseFormReturn, set } from 'react-hook-form';

import type { Job } from '@psf/core';

import { type JobValues, splitFullAddresses } from '@/lib/office/jobForm';
import { type JobStart, leftAtCopiedAddress } from '@/lib/office/jobStart';

import { useCountyCheck } from './useCountySuggestion';
import { usePinCheck } from './usePin';
import { useTowns } from './useTowns';

/** What the job form does to its addresses: as they are entered, and before a save. */
export function useAddressHelp(start: JobStart = {}) {
  const towns = useTowns();
  const counties = useCountyCheck();
  const checkPins = usePinCheck();
  // Cleared only once, since the new address may have the same hazard.
  const copied = useRef(start);

  return {
    normalize(values: JobValues, job?: Job) {
      const parts = splitFullAddresses(values, job, towns.townsOf);
      const split = {
        ...values,
        addresses: values.addresses.map((it) => ({ ...it })),
      };
      for (const [field, part] of Object.entries(parts))
        set(split, field, part);
      const blanks = leftAtCopiedAddress(split, copied.current);
      if (blanks) copied.current = {};
      return { ...parts, ...blanks };
    },

    async prepare(
      form: UseFormReturn<JobValues>,
      job: Job | undefined,
      normalize: () => void
    ) {
      const lines = form.getValues('addresses').map((it) => it.addressLine);
      await Promise.all(lines.map(towns.loadFor));
      normalize();
      await counties.fill(form, job);
    },

    async check(values: JobValues, job?: Job) {
      await towns.check(values.addresses);
      // A county is judged by its pin, so the pin is settled first.
      await checkPins(values, job);
      await counties.check(values, job);
    },
  };
}
