import { randomUUID } from 'node:crypto';
import { LRUCache } from 'lru-cache';
import { MINUTE_MS } from '../../rules/time.js';

const KEPT_ROWS = 1_000_000;
const KEPT = { max: 5000, ttl: 30 * MINUTE_MS, updateAgeOnGet: true };

/**
 * Holds the order in which a list's first page was served, so that its later pages neither repeat
 * nor lose a row while prices arrive. A caller that sends no snapshot gets the list's latest.
 */
export function createSnapshots() {
  const rowsById = new LRUCache({ ...KEPT, maxSize: KEPT_ROWS });
  const latestByList = new LRUCache(KEPT);
  const idsByRows = new WeakMap();

  function take(list, rows) {
    if (!idsByRows.has(rows)) idsByRows.set(rows, randomUUID());
    const id = idsByRows.get(rows);
    rowsById.set(`${list.kind}|${id}`, rows, { size: rows.length + 1 });
    latestByList.set(`${list.kind}|${list.pin}`, id);
    return { id, rows };
  }

  function find(list, id = latestByList.get(`${list.kind}|${list.pin}`)) {
    const rows = rowsById.get(`${list.kind}|${id}`);
    return rows && { id, rows };
  }

  return { take, find };
}
