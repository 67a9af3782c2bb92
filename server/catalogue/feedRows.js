import { chunks } from './batches.js';
import { priceChecker } from './prices.js';

const PRODUCTS_A_BATCH = 1000;

const readPins = (text) => (text ? text.split(' ') : null);

/** A query for the rows of every store's current feed. */
export const currentFeedRows = (db) =>
  db('feed_rows').join('feeds', 'feeds.id', 'feed_rows.feed_id').where('feeds.state', 'current');

/** A stored row as the listing that it came from. */
export const listingOfRow = (row) => ({
  id: row.listing_id,
  title: row.title,
  brand: row.brand,
  pack: row.pack,
  barcodes: row.barcode ? [row.barcode] : [],
  categoryId: row.category_id,
  isMedicine: row.is_medicine === 1,
});

/** The columns of a row that say where the grouping has placed it. */
export function placementColumns({ entry, linked, wordsApart = 0, doubts }) {
  const doubted = doubts.map((doubt) => ({
    productId: doubt.entry.product.id,
    reason: doubt.reason,
  }));
  return {
    product_id: entry?.product.id ?? null,
    linked: linked ? 1 : 0,
    words_apart: wordsApart,
    doubts: doubted.length > 0 ? JSON.stringify(doubted) : null,
  };
}

/**
 * These products' rows, each with the `others` prices and whether it is `held` for being implausible
 * beside them. That is worked out at each reading, so it does not depend on which feed came first.
 */
async function vettedRows(db, productIds, columns) {
  const rows = await currentFeedRows(db)
    .whereIn('product_id', productIds)
    .select('product_id', 'store_id as storeId', 'listing_id', 'price', 'mrp', 'linked')
    .select(columns);
  const byProduct = new Map(productIds.map((id) => [id, []]));
  for (const row of rows) byProduct.get(row.product_id).push(row);
  for (const ofProduct of byProduct.values()) {
    const check = priceChecker(ofProduct);
    for (const row of ofProduct) {
      const { others, isPlausible } = check(row);
      row.others = others;
      row.held = !row.linked && !isPlausible;
    }
  }
  return rows;
}

const PRICE_COLUMNS = ['words_apart', 'in_stock', 'pins', 'fetched_at'];
const OFFER_COLUMNS = [...PRICE_COLUMNS, 'title', 'url', 'fee', 'delivery_text'];

/** With `pricesOnly`, the title, link, fee and delivery time are left out. */
export async function readFeedRows(db, productIds, { pricesOnly } = {}) {
  if (productIds.length === 0) return [];
  const rows = await vettedRows(db, productIds, pricesOnly ? PRICE_COLUMNS : OFFER_COLUMNS);
  return rows.map((row) => ({
    productId: row.product_id,
    storeId: row.storeId,
    listingId: row.listing_id,
    price: row.price,
    mrp: row.mrp,
    held: row.held,
    linked: row.linked === 1,
    wordsApart: row.words_apart,
    inStock: row.in_stock === 1,
    pins: readPins(row.pins),
    fetchedAt: row.fetched_at,
    title: row.title,
    url: row.url,
    fee: row.fee,
    deliveryText: row.delivery_text,
  }));
}

/** The stored rows of these products whose price is implausible, each with the `others` prices. */
export async function* readHeldRows(db, productIds) {
  const columns = ['feed_id', 'position', 'store_id', 'title', 'brand', 'pack', 'url'];
  for (const batch of chunks(productIds, PRODUCTS_A_BATCH)) {
    yield* (await vettedRows(db, batch, columns)).filter((row) => row.held);
  }
}

export const readFedStores = (db) =>
  db('feeds').where({ state: 'current' }).orderBy('store_id').pluck('store_id');
