import { OutboxError } from '@/lib/outbox/outboxError';
import { PASSWORD, aDraft, aPhoto, bodyOf } from '@/testing/fixtures';
import { testId } from '@/testing/memoryDevice';

import { DAY, MINUTE, USER_ACTIONS } from './events';
import { Invariants } from './invariants';
import { NETWORK_FAULTS, World } from './simulatedWorld';

const pickFrom = (items, pick) => items[pick % items.length];

/** A user who works through a list of events, and signs in again when signed out. */
class Scenario {
  invariants = new Invariants();

  constructor(office) {
    this.office = office;
    this.user = office.users[0];
    this.world = new World(office, this.invariants);
    this.invariants.world = this.world;
  }

  get auth() {
    return this.world.auth;
  }

  get session() {
    const isSignedIn =
      !this.world.process.isKilled && this.auth.state.get().user;
    return isSignedIn ? this.auth.session.get() : null;
  }

  /** Runs one action of the user's, which a kill may cut short. */
  async act(action) {
    const done = {};
    action().then(
      (value) => Object.assign(done, { isOk: true, value }),
      (error) => (done.isRefused = error instanceof OutboxError)
    );
    await this.world.settle();
    return done;
  }

  async ensureSignedIn() {
    if (this.world.process.isKilled) await this.world.launch();
    const { auth, world, user } = this;
    const { phase, continueAs, isSigningIn, skipDialog } = auth.state.get();
    if (world.process.isKilled || phase === 'ready') return;
    if (phase === 'signedOut' && !isSigningIn && skipDialog?.blocker !== null) {
      void (continueAs?.id === user.id
        ? auth.continueSession()
        : auth.signIn({ email: user.email, password: PASSWORD }));
      await world.clock.advance(250);
    }
    if (world.process.isKilled) return;
    void auth.skipSync();
    auth.leaveSyncRunning();
    await world.settle();
  }

  async save(outbox, form) {
    const told = this.invariants.told.get(form.id);
    const body = { ...bodyOf(form), notes: testId() };
    const { isOk, isRefused } = await this.act(() => outbox.save(form, body));
    if (isOk) Object.assign(told, { versions: [body], fate: 'saved' });
    else if (!isRefused) told.versions.push(body);
    return isOk;
  }

  async record(pick, { user, userStore: { outbox, jobs } }) {
    const job = pickFrom(jobs.view.get(), pick);
    if (!job) return;
    const resumed = outbox.snapshot().drafts.find((it) => it.jobId === job.id);
    const outcome = pick % 5 === 0 ? 'personal' : 'nonservice';
    let form = resumed ?? aDraft(job, { outcome });
    if (!resumed) {
      const told = { owner: user.id, versions: [], fate: 'unsaved' };
      this.invariants.told.set(form.id, told);
    }
    const taken = Array.from({ length: pick % 3 }, testId);
    const { isOk } = await this.act(async () => {
      for (const id of taken) {
        form = { ...form, photos: [...form.photos, await aPhoto(outbox, id)] };
      }
      await outbox.keepDraft(form);
    });
    if (isOk && (pick % 7 === 6 || (await this.save(outbox, form)))) return;
    for (const id of taken) await this.act(() => outbox.dropPhoto(id));
  }

  async edit(pick, { userStore: { outbox } }) {
    const { id } =
      pickFrom(outbox.snapshot().attempts.toReversed(), pick % 2) ?? {};
    const { value: form } = await this.act(() => outbox.beginEdit(id));
    if (!form) return;
    await this.world.clock.advance(pickFrom([0, 120, 2 * MINUTE], pick));
    const { value: photo } = await this.act(() => aPhoto(outbox));
    if (photo && pick % 5 !== 4) {
      await this.save(outbox, {
        ...form,
        photos: [...form.photos.slice(1), photo],
      });
    }
    await this.act(() => outbox.endEdit(id));
  }

  async remove(pick, { userStore: { outbox } }) {
    const { id } =
      pickFrom(outbox.snapshot().attempts.toReversed(), pick % 2) ?? {};
    if (!id) return;
    const { isOk, isRefused } = await this.act(() => outbox.remove(id));
    if (isRefused) return;
    this.invariants.told.get(id).fate = isOk ? 'deleted' : 'perhapsDeleted';
  }

  retry(pick, { userStore: { outbox } }) {
    const { id } = pickFrom(outbox.snapshot().attempts, pick) ?? {};
    return this.act(() => outbox.retry(id));
  }

  sync(pick, { synchronizer }) {
    if (pick % 4 !== 3) return this.act(synchronizer.run);
    return this.act(() => synchronizer.setHistoryDownload(pick % 8 === 3));
  }

  switchUser(pick) {
    this.user = pickFrom(this.office.users, pick);
    return this.act(pick % 3 ? this.auth.lock : this.auth.signOut);
  }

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
  }

  setClock(pick) {
    this.world.clock.wallOffset += pickFrom([DAY, -DAY, 4 * MINUTE], pick);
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
      invariants.checkDrained(user, outbox);
    }
  }
}

/** Throws at the first broken invariant. Resolves to what the backend took. */
export async function simulate(office, events) {
  const scenario = new Scenario(office);
  const { world, invariants } = scenario;
  await scenario.ensureSignedIn();
  for (const { name, pick, pause } of events) {
    await scenario.ensureSignedIn();
    const { session } = scenario;
    if (session || !(name in USER_ACTIONS)) {
      await scenario[name](pick, session);
    }
    await world.clock.advance(pause);
    invariants.check();
  }
  await scenario.recover();
  return [...invariants.held.values()];
}
