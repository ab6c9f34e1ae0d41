// When a signed proof is outdated, and when it is not.
import { expect, it } from 'vitest';

import { SERVED, mailingInput } from '../testing/office';
import { startProofOffice } from '../testing/proofOffice';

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
