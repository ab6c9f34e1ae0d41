import {
  button,
  choice,
  expect,
  expectAccessible,
  loseReply,
  signIn,
  test,
  visibleText,
} from '../support';
import {
  allJobs,
  choose,
  editJob,
  failToSave,
  fill,
  fillJob,
  goTo,
  input,
  row,
  save,
  takeTheirChanges,
  tick,
} from '../support/officeSteps';

async function startJob(page, office) {
  await office.addClient('Lone Star Law');
  await goTo(page, office, 'New job');
  await fillJob(page);
  await choose(page, 'Client', 'Lone Star Law');
  await choose(page, 'Assigned server', 'Sam Ortega');
}

test('acceptance check 2: coordinator creates a job', async ({
  page,
  office,
  server,
  newDevice,
}) => {
  const phone = await newDevice();
  await signIn(phone, server);
  await expect(
    visibleText(phone, 'No jobs assigned. Pull to sync.')
  ).toBeVisible();

  await office.addRule({ minPhotos: 2, requiredFields: ['description'] });
  await startJob(page, office);
  await expect(visibleText(page, 'Record: Description').first()).toBeVisible();
  await expect(visibleText(page, /from ZIP center/)).toBeVisible();
  await failToSave(page, 'Check: Map pin');
  await expect(input(page, 'Exact coordinates')).toBeInViewport();
  await expectAccessible(page);
  await tick(page, 'Use the ZIP center');
  await save(page);
  await expect(row(page, 'María Núñez')).toBeVisible();

  await button(phone, 'Sync').click();
  await expect(row(phone, 'María Núñez')).toContainText('2027-CV-0311');
  expect(await allJobs(office)).toMatchObject([
    {
      state: 'TX',
      county: 'Harris County',
      clientName: 'Lone Star Law',
      documents: ['Citation', 'Original Petition'],
      dueDate: '2099-03-31',
      pinSource: 'zip',
    },
  ]);
});

test('a blank job names what is missing', async ({ page, office }) => {
  await goTo(page, office, 'New job');
  await button(page, 'Save').click();
  await expect(visibleText(page, 'Required')).toHaveCount(7);
  await expect(
    visibleText(page, 'Choose a server, or Unassigned')
  ).toBeVisible();
  await expect(visibleText(page, /^Give a real date/)).toBeVisible();
  await expect(button(page, 'Client: Choose')).toBeFocused();
  await expectAccessible(page);
  await fill(page, { 'Case number': 'CV-1' });
  await expect(
    visibleText(page, 'Check: Client, Recipient, Street address and 6 more')
  ).toBeVisible();

  await button(page, 'Back').click();
  await button(page, 'Keep editing').click();
  await expect(input(page, 'Case number')).toHaveValue('CV-1');
  await button(page, 'Back').click();
  await button(page, 'Discard').click();
  await expect(button(page, 'New job')).toBeVisible();
});

test('a job is entered before it is filed or assigned, with all its details', async ({
  page,
  office,
  server,
}) => {
  await startJob(page, office);
  await choose(page, 'Assigned server', 'Unassigned');
  await tick(page, 'Use the ZIP center');
  await choice(page, 'Business').click();
  await page.getByRole('switch', { name: 'Rush' }).click();
  await fill(page, {
    'Case number': '',
    Hazard: 'Dog loose',
    Court: '11th District Court',
    Plaintiff: 'Ames',
    Defendant: 'Núñez Tile LLC',
    'Client’s reference': 'LS-88',
  });
  const offered = await input(page, 'Papers received').inputValue();
  await fill(page, { 'Papers received': '2099-01-02T09:00' });
  await failToSave(page, 'That time is in the future');
  await button(page, 'Clear the time received').click();
  await input(page, 'Papers received').pressSequentially('0102');
  await failToSave(page, 'Give the date and the time, or clear it');
  await fill(page, { 'Papers received': offered });
  await save(page);
  const [job] = await allJobs(office);
  expect(job).toMatchObject({
    ...{ caseNumber: '', assignedUserId: null, isRush: true },
    ...{ recipientKind: 'business', addressKind: 'work', hazard: 'Dog loose' },
    ...{ court: '11th District Court', clientReference: 'LS-88' },
    ...{ plaintiff: 'Ames', defendant: 'Núñez Tile LLC' },
    ...{ jurisdiction: 'TX', jurisdictionSource: 'address' },
    receivedAt: expect.any(String),
  });

  await editJob(page, 'María Núñez');
  await expect(
    button(page, 'Jurisdiction: Texas, from the address')
  ).toBeVisible();
  await choose(page, 'Jurisdiction', 'Texas', 'tx');
  await choose(page, 'Assigned server', 'Sam Ortega');
  await save(page);
  expect(await allJobs(office)).toMatchObject([
    {
      assignedUserId: server.id,
      jurisdictionSource: 'manual',
      receivedAt: job.receivedAt,
    },
  ]);
});

test('refusals stand beside their fields, and coordinates rescue an unknown ZIP', async ({
  page,
  office,
  server,
}) => {
  await startJob(page, office);
  await fill(page, { 'ZIP code': '00001' });
  await expect(visibleText(page, /^No location is known/)).toBeVisible();
  await failToSave(page, 'Check: ZIP code');

  await fill(page, { 'Exact coordinates': '29.7615, 95.3602' });
  await failToSave(page, /West longitudes need a minus sign/);
  await fill(page, { 'Exact coordinates': `29°45'41.4"N 95°21'36.7"W` });
  await expect(visibleText(page, '29.761500, -95.360194')).toBeVisible();

  await office.call('PUT', `/users/${server.id}`, { active: false });
  await failToSave(page, 'This user is deactivated');
  await choose(page, 'Assigned server', 'Dana Whitfield (coordinator)');
  await save(page);
  expect(await allJobs(office)).toMatchObject([{ pinSource: 'manual' }]);

  // It is on the coordinator's own list, with no sync asked for.
  await row(page, 'María Núñez').click();
  await expect(button(page, 'New Attempt')).toBeVisible();
});

test('offline, then with a lost reply, one job is made', async ({
  page,
  context,
  office,
  server: _,
}) => {
  await startJob(page, office);
  await tick(page, 'Use the ZIP center');
  await context.setOffline(true);
  await expect(visibleText(page, 'Saving needs a connection')).toBeVisible();
  await failToSave(page, 'Not saved');
  await context.setOffline(false);

  await loseReply(page, 'POST /jobs');
  await button(page, 'Save').click();
  await expect.poll(() => allJobs(office)).toHaveLength(1);
  await expect(visibleText(page, 'This may have gone through')).toBeVisible();
  await fill(page, { Recipient: 'María Núñez Jr.' });
  await save(page);
  expect(await allJobs(office)).toMatchObject([
    { recipientName: 'María Núñez Jr.' },
  ]);
});

test('an edit keeps both its own changes and a colleague’s', async ({
  page,
  office,
  server,
}) => {
  const job = await office.addJob(server);
  await signIn(page, office.coordinator);
  await editJob(page);
  await fill(page, { Recipient: 'Jordan B. Avery' });
  await office.call('PUT', `/jobs/${job.id}`, {
    ...job,
    dueDate: '2099-07-04',
  });

  await takeTheirChanges(page);
  await expect(input(page, 'Due date')).toHaveValue('2099-07-04');
  await expect(input(page, 'Recipient')).toHaveValue('Jordan B. Avery');
  await save(page);

  await expect(visibleText(page, 'Jordan B. Avery')).toBeVisible();
  await button(page, 'Back').click();
  await expect(row(page, 'Jordan B. Avery')).toContainText('Jul 4');
});
