import { setTimeout as pause } from 'node:timers/promises';
import { writeAndGiveWay } from './batches.js';
import { derivedColumns, entryFromRow } from './entries.js';
import { MATCHER_VERSION } from './matcherVersion.js';

// A server does this between requests, and must keep answering them.
const ROWS_A_WRITE = 100;
const PAUSE_MS = 5;

/**
 * Stores afresh the words and keys that another version worked out, so that servers start fast.
 * Each row names its version, so this can stop anywhere, and run beside any other process.
 */
export async function rederiveProducts(db, { signal } = {}) {
  let after = [0, 0];
  while (!signal?.aborted) {
    const rows = await db('products')
      .whereRaw('(change_id, position) > (?, ?)', after)
      .whereNot('matcher', MATCHER_VERSION)
      .orderBy(['change_id', 'position'])
      .limit(ROWS_A_WRITE);
    if (rows.length === 0) return;
    const updates = rows.map((row) => [row, derivedColumns(entryFromRow(row))]);
    await writeAndGiveWay(db, async (trx) => {
      for (const [{ change_id: changeId, position }, columns] of updates) {
        await trx('products').where({ change_id: changeId, position }).update(columns);
      }
    });
    after = [rows.at(-1).change_id, rows.at(-1).position];
    await pause(PAUSE_MS);
  }
}
