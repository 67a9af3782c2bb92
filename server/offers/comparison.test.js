import assert from 'node:assert/strict';
import { test } from 'node:test';
import { toPaise } from '../../rules/money.js';
import { cheapestFirst } from '../../rules/offers.js';
import { STORES } from '../../rules/stores.js';
import { STARTER_PRODUCTS } from '../catalogue/starter/index.js';
import { emptyDatabase } from '../testing/database.js';
import { DOLO, eventually, testMarket, testServer } from '../testing/testServer.js';

const STORE_IDS = STORES.map(({ id }) => id);
const QUICK = ['blinkit', 'zepto', 'bigbasket'];
const PINS = `560001 560034 560076 560100 110001 110017 110085 400001 400053 400076
  600001 600040 700001 700091 500001 500081 411001 380001 122001 797112`.split(/\s+/);

const callCounts = (market) => STORE_IDS.map((id) => market.callCount(id));

function assertTrue(market, offers, pin) {
  for (const offer of offers) {
    const truth = market.truth(offer.storeId, offer.productId, pin);
    const where = `${offer.productId} from ${offer.storeId} at ${pin}`;
    assert.equal(toPaise(offer.price), truth?.price, where);
    assert.equal(offer.inStock, truth.inStock, where);
    if (offer.etaSource === 'quoted' && QUICK.includes(offer.storeId) && truth.minutes <= 60) {
      assert.equal(offer.etaMinutes, truth.minutes, where);
    }
  }
}

test('a common product has offers from minutes to days, cheapest first', async (t) => {
  const market = await testMarket(t);
  const server = await testServer(t, { market });
  const { offers } = await server.compare(DOLO, '560001');

  assert.ok(offers.length >= 8);
  assertTrue(market, offers, '560001');
  assert.deepEqual(offers, offers.toSorted(cheapestFirst));
  assert.ok(offers.some((offer) => offer.etaMinutes <= 60 && offer.etaSource === 'quoted'));
  assert.ok(offers.some((offer) => offer.etaMinutes >= 2880 && offer.etaSource === 'typical'));
  for (const { storeId, sample, stale, url } of offers) {
    assert.deepEqual([sample, stale], [true, false]);
    assert.ok(url.startsWith(STORES.find(({ id }) => id === storeId).searchPage));
  }
  const amazon = offers.find((offer) => offer.storeId === 'amazon');
  assert.equal(Date.parse(amazon.keepUntil) - Date.parse(amazon.fetchedAt), 3_600_000);
  assert.ok(amazon.notices.length > 0);

  const plain = await server.get(`/offers?productId=${DOLO}&pin=560001`);
  const prices = (list) => list.map(({ storeId, price }) => [storeId, price]);
  assert.deepEqual(prices(plain), prices(offers));
});

test('quick stores do not serve a remote PIN, nor one missing from the directory', async (t) => {
  const server = await testServer(t, { market: await testMarket(t) });
  for (const pin of ['797112', '560999']) {
    const { statuses, offers } = await server.compare(DOLO, pin);
    for (const id of QUICK) assert.equal(statuses[id], 'not_served', `${id} at ${pin}`);
    assert.ok(offers.length >= 3);
  }
});

test("every offer across the catalogue is that product's own price", async (t) => {
  const market = await testMarket(t);
  const server = await testServer(t, { market });
  let count = 0;
  for (const product of STARTER_PRODUCTS.filter((_, index) => index % 5 === 0)) {
    const { offers } = await server.compare(product.id, '400001');
    assertTrue(market, offers, '400001');
    count += offers.length;
  }
  assert.ok(count > 200);
});

test('stores that hang, fail, refuse or send HTML are failed, and the rest arrive', async (t) => {
  const faults = {
    blinkit: 'hang',
    apollo: 500,
    netmeds: 403,
    tata1mg: 'html',
    healthkart: 'challenge',
  };
  const server = await testServer(t, { market: await testMarket(t, { faults }) });
  const { lines, statuses } = await server.compare(DOLO, '560001');

  for (const id of STORE_IDS) assert.equal(statuses[id], faults[id] ? 'failed' : 'offer', id);
  assert.equal(lines.at(-1).storeId, 'blinkit');
});

test('with no offer and a failed store, the plain reply is 503', async (t) => {
  const faults = Object.fromEntries(STORE_IDS.map((id) => [id, 500]));
  const server = await testServer(t, { market: await testMarket(t, { faults }) });
  const { status, body } = await server.call(`/offers?productId=${DOLO}&pin=560001`);
  assert.deepEqual([status, body.error], [503, 'stores_unavailable']);
});

test('an answer for another PIN is discarded, and only that store is asked again', async (t) => {
  const market = await testMarket(t, { faults: { bigbasket: 'elsewhere' } });
  const server = await testServer(t, { market });
  assert.equal((await server.compare(DOLO, '560001')).statuses.bigbasket, 'failed');

  market.setFault('bigbasket', null);
  const before = callCounts(market);
  const { statuses, offers } = await server.compare(DOLO, '560001');
  assert.equal(statuses.bigbasket, 'offer');
  assertTrue(market, offers, '560001');
  const asked = STORE_IDS.filter((id, index) => market.callCount(id) > before[index]);
  assert.deepEqual(asked, ['bigbasket']);
});

test('500 simultaneous requests make no more store calls than one', async (t) => {
  const counts = [];
  for (const shoppers of [1, 500]) {
    const market = await testMarket(t, { delayMs: 20 });
    const server = await testServer(t, { market });
    const all = Array.from({ length: shoppers }, () => server.compare(DOLO, '560001'));
    for (const { offers } of await Promise.all(all)) assert.ok(offers.length >= 8);
    counts.push(callCounts(market));
  }
  assert.deepEqual(counts[1], counts[0]);
});

test('two servers on one database answer 20 PINs at once and mix none up', async (t) => {
  const market = await testMarket(t, { delayMs: 3 });
  const database = emptyDatabase();
  const servers = [
    await testServer(t, { market, database }),
    await testServer(t, { market, database }),
  ];
  async function check(pin, index) {
    // A loaded machine can miss the deadline; the late answer then serves the next request.
    await eventually(async () => {
      const { statuses, offers } = await servers[index % 2].compare(DOLO, pin);
      assertTrue(market, offers, pin);
      return !Object.values(statuses).includes('failed');
    });
  }
  await Promise.all(PINS.map(check));

  const zeptoPrices = new Set(PINS.map((pin) => market.truth('zepto', DOLO, pin)?.price));
  assert.ok(zeptoPrices.size > 2, 'a mix-up would show');
  const before = callCounts(market);
  await Promise.all(PINS.map((pin, index) => check(pin, index + 1)));
  assert.deepEqual(callCounts(market), before, "each server reuses the other's answers");
});

test('prices are reused by country and by city, and survive a restart', async (t) => {
  const market = await testMarket(t);
  const database = emptyDatabase();
  const first = await testServer(t, { market, database });
  const { offers } = await first.compare(DOLO, '560001');
  await first.stop();

  const before = callCounts(market);
  const second = await testServer(t, { market, database });
  const times = (list) => list.map(({ storeId, fetchedAt }) => [storeId, fetchedAt]);
  assert.deepEqual(times((await second.compare(DOLO, '560001')).offers), times(offers));
  assert.deepEqual(callCounts(market), before);

  const isWide = (offer) => offer.scope !== 'pin';
  const nearby = (await second.compare(DOLO, '560034')).offers;
  assert.deepEqual(times(nearby.filter(isWide)), times(offers.filter(isWide)));
});

test('entering a PIN sets it up, so that its comparison does not have to', async (t) => {
  const market = await testMarket(t);
  const server = await testServer(t, { market });
  await server.get('/pins/560001');
  const db = await server.context.db();
  await eventually(() => db('store_areas').where({ store_id: 'bigbasket' }).first());

  const before = market.callCount('bigbasket');
  await server.compare(DOLO, '560001');
  assert.equal(market.callCount('bigbasket') - before, 1);
});

test('a crowd cannot take a store past its budget', async (t) => {
  const market = await testMarket(t);
  const env = Object.fromEntries(STORE_IDS.map((id) => [`${id.toUpperCase()}_BUDGET`, '1,10,3']));
  const server = await testServer(t, { market, env });
  const started = Date.now();
  await Promise.all(STARTER_PRODUCTS.slice(0, 100).map(({ id }) => server.compare(id, '560001')));

  const counts = callCounts(market);
  const allowed = 10 + (Date.now() - started) / 1000;
  for (const count of counts) assert.ok(count > 0 && count <= allowed, `${counts}`);
});

test('one address gets only its share of store calls, and stored offers beyond it', async (t) => {
  const market = await testMarket(t);
  const server = await testServer(t, { market, env: { STORE_LOOKUPS_PER_MINUTE: '1' } });
  await server.compare(DOLO, '560001');

  const before = callCounts(market);
  const { statuses } = await server.compare('dolo-500-tablet-15', '560001');
  assert.deepEqual(new Set(Object.values(statuses)), new Set(['failed']));
  assert.ok((await server.compare(DOLO, '560001')).offers.length >= 8);
  assert.deepEqual(callCounts(market), before);
});

test('with nothing configured, all ten stores are links', async (t) => {
  const server = await testServer(t);
  for (const pin of ['560001', '797112']) {
    const { lines, offers } = await server.compare(DOLO, pin);
    assert.deepEqual(offers, []);
    for (const { status, searchUrl } of lines) {
      assert.equal(status, 'link_only');
      assert.match(searchUrl, /^https:\/\/.*dolo/i);
    }
  }
});
