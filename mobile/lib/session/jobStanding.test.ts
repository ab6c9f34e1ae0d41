import { beforeEach, describe, expect, it } from 'vitest';

import { basisOf } from '@psf/core';

import { fakeCoordinator } from '@/lib/api/testing/fakeCoordinator';
import {
  OTHER_SERVER,
  aDoorAddress,
  aDraft,
  aJob,
  aRule,
  bodyOf,
} from '@/testing/fixtures';
import {
  answering,
  loseReply,
  settle,
  signedInPhone,
} from '@/testing/testPhone';

import { attemptCountOf, jobStandingOf, withoutOutdated } from './jobStanding';

const [job, otherJob] = [aJob({ hazard: 'Steep steps' }), aJob()];
const rules = [
  aRule({ appliesTo: 'substitute', diligence: { visits: 3 } }),
  aRule({ appliesTo: 'posted', mailWithinDays: 3 }),
];
const VOID = { kind: 'void', reason: 'A slip' };
const MOVE = { kind: 'move', jobId: otherJob.id, reason: 'Wrong job' };
const MAILING = {
  ...{ date: '2027-01-05', class: 'firstClass' },
  ...{ city: 'Houston', address: '901 Bagby St' },
};
let phone, office;

beforeEach(async () => {
  phone = await signedInPhone({ jobs: [job, otherJob], rules });
  office = fakeCoordinator(phone.backend.data);
});

const refresh = () => phone.session.synchronizer.refreshJobs().then(settle);
const sync = () => phone.session.synchronizer.run().then(settle);
const retry = ({ id }) => phone.outbox.retry(id).then(settle);

function standing({ id } = job) {
  const { jobs } = phone.userStore;
  const [shown, added] = [jobs.find(id), jobs.addedTo(id)];
  const count = attemptCountOf(shown, added);
  return { ...jobStandingOf(shown, rules, added), count };
}

function counts(on = job) {
  const { count, visits, diligence } = standing(on);
  return [count, visits.length, diligence[0].counted];
}

async function save({ hazard, ...change } = {}) {
  const form = aDraft(job, change);
  await phone.outbox.save(form, { ...bodyOf(form), hazard });
  await settle();
  return form;
}

describe('a visit counts once', () => {
  it('while it waits, with a receipt, once downloaded and once shrunk', async () => {
    await phone.setOffline();
    await save();
    const online = () => phone.setOffline(false);
    for (const step of [settle, online, refresh, sync]) {
      await step();
      expect(counts()).toEqual([1, 1, 1]);
    }
  });

  it.each([
    ['a visit', {}, [1, 1, 1]],
    ['a wrong address', { nonServiceReason: 'wrongAddress' }, [1, 0, 0]],
  ])('when the reply to %s is lost', async (_, change, expected) => {
    const lost = phone.intercept('/attempts', loseReply);
    const form = await save(change);
    const resend = () => (lost.mockRestore(), retry(form));
    for (const step of [settle, refresh, resend, refresh]) {
      await step();
      expect(counts()).toEqual(expected);
    }
  });

  it.each([
    ['has no visits, as from 1.3.0', ({ visits, ...brief }) => brief],
    ['cannot be read', () => null],
  ])('when its receipt %s', async (_, change) => {
    phone.intercept('/attempts', async (send) => {
      const { body, ...reply } = await send();
      return { ...reply, body: { ...body, job: change(body.job) } };
    });
    await save();
    expect(counts()).toEqual([1, 1, 1]);
    await refresh();
    expect(counts()).toEqual([1, 1, 1]);
  });

  it('on a job that has gone to a colleague since its reply was lost', async () => {
    phone.intercept('/attempts', loseReply);
    await save({ nonServiceReason: 'wrongAddress' });
    await refresh();
    await office.updateJob(job.id, { assignedUserId: OTHER_SERVER.id });
    await refresh();
    expect(counts()).toEqual([1, 0, 0]);
  });
});

describe('nothing counts of', () => {
  it('a draft', async () => {
    await phone.outbox.keepDraft(aDraft(job));
    expect(counts()).toEqual([0, 0, 0]);
  });

  it('an attempt that goes for review', async () => {
    phone.intercept('/attempts', answering(409));
    const { id } = await save();
    expect(counts()).toEqual([1, 1, 1]);
    await phone.setOffline();
    await phone.outbox.sendForReview(id);
    expect(counts()).toEqual([0, 0, 0]);
    await phone.setOffline(false);
    expect(phone.attempt(id).syncState).toBe('synced');
    expect(counts()).toEqual([0, 0, 0]);
  });

  it.each([
    ['voided', VOID, [0, 0, 0]],
    ['moved', MOVE, [1, 1, 1]],
  ])(
    'one that the office %s before its reply came',
    async (_, amendment, onOther) => {
      const lost = phone.intercept('/attempts', loseReply);
      const form = await save();
      await office.amendAttempt(form.id, amendment);
      lost.mockRestore();
      await retry(form);
      expect(counts()).toEqual([0, 0, 0]);
      await refresh();
      expect([counts(), counts(otherJob)]).toEqual([[0, 0, 0], onOther]);
    }
  );
});

describe('a hazard and an address from the door', () => {
  const door = aDoorAddress();
  const report = () =>
    save({ hazard: 'Dog loose', basis: basisOf(job, [], door) });

  it('show from Save until the job has them', async () => {
    await phone.setOffline();
    await report();
    await report();
    const shown = { hazard: 'Steep steps\nDog loose', doorAddresses: [door] };
    expect(standing()).toMatchObject(shown);
    await phone.setOffline(false);
    expect(standing()).toMatchObject(shown);
    await refresh();
    expect(standing()).toMatchObject({ ...shown, doorAddresses: [] });
    expect(phone.userStore.jobs.find(job.id).otherAddresses).toMatchObject([
      { id: door.addressId },
    ]);
  });

  it('come with the fix that places the address', async () => {
    await phone.setOffline();
    const { fix } = await report();
    expect(standing().doorAddresses[0].seenAt).toEqual(fix);
  });

  it('do not come back once the office has removed them', async () => {
    await report();
    await office.updateJob(job.id, { hazard: '', otherAddresses: [] });
    await refresh();
    expect(standing()).toMatchObject({ hazard: '', doorAddresses: [] });
  });
});

it('asks for no more visits after an unsent service', async () => {
  await phone.setOffline();
  await save({ outcome: 'personal' });
  expect(standing().diligence).toEqual([]);
});

describe('an unsent service that needs a mailing', () => {
  it('gives its date until the mailing is recorded', async () => {
    await phone.setOffline();
    await save({ outcome: 'posted' });
    expect(standing().mailingDueDate).toBe('2027-01-07');
    await phone.setOffline(false);
    expect(standing().mailingDueDate).toBe('2027-01-07');

    phone.clock.wallOffset = Date.parse('2027-01-05T12:00Z');
    await phone.session.api.recordMailing(job.id, MAILING);
    await refresh();
    expect(standing().mailingDueDate).toBeNull();
  });

  it('gives none on a cancelled job', async () => {
    await office.setJobStatus(job.id, { status: 'cancelled' });
    await refresh();
    await phone.setOffline();
    await save({ outcome: 'posted' });
    expect(standing().mailingDueDate).toBeNull();
  });
});

describe("a job's sent attempts", () => {
  function shownIds() {
    const { attempts } = phone.outbox.snapshot();
    const { jobs, caseload } = phone.userStore;
    const { ownChanges } = caseload.get();
    const shown = withoutOutdated(jobs.find(job.id), attempts, ownChanges);
    return shown.map(({ id }) => id);
  }

  it.each([
    ['voided', VOID],
    ['moved', MOVE],
    ['corrected', { ...VOID, kind: 'correct', changes: { outcome: 'posted' } }],
  ])('stay through a sync, but not one that is %s', async (_, amendment) => {
    const [visit, service] = [
      await save(),
      await save({ outcome: 'personal' }),
    ];
    await sync();
    expect(shownIds()).toEqual([visit.id, service.id]);
    await office.amendAttempt(service.id, amendment);
    await refresh();
    expect(shownIds()).toEqual([visit.id]);
  });

  it.each([
    ['stay through', false],
    ['are not brought back by', true],
  ])('%s a change of this phone’s own', async (_, isCorrectedFirst) => {
    const service = await save({ outcome: 'posted' });
    const { version } = phone.userStore.jobs.find(job.id);
    const changes = { notes: 'On the gate' };
    if (isCorrectedFirst) {
      await office.amendAttempt(service.id, {
        ...VOID,
        kind: 'correct',
        changes,
      });
    }
    phone.clock.wallOffset = Date.parse('2027-01-05T12:00Z');
    await phone.session.api.recordMailing(job.id, MAILING);
    phone.userStore.keepOwnChange({ jobId: job.id, version: version + 1 });
    for (const step of [refresh, sync]) {
      await step();
      expect(shownIds()).toEqual(isCorrectedFirst ? [] : [service.id]);
    }
  });
});
