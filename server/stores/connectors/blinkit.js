import { MINUTE_MS } from '../../../rules/time.js';
import { readDelivery } from '../delivery.js';
import { expectNear } from '../nearby.js';
import {
  expectIn,
  flag,
  fromRupees,
  isOneOf,
  listOf,
  pathPart,
  readRows,
  successful,
  withQuery,
  wrongLocation,
} from '../reply.js';

const SITE = 'https://blinkit.com';
const PRODUCT_CARD = 'product_card_snippet_type_2';
// The dark store for a point, and its delivery times, change within minutes.
const LOCATION_MS = 5 * MINUTE_MS;

export const hosts = ['blinkit.com'];

const headersAt = ({ latitude, longitude }) => ({
  lat: String(latitude),
  lon: String(longitude),
  app_client: 'consumer_web',
});

/** A card, then its other packs, which are whole cards of the same shape. */
function withOtherPacks({ data: card }) {
  const others = Array.isArray(card?.variant_list) ? card.variant_list : [];
  return [card, ...others.map((variant) => variant?.data)];
}

function readCard(card, timesByStore) {
  const id = pathPart(card.identity?.id ?? card.product_id);
  const item = card.atc_action?.add_to_cart?.cart_item;
  expectIn('product', pathPart(card.merchant_id) && (!item || String(item.product_id) === id));

  // A card's dark store is the reply's only trace of the location that it was priced for.
  const times = timesByStore.get(String(card.merchant_id));
  if (!times) throw wrongLocation();
  // `eta_tag` is decoration. Medicines have classes of their own, with longer times.
  const minutes = times[card.eta_identifier]?.eta;
  // `is_sold_out` stays false on sold-out items.
  const inStock = isOneOf(card.product_state, 'available') && card.inventory !== 0;
  return {
    id,
    title: card.name.text,
    brand: card.brand_name?.text ?? item?.brand,
    pack: card.variant?.text,
    price: fromRupees(item ? item.price : card.normal_price?.text),
    mrp: fromRupees(item ? item.mrp : card.mrp?.text),
    inStock,
    url: `${SITE}/prn/product/prid/${id}`,
    imageUrl: card.image?.url,
    prescription: String(card.eta_identifier).startsWith('pharma_rx'),
    delivery: readDelivery(minutes, Date.now()),
  };
}

export function connect({ http }) {
  async function locate(place, call) {
    if (place.latitude === null) return { served: false };
    const headers = headersAt(place);
    const get = async (url) => (await http.request(url, { headers, ...call })).json();
    const [info, eta] = await Promise.all([
      get(withQuery(`${SITE}/location/info`, { lat: headers.lat, lon: headers.lon })),
      get(`${SITE}/v1/consumerweb/eta`),
    ]);

    const served = flag(info.is_serviceable);
    if (served === false || eta.status_code === 'Non Serviceable') return { served: false };
    expectNear(info.location_info?.postal_code, place);

    const timesByStore = new Map(Object.entries(eta.update_eta_action.update_eta.eta_map_v2));
    expectIn('dark store', served && timesByStore.size > 0);
    return { served, timesByStore };
  }

  async function search(text, { place, timesByStore }, call) {
    const url = withQuery(`${SITE}/v1/layout/search`, { q: text, search_type: 'type_to_search' });
    const options = { method: 'POST', headers: headersAt(place), json: {}, ...call };
    const { response } = successful((await http.request(url, options)).json());

    const cards = listOf(response.snippets)
      .filter((snippet) => snippet?.widget_type === PRODUCT_CARD)
      .flatMap(withOtherPacks);
    const count = response.tracking?.le_meta?.custom_data?.search_result_count;
    expectIn('products', cards.length > 0 || String(count) === '0');
    return readRows(cards, (card) => readCard(card, timesByStore));
  }

  return { locate, search, locationMs: LOCATION_MS };
}
