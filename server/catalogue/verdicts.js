import { compareListings, readListing } from '../matching/index.js';
import { isConflict } from './decisions.js';
import { matchKeys } from './entries.js';

/**
 * The matcher's word on a listing and a product's own description. Nothing is ever compared with a
 * product's other listings, so matches cannot chain. `sharedCodes` are barcodes that both have.
 */
export function compareWithEntry(shelf, parts, entry, sharedCodes = []) {
  const described =
    sharedCodes.length > 0
      ? readListing({ ...entry.source, barcodes: sharedCodes })
      : shelf.partsOf(entry);
  return compareListings(parts, described);
}

export const entriesCompare = (shelf, a, b) =>
  compareListings(shelf.partsOf(a), shelf.partsOf(b)).verdict;

/** A product that the listing matches as well as it does `entry`, though the two conflict. */
export const rivalOf = (shelf, parts, entry) =>
  shelf
    .candidates(matchKeys(parts, entry.source))
    .filter((other) => other !== entry && compareWithEntry(shelf, parts, other).verdict === 'same')
    .find((other) => isConflict(entriesCompare(shelf, entry, other)));
