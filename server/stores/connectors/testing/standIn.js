import assert from 'node:assert/strict';
import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { createServer } from 'node:http';
import { text as readText } from 'node:stream/consumers';
import { testDatabase } from '../../../testing/database.js';
import { sharedPath } from '../../../testing/sharedData.js';
import { openStores } from '../../index.js';
import { sampleStoreSettings } from '../../settings.js';
import { Answer, respond, scriptFor } from './scripts.js';

export const BENGALURU = { pin: '560001', city: 'Bengaluru', latitude: 12.97, longitude: 77.6 };

export const answer = (status, body = '', headers = {}) => new Answer(status, body, headers);

export const captureText = (name) => readFileSync(sharedPath(`stores/${name}`), 'utf8');
export const capture = (name) => JSON.parse(captureText(name));

export const failsAs = (kind, promise) => assert.rejects(promise, { name: 'StoreError', kind });

/** Asserts the given fields of a listing and ignores the others. */
export function assertHas(listing, fields) {
  const actual = Object.fromEntries(Object.keys(fields).map((key) => [key, listing[key]]));
  assert.deepEqual(actual, fields);
}

/** Serves a script on the loopback interface, and records each request with its reply's `name`. */
async function serveScript(t, script) {
  const requests = [];
  const server = createServer(async (incoming, response) => {
    const { method, headers } = incoming;
    const url = new URL(incoming.url, `https://${headers['x-forwarded-host']}`);
    const request = { method, headers, url, body: await readText(incoming) };
    requests.push(request);
    const reply = await respond(script, request);
    if (reply.status === 0) incoming.socket.destroy();
    else response.writeHead(reply.status, reply.headers).end(reply.text);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  t.after(() => {
    server.close();
    server.closeAllConnections();
  });
  return { origin: `http://127.0.0.1:${server.address().port}`, requests };
}

/**
 * A connected store whose calls go to a stand-in. Change `replies` to change what it says: a reply
 * is a JSON value, an `answer(...)`, or a function from the request to either. `another()` opens
 * the store again on the same database, as a second server would.
 */
export async function standIn(t, id, { env = {}, ...overrides } = {}) {
  const script = scriptFor(id);
  const { origin, requests } = await serveScript(t, script);
  const db = await testDatabase(t);

  async function another() {
    const settings = sampleStoreSettings(env);
    for (const other of Object.keys(settings)) settings[other].connected = other === id;
    Object.assign(settings[id], overrides);
    const stores = await openStores({ settings, db, origins: { [id]: origin } });
    t.after(() => stores.close());
    return stores.get(id);
  }

  const store = await another();
  return {
    store,
    another,
    db,
    origin,
    requests,
    replies: script.replies,
    sent: (name) => requests.filter((request) => request.name === name),
    search: (place = BENGALURU) => store.search('sunvita d3', place),
    first: async (place = BENGALURU) => (await store.search('sunvita d3', place))[0],
  };
}
