import { setTimeout as pause } from 'node:timers/promises';
import { isPostgres } from '../db/index.js';

export const BATCH_ROWS = 500;
const MIN_GAP_MS = 10;

export function* chunks(items, size = BATCH_ROWS) {
  for (let start = 0; start < items.length; start += size) yield items.slice(start, start + size);
}

/** Inserts rows that all have the same keys. Knex's own form for SQLite is several times slower. */
export async function insertRows(trx, table, rows) {
  for (const batch of chunks(rows)) {
    const columns = Object.keys(batch[0]);
    const tuple = `(${columns.map(() => '?').join()})`;
    const names = columns.map((column) => `"${column}"`).join();
    const values = [];
    for (const row of batch) for (const column of columns) values.push(row[column] ?? null);
    await trx.raw(`insert into "${table}" (${names}) values ${batch.map(() => tuple)}`, values);
  }
}

const nextTurns = new WeakMap();

/**
 * Runs one of a long series of writes. SQLite has one writer at a time and no queue, so the gap
 * between two of them is what lets a running server in.
 */
export async function writeAndGiveWay(db, write) {
  const wait = (nextTurns.get(db) ?? 0) - performance.now();
  if (wait > 0 && !isPostgres(db)) await pause(wait);
  const started = performance.now();
  await db.transaction(write);
  const ended = performance.now();
  nextTurns.set(db, ended + Math.max(MIN_GAP_MS, (ended - started) / 2));
}

/** Deletes positions 0 to `count` of the rows that match `owner`, a batch at a time. */
export async function deleteInBatches(db, table, owner, count) {
  for (let end = BATCH_ROWS * 2; end < count + BATCH_ROWS * 2; end += BATCH_ROWS * 2) {
    await writeAndGiveWay(db, (trx) =>
      trx(table).where(owner).where('position', '<', end).delete(),
    );
  }
}
