import { expect, it } from 'vitest';

import { startDeskOffice } from './testing/deskOffice';

const { addClient, addJobs, found } = await startDeskOffice();

it.each([
  ['0027-01-05', 1],
  ['0202-01-05', 1],
  ['1850-01-01', 1],
  ['9999-12-31', 0],
])('lists a job that is due on %s', async (dueDate, overdue) => {
  const clientId = await addClient();
  await addJobs([{ clientId, dueDate }]);
  expect(await found({ clientId })).toHaveLength(1);
  expect(await found({ clientId, queue: 'overdue' })).toHaveLength(overdue);
});
