import { Semaphore } from 'async-mutex';
import { createRequire } from 'node:module';
import type { Piscina } from 'piscina';

import type * as worker from './worker';

interface ThreadOptions {
  idleMs: number;
  /** V8 lets a heap grow to four times what it holds, unless its limit is low. */
  heapMb?: number;
}

type Tasks = typeof worker;

/** Starts on first use, ends when idle, and never keeps the process alive. */
export class RenderThread {
  private readonly options: ThreadOptions;
  /** Tasks wait here, because Piscina would leave its queue waiting after a crash. */
  private readonly queue = new Semaphore(1);
  private pool?: Piscina;
  private running?: AbortController;

  constructor(options: ThreadOptions) {
    this.options = options;
  }

  private async start() {
    // Most commands start no thread.
    const { Piscina } = await import('piscina');
    const pool = new Piscina({
      filename: createRequire(import.meta.url).resolve('#proof-worker'),
      // The bundle needs none of the loaders that the main thread may have.
      execArgv: [],
      minThreads: 0,
      maxThreads: 1,
      idleTimeout: this.options.idleMs,
      // A thread that sleeps in Atomics.wait frees no memory.
      atomics: 'disabled',
      resourceLimits: {
        maxYoungGenerationSizeMb: 8,
        maxOldGenerationSizeMb: this.options.heapMb,
      },
    });
    // A thread that fails to start has no task yet, and so rejects none.
    return pool.on('error', (error: Error) => this.running?.abort(error));
  }

  /** Of the tasks that wait, the highest priority goes first. */
  run<Name extends keyof Tasks>(
    name: Name,
    input: Parameters<Tasks[Name]>[0],
    { priority = 0 } = {}
  ): Promise<Awaited<ReturnType<Tasks[Name]>>> {
    const task = async () => {
      this.pool ??= await this.start();
      this.running = new AbortController();
      const { signal } = this.running;
      return this.pool.run(input, { name, signal });
    };
    return this.queue.runExclusive(task, 1, priority);
  }
}
