import {
  button,
  expect,
  expectAccessible,
  leaveAndReturn,
  loseReply,
  signIn,
  test,
  visibleText,
} from '../support';
import { addAttempt, dialog, editJob, fill, row } from '../support/officeSteps';

const POSTED = { outcome: 'posted', nonServiceReason: null };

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
  await loseReply(page, 'POST /jobs/*/status');
  await button(dialog(page), 'Cancel job').click();
  await expect(dialog(page)).toContainText('This may have gone through');
  await button(page, 'Go back').click();
  await expect(button(page, 'Reopen job')).toBeVisible();
  await button(page, 'Back').click();
  await expect(row(page, 'Jordan Avery')).toContainText('Cancelled');
});

test('a job that was served meanwhile is not cancelled, and its service can be set aside and brought back', async ({
  page,
  office,
}) => {
  const job = await office.addJob(office.coordinator);
  await signIn(page, office.coordinator);
  await row(page, 'Jordan Avery').click();
  await button(page, 'Cancel job').click();
  await addAttempt(office, job, POSTED);
  // The page learns of the service under the open dialog.
  await leaveAndReturn(page);
  await expect(page.getByText('already been served')).toBeAttached();
  await button(dialog(page), 'Cancel job').click();
  await expect(dialog(page)).toContainText('served since you opened it');
  await button(dialog(page), 'Close').click();
  await expect(visibleText(page, 'Served')).toBeVisible();

  await button(page, 'Reopen job').click();
  await expect(dialog(page)).toContainText('void that attempt instead');
  await fill(dialog(page), { Reason: 'Quashed on March 3' });
  await button(dialog(page), 'Reopen').click();
  await expect(visibleText(page, /service was set aside/)).toBeVisible();
  await expect(page.getByText('already been served')).toHaveCount(0);
  await button(page, 'Mark as served again').click();
  await button(dialog(page), 'Mark as served').click();
  await expect(visibleText(page, 'Served')).toBeVisible();

  await button(page, /^Timeline/).click();
  await expect(visibleText(page, /Reason: Quashed on March 3/)).toBeVisible();
  await expect(visibleText(page, 'Cancelled')).toHaveCount(0);
});

test('reopening a cancelled job says that its service still stands', async ({
  page,
  office,
}) => {
  const job = await office.addJob(office.coordinator);
  await office.post(`/jobs/${job.id}/status`, { status: 'cancelled' });
  await addAttempt(office, job, POSTED);
  await signIn(page, office.coordinator);
  await row(page, 'Jordan Avery').click();
  await button(page, 'Reopen job').click();
  await button(dialog(page), 'Reopen').click();
  await expect(dialog(page)).toContainText('it became served, not open');
});
