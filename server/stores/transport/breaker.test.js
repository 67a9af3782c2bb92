import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { SHOP, answering, openStore, outcomeOf } from './testing/standIn.js';

async function askInTurn(http, times, options) {
  const outcomes = [];
  while (outcomes.length < times) {
    outcomes.push(await outcomeOf(http.request(SHOP, options).then((reply) => reply.json())));
    await nextTurn();
  }
  return outcomes;
}

test('five failures in a row pause the store, HTML and a refused key among them', async (t) => {
  t.mock.timers.enable({ apis: ['Date'], now: Date.now() });
  for (const [kind, answer] of [
    ['bad_reply', answering(500)],
    ['bad_reply', answering(200, {}, '<html>')],
    ['credentials', answering(401)],
  ]) {
    const heard = [];
    const onCall = ({ outcome }) => heard.push(outcome);
    const { http, calls } = await openStore(t, answer, { onCall });
    const expected = [...Array(5).fill(kind), 'paused'];
    assert.deepEqual(await askInTurn(http, 6), expected);
    assert.deepEqual(heard, expected);
    assert.equal(await outcomeOf(http.reserve(1, 'shopper')), 'paused');
    assert.equal(calls.length, 5);
  }
});

test('after its rest one call tries the store, and its success reopens the route', async (t) => {
  t.mock.timers.enable({ apis: ['Date'], now: Date.now() });
  let status = 500;
  const { http, calls } = await openStore(t, (...args) => answering(status)(...args));
  await askInTurn(http, 5);

  t.mock.timers.tick(15_000);
  const together = await Promise.all([1, 2, 3].map(() => outcomeOf(http.request(SHOP))));
  assert.deepEqual([together, calls.length], [['bad_reply', 'paused', 'paused'], 6]);

  status = 200;
  t.mock.timers.tick(15_000);
  await http.request(SHOP);
  assert.deepEqual(await askInTurn(http, 2), ['ok', 'ok']);
});

test('another 4xx, an accepted status and our own refusals do not count', async (t) => {
  const odd = await openStore(t, answering(400));
  assert.equal((await askInTurn(odd.http, 8)).at(-1), 'bad_reply');

  const accepted = await openStore(t, answering(500));
  assert.equal((await askInTurn(accepted.http, 8, { accept: [500] })).at(-1), 'ok');

  const budget = { perSecond: 0.001, burst: 1, queue: 0 };
  const spent = await openStore(t, answering(200), { budget });
  assert.equal((await askInTurn(spent.http, 8)).at(-1), 'busy');
});
