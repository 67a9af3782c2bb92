import assert from 'node:assert/strict';
import { readdirSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { setTimeout as pause } from 'node:timers/promises';
import { writeSyntheticFeed } from '../../bench/syntheticFeed.js';
import { openCatalogue } from '../catalogue/index.js';
import { isPostgres } from '../db/index.js';
import { emptyDatabase, scratchFolder, testDatabase } from '../testing/database.js';
import { spawnCli } from '../testing/serverProcess.js';
import { needsShared, sharedPath } from '../testing/sharedData.js';
import { DOLO, DOLO_TITLE, fileOf } from './testing/feeds.js';

/** The real CLI, and this process's own view of its database. */
async function openCli(t) {
  const { url, schema } = emptyDatabase();
  const env = { DATA_DIR: scratchFolder(), DATABASE_URL: url, DATABASE_SCHEMA: schema };
  const db = await testDatabase(t, { url, schema, file: path.join(env.DATA_DIR, 'prices.db') });
  const start = (...args) => spawnCli(args, { env });
  return { db, start, run: (...args) => start(...args).ended };
}

async function synthetic(options) {
  const file = path.join(scratchFolder(), 'feed.csv');
  await writeSyntheticFeed(file, options);
  return file;
}

const count = async (db, table) => Number((await db(table).count({ rows: '*' }))[0].rows);

/** Makes an import hang inside the transaction that switches feeds. Gives a function to undo it. */
async function stallSwitchOver(db) {
  if (isPostgres(db)) {
    const holder = await db.transaction();
    await holder('feeds').forUpdate();
    return () => holder.commit();
  }
  await db.raw(`create trigger stall after update on feeds begin
    select count(*) from (with recursive n(x) as (select 1 union all select x + 1 from n limit 1e9)
    select x from n); end`);
  return () => db.raw('drop trigger stall');
}

test('import, review and link work together and print no control characters', async (t) => {
  const { db, run } = await openCli(t);
  const file = fileOf('feed.csv', [
    'id,title,price',
    "it's 1,Dolo 650\x07 Tablet,31",
    '2,Dolo 500,\x1b[2Jfree',
  ]);
  const imported = await run('import', file, '--store', 'Zepto');
  assert.equal(imported.code, 0);
  assert.ok(imported.stdout.includes(`${file}:3: unreadable price`));
  assert.match(imported.stdout, /zepto: 1 offer/);

  const reviewed = await run('review');
  assert.ok(reviewed.stdout.includes(String.raw`unsure zepto 'it'\''s 1' ${DOLO}`));
  assert.doesNotMatch((imported.stdout + reviewed.stdout).replaceAll('\n', ''), /\p{Cc}/u);
  assert.equal((await run('link', 'zepto', "it's 1", DOLO)).code, 0);
  assert.equal((await (await openCatalogue({ db })).feedRows([DOLO])).length, 1);

  const failed = await run('import', fileOf('zepto.csv', ['title,price']));
  assert.equal(failed.code, 1);
  assert.match(failed.stderr, /no rows or items\nNothing was imported/);
});

test('kill -9 during an import leaves the last feed, and the leftovers go later', async (t) => {
  const { db, run, start } = await openCli(t);
  const last = fileOf('netmeds.csv', ['title,price', `${DOLO_TITLE},30`]);
  await run('import', last);
  const before = (await openCatalogue({ db })).size;

  const file = await synthetic({ rows: 1200 });
  const release = await stallSwitchOver(db);
  const { child, ended } = start('import', file);
  while ((await count(db, 'feed_rows')) <= 1200 && child.exitCode === null) await pause(20);
  child.kill('SIGKILL');
  await ended;
  await release();

  const catalogue = await openCatalogue({ db });
  assert.ok((await count(db, 'products')) > 0);
  assert.equal(catalogue.size, before);
  assert.equal((await catalogue.feedRows([DOLO])).length, 1);

  await db('catalogue_changes').update({ touched_at: 0 });
  assert.equal((await run('import', last)).code, 0);
  const left = ['products', 'barcodes', 'feeds', 'feed_rows'].map((table) => count(db, table));
  assert.deepEqual(await Promise.all(left), [0, 0, 1, 1]);
});

test('imports at the same time leave one whole feed a store, and each product once', async (t) => {
  const { db, run } = await openCli(t);
  const before = (await openCatalogue({ db })).size;
  const feeds = [{ rows: 900 }, { rows: 900, store: 'apollo' }, { rows: 900 }];
  const files = await Promise.all(feeds.map(synthetic));
  for (const { code, stderr } of await Promise.all(files.map((file) => run('import', file)))) {
    assert.equal(code, 0, stderr);
  }
  const catalogue = await openCatalogue({ db });
  assert.equal(catalogue.size, before + 900);
  const rows = await catalogue.feedRows(await db('products').distinct().pluck('id'));
  assert.equal(rows.length, 1800);
  assert.ok(rows.every(({ productId }) => catalogue.get(productId).id === productId));
});

test('real listings become offers or are reported', needsShared('listings'), async (t) => {
  const { db, run } = await openCli(t);
  const files = readdirSync(sharedPath('listings')).map((name) => sharedPath(`listings/${name}`));
  const { code, stdout } = await run('import', ...files);
  assert.equal(code, 0);
  const offers = [...stdout.matchAll(/^\w+: ([\d,]+) offers/gm)]
    .map(([, number]) => Number(number.replaceAll(',', '')))
    .reduce((sum, number) => sum + number);
  assert.ok(offers >= 0.85 * 6161);
  assert.equal(offers + stdout.match(/\.csv:\d+: /g).length, 6161);

  const catalogue = await openCatalogue({ db });
  assert.equal(catalogue.search('dolo 650').products[0].id, DOLO);
  const rows = (await catalogue.feedRows([DOLO])).sort((a, b) => a.price - b.price);
  assert.deepEqual(
    rows.map(({ storeId, price, url }) => [storeId, price, url.includes('/dolo-650')]),
    [
      ['apollo', 3015, true],
      ['tata1mg', 3427, true],
    ],
  );
});
