// One Save for every job at a door, through the form's own code.
import { basisOf, stampWithOffset, visitIdOf } from '@psf/core';

import { createOtherJobTracker, pickedJobs } from '@/lib/attempts/otherJobs';
import { saveVisit } from '@/lib/attempts/saveVisit';
import { aDraft, aPhoto } from '@/testing/fixtures';
import { testId } from '@/testing/memoryDevice';

import { MINUTE, pickFrom } from './events';

const LAST_VISIT_AT = Date.UTC(2027, 0, 3);

/** The outbox, noting what the user is told of each attempt that passes through. */
const observed = (outbox, invariants, owner) => ({
  ...outbox,
  copyPhoto(fromId, toId) {
    invariants.photoCopies.set(toId, invariants.contentOfPhoto(fromId));
    return outbox.copyPhoto(fromId, toId);
  },
  keepDraft(form) {
    const visit = `${visitIdOf(form)} ${form.jobId}`;
    const told = { owner, versions: [], fate: 'unsaved', hazard: null, visit };
    if (!invariants.told.has(form.id)) invariants.told.set(form.id, told);
    return outbox.keepDraft(form);
  },
  async save(form, body) {
    const told = invariants.told.get(form.id);
    told.versions.push(body);
    await outbox.save(form, body);
    Object.assign(told, { versions: [body], fate: 'saved' });
  },
});

async function startVisit(outbox, jobs, pick, minutesAgo) {
  const { drafts } = outbox.snapshot();
  const job = pickFrom(
    jobs.filter(({ id }) => drafts.every(({ jobId }) => jobId !== id)),
    pick
  );
  if (!job) return null;
  const form = aDraft(job, {
    basis: basisOf(job, []),
    outcome: pick % 7 === 0 ? 'posted' : 'nonservice',
    attemptedAt: stampWithOffset(LAST_VISIT_AT - minutesAgo * MINUTE),
    answers: [{ field: 'notes', value: testId() }],
    photos: [await aPhoto(outbox)],
    otherJobIds: jobs.map(({ id }) => id),
  });
  await outbox.keepDraft(form).catch(async (error) => {
    await outbox.dropPhoto(form.photos[0].id);
    throw error;
  });
  return form;
}

/** Resumes a visit whose Save was cut short, or else starts one. */
export async function saveForEveryJob(pick, { user, userStore }, invariants) {
  const outbox = observed(userStore.outbox, invariants, user.id);
  const jobs = userStore.jobs.view.get();
  const draft =
    outbox.snapshot().drafts.find((it) => it.otherJobIds) ??
    (await startVisit(outbox, jobs, pick, invariants.told.size * 20));
  if (!draft) return;
  const otherJobs = createOtherJobTracker(userStore, () => true).listFor(draft);
  const picked = pickedJobs({ draft, otherJobs });
  const savedCount = () =>
    [...invariants.told.values()].filter(
      ({ visit, fate }) => visit?.startsWith(draft.id) && fate === 'saved'
    ).length;
  const before = savedCount();
  const count = await saveVisit(draft, picked, { outbox, randomId: testId });
  invariants.require(1, savedCount() === before + count, 'miscounted a Save');
}
