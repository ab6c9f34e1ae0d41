import {
  HARRIS_ADDRESS,
  button,
  expect,
  expectAccessible,
  jobCard,
  leaveAndReturn,
  openJob,
  openNewJob,
  receivedAttempt,
  recordAttempt,
  signIn,
  test,
  visibleText,
} from './support';
import { addAttempt } from './support/officeSteps';

test('offline, a job says where to go, what to beware of and how many visits count', async ({
  page,
  context,
  office,
  server,
}) => {
  await office.addRule({
    appliesTo: 'substitute',
    diligence: { visits: 3, hoursApart: 6 },
  });
  const job = await office.addJob(office.coordinator, { caseNumber: '' });
  await addAttempt(office, job, { attemptedAt: '2026-03-07T18:30:00-06:00' });
  const { updatedAt, ...fields } = job;
  await office.call('PUT', `/jobs/${job.id}`, {
    ...fields,
    assignedUserId: server.id,
    hazard: 'Dog loose',
    otherAddresses: [
      {
        ...HARRIS_ADDRESS,
        addressLine: '5 Mill Rd',
        lat: 29.9,
        isRuledOut: true,
      },
    ],
  });
  await signIn(page, server);
  await context.setOffline(true);
  await expect(jobCard(page, job)).toContainText(
    /Hazard: Dog loose.*1 of 3 visits.*No case number/
  );

  await openJob(page, job);
  await expect(visibleText(page, 'Hazard: Dog loose')).toBeInViewport();
  await expect(visibleText(page, /must be 6 hours apart/)).toBeVisible();
  await expect(visibleText(page, /^Saturday, Mar 7,/)).toBeVisible();
  await expect(visibleText(page, 'Ruled out')).toBeVisible();
  await expect(button(page, /^Directions to/)).toHaveCount(2);
  await expectAccessible(page);
  await recordAttempt(page, ['Non-service', 'No answer']);
  await expect(visibleText(page, /^2 of 3 visits/)).toBeVisible();
  await button(page, 'Back').click();
  await expect(jobCard(page, job)).toContainText('2 of 3 visits');
});

test('the timeline is fetched only on demand, and follows a void that reopens the job', async ({
  page,
  context,
  office,
  server,
}) => {
  const asked: string[] = [];
  page.on('request', (request) => {
    if (/\/jobs\/.*\/\w+$/.test(request.url())) asked.push(request.url());
  });
  const job = await openNewJob({ page, office, server });
  await recordAttempt(page);
  await expect(visibleText(page, 'Synced')).toBeVisible();
  await expect(visibleText(page, 'Served')).toBeVisible();
  expect(asked).toEqual([]);

  await context.setOffline(true);
  await button(page, /^Timeline/).click();
  await expect(page.getByText('The timeline needs a connection')).toBeVisible();
  await context.setOffline(false);
  await expect(visibleText(page, 'Assigned to Sam Ortega')).toBeVisible();
  await button(page, /^Posted.*Attempted/).click();
  await expect(visibleText(page, 'GPS fix')).toBeVisible();

  const { id } = await receivedAttempt(office, job);
  await office.post(`/attempts/${id}/amendments`, {
    kind: 'void',
    reason: 'Wrong door',
  });
  await button(page, 'Back').click();
  await expect(button(page, /^Voided.*Dana.*Wrong door/)).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Back').click();
  await leaveAndReturn(page);
  await expect(visibleText(page, 'Open')).toBeVisible();
  await expect(
    page.getByText(/already been served|would be flagged/)
  ).toHaveCount(0);
});
