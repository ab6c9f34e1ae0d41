import { randomUUID } from 'node:crypto';
import { afterAll, expect, it } from 'vitest';

import { startTestBackend } from './testing';
import { fuzzWith, replaceValue } from './testing/fuzz';
import {
  PASSWORD,
  WORKPLACE,
  attemptOn,
  mailingInput,
  makeJpeg,
  photoFor,
  ruleInput,
  setUpOffice,
} from './testing/office';

const backend = await startTestBackend();
afterAll(backend.close);
const { office, server, client, addJob, jobInput } = await setUpOffice(
  backend.url
);

// The coordinator holds the job, so that one caller may use every route.
const mine = { assignedUserId: office.id };
const job = await addJob(mine);
const rule = (await office.post('/rules', ruleInput())).body;
const jpeg = await makeJpeg();
const mailing = (await office.post(`/jobs/${job.id}/mailings`, mailingInput()))
  .body;
const long = (length) => 'x'.repeat(length);

const OPTIONAL_FIELDS = {
  ...{ instructions: 'Side gate', court: 'A', plaintiff: 'B', defendant: 'C' },
  ...{ clientReference: 'D', jurisdiction: 'TX', receivedAt: job.updatedAt },
  ...{ recipientKind: 'person', isRush: true, hazard: 'E', isRuledOut: false },
  otherAddresses: [{ ...WORKPLACE, id: randomUUID(), timeZone: null }],
};

const VALID_BODIES = {
  'POST /attempts': () =>
    attemptOn(job, {
      userId: office.id,
      details: [{ field: 'age', value: '40' }],
      flags: ['tooFar'],
      hazard: 'Dog loose',
      fixAt: job.updatedAt,
      basis: { ...job, rules: [rule] },
    }),
  'POST /jobs': () => jobInput({ id: randomUUID(), ...OPTIONAL_FIELDS }),
  [`PUT /jobs/${job.id}`]: () => jobInput({ ...mine, ...OPTIONAL_FIELDS }),
  [`POST /jobs/${job.id}/status`]: () => ({
    status: 'open',
    from: 'open',
    reason: 'Why',
  }),
  [`POST /jobs/${job.id}/mailings`]: () =>
    mailingInput({ id: randomUUID(), sender: 'A', trackingNumber: '1' }),
  [`POST /jobs/${job.id}/mailings/${mailing.id}/void`]: () => ({
    reason: 'Why',
  }),
  'POST /rules/starters': () => ({ state: 'NY' }),
  'POST /pins': () => jobInput(),
  'POST /county-suggestions': () => jobInput({ pinSource: 'manual' }),
  'POST /towns': () => jobInput(),
  'POST /time-zones': () => jobInput(),
  'POST /rules': () =>
    ruleInput({ county: 'Harris', noServiceDays: [0], minRecipientAge: 16 }),
  [`PUT /rules/${rule.id}`]: () => ruleInput(),
  'POST /clients': () => ({ id: randomUUID(), name: randomUUID() }),
  [`PUT /clients/${client.id}`]: () => client,
  'POST /users': () => ({
    email: `${randomUUID()}@x`,
    name: 'A',
    role: 'server',
    password: PASSWORD,
  }),
  [`PUT /users/${server.id}`]: () => ({
    email: 'b@x',
    name: 'B',
    active: true,
    password: PASSWORD,
  }),
  'POST /auth/login': () => ({
    email: 'b@x',
    password: PASSWORD,
    replaces: '0'.repeat(64),
  }),
  'POST /auth/revoke': () => ({ tokenHashes: ['0'.repeat(64)] }),
  'POST /auth/missing-users': () => ({ ids: [randomUUID()] }),
  'POST /auth/password': () => ({
    currentPassword: 'wrong',
    newPassword: PASSWORD,
  }),
};

it.each([
  ['/attempts', { notes: long(10_001) }, 'notes'],
  ['/attempts', { personServed: long(501) }, 'personServed'],
  [
    '/attempts',
    { photoIds: Array.from({ length: 21 }, () => randomUUID()) },
    'photoIds',
  ],
  ['/attempts', { notes: 'a\0b' }, 'notes'],
  [
    '/attempts',
    { details: [{ field: 'age', value: '\ud83d' }] },
    'details[0].value',
  ],
  ['/attempts', { lat: 90.1 }, 'lat'],
  ['/attempts', { lon: '-95' }, 'lon'],
  ['/attempts', { lat: 0, lon: 0 }, 'lat'],
  ['/attempts', { attemptedAt: '2027-02-29T10:00:00Z' }, 'attemptedAt'],
  ['/attempts', { attemptedAt: '2027-02-01T10:00:00' }, 'attemptedAt'],
  ['/attempts', { nonServiceReason: null }, 'nonServiceReason'],
  ['/attempts', { flags: ['jobClosed'] }, 'flags[0]'],
  ['/jobs', { dueDate: '2027-04-31' }, 'dueDate'],
  ['/jobs', { recipientName: '  ' }, 'recipientName'],
  ['/attempts', { hazard: long(501) }, 'hazard'],
  ['/jobs', { recipientKind: 'ghost' }, 'recipientKind'],
  ['/rules', { minPhotos: 21 }, 'minPhotos'],
  ['/users', { password: 'short' }, 'password'],
])('names the fault in a POST to %s (%#)', async (path, changes, field) => {
  const { status, body } = await office.post(path, {
    ...VALID_BODIES[`POST ${path}`](),
    ...changes,
  });
  expect([status, body.code, Object.keys(body.fields)]).toEqual([
    422,
    'invalid',
    [field],
  ]);
});

it('takes text at its limit, in any script', async () => {
  const notes = '語'.repeat(10_000);
  expect(
    (await office.post('/attempts', attemptOn(job, { notes }))).body.notes
  ).toBe(notes);
  // Incompressible, and longer than PostgreSQL could index as it is.
  const name = Array.from({ length: 500 }, (_, n) =>
    String.fromCodePoint(0x4e00 + ((n * 7919) % 20_000))
  ).join('');
  expect((await office.post('/clients', { name })).status).toBe(201);
  expect(
    (await addJob({ caseNumber: name, recipientName: '\ufdfa'.repeat(500) }))
      .caseNumber
  ).toBe(name);
});

const expectNo5xx = fuzzWith([job.id, client.id]);

it.each(
  Object.keys(VALID_BODIES).map((route) => [
    route.replace(/[\w-]{36}/g, ':id'),
    route,
  ])
)('has no body for %s that gives a 5xx', (_name, route) => {
  const [method, path] = route.split(' ');
  // Hashing a password is slow on purpose.
  return expectNo5xx(/user|auth/.test(path) ? 60 : 300, (place, value) =>
    office.send(method, path, replaceValue(VALID_BODIES[route](), place, value))
  );
});

it.each([
  { kind: 'move', jobId: job.id, addressId: null },
  {
    kind: 'correct',
    changes: {
      ...{ outcome: 'posted', nonServiceReason: null, notes: 'A' },
      ...{ attemptedAt: '2025-03-01T10:00:00Z', personServed: 'B' },
      details: [{ field: 'age', value: '40' }],
    },
  },
])('has no amendment of the kind $kind that gives a 5xx', (amendment) =>
  expectNo5xx(150, async (place, value) => {
    const attempt = attemptOn(await addJob(mine));
    await office.post('/attempts', attempt);
    const body = {
      ...amendment,
      id: randomUUID(),
      reason: 'Why',
      amendmentCount: 0,
    };
    return office.post(
      `/attempts/${attempt.id}/amendments`,
      replaceValue(body, place, value)
    );
  })
);

const asText = (value) =>
  typeof value === 'string' ? value : JSON.stringify(value);

it('has no query that gives a 5xx', () => {
  const queries = [
    'jobs?q',
    'jobs?status',
    'jobs?cursor',
    'attempts?cursor',
    'counties?state',
  ];
  return expectNo5xx(300, (place, value) => {
    const [path, name] = queries[place % queries.length].split('?');
    return office.get(
      `/${path}?${new URLSearchParams({ [name]: asText(value) })}`
    );
  });
});

it('has no photo that gives a 5xx', () => {
  const parts = [
    'id',
    'attemptId',
    'jobId',
    'takenAt',
    'lat',
    'lon',
    'sha256',
    'constructor',
  ];
  return expectNo5xx(300, (place, value) => {
    const bytes = Buffer.from(
      jpeg.subarray(0, place % 3 ? undefined : place % 700)
    );
    bytes[place % 400] = place % 256;
    const changes =
      place % 2 ? { [parts[(place >> 1) % parts.length]]: asText(value) } : {};
    return office.post(
      '/photos',
      photoFor(attemptOn(job), bytes, changes).form
    );
  });
});
