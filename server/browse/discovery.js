import { LRUCache } from 'lru-cache';
import { MINUTE_MS } from '../../rules/time.js';

const AT_ONCE = 4;
const REPEAT_AFTER_MS = 30 * MINUTE_MS;

/** Asks the stores about searches that the catalogue answers poorly. */
export function createDiscovery({ offers, stores }) {
  // A store whose terms limit how long its text is kept cannot be the source of a product.
  const sources = stores.all.filter((store) => store.connected && !store.keepMs);
  const running = new Set();
  const done = new LRUCache({ max: 2000, ttl: REPEAT_AFTER_MS });

  const keyOf = (text, place) => `${place.pin}|${text.toLowerCase()}`;

  async function start(text, place, mayAsk) {
    const key = keyOf(text, place);
    if (sources.length === 0 || done.has(key) || running.has(key) || running.size >= AT_ONCE)
      return;
    running.add(key);
    if (!(await mayAsk())) {
      running.delete(key);
      return;
    }
    Promise.all(sources.map((store) => offers.discover(store, text, place))).then(() => {
      done.set(key, true);
      running.delete(key);
    });
  }

  return { start, isRunning: (text, place) => running.has(keyOf(text, place)) };
}
