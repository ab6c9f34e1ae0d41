import { build } from 'esbuild';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdir, mkdtemp, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

import { COORDINATOR } from './index';

const ROOT = fileURLToPath(new URL('../..', import.meta.url));

type Env = Record<string, string>;

/** Bundles a program, so that it can run as real processes that start quickly. */
export async function bundleProgram(entry = 'backend/cli/main.ts') {
  // Inside the checkout, where the bundle's imports resolve.
  await mkdir(join(ROOT, '.cache'), { recursive: true });
  const folder = await mkdtemp(join(ROOT, '.cache', 'program-'));
  const outfile = join(folder, 'main.mjs');
  await build({
    entryPoints: [join(ROOT, entry)],
    outfile,
    bundle: true,
    platform: 'node',
    format: 'esm',
    plugins: [
      {
        name: 'keep-packages-external',
        setup: ({ onResolve }) =>
          onResolve({ filter: /^[\w@]/ }, ({ path, kind }) =>
            kind === 'entry-point' || /^(@psf\/|@?date-fns)/.test(path)
              ? undefined
              : { external: true }
          ),
      },
    ],
  });
  const children = new Set<ReturnType<typeof spawn>>();

  function start(args: string[], env: Env, input = '') {
    const child = spawn(process.execPath, [outfile, ...args], {
      env: { PATH: process.env.PATH, ...env },
    });
    children.add(child);
    const output = { stdout: '', stderr: '' };
    child.stdout.on('data', (text) => (output.stdout += text));
    child.stderr.on('data', (text) => (output.stderr += text));
    child.stdin.on('error', () => undefined).end(input);
    const ended = once(child, 'close').then(([code]) => ({ code, ...output }));
    return { child, output, ended };
  }

  const run = (args: string[], env: Env, input?: string) =>
    start(args, env, input).ended;

  async function serve(env: Env) {
    const { child, output, ended } = start(['serve'], env);
    const url = await new Promise<string>((resolve, reject) => {
      child.stdout.on('data', () => {
        const found = /(https?:\/\/\S+)\n/.exec(output.stdout);
        if (found) resolve(found[1]);
      });
      ended.then(({ stderr }) => reject(new Error(stderr)));
    });
    const stop = (signal: NodeJS.Signals = 'SIGTERM') => {
      child.kill(signal);
      return ended;
    };
    return { url, pid: child.pid!, output, stop };
  }

  const { email, name, role, password } = COORDINATOR;
  const profile = ['--email', email, '--name', name, '--role', role];
  return {
    run,
    serve,
    addCoordinator: (env: Env) =>
      run(
        ['user', 'add', ...profile, '--password-stdin'],
        env,
        `${password}\n`
      ),
    async remove() {
      for (const child of children) child.kill('SIGKILL');
      await rm(folder, { recursive: true, force: true });
    },
  };
}
