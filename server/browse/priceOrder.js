import { setImmediate as nextTurn } from 'node:timers/promises';
import { LRUCache } from 'lru-cache';
import { chunks } from '../catalogue/batches.js';
import { nationalView, viewKey } from '../offers/view.js';
import { dueProducts, orderOver, repriced } from './order.js';

// Another server's clock, or a write still in flight, can date an answer slightly in the past.
const CLOCK_SLACK_MS = 3000;
const KEPT = { maxSize: 1_000_000, max: 500 };

/**
 * Keeps categories sorted by lowest price.
 *
 * Pricing a whole category takes too long for a request. So it is done once for national prices,
 * and a place's order is that one with the few locally priced products moved. Both are then kept
 * current by moving only the products that were discovered or answered for, or whose price aged.
 *
 * What is kept of each is `{ order, asOf }`, and for a national one `idsByPrefix`: the products
 * that a feed prices for each PIN or prefix.
 */
export function createPriceOrder({ catalogue, offers }) {
  // Apart, so that visitors from many places cannot push out the orders that are dear to make.
  const national = new LRUCache(KEPT);
  const local = new LRUCache(KEPT);

  async function withPrices(order, ids, view, onPrice) {
    const prices = [];
    for (const batch of chunks(dueProducts(order, ids, Date.now()))) {
      if (prices.length > 0) await nextTurn();
      for (const row of await offers.lowestPrices(batch, view)) {
        prices.push({ product: row.product, lowest: row.lowest });
        onPrice?.(row);
      }
    }
    return repriced(order, prices);
  }

  async function build(products, view) {
    const asOf = Date.now();
    const idsByPrefix = new Map();
    const order = await withPrices(orderOver(products), [], view, ({ product, feedPins }) => {
      for (const prefix of feedPins) {
        if (!idsByPrefix.has(prefix)) idsByPrefix.set(prefix, []);
        idsByPrefix.get(prefix).push(product.id);
      }
    });
    return { order, asOf, idsByPrefix };
  }

  async function localised(categoryId, view) {
    const { order, asOf, idsByPrefix } = await current(categoryId, nationalView(view));
    const { pin } = view.place;
    const localAreas = view.areas.slice(1);
    const answered = await offers.productsAnsweredSince(localAreas, 0);
    const fed = [...pin].flatMap((_, end) => idsByPrefix.get(pin.slice(0, end + 1)) ?? []);
    return { order: await withPrices(order, [...answered, ...fed], view), asOf };
  }

  async function updated(kept, products, view) {
    const asOf = Date.now();
    const answered = await offers.productsAnsweredSince(view.areas, kept.asOf - CLOCK_SLACK_MS);
    const order = kept.order.products === products ? kept.order : orderOver(products, kept.order);
    return { ...kept, order: await withPrices(order, answered, view), asOf };
  }

  function current(categoryId, view) {
    const cache = view.place ? local : national;
    const key = `${catalogue.revision}|${categoryId}|${viewKey(view)}`;
    const products = catalogue.inCategory(categoryId);
    const next =
      cache.get(key)?.then((kept) => updated(kept, products, view)) ??
      (view.place ? localised(categoryId, view) : build(products, view));
    cache.set(key, next, { size: products.length + 1 });
    next.catch(() => cache.delete(key));
    return next;
  }

  /** The category's products in order, as a list with `length` and `slice` that never changes. */
  return async (categoryId, view) => (await current(categoryId, view)).order.list;
}
