import {
  button,
  expect,
  expectAccessible,
  openNewJob,
  recordAttempt,
  submitSignIn,
  test,
  visibleText,
  waitForOfflineShell,
} from './support';

test('a server whose account a restore lost is offered their attempts, and they reach the office', async ({
  page,
  office,
  context,
}) => {
  test.slow();
  const restore = await office.backUp();
  const server = await office.addServer();
  await openNewJob({ page, office, server });
  await waitForOfflineShell(page);
  await recordAttempt(page, ['Non-service', 'No answer']);
  await expect(visibleText(page, 'Synced')).toBeVisible();
  await context.setOffline(true);
  await recordAttempt(page);
  for (const name of ['Back', 'Settings', 'Lock']) {
    await button(page, name).click();
  }

  await restore();
  const again = await office.addServer({ email: server.email });
  await context.setOffline(false);
  await submitSignIn(page, again);

  await expect(page.getByRole('dialog')).toContainText(
    'Sam Ortega (server1@example.com) saved 2 attempts on this device'
  );
  await expectAccessible(page);
  await button(page, 'Not now').click();
  const banner = button(page, /^2 attempts from your earlier account/);
  await banner.click();
  await button(page, 'Accept').click();
  await expect(banner).toHaveCount(0);
  await expect
    .poll(async () => (await office.get('/unmatched-attempts')).items)
    .toMatchObject([{ userId: again.id }, { userId: again.id }]);
});
