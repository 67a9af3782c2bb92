import assert from 'node:assert/strict';
import { test } from 'node:test';
import { needsShared } from '../../testing/sharedData.js';
import { BENGALURU, answer, assertHas, capture, failsAs, standIn } from './testing/standIn.js';

test('reads a real product record', needsShared('stores/flipkart'), async (t) => {
  const { store, replies } = await standIn(t, 'flipkart');
  replies.lookup = capture('flipkart/product-2016-tshirt.json');
  const listing = await store.lookup('TSHENH9UGMUYZJZZ', BENGALURU);
  assertHas(listing, { price: 36000, mrp: 89900, fee: 4000, pack: null, delivery: null });
  assert.match(listing.url, /^https:\/\/dl\.flipkart\.com\//);
  assert.match(listing.imageUrl, /^https:.*400x400/);
});

test('takes the selling price, not the special one, under either name of the list', async (t) => {
  const { replies, first } = await standIn(t, 'flipkart');
  const expected = { price: 12000, mrp: 15000, fee: 4000, pack: '60 Tablets', delivery: null };
  assertHas(await first(), expected);
  replies.search = { productInfoList: replies.search.products };
  assertHas(await first(), expected);
});

test('a zero amount is missing, not free', async (t) => {
  const { replies, search, first } = await standIn(t, 'flipkart');
  const [{ productBaseInfoV1: product, productShippingInfoV1: shipping }] = replies.search.products;
  shipping.shippingCharges.amount = 0;
  assertHas(await first(), { price: 12000, fee: null });
  product.flipkartSellingPrice.amount = 0;
  await failsAs('bad_reply', search());
  product.inStock = false;
  assertHas(await first(), { price: null, inStock: false });
});

test('a query is made acceptable, and carries the credentials', async (t) => {
  const { store, sent } = await standIn(t, 'flipkart');
  await store.search(`Whey (2 kg / 4.4 lb) | ${'chocolate '.repeat(12)}`, BENGALURU);
  const [{ url, headers }] = sent('search');
  assert.equal(url.searchParams.get('query'), `Whey 2 kg 4.4 lb${' chocolate'.repeat(6)}`);
  assert.doesNotMatch(url.search, /\+/);
  assertHas(headers, { 'fk-affiliate-id': 'sample', 'fk-affiliate-token': 'sample' });
});

test('a look-up gives the product asked for, or nothing', async (t) => {
  const { store, replies } = await standIn(t, 'flipkart');
  await failsAs('bad_reply', store.lookup('OTHER', BENGALURU));
  replies.lookup = answer(404);
  assert.equal(await store.lookup('VSL1', BENGALURU), null);
});
