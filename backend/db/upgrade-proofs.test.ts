import { expect, it, onTestFinished } from 'vitest';

import { CASE } from '../testing/proofInputs';
import { readPdf } from '../testing/readPdf';
import { fillInSettings, signingFor } from '../testing/readyProof';
import release11 from '../testing/storage-1.1.0.json';
import release13 from '../testing/storage-1.3.0.json';
import release14 from '../testing/storage-1.4.0.json';
import { jobs, startOnFirstRelease } from './testing/firstRelease';
import { startOnReleased } from './testing/releasedStorage';

/** What none of these records says. */
const ASSUMED = /contents|place of abode|military|court order/i;

/** Signs and reads the proof of each named job, once its caption is filled in. */
async function proofsOn({ office, server }, storedJobs) {
  const { body: user } = await server.get('/auth/me');
  await fillInSettings(office, { ...user, ...server });
  return async (name: string) => {
    const { id } = storedJobs.find(
      (job) => job.recipientName === name && job.status !== 'open'
    );
    const [before] = (await server.get(`/jobs/${id}/proofs`)).body.items;
    expect(before).toMatchObject({ kind: 'service', state: 'incomplete' });
    expect(new Set(before.missing.map(({ source }) => source))).toEqual(
      new Set(['job'])
    );

    const { body: job } = await office.get(`/jobs/${id}`);
    await office.put(`/jobs/${id}`, { ...job, ...CASE, defendant: name });
    const { status, body } = await (await signingFor(server, job))();
    expect(status, body.message).toBe(201);
    const text = await readPdf((await server.get(body.pdfUrl)).body);
    expect(text).toContain(job.caseNumber);
    expect(text).not.toMatch(ASSUMED);
    expect(text).not.toMatch(/undefined|null|NaN|Invalid/);
    return text;
  };
}

async function proofsOfRelease(released) {
  const started = await startOnReleased(released, false);
  onTestFinished(started.close);
  return proofsOn(started, released.rows.jobs);
}

function expectPhrases(text: string, phrases: string[]) {
  for (const phrase of phrases) expect(text).toContain(phrase);
}

it('proves a service of 1.0.0, in the time zone of its door', async () => {
  const { office } = await startOnFirstRelease();
  const proofOf = await proofsOn({ office, server: office }, jobs);
  const text = await proofOf('María García');
  expectPhrases(text, [
    'On Tuesday, January 5, 2027, at 9:30 AM CST, at 901 Bagby St, Houston, TX 77002',
    'I personally delivered a copy of the papers to María García',
    'Red scarf',
    'Citation',
  ]);
  expect(text).not.toContain('Exhibit');
});

it('proves a service of 1.1.0, with its answers and its photo', async () => {
  const proofOf = await proofsOfRelease(release11);
  const text = await proofOf('Pat O’Neil');
  expectPhrases(text, [
    'On Friday, January 8, 2027, at 9:15 AM CST, at 901 Bagby St',
    'I personally delivered a copy of the papers to Pat O’Neil',
    'approximate age, 52',
    'Tall, gray coat',
    'Exhibit 1 is a photograph',
  ]);
});

it('proves a service of 1.3.0, after a visit or after one that was set aside', async () => {
  const proofOf = await proofsOfRelease(release13);
  expectPhrases(await proofOf('Served'), [
    'On Tuesday, December 8, 2026, at 10:00 AM CST, at 908 Bagby St',
    'There was no answer.',
  ]);
  const again = await proofOf('Served Again');
  expect(again).toMatch(
    /On Thursday, December 10, 2026, at 10:00 AM CST.*personally delivered.*Before that service.*by posting/
  );
});

it('proves a service of 1.4.0 as it was amended and mailed', async () => {
  const proofOf = await proofsOfRelease(release14);
  const text = await proofOf('Mei Substitute');
  expectPhrases(text, [
    'On Thursday, December 10, 2026, at 6:40 PM CST',
    'by leaving a copy of the papers with John Li',
    'Town Center',
    'On December 12, 2026, I mailed a copy of the papers by certified mail',
    '7020 0002',
    'Exhibit 1 is a photograph',
  ]);
  // The first name, the void attempt and mailing, the hazard and the instructions.
  expect(text).not.toMatch(/Jon Lee|Saved twice|9400|Broken step|Bill this/);

  const { addressLine } = release14.rows.jobs.find(
    ({ recipientName }) => recipientName === 'Moved To'
  );
  const moved = await proofOf('Moved To');
  expectPhrases(moved, [
    addressLine,
    'delivered a copy of the papers to Moved To',
  ]);
  expect(moved).not.toContain('Moved From');
});
