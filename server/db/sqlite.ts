import { setTimeout as sleep } from 'node:timers/promises';
import BetterSqlite from 'better-sqlite3';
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
  type TransactionSettings,
} from 'kysely';
import { LRUCache } from 'lru-cache';
import type { Db } from './tables';

const BUSY_WAIT_MS = 10_000;

class FileAdapter extends SqliteAdapter {
  constructor(readonly file: BetterSqlite.Database) {
    super();
  }

  // So that a migration that fails leaves nothing behind.
  override get supportsTransactionalDdl(): boolean {
    return true;
  }
}

const fileOf = (db: Db): BetterSqlite.Database => (db.getExecutor().adapter as FileAdapter).file;

export const isInTransaction = (db: Db): boolean => fileOf(db).inTransaction;

/** Work that finds the file in use gives up at once, where waiting would stop the whole process. */
export async function withoutWaiting<Result>(db: Db, work: () => Promise<Result>): Promise<Result> {
  fileOf(db).pragma('busy_timeout = 0');
  return work().finally(() => fileOf(db).pragma(`busy_timeout = ${BUSY_WAIT_MS}`));
}

class WriteLockingDriver extends SqliteDriver {
  constructor(private readonly file: BetterSqlite.Database) {
    super({ database: withCachedStatements(file) });
  }

  // A plain `begin` that goes on to write fails at once if another process wrote meanwhile.
  override async beginTransaction(connection: DatabaseConnection, settings?: TransactionSettings): Promise<void> {
    const begin = settings?.accessMode === 'read only' ? 'begin' : 'begin immediate';
    await connection.executeQuery(CompiledQuery.raw(begin));
  }

  // SQLite rolls back by itself on a full disk, and a second rollback would hide that cause.
  override async rollbackTransaction(connection: DatabaseConnection): Promise<void> {
    if (this.file.inTransaction) await super.rollbackTransaction(connection);
  }
}

/** SQLite has no arrays, so a list goes in as JSON. */
const bindable = (values: readonly unknown[]): readonly unknown[] =>
  values.some(Array.isArray) ? values.map((value) => (Array.isArray(value) ? JSON.stringify(value) : value)) : values;

/** Rows are read as lists and named here, which takes less than half as long as the library takes to make objects. */
function namingColumns(statement: BetterSqlite.Statement): (values: unknown) => object {
  let names: string[] = [];
  let blank: Record<string, unknown> = {};
  return (row) => {
    const values = row as unknown[];
    // For the first row, and again if a migration has changed what `*` stands for.
    if (values.length !== names.length) {
      names = statement.columns().map(({ name }) => name);
      blank = Object.fromEntries(names.map((name) => [name, null]));
    }
    const named = { ...blank };
    for (let index = 0; index < names.length; index++) named[names[index]!] = values[index];
    return named;
  };
}

function statementOf(statement: BetterSqlite.Statement): SqliteStatement {
  const named = namingColumns(statement.reader ? statement.raw() : statement);
  return {
    reader: statement.reader,
    all: (values) => statement.all(bindable(values)).map(named),
    run: (values) => statement.run(bindable(values)),
    *iterate(values) {
      for (const row of statement.iterate(bindable(values))) yield named(row);
    },
  };
}

function withCachedStatements(file: BetterSqlite.Database): SqliteDatabase {
  const statements = new LRUCache<string, SqliteStatement>({
    maxSize: 400_000,
    sizeCalculation: (_statement, text) => text.length,
    memoMethod: (text) => statementOf(file.prepare(text)),
  });
  return { prepare: (text) => statements.memo(text), close: () => file.close() };
}

/** Changing the journal mode does not wait its turn as other statements do, so processes that start together retry. */
async function enterWalMode(file: BetterSqlite.Database, triesLeft = 100): Promise<void> {
  try {
    file.pragma('journal_mode = WAL');
  } catch (error) {
    if ((error as { code?: string }).code !== 'SQLITE_BUSY' || !triesLeft) throw error;
    await sleep(50);
    await enterWalMode(file, triesLeft - 1);
  }
}

export async function sqliteDialect(path: string): Promise<Dialect> {
  const file = new BetterSqlite(path, { timeout: BUSY_WAIT_MS });
  await enterWalMode(file);
  file.pragma('synchronous = FULL');
  file.pragma('foreign_keys = ON');
  file.pragma('secure_delete = ON');
  file.pragma('temp_store = MEMORY');
  file.pragma('journal_size_limit = 67108864');
  return {
    createAdapter: () => new FileAdapter(file),
    createDriver: () => new WriteLockingDriver(file),
    createIntrospector: (db) => new SqliteIntrospector(db),
    createQueryCompiler: () => new SqliteQueryCompiler(),
  };
}
