import { Semaphore } from 'async-mutex';
import { createRequire } from 'node:module';
import { Piscina } from 'piscina';

import type * as worker from './worker';

type Tasks = typeof worker;

interface TaskOptions {
  /** A higher one goes first. */
  priority?: number;
  /** These are moved to the thread, and are empty afterwards. */
  transferList?: ArrayBuffer[];
}

/** Starts on first use, ends when idle, and never keeps the process alive. */
export class RenderThread {
  private readonly idleMs: number;
  /** Tasks wait here, because Piscina would leave its queue waiting after a crash. */
  private readonly queue = new Semaphore(1);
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
      // V8 lets a heap grow to four times what it holds, unless its limit is low.
      resourceLimits: {
        maxYoungGenerationSizeMb: 8,
        maxOldGenerationSizeMb: 512,
      },
    });
    // A thread that fails to start has no task yet, and so rejects none.
    return pool.on('error', (error: Error) => this.running?.abort(error));
  }

  run<Name extends keyof Tasks>(
    name: Name,
    input: Parameters<Tasks[Name]>[0],
    { priority = 0, transferList = [] }: TaskOptions = {}
  ): Promise<Awaited<ReturnType<Tasks[Name]>>> {
    const task = () => {
      this.pool ??= this.start();
      this.running = new AbortController();
      const { signal } = this.running;
      return this.pool.run(input, { name, transferList, signal });
    };
    return this.queue.runExclusive(task, 1, priority);
  }
}
