import { createCaller } from './office';

/** One of every kind of caller. A test gives `former` a job, and takes it away. */
export async function addCallers(
  backend,
  { office, server, addSignedInUser, addJob }
) {
  const [expired, deactivated, unrelated, former, coordinator] = [
    await addSignedInUser('coordinator'),
    await addSignedInUser('coordinator'),
    await addSignedInUser(),
    await addSignedInUser(),
    await addSignedInUser('coordinator'),
  ];
  await backend.db
    .updateTable('sessions')
    .set({ usedAt: Date.now() - 31 * 86_400_000 })
    .where('userId', '=', expired.id)
    .execute();
  await office.put(`/users/${deactivated.id}`, { active: false });
  await addJob({ assignedUserId: unrelated.id });

  return {
    nobody: createCaller(backend.url),
    expired,
    deactivated,
    unrelated,
    former,
    assignee: server,
    coordinator,
  };
}

export const UNAUTHORIZED = {
  nobody: '401 sessionEnded',
  expired: '401 sessionEnded',
  deactivated: '401 deactivated',
};
