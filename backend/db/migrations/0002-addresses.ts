import type { Kysely, Migration } from 'kysely';

import { required } from './columns';

const streetTable = (db: Kysely<unknown>, name: string) =>
  db.schema
    .createTable(name)
    .addColumn('sourceId', 'text', required)
    .addColumn('street', 'text', required)
    .addColumn('state', 'text', required)
    .addColumn('postcode', 'text', required);

export const addressTables: Migration = {
  async up(db: Kysely<unknown>) {
    await db.schema
      .createTable('addressSources')
      .addColumn('id', 'text', (column) => column.primaryKey())
      .addColumn('name', 'text', required)
      .addColumn('status', 'text', required)
      .addColumn('touchedAt', 'text', required)
      .execute();
    await streetTable(db, 'addressPoints')
      .addColumn('house', 'text', required)
      .addColumn('city', 'text', required)
      .addColumn('lat', 'double precision', required)
      .addColumn('lon', 'double precision', required)
      .execute();
    await streetTable(db, 'addressRanges')
      .addColumn('housePrefix', 'text', required)
      .addColumn('firstHouse', 'integer', required)
      .addColumn('lastHouse', 'integer', required)
      .addColumn('parity', 'text', required)
      .addColumn('side', 'text', required)
      .addColumn('path', 'text', required)
      .execute();

    // Led by the source, one index serves both a lookup and a replacement.
    await db.schema
      .createIndex('addressPointsByStreet')
      .on('addressPoints')
      .columns(['sourceId', 'street', 'house'])
      .execute();
    await db.schema
      .createIndex('addressRangesByStreet')
      .on('addressRanges')
      .columns(['sourceId', 'street', 'postcode'])
      .execute();
  },
};
