import { LRUCache } from 'lru-cache';
import { MINUTE_MS } from '../../rules/time.js';

const QUEUE_LENGTH = 60;
const AT_ONCE = 3;
const RETRY_AFTER_MS = 2 * MINUTE_MS;

/**
 * Fetches the prices that lists lack, with a short queue for each store. Rows with no price go
 * first, then the page most recently looked at; what a full queue pushes out is simply dropped.
 */
export function createRefresher({ offers }) {
  const lanes = new Map();
  const tried = new LRUCache({ max: 20_000, ttl: RETRY_AFTER_MS });
  let closed = false;

  function laneOf(store) {
    if (!lanes.has(store)) lanes.set(store, { waiting: [], active: new Set() });
    return lanes.get(store);
  }

  const jobKey = (store, product, place) => `${store.id}|${product.id}|${place.pin}`;

  function advance(store) {
    const { waiting, active } = laneOf(store);
    while (!closed && active.size < AT_ONCE && waiting.length > 0) {
      const { key, product, place } = waiting.shift();
      active.add(key);
      tried.set(key, true);
      offers.refresh(store, product, place).then(() => {
        active.delete(key);
        advance(store);
      });
    }
  }

  function enqueue(store, rows, place) {
    const lane = laneOf(store);
    const jobs = rows
      .map(({ product, lowest }) => ({
        key: jobKey(store, product, place),
        unpriced: !lowest || lowest.stale,
        product,
        place,
      }))
      .filter(({ key }) => !tried.has(key));
    const keys = new Set(jobs.map(({ key }) => key));
    lane.waiting = [...jobs, ...lane.waiting.filter(({ key }) => !keys.has(key))]
      .sort((a, b) => b.unpriced - a.unpriced)
      .slice(0, QUEUE_LENGTH);
    advance(store);
  }

  function isQueued(store, product, place) {
    const { waiting, active } = laneOf(store);
    const key = jobKey(store, product, place);
    return active.has(key) || waiting.some((job) => job.key === key);
  }

  /** Takes rows from `offers.lowestPrices`; gives the products for which a price is on its way. */
  function request(rows, place) {
    for (const store of new Set(rows.flatMap((row) => row.unasked))) {
      const lacking = rows.filter((row) => row.unasked.includes(store));
      enqueue(store, lacking, place);
    }
    const pending = rows.filter(({ product, unasked }) =>
      unasked.some((store) => isQueued(store, product, place)),
    );
    return new Set(pending.map((row) => row.product));
  }

  return { request, close: () => (closed = true) };
}
