import { build } from 'esbuild';
import { readFileSync } from 'node:fs';

import { ROOT, fromRoot } from './run.mjs';

export default async function buildBackend(output) {
  const { dependencies } = JSON.parse(readFileSync(fromRoot('package.json')));
  await build({
    absWorkingDir: ROOT,
    entryPoints: ['backend/cli/main.ts'],
    outfile: output,
    bundle: true,
    platform: 'node',
    target: 'node20',
    format: 'esm',
    // An install brings only these. Core, and what it uses, goes in the bundle.
    external: Object.keys(dependencies),
    logLevel: 'warning',
  });
}
