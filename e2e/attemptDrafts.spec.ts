import {
  button,
  choice,
  expect,
  expectCameraClosed,
  expectFix,
  expectStored,
  field,
  metresAway,
  openJob,
  openNewAttempt,
  receivedAttempt,
  signIn,
  takePhotos,
  test,
  visitChoices,
} from './support';

test('a kill after two photos and half a note loses nothing', async ({
  page,
  office,
  server,
}) => {
  const other = await office.addJob(server, { recipientName: 'Casey Lund' });
  const job = await openNewAttempt({ page, office, server }, { minPhotos: 2 });
  await choice(page, 'Posted').click();
  await takePhotos(page, 2);
  await expect(button(page, 'Photo 2')).toBeVisible();
  await expectCameraClosed(page);
  await field(page, 'Notes').pressSequentially('Taped to the fro');
  await expectStored(page, 'Taped to the fro');
  const killedAt = Date.now();
  await page.close();

  const again = await page.context().newPage();
  await again.context().setGeolocation(metresAway(9000));
  await signIn(again, server);
  await openJob(again, other);
  await button(again, 'New Attempt').click();
  await expect(field(again, 'Notes')).toHaveValue('');
  await button(again, 'Back').click();
  await button(again, 'Back').click();

  await openJob(again, job);
  await button(again, 'New Attempt').click();
  await button(again, 'Resume').click();
  await expect(field(again, 'Notes')).toHaveValue('Taped to the fro');
  await expect(again.getByText(/You are now 9 km/)).toBeVisible();
  await button(again, 'Save').click();

  const attempt = await receivedAttempt(office, job);
  expect(attempt).toMatchObject({ outcome: 'posted', distanceM: 0, flags: [] });
  expect(Date.parse(attempt.attemptedAt)).toBeLessThan(killedAt);
  expect(await office.photosOf(job)).toHaveLength(2);
});

test('a draft finished on a later visit takes the time of that visit', async ({
  page,
  office,
  server,
}) => {
  const now = Date.now();
  await page.clock.install({ time: now - 2 * 86_400_000 });
  await page.context().setGeolocation(metresAway(500));
  const job = await openNewAttempt(
    { page, office, server },
    { minPhotos: 1, maxDistanceM: 200 }
  );
  await expectFix(page);
  await choice(page, 'Posted').click();
  await button(page, 'Back').click();

  await page.clock.setSystemTime(now);
  await button(page, 'New Attempt').click();
  await button(page, 'Resume').click();
  await takePhotos(page);
  await button(page, 'Save').click();
  await visitChoices(page).last().click();
  await field(page, 'Notes').fill('Gate locked');
  await button(page, 'Save').click();
  await button(page, 'Confirm and save').click();

  const { attemptedAt, fixAt, createdAt, flags } = await receivedAttempt(
    office,
    job
  );
  const [photo] = await office.photosOf(job);
  expect([attemptedAt, flags]).toEqual([photo.takenAt, ['tooFar']]);
  expect(Date.parse(fixAt)).toBeGreaterThanOrEqual(now);
  expect(Date.parse(createdAt)).toBeLessThan(now - 86_400_000);
});

test('an edit from across town keeps the fix', async ({
  page,
  office,
  server,
}) => {
  const job = await openNewAttempt(
    { page, office, server },
    { maxDistanceM: 200 }
  );
  await expectFix(page);
  await page.context().setOffline(true);
  await choice(page, 'Non-service').click();
  await choice(page, 'No answer').click();
  await button(page, 'Save').click();

  await page.context().setGeolocation(metresAway(9000));
  await page.getByRole('button', { name: /No answer/ }).click();
  await button(page, 'Edit').click();
  await choice(page, 'Vacant').click();
  await expect(button(page, 'Refresh')).toBeHidden();
  const warning = page.waitForEvent('dialog');
  await page.close({ runBeforeUnload: true });
  await (await warning).dismiss();
  await button(page, 'Back').click();
  await button(page, 'Keep editing').click();
  await button(page, 'Save').click();
  await expect(page.getByText('Edit Attempt')).toBeHidden();

  await page.context().setOffline(false);
  expect(await receivedAttempt(office, job)).toMatchObject({
    nonServiceReason: 'vacant',
    distanceM: 0,
    flags: [],
  });
});
