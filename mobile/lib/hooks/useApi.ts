import type { Api } from '@/lib/api/types';

import { useOpenSession } from './useWatched';

/** The signed-in user's API. Any 401 returns to Sign-in. */
export const useApi = (): Api => useOpenSession().api;
