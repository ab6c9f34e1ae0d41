import { beforeEach, describe, expect, it } from 'vitest';

import { aRule } from '@/testing/fixtures';
import storage130 from '@/testing/released/storage-1.3.0.json';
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

describe('storage that 1.3.0 wrote', () => {
  const [shrunk, synced, unsent] = recordsIn(storage130, 'saved');
  const [draft] = recordsIn(storage130, 'draft');
  const rules = [aRule({ diligence: { visits: 3 } })];
  beforeEach(() => open(storage130));

  function standingOf({ jobId }) {
    const { jobs } = phone.userStore;
    return jobStandingOf(jobs.find(jobId), rules, jobs.addedTo(jobId));
  }

  it('has every attempt and draft, its receipt and its history, offline', () => {
    const { caseload, history, jobs, queue } = phone.userStore;
    const { rulesEtagAtSync } = downloadIn(storage130, 'caseload');
    expect(caseload.get()).toMatchObject({
      ...caseloadIn(storage130),
      rulesEtagAtSync,
    });
    expect(phone.outbox.snapshot()).toMatchObject({
      attempts: [shrunk, synced, unsent].map(({ id, content, receipt }) => ({
        id,
        content,
        receipt,
      })),
      drafts: [draft.content.form],
      unreadableCount: 0,
    });
    expect(jobs.find(synced.jobId).status).toBe('served');
    for (const { id, jobId } of [shrunk, synced]) {
      expect(
        historyOf(jobs.find(jobId), history.get(), queue.receipts())
      ).toMatchObject({
        attempts: [{ id }],
        isComplete: true,
      });
    }
    expect(phone.device.crashLog.errors).toEqual([]);
  });

  it('states no shortfall on a job whose earlier visits are unknown', () => {
    expect(standingOf(shrunk).diligence).toEqual([]);
    expect(standingOf(draft).diligence).toMatchObject([{ counted: 0 }]);
  });

  it('downloads the jobs and the history again at the first refresh', async () => {
    const { data } = phone.backend;
    const { jobs, history } = phone.userStore;
    const { hasUnknownVisits, ...job } = jobs.find(shrunk.jobId);
    const { id, attemptedAt } = shrunk;
    const visits = [{ id, attemptedAt, addressId: null, addressKind: 'home' }];
    await phone.outbox.remove(unsent.id);
    for (const it of [...history.get().items, synced.receipt])
      data.attempts.set(it.id, it);
    await reconnect(phone, storage130);
    data.putJob({ ...job, visits });
    await phone.session.synchronizer.refreshJobs().then(settle);
    expect(standingOf(shrunk).diligence).toMatchObject([{ counted: 1 }]);
    expect(history.get().jobVersions[job.id]).toBe(job.version);
  });

  it.each([
    ['its records', () => true],
    ['no record', (key) => !key.startsWith('outbox/')],
  ])('sends all that a restored office lacks, with %s', async (_, isKept) => {
    const entries = Object.entries(storage130.keyValue);
    const keyValue = Object.fromEntries(entries.filter(([key]) => isKept(key)));
    await open({ ...storage130, keyValue });
    const { attempts, photos } = await reconnect(phone, storage130);
    await phone.session.synchronizer.run().then(settle);

    const [first] = downloadIn(storage130, 'history').items;
    expect(attempts.size).toBe(3);
    expect(attempts.get(shrunk.id).basis).toEqual(first.basis);
    expect(attempts.get(synced.id).notes).toBe('Taped to the door.');
    expect(attempts.get(unsent.id)).toMatchObject(unsent.content.body);
    expect([...photos.values()]).toMatchObject(unsent.content.form.photos);
  });
});
