import assert from 'node:assert/strict';
import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { readConfig } from '../config.js';
import { createContext } from '../context.js';
import { startSampleMarket } from '../sample/index.js';
import { startServer } from '../server.js';
import { emptyDatabase, scratchFolder } from './database.js';
import { runCli } from './serverProcess.js';

export const DOLO = 'dolo-650-tablet-15';

/** The settings that point a command at a database from `emptyDatabase`. */
export function databaseEnv({ url, schema, file }) {
  return url ? { DATABASE_URL: url, DATABASE_SCHEMA: schema } : { DATA_DIR: path.dirname(file) };
}

export function writeScratchFile(name, content) {
  const file = path.join(scratchFolder(), name);
  writeFileSync(file, content);
  return file;
}

/** Loads feed rows, header first, with the real command. */
export async function importFeed(database, lines) {
  const file = writeScratchFile('feed.csv', lines.join('\n'));
  const { code, stderr } = await runCli(['import', file], { env: databaseEnv(database) });
  assert.equal(code, 0, stderr);
}

/** A sample market that answers at once, unless told otherwise. */
export async function testMarket(t, settings) {
  const market = await startSampleMarket({ delayMs: 0, ...settings });
  t.after(() => market.close());
  return market;
}

/** Repeats `attempt` until it gives something, for work that ends in the background. */
export async function eventually(attempt) {
  for (let tries = 0; tries < 600; tries++) {
    const found = await attempt();
    if (found) return found;
    await sleep(100);
  }
  assert.fail('It never happened.');
}

export function apiClient(url) {
  async function call(address, options) {
    const response = await fetch(url + address, options);
    const text = await response.text();
    return { status: response.status, headers: response.headers, body: text && JSON.parse(text) };
  }

  /** The streamed comparison: its `lines`, their `statuses` by store, and the final `offers`. */
  async function compare(productId, pin) {
    const headers = { accept: 'application/x-ndjson' };
    const response = await fetch(`${url}/offers?productId=${productId}&pin=${pin}`, { headers });
    const lines = (await response.text()).trim().split('\n').map(JSON.parse);
    const { done, offers } = lines.pop();
    assert.equal(done, true);
    const statuses = Object.fromEntries(lines.map((line) => [line.storeId, line.status]));
    assert.deepEqual([lines.length, Object.keys(statuses).length], [10, 10]);
    return { lines, statuses, offers };
  }

  const post = (address, body) =>
    call(address, {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: typeof body === 'string' ? body : JSON.stringify(body),
    });

  return { url, call, post, compare, get: async (address) => (await call(address)).body };
}

/** A server in this process, on the `market` if one is given, else with no store connected. */
export async function testServer(t, { market, database = emptyDatabase(), env } = {}) {
  const settings = { PORT: '0', RATE_LIMIT_PER_MINUTE: '0', LOG_LEVEL: 'silent', ...env };
  const config = readConfig({ ...settings, DATA_DIR: scratchFolder() }, { sample: !!market });
  const context = createContext({ ...config, database }, market);
  const server = await startServer(context);
  let stopping;
  const stop = () => (stopping ??= server.close().then(context.close));
  t.after(stop);
  return { ...apiClient(server.url), metricsUrl: server.metricsUrl, context, stop };
}
