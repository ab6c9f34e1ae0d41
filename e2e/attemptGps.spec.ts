import {
  button,
  choice,
  expect,
  expectAccessible,
  expectFix,
  field,
  metresAway,
  openNewAttempt,
  receivedAttempt,
  takePhotos,
  test,
  visitChoices,
} from './support';

test('acceptance check 10: location denied', async ({
  page,
  office,
  server,
}) => {
  await page.context().clearPermissions();
  await page.context().grantPermissions([]);
  await openNewAttempt({ page, office, server });
  await expect(page.getByText('Location permission is needed')).toBeVisible();
  await expect(button(page, 'Save')).toBeDisabled();
  await expectAccessible(page);

  await page.context().grantPermissions(['geolocation', 'camera']);
  await expectFix(page);
  await expect(button(page, 'Save')).toBeEnabled();
});

test('permission withdrawn with the form open loses nothing', async ({
  page,
  office,
  server,
}) => {
  await openNewAttempt({ page, office, server });
  await field(page, 'Notes').fill('Blinds moved');
  await page.context().clearPermissions();
  await expect(button(page, 'Save')).toBeDisabled();

  await page.context().grantPermissions(['geolocation', 'camera']);
  await expect(field(page, 'Notes')).toHaveValue('Blinds moved');
});

test('a denied camera is explained and disables Save', async ({
  page,
  office,
  server,
}) => {
  await page.context().clearPermissions();
  await page.context().grantPermissions(['geolocation']);
  await openNewAttempt({ page, office, server });
  await button(page, 'Take photo').click();
  await expect(page.getByText('Camera permission is needed')).toBeVisible();
  await expect(button(page, 'Save')).toBeDisabled();
});

test('a form opened in the car records the door', async ({
  page,
  office,
  server,
}) => {
  await page.context().setGeolocation(metresAway(150));
  const job = await openNewAttempt({ page, office, server });
  await expectFix(page);
  await choice(page, 'Posted').click();
  await page.context().setGeolocation(metresAway(4));
  await expect(page.getByText(/You are now 146 m from this fix/)).toBeVisible();
  await takePhotos(page);

  // Back in the car to type.
  await expect(button(page, 'Photo 1')).toBeVisible();
  await page.context().setGeolocation(metresAway(150));
  await button(page, 'Save').click();
  await expect(visitChoices(page)).toHaveText([
    /^(?!At the address).*150 m from the address.*No photos$/,
    /^At the address.*4 m from the address.*1 photo$/,
  ]);
  await expectAccessible(page);
  await visitChoices(page).last().click();
  expect((await receivedAttempt(office, job)).distanceM).toBeCloseTo(4, 0);
});

test('a photo 500 m from the others is asked about, and flagged', async ({
  page,
  office,
  server,
}) => {
  const job = await openNewAttempt({ page, office, server }, { minPhotos: 2 });
  await expectFix(page);
  await choice(page, 'Posted').click();
  await takePhotos(page);
  await expect(
    page.getByRole('status').getByText('1 of 2 taken')
  ).toBeVisible();
  await button(page, 'Done').click();
  await page.context().setGeolocation(metresAway(500));
  await expect(page.getByText(/You are now 50\d m/)).toBeVisible();
  await takePhotos(page);
  await expect(page.getByText(/^Photo 2 is from another place/)).toBeVisible();

  await button(page, 'Save').click();
  await button(page, 'Go back').click();
  await button(page, 'Save').click();
  await visitChoices(page).first().click();
  expect(await receivedAttempt(office, job)).toMatchObject({
    distanceM: 0,
    flags: ['photoElsewhere'],
  });
});

test('a poor fix can be retried, or saved after 30 s', async ({
  page,
  office,
  server,
}) => {
  await page.clock.install();
  await page.context().setGeolocation(metresAway(10, 250));
  const job = await openNewAttempt({ page, office, server }, {});
  await choice(page, 'Posted').click();
  await expect(page.getByText('±250 m')).toBeVisible();

  await page.clock.fastForward(30_000);
  await button(page, 'Retry').click();
  await expect(page.getByText('Improving the fix')).toBeVisible();

  await page.clock.fastForward(30_000);
  await button(page, 'Save').click();
  await button(page, 'Save with low accuracy').click();
  expect(await receivedAttempt(office, job)).toMatchObject({
    accuracyM: 250,
    notes: 'lowAccuracy',
    flags: ['lowAccuracy'],
  });
});

test('with no fix there is no Save, until one comes', async ({
  page,
  office,
  server,
}) => {
  await page.clock.install();
  await page.context().setGeolocation(null);
  const job = await openNewAttempt({ page, office, server }, {});
  await choice(page, 'Posted').click();
  await page.clock.fastForward(30_000);
  await button(page, 'Save').click();
  await expect(page.getByText('No GPS fix yet')).toBeVisible();
  await expect(page.getByRole('alert')).toHaveText('Wait for a GPS fix');

  await page.context().setGeolocation(metresAway(0));
  await expectFix(page);
  await button(page, 'Save').click();
  expect((await receivedAttempt(office, job)).flags).toEqual([]);
});
