import {
  button,
  choice,
  expect,
  expectAccessible,
  leaveAndReturn,
  openJob,
  place,
  receivedAttempt,
  recordAttempt,
  signIn,
  test,
  visibleText,
} from '../support';
import { DESK } from '../support/desk';
import { addAttempt, dialog, fill, input, save } from '../support/officeSteps';
import { addProvableJob, download } from '../support/proofs';

test.use(DESK);

const POSTED = {
  outcome: 'posted',
  nonServiceReason: null,
  details: [{ field: 'postedWhere', value: 'frontDoor' }],
};

test('a job’s page leads through its mailing and its proof, and the queues empty', async ({
  page,
  office,
}) => {
  await office.addRule({ appliesTo: 'posted', mailWithinDays: 3 });
  const job = await addProvableJob(office, office.coordinator);
  await addAttempt(office, job, POSTED);
  await signIn(page, office.coordinator);
  await expect(place(page, 'Mailing due')).toContainText('1');
  await page.goto(`/jobs/${job.id}`);
  for (const name of ['Addresses', 'Proofs', 'Photos', 'Details']) {
    await expect(
      page.getByRole('heading', { name, exact: true })
    ).toBeInViewport();
  }
  await expect(button(page, /^Return of Service: /)).toBeVisible();
  await expectAccessible(page);

  await button(page, 'Record mailing').click();
  await choice(page, 'First class').click();
  await fill(page, { 'Mailed from': 'Houston' });
  await save(page);
  await expect(visibleText(page, 'Mailing recorded').first()).toBeVisible();
  await expect(place(page, 'Mailing due')).not.toContainText('1');
  await expect(place(page, 'Proof to sign')).toContainText('1');

  await button(page, 'Open proof').click();
  await button(page, 'More').click();
  await button(page, /^Mark as signed on paper/).click();
  await button(dialog(page), 'Mark as signed').click();
  await expect(visibleText(page, 'Signed on paper')).toBeVisible();
  await button(page, 'Back').click();
  await expect(visibleText(page, 'Proof signed on paper')).toBeVisible();
  await expect(button(page, 'Open proof')).toBeHidden();
  await expect(place(page, 'Proof to sign')).not.toContainText('1');
  expect((await download(page, 'Download evidence')).name).toMatch(/\.zip$/);
});

test('a proof that waits for a server who has left says so', async ({
  page,
  office,
  server,
  newDevice,
}) => {
  await signIn(page, office.coordinator);
  await expect(visibleText(page, 'No jobs yet')).toBeVisible();

  const job = await addProvableJob(office, server);
  const phone = await newDevice();
  await signIn(phone, server);
  await openJob(phone, job);
  await recordAttempt(phone);
  await receivedAttempt(office, job);
  await office.call('PUT', `/users/${server.id}`, { active: false });
  await page.goto(`/jobs/${job.id}`);
  await expect(
    visibleText(page, /^Their account is deactivated/)
  ).toBeVisible();
});

test('a job’s page outlives a failed part, and follows colleagues', async ({
  page,
  office,
  server,
}) => {
  await office.addServer();
  const job = await office.addJob(server);
  await signIn(page, office.coordinator);
  await page.route('**/api/jobs/*/photos*', (route) => route.abort());
  await page.goto(`/jobs/${job.id}`);
  await expect(visibleText(page, 'Photos need a connection')).toBeVisible();
  await expect(visibleText(page, 'Assigned to Sam Ortega')).toBeVisible();
  await page.unrouteAll();
  await button(page, 'Retry').click();
  await expect(visibleText(page, 'No photos yet')).toBeVisible();

  await button(page, 'Reassign').click();
  await choice(page, 'Lee 2 · 0 open').click();
  await save(page);
  await expect(visibleText(page, 'Assigned to Lee 2')).toBeVisible();

  await button(page, 'Add another recipient').click();
  await expect(input(page, 'Case number')).toHaveValue(job.caseNumber);
  await button(page, 'Back').click();

  await office.post(`/jobs/${job.id}/status`, {
    status: 'cancelled',
    reason: 'Settled',
  });
  await leaveAndReturn(page);
  await expect(visibleText(page, 'Reason: Settled')).toBeVisible();
  await office.call('DELETE', `/jobs/${job.id}`);
  await expect(visibleText(page, 'This job has been deleted.')).toBeVisible();
});
