import assert from 'node:assert/strict';
import { test } from 'node:test';
import { needsShared } from '../../testing/sharedData.js';
import { bigbasketProduct } from './testing/quickScripts.js';
import { BENGALURU, answer, assertHas, capture, failsAs, standIn } from './testing/standIn.js';

const CAPTURES = needsShared('stores/bigbasket');
const MUMBAI = { pin: '400053', city: 'Mumbai', latitude: 19.1364, longitude: 72.8296 };
const productsOf = (replies) => replies.search.tabs[0].product_info.products;

test('reads a real location and search, with nested packs', CAPTURES, async (t) => {
  const { replies, search } = await standIn(t, 'bigbasket');
  replies.serviceable = capture('bigbasket/serviceable-400053.json');
  replies.header = capture('bigbasket/header-400053.json');
  replies.search = capture('bigbasket/search-amul-butter.json');
  const listings = await search(MUMBAI);
  assert.equal(listings.length, 7);
  assertHas(listings[0], { brand: 'Milky Mist', price: 38900, delivery: { minutes: 5 } });
  assertHas(listings[1], { pack: '100 g', price: 8300, mrp: 8500, inStock: false });

  // This record was captured in a service area that does not cover that address.
  productsOf(replies).push(capture('bigbasket/product-record-with-eta.json'));
  await failsAs('wrong_location', search(MUMBAI));
});

test('reads a real record with its own time, and a real refusal', CAPTURES, async (t) => {
  const { store, replies, first } = await standIn(t, 'bigbasket');
  replies.header.sa_list.push({ sa_id: 19224, eta: '2 hrs' });
  productsOf(replies)[0] = capture('bigbasket/product-record-with-eta.json');
  assertHas(await first(), { price: 29500, barcodes: [], delivery: { minutes: 10 } });

  replies.serviceable = answer(303, capture('bigbasket/serviceable-refused.json'));
  assert.equal((await store.locate(MUMBAI)).served, false);
});

test('sets an address, confirms it, and searches with its cookies', async (t) => {
  const { first, requests, sent } = await standIn(t, 'bigbasket');
  const title = 'Sunvita Whey - Chocolate';
  assertHas(await first(), { title, price: 12000, delivery: { minutes: 9 } });
  assert.deepEqual(
    requests.map(({ name }) => name),
    ['home', 'serviceable', 'address', 'header', 'search'],
  );
  const [{ headers, body }] = sent('address');
  assert.equal(headers['x-csurftoken'], 'c1');
  assertHas(JSON.parse(body), { lat: 12.97, long: 77.6, contact_zipcode: '560001' });
  assert.match(sent('header')[0].headers.cookie, /xentrycontext=bbnow/);
  assert.match(sent('search')[0].headers.cookie, /guest=g1.*_bb_sa_ids=6,7/);
});

test('another server reuses the guest, until the store forgets it', async (t) => {
  const { store, another, replies, sent } = await standIn(t, 'bigbasket');
  await store.locate(BENGALURU);
  await (await another()).locate(BENGALURU);
  assert.equal(sent('address').length, 1);

  const { header } = replies;
  replies.header = () => (sent('address').length === 2 ? header : { addresses: [] });
  assert.equal((await (await another()).locate(BENGALURU)).served, true);
  assert.equal(sent('address').length, 2);
});

test('an address that stayed at another PIN is never searched', async (t) => {
  const { replies, search, sent } = await standIn(t, 'bigbasket');
  replies.header.selected_address_id = '1';
  await failsAs('wrong_location', search());
  assert.equal(sent('search').length, 0);
});

test('one pack from another service area discards the whole reply', async (t) => {
  const { replies, search } = await standIn(t, 'bigbasket');
  const child = bigbasketProduct(72, '2 kg', 4499);
  productsOf(replies)[0].children = [child];
  assertHas((await search())[1], { pack: '2 kg', price: 449900 });
  child.visibility.sa_id = 99;
  await failsAs('wrong_location', search());
});

test('a 303 is a refusal only with its own code, and is never followed', async (t) => {
  const { store, replies, sent } = await standIn(t, 'bigbasket');
  const refusal = (code) => answer(303, { errors: [{ code_str: code }] }, { location: '/' });
  replies.serviceable = refusal('OTHER');
  await failsAs('bad_reply', store.locate(BENGALURU));
  replies.serviceable = refusal('SERVE4056');
  assert.equal((await store.locate(BENGALURU)).served, false);
  assert.equal(sent('home').length, 2);
});

test('a point with slotted delivery only is not served, and an unknown word is a failure', async (t) => {
  const { store, replies } = await standIn(t, 'bigbasket');
  const locate = (pin, bbnow) => {
    replies.serviceable.serviceable_ecs_info = { bbnow, 'bb-b2c': { serviceable: 'bb2.0' } };
    return store.locate({ ...BENGALURU, pin });
  };
  assert.equal((await locate('560002', undefined)).served, false);
  assert.equal((await locate('560003', { serviceable: 'NA' })).served, false);
  assert.equal((await locate('560004', { serviceable: 'bb1.0' })).served, false);
  await failsAs('bad_reply', locate('560005', { serviceable: 'bb3.0' }));
});

test('a name that only starts like the brand still gets the brand', async (t) => {
  const { replies, first } = await standIn(t, 'bigbasket');
  Object.assign(productsOf(replies)[0], { brand: { name: 'Pro' }, desc: 'Protein Bar' });
  assert.equal((await first()).title, 'Pro Protein Bar');
});

test('filler and a 204 are no results, and a lost address is a failure', async (t) => {
  const { replies, search } = await standIn(t, 'bigbasket');
  replies.search.is_llm_flow = true;
  assert.deepEqual(await search(), []);
  replies.search = answer(204);
  assert.deepEqual(await search(), []);
  replies.search = answer(400, {
    errors: [{ msg: 'Missing either Mid or AddressId or lat-long' }],
  });
  await failsAs('wrong_location', search());
});

test('dual pricing gives the regular price, and "not for sale" is not in stock', async (t) => {
  const { replies, first } = await standIn(t, 'bigbasket');
  const [{ pricing, availability }] = productsOf(replies);
  pricing.discount.prim_price.sp = '99';
  pricing.discount.camp_detail = { dual_pricing: true };
  availability.not_for_sale = true;
  assertHas(await first(), { price: 12000, inStock: false });
});
