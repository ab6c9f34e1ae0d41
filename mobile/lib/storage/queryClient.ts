import { QueryClient } from '@tanstack/react-query';

/**
 * A request is sent once, even offline, so that its screen can show the failure
 * instead of waiting. That mode turns `refetchOnReconnect` off unless it is set.
 */
export const createQueryClient = () =>
  new QueryClient({
    defaultOptions: {
      queries: {
        networkMode: 'always',
        refetchOnReconnect: true,
        retry: false,
        // By default only the properties already read cause a render, so a
        // picker that opens after its query failed would show it as loading.
        notifyOnChangeProps: 'all',
      },
      mutations: { networkMode: 'always' },
    },
  });
