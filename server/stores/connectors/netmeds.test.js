import assert from 'node:assert/strict';
import { test } from 'node:test';
import { needsShared } from '../../testing/sharedData.js';
import { assertHas, captureText, failsAs, standIn } from './testing/standIn.js';

test('reads the product record of a real page', needsShared('stores/netmeds'), async (t) => {
  const { replies, first } = await standIn(t, 'netmeds');
  const [, json] = /= (\{.*\});/.exec(captureText('netmeds/product-page-unavailable.html'));
  // No search reply has been captured. Its rows are this record with a stock flag and prices.
  replies.search.items = [{ ...JSON.parse(json).productDetailsPage.product, sellable: false }];
  assertHas(await first(), {
    id: '10230093',
    brand: 'Aciformin',
    price: null,
    imageUrl: null,
    prescription: true,
  });
});

test('ignores the coupon price, the "Netmeds" brand and the placeholder image', async (t) => {
  const { first } = await standIn(t, 'netmeds');
  assertHas(await first(), {
    price: 12000,
    mrp: 15000,
    brand: null,
    imageUrl: null,
    prescription: false,
    url: 'https://www.netmeds.com/product/sunvita-d3-71',
  });
});

test('a range of prices is the price of no pack', async (t) => {
  const { replies, search, first } = await standIn(t, 'netmeds');
  replies.search.items[0].price.effective = { min: 2399, max: 4499 };
  assert.equal((await first()).price, null);
  replies.search.items[0].price.effective.max = 'more';
  await failsAs('bad_reply', search());
});

test('a product with a minimum quantity has no price for one pack', async (t) => {
  const { replies, first } = await standIn(t, 'netmeds');
  replies.search.items[0].moq = { minimum: 2 };
  assert.equal((await first()).price, null);
});

test('no rows means no results only if the reply does not count any', async (t) => {
  const { replies, search } = await standIn(t, 'netmeds');
  for (const empty of [{ items: [] }, { page: { item_total: 0 } }]) {
    replies.search = empty;
    assert.deepEqual(await search(), []);
  }
  replies.search = { items: [], page: { item_total: 12 } };
  await failsAs('bad_reply', search());
});
