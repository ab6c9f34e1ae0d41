import { randomUUID } from 'node:crypto';
import { afterAll, expect, it } from 'vitest';

import { addressFileAccessRoutes } from './addressFiles/testing/accessRoutes';
import { buildApp } from './app';
import { importAccessRoutes } from './imports/testing/accessRoutes';
import { proofAccessRoutes } from './proofs/testing/accessRoutes';
import { startTestBackend } from './testing';
import { UNAUTHORIZED, addCallers } from './testing/callers';
import {
  PASSWORD,
  attemptOn,
  mailingInput,
  makeJpeg,
  photoFor,
  ruleInput,
  setUpOffice,
  signInAt,
} from './testing/office';
import { addToTray, lostAttempt } from './unmatched/testing/tray';

const backend = await startTestBackend();
afterAll(backend.close);
const people = await setUpOffice(backend.url);
const { office, server, client, addJob, jobInput } = people;
const CALLERS = await addCallers(backend, people);
const { unrelated, former } = CALLERS;

const job = await addJob({ assignedUserId: former.id });
await office.put(`/jobs/${job.id}`, jobInput());
const jpeg = await makeJpeg();
const attempt = attemptOn(job);
const photo = photoFor(attempt, jpeg);
await server.post('/photos', photo.form);
await server.post('/attempts', { ...attempt, photoIds: [photo.id] });

const newRule = async () => (await office.post('/rules', ruleInput())).body;
const newUnmatched = async (body?) => {
  const { id } = await addToTray(office, unrelated, lostAttempt());
  return { id, body };
};
const newAttempt = async (author, body?) => {
  const { id } = (await author.post('/attempts', attemptOn(job))).body;
  return { id, body: body && { reason: 'A test', ...body } };
};
const newMailing = async () => {
  const { body } = await server.post(
    `/jobs/${job.id}/mailings`,
    mailingInput()
  );
  return { id: job.id, mailingId: body.id, body: { reason: 'A test' } };
};
const newUser = () => ({
  email: `${randomUUID()}@example.com`,
  name: 'New',
  role: 'server',
  password: PASSWORD,
});

const ANYONE = Object.keys(CALLERS);
const SIGNED_IN = ['unrelated', 'former', 'assignee', 'coordinator'];
const EVER_ASSIGNED = ['former', 'assignee'];
const READERS = ['assignee', 'coordinator'];
const OFFICE = ['coordinator'];
const FORMER_AUTHOR = ['former', 'coordinator'];

const AMEND = 'POST /attempts/:id/amendments';
const CORRECTION = { kind: 'correct', changes: { notes: 'Other' } };

/** The route, who gets through, and the id and body of a valid request. */
const ROUTES: [string, string[], (() => unknown)?][] = [
  ['GET /health', ANYONE],
  [
    'POST /auth/login',
    ANYONE,
    () => ({ body: { email: server.email, password: PASSWORD } }),
  ],
  ['GET /auth/me', SIGNED_IN],
  ['POST /auth/logout', SIGNED_IN],
  [
    'POST /auth/password',
    SIGNED_IN,
    () => ({ body: { currentPassword: PASSWORD, newPassword: PASSWORD } }),
  ],
  [
    'POST /auth/revoke',
    ANYONE,
    () => ({ body: { tokenHashes: ['0'.repeat(64)] } }),
  ],
  ['POST /auth/missing-users', SIGNED_IN, () => ({ body: { ids: [] } })],
  ['GET /users', OFFICE],
  ['POST /users', OFFICE, () => ({ body: newUser() })],
  [
    'PUT /users/:id',
    OFFICE,
    () => ({ id: server.id, body: { name: randomUUID() } }),
  ],
  ['GET /clients', OFFICE],
  ['POST /clients', OFFICE, () => ({ body: { name: randomUUID() } })],
  ['PUT /clients/:id', OFFICE, () => ({ id: client.id, body: client })],
  ['GET /edits/:kind/:id', OFFICE, () => ({ kind: 'user', id: server.id })],
  ['GET /edits/:kind/:id', READERS, () => ({ kind: 'profile', id: server.id })],
  ...importAccessRoutes(client, OFFICE),
  ...addressFileAccessRoutes(backend.db, people, OFFICE),
  ['GET /rules', SIGNED_IN],
  ['POST /rules', OFFICE, () => ({ body: ruleInput() })],
  [
    'PUT /rules/:id',
    OFFICE,
    async () => ({ ...(await newRule()), body: ruleInput() }),
  ],
  ['POST /rules/starters', OFFICE, () => ({ body: { state: 'TX' } })],
  ['DELETE /rules/:id', OFFICE, newRule],
  ['GET /counties?state=TX', SIGNED_IN],
  ['POST /pins', OFFICE, () => ({ body: jobInput() })],
  [
    'POST /county-suggestions',
    OFFICE,
    () => ({ body: jobInput({ pinSource: 'manual' }) }),
  ],
  ['POST /towns', OFFICE, () => ({ body: jobInput() })],
  ['POST /time-zones', OFFICE, () => ({ body: jobInput() })],
  ['GET /jobs', OFFICE],
  ['GET /jobs?assigned=me', SIGNED_IN],
  ['GET /jobs?queue=overdue&sort=client', OFFICE],
  ['GET /jobs/ids', OFFICE],
  ['GET /jobs/export?format=csv', OFFICE],
  ['GET /queues', OFFICE],
  [
    'POST /jobs/bulk',
    OFFICE,
    () => ({ body: { ids: [job.id], change: { isRush: true } } }),
  ],
  ['POST /jobs', OFFICE, () => ({ body: jobInput() })],
  ['GET /jobs/:id', OFFICE, () => job],
  ['PUT /jobs/:id', OFFICE, () => ({ id: job.id, body: jobInput() })],
  [
    'POST /jobs/:id/status',
    OFFICE,
    () => ({ id: job.id, body: { status: 'open' } }),
  ],
  ['DELETE /jobs/:id', OFFICE, addJob],
  ['POST /attempts', EVER_ASSIGNED, () => ({ body: attemptOn(job) })],
  [
    'POST /attempts/missing',
    SIGNED_IN,
    () => ({ body: { ids: [attempt.id] } }),
  ],
  [
    'POST /attempts/resent',
    EVER_ASSIGNED,
    () => ({ body: { attempt: attemptOn(job), photos: [] } }),
  ],
  ['GET /attempts', OFFICE],
  ['GET /attempts?queue=flagged', OFFICE],
  ['GET /attempts?assigned=me', SIGNED_IN],
  ['GET /jobs/:id/attempts', READERS, () => job],
  ['GET /attempts/:id', READERS, () => attempt],
  ['GET /attempts/:id', ['former', ...READERS], () => newAttempt(former)],
  [AMEND, READERS, () => newAttempt(server, CORRECTION)],
  [AMEND, READERS, () => newAttempt(server, { kind: 'void' })],
  [AMEND, FORMER_AUTHOR, () => newAttempt(former, CORRECTION)],
  [AMEND, FORMER_AUTHOR, () => newAttempt(former, { kind: 'void' })],
  [AMEND, OFFICE, () => newAttempt(server, { kind: 'review' })],
  [
    AMEND,
    OFFICE,
    async () =>
      newAttempt(server, { kind: 'move', jobId: (await addJob()).id }),
  ],
  ['GET /jobs/:id/events', READERS, () => job],
  ['GET /jobs/:id/evidence', OFFICE, () => job],
  ['GET /jobs/:id/mailings', READERS, () => job],
  [
    'POST /jobs/:id/mailings',
    READERS,
    () => ({ id: job.id, body: mailingInput() }),
  ],
  ['POST /jobs/:id/mailings/:mailingId/void', READERS, newMailing],
  [
    'POST /photos',
    EVER_ASSIGNED,
    () => ({ body: photoFor(attemptOn(job), jpeg).form }),
  ],
  [
    'POST /photos',
    SIGNED_IN,
    () => ({ body: photoFor(attemptOn(job), jpeg, { forReview: true }).form }),
  ],
  ['GET /jobs/:id/photos', READERS, () => job],
  ['GET /photos/:id', READERS, () => photo],
  ['GET /photos/:id/thumbnail', READERS, () => photo],
  [
    'POST /unmatched-attempts',
    SIGNED_IN,
    () => ({ body: { attempt: attemptOn(job), photos: [], refusal: null } }),
  ],
  ['GET /unmatched-attempts', OFFICE],
  ['GET /unmatched-attempts/count', OFFICE],
  ['GET /unmatched-attempts/:id', OFFICE, newUnmatched],
  ['GET /unmatched-attempts/:id/photos', OFFICE, newUnmatched],
  ['GET /unmatched-attempts/:id/matches', OFFICE, newUnmatched],
  [
    'POST /unmatched-attempts/:id/file',
    OFFICE,
    () => newUnmatched({ jobId: job.id }),
  ],
  ['POST /unmatched-attempts/:id/job', OFFICE, () => newUnmatched(jobInput())],
  [
    'POST /unmatched-attempts/:id/void',
    OFFICE,
    () => newUnmatched({ reason: 'A test' }),
  ],
  ['DELETE /unmatched-attempts/:id/void', OFFICE, newUnmatched],
  ...(await proofAccessRoutes(people, former, backend)),
];

it('has every route in the table', async () => {
  const app = buildApp(backend.config, backend);
  const routes: string[] = [];
  app.addHook('onRoute', ({ method, url }) => {
    const isCatchAll = ['/*', '/api/*'].includes(url);
    if (method !== 'HEAD' && !isCatchAll) routes.push(`${method} ${url}`);
  });
  await app.ready();
  await app.close();
  const listed = ROUTES.map(
    ([route]) => route.replace(' ', ' /api').split('?')[0]
  );
  expect(routes.sort()).toEqual([...new Set(listed)].sort());
});

it.each(ROUTES)('%s allows only %j', async (route, allowed, prepare) => {
  const [method, pattern] = route.split(' ');
  const answers = {};
  const expected = {};
  for (const [name, caller] of Object.entries(CALLERS)) {
    const { body, ...ids } = (await prepare?.()) ?? {};
    const path = pattern.replace(/:(\w+)/g, (_, param) => ids[param]);
    const reply = await caller.send(method, path, body);
    expect(reply.headers.get('cache-control')).toBe('no-store');
    answers[name] =
      reply.status < 300 ? 'allowed' : `${reply.status} ${reply.body.code}`;
    expected[name] = allowed.includes(name)
      ? 'allowed'
      : (UNAUTHORIZED[name] ?? '403 forbidden');
    if (/logout|password/.test(route) && SIGNED_IN.includes(name)) {
      Object.assign(caller, await signInAt(backend.url, caller.email));
    }
  }
  expect(answers).toEqual(expected);
});
