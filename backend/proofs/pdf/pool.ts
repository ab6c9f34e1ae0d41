import { createRequire } from 'node:module';
import { Piscina } from 'piscina';

import type * as worker from './worker';

type Tasks = typeof worker;

/** One for a large proof, and one that stays free for the others. */
const THREADS = 2;
const IDLE_MS = 60_000;

let pool: Piscina | undefined;

function startPool() {
  const started = new Piscina({
    filename: createRequire(import.meta.url).resolve('#proof-worker'),
    minThreads: 0,
    maxThreads: THREADS,
    idleTimeout: IDLE_MS,
    // A thread that sleeps in Atomics.wait frees no memory.
    atomics: 'disabled',
    resourceLimits: { maxYoungGenerationSizeMb: 8 },
  });
  // A thread that fails with a task rejects that task. This one had none.
  return started.on('error', (error: Error) => process.emitWarning(error));
}

/** The buffers in `handedOver` are moved to the thread, and are empty afterwards. */
export function runInWorker<Name extends keyof Tasks>(
  name: Name,
  input: Parameters<Tasks[Name]>[0],
  handedOver: ArrayBuffer[] = []
): Promise<Awaited<ReturnType<Tasks[Name]>>> {
  pool ??= startPool();
  return pool.run(input, { name, transferList: handedOver });
}

/** A buffer arrives from a thread as plain bytes. */
export const asBuffer = ({ buffer, byteOffset, length }: Uint8Array) =>
  Buffer.from(buffer, byteOffset, length);
