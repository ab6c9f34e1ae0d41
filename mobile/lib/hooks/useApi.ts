import type { Api } from '@/lib/api/types';

import { useActiveSession } from './useObservable';

/** The signed-in user's API. Any 401 returns to Sign-in. */
export const useApi = (): Api => useActiveSession().api;
