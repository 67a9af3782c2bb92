import { Router } from 'express';
import { MINUTE_MS } from '../../../rules/time.js';
import { PROMISES } from '../model/delivery.js';
import { roll } from '../model/dice.js';
import { isText, wholeNumber } from './http.js';
import {
  claim,
  conditional,
  container,
  countedAs,
  dueAt,
  dueDate,
  isPowder,
  join,
  percentOff,
  rupees,
  rupeeText,
  slug,
} from './wording.js';

const API = '/pwa-dweb-api/api/v4';

function name(item) {
  const hasClaim = item.categoryId !== 'medicines' && roll('1mg claim', item.name) < 0.3;
  const line = item.line.replace('Optimum Nutrition', '$& (ON)');
  return join([line, item.flavour, hasClaim && `| ${claim('tata1mg', item)}`]);
}

function label(item) {
  const form = isPowder(item) ? 'Powder' : /Syrup|Suspension|Gel|Cream|Lotion/.exec(item.line)?.[0];
  const size = item.packSize.replace(/ g$/, ' gm');
  return join([container(item), 'of', size, !countedAs(item) && form]);
}

function etaWords(promise) {
  if (promise.minutes) return ['Get in', `${promise.minutes} minutes`];
  if (promise.days === 1) return ['Delivery by', `tomorrow, ${promise.hour - 12}pm`];
  const { weekday, day, month } = dueDate(promise);
  return ['Get by', `${weekday}, ${day} ${month}`];
}

function estimate(item, spot) {
  const promise = PROMISES.tata1mg(item, spot);
  const now = Date.now();
  const due = promise.minutes ? now + promise.minutes * MINUTE_MS : dueAt(promise);
  const [lead, time] = etaWords(promise);
  return {
    text: `${lead} ${time}`,
    html: `<span>${lead}</span> <span><b>${time}</b></span>`,
    numbers: {
      eta: Math.round((due - now) / 1000),
      epoch_eta: Math.round(due / 1000),
      pincode: Number(spot.pin),
    },
  };
}

function toResult(row, defaultSpot) {
  const { item, id, price, mrp, inStock } = row;
  const isDrug = item.categoryId === 'medicines' || item.prescription;
  const eta = inStock && defaultSpot ? estimate(item, defaultSpot) : undefined;
  const coupon = rupees(conditional(price));
  const couponPrices = {
    sku_list_price: rupees(price),
    sku_coupon_price: coupon,
    sku_best_price: coupon,
  };
  return {
    type: isDrug ? 'drug' : 'otc',
    id: isDrug ? String(id) : id,
    name: row.isAdvert ? name(item) : name(item).replace(item.brand, '<b>$&</b>'),
    label: label(item),
    quantity_info: { selling_quantity: countedAs(item) ? item.amount : 1 },
    prices: {
      mrp: rupeeText(mrp),
      discounted_price: price < mrp ? rupeeText(price) : null,
      discount: price < mrp ? `${percentOff(row)}% off` : null,
      best_price: { tags: [{ mix_panel_data: couponPrices }] },
    },
    available: inStock,
    not_available_tag: inStock ? null : { text: 'Out of stock' },
    rx_required: item.prescription,
    url: isDrug ? `/drugs/${slug(item.name)}-${id}` : `/otc/${slug(item.name)}-otc${id}`,
    image: null,
    cropped_image_urls: [],
    eta: eta?.html ?? null,
    ga_data: { info: { text: eta?.text ?? null } },
    mix_panel_data: { ...eta?.numbers, sku_sponsored: row.isAdvert },
  };
}

const badRequest = (response) =>
  response.status(400).json({ is_success: false, errors: [{ message: 'A value is missing.' }] });

export function tata1mg({ shelf, geography, slowly, wrongPin }) {
  const site = Router();

  site.get(`${API}/pincode/:pin`, (request, response) => {
    response.json({
      is_success: true,
      data: { city: geography.atPin(request.params.pin).cityName },
    });
  });

  site.get(`${API}/city-serviceable`, ({ query }, response) => {
    if (!isText(query.city)) return badRequest(response);
    const { served } = geography.inCity(query.city);
    response.json({ is_success: true, data: { serviceable: served, pharma_available: served } });
  });

  site.get(`${API}/search/all`, slowly, (request, response) => {
    const { q, types, per_page = 10, page_number = 0, fetch_eta } = request.query;
    const size = wholeNumber(per_page, 1, 50);
    const page = wholeNumber(page_number, 0, 100);
    if (!isText(q) || !isText(types) || !size || page === undefined) return badRequest(response);

    // Only the header chooses the city. Without it the reply is for the site's home city.
    const asked = request.get('x-city') || 'Gurgaon';
    const spot = geography.inCity(wrongPin() ? geography.atPin(wrongPin()).cityName : asked);
    const defaultSpot = fetch_eta === 'true' && spot.defaultPin && geography.atPin(spot.defaultPin);
    const results = shelf.search(q, { spot, size, page }).map((row) => toResult(row, defaultSpot));
    if (results.length > 0) results.splice(1, 0, { type: 'banner', name: 'Join the care plan' });
    response.json({ is_success: true, data: { search_results: results, scroll_id: null } });
  });

  site.post('/pharmacy_api_gateway/v4/skus/:id/eta', (request, response) => {
    const { pincode, sku_id } = request.body ?? {};
    const hasHeaders = request.get('x-city') && request.get('x-pincode') === pincode;
    if (!hasHeaders || sku_id !== Number(request.params.id)) return badRequest(response);
    const spot = geography.atPin(wrongPin() ?? pincode);
    const row = shelf.find(sku_id);
    if (!row || !spot.served) return response.json({ data: { error: 'No estimate is available' } });
    const eta_widget = { header: estimate(row.item, spot).html, delivery: { pincode: spot.pin } };
    response.json({ is_success: true, data: { pincode: spot.pin, eta_widget, error: null } });
  });

  return { 'www.1mg.com': site };
}
