import { screen, waitFor } from '@testing-library/react-native';

import {
  client,
  office,
  open,
  press,
  server,
} from '@/app/office/testing/openOffice';
import { aJob } from '@/testing/fixtures';

it('marks selected jobs as rush on a phone', async () => {
  const job = aJob({ clientId: client.id, assignedUserId: server.id });
  await office.createJob(job);
  await open('JobList');
  await screen.findByText(job.recipientName);
  await press('Filter, sort and more');
  await press('Select');
  await press('Select all 1');
  await press('Rush');
  await press('Mark as rush');
  await screen.findByText('Mark 1 job as rush?');
  await press('Mark as rush');
  await screen.findByRole('button', { name: 'New job' });
  await waitFor(() => expect(screen.getByText('Rush')).toBeOnTheScreen());
  expect((await office.searchJobs({})).items).toMatchObject([{ isRush: true }]);
});
