import type { FastifyBaseLogger } from 'fastify';

import type { Stores } from '../stores';
import { deleteUnusedPhotos } from './service';
import { deleteUnfinishedSignings } from './unfinishedSignings';

const INTERVAL_MS = 24 * 60 * 60 * 1000;

const CLEAN_UPS = {
  'unused photos': deleteUnusedPhotos,
  'unfinished signings': deleteUnfinishedSignings,
};

/**
 * Deletes unused files now and once a day, until the returned function is
 * called. A run may be cut short anywhere, so nothing waits for one to end.
 */
export function deleteUnusedPhotosDaily(
  stores: Stores,
  log: FastifyBaseLogger
) {
  let isStopped = false;
  async function run() {
    for (const [name, cleanUp] of Object.entries(CLEAN_UPS)) {
      try {
        const counts = await cleanUp(stores);
        if (counts.deleted || counts.keptInDoubt) log.info(counts, name);
      } catch (err) {
        if (!isStopped) log.error({ err }, `could not delete ${name}`);
      }
    }
  }
  void run();
  const timer = setInterval(run, INTERVAL_MS);
  return () => {
    isStopped = true;
    clearInterval(timer);
  };
}
