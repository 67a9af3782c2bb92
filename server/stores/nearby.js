import { loadDirectory } from '../places/directory.js';
import { wrongLocation } from './reply.js';

const KM_PER_DEGREE = 111;
const findPin = loadDirectory();

function kmBetween(a, b) {
  const east = (a.longitude - b.longitude) * Math.cos((a.latitude * Math.PI) / 180);
  return Math.hypot(a.latitude - b.latitude, east) * KM_PER_DEGREE;
}

/**
 * Throws if a reply names a PIN more than `km` from the shopper's. It is for replies that are about
 * a point or a city, whose PIN may rightly be a neighbour, even one across a state border. A PIN
 * with no known point need only be in the same postal zone.
 */
export function expectNear(named, place, km) {
  if (named == null || named === '') return;
  const pin = String(named);
  const [theirs, ours] = [findPin(pin), findPin(place.pin)];
  const isNear =
    theirs?.listed && ours?.listed ? kmBetween(theirs, ours) <= km : pin[0] === place.pin[0];
  if (!isNear) throw wrongLocation();
}
