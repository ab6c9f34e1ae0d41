import { beforeEach, describe, expect, it } from 'vitest';

import { fakeCoordinator } from '@/lib/api/testing/fakeCoordinator';
import { historyOf } from '@/lib/sync/storedHistory';
import { OTHER_SERVER, aDraft, aJob } from '@/testing/fixtures';
import {
  loseReply,
  loseRequest,
  settle,
  signedInPhone,
} from '@/testing/testPhone';

const [job, otherJob] = [aJob(), aJob()];
const VOID = { kind: 'void', reason: 'A slip' };
const MOVE = { kind: 'move', jobId: otherJob.id, reason: 'Wrong job' };
const CORRECT = { ...VOID, kind: 'correct', changes: { notes: 'Side door' } };
let phone, office, service;

beforeEach(async () => {
  phone = await signedInPhone({ jobs: [job, otherJob] });
  office = fakeCoordinator(phone.backend.data);
  service = await phone.saveAttempt(job, { outcome: 'personal' });
});

const refresh = () => phone.session.synchronizer.refreshJobs().then(settle);
const sync = () => phone.session.synchronizer.run().then(settle);
const amend = (amendment) => phone.session.amendAttempt(service.id, amendment);
const shown = ({ id } = job) => phone.userStore.jobs.find(id);
const REOPENED = { status: 'open', attemptCount: 0 };

async function relaunchOffline() {
  await phone.setOffline();
  await phone.relaunch();
  await phone.auth.continueSession();
  await phone.auth.skipSync();
}

async function requestsOf(action) {
  phone.backend.requests.length = 0;
  await action();
  return phone.backend.requests;
}

describe('voiding the only service reopens the job', () => {
  it('at the office, in spite of the receipt', async () => {
    await office.amendAttempt(service.id, VOID);
    await refresh();
    await relaunchOffline();
    expect(phone.attempt(service.id).receipt.job.status).toBe('served');
    expect(shown()).toMatchObject(REOPENED);
  });

  it('also once the job has gone to a colleague', async () => {
    await phone.outbox.keepDraft(aDraft(job));
    await office.amendAttempt(service.id, VOID);
    await refresh();
    await office.updateJob(job.id, { assignedUserId: OTHER_SERVER.id });
    await refresh();
    expect(shown()).toMatchObject({ ...REOPENED, isNoLongerAssigned: true });
  });

  it.each([
    ['with its receipt', settle],
    ['after a full sync', sync],
  ])('on the phone %s, even if no download follows', async (_, step) => {
    await step();
    phone.intercept('/jobs', loseRequest);
    await amend(VOID);
    expect(shown()).toMatchObject(REOPENED);
    await relaunchOffline();
    expect(shown()).toMatchObject(REOPENED);
  });

  it('when the reply is lost', async () => {
    phone.intercept(`/attempts/${service.id}/amendments`, loseReply);
    await expect(amend(VOID)).rejects.toMatchObject({ kind: 'unavailable' });
    await settle();
    expect(shown()).toMatchObject(REOPENED);
  });

  it('while a sync is still bringing the served job', async () => {
    await sync();
    let release;
    const held = new Promise((resolve) => (release = resolve));
    phone.intercept('/rules', (send) => held.then(send));
    const syncing = sync();
    await settle();
    phone.intercept('/jobs', loseRequest);
    await amend(VOID);
    release();
    await syncing;
    expect(shown()).toMatchObject(REOPENED);
  });

  it('until a restore takes the amendment away', async () => {
    await sync();
    const restore = office.backUp();
    const down = phone.intercept('/jobs', loseRequest);
    await amend(VOID).then(settle);
    restore({ endsSessions: false });
    down.mockRestore();
    await refresh();
    expect(shown().status).toBe('served');
  });
});

describe('with the history setting off', () => {
  it.each([
    ['void', VOID],
    ['moved', MOVE],
  ])(
    'a %s attempt costs no request, and is not sent again',
    async (_, amendment) => {
      await office.amendAttempt(service.id, amendment);
      expect(await requestsOf(sync)).toEqual(['GET /jobs', 'GET /rules']);
      await phone.auth.lock();
      expect(await requestsOf(phone.signIn)).toEqual([
        'POST /auth/login',
        'GET /jobs',
        'GET /rules',
      ]);
    }
  );

  it("stores none of an amendment's text once its attempt has shrunk", async () => {
    await sync();
    await amend(CORRECT).then(settle);
    const stored = [...phone.device.keyValue.values.values()].join();
    expect(stored).not.toContain('Side door');
  });
});

describe('stored history', () => {
  beforeEach(async () => {
    await phone.session.synchronizer.setHistoryDownload(true);
    await sync();
  });

  function stored(of = job) {
    const { history, queue } = phone.userStore;
    return historyOf(shown(of), history.get(), queue.receipts());
  }
  const amendedBy = ({ kind }) => ({
    attempts: [{ id: service.id, amendments: [{ kind }] }],
    isComplete: true,
  });

  it("follows the office's correction, which changes no count", async () => {
    await office.amendAttempt(service.id, CORRECT);
    await refresh();
    expect(stored()).toMatchObject(amendedBy(CORRECT));
    expect(await requestsOf(refresh)).toEqual(['GET /jobs']);
  });

  it('files a moved attempt under its new job', async () => {
    await office.amendAttempt(service.id, MOVE);
    await refresh();
    expect(stored()).toEqual({ attempts: [], isComplete: true });
    expect(stored(otherJob)).toMatchObject(amendedBy(MOVE));
  });

  it('has an amendment from this phone at once, and offline', async () => {
    phone.intercept('/jobs', loseRequest);
    await amend(VOID);
    await relaunchOffline();
    expect(stored()).toMatchObject(amendedBy(VOID));
  });

  it('trusts no receipt from before a change, until a refresh catches up', async () => {
    const { id } = await phone.saveAttempt(otherJob);
    await office.amendAttempt(id, VOID);
    const down = phone.intercept('/attempts', loseRequest);
    await refresh();
    expect(stored(otherJob)).toEqual({ attempts: [], isComplete: false });
    down.mockRestore();
    await refresh();
    expect(stored(otherJob)).toMatchObject({
      attempts: [{ id, amendments: [{ kind: 'void' }] }],
      isComplete: true,
    });
  });

  it('is not downloaded for a new job with no attempts', async () => {
    const added = await office.createJob({});
    expect(await requestsOf(refresh)).toEqual(['GET /jobs']);
    expect(stored(added)).toEqual({ attempts: [], isComplete: true });
  });
});
