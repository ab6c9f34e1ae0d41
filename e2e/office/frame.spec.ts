import type { Page } from '@playwright/test';

import {
  button,
  choice,
  expect,
  expectAccessible,
  link,
  place,
  press,
  restoreOfflineState,
  sidebar,
  signIn,
  submitSignIn,
  test,
  visibleText,
  waitForOfflineShell,
} from '../support';
import { DESK } from '../support/desk';
import { dialog, fill, input, openPicker } from '../support/officeSteps';
import { stopGuardClock } from '../support/thumb';

test.use(DESK);

const heading = (page: Page, name: string) =>
  page.getByRole('heading', { name, exact: true });

async function signOut(page: Page) {
  await place(page, 'Settings').click();
  await button(page, 'Sign out').click();
  await button(dialog(page), 'Sign out').click();
  await expect(button(page, 'Sign in')).toBeVisible();
}

test('the sidebar counts the queues, and Back and Forward retrace its places', async ({
  page,
  context,
  office,
  server,
}) => {
  await office.addJob(server, { dueDate: '2020-12-28' });
  await office.addJob(server, { recipientName: 'Ana Ruiz' });
  await signIn(page, office.coordinator);
  await expect(page).toHaveURL('/jobs');
  await expect(link(page, 'Not yet attempted: 2')).toBeVisible();
  await page.reload();
  await expect(sidebar(page)).toBeVisible();
  await press(page, 'Tab');
  await expect(button(page, 'Skip to the page')).toBeInViewport();

  await link(page, 'Overdue: 1').click();
  await expect(page).toHaveURL('/jobs?queue=overdue');
  await expect(place(page, 'Overdue')).toHaveAttribute('aria-current', 'page');
  const isCutShort = (cell: Element) => cell.scrollWidth > cell.clientWidth;
  expect(await visibleText(page, '12/28/20').evaluate(isCutShort)).toBe(false);
  await expect(page).toHaveTitle('Overdue · Process Server Field');
  await place(page, 'Clients').click();
  await expect(heading(page, 'Clients')).toBeVisible();
  await expect(button(page, 'Back')).toBeHidden();
  await expectAccessible(page);
  await place(page, 'Rules').click();
  await expect(heading(page, 'Rules')).toBeVisible();
  await expect(page.locator('main')).toHaveCount(1);

  await page.goBack();
  await expect(heading(page, 'Clients')).toBeVisible();
  await page.goBack();
  await expect(place(page, 'Overdue')).toHaveAttribute('aria-current', 'page');
  await page.goForward();
  await expect(heading(page, 'Clients')).toBeVisible();

  const opening = context.waitForEvent('page');
  await place(page, 'Wording').click({ modifiers: ['ControlOrMeta'] });
  await expect(heading(await opening, 'Wording')).toBeVisible();
  await expect(page).toHaveURL('/clients');
});

test('a form asks before the sidebar or Back drops its text, and outlasts a resize', async ({
  page,
  office,
}) => {
  await signIn(page, office.coordinator);
  await place(page, 'Company').click();
  const phone = input(page, 'Phone');
  await phone.fill('713 555 0100');

  await place(page, 'Rules').click();
  await button(page, 'Keep editing').click();
  await page.evaluate(() => history.back());
  await button(page, 'Keep editing').click();
  await expect(page).toHaveURL('/company');

  await page.setViewportSize({ width: 800, height: 700 });
  await expect(sidebar(page)).toBeHidden();
  await page.setViewportSize({ width: 1024, height: 500 });
  await expect(phone).toHaveValue('713 555 0100');

  await place(page, 'Wording').click();
  await button(page, 'Discard').click();
  await expect(page).toHaveURL('/wording');
  await page.goBack();
  await expect(phone).toHaveValue('');

  await fill(page, { 'Company name': 'Bayou Process', Phone: '713 555 0101' });
  await button(page, 'Save').click();
  await expect(visibleText(page, /saved/i)).toBeVisible();
  await expect(page).toHaveURL('/company');
  await place(page, 'Rules').click();
  await expect(heading(page, 'Rules')).toBeVisible();
});

test('a form that refuses Back keeps its URL, also after a reload', async ({
  page,
  office,
}) => {
  await signIn(page, office.coordinator);
  await place(page, 'Company').click();
  await expect(page).toHaveURL('/company');
  await page.reload();
  await input(page, 'Phone').fill('713 555 0100');
  await page.evaluate(() => history.back());
  await button(page, 'Keep editing').click();
  await expect(page).toHaveURL('/company');

  await page.evaluate(() => history.back());
  await button(page, 'Discard').click();
  await expect(input(page, 'Phone')).toBeHidden();
  await expect(page).toHaveURL('/jobs');
});

test('a dialog outlasts a resize, and Jobs opens from a page that has no URL', async ({
  page,
  office,
}) => {
  const job = await office.addJob(office.coordinator);
  await page.goto(`/jobs/${job.id}`);
  await signIn(page, office.coordinator);
  await button(page, 'New Attempt').click();
  await place(page, 'Clients').click();
  await expect(page).toHaveURL('/clients');
  await page.goBack();
  await expect(heading(page, 'New Attempt')).toBeVisible();
  await place(page, 'Jobs').click();
  await expect(page).toHaveURL('/jobs');

  await visibleText(page, 'Jordan Avery').click();
  await button(page, 'Cancel job').click();
  await dialog(page).getByRole('textbox').fill('The client withdrew it');
  await page.setViewportSize({ width: 800, height: 700 });
  await button(dialog(page), 'Go back').click();
  await button(page, 'Keep editing').click();
  await expect(dialog(page).getByRole('textbox')).toHaveValue(
    'The client withdrew it'
  );
  await button(dialog(page), 'Cancel job').click();
  await expect(sidebar(page)).toBeHidden();
});

test('a link survives a sign-in and a reload, and has a way back', async ({
  page,
  office,
  server,
}) => {
  const job = await office.addJob(server);
  const url = `/jobs/${job.id}/timeline`;
  expect((await page.goto(url))?.status()).toBe(200);
  await submitSignIn(page, office.coordinator);
  await expect(heading(page, 'Timeline')).toBeVisible();

  // The sync never ends, and the page does not wait for it.
  await page.context().route('**/api/rules*', () => {});
  await page.reload();
  await expect(heading(page, 'Timeline')).toBeVisible();
  await expect(page).toHaveURL(url);
  await button(page, 'Back').click();
  await expect(page).toHaveURL(`/jobs/${job.id}`);
  await expect(page).toHaveTitle('Job · Process Server Field');

  await place(page, 'Not yet attempted').click();
  await visibleText(page, 'Jordan Avery').click();
  await expect(page).toHaveURL(`/jobs/${job.id}`);
  await page.reload();
  await button(page, 'Back').click();
  await expect(page).toHaveURL('/jobs?queue=unattempted');

  await page.goto('/jobs?queue=late&status=open&q=Avery');
  await expect(page).toHaveURL('/jobs?status=open');
  await page.goto('/jobs/12');
  await button(page, 'Go to Jobs').click();
  await expect(page).toHaveURL('/jobs');

  await page.goto('/');
  await expect(button(page, /^Continue as/)).toBeVisible();
});

test('neither a link nor the history takes the next user to an office page', async ({
  page,
  office,
  server,
}) => {
  const colleague = await office.addColleague();
  await signIn(page, office.coordinator);
  await place(page, 'Clients').click();
  await place(page, 'Rules').click();
  await signOut(page);
  await expect(page).toHaveURL('/');

  await signIn(page, colleague.coordinator);
  await page.goBack();
  await expect(page).toHaveURL('/jobs');
  await signOut(page);

  await page.goto('/users');
  await signIn(page, server);
  await expect(page).toHaveURL('/');
  await page.goBack();
  await expect(page).toHaveURL('/');
  await expect(sidebar(page)).toBeHidden();
});

test('the office’s code opens offline, and a server’s page never reads it', async ({
  page,
  context,
  office,
  server,
  newDevice,
}) => {
  const readsOfficeCode = (tab: Page) =>
    tab.evaluate(() =>
      performance
        .getEntriesByType('resource')
        .some(({ name }) => name.includes('OfficeNavigator'))
    );
  const phone = await newDevice();
  await signIn(phone, server);
  expect(await readsOfficeCode(phone)).toBe(false);

  await signIn(page, office.coordinator);
  expect(await readsOfficeCode(page)).toBe(true);
  await waitForOfflineShell(page);
  await context.setOffline(true);
  await page.goto('/settings');
  await restoreOfflineState(page);
  await button(page, /^Skip/).click();
  await expect(heading(page, 'Settings')).toBeVisible();
});

test('a second click presses nothing new, unless the mouse has moved', async ({
  page,
  office,
}) => {
  for (let count = 0; count < 20; count++)
    await office.addClient(`Firm ${count}`);
  await signIn(page, office.coordinator);
  await place(page, 'Clients').click();
  await expect(visibleText(page, 'Firm 0')).toBeVisible();
  await button(page, 'New client').click();
  const { x, y } = await button(page, 'Cancel').boundingBox();
  await stopGuardClock(page);

  await page.mouse.dblclick(x + 30, y + 15);
  await expect(dialog(page)).toBeHidden();
  await page.mouse.click(x + 38, y + 15);
  await expect(input(page, 'Client name')).toHaveValue(/^Firm/);
});

test('a select is a dropdown that works from the keyboard', async ({
  page,
  office,
}) => {
  await page.goto('/rules/new');
  await submitSignIn(page, office.coordinator);
  const state = button(page, /^State: /);
  const search = dialog(page).getByRole('searchbox');

  await openPicker(page, 'State');
  await expect(search).toBeFocused();
  await expectAccessible(page);
  await press(page, 'Escape');
  await expect(state).toBeFocused();

  await press(page, 'Enter');
  await search.fill('new');
  await expect(choice(page, 'Texas')).toBeHidden();
  await press(page, 'ArrowDown');
  await press(page, 'Enter');
  await expect(visibleText(state, 'New Jersey')).toBeVisible();
  await expect(state).toBeFocused();
});
