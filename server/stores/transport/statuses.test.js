import assert from 'node:assert/strict';
import { test } from 'node:test';
import { emptyDatabase, testDatabase } from '../../testing/database.js';
import { SHOP, answering, openClient, openStore, outcomeOf } from './testing/standIn.js';

const NOW = Date.parse('2027-01-06T10:00:00Z');

for (const [status, headers, kind, pauseSeconds] of [
  [403, {}, 'blocked', 300],
  [202, {}, 'blocked', 300],
  [299, {}, 'blocked', 300],
  [200, { 'cf-mitigated': 'challenge' }, 'blocked', 300],
  [429, {}, 'throttled', 10],
  [429, { 'retry-after': 'soon' }, 'throttled', 10],
  [429, { 'retry-after': '120' }, 'throttled', 120],
  [429, { 'retry-after': '9999999999' }, 'throttled', 86_400],
  [503, { 'retry-after': 'Wed, 06 Jan 2027 10:00:45 GMT' }, 'throttled', 45],
]) {
  const reply = `${status} ${JSON.stringify(headers)}`;
  test(`after ${reply} no server asks for ${pauseSeconds} s`, async (t) => {
    const settings = emptyDatabase();
    const [db, otherDb] = [await testDatabase(t, settings), await testDatabase(t, settings)];
    t.mock.timers.enable({ apis: ['Date'], now: NOW });
    const { http, calls, origin } = await openStore(t, answering(status, headers), { db });
    const other = await openClient(t, { origin, db: otherDb });

    await assert.rejects(http.request(SHOP), { kind, status, retryAfterMs: pauseSeconds * 1000 });
    t.mock.timers.tick(pauseSeconds * 1000 - 1);
    await assert.rejects(other.request(SHOP), { kind, retryAfterMs: 1 });
    assert.equal(calls.length, 1);

    t.mock.timers.tick(1);
    await outcomeOf(other.request(SHOP));
    assert.equal(calls.length, 2);
  });
}

test('other statuses fail the one call and are not retried', async (t) => {
  for (const [status, kind] of [
    [401, 'credentials'],
    [204, 'bad_reply'],
    [404, 'bad_reply'],
    [503, 'bad_reply'],
  ]) {
    const { http, calls } = await openStore(t, answering(status));
    await assert.rejects(http.request(SHOP), { kind, status });
    assert.equal((await http.request(SHOP, { accept: [status] })).status, status);
    assert.equal(calls.length, 2);
  }
});

test('an accepted refusal is still final, and a challenge is never accepted', async (t) => {
  const refusing = await openStore(t, answering(403));
  assert.equal((await refusing.http.request(SHOP, { accept: [403] })).status, 403);
  assert.equal(await outcomeOf(refusing.http.request(SHOP)), 'blocked');

  const challenging = await openStore(t, answering(202, { 'x-amzn-waf-action': 'challenge' }));
  assert.equal(await outcomeOf(challenging.http.fetch(SHOP)), 'blocked');
});

test('a wait asked for in a body is obeyed, and a shorter one does not cut it', async (t) => {
  const { http, calls } = await openStore(t, answering(200));
  await http.slowDown(3_600_000);
  await http.slowDown(1);
  const error = await http.request(SHOP).catch((thrown) => thrown);
  assert.deepEqual([error.kind, calls.length], ['throttled', 0]);
  assert.ok(error.retryAfterMs > 3_000_000);
});
