import { compareListings, readListing } from '../matching/index.js';
import { wordingOf } from './text.js';

const NO_RULING = Object.freeze({ linked: undefined, unlinked: new Set() });

export const isConflict = (verdict) => verdict === 'different' || verdict === 'other_pack';

/** A store may give an old id to another product; a decision must not follow the id there. */
function stillDescribes(decision, listing) {
  if (!decision.title || !listing.title) return true;
  // A held price is recorded with its title alone.
  if (decision.title === listing.title && !decision.brand && !decision.pack) return true;
  return !isConflict(compareListings(readListing(decision), readListing(listing)).verdict);
}

/**
 * The operator's links and unlinks. A decision holds for the listing with its id, and for any
 * listing of that store with its wording, since some feeds number their rows afresh each time.
 */
export function createDecisions(shelf) {
  const all = [];
  const byId = new Map();
  const byWording = new Map();
  const file = (index, key, decision) => index.set(key, [...(index.get(key) ?? []), decision]);

  return {
    all,

    /** Applies a row of the `decisions` table. */
    record(row) {
      const decision = { ...row, order: all.length };
      all.push(decision);
      file(byId, `${row.store_id}\n${row.listing_id}`, decision);
      if (row.title) file(byWording, wordingOf(row.store_id, row), decision);
    },

    /** `{ linked, unlinked }`: the entry that the listing is, and the set of those it is not. */
    about(storeId, listing) {
      if (all.length === 0) return NO_RULING;
      const worded = byWording.get(wordingOf(storeId, listing)) ?? [];
      const numbered = (byId.get(`${storeId}\n${listing.id}`) ?? []).filter(
        (decision) => !worded.includes(decision) && stillDescribes(decision, listing),
      );
      const ruling = { linked: undefined, unlinked: new Set() };
      for (const decision of [...worded, ...numbered].sort((a, b) => a.order - b.order)) {
        const entry = shelf.find(decision.product_id);
        if (!entry) continue;
        if (decision.linked) {
          ruling.linked = entry;
          ruling.unlinked.delete(entry);
        } else {
          ruling.unlinked.add(entry);
          if (ruling.linked === entry) ruling.linked = undefined;
        }
      }
      return ruling;
    },
  };
}
