import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';

import { CENTRAL } from '../../../core/testing/zones';
import { north, openPosted } from './testing/openForm';
import { recommendedVisit } from './visitWording';

const MINUTE = 60_000;
const DAY = 24 * 60 * MINUTE;
const MONDAY = '2027-01-04T10:00:00.000-06:00';
const IN_HOUSTON = { zoneOffsets: CENTRAL };
const wait = (ms) => vi.advanceTimersByTime(ms);

beforeEach(() => {
  vi.stubEnv('TZ', 'America/Los_Angeles');
  vi.useFakeTimers({
    now: Date.parse(MONDAY),
    toFake: ['Date', 'setTimeout', 'clearTimeout'],
  });
});
afterEach(() => vi.useRealTimers().unstubAllEnvs());

async function visitsAskedBy(form) {
  await form.controller.save();
  expect(form.saved).toBeUndefined();
  return form.state.question.visits;
}

describe('a first photo 1.5 km from the fix', () => {
  async function driveOff(pinSource) {
    const form = await openPosted({}, { pinSource, ...IN_HOUSTON });
    form.standAt(0);
    wait(3 * MINUTE);
    form.standAt(1500);
    await form.takePhoto();
    return form;
  }

  it.each([
    ['zip', -1],
    ['range', -1],
    ['point', 0],
  ])('asks, and with a %s pin recommends choice %i', async (source, index) => {
    const form = await driveOff(source);
    expect(form.state.draft.fix.lat).toBe(north(0));
    const visits = await visitsAskedBy(form);
    expect(visits.map(({ fix }) => fix.lat)).toEqual([north(0), north(1500)]);
    const recommended = recommendedVisit(visits, form.controller.addressAt);
    expect(visits.indexOf(recommended)).toBe(index);
  });

  it.each([
    [0, north(0), MONDAY, ['photoElsewhere']],
    [1, north(1500), '2027-01-04T10:03:00.000-06:00', []],
  ])('takes choice %i whole', async (index, lat, attemptedAt, flags) => {
    const form = await driveOff('zip');
    await form.controller.save();
    await form.chooseVisit(index);
    expect(form.saved).toMatchObject({ lat, attemptedAt, flags });
  });

  it('lets the choice be changed, and asks again only about a new place', async () => {
    const form = await driveOff('zip');
    for (const index of [1, 0]) {
      form.controller.askWhichVisit();
      await form.chooseVisit(index);
    }
    expect([form.saved, form.state.draft.fix.lat]).toEqual([
      undefined,
      north(0),
    ]);
    form.standAt(3000);
    await form.takePhoto();
    expect(await visitsAskedBy(form)).toHaveLength(3);
  });
});

describe('after a photo at the door', () => {
  let form;
  beforeEach(async () => {
    form = await openPosted({}, IN_HOUSTON);
    form.standAt(0);
    await form.takePhoto();
  });

  it('Save asks nothing from across town, hours later', async () => {
    wait(300 * MINUTE);
    form.standAt(9000);
    await form.controller.save();
    expect(form.saved).toMatchObject({
      lat: north(0),
      attemptedAt: MONDAY,
      flags: [],
    });
  });

  it('a second photo 500 m away is asked about, and flagged', async () => {
    form.standAt(500);
    await form.takePhoto();
    await form.controller.save();
    await form.chooseVisit(0);
    expect(form.saved.flags).toEqual(['photoElsewhere']);
  });

  it('removing that second photo removes the question', async () => {
    form.standAt(500);
    await form.takePhoto();
    await form.controller.removePhoto(form.state.draft.photos[1].id);
    await form.controller.save();
    expect(form.saved).toMatchObject({ lat: north(0), flags: [] });
  });

  it('photos that walk away in short steps do not pass for one place', async () => {
    for (const metres of [80, 160, 240]) {
      form.standAt(metres);
      await form.takePhoto();
    }
    expect(await visitsAskedBy(form)).toHaveLength(2);
  });

  it('a Refresh into a poor reading keeps the good fix', async () => {
    form.controller.refreshFix();
    form.standAt(200, 400);
    await form.controller.save();
    expect(form.saved).toMatchObject({ accuracyM: 8, flags: [] });
  });

  it('a Refresh into a poor reading far away offers the good fix', async () => {
    form.controller.refreshFix();
    form.standAt(2000, 400);
    await form.controller.save();
    await form.chooseVisit(0);
    expect(form.saved).toMatchObject({ accuracyM: 8, flags: [] });
  });

  it.each([
    [0, MONDAY],
    [1, '2027-01-06T10:00:00.000-06:00'],
  ])("Wednesday's photos make one question (%i)", async (index, at) => {
    wait(2 * DAY);
    const resumed = await form.relaunchAndResume();
    resumed.standAt(2);
    await resumed.takePhoto();
    await resumed.controller.save();
    await resumed.chooseVisit(index);
    expect(resumed.saved).toMatchObject({
      attemptedAt: at,
      fixAt: at,
      flags: ['photoElsewhere'],
    });
  });

  it.each([
    ['2027-01-04T10:00', []],
    ['2027-01-04T09:55', ['timeEdited']],
    ['2027-01-04T09:45', ['staleFix', 'timeEdited']],
  ])('a time typed as %s is flagged %j', async (typed, flags) => {
    form.controller.setLocalTime('2020-01-01T10:00');
    form.controller.setLocalTime(typed);
    await form.controller.save();
    const attemptedAt = `${typed}:00.000-06:00`;
    expect(form.saved).toMatchObject({ attemptedAt, flags });
  });
});

describe('the time', () => {
  it("is the first photo's at the door, on a phone two zones behind", async () => {
    vi.setSystemTime('2027-01-09T23:55:00-06:00');
    const form = await openPosted({ noServiceDays: [0] }, IN_HOUSTON);
    form.standAt(0);
    expect(form.state.warnings).toEqual([]);
    wait(9 * MINUTE);
    form.standAt(0);
    await form.takePhoto();
    await form.answer('notes', 'Posted just after midnight');
    await form.controller.save();
    expect(form.state.question.kind).toBe('warnings');
    await form.controller.save({ isConfirmed: true });
    expect(form.saved).toMatchObject({
      attemptedAt: '2027-01-10T00:04:00.000-06:00',
      flags: ['noServiceDay'],
    });
  });

  it('is flagged when a slow clock stamped the last reading', async () => {
    const form = await openPosted({}, IN_HOUSTON);
    await form.phone.userStore.lastContact.set(Date.now());
    form.standAt(500);
    vi.setSystemTime(Date.now() - 8 * MINUTE);
    form.standAt(0);
    wait(6 * MINUTE);
    await form.controller.save();
    await form.chooseVisit(0);
    expect(form.saved).toMatchObject({ lat: north(0), flags: ['clockSkew'] });
  });

  describe('on a clock 400 days behind the last contact', () => {
    let form;
    beforeEach(async () => {
      vi.setSystemTime(Date.now() - 400 * DAY);
      form = await openPosted({}, IN_HOUSTON);
      form.phone.userStore.recordContact(Date.parse(MONDAY));
      form.standAt(0);
      await form.takePhoto();
    });

    it('warns, and is flagged even if the clock is right by Save', async () => {
      expect(form.state.isClockBehind).toBe(true);
      vi.setSystemTime(MONDAY);
      const resumed = await form.relaunchAndResume();
      await resumed.controller.save();
      expect(resumed.saved.flags).toEqual(['clockSkew']);
    });

    it('may be corrected by hand', async () => {
      form.controller.setLocalTime('2027-01-04T11:00');
      await form.controller.save();
      expect(form.saved.attemptedAt).toBe('2027-01-04T11:00:00.000-06:00');
    });
  });
});
