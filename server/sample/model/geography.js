import { kmBetween } from '../../places/distance.js';
import { readTable } from './table.js';

const CITIES = readTable('cities').map((row) => ({
  ...row,
  latitude: Number(row.latitude),
  longitude: Number(row.longitude),
  radiusKm: Number(row.radiusKm),
  pinPrefixes: row.pinPrefixes.split(';'),
}));

// Tata 1mg, PharmEasy and Apollo know these places and do not deliver there.
const OUT_OF_REACH = [
  { name: 'Port Blair', pinPrefixes: ['744'] },
  { name: 'Kavaratti', pinPrefixes: ['68255'] },
  { name: 'Leh', pinPrefixes: ['194'] },
];

const holding = (pin, areas) =>
  areas.find(({ pinPrefixes }) => pinPrefixes.some((prefix) => pin.startsWith(prefix)));

const nearest = (point, candidates) =>
  candidates.reduce((best, next) =>
    kmBetween(point, next) < kmBetween(point, best) ? next : best,
  );

/**
 * Turns what a request says about its location into a spot: `{ key, served, ... }`. Prices, stock
 * and times are functions of the key.
 */
export function createGeography(places) {
  const placesByCity = new Map();

  function placesIn(city) {
    if (!placesByCity.has(city)) {
      const pins = city.pinPrefixes.flatMap((prefix) => {
        const first = Number(prefix.padEnd(6, '0'));
        return Array.from({ length: 10 ** (6 - prefix.length) }, (_, n) => String(first + n));
      });
      const known = pins.map((pin) => places.find(pin)).filter((place) => place?.listed);
      placesByCity.set(city, known);
    }
    return placesByCity.get(city);
  }

  function atPin(pin) {
    const place = /^\d{6}$/.test(pin) ? places.find(pin) : null;
    if (!place) return { key: pin, pin, served: false };
    const bigCity = holding(pin, CITIES);
    const outpost = holding(pin, OUT_OF_REACH);
    return {
      key: pin,
      pin,
      served: !outpost,
      zone: place.zone,
      cityName: (bigCity ?? outpost)?.name ?? place.city,
      inBigCity: Boolean(bigCity),
    };
  }

  function inCity(name) {
    const key = name.toLowerCase();
    const isNamed = (city) => city.name.toLowerCase() === key;
    return {
      key,
      served: !OUT_OF_REACH.some(isNamed),
      defaultPin: CITIES.find(isNamed)?.defaultPin,
    };
  }

  function atPoint(latitude, longitude) {
    const point = { latitude, longitude };
    const within = (radii) => CITIES.filter((c) => kmBetween(point, c) <= c.radiusKm * radii);
    const around = within(1);
    return {
      ...point,
      key: `${latitude.toFixed(3)},${longitude.toFixed(3)}`,
      served: around.length > 0,
      onOutskirts: around.length === 0 && within(2).length > 0,
      city: around.length > 0 ? nearest(point, around) : null,
    };
  }

  function pointOf(pin) {
    const place = places.find(pin);
    return place?.latitude == null ? { served: false } : atPoint(place.latitude, place.longitude);
  }

  /** The PIN that a quick store takes a served point to be in. It need not be the shopper's. */
  const pinNear = (spot) => nearest(spot, placesIn(spot.city)).pin;

  /** The spot whose prices a shopper at `pin` gets from a store of this scope. */
  function spotFor(scope, pin) {
    if (scope === 'point') return pointOf(pin);
    const spot = atPin(pin);
    if (scope === 'pin' || !spot.cityName) return spot;
    return scope === 'city' ? inCity(spot.cityName) : NATIONWIDE;
  }

  return { atPin, inCity, atPoint, pointOf, pinNear, spotFor };
}

export const NATIONWIDE = { key: 'india', served: true };
