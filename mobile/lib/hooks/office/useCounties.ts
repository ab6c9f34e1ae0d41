import { useQuery } from '@tanstack/react-query';

import { useApi } from '@/lib/hooks/useApi';

import { officeKeys } from './officeKeys';

/** The full names of a state's counties. Asks nothing for a blank state. */
export function useCounties(state: string) {
  const api = useApi();
  return useQuery({
    queryKey: officeKeys.counties(state),
    queryFn: () => api.listCounties(state),
    enabled: state !== '',
    staleTime: Infinity,
  });
}
