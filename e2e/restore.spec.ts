import {
  button,
  expect,
  expectAccessible,
  interceptNext,
  openNewJob,
  receivedAttempt,
  recordAttempt,
  signIn,
  test,
  visibleText,
  waitForOfflineShell,
} from './support';

test('an attempt that synced after the backup returns by itself, with its photo', async ({
  page,
  office,
  server,
}) => {
  const job = await openNewJob({ page, office, server });
  const restore = await office.backUp();
  await recordAttempt(page);
  await expect(visibleText(page, 'Synced')).toBeVisible();
  const { receivedAt, ...attempt } = await receivedAttempt(office, job);
  const [{ fullUrl }] = await office.photosOf(job);
  const bytes = await office.download(fullUrl);

  await restore();
  expect(await office.attemptsOf(job)).toEqual([]);
  await page.reload();
  await signIn(page, server);

  expect(await receivedAttempt(office, job)).toMatchObject({
    ...attempt,
    flags: ['sentAfterRestore'],
  });
  expect((await office.download(fullUrl)).equals(bytes)).toBe(true);
  expect((await office.get(`/jobs/${job.id}`)).status).toBe('served');
});

test('attempts on a job that the backup lacks go for review, and the server is told', async ({
  page,
  office,
  server,
  context,
}) => {
  const restore = await office.backUp();
  await openNewJob({ page, office, server });
  await waitForOfflineShell(page);
  await recordAttempt(page, ['Non-service', 'No answer']);
  await expect(visibleText(page, 'Synced')).toBeVisible();
  await context.setOffline(true);
  await recordAttempt(page);

  await restore();
  await context.setOffline(false);
  await expect(visibleText(page, 'Your session has ended')).toBeVisible();
  await signIn(page, server);
  await button(page, '2 attempts were sent for review').click();
  await expect(button(page, /Sent for review$/)).toHaveCount(2);
  await expectAccessible(page);
  expect((await office.get('/unmatched-attempts')).items).toHaveLength(2);

  await button(page, 'Dismiss').first().click();
  await button(page, 'Back').click();
  await expect(button(page, '1 attempt was sent for review')).toBeVisible();
});

test('an attempt that the office refuses can be sent for review', async ({
  page,
  office,
  server,
}) => {
  const job = await openNewJob({ page, office, server });
  const json = { code: 'conflict', message: 'Not this one' };
  await interceptNext(page, 'POST /attempts', (route) =>
    route.fulfill({ status: 409, json })
  );
  await recordAttempt(page);
  await expect(visibleText(page, 'Failed')).toBeVisible();

  for (const name of ['Send for review', 'Cancel', 'Send for review', 'Send']) {
    await button(page, name).click();
  }
  await expect(visibleText(page, 'Sent for review')).toBeVisible();
  expect((await office.get('/unmatched-attempts')).items).toMatchObject([
    { refusal: 'Not this one' },
  ]);
  expect((await office.get(`/jobs/${job.id}`)).status).toBe('open');
});
