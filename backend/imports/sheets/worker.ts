// Takes a file's bytes, and answers with its sheets or with why it has none.
// The build bundles this file by itself.
import { parentPort, workerData } from 'node:worker_threads';

import type { Sheet } from '@psf/core';

import { type ErrorCode, HttpError } from '../../http/errors';
import { readFile } from './file';

export type WorkerReply =
  { sheets: Sheet[] } | { code: ErrorCode; message: string };

const bytes: Uint8Array = workerData;

const reply: WorkerReply = await readFile(Buffer.from(bytes)).then(
  (sheets) => ({ sheets }),
  (error: unknown) => {
    if (!(error instanceof HttpError)) throw error;
    return { code: error.code, message: error.message };
  }
);
// The main thread reads one text faster than it copies 200,000.
parentPort?.postMessage(JSON.stringify(reply));
