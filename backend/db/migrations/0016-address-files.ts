import { type Kysely, type Migration, sql } from 'kysely';

import { required } from './columns';

const NEW_COLUMNS = [
  ['fileName', 'text', ''],
  ['area', 'text', ''],
  ['kind', 'text', 'points'],
  ['count', 'integer', 0],
] as const;

/** Earlier sources are named `TX/harris.csv`, `harris.csv` or `TIGER/48201`. */
async function describeSources(db: Kysely<unknown>) {
  const rowsIn = (table: string) =>
    sql`(select count(*) from ${sql.table(table)} where "sourceId" = "addressSources"."id")`;
  await sql`update "addressSources" set
      "count" = ${rowsIn('addressPoints')} + ${rowsIn('addressRanges')},
      "kind" = case when ${rowsIn('addressRanges')} > 0 then 'ranges' else 'points' end,
      "fileName" = case
        when "name" like 'TIGER/%' then ''
        when "name" like '__/%' then substr("name", 4)
        else "name" end`.execute(db);
}

export const addressFiles: Migration = {
  async up(db: Kysely<unknown>) {
    for (const [name, type, initial] of NEW_COLUMNS) {
      await db.schema
        .alterTable('addressSources')
        .addColumn(name, type, (column) => column.notNull().defaultTo(initial))
        .execute();
    }
    await describeSources(db);
    await db.schema
      .createTable('addressUploads')
      .addColumn('id', 'text', (column) => column.primaryKey())
      .addColumn('sourceId', 'text', required)
      .addColumn('fileName', 'text', required)
      .addColumn('userName', 'text', required)
      .addColumn('startedAt', 'text', required)
      .addColumn('touchedAt', 'double precision', required)
      .addColumn('status', 'text', required)
      .addColumn('isReading', 'integer', (column) => column.unique())
      .addColumn('fraction', 'double precision', required)
      .addColumn('count', 'integer', required)
      .addColumn('result', 'text')
      .addColumn('failure', 'text')
      .execute();
  },
};
