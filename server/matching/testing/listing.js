import { compareListings, readListing } from '../index.js';

/** A listing from "title ¦ brand ¦ pack", of which the last two may be left out. */
export function listingOf(text) {
  const [title, brand, pack] = text.split('¦').map((part) => part.trim());
  return { title, brand, pack };
}

export const verdictOf = (a, b) => compareListings(readListing(a), readListing(b)).verdict;

export const asListing = ({ name, brand, packSize }) => ({ title: name, brand, pack: packSize });
