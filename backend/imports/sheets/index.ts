import { Mutex } from 'async-mutex';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import { Worker } from 'node:worker_threads';

import { LIMITS, type Sheet } from '@psf/core';

import { HttpError } from '../../http/errors';
import { fileTooLarge, tooComplex } from './faults';
import type { WorkerReply } from './worker';

const HEAP_MB = 512;
const TIME_LIMIT_MS = 60_000;

/** One at a time, so that the memory limit holds for the whole backend. */
const reading = new Mutex();

async function readInWorker(bytes: Uint8Array): Promise<WorkerReply> {
  const file = createRequire(import.meta.url).resolve('#sheet-worker');
  const worker = new Worker(file, {
    workerData: bytes,
    // The bundle needs none of the loaders that the main thread may have.
    execArgv: [],
    resourceLimits: { maxOldGenerationSizeMb: HEAP_MB },
  });
  try {
    const signal = AbortSignal.timeout(TIME_LIMIT_MS);
    const [reply] = await once(worker, 'message', { signal });
    return JSON.parse(reply);
  } catch (error) {
    const { code } = error as NodeJS.ErrnoException;
    const isPastLimit =
      code === 'ERR_WORKER_OUT_OF_MEMORY' || code === 'ABORT_ERR';
    throw isPastLimit ? tooComplex() : error;
  } finally {
    await worker.terminate();
  }
}

/** Reads a workbook, a CSV file or pasted rows, without holding up other requests. */
export async function readSheets(bytes: Uint8Array): Promise<Sheet[]> {
  if (bytes.length > LIMITS.sheetBytes) throw fileTooLarge();
  const reply = await reading.runExclusive(() => readInWorker(bytes));
  if ('sheets' in reply) return reply.sheets;
  throw new HttpError(reply.code, reply.message);
}
