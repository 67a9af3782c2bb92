import assert from 'node:assert/strict';
import { test } from 'node:test';
import { emptyDatabase, testDatabase } from '../testing/database.js';
import { createAllowance, QUESTIONS_PER_ADDRESS } from './allowance.js';

const LIMIT = { status: 429, code: 'daily_limit' };
const LATE_EVENING = Date.parse('2027-01-06T23:59:59+05:30');
const shopper = { installId: 'install-one', address: '203.0.113.7' };

async function open(t, { settings, now = () => LATE_EVENING } = {}) {
  const db = await testDatabase(t, settings);
  return { db, ...createAllowance({ db, now }) };
}

async function takeMany(allowance, count, asker = () => shopper) {
  for (let number = 0; number < count; number += 1) await allowance.take(asker(number));
}

test('the 21st question is refused until midnight in India, for that install alone', async (t) => {
  let now = LATE_EVENING;
  const allowance = await open(t, { now: () => now });
  await takeMany(allowance, 20);
  await assert.rejects(allowance.take(shopper), LIMIT);
  await assert.rejects(allowance.take({ ...shopper, address: '203.0.113.8' }), LIMIT);
  await allowance.take({ ...shopper, installId: 'install-two' });

  now += 1000;
  await takeMany(allowance, 20);
});

test('two servers asked at once grant 20 between them, and a restart grants no more', async (t) => {
  const settings = emptyDatabase();
  const first = await open(t, { settings });
  const second = await open(t, { settings });
  // On one SQLite file, two connections of a single process cannot wait for each other.
  const servers = settings.url
    ? [first, second]
    : [first, createAllowance({ db: first.db, now: () => LATE_EVENING })];
  const outcomes = await Promise.allSettled(
    Array.from({ length: 50 }, (_, number) => servers[number % 2].take(shopper)),
  );

  const refusals = outcomes.filter(({ status }) => status === 'rejected');
  assert.deepEqual(
    refusals.map(({ reason }) => reason.code),
    Array(30).fill('daily_limit'),
  );
  await assert.rejects(second.take(shopper), LIMIT);
});

test('a question given back can be asked again', async (t) => {
  const allowance = await open(t);
  await takeMany(allowance, 19);
  const giveBack = await allowance.take(shopper);
  await giveBack({ toAddress: true });
  await allowance.take(shopper);
  await assert.rejects(allowance.take(shopper), LIMIT);
});

test('fresh ids from one address meet its cap, which costs the install nothing', async (t) => {
  const allowance = await open(t);
  await takeMany(allowance, QUESTIONS_PER_ADDRESS, (number) => ({
    ...shopper,
    installId: `id-${number}`,
  }));
  await assert.rejects(allowance.take(shopper), LIMIT);
  await takeMany(allowance, 20, () => ({ ...shopper, address: '203.0.113.8' }));
});

test('ids and addresses are kept as digests, which go with their key when the day ends', async (t) => {
  let now = LATE_EVENING;
  const { db, take, sweep } = await open(t, { now: () => now });
  const rows = async () => [...(await db('guide_usage')), ...(await db('guide_salts'))];
  await take(shopper);
  await sweep();
  assert.equal((await rows()).length, 3);
  assert.doesNotMatch(JSON.stringify(await rows()), /install-one|203\.0\.113/);

  now += 1000;
  await sweep();
  assert.deepEqual(await rows(), []);
});
