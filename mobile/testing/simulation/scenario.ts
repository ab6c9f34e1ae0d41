import { PASSWORD } from '@/testing/fixtures';

import { DAY, MINUTE, USER_ACTIONS, pickFrom } from './events';
import { SimulatedUser } from './simulatedUser';
import { NETWORK_FAULTS } from './simulatedWorld';

/** The user's actions, and all that the world does to the phone meanwhile. */
class Scenario extends SimulatedUser {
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
    await change().catch((error) => {
      if (error.kind !== 'refused') throw error;
    });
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
    this.world.networkFaults.push({
      kind: pickFrom(NETWORK_FAULTS, pick),
      path,
    });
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
    // A recovery copy that outlived its sync comes back, and is sent again.
    this.invariants.seenSynced.clear();
    // Like a draft, an unsaved edit has no recovery copy.
    for (const told of this.invariants.told.values()) told.edits = null;
  }

  setClock(pick) {
    this.world.clock.wallOffset += pickFrom([DAY, -DAY, 4 * MINUTE], pick);
  }

  /** Nobody keeps the app in front for days, refreshing each minute. */
  async wait(ms) {
    const { clock, disk } = this.world;
    if (ms >= DAY) disk.appActivity.setActive(false);
    await clock.advance(ms);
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
      await world.clock.advance(MINUTE);
      invariants.checkDrained(user, outbox);
    }
  }
}

/** Throws at the first broken invariant. Resolves to what the backend took. */
export async function simulate(office, events) {
  const scenario = new Scenario(office);
  const { invariants } = scenario;
  await scenario.ensureSignedIn();
  for (const { name, pick, pause } of events) {
    await scenario.ensureSignedIn();
    const { session } = scenario;
    if (session || !(name in USER_ACTIONS)) {
      await scenario[name](pick, session);
    }
    await scenario.wait(pause);
    invariants.check();
  }
  await scenario.recover();
  return [...invariants.held.values()];
}
