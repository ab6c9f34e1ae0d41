import { spawnSync } from 'node:child_process';
import { createRequire } from 'node:module';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

export const ROOT = fileURLToPath(new URL('../..', import.meta.url));
export const fromRoot = (...parts) => path.join(ROOT, ...parts);

/** Runs a program in view, and ends this script if it fails. */
export function run(command, args, { env, ...options } = {}) {
  const { status, error } = spawnSync(command, args, {
    cwd: ROOT,
    stdio: 'inherit',
    env: { ...process.env, ...env },
    ...options,
  });
  if (error) throw error;
  if (status !== 0) process.exit(status ?? 1);
}

/** The script behind a package's command. */
export function toolPath(packageName) {
  const require = createRequire(fromRoot('mobile', 'package.json'));
  const manifest = require.resolve(`${packageName}/package.json`);
  const [script] = Object.values(require(manifest).bin);
  return path.join(path.dirname(manifest), script);
}

/** Runs it through Node, which needs no shell on Windows. */
export const runTool = (packageName, args, options) =>
  run(process.execPath, [toolPath(packageName), ...args], options);

export const EXPO_ENV = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

/** Bundles the app for production into a folder of that name, and returns it. */
export function exportApp(name, args) {
  const folder = fromRoot('mobile', '.expo', name);
  runTool('expo', ['export', '--output-dir', folder, ...args], {
    cwd: fromRoot('mobile'),
    env: { ...EXPO_ENV, NODE_ENV: 'production' },
    // Standard output belongs to `npm pack`, which prints the tarball's name.
    stdio: ['ignore', process.stderr, 'inherit'],
  });
  return folder;
}
