import {
  areAtOdds,
  compareListings,
  containerOf,
  detailsOf,
  readListing,
} from '../matching/index.js';
import { isConflict } from './decisions.js';
import { matchKeys } from './entries.js';

const OTHER_CONTAINER = { jar: 'refill', refill: 'jar' };
const AT_ODDS = { verdict: 'unsure', reason: 'it conflicts with another listing of the product' };

/** A product's stored words name the container of any listing that has joined it. */
function holdsOtherContainer({ words = '', otherWords = '' }, parts) {
  const container = containerOf(parts);
  const holds = (word) => `${words}${otherWords}`.includes(` ${word} `);
  return Boolean(container) && holds(OTHER_CONTAINER[container]) && !holds(container);
}

/**
 * The matcher's word on a listing and a product's own description. The product's other listings,
 * whose parts are `members`, can only veto a match, so matches cannot chain. `sharedCodes` are
 * barcodes that the listing and the product both have.
 */
export function compareWithEntry(shelf, parts, entry, sharedCodes = [], members = []) {
  if (sharedCodes.length > 0) {
    return compareListings(parts, readListing({ ...entry.source, barcodes: sharedCodes }));
  }
  const result = compareListings(parts, shelf.partsOf(entry));
  const isVetoed =
    result.verdict === 'same' &&
    (holdsOtherContainer(entry, parts) || members.some((member) => areAtOdds(parts, member)));
  return isVetoed ? AT_ODDS : result;
}

/** How many of a listing's details none of `others` states. */
export function countNewDetails(parts, others) {
  const known = others.map(detailsOf);
  return detailsOf(parts).filter((detail) => !known.some((list) => list.includes(detail))).length;
}

/** How many details only one of two listings states. */
export const detailsApart = (a, b) => countNewDetails(a, [b]) + countNewDetails(b, [a]);

export const entriesCompare = (shelf, a, b) =>
  compareListings(shelf.partsOf(a), shelf.partsOf(b)).verdict;

/** A product that the listing matches as well as it does `entry`, though the two conflict. */
export const rivalOf = (shelf, parts, entry) =>
  shelf
    .candidates(matchKeys(parts, entry.source))
    .filter((other) => other !== entry && compareWithEntry(shelf, parts, other).verdict === 'same')
    .find((other) => isConflict(entriesCompare(shelf, entry, other)));
