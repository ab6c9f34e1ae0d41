import { type Kysely, type Migration, Migrator } from 'kysely';

import { addressTables } from './addressTables';
import { firstTables } from './firstTables';
import { searchHeadings } from './searchHeadings';
import type { Tables } from './tables';

/** Listed here, not read from a folder, so that they are bundled. */
const MIGRATIONS: Record<string, Migration> = {
  '0001-first-tables': firstTables,
  '0002-addresses': addressTables,
  '0003-search-headings': searchHeadings,
};

/** All or nothing, and safe when two processes start together. */
export async function migrate(db: Kysely<Tables>) {
  const { error } = await new Migrator({
    db,
    provider: { getMigrations: async () => MIGRATIONS },
  }).migrateToLatest();
  if (error) throw error;
}
