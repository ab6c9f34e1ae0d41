import {
  button,
  choice,
  enter,
  expect,
  expectAccessible,
  leaveAndReturn,
  place,
  press,
  signIn,
  test,
  visibleText,
} from '../support';
import {
  DESK,
  addJobs,
  expectTotal,
  table,
  tableRow,
  tableRows,
} from '../support/desk';

test.use(DESK);

const header = (page, name: string) =>
  page.getByRole('columnheader', { name, exact: true });

test('the table sorts, filters and searches, and works from the keyboard', async ({
  page,
  context,
  office,
  server,
}) => {
  const [first] = await addJobs(office, server, 24);
  await office.addJob(server, {
    recipientName: 'Zoe Late',
    dueDate: '2020-02-03',
    isRush: true,
  });
  const firstList = page.waitForRequest(/\/api\/jobs$/);
  await signIn(page, office.coordinator);
  await firstList;
  await expect(visibleText(page, '25 jobs')).toBeVisible();
  await expect(tableRows(page).nth(17)).toBeInViewport({ ratio: 1 });
  await expect(tableRows(page).first()).toContainText(
    /Zoe LateRush.*Bayou LegalSam OrtegaOverdue2\/3\/200Open/
  );

  await button(page, 'Recipient').click();
  await expect(header(page, 'Recipient')).toHaveAttribute(
    'aria-sort',
    'ascending'
  );
  await expect(tableRows(page).first()).toContainText('Person 001');
  await expect(page).toHaveURL('/jobs?sort=recipient');

  const opened = context.waitForEvent('page');
  await tableRow(page, 'Person 001').click({ modifiers: ['ControlOrMeta'] });
  await expect(await opened).toHaveURL(`/jobs/${first!.id}`);
  await (await opened).close();
  await expect(page).toHaveURL('/jobs?sort=recipient');

  await page.mouse.move(0, 0);
  await press(page, '/');
  await enter(page, 'person');
  await expectTotal(page, 24);
  await press(page, 'ArrowDown', 'Space', 'Shift+ArrowDown', 'Shift+ArrowDown');
  await expect(visibleText(page, '3 selected')).toBeVisible();
  await expectAccessible(page);
  await press(page, 'Escape', 'End', 'Enter');
  await expect(table(page)).toBeHidden();
  await expect(visibleText(page, /Person 024/).first()).toBeVisible();
  await page.goBack();
  await expect(table(page)).toBeFocused();
  await expect(tableRow(page, 'Person 024')).toBeInViewport({ ratio: 0.9 });
  await expect(page.getByRole('toolbar')).toBeHidden();

  await place(page, 'Unassigned').click();
  await expect(visibleText(page, 'Every open job has a server')).toBeVisible();
  await page.goBack();
  await expect(page.getByRole('searchbox')).toHaveValue('person');
  await expect(page).toHaveURL('/jobs?sort=recipient');
  await press(page, 'Escape');
  await expectTotal(page, 25);

  await tableRows(page).nth(5).getByRole('checkbox').click();
  await tableRows(page)
    .nth(9)
    .click({ modifiers: ['Shift'] });
  await expect(visibleText(page, '5 selected')).toBeVisible();
  await choice(page, 'Served').click();
  await expect(visibleText(page, 'No jobs match')).toBeVisible();
  await expect(page.getByRole('toolbar')).toBeHidden();
});

test('a long list keeps its place, and follows a colleague’s changes', async ({
  page,
  office,
  server,
}) => {
  const jobs = await addJobs(office, server, 230);
  await signIn(page, office.coordinator);
  await place(page, 'Not yet attempted').click();
  await expect(page).toHaveURL(/unattempted/);
  await expectTotal(page, 230);
  const target = tableRow(page, 'Person 190');
  // Each scroll reaches the end of what has loaded, which loads more.
  const scrollTo = (top: number) =>
    table(page).evaluate((list, wanted) => {
      list.scrollTop = wanted;
      return list.scrollTop;
    }, top);
  await expect.poll(() => scrollTo(180 * 36)).toBe(180 * 36);
  await expect(target).toBeInViewport();
  const spot = await target.boundingBox();
  const expectInPlace = () =>
    expect.poll(() => target.boundingBox()).toEqual(spot);

  await page.reload();
  await expectInPlace();
  await place(page, 'Rules').click();
  await page.goBack();
  await expectInPlace();

  // The first page is far from view, and is not read again.
  const cursors: (string | null)[] = [];
  page.on('request', (request) => {
    const { pathname, searchParams } = new URL(request.url());
    const isList = pathname === '/api/jobs' && searchParams.has('queue');
    if (isList) cursors.push(searchParams.get('cursor'));
  });
  await tableRow(page, 'Person 185').getByRole('checkbox').click();
  await target.getByRole('checkbox').click();
  await office.post(`/jobs/${jobs[184]!.id}/status`, { status: 'cancelled' });
  await leaveAndReturn(page);
  await expectTotal(page, 229);
  await expect(page.getByText(/^1 job has left this list/)).toBeVisible();
  await expect(visibleText(page, '1 selected')).toBeVisible();
  await expectInPlace();
  await page.mouse.move(0, 0);
  await expect(tableRow(page, 'Person 185')).toHaveCount(0);
  await expect(target).toHaveAttribute('aria-selected', 'true');
  expect(cursors.length).toBeGreaterThan(0);
  expect(cursors).not.toContain(null);
});

test('a queue’s count follows its list without waiting to be polled', async ({
  page,
  office,
  server,
}) => {
  const [first] = await addJobs(office, server, 3);
  await page.addInitScript(`{
    const start = setInterval;
    setInterval = (run, ms) => (ms === 10000 ? 0 : start(run, ms));
  }`);
  await signIn(page, office.coordinator);
  const queue = place(page, 'Not yet attempted');
  await queue.click();
  await expect(page).toHaveURL(/unattempted/);
  await expectTotal(page, 3);
  await office.post(`/jobs/${first!.id}/status`, { status: 'cancelled' });
  await button(page, 'Recipient').click();
  await expectTotal(page, 2);
  await expect(queue).toContainText(/\D2$/);
});

test('offline, a coordinator still finds their own jobs', async ({
  page,
  context,
  office,
  server,
}) => {
  await office.addJob(server);
  await office.addJob(office.coordinator, { recipientName: 'Pat Mine' });
  await signIn(page, office.coordinator);
  await expectTotal(page, 2);
  await context.setOffline(true);
  await choice(page, 'Open').click();
  await expect(page.getByText('Only your own jobs are shown.')).toBeVisible();
  await expect(tableRows(page)).toHaveText([/Pat Mine/]);
  await tableRows(page).click();
  await expect(button(page, 'New Attempt')).toBeVisible();
});
