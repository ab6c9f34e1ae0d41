import { randomUUID } from 'node:crypto';
import { afterAll, expect, it } from 'vitest';

import { problemSchema } from '@psf/core';

import { startTestBackend } from './testing';
import { setUpOffice } from './testing/office';

const backend = await startTestBackend();
afterAll(backend.close);
const { office } = await setUpOffice(backend.url);

it.each([
  ['broken JSON', '{"id":', {}, 400, 'malformed'],
  [
    'bytes that are not UTF-8',
    Buffer.from('{"notes":"\xe9"}', 'latin1'),
    {},
    400,
    'malformed',
  ],
  ['no body', undefined, {}, 422, 'invalid'],
  ['a list', [], {}, 422, 'invalid'],
  [
    'deep nesting',
    `{"notes":${'['.repeat(50_000)}${']'.repeat(50_000)}}`,
    {},
    422,
    'invalid',
  ],
  ['too much JSON', { notes: 'x'.repeat(256 * 1024) }, {}, 413, 'tooLarge'],
  ['a vast list', { details: Array(100_000).fill(1) }, {}, 413, 'tooLarge'],
  [
    'another type',
    'a=1',
    { 'content-type': 'text/plain' },
    415,
    'unsupportedType',
  ],
])('refuses %s', async (_name, body, headers, status, code) => {
  const reply = await office.post('/attempts', body, headers);
  expect([reply.status, reply.body.code]).toEqual([status, code]);
});

it.each([
  ['/jobs/1', 422],
  ['/jobs/%00', 422],
  ['/jobs/%zz', 400],
  [`/jobs/${randomUUID()}`, 404],
  ['/jobs?q=a&q=b', 422],
  ['/jobs?cursor=1', 422],
  ['/jobs?assigned=you', 422],
  ['/attempts?cursor=99999999999', 422],
  ['/nothing', 404],
])('answers GET %s with a %i problem', async (path, status) => {
  const reply = await office.get(path);
  expect([reply.status, problemSchema.isValidSync(reply.body)]).toEqual([
    status,
    true,
  ]);
});
