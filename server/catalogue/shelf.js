import { LRUCache } from 'lru-cache';
import { readListing } from '../matching/index.js';
import { ownKey } from './entries.js';
import { wordingOf } from './text.js';

// Bounds the work for one listing when thousands of products are worded almost alike.
const MAX_CANDIDATES_A_KEY = 60;

/**
 * Entries in memory, by id, key and barcode. An entry's `rank` is its place in order of arrival,
 * starter products first. `partsKept` is how many parsed descriptions stay cached.
 */
export function createShelf({ firstRank = 0, partsKept = 5000 } = {}) {
  const entries = [];
  const byId = new Map();
  // Most keys have one entry, which is kept without an array around it.
  const byKey = new Map();
  const mergedInto = new Map();
  const barcodeOwners = new Map();
  const barcodeNames = new Map();
  const parts = new LRUCache({ max: partsKept, memoMethod: ({ source }) => readListing(source) });

  function resolve(entry) {
    let survivor = entry;
    while (mergedInto.has(survivor)) survivor = mergedInto.get(survivor);
    return survivor;
  }

  const bucket = (key) => {
    const found = byKey.get(key) ?? [];
    return Array.isArray(found) ? found : [found];
  };

  /** Lists a code on its owner and on every product that the owner has been merged into. */
  function listBarcode(code, owner, listed) {
    for (let entry = owner; entry; entry = mergedInto.get(entry)) {
      const others = entry.product.barcodes.filter((other) => other !== code);
      entry.product.barcodes = listed ? others.concat(code) : others;
    }
  }

  return {
    entries,
    resolve,
    get size() {
      return entries.length - mergedInto.size;
    },
    isMerged: (entry) => mergedInto.has(entry),
    mergedIds: () => [...mergedInto.keys()].map((entry) => entry.product.id),
    partsOf: (entry) => parts.memo(entry),

    /** The entry that has this id now, after any merges. */
    find: (id) => resolve(byId.get(id)),

    /** False if the id is taken, as when two processes made one product at the same time. */
    add({ entry, keys }) {
      if (byId.has(entry.product.id)) return false;
      entry.rank = firstRank + entries.length;
      entries.push(entry);
      byId.set(entry.product.id, entry);
      for (const key of keys) {
        const found = byKey.get(key);
        // Most buckets stay small, and `push` would give each room for sixteen more.
        if (found?.length > MAX_CANDIDATES_A_KEY) found.push(entry);
        else byKey.set(key, found ? bucket(key).concat(entry) : entry);
      }
      return true;
    },

    /** Unmerged entries that have one of these keys. */
    candidates(keys) {
      const found = new Set();
      for (const key of keys) {
        for (const entry of bucket(key).slice(0, MAX_CANDIDATES_A_KEY)) {
          if (!mergedInto.has(entry)) found.add(entry);
        }
      }
      return [...found];
    },

    /** The entry that was made from this listing, merged or not. */
    madeFrom(storeId, text) {
      return bucket(ownKey(storeId, text)).find(
        ({ source }) => wordingOf(source.storeId, source) === wordingOf(storeId, text),
      );
    },

    /** Merges one product into another or, with a null `intoId`, undoes that. Returns its entry. */
    merge(id, intoId) {
      const entry = byId.get(id);
      if (!entry) return undefined;
      const codes = entry.product.barcodes;
      for (const code of codes) listBarcode(code, mergedInto.get(entry), false);
      mergedInto.delete(entry);
      const survivor = resolve(byId.get(intoId));
      if (survivor && survivor !== entry) mergedInto.set(entry, survivor);
      for (const code of codes) listBarcode(code, mergedInto.get(entry), true);
      return entry;
    },

    barcodeOwner: (code) => resolve(barcodeOwners.get(code)),
    barcodeName: (code) => barcodeNames.get(code),

    /** Applies a row of the `barcodes` table: a name for the code, or its product, or none. */
    recordBarcode({ code, product_id: productId, title, brand, pack }) {
      if (title) barcodeNames.set(code, { title, brand, pack });
      if (title && !productId) return;
      const owner = byId.get(productId);
      listBarcode(code, barcodeOwners.get(code), false);
      listBarcode(code, owner, true);
      if (owner) barcodeOwners.set(code, owner);
      else barcodeOwners.delete(code);
    },
  };
}
