import {
  areOtherPacks,
  compareListings,
  detailsOf,
  readListing,
  wordsApart,
} from '../matching/index.js';
import { isConflict } from './decisions.js';
import { matchKeys } from './entries.js';

/** It gives the member's id, since some stores' text must not be kept. */
const vetoBy = ({ id, source }) => ({
  verdict: 'unsure',
  reason: `it conflicts with the product's ${source.storeId} listing ${id ?? source.title}`,
});

/**
 * The matcher's word on a listing and a product's own description, unless one of the product's
 * members vetoes the match. `sharedCodes` are barcodes that the listing and the product both have.
 * A match also has its `wordsApart`.
 */
export function compareWithEntry({ shelf, members }, parts, entry, sharedCodes = [], unsaved) {
  const described =
    sharedCodes.length > 0
      ? readListing({ ...entry.source, barcodes: sharedCodes })
      : shelf.partsOf(entry);
  const result = compareListings(parts, described);
  if (result.verdict === 'unsure' && areOtherPacks(parts, described)) {
    return { ...result, verdict: 'different' };
  }
  if (result.verdict !== 'same') return result;
  const veto = members.vetoOf(entry, parts, unsaved);
  if (veto) return vetoBy(veto);
  return { ...result, wordsApart: sharedCodes.length > 0 ? 0 : wordsApart(parts, described) };
}

/** Of one store's matches for a product, those whose names are nearest to the product's. */
export function nearestOnly(matches) {
  const least = matches.reduce((fewest, match) => Math.min(fewest, match.wordsApart), Infinity);
  return matches.filter((match) => match.wordsApart === least);
}

/** How many details only one of two listings states. */
export function detailsApart(a, b) {
  const [ours, theirs] = [detailsOf(a), detailsOf(b)];
  return [...ours, ...theirs].filter((one) => ours.includes(one) !== theirs.includes(one)).length;
}

export const entriesCompare = (shelf, a, b) =>
  compareListings(shelf.partsOf(a), shelf.partsOf(b)).verdict;

/** A product that the listing matches as well as it does `entry`, though the two conflict. */
export const rivalOf = (mirror, parts, entry) =>
  mirror.shelf
    .candidates(matchKeys(parts, entry.source))
    .filter((other) => other !== entry && compareWithEntry(mirror, parts, other).verdict === 'same')
    .find((other) => isConflict(entriesCompare(mirror.shelf, entry, other)));
