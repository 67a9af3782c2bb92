import { readListing } from '../matching/index.js';
import { entryFromListing, entryToRow, matchKeys } from './entries.js';
import { memberOf, memberToRow } from './members.js';
import { furtherWords, withWords } from './search/words.js';
import { createShelf } from './shelf.js';
import { compareWithEntry, detailsApart, entriesCompare } from './verdicts.js';

const MAX_DOUBTS = 3;
const AMBIGUOUS = 'it matches more than one product';

const isStarter = (entry) => entry.source.storeId === null;

/**
 * Decides which product each listing is, making products where there is none. The catalogue itself
 * is left alone: what would change is collected for `draft()`.
 *
 * A listing is `{ id, title, brand, pack, barcodes, categoryId, isMedicine, imageUrl?, servings? }`.
 */
export function createGrouping(mirror) {
  const { shelf, decisions, members } = mirror;
  const firstRank = shelf.entries.length;
  const fresh = createShelf({ firstRank, partsKept: 1 });
  const products = [];
  const merges = new Map();
  const barcodes = new Map();
  const otherWords = new Map();
  const unsaved = new Map();

  /** Follows this draft's merges as well as the catalogue's. */
  function resolve(entry) {
    const next = merges.has(entry) ? merges.get(entry) : shelf.resolve(entry);
    return next && next !== entry ? resolve(next) : entry;
  }

  const ownerOf = (code) => resolve(barcodes.get(code)?.entry ?? shelf.barcodeOwner(code));

  const isVetoed = (entry, parts) => Boolean(members.vetoOf(entry, parts, unsaved.get(entry)));

  function weighCandidates(listing, parts, own, unlinked) {
    const keys = matchKeys(parts, listing);
    const owners = listing.barcodes.map(ownerOf).filter(Boolean);
    const candidates = new Set([...owners, ...shelf.candidates(keys), ...fresh.candidates(keys)]);
    const weighed = { keys, same: [], unsure: [] };
    for (const entry of candidates) {
      if (entry === own || merges.get(entry)) continue;
      const codes = owners.includes(entry)
        ? listing.barcodes.filter((code) => ownerOf(code) === entry)
        : [];
      const { verdict, ...found } = compareWithEntry(
        mirror,
        parts,
        entry,
        codes,
        unsaved.get(entry),
      );
      if (unlinked.has(entry)) weighed.overruled ||= verdict === 'same';
      else weighed[verdict]?.push({ entry, ...found, byBarcode: codes.length > 0 });
    }
    return weighed;
  }

  /** Leaves out a product made from a listing that the operator said is not one of the others. */
  const withoutOutcasts = (matches) =>
    matches.filter(({ entry: { source } }) => {
      const { unlinked } = decisions.about(source.storeId, source);
      return !matches.some(({ entry }) => unlinked.has(entry));
    });

  const areOneProduct = (entries) =>
    entries.filter(isStarter).length <= 1 &&
    entries.every((a, index) =>
      entries.slice(index + 1).every((b) => entriesCompare(shelf, a, b) === 'same'),
    );

  /**
   * Those of `entries` that state the same details as the one nearest to the listing. A refill that
   * has a product of its own must not be merged back into the plain product that took the jar.
   */
  function nearest(entries, parts) {
    if (entries.length === 1) return entries;
    const distance = (entry, from = parts) => detailsApart(shelf.partsOf(entry), from);
    const [first] = entries.toSorted((a, b) => distance(a) - distance(b) || a.rank - b.rank);
    return entries.filter((entry) => distance(entry, shelf.partsOf(first)) === 0);
  }

  /** The one product among those that a listing matches, merging any that are duplicates. */
  function choose(matches, parts, own) {
    const entries = matches.map(({ entry }) => entry);
    const byText = (entry) => !own || entriesCompare(shelf, own, entry) === 'same';
    if (!areOneProduct(entries)) {
      const scanned = matches.filter(({ byBarcode }) => byBarcode);
      return scanned.length === 1 && !own ? scanned[0].entry : undefined;
    }
    // A listing's own product outlives a barcode match, which says nothing about its other members.
    if (!entries.every(byText)) return undefined;
    const group = nearest(own && !own.apart ? [...entries, own] : entries, parts);
    const [survivor] = group.sort((a, b) => a.rank - b.rank);
    const duplicates = group.filter((entry) => !isVetoed(survivor, shelf.partsOf(entry)));
    for (const entry of [...duplicates, own]) {
      if (entry && entry !== survivor) merges.set(entry, survivor);
    }
    return survivor;
  }

  function create(storeId, listing, options) {
    const record = entryFromListing(storeId, listing, options);
    fresh.add(record);
    products.push(record);
    return record.entry;
  }

  /** Lets shoppers find a product by the title that any of its stores gives it. */
  function learnWords(entry, texts) {
    const known = otherWords.get(entry) ?? entry.otherWords;
    const grown = withWords(known, furtherWords(entry.words, texts));
    if (grown !== known) otherWords.set(entry, grown);
  }

  function admit(entry, storeId, listing, parts) {
    const known = unsaved.get(entry) ?? [];
    if (members.isNews(entry, parts, known)) {
      unsaved.set(entry, known.concat(memberOf(storeId, listing)));
    }
  }

  function findEntry(storeId, listing) {
    const { linked, unlinked } = decisions.about(storeId, listing);
    const parts = readListing(listing);
    if (linked) {
      admit(linked, storeId, listing, parts);
      return { entry: linked, doubts: [], linked: true };
    }

    const made = shelf.madeFrom(storeId, listing) ?? fresh.madeFrom(storeId, listing);
    const own = made && resolve(made) === made ? made : undefined;
    const { keys, same, unsure, overruled } = weighCandidates(listing, parts, own, unlinked);
    const matches = same.length > 1 ? withoutOutcasts(same) : same;
    const chosen =
      matches.length > 0 && choose(matches, parts, unlinked.has(own) ? undefined : own);
    if (chosen) {
      if (chosen === made) return { entry: chosen, doubts: [] };
      learnWords(chosen, [listing.title]);
      admit(chosen, storeId, listing, parts);
      const joined = { keys, products: products.length, unsaved: unsaved.get(chosen) };
      const { wordsApart } = matches.find(({ entry }) => entry === chosen);
      return { entry: chosen, doubts: [], wordsApart, joined };
    }

    const reasonOf = ({ reason }) => (matches.length > 1 ? AMBIGUOUS : reason);
    // A doubt between two products is the newer one's, so that `review` lists it once.
    const older = unsure.filter(({ entry }) => !made || entry.rank < made.rank);
    const doubts = (matches.length > 0 ? matches : older)
      .sort((a, b) => a.entry.rank - b.entry.rank)
      .slice(0, MAX_DOUBTS)
      .map((match) => ({ entry: match.entry, reason: reasonOf(match) }));
    if (unlinked.has(own)) return { entry: undefined, doubts };
    // The product that this listing's own was merged into no longer takes it.
    if (made && !own) merges.set(made, null);
    const apart = matches.length > 0 || Boolean(overruled);
    return { entry: made ?? create(storeId, listing, { parts, apart }), doubts };
  }

  return {
    ownerOf,

    /** The one product that a barcode list's name describes, if there is exactly one. */
    entryNamed(text) {
      const { same } = weighCandidates(
        { ...text, barcodes: [] },
        readListing(text),
        undefined,
        new Set(),
      );
      return same.length === 1 ? same[0].entry : undefined;
    },

    /**
     * `{ entry, doubts, linked, wordsApart, joined }`. `doubts` are `{ entry, reason }` for products that the
     * listing may be. `joined` is set if it matched a product made from another listing. `entry`
     * is missing only if the operator unlinked the listing from its own product.
     */
    place(storeId, listing) {
      const placement = findEntry(storeId, listing);
      for (const code of placement.entry ? listing.barcodes : []) {
        if (!ownerOf(code)) barcodes.set(code, { entry: placement.entry, storeId, id: listing.id });
      }
      return placement;
    },

    /** Whether a listing that joined a product may be placed otherwise after what has come since. */
    isOvertaken: ({ entry, joined }) =>
      Boolean(joined) &&
      (Boolean(merges.get(entry)) ||
        unsaved.get(entry) !== joined.unsaved ||
        fresh.candidates(joined.keys).some(({ rank }) => rank >= firstRank + joined.products)),

    /** Whether a listing that is already one of the product's may stay there. */
    keep(entry, storeId, listing) {
      const parts = readListing(listing);
      admit(entry, storeId, listing, parts);
      return !isVetoed(entry, parts);
    },

    draft: () => ({
      products: products.map(entryToRow),
      product_merges: [...merges].map(([entry, into]) => ({
        product_id: entry.product.id,
        into_id: into?.product.id,
      })),
      product_members: [...unsaved].flatMap(([entry, admitted]) =>
        admitted.map((member) => memberToRow(entry, member)),
      ),
      product_words: [...otherWords].map(([entry, words]) => ({
        product_id: entry.product.id,
        words: words.slice(entry.otherWords.length, -1),
      })),
      barcodes: [...barcodes].map(([code, { entry, storeId, id }]) =>
        barcodeRow(code, { productId: entry.product.id, storeId, listingId: id }),
      ),
    }),
  };
}

/** A row of the `barcodes` table, learnt from a store's listing or named by a barcode list. */
export const barcodeRow = (code, { productId, storeId, listingId, text }) => ({
  code,
  product_id: productId,
  store_id: storeId,
  listing_id: listingId,
  title: text?.title,
  brand: text?.brand,
  pack: text?.pack,
});
