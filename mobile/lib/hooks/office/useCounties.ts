import { useApi } from '@/lib/hooks/useApi';

import { officeKeys } from './officeKeys';
import { useOfficeQuery } from './paging';

/** The full names of a state's counties. Asks nothing for a blank state. */
export function useCounties(state: string) {
  const api = useApi();
  return useOfficeQuery<string[]>({
    queryKey: officeKeys.counties(state),
    queryFn: () => api.listCounties(state),
    enabled: state !== '',
    staleTime: Infinity,
  });
}
