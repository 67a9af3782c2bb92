import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DOLO, DOLO_TITLE, liveListing, openShop } from '../feeds/testing/feeds.js';
import { commitChange, openChange, sweepChanges } from './changes.js';
import { createGrouping } from './grouping.js';
import { openCatalogue } from './index.js';
import { openMirror } from './mirror.js';
import { mergeDuplicates } from './settle.js';

const ids = (items) => items.map(({ id }) => id);
const mineral = (title, barcodes = []) => ({
  ...liveListing(title, title, { barcodes }),
  categoryId: 'minerals',
  isMedicine: false,
});

test('a new database has the starter products, by category and with their other packs', async (t) => {
  const { catalogue } = await openShop(t);
  const dolo = catalogue.get(DOLO);
  assert.deepEqual([dolo.isMedicine, dolo.quantity], [true, { amount: 15, unit: 'tablet' }]);
  const medicines = catalogue.inCategory('medicines');
  const names = medicines.map(({ name }) => name);
  assert.deepEqual(names, names.toSorted(new Intl.Collator('en').compare));

  const packs = [90, 30, 60].map((n) => liveListing(`${n}`, `Zorvita Zinc 50 mg ${n} Tablets`));
  const stronger = liveListing('s', 'Zorvita Zinc 100 mg 30 Tablets');
  const [{ product }] = await catalogue.adopt('apollo', [packs[2], ...packs, stronger]);
  assert.deepEqual(
    catalogue.otherPacks(product).map(({ quantity }) => quantity.amount),
    [30, 90],
  );
  assert.ok(catalogue.inCategory('minerals').includes(product));
  assert.equal(catalogue.inCategory('medicines'), medicines);
});

test('adopting makes each product once, and other servers see it after a sync', async (t) => {
  const { catalogue, db } = await openShop(t);
  const other = await openCatalogue({ db });
  const listings = [
    liveListing('1', DOLO_TITLE),
    liveListing('2', 'Zorvita Zinc 50 mg 60 Tablets\0'),
    liveListing('3', 'Basmati Rice 5 kg'),
  ];
  const [first, second] = await Promise.all([
    catalogue.adopt('apollo', listings),
    catalogue.adopt('zepto', listings),
  ]);
  assert.deepEqual(first, second);
  assert.deepEqual(ids(first.map(({ listing }) => listing)), ['1', '2']);
  assert.equal(first[0].product.id, DOLO);

  const { revision, size } = other;
  await other.sync();
  assert.deepEqual(other.get(first[1].product.id), first[1].product);
  assert.deepEqual([other.size, other.revision], [size + 1, revision]);
});

test('judging learns barcodes and records unsure listings for review', async (t) => {
  const { catalogue, db, reviews } = await openShop(t);
  const { revision } = catalogue;
  const { same, unsure } = await catalogue.judge(catalogue.get(DOLO), 'apollo', [
    liveListing('same', DOLO_TITLE, { barcodes: ['884912129741'] }),
    liveListing('weaker', "Dolo-500 Tablet 15's", { barcodes: ['2000000000008'] }),
    liveListing('vague', 'Dolo 650 Tablet'),
  ]);
  assert.deepEqual([ids(same), ids(unsure)], [['same'], ['vague']]);
  assert.deepEqual(ids((await reviews()).map(({ listing }) => listing)), ['vague']);
  for (const view of [catalogue, await openCatalogue({ db })]) {
    assert.ok(view.byBarcode('0884912129741').product.barcodes.includes('0884912129741'));
    assert.equal(view.byBarcode('2000000000008'), undefined);
  }
  await catalogue.sync();
  assert.equal(catalogue.revision, revision);
});

test("only a listing's id is kept where the store's terms forbid more", async (t) => {
  const { catalogue, db } = await openShop(t);
  const product = catalogue.get(DOLO);
  const sure = liveListing('B01', DOLO_TITLE, { barcodes: ['884912129741'], url: 'https://a.in/' });
  const options = { keepText: false };
  await catalogue.judge(product, 'amazon', [sure, liveListing('B02', 'Dolo 650 Tablet')], options);
  await catalogue.hold(product, 'amazon', sure, options);
  const rows = await db('live_reviews').orderBy('listing_id');
  assert.deepEqual(
    rows.map(({ seen_at: seenAt, ...row }) => seenAt && Object.values(row).filter(Boolean)),
    [
      ['amazon', 'B01', DOLO, 'held'],
      ['amazon', 'B02', DOLO, 'unsure'],
    ],
  );
  assert.deepEqual(await db('barcodes'), []);
});

test('a listing is compared with the product, never with its other listings', async (t) => {
  const { db } = await openShop(t);
  const grouping = createGrouping(await openMirror({ db }));
  const place = (store, ...listing) => grouping.place(store, mineral(...listing)).entry;
  const product = place('apollo', 'Zorvita Zinc 50 mg 60 Tablets', ['2000000000008']);
  const shortName = 'Zorvita Zinc 60 Tablets';
  assert.equal(place('zepto', shortName, ['2000000000008']), product);
  assert.notEqual(place('netmeds', 'Zorvita Zinc 100 mg 60 Tablets'), product);
});

test('a listing that matches two distinct products joins neither', async (t) => {
  const { db } = await openShop(t);
  const grouping = createGrouping(await openMirror({ db }));
  const place = (store, ...listing) => grouping.place(store, mineral(...listing));
  const products = [
    place('apollo', 'Zorvita Zinc 50 mg 60 Tablets', ['2000000000008']).entry,
    place('apollo', 'Zorvita Zinc 100 mg 60 Tablets', ['2000000000015']).entry,
  ];
  const { entry, doubts } = place('zepto', 'Zorvita Zinc 60 Tablets', [
    '2000000000008',
    '2000000000015',
  ]);
  assert.ok(!products.includes(entry));
  assert.deepEqual(
    doubts.map((doubt) => doubt.entry),
    products,
  );
  assert.deepEqual(grouping.draft().product_merges, []);
});

test('one product made twice at the same time is merged, and both ids resolve', async (t) => {
  const { db, catalogue } = await openShop(t);
  const mirror = await openMirror({ db });
  const known = mirror.shelf.entries.length;
  const drafts = ['Zorvita Zinc 50 mg 60 Tablets', "Zorvita Zinc 50mg Tablet 60's"].map(
    (title, n) => {
      const grouping = createGrouping(mirror);
      grouping.place('apollo', mineral(title, n ? ['2000000000008'] : []));
      return grouping.draft();
    },
  );
  for (const draft of drafts) await commitChange(db, draft);
  await mergeDuplicates(mirror, known, drafts[1].products);
  await catalogue.sync();
  const [older, newer] = drafts.map((draft) => draft.products[0].id);
  assert.equal(catalogue.get(newer).id, older);
  assert.deepEqual(catalogue.get(older).barcodes, ['2000000000008']);
  assert.deepEqual(ids(catalogue.search('zorvita').products), [older]);
});

test('a change that was cleared as dead cannot be published', async (t) => {
  const { db } = await openShop(t);
  const change = await openChange(db, {});
  await sweepChanges(db);
  await change.stage(async () => {});
  await db('catalogue_changes').update({ touched_at: 0 });
  await sweepChanges(db);
  await assert.rejects(change.publish(assert.fail), /was cleared/);
});
