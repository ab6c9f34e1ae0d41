import {
  blockRefresh,
  button,
  cachedPaths,
  expect,
  expectAccessible,
  interceptNext,
  leaveAndReturn,
  openJob,
  openNewJob,
  recordAttempt,
  signIn,
  storedValues,
  test,
  visibleText,
} from './support';

let job;

// Each test starts on Job Detail, with one attempt synced.
test.beforeEach(async ({ page, office, server }) => {
  job = await openNewJob({ page, office, server });
  await recordAttempt(page, ['Non-service', 'No answer']);
  await expect(visibleText(page, 'Synced')).toBeVisible();
});

function watchHistoryRequests(page) {
  const paths = [];
  page.on('request', (request) => {
    const { pathname } = new URL(request.url());
    if (pathname.endsWith('/attempts')) paths.push(pathname);
  });
  return paths;
}

const row = (page) =>
  button(
    page,
    /^Non-service: No answer.*1001 Preston St.*0 m from the address · 1 photo/
  );

const everythingStored = async (page) => [
  await storedValues(page),
  await page.evaluate(() => JSON.stringify(localStorage)),
  (await cachedPaths(page)).filter((path) => path.startsWith('/api/')),
];

test('acceptance check 6: history setting off', async ({
  server,
  newDevice,
}) => {
  const phone = await newDevice();
  const requests = watchHistoryRequests(phone);
  await signIn(phone, server);
  await openJob(phone, job);
  await expect(button(phone, 'New Attempt')).toBeVisible();
  expect(requests).toEqual([]);

  await button(phone, 'Attempt History').click();
  await expect(row(phone)).toBeVisible();
  await expectAccessible(phone);
  expect(requests).toEqual([`/api/jobs/${job.id}/attempts`]);

  await row(phone).click();
  await expect(phone.getByText('The original is kept')).toBeVisible();
  await expect(button(phone, 'Photo 1')).toBeVisible();
  await expect(button(phone, 'Edit')).toHaveCount(0);
  await expectAccessible(phone);

  await button(phone, 'Back').click();
  await button(phone, 'Back').click();
  await phone.context().setOffline(true);
  await button(phone, 'Attempt History').click();
  await expect(phone.getByText('History needs a connection')).toBeVisible();
  await expect(row(phone)).toHaveCount(0);
});

test('Forward never shows the next user a record of the last', async ({
  page,
  office,
  server,
}) => {
  const unblockRefresh = await blockRefresh(page);
  await button(page, 'Attempt History').click();
  await row(page).click();
  await expect(button(page, 'Photo 1')).toBeVisible();
  await office.call('PUT', `/users/${server.id}`, { active: false });
  await button(page, 'Back').click();
  await row(page).click();
  await expect(
    page.getByText('This account has been deactivated')
  ).toBeVisible();

  await unblockRefresh();
  await signIn(page, await office.addServer());
  for (let step = 0; step < 3; step++) {
    await page.goForward();
    await expect(
      page.getByText('No jobs assigned. Pull to sync.')
    ).toBeVisible();
  }
});

test('acceptance check 7: history setting on', async ({
  server,
  newDevice,
}) => {
  const phone = await newDevice();
  await signIn(phone, server);
  await button(phone, 'Settings').click();
  const toggle = phone.getByRole('switch', {
    name: 'Download attempt history',
  });
  await expect(toggle).not.toBeChecked();
  await expect(phone.getByText('Off gives faster login')).toBeVisible();
  await expectAccessible(phone);
  const downloaded = phone.waitForResponse(/\/api\/attempts\?/);
  await toggle.click();
  await downloaded;
  await button(phone, 'Lock').click();

  const requests = watchHistoryRequests(phone);
  await signIn(phone, server);
  await phone.context().setOffline(true);
  await openJob(phone, job);
  await button(phone, 'Attempt History').click();
  await expect(row(phone)).toBeVisible();
  await expect(phone.getByText('History needs a connection')).toHaveCount(0);
  expect(requests).toEqual(['/api/attempts']);
});

test('history turned on offline says that it has not come yet', async ({
  page,
  context,
}) => {
  await context.setOffline(true);
  await button(page, 'Back').click();
  await button(page, 'Settings').click();
  await page.getByRole('switch').click();
  await expect(visibleText(page, /^Not downloaded yet/)).toBeVisible();

  await context.setOffline(false);
  await button(page, 'Sync').click();
  await expect(visibleText(page, /^Not downloaded yet/)).toHaveCount(0);
});

test('history that the office does not answer offers Retry, and offline it waits', async ({
  page,
  context,
}) => {
  await interceptNext(page, 'GET /jobs/*/attempts', (route) => route.abort());
  await button(page, 'Attempt History').click();
  await expect(
    visibleText(page, 'The office could not be reached.')
  ).toBeVisible();
  await expect(button(page, 'Retry')).toBeVisible();

  await context.setOffline(true);
  await expect(visibleText(page, /^This loads by itself/)).toBeVisible();
  await context.setOffline(false);
  await expect(row(page)).toBeVisible();
});

test('open history is not fetched again on a return or a reconnection', async ({
  page,
  context,
}) => {
  const requests = watchHistoryRequests(page);
  await button(page, 'Attempt History').click();
  await expect(row(page)).toBeVisible();
  await leaveAndReturn(page);
  await context.setOffline(true);
  await context.setOffline(false);

  await row(page).click();
  await expect(button(page, 'Photo 1')).toBeVisible();
  expect(requests).toHaveLength(1);
});

test('a row keeps its own address, and its record shows a void that the list missed', async ({
  page,
  office,
}) => {
  const { updatedAt, ...fields } = job;
  await office.call('PUT', `/jobs/${job.id}`, {
    ...fields,
    addressLine: '77 Elm St',
  });
  await button(page, 'Attempt History').click();
  await expect(row(page)).toContainText('1001 Preston St');
  const [{ id }] = await office.attemptsOf(job);
  await office.post(`/attempts/${id}/amendments`, {
    kind: 'void',
    reason: 'A training run',
  });

  await row(page).click();
  await expect(visibleText(page, 'A training run')).toBeVisible();
  await expect(button(page, 'Correct')).toHaveCount(0);
  await button(page, 'Back').click();
  await expect(row(page)).toContainText('Void');
});

test('a record opened from Incoming names its case and leads to its job', async ({
  office,
  newDevice,
}) => {
  const desktop = await newDevice();
  await signIn(desktop, office.coordinator);
  await button(desktop, 'Incoming').click();
  await button(desktop, /^Non-service: No answer/).click();
  await expect(
    visibleText(desktop, `Jordan Avery · ${job.caseNumber}`)
  ).toBeVisible();
  await button(desktop, 'Open job').click();
  await expect(button(desktop, 'Edit job')).toBeVisible();
});

test('acceptance check 8: Photo History not cached', async ({
  office,
  server,
  newDevice,
}) => {
  const phone = await newDevice();
  await signIn(phone, server);
  await openJob(phone, job);
  const before = await everythingStored(phone);

  await button(phone, 'Photo History').click();
  const [photo] = await office.photosOf(job);
  const full = phone.waitForResponse((reply) =>
    reply.url().endsWith(photo.fullUrl)
  );
  await button(phone, 'Photo 1').click();
  expect((await full).headers()['cache-control']).toBe('no-store');
  const viewer = phone.getByRole('dialog');
  await expect(viewer.getByText('29.761500, -95.360200')).toBeVisible();
  await expect
    .poll(() => viewer.locator('img').evaluate((image) => image.naturalWidth))
    .toBeGreaterThan(0);
  expect(await everythingStored(phone)).toEqual(before);

  await button(phone, 'Close').click();
  await button(phone, 'Back').click();
  await phone.context().setOffline(true);
  await button(phone, 'Photo History').click();
  await expect(phone.getByText('Photos need a connection')).toBeVisible();
  await expect(button(phone, 'Photo 1')).toHaveCount(0);
});
