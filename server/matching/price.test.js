import assert from 'node:assert/strict';
import { test } from 'node:test';
import { toPaise } from '../../rules/money.js';
import { isPlausiblePrice } from './index.js';

const plausible = (price, mrp, ...others) =>
  isPlausiblePrice({
    price: toPaise(price),
    mrp: mrp && toPaise(mrp),
    others: others.map(toPaise),
  });

test('whey at ₹6.03 is held when other stores ask ₹4,000', () => {
  assert.equal(plausible(6.03, null, 4000), false);
  assert.equal(plausible(6.03, 6.03, 4000, 4200), false);
});

test('one tablet’s price is not a strip’s', () => {
  assert.equal(plausible(2.1, 34.27), false);
  assert.equal(plausible(3.15, 31.5), false);
  assert.equal(plausible(2.1, null, 30.15), false);
});

test('paise taken for rupees, and a price well above the MRP, are held', () => {
  assert.equal(plausible(3015, 3427, 30.15, 34.27), false);
  assert.equal(plausible(3015, 3427, 30.15), false);
  assert.equal(plausible(3015, 34.27), false);
  assert.equal(plausible(150, 100), false);
  assert.equal(plausible(0, 100), false);
});

test('deep discounts, old prices and a lone price are not held', () => {
  assert.equal(plausible(299, 1999), true);
  assert.equal(plausible(299, 1999, 1499), true);
  assert.equal(plausible(18, 20, 34), true);
  assert.equal(plausible(102, 100), true);
  assert.equal(plausible(499, null), true);
});

test('one wrong price or MRP does not hold the right ones', () => {
  assert.equal(plausible(4000, 4999, 6.03, 4200), true);
  assert.equal(plausible(4000, 4999, 6.03), true);
  assert.equal(plausible(30, 3427, 32), true);
});
