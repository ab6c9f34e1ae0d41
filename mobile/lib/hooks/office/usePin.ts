import { skipToken, useQuery, useQueryClient } from '@tanstack/react-query';

import { t } from 'i18next';

import {
  type Address,
  type Job,
  type Point,
  streetAddressSchema,
} from '@psf/core';

import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import type { Api } from '@/lib/api/types';
import { useApi } from '@/lib/hooks/useApi';
import type { JobValues } from '@/lib/office/jobForm';
import {
  addressKey,
  addressOf,
  needsGeocoding,
  pinToSave,
  pinWarningFor,
} from '@/lib/office/jobPin';
import { FieldSaveError, hasErrorCode } from '@/lib/office/saveErrors';

import { officeKeys } from './officeKeys';

const pinQuery = (api: Api, address: Address) => ({
  queryKey: officeKeys.pin(address),
  queryFn: () => api.findPin(address),
});

/** The pin that the backend would give an address, once typing has paused. */
export function useGeocodedPin(typed: Address, enabled: boolean) {
  const api = useApi();
  const address = addressOf(typed);
  const key = addressKey(address);
  const hasPaused = useDebouncedValue(key) === key;
  const isComplete = streetAddressSchema.isValidSync(address);
  const query = useQuery({
    ...pinQuery(api, address),
    enabled: enabled && isComplete && hasPaused,
  });
  return { query, isComplete };
}

/** The time zone that the backend would give a pin, once it has answered. */
export function usePinZone(pin: Point | undefined) {
  const api = useApi();
  return useQuery({
    queryKey: officeKeys.pinZone(pin),
    queryFn: pin ? () => api.findTimeZone(pin) : skipToken,
  }).data?.timeZone;
}

/** Rejects unless the job's pin is exact or has been accepted as it is. */
export function usePinCheck() {
  const api = useApi();
  const queryClient = useQueryClient();
  return async (values: JobValues, job?: Job) => {
    const found = needsGeocoding(values, job)
      ? await queryClient
          .fetchQuery(pinQuery(api, addressOf(values)))
          .catch((error: unknown) => {
            // Typed coordinates are enough where the address cannot be geocoded.
            if (pinToSave(values, job) && hasErrorCode('invalid', error))
              return undefined;
            throw error;
          })
      : undefined;
    const warning = pinWarningFor(values, job, found);
    if (warning && warning.key !== values.acceptedPin) {
      throw new FieldSaveError(
        'acceptedPin',
        t(`office.pin.${warning.kind}.fault`)
      );
    }
  };
}
