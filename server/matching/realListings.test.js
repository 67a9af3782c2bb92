import assert from 'node:assert/strict';
import { test } from 'node:test';
import { needsShared } from '../testing/sharedData.js';
import { classifyListing, compareListings, describeListing, readListing } from './index.js';
import { scorePairs } from './testing/accuracy.js';
import { asListing, verdictOf } from './testing/listing.js';
import { otherMedicines } from './testing/mutations.js';
import { sharedListings, sharedMedicines, sharedPairs } from './testing/sharedRows.js';

test('the labelled pairs meet their targets', needsShared('matching/pairs.csv'), () => {
  const targets = [
    { setAside: false, precision: 0.99, recall: 0.92 },
    { setAside: true, precision: 0.98, recall: 0.85 },
  ];
  for (const target of targets) {
    const score = scorePairs(sharedPairs().filter((pair) => pair.setAside === target.setAside));
    assert.ok(score.precision >= target.precision, `precision ${score.precision}`);
    assert.ok(score.recall >= target.recall, `recall ${score.recall}`);
  }
});

test('no real medicine matches another strength or suffix', needsShared('listings'), () => {
  const medicines = sharedMedicines();
  assert.ok(medicines.length > 600);
  const joined = medicines.flatMap((listing) => {
    const parts = readListing(listing);
    return otherMedicines(listing.title).filter(
      (title) => compareListings(parts, readListing({ ...listing, title })).verdict === 'same',
    );
  });
  assert.deepEqual(joined, []);
});

test('a product with a pack matches the listing it was made from', needsShared('listings'), () => {
  const lost = sharedListings().filter((listing) => {
    const product = describeListing(listing);
    return product.packSize && verdictOf(asListing(product), listing) !== 'same';
  });
  assert.deepEqual(lost, []);
});

test('at least 85% of real listings are priced and in scope', needsShared('listings'), () => {
  const listings = sharedListings();
  const offers = listings.filter((row) => row.price && !classifyListing(row).outOfScope);
  assert.ok(offers.length >= 0.85 * listings.length);
});
