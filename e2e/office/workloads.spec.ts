import {
  button,
  choice,
  expect,
  expectAccessible,
  interceptNext,
  link,
  place,
  signIn,
  test,
} from '../support';
import { DESK, tableRow } from '../support/desk';
import { allJobs, dialog } from '../support/officeSteps';

test.use(DESK);

test('a server who quit is deactivated, and a failed move of their jobs is finished later', async ({
  page,
  office,
  server,
}) => {
  const other = await office.addServer();
  await office.addJob(server, {
    recipientName: 'Pat Late',
    dueDate: '2020-01-06',
  });
  await office.addJob(server);
  const closed = await office.addJob(server);
  await office.post(`/jobs/${closed.id}/status`, { status: 'cancelled' });
  await signIn(page, office.coordinator);
  await place(page, 'Users').click();
  const sam = tableRow(page, server.email);
  await expect(sam).toContainText('No call on record');
  await expect(link(page, '2 open jobs: Sam Ortega')).toBeVisible();
  await expectAccessible(page);

  await link(page, '1 overdue: Sam Ortega').click();
  await expect(page.getByText('Pat Late')).toBeVisible();
  await expect(page.getByText('Jordan Avery')).toBeHidden();
  await page.goBack();

  await sam.getByText(server.email).click();
  await button(page, 'Deactivate').click();
  await button(dialog(page), 'Deactivate').click();
  await expect(dialog(page)).toContainText('Choose one');
  await choice(page, 'Lee 2 · 0 open').click();
  await interceptNext(page, 'POST /jobs/bulk', (route) => route.abort());
  await button(dialog(page), 'Deactivate').click();
  await expect(dialog(page)).toContainText('the move did not finish');
  await expectAccessible(page);
  await button(dialog(page), 'Close').click();

  await button(page, /deactivated, and still has 2 open jobs/).click();
  await choice(page, 'Lee 2 · 0 open').click();
  await button(dialog(page), 'Move jobs').dblclick();
  await expect(page.getByText('2 jobs moved')).toBeVisible();
  await expect(link(page, '2 open jobs: Lee 2')).toBeVisible();
  await expect(button(page, /still has/)).toBeHidden();
  await expect(page.getByText('No open job is left')).toHaveCount(0);
  expect((await allJobs(office)).map((it) => it.assignedUserId)).toEqual([
    server.id,
    other.id,
    other.id,
  ]);
});
