import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { MINUTE_MS } from '../../rules/time.js';
import { assertHas, failsAs } from './connectors/testing/standIn.js';
import { StoreError } from './errors.js';
import { wrongLocation } from './reply.js';
import { createRoute } from './route.js';

const PLACE = { pin: '560001' };
const BACKGROUND = { priority: 'background' };
const draft = (more) => ({ id: 1, title: 'Zinc Tablet', price: 500, inStock: true, ...more });

const routeFor = (connector, http) => createRoute({ connector, http, sites: ['store.example'] });
const listingsOf = (...drafts) => routeFor({ search: () => drafts }).search('zinc', PLACE);

test('text is stripped of tags, entities and control characters', async () => {
  const title = ' <b>Fast&amp;Up</b><br>Zinc\u0000\u001b[31m \u202e<5 mg\ud800 ';
  const [listing] = await listingsOf(draft({ title, brand: 7, pack: '' }));
  assertHas(listing, { title: 'Fast&Up Zinc [31m <5 mg', brand: null, pack: null, ref: '1' });
});

test('fields that cannot be trusted are left out', async () => {
  const [listing] = await listingsOf(
    draft({
      mrp: 499,
      url: 'https://store.example.elsewhere.example/zinc',
      imageUrl: 'data:image/png;base64,AAAA',
      barcodes: ['0', '036000291452', '0036000291452', '036000291453'],
      servings: NaN,
      fee: -1,
    }),
  );
  assertHas(listing, {
    mrp: null,
    url: null,
    imageUrl: null,
    barcodes: ['0036000291452'],
    servings: null,
    fee: null,
  });
});

test('an unreadable row is dropped, unless it may be the one asked for', async () => {
  const unreadable = [
    null,
    ...[0, 4.5, '500', NaN, undefined].map((price) => draft({ price })),
    draft({ id: '../1' }),
    draft({ inStock: undefined }),
    draft({ title: `${'Zinc '.repeat(100)} Pack of 3` }),
    draft({ pack: `${'15 tablets '.repeat(20)} x 3` }),
  ];
  const iron = draft({ id: 2, title: 'Iron Tablet', price: null });
  const route = routeFor({ search: () => [...unreadable, iron] });
  const idsFor = async (text) => (await route.search(text, PLACE)).map(({ id }) => id);
  assert.deepEqual(await idsFor('iron tablet'), ['2']);
  assert.deepEqual(await idsFor('shaker'), ['2']);
  await failsAs('bad_reply', idsFor('zinc tablet'));
  await failsAs('bad_reply', idsFor('tablet'));
  await failsAs('bad_reply', listingsOf(null));
  assert.deepEqual(await listingsOf(), []);
});

test('a product listed twice is given once, and not as its advert', async () => {
  const listings = await listingsOf(draft({ sponsored: true }), draft());
  assert.deepEqual(
    listings.map(({ sponsored }) => sponsored),
    [false],
  );
});

test("a connector's exception becomes a failure that quotes nothing", async () => {
  const route = routeFor({ search: (text) => JSON.parse(text) });
  const error = await route.search('secret words', PLACE).catch((failure) => failure);
  assert.equal(error.kind, 'bad_reply');
  assert.doesNotMatch(`${error.stack} ${error.cause}`, /secret/);
});

test('500 identical searches share one set-up and one call, but PINs do not', async (t) => {
  const locate = t.mock.fn(async () => ({ served: true }));
  const search = t.mock.fn(async (text, { place }) => [draft({ price: Number(place.pin) })]);
  const route = routeFor({ locate, search });
  const pins = Array.from({ length: 500 }, (_, index) => (index % 2 ? '560001' : '110001'));
  const answers = await Promise.all(pins.map((pin) => route.search('zinc', { pin })));
  assert.deepEqual(
    answers.map(([{ price }]) => String(price)),
    pins,
  );
  assert.deepEqual([locate.mock.callCount(), search.mock.callCount()], [2, 2]);
});

test('a shopper never waits on background work that is stuck', async () => {
  const stuckInBackground = (value, { priority }) =>
    priority === 'background' ? new Promise(() => {}) : value;
  const route = routeFor({
    locate: (place, call) => stuckInBackground({ served: true }, call),
    search: (text, location, call) => stuckInBackground([draft()], call),
  });
  for (let round = 0; round < 2; round++) {
    route.search('zinc', PLACE, BACKGROUND);
    await nextTurn();
    assert.equal((await route.search('zinc', PLACE)).length, 1);
  }
});

test('a location is remembered for its time, and a refusal for less', async (t) => {
  t.mock.timers.enable({ apis: ['Date'] });
  const locate = t.mock.fn(async ({ pin }) => ({ served: pin === PLACE.pin }));
  const route = routeFor({ locate, locationMs: 60 * MINUTE_MS });
  const callsAfter = async (minutes) => {
    t.mock.timers.tick(minutes * MINUTE_MS);
    await Promise.all([route.locate(PLACE), route.locate({ pin: '797112' })]);
    return locate.mock.callCount();
  };
  assert.equal(await callsAfter(0), 2);
  assert.equal(await callsAfter(9), 2);
  assert.equal(await callsAfter(2), 3);
  assert.equal(await callsAfter(50), 5);
  await failsAs('wrong_location', route.search('zinc', { pin: '797112' }));
});

test('a location is set up again only once, however slowly the store answers', async (t) => {
  t.mock.timers.enable({ apis: ['Date'] });
  const locate = t.mock.fn(async () => ({ served: true }));
  function search() {
    t.mock.timers.tick(MINUTE_MS);
    if (locate.mock.callCount() > 5) return [];
    throw wrongLocation();
  }
  const route = routeFor({ locate, search });
  for (const setUps of [1, 2]) {
    await failsAs('wrong_location', route.search('zinc', PLACE));
    assert.equal(locate.mock.callCount(), setUps);
  }
});

test('a batch fills while it waits for budget, and each priority has its own', async () => {
  let grant;
  const granted = new Promise((resolve) => (grant = resolve));
  const batches = [];
  const reserve = async (calls, priority) => {
    if (priority === 'background') throw new StoreError('busy', 'No room.');
    return granted;
  };
  async function lookupMany(refs, { prepaid }) {
    batches.push([refs, prepaid]);
    return refs.map((id) => draft({ id }));
  }
  const route = routeFor({ lookupMany, batchSize: 10 }, { reserve });

  const early = route.lookup('a', PLACE);
  await failsAs('busy', route.lookup('b', PLACE, BACKGROUND));
  const late = route.lookup('c', PLACE);
  await nextTurn();
  grant('ticket');
  await Promise.all([early, late]);
  assert.deepEqual(batches, [[['a', 'c'], 'ticket']]);
});
