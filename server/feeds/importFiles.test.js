import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS } from '../../rules/time.js';
import { openCatalogue } from '../catalogue/index.js';
import { DOLO, DOLO_TITLE, NOW, openShop } from './testing/feeds.js';

const feed = (...rows) => ['id,title,price', ...rows];
const zinc = (count) =>
  feed(
    ...Array.from({ length: count }, (_, n) => `z${n},Zorvita Zinc ${n + 10} mg 60 Tablets,200`),
  );

test("two stores' wordings of one pack are offers of the starter product", async (t) => {
  const shop = await openShop(t);
  const { newProducts } = await shop.load({
    'apollo.csv': feed(`a1,${DOLO_TITLE},30.15`, "a2,Dolo-500 Tablet 15's,13.5"),
    'tata1mg.csv': [
      'title,pack,price,pin,eta',
      'Dolo 650 Tablet,strip of 15 tablets,34.27,560,today',
    ],
  });
  assert.equal(newProducts, 0);
  assert.deepEqual(await shop.offers(DOLO), ['apollo 3015', 'tata1mg 3427']);
  assert.deepEqual(await shop.catalogue.fedStores(), ['apollo', 'tata1mg']);

  const row = (await shop.catalogue.feedRows([DOLO])).find(({ pins }) => pins);
  assert.deepEqual([row.pins, row.deliveryText, row.fetchedAt], [['560'], 'today', NOW]);
});

test('an accent is one letter, however the file composes it', async (t) => {
  async function productId(form) {
    const shop = await openShop(t);
    await shop.load({ 'apollo.csv': feed('a1,Avène Cleanance Gel 200 ml,1299'.normalize(form)) });
    return (await shop.productOf('a1')).id;
  }
  assert.equal(await productId('NFD'), await productId('NFC'));
});

test('importing twice changes nothing, and old content never looks newer', async (t) => {
  const shop = await openShop(t);
  const first = { 'apollo.csv': feed(`a1,${DOLO_TITLE},30`) };
  await shop.load(first);
  const { revision } = shop.catalogue;
  await shop.load(first, { now: NOW + DAY_MS });
  assert.equal(shop.catalogue.revision, revision);

  const fetchedAt = async () => (await shop.catalogue.feedRows([DOLO]))[0].fetchedAt;
  await shop.load({ 'apollo.csv': feed(`a1,${DOLO_TITLE},31`) }, { now: NOW + DAY_MS });
  assert.equal(await fetchedAt(), NOW + DAY_MS);
  await shop.load(first, { now: NOW + 2 * DAY_MS });
  assert.equal(await fetchedAt(), NOW);
});

test("one command's files are one feed, which replaces only that store's last", async (t) => {
  const shop = await openShop(t);
  await shop.load({
    'apollo.csv': feed(`a1,${DOLO_TITLE},30`),
    'zepto.csv': feed(`z,${DOLO_TITLE},33`),
  });
  await shop.load({
    'apollo-1.csv': feed(`a2,${DOLO_TITLE},31`),
    'apollo-2.csv': feed(`a3,${DOLO_TITLE},32`),
  });
  assert.deepEqual(await shop.offers(DOLO), ['apollo 3100', 'apollo 3200', 'zepto 3300']);
  assert.equal((await shop.db('feed_rows')).length, 3);
});

test('an unusable file, a shrunken feed or too many rows replaces nothing', async (t) => {
  const shop = await openShop(t);
  await shop.load({ 'apollo.csv': zinc(5) });
  const { revision } = shop.catalogue;
  await assert.rejects(shop.load({ 'apollo-1.csv': zinc(6), 'apollo-2.csv': feed() }), /no rows/);
  await assert.rejects(shop.load({ 'apollo.csv': zinc(2) }), /--allow-shrink/);
  await assert.rejects(shop.load({ 'apollo.csv': zinc(9) }, { maxRows: 8 }), /at most 8/);
  await shop.catalogue.sync();
  assert.equal(shop.catalogue.revision, revision);

  const dropped = await shop.productOf('z4');
  await shop.load({ 'apollo.csv': zinc(2) }, { allowShrink: true });
  assert.deepEqual(await shop.offers(dropped.id), []);
  assert.equal(shop.catalogue.get(dropped.id), dropped);
});

test('ids depend on neither the time nor the order of files and rows', async (t) => {
  const rows = ['a1,Zorvita Zinc 50 mg 60 Tablets,200', 'a2,Zorvita Zinc 50mg Tablet 60s,210'];
  const amazon = feed('m1,ZORVITA Zinc 50mg - 60 Tablets,190');
  const [one, two] = [await openShop(t), await openShop(t)];
  await one.load({ 'amazon.csv': amazon, 'apollo.csv': feed(...rows) });
  await two.load(
    { 'apollo.csv': feed(...rows.toReversed()), 'amazon.csv': amazon },
    { now: NOW + 9 },
  );
  const { id } = await one.productOf('m1');
  assert.match(id, /^[a-z0-9-]{1,64}$/);
  assert.equal((await two.productOf('m1')).id, id);

  await one.load({ 'apollo.csv': feed('b7,Zorvita Zinc Tablets 50 mg (60 Tablets),205') });
  assert.deepEqual(await one.offers(id), ['amazon 19000', 'apollo 20500']);
});

test('a listing with no readable pack is a product and an offer of its own', async (t) => {
  const shop = await openShop(t);
  const vague = feed('v,Zorvita Zinc Tablets,200');
  await shop.load({ 'apollo.csv': vague });
  const product = await shop.productOf('v');
  assert.deepEqual([product.packSize, product.quantity], ['', null]);
  await shop.load({ 'apollo.csv': [...vague, `a1,${DOLO_TITLE},30`] });
  assert.deepEqual(await shop.offers(product.id), ['apollo 20000']);
});

test('an implausible price is held, whichever feed came first', async (t) => {
  const whey = (price) => feed(`w,Zorvita Whey Protein Chocolate 4 lb,${price}`);
  const shop = await openShop(t);
  await shop.load({ 'amazon.csv': whey(6.03) });
  await shop.load({
    'healthkart.csv': whey(4000),
    'netmeds.csv': whey(4100),
    'apollo.csv': whey(3900),
  });
  const { id } = await shop.productOf('w');
  assert.deepEqual(await shop.offers(id), ['apollo 390000', 'healthkart 400000', 'netmeds 410000']);
  const { refusals } = await shop.load({ 'amazon.csv': whey(6.04) });
  assert.deepEqual(refusals, ['2: held for review: ₹6.04 is implausible']);

  const [held] = await shop.reviews();
  assert.deepEqual([held.kind, held.storeId, held.listing.id], ['held', 'amazon', 'w']);
  await shop.link('amazon', 'w', id);
  assert.ok((await shop.offers(id)).includes('amazon 604'));
  assert.deepEqual(await shop.reviews(), []);
});

test('barcodes come from feeds and lists, old and new alike', async (t) => {
  const shop = await openShop(t);
  const list = [
    'barcode,title',
    `2000000000008,${DOLO_TITLE}`,
    '2000000000015,Dolo 650',
    '2000000000022,Zorvita Zinc 50 mg 60 Tablets',
    `8.9E+12,${DOLO_TITLE}`,
  ];
  const { refusals } = await shop.load({
    'apollo.csv': ['title,price,upc', `${DOLO_TITLE},30,884912129741`],
    'codes.csv': list,
  });
  assert.match(refusals[0], /^5: barcode mangled/);
  const restarted = await openCatalogue({ db: shop.db });
  for (const code of ['884912129741', '0884912129741', '2000000000008']) {
    assert.equal(restarted.byBarcode(code).product.id, DOLO);
  }
  assert.deepEqual(restarted.byBarcode('2000000000015'), { name: 'Dolo 650' });
  assert.equal(restarted.byBarcode('2000000000039'), undefined);

  const { revision } = shop.catalogue;
  await shop.load({ 'codes.csv': list });
  assert.equal(shop.catalogue.revision, revision);
  await shop.load({ 'netmeds.csv': feed('n1,Zorvita Zinc 50mg Tablet 60s,200') });
  assert.equal(shop.catalogue.byBarcode('2000000000022').product, await shop.productOf('n1'));
});

test('a barcode joins no products whose strengths conflict, and stays with the first', async (t) => {
  const shop = await openShop(t);
  const coded = (title) => ['id,title,price,ean', `x,${title},30,2000000000008`];
  await shop.load({ 'apollo.csv': coded(DOLO_TITLE) });
  await shop.load({ 'zepto.csv': coded("Dolo-500 Tablet 15's") });
  assert.deepEqual(await shop.offers(DOLO), ['apollo 3000']);
  assert.equal(shop.catalogue.byBarcode('2000000000008').product.id, DOLO);
});

test('words and keys stored by another version are worked out again', async (t) => {
  const shop = await openShop(t);
  await shop.load({ 'apollo.csv': zinc(3) });
  await shop.db('products').update({ matcher: 'old', words: ' x ', other_words: ' ', keys: '[]' });
  const restarted = await openCatalogue({ db: shop.db });
  assert.equal(restarted.search('zorvita').products.length, 3);
  const { newProducts } = await shop.load({ 'zepto.csv': zinc(3) });
  assert.equal(newProducts, 0);
  assert.deepEqual(await shop.db('products').where({ matcher: 'old' }), []);
});

test('a line with hundreds of packs still matches across stores', async (t) => {
  const shop = await openShop(t);
  const packs = (word) =>
    feed(
      ...Array.from({ length: 200 }, (_, n) => `${n},Zorvita Zinc 50 mg ${n + 100} ${word},200`),
    );
  const { newProducts } = await shop.load({
    'apollo.csv': packs('Tablets'),
    'zepto.csv': packs('Tabs'),
  });
  assert.equal(newProducts, 200);
});
