import { isDeepStrictEqual } from 'node:util';

import {
  findAddress,
  isVisitOf,
  sameAddress,
  wasAddedAtTheDoor,
} from '@psf/core';

import { attemptCountOf, jobStandingOf } from '@/lib/session/jobStanding';
import { historyOf } from '@/lib/sync/storedHistory';

export const isSameJson = (a, b) =>
  isDeepStrictEqual(
    ...[a, b].map((value) => JSON.parse(JSON.stringify(value)))
  );

const summaryOf = ({ status, attemptCount, visits, mailingDueDate }) => ({
  ...{ status, attemptCount, visits, mailingDueDate },
});

const byId = (attempts) =>
  Object.fromEntries(attempts.map((it) => [it.id, it]));
const withoutProgress = ({ job, ...attempt }) => attempt;

/** What the phone shows of its jobs, set against the office's own records. */
export class JobInvariants {
  /** A restore lowers versions, which then name no one state until a sync. */
  hasRestored = false;
  amendedCount = 0;

  constructor(invariants) {
    this.invariants = invariants;
  }

  get api() {
    return this.invariants.world.office.api;
  }

  require(number, isTrue, what) {
    this.invariants.require(number, isTrue, what);
  }

  /** The first receipts of the attempts that are on jobs, or of one user's. */
  onJobs(user) {
    return [...this.invariants.held.values()].filter(
      ({ isInTray, userId }) => !isInTray && (user?.id ?? userId) === userId
    );
  }

  /** For any moment at which no request is at the backend. */
  async check(session) {
    if (!session || this.hasRestored) return;
    const { userStore } = session;
    for (const listed of userStore.caseload.get()?.jobs.items ?? []) {
      const job = userStore.jobs.find(listed.id);
      this.checkOwnAttempts(userStore, job, listed);
      const atOffice = await this.api.readJob(job.id).catch(() => null);
      // A former assignee's receipt has no visits.
      const isTheirs = atOffice?.assignedUserId === session.user.id;
      if (isTheirs && atOffice.version === job.version) {
        await this.compare(userStore, job, atOffice);
      }
    }
  }

  /** For after a full sync with nothing left to send, also after a restore. */
  async checkSynced({ userStore }) {
    for (const { id } of userStore.caseload.get().jobs.items) {
      const job = userStore.jobs.find(id);
      const atOffice = await this.api.readJob(id);
      const added = userStore.jobs.addedTo(id);
      const { visits, hazard, doorAddresses } = jobStandingOf(job, [], added);
      const attemptCount = attemptCountOf(job, added);
      const shown = { ...job, attemptCount, visits, hazard };
      const isSame = isSameJson(shown, atOffice) && doorAddresses.length === 0;
      this.require(11, isSame, 'a job differs after a sync');
      const isComplete = await this.compare(userStore, job, atOffice);
      this.require(11, isComplete, 'a history is incomplete after a sync');
    }
  }

  /** Resolves to false if the stored history does not claim to be complete. */
  async compare({ history, queue }, job, atOffice) {
    const isSame = isSameJson(summaryOf(job), summaryOf(atOffice));
    this.require(11, isSame, "a job differs from the office's");
    if (!history.get()) return true;
    const stored = historyOf(job, history.get(), queue.receipts());
    if (!stored.isComplete) return false;
    const isWhole = isSameJson(
      byId(stored.attempts.map(withoutProgress)),
      byId(await this.api.listJobAttempts(job.id))
    );
    this.require(11, isWhole, "the stored history differs from the office's");
    return true;
  }

  /** The backend's first reply, even a lost one, says when each attempt arrived. */
  checkOwnAttempts({ jobs, outbox }, job, listed) {
    const arrivalOf = ({ id }) =>
      this.invariants.held.get(id)?.job?.version ?? Infinity;
    const own = outbox
      .snapshot()
      .attempts.filter((it) => it.jobId === job.id && !it.isForReview)
      .filter(({ receipt }) => !receipt?.amendments.length);
    const added = jobs.addedTo(job.id);
    const { visits, hazard, doorAddresses } = jobStandingOf(job, [], added);

    const ids = visits.map(({ ref }) => ref);
    this.require(12, new Set(ids).size === ids.length, 'a visit counted twice');
    const notArrived = own.filter((it) => arrivalOf(it) > job.version);
    // A later receipt names only the visits among the attempts that it counts.
    const inDoubt = own.filter(
      (it) =>
        !it.receipt &&
        !job.visits.some((visit) => isVisitOf(visit, it)) &&
        arrivalOf(it) > listed.version &&
        arrivalOf(it) <= job.version
    );
    const extra = attemptCountOf(job, added) - job.attemptCount;
    const isOnce = extra === notArrived.length + inDoubt.length;
    this.require(12, isOnce, 'an attempt was not counted exactly once');

    for (const attempt of own.filter((it) => arrivalOf(it) > listed.version)) {
      const { basis, hazard: reported } = attempt.content.body;
      this.require(
        13,
        hazard.includes(reported ?? ''),
        'a hazard went missing'
      );
      const isShown =
        !wasAddedAtTheDoor(basis) ||
        findAddress(job, basis) ||
        doorAddresses.some((it) => sameAddress(it, basis));
      this.require(13, isShown, 'a door address went missing');
    }
  }

  async checkOriginals() {
    for (const receipt of this.onJobs()) {
      const { amendments, ...now } = await this.api.readAttempt(receipt.id);
      const first = withoutProgress(receipt);
      const isSame = isSameJson({ ...now, amendments: [] }, first);
      this.require(10, isSame, 'an original was changed');
      if (amendments.length > 0) this.amendedCount += 1;
    }
  }
}
