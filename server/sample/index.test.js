import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { STORES } from '../../rules/stores.js';
import { STARTER_PRODUCTS } from '../catalogue/starter/index.js';
import { startSampleMarket } from './index.js';
import { ITEMS } from './model/items.js';
import { createShelf } from './model/shelf.js';
import { DOLO, openMarket } from './testing/client.js';

const { market, call } = await openMarket();

const STORE_IDS = STORES.map(({ id }) => id);
const METRO_PINS = ['560001', '110001', '400001', '600001', '700001', '500001'];
const COMMON = [
  DOLO,
  'dolo-500-tablet-15',
  'shelcal-500-tablet-15',
  'limcee-chewable-tablet-orange-15',
  'zincovit-tablet-15',
  'revital-h-capsule-30',
  'muscleblaze-biozyme-performance-whey-rich-chocolate-2kg',
  'dabur-chyawanprash-1kg',
];

const offersOf = (productId, pin) =>
  STORE_IDS.map((storeId) => market.truth(storeId, productId, pin)).filter(Boolean);

test('common products are in stock at eight stores or more in the metros', () => {
  for (const pin of METRO_PINS) {
    for (const productId of COMMON) {
      const offers = offersOf(productId, pin).filter(({ inStock }) => inStock);
      assert.ok(offers.length >= 8, `${productId} at ${pin}`);
      assert.ok(offers.some(({ minutes }) => minutes <= 30));
    }
  }
});

test('every starter product is sold somewhere, in whole paise and at most at its MRP', () => {
  for (const { id } of STARTER_PRODUCTS) {
    const offers = offersOf(id, '560001');
    assert.ok(offers.length > 0, id);
    for (const { price, mrp } of offers) {
      assert.ok(Number.isInteger(price) && price > mrp / 2 && price <= mrp, id);
    }
  }
});

test('the long tail is at fewer stores, and some of it is sold out', () => {
  const tail = STARTER_PRODUCTS.slice(-50).flatMap(({ id }) => offersOf(id, '560001'));
  assert.ok(tail.length < 50 * 7);
  assert.ok(tail.some(({ inStock }) => !inStock));
});

test('the cheapest offer is usually not the fastest', () => {
  const fastestIsCheapest = COMMON.filter((productId) => {
    const offers = offersOf(productId, '560001');
    const [fastest] = offers.filter((o) => o.minutes).sort((a, b) => a.minutes - b.minutes);
    return offers.every(({ price }) => price >= fastest.price);
  });
  assert.ok(fastestIsCheapest.length < COMMON.length / 2);
});

test('a price holds for the country, the city or the PIN, by store', () => {
  const pricesAt = (storeId, pins) =>
    new Set(pins.map((pin) => market.truth(storeId, COMMON[6], pin).price)).size;
  const oneCity = ['560001', '560034', '560066'];
  for (const storeId of ['amazon', 'flipkart', 'netmeds', 'healthkart']) {
    assert.equal(pricesAt(storeId, METRO_PINS), 1, storeId);
  }
  assert.equal(pricesAt('tata1mg', oneCity), 1);
  assert.equal(pricesAt('tata1mg', METRO_PINS), METRO_PINS.length);
  for (const storeId of ['pharmeasy', 'apollo', 'blinkit', 'zepto', 'bigbasket']) {
    assert.equal(pricesAt(storeId, oneCity), oneCity.length, storeId);
  }
});

test('quick stores do not serve a remote PIN, and nobody serves an unknown one', () => {
  for (const { id, type } of STORES) {
    assert.equal(market.truth(id, COMMON[2], '797112') === null, type === 'quick', id);
  }
  assert.deepEqual(offersOf(DOLO, '999999'), []);
  assert.deepEqual(offersOf('no-such-product', '560001'), []);
});

test('another market has the same prices', async () => {
  const { market: again } = await openMarket();
  const offers = STORE_IDS.map((storeId) => again.truth(storeId, DOLO, '560001')).filter(Boolean);
  assert.deepEqual(offers, offersOf(DOLO, '560001'));
});

test('no two items share an id, here or at a store', () => {
  assert.equal(new Set(ITEMS.map(({ id }) => id)).size, ITEMS.length);
  for (const storeId of STORE_IDS) {
    const { ids } = createShelf(storeId);
    assert.equal(new Set(ids).size, ids.length, storeId);
  }
});

test('a search opens with an advert and is padded with near misses', () => {
  const shelf = createShelf('amazon');
  const [advert, best, ...rest] = shelf.search('dolo 650', { size: 10 });
  assert.ok(advert.isAdvert && advert.item.brand !== 'Dolo');
  assert.equal(best.item.name, 'Dolo 650 Tablet');
  assert.ok(rest.some(({ item }) => item.brand === 'Dolopar'));
  assert.deepEqual(shelf.search('qzxwv 650', { size: 10 }), []);
});

test('a fault hits any call of its store until it is lifted', async () => {
  const path = '/auth-service/accessToken';
  const answers = [
    ['html', 200],
    ['challenge', 202],
    [403, 403],
    ['500', 500],
  ];
  for (const [fault, status] of answers) {
    market.setFault('apollo', fault);
    const reply = await call('apollo', path);
    assert.equal(reply.status, status);
    await assert.rejects(reply.json());
  }
  market.setFault('apollo', null);
  assert.ok((await (await call('apollo', path)).json()).accessToken);
  assert.equal(market.callCount('apollo'), 5);
});

test('an unknown fault is refused', async () => {
  assert.throws(() => market.setFault('apollo', 'slow'), RangeError);
  await assert.rejects(startSampleMarket({ faults: { swiggy: 'hang' } }), RangeError);
});

test('closing ends a call that hangs', async () => {
  const hanging = await openMarket({ faults: { blinkit: 'hang' } });
  const ended = assert.rejects(hanging.call('blinkit', '/v1/consumerweb/eta'));
  while (hanging.market.callCount('blinkit') === 0) await nextTurn();
  await hanging.market.close();
  await ended;
});

test("a call meant for another store's host is not found", async () => {
  const headers = { 'x-forwarded-host': 'blinkit.com' };
  assert.equal((await call('apollo', '/auth-service/accessToken', { headers })).status, 404);
});

test('a malformed body is refused', async () => {
  const init = { json: {}, body: '{' };
  assert.equal((await call('apollo', '/search-service/v5/fullSearch', init)).status, 400);
});
