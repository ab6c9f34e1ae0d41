import type { FastifyBaseLogger } from 'fastify';

import type { Stores } from '../stores';
import { deleteUnusedPhotos } from './service';

const INTERVAL_MS = 24 * 60 * 60 * 1000;

/**
 * Deletes unused photos now and once a day, until the returned function is
 * called. A run may be cut short anywhere, so nothing waits for one to end.
 */
export function deleteUnusedPhotosDaily(
  stores: Stores,
  log: FastifyBaseLogger
) {
  let isStopped = false;
  async function run() {
    try {
      const counts = await deleteUnusedPhotos(stores);
      if (counts.deleted || counts.keptInDoubt) {
        log.info(counts, 'unused photos');
      }
    } catch (err) {
      if (!isStopped) log.error({ err }, 'could not delete unused photos');
    }
  }
  void run();
  const timer = setInterval(run, INTERVAL_MS);
  return () => {
    isStopped = true;
    clearInterval(timer);
  };
}
