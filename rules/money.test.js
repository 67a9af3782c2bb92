import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { holds } from '../server/testing/property.js';
import { discountPercent, formatRupees, parseRupees, toRupees } from './money.js';
import { unitPrice } from './unitPrice.js';

const paise = fc.integer({ min: 1, max: 999_999_999 });

test('reads rupee amounts as stores write them', () => {
  const amounts = ['Rs. 54.85', 'Rs. 1,299.00', '₹1,23,456', '499.00 INR', '120/-', 30.15, '0'];
  assert.deepEqual(amounts.map(parseRupees), [5485, 129900, 12345600, 49900, 12000, 3015, 0]);
});

test('refuses what is not one pack price in rupees', () => {
  for (const text of ['68 50', '₹2.10/tablet', '$5', '12,50', '-4', '', '1e3', null, NaN, [5]]) {
    assert.equal(parseRupees(text), null, String(text));
  }
});

test('shows Indian grouping, and paise only when there are some', () => {
  assert.deepEqual([123456, 30.5, 0.05].map(formatRupees), ['₹1,23,456', '₹30.50', '₹0.05']);
});

test('any shown price reads back as itself', () => {
  holds(fc.property(paise, (value) => parseRupees(formatRupees(toRupees(value))) === value));
});

test('any text gives whole paise or nothing', () => {
  const noise = fc.string({ unit: fc.constantFrom(...'0123456789,. ₹Rs/-'), maxLength: 20 });
  holds(
    fc.property(noise, (text) => {
      const value = parseRupees(text);
      return value === null || (Number.isInteger(value) && value >= 0);
    }),
    2000,
  );
});

test('a discount is shown only when it rounds to 1% or more', () => {
  assert.equal(discountPercent(400, 500), 20);
  for (const mrp of [999, 1000, 900, null]) assert.equal(discountPercent(999, mrp), null);
});

test('unit prices are per counted unit, or per 100 g or ml', () => {
  const strip = { quantity: { amount: 15, unit: 'tablet' } };
  const tub = { quantity: { amount: 2000, unit: 'g' }, servings: 60 };
  assert.deepEqual(unitPrice(30.15, strip), { amount: 2.01, per: 'tablet', perServing: null });
  assert.deepEqual(unitPrice(4500, tub), { amount: 225, per: '100 g', perServing: 75 });
  assert.equal(unitPrice(10, { quantity: null }), null);
});
