import assert from 'node:assert/strict';
import { test } from 'node:test';
import { inspect } from 'node:util';
import { brotliCompressSync, gzipSync } from 'node:zlib';
import { CookieJar } from 'tough-cookie';
import {
  SHOP,
  answering,
  openClient,
  openStore,
  outcomeOf,
  startStandIn,
} from './testing/standIn.js';

/** Answers /start with a redirect and anything else with 200. */
const redirecting = (status, location) => (call, response) =>
  (call.url === '/start' ? answering(status, { location }) : answering(200))(call, response);

test('sends JSON under its own name, and reads the reply', async (t) => {
  const { http, calls } = await openStore(t, answering(200, {}, '\uFEFF{"price":"₹30"}'));
  const headers = { 'User-Agent': 'Mozilla/5.0', 'X-City': 'Pune' };
  const reply = await http.request(`${SHOP}/search?q=dolo`, { json: { page: 1 }, headers });

  assert.deepEqual(reply.json(), { price: '₹30' });
  const [{ method, url, body, headers: sent }] = calls;
  assert.deepEqual([method, url, body], ['POST', '/search?q=dolo', '{"page":1}']);
  assert.match(sent['user-agent'], /^supplement-prices\/\d+\.\d+\.\d+ /);
  assert.deepEqual(
    [sent['x-city'], sent['x-forwarded-host'], sent['content-type']],
    ['Pune', 'shop.invalid', 'application/json'],
  );
});

test('keeps its connections', async (t) => {
  const { http, calls } = await openStore(t, answering(200));
  for (let count = 0; count < 10; count += 1) await http.request(SHOP);
  assert.ok(new Set(calls.map(({ port }) => port)).size <= 2);
});

test('asks only the store’s own hosts, over https', async (t) => {
  const { http, calls } = await openStore(t, answering(200));
  for (const address of [
    'http://shop.invalid/',
    'https://other.invalid/',
    'https://shop.invalid.other.invalid/',
    'https://shop.invalid@other.invalid/',
    'https://user:word@shop.invalid/',
    'https://shop.invalid:8443/',
    '/relative',
  ]) {
    assert.equal(await outcomeOf(http.request(address)), 'bad_reply', address);
  }
  assert.equal(calls.length, 0);
  await assert.rejects(openClient(t, { origin: 'http://other.invalid' }), /loopback/);
});

test('does not follow a redirect away from the store', async (t) => {
  const elsewhere = await startStandIn(t, answering(200));
  for (const location of [elsewhere.origin, '//other.invalid/', 'http://shop.invalid/']) {
    const { http, calls } = await openStore(t, redirecting(302, location));
    assert.equal(await outcomeOf(http.request(`${SHOP}/start`)), 'bad_reply');
    assert.equal(calls.length, 1);
  }
  assert.equal(elsewhere.calls.length, 0);
});

test('credentials follow a redirect on one host, and never to another', async (t) => {
  const headers = { authorization: 'secret', 'fk-affiliate-token': 'secret', cookie: 'a=secret' };
  const same = await openStore(t, redirecting(303, '/end'));
  await same.http.request(`${SHOP}/start`, { headers, json: {} });
  const { method, body, headers: sent } = same.calls[1];
  assert.deepEqual([method, body, sent.authorization], ['GET', '', 'secret']);

  const other = await openStore(t, redirecting(307, 'https://images.invalid/end'));
  await other.http.request(`${SHOP}/start`, { headers });
  assert.doesNotMatch(JSON.stringify(other.calls[1]), /secret/);
  assert.equal(await outcomeOf(other.http.request(`${SHOP}/start`, { json: {} })), 'bad_reply');
  assert.equal(other.calls.length, 3);
});

test('a redirect loop ends, and a redirect can be read instead of followed', async (t) => {
  const { http, calls } = await openStore(t, redirecting(303, '/start'));
  assert.equal(await outcomeOf(http.request(`${SHOP}/start`)), 'bad_reply');
  assert.equal(calls.length, 4);
  const reply = await http.request(`${SHOP}/start`, { accept: [303] });
  assert.deepEqual([reply.status, calls.length], [303, 5]);
});

test('a jar’s cookies go back to their own host only', async (t) => {
  const { http, calls } = await openStore(t, answering(200, { 'set-cookie': ['a=1', 'b=2'] }));
  const jar = new CookieJar();
  for (const address of [SHOP, SHOP, 'https://images.invalid'])
    await http.request(address, { jar });
  await http.request(SHOP);
  assert.deepEqual(
    calls.map(({ headers }) => headers.cookie),
    [undefined, 'a=1; b=2', undefined, undefined],
  );
});

test('limits a reply’s size after decompression', async (t) => {
  const page = 'x'.repeat(100_000);
  for (const [encoding, body] of [
    ['identity', page],
    ['gzip', gzipSync(page)],
    ['br', brotliCompressSync(page)],
  ]) {
    const answer = answering(200, { 'content-encoding': encoding }, body);
    const ask = async (maxBytes) => (await openStore(t, answer, { maxBytes })).http.request(SHOP);
    assert.equal(await outcomeOf(ask(99_999)), 'bad_reply');
    assert.equal((await ask(100_000)).text, page);
  }
});

test('a reply with no body is read, whatever encoding it names', async (t) => {
  for (const encoding of ['gzip', 'br']) {
    const { http } = await openStore(t, answering(204, { 'content-encoding': encoding }, ''));
    assert.equal((await http.request(SHOP, { accept: [204] })).text, '');
  }
});

test('a reply that never starts, stalls or breaks off is an error', async (t) => {
  const gzip = { 'content-encoding': 'gzip' };
  for (const [kind, answer] of [
    ['timeout', () => {}],
    ['timeout', (call, response) => response.write('{')],
    ['timeout', (call, response) => response.writeHead(200, gzip).write(gzipSync('{'))],
    ['network', (call, response) => response.write('{', () => response.destroy())],
    ['network', answering(200, gzip, gzipSync('{"a":1}').subarray(0, 15))],
  ]) {
    const { http } = await openStore(t, answer, kind === 'timeout' ? { deadlineMs: 100 } : {});
    assert.equal(await outcomeOf(http.request(SHOP)), kind);
  }
});

test('no error holds a query, a header or a body', async (t) => {
  for (const answer of [
    answering(200, {}, '<p>secret</p>'),
    answering(500, {}, 'secret'),
    answering(302, { location: 'https://other.invalid/secret' }),
    (call, response) => response.socket.end('secret\r\n\r\n'),
  ]) {
    const { http } = await openStore(t, answer);
    const error = await http
      .request(`${SHOP}/secret?q=secret`, { headers: { authorization: 'secret' } })
      .then((reply) => reply.json())
      .catch((thrown) => thrown);
    assert.equal(error.name, 'StoreError');
    assert.doesNotMatch(inspect(error, { depth: 9 }), /secret/);
  }
});

test('fetch has the standard shape and the same guards', async (t) => {
  const { http, calls } = await openStore(t, (call, response) =>
    answering(Number(call.url.slice(1)), { 'mcp-session-id': 's1' })(call, response),
  );
  const body = new URLSearchParams({ code: 'a b' });
  const response = await http.fetch(new URL(`${SHOP}/200`), { method: 'POST', body });
  assert.deepEqual([await response.json(), response.headers.get('mcp-session-id')], [{}, 's1']);
  assert.equal(calls[0].body, 'code=a+b');
  assert.equal(calls[0].headers['content-type'], 'application/x-www-form-urlencoded');

  for (const status of [202, 204, 401, 405]) {
    assert.equal((await http.fetch(`${SHOP}/${status}`)).status, status);
  }
  await assert.rejects(http.fetch(SHOP, { signal: AbortSignal.abort() }), { name: 'AbortError' });
  assert.equal(await outcomeOf(http.fetch('https://other.invalid/')), 'bad_reply');
  assert.equal(await outcomeOf(http.fetch(`${SHOP}/299`)), 'blocked');
});
