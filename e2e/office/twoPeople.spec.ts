import {
  blockRefresh,
  button,
  choice,
  expect,
  expectAccessible,
  leaveAndReturn,
  loseReply,
  press,
  signIn,
  test,
  visibleText,
} from '../support';
import {
  allJobs,
  dialog,
  editJob,
  failToSave,
  fill,
  goTo,
  input,
  row,
  save,
  tick,
} from '../support/officeSteps';

const BY_KIM = 'Kim Lee changed this meanwhile';
const LOST = 'This may have gone through';

async function saveAs(page, label) {
  await button(page, label).click();
  await expect(dialog(page)).toBeHidden();
  await expect(button(page, 'Save')).toBeHidden();
}

test('two people’s additions to a list are both kept', async ({
  page,
  office,
  server,
}) => {
  const kim = await office.addColleague();
  const rule = await office.addRule();
  const job = await office.addJob(server);
  await goTo(page, office, 'Rules');
  await row(page, 'Harris County').click();
  await tick(page, 'Person served');
  await kim.call('PUT', `/rules/${rule.id}`, {
    ...rule,
    requiredFields: ['description'],
  });
  await failToSave(page, BY_KIM);
  await expect(dialog(page)).toContainText('Added: Description');
  await saveAs(page, 'Save both');
  expect((await office.get('/rules')).items).toMatchObject([
    { requiredFields: ['personServed', 'description'] },
  ]);

  await button(page, 'Back').click();
  await editJob(page);
  await fill(page, { Documents: 'Citation\nOriginal Petition\nExhibit A' });
  const documents = ['Original Petition', 'Subpoena'];
  await kim.call('PUT', `/jobs/${job.id}`, { ...job, documents });
  await failToSave(page, BY_KIM);
  await saveAs(page, 'Save both');
  expect(await allJobs(office)).toMatchObject([
    { documents: ['Original Petition', 'Exhibit A', 'Subpoena'] },
  ]);
});

test('no second click saves over a conflict, which names both values', async ({
  page,
  office,
  server,
}) => {
  const kim = await office.addColleague();
  const job = await office.addJob(server);
  await signIn(page, office.coordinator);
  await editJob(page);
  await fill(page, { Recipient: 'Jordan B. Avery', Instructions: 'Ring' });
  const theirs = {
    recipientName: 'J. Avery',
    assignedUserId: kim.coordinator.id,
  };
  await kim.call('PUT', `/jobs/${job.id}`, { ...job, ...theirs });

  const { x, y } = await button(page, 'Save').boundingBox();
  await button(page, 'Save').dblclick();
  await expect(visibleText(page, BY_KIM)).toBeVisible();
  await page.mouse.click(x + 24, y + 24);
  await expect(dialog(page)).toContainText(
    /Assigned server.*Kim Lee.*Was: Sam/
  );
  await expect(choice(page, 'Kim Lee’s: J. Avery')).not.toBeChecked();
  await expect(button(page, 'Save as chosen')).toBeDisabled();
  await expectAccessible(page);

  await button(page, 'Back to the form').click();
  await failToSave(page, BY_KIM);
  expect(await allJobs(office)).toMatchObject([theirs]);
  await choice(page, 'Yours: Jordan B. Avery').click();
  await saveAs(page, 'Save as chosen');
  expect(await allJobs(office)).toMatchObject([
    { ...theirs, recipientName: 'Jordan B. Avery', instructions: 'Ring' },
  ]);
});

for (const [kind, screen, label] of [
  ['client', 'Clients', 'Client name'],
  ['user', 'Users', 'Name'],
]) {
  test(`a ${kind} outlasts a lost reply, and a second Enter`, async ({
    page,
    office,
    server,
  }) => {
    const kim = await office.addColleague();
    const { id, name } =
      kind === 'user' ? server : await office.addClient('Abbott');
    const storedName = async () =>
      (await office.get(`/${kind}s`)).items.find((it) => it.id === id).name;
    const open = async () => {
      await row(page, name).click();
      if (kind === 'user') await row(page, 'Edit details').click();
    };
    await goTo(page, office, screen);
    await open();
    await fill(page, { [label]: 'Abandoned' });
    await loseReply(page, `PUT /${kind}s/*`);
    await failToSave(page, LOST);
    await fill(page, { [label]: name });
    await save(page);
    expect(await storedName()).toBe(name);

    await open();
    await fill(page, { [label]: 'Mine' });
    await kim.call('PUT', `/${kind}s/${id}`, { name: 'Hers' });
    await input(page, label).press('Enter');
    await expect(visibleText(page, BY_KIM)).toBeVisible();
    await press(page, 'Enter');
    await press(page, 'Enter');
    await expect(page.getByRole('radio', { checked: true })).toHaveCount(0);
    expect(await storedName()).toBe('Hers');
    await choice(page, 'Yours: Mine').click();
    await saveAs(page, 'Save as chosen');
    await expect.poll(storedName).toBe('Mine');
  });
}

test('an address and its pin are one value to choose', async ({
  page,
  office,
  server,
}) => {
  const kim = await office.addColleague();
  const job = await office.addJob(server);
  await signIn(page, office.coordinator);
  await editJob(page);
  await fill(page, { 'Street address': '1001 Preston St Apt 4' });
  await tick(page, 'Keep these coordinates');
  await kim.call('PUT', `/jobs/${job.id}`, {
    ...job,
    ...{ addressLine: '600 Commerce St', city: 'Dallas', postcode: '75202' },
    ...{ county: 'Dallas', lat: 32.778, lon: -96.808 },
  });
  await failToSave(page, BY_KIM);
  await expect(choice(page, /^Kim Lee’s: 600 Commerce.*32.778/s)).toBeVisible();
  await choice(page, /^Yours: 1001 Preston St Apt 4, Houston/).click();
  await saveAs(page, 'Save as chosen');
  const { city, county, lat, lon } = job;
  expect(await allJobs(office)).toMatchObject([
    {
      ...{ addressLine: '1001 Preston St Apt 4', city, county, lat, lon },
      otherAddresses: [],
    },
  ]);
});

test('after a lost reply, the last thing typed is stored, but a colleague’s undoing is asked about', async ({
  page,
  office,
  server,
}) => {
  const { recipientName, documents } = await office.addJob(server);
  await signIn(page, office.coordinator);
  await editJob(page);
  await fill(page, { Recipient: 'Abandoned', Documents: 'Subpoena' });
  await loseReply(page, 'PUT /jobs/*');
  await failToSave(page, LOST);
  await fill(page, {
    Recipient: recipientName,
    Documents: documents.join('\n'),
  });
  await save(page);
  const [job] = await allJobs(office);
  expect(job).toMatchObject({ recipientName, documents });

  const kim = await office.addColleague();
  await button(page, 'Edit job').click();
  await fill(page, { Recipient: 'Undone' });
  await loseReply(page, 'PUT /jobs/*');
  await failToSave(page, LOST);
  await kim.call('PUT', `/jobs/${job.id}`, { ...job, updatedAt: undefined });
  await failToSave(page, BY_KIM);
  await choice(page, `Kim Lee’s: ${recipientName}`).click();
  await saveAs(page, 'Save as chosen');
  expect(await allJobs(office)).toMatchObject([{ recipientName }]);
});

test('a coordinator’s own job opens as it is now, without waiting for a sync', async ({
  page,
  office,
}) => {
  const job = await office.addJob(office.coordinator);
  await signIn(page, office.coordinator);
  await expect(row(page, 'Jordan Avery')).toBeVisible();
  await blockRefresh(page);
  await office.call('PUT', `/jobs/${job.id}`, { ...job, instructions: 'Ring' });
  await row(page, 'Jordan Avery').click();
  await expect(visibleText(page, 'Ring')).toBeVisible();
  await expect(button(page, 'New Attempt')).toBeVisible();
});

test('a deleted job’s page and form say so', async ({
  page,
  office,
  server,
}) => {
  const gone = visibleText(page, 'This job has been deleted.');
  const own = await office.addJob(office.coordinator, { recipientName: 'Pat' });
  const job = await office.addJob(server);
  await signIn(page, office.coordinator);
  await row(page, 'Pat').click();
  await office.call('DELETE', `/jobs/${own.id}`);
  await leaveAndReturn(page);
  await expect(gone).toBeVisible();
  await button(page, 'Back').click();
  await expect(row(page, 'Pat')).toBeHidden();

  await editJob(page);
  await fill(page, { Instructions: 'Ring' });
  await office.call('DELETE', `/jobs/${job.id}`);
  await failToSave(page, 'This job has been deleted.');
  await expect(input(page, 'Instructions')).toHaveValue('Ring');
  await button(page, 'Back').click();
  await button(page, 'Discard').click();
  await expect(button(page, 'Save')).toBeHidden();
  await expect(gone).toBeVisible();
  await expect(button(page, 'Edit job')).toBeHidden();
});
