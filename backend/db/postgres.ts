import { CompiledQuery, type Dialect, PostgresDialect } from 'kysely';
import pg from 'pg';

const ignore = () => undefined;

export function postgresDialect(url: string): Dialect {
  const pool = new pg.Pool({
    connectionString: url,
    connectionTimeoutMillis: 5000,
    keepAlive: true,
  });
  // A lost connection fails its own query and leaves the pool. Unheard, its
  // error event would end the process too.
  pool.on('error', ignore);
  pool.on('connect', (client) => client.on('error', ignore));
  return new PostgresDialect({
    pool,
    // With this off, a commit is reported before it is on disk.
    onCreateConnection: async (connection) => {
      await connection.executeQuery(
        CompiledQuery.raw(
          `select set_config('synchronous_commit', 'on', false)
           where current_setting('synchronous_commit') = 'off'`
        )
      );
    },
  });
}
