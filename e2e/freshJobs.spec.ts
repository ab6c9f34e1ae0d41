import {
  button,
  choice,
  expect,
  expectAccessible,
  expectCameraClosed,
  expectFix,
  field,
  leaveAndReturn,
  metresAway,
  openJob,
  openNewAttempt,
  openNewJob,
  receivedAttempt,
  signIn,
  takePhotos,
  test,
  visibleText,
} from './support';
import { fill, save } from './support/officeSteps';

const changeJob = (office, { updatedAt, ...job }, change) =>
  office.call('PUT', `/jobs/${job.id}`, { ...job, ...change });

test('an open form hears of a new address, role and cancellation, and loses nothing', async ({
  page,
  office,
  server,
}) => {
  const setRole = (role) => office.call('PUT', `/users/${server.id}`, { role });
  await setRole('coordinator');
  const job = await openNewAttempt({ page, office, server }, { minPhotos: 1 });
  await choice(page, 'Posted').click();
  await expectFix(page);
  await takePhotos(page);
  await expect(button(page, 'Photo 1')).toBeVisible();
  await expectCameraClosed(page);
  await field(page, 'Notes').fill('Taped to the door');

  await setRole('server');
  const addressLine = '1010 Preston St';
  await changeJob(office, job, { addressLine, lat: metresAway(60).latitude });
  await leaveAndReturn(page);
  await button(page, /^This job has a new address/).click();
  await button(page, 'Use the new details').click();
  await expect(visibleText(page, /Avery · 1010 Preston St/)).toBeVisible();

  await office.post(`/jobs/${job.id}/status`, { status: 'cancelled' });
  await leaveAndReturn(page);
  await expect(page.getByRole('alert')).toContainText('This job was cancelled');
  await expect(page.getByRole('alert')).toBeInViewport();
  await expectAccessible(page);
  await button(page, 'Save').click();
  expect(await receivedAttempt(office, job)).toMatchObject({
    basis: { addressLine },
    distanceM: expect.closeTo(60, 0),
    notes: 'Taped to the door',
    photoIds: [expect.any(String)],
  });

  await expect(visibleText(page, 'Synced')).toBeVisible();
  await button(page, 'Back').click();
  await expect(button(page, 'Settings')).toBeVisible();
  await expect(button(page, 'New job')).toHaveCount(0);
});

test('opening a job refreshes it, and it says why it changes or leaves', async ({
  page,
  office,
  server,
}) => {
  const job = await office.addJob(server);
  await signIn(page, server);
  await office.addRule({ minPhotos: 3 });
  await openJob(page, job);
  const rulesBanner = button(page, /^New rules are waiting/);
  await expect(rulesBanner).toBeVisible();
  await expect(visibleText(page, '3 or more')).toHaveCount(0);

  await changeJob(office, job, { addressLine: '1010 Preston St' });
  await rulesBanner.click();
  await expect(visibleText(page, '3 or more')).toHaveCount(1);
  await expect(rulesBanner).toHaveCount(0);
  await expect(page.getByRole('alert')).toContainText(
    /new address.*before: 1001 Preston St/
  );

  const { id: assignedUserId } = await office.addServer();
  await changeJob(office, job, { assignedUserId });
  await leaveAndReturn(page);
  await expect(visibleText(page, /reassigned or deleted it/)).toBeVisible();
  await expect(button(page, 'New Attempt')).toHaveCount(0);
});

test('a coordinator hears of a colleague’s change to their job, but not their own', async ({
  page,
  office,
  server,
}) => {
  const { id } = await openNewJob({ page, office, server: office.coordinator });
  await button(page, 'Edit job').click();
  await fill(page, { Recipient: 'Jordan Avery-Li' });
  await save(page);
  await expect(visibleText(page, 'Jordan Avery-Li')).toBeVisible();
  await expect(page.getByRole('alert')).toHaveCount(0);

  const job = await office.get(`/jobs/${id}`);
  await changeJob(office, job, { addressLine: '1010 Preston St' });
  await leaveAndReturn(page);
  await expect(page.getByRole('alert')).toContainText('has a new address');
  await expect(page.getByRole('alert')).not.toContainText('Avery');

  await changeJob(office, job, { assignedUserId: server.id });
  await leaveAndReturn(page);
  await expect(visibleText(page, /no longer assigned to you/)).toBeVisible();
});
