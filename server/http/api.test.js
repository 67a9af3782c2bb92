import assert from 'node:assert/strict';
import path from 'node:path';
import { test } from 'node:test';
import fc from 'fast-check';
import { DAY_MS } from '../../rules/time.js';
import { STARTER_PRODUCTS } from '../catalogue/starter/index.js';
import { createClicks } from '../offers/clicks.js';
import { holds } from '../testing/property.js';
import { DOLO, testMarket, testServer, writeScratchFile } from '../testing/testServer.js';

const CLICK = { productId: DOLO, storeId: 'apollo', pin: '560001', at: '2027-01-06T08:00:00Z' };

test('stores, categories, places and barcodes', async (t) => {
  const { get } = await testServer(t);
  assert.deepEqual(await get('/health'), { status: 'ok', sample: false });
  assert.equal((await get('/stores')).length, 10);
  assert.deepEqual((await get('/categories'))[0], {
    id: 'vitamins',
    name: 'Vitamins',
    sortOrder: 1,
  });
  const { city, state } = await get('/pins/560001');
  assert.deepEqual([city, state], ['Bengaluru', 'Karnataka']);
  const { id, barcodes } = STARTER_PRODUCTS.find((product) => product.barcodes.length > 0);
  assert.equal((await get(`/products/by-barcode/${barcodes[0]}`)).id, id);
});

test('a bad request gets an error that names its cause', async (t) => {
  const server = await testServer(t);
  const cases = [
    ['/pins/012345', 400, /six digits/],
    ['/pins/999999', 422, /prices for this PIN/],
    [`/offers?productId=${DOLO}`, 400, /six digits/],
    [`/offers?productId=${DOLO}&pin=560001&pin=110001`, 400, /six digits/],
    [`/offers?productId=${DOLO}&pin=999999`, 422, /PIN/],
    ['/offers?pin=560001', 400, /productId/],
    ['/offers?productId=nothing&pin=560001', 404, /not found/],
    ['/products/%E0%A4', 400, /could not be read/],
    ['/products?category=toys', 400, /vitamins/],
    ['/products?category=protein&page=0', 400, /page/],
    ['/products?category=protein&sort=best', 400, /sort/],
    ['/products/search?q=v', 400, /2 to 100/],
    [`/products/search?q=${'a'.repeat(101)}`, 400, /2 to 100/],
    [`/products/prices?ids=${'a,'.repeat(51)}`, 400, /50/],
    ['/products/by-barcode/8901234567891', 400, /check digit/],
    ['/products/by-barcode/036000291452', 404, /not found/],
    ['/metrics', 404, /nothing/],
  ];
  for (const [address, status, message] of cases) {
    const reply = await server.call(address);
    assert.equal(reply.status, status, address);
    assert.match(reply.body.message, message, address);
  }
  assert.equal((await server.get('/pins/999999')).error, 'unserviceable');
  assert.equal((await server.post('/outbound', '{"productId":')).status, 400);
  assert.equal((await server.post('/outbound', { pad: 'x'.repeat(9000) })).status, 413);
});

test('no parameter or body causes a server error', async (t) => {
  const server = await testServer(t);
  const odd = fc.oneof(fc.string({ unit: 'binary' }), fc.string(), fc.constant('\0"*(OR'));
  const good = { q: 'vi', pin: '560001', productId: DOLO, category: 'protein', ids: DOLO };
  const name = fc.constantFrom(...Object.keys(good), 'page', 'sort', 'snapshot');
  const route = fc.constantFrom('/offers', '/products', '/products/search', '/products/prices');
  await holds(
    fc.asyncProperty(route, name, odd, async (address, key, value) => {
      const query = new URLSearchParams({ ...good, [key]: value });
      return (await server.call(`${address}?${query}`)).status < 500;
    }),
  );
  const field = fc.constantFrom(...Object.keys(CLICK), 'id', 'installId');
  await holds(
    fc.asyncProperty(field, fc.oneof(odd, fc.jsonValue()), async (key, value) => {
      const whole = await server.post('/outbound', JSON.stringify(value));
      const part = await server.post('/outbound', { ...CLICK, [key]: value });
      return whole.status === 400 && part.status < 500;
    }),
  );
});

test('a click is recorded once however often it is sent, and expires', async (t) => {
  const server = await testServer(t);
  for (const event of [{ ...CLICK, id: 'a1' }, { ...CLICK, id: 'a1' }, CLICK]) {
    assert.equal((await server.post('/outbound', event)).status, 204);
  }
  const db = await server.context.db();
  assert.deepEqual(await db('outbound_events').pluck('install_id'), [null, null]);

  await db('outbound_events')
    .where({ id: 'a1' })
    .decrement('received_at', 2 * DAY_MS);
  await createClicks({ db, retentionDays: 1 }).sweep();
  assert.equal((await db('outbound_events').pluck('id')).includes('a1'), false);
  assert.equal((await db('outbound_events')).length, 1);
});

test('the rate limit believes a forwarded address only from a trusted proxy', async (t) => {
  const forwarded = [
    '192.0.2.1',
    '192.0.2.9, 192.0.2.1',
    '2001:db8::1',
    '2001:db8::2',
    '192.0.2.2',
  ];
  const expected = { '': [200, 429, 429, 429, 429], 1: [200, 429, 200, 429, 200] };
  for (const [TRUST_PROXY, statuses] of Object.entries(expected)) {
    const server = await testServer(t, { env: { RATE_LIMIT_PER_MINUTE: '1', TRUST_PROXY } });
    const replies = [];
    for (const address of forwarded) {
      replies.push(await server.call('/stores', { headers: { 'x-forwarded-for': address } }));
    }
    assert.deepEqual(
      replies.map(({ status }) => status),
      statuses,
    );
    assert.ok(replies[1].headers.get('retry-after') > 0);
  }
});

test("the web app is served at its screens' addresses, with security headers", async (t) => {
  const WEB_DIR = path.dirname(writeScratchFile('index.html', '<p>app</p>'));
  const server = await testServer(t, { env: { WEB_DIR } });
  for (const address of ['/', `/product/${DOLO}`, '/guide', '/reminders/edit']) {
    const response = await fetch(server.url + address);
    assert.equal(await response.text(), '<p>app</p>');
    assert.match(response.headers.get('content-security-policy'), /script-src 'self'/);
    assert.equal(response.headers.get('x-content-type-options'), 'nosniff');
  }
});

test('metrics for each store are on their own port', async (t) => {
  const market = await testMarket(t, { faults: { apollo: 500 } });
  const server = await testServer(t, { market, env: { METRICS_PORT: '0' } });
  await server.compare(DOLO, '560001');
  const metrics = await (await fetch(`${server.metricsUrl}/metrics`)).text();
  assert.match(metrics, /store_results_total\{store="apollo",result="failed"\} 1/);
  assert.match(metrics, /store_call_seconds_count\{store="netmeds",outcome="ok"\} 1/);
});
