import { isDeepStrictEqual } from 'node:util';

import { idsIn, namesFor } from '@/lib/storage/storageNames';

const RETRY_MINUTES = [1, 5, 15];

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
   * `fate`: unsaved, saved, perhapsDeleted or deleted.
   */
  told = new Map();
  held = new Map();
  heldPhotos = new Map();
  tokenOwners = new Map();
  seenSynced = new Set();
  backoffs = new Map();

  require(number, isTrue, what) {
    if (!isTrue) this.violations.push(`Invariant ${number}: ${what}`);
  }

  launched(auth, process) {
    let unsubscribe;
    this.backoffs.clear();
    auth.session.subscribe(() => {
      const { user, userStore } = auth.session.get();
      const look = () => process.isKilled || this.shown(user, userStore.outbox);
      unsubscribe?.();
      this.resumeBackoffs(user, userStore.outbox);
      unsubscribe = userStore.outbox.subscribe(look);
      look();
    });
  }

  /** A new session takes up each retry from its stored time and count. */
  resumeBackoffs(user, outbox) {
    const { clock } = this.world;
    for (const { id, nextRetryAt } of outbox.snapshot().attempts) {
      const { failureCount, retryAt } = this.stored(id, user.id).upload;
      const last = this.backoffs.get(id) ?? {
        count: failureCount,
        shownAt: retryAt,
      };
      const count = Math.min(last.count, RETRY_MINUTES.length);
      this.backoffs.set(id, { count, dueAt: null });
      if (nextRetryAt === null) continue;
      this.require(5, nextRetryAt === last.shownAt, 'a retry time changed');
      const fullDelay = RETRY_MINUTES[count - 1] * 60_000;
      const delay = Math.min(nextRetryAt - clock.now(), fullDelay);
      const dueAt = clock.elapsed + Math.max(0, delay);
      this.backoffs.set(id, { count, dueAt, shownAt: nextRetryAt });
    }
  }

  sending({ body }) {
    const edits = this.told.get(body?.attemptId ?? body?.id)?.edits;
    this.require(7, !edits, 'sent before its edit was decided');
  }

  offered(form, id = form.id) {
    const { edits } = this.told.get(id);
    const isLast = !edits || edits.some((it) => isDeepStrictEqual(it, form));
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
    if (!body || (path !== '/photos' && path !== '/attempts')) return;
    const sender = this.tokenOwners.get(headers.Authorization);
    const { owner } = this.told.get(body.attemptId ?? body.id);
    this.require(4, sender === owner, "another user's work was uploaded");
    if (reply.status !== 201) return;
    if (file) return void this.heldPhotos.set(body.id, file.uri);
    this.require(2, !this.held.has(body.id), 'an attempt was stored twice');
    this.held.set(body.id, reply.body);
  }

  removing(name) {
    const [owner] = name.split('_');
    const [photoId] = idsIn([name], namesFor(owner).photoFile);
    if (!photoId) return;
    for (const [id, told] of this.told) {
      const record = this.stored(id, told.owner);
      const isNeeded =
        isUnsent(record) && record.content.body.photoIds.includes(photoId);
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
        this.require(3, this.held.has(id), 'synced, but not at the backend');
        this.seenSynced.add(id);
      } else {
        this.require(3, !this.seenSynced.has(id), 'synced went back');
      }
      this.checkBackoff(attempt);
    }
  }

  checkBackoff({ id, syncState, nextRetryAt, failure }) {
    if (!['unavailable', 'storage'].includes(failure?.cause)) {
      return void this.backoffs.delete(id);
    }
    const { clock, disk } = this.world;
    const last = this.backoffs.get(id) ?? { count: 0, dueAt: null };
    if (syncState === 'failed') {
      this.require(5, last.count === 3, 'failed with retries left');
    } else if (nextRetryAt === null && last.dueAt !== null) {
      const isDue = clock.elapsed === last.dueAt || clock.now() >= last.shownAt;
      this.require(5, isDue, 'a retry came early');
      this.backoffs.set(id, { count: last.count, dueAt: null });
    } else if (nextRetryAt !== null && last.dueAt === null) {
      const delay = nextRetryAt - clock.now();
      const isOnTime = delay === RETRY_MINUTES[last.count] * 60_000;
      this.require(5, isOnTime, `retry ${last.count + 1} after ${delay} ms`);
      this.require(5, !disk.connectivity.isOffline(), 'offline spent a retry');
      this.backoffs.set(id, {
        count: last.count + 1,
        dueAt: clock.elapsed + delay,
        shownAt: nextRetryAt,
      });
    }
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
    const { auth, disk, clock, process } = this.world;
    for (const [id, { owner, versions, edits, fate }] of this.told) {
      if (edits) this.checkEdit(id, owner);
      const isWhole = (body, contentOf) =>
        versions.some((version) => isSameVisit(version, body)) &&
        body.photoIds.every((it) => contentOf(it) === `camera:${it}`);
      const held = this.held.get(id);
      if (held) {
        this.require(2, fate !== 'deleted', 'a deleted attempt was stored');
        const isLast = isWhole(held, (it) => this.heldPhotos.get(it));
        this.require(2, isLast, 'the backend lacks the last saved edit');
      } else if (fate === 'saved') {
        const record = this.stored(id, owner);
        const fileOf = (it) =>
          disk.files.values.get(namesFor(owner).photoFile(it));
        const isKept = isUnsent(record) && isWhole(record.content.body, fileOf);
        this.require(1, isKept, 'a saved attempt is not whole anywhere');
      }
    }
    const signedIn = !process.isKilled && auth.activeSession?.user.id;
    for (const [id, { dueAt }] of this.backoffs) {
      const { owner } = this.told.get(id);
      if (owner !== signedIn) continue;
      const isLate = dueAt !== null && dueAt < clock.elapsed;
      const isGone = !this.stored(id, owner);
      this.require(5, !isLate || isGone, 'a retry never came');
    }
    if (this.violations.length > 0) throw new Error(this.violations[0]);
  }

  /** For once faults have stopped and the owner has signed in. */
  checkDrained(user, outbox) {
    const { attempts } = outbox.snapshot();
    const rejected = attempts.filter((it) => it.failure?.cause === 'refused');
    const synced = attempts.filter((it) => it.syncState === 'synced');
    const isDrained = rejected.length + synced.length === attempts.length;
    this.require(6, isDrained, 'an attempt did not sync');
    for (const [id, { owner, fate }] of this.told) {
      if (owner !== user.id || fate !== 'saved') continue;
      const isSettled =
        this.held.has(id) || rejected.some((it) => it.id === id);
      this.require(6, isSettled, 'a saved attempt left the outbox unsent');
    }
    const needed = rejected.flatMap(({ content }) => content.body.photoIds);
    const files = [...this.world.disk.files.values.keys()];
    const left = idsIn(files, namesFor(user.id).photoFile);
    const isClean = left.every((id) => needed.includes(id));
    this.require(6, isClean, 'a photo file remains');
    this.check();
  }
}
