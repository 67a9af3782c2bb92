import assert from 'node:assert/strict';
import { test } from 'node:test';
import { HOUR_MS } from '../../../rules/time.js';
import { BENGALURU, answer, assertHas, failsAs, standIn } from './testing/standIn.js';

const rowOf = (replies) => replies.search.data.search_results[0];

test("searches under 1mg's name for the city, and ignores the coupon price", async (t) => {
  const { store, search, sent } = await standIn(t, 'tata1mg');
  assert.deepEqual(await store.locate(BENGALURU), { served: true, area: 'city:Bangalore' });
  const [listing, ...others] = await search();
  assertHas(listing, { title: 'Sunvita D3 Tablet', price: 12000, mrp: 15000, delivery: null });
  assert.deepEqual(others, []);
  assert.equal(sent('search')[0].headers['x-city'], 'Bangalore');
});

test('a null discount means the MRP, but a per-tablet price is never the price', async (t) => {
  const { replies, search, first } = await standIn(t, 'tata1mg');
  rowOf(replies).prices.discounted_price = null;
  assert.equal((await first()).price, 15000);
  rowOf(replies).prices.discounted_price = '₹2.10/tablet';
  await failsAs('bad_reply', search());
});

test("a search's delivery time is used only for the PIN that it names", async (t) => {
  const { store, first, sent } = await standIn(t, 'tata1mg');
  const listing = await first();
  assert.deepEqual(await store.delivery(listing, { pin: '560100' }), { minutes: 45 });
  assert.equal(sent('eta').length, 0);
  assert.deepEqual(await store.delivery(listing, BENGALURU), { minutes: 30 });
  assert.deepEqual(JSON.parse(sent('eta')[0].body), { pincode: '560001', sku_id: 71 });
  assert.equal(sent('city').length, 1);
});

test('an estimate for another PIN, or for none, is no estimate', async (t) => {
  const { store, replies } = await standIn(t, 'tata1mg');
  const header = 'Get in 30 minutes';
  for (const data of [
    { pincode: 122019, eta_widget: { header } },
    { pincode: 560001, eta_widget: { header, delivery: { pincode: '560100' } } },
    { pincode: 560001, eta_widget: { header }, error: 'Not available' },
    { eta_widget: { header } },
  ]) {
    replies.eta = { data };
    assert.equal(await store.delivery({ id: '71' }, BENGALURU), null);
  }
});

test('once guests are refused an estimate, none is asked for', async (t) => {
  t.mock.timers.enable({ apis: ['Date'], now: Date.now() });
  for (const status of [401, 403]) {
    const { store, replies, first, sent } = await standIn(t, 'tata1mg');
    replies.eta = answer(status);
    for (const id of ['71', '72']) {
      assert.equal(await store.delivery({ id }, BENGALURU), null);
      t.mock.timers.tick(HOUR_MS);
    }
    assert.deepEqual([(await first()).price, sent('eta').length], [12000, 1]);
  }
});

test('a product that is not for sale needs no prices, but banners alone are a failure', async (t) => {
  const { replies, search, first } = await standIn(t, 'tata1mg');
  Object.assign(rowOf(replies), { available: false, prices: null });
  assertHas(await first(), { price: null, inStock: false });
  replies.search.data.search_results.shift();
  await failsAs('bad_reply', search());
});

test("prices for another city, or for the site's default one, are discarded", async (t) => {
  const { replies, search, first } = await standIn(t, 'tata1mg');
  rowOf(replies).mix_panel_data.pincode = 110001;
  await failsAs('wrong_location', search());

  rowOf(replies).mix_panel_data.pincode = 122019;
  replies.pin.data.city = 'New Delhi';
  await failsAs('wrong_location', search({ pin: '110001' }));
  replies.pin.data.city = 'Gurgaon';
  assert.equal((await first({ pin: '122001' })).price, 12000);
});

test('an unknown PIN, and a city without its pharmacy, are not served', async (t) => {
  const { store, replies } = await standIn(t, 'tata1mg');
  replies.city.data.pharma_available = false;
  assert.equal((await store.locate(BENGALURU)).served, false);
  replies.pin = { data: {} };
  assert.equal((await store.locate({ pin: '797112' })).served, false);
  for (const pin of [{ error: 'Try later' }, { data: null }, { is_success: false, data: {} }]) {
    replies.pin = pin;
    await failsAs('bad_reply', store.locate({ pin: '560002' }));
  }
});
