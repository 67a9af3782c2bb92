import assert from 'node:assert/strict';
import { test } from 'node:test';
import { needsShared } from '../../testing/sharedData.js';
import { blinkitCard } from './testing/quickScripts.js';
import { BENGALURU, answer, assertHas, capture, failsAs, standIn } from './testing/standIn.js';

const CAPTURES = needsShared('stores/blinkit');
const cardOf = (replies) => replies.search.response.snippets[0].data;
const timesOf = (replies) => replies.eta.update_eta_action.update_eta.eta_map_v2;

test('reads a real search, with its nested packs once each', CAPTURES, async (t) => {
  const { replies, search } = await standIn(t, 'blinkit');
  timesOf(replies)[45631] = { express: { eta: 11 } };
  replies.search = capture('blinkit/search-milk-page2.json');
  const listings = await search();
  assert.deepEqual(
    listings.map(({ price }) => price),
    [4700, 8300, 2700, 3400, 1700, 2900],
  );
  assertHas(listings[4], {
    id: '113945',
    brand: 'Amul',
    pack: '200 ml',
    delivery: { minutes: 11 },
  });

  replies.search = capture('blinkit/search-no-results.json');
  assert.deepEqual(await search(), []);
});

test('reads real location replies', CAPTURES, async (t) => {
  const { store, replies, search, first } = await standIn(t, 'blinkit');
  replies.eta = capture('blinkit/eta-560034.json');
  cardOf(replies).merchant_id = '40076';
  assert.deepEqual((await first()).delivery, { minutes: 15 });

  // That search was captured at another dark store than those times.
  replies.search = capture('blinkit/search-milk-page2.json');
  await failsAs('wrong_location', search());

  replies.info = capture('blinkit/location-info-110001.json');
  await failsAs('wrong_location', store.locate({ ...BENGALURU, pin: '560002' }));
  assert.equal((await store.locate({ ...BENGALURU, pin: '110001' })).served, true);
  replies.eta = capture('blinkit/eta-unserviceable.json');
  assert.equal((await store.locate({ ...BENGALURU, pin: '682555' })).served, false);
});

test("a medicine gets its own class's time, for our point", async (t) => {
  const { first, sent } = await standIn(t, 'blinkit');
  assertHas(await first(), { price: 12000, mrp: 15000, delivery: { minutes: 22 } });
  assertHas(sent('search')[0].headers, { lat: '12.97', lon: '77.6' });
});

test('a sold-out card is sold out whatever `is_sold_out` says', async (t) => {
  const { replies, first } = await standIn(t, 'blinkit');
  Object.assign(cardOf(replies), { product_state: 'out_of_stock', inventory: 0, atc_action: null });
  assertHas(await first(), { inStock: false, price: 12000, delivery: null });
});

test('a card from a dark store that does not serve the point gives no price', async (t) => {
  const { store, replies, search } = await standIn(t, 'blinkit');
  const data = blinkitCard(72, 100, { merchant_id: '8', name: { text: 'Other Whey' } });
  replies.search.response.snippets.push({ ...replies.search.response.snippets[0], data });
  assert.deepEqual(
    (await search()).map(({ price }) => price),
    [12000],
  );
  await failsAs('wrong_location', store.search('whey', BENGALURU));
});

test('when the dark store changes, the location is set up again', async (t) => {
  t.mock.timers.enable({ apis: ['Date'], now: Date.now() });
  const { store, replies, first, sent } = await standIn(t, 'blinkit');
  await store.locate(BENGALURU);
  t.mock.timers.tick(60_000);
  timesOf(replies)[8] = { pharma_otx: { eta: 31 } };
  cardOf(replies).merchant_id = '8';
  assert.deepEqual((await first()).delivery, { minutes: 31 });
  assert.equal(sent('eta').length, 2);
});

test('a point may be named by a neighbouring PIN, but not by a distant one', async (t) => {
  const { store, replies } = await standIn(t, 'blinkit');
  replies.info.location_info.postal_code = '201301';
  assert.equal((await store.locate({ ...BENGALURU, pin: '110096' })).served, true);
  await failsAs('wrong_location', store.locate({ ...BENGALURU, pin: '226001' }));
});

test('no cards without a count of zero is a failure', async (t) => {
  const { replies, search } = await standIn(t, 'blinkit');
  replies.search.response.snippets[0].widget_type = 'product_card_snippet_type_3';
  await failsAs('bad_reply', search());
});

test('a challenge is final', async (t) => {
  const { replies, search, sent } = await standIn(t, 'blinkit');
  replies.search = answer(403, '<html></html>', { 'cf-mitigated': 'challenge' });
  await failsAs('blocked', search());
  await failsAs('blocked', search());
  assert.equal(sent('search').length, 1);
});
