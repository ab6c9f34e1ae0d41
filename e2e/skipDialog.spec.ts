import {
  button,
  expect,
  expectAccessible,
  field,
  jobCard,
  openJob,
  press,
  restoreOfflineState,
  signIn,
  submitSignIn,
  test,
  waitForOfflineShell,
} from './support';

const API = '**/api/**';

const dialog = (page) =>
  page
    .getByRole('dialog')
    .filter({ hasText: 'Server unavailable. Skip sync and work offline?' });
const banner = (page) => page.getByRole('button', { name: /Not synced/ });

/** One online sign-in, which caches the session and a job. */
async function cacheSession(page, office, server) {
  const job = await office.addJob(server);
  await signIn(page, server);
  await waitForOfflineShell(page);
  return job;
}

const answerWith =
  (reply, url = API) =>
  ({ page }) =>
    page.route(url, (route) => route.fulfill(reply));

const FAILURES = {
  'the backend stopped': ({ backend }) => backend.stop(),
  'a 503': answerWith({
    status: 503,
    json: { code: 'unavailable', message: 'Maintenance' },
  }),
  "a Wi-Fi portal's HTML": answerWith({
    contentType: 'text/html',
    body: '<h1>Hotel Wi-Fi</h1>',
  }),
  'airplane mode': ({ page }) => page.context().setOffline(true),
  'a download cut short': answerWith(
    { contentType: 'application/json', body: '{"items":[{"id":"' },
    '**/api/rules'
  ),
};

for (const [name, fail] of Object.entries(FAILURES)) {
  test(`acceptance check 5, server down at login: ${name}`, async ({
    page,
    office,
    server,
    backend,
  }) => {
    const job = await cacheSession(page, office, server);
    const later = await office.addJob(server, { recipientName: 'Pat Later' });
    await fail({ page, backend });
    await page.reload();
    if (name === 'airplane mode') await restoreOfflineState(page);
    await submitSignIn(page, server);

    await expect(dialog(page)).toBeVisible();
    await press(page, 'Escape');
    await button(page, 'Skip').click();
    await expect(banner(page)).toContainText(/Last sync: \w+ \d+/);
    await expect(jobCard(page, job)).toBeVisible();
    await expect(jobCard(page, later)).toHaveCount(0);
    await openJob(page, job);
    await expect(button(page, 'New Attempt')).toBeVisible();
  });
}

test('acceptance check 5, server down at login: no answer for 15 seconds', async ({
  page,
  office,
  server,
}) => {
  const job = await cacheSession(page, office, server);
  await page.route(API, () => {});
  await page.reload();
  const startedAt = Date.now();
  await submitSignIn(page, server);

  await expect(dialog(page)).toBeVisible({ timeout: 60_000 });
  expect(Date.now() - startedAt).toBeGreaterThanOrEqual(15_000);
  await button(page, 'Skip').click();
  await expect(banner(page)).toBeVisible();
  await expect(jobCard(page, job)).toBeVisible();
});

test('Continue meets the dialog too, and the banner syncs once the backend is back', async ({
  page,
  office,
  server,
  backend,
}) => {
  await cacheSession(page, office, server);
  const later = await office.addJob(server, { recipientName: 'Pat Later' });
  await backend.stop();
  await page.reload();
  await button(page, `Continue as ${server.name}`).click();
  await expect(dialog(page)).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Skip').click();

  await backend.start();
  await banner(page).click();
  await expect(jobCard(page, later)).toBeVisible();
  await expect(banner(page)).toHaveCount(0);
});

test('with no cached session Skip is unavailable, and Retry signs in', async ({
  page,
  server,
  backend,
}) => {
  await page.goto('/');
  await waitForOfflineShell(page);
  await backend.stop();
  await submitSignIn(page, server);
  await expect(dialog(page)).toContainText('needs an earlier online sign-in');
  await expect(button(page, 'Skip')).toBeDisabled();
  await expect(dialog(page)).not.toContainText('Tried again');
  await button(page, 'Retry').click();
  await expect(dialog(page)).toContainText('Tried again');

  await backend.start();
  await button(page, 'Retry').click();
  await expect(page.getByText('No jobs assigned. Pull to sync.')).toBeVisible();
  await expect(banner(page)).toHaveCount(0);
});

for (const [name, typed, reason] of [
  ['another email', { email: 'other@example.com' }, 'email is not theirs'],
  ['a wrong password', { password: 'a guess' }, 'this one does not match'],
] as const) {
  test(`with ${name} Skip is unavailable until it is corrected`, async ({
    page,
    office,
    server,
    context,
  }) => {
    const job = await cacheSession(page, office, server);
    await button(page, 'Settings').click();
    await button(page, 'Lock').click();
    await expect(field(page, 'Email')).toHaveValue(server.email);
    await expect(button(page, /^Continue/)).toHaveCount(0);

    await context.setOffline(true);
    await submitSignIn(page, { ...server, ...typed });
    await expect(dialog(page)).toContainText(reason);
    await expect(button(page, 'Skip')).toBeDisabled();

    await button(page, 'Back to sign-in').click();
    await submitSignIn(page, server);
    await button(page, 'Skip').click();
    await expect(jobCard(page, job)).toBeVisible();
  });
}

test('a download shows its count only once it has one', async ({
  page,
  office,
  server,
}) => {
  await office.addJob(server);
  await page.route('**/api/rules', () => {});
  await submitSignIn(page, server);
  await expect(page.getByRole('main')).toContainText(
    /Download jobsDone1Download rulesIn progressOpen jobs/
  );
});

test('a wrong password opens no dialog while the backend answers', async ({
  page,
  server,
}) => {
  await submitSignIn(page, { ...server, password: 'a guess' });
  await expect(page.getByText('Wrong email or password')).toBeVisible();
  await expect(dialog(page)).toHaveCount(0);
});

test('an unchanged login sync is the sign-in and two empty replies', async ({
  page,
  office,
  server,
}) => {
  await cacheSession(page, office, server);
  await page.reload();
  const replies = [];
  page.on('response', (reply) => {
    const { pathname } = new URL(reply.url());
    if (pathname.startsWith('/api'))
      replies.push(`${pathname} ${reply.status()}`);
  });
  await signIn(page, server);
  expect(replies.sort()).toEqual([
    '/api/auth/login 200',
    '/api/jobs 304',
    '/api/rules 304',
  ]);
});
