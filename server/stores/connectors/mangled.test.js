import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { holds } from '../../testing/property.js';
import { StoreError } from '../errors.js';
import { REGISTRY } from '../registry.js';
import { createRoute } from '../route.js';
import { sampleStoreSettings } from '../settings.js';
import { respond, scriptFor } from './testing/scripts.js';
import { BENGALURU } from './testing/standIn.js';

const JUNK = [
  ...[undefined, null, true, {}, [], [null], [[]], -1, 1e21, '', ' ', 'NaN', '__proto__'],
  ...['₹2.10/tablet', '68 50', '1.299', '\u0000\ud800', '<b', 'javascript:alert(1)', '//x.example'],
  ...['<'.repeat(20_000), '1,'.repeat(20_000), `${'9'.repeat(20_000)}x`, ' '.repeat(20_000)],
];
// In these fields a null is not damage: it says that the price is the MRP.
const NULL_MEANS_MRP = ['discounted_price', 'specialPrice'];
// Damage to these is the SDK's to notice, and some of it only by waiting for its time limit.
const SDK_REPLIES = ['initialize', 'notice', 'resource', 'metadata', 'register'];

function pathsIn(value, path = []) {
  if (value === null || typeof value !== 'object') return [path];
  return [path, ...Object.keys(value).flatMap((key) => pathsIn(value[key], [...path, key]))];
}

function damage(replies, path, junk) {
  const key = path.at(-1);
  const parent = path.slice(0, -1).reduce((value, step) => value?.[step], replies);
  if (parent === null || typeof parent !== 'object') return;
  if (junk !== null || !NULL_MEANS_MRP.includes(key)) parent[key] = structuredClone(junk);
}

/** The transport and database in memory, so that hundreds of runs take a second. */
function inMemory(script) {
  async function request(url, { json, body = JSON.stringify(json), jar }) {
    const reply = await respond(script, { url: new URL(url), body });
    if (reply.headers['set-cookie']) jar.setCookieSync(reply.headers['set-cookie'], url);
    return { ...reply, json: () => JSON.parse(reply.text) };
  }
  async function fetch(url, init) {
    const { text, status, headers } = await request(url, init);
    return new Response(text || null, { status, headers });
  }
  const nothing = async () => {};
  return {
    http: { request, fetch, reserve: nothing, slowDown: nothing },
    state: { get: nothing, set: nothing, delete: nothing, withLease: (name, work) => work() },
  };
}

/** Every listing that the route gives for the script's product, by search and by look-up. */
async function listingsFrom(route) {
  const found = await route.search('sunvita', BENGALURU);
  if (found.length === 0) return found;
  const promise = await route.delivery?.(found[0], BENGALURU);
  assert.ok(promise == null || promise.minutes > 0 || promise.by > 0);
  return [...found, await route.lookup?.(found[0].ref, BENGALURU)].filter(Boolean);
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
}

for (const { id, sites } of REGISTRY) {
  test(`${id} answers a mangled reply with the true price, no price or a StoreError`, async () => {
    const { connect } = await import(`./${id}.js`);
    const { credentials, options } = sampleStoreSettings({})[id];

    async function listingsAfter(damages) {
      const script = scriptFor(id);
      for (const [path, junk] of damages) damage(script.replies, path, junk);
      const { http, state } = inMemory(script);
      const connector = connect({ http, state, credentials, options, standIn: true });
      try {
        return await listingsFrom(createRoute({ connector, http, sites }));
      } finally {
        await connector.close?.();
      }
    }

    assert.equal((await listingsAfter([])).at(-1).price, 12000);

    const paths = pathsIn(scriptFor(id).replies).filter(
      ([name, ...rest]) => rest.length > 0 && !SDK_REPLIES.includes(name),
    );
    const oneDamage = fc.tuple(fc.constantFrom(...paths), fc.constantFrom(...JUNK));
    const damages = fc.array(oneDamage, { minLength: 1, maxLength: 3 });
    const isSound = fc.asyncProperty(damages, async (chosen) => {
      const listings = await listingsAfter(chosen).catch((error) => {
        if (error instanceof StoreError) return [];
        throw error;
      });
      for (const listing of listings) assertSound(listing, sites);
    });
    await holds(isSound, 300);
  });
}
