import { useQueryClient } from '@tanstack/react-query';

import { t } from 'i18next';

import {
  type Address,
  type Job,
  type Pin,
  streetAddressSchema,
} from '@psf/core';

import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import type { Api } from '@/lib/api/types';
import { useApi } from '@/lib/hooks/useApi';
import {
  type JobValues,
  addressKey,
  addressOf,
  needsGeocoding,
  pinToSave,
  pinWarningFor,
} from '@/lib/office/jobForm';
import { FieldSaveError, hasErrorCode } from '@/lib/office/saveErrors';

import { officeKeys } from './officeKeys';
import { useOfficeQuery } from './paging';

const lookUp = (api: Api, address: Address) => ({
  queryKey: officeKeys.pin(address),
  queryFn: () => api.findPin(address),
});

/** The pin that the backend would give an address, once typing has paused. */
export function useGeocodedPin(typed: Address, isWanted: boolean) {
  const api = useApi();
  const address = addressOf(typed);
  const key = addressKey(address);
  const isSettled = useDebouncedValue(key) === key;
  const isComplete = streetAddressSchema.isValidSync(address);
  const query = useOfficeQuery<Pin>({
    ...lookUp(api, address),
    enabled: isWanted && isComplete && isSettled,
  });
  return { query, isComplete };
}

/** Rejects unless the job's pin is exact or has been accepted as it is. */
export function usePinCheck() {
  const api = useApi();
  const queries = useQueryClient();
  return async (values: JobValues, job?: Job) => {
    const found = needsGeocoding(values, job)
      ? await queries
          .fetchQuery(lookUp(api, addressOf(values)))
          .catch((error: unknown) => {
            // Coordinates are how an address that has no pin gets one.
            if (pinToSave(values, job) && hasErrorCode('invalid', error))
              return undefined;
            throw error;
          })
      : undefined;
    const doubt = pinWarningFor(values, job, found);
    if (doubt && doubt.key !== values.acceptedPin) {
      throw new FieldSaveError(
        'acceptedPin',
        t(`office.pin.${doubt.kind}.fault`)
      );
    }
  };
}
