import {
  button,
  enter,
  expect,
  leaveAndReturn,
  signIn,
  test,
  visibleText,
} from '../support';
import {
  allJobs,
  dialog,
  editJob,
  fill,
  goTo,
  input,
  row,
  save,
  takeTheirChanges,
} from '../support/officeSteps';

test('a list that failed offline loads when the network returns', async ({
  page,
  context,
  office,
  server,
}) => {
  await signIn(page, office.coordinator);
  await office.addJob(server);
  await context.setOffline(true);
  await button(page, 'Clients').click();
  await expect(button(page, 'Retry')).toBeVisible();
  await context.setOffline(false);
  await expect(row(page, 'Bayou Legal')).toBeVisible();

  await context.setOffline(true);
  await button(page, 'Back').click();
  await expect(visibleText(page, /list needs a connection/)).toBeVisible();
  await office.addJob(server, { recipientName: 'Pat Later' });
  await context.setOffline(false);
  await expect(row(page, 'Pat Later')).toBeVisible();
  await expect(visibleText(page, /list needs a connection/)).toBeHidden();
});

const TRIGGERS = {
  'returning to the tab': leaveAndReturn,
  async reconnecting(page) {
    await page.context().setOffline(true);
    await expect(visibleText(page, 'Saving needs a connection')).toBeVisible();
    await page.context().setOffline(false);
  },
};

for (const [name, trigger] of Object.entries(TRIGGERS)) {
  async function refetch(page, path) {
    const refetched = page.waitForResponse(`**/api${path}`);
    await trigger(page);
    await (await refetched).finished();
  }

  test(`${name} keeps what is typed in a job, and a colleague's edit`, async ({
    page,
    office,
    server,
  }) => {
    const job = await office.addJob(server);
    await signIn(page, office.coordinator);
    await editJob(page);
    await fill(page, { Recipient: 'Jordan B.' });
    const theirs = { recipientName: 'J. Avery', dueDate: '2099-07-04' };
    await office.call('PUT', `/jobs/${job.id}`, { ...job, ...theirs });

    await refetch(page, `/jobs/${job.id}`);
    await enter(page, ' Avery');
    await expect(input(page, 'Recipient')).toHaveValue('Jordan B. Avery');
    await takeTheirChanges(page, /^Yours/);
    await save(page);
    expect(await allJobs(office)).toMatchObject([
      { recipientName: 'Jordan B. Avery', dueDate: '2099-07-04' },
    ]);
  });

  test(`${name} keeps what is typed in a rule that a colleague deleted`, async ({
    page,
    office,
  }) => {
    const rule = await office.addRule();
    await goTo(page, office, 'Rules');
    await row(page, 'Harris County').click();
    await fill(page, { 'Your own questions': 'Was there' });
    await office.call('DELETE', `/rules/${rule.id}`);

    await refetch(page, '/rules');
    await enter(page, ' a dog?');
    await expect(input(page, 'Your own questions')).toHaveValue(
      'Was there a dog?'
    );
  });

  test(`${name} refreshes the list under a dialog, and not the dialog`, async ({
    page,
    office,
  }) => {
    const { id } = await office.addClient('Abbott');
    await goTo(page, office, 'Clients');
    await row(page, 'Abbott').click();
    await fill(page, { 'Client name': 'Abbott & Sons' });
    await office.call('PUT', `/clients/${id}`, { name: 'Abbott LLP' });

    await trigger(page);
    await expect(page.getByText('Abbott LLP')).toBeAttached();
    await expect(input(dialog(page), 'Client name')).toHaveValue(
      'Abbott & Sons'
    );
  });
}
