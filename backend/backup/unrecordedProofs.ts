// A restore can leave the PDF of a later signing with no record. A court may have
// it, so every later backup carries it too.
import type Sqlite from 'better-sqlite3';
import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';

import { photoFolderIn } from '../config';
import type { MediaStore } from '../media';
import { listDisk, nullIfAbsent } from '../media/listing';
import { hasTable, mediaPathIn, readCopy } from './mediaFiles';

const ID_COLUMNS = { proofs: 'id', unfinishedSignings: 'proofId' };

const listKnownIds = (database: Sqlite.Database) =>
  Object.entries(ID_COLUMNS)
    .filter(([table]) => hasTable(database, table))
    .flatMap(([table, column]) =>
      database.prepare(`select ${column} from ${table}`).pluck().all()
    );

/** Copies each PDF that the database in `copy` has never heard of, unless `to` has it. */
export async function copyUnrecordedProofs(
  { from, to, copy }: Record<'from' | 'to' | 'copy', string>,
  storeOfTo: Pick<MediaStore, 'put'>
) {
  const known = new Set(readCopy(copy, listKnownIds));
  for await (const files of listDisk(photoFolderIn(from))) {
    for (const { kind, id, key } of files) {
      if (kind !== 'proof' || known.has(id)) continue;
      if (existsSync(mediaPathIn(to, key))) continue;
      const bytes = await readFile(mediaPathIn(from, key)).catch(nullIfAbsent);
      if (bytes) await storeOfTo.put(key, bytes);
    }
  }
}
