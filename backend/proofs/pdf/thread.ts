import { Mutex } from 'async-mutex';
import { createRequire } from 'node:module';
import { Piscina } from 'piscina';

import type * as worker from './worker';

type Tasks = typeof worker;

/** Starts on first use, ends when idle, and never keeps the process alive. */
export class RenderThread {
  private readonly idleMs: number;
  /** Tasks wait here, because Piscina would leave its queue waiting after a crash. */
  private readonly queue = new Mutex();
  private pool?: Piscina;
  private running?: AbortController;

  constructor({ idleMs }: { idleMs: number }) {
    this.idleMs = idleMs;
  }

  private start() {
    const pool = new Piscina({
      filename: createRequire(import.meta.url).resolve('#proof-worker'),
      // The bundle needs none of the loaders that the main thread may have.
      execArgv: [],
      minThreads: 0,
      maxThreads: 1,
      idleTimeout: this.idleMs,
      // A thread that sleeps in Atomics.wait frees no memory.
      atomics: 'disabled',
      resourceLimits: { maxYoungGenerationSizeMb: 8 },
    });
    // A thread that fails to start has no task yet, and so rejects none.
    return pool.on('error', (error: Error) => this.running?.abort(error));
  }

  /** The buffers in `handedOver` are moved to the thread, and are empty afterwards. */
  run<Name extends keyof Tasks>(
    name: Name,
    input: Parameters<Tasks[Name]>[0],
    handedOver: ArrayBuffer[] = []
  ): Promise<Awaited<ReturnType<Tasks[Name]>>> {
    return this.queue.runExclusive(() => {
      this.pool ??= this.start();
      this.running = new AbortController();
      const { signal } = this.running;
      return this.pool.run(input, { name, transferList: handedOver, signal });
    });
  }
}
