import type { FastifyBaseLogger } from 'fastify';
import { type ChildProcess, fork } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import { text } from 'node:stream/consumers';

import type { Location } from '../db/faults';
import type { FileToImport } from '../geocoding/import/service';

export interface WorkerTask {
  location: Location;
  upload?: { id: string; file: FileToImport };
}

export interface WorkerEnd {
  /** It was told to stop, with the backend or by its supervisor. */
  wasStopped: boolean;
  /** What it printed, or why it could not start. Only for the log. */
  output: string;
}

const MAX_HEAP_MB = 384;
/** Where the worker finds the file: after the three standard streams and its channel. */
const FILE_FD = 4;
const STOP_SIGNALS = ['SIGTERM', 'SIGINT'];

/** The processes that work on addresses for one backend. */
export class Workers {
  private readonly running = new Map<ChildProcess, Promise<unknown>>();
  private readonly location: Location;
  readonly log: FastifyBaseLogger;

  constructor({ dataDir, databaseUrl }: Location, log: FastifyBaseLogger) {
    this.location = { dataDir, databaseUrl };
    this.log = log;
  }

  /** The worker gets its own handle on the file, so the caller may close theirs. */
  start(upload: WorkerTask['upload'], onEnd: (end: WorkerEnd) => unknown) {
    const program = createRequire(import.meta.url).resolve('#address-worker');
    const child = fork(program, {
      execArgv: [`--max-old-space-size=${MAX_HEAP_MB}`],
      stdio: ['ignore', 'ignore', 'pipe', 'ipc', upload?.file.fd ?? 'ignore'],
    });
    const ended = Promise.all([
      once(child, 'exit'),
      child.stderr && text(child.stderr),
    ])
      .then(
        ([[, signal], output]) => ({
          wasStopped: STOP_SIGNALS.includes(signal),
          output: output ?? '',
        }),
        (error: Error) => ({ wasStopped: false, output: error.message })
      )
      .then(onEnd)
      .catch((err) => this.log.error({ err }, 'could not end an import'))
      .finally(() => this.running.delete(child));
    this.running.set(child, ended);

    const task: WorkerTask = {
      location: this.location,
      upload: upload && { ...upload, file: { ...upload.file, fd: FILE_FD } },
    };
    // A worker that cannot take it has ended, which is reported above.
    if (child.connected) child.send(task, () => undefined);
  }

  async stop() {
    for (const child of this.running.keys()) child.kill();
    await Promise.all(this.running.values());
  }
}
