import type { ClaimInstance } from '@/lib/services/types';

const LOCK = 'psf-instance';

let claim: Promise<void> | undefined;

export const claimInstance: ClaimInstance = (onWaiting) => {
  // A second request from this tab would wait on the first for ever.
  claim ??= new Promise((resolve, reject) => {
    const holdUntilClosed = () => {
      resolve();
      return new Promise<never>(() => {});
    };
    navigator.locks
      .request(LOCK, { ifAvailable: true }, (lock) => {
        if (lock) return holdUntilClosed();
        onWaiting();
        return navigator.locks.request(LOCK, holdUntilClosed);
      })
      .catch(reject);
  });
  return claim;
};
