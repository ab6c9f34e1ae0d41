import { OutboxError } from '@/lib/outbox/outboxError';
import { PASSWORD, aPhoto, bodyOf } from '@/testing/fixtures';
import { testId } from '@/testing/memoryDevice';

import { aVisit, anAmendment } from './choices';
import { MINUTE, pickFrom } from './events';
import { Invariants } from './invariants';
import { World } from './simulatedWorld';

const THINKING_MS = [0, 120, 2 * MINUTE];

/** An attempt with an unfinished edit, or else one of the last two. */
function pickAttempt(outbox, pick) {
  const { attempts } = outbox.snapshot();
  const edited = pick % 4 > 0 && attempts.find((it) => it.unfinishedEdit);
  return (edited || pickFrom(attempts.toReversed(), pick % 2))?.id;
}

/** What a user does on the phone. They sign in again when signed out. */
export class SimulatedUser {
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
    told.edits = null;
    const body = { ...bodyOf(form), notes: testId(), hazard: told.hazard };
    const { isOk, isRefused } = await this.act(() => outbox.save(form, body));
    if (isOk) Object.assign(told, { versions: [body], fate: 'saved' });
    else if (!isRefused) told.versions.push(body);
    return isOk;
  }

  async record(pick, { user, userStore: { outbox, jobs } }) {
    const job = pickFrom(jobs.view.get(), pick);
    if (!job) return;
    const resumed = outbox.snapshot().drafts.find((it) => it.jobId === job.id);
    let form = resumed ?? aVisit(job, pick);
    if (!resumed) {
      const hazard = pick % 11 < 3 ? `Dog ${form.id}` : null;
      const told = { owner: user.id, versions: [], fate: 'unsaved', hazard };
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

  discardEdit(outbox, id) {
    this.invariants.told.get(id).edits = null;
    return this.act(() => outbox.discardEdit(id));
  }

  async keepEdit(outbox, form) {
    const told = this.invariants.told.get(form.id);
    told.edits?.push(form);
    const { isOk } = await this.act(() => outbox.keepEdit(form));
    if (isOk) told.edits = [form];
  }

  /** Swaps a photo, and then saves, discards, walks away or is killed. */
  async edit(pick, { userStore: { outbox } }) {
    const id = pickAttempt(outbox, pick);
    this.invariants.openId = id;
    const { value: form } = await this.act(() => outbox.beginEdit(id));
    if (!form) return;
    this.invariants.offered(form);
    await this.world.clock.advance(pickFrom(THINKING_MS, pick));
    const { value: photo } = await this.act(() => aPhoto(outbox));
    if (photo) {
      const [removed, ...kept] = form.photos;
      const edited = { ...form, photos: [...kept, photo] };
      await this.keepEdit(outbox, edited);
      if (removed) await this.act(() => outbox.dropPhoto(removed.id));
      if (pick % 7 < 4) await this.save(outbox, edited);
      if (pick % 7 === 4) await this.discardEdit(outbox, id);
      if (pick % 7 === 5) this.world.process.isKilled = true;
    }
    await this.act(() => outbox.endEdit(id));
  }

  /** Opens the question, thinks it over, and mostly confirms. */
  async remove(pick, { userStore: { outbox } }) {
    const id = pickAttempt(outbox, pick);
    if (!id) return;
    const told = this.invariants.told.get(id);
    const isLocked = () =>
      outbox.snapshot().attempts.find((it) => it.id === id)?.isLocked ?? true;
    this.invariants.openId = id;
    const release = outbox.holdForQuestion(id);
    const wasLocked = isLocked();
    await this.world.settle();
    await this.world.clock.advance(pickFrom(THINKING_MS, pick));
    const hasWaited = wasLocked || !isLocked();
    this.invariants.require(8, hasWaited, 'sent while a question was open');
    if (pick % 5 !== 4) {
      told.edits = null;
      const { isOk, isRefused } = await this.act(() => outbox.remove(id));
      if (!isRefused) told.fate = isOk ? 'deleted' : 'perhapsDeleted';
    }
    release();
  }

  /** The last or the last but one of the user's attempts that the office has. */
  amend(pick, session) {
    const own = this.invariants.jobs.onJobs(session.user);
    const attempt = pickFrom(own.toReversed(), pick % 2);
    const amendment = anAmendment(pick >> 1);
    return (
      attempt && this.act(() => session.amendAttempt(attempt.id, amendment))
    );
  }

  retry(pick, { userStore: { outbox } }) {
    const { id } = pickFrom(outbox.snapshot().attempts, pick) ?? {};
    return this.act(() => outbox.retry(id));
  }

  sync(pick, { synchronizer }) {
    if (pick % 2 === 0) return this.act(synchronizer.run);
    return this.act(() => synchronizer.setHistoryDownload(pick % 16 !== 3));
  }

  switchUser(pick) {
    this.user = pickFrom(this.office.users, pick);
    return this.act(pick % 3 ? this.auth.lock : this.auth.signOut);
  }
}
