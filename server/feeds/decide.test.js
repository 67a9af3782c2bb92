import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DOLO, DOLO_TITLE, liveListing, openShop } from './testing/feeds.js';

const feed = (...rows) => ['id,title,price,barcode', ...rows];
const VAGUE = 'Dolo 650 Tablet';

test('an unsure listing is reviewed, and a link moves it and its product id at once', async (t) => {
  const shop = await openShop(t);
  await shop.load({ 'zepto.csv': feed(`z1,${VAGUE},31`) });
  const own = await shop.productOf('z1');
  assert.deepEqual(await shop.offers(DOLO), []);
  const item = (await shop.reviews()).find(({ product }) => product.id === DOLO);
  assert.deepEqual([item.kind, item.storeId, item.listing.id], ['unsure', 'zepto', 'z1']);

  await shop.link('zepto', 'z1', DOLO);
  assert.deepEqual(await shop.offers(DOLO), ['zepto 3100']);
  assert.equal(shop.catalogue.get(own.id).id, DOLO);
  assert.ok(!shop.catalogue.search('dolo 650').products.includes(own));
  assert.ok(!shop.catalogue.inCategory('medicines').includes(own));
  assert.deepEqual(await shop.reviews(), []);

  await shop.unlink('zepto', 'z1', DOLO);
  assert.deepEqual(await shop.offers(DOLO), []);
  assert.equal(shop.catalogue.get(own.id), own);
  assert.deepEqual(await shop.offers(own.id), ['zepto 3100']);
});

test('a doubt between two products is listed once, also after a re-import', async (t) => {
  const shop = await openShop(t);
  for (const price of [200, 201]) {
    await shop.load({ 'apollo.csv': feed(`a1,Zorvita Zinc 50 mg 60 Tablets,${price}`) });
    await shop.load({ 'zepto.csv': feed(`z1,Zorvita Zinc 50 mg Tablets,${price}`) });
    assert.deepEqual(
      (await shop.reviews()).map(({ listing }) => listing.id),
      ['z1'],
    );
  }
});

test('a doubtful listing of another pack is not put to the operator', async (t) => {
  const shop = await openShop(t);
  const rows = [15, 20].map((count) => `z${count},Dolo 650 Tablet Mint Flavour ${count}s,31`);
  await shop.load({ 'zepto.csv': feed(...rows) });
  assert.deepEqual(
    (await shop.reviews()).map(({ listing }) => listing.id),
    ['z15'],
  );
});

test('a link outlasts re-imports, but does not follow its id to another product', async (t) => {
  const shop = await openShop(t);
  await shop.load({ 'zepto.csv': feed(`z1,${VAGUE},31`) });
  await shop.link('zepto', 'z1', DOLO);
  await shop.load({ 'zepto.csv': feed('z1,Dolo 650mg Tablets,32') });
  assert.deepEqual(await shop.offers(DOLO), ['zepto 3200']);
  await shop.load({ 'zepto.csv': feed("z1,Dolo 500 Tablet 15's,14", `z2,${VAGUE},33`) });
  assert.deepEqual(await shop.offers(DOLO), ['zepto 3300']);
});

test("an unlink outlasts re-imports, takes its barcode along, and spares others' rows", async (t) => {
  const shop = await openShop(t);
  const both = (price) => ({
    'apollo.csv': feed(`a1,${DOLO_TITLE},${price},2000000000008`),
    'netmeds.csv': feed(`n1,${DOLO_TITLE},${price}`),
  });
  await shop.load(both(30));
  await shop.unlink('apollo', DOLO_TITLE, DOLO);
  assert.deepEqual(await shop.offers(DOLO), ['netmeds 3000']);
  assert.notEqual(shop.catalogue.byBarcode('2000000000008')?.product.id, DOLO);
  await shop.load(both(31));
  assert.deepEqual(await shop.offers(DOLO), ['netmeds 3100']);
  assert.deepEqual(await shop.offers((await shop.productOf('a1')).id), ['apollo 3100']);

  await shop.link('apollo', 'a1', DOLO);
  assert.deepEqual(await shop.offers(DOLO), ['apollo 3100', 'netmeds 3100']);
});

test('a row unlinked from its own product gives no offer', async (t) => {
  const shop = await openShop(t);
  const zinc = (price) => ({ 'apollo.csv': feed(`a1,Zorvita Zinc 50 mg 60 Tablets,${price}`) });
  await shop.load(zinc(200));
  const { id } = await shop.productOf('a1');
  await shop.unlink('apollo', 'a1', id);
  assert.deepEqual(await shop.offers(id), []);
  assert.deepEqual((await shop.load(zinc(201))).refusals, ['2: unlinked by the operator']);
  assert.deepEqual(await shop.offers(id), []);
});

test('decisions overrule the matcher on live listings, and drop what was cached', async (t) => {
  const { catalogue, db, ...shop } = await openShop(t);
  const product = catalogue.get(DOLO);
  const listings = [liveListing('sure', DOLO_TITLE), liveListing('vague', VAGUE)];
  const sameIds = async () =>
    (await catalogue.judge(product, 'apollo', listings)).same.map(({ id }) => id);
  assert.deepEqual(await sameIds(), ['sure']);
  const answer = { product_id: DOLO, area: 'country', store_id: 'apollo', status: 'offer' };
  const times = { fetched_at: 1, written_at: 1, expires_at: 2 };
  await db('live_answers').insert({ ...answer, ...times, listing_id: 'sure' });

  await shop.unlink('apollo', 'sure', DOLO);
  assert.deepEqual(await db('live_answers'), []);
  await shop.link('apollo', 'vague', DOLO);
  assert.deepEqual(await sameIds(), ['vague']);
  assert.ok(catalogue.isLinked(product, 'apollo', 'vague'));
  assert.ok(!catalogue.isLinked(product, 'zepto', 'vague'));
});

test('an unknown or ambiguous listing, or an unknown product, is refused', async (t) => {
  const shop = await openShop(t);
  await shop.load({ 'zepto.csv': feed(`z1,${VAGUE},31`, `2,${DOLO_TITLE},3`, '2,Dolo 500,9') });
  await assert.rejects(shop.link('zepto', 'z9', DOLO), /No zepto listing/);
  await assert.rejects(shop.link('zepto', '2', DOLO), /several/);
  await assert.rejects(shop.link('zepto', 'z1', 'nothing'), /No product/);
});
