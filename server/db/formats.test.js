import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import Database from 'better-sqlite3';
import { openCatalogue } from '../catalogue/index.js';
import { scratchFolder, testDatabase } from '../testing/database.js';

test('a database in format 1 opens whole', async (t) => {
  const file = path.join(scratchFolder(), 'prices.db');
  new Database(file)
    .exec(readFileSync(new URL('testing/format-1.sql', import.meta.url), 'utf8'))
    .close();
  const db = await testDatabase(t, { file });
  const catalogue = await openCatalogue({ db });
  const imported = 'zentorin-20-tablet-10-tablets-0fac8204aa';
  const priceOf = async (id) =>
    (await catalogue.feedRows([id])).map((row) => [row.price, row.pins]);

  assert.match(catalogue.get(imported).name, /^Zentorin 20/);
  assert.deepEqual(await priceOf(imported), [[9000, null]]);
  assert.deepEqual(await priceOf('dolo-650-tablet-15'), [[3015, ['560']]]);
  assert.ok(catalogue.isLinked(catalogue.get('dolo-500-tablet-15'), 'apollo', 'A3'));
  assert.deepEqual(await db('outbound_events').pluck('id'), ['e1']);
  await catalogue.close();
});
