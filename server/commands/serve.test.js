import assert from 'node:assert/strict';
import { test } from 'node:test';
import { emptyDatabase, testDatabase } from '../testing/database.js';
import { runCli, startServerProcess } from '../testing/serverProcess.js';
import {
  DOLO,
  apiClient,
  databaseEnv,
  eventually,
  importFeed,
  testMarket,
  testServer,
} from '../testing/testServer.js';

async function serve(t, options) {
  const server = await startServerProcess(options);
  t.after(() => server.stop('SIGKILL'));
  return { ...server, ...apiClient(server.url) };
}

test('a bad setting stops the start with a message that names it', async () => {
  const settings = [
    { PORT: 'eighty' },
    { RATE_LIMIT_PER_MINUTE: '-1' },
    { DATABASE_URL: 'mysql://me:hunter2@127.0.0.1/prices' },
    { TRUST_PROXY: 'true' },
    { STORES: 'corner-shop' },
    { GUIDE_MODEL_URL: 'nowhere' },
  ];
  for (const env of settings) {
    const { code, stderr } = await runCli(['serve'], { env });
    assert.equal(code, 1);
    assert.ok(stderr.includes(Object.keys(env)[0]), stderr);
    assert.doesNotMatch(stderr, /hunter2|\n\s+at /);
  }
});

test('a port in use is named', async (t) => {
  const { url } = await serve(t);
  const { code, stderr } = await runCli(['serve'], { env: { PORT: new URL(url).port } });
  assert.equal(code, 1);
  assert.match(stderr, /PORT=\d+: the port is in use/);
});

test('SIGTERM lets a comparison in flight finish', async (t) => {
  const env = { ...databaseEnv(emptyDatabase()), SAMPLE_FAULTS: 'blinkit:hang' };
  const server = await serve(t, { args: ['--sample'], env });
  const response = await fetch(`${server.url}/offers?productId=${DOLO}&pin=560001`, {
    headers: { accept: 'application/x-ndjson' },
  });
  const stopped = server.stop();

  const last = JSON.parse((await response.text()).trim().split('\n').at(-1));
  assert.ok(last.done && last.offers.length > 0);
  assert.equal((await stopped).code, 0);
});

test("a server that stops during background calls gives Zepto's lease back", async (t) => {
  const database = emptyDatabase();
  const db = await testDatabase(t, database);
  const server = await testServer(t, { market: await testMarket(t, { delayMs: 500 }), database });
  async function holders() {
    const row = await db('shared_records').where({ key: 'lease:zepto:store' }).first();
    return row ? JSON.parse(row.value).line : [];
  }
  await server.get('/products?category=protein&pin=560001');
  await eventually(async () => (await holders()).length > 0);

  await server.stop();
  assert.deepEqual(await holders(), []);
});

test('a server stores the words and keys that it had to work out after an upgrade', async (t) => {
  const database = emptyDatabase();
  await importFeed(database, ['store,title,price', 'apollo,Zorvita Zinc 50 mg 60 Tablets,200']);
  const db = await testDatabase(t, database);
  const current = await db('products');
  await db('products').update({ matcher: 'old', words: ' x ', other_words: ' x ', keys: '[]' });

  await serve(t, { env: databaseEnv(database) });
  await eventually(async () => (await db('products').first()).matcher !== 'old');
  assert.deepEqual(await db('products'), current);
});

test('kill -9 under load loses no click that was acknowledged', async (t) => {
  const database = emptyDatabase();
  const server = await serve(t, { env: databaseEnv(database) });
  const click = { productId: DOLO, storeId: 'apollo', pin: '560001', at: new Date() };
  const acknowledged = [];
  async function keepClicking(_, shopper) {
    for (let count = 0; count < 1000; count++) {
      const id = `${shopper}-${count}`;
      if ((await server.post('/outbound', { ...click, id })).status === 204) acknowledged.push(id);
      if (acknowledged.length >= 200) server.stop('SIGKILL');
    }
  }
  await Promise.allSettled(Array.from({ length: 8 }, keepClicking));

  const kept = new Set(await (await testDatabase(t, database))('outbound_events').pluck('id'));
  assert.ok(acknowledged.length >= 200);
  assert.deepEqual(
    acknowledged.filter((id) => !kept.has(id)),
    [],
  );
});

test('logs are JSON, and hold no search or question', async (t) => {
  const env = {
    LOG_LEVEL: 'debug',
    SAMPLE_DELAY_MS: '0',
    SAMPLE_FAULTS: 'netmeds:500,apollo:html',
  };
  const server = await serve(t, { args: ['--sample'], env });
  const address = '/products/search?q=zzprivate&pin=560001&submit=1';
  await eventually(async () => !(await server.get(address)).discovering);
  await server.post('/guide', { question: 'zzprivate tiredness', installId: crypto.randomUUID() });
  await server.post('/guide', '{"question": "zzprivate');

  const { stdout, stderr } = await server.stop();
  const entries = stderr.trim().split('\n').map(JSON.parse);
  assert.ok(entries.some((entry) => entry.store === 'netmeds'));
  assert.doesNotMatch(stdout + stderr, /zzprivate/);
});
