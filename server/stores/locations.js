import { LRUCache } from 'lru-cache';
import { HOUR_MS, MINUTE_MS } from '../../rules/time.js';
import { StoreError } from './errors.js';
import { createSharing } from './sharing.js';

const MAX_PINS = 2000;
const SERVED_MS = 6 * HOUR_MS;
// Stores also turn an area away for a while, in heavy rain or a rush.
const UNSERVED_MS = 10 * MINUTE_MS;
const JUST_SET_UP_MS = 15_000;
const EVERYWHERE = { served: true, area: 'country' };

/**
 * Remembers what a connector's `locate(place, call)` set up for each PIN. A location is
 * `{ served, area, place, at }` with whatever else the connector put in it.
 */
export function createLocations({ locate, locationMs = SERVED_MS }) {
  const remembered = new LRUCache({ max: MAX_PINS });
  const share = createSharing();

  function isCurrent({ served, at }) {
    return Date.now() - at < (served ? locationMs : Math.min(locationMs, UNSERVED_MS));
  }

  async function setUp(place, priority) {
    const found = await locate(place, { priority });
    const location = { area: `pin:${place.pin}`, ...found, place, at: Date.now() };
    remembered.set(place.pin, location);
    return location;
  }

  async function find(place, priority) {
    if (!locate) return EVERYWHERE;
    const known = remembered.get(place.pin);
    if (known && isCurrent(known)) return known;
    return share(place.pin, priority, () => setUp(place, priority));
  }

  async function findServed(place, priority) {
    const location = await find(place, priority);
    if (location.served) return location;
    throw new StoreError('wrong_location', 'The store does not deliver to this PIN.');
  }

  /** Runs `use(location)`. If the store has moved an older location, sets it up again, once. */
  async function at(place, priority, use) {
    const location = await findServed(place, priority);
    const mayHaveMoved = Date.now() - location.at > JUST_SET_UP_MS;
    try {
      return await use(location);
    } catch (error) {
      if (error.kind !== 'wrong_location' || !mayHaveMoved) throw error;
      if (remembered.peek(place.pin) === location) remembered.delete(place.pin);
      return use(await findServed(place, priority));
    }
  }

  return { find, at };
}
