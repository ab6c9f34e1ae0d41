import type { Locator, Page } from '@playwright/test';
import { parse } from 'csv-parse/sync';
import { strFromU8, unzipSync } from 'fflate';
import { readFile } from 'node:fs/promises';

import {
  button,
  choice,
  expect,
  expectAccessible,
  loseReply,
  place,
  press,
  signIn,
  test,
  visibleText,
} from '../support';
import {
  DESK,
  addJobs,
  clickAtMost,
  expectTotal,
  tableRow,
} from '../support/desk';
import { addAttempt, allJobs, dialog, fill } from '../support/officeSteps';

const checkbox = (page: Page, name: string | RegExp) =>
  page.getByRole('checkbox', { name });

async function download(page: Page, limit: number, clicks: Locator[]) {
  const arriving = page.waitForEvent('download');
  await clickAtMost(limit, clicks);
  const file = await arriving;
  const bytes = await readFile(await file.path());
  return { name: file.suggestedFilename(), bytes };
}

test.describe('at the desk', () => {
  test.use(DESK);

  test('a server’s 25 open jobs are reassigned in six clicks', async ({
    page,
    office,
    server,
  }) => {
    const successor = await office.addServer({ name: 'Rae Kim' });
    const [closed] = await addJobs(office, server, 26);
    await office.post(`/jobs/${closed!.id}/status`, { status: 'cancelled' });
    await office.addJob(office.coordinator);
    await signIn(page, office.coordinator);
    await clickAtMost(6, [
      button(page, 'Server: All'),
      choice(page, 'Sam Ortega'),
      checkbox(page, 'Select all'),
      button(page, 'Reassign'),
      choice(page, 'Rae Kim'),
      button(dialog(page), 'Reassign'),
    ]);
    await expect(
      page.getByText('25 jobs reassigned to Rae Kim.')
    ).toBeVisible();
    await expectTotal(page, 1);
    const moved = await office.get(`/jobs?assignedUserId=${successor.id}`);
    expect(moved.total).toBe(25);
  });

  test('a bulk change goes on without a job that was served meanwhile, and outlasts a lost reply', async ({
    page,
    office,
  }) => {
    const jobs = await addJobs(office, office.coordinator, 52);
    await signIn(page, office.coordinator);
    await expectTotal(page, 52);
    await checkbox(page, 'Select all').click();
    await button(page, 'Status').last().click();
    await button(page, 'Close as non-served').click();
    await fill(page, { Reason: 'Recalled' });
    const service = { outcome: 'posted', nonServiceReason: null };
    await addAttempt(office, jobs[51]!, service);
    await button(page, 'Close as non-served').dblclick();
    await expect(dialog(page)).toContainText('CV-1052 (Person 052)');
    await expectAccessible(page);

    await loseReply(page, 'POST /jobs/bulk');
    await button(page, 'Change the other 51').click();
    await expect(dialog(page)).toContainText('This may have gone through');
    await button(page, 'Close as non-served').click();
    await expect(page.getByText('51 jobs closed as non-served.')).toBeVisible();
    await expect(place(page, 'Not yet attempted')).toContainText(/\D0$/);
    expect((await office.get('/jobs?status=nonserved')).total).toBe(51);
    const events = await office.get(`/jobs/${jobs[0]!.id}/events`);
    expect(JSON.stringify(events).match(/Recalled/g)).toHaveLength(1);
  });

  test('one client’s jobs are exported in four clicks', async ({
    page,
    office,
    server,
  }) => {
    const { id: clientId } = await office.addClient('Abbott & Sons');
    await office.addJob(server, { clientId, recipientName: 'Ana Ruiz' });
    await office.addJob(server, { clientId, recipientName: 'Bo Park' });
    await office.addJob(server, { recipientName: 'Cy Other' });
    await signIn(page, office.coordinator);
    const workbook = await download(page, 4, [
      button(page, 'Client: All'),
      choice(page, 'Abbott & Sons'),
      button(page, 'Export'),
      button(page, 'Excel workbook'),
    ]);
    expect(workbook.name).toMatch(/^jobs-abbott-sons-[\d-]{10}\.xlsx$/);
    const parts = Object.values(unzipSync(workbook.bytes));
    const text = parts.map((part) => strFromU8(part)).join();
    expect(text.match(/Ana Ruiz|Bo Park|Cy Other/g)).toEqual([
      'Bo Park',
      'Ana Ruiz',
    ]);

    await page.getByRole('searchbox').fill('ruiz');
    await expectTotal(page, 1);
    const csv = await download(page, 2, [
      button(page, 'Export'),
      button(page, 'CSV'),
    ]);
    expect(parse(csv.bytes, { bom: true, columns: true })).toMatchObject([
      { Recipient: 'Ana Ruiz', Status: 'Open', Client: 'Abbott & Sons' },
    ]);
  });

  test('neither a tick nor an export takes other jobs than it seems to', async ({
    page,
    office,
    server,
  }) => {
    const [, second] = await addJobs(office, server, 3);
    await office.post(`/jobs/${second!.id}/status`, { status: 'cancelled' });
    await signIn(page, office.coordinator);
    await checkbox(page, /Person 001/).click();
    await button(page, 'Export').click();
    await expect(
      page.getByText('All 3 jobs in this list, not only those selected')
    ).toBeVisible();
    await press(page, 'Escape');

    // The next list never comes, so the rows are still those of this one.
    await page.route(/status=open/, () => {});
    await choice(page, 'Open').click();
    await expect(tableRow(page, 'Person 002')).toHaveCSS('opacity', '0.5');
    await checkbox(page, /Person 002/).click();
    await expect(checkbox(page, /Person 002/)).not.toBeChecked();
    await expect(page.getByRole('toolbar')).toBeHidden();
  });

  test('past their limits, selecting and exporting refuse at once', async ({
    page,
    office,
    server,
  }) => {
    await office.addJob(server);
    await page.route(/\/api\/jobs$/, async (route) => {
      const list = await (await route.fetch()).json();
      await route.fulfill({ json: { ...list, total: 25_001 } });
    });
    await signIn(page, office.coordinator);
    await expect(visibleText(page, '25,001 jobs')).toBeVisible();
    await checkbox(page, 'Select all').click();
    await expect(page.getByText(/^At most 1,000 jobs can be/)).toBeVisible();
    await button(page, 'Export').click();
    await button(page, 'CSV').click();
    await expect(
      page.getByText(/at most 25,000 jobs, and 25,001/)
    ).toBeVisible();

    // Another sort puts the job beyond all that is read. It has not left the list.
    await checkbox(page, /Jordan Avery/).click();
    const start = { total: 25_001, isTotalExact: true, nextCursor: null };
    await page.route(/\/api\/jobs(\/ids)?\?sort=/, (route) =>
      route.fulfill({ json: { ...start, items: [], ids: [] } })
    );
    await button(page, 'Recipient').click();
    await expect(page.getByText(/^1 job is no longer in view/)).toBeVisible();
    await page.unrouteAll({ behavior: 'ignoreErrors' });
  });
});

test('on a phone, the overdue queue is emptied with one new due date', async ({
  page,
  office,
  server,
}) => {
  await addJobs(office, server, 2, { dueDate: '2020-02-03' });
  await office.addJob(server);
  await signIn(page, office.coordinator);
  await expect(visibleText(page, 'Jordan Avery')).toBeVisible();
  await checkbox(page, 'Overdue: 2').click();
  await expect(visibleText(page, 'Jordan Avery')).toBeHidden();
  await button(page, 'Filter, sort and more').click();
  await button(page, 'Select').click();
  await checkbox(page, /Person 001/).click();
  await button(page, 'Select all 2').click();
  await expectAccessible(page);
  await button(page, 'Due date').click();
  await button(page, 'Set due date').click();
  await expect(dialog(page)).toContainText('Required');
  await fill(page, { 'Due date': '2099-03-31' });
  await button(page, 'Set due date').click();
  await expect(visibleText(page, 'Nothing is overdue')).toBeVisible();
  await expect(checkbox(page, 'Overdue: 0')).toBeChecked();
  expect((await allJobs(office)).map(({ dueDate }) => dueDate)).toEqual([
    '2099-06-01',
    '2099-03-31',
    '2099-03-31',
  ]);
});

test('a link to a queue shows on a phone which queue it is', async ({
  page,
  office,
}) => {
  await signIn(page, office.coordinator);
  await page.goto('/jobs?queue=proof');
  await expect(checkbox(page, 'Proof to sign: 0')).toBeInViewport({
    ratio: 0.9,
  });
});
