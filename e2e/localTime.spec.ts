import { TZDate } from '@date-fns/tz';
import { addDays, addMinutes, format, nextSaturday } from 'date-fns';

import {
  AT_THE_DOOR,
  button,
  choice,
  expect,
  expectCameraClosed,
  expectFix,
  field,
  jobCard,
  leaveAndReturn,
  openJob,
  openNewAttempt,
  openNewJob,
  receivedAttempt,
  signIn,
  takePhotos,
  test,
  visibleText,
} from './support';
import { addAttempt, dialog, goTo, row } from './support/officeSteps';

// Next January is ahead of the backend's clock, and within a job's offsets.
const SATURDAY_NIGHT = nextSaturday(
  new TZDate(new Date().getUTCFullYear() + 1, 0, 10, 23, 55, 'America/Chicago')
);
const AFTER_MIDNIGHT = addMinutes(SATURDAY_NIGHT, 9);
const SUNDAY = format(AFTER_MIDNIGHT, 'yyyy-MM-dd');
const CENTRAL = /M C[SD]T$/;
const NO_SUNDAY_SERVICE = { noServiceDays: [0], minPhotos: 1 };

const onSunday = (time) =>
  `${format(AFTER_MIDNIGHT, 'EEE, MMM d, yyyy')} at ${time}`;

const setClock = (page, moment) => page.clock.setSystemTime(Number(moment));

/** Every time of day on the screen, with what follows it. */
const timesShown = async (scope) =>
  (await visibleText(scope, /\d:\d\d [AP]M/).allInnerTexts()).map(
    (text) => /\d+:\d\d [AP]M.*/.exec(text)[0]
  );
const expectTimes = (scope, count, pattern) =>
  expect
    .poll(() => timesShown(scope))
    .toEqual(Array(count).fill(expect.stringMatching(pattern)));

async function saveDespiteSunday(page) {
  await expectCameraClosed(page);
  await expect(page.getByText('Sunday is a no-service day')).toBeVisible();
  await field(page, 'Notes').fill('The court allowed it');
  await button(page, 'Save').click();
  await button(page, 'Confirm and save').click();
}

// A real phone dates its readings by its own clock. Playwright's clock does not.
test.beforeEach(({ context }) =>
  context.addInitScript(() => {
    Object.defineProperty(GeolocationPosition.prototype, 'timestamp', {
      get: () => Date.now(),
    });
  })
);

test('a form opened on Saturday takes the Sunday of its photo', async ({
  page,
  context,
  office,
  server,
}) => {
  const job = await openNewJob({ page, office, server }, NO_SUNDAY_SERVICE);
  await setClock(page, SATURDAY_NIGHT);
  await button(page, 'New Attempt').click();
  await choice(page, 'Posted').click();
  await expectFix(page);
  await expect(page.getByText('Sunday is a no-service day')).toBeHidden();

  await setClock(page, AFTER_MIDNIGHT);
  await context.setGeolocation(AT_THE_DOOR);
  await takePhotos(page);
  await saveDespiteSunday(page);
  expect(await receivedAttempt(office, job)).toMatchObject({
    attemptedAt: expect.stringMatching(`^${SUNDAY}T00:04:.*-06:00$`),
    flags: ['noServiceDay', 'clockSkew'],
  });
});

test('a clock 400 days back is warned of and flagged, though right by upload', async ({
  page,
  context,
  office,
  server,
}) => {
  const job = await openNewJob({ page, office, server }, { minPhotos: 1 });
  await context.setOffline(true);
  await setClock(page, addDays(Date.now(), -400));
  await button(page, 'New Attempt').click();
  await expect(page.getByText('This phone’s clock is behind')).toBeVisible();
  await choice(page, 'Posted').click();
  await expectFix(page);
  await takePhotos(page);
  await button(page, 'Save').click();
  await expect(button(page, 'New Attempt')).toBeVisible();

  await setClock(page, Date.now());
  await context.setOffline(false);
  expect((await receivedAttempt(office, job)).flags).toEqual(['clockSkew']);
});

test.describe('on a phone in another zone than the door', () => {
  test.use({ timezoneId: 'America/Denver' });

  test('the door’s Sunday is not stored as the phone’s Saturday', async ({
    page,
    office,
    server,
  }) => {
    const job = await office.addJob(server, { dueDate: SUNDAY });
    await office.addRule(NO_SUNDAY_SERVICE);
    await signIn(page, server);
    await setClock(page, AFTER_MIDNIGHT);
    await leaveAndReturn(page);
    await expect(jobCard(page, job)).toContainText('Due today');
    await openJob(page, job);
    await expect(page.getByText('Today is a no-service day')).toBeVisible();
    await setClock(page, AFTER_MIDNIGHT);
    await button(page, 'New Attempt').click();
    await expect(page.getByText('is in another time zone')).toBeVisible();
    await expect(page.getByText(onSunday('12:04 AM CST'))).toBeVisible();
    await choice(page, 'Posted').click();
    await expectFix(page);
    await takePhotos(page);
    await saveDespiteSunday(page);
    expect(await receivedAttempt(office, job)).toMatchObject({
      attemptedAt: expect.stringMatching(`^${SUNDAY}T00:0.*-06:00$`),
      flags: ['noServiceDay', 'clockSkew'],
      basis: { timeZone: 'America/Chicago' },
    });
  });

  test('a record keeps one zone, and its photos’ order, once it syncs', async ({
    page,
    context,
    office,
    server,
  }) => {
    const job = await openNewAttempt(
      { page, office, server },
      { minPhotos: 2 }
    );
    await context.setOffline(true);
    await choice(page, 'Posted').click();
    await expectFix(page);
    await takePhotos(page);
    await expect(page.getByText(/1 of 2/).last()).toBeVisible();
    await setClock(page, addMinutes(Date.now(), 2));
    await context.setGeolocation(AT_THE_DOOR);
    await button(page, 'Shutter').click();
    await button(page, 'Photo 2').click();
    await expectTimes(dialog(page), 1, CENTRAL);
    await button(dialog(page), 'Close').click();
    await button(page, 'Save').click();

    await row(page, /M C[SD]T/).click();
    // The attempt, its two photos, its start and its fix.
    await expectTimes(page, 5, CENTRAL);
    const unsent = await timesShown(page);
    expect(unsent[1]).not.toBe(unsent[2]);

    // The record keeps its own zone, whatever becomes of the job's.
    const timeZone = 'Pacific/Honolulu';
    await office.call('PUT', `/jobs/${job.id}`, { ...job, timeZone });
    await context.setOffline(false);
    await expectTimes(page, 6, CENTRAL);
    expect((await timesShown(page)).slice(0, 5)).toEqual(unsent);

    await button(page, 'Back').click();
    await button(page, 'Photo History').click();
    await expectTimes(page, 3, CENTRAL);
    await button(page, 'Back').click();
    await button(page, 'Attempt History').click();
    await expect(row(page, '2 photos')).toContainText(unsent[0]);
  });

  test('an attempt sent with no snapshot shows every time in its address’s zone', async ({
    page,
    office,
  }) => {
    await addAttempt(office, await office.addJob(office.coordinator), {
      attemptedAt: '2026-01-10T23:55:00.000-06:00',
      createdAt: '2026-01-11T05:50:00.000Z',
      fixAt: '2026-01-11T00:51:00.000-05:00',
    });
    await goTo(page, office, 'Incoming');
    await row(page, 'Sat, Jan 10, 2026 at 11:55 PM CST').click();
    await expectTimes(page, 4, /M CST$/);
    await expect(page.getByText('Jan 10, 2026 at 11:50 PM')).toBeVisible();
    await expect(page.getByText('Jan 10, 2026 at 11:51 PM')).toBeVisible();
  });
});
