import { setImmediate as nextTurn } from 'node:timers/promises';
import { LRUCache } from 'lru-cache';
import { nationalView, viewKey } from '../offers/view.js';

const BATCH = 500;
// Another server's clock, or a write still in flight, can date an answer slightly in the past.
const CLOCK_SLACK_MS = 3000;
const KEPT_ROWS = 2_000_000;

const STALE_OFFSET = 2 ** 40;
const UNPRICED = 2 ** 41;
const sortKey = (lowest) => (lowest ? lowest.price + (lowest.stale ? STALE_OFFSET : 0) : UNPRICED);

const byPriceThenName = (a, b) => a.key - b.key || a.rank - b.rank;

const ranksOf = (products) => new Map(products.map((product, rank) => [product.id, rank]));

/**
 * Keeps categories sorted by lowest price: fresh prices, then old ones, then none.
 *
 * Pricing a whole category takes too long for a request. So it is done once for national prices,
 * and a place's order is that one with the few locally priced products moved. Both are then kept
 * current by moving only the products that were discovered or answered for, or whose price aged.
 */
export function createPriceOrder({ catalogue, offers }) {
  const orders = new LRUCache({ maxSize: KEPT_ROWS, max: 500 });

  async function priceEntries(products, ranks, view, onRow) {
    const entries = [];
    for (let start = 0; start < products.length; start += BATCH) {
      if (start > 0) await nextTurn();
      for (const row of await offers.lowestPrices(products.slice(start, start + BATCH), view)) {
        const { product, lowest } = row;
        const holdsUntil = lowest?.holdsUntil ?? Infinity;
        entries.push({ product, rank: ranks.get(product.id), key: sortKey(lowest), holdsUntil });
        onRow?.(row);
      }
    }
    return entries;
  }

  const earliestChange = (entries) =>
    entries.reduce((soonest, entry) => Math.min(soonest, entry.holdsUntil), Infinity);

  async function build(products, view) {
    const asOf = Date.now();
    const ranks = ranksOf(products);
    const idsByPrefix = new Map();
    const entries = await priceEntries(products, ranks, view, ({ product, feedPins }) => {
      for (const prefix of feedPins) {
        if (!idsByPrefix.has(prefix)) idsByPrefix.set(prefix, []);
        idsByPrefix.get(prefix).push(product.id);
      }
    });
    entries.sort(byPriceThenName);
    return { products, ranks, idsByPrefix, entries, asOf, changesAt: earliestChange(entries) };
  }

  async function moved(order, ids, view) {
    const { products, ranks } = order;
    const moving = new Set(ids.map((id) => ranks.get(id)).filter((rank) => rank !== undefined));
    if (moving.size === 0) return order;
    const repriced = [...moving].map((rank) => products[rank]);
    const entries = order.entries
      .filter((entry) => !moving.has(entry.rank))
      .concat(await priceEntries(repriced, ranks, view))
      .sort(byPriceThenName);
    return { ...order, entries, changesAt: earliestChange(entries) };
  }

  /** The order over a category that has gained products. */
  function grown(order, products, view) {
    const ranks = ranksOf(products);
    const entries = order.entries
      .map((entry) => ({ ...entry, rank: ranks.get(entry.product.id) }))
      .filter((entry) => entry.rank !== undefined);
    const added = products.map(({ id }) => id).filter((id) => !order.ranks.has(id));
    return moved({ ...order, products, ranks, entries }, added, view);
  }

  async function updated(order, view) {
    const asOf = Date.now();
    const answered = await offers.productsAnsweredSince(view.areas, order.asOf - CLOCK_SLACK_MS);
    const aged = order.changesAt <= asOf ? order.entries.filter((e) => e.holdsUntil <= asOf) : [];
    const ids = [...answered, ...aged.map((entry) => entry.product.id)];
    return { ...(await moved(order, ids, view)), asOf };
  }

  async function localised(categoryId, view) {
    const national = await current(categoryId, nationalView(view));
    const { pin } = view.place;
    const localAreas = view.areas.slice(1);
    const answered = await offers.productsAnsweredSince(localAreas, 0);
    const fed = [...pin].flatMap((_, end) => national.idsByPrefix.get(pin.slice(0, end + 1)) ?? []);
    return moved(national, [...answered, ...fed], view);
  }

  async function following(previous, categoryId, view) {
    const order = await previous;
    const products = catalogue.inCategory(categoryId);
    if (order?.products === products) return updated(order, view);
    if (view.place) return localised(categoryId, view);
    return order ? updated(await grown(order, products, view), view) : build(products, view);
  }

  function current(categoryId, view) {
    const key = `${catalogue.revision}|${categoryId}|${viewKey(view)}`;
    const next = following(orders.get(key), categoryId, view);
    orders.set(key, next, { size: catalogue.inCategory(categoryId).length + 1 });
    next.catch(() => orders.delete(key));
    return next;
  }

  /** Entries `{ product }` in order. The array is never changed, so it can serve as a snapshot. */
  return async (categoryId, view) => (await current(categoryId, view)).entries;
}
