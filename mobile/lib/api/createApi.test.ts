import { describe, expect, it } from 'vitest';

import { SERVER, aDraft, aJob, bodyOf } from '@/testing/fixtures';
import { signedInPhone } from '@/testing/testPhone';

import { createApi } from './createApi';

const PORTAL = '<html>Accept the terms to get online</html>';
const PROBLEM = { code: 'some', message: 'Some reason' };
const NOW = Date.parse('2027-01-04T15:00:00Z');

function apiAnswering(status, body) {
  const sent = [];
  const send = async (request) => {
    sent.push(request);
    return { status, body, etag: null };
  };
  const caller = { token: () => 'secret', now: () => NOW };
  return { sent, ...createApi({ baseUrl: '/api', send }, caller) };
}

const UNAVAILABLE = { kind: 'unavailable' };

describe('reading a reply', () => {
  it.each([
    [200, PORTAL, 'unavailable'],
    [200, '', 'unavailable'],
    [200, null, 'unavailable'],
    [200, { ok: true }, 'unavailable'],
    [304, '', 'unavailable'],
    [401, PORTAL, 'unavailable'],
    [403, { error: 'proxy' }, 'unavailable'],
    [408, PROBLEM, 'unavailable'],
    [429, PROBLEM, 'unavailable'],
    [503, PROBLEM, 'unavailable'],
    [401, PROBLEM, 'unauthorized'],
    [403, PROBLEM, 'refused'],
    [422, PROBLEM, 'refused'],
  ])('takes %i with %j as %s', async (status, body, kind) => {
    const api = apiAnswering(status, body);
    for (const call of [api.checkHealth, api.whoAmI, api.listUsers]) {
      await expect(call()).rejects.toMatchObject({ kind, status });
    }
    await expect(api.downloadJobs(null)).rejects.toMatchObject({ kind });
  });

  it('refuses a list of other records', async () => {
    const api = apiAnswering(200, { items: [SERVER] });
    await expect(api.downloadJobs(null)).rejects.toMatchObject(UNAVAILABLE);
  });

  it('takes a list with fields and values from a later release', async () => {
    const items = [aJob({ caseNumber: '', court: 'District Court' })];
    const api = apiAnswering(200, { items });
    await expect(api.downloadJobs(null)).resolves.toMatchObject({ items });
  });

  it("needs a photo's own id and hash", async () => {
    const photo = { id: SERVER.id, sha256: 'a'.repeat(64) };
    const upload = (change) =>
      apiAnswering(201, { ...photo, remoteId: 'r', ...change }).uploadPhoto(
        photo,
        new Blob()
      );
    await expect(upload({})).resolves.toMatchObject(photo);
    for (const change of [{ id: aJob().id }, { sha256: 'b'.repeat(64) }]) {
      await expect(upload(change)).rejects.toMatchObject(UNAVAILABLE);
    }
  });

  it("is not satisfied by another attempt's receipt", async () => {
    const job = aJob();
    const phone = await signedInPhone({ jobs: [job] });
    const { receipt } = phone.attempt((await phone.saveAttempt(job)).id);
    await expect(
      apiAnswering(200, receipt).uploadAttempt(bodyOf(aDraft(job)))
    ).rejects.toMatchObject(UNAVAILABLE);
  });
});

it('gives a call 15 seconds, and counts only silence for a list or a photo', async () => {
  const api = apiAnswering(503, PROBLEM);
  await Promise.allSettled([
    api.uploadPhoto({}, new Blob()),
    api.uploadAttempt({}),
    api.downloadJobs(null),
    api.listJobAttempts('1'),
  ]);
  expect(api.sent).toMatchObject([
    {
      timeoutMs: 300_000,
      isIdleTimeout: true,
      headers: { Authorization: 'Bearer secret' },
    },
    { timeoutMs: 15_000, headers: { 'X-Sent-At': '2027-01-04T15:00:00.000Z' } },
    { timeoutMs: 15_000, isIdleTimeout: true },
    { timeoutMs: 15_000, isIdleTimeout: true },
  ]);
  expect(api.sent[1].isIdleTimeout).toBeUndefined();
});

it('sends the token for an image to our own address only', () => {
  const { imageRequest } = apiAnswering(200, {});
  expect(imageRequest('/api/photos/1').uri).toBe('/api/photos/1');
  expect(imageRequest('//other.invalid/x').uri).toMatch(/^\/api\//);
});
