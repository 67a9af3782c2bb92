import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DOLO, openMarket, pageProps, paise } from '../testing/client.js';

const { market, call, read } = await openMarket();
const doloPrice = (storeId, pin = '560001') => market.truth(storeId, DOLO, pin).price;

const CLIENT = { grant_type: 'client_credentials', client_id: 'id', client_secret: 'secret' };

const askAmazon = (operation, authorization, json) =>
  call('amazon', `/catalog/v1/${operation}`, {
    headers: { authorization, 'x-marketplace': 'www.amazon.in' },
    json: { partnerTag: 'tag-21', ...json },
  });

test('Amazon takes each version of token only in its own form', async () => {
  const v3 = await read('amazon', '/auth/o2/token', {
    json: { ...CLIENT, scope: 'creatorsapi::default' },
  });
  const v2 = await read('amazon', '/oauth2/token', {
    method: 'POST',
    body: new URLSearchParams({ ...CLIENT, scope: 'creatorsapi/default' }),
  });
  const status = async (header) =>
    (await askAmazon('searchItems', header, { keywords: 'dolo' })).status;
  assert.equal(await status(`Bearer ${v3.access_token}`), 200);
  assert.equal(await status(`Bearer ${v2.access_token}, Version 2.2`), 200);
  assert.equal(await status(`Bearer ${v2.access_token}`), 401);
});

test('Amazon sends what was asked for, with a subscription price first', async () => {
  const ask = async (...request) =>
    (await askAmazon(request[0], 'Bearer sample-v3', request[1])).json();
  const found = await ask('searchItems', { keywords: 'dolo 650', resources: ['itemInfo.title'] });
  const { asin, itemInfo } = found.searchResult.items[1];
  assert.deepEqual(Object.keys(itemInfo), ['title']);

  const resources = ['offersV2.listings.price', 'offersV2.listings.type'];
  const { itemsResult, errors } = await ask('getItems', { itemIds: ['B0X', asin], resources });
  const [subscription, open] = itemsResult.items[0].offersV2.listings;
  assert.equal(subscription.type, 'SUBSCRIBE_AND_SAVE');
  assert.ok(subscription.price.money.amount < open.price.money.amount);
  assert.equal(paise(open.price.money.amount), doloPrice('amazon'));
  assert.equal(errors.length, 1);
});

test('Flipkart needs its headers, refuses brackets and has a lower special price', async () => {
  const headers = { 'fk-affiliate-id': 'id', 'fk-affiliate-token': 'token' };
  const path = (query) => `/affiliate/1.0/search.json?query=${encodeURIComponent(query)}`;
  assert.equal((await call('flipkart', path('dolo'))).status, 401);
  assert.equal((await call('flipkart', path('dolo (650)'), { headers })).status, 400);
  const { products } = await read('flipkart', path('dolo 650'), { headers });
  const { flipkartSellingPrice, flipkartSpecialPrice } = products[1].productBaseInfoV1;
  assert.equal(paise(flipkartSellingPrice.amount), doloPrice('flipkart'));
  assert.ok(flipkartSpecialPrice.amount < flipkartSellingPrice.amount);
});

test("1mg's search estimates for the city's default PIN, and its eta call for ours", async (t) => {
  const headers = { 'x-city': 'Bangalore', 'x-pincode': '560001' };
  const path = '/pwa-dweb-api/api/v4/search/all?q=dolo%20650&fetch_eta=true&types=';
  assert.equal((await call('tata1mg', path, { headers })).status, 400);
  const { data } = await read('tata1mg', `${path}sku`, { headers });
  const row = data.search_results.find(({ url }) => url?.startsWith('/drugs/dolo-650'));
  assert.equal(paise(row.prices.discounted_price), doloPrice('tata1mg'));
  assert.equal(row.mix_panel_data.pincode, 560025);

  const json = { pincode: '560001', sku_id: Number(row.id) };
  const eta = () =>
    read('tata1mg', `/pharmacy_api_gateway/v4/skus/${row.id}/eta`, { headers, json });
  assert.equal((await eta()).data.pincode, '560001');
  t.after(() => market.setFault('tata1mg', null));
  market.setFault('tata1mg', 'elsewhere');
  assert.equal((await eta()).data.pincode, '110001');
});

test('PharmEasy advertises a coupon price, and assumes Mumbai without a PIN', async () => {
  const headers = { cookie: 'X-Default-City=1; X-Pincode=560001' };
  const { data } = await read('pharmeasy', '/api/search/search/?q=dolo%20650&page=1', { headers });
  const row = data.products.find(({ name }) => name === 'Dolo 650mg Strip Of 15 Tablets');
  assert.ok(paise(row.salePriceDecimal) < doloPrice('pharmeasy'));

  async function pagePrice(init) {
    const page = await call('pharmeasy', `/online-medicine-order/${row.slug}`, init);
    return paise(pageProps(await page.text()).productDetails.assuredDiscountPrice);
  }
  assert.equal(await pagePrice({ headers }), doloPrice('pharmeasy'));
  assert.equal(await pagePrice(), doloPrice('pharmeasy', '400001'));
});

test('Netmeds has a lower best price, and a page for any unknown path', async () => {
  const { items } = await read('netmeds', '/ext/search/application/api/v1.0/products?q=dolo%20650');
  const row = items.find(({ name }) => name === "DOLO 650 Tablet 15'S");
  assert.equal(paise(row.price.effective.min), doloPrice('netmeds'));
  assert.ok(row.attributes['mstar-bestprice'] < row.price.effective.min);
  assert.match(await (await call('netmeds', '/catalogsearch/result')).text(), /^<!doctype html>/);
});

const searchApollo = (authorization, pincode) =>
  call('apollo', '/search-service/v5/fullSearch', {
    headers: { authorization, 'x-source-service': 'PHARMA_AP_IN' },
    json: { query: 'dolo 650', page: 1, productsPerPage: 24, pincode },
  });

test('Apollo takes its token without Bearer, and quotes by the date in India', async (t) => {
  // It is already 31 December in India.
  t.mock.timers.enable({ apis: ['Date'], now: Date.parse('2026-12-30T19:00:00Z') });
  const { accessToken } = await read('apollo', '/auth-service/accessToken');
  assert.equal((await searchApollo(`Bearer ${accessToken}`, '560001')).status, 401);

  async function doloAt(pin) {
    const { data } = await (await searchApollo(accessToken, pin)).json();
    return data.productDetails.products.find(({ name }) => name === "Dolo-650 Tablet 15's");
  }
  assert.equal(paise((await doloAt('560001')).specialPrice), doloPrice('apollo'));
  assert.match((await doloAt('560001')).tatResponse.value, /^[2-5] hrs/);
  assert.equal((await doloAt('302001')).tatResponse.value, 'Tom. 10:00 PM');
  assert.match((await doloAt('797112')).tatResponse.value, /^(Wed, 6|Thu, 7|Fri, 8) Jan$/);
});

test('HealthKart embeds its results in the search page, weighed in pounds', async () => {
  const page = await call('healthkart', '/search?txtQ=biozyme%20whey');
  const { variants } = pageProps(await page.text()).catL2ResultsSSRData;
  const name = 'MuscleBlaze Biozyme Performance Whey, 4.4 lb Rich Chocolate';
  const productId = 'muscleblaze-biozyme-performance-whey-rich-chocolate-2kg';
  assert.equal(
    paise(variants.find(({ nm }) => nm === name).offer_pr),
    market.truth('healthkart', productId, '560001').price,
  );
});
