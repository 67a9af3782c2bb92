import assert from 'node:assert/strict';
import { test } from 'node:test';
import { needsShared } from '../../testing/sharedData.js';
import {
  BENGALURU,
  answer,
  assertHas,
  capture,
  captureText,
  failsAs,
  standIn,
} from './testing/standIn.js';

const REF = { id: '71', type: 2, slug: 'sunvita-d3-71' };
const detailsOf = (replies) => replies.page.props.pageProps.productDetails;

test('reads a real page and a real list', needsShared('stores/pharmeasy'), async (t) => {
  const { store, replies, search } = await standIn(t, 'pharmeasy');
  replies.page = answer(200, captureText('pharmeasy/product-page-out-of-stock.html'));
  const ref = { id: '108', type: 1, slug: 'zytel-ch-80mg-tablet-108' };
  const expected = { price: 9945, mrp: 11700, inStock: false, prescription: true };
  assertHas(await store.lookup(ref, BENGALURU), expected);

  replies.search = capture('pharmeasy/listing-supplements-2023.json');
  const listings = await search();
  assert.equal(listings.length, 13);
  assertHas(listings[0], { id: '501050', price: null, mrp: 39900, inStock: true });
  assert.ok(listings.every(({ url }) => url.startsWith('https://pharmeasy.in/health-care/')));
});

test('the price comes from the page, without the coupon or the per-tablet price', async (t) => {
  const { store, replies, search } = await standIn(t, 'pharmeasy');
  const [row, ...suggestions] = await search();
  assert.deepEqual([row.price, row.ref, suggestions], [null, REF, []]);
  assertHas(await store.confirm(row, BENGALURU), { price: 12000, mrp: 15000, inStock: true });

  Object.assign(detailsOf(replies), { isBestOfferApplied: false, salePrice: '110.00' });
  assert.equal((await store.confirm(row, BENGALURU)).price, 11000);
  detailsOf(replies).minQuantity = 2;
  assert.equal((await store.confirm(row, BENGALURU)).price, null);
});

test('a page that offers 1 kg and 2 kg gives the price of the one asked for', async (t) => {
  const { store, replies } = await standIn(t, 'pharmeasy');
  Object.assign(detailsOf(replies), {
    name: 'Sunvita Whey 2 kg',
    assuredDiscountPrice: '4499.00',
    variants: [{ productId: 70, name: 'Sunvita Whey 1 kg', salePrice: '2399.00' }],
  });
  assert.equal((await store.lookup(REF, BENGALURU)).price, 449900);
  detailsOf(replies).productId = 70;
  await failsAs('bad_reply', store.lookup(REF, BENGALURU));
});

test('a sold-out whey gets no price from the shaker that its page suggests', async (t) => {
  const { store, replies } = await standIn(t, 'pharmeasy');
  Object.assign(detailsOf(replies), {
    productAvailabilityFlags: { isAvailable: false, notifyMe: true },
    assuredDiscountPrice: null,
    similarProductsAttributes: [{ productId: 9, name: 'Shaker', salePrice: '299.00' }],
  });
  assertHas(await store.lookup(REF, BENGALURU), { price: null, inStock: false });
});

test('every call carries the PIN, so that the site does not assume Mumbai', async (t) => {
  const { store, first, requests } = await standIn(t, 'pharmeasy');
  await store.delivery(await store.confirm(await first(), BENGALURU), BENGALURU);
  const cookies = requests.slice(1).map(({ headers }) => headers.cookie);
  assert.deepEqual(cookies, Array(3).fill('X-Pincode=560001; X-Default-City=4'));
});

test('a reply that shows the PIN was not taken is discarded', async (t) => {
  const { store, replies, search } = await standIn(t, 'pharmeasy');
  replies.search = answer(200, replies.search, { 'set-cookie': 'X-Pincode=400001; Path=/' });
  await failsAs('wrong_location', search());
  replies.page.props.pincodeFailure = true;
  await failsAs('wrong_location', store.lookup(REF, BENGALURU));
});

test('a redirect that would lose the PIN is not followed', async (t) => {
  const { store, replies, sent } = await standIn(t, 'pharmeasy');
  const { page } = replies;
  const moved = answer(301, '', { location: `https://www.pharmeasy.in/${REF.slug}` });
  replies.page = ({ url }) => (url.host === 'pharmeasy.in' ? moved : page);
  await failsAs('bad_reply', store.lookup(REF, BENGALURU));
  assert.equal(sent('page').length, 1);
});

test('a PIN without city attributes is not served, unless the reply is an error', async (t) => {
  const { store, replies } = await standIn(t, 'pharmeasy');
  replies.pin = { error: { message: 'Try later' }, data: {} };
  await failsAs('bad_reply', store.locate(BENGALURU));
  replies.pin = { error: {}, data: {} };
  assert.equal((await store.locate(BENGALURU)).served, false);
});

test('a delivery estimate is its latest time, in Indian time', async (t) => {
  t.mock.timers.enable({ apis: ['Date'], now: Date.parse('2027-05-11T10:00+05:30') });
  const { store, replies } = await standIn(t, 'pharmeasy');
  const estimate = (reply) => {
    replies.eta = reply;
    return store.delivery({ id: '71' }, BENGALURU);
  };
  const expected = { by: Date.parse('2027-05-14T23:00+05:30') };
  for (const edd of [
    { time: 'Fri 14 May, before 11:00 pm' },
    { time: 'Fri 14 May, before 11:00 pm', maxEddTime: '2027-05-14T23:00:00Z' },
    { time: 'Fri 14 May', maxEddTime: '2027-05-14T17:30:00.000Z' },
    { time: 'Quite soon', maxEddTime: '2027-05-14T23:00:00' },
  ]) {
    assert.deepEqual(await estimate({ edd }), expected);
  }
  assert.equal(await estimate({ edd: { text: 'Delivery by ' } }), null);
  assert.equal(await estimate({ edd: { time: 'Soon', maxEddTime: '9999-12-31T00:00Z' } }), null);
  assert.equal(await estimate(answer(404)), null);
});
