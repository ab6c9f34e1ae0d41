import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';

import { signedProofDetailSchema } from '@psf/core';

import { sha256Of } from '../sha256';
import { faultsOf } from '../testing/jobOffice';
import { SERVED, mailingInput } from '../testing/office';
import { COMPANY } from '../testing/proofInputs';
import { startProofOffice } from '../testing/proofOffice';

const proofOffice = await startProofOffice();
const { office, server, addServer, addServed, addCase, upload, list } =
  proofOffice;
const {
  proofOf,
  detailOf,
  signingOf,
  sign,
  textOf,
  amend,
  edit,
  eventsOf,
  changeStatus,
} = proofOffice;

const post = (job, signing, caller = server) =>
  caller.post(`/jobs/${job.id}/proofs`, signing);
const stateOf = async (job, kind?, caller?) =>
  (await proofOf(job, kind, caller)).state;

it('goes from ready to signed, outdated and amended, and keeps both PDFs', async () => {
  const { job, service } = await addServed({}, { notes: 'Red door' });
  const ready = await proofOf(job);
  expect(ready).toMatchObject({
    userId: server.id,
    state: 'ready',
    missing: [],
    isAwaited: true,
  });
  expect(await textOf(ready)).toContain('DRAFT');

  const first = await sign(job);
  const { body: bytes, headers } = await server.get(first.pdfUrl);
  expect(sha256Of(bytes)).toBe(first.sha256);
  expect(headers.get('content-disposition')).toBe(
    'attachment; filename="2026-cv-01234-dana-whitfield-return-of-service.pdf"'
  );
  expect(await proofOf(job)).toMatchObject({
    ...{ state: 'signed', isAwaited: false, versions: [first] },
    ...{ pdfUrl: first.pdfUrl, contentHash: ready.contentHash },
  });

  await amend(service, 'correct', { changes: { notes: 'Blue door' } }, server);
  expect(await proofOf(job)).toMatchObject({
    state: 'outdated',
    title: 'Amended Return of Service',
    changes: ['An attempt was corrected.'],
  });
  const second = await sign(job);
  expect(await textOf(second)).toMatch(
    /This amends and replaces the Return of Service that I signed on .*It corrects the account of an attempt.*Blue door/
  );
  expect((await proofOf(job)).versions).toEqual([first, second]);
  expect((await server.get(first.pdfUrl)).body.equals(bytes)).toBe(true);
  const { body: detail } = await server.get(`/proofs/${first.id}`);
  expect(
    JSON.stringify(signedProofDetailSchema.validateSync(detail).document)
  ).toContain('Red door');
  expect((await detailOf(job)).draft.document.title).toBe(
    'Second Amended Return of Service'
  );
  const signings = (await eventsOf(job)).filter(
    ({ kind }) => kind === 'proofSigned'
  );
  expect(signings.map(({ proof }) => proof.id)).toEqual([first.id, second.id]);
});

it('signs once for a double tap, and for a lost reply even after a change', async () => {
  const { job, service } = await addServed();
  const signing = await signingOf(job);
  const taps = [signing, signing, { ...signing, id: randomUUID() }];
  const replies = await Promise.all(taps.map((it) => post(job, it)));
  expect(replies.map(({ status }) => status).sort()).toEqual([200, 200, 201]);
  const { versions } = await proofOf(job);
  for (const { body } of replies) expect([body]).toEqual(versions);
  expect((await server.get(versions[0].pdfUrl)).status).toBe(200);

  await amend(service, 'correct', { changes: { notes: 'Later' } });
  const replay = await post(job, { ...signing, id: versions[0].id });
  expect([replay.status, replay.body]).toEqual([200, versions[0]]);
  expect((await post(job, { ...signing, id: randomUUID() })).status).toBe(409);
});

it('refuses a signing, and a page, once the content has changed since it was read', async () => {
  const { job } = await addServed();
  const signing = await signingOf(job);
  const [page] = (await detailOf(job)).draft.pageUrls;
  expect((await server.get(page)).headers.get('content-type')).toMatch(
    /^image/
  );
  await edit(job, { court: 'Another court' });
  for (const { status, body } of [
    await post(job, signing),
    await server.get(page),
  ]) {
    expect([status, body.code]).toEqual([409, 'stale']);
  }
  expect(await stateOf(job)).toBe('ready');
});

it('never stores as current a proof that a correction overtook', async () => {
  const { job, service } = await addServed({}, { notes: 'Before' });
  const signing = await signingOf(job);
  const [{ status }] = await Promise.all([
    post(job, signing),
    amend(service, 'correct', { changes: { notes: 'After' } }),
  ]);
  expect([
    [409, 'ready'],
    [201, 'outdated'],
  ]).toContainEqual([status, await stateOf(job)]);
});

it('does not give one proof’s id to another', async () => {
  const [one, other] = [await addServed(), await addServed()];
  const { id } = await sign(one.job);
  const { status, body } = await post(other.job, {
    ...(await signingOf(other.job)),
    id,
  });
  expect([status, body.code, await stateOf(other.job)]).toEqual([
    409,
    'conflict',
    'ready',
  ]);
});

it.each([
  [{ strokes: [] }, 'strokes'],
  [{ strokes: [[[0.5, 0.5]], [[0.51, 0.5]]] }, 'strokes'],
  [
    {
      strokes: [
        [
          [0, 0],
          [1.1, 1],
        ],
      ],
    },
    'strokes',
  ],
  [
    { strokes: [Array.from({ length: 5001 }, (_, n) => [n % 2, 0])] },
    'strokes',
  ],
  [{ place: { county: 'Cook', state: 'TX' } }, 'place.county'],
  [{ place: { county: 'Harris', state: 'ZZ' } }, 'place.state'],
])('names the fault in a signing (%#)', async (changes, field) => {
  const { job } = await addServed();
  expect(
    faultsOf(await post(job, { ...(await signingOf(job)), ...changes }))
  ).toEqual([422, field]);
});

it.each([
  ['a caption', (job) => edit(job, { caseNumber: '2026-9' })],
  ['the jurisdiction', (job) => edit(job, { jurisdiction: 'federal' })],
  [
    'the time received',
    (job) => edit(job, { receivedAt: '2025-02-01T00:00:00Z' }),
  ],
  [
    'a mailing',
    (job) => office.post(`/jobs/${job.id}/mailings`, mailingInput()),
  ],
  [
    'an earlier visit that arrives late',
    (job) => upload(job, { attemptedAt: '2025-02-27T10:00:00Z' }),
  ],
])('is outdated by a change of %s', async (_what, change) => {
  const { job } = await addServed();
  await sign(job);
  await change(job);
  expect(await stateOf(job)).toBe('outdated');
});

it('stays signed through what it does not print, and through a change that is undone', async () => {
  const details = [
    { field: 'age', value: '40' },
    { field: 'sex', value: 'male' },
  ];
  const { job, service } = await addServed({}, { details, flags: ['tooFar'] });
  await sign(job);
  const other = await addServer();
  await edit(job, {
    dueDate: '2030-01-01',
    instructions: 'New',
    assignedUserId: other.id,
  });
  await amend(service, 'review');
  await amend(service, 'void');
  await amend(service, 'reinstate');
  await amend(service, 'correct', { changes: { details: [] } });
  await amend(service, 'correct', {
    changes: { details: details.toReversed() },
  });
  await changeStatus(job, 'open');
  await upload(job, { attemptedAt: '2025-02-27T10:00:00Z' }, other);
  expect(await stateOf(job)).toBe('signed');
});

it('stays signed when a license is renewed or the company moves, but can be amended', async () => {
  const signer = await addServer();
  const { job } = await addServed({}, {}, signer);
  await sign(job, 'service', signer);
  const licenses = [{ state: 'TX', number: 'PSC-2', expires: '2999-12-31' }];
  await signer.put(`/users/${signer.id}`, { profile: { licenses } });
  await office.put('/company', { address: '9 New St' });
  const { state, notices, draft } = await detailOf(job, 'service', signer);
  expect([state, notices.map(({ code }) => code)]).toEqual([
    'signed',
    ['settingsChanged'],
  ]);
  const signing = {
    ...(await signingOf(job, 'service', signer)),
    contentHash: draft.contentHash,
  };
  expect(await textOf((await post(job, signing, signer)).body)).toMatch(
    /9 New St.*PSC-2/
  );
  await office.put('/company', COMPANY);
});

it('keeps a declaration of diligence signed when the job is then closed or served', async () => {
  const job = await addCase();
  await upload(job, { attemptedAt: '2025-02-27T10:00:00Z' });
  expect((await sign(job, 'diligence')).title).toBe('Declaration of Diligence');
  await changeStatus(job, 'nonserved');
  expect(await stateOf(job, 'diligence')).toBe('signed');
  await changeStatus(job, 'open');
  await upload(job, SERVED);
  await office.post(`/jobs/${job.id}/mailings`, mailingInput());
  expect([await stateOf(job), await stateOf(job, 'diligence')]).toEqual([
    'ready',
    'signed',
  ]);
});

it('has nothing left to sign once its service is void, and keeps the PDF', async () => {
  const { job, service } = await addServed();
  const signing = await signingOf(job);
  const signed = await sign(job);
  await amend(service, 'void');
  expect(await detailOf(job)).toMatchObject({
    ...{
      state: 'outdated',
      contentHash: null,
      draft: null,
      pdfUrl: signed.pdfUrl,
    },
  });
  expect((await post(job, signing)).status).toBe(409);
});

it('lets only the author sign, also after a reassignment, and shows them only their own', async () => {
  const next = await addServer();
  const { job } = await addServed();
  await edit(job, { assignedUserId: next.id });
  await upload(job, {}, next);
  const owners = async (caller) =>
    (await list(`/jobs/${job.id}/proofs`, caller)).map((it) => it.userId);
  expect([
    await owners(server),
    await owners(next),
    await owners(office),
  ]).toEqual([[server.id], [next.id], [server.id, next.id]]);
  const signing = await signingOf(job);
  for (const caller of [next, office]) {
    expect(
      (await post(job, { ...signing, userId: server.id }, caller)).status
    ).toBe(403);
  }
  expect((await post(job, signing)).status).toBe(201);
});

it('gives an unsigned copy for ink, and then follows the paper like any signed proof', async () => {
  const { job } = await addServed();
  const { unsignedUrl, contentHash } = (await detailOf(job)).draft;
  const copy = await textOf({ pdfUrl: unsignedUrl });
  expect(copy).toMatch(/Executed in _+ County, State of _+, on the _+ day/);
  expect(copy).not.toContain('DRAFT');

  const { status, body } = await office.post(
    `/jobs/${job.id}/proofs/on-paper`,
    {
      ...{ userId: server.id, kind: 'service', contentHash },
    }
  );
  expect([status, body.userId, body.onPaper.userId, body.place]).toEqual([
    201,
    server.id,
    office.id,
    null,
  ]);
  expect([await stateOf(job), await textOf(body)]).toEqual(['signed', copy]);
  await edit(job, { court: 'Another court' });
  expect(await textOf(await proofOf(job))).toContain('that I signed earlier');
});
