import { act, screen, waitFor } from '@testing-library/react-native';

import { CLIENT, SERVER, aJob, aRule } from '@/testing/fixtures';

import {
  backAtTheList,
  backend,
  choose,
  client,
  office,
  open,
  phone,
  pickDueDate,
  press,
  server,
  type,
} from './testing/openOffice';

it('creates a job, and holds one assigned to the coordinator at once', async () => {
  await open('JobEditor', {});
  await type('Case number', 'CV-7');
  await type('Recipient', 'Ana Ruiz');
  await choose('Client', CLIENT.name);
  await type('Street address', '1001 Preston St');
  await type('City', 'Houston');
  await choose('State', 'Texas');
  await choose('County', 'Harris County', 'harris');
  await type('ZIP code', '77002');
  await choose('Assigned server', `${backend.coordinator.name} (coordinator)`);
  // Late in the evening, when the day in UTC may already be the next.
  await pickDueDate(new Date(2099, 2, 31, 23, 30));

  await press('Save');
  await screen.findByText('Paste exact coordinates, or accept the ZIP center');
  expect((await office.searchJobs({})).items).toEqual([]);
  await press('Use the ZIP center', 'checkbox');
  await press('Save');

  await backAtTheList();
  await waitFor(() =>
    expect(phone.userStore.jobs.view.get()).toMatchObject([
      { caseNumber: 'CV-7', dueDate: '2099-03-31', pinSource: 'zip' },
    ])
  );
});

it('keeps an edit while offline, and asks before dropping it', async () => {
  const job = await office.createJob(
    aJob({ clientId: client.id, assignedUserId: server.id })
  );
  await open('JobEditor', { jobId: job.id });
  await type('Recipient', 'Maria Alvarez-Li');
  await act(() => phone.setOffline());
  await press('Save');
  await screen.findByText('Not saved');
  expect(screen.getByText('Saving needs a connection')).toBeTruthy();

  await press('Back');
  await press('Keep editing');
  await act(() => phone.setOffline(false));
  await press('Save');

  await backAtTheList();
  expect((await office.readJob(job.id)).recipientName).toBe('Maria Alvarez-Li');
});

it('edits a rule, which this phone then uses', async () => {
  const rule = await office.createRule(aRule());
  await open('RuleEditor', { ruleId: rule.id });
  await type('Maximum distance', '1,000 m');
  await press('Description', 'checkbox');
  await press('Sunday', 'checkbox');
  await press('Save');

  await backAtTheList();
  await waitFor(() =>
    expect(phone.userStore.caseload.get().rules.items).toMatchObject([
      {
        maxDistanceM: 1000,
        requiredFields: ['description'],
        noServiceDays: [0],
      },
    ])
  );
});

it('refreshes a list when the app returns, and when the network does', async () => {
  await open('Clients');
  await screen.findByText(CLIENT.name);

  await office.addClient({ name: 'Added in the background' });
  await act(async () => phone.device.appActivity.setActive(false));
  await act(async () => phone.device.appActivity.setActive(true));
  await screen.findByText('Added in the background');

  await act(() => phone.setOffline());
  await office.addClient({ name: 'Added while offline' });
  await act(() => phone.setOffline(false));
  await screen.findByText('Added while offline');
});

it('warns of unsent attempts before deactivating a server', async () => {
  await open('Users');
  await press(new RegExp(SERVER.name));
  await press('Deactivate');
  expect(screen.getByText(/sync and to sign their proofs/)).toBeTruthy();
  await press('Deactivate');
  await screen.findByText('Deactivated');
  expect(await office.listUsers()).toContainEqual(
    expect.objectContaining({ ...server, active: false })
  );
});
