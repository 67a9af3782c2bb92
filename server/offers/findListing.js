import { isPlausiblePrice, storeQuery } from '../matching/index.js';

const hasPrice = (listing) => listing.price !== null;
const looksRight = ({ price, mrp }) =>
  price === null || isPlausiblePrice({ price, mrp, others: [] });

const bestFirst = (a, b) =>
  looksRight(b) - looksRight(a) ||
  b.inStock - a.inStock ||
  (a.price ?? 0) - (b.price ?? 0) ||
  a.sponsored - b.sponsored;

/** The best of several listings of one product, with its final price; null if it has none. */
export async function pricedListing(store, listings, place, options) {
  const [best] = listings.filter((listing) => store.confirm || hasPrice(listing)).sort(bestFirst);
  const listing = best && store.confirm ? await store.confirm(best, place, options) : best;
  return listing && hasPrice(listing) ? listing : null;
}

/**
 * Asks a store for its listing of a product: by `ref` if one is remembered and still holds, else by
 * searching. Gives `{ status, listing?, searched? }`.
 */
export async function findListing({ store, product, place, ref, options, catalogue }) {
  const judge = (listings) =>
    catalogue.judge(product, store.id, listings, { keepText: !store.keepMs });

  if (ref != null && store.lookup) {
    const found = await store.lookup(ref, place, options);
    const [listing] = found ? (await judge([found])).same : [];
    if (listing && hasPrice(listing)) return { status: 'offer', listing };
  }

  const { same, unsure } = await judge(await store.search(storeQuery(product), place, options));
  const listing = await pricedListing(store, same, place, options);
  if (!listing) return { status: same.length + unsure.length > 0 ? 'unconfirmed' : 'not_listed' };
  // A product page can turn out to be another pack than the search row that led to it.
  if (store.confirm && (await judge([listing])).same.length === 0) return { status: 'unconfirmed' };
  return { status: 'offer', listing, searched: true };
}
