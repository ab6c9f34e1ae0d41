import fc from 'fast-check';
import { randomUUID } from 'node:crypto';
import { afterAll, expect, it } from 'vitest';

import {
  LIMITS,
  PHONE_FLAGS,
  basisOf,
  buildAttempt,
  startDraft,
} from '@psf/core';

import { startTestBackend } from '../../../backend/testing';
import {
  attemptOn,
  ruleInput,
  setUpOffice,
} from '../../../backend/testing/office';
import { OPENED_AT, fixAt, texasRule } from '../../../core/testing/forms';
import { checkBody } from './checkBody';
import { OutboxError } from './outboxError';

const backend = await startTestBackend();
afterAll(backend.close);
const { office, server, addJob } = await setUpOffice(backend.url);
const job = await addJob();

const times = (length, make) => Array.from({ length }, (_, n) => make(n));
const bytesOf = (value) => Buffer.byteLength(JSON.stringify(value));

const describePhoto = (id) => ({
  id,
  takenAt: '2025-03-01T21:30:10.123456789-06:00',
  lat: -29.123456789012344,
  lon: -100.12345678901234,
  sha256: 'a'.repeat(64),
});

function canSave(body) {
  try {
    checkBody({ ...body, photos: body.photoIds.map(describePhoto) }, body);
    return true;
  } catch (error) {
    if (error instanceof OutboxError) return false;
    throw error;
  }
}

/** Any text, which now and then holds a NUL or half a surrogate pair. */
const text = fc.oneof(
  { weight: 30, arbitrary: fc.string({ unit: 'binary', minLength: 1 }) },
  {
    weight: 10,
    arbitrary: fc.constantFrom('a', '\\u0000', '"\u2028\x01\uffff'),
  },
  { weight: 1, arbitrary: fc.constantFrom('a\0', 'a\ud83d', '\udc00a') }
);
const number = (min, max) => fc.double({ min, max, noNaN: true });
const instant = fc.constantFrom(
  OPENED_AT,
  '1000-01-01T00:00+14:59',
  '2999-12-31T23:59:59.999999999Z'
);

const answers = fc.record({
  attemptedAt: instant,
  createdAt: instant,
  lat: number(-90, 90),
  lon: number(-180, 180),
  accuracyM: number(0, 20_000_000),
  description: text,
  details: fc.array(fc.record({ field: text, value: text }), { maxLength: 3 }),
  flags: fc.subarray([...PHONE_FLAGS]),
});
const rule = fc.record({
  requiredFields: fc
    .tuple(fc.nat(LIMITS.fieldsPerRule), text)
    .map(([count, field]) => times(count, () => field)),
  noServiceDays: fc.subarray([0, 1, 2, 3, 4, 5, 6]),
});

/** A body of exactly the largest size, nearly all of it rules. */
function largestBody(changes, ruleChanges) {
  const body = attemptOn(job, { ...changes, basis: basisOf(job, []) });
  const repeated = texasRule(ruleChanges);
  const room = () => LIMITS.jsonBytes - bytesOf(body);
  const count = Math.floor(room() / (bytesOf(repeated) + 1));
  body.basis.rules = times(count, () => repeated);
  return { ...body, notes: 'x'.repeat(room()) };
}

const inEnvelope = (attempt) => ({
  attempt,
  photos: attempt.photoIds.map(describePhoto),
  refusal: '文'.repeat(LIMITS.notesLength),
});

it.each([
  ['/attempts', 0, (attempt) => attempt],
  ['/attempts/resent', LIMITS.photosPerAttempt, inEnvelope],
  ['/unmatched-attempts', LIMITS.photosPerAttempt, inEnvelope],
])('lets through only what %s accepts', (path, photoCount, wrap) =>
  fc.assert(
    fc.asyncProperty(answers, rule, async (changes, ruleChanges) => {
      const photoIds = times(photoCount, () => randomUUID());
      const body = largestBody({ ...changes, photoIds }, ruleChanges);
      fc.pre(canSave(body));
      for (const status of [201, 200]) {
        const reply = await server.post(path, wrap(body));
        expect([reply.status, reply.body.id]).toEqual([status, body.id]);
      }
    }),
    { seed: 1, numRuns: 5, endOnFailure: true }
  )
);

it('stops at the same byte as the backend', async () => {
  const body = largestBody({}, {});
  body.notes += 'x';
  expect(canSave(body)).toBe(false);
  expect((await server.post('/attempts', body)).status).toBe(413);
});

it('can save under the longest rules that the office is let set', async () => {
  const longest = () => randomUUID().padEnd(LIMITS.textLength, '文');
  const addRule = (scope) =>
    office.post('/rules', ruleInput({ ...scope, requiredFields: [longest()] }));
  const scopes = [{}, { county: 'Harris' }, { clientId: job.clientId }];
  const rules = [];
  let reply;
  while ((reply = await addRule(scopes[rules.length % 3])).status === 201) {
    expect(rules.push(reply.body)).toBeLessThan(100);
  }
  expect(reply.body).toMatchObject({
    code: 'tooLarge',
    message: expect.stringContaining('could not save at the door'),
  });

  const longJob = await addJob({
    caseNumber: longest(),
    recipientName: longest(),
    addressLine: longest(),
    city: longest(),
    documents: times(LIMITS.documentsPerJob, longest),
  });
  const body = buildAttempt({
    ...startDraft(longJob, rules, { id: randomUUID(), createdAt: OPENED_AT }),
    outcome: 'posted',
    fix: fixAt(0),
    answers: rules.map(({ requiredFields: [field] }) => ({
      field,
      value: 'Not known',
    })),
  });
  expect([body.details.length, canSave(body)]).toEqual([rules.length, true]);
  expect((await server.post('/attempts', body)).status).toBe(201);

  const edit = (requiredFields) =>
    office.put(`/rules/${rules[0].id}`, ruleInput({ requiredFields }));
  expect((await edit(times(3, longest))).status).toBe(413);
  expect((await addRule({ county: 'Travis' })).status).toBe(201);
  expect((await edit([])).status).toBe(200);
});
