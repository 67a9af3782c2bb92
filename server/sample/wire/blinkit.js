import { Router } from 'express';
import { blinkitClass, blinkitMinutes } from '../model/delivery.js';
import { between } from '../model/dice.js';
import { isText, spotAt } from './http.js';
import { join, metricPack, rupees, rupeeText } from './wording.js';

const PAGE_SIZE = 12;
const RELATED_FROM = 4;
const CARD = 'product_card_snippet_type_2';

const merchantId = (spot) => between([30_000, 999_999], 'merchant', spot.key);

function toCard({ item, id, price, mrp, inStock }, spot) {
  const name = join([item.line, item.flavour && `(${item.flavour})`]);
  const size = metricPack(item, { l: 'ltr' });
  const unit = item.count > 1 ? `${item.count} x ${size}` : size;
  const inventory = inStock ? between([2, 30], 'inventory', id, spot.key) : 0;
  const cart_item = {
    product_id: id,
    merchant_id: merchantId(spot),
    product_name: name,
    brand: item.brand,
    unit,
    price: rupees(price),
    mrp: rupees(mrp),
    inventory,
    eta_identifier: blinkitClass(item),
  };
  return {
    widget_type: CARD,
    data: {
      identity: { id: String(id) },
      product_id: String(id),
      merchant_id: String(merchantId(spot)),
      name: { text: name },
      brand_name: { text: item.brand },
      variant: { text: unit },
      normal_price: { text: rupeeText(price) },
      mrp: price < mrp ? { text: rupeeText(mrp) } : undefined,
      inventory,
      product_state: inStock ? 'available' : 'out_of_stock',
      // The store leaves this false on sold-out items too.
      is_sold_out: false,
      eta_identifier: blinkitClass(item),
      eta_tag: { title: { text: 'earliest' } },
      atc_action: { type: 'add_to_cart', add_to_cart: { cart_item } },
    },
  };
}

function toSnippet(packs, spot) {
  const cards = packs.map((row) => toCard(row, spot));
  if (cards.length === 1) return cards[0];
  return { ...cards[0], data: { ...cards[0].data, variant_list: cards } };
}

const heading = (text) => ({ widget_type: 'image_text_vr_type_header', data: { title: { text } } });

const etaMap = (spot, extraMinutes) =>
  Object.fromEntries(
    Object.entries(blinkitMinutes(spot)).map(([kind, eta]) => [kind, { eta: eta + extraMinutes }]),
  );

export function blinkit({ shelf, geography, slowly, wrongPin }) {
  const site = Router();
  const inForce = (spot) => (wrongPin() ? geography.pointOf(wrongPin()) : spot);

  function located(request, response, next) {
    const spot = inForce(spotAt(geography, request.get('lat'), request.get('lon')));
    if (!spot) return response.status(400).json({ error: 'location not found' });
    response.locals.spot = spot;
    next();
  }

  site.get('/location/info', ({ query }, response) => {
    const spot = inForce(spotAt(geography, query.lat, query.lon));
    if (!spot?.served) return response.json({ is_serviceable: false });
    const { name: city, state } = spot.city;
    const location_info = { city, state, postal_code: geography.pinNear(spot) };
    response.json({ is_serviceable: true, city, location_info });
  });

  site.get('/v1/consumerweb/eta', located, (request, response) => {
    const { spot } = response.locals;
    const action = (update_eta) => ({ type: 'update_eta', update_eta });
    if (!spot.served) {
      return response.json({ status_code: 'Non Serviceable', update_eta_action: action({}) });
    }
    const id = merchantId(spot);
    const { express } = blinkitMinutes(spot);
    response.json({
      eta_in_minutes: express,
      title: `Delivery in ${express} minutes`,
      update_eta_action: action({
        // A farther dark store comes first in the map, with slower times for the same classes.
        eta_map_v2: { [id - 1]: etaMap(spot, 20), [id]: etaMap(spot, 0) },
        merchant_info: { type: 'express', id: String(id), eta_identifier: 'express' },
      }),
    });
  });

  site.post('/v1/layout/search', located, slowly, (request, response) => {
    const { q } = request.query;
    if (!isText(q) || request.get('app_client') !== 'consumer_web' || !request.is('json')) {
      return response.status(400).json({ is_success: false });
    }
    const { spot } = response.locals;
    const rows = spot.served ? shelf.search(q, { spot, size: PAGE_SIZE }) : [];
    const cards = shelf.withOtherPacks(rows, spot).map((packs) => toSnippet(packs, spot));
    const related = cards.slice(RELATED_FROM);
    const snippets = [
      { widget_type: 'separator_v2_data', data: {} },
      ...cards.slice(0, RELATED_FROM),
      ...(related.length > 0 ? [heading('Showing related products'), ...related] : []),
    ];
    const custom_data = { search_input_keyword: q, search_result_count: String(cards.length) };
    response.json({
      is_success: true,
      response: { snippets, tracking: { le_meta: { custom_data } } },
    });
  });

  return { 'blinkit.com': site };
}
