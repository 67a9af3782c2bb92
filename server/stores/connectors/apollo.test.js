import assert from 'node:assert/strict';
import { test } from 'node:test';
import { BENGALURU, answer, assertHas, failsAs, standIn } from './testing/standIn.js';

const productOf = (replies) => replies.search.data.productDetails.products[0];

test('searches at the PIN, where `price` is the MRP and EXPRESS is not an hour', async (t) => {
  const { first, sent } = await standIn(t, 'apollo');
  assertHas(await first(), {
    price: 12000,
    mrp: 15000,
    delivery: { minutes: 255 },
    url: 'https://www.apollopharmacy.in/otc/sunvita-d3',
    imageUrl: 'https://images.apollo247.in/pub/media/catalog/product/s.jpg',
  });
  const [{ headers, body }] = sent('search');
  assert.equal(headers.authorization, 'token-1');
  assert.equal(JSON.parse(body).pincode, '560001');
});

test('reads a prescription advert with no discount and no delivery time', async (t) => {
  const { replies, first } = await standIn(t, 'apollo');
  Object.assign(productOf(replies), {
    specialPrice: null,
    isPrescriptionRequired: true,
    merchandisingText: 'AD',
    additionalDetails: { labels: ['Rx', 'AD', '15 Tablet'] },
    tatResponse: { name: null, value: null },
  });
  assertHas(await first(), {
    price: 15000,
    pack: '15 Tablet',
    sponsored: true,
    delivery: null,
    url: 'https://www.apollopharmacy.in/medicine/sunvita-d3',
  });
});

test('any other status is out of stock, and then promises no delivery', async (t) => {
  const { replies, first } = await standIn(t, 'apollo');
  productOf(replies).status = 'discontinued';
  assertHas(await first(), { inStock: false, delivery: null });
});

test('an error code in a 200 is a failure', async (t) => {
  const { replies, search } = await standIn(t, 'apollo');
  replies.search.errorCode = 7;
  await failsAs('bad_reply', search());
});

test('one guest token serves every search, and is renewed when refused', async (t) => {
  const { store, replies, first, sent } = await standIn(t, 'apollo');
  await Promise.all(['a', 'b', 'c'].map((text) => store.search(text, BENGALURU)));
  assert.equal(sent('token').length, 1);

  const results = replies.search;
  replies.token.accessToken = 'token-2';
  replies.search = ({ headers }) => (headers.authorization === 'token-2' ? results : answer(401));
  assert.equal((await first()).price, 12000);
  assert.equal(sent('token').length, 2);
});

test('an answer for 110001 to a question about 560001 is discarded, and not kept', async (t) => {
  const { store, replies, search } = await standIn(t, 'apollo');
  replies.pin.data.data.pincode = '110001';
  await failsAs('wrong_location', search());
  replies.pin.data.data = { pincode: '560001', isServiceable: false };
  assert.deepEqual(await store.locate(BENGALURU), { served: false, area: 'pin:560001' });
});

test('the operator can move the search to a newer path', async (t) => {
  const options = { searchPath: '/search-service/v6/fullSearch' };
  const { search, sent } = await standIn(t, 'apollo', { options });
  await search();
  assert.equal(sent('search')[0].url.pathname, options.searchPath);
});
