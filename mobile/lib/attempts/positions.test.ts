import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';

import { JOB, north, openPosted } from './testing/openForm';

const waitSeconds = (seconds) => vi.advanceTimersByTime(seconds * 1000);
const placesAsked = (form) =>
  form.state.question.visits.map(({ fix }) => fix.lat);
const fixOf = (form) => form.state.draft.fix;

beforeEach(() => {
  vi.useFakeTimers({ toFake: ['Date', 'setTimeout', 'clearTimeout'] });
});
afterEach(() => vi.useRealTimers());

describe('the fix', () => {
  it('is the best reading, and is held once it meets the limit', async () => {
    const form = await openPosted({ maxAccuracyM: 20 });
    form.standAt(30, 60);
    form.standAt(40, 90);
    expect(fixOf(form).accuracyM).toBe(60);
    form.standAt(2, 15);
    form.standAt(45, 3);
    expect(fixOf(form)).toMatchObject({ lat: north(2), accuracyM: 15 });
  });

  it('is not replaced unasked by a reading from another place', async () => {
    const form = await openPosted({ maxAccuracyM: 20 });
    form.standAt(900, 30);
    form.standAt(0, 10);
    expect(fixOf(form).lat).toBe(north(900));
    await form.controller.save();
    await form.chooseVisit(1);
    expect(form.saved).toMatchObject({ lat: north(0), flags: [] });
  });

  it('ignores no accuracy and 0,0, and takes an accuracy of 0', async () => {
    const form = await openPosted();
    for (const accuracyM of [null, NaN, -1]) form.standAt(0, accuracyM);
    form.sendReading({ lat: 0, lon: 0, accuracyM: 5, isMocked: false });
    expect(fixOf(form)).toBeNull();
    form.standAt(0, 0);
    expect(fixOf(form).accuracyM).toBe(0);
  });

  it('is flagged when it is mocked', async () => {
    const form = await openPosted();
    form.standAt(0, 5, true);
    await form.controller.save();
    expect(form.saved.flags).toEqual(['mockLocation']);
  });

  it('stays through a Refresh until there is a new one', async () => {
    const form = await openPosted();
    form.standAt(80);
    form.controller.refreshFix();
    expect(fixOf(form).lat).toBe(north(80));
    form.standAt(0, 40);
    expect(fixOf(form).lat).toBe(north(0));
  });

  it('is not moved from the road by a Refresh that timed out', async () => {
    const form = await openPosted();
    form.standAt(0);
    form.controller.refreshFix();
    waitSeconds(30);
    form.standAt(400);
    expect(fixOf(form).lat).toBe(north(0));
  });
});

describe.each([
  ['accepted', (form) => form.controller.acceptLowAccuracy(), 0],
  [
    'accepted before a photo',
    (form) => (form.controller.acceptLowAccuracy(), form.takePhoto()),
    0,
  ],
  ['left for 30 s', () => waitSeconds(30), 0],
  ['slow to come, and left for 30 s', () => waitSeconds(30), 45],
])('a poor fix at the door, %s', (_, keepFix, delay) => {
  it('is not replaced from the road', async () => {
    const form = await openPosted();
    waitSeconds(delay);
    form.standAt(0, 150);
    await keepFix(form);
    form.standAt(1000, 400);
    form.standAt(2000);
    expect(fixOf(form)).toMatchObject({ lat: north(0), accuracyM: 150 });
    await form.takePhoto();
    await form.controller.save();
    expect(placesAsked(form)).toEqual([north(0), north(2000)]);
  });
});

describe('a form opened in the car', () => {
  it('moves to the door with the first photo, and with no other', async () => {
    const form = await openPosted();
    form.standAt(90);
    form.standAt(3, 12);
    await form.takePhoto();
    form.standAt(60);
    await form.takePhoto();
    expect(fixOf(form).lat).toBe(north(3));
    expect(form.state.draft.photos).toMatchObject([
      { lat: north(3) },
      { lat: north(60) },
    ]);
  });

  it('waits for a reading when the last one is old, and gives the photo none', async () => {
    const form = await openPosted();
    form.standAt(90);
    waitSeconds(90);
    await form.takePhoto();
    form.standAt(3);
    expect(fixOf(form).lat).toBe(north(3));
    expect(form.state.draft.photos).toMatchObject([{ lat: null, lon: null }]);
  });

  it('keeps a good fix over a poor reading of the same place', async () => {
    const form = await openPosted();
    form.standAt(3);
    form.standAt(40, 300);
    await form.takePhoto();
    expect(fixOf(form).accuracyM).toBe(8);
  });

  it('asks which to keep before it asks why it is too far', async () => {
    const form = await openPosted({ maxDistanceM: 100 });
    form.standAt(150);
    form.standAt(0);
    await form.controller.save();
    await form.chooseVisit(1);
    expect(form.saved).toMatchObject({ lat: JOB.lat, flags: [] });
  });
});

describe('a first photo taken after leaving the door', () => {
  it.each([
    ['before', (form) => form.standAt(400)],
    ['after', () => waitSeconds(90)],
  ])(
    'leaves the fix, with a reading %s it, and Save asks',
    async (_, leave) => {
      const form = await openPosted();
      form.standAt(0);
      leave(form);
      await form.takePhoto();
      form.standAt(400);
      await form.controller.save();
      expect(placesAsked(form)).toEqual([north(0), north(400)]);
    }
  );

  it('replaces a fix too inaccurate to show that it was at the door', async () => {
    const form = await openPosted();
    form.standAt(0, 1500);
    waitSeconds(30);
    form.standAt(400);
    await form.takePhoto();
    expect(fixOf(form).lat).toBe(north(400));
  });
});
