import { setImmediate as letOthersRun } from 'node:timers/promises';
import { isPlausiblePrice } from '../matching/index.js';
import { chunks } from './batches.js';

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

/** For each product, each store's middle price, leaving out those that their own MRP belies. */
function usualPrices(rows) {
  const byProduct = new Map();
  for (const { product_id: productId, store_id: storeId, price, mrp } of rows) {
    if (!byProduct.has(productId)) byProduct.set(productId, new Map());
    if (!isPlausiblePrice({ price, mrp, others: [] })) continue;
    const byStore = byProduct.get(productId);
    if (byStore.has(storeId)) byStore.get(storeId).push(price);
    else byStore.set(storeId, [price]);
  }
  for (const byStore of byProduct.values()) {
    for (const [storeId, prices] of byStore) {
      byStore.set(storeId, prices.sort((a, b) => a - b)[prices.length >> 1]);
    }
  }
  return byProduct;
}

/**
 * These products' rows, as `{ shown, held }`. Whether a price is plausible is worked out at each
 * reading, so it does not depend on which store's feed came first.
 */
async function vettedRows(db, productIds, columns) {
  const rows = await currentFeedRows(db)
    .whereIn('product_id', productIds)
    .select('product_id', 'store_id', 'price', 'mrp', 'linked', ...columns);
  const usual = usualPrices(rows);
  const vetted = { shown: [], held: [] };
  for (const row of rows) {
    const others = [];
    for (const [storeId, price] of usual.get(row.product_id)) {
      if (storeId !== row.store_id) others.push(price);
    }
    const trusted = row.linked || isPlausiblePrice({ price: row.price, mrp: row.mrp, others });
    if (trusted) vetted.shown.push(row);
    else vetted.held.push({ ...row, others });
  }
  return vetted;
}

const OFFER_COLUMNS = ['listing_id', 'title', 'url', 'fee', 'delivery_text'];
const PRICE_COLUMNS = ['in_stock', 'pins', 'fetched_at'];

const priceOf = (row) => ({
  productId: row.product_id,
  storeId: row.store_id,
  price: row.price,
  fetchedAt: row.fetched_at,
  pins: readPins(row.pins),
});

export async function readFeedRows(db, productIds) {
  if (productIds.length === 0) return [];
  const { shown } = await vettedRows(db, productIds, [...OFFER_COLUMNS, ...PRICE_COLUMNS]);
  return shown.map((row) => ({
    ...priceOf(row),
    listingId: row.listing_id,
    title: row.title,
    mrp: row.mrp,
    inStock: row.in_stock === 1,
    url: row.url,
    fee: row.fee,
    deliveryText: row.delivery_text,
  }));
}

export async function* readFeedPrices(db, products) {
  for (const batch of chunks(products, PRODUCTS_A_BATCH)) {
    const ids = batch.map(({ id }) => id);
    const { shown } = await vettedRows(db, ids, PRICE_COLUMNS);
    const prices = shown.filter((row) => row.in_stock).map(priceOf);
    if (prices.length > 0) yield prices;
    await letOthersRun();
  }
}

/** The stored rows of these products whose price is implausible, each with the `others` prices. */
export async function* readHeldRows(db, productIds) {
  const columns = ['feed_id', 'position', 'listing_id', 'title', 'brand', 'pack', 'url'];
  for (const batch of chunks(productIds, PRODUCTS_A_BATCH)) {
    yield* (await vettedRows(db, batch, columns)).held;
  }
}

export const readFedStores = (db) =>
  db('feeds').where({ state: 'current' }).orderBy('store_id').pluck('store_id');
