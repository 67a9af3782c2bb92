export { classifyListing } from './classify.js';
export { compareListings, wordsApart } from './compare.js';
export { describeListing, storeQuery } from './describe.js';
export { areAtOdds, areOtherPacks, detailsOf, saysMore } from './details.js';
export { blockingKeys } from './keys.js';
export { isPlausiblePrice } from './price.js';
export { readListing } from './read.js';
export { searchWords } from './searchWords.js';
