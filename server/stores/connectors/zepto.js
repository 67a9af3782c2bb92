import { MINUTE_MS } from '../../../rules/time.js';
import {
  countedRows,
  expectIn,
  flag,
  pathPart,
  readRows,
  successful,
  wrongLocation,
} from '../reply.js';
import { createSession, proseOf } from './zepto/session.js';
import { createZeptoTokens } from './zepto/tokens.js';
import { createTurns } from './zepto/turns.js';

export { hosts } from './zepto/addresses.js';

// The store for a point has been seen to change four times in an hour.
const LOCATION_MS = 10 * MINUTE_MS;
const PRIMARY_STORE = /Primary store ID:\W{1,5}([0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12})/i;

/** Amounts are whole paise already. */
function readProduct(product) {
  const id = pathPart(product.productVariantId);
  const quantity = product.availableQuantity;
  return {
    id,
    title: product.name,
    pack: product.packSize,
    price: product.price ?? NaN,
    mrp: product.mrp,
    inStock: Number.isInteger(quantity) ? quantity > 0 : undefined,
    url: `https://www.zepto.com/pn/product/pvid/${id}`,
    imageUrl: product.imageUrl?.replaceAll?.('|', '%7C'),
    sponsored: flag(product.isAd),
  };
}

export function connect({ http, state, standIn }) {
  const session = createSession({ http, tokens: createZeptoTokens({ http, state, standIn }) });
  const inTurn = createTurns({ http, state, session });

  async function locate({ latitude, longitude }, { priority }) {
    if (latitude === null) return { served: false };
    // This tool is reported to move the session to the point too, so it also waits for a turn.
    const result = await inTurn({
      key: 'serviceability',
      priority,
      run: (call) => session.callTool('get_location_serviceability', { latitude, longitude }, call),
    });

    const { serviceable, storeId: named, primaryStoreId } = result.structuredContent ?? {};
    if (serviceable === false) return { served: false };
    const storeId = pathPart(primaryStoreId ?? named) ?? PRIMARY_STORE.exec(proseOf(result))?.[1];
    // The wording for an unserved point is not known, so prose with no store is not taken for it.
    expectIn('store for this PIN', storeId);
    return { served: true, storeId };
  }

  /** A selection that did not take would leave the store of the PIN before in force. */
  async function select({ storeId, place: { latitude, longitude } }, call) {
    const result = await session.callTool('select_store', { storeId, latitude, longitude }, call);
    const { storeId: selected = storeId } = successful(result.structuredContent ?? {});
    if (selected !== storeId) throw wrongLocation();
  }

  async function search(text, location, { priority }) {
    // Replies repeat the query, and a shopper's "rate_limit" must not pass for the server's.
    const query = text.replaceAll('_', ' ');
    const result = await inTurn({
      key: `${location.place.pin} ${location.storeId}`,
      priority,
      prepare: (call) => select(location, call),
      run: (call) => session.callTool('search_products', { query, pageNumber: 0 }, call),
    });

    const { products, totalCount } = successful(result.structuredContent);
    return readRows(countedRows(products, totalCount), readProduct);
  }

  return { locate, search, close: session.drop, locationMs: LOCATION_MS };
}
