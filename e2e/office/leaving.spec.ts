import {
  button,
  expect,
  expectAccessible,
  interceptNext,
  signIn,
  test,
} from '../support';
import { HEADINGS, asPasted, jobRow } from '../support/importSteps';
import {
  allJobs,
  choose,
  dialog,
  editJob,
  failToSave,
  fill,
  fillJob,
  goTo,
  input,
  openPicker,
  row,
  save,
  takeTheirChanges,
  tick,
} from '../support/officeSteps';
import { saveAfterSessionEnds } from '../support/sessionEnd';

/** Reloads, and refuses the browser's question. Fails if it asks none. */
async function refuseReload(page) {
  const asked = page.waitForEvent('dialog');
  await page.evaluate(() => void setTimeout(() => location.reload()));
  await (await asked).dismiss();
}

/** Another coordinator, whose session the first can end. */
async function openAsKim(page, office) {
  const kim = await office.addServer({ name: 'Kim Park', role: 'coordinator' });
  await signIn(page, kim);
  return kim;
}

for (const [form, path, label] of [
  ['a screen', ['New job'], 'Case number'],
  ['a dialog', ['Clients', 'New client'], 'Client name'],
] as const) {
  test(`the browser’s Back and reload ask before dropping ${form}`, async ({
    page,
    office,
  }) => {
    await goTo(page, office, ...path);
    await fill(page, { [label]: 'Typed' });
    await page.goBack();
    await button(page, 'Keep editing').click();
    await refuseReload(page);
    await expect(input(page, label)).toHaveValue('Typed');
  });
}

test('what is typed during a slow save is not dropped with the form', async ({
  page,
  office,
  server,
}) => {
  await office.addJob(server);
  await signIn(page, office.coordinator);
  await editJob(page);
  await fill(page, { Recipient: 'Jordan B. Avery' });
  await interceptNext(page, 'PUT /jobs/*', async (route) => {
    await fill(page, { Recipient: 'Jordan C. Avery' });
    await route.continue();
  });
  await failToSave(page, 'Your last changes are not saved yet');
  await save(page);
  expect(await allJobs(office)).toMatchObject([
    { recipientName: 'Jordan C. Avery' },
  ]);
});

test('a change that is undone during a slow save is undone at the office', async ({
  page,
  office,
  server,
}) => {
  await signIn(page, office.coordinator);
  await button(page, 'Users').click();
  await button(page, /Sam Ortega/).click();
  await button(page, 'Edit details').click();
  await page.getByRole('radio', { name: 'Coordinator' }).click();
  await interceptNext(page, 'PUT /users/*', async (route) => {
    await page.getByRole('radio', { name: 'Server' }).click();
    await route.continue();
  });
  await failToSave(page, 'Your last changes are not saved yet');
  await button(page, 'Save').click();
  await expect(page.getByRole('dialog')).toBeHidden();
  const { items } = await office.get('/users');
  expect(items.find(({ id }) => id === server.id).role).toBe('server');
});

test('forms outlast the end of a session, for their own user only', async ({
  page,
  office,
  server: _,
}) => {
  const kim = await openAsKim(page, office);
  await button(page, 'New job').click();
  await fillJob(page);
  await choose(page, 'Assigned server', 'Sam Ortega');
  await tick(page, 'Use the ZIP center');
  await openPicker(page, 'Client');
  await button(page, 'New client').click();
  await fill(page, { 'Client name': 'Lone Star Law' });
  await saveAfterSessionEnds(page, office, kim);
  await refuseReload(page);

  await goTo(page, office, 'New job');
  await expect(input(page, 'Recipient')).toHaveValue('');
  await button(page, 'Back').click();
  await expect(row(page, 'Unsaved')).toHaveCount(0);
  await button(page, 'Settings').click();
  await button(page, 'Lock').click();

  await signIn(page, kim);
  await expect(row(page, 'Unsaved')).toHaveCount(2);
  await expectAccessible(page);
  await row(page, 'Unsaved client').click();
  await save(page);
  await row(page, 'Unsaved job').click();
  await button(page, 'Back').click();
  await button(page, 'Keep editing').click();
  await choose(page, 'Client', 'Lone Star Law');
  await save(page);
  await expect(row(page, 'Unsaved')).toHaveCount(0);
  expect(await allJobs(office)).toMatchObject([
    { recipientName: 'María Núñez', county: 'Harris County' },
  ]);
});

test('a resumed edit notices what changed meanwhile, and can be discarded', async ({
  page,
  office,
  server,
}) => {
  const job = await office.addJob(server);
  const kim = await openAsKim(page, office);
  await editJob(page);
  await fill(page, { Recipient: 'Jordan B. Avery' });
  await saveAfterSessionEnds(page, office, kim);
  await office.call('PUT', `/jobs/${job.id}`, { ...job, caseNumber: 'CV-9' });

  await signIn(page, kim);
  await row(page, 'Unsaved job').click();
  await takeTheirChanges(page);
  await expect(input(page, 'Case number')).toHaveValue('CV-9');
  await expect(input(page, 'Recipient')).toHaveValue('Jordan B. Avery');
  await button(page, 'Back').click();
  await button(page, 'Discard').click();
  await expect(row(page, 'Jordan Avery')).toBeVisible();
  await expect(row(page, 'Unsaved')).toHaveCount(0);
});

test('an import’s mends outlast the end of a session', async ({
  page,
  office,
}) => {
  await office.addClient('Abbott');
  const kim = await openAsKim(page, office);
  await button(page, 'Import').click();
  const rows = [HEADINGS, jobRow(2, { 3: 'Dallas' }), jobRow(3, { 2: '' })];
  await fill(page, { 'Or paste rows from a sheet': asPasted(rows) });
  await button(page, 'Read these rows').click();
  await choose(page, 'Client', 'Abbott');
  await choose(page, 'Server', 'Unassigned');
  await button(page, 'Use Harris County: row 2').click();
  await expect(button(page, 'Import 1 job')).toBeEnabled();
  await refuseReload(page);
  await saveAfterSessionEnds(page, office, kim, 'Leave out: row 3');
  await refuseReload(page);

  await signIn(page, kim);
  await row(page, 'Unfinished import').click();
  await button(page, 'Import 1 job').click();
  await button(page, 'See the jobs').click();
  await expect(row(page, 'Unfinished import')).toHaveCount(0);
  expect(await allJobs(office)).toMatchObject([
    { county: 'Harris County', clientName: 'Abbott' },
  ]);
});

test('an import that was on its way is made once, and no other user is offered it', async ({
  page,
  office,
}) => {
  await office.addClient('Abbott');
  const kim = await openAsKim(page, office);
  await button(page, 'Import').click();
  const rows = [HEADINGS, jobRow(2)];
  await fill(page, { 'Or paste rows from a sheet': asPasted(rows) });
  await button(page, 'Read these rows').click();
  await choose(page, 'Client', 'Abbott');
  await choose(page, 'Server', 'Unassigned');
  await interceptNext(page, 'POST /imports', async (route) => {
    await route.fetch();
    await office.call('PUT', `/users/${kim.id}`, { password: kim.password });
    await route.abort();
  });
  await button(page, 'Import 1 job').click();
  await expect(button(page, 'Sign in')).toBeVisible();
  expect(await allJobs(office)).toHaveLength(1);
  await expect(page.getByText(/Pat Example|Unfinished/)).toHaveCount(0);

  await signIn(page, office.coordinator);
  await expect(row(page, 'Unfinished import')).toHaveCount(0);
  await button(page, 'Import').click();
  await expect(button(page, 'Read these rows')).toBeVisible();
  await button(page, 'Back').click();
  await button(page, 'Settings').click();
  await button(page, 'Lock').click();

  await signIn(page, kim);
  await row(page, 'Unfinished import').click();
  await button(page, 'Try again').click();
  await button(page, 'See the jobs').click();
  expect(await allJobs(office)).toHaveLength(1);
});

test('a resumed cancellation tells of a change made while signed out', async ({
  page,
  office,
  server,
}) => {
  const job = await office.addJob(server);
  const kim = await openAsKim(page, office);
  await row(page, 'Jordan Avery').click();
  await button(page, 'Cancel job').click();
  await fill(dialog(page), { Reason: 'Settled' });
  await saveAfterSessionEnds(page, office, kim, 'Cancel job');
  await office.post(`/jobs/${job.id}/status`, { status: 'nonserved' });

  await signIn(page, kim);
  await row(page, 'Unsaved reason').click();
  await expect(input(dialog(page), 'Reason')).toHaveValue('Settled');
  await button(dialog(page), 'Cancel job').click();
  await expect(dialog(page)).toContainText('Nothing was changed');
  await button(dialog(page), 'Close').click();
  await button(page, 'Back').click();
  await expect(row(page, 'Jordan Avery')).toBeVisible();
  await expect(row(page, 'Unsaved')).toHaveCount(0);
});
