import assert from 'node:assert/strict';
import { test } from 'node:test';
import pino from 'pino';
import { HOUR_MS, MINUTE_MS } from '../../rules/time.js';
import { openCatalogue } from '../catalogue/index.js';
import { createMetrics } from '../metrics.js';
import { loadPlaces } from '../places/index.js';
import { StoreError } from '../stores/errors.js';
import { testDatabase } from '../testing/database.js';
import { DOLO, eventually } from '../testing/testServer.js';
import { createOffers } from './index.js';

const NOON = Date.parse('2027-01-06T12:00+05:30');
const places = loadPlaces();

const listing = (fields) => ({
  id: 'L1',
  ref: 'L1',
  title: 'Dolo 650 Tablet',
  pack: '15 tablets',
  barcodes: [],
  price: 3000,
  mrp: null,
  inStock: true,
  ...fields,
});

/** A connected store whose search is `store.reply()`. */
function fakeStore(id, fields) {
  const store = {
    id,
    connected: true,
    scope: 'country',
    notices: [],
    searches: 0,
    reply: () => [listing()],
    offerUrl: (url) => url,
    fee: () => null,
    locate: async ({ pin }) => ({
      served: true,
      area: { country: 'country', city: 'city:Bangalore', pin: `pin:${pin}` }[store.scope],
    }),
    search: async (text, place) => {
      store.searches += 1;
      return store.reply(place);
    },
    ...fields,
  };
  return store;
}

const down = () => Promise.reject(new StoreError('network', 'down'));

async function setUp(t, all, deadlineMs) {
  t.mock.timers.enable({ apis: ['Date'], now: NOON });
  const db = await testDatabase(t);
  const catalogue = await openCatalogue({ db });
  const logger = pino({ level: 'silent' });
  const parts = { db, catalogue, places, logger, metrics: createMetrics(), sample: false };
  const offers = await createOffers({ ...parts, stores: { all }, deadlineMs });
  const compare = (pin = '560001') => offers.compare(catalogue.get(DOLO), places.find(pin));
  return { db, offers, compare, pass: (ms) => t.mock.timers.tick(ms) };
}

test('an answer is reused for 30 minutes, then shown as stale if it cannot be renewed', async (t) => {
  const store = fakeStore('apollo', { scope: 'pin' });
  store.reply = () => [listing({ delivery: { minutes: 45 } })];
  const { compare, pass } = await setUp(t, [store]);
  await compare();

  pass(29 * MINUTE_MS);
  const [reused] = (await compare()).offers;
  assert.deepEqual([store.searches, reused.stale, reused.etaLabel], [1, false, 'in 45 min']);

  store.reply = down;
  pass(MINUTE_MS);
  const [old] = (await compare()).offers;
  assert.deepEqual([store.searches, old.stale, old.etaSource], [2, true, 'typical']);
  assert.equal(Date.parse(old.fetchedAt), NOON);
});

test("an offer is neither shown nor kept past the limit in a store's terms", async (t) => {
  const store = fakeStore('amazon', { keepMs: HOUR_MS });
  const { db, offers, compare, pass } = await setUp(t, [store]);
  await compare();
  store.reply = down;
  pass(HOUR_MS);

  assert.equal((await compare()).results[0].status, 'failed');
  await offers.sweep(MINUTE_MS);
  assert.deepEqual(await db('live_answers'), []);
});

test('a promise that has passed is asked for again, and is not shown if that fails', async (t) => {
  const store = fakeStore('apollo', { scope: 'pin' });
  store.reply = () => [listing({ delivery: { by: NOON + 10 * MINUTE_MS } })];
  const { compare, pass } = await setUp(t, [store]);
  assert.equal((await compare()).offers[0].etaLabel, 'in 10 min');

  store.reply = down;
  pass(11 * MINUTE_MS);
  assert.equal((await compare()).offers[0].etaSource, 'typical');
  assert.equal(store.searches, 2);
});

test('a late answer fills the cache', async (t) => {
  let answer;
  const store = fakeStore('netmeds', { reply: () => new Promise((resolve) => (answer = resolve)) });
  const { db, compare } = await setUp(t, [store], 20);
  assert.equal((await compare()).results[0].status, 'failed');

  (await eventually(() => answer))([listing()]);
  await eventually(() => db('live_answers').first());
  assert.deepEqual([(await compare()).offers[0].price, store.searches], [30, 1]);
});

test("a city's price is shared by its PINs, and a delivery time never is", async (t) => {
  const store = fakeStore('tata1mg', {
    scope: 'city',
    confirmsCoverage: true,
    reply: () => [listing({ delivery: { minutes: 20 } })],
    delivery: async (_, { pin }) => (pin === '560034' ? { minutes: 50 } : down()),
  });
  const { compare } = await setUp(t, [store]);
  const seen = [];
  for (const pin of ['560001', '560034', '560076']) seen.push((await compare(pin)).offers[0]);

  assert.equal(store.searches, 1);
  assert.deepEqual([seen[0].etaMinutes, seen[1].etaMinutes], [20, 50]);
  assert.deepEqual([seen[2].price, seen[2].etaSource], [30, 'typical']);
});

test('a remembered listing is looked up, and searched for again if it changed', async (t) => {
  let current = listing({ price: 3100 });
  const store = fakeStore('flipkart', { lookup: async () => current });
  const { compare, pass } = await setUp(t, [store]);
  await compare();

  pass(HOUR_MS);
  assert.deepEqual([(await compare()).offers[0].price, store.searches], [31, 1]);
  current = listing({ title: 'Dolo 500 Tablet', price: 1500 });
  pass(HOUR_MS);
  assert.deepEqual([(await compare()).offers[0].price, store.searches], [30, 2]);
});

test('a cheaper near miss, other pack or sold-out listing is not the offer', async (t) => {
  const store = fakeStore('netmeds');
  store.reply = () => [
    listing({ id: 'A', title: 'Dolopar 650 Tablet', price: 2000 }),
    listing({ id: 'B', pack: '10 tablets', price: 2100 }),
    listing({ id: 'C', inStock: false, price: 2200 }),
    listing({ id: 'D', price: 3300 }),
  ];
  const { compare } = await setUp(t, [store]);
  assert.equal((await compare()).offers[0].price, 33);
});

test('a listing with no price for one pack is unconfirmed, not missing', async (t) => {
  const store = fakeStore('netmeds', { reply: () => [listing({ price: null })] });
  const { compare } = await setUp(t, [store]);
  assert.equal((await compare()).results[0].status, 'unconfirmed');
});

test('a price far below the others is held back, even when it arrives first', async (t) => {
  const wrong = fakeStore('netmeds', { reply: () => [listing({ price: 6 })] });
  const { compare } = await setUp(t, [wrong, fakeStore('amazon'), fakeStore('flipkart')]);
  const { results } = await compare();
  assert.deepEqual(
    results.map(({ status }) => status),
    ['unconfirmed', 'offer', 'offer'],
  );
});
