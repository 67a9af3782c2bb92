import assert from 'node:assert/strict';
import { test } from 'node:test';
import { emptyDatabase, testDatabase } from '../../testing/database.js';
import { GENEROUS, SHOP, answering, openClient, openStore, outcomeOf } from './testing/standIn.js';

// It refills so slowly that a test sees only the burst.
const BURST_ONLY = { perSecond: 0.001, burst: 10, queue: 3 };
const BACKGROUND = { priority: 'background' };

const askAtOnce = (http, length, options) =>
  Promise.all(Array.from({ length }, () => outcomeOf(http.request(SHOP, options))));
const countOf = (outcomes, kind) => outcomes.flat().filter((outcome) => outcome === kind).length;

async function twoServers(t, budget) {
  const settings = emptyDatabase();
  const db = await testDatabase(t, settings);
  const { http, calls, origin } = await openStore(t, answering(200), { budget, db });
  const other = await openClient(t, { budget, origin, db: await testDatabase(t, settings) });
  return { servers: [http, other], calls };
}

test('two servers share one burst', async (t) => {
  const { servers, calls } = await twoServers(t, BURST_ONLY);
  const outcomes = await Promise.all(servers.map((http) => askAtOnce(http, 7)));
  assert.deepEqual([countOf(outcomes, 'ok'), countOf(outcomes, 'busy'), calls.length], [10, 4, 10]);
});

test('the day’s total survives a restart', async (t) => {
  const { servers, calls } = await twoServers(t, { ...GENEROUS, perDay: 5 });
  await askAtOnce(servers[0], 3);
  await servers[0].close();
  await askAtOnce(servers[1], 3);
  assert.equal(calls.length, 5);
});

test('a generous budget lets 500 calls through at either priority', async (t) => {
  const { http } = await openStore(t, answering(200));
  assert.equal(countOf(await askAtOnce(http, 500), 'ok'), 500);
  assert.equal(countOf(await askAtOnce(http, 500, BACKGROUND), 'ok'), 500);
});

test('queued shoppers are served, and those past the queue fail first', async (t) => {
  const budget = { perSecond: 20, burst: 2, queue: 3 };
  const { http } = await openStore(t, answering(200), { budget });
  const ended = [];
  await Promise.all(
    Array.from({ length: 6 }, async () => ended.push(await outcomeOf(http.request(SHOP)))),
  );
  assert.deepEqual(ended, ['busy', 'ok', 'ok', 'ok', 'ok', 'ok']);
});

test('a ticket keeps its calls when others have spent the rest', async (t) => {
  const { http, calls } = await openStore(t, answering(200), { budget: BURST_ONLY });
  const prepaid = await http.reserve(3, 'background');
  assert.equal(countOf(await askAtOnce(http, 10), 'ok'), 7);
  assert.deepEqual(await askAtOnce(http, 4, { prepaid }), ['ok', 'ok', 'ok', 'busy']);
  assert.equal(calls.length, 10);
});

test('tickets saved up cannot be spent beyond the burst', async (t) => {
  const { http, calls } = await openStore(t, answering(200), { budget: BURST_ONLY });
  t.mock.timers.enable({ apis: ['Date'], now: Date.now() });
  const prepaid = await http.reserve(10, 'shopper');
  t.mock.timers.tick(86_400_000);
  await Promise.all([askAtOnce(http, 10, { prepaid }), askAtOnce(http, 10)]);
  assert.equal(calls.length, 10);
});

test('shoppers pass waiting background work, which closing rejects', async (t) => {
  const budget = { perSecond: 0.1, burst: 10, queue: 3 };
  const { http, calls } = await openStore(t, answering(200), { budget });
  assert.deepEqual(await askAtOnce(http, 2, BACKGROUND), ['ok', 'ok']);
  const waiting = askAtOnce(http, 10, BACKGROUND);
  await assert.rejects(http.request(SHOP, BACKGROUND), /background queue is full/);
  assert.equal(countOf(await askAtOnce(http, 8), 'ok'), 8);

  await http.close();
  assert.equal(countOf(await waiting, 'busy'), 10);
  await assert.rejects(http.request(SHOP), /stopping/);
  assert.equal(calls.length, 10);
});

test('without its database the store is not asked', async (t) => {
  const db = await testDatabase(t);
  const { http, calls } = await openStore(t, answering(200), { db });
  await db.schema.dropTable('shared_records');
  assert.deepEqual([await outcomeOf(http.request(SHOP)), calls.length], ['busy', 0]);
});
