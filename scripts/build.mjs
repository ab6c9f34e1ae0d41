// Builds what is stale: `node scripts/build.mjs [backend] [web]`.
import { existsSync } from 'node:fs';
import { mkdir, readFile, rm, writeFile } from 'node:fs/promises';

import { fingerprint } from './lib/fingerprint.mjs';
import { ROOT, fromRoot } from './lib/run.mjs';

const SHARED = ['core', 'package-lock.json', 'scripts/lib'];
const TARGETS = {
  backend: {
    inputs: ['backend', ...SHARED],
    output: fromRoot('dist', 'psf.mjs'),
    load: () => import('./lib/buildBackend.mjs'),
  },
  web: {
    inputs: ['mobile', ...SHARED],
    output: fromRoot('dist', 'web'),
    load: () => import('./lib/buildWeb.mjs'),
  },
};

const NO_TOOLS = `The build tools are not installed. In a checkout, run "npm ci" first.
npm leaves them out when it installs a git URL with --global: run
"npm pack URL" instead, and install the file that it writes.`;

async function buildIfStale(name) {
  const { inputs, output, load } = TARGETS[name];
  const stampFile = fromRoot('.cache', `${name}.stamp`);
  const stamp = fingerprint(ROOT, inputs);
  const built = await readFile(stampFile, 'utf8').catch(() => null);
  if (built === stamp && existsSync(output)) return;

  if (!existsSync(fromRoot('node_modules', 'esbuild'))) {
    console.error(NO_TOOLS);
    process.exit(1);
  }
  console.error(`Building the ${name}…`);
  await mkdir(fromRoot('dist'), { recursive: true });
  await mkdir(fromRoot('.cache'), { recursive: true });
  await rm(stampFile, { force: true });
  const { default: build } = await load();
  await build(output);
  await writeFile(stampFile, stamp);
}

const asked = process.argv.slice(2);
const unknown = asked.find((name) => !Object.hasOwn(TARGETS, name));
if (unknown) {
  console.error(`Cannot build "${unknown}": choose backend or web.`);
  process.exit(1);
}
// EAS installs the workspace, which fires `prepare`, but wants only the app.
if (!process.env.EAS_BUILD) {
  for (const name of asked.length > 0 ? asked : Object.keys(TARGETS)) {
    await buildIfStale(name);
  }
}
