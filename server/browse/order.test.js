import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { holds } from '../testing/property.js';
import { dueProducts, orderOver, repriced } from './order.js';

const PRODUCTS = Array.from({ length: 12 }, (_, index) => ({ id: `p${index}` }));

const lowest = fc.option(
  fc.record({ price: fc.integer({ min: 1, max: 4 }), stale: fc.boolean(), holdsUntil: fc.nat(9) }),
);
const prices = fc.uniqueArray(fc.record({ product: fc.constantFrom(...PRODUCTS), lowest }), {
  selector: ({ product }) => product,
});

test('after any run of new prices the order is fresh, old, none, then by name', () => {
  holds(
    fc.property(fc.array(prices), (rounds) => {
      const latest = new Map(rounds.flat().map((price) => [price.product, price.lowest]));
      const group = (product) => (latest.get(product) ? Number(latest.get(product).stale) : 2);
      const price = (product) => latest.get(product)?.price ?? 0;
      const expected = PRODUCTS.toSorted((a, b) => group(a) - group(b) || price(a) - price(b));

      const first = orderOver(PRODUCTS);
      assert.deepEqual(
        rounds.reduce((order, round) => repriced(order, round), first).list.slice(0),
        expected,
      );
      assert.deepEqual(first.list.slice(0), PRODUCTS);
    }),
  );
});

test('only named, aged and new products are due for pricing', () => {
  const [named, aged, current, added] = PRODUCTS;
  const until = (product, holdsUntil) => ({ product, lowest: { price: 1, holdsUntil } });
  const priced = repriced(orderOver([named, aged, current]), [
    until(named, 20),
    until(aged, 10),
    until(current, 20),
  ]);
  const grown = orderOver([added, named, aged, current], priced);
  assert.deepEqual(dueProducts(grown, [named.id, 'unknown'], 10), [named, added, aged]);
  assert.deepEqual(grown.list.slice(0), [named, aged, current, added]);
});
