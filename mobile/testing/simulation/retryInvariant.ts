const RETRY_MINUTES = [1, 5, 15];

/** Invariant 5: retries come on time, and time offline or suspended spends none. */
export class RetryInvariant {
  backoffs = new Map();

  constructor(invariants) {
    this.invariants = invariants;
  }

  get world() {
    return this.invariants.world;
  }

  require(isTrue, what) {
    this.invariants.require(5, isTrue, what);
  }

  /** A new session takes up each retry from its stored time and count. */
  resumeBackoffs(queue) {
    const { clock } = this.world;
    for (const { id, upload } of queue.saved()) {
      const { failureCount, retryAt: nextRetryAt } = upload;
      const last = this.backoffs.get(id) ?? {
        count: failureCount,
        shownAt: nextRetryAt,
      };
      const count = Math.min(last.count, RETRY_MINUTES.length);
      this.backoffs.set(id, { count, dueAt: null });
      if (nextRetryAt === null) continue;
      this.require(nextRetryAt === last.shownAt, 'a retry time changed');
      const fullDelay = RETRY_MINUTES[count - 1] * 60_000;
      const delay = Math.min(nextRetryAt - clock.now(), fullDelay);
      const dueAt = clock.elapsed + Math.max(0, delay);
      this.backoffs.set(id, { count, dueAt, shownAt: nextRetryAt });
    }
  }

  checkBackoff({ id, syncState, nextRetryAt, failure }) {
    if (!['unavailable', 'storage'].includes(failure?.cause)) {
      return void this.backoffs.delete(id);
    }
    const { clock, disk } = this.world;
    const last = this.backoffs.get(id) ?? { count: 0, dueAt: null };
    if (syncState === 'failed') {
      this.require(last.count === 3, 'failed with retries left');
    } else if (nextRetryAt === null && last.dueAt !== null) {
      const isDue = clock.elapsed >= last.dueAt || clock.now() >= last.shownAt;
      this.require(isDue, 'a retry came early');
      this.backoffs.set(id, { count: last.count, dueAt: null });
    } else if (nextRetryAt !== null && last.dueAt === null) {
      const delay = nextRetryAt - clock.now();
      const isOnTime = delay === RETRY_MINUTES[last.count] * 60_000;
      this.require(isOnTime, `retry ${last.count + 1} after ${delay} ms`);
      this.require(!disk.connectivity.isOffline(), 'offline spent a retry');
      this.backoffs.set(id, {
        count: last.count + 1,
        dueAt: clock.elapsed + delay,
        shownAt: nextRetryAt,
      });
    }
  }

  checkNoneLate() {
    const { auth, clock, process } = this.world;
    const signedIn = !process.isKilled && auth.activeSession?.user.id;
    for (const [id, { dueAt }] of this.backoffs) {
      const { owner } = this.invariants.told.get(id);
      if (owner !== signedIn) continue;
      const isLate = dueAt !== null && dueAt < clock.elapsed;
      const isGone = !this.invariants.stored(id, owner);
      this.require(!isLate || isGone, 'a retry never came');
    }
  }

  /** For the moment at which a suspended app is back in front. */
  checkNoneSpent(outbox) {
    const { attempts } = outbox.snapshot();
    const isSpent = attempts.some((it) => it.failure?.cause === 'unavailable');
    this.require(!isSpent, 'a suspension spent a retry');
  }
}
