import { type Config, sqliteFileIn } from '../config';
import {
  FILE_REMEDIES,
  type Remedies,
  UNREACHABLE,
  certificateRemedies,
  explain,
} from '../remedies';

export type Location = Pick<Config, 'dataDir' | 'databaseUrl'>;

export const SQLITE_DAMAGED = /^SQLITE_(CORRUPT|NOTADB)/;

const EITHER: Remedies = [
  [
    /previously executed migration .* is missing/,
    'A later release has upgraded it. Install that release again, or restore a backup from before the upgrade.',
  ],
];

const SQLITE: Remedies = [
  ...EITHER,
  ...FILE_REMEDIES,
  [
    SQLITE_DAMAGED,
    'The file is damaged. Keep a copy of its folder, and then run "psf restore --replace" with your latest backup.',
  ],
  [
    /^SQLITE_BUSY/,
    'Another program has locked it. Close that program or let it finish, and try again.',
  ],
  [
    /^SQLITE_IOERR/,
    'The disk failed or is full. Check it, and keep DATA_DIR on a local disk.',
  ],
  [
    /bindings file|NODE_MODULE_VERSION/,
    'The SQLite library is not built for this Node.js. Install the package again, with --allow-scripts=better-sqlite3.',
  ],
];

const POSTGRES: Remedies = [
  ...EITHER,
  ...certificateRemedies(
    "Give its CA's certificate: end DATABASE_URL with ?sslmode=verify-full&sslrootcert=/path/to/ca.pem"
  ),
  [
    UNREACHABLE,
    'PostgreSQL does not answer. Check that it is running, the host and port, and any firewall between.',
  ],
  [
    /^28P01|password must be a/,
    'PostgreSQL refused the user or password. Check both, and percent-encode any punctuation in them.',
  ],
  [
    /^28000/,
    'PostgreSQL does not let this user in from here. Check the user and pg_hba.conf. If it requires TLS, add ?sslmode=verify-full',
  ],
  [
    /^3D000/,
    'There is no database of that name. Correct it, or run "createdb --encoding UTF8 --owner USER NAME".',
  ],
  [
    /^42501/,
    'The user may not make or use its tables. Make that user the owner of the database and of any tables in it.',
  ],
  [/^25006/, 'It is read-only. Name the primary, and not a replica.'],
  [
    /^(57P03|53300)/,
    'PostgreSQL is starting, stopping or out of connections. Try again shortly.',
  ],
  [
    /does not support SSL/,
    'PostgreSQL has TLS turned off. Turn it on there, or on a private network take out sslmode.',
  ],
  [
    /^E[A-Z]+ .*, (open|read)\b/,
    'The file in sslrootcert, sslcert or sslkey cannot be read. Give its full path, and let this user read it.',
  ],
];

/** Says why the database could not be opened, and what to do about it. */
export const explainDatabaseFault = (
  { dataDir, databaseUrl }: Location,
  error: unknown
) =>
  databaseUrl
    ? explain('Cannot open the database in DATABASE_URL', error, POSTGRES)
    : explain(`Cannot open ${sqliteFileIn(dataDir)}`, error, SQLITE);
