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

function readingOnce<Value>(read: (id: string) => Promise<Value>) {
  const values = new Map<string, Value>();
  return async (id: string) => {
    if (!values.has(id)) values.set(id, await read(id));
    return values.get(id);
  };
}

/** Reads each name once, however many jobs ask for it. */
export function namesIn(db: Db) {
  const clientOf = readingOnce((id) => findClient(db, id));
  const userOf = readingOnce((id) => findUser(db, id));
  return {
    ofClient: async (id: string) => (await clientOf(id))?.name ?? '',
    async ofAssignee(id?: string | null): Promise<Assignee> {
      const user = id && (await userOf(id));
      return user ? { id: user.id, name: user.name } : null;
    },
  };
}

export type Names = ReturnType<typeof namesIn>;

async function shownValues(names: Names, job: JobFields) {
  const clientName = await names.ofClient(job.clientId);
  return { ...job, clientName, jurisdiction: jurisdictionOf(job) };
}

export async function describeAssignment(
  names: Names,
  before: JobFields | undefined,
  after: JobFields
): Promise<StoredEventContent[]> {
  if ((before?.assignedUserId ?? null) === after.assignedUserId) return [];
  const from = await names.ofAssignee(before?.assignedUserId);
  return [
    {
      kind: 'assigned',
      from,
      to: await names.ofAssignee(after.assignedUserId),
    },
  ];
}

export async function describeEdit(
  names: Names,
  before: JobFields,
  after: JobFields
): Promise<StoredEventContent[]> {
  const from = await shownValues(names, before);
  const to = await shownValues(names, after);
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
    ...(await describeAssignment(names, before, after)),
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
