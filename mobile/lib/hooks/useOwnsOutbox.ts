import { useAuthController } from '@/contexts/RuntimeContext';

import { useObservable } from './useObservable';

/** False in a browser's tab while another tab owns the outbox. */
export const useOwnsOutbox = () =>
  useObservable(useAuthController().ownership.isOwner);
