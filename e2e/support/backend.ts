import { type ChildProcess, execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

const LAUNCHER = path.join(__dirname, '../../bin/psf.mjs');
const OWN_SETTINGS = /^(DATABASE_URL|S3_.*|TLS_.*|TRUST_PROXY)$/;

/** The built backend in a process, a data folder and a port of its own. */
export class Backend {
  /** The origin, such as `http://127.0.0.1:41234`. A restart keeps it. */
  url = '';
  /** Everything that it has printed. */
  log = '';
  private child: ChildProcess | null = null;

  private constructor(
    readonly dataDir: string,
    private readonly launcher: string
  ) {}

  static async create(launcher = LAUNCHER) {
    return new Backend(await mkdtemp(path.join(tmpdir(), 'psf-')), launcher);
  }

  private get options() {
    const inherited = Object.entries(process.env).filter(
      ([name]) => !OWN_SETTINGS.test(name)
    );
    const env = {
      ...Object.fromEntries(inherited),
      DATA_DIR: this.dataDir,
      HOST: '127.0.0.1',
      PORT: this.url ? new URL(this.url).port : '0',
    };
    return { env, cwd: this.dataDir };
  }

  /** Runs another `psf` command on the same data. Resolves to its output. */
  async command(args: string[], input = '') {
    const running = promisify(execFile)(
      process.execPath,
      [this.launcher, ...args],
      this.options
    );
    running.child.stdin?.end(input);
    return (await running).stdout;
  }

  async start(command: 'serve' | 'demo' = 'serve') {
    const args = [this.launcher, command];
    const child = spawn(process.execPath, args, this.options);
    const logStart = this.log.length;
    this.child = child;
    this.url = await new Promise((resolve, reject) => {
      for (const stream of [child.stdout, child.stderr]) {
        stream.on('data', (text) => {
          this.log += text;
          const address = /http:\/\/127\.0\.0\.1:[1-9]\d*/.exec(
            this.log.slice(logStart)
          );
          if (address) resolve(address[0]);
        });
      }
      child.once('close', () => {
        this.child = null;
        reject(new Error(`The backend ended:\n${this.log}`));
      });
    });
  }

  /** Ends it at once, as a crash would. `start` brings it back. */
  async stop() {
    if (!this.child) return;
    const closed = once(this.child, 'close');
    this.child.kill('SIGKILL');
    await closed;
  }

  async dispose() {
    await this.stop();
    await rm(this.dataDir, { recursive: true, force: true });
  }
}
