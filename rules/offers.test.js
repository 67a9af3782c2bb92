import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { holds } from '../server/testing/property.js';
import { cheapestFirst, cheapestOffer, fastestOffer, offersAt } from './offers.js';
import { STORES } from './stores.js';

const offer = (storeId, price, rest) => ({ storeId, price, inStock: true, ...rest });
const order = (offers) => offers.sort(cheapestFirst).map(({ storeId }) => storeId);
const at = (minute) => new Date(minute * 60_000).toISOString();

test('price, then delivery time, then store name', () => {
  const offers = [
    offer('amazon', 210, { etaMinutes: 5 }),
    offer('zepto', 199, { etaMinutes: null }),
    offer('tata1mg', 199, { etaMinutes: 1440 }),
    offer('apollo', 199, { etaMinutes: 1440 }),
    offer('blinkit', 199, { etaMinutes: 10 }),
  ];
  assert.deepEqual(order(offers), ['blinkit', 'apollo', 'tata1mg', 'zepto', 'amazon']);
});

test('sold-out and stale offers stand below and get no badge', () => {
  const quick = { etaMinutes: 5, etaSource: 'quoted' };
  const offers = [
    offer('amazon', 100, { stale: true, ...quick }),
    offer('apollo', 150, { inStock: false, ...quick }),
    offer('zepto', 199, { etaMinutes: 10, etaSource: 'typical' }),
    offer('blinkit', 205, { etaMinutes: 20, etaSource: 'quoted' }),
  ];
  assert.equal(cheapestOffer(offers).storeId, 'zepto');
  assert.equal(fastestOffer(offers).storeId, 'blinkit');
  assert.deepEqual(order(offers), ['zepto', 'blinkit', 'apollo', 'amazon']);
  assert.equal(cheapestOffer(offers.slice(2)), null);
});

test('the order does not depend on the order of arrival', () => {
  const fields = fc.record({
    price: fc.integer({ min: 1, max: 3 }),
    etaMinutes: fc.constantFrom(null, 10, 1440),
    inStock: fc.boolean(),
    stale: fc.boolean(),
  });
  holds(
    fc.property(fc.array(fields, { maxLength: STORES.length }), (drawn) => {
      const offers = drawn.map((rest, index) => ({ storeId: STORES[index].id, ...rest }));
      assert.deepEqual(order([...offers].reverse()), order(offers));
    }),
  );
});

test('a kept offer loses its promise, then its freshness, then its place', () => {
  const times = { deliverBy: at(10), freshUntil: at(30), keepUntil: at(60) };
  const kept = [offer('amazon', 5, { etaMinutes: 10, etaSource: 'quoted', ...times })];
  const seen = (minute) => offersAt(kept, minute * 60_000).map((o) => [o.etaMinutes, o.stale]);
  assert.deepEqual([9, 10, 30, 60].map(seen), [[[10, false]], [[null, false]], [[null, true]], []]);
});
