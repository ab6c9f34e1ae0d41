import { skipToken, useQuery, useQueryClient } from '@tanstack/react-query';

import { t } from 'i18next';

import {
  type Address,
  type Job,
  type JobAddress,
  type Point,
  streetAddressSchema,
} from '@psf/core';

import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import type { Api } from '@/lib/api/createApi';
import { useApi } from '@/lib/hooks/useApi';
import { type AddressValues, storedAddressOf } from '@/lib/office/addressForm';
import { type JobValues, addressFieldFor } from '@/lib/office/jobForm';
import {
  addressKey,
  addressOf,
  needsGeocoding,
  pinToSave,
  pinWarningFor,
} from '@/lib/office/jobPin';
import { FieldSaveError, fieldErrorsOf } from '@/lib/office/saveErrors';

import { officeKeys } from './officeKeys';

export const pinQuery = (api: Api, address: Address) => ({
  queryKey: officeKeys.pin(address),
  queryFn: () => api.findPin(address),
});

/** The pin that the backend would give an address, once typing has paused. */
function useGeocodedPin(typed: Address, enabled: boolean) {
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

/** The pin that saving would give an address, and what is in doubt about it. */
export function usePinPreview(values: AddressValues, stored?: JobAddress) {
  const given = pinToSave(values, stored);
  const { query, isComplete } = useGeocodedPin(
    values,
    needsGeocoding(values, stored)
  );
  return {
    pin: given ?? query.data,
    /** It was looked up when the address was stored, and is being kept. */
    isRenewable: given !== null && given.pinSource !== 'manual',
    warning: pinWarningFor(values, stored, query.data),
    error: query.error,
    isComplete,
  };
}

/** The time zone that the backend would give a pin, once it has answered. */
export function usePinZone(pin: Point | undefined) {
  const api = useApi();
  return useQuery({
    queryKey: officeKeys.pinZone(pin),
    queryFn: pin ? () => api.findTimeZone(pin) : skipToken,
  }).data?.timeZone;
}

/** Rejects unless the pin of each address is exact or has been accepted as it is. */
export function usePinCheck() {
  const api = useApi();
  const queryClient = useQueryClient();

  async function check(values: AddressValues, index: number, job?: Job) {
    const stored = storedAddressOf(values, job);
    const found = needsGeocoding(values, stored)
      ? await queryClient
          .fetchQuery(pinQuery(api, addressOf(values)))
          .catch((error: unknown) => {
            const [name, message] = fieldErrorsOf(error)[0] ?? [];
            if (!name || !message) throw error;
            // Typed coordinates are enough where the address cannot be geocoded.
            if (pinToSave(values, stored)) return undefined;
            throw new FieldSaveError(addressFieldFor(index, name), message);
          })
      : undefined;
    const warning = pinWarningFor(values, stored, found);
    if (warning && warning.key !== values.acceptedPin) {
      throw new FieldSaveError(
        `addresses.${index}.acceptedPin`,
        t(`office.pin.${warning.kind}.fault`)
      );
    }
  }

  return async ({ addresses }: JobValues, job?: Job) => {
    for (const [index, values] of addresses.entries()) {
      await check(values, index, job);
    }
  };
}
