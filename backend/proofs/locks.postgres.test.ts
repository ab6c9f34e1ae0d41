// Runs beside the PostgreSQL of scripts/with-postgres.sh. A wait here never ends.
import { expect, it } from 'vitest';

import { inTransaction } from '../db';
import { lockJob } from '../jobs/service';
import { SERVED } from '../testing/office';
import { startProofOffice } from '../testing/proofOffice';
import { lockAllAccounts } from '../users/queries';

const proofOffice = await startProofOffice();
const { backend, addServer, addServed, addCase, upload, amend } = proofOffice;
const { signingOf, proofOf } = proofOffice;

const awaitedBy = async (caller) =>
  (await caller.get('/jobs?assigned=me')).body.awaitedProofs;

it('syncs a phone while another request holds a job that is due for a check', async () => {
  const signer = await addServer();
  const held = await addServed({}, {}, signer);
  const free = await addServed({}, {}, signer);
  await inTransaction(backend.db, async (trx) => {
    await lockJob(trx, held.job.id);
    expect(await awaitedBy(signer)).toMatchObject([{ jobId: free.job.id }]);
  });
  expect(await awaitedBy(signer)).toHaveLength(2);
});

it('takes an upload and a sync while an account or a profile is being saved', async () => {
  const signer = await addServer();
  const job = await addCase({ assignedUserId: signer.id });
  await inTransaction(backend.db, async (trx) => {
    await lockAllAccounts(trx);
    await upload(job, SERVED, signer);
    expect(await awaitedBy(signer)).toHaveLength(1);
  });
});

it('ends with a true list after signings, corrections, profiles and syncs all at once', async () => {
  async function work() {
    const signer = await addServer();
    const { job, service } = await addServed({}, {}, signer);
    const signing = await signingOf(job, 'service', signer);
    const replies = await Promise.all([
      signer.post(`/jobs/${job.id}/proofs`, signing),
      signer.get('/jobs?assigned=me'),
      signer.put(`/users/${signer.id}`, { profile: {} }),
      amend(service, 'correct', { changes: { notes: 'Other' } }),
      signer.get('/jobs?assigned=me'),
    ]);
    expect(replies.filter(({ status }) => status >= 500)).toEqual([]);
    return { signer, job };
  }
  const done = await Promise.all(Array.from({ length: 6 }, work));
  for (const { signer, job } of done) {
    const { state } = await proofOf(job, 'service', signer);
    expect(await awaitedBy(signer)).toMatchObject([
      { reason: { ready: 'unsigned', outdated: 'outdated' }[state] },
    ]);
  }
});
