import { mkdirSync } from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import knex from 'knex';
import { LRUCache } from 'lru-cache';
import { OperatorError } from '../errors.js';

const MIGRATIONS = fileURLToPath(new URL('migrations', import.meta.url));
const REUSABLE = /^(select|insert|update|delete) /;
const MIGRATION_LOCK = 7_310_001;

/** Knex prepares a statement for every query, which costs more than most of them take to run. */
function reuseStatements(connection) {
  const prepare = connection.prepare.bind(connection);
  const statements = new LRUCache({ max: 200, memoMethod: (sql) => prepare(sql) });
  connection.prepare = (sql) => (REUSABLE.test(sql) ? statements.memo(sql) : prepare(sql));
}

function connectSqlite(file) {
  mkdirSync(path.dirname(file), { recursive: true, mode: 0o700 });
  return knex({
    client: 'better-sqlite3',
    connection: { filename: file },
    useNullAsDefault: true,
    // Errors otherwise quote the bound values, and those include tokens.
    compileSqlOnError: false,
    pool: {
      afterCreate(connection, done) {
        connection.pragma('busy_timeout = 10000');
        connection.pragma('journal_mode = WAL');
        connection.pragma('synchronous = NORMAL');
        reuseStatements(connection);
        done();
      },
    },
  });
}

async function connectPostgres(url, schema) {
  const { default: pg } = await import('pg');
  // Times are epoch milliseconds in bigint columns, well inside a JavaScript number.
  pg.types.setTypeParser(pg.types.builtins.INT8, Number);
  return knex({
    client: 'pg',
    connection: url,
    searchPath: schema && [schema],
    compileSqlOnError: false,
    acquireConnectionTimeout: 10_000,
    pool: { min: 0, max: 12 },
  });
}

export const isPostgres = (db) => db.client.dialect === 'postgresql';

/** Migrates in one transaction, so that a crash leaves no lock and two starters take turns. */
function migrate(db, schema) {
  return db.transaction(async (trx) => {
    if (isPostgres(db)) {
      await trx.raw('select pg_advisory_xact_lock(?)', [MIGRATION_LOCK]);
      if (schema) await trx.schema.createSchemaIfNotExists(schema);
    } else {
      // Begin with a write: SQLite waits for another writer only if nothing has been read yet.
      await trx.raw('pragma user_version = 1');
    }
    await trx.migrate.latest({ directory: MIGRATIONS });
  });
}

/** Opens and migrates PostgreSQL (`url`, optional `schema`) or else the SQLite `file`. */
export async function openDatabase({ url, schema, file }) {
  let db;
  try {
    db = url ? await connectPostgres(url, schema) : connectSqlite(file);
    await migrate(db, schema);
    return db;
  } catch (cause) {
    await db?.destroy();
    const where = url ? 'DATABASE_URL' : `DATA_DIR (${file})`;
    throw new OperatorError(`Cannot open the database at ${where}: ${cause.message}`, { cause });
  }
}
