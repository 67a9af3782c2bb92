import assert from 'node:assert/strict';
import { test } from 'node:test';
import { STARTER_PRODUCTS } from '../catalogue/starter/index.js';
import { classifyListing, compareListings, describeListing, readListing } from './index.js';
import { asListing, verdictOf } from './testing/listing.js';

test('no two starter products are the same, and only packs of one name are other packs', () => {
  const parts = STARTER_PRODUCTS.map((product) => readListing(asListing(product)));
  STARTER_PRODUCTS.forEach((product, at) => {
    STARTER_PRODUCTS.slice(0, at).forEach((other, otherAt) => {
      const { verdict } = compareListings(parts[at], parts[otherAt]);
      const expected = product.name === other.name ? /other_pack/ : /different|unsure/;
      assert.match(verdict, expected, `${product.id} and ${other.id}`);
    });
  });
});

test('each starter product is in scope and reads to its own pack', () => {
  for (const product of STARTER_PRODUCTS) {
    const listing = asListing(product);
    const { packSize, quantity } = describeListing(listing);
    assert.equal(packSize.toLowerCase(), product.packSize.toLowerCase(), product.id);
    assert.ok(quantity.amount > 0, product.id);
    assert.equal(
      verdictOf(listing, { title: `${product.name} ${product.packSize}` }),
      'same',
      product.id,
    );
    assert.equal(classifyListing(listing).outOfScope, undefined, product.id);
  }
});
