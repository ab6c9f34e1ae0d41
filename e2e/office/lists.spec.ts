import {
  button,
  choice,
  expect,
  expectAccessible,
  press,
  signIn,
  submitSignIn,
  test,
  visibleText,
} from '../support';
import {
  addAttempt,
  dialog,
  failToSave,
  fill,
  goTo,
  input,
  row,
  save,
} from '../support/officeSteps';

test('a server sees none of the office', async ({ page, office, server }) => {
  await office.addJob(server);
  await signIn(page, server);
  const names = /^(New job|Incoming|Rules|Clients|Users|Edit.*|Cancel job)$/;
  await expect(button(page, names)).toHaveCount(0);
  await row(page, 'Jordan Avery').click();
  await expect(button(page, 'New Attempt')).toBeVisible();
  await expect(button(page, names)).toHaveCount(0);
});

test('clients are added and renamed', async ({
  page,
  context,
  office,
  server,
}) => {
  await office.addJob(server);
  await goTo(page, office, 'Clients');
  await button(page, 'New client').click();
  await fill(page, { 'Client name': ' bayou legal' });
  await failToSave(page, 'Another client has this name');
  await expectAccessible(page);

  await fill(page, { 'Client name': 'Abbott & Sons' });
  await press(page, 'Escape');
  await button(page, 'Keep editing').click();
  await context.setOffline(true);
  await expect(visibleText(page, 'Saving needs a connection')).toBeVisible();
  await failToSave(page, 'Not saved');
  await context.setOffline(false);
  await save(page);
  await expect(row(page, 'Abbott & Sons')).toBeVisible();

  await row(page, 'Bayou Legal').click();
  await fill(page, { 'Client name': 'Bayou Legal LLP' });
  await save(page);
  await expectAccessible(page);
  await button(page, 'Back').click();
  await row(page, 'Jordan Avery').click();
  await expect(visibleText(page, 'Bayou Legal LLP')).toBeVisible();
});

test('users are added, edited, locked out and let back in', async ({
  page,
  office,
  newDevice,
}) => {
  const act = async (action: string) => {
    await row(page, 'kim@example.com').click();
    await button(page, action).click();
  };
  await goTo(page, office, 'Users');
  await button(page, 'New user').click();
  await fill(page, { Name: 'Kim', Email: 'Dana@example.com', Password: 'abc' });
  await failToSave(page, 'Use at least 10 characters');
  await fill(page, { Password: 'first password' });
  await failToSave(page, 'Another user has this email');
  await expectAccessible(page);
  await fill(page, { Email: 'Kim@Example.com' });
  await save(page);

  await act('Edit details');
  await fill(page, { Name: 'Kim Park' });
  await choice(page, 'Coordinator').click();
  await save(page);
  await expect(row(page, 'Kim Park')).toContainText('Coordinator');

  const kim = { email: 'kim@example.com', password: 'second password' };
  await act('Reset password');
  await fill(page, { 'New password': kim.password });
  await save(page);

  await act('Deactivate');
  await expect(dialog(page)).toContainText('until you reactivate them');
  await button(dialog(page), 'Deactivate').click();
  await expect(row(page, 'Kim Park')).toContainText('Deactivated');
  await expectAccessible(page);
  const phone = await newDevice();
  await submitSignIn(phone, kim);
  await expect(visibleText(phone, /deactivated/).first()).toBeVisible();

  await act('Reactivate');
  await button(dialog(page), 'Reactivate').click();
  await expect(row(page, 'Kim Park')).not.toContainText('Deactivated');
  await signIn(phone, kim);

  await row(page, 'Dana Whitfield').click();
  await expect(button(page, 'Change password')).toBeVisible();
  await expect(button(page, 'Deactivate')).toBeHidden();
  await button(page, 'Edit details').click();
  await expect(input(page, 'Name')).toHaveValue('Dana Whitfield');
  await expect(page.getByRole('radio')).toHaveCount(0);
});

test('incoming attempts arrive by themselves, and are paged', async ({
  page,
  context,
  office,
}) => {
  const job = await office.addJob(office.coordinator);
  await addAttempt(office, job, { nonServiceReason: 'vacant' });
  for (let count = 0; count < 50; count++) await addAttempt(office, job);
  await goTo(page, office, 'Incoming');
  const rows = row(page, 'By Dana Whitfield');
  await expect(rows.first()).toContainText('Jordan Avery · CV-1001');

  await addAttempt(office, job, {
    outcome: 'posted',
    nonServiceReason: null,
    flags: ['lowAccuracy'],
  });
  await expect(rows.first()).toContainText(/Posted.*Low GPS accuracy/);
  await expectAccessible(page);

  await context.setOffline(true);
  await expect(visibleText(page, 'This list may be out of date')).toBeVisible();
  await expect(rows.first()).toContainText('Posted');
  await context.setOffline(false);
  await expect(visibleText(page, 'This list may be out of date')).toBeHidden();

  await expect(row(page, 'Vacant')).toBeHidden();
  // Rows that are drawn late can move the button from under a click.
  const older = button(page, 'Show older');
  await expect(async () => {
    if (await older.isVisible()) await older.click({ timeout: 2000 });
    await rows.last().scrollIntoViewIfNeeded();
    await expect(rows.last()).toContainText('Vacant', { timeout: 500 });
  }).toPass();
  await rows.last().click();
  await expect(visibleText(page, 'Non-service: Vacant')).toBeVisible();
});
