import assert from 'node:assert/strict';
import { test } from 'node:test';
import { Client } from '@modelcontextprotocol/sdk/client/index.js';
import { StreamableHTTPClientTransport } from '@modelcontextprotocol/sdk/client/streamableHttp.js';
import { DOLO, openMarket, paise, places } from '../testing/client.js';

const { market, call, read } = await openMarket();
const dolo = (storeId, pin = '560001') => market.truth(storeId, DOLO, pin);

function pointOf(pin) {
  const { latitude, longitude } = places.find(pin);
  return { latitude, longitude };
}

function blinkitHeaders(pin) {
  const { latitude, longitude } = pointOf(pin);
  return { lat: latitude, lon: longitude, app_client: 'consumer_web' };
}

async function blinkitCards(query) {
  const init = { headers: blinkitHeaders('560001'), json: {} };
  const { response } = await read('blinkit', `/v1/layout/search?q=${query}`, init);
  return response.snippets.map(({ data }) => data).filter((card) => card.product_id);
}

test("Blinkit's time for a medicine is in its map, not its headline", async () => {
  const card = (await blinkitCards('dolo 650')).find(({ name }) => name.text === 'Dolo 650 Tablet');
  const eta = await read('blinkit', '/v1/consumerweb/eta', { headers: blinkitHeaders('560001') });
  const times = eta.update_eta_action.update_eta.eta_map_v2[card.merchant_id];
  assert.equal(paise(card.normal_price.text), dolo('blinkit').price);
  assert.equal(times[card.eta_identifier].eta, dolo('blinkit').minutes);
  assert.notEqual(eta.eta_in_minutes, dolo('blinkit').minutes);
});

test('Blinkit never sets is_sold_out, and refuses a remote place with status 200', async () => {
  const pages = await Promise.all(
    ['tablet', 'whey', 'cream', 'syrup', 'capsule'].map(blinkitCards),
  );
  const soldOut = pages.flat().filter((card) => card.product_state === 'out_of_stock');
  assert.deepEqual(new Set(soldOut.map((card) => card.is_sold_out)), new Set([false]));
  const eta = await read('blinkit', '/v1/consumerweb/eta', { headers: blinkitHeaders('797112') });
  assert.equal(eta.status_code, 'Non Serviceable');
});

function bigbasketGuest() {
  const cookies = { xentrycontext: 'bbnow', xentrycontextid: '10' };
  const site = {
    'x-channel': 'BB-WEB',
    'x-caller': 'UI-KIRK',
    'x-entry-context': 'bbnow',
    'x-entry-context-id': '10',
  };

  async function visit(path, { headers, ...init } = {}) {
    const cookie = Object.entries(cookies)
      .map((pair) => pair.join('='))
      .join('; ');
    const reply = await call('bigbasket', path, {
      ...init,
      headers: { ...site, cookie, ...headers },
    });
    for (const line of reply.headers.getSetCookie()) {
      const [name, value] = line.split(/[=;]/);
      cookies[name] = value;
    }
    return reply;
  }

  async function moveTo(pin, { withCsrf = true } = {}) {
    const { latitude: lat, longitude: long } = pointOf(pin);
    await visit('/');
    const check = await visit(`/ui-svc/v1/serviceable/?lat=${lat}&lng=${long}`);
    if (!check.ok) return check;
    const saved = await visit('/member-svc/v2/member/current-delivery-address/', {
      method: 'PUT',
      headers: withCsrf ? { 'x-csurftoken': cookies.csurftoken } : {},
      json: { lat, long, contact_zipcode: pin },
    });
    Object.assign(cookies, (await (await visit('/ui-svc/v2/header')).json()).additional_cookies);
    return saved;
  }

  const search = (text) => visit(`/listing-svc/v2/products/?type=ps&slug=${text}&page=1`);

  async function doloPrice() {
    const { products } = (await (await search('dolo 650')).json()).tabs[0].product_info;
    const row = products.find(({ brand, desc }) => brand.name === 'Dolo' && desc.startsWith('650'));
    return paise(row.pricing.discount.prim_price.sp);
  }

  return { moveTo, search, doloPrice };
}

test('BigBasket prices for the saved address, and sends 204 for no match', async () => {
  const guest = bigbasketGuest();
  assert.equal((await guest.search('dolo')).status, 400);
  await guest.moveTo('560001');
  assert.equal(await guest.doloPrice(), dolo('bigbasket').price);
  assert.equal((await guest.search('qzxwv')).status, 204);
});

test('BigBasket silently falls back to another city when the address was not saved', async () => {
  const guest = bigbasketGuest();
  assert.equal((await guest.moveTo('560001', { withCsrf: false })).status, 403);
  assert.equal(await guest.doloPrice(), dolo('bigbasket', '500001').price);
});

test('BigBasket refuses a remote place with a 303', async () => {
  const reply = await bigbasketGuest().moveTo('797112');
  assert.equal(reply.status, 303);
  assert.equal((await reply.json()).errors[0].code_str, 'SERVE4056');
});

async function zeptoSession(t) {
  const client = new Client({ name: 'test', version: '1' });
  const requestInit = { headers: { authorization: 'Bearer any' } };
  const url = new URL('/mcp', market.origins.zepto);
  await client.connect(new StreamableHTTPClientTransport(url, { requestInit }));
  t.after(() => client.close());
  const use = (name, input) => client.callTool({ name, arguments: input });

  async function select(pin) {
    const { content } = await use('get_location_serviceability', pointOf(pin));
    const [, storeId] = /Primary store ID: (\S+)/.exec(content[0].text);
    await use('select_store', { storeId, ...pointOf(pin) });
  }

  return { use, select };
}

test("Zepto's selected store is shared by all sessions", async (t) => {
  const [ours, theirs] = [await zeptoSession(t), await zeptoSession(t)];
  const search = () => ours.use('search_products', { query: 'dolo 650', pageNumber: 0 });
  const price = async () => (await search()).structuredContent.products[1].price;
  assert.match((await search()).content[0].text, /^Store not selected/);
  await ours.select('560001');
  assert.equal(await price(), dolo('zepto').price);
  await theirs.select('110001');
  assert.equal(await price(), dolo('zepto', '110001').price);
  assert.notEqual(dolo('zepto').price, dolo('zepto', '110001').price);
});

test('Zepto needs a token, names no store for a remote place, and records orders', async (t) => {
  assert.equal((await call('zepto', '/mcp', { json: {} })).status, 401);
  const { use } = await zeptoSession(t);
  const remote = await use('get_location_serviceability', pointOf('797112'));
  assert.deepEqual(remote.structuredContent, { serviceable: false });
  await use('create_order', {});
  assert.deepEqual(market.orders, ['create_order']);
});
