import { useQuery, useQueryClient } from '@tanstack/react-query';

import { useApi } from '@/lib/hooks/useApi';
import { ignoreNotFound } from '@/lib/office/saveErrors';

import { officeKeys } from './officeKeys';
import { REFRESH_MS } from './useIncoming';

const WHILE_READING_MS = 1000;

/** What is imported, and how the latest upload goes, whoever sent it. */
export function useAddressFiles() {
  const api = useApi();
  return useQuery({
    queryKey: officeKeys.addressFiles,
    queryFn: api.listAddressFiles,
    refetchInterval: ({ state }) =>
      state.data?.upload?.status === 'reading' ? WHILE_READING_MS : REFRESH_MS,
  });
}

export function useAddressFileChanges() {
  const api = useApi();
  const queryClient = useQueryClient();
  const reload = () =>
    queryClient.invalidateQueries({ queryKey: officeKeys.addressFiles });
  return {
    remove: (id: string) =>
      api.removeAddressFile(id).catch(ignoreNotFound).finally(reload),
    stopReading: (id: string) => api.stopAddressUpload(id).finally(reload),
  };
}

/** All of a state's counties, or else those with the most ZIP-center pins. */
export function useCountyFiles(state?: string) {
  const api = useApi();
  return useQuery({
    queryKey: officeKeys.countyFiles(state),
    queryFn: () => api.listCountyFiles(state),
    enabled: state !== '',
  });
}
