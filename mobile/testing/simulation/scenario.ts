import { PASSWORD } from '@/testing/fixtures';

import { anAddressChange, anAmendment } from './choices';
import { DAY, MINUTE, USER_ACTIONS, pickFrom } from './events';
import { saveForEveryJob } from './sameVisit';
import { SimulatedUser } from './simulatedUser';
import { NETWORK_FAULTS } from './simulatedWorld';

function ignoreRefusal(error) {
  if (error.kind !== 'refused') throw error;
}

/** The user's actions, and all that the world does to the phone meanwhile. */
class Scenario extends SimulatedUser {
  /** For each backup, the steps that restore it. */
  backups = [];

  foreground() {
    this.world.disk.appActivity.setActive(true);
  }

  async coordinate(pick) {
    const { api, users, jobs } = this.office;
    const { updatedAt, ...job } = pickFrom(jobs, pick);
    const { id: assignedUserId } = pickFrom(users, pick >> 1);
    const change = pickFrom(
      [
        () => api.updateJob(job.id, { ...job, assignedUserId }),
        () => api.setJobStatus(job.id, { status: 'cancelled' }),
        () => api.setJobStatus(job.id, { status: 'open' }),
        () => api.deleteJob(job.id),
        () => api.changeUser(assignedUserId, { active: pick % 3 !== 0 }),
      ],
      pick >> 2
    );
    await change().catch(ignoreRefusal);
  }

  async changeAddress(pick) {
    const { api, jobs } = this.office;
    const { id } = pickFrom(jobs, pick);
    await api
      .readJob(id)
      .then((job) => api.updateJob(id, anAddressChange(job, pick >> 1)))
      .catch(ignoreRefusal);
  }

  async amendAtOffice(pick) {
    const { api, jobs } = this.office;
    const attempt = pickFrom(
      this.invariants.jobs.onJobs().toReversed(),
      pick % 2
    );
    if (!attempt) return;
    const { id: jobId } = pickFrom(jobs, pick >> 1);
    const amendment =
      pick % 3 === 0
        ? { kind: 'move', jobId, reason: 'Filed on the wrong job' }
        : anAmendment(pick >> 2);
    await api.amendAttempt(attempt.id, amendment).catch(ignoreRefusal);
  }

  toggleOffline() {
    const { connectivity } = this.world.disk;
    connectivity.setOffline(!connectivity.isOffline());
  }

  toggleBackend() {
    this.world.isBackendDown = !this.world.isBackendDown;
  }

  breakRequest(pick) {
    const path = pickFrom(
      ['/attempts', '/photos', null],
      Math.floor(pick / 11)
    );
    const fault = { kind: pickFrom(NETWORK_FAULTS, pick), path };
    // A fault that outlasts a retry lets a download come before the receipt.
    const times = pick % 4 === 0 ? 3 : 1;
    this.world.networkFaults.push(...Array(times).fill(fault));
  }

  killSoon(pick) {
    this.world.stepsToKill = 1 + (pick % 60);
  }

  failWrites(pick) {
    const count = pickFrom([1, 2, 9], Math.floor(pick / 12));
    this.world.failingWrites = { skip: pick % 12, count };
  }

  wipe() {
    this.world.process.isKilled = true;
    this.world.disk.keyValue.values.clear();
    this.invariants.wiped();
  }

  setClock(pick) {
    this.world.clock.wallOffset += pickFrom([DAY, -DAY, 4 * MINUTE], pick);
  }

  /** Into a pocket, perhaps with a background task, and out again. */
  async suspend(pick) {
    const { world } = this;
    const { appActivity } = world.disk;
    appActivity.setActive(false);
    world.process.isSuspended = true;
    await world.clock.advance(pickFrom([100, 20 * MINUTE, DAY], pick));
    if (pick % 4 > 0) {
      world.disk.connectivity.setOffline(false);
      if (pick % 4 === 1) await world.launch();
      world.wake();
      // With nobody signed in, its tries are on no screen to be followed.
      if (!this.session) this.invariants.retries.backoffs.clear();
      void world.runtime.sendInBackground();
      // The system ends the task's time when it chooses.
      await world.clock.advance(pickFrom([130, 260, 30_000], pick >> 2));
      world.process.isSuspended = true;
      await world.clock.advance(20 * MINUTE);
    }
    world.wake();
    if (pick % 5 > 1) await world.settle();
    appActivity.setActive(true);
    await world.settle();
    const outbox = this.session?.userStore.outbox;
    if (outbox) this.invariants.retries.checkNoneSpent(outbox);
  }

  async addJob() {
    await this.office.addJob(this.user);
    if (this.session) await this.act(this.session.synchronizer.run);
  }

  /** Every job has the same address until the office changes it. */
  async recordTogether(pick, { userStore }) {
    const { invariants, world } = this;
    for (let count = userStore.jobs.view.get().length; count < 3; count++) {
      await this.addJob();
      await world.clock.advance(1000);
    }
    const { session } = this;
    if (!session) return;
    if (pick % 3 === 0) world.stepsToKill = 1 + ((pick >> 2) % 30);
    await this.act(() => saveForEveryJob(pick, session, invariants));
  }

  async backUp() {
    await this.world.settle();
    this.backups.push([await this.office.backUp(), this.invariants.backedUp()]);
  }

  /** Other tools than ours leave sessions open, and a new disk has no photos. */
  async restore(pick) {
    const how = { endsSessions: pick % 2 === 0, keepsNewPhotos: pick % 3 > 0 };
    await this.world.settle();
    for (const step of pickFrom(this.backups, Math.floor(pick / 6))) {
      await step(how);
    }
  }

  /** The app is not left in front for days. */
  async pause(ms) {
    const { clock, disk } = this.world;
    await this.world.settle();
    this.invariants.openId = null;
    if (ms >= DAY) disk.appActivity.setActive(false);
    await this.invariants.jobs.check(this.session);
    await clock.advance(ms);
    await this.invariants.jobs.check(this.session);
    this.invariants.check();
    if (ms >= DAY) disk.appActivity.setActive(true);
  }

  async recover() {
    const { world, office, invariants } = this;
    world.stopFaults();
    await world.clock.advance(10 * MINUTE);
    for (const user of office.users) {
      await office.api.changeUser(user.id, { active: true });
      if (world.process.isKilled) await world.launch();
      await this.act(this.auth.lock);
      void this.auth.signIn({ email: user.email, password: PASSWORD });
      await world.clock.advance(MINUTE);
      const { outbox } = this.session.userStore;
      for (const { id } of outbox.snapshot().drafts) {
        await outbox.discardDraft(id);
      }
      for (const { id, unfinishedEdit } of outbox.snapshot().attempts) {
        if (unfinishedEdit) await this.discardEdit(outbox, id);
      }
      for (const { id, failure, isForReview } of outbox.snapshot().attempts) {
        if (failure?.cause !== 'refused') continue;
        await (isForReview ? outbox.retry(id) : outbox.sendForReview(id));
      }
      await world.clock.advance(MINUTE);
      await invariants.jobs.checkSynced(this.session);
      invariants.checkDrained(user, outbox);
    }
    await invariants.jobs.checkOriginals();
    invariants.check();
  }
}

/** Throws at the first broken invariant. Resolves to all that was seen. */
export async function simulate(office, events) {
  const scenario = new Scenario(office);
  await scenario.backUp();
  await scenario.ensureSignedIn();
  for (const { name, pick, pause } of events) {
    await scenario.ensureSignedIn();
    const { session } = scenario;
    if (session || !(name in USER_ACTIONS)) {
      await scenario[name](pick, session);
    }
    await scenario.pause(pause);
  }
  await scenario.recover();
  return scenario.invariants;
}
