import fc from 'fast-check';
import { afterEach, describe, expect, it, vi } from 'vitest';

import { anyEvents, eventsAmong } from '@/testing/simulation/events';
import { simulate } from '@/testing/simulation/scenario';
import {
  realOffice,
  simulatedOffice,
} from '@/testing/simulation/simulatedOffices';

import { jobIdOf } from './api/attemptCopies';
import * as otherJobs from './attempts/otherJobs';
import { AttemptQueue } from './outbox/attemptQueue';
import { AttemptUpload } from './outbox/attemptUpload';
import { photoIdsOf } from './outbox/records';
import { RestoreCheck } from './outbox/restoreCheck';
import { nextState } from './outbox/transitions';
import { JUST_SAVED } from './outbox/uploadState';
import { Uploader } from './outbox/uploader';
import { JobList } from './session/jobList';
import { HistoryDownloader } from './sync/historyDownloader';

const RUNS = Number(process.env.SIMULATION_RUNS ?? 500);
const REAL_RUNS = Math.max(20, Math.floor(RUNS / 100));
const SEED = Number(process.env.SIMULATION_SEED ?? 1);
const NO_TIME_LIMIT = { timeout: 0 };

const onFake = (runs = anyEvents) =>
  fc.asyncProperty(runs, async (events) => {
    await simulate(simulatedOffice(), events);
  });

const runOf = (...events) =>
  events.map(([name, pick, pause = 0]) => ({ name, pick, pause }));

/** Runs that random ones find only once in thousands. */
const RARE_RUNS = [
  // The disk fails during a Save for several jobs, and again as that is undone.
  runOf(
    ['failWrites', 425],
    ['recordTogether', 0],
    ['failWrites', 610],
    ['amend', 0, 2000],
    ['recordTogether', 16],
    ['record', 0]
  ),
  // An early try fails after the clock was set back.
  runOf(
    ['record', 0, 20_000],
    ['toggleBackend', 0],
    ['record', 0, 420_000],
    ['record', 0, 420_000],
    ['setClock', 34],
    ['edit', 230],
    ['record', 0, 420_000]
  ),
];

const settings = (numRuns) => ({ numRuns, seed: SEED, unbiased: true });

it(`keeps the invariants through ${RUNS} runs`, NO_TIME_LIMIT, () =>
  fc.assert(onFake(), {
    ...settings(RUNS),
    examples: RARE_RUNS.map((it) => [it]),
  })
);

/** Checks that the office's own calls show what the backend confirmed. */
async function expectOfficeToSee({ api, hashOf }, seen) {
  const { held, lostPhotos, contentOfPhoto } = seen;
  for (const { job, isInTray, ...attempt } of held.values()) {
    if (isInTray) continue;
    const stored = await api.readAttempt(attempt.id);
    const attempts = await api.listJobAttempts(jobIdOf(stored));
    const photos = await api.listJobPhotos(jobIdOf(stored));
    expect(attempts.filter(({ id }) => id === attempt.id)).toEqual([stored]);
    const missing = attempt.photoIds.filter(
      (id) =>
        !photos.some(({ sha256 }) => sha256 === hashOf(contentOfPhoto(id)))
    );
    expect(missing.filter((id) => !lostPhotos.has(id))).toEqual([]);
    expect(attempt.flags.includes('photoMissing')).toBe(missing.length > 0);
  }
}

it('keeps them against the real backend', NO_TIME_LIMIT, async () => {
  const seen = { stored: 0, resent: 0, inTray: 0, amended: 0, copied: 0 };
  const onReal = fc.asyncProperty(anyEvents, async (events) => {
    const office = await realOffice();
    try {
      const result = await simulate(office, events);
      await expectOfficeToSee(office, result);
      seen.amended += result.jobs.amendedCount;
      seen.copied += result.photoCopies.size;
      for (const { id, isInTray } of result.held.values()) {
        const onJob = result.lost.has(id) ? 'resent' : 'stored';
        seen[isInTray ? 'inTray' : onJob] += 1;
      }
    } finally {
      await office.close();
    }
  });
  const restored = ['record', 'addJob', 'record', 'restore'].map(
    (name, at) => ({ name, pick: [2, 0, 1, 1][at], pause: 2000 })
  );
  await fc.assert(onReal, {
    ...settings(REAL_RUNS),
    examples: [[restored]],
    endOnFailure: true,
  });
  expect(seen.stored + seen.resent).toBeGreaterThan(10);
  expect(
    Math.min(seen.resent, seen.inTray, seen.amended, seen.copied)
  ).toBeGreaterThan(0);
});

describe('with a fault planted in the outbox', () => {
  afterEach(() => vi.restoreAllMocks());

  async function violationIn(runs) {
    const limits = { ...settings(3000), endOnFailure: true };
    return (await fc.check(onFake(runs), limits)).errorInstance?.message;
  }

  /** Naming the events that matter finds a rare fault in fewer runs. */
  const violation = (...names) =>
    violationIn(names.length > 0 ? eventsAmong(names) : anyEvents);

  it('catches deleting files early', async () => {
    const { lock } = AttemptQueue.prototype;
    vi.spyOn(AttemptQueue.prototype, 'lock').mockImplementation(
      async function (id) {
        const { device, names, records } = this.storage;
        for (const photoId of photoIdsOf(records.get(id))) {
          await device.files.remove(names.photoFile(photoId));
        }
        return lock.call(this, id);
      }
    );
    expect(await violation()).toMatch(/^Invariant 3: a photo was deleted/);
  });

  it('catches copying a visit again after a kill', async () => {
    const { createOtherJobTracker } = otherJobs;
    vi.spyOn(otherJobs, 'createOtherJobTracker').mockImplementation(
      (store, isOffering) => {
        const { listFor } = createOtherJobTracker(store, isOffering);
        const attemptedAt = '2026-01-01T00:00:00.000Z';
        const asAnother = { id: 'another visit', attemptedAt };
        return { listFor: (draft) => listFor({ ...draft, ...asAnother }) };
      }
    );
    // A kill in mid-Save, each draft resumed in turn, and the visit saved again.
    const cutShort = fc
      .tuple(fc.nat(239), fc.nat(5))
      .map(([kill, job]) =>
        runOf(
          ['recordTogether', kill * 3, 2000],
          ['record', job, 2000],
          ['recordTogether', 1, 2000]
        )
      );
    expect(await violationIn(cutShort)).toMatch(
      /^Invariant 2: a job got one visit twice/
    );
  });

  it('catches trusting an HTML 200', async () => {
    const { run } = AttemptUpload.prototype;
    vi.spyOn(AttemptUpload.prototype, 'run').mockImplementation(function (
      ...args
    ) {
      return run.apply(this, args).catch((error) => {
        if (error.status !== 200 || this.step !== 'attempt') throw error;
        return this.queue.confirm(this.record.id, {
          receipt: null,
          receivedAt: 0,
        });
      });
    });
    expect(await violation()).toMatch(/^Invariant 3: synced, but not/);
  });

  it('catches editing after a lost reply', async () => {
    vi.spyOn(AttemptQueue.prototype, 'lock').mockImplementation(
      async function (id) {
        return this.preview(id, { type: 'postStarted' }) !== null;
      }
    );
    expect(await violation()).toMatch(/^Invariant 2/);
  });

  it('catches overlooking a restore', async () => {
    vi.spyOn(RestoreCheck.prototype, 'findLost').mockResolvedValue([]);
    expect(await violation()).toMatch(
      /^Invariant 6: an attempt is not in front/
    );
  });

  it("catches sending a job's attempts out of order", async () => {
    const { nextDueId } = Uploader.prototype;
    vi.spyOn(Uploader.prototype, 'nextDueId').mockImplementation(function () {
      return (
        nextDueId.call(this) && this.queue.unsent().findLast(this.isDue).id
      );
    });
    expect(await violation()).toMatch(/^Invariant 9/);
  });

  it('catches counting an attempt again after a lost reply', async () => {
    const { isAdded } = JobList.prototype;
    vi.spyOn(JobList.prototype, 'isAdded').mockImplementation(function (it) {
      const isUnsent = it.syncState !== 'synced' && !it.isForReview;
      return isUnsent || isAdded.call(this, it);
    });
    expect(await violation('record', 'breakRequest', 'sync')).toMatch(
      /^Invariant 12/
    );
  });

  it('catches keeping a history that an amendment has made stale', async () => {
    vi.spyOn(HistoryDownloader.prototype, 'catchUp').mockImplementation(
      async function () {
        const { history, caseload } = this.downloads;
        const versions = caseload
          .get()
          .jobs.items.map((it) => [it.id, it.version]);
        if (history.get()) {
          await history.patch({ jobVersions: Object.fromEntries(versions) });
        }
      }
    );
    expect(await violation()).toMatch(/^Invariant 11: the stored history/);
  });

  it.each([
    ['an unfinished edit', 'unsavedEdit', /^Invariant 7: sent/],
    ['an open question', 'isQuestionOpen', /^Invariant 8/],
  ])('catches sending in spite of %s', async (_, hold, expected) => {
    const { preview } = AttemptQueue.prototype;
    vi.spyOn(AttemptQueue.prototype, 'preview').mockImplementation(
      function (id, event) {
        const record = this.storage.records.get(id);
        const { upload } = record ?? {};
        const isIgnored =
          event.type === 'uploadStarted' &&
          upload?.[hold] &&
          nextState({ ...upload, [hold]: JUST_SAVED[hold] }, event);
        return isIgnored
          ? { ...record, upload: { ...upload, status: 'uploading' } }
          : preview.call(this, id, event);
      }
    );
    expect(
      await violation('record', 'edit', 'remove', 'toggleOffline')
    ).toMatch(expected);
  });
});
