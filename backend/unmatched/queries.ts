import type { Insertable } from 'kysely';

import type { TrayStatus } from '@psf/core';

import { type Db, insertIfNew } from '../db';
import type { UnmatchedAttemptsTable } from '../db/tables';
import { PAGE_SIZE, toPage } from '../http/paging';

/**
 * Whether an attempt is on a job is read from `attempts` and stored nowhere
 * else, so it leaves the tray however it gets there.
 */
const fromTray = (db: Db) =>
  db
    .selectFrom('unmatchedAttempts as tray')
    .leftJoin('attempts', (join) =>
      join
        .onRef('attempts.id', '=', 'tray.recordId')
        .onRef('attempts.userId', '=', 'tray.userId')
    );

const withStatus = (db: Db, status: TrayStatus) =>
  fromTray(db)
    .where('attempts.id', 'is', null)
    .where('voiding', status === 'void' ? 'is not' : 'is', null);

const selectRows = (tray: ReturnType<typeof fromTray>) =>
  tray
    .innerJoin('users', 'users.id', 'tray.userId')
    .selectAll('tray')
    .select([
      'users.name as userName',
      'attempts.record',
      'attempts.jobId as presentJobId',
    ]);

export const findUnmatched = (db: Db, id: string) =>
  selectRows(fromTray(db)).where('tray.id', '=', id).executeTakeFirst();

export type UnmatchedRow = NonNullable<
  Awaited<ReturnType<typeof findUnmatched>>
>;

export const findByDigest = (db: Db, userId: string, digest: string) =>
  db
    .selectFrom('unmatchedAttempts')
    .select('receivedAt')
    .where((eb) => eb.and({ userId, digest }))
    .executeTakeFirst();

/** Returns false if its sender has sent the same body before. */
export const insertUnmatched = (
  db: Db,
  row: Insertable<UnmatchedAttemptsTable>
) => insertIfNew(db, 'unmatchedAttempts', row);

/** Newest received first. */
export async function listUnmatched(
  db: Db,
  status: TrayStatus,
  cursor?: string
) {
  const rows = await selectRows(withStatus(db, status))
    .$if(Boolean(cursor), (qb) => qb.where('tray.seq', '<', Number(cursor)))
    .orderBy('tray.seq', 'desc')
    .limit(PAGE_SIZE + 1)
    .execute();
  return toPage(rows, ({ seq }) => String(seq));
}

export async function countUnmatched(db: Db, status: TrayStatus) {
  const { total } = await withStatus(db, status)
    .select((eb) => eb.fn.countAll().as('total'))
    .executeTakeFirstOrThrow();
  return Number(total);
}

export const listWaitingForJob = (db: Db, jobId: string) =>
  selectRows(withStatus(db, 'waiting'))
    .where('tray.jobId', '=', jobId)
    .orderBy('tray.seq')
    .execute();

/**
 * Locks an attempt with the others that name its job, since they may be filed
 * together. The fixed order keeps two coordinators from waiting on each other.
 */
export const lockWithSiblings = (trx: Db, id: string) =>
  trx
    .selectFrom('unmatchedAttempts')
    .select('seq')
    .where((eb) =>
      eb('id', '=', id).or(
        'jobId',
        '=',
        eb.selectFrom('unmatchedAttempts').select('jobId').where('id', '=', id)
      )
    )
    .orderBy('seq')
    .forUpdate()
    .execute();

export const saveUnmatched = (
  trx: Db,
  id: string,
  changes: Partial<Pick<UnmatchedAttemptsTable, 'recordId' | 'voiding'>>
) =>
  trx
    .updateTable('unmatchedAttempts')
    .set(changes)
    .where('id', '=', id)
    .execute();

export const savePhotoAttemptId = (trx: Db, id: string, attemptId: string) =>
  trx.updateTable('photos').set({ attemptId }).where('id', '=', id).execute();
