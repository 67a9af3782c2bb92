import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { emptyDatabase, testDatabase } from '../testing/database.js';
import { createSharedRecord } from './sharedRecord.js';
import { createSharedState } from './sharedState.js';

async function twoConnections(t) {
  const settings = emptyDatabase();
  return [await testDatabase(t, settings), await testDatabase(t, settings)];
}

const twoServers = async (t) => (await twoConnections(t)).map((db) => createSharedState(db));

/** Takes the lease and keeps it until `release()`, which gives the outcome of `withLease`. */
function holdLease(state) {
  return new Promise((held) => {
    const outcome = state.withLease('store', () => {
      return new Promise((finish) => held({ release: () => (finish(), outcome) }));
    });
  });
}

test('values are shared, replaced, expired, swept and deleted', async (t) => {
  const [db, otherDb] = await twoConnections(t);
  const [state, other] = [createSharedState(db), createSharedState(otherDb)];
  t.mock.timers.enable({ apis: ['Date'], now: Date.now() });
  await state.set('kept', 'old', { ttlMs: 1 });
  await state.set('kept', { text: 'a\0b' });
  await state.set('brief', 0, { ttlMs: 1000 });
  assert.equal(await other.get('brief'), 0);

  t.mock.timers.tick(1000);
  assert.equal(await other.get('brief'), undefined);
  await other.sweep();
  assert.deepEqual(await db('shared_values').pluck('key'), ['kept']);
  assert.deepEqual(await other.get('kept'), { text: 'a\0b' });
  await other.delete('kept');
  assert.equal(await state.get('kept'), undefined);
});

test('a record loses no change when two connections contend', async (t) => {
  const records = (await twoConnections(t)).map((db) => createSharedRecord(db, 'counter'));
  const seen = [];
  await Promise.all(
    [...records, ...records].map(async ({ update }) => {
      for (let turn = 0; turn < 25; turn += 1) {
        seen.push(await update((record) => (record.count = (record.count ?? 0) + 1)));
      }
    }),
  );
  assert.deepEqual([new Set(seen).size, Math.max(...seen)], [100, 100]);
});

test('a record waits for another writer without stopping the event loop', async (t) => {
  const [db, importer] = await twoConnections(t);
  const trx = await importer.transaction();
  await trx('shared_values').insert({ key: 'row', value: '1' });
  const saved = createSharedRecord(db, 'counter').update((record) => (record.count = 1));
  // The commit is on this event loop, so a blocking write would never see it.
  await sleep(20);
  await trx.commit();
  assert.equal(await saved, 1);
});

test('a lease has one holder, keeps each server’s order, and servers take turns', async (t) => {
  const servers = await twoServers(t);
  const turns = [];
  let holders = 0;
  const work = async (server, number) => {
    assert.equal((holders += 1), 1);
    turns.push({ server, number });
    await sleep(5);
    holders -= 1;
  };
  const numbers = [...Array(20).keys()];
  await Promise.all(
    servers.flatMap((state, server) =>
      numbers.map((number) => state.withLease('store', () => work(server, number))),
    ),
  );
  for (const server of [0, 1]) {
    const own = turns.filter((turn) => turn.server === server);
    assert.deepEqual(
      own.map(({ number }) => number),
      numbers,
    );
    assert.ok(turns.indexOf(own[0]) < 20);
  }
});

test('waiting ends with LEASE_TIMEOUT, here and elsewhere, and blocks no one', async (t) => {
  const servers = await twoServers(t);
  const { release } = await holdLease(servers[0]);
  for (const state of servers) {
    await assert.rejects(state.withLease('store', assert.fail, { waitMs: 20 }), {
      code: 'LEASE_TIMEOUT',
    });
    assert.equal(await state.withLease('another', () => 'free'), 'free');
  }
  await release();
  assert.equal(await servers[0].withLease('store', () => 'next', { waitMs: 0 }), 'next');
});

test('work that throws gives the lease back', async (t) => {
  const [state, other] = await twoServers(t);
  await assert.rejects(
    state.withLease('store', () => Promise.reject(new Error('broken'))),
    /broken/,
  );
  assert.equal(await other.withLease('store', () => 'free', { waitMs: 0 }), 'free');
});

test('a shopper goes before background work that is waiting', async (t) => {
  const [state] = await twoServers(t);
  const { release } = await holdLease(state);
  const order = [];
  const waiting = ['background', 'shopper'].map((priority) =>
    state.withLease('store', () => order.push(priority), { priority }),
  );
  await Promise.all([release(), ...waiting]);
  assert.deepEqual(order, ['shopper', 'background']);
});

test('a lease is renewed while its work runs', async (t) => {
  const [db, otherDb] = await twoConnections(t);
  t.mock.timers.enable({ apis: ['Date'], now: Date.now() });
  const { release } = await holdLease(createSharedState(db, { leaseTtlMs: 40 }));
  const line = createSharedRecord(otherDb, 'lease:store');
  t.mock.timers.tick(60_000);
  while (await line.update((record, now) => record.line[0].until <= now)) await sleep(5);

  const attempt = createSharedState(otherDb).withLease('store', assert.fail, { waitMs: 0 });
  await assert.rejects(attempt, { code: 'LEASE_TIMEOUT' });
  await release();
});

test('a silent holder is replaced, and its result is not trusted', async (t) => {
  const [db, otherDb] = await twoConnections(t);
  t.mock.timers.enable({ apis: ['Date'], now: Date.now() });
  const { release } = await holdLease(createSharedState(db, { leaseTtlMs: 600_000 }));
  t.mock.timers.tick(600_000);
  assert.equal(await createSharedState(otherDb).withLease('store', () => 'mine'), 'mine');
  await assert.rejects(release(), { code: 'LEASE_LOST' });
});
