import { setTimeout as sleep } from 'node:timers/promises';

import type { MediaStore } from './types';

/** Anyone may ask, so an answer is kept for this long. */
export const RECHECK_AFTER_MS = 5000;
/** Phones ask before each run of uploads, so they wait no longer than this. */
const WAIT_MS = 500;
export const STALLED_AFTER_MS = 10_000;
/** A disk that is too full for a photo can still take a few bytes. */
const PHOTO_BYTES = 1024 * 1024;

export interface WatchedStore extends MediaStore {
  /** Why the store takes no photos, or null if it takes them. Always quick. */
  findFault(): Promise<unknown>;
}

/** Follows how the store's writes end, and tries one when asked after a while. */
export function watchStore(store: MediaStore): WatchedStore {
  let fault: unknown = null;
  let checkedAt = -Infinity;
  let checking: Promise<unknown> | null = null;
  const msSinceCheck = () => performance.now() - checkedAt;

  async function record(write: Promise<void>) {
    try {
      await write;
      fault = null;
    } catch (error) {
      fault = error;
      checkedAt = performance.now();
      throw error;
    }
  }
  const checkWrite = (size: number) => record(store.checkWrite(size));

  return {
    ...store,
    put: (...photo) => record(store.put(...photo)),
    checkWrite,
    async findFault() {
      if (!checking && msSinceCheck() >= RECHECK_AFTER_MS) {
        checkedAt = performance.now();
        checking = Promise.allSettled([
          checkWrite(fault ? PHOTO_BYTES : 1),
        ]).then(() => (checking = null));
      }
      if (checking && msSinceCheck() >= STALLED_AFTER_MS) {
        return new Error('The photo store has stalled.');
      }
      if (checking) await Promise.race([checking, sleep(WAIT_MS)]);
      return fault;
    },
  };
}
