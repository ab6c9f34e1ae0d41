import fc from 'fast-check';
import { afterEach, describe, expect, it, vi } from 'vitest';

import { anyEvents } from '@/testing/simulation/events';
import { simulate } from '@/testing/simulation/scenario';
import {
  realOffice,
  simulatedOffice,
} from '@/testing/simulation/simulatedOffices';

import { startTestBackend } from '../../backend/testing';
import { AttemptQueue } from './outbox/attemptQueue';
import { AttemptUpload } from './outbox/attemptUpload';
import { photoIdsOf } from './outbox/records';
import { nextState } from './outbox/transitions';
import { JUST_SAVED } from './outbox/uploadState';

const RUNS = Number(process.env.SIMULATION_RUNS ?? 500);
const SEED = Number(process.env.SIMULATION_SEED ?? 1);
const NO_TIME_LIMIT = { timeout: 0 };

const onFake = fc.asyncProperty(anyEvents, async (events) => {
  await simulate(simulatedOffice(), events);
});

const settings = (numRuns) => ({ numRuns, seed: SEED, unbiased: true });

it(`keeps the invariants through ${RUNS} runs`, NO_TIME_LIMIT, () =>
  fc.assert(onFake, settings(RUNS))
);

it('keeps them against the real backend', NO_TIME_LIMIT, async () => {
  const backend = await startTestBackend();
  let storedCount = 0;
  const onReal = fc.asyncProperty(anyEvents, async (events) => {
    const office = await realOffice(backend);
    for (const { job, ...attempt } of await simulate(office, events)) {
      const attempts = await office.api.listJobAttempts(attempt.jobId);
      const photos = await office.api.listJobPhotos(attempt.jobId);
      expect(attempts.filter(({ id }) => id === attempt.id)).toEqual([attempt]);
      expect(photos.map(({ sha256 }) => sha256)).toEqual(
        expect.arrayContaining(
          attempt.photoIds.map((id) => office.hashOf(`camera:${id}`))
        )
      );
      storedCount += 1;
    }
  });
  await fc.assert(onReal, settings(20)).finally(backend.close);
  expect(storedCount).toBeGreaterThan(10);
});

describe('with a fault planted in the outbox', () => {
  afterEach(() => vi.restoreAllMocks());

  async function violation() {
    const limits = { ...settings(3000), endOnFailure: true };
    return (await fc.check(onFake, limits)).errorInstance?.message;
  }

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
    expect(await violation()).toMatch(expected);
  });
});
