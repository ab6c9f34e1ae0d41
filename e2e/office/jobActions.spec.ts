import {
  button,
  expect,
  expectAccessible,
  signIn,
  test,
  visibleText,
} from '../support';
import { addAttempt, dialog, editJob, fill, row } from '../support/officeSteps';

test('only a job with no attempts is deleted', async ({
  page,
  office,
  server,
}) => {
  await office.addJob(server);
  const visited = await office.addJob(office.coordinator, {
    recipientName: 'Pat Visited',
  });
  await signIn(page, office.coordinator);
  await editJob(page);
  await fill(page, { City: 'An edit that a delete need not ask about' });
  await button(page, 'Delete job').click();
  await button(dialog(page), 'Delete').click();
  await expect(row(page, 'Pat Visited')).toBeVisible();
  await expect(row(page, 'Jordan Avery')).toBeHidden();

  await editJob(page, 'Pat Visited');
  await addAttempt(office, visited);
  await button(page, 'Delete job').click();
  await button(dialog(page), 'Delete').click();
  await expect(dialog(page)).toContainText('cannot be deleted');
  await button(page, 'Go back').click();
  await button(page, 'Back').click();
  await button(page, /^Edit/).click();
  await expect(visibleText(page, /^A job with attempts cannot/)).toBeVisible();
  await expect(button(page, 'Delete job')).toBeHidden();
});

test('a job is closed, reopened and cancelled', async ({
  page,
  context,
  office,
  server,
}) => {
  await office.addJob(server);
  await signIn(page, office.coordinator);
  await row(page, 'Jordan Avery').click();
  await expect(visibleText(page, 'Sam Ortega')).toBeVisible();

  await button(page, 'Close as non-served').click();
  await context.setOffline(true);
  await button(dialog(page), 'Close job').click();
  await expect(dialog(page)).toContainText('needs a connection');
  await expectAccessible(page);
  await context.setOffline(false);
  await button(dialog(page), 'Close job').click();
  await expect(visibleText(page, 'Non-served')).toBeVisible();

  await button(page, 'Reopen job').click();
  await button(dialog(page), 'Reopen').click();
  await button(page, 'Cancel job').click();
  await button(dialog(page), 'Cancel job').click();
  await expect(button(page, 'Reopen job')).toBeVisible();
  await button(page, 'Back').click();
  await expect(row(page, 'Jordan Avery')).toContainText('Cancelled');
});
