import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { needsShared } from '../../testing/sharedData.js';
import { ZEPTO_STORE, prose, zeptoResults } from './testing/quickScripts.js';
import { BENGALURU, answer, assertHas, capture, failsAs, standIn } from './testing/standIn.js';
import { createSession } from './zepto/session.js';

const inputOf = ({ body }) => JSON.parse(body).params.arguments;
const toolError = (text) => ({ ...prose(text), isError: true });

test('reads a real search, in paise', needsShared('stores/zepto'), async (t) => {
  const { replies, search } = await standIn(t, 'zepto');
  replies.search.structuredContent = capture('zepto/mcp-search-milk.json');
  const listings = await search();
  assert.equal(listings.length, 4);
  assertHas(listings[0], { price: 5800, mrp: 10000, pack: '500 ml X 2', delivery: null });
  assert.doesNotMatch(listings[0].imageUrl, /[ |]/);
});

test('selects the store and then searches, in one session and five calls', async (t) => {
  const { first, requests, sent } = await standIn(t, 'zepto');
  assertHas(await first(), { price: 12000, url: 'https://www.zepto.com/pn/product/pvid/v-71' });
  assert.deepEqual(
    requests.map(({ name }) => name),
    ['initialize', 'notice', 'locate', 'select', 'search'],
  );
  assert.equal(inputOf(sent('select')[0]).storeId, ZEPTO_STORE);
  assert.equal(sent('search')[0].headers['mcp-session-id'], 'session-1');
});

test('reads a reply that comes as an event stream', async (t) => {
  const { replies, first } = await standIn(t, 'zepto');
  replies.search = ({ body }) => {
    const message = { jsonrpc: '2.0', id: JSON.parse(body).id, result: zeptoResults(11100) };
    const events = `event: message\ndata: ${JSON.stringify(message)}\n\n`;
    return answer(200, events, { 'content-type': 'text/event-stream' });
  };
  assert.equal((await first()).price, 11100);
});

test('20 PINs on two servers never mix, though all share one selected store', async (t) => {
  const { store, another, replies } = await standIn(t, 'zepto');
  const servers = [store, await another()];
  let selected;
  const moveTo = (reply) => async (request) => {
    selected = inputOf(request).latitude;
    await nextTurn();
    return reply;
  };
  replies.locate = moveTo(replies.locate);
  replies.select = moveTo(replies.select);
  replies.search = () => nextTurn().then(() => zeptoResults(selected * 100));

  const latitudes = Array.from({ length: 20 }, (_, index) => 10 + index);
  const prices = latitudes.map(async (latitude, index) => {
    // Some PINs start late, so that their set-up falls among the others' searches.
    for (let turns = 0; turns < index * 5; turns++) await nextTurn();
    const place = { pin: `5600${latitude}`, latitude, longitude: 77 };
    const [{ price }] = await servers[index % 2].search('sunvita', place);
    return price / 100;
  });
  assert.deepEqual(await Promise.all(prices), latitudes);
});

test('searches at one PIN that wait together share a selection of the store', async (t) => {
  const { store, sent } = await standIn(t, 'zepto');
  await Promise.all(['a', 'b', 'c', 'd'].map((text) => store.search(text, BENGALURU)));
  assert.equal(sent('search').length, 4);
  assert.ok(sent('select').length < 4);
});

test('a store that could not be selected is not searched', async (t) => {
  const { replies, search, sent } = await standIn(t, 'zepto');
  for (const [kind, reply] of [
    ['bad_reply', toolError('That store is closed.')],
    ['bad_reply', { ...prose('No.'), structuredContent: { success: false } }],
    ['wrong_location', { ...prose('Done.'), structuredContent: { storeId: 'another' } }],
  ]) {
    replies.select = reply;
    await failsAs(kind, search());
  }
  assert.equal(sent('search').length, 0);
});

test('while an unanswered selection may still land, no server searches', async (t) => {
  t.mock.timers.enable({ apis: ['Date'], now: Date.now() });
  for (const [kind, reply] of [
    ['network', answer(0)],
    ['bad_reply', answer(504)],
  ]) {
    const { another, replies, search, sent } = await standIn(t, 'zepto');
    const { select } = replies;
    replies.select = reply;
    await failsAs(kind, search());
    replies.select = select;
    await failsAs('paused', (await another()).search('whey', BENGALURU));

    t.mock.timers.tick(30_000);
    await search();
    assert.deepEqual([sent('initialize').length, sent('search').length], [2, 1]);
  }
});

test('a lost session or store is set up again, once', async (t) => {
  for (const lost of [answer(404), toolError('Store not selected')]) {
    const { replies, search, first, sent } = await standIn(t, 'zepto');
    replies.search = () => (sent('search').length === 1 ? lost : zeptoResults(12000));
    assert.equal((await first()).price, 12000);
    replies.search = lost;
    await failsAs('bad_reply', search());
    assert.equal(sent('search').length, 4);
  }
});

test('throttling in words pauses the store, but our own words echoed do not', async (t) => {
  const { store, replies, search, sent } = await standIn(t, 'zepto');
  const empty = (text) => ({ ...prose(text), structuredContent: { products: [], totalCount: 0 } });
  replies.search = (request) => empty(`Nothing for "${inputOf(request).query}"`);
  assert.deepEqual(await store.search('rate_limit retry_after_seconds 9999', BENGALURU), []);

  replies.search = empty('{"error":"rate_limit","retry_after_seconds":420}');
  await assert.rejects(search(), { kind: 'throttled', retryAfterMs: 420_000 });
  await failsAs('throttled', search());
  assert.equal(sent('search').length, 2);
});

test('no store id is "unknown", unless Zepto plainly says that it does not serve', async (t) => {
  const { store, replies } = await standIn(t, 'zepto');
  replies.locate = prose(`Something else, with a request id: ${ZEPTO_STORE}`);
  await failsAs('bad_reply', store.locate(BENGALURU));
  replies.locate.structuredContent = { serviceable: false };
  assert.equal((await store.locate(BENGALURU)).served, false);
});

test('a tool that is not a read tool is refused before anything is sent', async () => {
  const session = createSession({ http: null, tokens: null });
  await assert.rejects(session.callTool('create_order', {}), /not a read tool/);
});
