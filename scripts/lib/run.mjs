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

/** Runs a package's command through Node, which needs no shell on Windows. */
export function runTool(packageName, args, options) {
  const require = createRequire(fromRoot('mobile', 'package.json'));
  const manifest = require.resolve(`${packageName}/package.json`);
  const { bin } = require(manifest);
  const script = path.join(path.dirname(manifest), Object.values(bin)[0]);
  run(process.execPath, [script, ...args], options);
}

export const runExpo = (args, { env, ...options } = {}) =>
  runTool('expo', args, {
    cwd: fromRoot('mobile'),
    env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...env },
    ...options,
  });
