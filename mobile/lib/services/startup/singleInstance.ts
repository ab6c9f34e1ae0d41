import type { ClaimInstance } from '@/lib/services/types';

/** A phone runs one copy of an app. */
export const claimInstance: ClaimInstance = () => Promise.resolve();
