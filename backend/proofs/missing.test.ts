import { afterEach, expect, it, vi } from 'vitest';

import { COMPANY } from '../testing/proofInputs';
import { startProofOffice } from '../testing/proofOffice';

const {
  office,
  server,
  addServer,
  addServed,
  proofOf,
  detailOf,
  signingOf,
  edit,
  textOf,
} = await startProofOffice();
afterEach(() => void vi.useRealTimers());

const missingOf = async (job, caller = server) =>
  (await proofOf(job, 'service', caller)).missing.map(
    ({ source, field, message }) => `${source}.${field}: ${message}`
  );

it('lists all that is missing with where it goes, and refuses to sign until then', async () => {
  const newcomer = await addServer({
    address: null,
    dateOfBirth: null,
    licenses: [],
  });
  const bare = {
    court: '',
    plaintiff: '',
    defendant: '',
    caseNumber: '',
    documents: [],
    receivedAt: null,
  };
  const { job } = await addServed(bare, { outcome: 'substitute' }, newcomer);
  await office.put('/company', { name: ' ', address: '' });
  const missing = await missingOf(job, newcomer);
  await office.put('/company', COMPANY);
  expect(missing).toEqual([
    'job.court: Add the court',
    'job.plaintiff: Add the plaintiff',
    'job.defendant: Add the defendant',
    'job.caseNumber: Add the case number',
    'job.documents: Add the documents',
    'job.receivedAt: Add when the papers were received',
    'company.name: Add the company’s name',
    'company.address: Add the company’s address',
    'profile.dateOfBirth: Add your date of birth',
    'profile.address: Add your address',
    'profile.licenses: Add your certification number',
    'attempt.personServed: Add the name or a description of the person who took the papers',
  ]);

  const { state, draft } = await detailOf(job, 'service', newcomer);
  expect([state, draft.unsignedUrl]).toEqual(['incomplete', null]);
  expect(await textOf(draft)).toContain('DRAFT');
  const refusals = [
    await newcomer.post(
      `/jobs/${job.id}/proofs`,
      await signingOf(job, 'service', newcomer)
    ),
    await newcomer.get(draft.pdfUrl.replace(/draft$/, 'unsigned')),
  ];
  for (const { status, body } of refusals) {
    expect([status, body.fields['job.court']]).toEqual([422, 'Add the court']);
  }
});

it('takes a license through its last day at the door, and no longer', async () => {
  const licenses = [{ state: 'TX', number: 'PSC-1', expires: '2025-03-03' }];
  const lapsing = await addServer({ licenses });
  const { job } = await addServed({}, {}, lapsing);
  vi.useFakeTimers({
    toFake: ['Date'],
    now: Date.parse('2025-03-04T05:59:00Z'),
  });
  expect(await missingOf(job, lapsing)).toEqual([]);
  vi.setSystemTime(Date.parse('2025-03-04T06:00:00Z'));
  expect(await missingOf(job, lapsing)).toEqual([
    'profile.licenses: Update your Texas certification number: it expired on March 3, 2025',
  ]);
});

it('passes over a lapsed license beside its renewal, or of another state', async () => {
  const renewed = await addServer({
    licenses: [
      { state: 'TX', number: 'OLD-1', expires: '2020-01-01' },
      { state: 'TX', number: 'NEW-1', expires: '2999-01-01' },
      { state: 'FL', number: 'OLD-2', expires: '2020-01-01' },
    ],
  });
  const { job } = await addServed({}, {}, renewed);
  const { state, draft } = await detailOf(job, 'service', renewed);
  expect(state).toBe('ready');
  expect(JSON.stringify(draft.document)).not.toContain('OLD');
});

it('asks for the expiry of a Texas certification, and questions a minor’s birth date', async () => {
  const young = await addServer({
    dateOfBirth: '2007-03-02',
    licenses: [{ state: 'TX', number: '1' }],
  });
  const { job } = await addServed({}, {}, young);
  expect(await missingOf(job, young)).toEqual([
    'profile.dateOfBirth: Check your date of birth: it makes you under 18',
    'profile.licenses: Add the date on which your certification number expires',
  ]);
});

it('does not have papers served before they were received', async () => {
  const { job } = await addServed({ receivedAt: '2025-03-02T03:31:00.000Z' });
  expect(await missingOf(job)).toEqual([
    expect.stringMatching(/^job.receivedAt: Correct/),
  ]);
  await edit(job, { receivedAt: '2025-03-02T03:30:40.000Z' });
  expect(await missingOf(job)).toEqual([]);
});
