import {
  button,
  choice,
  expect,
  expectAccessible,
  expectFix,
  field,
  openJob,
  openNewAttempt,
  openNewJob,
  press,
  recordAttempt,
  signIn,
  test,
  visibleText,
} from './support';
import { stopGuardClock } from './support/thumb';

const cards = (page) => button(page, /Preston St/);

test('acceptance check 1: fresh start', async ({ page, office, server }) => {
  await page.goto('/');
  await expect(button(page, 'Sign in')).toBeVisible();
  await expectAccessible(page);
  await signIn(page, server);
  const empty = page.getByText('No jobs assigned. Pull to sync.');
  await expect(empty).toBeVisible();
  await expectAccessible(page);

  await office.addJob(server);
  const at = (clientY) => ({ changedTouches: [{ identifier: 0, clientY }] });
  await empty.dispatchEvent('touchstart', at(300));
  await empty.dispatchEvent('touchend', at(450));
  await expect(cards(page)).toHaveCount(1);
});

test('jobs come soonest due first, and are filtered and searched', async ({
  page,
  office,
  server,
}) => {
  await office.addJob(server, { recipientName: 'José Núñez' });
  await office.addJob(server, {
    recipientName: 'Ann Late',
    caseNumber: '2019-CV/77',
    dueDate: '2020-01-02',
  });
  const closed = await office.addJob(server, { recipientName: 'Cy Closed' });
  await office.post(`/jobs/${closed.id}/status`, { status: 'nonserved' });
  await signIn(page, server);

  await expect(cards(page)).toHaveText([
    /Ann Late.*Overdue since Jan 2, 2020/,
    /José/,
  ]);
  await expectAccessible(page);
  const search = page.getByRole('searchbox');
  await search.fill('NUNEZ');
  await expect(cards(page)).toHaveText([/José/]);
  await search.fill('2019cv77');
  await expect(cards(page)).toHaveText([/Ann Late/]);
  await search.fill('closed');
  await button(page, 'Look in all jobs').click();
  await expect(cards(page)).toHaveText([/Cy Closed.*Non-served/]);
});

test('a double tap on Save leaves the saved attempt in view', async ({
  page,
  office,
  server,
}) => {
  await openNewAttempt({ page, office, server }, {});
  await choice(page, 'Posted').click();
  await expectFix(page);
  const { x, y, width, height } = await button(page, 'Save').boundingBox();
  const tap = () => page.touchscreen.tap(x + width / 2, y + height / 2);
  const restartGuardClock = await stopGuardClock(page);
  await tap();
  await expect(button(page, 'New Attempt')).toBeVisible();
  await tap();
  await restartGuardClock();
  await expect(visibleText(page, /would be flagged/)).toBeVisible();

  await button(page, 'New Attempt').click();
  await expect(button(page, 'Save')).toBeVisible();
});

test('a coordinator who cannot reach the office is not told it has no jobs', async ({
  page,
  office,
}) => {
  await page.route(/\/api\/jobs$/, (route) => route.abort());
  await signIn(page, office.coordinator);
  await expect(visibleText(page, /list needs a connection/)).toBeVisible();
  await expect(page.getByText(/No jobs/)).toHaveCount(0);
  const title = page.getByRole('heading', { name: 'Jobs' }).locator('..');
  await expect(title).toHaveText('Jobs');
});

test('Job Detail gives the rules before the knock', async ({
  page,
  office,
  server,
}) => {
  const job = await office.addJob(server);
  await office.addRule({
    appliesTo: 'service',
    minPhotos: 2,
    requiredFields: ['description'],
    noServiceDays: [0, 1, 2, 3, 4, 5, 6],
  });
  await signIn(page, server);
  await openJob(page, job);
  for (const text of [
    'Today is a no-service day',
    '2 or more',
    'Record: Description',
    'Office rules for Harris County',
    'Default rules',
    'Original Petition',
    '29.761500, -95.360200',
  ]) {
    await expect(page.getByText(text)).toBeVisible();
  }
  await expectAccessible(page);

  await page.goBack();
  await expect(button(page, 'Settings')).toBeVisible();
});

test('a pending attempt shows in history, warns at sign-out and can be deleted', async ({
  page,
  context,
  office,
  server,
}) => {
  const job = await openNewJob({ page, office, server });
  await context.setOffline(true);
  await recordAttempt(page);

  await button(page, 'Attempt History').click();
  await expect(page.getByText('History needs a connection')).toBeVisible();
  await expect(button(page, /^Posted.*1 photo.*Pending/)).toBeVisible();
  await button(page, 'Back').click();
  await button(page, 'Back').click();

  await button(page, 'Settings').click();
  await button(page, 'Sign out').click();
  await expect(page.getByText('1 attempt is still pending')).toBeVisible();
  await button(page, 'Cancel').click();

  await button(page, '1 unsent attempt').click();
  await button(page, /^Posted/).click();
  await button(page, 'Delete').click();
  await button(page.getByRole('dialog'), 'Delete').click();
  await expect(
    page.getByText('No attempts are waiting to be sent')
  ).toBeVisible();
  expect(await office.attemptsOf(job)).toEqual([]);
});

test('Settings and Sign-in follow a coordinator’s new email', async ({
  page,
  office,
}) => {
  await signIn(page, office.coordinator);
  await button(page, 'Users').click();
  await button(page, /^Dana Whitfield/).click();
  await button(page, 'Edit details').click();
  await field(page, 'Email').fill('dw@example.com');
  await button(page, 'Save').click();
  await button(page, 'Back').click();
  await button(page, 'Settings').click();
  await expect(visibleText(page, 'dw@example.com')).toBeVisible();
  await button(page, 'Lock').click();
  await expect(field(page, 'Email')).toHaveValue('dw@example.com');
});

test('a server changes their own password', async ({ page, server }) => {
  const password = 'a longer new password';
  await signIn(page, server);
  await button(page, 'Settings').click();
  await button(page, 'Change password').click();
  const current = page.getByLabel('Current password');
  await current.fill('not the password');
  await page.getByLabel('New password').fill(password);
  await button(page, 'Save').click();
  await expect(current).toHaveAttribute('aria-invalid', 'true');

  await current.fill(server.password);
  await current.press('Enter');
  await expect(page.getByLabel('New password')).toBeFocused();
  await press(page, 'Enter');
  await button(page, 'Lock').click();
  await signIn(page, { ...server, password });
});
