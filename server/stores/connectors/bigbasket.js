import { CookieJar } from 'tough-cookie';
import { DAY_MS, MINUTE_MS } from '../../../rules/time.js';
import { readDelivery } from '../delivery.js';
import { cleanText } from '../listing.js';
import { expectNear } from '../nearby.js';
import {
  badReply,
  expectIn,
  flag,
  fromRupees,
  isOneOf,
  isRecord,
  listOf,
  readRows,
  successful,
  under,
  withQuery,
  wrongLocation,
} from '../reply.js';

const SITE = 'https://www.bigbasket.com';
const CHANNEL = { 'x-channel': 'BB-WEB', 'x-caller': 'UI-KIRK' };
const QUICK = { ...CHANNEL, 'x-entry-context': 'bbnow', 'x-entry-context-id': '10' };
const QUICK_COOKIES = { xentrycontext: 'bbnow', xentrycontextid: '10' };
// A location holds the delivery time of each service area, which drifts through the day.
const LOCATION_MS = 10 * MINUTE_MS;
const GUEST_MS = DAY_MS;
const FORGOTTEN = ['wrong_location', 'bad_reply', 'credentials'];
const NO_QUICK_DELIVERY = ['NA', 'bb1.0'];

export const hosts = ['www.bigbasket.com'];

function addCookies(jar, cookies) {
  for (const [name, value] of Object.entries(cookies)) {
    jar.setCookieSync(`${name}=${value}; Path=/`, SITE, { ignoreError: true });
  }
}

const withOtherPacks = (product) => [
  product,
  ...(Array.isArray(product?.children) ? product.children : []),
];

/** Under "dual pricing" the lower price may have a condition, so the regular one is taken. */
function readPrice({ prim_price: { sp, rsp }, camp_detail: campaign }) {
  return campaign?.dual_pricing ? Math.max(fromRupees(sp), fromRupees(rsp)) : fromRupees(sp);
}

function readProduct(product, timeByArea) {
  const { availability, brand, category, desc, pricing } = product;
  const area = String(product.visibility.sa_id);
  expectIn('product', timeByArea.has(area) && cleanText(desc, Infinity));

  const brandName = cleanText(brand?.name) ?? '';
  const hasBrand = desc.toLowerCase().startsWith(`${brandName.toLowerCase()} `);
  const promised = cleanText(availability.short_eta) ?? timeByArea.get(area);
  return {
    id: product.id,
    title: hasBrand ? desc : `${brandName} ${desc}`,
    brand: brandName,
    pack: [product.w, product.pack_desc].filter((part) => cleanText(part)).join(', '),
    barcodes: [product.ean_code],
    price: readPrice(pricing.discount),
    mrp: fromRupees(pricing.discount.mrp),
    inStock: isOneOf(availability.avail_status, '001') && !flag(availability.not_for_sale),
    url: under(SITE, product.absolute_url),
    imageUrl: product.images?.[0]?.m,
    prescription: flag(product.prescription_only),
    delivery: promised && readDelivery(promised, Date.now()),
    categoryHint: [category?.mlc_name, category?.llc_name].filter(Boolean).join(' > '),
  };
}

export function connect({ http, state }) {
  async function offersQuickDelivery(place, call) {
    const url = withQuery(`${SITE}/ui-svc/v1/serviceable/`, {
      lat: place.latitude,
      lng: place.longitude,
      send_all_serviceability: true,
    });
    const reply = await http.request(url, { headers: CHANNEL, accept: [303], ...call });
    const { errors, places_info: point, serviceable_ecs_info: services } = reply.json();
    // Status 303 is how a point is refused. It is not a redirect.
    if (reply.status === 303 && errors?.[0]?.code_str === 'SERVE4056') return false;

    expectIn('word on delivery to the PIN', reply.status === 200 && isRecord(services));
    const quick = successful(services).bbnow;
    if (quick == null || NO_QUICK_DELIVERY.includes(quick.serviceable)) return false;
    expectIn('word on quick delivery', quick.serviceable === 'bb2.0');
    expectNear(point?.pincode, place);
    return true;
  }

  async function setAddress(place, call) {
    const token = call.jar.getCookiesSync(SITE).find(({ key }) => key === 'csurftoken');
    expectIn('guest session', token);
    await http.request(`${SITE}/member-svc/v2/member/current-delivery-address/`, {
      method: 'PUT',
      headers: { ...CHANNEL, 'x-csurftoken': token.value },
      json: {
        lat: place.latitude,
        long: place.longitude,
        area: place.city,
        contact_zipcode: place.pin,
        return_hub_cookies: false,
      },
      ...call,
    });
    addCookies(call.jar, QUICK_COOKIES);
  }

  /** A guest whose address did not take is placed by IP address, and the replies look normal. */
  async function confirmAddress(place, call) {
    const reply = await http.request(`${SITE}/ui-svc/v2/header`, { headers: QUICK, ...call });
    const header = reply.json();
    const selected = String(header.selected_address_id);
    const address = header.addresses?.find(({ id }) => id != null && String(id) === selected);
    if (String(address?.pin) !== place.pin) throw wrongLocation();

    addCookies(call.jar, header.additional_cookies ?? {});
    const inForce = String(header.additional_cookies?._bb_sa_ids ?? '').match(/\d+/g) ?? [];
    const timeByArea = new Map([
      ...inForce.map((area) => [area, null]),
      ...header.sa_list.map(({ sa_id: area, eta }) => [String(area), cleanText(eta)]),
    ]);
    expectIn('service area', timeByArea.size > 0);
    return { served: true, jar: call.jar, timeByArea };
  }

  /** The location of a guest made earlier, or null if the store has forgotten that guest. */
  async function resumeGuest(cookies, place, call) {
    try {
      return await confirmAddress(place, { ...call, jar: CookieJar.deserializeSync(cookies) });
    } catch (error) {
      if (!error.kind || FORGOTTEN.includes(error.kind)) return null;
      throw error;
    }
  }

  async function locate(place, call) {
    if (place.latitude === null) return { served: false };
    // Each set-up leaves a guest address at the store, so all servers reuse one guest for a PIN.
    const key = `bigbasket:guest:${place.pin}`;
    const saved = await state.get(key);
    const resumed = saved && (await resumeGuest(saved, place, call));
    if (resumed) return resumed;
    if (saved) await state.delete(key);

    const asGuest = { ...call, jar: new CookieJar() };
    await http.request(`${SITE}/`, asGuest);
    if (!(await offersQuickDelivery(place, asGuest))) return { served: false };
    await setAddress(place, asGuest);
    const location = await confirmAddress(place, asGuest);
    await state.set(key, asGuest.jar.serializeSync(), { ttlMs: GUEST_MS });
    return location;
  }

  async function search(text, { jar, timeByArea }, call) {
    const url = withQuery(`${SITE}/listing-svc/v2/products/`, { type: 'ps', slug: text, page: 1 });
    const reply = await http.request(url, { headers: QUICK, jar, accept: [204, 400], ...call });
    if (reply.status === 204) return [];
    if (reply.status === 400) {
      const lostAddress = reply.text.includes('Missing either Mid or AddressId');
      throw lostAddress ? wrongLocation() : badReply('The store answered with status 400.');
    }

    const { is_llm_flow: isFiller, tabs } = reply.json();
    if (isFiller === true) return [];
    const products = listOf(tabs[0].product_info.products).flatMap(withOtherPacks);
    expectIn('products', products.length > 0);
    const areas = products.map((product) => product?.visibility?.sa_id).filter(Boolean);
    if (areas.some((area) => !timeByArea.has(String(area)))) throw wrongLocation();
    return readRows(products, (product) => readProduct(product, timeByArea));
  }

  return { locate, search, locationMs: LOCATION_MS };
}
