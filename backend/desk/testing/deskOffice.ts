import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';

import { queueCountsSchema } from '@psf/core';

import { inTransaction } from '../../db';
import { createJob } from '../../jobs/service';
import { startProofOffice } from '../../testing/proofOffice';

export const idsOf = (items) => items.map(({ id }) => id);

/** Short ways for a coordinator to read lists. */
export function readersFor(office) {
  async function pageOf(filter = {}, path = '/jobs') {
    const { status, body } = await office.get(
      `${path}?${new URLSearchParams(filter)}`
    );
    expect(status, body.message).toBe(200);
    return body;
  }

  /** The ids on every page, of which there must be as many as each page's total. */
  async function found(filter = {}, path = '/jobs') {
    const pages = [await pageOf(filter, path)];
    while (pages.at(-1).nextCursor) {
      const cursor = pages.at(-1).nextCursor;
      pages.push(await pageOf({ ...filter, cursor }, path));
    }
    const ids = pages.flatMap(({ items }) => idsOf(items));
    for (const { total, isTotalExact = true } of pages) {
      if (isTotalExact) expect(total).toBe(ids.length);
    }
    return ids;
  }

  /** Each is checked against its list. */
  async function countQueues() {
    const counts = queueCountsSchema.validateSync(await pageOf({}, '/queues'), {
      strict: true,
    });
    const { flaggedAttempts, unmatched, ...ofJobs } = counts;
    for (const [queue, count] of Object.entries(ofJobs)) {
      expect(await found({ queue }), queue).toHaveLength(count);
    }
    expect(await found({ queue: 'flagged' }, '/attempts')).toHaveLength(
      flaggedAttempts
    );
    expect(await found({}, '/unmatched-attempts')).toHaveLength(unmatched);
    return counts;
  }

  return { pageOf, found, countQueues };
}

export async function startDeskOffice() {
  const proofOffice = await startProofOffice();
  const { backend, office, jobInput } = proofOffice;
  return {
    ...proofOffice,
    ...readersFor(office),
    addClient: async (name: string = randomUUID()) =>
      (await office.post('/clients', { name })).body.id,
    /** In one transaction, which is far quicker than a request for each. */
    addJobs: (changes: object[]) =>
      inTransaction(backend.db, async (trx) => {
        const jobs = [];
        for (const each of changes) {
          jobs.push((await createJob(trx, office, jobInput(each))).record);
        }
        return jobs;
      }),
    changeAll: (jobs, change) =>
      office.post('/jobs/bulk', { ids: idsOf(jobs), change }),
  };
}
