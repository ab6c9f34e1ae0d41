import type { BrowserContext, Page } from '@playwright/test';

import {
  button,
  expect,
  leaveAndReturn,
  place,
  recordAttempt,
  sidebar,
  signIn,
  submitSignIn,
  test,
  visibleText,
} from '../support';
import { DESK } from '../support/desk';
import { fill, input, save } from '../support/officeSteps';

test.use(DESK);

async function openTab(context: BrowserContext, url: string) {
  const tab = await context.newPage();
  await tab.goto(url);
  await expect(sidebar(tab)).toBeVisible();
  return tab;
}

async function expectSignedOut(...tabs: Page[]) {
  for (const tab of tabs) {
    await expect(button(tab, 'Sign in')).toBeVisible();
    await expect(sidebar(tab)).toHaveCount(0);
    await expect(button(tab, /^Continue as/)).toHaveCount(0);
  }
}

test('three tabs work on one session, and leave it together', async ({
  page,
  context,
  office,
  server,
}) => {
  const job = await office.addJob(server);
  await signIn(page, office.coordinator);
  const jobTab = await openTab(context, `/jobs/${job.id}`);
  const editor = await openTab(context, `/jobs/${job.id}/edit`);
  await expect(visibleText(jobTab, 'Jordan Avery').first()).toBeVisible();

  // It ends every token, and the other tabs go on with the new one.
  const password = 'a password for all three tabs';
  await fill(editor, { Recipient: 'Jordan Avery-Cole' });
  await place(page, 'Settings').click();
  await button(page, 'Change password').click();
  await fill(page, {
    'Current password': office.coordinator.password,
    'New password': password,
  });
  await button(page, /^(Save|Change password)$/).click();
  await expect(visibleText(page, 'Password changed')).toBeVisible();
  await save(editor);
  await leaveAndReturn(jobTab);
  await expect(visibleText(jobTab, 'Jordan Avery-Cole').first()).toBeVisible();

  await editor.goto('/jobs/new');
  await fill(editor, { Recipient: 'Half typed' });
  await button(page, 'Lock').click();
  await expectSignedOut(page, jobTab, editor);
  await expect(
    visibleText(jobTab, 'Your session was closed in another tab')
  ).toBeVisible();

  await submitSignIn(jobTab, { ...office.coordinator, password });
  await expect(visibleText(jobTab, 'Jordan Avery-Cole').first()).toBeVisible();
  await expect(sidebar(page)).toBeVisible();
  await button(editor, /Resume$/).click();
  await expect(input(editor, 'Recipient')).toHaveValue('Half typed');

  await place(jobTab, 'Settings').click();
  await button(jobTab, 'Sign out').click();
  await button(jobTab.getByRole('dialog'), 'Sign out').click();
  await expectSignedOut(page, jobTab, editor);
});

test('one tab owns the outbox, and another takes over in mid-sentence', async ({
  page,
  context,
  office,
}) => {
  const job = await office.addJob(office.coordinator);
  await page.route('**/api/attempts', (route) => route.abort());
  await page.goto(`/jobs/${job.id}`);
  await signIn(page, office.coordinator);
  const second = await openTab(context, `/jobs/${job.id}`);
  await recordAttempt(page);

  await expect(visibleText(second, /^Another tab sends this/)).toBeVisible();
  await button(second, 'New Attempt').click();
  await expect(
    visibleText(second, 'Attempts are recorded in another tab')
  ).toBeVisible();
  await place(second, 'Settings').click();
  await expect(second.getByRole('switch')).toHaveCount(0);
  await button(second, 'Sign out').click();
  await expect(visibleText(second, '1 attempt is still pending')).toBeVisible();
  await button(second, 'Cancel').click();

  await second.goto(`/jobs/${job.id}/edit`);
  await fill(second, { Instructions: 'Ring twice, and' });
  expect(await office.attemptsOf(job)).toEqual([]);
  await page.close();
  await expect.poll(() => office.attemptsOf(job)).toHaveLength(1);
  await expect(input(second, 'Instructions')).toHaveValue('Ring twice, and');

  await save(second);
  await recordAttempt(second);
  await expect.poll(() => office.attemptsOf(job)).toHaveLength(2);
});

test('a tab waits for one that runs a release from before tabs were shared', async ({
  page,
  context,
}) => {
  // Such a release takes this lock, and no other.
  await page.goto('/api/health');
  await page.evaluate(
    () =>
      new Promise((held) =>
        navigator.locks.request('psf-instance', () => new Promise(held))
      )
  );
  const tabs = [await context.newPage(), await context.newPage()];
  for (const tab of tabs) {
    await tab.goto('/jobs');
    await expect(
      visibleText(tab, 'The app is open in another tab')
    ).toBeVisible();
  }
  await page.close();
  await expectSignedOut(...tabs);
});

test('a page that the browser revives from its Back cache starts afresh', async ({
  page,
  office,
}) => {
  await signIn(page, office.coordinator);
  const loading = page.waitForEvent('load');
  await page.evaluate(() =>
    dispatchEvent(new PageTransitionEvent('pageshow', { persisted: true }))
  );
  await loading;
  await expect(sidebar(page)).toBeVisible();
});
