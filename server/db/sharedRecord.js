import { setTimeout as sleep } from 'node:timers/promises';
import { isPostgres } from './index.js';

const LOCKED_RETRY_MS = 3;
const LOCKED_GIVE_UP_MS = 10_000;

/**
 * Runs a write, or gives false if another process is writing to the SQLite file. The driver would
 * otherwise wait for that process with the event loop stopped.
 */
async function writeUnlessLocked(db, query) {
  if (isPostgres(db)) return query;
  const connection = await db.client.acquireConnection();
  const patience = connection.pragma('busy_timeout', { simple: true });
  connection.pragma('busy_timeout = 0');
  try {
    return await query.connection(connection);
  } catch (error) {
    if (error.code?.startsWith('SQLITE_BUSY')) return false;
    throw error;
  } finally {
    connection.pragma(`busy_timeout = ${patience}`);
    await db.client.releaseConnection(connection);
  }
}

/**
 * A JSON object, at first `{}`, that several processes change atomically by compare-and-swap.
 *
 * `update(change)` calls `change(record, now)`, saves what that did to `record` and resolves with
 * what it returned. `change` is run again if another process got in first, so it must touch nothing
 * else. Changes made at the same moment are applied in order and share one read and one write.
 */
export function createSharedRecord(db, key) {
  const table = () => db('shared_records');
  const pending = [];
  let draining = false;

  async function apply(batch) {
    const giveUpAt = Date.now() + LOCKED_GIVE_UP_MS;
    while (Date.now() < giveUpAt) {
      const row = await table().where({ key }).first('value');
      const before = row?.value ?? '{}';
      const record = JSON.parse(before);
      const now = Date.now();
      const results = batch.map(({ change }) => change(record, now));
      const value = JSON.stringify(record);
      if (value === before) return results;

      const swap = row
        ? table().where({ key, value: before }).update({ value })
        : table().insert({ key, value }).onConflict('key').ignore();
      const saved = await writeUnlessLocked(db, swap.returning('key'));
      if (!saved) await sleep(LOCKED_RETRY_MS);
      else if (saved.length > 0) return results;
    }
    throw new Error(`The database stayed locked while saving ${key}`);
  }

  async function drain() {
    while (pending.length > 0) {
      const batch = pending.splice(0);
      try {
        const results = await apply(batch);
        batch.forEach(({ resolve }, index) => resolve(results[index]));
      } catch (error) {
        for (const { reject } of batch) reject(error);
      }
    }
    draining = false;
  }

  return {
    update: (change) =>
      new Promise((resolve, reject) => {
        pending.push({ change, resolve, reject });
        if (!draining) queueMicrotask(drain);
        draining = true;
      }),
  };
}
