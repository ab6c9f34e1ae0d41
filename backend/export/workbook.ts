import { once } from 'node:events';
import { createRequire } from 'node:module';
import { Worker } from 'node:worker_threads';

import type { TableWriter } from './table';

/** A workbook takes seconds of unbroken work, so each has a thread of its own. */
export const writeWorkbook: TableWriter = async (columns, batches) => {
  const file = createRequire(import.meta.url).resolve('#workbook-worker');
  // The bundle needs none of the loaders that the main thread may have.
  const worker = new Worker(file, { workerData: columns, execArgv: [] });
  async function sendRows() {
    for await (const rows of batches) worker.postMessage(rows);
    worker.postMessage(null);
  }
  try {
    const [[bytes]] = await Promise.all([once(worker, 'message'), sendRows()]);
    return Buffer.from(bytes);
  } finally {
    await worker.terminate();
  }
};
