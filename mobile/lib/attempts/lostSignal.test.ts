import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';

import { north, openPosted } from './testing/openForm';

const waitSeconds = (seconds) => vi.advanceTimersByTime(seconds * 1000);
const placesOffered = (form) =>
  form.state.question?.visits.map(({ fix }) => fix?.lat ?? null);

async function placesAskedBy(form) {
  await form.controller.save();
  return placesOffered(form);
}

beforeEach(() => {
  vi.useFakeTimers({ toFake: ['Date', 'setTimeout', 'clearTimeout'] });
});
afterEach(() => vi.useRealTimers());

describe('photos with no fix', () => {
  let form;
  beforeEach(async () => {
    form = await openPosted({ exceptions: ['noGps'] });
    await form.takePhoto();
  });

  it('take a first fix that follows within a minute', async () => {
    waitSeconds(45);
    form.standAt(0);
    await form.controller.save();
    expect(form.saved).toMatchObject({
      lat: north(0),
      attemptedAt: form.state.draft.photos[0].takenAt,
      flags: [],
    });
  });

  it('are asked about when the first fix comes later', async () => {
    waitSeconds(120);
    form.standAt(900);
    await form.controller.save();
    await form.chooseVisit(1);
    expect(form.saved.flags).toEqual(['photoElsewhere']);
  });

  it('do not take the place where the draft is resumed', async () => {
    const resumed = await form.relaunchAndResume();
    resumed.standAt(4000);
    waitSeconds(30);
    await resumed.controller.save();
    await resumed.chooseVisit(0);
    expect(resumed.state.problems).toMatchObject([{ part: 'fix' }]);

    await resumed.claim('noGps', ' Third-floor stairwell ');
    await resumed.controller.save();
    expect(resumed.saved).toMatchObject({
      ...{ lat: null, lon: null, accuracyM: null, fixAt: null },
      attemptedAt: form.state.draft.photos[0].takenAt,
      exceptions: [{ kind: 'noGps', statement: 'Third-floor stairwell' }],
      flags: ['noGps'],
    });
  });
});

describe('a form opened 2 km from a building with no signal', () => {
  let form;
  beforeEach(async () => {
    form = await openPosted({ exceptions: ['noGps'] });
    form.standAt(2000);
    waitSeconds(180);
  });

  it.each([0, 1])('offers the entrance, with %i photos', async (count) => {
    form.standAt(0);
    waitSeconds(90);
    if (count > 0) await form.takePhoto();
    expect(await placesAskedBy(form)).toEqual([north(2000), north(0)]);
    await form.chooseVisit(1);
    expect(form.saved).toMatchObject({ lat: north(0), flags: [] });
  });

  it('does not vouch for a photo taken after it is resumed', async () => {
    const resumed = await form.relaunchAndResume();
    await resumed.takePhoto();
    expect(await placesAskedBy(resumed)).toEqual([north(2000), null]);
    await resumed.chooseVisit(1);
    await resumed.claim('noGps', 'Basement');
    await resumed.controller.save();
    expect(resumed.saved).toMatchObject({ lat: null, flags: ['noGps'] });
  });

  it('asks when a clock change leaves the last reading undated', async () => {
    const now = Date.now();
    vi.setSystemTime(0);
    form.standAt(0);
    vi.setSystemTime(now);
    expect(await placesAskedBy(form)).toEqual([north(2000), null]);
  });

  it('flags a photo that an edit adds with no position', async () => {
    await form.controller.save();
    const edit = await form.edit();
    await edit.takePhoto();
    await edit.controller.save();
    expect(edit.saved.flags).toEqual(['photoElsewhere']);
  });

  it('shows a reading that comes while the question is open', async () => {
    form.standAt(500);
    waitSeconds(40);
    await form.takePhoto();
    await form.controller.save();
    form.standAt(0);
    expect(placesOffered(form)).toEqual([north(2000), north(0)]);
  });
});

describe('a form filled in with no fix and no photo', () => {
  let form;
  beforeEach(async () => {
    form = await openPosted({ exceptions: ['noGps'] });
    waitSeconds(300);
  });

  it.each([
    ['on the road', () => form],
    ['where it is resumed', () => form.relaunchAndResume()],
  ])('can go without a first fix got %s', async (_, reach) => {
    const { attemptedAt } = form.state.draft;
    const later = await reach();
    later.standAt(4000);
    waitSeconds(30);
    expect(await placesAskedBy(later)).toEqual([null, north(4000)]);
    await later.chooseVisit(0);
    await later.claim('noGps', 'Stairwell');
    await later.controller.save();
    expect(later.saved).toMatchObject({ lat: null, attemptedAt });
  });

  it('asks nothing when the server waits for the fix and takes a photo', async () => {
    form.standAt(0);
    await form.takePhoto();
    await form.controller.save();
    expect(form.saved).toMatchObject({ lat: north(0), flags: [] });
  });
});

describe('once the door has been chosen from down the road', () => {
  it.each([
    ['Retry', (form) => form.controller.refreshFix()],
    ['a photo', (form) => form.takePhoto()],
  ])('%s there brings the question back', async (_, takePosition) => {
    const form = await openPosted();
    form.standAt(0, 150);
    form.controller.refreshFix();
    form.standAt(900);
    waitSeconds(30);
    await form.controller.save();
    await form.chooseVisit(0);
    expect(form.state.question.kind).toBe('lowAccuracy');

    form.controller.dismissQuestion();
    await takePosition(form);
    form.standAt(900);
    expect(await placesAskedBy(form)).toEqual([north(0), north(900)]);
  });
});

describe('after nine minutes at the door', () => {
  async function takePhotosAfter(form, ...minutes) {
    for (const pause of minutes) {
      waitSeconds(pause * 60);
      form.standAt(0);
      await form.takePhoto();
    }
    await form.controller.save();
  }

  it('two photos that straddle the tenth make no question', async () => {
    const form = await openPosted();
    form.standAt(0);
    await takePhotosAfter(form, 9, 2);
    expect(form.saved.flags).toEqual([]);
  });

  it("an edit's photos are still compared with the saved time", async () => {
    const form = await openPosted();
    form.standAt(0);
    await form.controller.save();
    await takePhotosAfter(await form.edit(), 9, 9);
    expect(form.saved.flags).toEqual(['photoElsewhere']);
  });
});
