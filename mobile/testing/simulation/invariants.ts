import { idsIn, namesFor } from '@/lib/storage/storageNames';

import { DAY } from './events';
import { JobInvariants, isSameJson } from './jobInvariants';
import { RetryInvariant } from './retryInvariant';
import { UPLOADS, attemptIdIn } from './simulatedWorld';

const isSameVisit = (a, b) =>
  a.notes === b.notes && a.photoIds.join() === b.photoIds.join();

const isUnsent = (record) =>
  record?.stage === 'saved' && record.upload.status !== 'synced';

/**
 * What the user was told, set against the raw disk and the backend's replies.
 * Violations are collected, since the app would catch anything thrown at it.
 */
export class Invariants {
  world;
  violations = [];
  /**
   * By id: `owner`; `versions`, the last saved body and any whose Save was cut
   * short since; `edits`, the same for an edit that is stored and undecided; and
   * `fate`: unsaved, saved, perhapsDeleted or deleted. Once it has synced,
   * `receivedAt`, and `isTextGone` if the phone cannot send it again. One that
   * was saved with others has `visit`, which names the visit and the job.
   */
  told = new Map();
  /** On a job or in the review tray. */
  held = new Map();
  heldPhotos = new Map();
  /** The content of each photo that is a copy of another. */
  photoCopies = new Map();
  tokenOwners = new Map();
  seenSynced = new Set();
  /** Attempts that a restore took from the backend after they had synced. */
  lost = new Set();
  /** Photos that a restore took after the phone had deleted its copy. */
  lostPhotos = new Set();
  /** The attempt that the user is editing, or being asked about. */
  openId = null;
  uploading;
  /** The signed-in user's. */
  records;
  retries = new RetryInvariant(this);
  jobs = new JobInvariants(this);

  require(number, isTrue, what) {
    if (!isTrue) this.violations.push(`Invariant ${number}: ${what}`);
  }

  contentOfPhoto = (id) => this.photoCopies.get(id) ?? `camera:${id}`;

  launched(auth, process) {
    let unsubscribe;
    this.retries.backoffs.clear();
    auth.session.subscribe(() => {
      const { user, userStore } = auth.session.get();
      const look = () => process.isKilled || this.shown(user, userStore.outbox);
      unsubscribe?.();
      this.records = userStore.queue.storage.records;
      this.retries.resumeBackoffs(userStore.queue);
      unsubscribe = userStore.outbox.subscribe(look);
      look();
    });
  }

  sending({ body }) {
    const edits = this.told.get(attemptIdIn(body))?.edits;
    this.require(7, !edits, 'sent before its edit was decided');
  }

  offered(form, id = form.id) {
    const { edits } = this.told.get(id);
    const isLast = !edits || edits.some((it) => isSameJson(it, form ?? null));
    this.require(7, isLast, 'a stored edit was lost');
  }

  checkEdit(id, owner) {
    const edit = this.stored(id, owner)?.upload.unsavedEdit;
    this.offered(edit, id);
    const hasFile = (photo) =>
      this.world.disk.files.values.has(namesFor(owner).photoFile(photo.id));
    this.require(7, edit?.photos.every(hasFile), 'an edit lost a photo');
  }

  answered({ path, headers, body, file }, reply) {
    if (path === '/auth/login' && reply.status === 200) {
      this.tokenOwners.set(`Bearer ${reply.body.token}`, reply.body.user.id);
    }
    if (!body || !UPLOADS.includes(path)) return;
    const sender = this.tokenOwners.get(headers.Authorization);
    const id = attemptIdIn(body);
    const told = this.told.get(id);
    this.require(4, sender === told.owner, "another user's work was uploaded");
    if (reply.status !== 201) return;
    if (file) return void this.heldPhotos.set(body.id, file.uri);
    const isInTray = path === '/unmatched-attempts';
    // A late request can still put it on its job, which takes it from the tray.
    const isOnce =
      !this.held.has(id) || (this.held.get(id).isInTray && !isInTray);
    this.require(2, isOnce, 'an attempt was stored twice');
    const isTwin = (it) => it !== id && this.told.get(it).visit === told.visit;
    const isDoubled = told.visit && [...this.held.keys()].some(isTwin);
    this.require(2, !isDoubled, 'a job got one visit twice');
    this.held.set(id, isInTray ? { ...body.attempt, isInTray } : reply.body);
    told.receivedAt ??= Date.parse(reply.body.receivedAt);
  }

  /** Returns the function to call when this backup is restored. */
  backedUp() {
    const [held, heldPhotos] = [new Map(this.held), new Map(this.heldPhotos)];
    return ({ keepsNewPhotos }) => {
      this.jobs.hasRestored = true;
      for (const id of this.held.keys()) if (!held.has(id)) this.lost.add(id);
      this.held = new Map(held);
      const keptPhotos = keepsNewPhotos ? this.heldPhotos : [];
      this.heldPhotos = new Map([...keptPhotos, ...heldPhotos]);
      if (keepsNewPhotos) return;
      for (const [id, { versions, receivedAt }] of this.told) {
        // The tray takes an attempt whose photo was lost a moment before.
        if (
          !receivedAt &&
          id !== (this.uploading?.isForReview && this.uploading.id)
        )
          continue;
        for (const it of versions.flatMap(({ photoIds }) => photoIds)) {
          if (!heldPhotos.has(it)) this.lostPhotos.add(it);
        }
      }
    };
  }

  wiped() {
    // A recovery copy that outlived its sync comes back, and is sent again.
    this.seenSynced.clear();
    for (const [id, told] of this.told) {
      // An unsaved edit and a sent attempt's text have no recovery copy.
      told.edits = null;
      told.isTextGone ||= told.receivedAt && !this.stored(id, told.owner);
    }
  }

  removing(name) {
    const [owner] = name.split('_');
    const [photoId] = idsIn([name], namesFor(owner).photoFile);
    if (!photoId) return;
    for (const [id, told] of this.told) {
      const record = this.stored(id, told.owner);
      const isNeeded =
        isUnsent(record) &&
        !record.upload.isResend &&
        record.content.body.photoIds.includes(photoId);
      this.require(3, !isNeeded, 'a photo was deleted before its sync');
    }
  }

  shown(user, outbox) {
    const { attempts, drafts, unreadableCount } = outbox.snapshot();
    this.require(1, unreadableCount === 0, 'a record became unreadable');
    for (const { id } of [...attempts, ...drafts]) {
      const { owner } = this.told.get(id);
      this.require(4, owner === user.id, "another user's work was shown");
    }
    for (const attempt of attempts) {
      const { id, syncState } = attempt;
      if (syncState === 'synced') {
        const hasArrived = this.held.has(id) || this.lost.has(id);
        this.require(3, hasArrived, 'synced, but not at the backend');
        this.seenSynced.add(id);
      } else if (this.seenSynced.has(id)) {
        const isResend = this.lost.has(id) && attempt.isLocked;
        this.require(3, isResend, 'synced went back');
      }
      this.retries.checkBackoff(attempt);
    }
    this.checkOrder(attempts);
  }

  checkOrder(attempts) {
    const at = attempts.findIndex((it) => it.syncState === 'uploading');
    const started = attempts[at]?.id !== this.uploading?.id && attempts[at];
    this.uploading = attempts[at];
    if (!started) return;
    const isOvertaken = (it) =>
      it.jobId === started.jobId &&
      it.syncState === 'pending' &&
      it.id !== this.openId &&
      !it.unfinishedEdit &&
      this.records.get(it.id).upload.failedUploadCount < 4;
    const isInOrder = !attempts.slice(0, at).some(isOvertaken);
    this.require(9, isInOrder, "a job's earlier attempt was overtaken");
  }

  /** The record under its key or, failing that, its recovery copy. */
  stored(id, owner) {
    const { keyValue, files } = this.world.disk;
    const names = namesFor(owner);
    const text =
      keyValue.values.get(names.record(id)) ??
      files.values.get(names.copyFile(id));
    return text && JSON.parse(text).value;
  }

  check() {
    const { disk, clock } = this.world;
    for (const [id, told] of this.told) {
      const { owner, versions, edits, fate, receivedAt } = told;
      told.isTextGone ||= clock.now() - receivedAt > 30 * DAY;
      if (edits) this.checkEdit(id, owner);
      const isWhole = (body, contentOf) =>
        versions.some((version) => isSameVisit(version, body)) &&
        body.photoIds.every(
          (it) =>
            this.lostPhotos.has(it) || contentOf(it) === this.contentOfPhoto(it)
        );
      const held = this.held.get(id);
      if (held) {
        this.require(2, fate !== 'deleted', 'a deleted attempt was stored');
        const isLast = isWhole(held, (it) => this.heldPhotos.get(it));
        this.require(2, isLast, 'the backend lacks the last saved edit');
      } else if (fate === 'saved' && !this.lost.has(id)) {
        const record = this.stored(id, owner);
        const fileOf = (it) =>
          disk.files.values.get(namesFor(owner).photoFile(it));
        const isKept = isUnsent(record) && isWhole(record.content.body, fileOf);
        this.require(1, isKept, 'a saved attempt is not whole anywhere');
      }
    }
    this.retries.checkNoneLate();
    if (this.violations.length > 0) throw new Error(this.violations[0]);
  }

  /** For once faults have stopped and the owner has signed in. */
  checkDrained(user, outbox) {
    this.check();
    const { attempts } = outbox.snapshot();
    const isDrained = attempts.every((it) => it.syncState === 'synced');
    this.require(6, isDrained, 'an attempt did not sync');
    for (const [id, { owner, fate, isTextGone }] of this.told) {
      if (owner !== user.id || fate !== 'saved') continue;
      const isSettled = this.held.has(id) || (this.lost.has(id) && isTextGone);
      this.require(6, isSettled, 'an attempt is not in front of the office');
    }
    const files = [...this.world.disk.files.values.keys()];
    const left = idsIn(files, namesFor(user.id).photoFile);
    this.require(6, left.length === 0, 'a photo file remains');
    this.check();
  }
}
