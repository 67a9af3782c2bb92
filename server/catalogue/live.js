import { LRUCache } from 'lru-cache';
import PQueue from 'p-queue';
import { normaliseBarcode } from '../../rules/barcode.js';
import { OFFER_FRESH_MS } from '../../rules/offers.js';
import { DAY_MS, HOUR_MS } from '../../rules/time.js';
import { classifyListing, readListing } from '../matching/index.js';
import { commitChange, draftSize } from './changes.js';
import { sourceOfProduct } from './entries.js';
import { barcodeRow, createGrouping } from './grouping.js';
import { memberOf, memberToRow } from './members.js';
import { settleFeedRows } from './settle.js';
import { listingText, plainText } from './text.js';
import { compareWithEntry, nearestOnly, rivalOf } from './verdicts.js';

const REVIEW_KEPT_MS = 30 * DAY_MS;
const MAX_REVIEWS_AN_ANSWER = 5;

const asCatalogued = (listing) => ({
  ...listing,
  ...listingText(listing),
  id: plainText(listing.id),
  barcodes: (listing.barcodes ?? []).map(normaliseBarcode).filter(Boolean),
});

/** What the catalogue makes of the listings that stores return while the server runs. */
export function createLiveMatching(mirror) {
  const { db, shelf, decisions, members } = mirror;
  const recorded = new LRUCache({ max: 20_000, ttl: 6 * HOUR_MS });
  const adoptions = new PQueue({ concurrency: 1 });
  // By product id, the members that live answers have added. Some are `saving`, and count at once
  // without a wait for the log. Those whose store forbids keeping its text are only ever `passing`.
  const [saving, passing] = [0, 1].map(
    () => new LRUCache({ max: 10_000, ttl: OFFER_FRESH_MS, ttlAutopurge: true }),
  );
  let sweptAt = 0;

  const entryOf = (product) =>
    shelf.find(product.id) ?? { product, source: sourceOfProduct(product) };
  const heldIn = (cache, { product }) => cache.get(product.id) ?? [];
  const unsavedOf = (entry) => [...heldIn(saving, entry), ...heldIn(passing, entry)];

  async function recordReviews(product, storeId, items, keepText) {
    const now = Date.now();
    const rows = new Map();
    for (const { listing, kind, reason } of items) {
      const key = [storeId, listing.id, product.id].join('\n');
      if (recorded.get(key) === kind) continue;
      recorded.set(key, kind);
      const { title, brand, pack, url, price, mrp } = listing;
      rows.set(key, {
        store_id: storeId,
        listing_id: listing.id,
        product_id: product.id,
        kind,
        seen_at: now,
        ...(keepText && {
          ...{ title, brand, pack, price: price ?? null, mrp: mrp ?? null },
          url: url ? plainText(url) : null,
          reason: reason ? plainText(reason) : null,
        }),
      });
    }
    if (rows.size === 0) return;
    await db('live_reviews')
      .insert([...rows.values()])
      .onConflict(['store_id', 'listing_id', 'product_id'])
      .merge();
    if (now - sweptAt > HOUR_MS) {
      sweptAt = now;
      await db('live_reviews')
        .where('seen_at', '<', now - REVIEW_KEPT_MS)
        .delete();
    }
  }

  function learnBarcodes(product, storeId, listings) {
    const barcodes = listings.flatMap(({ id: listingId, barcodes: codes }) =>
      codes
        .filter((code) => !shelf.barcodeOwner(code))
        .map((code) => barcodeRow(code, { productId: product.id, storeId, listingId })),
    );
    for (const row of barcodes) shelf.recordBarcode(row);
    return barcodes;
  }

  function verdictOn(entry, storeId, listing, parts) {
    const { linked, unlinked } = decisions.about(storeId, listing);
    if (linked) return { verdict: linked === entry ? 'same' : 'different', wordsApart: 0 };
    if (unlinked.has(entry)) return { verdict: 'different' };
    const codes = listing.barcodes.filter((code) => shelf.barcodeOwner(code) === entry);
    const result = compareWithEntry(mirror, parts, entry, codes, unsavedOf(entry));
    if (result.verdict !== 'same' || codes.length > 0) return result;
    const rival = shelf.madeFrom(storeId, listing) !== entry && rivalOf(mirror, parts, entry);
    return rival ? { verdict: 'unsure', reason: `it also matches ${rival.product.id}` } : result;
  }

  /** Makes a listing of the product a member if it must be one, and gives that member. */
  function admit(entry, storeId, listing, parts, cache) {
    const known = heldIn(cache, entry);
    if (!members.isNews(entry, parts, known)) return undefined;
    const member = memberOf(storeId, listing);
    cache.set(entry.product.id, known.concat(member));
    return member;
  }

  async function adoptNow(storeId, listings) {
    await mirror.sync();
    const grouping = createGrouping(mirror);
    const placed = [];
    for (const listing of listings) {
      const kind = classifyListing(listing);
      if (kind.outOfScope) continue;
      const { entry } = grouping.place(storeId, { ...asCatalogued(listing), ...kind });
      if (entry) placed.push({ listing, id: entry.product.id });
    }
    const draft = grouping.draft();
    if (draftSize(draft) > 0) {
      const merges = draft.product_merges.length > 0;
      await commitChange(db, draft, { minor: !merges });
      await (merges ? settleFeedRows(mirror) : mirror.sync());
    }
    return placed.map(({ listing, id }) => ({ listing, product: shelf.find(id).product }));
  }

  return {
    async judge(product, storeId, listings, { keepText = true } = {}) {
      const entry = entryOf(product);
      // Nothing is awaited here, so each listing is judged after all that were admitted before it.
      const judged = listings.map((original) => {
        const listing = asCatalogued(original);
        const parts = readListing(listing);
        const found = verdictOn(entry, storeId, listing, parts);
        const member =
          found.verdict === 'same' &&
          admit(entry, storeId, listing, parts, keepText ? saving : passing);
        return { original, listing, kind: 'unsure', ...found, member };
      });
      const same = judged.filter(({ verdict }) => verdict === 'same');
      const unsure = judged.filter(({ verdict }) => verdict === 'unsure');
      await recordReviews(entry.product, storeId, unsure.slice(0, MAX_REVIEWS_AN_ANSWER), keepText);
      if (keepText) {
        const matched = same.map(({ listing }) => listing);
        const draft = {
          product_members: same.flatMap(({ member }) => (member ? memberToRow(entry, member) : [])),
          barcodes: learnBarcodes(entry.product, storeId, matched),
        };
        if (draftSize(draft) > 0) await commitChange(db, draft, { minor: true });
      }
      return {
        same: nearestOnly(same).map(({ original }) => original),
        unsure: unsure.map(({ original }) => original),
      };
    },

    /** Whether a store's earlier answer conflicts with a member that the product has gained since. */
    isVetoed(product, storeId, answer) {
      const entry = entryOf(product);
      const unsaved = unsavedOf(entry);
      if (!members.hasAny(entry) && unsaved.length === 0) return false;
      const listing = asCatalogued({ ...answer, id: answer.listingId });
      if (decisions.about(storeId, listing).linked === entry) return false;
      return Boolean(members.vetoOf(entry, readListing(listing), unsaved));
    },

    hold: (product, storeId, listing, { keepText = true } = {}) =>
      recordReviews(product, storeId, [{ listing: asCatalogued(listing), kind: 'held' }], keepText),

    isLinked(product, storeId, listingId) {
      const { linked } = decisions.about(storeId, { id: plainText(listingId) });
      return linked !== undefined && linked === shelf.find(product.id);
    },

    adopt: (storeId, listings) => adoptions.add(() => adoptNow(storeId, listings)),
  };
}
