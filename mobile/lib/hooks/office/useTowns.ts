import { useQueryClient } from '@tanstack/react-query';

import { type TownLookup, splitAddress } from '@psf/core';

import { useApi } from '@/lib/hooks/useApi';

import { officeKeys } from './officeKeys';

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
    await queryClient.prefetchQuery({
      queryKey: officeKeys.towns(zip),
      queryFn: () => api.listTowns(zip),
      staleTime: Infinity,
    });
    return true;
  }

  return { townsOf, loadFor };
}
