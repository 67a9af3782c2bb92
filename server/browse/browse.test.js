import assert from 'node:assert/strict';
import { test } from 'node:test';
import { cheapestOffer } from '../../rules/offers.js';
import { STORES } from '../../rules/stores.js';
import { STARTER_PRODUCTS } from '../catalogue/starter/index.js';
import { emptyDatabase } from '../testing/database.js';
import { DOLO, eventually, importFeed, testMarket, testServer } from '../testing/testServer.js';

const MEDICINES = STARTER_PRODUCTS.filter((product) => product.categoryId === 'medicines');
const ids = (items) => items.map(({ id }) => id);

const settled = (server, address) =>
  eventually(async () => {
    const page = await server.get(address);
    return !page.discovering && !page.items.some((item) => item.pricePending) && page;
  });

test('a list answers at once and its prices arrive behind it', async (t) => {
  const server = await testServer(t, { market: await testMarket(t) });
  const address = '/products/search?q=dolo+650&pin=560001';
  const [first] = (await server.get(address)).items;
  assert.deepEqual([first.id, first.lowestPrice, first.pricePending], [DOLO, null, true]);

  const [priced] = (await settled(server, address)).items;
  const { offers } = await server.compare(DOLO, '560001');
  assert.deepEqual([priced.lowestPrice, priced.sample], [cheapestOffer(offers).price, true]);
  assert.equal(offers.find((offer) => offer.storeId === 'pharmeasy').etaSource, 'quoted');
});

for (const sendsSnapshot of [true, false]) {
  test(`no row repeats or is lost as prices arrive (snapshot sent: ${sendsSnapshot})`, async (t) => {
    const server = await testServer(t, { market: await testMarket(t) });
    const address = '/products?category=medicines&sort=price&pin=560001';
    const seen = [];
    for (let page = 1, snapshot = '', more = true; more; page++) {
      const reply = await server.get(`${address}&page=${page}&snapshot=${snapshot}`);
      seen.push(...ids(reply.items));
      await settled(server, `/products/prices?pin=560001&ids=${ids(reply.items)}`);
      if (sendsSnapshot) {
        snapshot = reply.snapshot;
        await server.get(address);
      }
      more = reply.hasMore;
    }
    assert.deepEqual(seen.toSorted(), ids(MEDICINES).toSorted());

    const prices = (await server.get(address)).items.map((item) => item.lowestPrice);
    assert.ok(prices.every((price, index) => price >= (prices[index - 1] ?? 0.01)));
  });
}

test('the order is by the price at this PIN: fresh, then old, then none', async (t) => {
  const database = emptyDatabase();
  await importFeed(database, [
    'store,title,price,pin,captured',
    'apollo,Dolo 650 Tablet 15s,30,,',
    'netmeds,Dolo 650 Tablet 15s,12,110,',
    'apollo,Dolo 500 Tablet 15s,15,,',
    'zepto,Zentorin 20 Tablet 10s,9,,',
    'apollo,Quabrex 5 Tablet 10s,5,,2024-05-20',
  ]);
  const server = await testServer(t, { database });
  async function pricesAt(pin) {
    const { items } = await server.get(`/products?category=medicines&pin=${pin}`);
    return items.slice(0, 5).map((item) => item.lowestPrice);
  }
  assert.deepEqual(await pricesAt('560001'), [9, 15, 30, 5, null]);
  assert.deepEqual(await pricesAt('110001'), [9, 12, 15, 5, null]);
  assert.deepEqual(await pricesAt('797112'), [15, 30, 5, null, null]);
});

test('a product names its other packs, with their unit prices', async (t) => {
  const database = emptyDatabase();
  await importFeed(database, ['store,title,price', 'apollo,Dolo 650 Tablet 45s,90']);
  const server = await testServer(t, { database });
  const { otherPacks } = await server.get(`/products/${DOLO}?pin=560001`);
  const large = otherPacks.find((pack) => pack.packSize === '45 tablets');
  assert.deepEqual([large.lowestPrice, large.unitPrice.amount], [90, 2]);
  assert.ok(otherPacks.every((pack) => pack.name.includes('650')));
});

test('a submitted search adds what the stores list, and a keystroke does not', async (t) => {
  const market = await testMarket(t);
  const server = await testServer(t, { market });
  const address = '/products/search?q=dolopar&pin=560001';
  const isWanted = (item) => /dolopar/i.test(item.name);
  assert.equal((await server.get(address)).discovering, false);

  const first = await server.get(`${address}&submit=1`);
  assert.deepEqual([first.discovering, first.items.filter(isWanted)], [true, []]);
  const found = (await settled(server, `${address}&submit=1`)).items.filter(isWanted);
  assert.ok(found.some((item) => item.lowestPrice > 0));
  const described = found.map((item) => `${item.name} ${item.packSize}`);
  assert.equal(new Set(described).size, found.length);
});

test('a discovered product takes its place in a category that was already sorted', async (t) => {
  const server = await testServer(t, { market: await testMarket(t) });
  async function medicines() {
    const items = [];
    for (let page = 1, more = true; more; page++) {
      const reply = await server.get(`/products?category=medicines&pin=560001&page=${page}`);
      items.push(...reply.items);
      more = reply.hasMore;
    }
    return items;
  }
  assert.equal((await medicines()).length, MEDICINES.length);

  const { items } = await settled(server, '/products/search?q=dolopar&pin=560001&submit=1');
  const found = items.find((item) => /dolopar/i.test(item.name) && item.lowestPrice > 0);
  await eventually(async () => {
    const listed = await medicines();
    const prices = listed.map((item) => item.lowestPrice ?? Infinity);
    const isSorted = prices.every((price, index) => price >= (prices[index - 1] ?? 0));
    return (
      isSorted && ids(listed).includes(found.id) && new Set(ids(listed)).size === listed.length
    );
  });
});

test('heavy browsing leaves the budget for a comparison', async (t) => {
  const budgets = STORES.map(({ id }) => [`${id.toUpperCase()}_BUDGET`, '1,10,3']);
  const env = Object.fromEntries(budgets);
  const server = await testServer(t, { market: await testMarket(t), env });
  for (const category of ['vitamins', 'protein', 'skincare', 'ayurveda', 'fitness']) {
    for (const pin of ['560001', '110001', '400001']) {
      await server.get(`/products?category=${category}&pin=${pin}`);
    }
  }
  const { statuses } = await server.compare(DOLO, '560001');
  assert.ok(!Object.values(statuses).includes('failed'), JSON.stringify(statuses));
});
