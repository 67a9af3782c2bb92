/*
 * The catalogue is stored as a log of changes. A change's rows can be written over many short
 * transactions; nobody reads them until one last update gives the change a revision. Every process
 * replays the published changes in revision order, and so holds the same catalogue.
 *
 * A draft is an object with an array of rows for any of the log's tables.
 */
import { MINUTE_MS } from '../../rules/time.js';
import { OperatorError } from '../errors.js';
import { chunks, deleteInBatches, insertRows, writeAndGiveWay } from './batches.js';

/** In the order in which they are replayed. */
const LOG_TABLES = [
  'products',
  'product_merges',
  'product_members',
  'product_words',
  'barcodes',
  'decisions',
];
const ABANDONED_AFTER_MS = 10 * MINUTE_MS;

export const draftSize = (draft) =>
  LOG_TABLES.reduce((size, table) => size + (draft[table]?.length ?? 0), 0);

function* draftBatches(draft, changeId) {
  let position = 0;
  for (const table of LOG_TABLES) {
    for (const batch of chunks(draft[table] ?? [])) {
      yield [table, batch.map((row) => ({ change_id: changeId, position: position++, ...row }))];
    }
  }
}

async function insertChange(db, draft, minor) {
  const [{ id }] = await db('catalogue_changes')
    .insert({
      state: 'open',
      size: draftSize(draft),
      minor: Number(minor),
      touched_at: Date.now(),
    })
    .returning('id');
  return id;
}

async function updateOpenChange(trx, id, values) {
  const updated = await trx('catalogue_changes')
    .where({ id, state: 'open' })
    .update({ touched_at: Date.now(), ...values });
  if (!updated) {
    throw new OperatorError('This import stood still for too long and was cleared. Run it again.');
  }
}

async function publish(trx, id) {
  const [{ revision }] = await trx('catalogue_clock').increment('revision').returning('revision');
  await updateOpenChange(trx, id, { state: 'published', revision });
}

/** Publishes a small draft, and whatever `alongside(trx)` writes, in one transaction. */
export function commitChange(db, draft, { alongside, minor = false } = {}) {
  return db.transaction(async (trx) => {
    const id = await insertChange(trx, draft, minor);
    for (const [table, rows] of draftBatches(draft, id)) await insertRows(trx, table, rows);
    await publish(trx, id);
    await alongside?.(trx);
  });
}

/** Opens a change for a draft of any size. Call `stageDraft`, then `publish` or `abandon`. */
export async function openChange(db, draft) {
  const id = await insertChange(db, draft, false);
  /** Writes one batch, unless the change has been given up for dead meanwhile. */
  const stage = (write) =>
    writeAndGiveWay(db, async (trx) => {
      await updateOpenChange(trx, id);
      await write(trx);
    });
  return {
    id,
    stage,
    async stageDraft(onRows) {
      for (const [table, rows] of draftBatches(draft, id)) {
        await stage((trx) => insertRows(trx, table, rows));
        onRows(rows.length);
      }
    },
    publish: (alongside) =>
      db.transaction(async (trx) => {
        await publish(trx, id);
        await alongside(trx);
      }),
    abandon: () =>
      db('catalogue_changes').where({ id, state: 'open' }).update({ state: 'abandoned' }),
  };
}

/** Removes the changes that failed, or whose process has died. */
export async function sweepChanges(db) {
  await db('catalogue_changes')
    .where({ state: 'open' })
    .where('touched_at', '<', Date.now() - ABANDONED_AFTER_MS)
    .update({ state: 'abandoned' });
  for (const { id, size } of await db('catalogue_changes').where({ state: 'abandoned' })) {
    for (const table of LOG_TABLES) await deleteInBatches(db, table, { change_id: id }, size);
    await db('catalogue_changes').where({ id }).delete();
  }
}

async function readRows(db, changes, from, to) {
  const order = new Map(changes.map(({ id }, index) => [id, index]));
  const draft = {};
  for (const table of LOG_TABLES) {
    const rows = await db(table)
      .whereIn('change_id', [...order.keys()])
      .whereBetween('position', [from, to - 1]);
    draft[table] = rows.sort(
      (a, b) => order.get(a.change_id) - order.get(b.change_id) || a.position - b.position,
    );
  }
  return draft;
}

/**
 * The log after `revision`, as `{ draft, finished }` of about `sliceRows` rows each. Small changes
 * are read together and a large one in parts; `finished` lists the changes that a slice completes.
 */
export async function* readChanges(db, revision, sliceRows) {
  const changes = await db('catalogue_changes')
    .where('revision', '>', revision)
    .orderBy('revision');
  for (let start = 0, end = 1; start < changes.length; start = end++) {
    let size = Math.max(1, changes[start].size);
    while (end < changes.length && size + changes[end].size < sliceRows) {
      size += Math.max(1, changes[end++].size);
    }
    const group = changes.slice(start, end);
    for (let from = 0; from < size; from += sliceRows) {
      const to = from + sliceRows;
      yield { draft: await readRows(db, group, from, to), finished: to >= size ? group : [] };
    }
  }
}
