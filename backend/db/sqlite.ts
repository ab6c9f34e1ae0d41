import Sqlite from 'better-sqlite3';
import {
  CompiledQuery,
  type DatabaseConnection,
  type Dialect,
  SqliteAdapter,
  type SqliteDatabase,
  SqliteDriver,
  SqliteIntrospector,
  SqliteQueryCompiler,
  type SqliteStatement,
} from 'kysely';
import { LRUCache } from 'lru-cache';
import { accessSync, constants, statSync } from 'node:fs';

/** The driver reads rows twice as fast as arrays, so their objects are made here. */
function withRawRows(statement: Sqlite.Statement): SqliteStatement {
  // A migration can change which columns a `*` stands for.
  if (!statement.reader || statement.source.includes('*')) return statement;
  const names = statement.columns().map(({ name }) => name);
  function toRow(values: unknown[]) {
    const row: Record<string, unknown> = {};
    names.forEach((name, index) => (row[name] = values[index]));
    return row;
  }
  return {
    reader: true,
    all: (values) => (statement.raw().all(values) as unknown[][]).map(toRow),
    iterate: (values) => statement.raw(false).iterate(values),
    run: (values) => statement.run(values),
  };
}

/** Kysely prepares each query anew, which is a fifth of the work of storing an attempt. */
function withStatementCache(file: Sqlite.Database): SqliteDatabase {
  const statements = new LRUCache<string, SqliteStatement>({
    max: 300,
    memoMethod: (text) => withRawRows(file.prepare(text)),
  });
  return {
    prepare: (text) => statements.memo(text),
    close: () => file.close(),
  };
}

class Driver extends SqliteDriver {
  readonly #file: Sqlite.Database;
  readonly #inode: number;

  constructor(file: Sqlite.Database) {
    super({ database: withStatementCache(file) });
    this.#file = file;
    this.#inode = statSync(file.name).ino;
  }

  // SQLite would go on committing to a file that has been deleted.
  override async acquireConnection() {
    if (statSync(this.#file.name).ino !== this.#inode) {
      throw new Error('The database file was replaced while it was open.');
    }
    return super.acquireConnection();
  }

  // A deferred transaction fails, rather than waits, if another process writes.
  override async beginTransaction(connection: DatabaseConnection) {
    await connection.executeQuery(CompiledQuery.raw('begin immediate'));
  }

  // A full disk rolls back by itself, and a second rollback would hide why.
  override async rollbackTransaction(connection: DatabaseConnection) {
    if (this.#file.inTransaction) await super.rollbackTransaction(connection);
  }
}

const ROW_LOCKS = ['ForUpdate', 'ForNoKeyUpdate', 'SkipLocked'];

class Compiler extends SqliteQueryCompiler {
  // Drops the locks: a transaction here already holds every row.
  protected override visitSelectModifier(
    node: Parameters<SqliteQueryCompiler['visitSelectModifier']>[0]
  ) {
    if (!ROW_LOCKS.includes(node.modifier ?? ''))
      super.visitSelectModifier(node);
  }
}

class Adapter extends SqliteAdapter {
  override get supportsTransactionalDdl() {
    return true;
  }
}

export function sqliteDialect(path: string): Dialect {
  const file = new Sqlite(path);
  // SQLite opens a file that it may not write, and says so only at a write.
  accessSync(path, constants.W_OK);
  file.pragma('journal_mode = WAL');
  file.pragma('synchronous = FULL');
  file.pragma('fullfsync = ON');
  return {
    createDriver: () => new Driver(file),
    createQueryCompiler: () => new Compiler(),
    createAdapter: () => new Adapter(),
    createIntrospector: (db) => new SqliteIntrospector(db),
  };
}
