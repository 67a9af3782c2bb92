import { randomUUID } from 'node:crypto';
import { Router } from 'express';
import { bigbasketArea, bigbasketMinutes } from '../model/delivery.js';
import { between } from '../model/dice.js';
import { cookiesOf, htmlPage, isText, spotAt, wholeNumber } from './http.js';
import {
  claim,
  container,
  countedAs,
  join,
  metricPack,
  rupees,
  slug,
  titleCase,
} from './wording.js';

// Where the store places a guest by IP address, which it does whenever a step was missed.
const FALLBACK_PIN = '500001';
const CSRF_LIFE_MS = 30 * 60_000;
const PAGE_SIZE = 20;

const SHELVES = { skincare: 'Skin Care', ayurveda: 'Ayurveda', medicines: 'Everyday Medicine' };

const areaId = (spot, area) => between([10_000, 999_999], 'service area', area, spot.key);
const areaIds = (spot) => Object.keys(bigbasketMinutes(spot)).map((area) => areaId(spot, area));
const etaText = (minutes) => (minutes < 60 ? `${minutes} mins` : `${minutes / 60} hrs`);

function category({ categoryId }) {
  if (categoryId === 'other') return { tlc_name: 'Household', mlc_name: 'Essentials' };
  const llc_name = SHELVES[categoryId] ?? 'Supplements & Proteins';
  return { tlc_name: 'Beauty & Hygiene', mlc_name: 'Health & Medicine', llc_name };
}

function toProduct({ item, id, price, mrp, inStock }, spot) {
  const area = bigbasketArea(item);
  const size = countedAs(item) ? `${item.amount} pcs` : metricPack(item, { l: 'L' });
  const details = join([item.flavour, claim('bigbasket', item)], ', ');
  const sp = String(rupees(price));
  return {
    id: String(id),
    desc: `${item.line.slice(item.brand.length + 1)} - ${details}`,
    brand: { name: item.brand, slug: slug(item.brand) },
    w: item.count > 1 ? `${item.count}x${size}` : size,
    pack_desc: item.count > 1 ? 'Multipack' : titleCase(container(item)),
    absolute_url: `/pd/${id}/${slug(`${item.name} ${size}`)}/`,
    category: category(item),
    availability: {
      avail_status: inStock ? '001' : '010',
      not_for_sale: false,
      short_eta: inStock && id % 2 ? etaText(bigbasketMinutes(spot)[area]) : undefined,
    },
    pricing: { discount: { mrp: String(rupees(mrp)), prim_price: { sp, rsp: sp } } },
    visibility: { sa_id: areaId(spot, area) },
    images: [],
    ean_code: item.barcodes[0] ?? '0',
    prescription_only: item.prescription,
    children: [],
  };
}

const refuse = (response, status, msg) =>
  response.status(status).json({ errors: [{ code: status, msg }] });

export function bigbasket({ shelf, geography, slowly, wrongPin }) {
  const site = Router();
  const addressAt = (pin) => ({ pin, spot: geography.pointOf(pin) });

  // The guest's address lives in its cookie, so the market keeps no sessions.
  function savedAddress(cookies) {
    const [latitude, longitude, pin] = String(cookies._bb_aid).split('_');
    const spot = spotAt(geography, latitude, longitude);
    return spot?.served ? { pin, spot } : undefined;
  }

  const addressInForce = (address) =>
    wrongPin() ? addressAt(wrongPin()) : (address ?? addressAt(FALLBACK_PIN));

  site.get('/', (request, response) => {
    response.cookie('_bb_vid', randomUUID()).send(htmlPage('<div id="__next"></div>'));
  });

  site.get('/ui-svc/v1/serviceable', (request, response) => {
    const spot = spotAt(geography, request.query.lat, request.query.lng);
    const isFromSite =
      request.get('x-channel') === 'BB-WEB' && request.get('x-caller') === 'UI-KIRK';
    if (!spot || !isFromSite) return refuse(response, 400, 'A header or coordinate is missing');
    if (!spot.served && !spot.onOutskirts) {
      const error = { code: 4056, code_str: 'SERVE4056', msg: 'No delivery at this place' };
      return response.status(303).json({ errors: [error] });
    }
    const [quick, slotted] = spot.served ? ['bb2.0', 'bb2.0'] : ['NA', 'bb1.0'];
    const where = spot.served && { city: spot.city.name, pincode: geography.pinNear(spot) };
    response.cookie('csurftoken', randomUUID(), { maxAge: CSRF_LIFE_MS }).json({
      serviceable_ecs_info: { bbnow: { serviceable: quick }, 'bb-b2c': { serviceable: slotted } },
      places_info: { lat: spot.latitude, lng: spot.longitude, area: 'Central', ...where },
    });
  });

  site.put('/member-svc/v2/member/current-delivery-address', (request, response) => {
    const { _bb_vid, csurftoken } = cookiesOf(request);
    if (!_bb_vid || !csurftoken || request.get('x-csurftoken') !== csurftoken) {
      return refuse(response, 403, 'The CSRF check failed');
    }
    const { lat, long, contact_zipcode } = request.body ?? {};
    if (!spotAt(geography, lat, long) || !/^\d{6}$/.test(contact_zipcode)) {
      return refuse(response, 400, 'The address is incomplete');
    }
    response.cookie('_bb_aid', [lat, long, contact_zipcode].join('_')).json({});
  });

  site.get('/ui-svc/v2/header', (request, response) => {
    const cookies = cookiesOf(request);
    const wantsQuick = cookies.xentrycontext === 'bbnow' && cookies.xentrycontextid === '10';
    const { pin, spot } = addressInForce(wantsQuick ? savedAddress(cookies) : undefined);
    const id = String(between([1e6, 1e7], 'address', pin));
    const sa_list = Object.entries(bigbasketMinutes(spot))
      .map(([area, minutes]) => ({ sa_id: areaId(spot, area), eta: etaText(minutes) }))
      .reverse();
    response.json({
      selected_address_id: id,
      addresses: [
        {
          id,
          pin: Number(pin),
          lat: spot.latitude,
          lng: spot.longitude,
          city_name: spot.city.name,
        },
      ],
      sa_list,
      additional_cookies: { _bb_sa_ids: areaIds(spot).join(',') },
    });
  });

  site.get('/listing-svc/v2/products', slowly, (request, response) => {
    const cookies = cookiesOf(request);
    if (!cookies._bb_vid)
      return refuse(response, 400, 'Missing either Mid or AddressId or lat-long');
    const page = wholeNumber(request.query.page, 1, 100);
    const isFromSite =
      request.get('x-channel') === 'BB-WEB' &&
      request.get('x-entry-context') === 'bbnow' &&
      request.get('x-entry-context-id') === '10';
    if (!isFromSite || request.query.type !== 'ps' || !isText(request.query.slug) || !page) {
      return refuse(response, 400, 'A header or parameter is missing');
    }
    const saved = savedAddress(cookies);
    const hasAreas = saved && cookies._bb_sa_ids === areaIds(saved.spot).join(',');
    const { spot } = addressInForce(hasAreas ? saved : undefined);
    const rows = shelf.search(request.query.slug, { spot, size: PAGE_SIZE, page: page - 1 });
    if (rows.length === 0) return response.status(204).end();
    const products = shelf.withOtherPacks(rows, spot).map(([first, ...others]) => ({
      ...toProduct(first, spot),
      children: others.map((row) => toProduct(row, spot)),
    }));
    response.json({
      is_llm_flow: false,
      tabs: [{ product_info: { products, number_of_pages: 1 } }],
    });
  });

  return { 'www.bigbasket.com': site };
}
