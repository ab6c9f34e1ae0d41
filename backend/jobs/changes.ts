// Says what differs between two states of a job, for its timeline.
import { isDeepStrictEqual } from 'node:util';

import {
  type Assignee,
  EDITED_FIELDS,
  type JobChange,
  type JobStatus,
  mainAddressOf,
} from '@psf/core';

import { findClient } from '../clients/queries';
import type { Db } from '../db';
import { findUser } from '../users/queries';
import type { StoredEventContent } from './events';
import { type JobFields, jurisdictionOf } from './rows';

const differs = (change: JobChange) =>
  !isDeepStrictEqual(change.from, change.to);

function addressChanges(before: JobFields, after: JobFields): JobChange[] {
  const others = [...before.otherAddresses, ...after.otherAddresses];
  const otherOf = (job: JobFields, id: string) =>
    job.otherAddresses.find((it) => it.id === id) ?? null;
  return [
    {
      field: 'address',
      from: mainAddressOf(before),
      to: mainAddressOf(after),
    },
    ...[...new Set(others.map(({ id }) => id))].map((id) => ({
      field: 'otherAddress' as const,
      from: otherOf(before, id),
      to: otherOf(after, id),
    })),
  ];
}

async function shownValues(db: Db, job: JobFields) {
  const client = await findClient(db, job.clientId);
  const clientName = client?.name ?? '';
  return { ...job, clientName, jurisdiction: jurisdictionOf(job) };
}

async function assigneeOf(db: Db, job?: JobFields): Promise<Assignee> {
  const user = job?.assignedUserId && (await findUser(db, job.assignedUserId));
  return user ? { id: user.id, name: user.name } : null;
}

export async function describeAssignment(
  db: Db,
  before: JobFields | undefined,
  after: JobFields
): Promise<StoredEventContent[]> {
  if ((before?.assignedUserId ?? null) === after.assignedUserId) return [];
  const from = await assigneeOf(db, before);
  return [{ kind: 'assigned', from, to: await assigneeOf(db, after) }];
}

export async function describeEdit(
  db: Db,
  before: JobFields,
  after: JobFields
): Promise<StoredEventContent[]> {
  const from = await shownValues(db, before);
  const to = await shownValues(db, after);
  const changes = [
    ...EDITED_FIELDS.map((field) => ({
      field,
      from: from[field],
      to: to[field],
    })),
    ...addressChanges(before, after),
  ].filter(differs);
  return [
    ...(changes.length > 0 ? [{ kind: 'edited' as const, changes }] : []),
    ...(await describeAssignment(db, before, after)),
  ];
}

export const describeStatus = (
  from: JobStatus,
  to: JobStatus,
  reason = ''
): StoredEventContent[] =>
  from === to
    ? []
    : [{ kind: to === 'open' ? 'reopened' : 'closed', from, to, reason }];
