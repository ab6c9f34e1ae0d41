import {
  blockRefresh,
  button,
  expect,
  interceptNext,
  loseReply,
  openJob,
  openNewJob,
  receivedAttempt,
  recordAttempt,
  restoreOfflineState,
  signIn,
  storedPhotos,
  test,
  visibleText,
  waitForOfflineShell,
} from './support';

let job;

// Each test starts offline, on Job Detail, with one attempt pending.
test.beforeEach(async ({ page, office, server }) => {
  job = await openNewJob({ page, office, server });
  await waitForOfflineShell(page);
  await page.context().setOffline(true);
  await recordAttempt(page);
  await expect(visibleText(page, 'Pending')).toBeVisible();
});

test('acceptance check 4, offline save', async ({
  page,
  office,
  server,
  context,
}) => {
  expect(await office.attemptsOf(job)).toEqual([]);

  await context.setOffline(false);
  await expect(visibleText(page, 'Synced')).toBeVisible();
  await expect(visibleText(page, 'Served')).toBeVisible();
  expect(await receivedAttempt(office, job)).toMatchObject({
    outcome: 'posted',
    userId: server.id,
  });
});

test('an attempt survives an offline reload, and arrives with the same photo bytes', async ({
  page,
  office,
  context,
}) => {
  const [bytes] = await storedPhotos(page);
  await page.reload();
  await restoreOfflineState(page);
  await button(page, /^Continue as/).click();
  await button(page, 'Skip').click();
  await expect(visibleText(page, '1 unsent attempt')).toBeVisible();
  await openJob(page, job);
  await expect(visibleText(page, 'Pending')).toBeVisible();

  await context.setOffline(false);
  await expect(visibleText(page, 'Synced')).toBeVisible();
  const [photo] = await office.photosOf(job);
  expect((await office.download(photo.fullUrl)).equals(bytes)).toBe(true);
  expect((await office.get(`/jobs/${job.id}`)).status).toBe('served');
  await expect.poll(() => storedPhotos(page)).toHaveLength(0);
});

test('a lost reply locks the attempt, and Retry stores it once', async ({
  page,
  office,
  context,
}) => {
  await blockRefresh(page);
  await loseReply(page, 'POST /attempts');
  await context.setOffline(false);
  await expect(
    page.getByText(/Next try at.*cannot be edited or deleted/s)
  ).toBeVisible();

  await button(page, /^Retry/).click();
  await expect(visibleText(page, 'Synced')).toBeVisible();
  expect(await office.attemptsOf(job)).toHaveLength(1);
});

test('Sign-in says what waits while the app is locked', async ({ page }) => {
  for (const name of ['Back', 'Settings', 'Lock'])
    await button(page, name).click();
  await expect(
    visibleText(page, /^Sign in as server1@.* to send now/)
  ).toBeVisible();
  await expect(visibleText(page, '1 unsent attempt')).toBeVisible();
});

test('a refused attempt says that it is kept, and its job leaves only once it is sent', async ({
  page,
  office,
  context,
}) => {
  const { id: assignedUserId } = await office.addServer();
  await office.call('PUT', `/jobs/${job.id}`, { ...job, assignedUserId });
  const json = { code: 'forbidden', message: 'Not now' };
  await interceptNext(page, 'POST /attempts', (route) =>
    route.fulfill({ status: 403, json })
  );
  await context.setOffline(false);
  await expect(
    visibleText(page, /Not now\s+The attempt is still saved/)
  ).toBeVisible();
  await button(page, 'Back').click();
  await button(page, 'Sync').click();
  await button(page, /No longer yours/).click();

  await button(page, 'Retry').click();
  await expect(
    visibleText(page, /attempt you saved on it was sent/)
  ).toBeVisible();
  await receivedAttempt(office, job);
});

test('a second tab waits for the first, and then takes over its outbox', async ({
  page,
  office,
  context,
}) => {
  const second = await context.newPage();
  await second.goto('/');
  await restoreOfflineState(second);
  await expect(
    second.getByText('The app is open in another tab')
  ).toBeVisible();
  await expect(button(second, 'Sign in')).toHaveCount(0);

  await page.close();
  await context.setOffline(false);
  await button(second, /^Continue as/).click();
  await receivedAttempt(office, job);
});

test('a 401 in mid-queue returns to sign-in and loses nothing', async ({
  page,
  office,
  server,
  context,
}) => {
  await recordAttempt(page);
  const password = 'a password set by the office';
  await interceptNext(page, 'POST /attempts', async (route) => {
    const response = await route.fetch();
    await office.call('PUT', `/users/${server.id}`, { password });
    await route.fulfill({ response });
  });
  await context.setOffline(false);
  await expect(visibleText(page, 'Your session has ended')).toBeVisible();
  expect(await office.attemptsOf(job)).toHaveLength(1);

  await signIn(page, { ...server, password });
  expect(await office.attemptsOf(job)).toHaveLength(2);
});

test("a second user neither sees nor sends the first one's work", async ({
  page,
  office,
  server,
  context,
}) => {
  const other = await office.addServer();
  await button(page, 'Back').click();
  await button(page, 'Settings').click();
  await button(page, 'Sign out').click();
  await expect(visibleText(page, '1 attempt is still pending')).toBeVisible();
  await button(page.getByRole('dialog'), 'Sign out').click();
  await expect(button(page, 'Sign in')).toBeVisible();

  await context.setOffline(false);
  await signIn(page, other);
  await expect(
    visibleText(page, 'No jobs assigned. Pull to sync.')
  ).toBeVisible();
  await expect(page.getByText(/unsent/)).toHaveCount(0);
  expect(await office.attemptsOf(job)).toEqual([]);

  await page.reload();
  await signIn(page, server);
  expect((await receivedAttempt(office, job)).userId).toBe(server.id);
});

test('a reassigned job stays until its attempt is sent, and then leaves', async ({
  page,
  office,
  server,
  context,
}) => {
  const { id: assignedUserId } = await office.addServer();
  await office.call('PUT', `/jobs/${job.id}`, { ...job, assignedUserId });
  await page.route('**/api/health', (route) => route.abort());
  await context.setOffline(false);
  await button(page, 'Back').click();
  await button(page, 'Sync').click();
  await expect(visibleText(page, 'No longer yours')).toBeVisible();

  await page.unroute('**/api/health');
  await button(page, 'Sync').click();
  await expect(
    visibleText(page, 'No jobs assigned. Pull to sync.')
  ).toBeVisible();
  expect((await receivedAttempt(office, job)).userId).toBe(server.id);
});
