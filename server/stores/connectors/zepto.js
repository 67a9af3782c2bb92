import { MINUTE_MS } from '../../../rules/time.js';
import { expectIn, flag, pathPart, readRows } from '../reply.js';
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
    price: product.price,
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

  async function search(query, { storeId, place }, { priority }) {
    const { latitude, longitude } = place;
    const result = await inTurn({
      key: `${place.pin} ${storeId}`,
      priority,
      prepare: (call) => session.callTool('select_store', { storeId, latitude, longitude }, call),
      run: (call) => session.callTool('search_products', { query, pageNumber: 0 }, call),
    });

    const { products, totalCount } = result.structuredContent;
    expectIn('products', products.length > 0 || !(totalCount > 0));
    return readRows(products, readProduct);
  }

  return { locate, search, close: session.drop, locationMs: LOCATION_MS };
}
