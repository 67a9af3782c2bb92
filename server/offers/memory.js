import DataLoader from 'dataloader';
import { DAY_MS } from '../../rules/time.js';

const KEEP_ANSWERS_MS = 7 * DAY_MS;
const KEEP_AREAS_MS = 7 * DAY_MS;
// After this the store is searched again, in case it has a newer listing.
const KEEP_REFS_MS = DAY_MS;
const BATCH = 200;

const json = (value) => (value === undefined ? null : JSON.stringify(value));

const toRow = (answer) => ({
  product_id: answer.productId,
  area: answer.area,
  store_id: answer.storeId,
  status: answer.status,
  listing_id: answer.listingId ?? null,
  ref: json(answer.ref),
  title: answer.title ?? null,
  brand: answer.brand ?? null,
  pack: answer.pack ?? null,
  url: answer.url ?? null,
  price: answer.price ?? null,
  mrp: answer.mrp ?? null,
  fee: answer.fee ?? null,
  in_stock: Number(Boolean(answer.inStock)),
  delivery: json(answer.delivery),
  fetched_at: answer.fetchedAt,
  written_at: Date.now(),
});

const fromRow = (row) => ({
  productId: row.product_id,
  area: row.area,
  storeId: row.store_id,
  status: row.status,
  listingId: row.listing_id,
  ref: JSON.parse(row.ref),
  title: row.title,
  brand: row.brand,
  pack: row.pack,
  url: row.url,
  price: row.price,
  mrp: row.mrp,
  fee: row.fee,
  inStock: row.in_stock === 1,
  delivery: row.delivery === null ? undefined : JSON.parse(row.delivery),
  fetchedAt: row.fetched_at,
});

/** Writes the rows that arrive in one tick as one statement; of two with one key, the last wins. */
function batchedUpsert(db, table, key) {
  const writer = new DataLoader(
    async (rows) => {
      const latest = new Map(rows.map((row) => [key.map((column) => row[column]).join('|'), row]));
      // One order for every server, so that two batches cannot deadlock.
      const ordered = [...latest.keys()].sort().map((name) => latest.get(name));
      await db(table).insert(ordered).onConflict(key).merge();
      return rows;
    },
    { cache: false, maxBatchSize: BATCH },
  );
  return (row) => writer.load(row);
}

/** A query for the stores' answers. */
export const liveAnswers = (db) => db('live_answers');

/** Drops what a store said of a listing or a product, so that the next comparison asks again. */
export async function forgetAnswers(db, storeId, listingId, productId) {
  const answered = await liveAnswers(db)
    .where({ store_id: storeId, listing_id: listingId })
    .distinct()
    .pluck('product_id');
  for (const table of ['live_answers', 'listing_refs']) {
    await db(table)
      .where({ store_id: storeId })
      .whereIn('product_id', [productId, ...answered])
      .delete();
  }
}

/**
 * What the stores have told us, in the database.
 *
 * An answer is `{ productId, storeId, area, status, fetchedAt }` and, for an offer, the listing's
 * fields. Its `delivery` is undefined until the store has been asked, and null if it gave none.
 */
export function createMemory(db) {
  const writeAnswer = batchedUpsert(db, 'live_answers', ['product_id', 'area', 'store_id']);
  const writeArea = batchedUpsert(db, 'store_areas', ['pin', 'store_id']);
  const writeRef = batchedUpsert(db, 'listing_refs', ['product_id', 'store_id']);

  async function answers(productIds, areas) {
    const rows = await liveAnswers(db)
      .whereIn('product_id', productIds)
      .whereIn('area', areas)
      .where('expires_at', '>', Date.now());
    return rows.map(fromRow);
  }

  const saveAnswer = (answer, keepMs) =>
    writeAnswer({ ...toRow(answer), expires_at: answer.fetchedAt + (keepMs ?? KEEP_ANSWERS_MS) });

  const productsAnsweredSince = (areas, moment) =>
    liveAnswers(db)
      .distinct()
      .pluck('product_id')
      .whereIn('area', areas)
      .where('written_at', '>=', moment);

  /** By store id: `{ area, checkedAt }`, where a null area means that it does not deliver. */
  async function areasAt(pin) {
    const rows = await db('store_areas').where({ pin });
    return new Map(
      rows.map((row) => [row.store_id, { area: row.area, checkedAt: row.checked_at }]),
    );
  }

  const saveArea = (storeId, pin, area) =>
    writeArea({ pin, store_id: storeId, area, checked_at: Date.now() });

  async function refs(productId) {
    const rows = await db('listing_refs')
      .where({ product_id: productId })
      .where('found_at', '>', Date.now() - KEEP_REFS_MS);
    return new Map(rows.map((row) => [row.store_id, JSON.parse(row.ref)]));
  }

  const saveRef = (storeId, productId, ref) =>
    writeRef({ product_id: productId, store_id: storeId, ref: json(ref), found_at: Date.now() });

  /** Deletes what has expired, or will within `aheadMs`, so that nothing outstays a store's terms. */
  async function sweep(aheadMs) {
    const now = Date.now();
    await liveAnswers(db)
      .where('expires_at', '<', now + aheadMs)
      .delete();
    await db('store_areas')
      .where('checked_at', '<', now - KEEP_AREAS_MS)
      .delete();
    await db('listing_refs')
      .where('found_at', '<', now - KEEP_REFS_MS)
      .delete();
  }

  return { answers, saveAnswer, productsAnsweredSince, areasAt, saveArea, refs, saveRef, sweep };
}
