import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { STORES } from '../../rules/stores.js';
import { STARTER_PRODUCTS } from '../catalogue/starter/index.js';
import { loadPlaces } from '../places/index.js';
import { startSampleMarket } from '../sample/index.js';
import { testDatabase } from '../testing/database.js';
import { failsAs } from './connectors/testing/standIn.js';
import { openStores } from './index.js';
import { REGISTRY } from './registry.js';
import { sampleStoreSettings } from './settings.js';

const places = loadPlaces();
const market = await startSampleMarket({ delayMs: 0 });
after(() => market.close());

const [WHEY, CHYAWANPRASH] = [
  'muscleblaze-biozyme-performance-whey-rich-chocolate-2kg',
  'dabur-chyawanprash-1kg',
].map((id) => STARTER_PRODUCTS.find((product) => product.id === id));
const BENGALURU = places.find('560001');
const PINS = ['560001', '110001', '400053', '226001', '797112'];
const queryFor = ({ name, packSize }) => `${name} ${packSize}`;

async function open(t, env = {}) {
  const settings = sampleStoreSettings(env);
  const stores = await openStores({ settings, db: await testDatabase(t), origins: market.origins });
  t.after(() => stores.close());
  return stores;
}

/** What the store says of the listing with the true MRP and stock, in the shape of the truth. */
async function answersFor(store, product, place, truth) {
  const listings = await store.search(queryFor(product), place);
  const alike = listings.filter(({ mrp, price }) => (mrp ?? price) === truth.mrp);
  return Promise.all(
    alike.map(async (found) => {
      const listing = (await store.lookup?.(found.ref, place)) ?? found;
      const { price, inStock } = listing;
      const promise = inStock && (listing.delivery ?? (await store.delivery?.(listing, place)));
      const minutes = promise?.minutes && { minutes: promise.minutes };
      return { price, mrp: truth.mrp, inStock, ...minutes };
    }),
  );
}

async function assertTruthful(store, product, pin) {
  const truth = market.truth(store.id, product.id, pin);
  if (!truth) return 0;
  const answers = await answersFor(store, product, places.find(pin), truth);
  const closest = answers.find(({ price }) => price === truth.price) ?? answers[0];
  assert.deepEqual(closest, truth, `${product.id} at ${pin}`);
  return 1;
}

for (const { id, type } of STORES) {
  test(`${id} gives the market's true prices and times, for many PINs at once`, async (t) => {
    const store = (await open(t)).get(id);
    const products = STARTER_PRODUCTS.filter((_, index) => index < 10 || index % 25 === 0);
    let checked = 0;
    for (const product of products) {
      const counts = await Promise.all(PINS.map((pin) => assertTruthful(store, product, pin)));
      checked += counts.reduce((sum, count) => sum + count);
    }
    assert.ok(checked >= 20, `only ${checked} offers were checked`);
    assert.deepEqual(await store.search('xqzvbnmwk', BENGALURU), []);
    assert.equal((await store.locate(places.find('797112'))).served, type !== 'quick');
    assert.deepEqual(market.orders, []);
  });
}

test('20 PINs at once each get their own price from Zepto', async (t) => {
  const store = (await open(t)).get('zepto');
  const pins = Array.from({ length: 60 }, (_, index) => String(560001 + index))
    .filter((pin) => places.find(pin)?.listed && market.truth('zepto', WHEY.id, pin))
    .slice(0, 20);
  const counts = await Promise.all(pins.map((pin) => assertTruthful(store, WHEY, pin)));
  assert.equal(counts.length, 20);
});

test('two cold comparisons at a new PIN fit into the default burst', async (t) => {
  const stores = await open(t);
  for (const { id, budget } of REGISTRY.filter((entry) => entry.scope !== 'country')) {
    const store = stores.get(id);
    const before = market.callCount(id);
    for (const product of [WHEY, CHYAWANPRASH]) {
      const [, found] = await store.search(queryFor(product), BENGALURU);
      await store.confirm?.(found, BENGALURU);
      await store.delivery?.(found, BENGALURU);
    }
    assert.ok(market.callCount(id) - before <= budget.burst, id);
  }
});

for (const [fault, kind] of [
  ['html', 'bad_reply'],
  ['challenge', 'blocked'],
  ['500', 'bad_reply'],
  ['404', 'bad_reply'],
  ['403', 'blocked'],
  ['429', 'throttled'],
]) {
  test(`the fault ${fault} is a failure at every store, never "no results"`, async (t) => {
    for (const isWarm of [false, true]) {
      const { all } = await open(t);
      const searchAll = (check) => Promise.all(all.map((s) => check(s.search('whey', BENGALURU))));
      if (isWarm) await searchAll((search) => search);
      try {
        for (const { id } of all) market.setFault(id, fault);
        await searchAll((search) => failsAs(kind, search));
      } finally {
        for (const { id } of all) market.setFault(id, null);
      }
    }
  });
}

for (const id of ['tata1mg', 'apollo', 'blinkit', 'bigbasket']) {
  test(`${id}'s answer for 110001 is discarded, and not kept`, async (t) => {
    const store = (await open(t)).get(id);
    t.after(() => market.setFault(id, null));
    // Apollo names the PIN only while it is being set up. The others also do in a search.
    for (let rounds = id === 'apollo' ? 1 : 2; rounds > 0; rounds--) {
      market.setFault(id, 'elsewhere');
      await failsAs('wrong_location', store.search('whey', BENGALURU));
      market.setFault(id, null);
      assert.equal(await assertTruthful(store, WHEY, '560001'), 1);
    }
  });
}
