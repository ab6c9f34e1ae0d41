import type { Page } from '@playwright/test';

import {
  type Office,
  button,
  choice,
  expect,
  interceptNext,
  loseReply,
  place,
  signIn,
  test,
  visibleText,
} from '../support';
import { DESK } from '../support/desk';
import {
  HEADINGS,
  asPasted,
  chooseFile,
  jobRow,
  jobRows,
  sheetFile,
} from '../support/importSteps';
import { allJobs, choose, dialog, fill, input } from '../support/officeSteps';

const CLIENT = 'Bayou Legal';

async function openImport(page: Page, office: Office) {
  await signIn(page, office.coordinator);
  await button(page, 'Import').click();
}

async function paste(page: Page, rows: string[][]) {
  await fill(page, { 'Or paste rows from a sheet': asPasted(rows) });
  await button(page, 'Read these rows').click();
}

const seeCounts = (page: Page, ...counts: string[]) =>
  Promise.all(counts.map((it) => expect(choice(page, it)).toBeVisible()));

test.describe('at the desk', () => {
  test.use(DESK);

  test('500 rows of a workbook become assigned jobs in at most 8 clicks, and only once', async ({
    page,
    office,
    server,
  }) => {
    const client = await office.addClient(CLIENT);
    const rows = [['May placements'], HEADINGS, ...jobRows(500), ['Total']];
    await signIn(page, office.coordinator);
    const counter = await page.evaluateHandle(() => {
      const counted = { clicks: 0 };
      const count = ({ isTrusted }: Event) => (counted.clicks += +isTrusted);
      addEventListener('click', count, true);
      return counted;
    });

    await button(page, 'Import').click();
    await chooseFile(page, sheetFile('may.xlsx', { May: rows }));
    await choose(page, 'Client', CLIENT);
    await choose(page, 'Server', server.name);
    await seeCounts(page, 'Ready 500', 'Left out or skipped 1');
    await expect(visibleText(page, /^500 pins are only a ZIP/)).toBeVisible();
    expect(await page.getByRole('row').count()).toBeLessThan(100);
    expect(await allJobs(office)).toEqual([]);
    await button(page, 'Import 500 jobs').click();
    await expect(visibleText(page, '500 jobs imported')).toBeVisible();

    // The system's own dialog takes one more.
    const { clicks } = await counter.jsonValue();
    expect(clicks + 1).toBeLessThanOrEqual(8);
    const filter = `clientId=${client.id}&assignedUserId=${server.id}`;
    expect(await office.get(`/jobs?${filter}`)).toMatchObject({ total: 500 });

    await button(page, 'See the jobs').click();
    await expect(page).toHaveURL(new RegExp(`clientId=${client.id}`));
    await expect(visibleText(page, 'Pat Example 499')).toBeVisible();
    await expect(place(page, 'Not yet attempted')).toContainText('500');

    await place(page, 'Import').click();
    await chooseFile(page, sheetFile('may.xls', { May: rows }));
    await choose(page, 'Client', CLIENT);
    await seeCounts(page, 'Ready 0', 'Already jobs 500');
    await expect(visibleText(page, 'Remembered for this client')).toBeVisible();
    await choice(page, 'Already jobs 500').click();
    await button(page, 'Open the job: row 3').click();
    await expect(page).toHaveURL(/\/jobs\/[\da-f-]{36}$/);
    await page.goBack();
    await button(page, 'Take anyway: row 3').click();
    await expect(button(page, 'Import 1 job')).toBeEnabled();
  });

  test('faults are mended or left out, and a lost reply imports once', async ({
    page,
    office,
    server,
  }) => {
    await office.addClient(CLIENT);
    await openImport(page, office);
    await paste(page, [
      HEADINGS,
      jobRow(2, { 3: 'Dallas' }),
      jobRow(3, { 4: 'soon' }),
      jobRow(4, { 4: 'soon' }),
      jobRow(5, { 2: '' }),
      jobRow(6),
      jobRow(6),
    ]);
    await seeCounts(page, 'Faults 4', 'Ready 1', 'Repeats 1');
    await button(page, 'Import 1 job').click();
    await expect(
      visibleText(page, 'Choose a server, or Unassigned')
    ).toBeVisible();
    await choose(page, 'Client', CLIENT);
    await choose(page, 'Server', server.name);
    await button(page, 'Import 1 job').click();
    await expect(visibleText(page, /^Mend the rows with faults/)).toBeVisible();
    await expect(visibleText(page, /^D2, County: .* not Dallas/)).toBeVisible();

    await button(page, 'Use Harris County: row 2').click();
    await seeCounts(page, 'Faults 3');
    await button(page, 'Mend').click();
    await input(dialog(page), 'Due date').fill('July 4, 2099');
    await page.getByRole('switch', { name: /same in 1 other row/ }).click();
    await button(page, 'Apply').click();
    await expect(visibleText(dialog(page), 'Ready')).toBeVisible();
    await button(page, 'Close').click();
    await button(page, 'Leave out all rows with faults').click();
    await seeCounts(page, 'Faults 0', 'Ready 4');
    await button(page, 'Undo').click();
    await button(page, 'Leave out: row 5').click();

    // Leaving out a row makes a job of its repeat.
    await choice(page, 'Ready 4').click();
    await visibleText(page, 'Pat Example 6').click();
    await button(dialog(page), 'Leave out').click();
    await button(page, 'Done').click();
    await seeCounts(page, 'Ready 4', 'Left out or skipped 2');

    await place(page, 'Users').click();
    await button(page, 'Keep editing').click();
    await loseReply(page, 'POST /imports');
    await button(page, 'Import 4 jobs').dblclick();
    await button(page, 'Try again').click();
    await expect(visibleText(page, '4 jobs imported')).toBeVisible();
    await expect(visibleText(page, 'Rows 5, 6')).toBeVisible();
    expect(await allJobs(office)).toMatchObject([
      { recipientName: 'Pat Example 6' },
      { dueDate: '2099-07-04' },
      { dueDate: '2099-07-04' },
      { county: 'Harris County', assignedUserId: server.id },
    ]);
  });

  test('a dropped file cannot be imported on an old preview', async ({
    page,
    office,
  }) => {
    const client = await office.addClient(CLIENT);
    await openImport(page, office);
    const dataTransfer = await page.evaluateHandle(
      (text) => {
        const dragged = new DataTransfer();
        dragged.items.add(new File([text], 'may.tsv'));
        return dragged;
      },
      asPasted([HEADINGS, ...jobRows(3)])
    );
    // The page listens for a drop from a moment after it is drawn.
    await button(page, 'Choose a file').hover();
    await button(page, 'Choose a file').dispatchEvent('drop', { dataTransfer });
    await choose(page, 'Server', 'Unassigned');
    await expect(button(page, 'Import 3 jobs')).toBeEnabled();

    await interceptNext(page, 'POST /imports/preview', (it) => it.abort());
    await choose(page, 'Client', CLIENT);
    const failure = button(page, /The rows could not be checked/);
    await expect(failure).toBeVisible();
    await expect(button(page, 'Import 3 jobs')).toBeDisabled();
    await failure.click();
    await expect(button(page, 'Import 3 jobs')).toBeEnabled();

    await office.post('/imports', {
      id: crypto.randomUUID(),
      clientId: client.id,
      rows: [HEADINGS, jobRow(0)].map((cells, at) => ({
        number: at + 1,
        cells,
      })),
    });
    await button(page, 'Import 3 jobs').click();
    await expect(visibleText(page, /jobs changed meanwhile/)).toBeVisible();
    await button(page, 'Import 2 jobs').click();
    await expect(visibleText(page, '2 jobs imported')).toBeVisible();
    expect(await allJobs(office)).toHaveLength(3);
  });
});

test('on a phone, what a sheet leaves open is asked once', async ({
  page,
  office,
  server,
}) => {
  await signIn(page, office.coordinator);
  await page.goto('/jobs/import');
  const rows = [
    ['Xq', 'Address', 'Zq'],
    ['Pat Example', '901 Bagby St, Houston, TX 77002', '3/4/2099'],
    ['Zoë Sample', '903 Bagby St, Houston, TX 77002', '25/4/2099'],
  ];
  await chooseFile(page, sheetFile('evictions.csv', { Jobs: rows }));
  await expect(visibleText(page, 'When are these jobs due?')).toBeVisible();
  await seeCounts(page, 'All 2', 'Faults 0');

  await button(page, 'Column A, Xq: Not used').click();
  await choice(page, 'Recipient').click();
  await button(page, 'Column C, Zq: Not used').click();
  await choice(page, 'Due date').click();
  await choice(page, /^Day first/).click();

  await button(page, /^Client: /).click();
  await button(page, 'New client').click();
  await fill(page, { 'Client name': CLIENT });
  await button(page, 'Save').click();
  await choose(page, 'Server', server.name);
  await fill(page, { Documents: 'Notice to vacate' });
  await button(page, 'Import 2 jobs').click();
  await expect(visibleText(page, '2 jobs imported')).toBeVisible();
  expect(await allJobs(office)).toMatchObject([
    { recipientName: 'Zoë Sample', dueDate: '2099-04-25', clientName: CLIENT },
    {
      dueDate: '2099-04-03',
      documents: ['Notice to vacate'],
      receivedAt: expect.any(String),
    },
  ]);
});
