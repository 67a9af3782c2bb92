import { BATCH_ROWS, writeAndGiveWay } from './batches.js';
import { derivedColumns, entryFromRow } from './entries.js';
import { MATCHER_VERSION } from './matcherVersion.js';

/** Stores afresh the words and keys that another version worked out, so that servers start fast. */
export async function rederiveProducts(db) {
  let after = [0, 0];
  for (;;) {
    const rows = await db('products')
      .whereRaw('(change_id, position) > (?, ?)', after)
      .whereNot('matcher', MATCHER_VERSION)
      .orderBy(['change_id', 'position'])
      .limit(BATCH_ROWS / 2);
    if (rows.length === 0) return;
    const updates = rows.map((row) => [row, derivedColumns(entryFromRow(row))]);
    await writeAndGiveWay(db, async (trx) => {
      for (const [{ change_id: changeId, position }, columns] of updates) {
        await trx('products').where({ change_id: changeId, position }).update(columns);
      }
    });
    after = [rows.at(-1).change_id, rows.at(-1).position];
  }
}
