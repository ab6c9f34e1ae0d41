import { format, previousSaturday } from 'date-fns';

import {
  button,
  choice,
  expect,
  expectCameraClosed,
  expectFix,
  field,
  leaveAndReturn,
  metresAway,
  openNewAttempt,
  openNewJob,
  receivedAttempt,
  takePhotos,
  test,
} from './support';
import { countTaps } from './support/proofs';

test('acceptance check 3: rule-driven photo minimum', async ({
  page,
  office,
  server,
}) => {
  const rule = { minPhotos: 2, requiredFields: ['description'] };
  const job = await openNewAttempt({ page, office, server }, rule);
  await choice(page, 'Served personally').click();
  await takePhotos(page);
  await expect(page.getByRole('dialog')).toContainText('1 of 2 taken');
  await button(page, 'Done').click();
  await button(page, 'Save').click();

  await expect(page.getByRole('alert')).toHaveText([
    'Take 1 more photo',
    'Required',
  ]);
  await expect(field(page, 'Description')).toHaveAttribute(
    'aria-invalid',
    'true'
  );
  await expect(
    page.getByText('Still needed: 1 photo, Description')
  ).toBeVisible();
  expect(await office.attemptsOf(job)).toEqual([]);

  await takePhotos(page);
  await expectCameraClosed(page);
  await field(page, 'Description').fill('Tall, gray beard');
  await button(page, 'Save').click();
  expect(await receivedAttempt(office, job)).toMatchObject({
    description: 'Tall, gray beard',
    photoIds: [expect.any(String), expect.any(String)],
  });
});

test('acceptance check 9: distance warning', async ({
  page,
  office,
  server,
}) => {
  await page.context().setGeolocation(metresAway(500));
  const job = await openNewAttempt(
    { page, office, server },
    { maxDistanceM: 200 }
  );
  await expectFix(page);
  await choice(page, 'Posted').click();
  await button(page, 'Save').click();
  await expect(page.getByText('500 m from the address')).toBeInViewport();
  await expect(page.getByRole('alert')).toHaveText(/Write a note/);

  await field(page, 'Notes').fill('Ranch gate is locked');
  await button(page, 'Save').click();
  await expect(page.getByRole('dialog')).toContainText(
    'office rule for Harris County sets a limit of 200 m'
  );
  expect(await office.attemptsOf(job)).toEqual([]);
  await button(page, 'Confirm and save').click();

  const attempt = await receivedAttempt(office, job);
  expect(attempt.distanceM).toBeCloseTo(500, 0);
  expect(attempt).toMatchObject({
    notes: 'Ranch gate is locked',
    flags: ['tooFar'],
  });
});

for (const [width, height] of [
  [390, 844],
  [375, 667],
]) {
  test(`a no answer takes six taps at ${width} by ${height}, with no scrolling or typing`, async ({
    page,
    office,
    server,
  }) => {
    await page.setViewportSize({ width, height });
    const job = await openNewJob({ page, office, server });
    const taps = await countTaps(page);
    for (const target of [
      button(page, 'New Attempt'),
      choice(page, 'Non-service'),
      choice(page, 'No answer'),
      button(page, 'Take photo'),
      button(page, 'Shutter'),
      button(page, 'Save'),
    ]) {
      await expect(target).toBeInViewport({ ratio: 1 });
      await target.tap();
    }

    expect(await receivedAttempt(office, job)).toMatchObject({
      nonServiceReason: 'noAnswer',
      flags: [],
    });
    expect(await taps()).toBe(6);
    const [photo] = await office.photosOf(job);
    expect(photo.lat).toBeCloseTo(job.lat, 5);
    expect((await office.download(photo.fullUrl)).length).toBeLessThan(620_000);
  });
}

test('an attempt keeps the case number and documents that its form had', async ({
  page,
  office,
  server,
}) => {
  const job = await openNewAttempt({ page, office, server }, {});
  const { caseNumber, documents, county, clientName } = job;
  await expectFix(page);
  const changed = { ...job, caseNumber: 'CV-9', documents: ['Writ'] };
  await office.call('PUT', `/jobs/${job.id}`, changed);
  await leaveAndReturn(page);
  await expect(button(page, /^This job has new details/)).toBeVisible();
  await choice(page, 'Posted').click();
  await button(page, 'Save').click();
  await button(page, 'Keep the old details').click();

  const { basis } = await receivedAttempt(office, job);
  expect(basis).toMatchObject({ caseNumber, documents, county, clientName });
});

test('a blocked Save scrolls to the first thing missing', async ({
  page,
  office,
  server,
}) => {
  const question = 'Dog? [a.b] "$t(x)"';
  const requiredFields = ['identifiedBy', 'race', 'height', 'hair', question];
  const job = await openNewAttempt(
    { page, office, server },
    { requiredFields }
  );
  await expectFix(page);
  for (const name of [
    'Served personally',
    'Photo ID',
    'Not sure',
    'Over 6′0″',
    'Bald',
  ]) {
    await choice(page, name).click();
  }
  await button(page, 'Refresh').scrollIntoViewIfNeeded();
  await expect(field(page, question)).not.toBeInViewport();
  await button(page, 'Save').click();
  await expect(field(page, question)).toBeInViewport({ ratio: 1 });

  await field(page, question).fill('Two');
  await button(page, 'Save').click();
  expect((await receivedAttempt(office, job)).details).toContainEqual({
    field: question,
    value: 'Two',
  });
});

test.describe('on a phone in another time zone', () => {
  test.use({ timezoneId: 'Pacific/Honolulu' });

  test('the day is the door’s, and a future time is refused', async ({
    page,
    office,
    server,
  }) => {
    const job = await openNewAttempt(
      { page, office, server },
      { noServiceDays: [6] }
    );
    await expectFix(page);
    await choice(page, 'Posted').click();
    const time = page.getByLabel('Date and time', { exact: true });
    await time.fill('2099-01-01T10:00');
    await expect(page.getByText('This time has not come yet')).toBeVisible();

    // Still Friday on the phone.
    const saturday = format(previousSaturday(new Date()), 'yyyy-MM-dd');
    await time.fill(`${saturday}T01:30`);
    await expect(page.getByText('Saturday is a no-service day')).toBeVisible();
    await field(page, 'Notes').fill('The court allowed it');
    await button(page, 'Save').click();
    await button(page, 'Confirm and save').click();
    expect(await receivedAttempt(office, job)).toMatchObject({
      attemptedAt: expect.stringMatching(`^${saturday}T01:30:00.000-0[56]:00$`),
      flags: ['staleFix', 'timeEdited', 'noServiceDay'],
    });
  });
});
