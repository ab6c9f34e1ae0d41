// When a signed proof is outdated, and when it is not.
import { describe, expect, it } from 'vitest';

import { recheckDeclarations } from '../db/migrations/0018-recheck-declarations';
import { SERVED, mailingInput } from '../testing/office';
import { startProofOffice } from '../testing/proofOffice';
import { findProof, markJobsChecked } from './queries';

const proofOffice = await startProofOffice();
const { office, server, addServer, addServed, addCase, upload } = proofOffice;
const { proofOf, detailOf, sign, amend, edit, changeStatus } = proofOffice;

const changesOf = async (job, kind?, caller?) =>
  (await proofOf(job, kind, caller)).changes;
const wordsOf = async (job, kind?, caller?) =>
  JSON.stringify((await detailOf(job, kind, caller)).draft.document);
const mail = (job, changes = {}, caller = office) =>
  caller.post(`/jobs/${job.id}/mailings`, mailingInput(changes));

const EARLIER = { attemptedAt: '2025-02-27T10:00:00Z' };
const EL_PASO = {
  ...{ addressLine: '300 N Campbell St', city: 'El Paso', postcode: '79901' },
  ...{ county: 'El Paso', lat: 31.7598, lon: -106.4845 },
};
const SUBSTITUTE = {
  ...{ outcome: 'substitute', personServed: 'Lee Park', notes: 'Red door' },
  details: [{ field: 'toldContents', value: 'yes' }],
};

it.each([
  ['the recipient’s kind', { recipientKind: 'business' }],
  ['the second of receipt', { receivedAt: '2025-02-24T15:05:40.000Z' }],
  ['an invisible character', { plaintiff: 'Bayou Credit Union\u200e' }],
  ['the job’s move to another zone', EL_PASO],
])('is not outdated by %s, which it does not print', async (_what, changes) => {
  const { job } = await addServed({}, SUBSTITUTE);
  await sign(job);
  expect((await edit(job, changes)).status).toBe(200);
  expect(await changesOf(job)).toEqual([]);
});

it('is not outdated by a correction that leaves its words as they were', async () => {
  const { job, service } = await addServed({}, SUBSTITUTE);
  await sign(job);
  const details = [{ field: 'toldContents', value: 'Yes' }];
  const changes = { details, notes: 'Red  door\n', personServed: ' Lee Park' };
  expect((await amend(service, 'correct', { changes })).status).toBe(201);
  expect(await changesOf(job)).toEqual([]);
});

it('is outdated by the recipient’s kind where that words the service', async () => {
  const { job } = await addServed({}, { personServed: 'Kim Lee' });
  await sign(job);
  await edit(job, { recipientKind: 'business' });
  expect(await changesOf(job)).toEqual(['An attempt was corrected.']);
});

it('does not take the kind of another recipient', async () => {
  const { job } = await addServed();
  await sign(job);
  await edit(job, { recipientName: 'Acme, Inc.', recipientKind: 'business' });
  expect(await changesOf(job)).toEqual([]);
  expect(await wordsOf(job)).toContain(
    'I personally delivered a copy of the papers to Dana Whitfield.'
  );
});

it('keeps the papers of the door through a move there and back', async () => {
  const { job, service } = await addServed();
  await sign(job);
  await edit(job, { documents: ['Citation', 'Petition', 'Discovery'] });
  await amend(service, 'move', { jobId: (await addCase()).id });
  await amend(service, 'move', { jobId: job.id });
  expect(await changesOf(job)).toEqual([]);
  expect(await wordsOf(job)).not.toContain('Discovery');
});

it('does not call it a correction when an attempt takes new documents from the job', async () => {
  const { job } = await addServed({}, { basis: null });
  await sign(job);
  await edit(job, { documents: ['Writ'] });
  expect(await changesOf(job)).toEqual([
    'The recipient, the documents or the time they were received changed.',
  ]);
});

it('keeps the zone of an old record when the job moves to another', async () => {
  const { job, service } = await addServed();
  const { timeZone, zoneOffsets, ...basis } = service.basis;
  await upload(job, { ...EARLIER, basis });
  await sign(job);
  await edit(job, EL_PASO);
  expect(await changesOf(job)).toEqual([]);
  expect(await wordsOf(job)).toContain('February 27, 2025, at 4:00 AM CST');
});

it('does not call a new service a correction of the one that was set aside', async () => {
  const { job } = await addServed({}, { ...EARLIER, outcome: 'posted' });
  await sign(job);
  await changeStatus(job, 'open');
  await upload(job, SERVED);
  expect(await wordsOf(job)).toContain(
    'It changes which service is proved and adds an attempt.'
  );
});

it('keeps a declaration’s mailing when a service follows on that day', async () => {
  const job = await addCase();
  await upload(job, EARLIER);
  await mail(job, { date: '2025-03-01' });
  await sign(job, 'diligence');
  await upload(job, SERVED);
  expect(await changesOf(job, 'diligence')).toEqual([]);
});

it('leaves out of a quashed service’s proof the mailing of the next', async () => {
  const next = await addServer();
  const { job } = await addServed({}, { ...EARLIER, outcome: 'posted' });
  await sign(job);
  await changeStatus(job, 'open');
  await edit(job, { assignedUserId: next.id });
  await upload(job, { ...SERVED, outcome: 'posted' }, next);
  await mail(job);
  expect(await changesOf(job)).toEqual([]);
  expect(await wordsOf(job, 'service', next)).toContain('mailed');
});

it('gives a mailing to both proofs when two services stand', async () => {
  const next = await addServer();
  const { job } = await addServed({}, EARLIER);
  await edit(job, { assignedUserId: next.id });
  await upload(job, SERVED, next);
  await mail(job);
  expect(await wordsOf(job)).toContain('mailed');
  expect(await wordsOf(job, 'service', next)).toContain('mailed');
});

it('tells a signer’s mailing from a namesake’s, also after a change of name', async () => {
  const [signer, namesake] = [await addServer(), await addServer()];
  const { job } = await addServed({}, {}, signer);
  await mail(job, { date: '2025-03-02' }, signer);
  await edit(job, { assignedUserId: namesake.id });
  await mail(job, {}, namesake);
  const sentences =
    /March 2, 2025, I mailed.*records show that on March 3, 2025, Sam Server mailed/;
  expect(await wordsOf(job, 'service', signer)).toMatch(sentences);
  await sign(job, 'service', signer);
  await office.put(`/users/${signer.id}`, { name: 'Sam Married' });
  expect(await wordsOf(job, 'service', signer)).toMatch(sentences);
  expect(await changesOf(job, 'service', signer)).toEqual([]);
});

it('says nothing of a change to a part of the profile that it does not print', async () => {
  const { job } = await addServed({ jurisdiction: 'federal' });
  await sign(job);
  await server.put(`/users/${server.id}`, { profile: { address: '9 New St' } });
  expect((await proofOf(job)).notices).toEqual([]);
});

describe('a declaration of non-service', () => {
  const SERVED_SINCE = [
    'It declares non-service, and the record now has a service.',
  ];

  const awaitedOn = async ({ id }) =>
    (await server.get('/jobs?assigned=me')).body.awaitedProofs
      .filter(({ jobId }) => jobId === id)
      .map(({ reason }) => reason);

  async function addDeclared() {
    const job = await addCase();
    await upload(job, EARLIER);
    await changeStatus(job, 'nonserved');
    const signed = await sign(job, 'diligence');
    return { job, signed };
  }

  it('is outdated and awaited while a later service stands', async () => {
    const { job } = await addDeclared();
    const service = await upload(job, SERVED);
    expect(await proofOf(job, 'diligence')).toMatchObject({
      state: 'outdated',
      changes: SERVED_SINCE,
      title: 'Amended Declaration of Diligence',
    });
    expect(await wordsOf(job, 'diligence')).toContain(
      'It no longer declares non-service, since the company’s records now show a service.'
    );
    expect(await awaitedOn(job)).toContain('outdated');

    await amend(service, 'void');
    expect(await changesOf(job, 'diligence')).toEqual([]);
    await amend(service, 'reinstate');
    await sign(job, 'diligence');
    expect((await proofOf(job, 'diligence')).state).toBe('signed');
  });

  it('stays current on a job that is only reopened', async () => {
    const { job } = await addDeclared();
    await changeStatus(job, 'open');
    expect(await changesOf(job, 'diligence')).toEqual([]);
  });

  it('is known by its title if an earlier release signed it', async () => {
    const { job, signed } = await addDeclared();
    const { db } = proofOffice.backend;
    const { isNonService, isServed, ...facts } = (
      await findProof(db, signed.id)
    ).proof.facts;
    await db
      .updateTable('proofs')
      .set({ facts: JSON.stringify(facts) })
      .where('id', '=', signed.id)
      .execute();
    expect(await changesOf(job, 'diligence')).toEqual([]);
    await upload(job, SERVED);
    expect(await changesOf(job, 'diligence')).toEqual(SERVED_SINCE);

    // That release would have checked the job, and found nothing to await.
    await markJobsChecked(db, [job.id]);
    await recheckDeclarations.up(db);
    expect(await awaitedOn(job)).toContain('outdated');
  });
});
