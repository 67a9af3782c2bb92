import assert from 'node:assert/strict';
import { test } from 'node:test';
import { liveListing, openShop } from '../feeds/testing/feeds.js';
import { openCatalogue } from './index.js';

// A plain title, and two that each match it but conflict with each other.
const TRIPLES = {
  container: ['', ' Jar', ' (Refill Pack)'].map((end) => `Maltiva Vanilla 500 g${end}`),
  strength: ['', '500 mg ', '1000 mg '].map((mg) => `Vedika Ashwagandha ${mg}60 Tablets`),
  skin: ['', ' for Oily Skin', ' for Dry Skin'].map((end) => `Zorvita Zinco Gel 50 ml${end}`),
  audience: ['', ' for Men', ' for Women'].map((end) => `Vedika Shilajit 60 Capsules |${end}`),
  pack: ['', '1 kg, ', '900 g, '].map((size) => `Zorvita Whey Chocolate ${size}30 Servings`),
};
const [PLAIN, JAR, REFILL] = TRIPLES.container;

const feed = (id, title, price = 250) => ['id,title,price', `${id},"${title}",${price}`];
const idsOf = async (shop, ...listingIds) =>
  (await Promise.all(listingIds.map(shop.productOf))).map(({ id }) => id);

/** A shop whose one feed has made the plain product. */
async function shopWithPlain(t, title = PLAIN) {
  const shop = await openShop(t);
  await shop.load({ 'apollo.csv': feed('plain', title) });
  const product = await shop.productOf('plain');

  /** Whether a store's live listing, which has the store's id, is taken as an offer. */
  async function takes(storeId, liveTitle, { catalogue = shop.catalogue, ...options } = {}) {
    const listings = [liveListing(storeId, liveTitle)];
    return (await catalogue.judge(product, storeId, listings, options)).same.length === 1;
  }
  return { ...shop, product, takes };
}

for (const [part, [plain, first, second]] of Object.entries(TRIPLES)) {
  test(`listings that conflict in ${part} stay apart, together or one by one`, async (t) => {
    const files = (price) => [
      { 'apollo.csv': feed('plain', plain, price) },
      { 'netmeds.csv': feed('first', first, price) },
      { 'tata1mg.csv': feed('second', second, price) },
      { 'zepto.csv': feed('again', second, price) },
    ];
    const placed = (shop) => idsOf(shop, 'plain', 'first', 'second', 'again');
    const [shop, atOnce] = [await openShop(t), await openShop(t)];
    for (const file of files(250)) await shop.load(file);
    const ids = await placed(shop);
    assert.deepEqual(ids, [ids[0], ids[0], ids[2], ids[2]]);
    assert.notEqual(ids[0], ids[2]);
    const [{ listing, reason }] = await shop.reviews();
    assert.equal(listing.id, 'second');
    assert.match(reason, /conflicts with the product's netmeds listing first/);
    assert.ok((await shop.catalogue.unsureStores(shop.catalogue.get(ids[0]))).has('tata1mg'));

    await atOnce.load(Object.assign(...files(250)));
    assert.deepEqual(await placed(atOnce), ids);

    for (const file of files(251).reverse()) await shop.load(file);
    assert.deepEqual(await placed(shop), ids);
    assert.equal((await shop.db('product_members')).length, 1);
    assert.deepEqual(await shop.db('product_merges'), []);
  });

  test(`live answers that conflict in ${part} are not both offers`, async (t) => {
    const { db, takes, reviews } = await shopWithPlain(t, plain);
    const taken = await Promise.all([takes('netmeds', first), takes('tata1mg', second)]);
    assert.deepEqual(taken, [true, false]);
    assert.equal((await reviews())[0].storeId, 'tata1mg');

    const catalogue = await openCatalogue({ db });
    assert.equal(await takes('zepto', second, { catalogue }), false);
    assert.equal(await takes('zepto', first, { catalogue }), true);
    assert.equal((await db('product_members')).length, 1);
  });
}

test('a plain listing joins neither of two products, even if one comes after it', async (t) => {
  const shop = await openShop(t);
  await shop.load({
    'apollo.csv': feed('jar', JAR),
    'netmeds.csv': feed('plain', PLAIN),
    'zepto.csv': feed('refill', REFILL),
  });
  assert.equal(new Set(await idsOf(shop, 'jar', 'plain', 'refill')).size, 3);
});

test('a barcode does not bring conflicting listings together', async (t) => {
  const shop = await openShop(t);
  for (const [store, strength] of Object.entries({ apollo: '', netmeds: 100, zepto: 300 })) {
    const row = `${store},Quabrex ${strength} Tablet 10s,30,2000000000008`;
    await shop.load({ [`${store}.csv`]: ['id,title,price,ean', row] });
  }
  const { id } = await shop.productOf('apollo');
  assert.deepEqual(await shop.offers(id), ['apollo 3000', 'netmeds 3000']);
});

test("of a store's live matches, only those with the nearest name are offers", async (t) => {
  const plain = 'Dermia Zorbix Foaming Cleanser 100 g';
  const other = 'Dermia Zorbix Brightening Foaming Cleanser 100 g';
  const { catalogue, product } = await shopWithPlain(t, plain);
  const listings = [other, plain, `${plain} Tube`].map((title) => liveListing(title, title));
  assert.deepEqual((await catalogue.judge(product, 'zepto', listings)).same, listings.slice(1));
});

test('feeds and live answers veto each other', async (t) => {
  const fed = await shopWithPlain(t);
  await fed.load({ 'netmeds.csv': feed('jar', JAR) });
  const both = [liveListing('refill', REFILL), liveListing('jar', JAR)];
  const { same, unsure } = await fed.catalogue.judge(fed.product, 'zepto', both);
  assert.deepEqual([unsure, same].flat(), both);

  const live = await shopWithPlain(t);
  await live.takes('zepto', REFILL);
  await live.load({ 'netmeds.csv': feed('jar', JAR) });
  assert.deepEqual(await live.offers(live.product.id), ['apollo 25000']);
});

test('a listing whose text may not be kept vetoes without being stored', async (t) => {
  const { db, takes } = await shopWithPlain(t);
  assert.equal(await takes('amazon', JAR, { keepText: false }), true);
  assert.equal(await takes('zepto', REFILL), false);
  assert.deepEqual(await db('product_members'), []);
  assert.doesNotMatch(JSON.stringify(await db('live_reviews')), /jar/i);

  assert.equal(await takes('netmeds', JAR), true);
  assert.deepEqual(await db('product_members').pluck('store_id'), ['netmeds']);
});

test('of two servers that admit conflicting answers at once, the first stands', async (t) => {
  const { db, catalogue, product, takes } = await shopWithPlain(t);
  const other = await openCatalogue({ db });
  assert.ok(await takes('netmeds', JAR));
  assert.ok(await takes('zepto', REFILL, { catalogue: other }));
  const vetoed = (view) => [
    view.isVetoed(product, 'netmeds', { listingId: 'netmeds', title: JAR }),
    view.isVetoed(product, 'zepto', { listingId: 'zepto', title: REFILL }),
  ];
  assert.deepEqual(vetoed(other), [true, false]);
  for (const view of [catalogue, other]) {
    await view.sync();
    assert.deepEqual(vetoed(view), [false, true]);
  }
});

test('imports that run at once leave one of two conflicting listings', async (t) => {
  const shop = await shopWithPlain(t);
  await Promise.all([
    shop.load({ 'netmeds.csv': feed('jar', JAR) }),
    shop.load({ 'zepto.csv': feed('refill', REFILL) }),
  ]);
  const ids = await idsOf(shop, 'jar', 'refill');
  assert.equal(ids.filter((id) => id === shop.product.id).length, 1);
  assert.equal((await shop.reviews()).length, 1);
});

test('a link overrules a veto, for that listing alone', async (t) => {
  const { product, takes, ...shop } = await shopWithPlain(t);
  await shop.load({ 'netmeds.csv': feed('jar', JAR) });
  await shop.load({ 'zepto.csv': feed('refill', REFILL) });
  await shop.link('zepto', 'refill', product.id);
  await shop.load({
    'netmeds.csv': feed('jar', JAR, 251),
    'zepto.csv': feed('refill', REFILL, 252),
  });
  assert.deepEqual(await shop.offers(product.id), ['apollo 25000', 'netmeds 25100', 'zepto 25200']);

  assert.equal(await takes('blinkit', REFILL), false);
  await shop.link('blinkit', 'blinkit', product.id);
  assert.equal(await takes('blinkit', REFILL), true);
  const answer = { listingId: 'blinkit', title: REFILL };
  assert.equal(shop.catalogue.isVetoed(product, 'blinkit', answer), false);
});

test('an unlink lifts a veto, once no listing like it is left', async (t) => {
  const { product, takes, ...shop } = await shopWithPlain(t);
  await shop.load({ 'netmeds.csv': feed('jar', JAR), 'tata1mg.csv': feed('tin', JAR) });
  await shop.load({ 'netmeds.csv': feed('other', 'Maltiva Vanilla 200 g') });
  await shop.unlink('netmeds', 'jar', product.id);
  assert.equal(await takes('zepto', REFILL), false);
  await shop.unlink('tata1mg', 'tin', product.id);
  assert.equal(await takes('zepto', REFILL), true);
});
