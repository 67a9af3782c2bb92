import { currentFeedRows, readHeldRows } from './feedRows.js';

async function* feedItems(db) {
  const productIds = await currentFeedRows(db)
    .whereNotNull('product_id')
    .distinct()
    .orderBy('product_id')
    .pluck('product_id');
  for await (const row of readHeldRows(db, productIds)) yield { ...row, kind: 'held' };

  const doubted = await currentFeedRows(db)
    .whereNotNull('doubts')
    .select('store_id', 'listing_id', 'title', 'brand', 'pack', 'url', 'price', 'mrp', 'doubts')
    .select('product_id as shown_as')
    .orderBy(['store_id', 'position']);
  for (const row of doubted) {
    for (const { productId, reason } of JSON.parse(row.doubts)) {
      yield { ...row, kind: 'unsure', product_id: productId, reason };
    }
  }
}

/**
 * What waits for the operator's word, held prices first, as `{ kind, storeId, listing, product,
 * reason, others }`. `kind` is "held" or "unsure". A listing's text is null where the store's terms
 * forbid keeping it.
 */
export async function listReviews({ db, shelf, decisions }) {
  const rows = await db('live_reviews').orderBy('seen_at', 'desc');
  for await (const row of feedItems(db)) rows.push(row);

  const items = new Map();
  for (const row of rows) {
    const { kind, store_id: storeId, title, brand, pack, url, price, mrp, reason, others } = row;
    const listing = { id: row.listing_id, title, brand, pack, url, price, mrp };
    const entry = shelf.find(row.product_id);
    const { linked, unlinked } = decisions.about(storeId, listing);
    if (!entry || linked || unlinked.has(entry) || shelf.find(row.shown_as) === entry) continue;
    const { product } = entry;
    const item = { kind, storeId, listing, product, reason, others };
    items.set([storeId, listing.id, product.id].join('\n'), item);
  }
  return [...items.values()].sort((a, b) => (b.kind === 'held') - (a.kind === 'held'));
}
