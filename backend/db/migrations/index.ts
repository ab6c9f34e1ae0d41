import { type Kysely, type Migration, Migrator } from 'kysely';

import { firstTables } from './0001-first-tables';
import { addressTables } from './0002-addresses';
import { searchHeadings } from './0003-search-headings';
import { jobVersionsAndSearch } from './0004-job-versions-and-search';
import { jobTimeZones } from './0005-job-time-zones';
import { attemptsByUser } from './0006-attempts-by-user';
import { unmatchedAttempts } from './0007-unmatched-attempts';
import { unusedPhotos } from './0008-unused-photos';
import { replacedSessions } from './0009-replaced-sessions';
import { addressesAndAmendments } from './0010-addresses-and-amendments';
import { proofs } from './0011-proofs';
import { unfinishedSignings } from './0012-unfinished-signings';
import { desk } from './0013-desk';
import { fieldEdits } from './0014-field-edits';
import { imports } from './0015-imports';
import { addressFiles } from './0016-address-files';
import { listByAttempts } from './0017-list-by-attempts';
import { recheckDeclarations } from './0018-recheck-declarations';
import { renamedClients } from './0019-renamed-clients';

/**
 * Listed here, not read from the folder, so that they are bundled. Databases
 * store these names, so a released one never changes.
 */
export const MIGRATIONS: Record<string, Migration> = {
  '0001-first-tables': firstTables,
  '0002-addresses': addressTables,
  '0003-search-headings': searchHeadings,
  '0004-job-versions-and-search': jobVersionsAndSearch,
  '0005-job-time-zones': jobTimeZones,
  '0006-attempts-by-user': attemptsByUser,
  '0007-unmatched-attempts': unmatchedAttempts,
  '0008-unused-photos': unusedPhotos,
  '0009-replaced-sessions': replacedSessions,
  '0010-addresses-and-amendments': addressesAndAmendments,
  '0011-proofs': proofs,
  '0012-unfinished-signings': unfinishedSignings,
  '0013-desk': desk,
  '0014-field-edits': fieldEdits,
  '0015-imports': imports,
  '0016-address-files': addressFiles,
  '0017-list-by-attempts': listByAttempts,
  '0018-recheck-declarations': recheckDeclarations,
  '0019-renamed-clients': renamedClients,
};

/** Applies all or none, and is safe when two processes start together. */
export async function migrate<Tables>(db: Kysely<Tables>) {
  const { error } = await new Migrator({
    db,
    provider: { getMigrations: async () => MIGRATIONS },
  }).migrateToLatest();
  if (error) throw error;
}
