// Reads and writes the jobEvents table, which only ever grows.
import { randomUUID } from 'node:crypto';

import type { Amendment, Decision, JobEventContent, User } from '@psf/core';

import type { Db } from '../db';

/** An attempt is no stored event. An amendment only names its attempt. */
export type StoredEventContent =
  | Exclude<JobEventContent, { kind: 'attempted' | 'amended' }>
  | { kind: 'amended'; attemptId: string; amendment: Amendment };

export type StoredEvent = StoredEventContent & Decision & { id: string };

export const decisionBy = (
  { id, name }: Pick<User, 'id' | 'name'>,
  at = new Date()
): Decision => ({ userId: id, userName: name, at: at.toISOString() });

export async function insertEvents(
  trx: Db,
  by: Decision,
  ofJobs: { jobId: string; contents: StoredEventContent[] }[]
) {
  const rows = ofJobs.flatMap(({ jobId, contents }) =>
    contents.map((content) => {
      const event: StoredEvent = { id: randomUUID(), ...by, ...content };
      return { id: event.id, jobId, record: JSON.stringify(event) };
    })
  );
  if (rows.length === 0) return;
  await trx.insertInto('jobEvents').values(rows).execute();
}

export async function listStoredEvents(db: Db, jobId: string) {
  const rows = await db
    .selectFrom('jobEvents')
    .select('record')
    .where('jobId', '=', jobId)
    .orderBy('seq')
    .execute();
  return rows.map(({ record }): StoredEvent => JSON.parse(record));
}
