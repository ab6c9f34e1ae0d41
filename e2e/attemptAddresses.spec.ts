import {
  button,
  choice,
  expect,
  expectAccessible,
  expectFix,
  field,
  metresAway,
  openJob,
  receivedAttempt,
  signIn,
  test,
  visibleText,
} from './support';

const AT_WORK = metresAway(4000);
const WORK = {
  ...{
    addressLine: '12 Mill Rd',
    city: 'Katy',
    state: 'TX',
    postcode: '77494',
  },
  ...{ county: 'Fort Bend', addressKind: 'work' },
  ...{ lat: AT_WORK.latitude, lon: AT_WORK.longitude },
} as const;

test('an attempt is filed at the nearest address, under its rules', async ({
  page,
  office,
  server,
}) => {
  const job = await office.addJob(server, {
    otherAddresses: [WORK],
    hazard: 'Dog loose',
    recipientKind: 'business',
  });
  await office.addRule({ requiredFields: ['Gate code?'] });
  await office.addRule({
    county: 'Fort Bend',
    requiredFields: ['Which dock?'],
    maxDistanceM: 200,
  });
  await page.context().setGeolocation(AT_WORK);
  await signIn(page, server);
  await openJob(page, job);
  await expect(
    page.getByText(/Person served · Served as/).first()
  ).toBeVisible();
  await button(page, 'New Attempt').click();
  await expect(visibleText(page, 'Hazard: Dog loose')).toBeInViewport();
  await expect(button(page, 'Address: 12 Mill Rd')).toContainText(
    'Work · nearest to the GPS fix'
  );
  await choice(page, 'Posted').click();
  await field(page, 'Which dock?').fill('4');

  await button(page, 'Address: 12 Mill Rd').click();
  await choice(page, /^1001 Preston St/).click();
  await field(page, 'Gate code?').fill('4412');
  await button(page, /^The GPS fix is at 12 Mill Rd/).click();
  await choice(page, /^12 Mill Rd/).click();
  await expect(field(page, 'Which dock?')).toHaveValue('4');
  await button(page, 'Save').click();

  const attempt = await receivedAttempt(office, job);
  expect(attempt.distanceM).toBeCloseTo(0, 0);
  expect(attempt).toMatchObject({
    basis: { addressId: job.otherAddresses[0].id },
    details: [{ field: 'Which dock?', value: '4' }],
    flags: [],
  });
});

test('a place and a hazard that are typed offline join the job once', async ({
  page,
  context,
  office,
  server,
}) => {
  const job = await office.addJob(server);
  await office.addRule({
    diligence: { visits: 2 },
    mailWithinDays: 3,
    maxDistanceM: 200,
  });
  await context.setGeolocation(AT_WORK);
  await signIn(page, server);
  await openJob(page, job);
  await context.setOffline(true);

  await button(page, 'New Attempt').click();
  await expectFix(page);
  await button(page, 'Somewhere else').click();
  await field(page, 'Street address').fill('77 Elm St');
  await field(page, 'City').fill('Houston');
  await choice(page, 'Work').click();
  await choice(page, 'Non-service').click();
  await choice(page, 'Refused').click();
  await button(page, 'Report a hazard').click();
  await field(page, 'Hazard').fill('Threatened me');
  await expectAccessible(page);
  await button(page, 'Save').click();
  await expect(button(page, /^Non-service.*77 Elm St/)).toBeVisible();

  await button(page, 'New Attempt').click();
  await expect(visibleText(page, 'Hazard: Threatened me')).toBeInViewport();
  await expectFix(page);
  await expect(button(page, 'Address: 77 Elm St')).toBeVisible();
  await choice(page, 'Substitute').click();
  await expect(visibleText(page, 'Too few earlier visits')).toBeInViewport();
  await expect(
    visibleText(page, /^1 of 2 visits.*with a note\.$/)
  ).toBeVisible();
  await expect(
    visibleText(page, 'A copy must be mailed within 3 days')
  ).toBeInViewport();
  await field(page, 'Notes').fill('The client asked for it');
  await button(page, 'Save').click();
  await button(page, 'Confirm and save').click();
  await expect(button(page, 'New Attempt')).toBeVisible();

  await context.setOffline(false);
  await expect.poll(() => office.attemptsOf(job)).toHaveLength(2);
  const { otherAddresses, hazard } = await office.get(`/jobs/${job.id}`);
  expect(hazard).toBe('Threatened me');
  expect(otherAddresses).toMatchObject([
    { addressLine: '77 Elm St', addressKind: 'work' },
  ]);
  const attempts = await office.attemptsOf(job);
  const atElm = { distanceM: null, basis: { addressId: otherAddresses[0].id } };
  expect(attempts).toMatchObject([atElm, atElm]);
  expect(attempts.flatMap(({ flags }) => flags)).toEqual(['diligenceShort']);
});
