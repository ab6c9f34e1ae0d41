import { beforeEach, describe, expect, it } from 'vitest';

import { SERVER, anAwaitedProof } from '@/testing/fixtures';
import storage140 from '@/testing/released/storage-1.4.0.json';
import {
  caseloadIn,
  downloadIn,
  openPhoneWith,
  reconnect,
  recordsIn,
} from '@/testing/releasedStorage';
import { settle } from '@/testing/testPhone';

import { jobStandingOf } from './session/jobStanding';
import { historyOf } from './sync/storedHistory';

let phone;

const open = async (storage) => void (phone = await openPhoneWith(storage));

describe('storage that 1.4.0 wrote', () => {
  const saved = recordsIn(storage140, 'saved');
  const [shrunk, synced, atNewAddress, service] = saved;
  const [draft] = recordsIn(storage140, 'draft');
  beforeEach(() => open(storage140));

  it('has every attempt and draft, its receipt and its history, offline', () => {
    const { caseload, history, jobs, queue } = phone.userStore;
    expect(caseload.get()).toEqual({
      ...downloadIn(storage140, 'caseload'),
      ...caseloadIn(storage140),
    });
    expect(phone.outbox.snapshot()).toMatchObject({
      attempts: saved.map(({ id, content, receipt }) => ({
        id,
        content,
        receipt,
      })),
      drafts: [draft.content.form],
      unreadableCount: 0,
    });
    expect(jobs.find(synced.jobId)).toMatchObject({
      status: 'served',
      mailingDueDate: '2027-01-14',
    });
    for (const { id, jobId } of [shrunk, synced]) {
      expect(
        historyOf(jobs.find(jobId), history.get(), queue.receipts())
      ).toMatchObject({ attempts: [{ id }], isComplete: true });
    }
    expect(phone.device.crashLog.errors).toEqual([]);
  });

  it('shows the address that was added at the door, and the visit there', () => {
    const { jobs } = phone.userStore;
    const { jobId } = atNewAddress;
    const standing = jobStandingOf(jobs.find(jobId), [], jobs.addedTo(jobId));
    expect(standing.doorAddresses).toMatchObject([
      { addressLine: '1200 Travis St' },
    ]);
    expect(standing.visits).toHaveLength(2);
  });

  it('gets the awaited proofs that came with the ETag that it kept', async () => {
    const { etag } = downloadIn(storage140, 'caseload').jobs;
    const awaited = [anAwaitedProof(synced.job)];
    phone.backend.data.awaitedProofs.set(SERVER.id, awaited);
    phone.intercept('/jobs', (send, { headers }) =>
      headers['If-None-Match'] === etag ? { status: 304, etag } : send()
    );
    await reconnect(phone, storage140);
    await phone.session.synchronizer.refreshJobs();
    expect(phone.userStore.caseload.get().jobs.awaitedProofs).toEqual(awaited);
  });

  it.each([
    ['its records', () => true],
    ['no record', (key) => !key.startsWith('outbox/')],
  ])('sends all that a restored office lacks, with %s', async (_, isKept) => {
    const entries = Object.entries(storage140.keyValue);
    const keyValue = Object.fromEntries(entries.filter(([key]) => isKept(key)));
    await open({ ...storage140, keyValue });
    const { attempts, photos } = await reconnect(phone, storage140);
    await phone.session.synchronizer.run().then(settle);

    const unsent = [atNewAddress, service];
    expect(attempts.size).toBe(4);
    expect(attempts.get(synced.id).notes).toBe('Taped to the door.');
    for (const { id, content } of unsent) {
      expect(attempts.get(id)).toMatchObject(content.body);
    }
    expect([...photos.values()]).toMatchObject(
      unsent.flatMap(({ content }) => content.form.photos)
    );
  });
});
