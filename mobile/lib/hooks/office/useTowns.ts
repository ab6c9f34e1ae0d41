import {
  queryOptions,
  skipToken,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';

import { t } from 'i18next';

import { type TownLookup, isUnknownTown, splitAddress } from '@psf/core';

import type { Api } from '@/lib/api/createApi';
import { useApi } from '@/lib/hooks/useApi';
import { type AddressValues, zipToVouchFor } from '@/lib/office/addressForm';
import { FieldSaveError } from '@/lib/office/saveErrors';

import { officeKeys } from './officeKeys';

const townsQuery = (api: Api, zip: string | undefined) =>
  queryOptions({
    queryKey: officeKeys.towns(zip ?? ''),
    queryFn: zip ? () => api.listTowns(zip) : skipToken,
    staleTime: Infinity,
  });

/** The ZIP code's own town, while the city that was split off is in doubt. */
export function useTownInstead(values: AddressValues) {
  const query = townsQuery(useApi(), zipToVouchFor(values));
  const { data: towns = [] } = useQuery(query);
  return isUnknownTown(values.city, towns) ? towns[0] : undefined;
}

/** The towns of ZIP codes, which show where the city begins in a whole address. */
export function useTowns() {
  const api = useApi();
  const queryClient = useQueryClient();
  const townsOf: TownLookup = (zip) =>
    queryClient.getQueryData<string[]>(officeKeys.towns(zip)) ?? [];

  /** Resolves to whether the text is one that needs them. Never rejects. */
  async function loadFor(typed: string) {
    let zip = '';
    const whole = splitAddress(typed, (asked) => {
      zip = asked;
      return [];
    });
    if (whole !== 'unclear') return false;
    await queryClient.prefetchQuery(townsQuery(api, zip));
    return true;
  }

  /** Rejects while a city that was split off is in doubt. */
  async function check(addresses: AddressValues[]) {
    for (const [index, values] of addresses.entries()) {
      const zip = zipToVouchFor(values);
      if (!zip) continue;
      const towns = await queryClient.fetchQuery(townsQuery(api, zip));
      if (isUnknownTown(values.city, towns)) {
        throw new FieldSaveError(
          `addresses.${index}.city`,
          t('jobEditor.city.fault')
        );
      }
    }
  }

  return { townsOf, loadFor, check };
}
