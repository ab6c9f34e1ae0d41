import type { Api } from '@/lib/api/createApi';

import { useActiveSession } from './useObservable';

/** The signed-in user's API. Any 401 returns to Sign-in. */
export const useApi = (): Api => useActiveSession().api;
