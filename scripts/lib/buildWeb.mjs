import { readFile, readdir, rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';
import { generateSW } from 'workbox-build';

import { exportApp } from './run.mjs';

const COMPRESSIBLE = /\.(js|css|html|ttf|json|ico)$/;
const ENCODERS = {
  gz: (bytes) => promisify(gzip)(bytes, { level: 9 }),
  br: (bytes) =>
    promisify(brotliCompress)(bytes, {
      params: { [constants.BROTLI_PARAM_QUALITY]: 9 },
    }),
};

/**
 * The worker holds the app's own files and nothing else: with no run-time
 * caching, API replies and photos pass it by. A new version takes over at
 * once, and a page in use keeps its code until it is next opened.
 */
async function writeServiceWorker(folder) {
  const { warnings } = await generateSW({
    globDirectory: folder,
    globPatterns: ['**/*'],
    maximumFileSizeToCacheInBytes: 20e6,
    dontCacheBustURLsMatching: /^(_expo\/static|assets)\//,
    navigateFallback: '/index.html',
    navigateFallbackDenylist: [/^\/api\//, /^\/healthz?\b/],
    skipWaiting: true,
    clientsClaim: true,
    cleanupOutdatedCaches: true,
    inlineWorkboxRuntime: true,
    sourcemap: false,
    mode: 'production',
    swDest: path.join(folder, 'sw.js'),
  });
  if (warnings.length > 0) throw new Error(warnings.join('\n'));
}

async function precompress(folder) {
  const names = await readdir(folder, { recursive: true });
  const jobs = names
    .filter((name) => COMPRESSIBLE.test(name))
    .map((name) => path.join(folder, name))
    .flatMap((file) =>
      Object.entries(ENCODERS).map(async ([suffix, encode]) =>
        writeFile(`${file}.${suffix}`, await encode(await readFile(file)))
      )
    );
  await Promise.all(jobs);
}

export default async function buildWeb(output) {
  // Built aside, so that a failed build leaves the last one serving.
  const staging = exportApp('web-export', ['--platform', 'web']);
  await rm(path.join(staging, 'metadata.json'), { force: true });
  await writeServiceWorker(staging);
  await precompress(staging);
  await rm(output, { recursive: true, force: true });
  await rename(staging, output);
}
