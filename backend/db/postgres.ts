import {
  CompiledQuery,
  type Dialect,
  PostgresDialect,
  type PostgresPool,
  type PostgresPoolClient,
} from 'kysely';
import { Socket } from 'node:net';
import pg from 'pg';

import { statementNameOf } from './prepared';

/** Each side closes a connection that has been silent for this long. */
const IDLE_TIMEOUT_MS = 120_000;

// With `synchronous_commit` off, a commit is reported before it is on disk.
const SESSION_SETTINGS = `
  select set_config('idle_in_transaction_session_timeout', '${IDLE_TIMEOUT_MS}', false),
    case when current_setting('synchronous_commit') = 'off'
      then set_config('synchronous_commit', 'on', false) end`;

const ignore = () => undefined;

/**
 * pg 8 checks the certificate in these modes too, but prints a long warning
 * that pg 9 will not. Naming the mode keeps the check, and the log clean.
 */
const withVerifiedTls = (url: string) =>
  url.includes('uselibpqcompat=true')
    ? url
    : url.replace(/(?<=[?&]sslmode=)(prefer|require|verify-ca)/, 'verify-full');

async function runQuery(
  client: pg.PoolClient,
  text: string,
  values: unknown[]
) {
  // Kysely names no statement, and PostgreSQL keeps the plan only of a named one.
  const name = statementNameOf(text);
  const result = await client.query(name ? { name, text } : text, values);
  // pg's result can outlive minor garbage collections. With a long list left in
  // it, the heap grew by 80 MB.
  const rows = result.rows.splice(0);
  return { command: result.command, rowCount: result.rowCount, rows };
}

/** The pool as Kysely uses it, with every query going through `runQuery`. */
function forKysely(pool: pg.Pool): PostgresPool {
  // Its type also has a `query` for cursors, which nothing here uses.
  const wrap = (client: pg.PoolClient) =>
    ({
      query: (text: string, values: unknown[]) =>
        runQuery(client, text, values),
      release: (destroy?: boolean) => client.release(destroy),
    }) as unknown as PostgresPoolClient;
  // Kysely sets up each client that it has not seen before.
  const wrapped = new WeakMap<pg.PoolClient, PostgresPoolClient>();
  return {
    async connect() {
      const client = await pool.connect();
      const wrapper = wrapped.get(client) ?? wrap(client);
      wrapped.set(client, wrapper);
      return wrapper;
    },
    end: () => pool.end(),
  };
}

export function postgresDialect(url: string): Dialect {
  const pool = new pg.Pool({
    connectionString: withVerifiedTls(url),
    connectionTimeoutMillis: 5000,
    // A query timeout would return the connection to the pool mid-transaction.
    stream: () => {
      const socket = new Socket();
      return socket.setTimeout(IDLE_TIMEOUT_MS, () => socket.destroy());
    },
  });
  // A lost connection fails its own query and leaves the pool. Without a
  // listener, its error event would end the process too.
  pool.on('error', ignore);
  pool.on('connect', (client) => client.on('error', ignore));
  return new PostgresDialect({
    pool: forKysely(pool),
    onCreateConnection: async (connection) => {
      await connection.executeQuery(CompiledQuery.raw(SESSION_SETTINGS));
    },
  });
}
