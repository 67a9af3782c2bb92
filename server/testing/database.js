import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { openDatabase } from '../db/index.js';

const leftovers = [];
process.once('exit', () => {
  for (const folder of leftovers) rmSync(folder, { recursive: true, force: true });
});

/** A new folder that is removed when the test process ends. */
export function scratchFolder() {
  const folder = mkdtempSync(path.join(tmpdir(), 'supplement-prices-'));
  leftovers.push(folder);
  return folder;
}

/** Settings for an empty database: a PostgreSQL schema if TEST_DATABASE_URL is set, else SQLite. */
export function emptyDatabase() {
  const url = process.env.TEST_DATABASE_URL;
  return url
    ? { url, schema: `test_${randomUUID().replaceAll('-', '')}` }
    : { file: path.join(scratchFolder(), 'prices.db') };
}

/** Opens a database for the test `t` and closes it afterwards. Pass `settings` to share one. */
export async function testDatabase(t, settings = emptyDatabase()) {
  const db = await openDatabase(settings);
  t.after(() => db.destroy());
  return db;
}
