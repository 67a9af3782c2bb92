import assert from 'node:assert/strict';
import { test } from 'node:test';
import { STARTER_PRODUCTS } from '../catalogue/starter/index.js';
import { compareListings, readListing, storeQuery } from '../matching/index.js';
import { openStores } from '../stores/index.js';
import { sampleStoreSettings } from '../stores/settings.js';
import { testDatabase } from '../testing/database.js';
import { createShelf } from './model/shelf.js';
import { openMarket, places } from './testing/client.js';
import { variantId } from './wire/zeptoTools.js';

const PIN = '560001';
const CALL = { priority: 'shopper' };
const LEAST_SHARE_FOUND = 0.9;

// A fifth of the catalogue keeps the test quick. Run this file with --all for every product.
const PRODUCTS = STARTER_PRODUCTS.filter((_, n) => n % 5 === 0 || process.argv.includes('--all'));

const { market } = await openMarket();
const place = places.find(PIN);

/** Whether the listing is the market's own entry for the product, whatever its title says. */
function isEntryFor(product, listing, shelf) {
  const row = shelf.findProduct(product.id);
  return Boolean(row) && (listing.id.endsWith(row.id) || listing.id === variantId(row.id));
}

async function checkAgainstTruth(store, listing, truth, label) {
  const { price, mrp, inStock, delivery } =
    (await store.confirm?.(listing, place, CALL)) ?? listing;
  assert.deepEqual(
    { price, mrp: mrp ?? price, inStock },
    { price: truth.price, mrp: truth.mrp, inStock: truth.inStock },
    label,
  );
  if (!truth.minutes) return;
  const promise = delivery ?? (await store.delivery(listing, place, CALL));
  assert.equal(promise.minutes, truth.minutes, label);
}

async function survey(store) {
  const shelf = createShelf(store.id);
  const result = { found: 0, missed: [], wrong: [] };
  for (const product of PRODUCTS) {
    const label = `${store.id}: ${product.name}, ${product.packSize}`;
    const wanted = readListing({ ...product, title: product.name, pack: product.packSize });
    const listings = await store.search(storeQuery(product), place, CALL);
    const isSame = (listing) => compareListings(wanted, readListing(listing)).verdict === 'same';
    const entry = listings.find((listing) => isEntryFor(product, listing, shelf));
    const truth = market.truth(store.id, product.id, PIN);

    for (const listing of listings.filter((other) => other !== entry && isSame(other))) {
      result.wrong.push(`${label} = ${listing.title}, ${listing.pack}`);
    }
    if (entry) await checkAgainstTruth(store, entry, truth, label);
    if (entry && isSame(entry)) result.found += 1;
    else if (truth) result.missed.push(label);
  }
  return result;
}

test('connectors and matcher find the starter products, and nothing else', async (t) => {
  const db = await testDatabase(t);
  const settings = sampleStoreSettings({});
  const stores = await openStores({ settings, db, origins: market.origins });
  const results = await Promise.all(stores.all.map(survey)).finally(() => stores.close());

  const found = results.reduce((sum, result) => sum + result.found, 0);
  const missed = results.flatMap((result) => result.missed);
  t.diagnostic(`${found} of ${found + missed.length} listed pairs are the same product`);
  assert.deepEqual(
    results.flatMap((result) => result.wrong),
    [],
  );
  assert.ok(found / (found + missed.length) >= LEAST_SHARE_FOUND, missed.join('\n'));
  assert.deepEqual(market.orders, []);
});
