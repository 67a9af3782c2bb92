import assert from 'node:assert/strict';
import { test } from 'node:test';
import { HOUR_MS, MINUTE_MS } from '../../../rules/time.js';
import { createSharedState } from '../../db/sharedState.js';
import { emptyDatabase, testDatabase } from '../../testing/database.js';
import { StoreError } from '../errors.js';
import { createTokenCache } from './token.js';

/** Two servers' caches of one token, under a clock that the test moves. */
async function twoCaches(t) {
  const settings = emptyDatabase();
  const databases = [await testDatabase(t, settings), await testDatabase(t, settings)];
  t.mock.timers.enable({ apis: ['Date'], now: Date.now() });
  const issuer = { calls: 0, failure: null };
  async function fetchToken() {
    issuer.calls += 1;
    if (issuer.failure) throw issuer.failure;
    return { value: `token ${issuer.calls}`, ttlMs: HOUR_MS };
  }
  const caches = databases.map((db) =>
    createTokenCache({ state: createSharedState(db), key: 'token', fetchToken }),
  );
  const askAll = () =>
    Promise.all(Array.from({ length: 100 }, (_, n) => caches[n % 2].get().catch((e) => e.kind)));
  return { caches, issuer, distinct: async () => [...new Set(await askAll())] };
}

test('is fetched once for all requests and servers, and renewed before it expires', async (t) => {
  const { distinct } = await twoCaches(t);
  assert.deepEqual(await distinct(), ['token 1']);
  t.mock.timers.tick(58 * MINUTE_MS);
  assert.deepEqual(await distinct(), ['token 1']);
  t.mock.timers.tick(MINUTE_MS);
  assert.deepEqual(await distinct(), ['token 2']);
});

test('a refused token is replaced once, however many report it and however late', async (t) => {
  const { caches, distinct } = await twoCaches(t);
  await distinct();
  for (const cache of [...caches, ...caches]) {
    cache.invalidate('token 1');
    assert.equal(await cache.get(), 'token 2');
  }
});

test('failed fetches back off, and recover', async (t) => {
  const { issuer, distinct } = await twoCaches(t);
  issuer.failure = new StoreError('credentials', 'Refused');
  for (let round = 0; round < 5; round += 1) assert.deepEqual(await distinct(), ['credentials']);
  assert.equal(issuer.calls, 2);

  issuer.failure = null;
  t.mock.timers.tick(2000);
  assert.deepEqual(await distinct(), ['token 3']);
});

test('a store that refuses every new token is not asked for one each time', async (t) => {
  const { caches, issuer } = await twoCaches(t);
  for (let round = 0; round < 20; round += 1) {
    await caches[0].get().then(caches[0].invalidate, ({ kind }) => {
      assert.equal(kind, 'credentials');
    });
  }
  assert.equal(issuer.calls, 3);
});

test('our own full budget is no reason to back off', async (t) => {
  const { issuer, distinct } = await twoCaches(t);
  issuer.failure = new StoreError('busy', 'No room');
  await distinct();
  await distinct();
  issuer.failure = null;
  assert.match((await distinct())[0], /^token/);
});
