import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import Database from 'better-sqlite3';
import pg from 'pg';
import { openCatalogue } from '../catalogue/index.js';
import { emptyDatabase, testDatabase } from '../testing/database.js';

const dump = (name) => readFileSync(new URL(`testing/${name}.sql`, import.meta.url), 'utf8');

/** The settings of a database as a release with this format left it. */
async function restore(format) {
  const settings = emptyDatabase();
  const { file, url, schema } = settings;
  if (file) {
    new Database(file).exec(dump(`${format}.sqlite`)).close();
    return settings;
  }
  const client = new pg.Client(url);
  await client.connect();
  await client.query(`create schema ${schema}; set search_path to ${schema}`);
  await client.query(dump(`${format}.postgres`));
  await client.end();
  return settings;
}

test('a database in format 1 opens whole', async (t) => {
  const db = await testDatabase(t, await restore('format-1'));
  const catalogue = await openCatalogue({ db });
  const imported = 'zentorin-20-tablet-10-tablets-0fac8204aa';
  const priceOf = async (id) =>
    (await catalogue.feedRows([id])).map((row) => [row.price, row.pins]);

  assert.match(catalogue.get(imported).name, /^Zentorin 20/);
  assert.deepEqual(await priceOf(imported), [[9000, null]]);
  assert.deepEqual(await priceOf('dolo-650-tablet-15'), [[3015, ['560']]]);
  assert.ok(catalogue.isLinked(catalogue.get('dolo-500-tablet-15'), 'apollo', 'A3'));
  assert.equal(catalogue.get('quabrex-650-tablet-15-tablets-3dac363bc7').id, 'dolo-500-tablet-15');
  assert.deepEqual(await db('outbound_events').pluck('id'), ['e1']);
  await catalogue.close();
});
