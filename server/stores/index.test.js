import assert from 'node:assert/strict';
import { test } from 'node:test';
import { STORES } from '../../rules/stores.js';
import { OperatorError } from '../errors.js';
import { testDatabase } from '../testing/database.js';
import { openStores } from './index.js';
import { readStoreSettings, sampleStoreSettings } from './settings.js';

const open = async (t, env) =>
  openStores({ settings: readStoreSettings(env), db: await testDatabase(t) });

test('with nothing set, all ten stores are there and none can be asked', async (t) => {
  const { all } = await open(t, {});
  assert.deepEqual(
    all.map(({ id }) => id),
    STORES.map(({ id }) => id),
  );
  for (const store of all) {
    assert.deepEqual([store.connected, store.search, store.notices], [false, undefined, []]);
    assert.equal(store.fee(100), null);
  }
});

test('credentials alone switch nothing on', () => {
  const env = { FLIPKART_AFFILIATE_ID: 'shop', FLIPKART_AFFILIATE_TOKEN: 't', STORES: ' Apollo,' };
  const connected = Object.entries(readStoreSettings(env)).filter(([, store]) => store.connected);
  assert.deepEqual(
    connected.map(([id]) => id),
    ['apollo'],
  );
});

test('a bad setting is refused by name, and a credential is never quoted', () => {
  for (const [name, value, named = name] of [
    ['STORES', 'apollo,swiggy'],
    ['STORES', 'amazon', 'AMAZON_CREDENTIAL_SECRET'],
    ['AMAZON_CREDENTIAL_VERSION', '3.1'],
    ['AMAZON_CREDENTIAL_SECRET', 'hunter2\nhunter2'],
    ['AMAZON_AFFILIATE_QUERY', 'ascsubtag=1'],
    ...['fast', '0,10,3', '1,0,3', '1,10', '1,10,3,0', '-1,10,3'].map((v) => ['ZEPTO_BUDGET', v]),
    ['APOLLO_DELIVERY_FEE', '4 9'],
    ['APOLLO_FREE_DELIVERY_ABOVE', 'never'],
    ['APOLLO_SEARCH_PATH', '@elsewhere.example/search'],
    ['NETMEDS_AFFILIATE_QUERY', 'https://elsewhere.example'],
  ]) {
    const isClear = (error) =>
      error instanceof OperatorError &&
      error.message.includes(named) &&
      !error.message.includes('hunter2');
    assert.throws(() => readStoreSettings({ [name]: value }), isClear, `${name}=${value}`);
  }
});

test('a budget can be changed, and keeps its daily limit unless that is changed too', () => {
  const { amazon, zepto } = readStoreSettings({
    AMAZON_BUDGET: '2,2,6',
    ZEPTO_BUDGET: '0.5, 4, 0, 900',
  });
  assert.deepEqual(amazon.budget, { perSecond: 2, burst: 2, queue: 6, perDay: 8640 });
  assert.deepEqual(zepto.budget, { perSecond: 0.5, burst: 4, queue: 0, perDay: 900 });
});

test("the sample market gets budgets and fees, but none of the operator's secrets", () => {
  const settings = sampleStoreSettings({
    AMAZON_CREDENTIAL_SECRET: 'hunter2',
    AMAZON_PARTNER_TAG: 'hunter2',
    APOLLO_AFFILIATE_QUERY: 'aff=hunter2',
    APOLLO_BUDGET: '1,10,3',
    APOLLO_DELIVERY_FEE: '49',
  });
  assert.doesNotMatch(JSON.stringify(settings), /hunter2/);
  assert.deepEqual([settings.apollo.budget.burst, settings.apollo.deliveryFee], [10, 4900]);
});

test('a store with no stand-in is never opened against the real one', async (t) => {
  const options = { settings: sampleStoreSettings({}), db: await testDatabase(t), origins: {} };
  await assert.rejects(openStores(options), /no stand-in/);
});

test('a configured fee falls away above its threshold', async (t) => {
  const stores = await open(t, { APOLLO_DELIVERY_FEE: '49', APOLLO_FREE_DELIVERY_ABOVE: '₹500' });
  assert.deepEqual([3000, 50000, 50001].map(stores.get('apollo').fee), [4900, 4900, 0]);
});

test("a link is https on the store's own site, with the operator's parameters", async (t) => {
  const { offerUrl } = (await open(t, { NETMEDS_AFFILIATE_QUERY: 'aff=42' })).get('netmeds');
  const page = 'https://www.netmeds.com/product/zinc';
  const tracked = (url) => `https://ad.admitad.com/g/abc/?ulp=${encodeURIComponent(url)}`;
  for (const url of [page, page.replace('https', 'http'), `${page}?aff=9`, tracked(page)]) {
    assert.equal(offerUrl(url), `${page}?aff=42`);
  }
  for (const url of [
    null,
    '/product/zinc',
    'javascript:alert(1)',
    'https://www.netmeds.com.elsewhere.example/',
    'https://www.netmeds.com@elsewhere.example/',
    'https://user@www.netmeds.com/',
    'https://www.netmeds.com:8443/',
    'https://www.1mg.com/drugs/zinc',
    tracked('https://elsewhere.example/'),
  ]) {
    assert.equal(offerUrl(url), null);
  }
});

test("Amazon's tag brings its disclosure, and its route the other notices", async (t) => {
  const tagged = (await open(t, { AMAZON_PARTNER_TAG: 'shop-21' })).get('amazon');
  const page = 'https://www.amazon.in/dp/B000000001';
  assert.equal(tagged.offerUrl(page), `${page}?tag=shop-21`);
  assert.deepEqual(tagged.notices, ['As an Amazon Associate we earn from qualifying purchases.']);

  const settings = { ...readStoreSettings({}), amazon: sampleStoreSettings({}).amazon };
  const origins = { amazon: 'http://127.0.0.1:1' };
  const stores = await openStores({ settings, db: await testDatabase(t), origins });
  t.after(() => stores.close());
  const { notices, keepMs } = stores.get('amazon');
  assert.match(notices.join(' '), /Associate.*accurate as of.*COMES FROM AMAZON/);
  assert.equal(keepMs, 3_600_000);
});
