import { commitChange } from '../catalogue/changes.js';
import { currentFeedRows } from '../catalogue/feedRows.js';
import { barcodeRow } from '../catalogue/grouping.js';
import { openMirror } from '../catalogue/mirror.js';
import { settleFeedRows } from '../catalogue/settle.js';
import { plainText, wordingOf } from '../catalogue/text.js';
import { OperatorError } from '../errors.js';
import { forgetAnswers, liveAnswers } from '../offers/memory.js';
import { quote } from './refusal.js';

const TEXT = ['title', 'brand', 'pack'];

/** The listing that has this id, link or title, in the store's feed or among its live answers. */
async function findListing(db, storeId, name) {
  const ofStore = (query) => query.where({ store_id: storeId }).whereNotNull('listing_id');
  const sources = [
    () => ofStore(currentFeedRows(db)).distinct('listing_id', ...TEXT),
    () => ofStore(db('live_reviews')).distinct('listing_id', ...TEXT),
    // An answer's title alone does not describe its listing, and may not be kept for long.
    () => ofStore(liveAnswers(db)).distinct('listing_id'),
  ];
  for (const column of ['listing_id', 'url', 'title']) {
    for (const [index, source] of sources.entries()) {
      const rows = await source().where(column, name);
      if (rows.length === 0) continue;
      const wordings = new Set(rows.map((row) => wordingOf(storeId, row)));
      const ids = new Set(rows.map((row) => row.listing_id));
      if ((index === 0 ? wordings : ids).size === 1) return { id: rows[0].listing_id, ...rows[0] };
      throw new OperatorError(
        `${quote(name)} names several ${storeId} listings. Give one's id, link or exact title.`,
      );
    }
  }
  for (const table of ['decisions', 'product_members']) {
    const former = await ofStore(db(table)).where({ listing_id: name }).first(TEXT);
    if (former) return { id: name, ...former };
  }
  throw new OperatorError(
    `No ${storeId} listing has the id, link or title ${quote(name)}. "review" lists ids.`,
  );
}

/** A product that only this listing has ever stood for becomes the linked one, id and all. */
async function mergeOfOwnProduct({ db, shelf }, storeId, listing, entry) {
  const own = shelf.madeFrom(storeId, listing);
  if (!own || own === entry) return [];
  const members = await currentFeedRows(db)
    .where({ product_id: own.product.id })
    .distinct('store_id', ...TEXT);
  const isAlone = members.every(
    (row) => wordingOf(row.store_id, row) === wordingOf(storeId, listing),
  );
  return isAlone ? [{ product_id: own.product.id, into_id: entry.product.id }] : [];
}

/** Barcodes that were learnt from the listing go where it goes. */
async function barcodeMoves({ db, shelf }, storeId, listing, entry, linked) {
  const origin = { store_id: storeId, listing_id: listing.id };
  const codes = await db('barcodes').where(origin).distinct().pluck('code');
  const productId = linked ? entry.product.id : null;
  return codes
    .filter((code) => linked || shelf.barcodeOwner(code) === entry)
    .map((code) => barcodeRow(code, { productId, storeId, listingId: listing.id }));
}

/** Records that a store's listing is (`linked`) or is not a product. Gives `{ listing, product }`. */
export async function decide(db, { storeId, listingName, productId, linked }) {
  const listing = await findListing(db, storeId, plainText(listingName));
  const mirror = await openMirror({ db });
  const entry = mirror.shelf.find(productId);
  if (!entry) throw new OperatorError(`No product has the id ${quote(productId)}.`);
  const { product } = entry;

  const decision = {
    store_id: storeId,
    listing_id: listing.id,
    product_id: product.id,
    linked: Number(linked),
    title: listing.title,
    brand: listing.brand,
    pack: listing.pack,
    decided_at: Date.now(),
  };
  const draft = {
    decisions: [decision],
    product_merges: linked ? await mergeOfOwnProduct(mirror, storeId, listing, entry) : [],
    barcodes: await barcodeMoves(mirror, storeId, listing, entry, linked),
  };
  await commitChange(db, draft, {
    alongside: (trx) => forgetAnswers(trx, storeId, listing.id, product.id),
  });
  await settleFeedRows(mirror, { decisions: [decision], contested: true });
  return { listing, product };
}
