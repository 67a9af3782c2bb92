import { loadDirectory } from '../places/directory.js';
import { kmBetween } from '../places/distance.js';
import { wrongLocation } from './reply.js';

const SAME_TOWN_KM = 50;
const findPin = loadDirectory();

/**
 * Throws if a reply names a PIN more than `km` from the shopper's. It is for replies that are about
 * a point or a city, whose PIN may rightly be a neighbour, even one across a state border. A PIN
 * with no known point need only be in the same postal zone.
 */
export function expectNear(named, place, km = SAME_TOWN_KM) {
  if (named == null || named === '') return;
  const pin = String(named);
  const [theirs, ours] = [findPin(pin), findPin(place.pin)];
  const isNear =
    theirs?.listed && ours?.listed ? kmBetween(theirs, ours) <= km : pin[0] === place.pin[0];
  if (!isNear) throw wrongLocation();
}
