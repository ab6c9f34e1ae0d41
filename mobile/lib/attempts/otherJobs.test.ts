import { afterEach, beforeEach, expect, it, vi } from 'vitest';

import { OTHER_SERVER, aDraft, aJob } from '@/testing/fixtures';
import { settle } from '@/testing/testPhone';

import '@/translation';

import { extraNeedsText, namesText, saveLabel } from './otherJobWording';
import {
  ANA,
  JOSE,
  bodiesOn,
  chooseReason,
  jobsWithDrafts,
  openAtDoor,
  openDoor,
} from './testing/openDoor';
import { JOB, workAt } from './testing/openForm';

beforeEach(() => {
  vi.useFakeTimers({ toFake: ['Date'], now: Date.UTC(2027, 0, 4, 16) });
});
afterEach(() => vi.useRealTimers());

const offered = (form) => form.state.otherJobs.map(({ job }) => job.id);

it('offers the open jobs at this door, and no other', async () => {
  const { addressLine, city, state, postcode } = JOB;
  const door = workAt(0, { addressLine, city, state, postcode });
  const atWork = aJob({ addressLine: '5 Oak St', otherAddresses: [door] });
  const form = await openDoor({
    jobs: [
      JOSE,
      atWork,
      aJob({ addressLine: '901 Bagby St Apt 2' }),
      aJob({ addressLine: '903 Bagby St' }),
      aJob({ status: 'served' }),
      aJob({ isRuledOut: true, otherAddresses: [workAt(4000)] }),
    ],
  });
  expect(offered(form).toSorted()).toEqual([JOSE.id, atWork.id].toSorted());

  await chooseReason(form);
  await form.controller.save();
  expect(form.state.savedCount).toBe(3);
  expect(bodiesOn(form.phone, atWork)[0].basis).toMatchObject({
    addressId: door.id,
    county: 'Fort Bend County',
  });
});

it('offers those of the address that the form is at', async () => {
  const form = await openDoor();
  await form.chooseAddress();
  await form.typeAddress({ addressLine: '7 Elm St', city: 'Houston' });
  expect(offered(form)).toEqual([]);
  expect(saveLabel(form.state)).toBe('Save');
});

async function changeAtTheOffice({ phone }, job, change) {
  phone.backend.data.putJob({ ...job, ...change, version: 2 });
  await phone.setOffline(false);
  await phone.session.synchronizer.run();
  await phone.setOffline();
  await settle();
}

it('stops offering a job that is cancelled before it is picked', async () => {
  const form = await openDoor();
  await form.setValue('otherJobIds', [JOSE.id]);
  await changeAtTheOffice(form, ANA, { status: 'cancelled' });
  expect(offered(form)).toEqual([JOSE.id]);
  expect(saveLabel(form.state)).toBe('Save for 2 jobs');
});

it.each([
  { status: 'cancelled' },
  { assignedUserId: OTHER_SERVER.id },
  { addressLine: '5 Oak St' },
  { documents: ['Writ'] },
])(
  'leaves a picked job for its own form to settle after %o',
  async (change) => {
    const form = await openDoor();
    await chooseReason(form);
    await changeAtTheOffice(form, ANA, change);
    expect(saveLabel(form.state)).toBe('Save, then the next job');
    await form.controller.save();
    const { addressLine, documents } = ANA;
    expect(form.state.savedCount).toBe(2);
    expect(form.phone.userStore.jobs.find(ANA.id)).toBeDefined();
    expect(form.phone.outbox.snapshot().drafts).toMatchObject([
      { jobId: ANA.id, outcome: null, basis: { addressLine, documents } },
    ]);
  }
);

it('leaves alone a job that is served or has a draft on this phone', async () => {
  const form = await openDoor();
  const { phone } = form;
  const own = aDraft(JOSE, { outcome: 'posted' });
  await phone.outbox.keepDraft(own);
  await phone.saveAttempt(ANA, { outcome: 'personal' });
  expect(form.state.otherJobs).toMatchObject([{ job: JOSE, hasDraft: true }]);

  await chooseReason(form);
  await form.controller.save();
  expect(form.state.savedCount).toBe(1);
  expect(phone.outbox.snapshot().drafts).toEqual([own]);
});

it('asks before it gives a job a second attempt within minutes', async () => {
  const first = await openDoor();
  await first.setValue('otherJobIds', []);
  await chooseReason(first);
  await first.controller.save();

  vi.setSystemTime(Date.now() + 120_000);
  const form = openAtDoor(first.phone, JOSE);
  await form.takePhoto();
  await chooseReason(form);
  await form.setValue('otherJobIds', [JOB.id, ANA.id]);
  await form.controller.save();
  expect(bodiesOn(form.phone, JOB)).toHaveLength(1);
  expect(bodiesOn(form.phone, ANA)).toHaveLength(1);
  expect(jobsWithDrafts(form.phone)).toEqual([JOB.id]);
});

it('offers nothing in an edit', async () => {
  const form = await openDoor();
  await form.setValue('otherJobIds', []);
  await chooseReason(form);
  await form.controller.save();
  expect(offered(await form.edit())).toEqual([]);
});

it('says at the door what the other jobs will ask for', async () => {
  const forJose = { clientId: JOSE.clientId };
  const form = await openDoor({
    rules: [
      { ...forJose, minPhotos: 2, requiredFields: ['vehicles'] },
      { ...forJose, appliesTo: 'substitute', diligence: { visits: 2 } },
    ],
  });
  await chooseReason(form);
  expect(extraNeedsText(form.state)).toBe(
    'Jose Alvarez: 2 photos, Vehicles seen'
  );
  expect(saveLabel(form.state)).toBe('Save, then the next job');

  await form.takePhoto();
  await form.setValue('outcome', 'personal');
  expect(extraNeedsText(form.state)).toBe(
    'Jose Alvarez: Vehicles seen, Too few earlier visits'
  );
  expect(saveLabel(form.state)).toBe('Save, then the next job');
});

it('names as many jobs as fit in the offer', () => {
  const textOf = (...names) =>
    namesText(names.map((recipientName) => ({ job: { recipientName } })));
  expect(textOf('Al', 'Bo', 'Cy', 'Di')).toBe('Al · Bo · Cy and 1 more');
  const long = 'Gulf Coast Amalgamated Pipeline Holdings';
  expect(textOf(long, `${long} II`, 'Al')).toBe(`${long} and 2 more`);
});
