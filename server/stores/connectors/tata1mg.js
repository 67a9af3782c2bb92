import { LRUCache } from 'lru-cache';
import { HOUR_MS, MINUTE_MS } from '../../../rules/time.js';
import { readDelivery } from '../delivery.js';
import { cleanText } from '../listing.js';
import { expectNear } from '../nearby.js';
import {
  expectIn,
  expectPin,
  flag,
  fromRupees,
  isRecord,
  listOf,
  readRows,
  successful,
  under,
  withQuery,
  wrongLocation,
} from '../reply.js';
import { createSharing } from '../sharing.js';

const SITE = 'https://www.1mg.com';
const API = `${SITE}/pwa-dweb-api/api/v4`;
const PRODUCT_TYPES = ['drug', 'otc', 'allopathy'];
// Where the site puts a visitor whose city it did not take.
const FALLBACK = { city: /^guru?g(aon|ram)$/i, pin: '122019' };
// A small town can be filed under the nearest city.
const CITY_REACH_KM = 150;

export const hosts = ['www.1mg.com'];

const headersFor = (city) => ({
  accept: 'application/vnd.healthkartplus.v4+json',
  'x-city': city,
});

function readPromise(html) {
  const text = cleanText(html);
  return text && readDelivery(text, Date.now());
}

/** Banners and chips share the list. A priced row of an unknown type is kept, as unreadable. */
const mayBeProduct = (row) => PRODUCT_TYPES.includes(row?.type) || !row?.type || row.prices;

function readRow(row) {
  expectIn('type of product', PRODUCT_TYPES.includes(row.type));
  // A product that is not for sale may have no prices.
  const { mrp, discounted_price: discounted } = row.prices ?? {};
  return {
    id: row.id,
    title: row.name,
    pack: row.label,
    // `prices.best_price` needs a coupon and a minimum order.
    price: fromRupees(discounted === null ? mrp : discounted),
    mrp: fromRupees(mrp),
    inStock: flag(row.available),
    url: under(SITE, row.url),
    imageUrl: row.image ?? row.cropped_image_urls?.[0],
    prescription: flag(row.rx_required),
    sponsored: flag(row.mix_panel_data?.sku_sponsored),
  };
}

/** A row names its city's default PIN, which is the only sign of the city it was priced for. */
function expectCity(rows, { city, place }) {
  for (const row of rows) {
    const pin = row?.mix_panel_data?.pincode;
    expectNear(pin, place, CITY_REACH_KM);
    const isFallback = String(pin) === FALLBACK.pin && !FALLBACK.city.test(city);
    if (isFallback && !place.pin.startsWith('122')) throw wrongLocation();
  }
}

export function connect({ http }) {
  const servedCities = new LRUCache({ max: 2000, ttl: HOUR_MS });
  // A search is shared by a whole city, but its delivery times hold for one PIN only.
  const searchTimes = new LRUCache({ max: 2000, ttl: MINUTE_MS });
  const share = createSharing();
  let refusesGuests = false;

  async function dataFrom(url, options) {
    const { data } = successful((await http.request(url, options)).json());
    expectIn('data', isRecord(data));
    return successful(data);
  }

  async function servesCity(city, call) {
    if (servedCities.has(city)) return true;
    const url = withQuery(`${API}/city-serviceable`, { city });
    const data = await dataFrom(url, { headers: headersFor(city), ...call });
    const answers = [flag(data.serviceable), flag(data.pharma_available)];
    if (answers.includes(false)) return false;
    expectIn('word on delivery to the city', !answers.includes(undefined));
    servedCities.set(city, true);
    return true;
  }

  async function locate(place, call) {
    const data = await dataFrom(`${API}/pincode/${place.pin}`, call);
    if (!data.city) return { served: false };
    expectPin(data.pincode, place);

    const { city } = data;
    expectIn('city', typeof city === 'string' && /^[ -~]{1,80}$/.test(city));
    const served = await share(city, call.priority, () => servesCity(city, call));
    return { served, area: `city:${city}`, city };
  }

  async function search(text, location, call) {
    const url = withQuery(`${API}/search/all`, {
      q: text,
      city: location.city,
      types: 'sku,allopathy',
      page_number: 0,
      per_page: 10,
      sort: 'relevance',
      fetch_eta: true,
      is_city_serviceable: true,
      filter: '',
      scroll_id: '',
    });
    const data = await dataFrom(url, { headers: headersFor(location.city), ...call });
    const rows = listOf(data.search_results).filter(mayBeProduct);
    expectIn('products', rows.length > 0 || data.search_results.length === 0);
    expectCity(rows, location);

    return readRows(rows, (row) => {
      const pin = row.mix_panel_data?.pincode;
      const wording = row.eta ?? row.ga_data?.info?.text;
      if (pin && wording) searchTimes.set(`${pin}:${row.id}`, wording);
      return readRow(row);
    });
  }

  async function delivery({ id }, { city, place }, call) {
    const known = readPromise(searchTimes.get(`${place.pin}:${id}`));
    if (known || refusesGuests) return known;

    const reply = await http.request(`${SITE}/pharmacy_api_gateway/v4/skus/${id}/eta`, {
      method: 'POST',
      headers: { 'x-city': city, 'x-pincode': place.pin },
      json: { pincode: place.pin, sku_id: Number(id) },
      accept: [400, 401, 403, 404],
      ...call,
    });
    // A 403 pauses the whole store, so asking again would keep its prices away too.
    if ([401, 403].includes(reply.status)) refusesGuests = true;
    if (reply.status !== 200) return null;

    const { data } = reply.json();
    const pins = [data.pincode, data.eta_widget?.delivery?.pincode].filter((pin) => pin != null);
    const isOurs = pins.length > 0 && pins.every((pin) => String(pin) === place.pin);
    return isOurs && !data.error ? readPromise(data.eta_widget?.header) : null;
  }

  return { locate, search, delivery };
}
