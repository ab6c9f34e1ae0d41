import type { Decision } from '@psf/core';

import type { Db } from '../db';
import { inChunks } from '../db/chunks';
import { describeAssignment, namesIn } from './changes';
import { insertEvents } from './events';
import { refreshListRows } from './list/table';
import { type NewJob, insertJobs, recordAssignments } from './queries';
import { insertSearchRows } from './searchTable';

const JOBS_PER_INSERT = 200;

/** Stores new jobs with all that goes with them. Gives how many had a free id. */
export async function addJobs(trx: Db, by: Decision, jobs: NewJob[]) {
  const names = namesIn(trx);
  let count = 0;
  for (const chunk of inChunks(jobs, JOBS_PER_INSERT)) {
    const inserted = await insertJobs(trx, chunk);
    const ids = new Set(inserted.map(({ id }) => id));
    const added = chunk.filter(({ id }) => ids.has(id));
    for (const userId of new Set(added.map((it) => it.fields.assignedUserId))) {
      const own = added.filter((it) => it.fields.assignedUserId === userId);
      await recordAssignments(
        trx,
        userId,
        own.map(({ id }) => id)
      );
    }
    await insertSearchRows(trx, inserted);
    await refreshListRows(trx, inserted);
    const events: Parameters<typeof insertEvents>[2] = [];
    for (const { id, fields } of added) {
      const assigned = await describeAssignment(names, undefined, fields);
      events.push({ jobId: id, contents: [{ kind: 'created' }, ...assigned] });
    }
    await insertEvents(trx, by, events);
    count += added.length;
  }
  return count;
}
