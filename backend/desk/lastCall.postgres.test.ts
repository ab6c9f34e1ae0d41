import { expect, it } from 'vitest';

import { inTransaction } from '../db';
import { SERVED } from '../testing/office';
import { lockAllAccounts } from '../users/queries';
import { startDeskOffice } from './testing/deskOffice';

const { backend, addSignedInUser, addJob, upload, found } =
  await startDeskOffice();

it('holds up no upload to note a call while a user is being edited', async () => {
  const user = await addSignedInUser();
  const job = await addJob({ assignedUserId: user.id });
  await backend.db.updateTable('users').set({ lastCallAt: null }).execute();
  await inTransaction(backend.db, async (trx) => {
    await lockAllAccounts(trx);
    await upload(job, SERVED, user);
  });
  expect(await found({ status: 'served' })).toEqual([job.id]);
});
