// Records as old phones and programs send them, and as the office leaves them.
import { expect, it } from 'vitest';

import { basisOf } from '@psf/core';

import { typedAddress } from '../testing/jobOffice';
import { SERVED } from '../testing/office';
import { startProofOffice } from '../testing/proofOffice';

const { addServed, addCase, upload, detailOf, sign, amend, edit, readJob } =
  await startProofOffice();

const wordsOf = async (job, kind?) =>
  JSON.stringify((await detailOf(job, kind)).draft.document);
const noticesOf = async (job) =>
  (await detailOf(job)).notices.map(({ message }) => message);
const missingOf = async (job) =>
  (await detailOf(job)).missing.map(({ field }) => field);

it('gives both answers to a question that has two, and a repeated one once', async () => {
  const details = [
    ['toldContents', 'yes'],
    ['toldContents', 'no'],
    ['livesHere', 'yes'],
    ['livesHere', ' YES'],
    ['notes', 'Second note'],
  ].map(([field, value]) => ({ field, value }));
  const { job } = await addServed(
    {},
    { outcome: 'substitute', personServed: 'Lee', notes: 'First', details }
  );
  const words = await wordsOf(job);
  expect(words).toContain(
    'Lee lives at that address. As to whether the person was told what the papers are, I noted “yes; no”.'
  );
  expect(words).toContain('“First; Second note”');
});

it('takes invisible text for none, and lets no name break its line or turn it round', async () => {
  const { job, service } = await addServed(
    { court: '\u200e' },
    { outcome: 'substitute', personServed: '\u200b\u200f' }
  );
  expect(await missingOf(job)).toEqual(['court', 'personServed']);
  const personServed = '\u202eLee\r\n\r\n5. Park';
  await amend(service, 'correct', { changes: { personServed } });
  expect(await wordsOf(job)).toContain('the papers with Lee 5. Park.');
});

it('adds no full stop to a note that ends in its own language’s', async () => {
  const { job } = await addServed({}, { notes: '他说「不在。」' });
  expect(await wordsOf(job)).toContain('"My notes read: “他说「不在。」”"');
});

it('gives a fix no time that the record lacks', async () => {
  const { job } = await addServed({}, { flags: ['timeEdited'] });
  expect(await wordsOf(job)).toContain(
    '"My phone recorded my GPS position as 29.76040, -95.36980, accurate to 8 meters. The time of this attempt was entered by hand."'
  );
});

it('gives the offset in place of a zone’s name that is none', async () => {
  const job = await addCase();
  const zoneOffsets = [{ from: 0, minutes: -360, name: '🕘' }];
  await upload(job, { ...SERVED, basis: { ...basisOf(job, []), zoneOffsets } });
  expect(await wordsOf(job)).toContain('at 9:30 PM UTC-06:00');
});

it('tells apart the two times that the clocks read 1:30', async () => {
  const job = await addCase();
  await upload(job, { attemptedAt: '2025-11-02T07:30:00Z' });
  await upload(job, { attemptedAt: '2025-11-02T06:30:00Z' });
  expect(await wordsOf(job, 'diligence')).toMatch(/1:30 AM CDT.*1:30 AM CST/);
});

it('is not signed before the time of its attempt', async () => {
  const attemptedAt = new Date(Date.now() + 86_400_000).toISOString();
  const { job, service } = await addServed({}, { attemptedAt });
  expect((await detailOf(job)).missing).toMatchObject([
    { source: 'attempt', field: 'attemptedAt', attemptId: service.id },
  ]);
});

it.each([
  ['harris', 'TX 77008, in Harris County, I'],
  ['Harriss', 'TX 77008, I'],
])(
  'prints the county %s, typed at the door, only as it is named',
  async (county, words) => {
    const job = await addCase();
    const basis = basisOf(job, [], typedAddress({ county }));
    await upload(job, { ...SERVED, basis });
    expect(await wordsOf(job)).toContain(words);
  }
);

it('says which papers an earlier visit had, if they were others', async () => {
  const job = await addCase();
  await upload(job, { attemptedAt: '2025-02-26T10:00:00Z' });
  await edit(job, { documents: ['petition', 'Citation'] });
  await upload(await readJob(job), { attemptedAt: '2025-02-27T10:00:00Z' });
  expect(await wordsOf(job, 'diligence')).not.toContain('The papers then');
  await edit(job, { documents: ['Citation', 'Amended Petition'] });
  await upload(await readJob(job));
  expect(await wordsOf(job, 'diligence')).toContain(
    'The papers then were: Citation; Petition.'
  );
});

it.each([
  [{ county: 'Fort Bend' }, 'in another county', 'in Fort Bend County'],
  [
    { timeZone: 'America/Denver' },
    'in another time zone',
    /[AP]M M[SD]T, at 901/,
  ],
])(
  'tells the signer that the office has set %j since',
  async (changes, notice, words) => {
    const attemptedAt = new Date().toISOString();
    const { job, service } = await addServed({}, { attemptedAt });
    await edit(job, changes);
    expect(await noticesOf(job)).toEqual([expect.stringContaining(notice)]);
    const { addressLine, city, state, postcode } = job;
    const address = { addressLine, city, state, postcode };
    await amend(service, 'correct', { changes: { address } });
    expect(await wordsOf(job)).toMatch(words);
    expect((await noticesOf(job)).join()).not.toContain(notice);
  }
);

it('tells the signer what it takes from the job for want of a record, until it is signed', async () => {
  const { job, service } = await addServed({}, { basis: null });
  expect(await noticesOf(job)).toEqual([
    expect.stringContaining(
      'the address, recipient, and documents from the job'
    ),
  ]);
  await sign(job);
  expect(await noticesOf(job)).toEqual([]);
  await amend(service, 'void');

  const moved = await addServed();
  await amend(moved.service, 'move', { jobId: job.id });
  expect(await noticesOf(job)).toContainEqual(
    expect.stringContaining('the recipient and documents from the job')
  );
});
