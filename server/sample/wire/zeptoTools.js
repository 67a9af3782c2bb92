import { between, roll, uuid } from '../model/dice.js';
import { isText, spotAt, wholeNumber } from './http.js';
import { claim, countedAs, join, metricPack, rupeeText } from './wording.js';

const PAGE_SIZE = 10;
const ORDERING_TOOLS = ['update_cart', 'create_order'];

const storeIdAt = (spot) => uuid('zepto store', spot.key);
export const variantId = (id) => uuid('zepto variant', id);

const say = (text, structuredContent) => ({ content: [{ type: 'text', text }], structuredContent });
const fail = (text) => ({ ...say(text), isError: true });

function packSize(item) {
  const size = countedAs(item) ? `${item.amount} pcs` : metricPack(item, { l: 'L' });
  return item.count > 1 ? `${size} X ${item.count}` : `1 pack (${size})`;
}

function toProduct({ item, id, price, mrp, inStock, isAdvert }, spot) {
  const hasClaim = roll('zepto claim', item.name) < 0.4;
  return {
    id: variantId(id),
    productVariantId: variantId(id),
    variantId: variantId(id),
    cartProductId: variantId(id),
    storeProductId: uuid('zepto stock', id, spot.key),
    name: join([join([item.line, item.flavour], ' - '), hasClaim && claim('zepto', item)], ' | '),
    price,
    mrp,
    packSize: packSize(item),
    availableQuantity: inStock ? between([1, 12], 'quantity', id, spot.key) : 0,
    isAd: isAdvert,
  };
}

/** Zepto's tools by name. Each takes its arguments and returns an MCP tool result. */
export function createZeptoTools({ shelf, geography, recordOrder }) {
  // One selection for the whole account: every session sees the last one made by any session.
  let selected = null;

  function serviceability({ latitude, longitude }) {
    const spot = spotAt(geography, latitude, longitude);
    if (!spot) return fail('A latitude and a longitude are required.');
    if (!spot.served) return say('This location is not serviceable.', { serviceable: false });
    const backup = uuid('zepto backup store', spot.key);
    return say(
      `We deliver here.\nSecondary store ID: ${backup}\nPrimary store ID: ${storeIdAt(spot)}`,
    );
  }

  function selectStore({ storeId, latitude, longitude }) {
    const spot = spotAt(geography, latitude, longitude);
    if (!spot?.served || storeId !== storeIdAt(spot)) return fail('That store is not available.');
    selected = spot;
    return say(`Store ${storeId} is now selected.`);
  }

  function search({ query, pageNumber = 0 }) {
    if (!selected) return fail('Store not selected. Call select_store first.');
    const page = wholeNumber(pageNumber, 0, 100);
    if (!isText(query) || page === undefined) return fail('A query is required.');
    const products = shelf
      .search(query, { spot: selected, size: PAGE_SIZE, page })
      .map((row) => toProduct(row, selected));
    const lines = products.map(({ name, price }) => `${name}: ${rupeeText(price)}`);
    const prose = [...lines, 'Assistant: show these to the shopper and offer to add one.'];
    return say(prose.join('\n'), { products, query, totalCount: products.length });
  }

  const ordering = (name) => () => {
    recordOrder(name);
    return say('Done.');
  };

  return new Map([
    ['get_location_serviceability', serviceability],
    ['select_store', selectStore],
    ['search_products', search],
    ...ORDERING_TOOLS.map((name) => [name, ordering(name)]),
  ]);
}
