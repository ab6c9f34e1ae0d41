import { mkdir, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { brotliCompressSync } from 'node:zlib';
import { afterAll, expect, it } from 'vitest';

import { startTestBackend } from '../testing';
import { setUpOffice } from '../testing/office';

const backend = await startTestBackend();
afterAll(backend.close);

const SCRIPT = '_expo/static/js/app-1a2b.js';
for (const [name, content] of Object.entries({
  'index.html': 'the page',
  'sw.js': 'the worker',
  [SCRIPT]: 'the script',
  [`${SCRIPT}.br`]: brotliCompressSync('the script, compressed'),
})) {
  const path = join(backend.config.webDir, name);
  await mkdir(dirname(path), { recursive: true });
  await writeFile(path, content);
}

const get = (path, encoding = 'identity', headers = {}) =>
  fetch(`${backend.url}/${path}`, {
    headers: {
      accept: 'text/html,*/*',
      'accept-encoding': encoding,
      ...headers,
    },
  });

it.each([
  ['', 'br', 'the page', 'no-cache'],
  ['jobs/new?from=a.b', 'identity', 'the page', 'no-cache'],
  ['incoming?queue=flagged', 'identity', 'the page', 'no-cache'],
  ['sw.js', 'br', 'the worker', 'no-cache'],
  [SCRIPT, 'identity', 'the script', 'public, max-age=31536000, immutable'],
  [
    SCRIPT,
    'br',
    'the script, compressed',
    'public, max-age=31536000, immutable',
  ],
])('serves /%s (%s)', async (path, encoding, text, caching) => {
  const reply = await get(path, encoding);
  expect([
    reply.status,
    await reply.text(),
    reply.headers.get('cache-control'),
  ]).toEqual([200, text, caching]);
});

it.each(['_expo/static/js/old.js', 'api', 'api/nothing', '..%2fpsf.sqlite'])(
  'answers /%s with a problem, not the page',
  async (path) => {
    const reply = await get(path);
    expect(reply.ok).toBe(false);
    expect(await reply.json()).toHaveProperty('code');
  }
);

it.each(['status', 'readyz', 'health/live', 'jobsite'])(
  'shows a browser the app at /%s, with a status that fools no monitor',
  async (path) => {
    const etag = (await get('')).headers.get('etag');
    const reply = await get(path, 'identity', {
      'if-none-match': etag,
      'cache-control': 'max-age=0',
    });
    expect([reply.status, await reply.text()]).toEqual([404, 'the page']);
  }
);

it.each(['status', 'jobs/1'])('gives only a browser /%s', async (path) => {
  const reply = await get(path, 'identity', { accept: '*/*' });
  expect([reply.status, (await reply.json()).code]).toEqual([404, 'notFound']);
});

it('lets the page load nothing remote, and run nothing inline', async () => {
  const { headers } = await get('');
  const policy = headers.get('content-security-policy');
  expect(policy.split(';')).toEqual(
    expect.arrayContaining(["default-src 'none'", "script-src 'self'"])
  );
  expect(policy).not.toMatch(/http|\*|eval|upgrade/);
  expect(headers.get('x-content-type-options')).toBe('nosniff');
});

it('compresses a long list', async () => {
  const { server, addJob } = await setUpOffice(backend.url);
  for (let count = 0; count < 20; count++) await addJob();
  const { headers, body } = await server.get('/jobs?assigned=me', {
    'accept-encoding': 'gzip',
  });
  expect([headers.get('content-encoding'), body.items.length]).toEqual([
    'gzip',
    20,
  ]);
});
