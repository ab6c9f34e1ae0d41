import {
  button,
  choice,
  expect,
  expectFix,
  openJob,
  openNewAttempt,
  signIn,
  takePhotos,
  test,
} from './support';

async function savePosted(page) {
  await choice(page, 'Posted').click();
  await expectFix(page);
  await takePhotos(page);
  await button(page, 'Save').click();
}

test('a covered screen cannot be seen or reached by the keyboard', async ({
  page,
  office,
  server,
}) => {
  await openNewAttempt({ page, office, server });
  await expect(button(page, 'Save')).toBeVisible();
  await expect(page.getByText('Attempt History')).toBeHidden();
  await expect(page.getByText('Settings')).toBeHidden();

  const reached = new Set();
  for (let presses = 0; presses < 40; presses++) {
    await page.keyboard.press('Tab');
    reached.add(await page.evaluate(() => document.activeElement.ariaLabel));
  }
  expect(reached).toContain('Save');
  expect(reached).not.toContain('New Attempt');
  expect(reached).not.toContain('Settings');
});

test('a saved attempt is in view, however far Job Detail was scrolled', async ({
  page,
  context,
  office,
  server,
}) => {
  await page.setViewportSize({ width: 360, height: 640 });
  const job = await office.addJob(server);
  await signIn(page, server);
  await context.setOffline(true);
  await openJob(page, job);
  await page.getByText('Default rules').last().scrollIntoViewIfNeeded();
  await button(page, 'New Attempt').click();
  await savePosted(page);
  await expect(page.getByText('Pending', { exact: true })).toBeInViewport();
});

test('a confirmation leaves at the next touch', async ({
  page,
  office,
  server,
}) => {
  await openNewAttempt({ page, office, server });
  await page.evaluate(() => {
    const { setTimeout } = window;
    // Only the touch may end it, not its three seconds.
    window.setTimeout = (run, ms) => setTimeout(run, ms === 3000 ? 1e6 : ms);
  });
  await savePosted(page);
  const toast = page.getByRole('status').filter({ hasText: 'saved' });
  await expect(toast).toBeVisible();
  await button(page, 'Back').tap();
  await expect(toast).toBeHidden();
});

test('a thumbnail that fails to load says so', async ({
  page,
  office,
  server,
}) => {
  await openNewAttempt({ page, office, server });
  await savePosted(page);
  await expect(page.getByText('Synced', { exact: true })).toBeVisible();
  await page.route(/thumbnail/, (route) => route.abort());
  await button(page, 'Photo History').click();
  await expect(button(page, 'Photo 1')).toHaveText('The photo did not load');
});

test('the filters share one line on a small phone', async ({
  page,
  server,
}) => {
  await page.setViewportSize({ width: 360, height: 640 });
  await signIn(page, server);
  const topOf = async (name) => (await choice(page, name).boundingBox()).y;
  await expect
    .poll(async () => (await topOf('All')) - (await topOf('Open')))
    .toBe(0);
});

test('icons follow a change of theme', async ({ page, server }) => {
  await signIn(page, server);
  await button(page, 'Settings').click();
  const stroke = button(page, 'Back').locator('div > div').first();
  await expect(stroke).toHaveCSS('border-top-color', 'rgb(6, 78, 59)');
  await page.emulateMedia({ colorScheme: 'dark' });
  await expect(stroke).toHaveCSS('border-top-color', 'rgb(236, 237, 238)');
});
