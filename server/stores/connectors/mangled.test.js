import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { DAY_MS, MINUTE_MS } from '../../../rules/time.js';
import { holds } from '../../testing/property.js';
import { StoreError } from '../errors.js';
import { REGISTRY } from '../registry.js';
import { createRoute } from '../route.js';
import { sampleStoreSettings } from '../settings.js';
import { respond, scriptFor } from './testing/scripts.js';
import { BENGALURU } from './testing/standIn.js';

const SHAPES = [undefined, null, {}, [], 'junk', 1e21];
const JUNK = [
  ...[...SHAPES, true, [null], [[]], -1, '', ' ', 'NaN', '__proto__'],
  ...['₹2.10/tablet', '68 50', '1.299', '\u0000\ud800', '<b', 'javascript:alert(1)', '//x.example'],
  ...['<'.repeat(20_000), '1,'.repeat(20_000), `${'9'.repeat(20_000)}x`, ' '.repeat(20_000)],
];
// In these fields a null is not damage: it says that the price is the MRP.
const NULL_MEANS_MRP = ['discounted_price', 'specialPrice'];
// Damage to these is the SDK's to notice, and some of it only by waiting for its time limit.
const SDK_REPLIES = ['initialize', 'notice', 'resource', 'metadata', 'register', 'token'];

// The changes that are no damage, because that is how the store says "none" or "not here".
const MEANS_NOTHING = {
  flipkart: /^search\.products = \[]$/,
  tata1mg: /^(pin\.data = {}|pin\.data\.city = (undefined|null)|.*search_results = \[])$/,
  pharmeasy: /^(pin\.data = {}|.*cityAttributes = (undefined|null)|.*products = \[])$/,
  bigbasket: /(ecs_info = {}|bbnow = (undefined|null))$/,
  healthkart: /variants = \[]$/,
};

function pathsIn(value, path = []) {
  if (value === null || typeof value !== 'object') return [path];
  return [path, ...Object.keys(value).flatMap((key) => pathsIn(value[key], [...path, key]))];
}

/** Every place in a store's replies, whole replies included, but for the envelopes of the SDK. */
const pathsFor = (id) =>
  pathsIn(scriptFor(id).replies).filter(([name, ...rest]) =>
    id === 'zepto' ? rest.length > 0 && !SDK_REPLIES.includes(name) : name,
  );

function damage(replies, path, junk) {
  const key = path.at(-1);
  const parent = path.slice(0, -1).reduce((value, step) => value?.[step], replies);
  if (parent === null || typeof parent !== 'object') return;
  if (junk !== null || !NULL_MEANS_MRP.includes(key)) parent[key] = structuredClone(junk);
}

/** The transport and database in memory, so that hundreds of runs take a second. */
function inMemory(script, edit) {
  async function request(url, { json, body = JSON.stringify(json), jar }) {
    const asked = { url: new URL(url), body };
    const reply = await respond(script, asked);
    if (reply.headers['set-cookie']) jar.setCookieSync(reply.headers['set-cookie'], url);
    const text = edit(asked.name, reply.text);
    return { ...reply, text, json: () => JSON.parse(text) };
  }
  async function fetch(url, init) {
    const { text, status, headers } = await request(url, init);
    return new Response(text || null, { status, headers });
  }
  const nothing = async () => {};
  return {
    http: { request, fetch, reserve: nothing, slowDown: nothing, rest: nothing },
    state: { get: nothing, set: nothing, delete: nothing, withLease: (name, work) => work() },
  };
}

/** Every listing that the route gives for the script's product, by search and by look-up. */
async function listingsFrom(route) {
  if (!(await route.locate(BENGALURU)).served) return [];
  const [found, ...others] = await route.search('sunvita', BENGALURU);
  if (!found) return [];
  const delivery = found.delivery ?? (await route.delivery?.(found, BENGALURU)) ?? null;
  const again = await (route.confirm?.(found, BENGALURU) ?? route.lookup?.(found.ref, BENGALURU));
  return [...others, { ...found, delivery }, ...(again ? [again] : [])];
}

function assertSound(listing, sites) {
  assert.ok([12000, null].includes(listing.price), `wrong price ${listing.price}`);
  assert.ok([15000, null].includes(listing.mrp), `wrong MRP ${listing.mrp}`);
  assert.equal(typeof listing.inStock, 'boolean');
  assert.match(listing.id, /^\S{1,100}$/);
  assert.match(listing.title, /^\P{C}{1,500}$/u);
  if (listing.url) assert.ok(sites.some((site) => new URL(listing.url).host.endsWith(site)));
  if (listing.imageUrl) assert.match(listing.imageUrl, /^https:/);
  assert.ok(!Object.values(listing).some((value) => value === undefined || Number.isNaN(value)));
  if (!listing.delivery) return;
  const { minutes, by } = listing.delivery;
  const aheadMs = minutes ? minutes * MINUTE_MS : by - Date.now();
  assert.ok(aheadMs > 0 && aheadMs <= 60 * DAY_MS, `wrong delivery time ${minutes ?? by}`);
}

for (const { id, sites } of REGISTRY) {
  const { connect } = await import(`./${id}.js`);
  const { credentials, options } = sampleStoreSettings({})[id];

  /** The listings after the damage, all checked to be sound, or null for a StoreError. */
  async function listingsAfter(damages, edit = (name, text) => text) {
    const script = scriptFor(id);
    for (const [path, junk] of damages) damage(script.replies, path, junk);
    const { http, state } = inMemory(script, edit);
    const connector = connect({ http, state, credentials, options, standIn: true });
    try {
      const listings = await listingsFrom(createRoute({ connector, http, sites }));
      for (const listing of listings) assertSound(listing, sites);
      return listings;
    } catch (error) {
      if (error instanceof StoreError) return null;
      throw error;
    } finally {
      await connector.close?.();
    }
  }

  test(`${id} answers a mangled reply with the true price, no price or a StoreError`, async () => {
    assert.equal((await listingsAfter([])).at(-1).price, 12000);
    const oneDamage = fc.tuple(fc.constantFrom(...pathsFor(id)), fc.constantFrom(...JUNK));
    const damages = fc.array(oneDamage, { minLength: 1, maxLength: 3 });
    await holds(fc.asyncProperty(damages, async (chosen) => void (await listingsAfter(chosen))));
  });

  test(`${id} takes no changed field for "not listed" or "not served"`, async () => {
    for (const path of pathsFor(id)) {
      for (const junk of SHAPES) {
        const change = `${path.join('.')} = ${JSON.stringify(junk)}`;
        const listings = await listingsAfter([[path, junk]]);
        if (!listings || MEANS_NOTHING[id]?.test(change)) continue;
        const last = listings.at(-1);
        assert.ok(last && (last.price !== null || !last.inStock), change);
      }
    }
  });

  test(`${id} gives the true price or a StoreError when a reply is cut short`, async () => {
    const names = [...new Set(pathsFor(id).map(([name]) => name))];
    const cuts = fc.asyncProperty(fc.constantFrom(...names), fc.nat(99), async (cut, percent) => {
      const shorten = (text) => text.slice(0, (text.length * percent) / 100);
      const listings = await listingsAfter([], (name, text) =>
        name === cut ? shorten(text) : text,
      );
      if (listings) assert.equal(listings.at(-1).price, 12000);
    });
    await holds(cuts, 50);
  });
}
