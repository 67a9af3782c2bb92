import { isPin } from '../../rules/pin.js';
import { DAY_MINUTES } from '../../rules/time.js';
import { loadDirectory } from './directory.js';
import { byLongestPrefix } from './prefixes.js';
import { QUICK_STORE_IDS, readCoverage, readTypicalTimes } from './tables.js';

/** The PIN directory and the two tables of estimates. Copies in `dataDir` replace the tables. */
export function loadPlaces({ dataDir } = {}) {
  const cities = Object.entries(readCoverage(dataDir));
  const { zones, stores: times } = readTypicalTimes(dataDir);
  const lookUp = loadDirectory();
  const zoneOf = byLongestPrefix(Object.entries(zones));

  const servedCityOf = new Map(
    QUICK_STORE_IDS.map((storeId) => {
      const served = cities.filter(([, { stores }]) => stores.includes(storeId));
      return [storeId, byLongestPrefix(served.map(([name, { prefixes }]) => [name, prefixes]))];
    }),
  );

  return {
    /** The place, or null for a PIN that nobody serves. */
    find(pin) {
      const place = isPin(pin) ? lookUp(pin) : null;
      return place && { ...place, zone: zoneOf(pin) ?? 'other' };
    },

    /** Our estimate of whether the store delivers there. A courier store always does. */
    covers(storeId, place) {
      const cityOf = servedCityOf.get(storeId);
      return !cityOf || (place.listed && cityOf(place.pin) !== undefined);
    },

    /** A cautious delivery promise for when the store quotes none, or null. */
    typical(storeId, place) {
      const time = times[storeId]?.[place.zone];
      return time ? { minutes: time.minutes ?? time.days * DAY_MINUTES } : null;
    },
  };
}
