import {
  button,
  choice,
  expect,
  expectAccessible,
  field,
  link,
  metresAway,
  openJob,
  openNewAttempt,
  receivedAttempt,
  signIn,
  takePhotos,
  test,
  visibleText,
} from './support';
import { DESK } from './support/desk';
import { row, save, tick } from './support/officeSteps';

const EXCEPTIONS = [
  {
    kind: 'noGps',
    label: 'No GPS fix',
    claim: 'I cannot get a GPS fix here',
    question: /^Where were you/,
    position: null,
    photos: 1,
    stored: {
      lat: null,
      lon: null,
      accuracyM: null,
      fixAt: null,
      distanceM: null,
    },
    place: 'No GPS position',
  },
  {
    kind: 'unsafePhoto',
    label: 'Unsafe to photograph',
    claim: 'It is not safe to take a photo',
    question: 'Why was it not safe?',
    position: metresAway(12),
    photos: 0,
    stored: { photoIds: [] },
    place: '12 m from the address',
  },
  {
    kind: 'noDoorAccess',
    label: 'Could not reach the door',
    claim: 'I cannot reach the door',
    question: /^What stopped you/,
    position: metresAway(200.3),
    photos: 1,
    stored: { notes: '' },
    place: '201 m from the address',
  },
];

for (const { kind, label, place, question, ...exception } of EXCEPTIONS) {
  test(`${kind} is allowed, claimed offline, edited, sent and read`, async ({
    page,
    context,
    office,
    server,
    newDevice,
  }) => {
    const job = await office.addJob(server);
    await office.addRule({ minPhotos: 1, maxDistanceM: 200 });
    await page.setViewportSize({ width: 375, height: 667 });
    await page.clock.install();
    await context.setGeolocation(exception.position);
    await signIn(page, server);

    const desk = await newDevice(DESK);
    const allowed = `Exceptions allowed: ${label}`;
    await signIn(desk, office.coordinator);
    await link(desk, 'Rules').click();
    await link(desk, /^Harris County/).click();
    await tick(desk, label);
    await save(desk);
    await expect(link(desk, /^Harris County/)).toContainText(allowed);

    await button(page, 'Sync').click();
    await openJob(page, job);
    await expect(visibleText(page, allowed)).toHaveCount(1);

    await context.setOffline(true);
    await button(page, 'New Attempt').click();
    await choice(page, 'Non-service').click();
    await choice(page, 'No answer').click();
    if (exception.photos) {
      await takePhotos(page);
      await expect(button(page, 'Photo 1')).toBeVisible();
    }
    await page.clock.fastForward(30_000);
    await expect(page.getByRole('switch')).toHaveAccessibleName(
      exception.claim
    );
    await page.getByRole('switch').click();
    await button(page, 'Save').click();
    await expect(page.getByRole('alert')).toHaveText('Required');
    await expect(field(page, question)).toBeInViewport();
    await expectAccessible(page);
    await field(page, question).fill('First words');
    await save(page);

    const statement = 'Building C, <b>rear</b> entrance';
    await button(page, /^Edit/).click();
    await expect(field(page, question)).toHaveValue('First words');
    await field(page, question).fill(statement);
    await save(page);

    async function expectRecord(device) {
      await expect(visibleText(device, statement).last()).toBeVisible();
      await expect(visibleText(device, place).last()).toBeVisible();
    }
    await button(page, 'Attempt History').click();
    const attemptRow = row(page, `${label}: ${statement}`);
    await expect(attemptRow).toContainText(place);
    await attemptRow.click();
    await expectRecord(page);

    await context.setOffline(false);
    expect(await receivedAttempt(office, job)).toMatchObject({
      ...exception.stored,
      exceptions: [{ kind, statement }],
      flags: [kind],
    });
    await link(desk, 'Incoming').click();
    await expect(
      desk.getByRole('region', { name: 'Chosen attempt' })
    ).toContainText(statement);
    await button(desk, 'Open record').click();
    await expectRecord(desk);
  });
}

test('a claim of noGps outlasts a reload, and takes no fix from the road', async ({
  page,
  context,
  office,
  server,
}) => {
  await page.clock.install();
  await context.setGeolocation(null);
  const job = await openNewAttempt(
    { page, office, server },
    { exceptions: ['noGps'] }
  );
  await choice(page, 'Posted').click();
  await page.clock.fastForward(30_000);
  await page.getByRole('switch').click();
  await field(page, /^Where were you/).fill('Third-floor stairwell');
  await button(page, 'Back').click();
  await expect(visibleText(page, 'Unfinished attempt')).toBeVisible();

  await page.clock.fastForward(120_000);
  await context.setGeolocation(metresAway(1500));
  await page.reload();
  await button(page, /^Continue/).click();
  await openJob(page, job);
  await context.setOffline(true);
  await button(page, 'New Attempt').click();
  await button(page, 'Resume').click();
  await expect(visibleText(page, 'More than one place or time')).toBeVisible();
  await button(page, 'Save').click();
  await button(page, /No GPS position/).click();

  await button(page, 'Edit').click();
  await expect(visibleText(page, 'Saved with no GPS position')).toBeVisible();
  await expect(page.getByRole('switch')).toHaveCount(0);
  await save(page);
  await context.setOffline(false);
  expect(await receivedAttempt(office, job)).toMatchObject({
    lat: null,
    exceptions: [{ kind: 'noGps', statement: 'Third-floor stairwell' }],
    flags: ['noGps'],
  });
});

test('with no rule that allows one, no exception is offered', async ({
  page,
  context,
  office,
  server,
}) => {
  await page.clock.install();
  await context.setGeolocation(null);
  const job = await openNewAttempt({ page, office, server });
  await choice(page, 'Posted').click();
  await page.clock.fastForward(30_000);
  await expect(page.getByText('No GPS fix yet')).toBeVisible();
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toHaveText([
    'Wait for a GPS fix',
    'Take 1 more photo',
  ]);
  await expect(page.getByRole('switch')).toHaveCount(0);
  expect(await office.attemptsOf(job)).toEqual([]);
});
