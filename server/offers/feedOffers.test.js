import assert from 'node:assert/strict';
import { readdirSync } from 'node:fs';
import { test } from 'node:test';
import { DAY_MS } from '../../rules/time.js';
import { emptyDatabase } from '../testing/database.js';
import { runCli } from '../testing/serverProcess.js';
import { needsShared, sharedPath } from '../testing/sharedData.js';
import {
  DOLO,
  databaseEnv,
  eventually,
  importFeed,
  testMarket,
  testServer,
} from '../testing/testServer.js';
import { createMemory } from './memory.js';

const TITLE = 'Dolo 650 Tablet 15s';

async function serverWithFeed(t, lines, options) {
  const database = emptyDatabase();
  await importFeed(database, lines);
  return { ...(await testServer(t, { database, ...options })), database };
}

const columns = (offers, ...names) => offers.map((offer) => names.map((name) => offer[name]));

test('equal prices go to the faster store, and a sold-out one is last in lists too', async (t) => {
  const server = await serverWithFeed(t, [
    'store,title,price,delivery,stock',
    `amazon,${TITLE},210,,in stock`,
    `apollo,${TITLE},199,today,in stock`,
    `blinkit,${TITLE},199,10 min,in stock`,
    `netmeds,${TITLE},150,,out of stock`,
  ]);
  const { offers } = await server.compare(DOLO, '560001');
  assert.deepEqual(columns(offers, 'storeId', 'price'), [
    ['blinkit', 199],
    ['apollo', 199],
    ['amazon', 210],
    ['netmeds', 150],
  ]);
  assert.deepEqual(columns(offers.slice(0, 2), 'etaMinutes', 'etaLabel'), [
    [10, 'in 10 min'],
    [1440, 'today'],
  ]);
  const { items } = await server.get(`/products/prices?ids=${DOLO}&pin=560001`);
  assert.equal(items[0].lowestPrice, 199);
});

test('a row holds at the PINs it names, and a quick store only where it delivers', async (t) => {
  const server = await serverWithFeed(t, [
    'store,title,price,pin',
    `apollo,${TITLE},30,`,
    `apollo,${TITLE},32,560`,
    `apollo,${TITLE},33,560034`,
    `netmeds,${TITLE},31,110001`,
    `zepto,${TITLE},34,`,
  ]);
  const pricesAt = async (pin) =>
    Object.fromEntries(columns((await server.compare(DOLO, pin)).offers, 'storeId', 'price'));
  assert.deepEqual(await pricesAt('560034'), { apollo: 33, zepto: 34 });
  assert.deepEqual(await pricesAt('560001'), { apollo: 32, zepto: 34 });
  assert.deepEqual(await pricesAt('110001'), { apollo: 30, netmeds: 31, zepto: 34 });

  const { statuses } = await server.compare(DOLO, '797112');
  assert.deepEqual([statuses.zepto, statuses.blinkit], ['not_served', 'link_only']);
});

test("a store's cheaper listing with a word more does not stand in for the exact one", async (t) => {
  const plain = 'Dermia Zorbix Foaming Cleanser 100 g';
  const other = 'Dermia Zorbix Brightening Foaming Cleanser 100 g';
  const server = await serverWithFeed(t, [
    'store,title,price',
    `apollo,${plain},300`,
    `netmeds,${other},250`,
    `netmeds,${plain},290`,
  ]);
  const { items } = await server.get('/products/search?q=zorbix&pin=560001');
  const { offers } = await server.compare(items[0].id, '560001');
  assert.deepEqual(columns(offers, 'storeId', 'price'), [
    ['netmeds', 290],
    ['apollo', 300],
  ]);
  assert.equal(items[0].lowestPrice, 290);
});

test('an old row stands below current ones, with its true age', async (t) => {
  const captured = new Date(Date.now() - 3 * DAY_MS).toISOString();
  const server = await serverWithFeed(t, [
    'store,title,price,captured,delivery',
    `blinkit,${TITLE},28,${captured},10 min`,
    `netmeds,${TITLE},31,,`,
  ]);
  const { offers } = await server.compare(DOLO, '560001');
  assert.deepEqual(columns(offers, 'price', 'stale', 'etaSource'), [
    [31, false, 'typical'],
    [28, true, 'typical'],
  ]);
  assert.equal(offers[1].fetchedAt, captured);
});

test("a feed's implausible price is unconfirmed, and no list shows it", async (t) => {
  const server = await serverWithFeed(t, [
    'store,title,price,mrp',
    `apollo,${TITLE},2.10,34`,
    `netmeds,${TITLE},2.05,34`,
    `netmeds,${TITLE},31,34`,
  ]);
  const { offers, statuses } = await server.compare(DOLO, '560001');
  assert.deepEqual(columns(offers, 'storeId', 'price'), [['netmeds', 31]]);
  assert.equal(statuses.apollo, 'unconfirmed');
  const { items } = await server.get(`/products/prices?ids=${DOLO}&pin=560001`);
  assert.equal(items[0].lowestPrice, 31);
});

test('a linked price is trusted when the next feed numbers its rows afresh', async (t) => {
  const feed = (id) => ['store,id,title,price,mrp', `apollo,${id},${TITLE},2.10,34`];
  const database = emptyDatabase();
  await importFeed(database, feed(1));
  await runCli(['link', 'apollo', '1', DOLO], { env: databaseEnv(database) });
  await importFeed(database, feed(2));
  const { offers } = await (await testServer(t, { database })).compare(DOLO, '560001');
  assert.deepEqual(columns(offers, 'price'), [[2.1]]);
});

test("a feed's unsure match is unconfirmed until the operator rules it out", async (t) => {
  const server = await serverWithFeed(t, [
    'store,id,title,price',
    'apollo,a1,Dolo 650 Tablet,30',
    'netmeds,n1,Dolo 500 Tablet 15s,15',
  ]);
  const statuses = async () => (await server.compare(DOLO, '560001')).statuses;
  const { apollo, netmeds } = await statuses();
  assert.deepEqual([apollo, netmeds], ['unconfirmed', 'not_listed']);

  await runCli(['unlink', 'apollo', 'a1', DOLO], { env: databaseEnv(server.database) });
  await eventually(async () => (await statuses()).apollo === 'not_listed');
});

test("links stay on the store's own hosts, with the operator's tag and fee", async (t) => {
  const env = { APOLLO_AFFILIATE_QUERY: 'ref=ours', APOLLO_DELIVERY_FEE: '49' };
  const lines = [
    'store,title,price,url',
    `apollo,${TITLE},30,http://www.apollopharmacy.in/otc/dolo`,
    `netmeds,${TITLE},31,https://www.netmeds.com.example/dolo`,
    `pharmeasy,${TITLE},32,`,
  ];
  const { offers } = await (await serverWithFeed(t, lines, { env })).compare(DOLO, '560001');
  assert.equal(offers[0].url, 'https://www.apollopharmacy.in/otc/dolo?ref=ours');
  assert.match(offers[1].url, /^https:\/\/www\.netmeds\.com\/products\/\?q=/);
  assert.match(offers[2].url, /^https:\/\/pharmeasy\.in\/search\/all\?name=/);
  assert.deepEqual(columns(offers, 'fees').flat(), [{ delivery: 49 }, null, null]);
});

test('a live answer beats a feed row, which stands in when the store fails', async (t) => {
  const market = await testMarket(t, { faults: { apollo: 500 } });
  const lines = ['store,title,price', `apollo,${TITLE},25.01`, `netmeds,${TITLE},25.02`];
  const { offers } = await (await serverWithFeed(t, lines, { market })).compare(DOLO, '560001');
  const prices = Object.fromEntries(columns(offers, 'storeId', 'price'));
  assert.equal(prices.apollo, 25.01);
  assert.equal(prices.netmeds, market.truth('netmeds', DOLO, '560001').price / 100);
});

test('a stored answer gives way to a listing that it conflicts with, in lists too', async (t) => {
  const lines = ['store,title,price', 'apollo,Maltiva Vanilla 500 g,260'];
  const market = await testMarket(t);
  const server = await serverWithFeed(t, lines, { market });
  const [{ id }] = (await server.get('/products/search?q=maltiva')).items;
  await createMemory(await server.context.db()).saveAnswer({
    ...{ productId: id, storeId: 'amazon', area: 'country', status: 'offer', listingId: 'B01' },
    ...{ title: 'Maltiva Vanilla', pack: '500 g Refill', price: 20000, inStock: true },
    fetchedAt: Date.now(),
  });
  const status = async () => (await server.compare(id, '560001')).statuses.amazon;
  const lowest = async () =>
    (await server.get(`/products/prices?ids=${id}&pin=560001`)).items[0].lowestPrice;
  assert.deepEqual([await status(), await lowest()], ['offer', 200]);

  await importFeed(server.database, ['store,title,price', 'zepto,Maltiva Vanilla 500 g Jar,270']);
  await eventually(async () => (await status()) === 'unconfirmed');
  assert.notEqual(await lowest(), 200);
});

test('a running server picks up a new feed', async (t) => {
  const server = await serverWithFeed(t, ['store,title,price', `apollo,${TITLE},30`]);
  assert.equal((await server.compare(DOLO, '560001')).offers[0].price, 30);
  await importFeed(server.database, ['store,title,price', `apollo,${TITLE},31`]);
  await eventually(async () => (await server.compare(DOLO, '560001')).offers[0].price === 31);
});

test('real listings give Dolo 650 its two old offers', needsShared('listings'), async (t) => {
  const database = emptyDatabase();
  const files = readdirSync(sharedPath('listings')).map((name) => sharedPath(`listings/${name}`));
  assert.equal((await runCli(['import', ...files], { env: databaseEnv(database) })).code, 0);
  const server = await testServer(t, { database });

  const { items } = await server.get('/products/search?q=dolo+650&pin=560001');
  const strips = items.filter((item) => /^dolo\b/i.test(item.name) && /^15 /.test(item.packSize));
  assert.deepEqual(columns(strips, 'id', 'lowestPrice', 'lowestPriceStale'), [[DOLO, 30.15, true]]);
  const { offers } = await server.compare(DOLO, '560001');
  assert.deepEqual(columns(offers, 'storeId', 'price', 'stale'), [
    ['apollo', 30.15, true],
    ['tata1mg', 34.27, true],
  ]);
  assert.match(offers[0].url, /\/dolo-650mg-tablet/);
  assert.match(offers[1].url, /\/dolo-650-tablet/);
});
