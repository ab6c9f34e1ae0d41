import { useEffect } from 'react';

import {
  queryOptions,
  skipToken,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';

import { t } from 'i18next';
import type { UseFormReturn } from 'react-hook-form';

import { type Job, streetAddressSchema } from '@psf/core';

import type { Api } from '@/lib/api/createApi';
import { useApi } from '@/lib/hooks/useApi';
import { type AddressValues, storedAddressOf } from '@/lib/office/addressForm';
import { isEqual } from '@/lib/office/forms';
import {
  countyAdviceFor,
  followsAddress,
  isCountyAsStored,
  placeOf,
} from '@/lib/office/jobCounty';
import type { JobValues } from '@/lib/office/jobForm';
import { addressOf, pinToSave } from '@/lib/office/jobPin';
import { FieldSaveError, fieldErrorsOf } from '@/lib/office/saveErrors';

import { officeKeys } from './officeKeys';
import type { FormAddress } from './useAddress';
import { pinQuery, usePinPreview } from './usePin';

const suggestionQuery = (api: Api, place: ReturnType<typeof placeOf>) =>
  queryOptions({
    queryKey: officeKeys.countyAt(place),
    queryFn: place ? () => api.suggestCounty(place) : skipToken,
    staleTime: Infinity,
  });

function fillCounty(
  form: UseFormReturn<JobValues>,
  name: FormAddress['name'],
  county: string
) {
  if (form.getValues(`${name}.county`) === county) return;
  form.setValue(`${name}.filledCounty`, county);
  form.setValue(`${name}.county`, county, { shouldDirty: true });
  if (county) form.clearErrors(`${name}.county`);
}

/** The counties that an address may be in. It fills in the likeliest, if none was chosen. */
export function useCountySuggestion({
  form,
  name,
  values,
  stored,
}: FormAddress) {
  const api = useApi();
  const { pin } = usePinPreview(values, stored);
  const { data } = useQuery(suggestionQuery(api, placeOf(values, pin)));
  const isFollowing = followsAddress(values, stored);
  const { county } = values;
  useEffect(() => {
    const likely = data && (data.likely ?? '');
    if (isFollowing && likely !== undefined && likely !== county) {
      fillCounty(form, name, likely);
    }
  }, [form, name, data, isFollowing, county]);
  return data;
}

/** The same help at Save, which may come sooner, or with an address's card closed. */
export function useCountyCheck() {
  const api = useApi();
  const queryClient = useQueryClient();

  async function suggestionFor(values: AddressValues, job?: Job) {
    const address = addressOf(values);
    const given = pinToSave(values, storedAddressOf(values, job));
    if (!given && !streetAddressSchema.isValidSync(address)) return undefined;
    const pin =
      given ??
      (await queryClient
        .ensureQueryData(pinQuery(api, address))
        .catch((error: unknown) => {
          // The pin's own check says why the address has none.
          if (fieldErrorsOf(error).length === 0) throw error;
          return undefined;
        }));
    const place = placeOf(values, pin);
    return place && queryClient.fetchQuery(suggestionQuery(api, place));
  }

  return {
    /** Never rejects: a county that stays blank is then asked for. */
    async fill(form: UseFormReturn<JobValues>, job?: Job) {
      const fillOne = async (values: AddressValues, index: number) => {
        if (!followsAddress(values, storedAddressOf(values, job))) return;
        const name = `addresses.${index}` as const;
        const suggestion = await suggestionFor(values, job);
        if (suggestion && isEqual(values, form.getValues(name))) {
          fillCounty(form, name, suggestion.likely ?? '');
        }
      };
      await Promise.allSettled(
        form.getValues('addresses').map((it, at) => fillOne({ ...it }, at))
      );
    },

    /** Rejects unless each county fits its address, or has been kept as it is. */
    async check({ addresses }: JobValues, job?: Job) {
      for (const [index, values] of addresses.entries()) {
        const stored = storedAddressOf(values, job);
        if (isCountyAsStored(values, stored)) continue;
        const suggestion = await suggestionFor(values, job);
        // One that was filled in for an earlier address is doubted like any other.
        const asChosen = { ...values, filledCounty: '' };
        const key = countyAdviceFor(asChosen, stored, suggestion)?.key;
        if (key && key !== values.acceptedCounty) {
          throw new FieldSaveError(
            `addresses.${index}.county`,
            t('jobEditor.county.fault')
          );
        }
      }
    },
  };
}
