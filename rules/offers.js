import { FAST_MINUTES, etaLabel } from './eta.js';
import { storeName } from './stores.js';
import { MINUTE_MS } from './time.js';

/** How long a store's answer is reused, counted from `fetchedAt` on server and phone alike. */
export const OFFER_FRESH_MS = 30 * MINUTE_MS;

const NEVER = Number.MAX_SAFE_INTEGER;
const arrival = (offer) => (offer.deliverBy ? Date.parse(offer.deliverBy) : NEVER);
const hasPassed = (moment, now) => moment != null && Date.parse(moment) <= now;

const byStanding = (a, b) => Boolean(a.stale) - Boolean(b.stale) || b.inStock - a.inStock;
const byEta = (a, b) => (a.etaMinutes ?? NEVER) - (b.etaMinutes ?? NEVER);
const byStoreName = (a, b) => storeName(a.storeId).localeCompare(storeName(b.storeId));

/** Current before stale, in stock before sold out, then price, delivery time and store name. */
export const cheapestFirst = (a, b) =>
  byStanding(a, b) || a.price - b.price || byEta(a, b) || byStoreName(a, b);

export const fastestFirst = (a, b) =>
  byStanding(a, b) || byEta(a, b) || arrival(a) - arrival(b) || cheapestFirst(a, b);

export const isFast = (offer) => offer.etaMinutes != null && offer.etaMinutes <= FAST_MINUTES;

/** Only an offer that can be bought at its price today may carry a badge. */
export const isBuyable = (offer) => offer.inStock && !offer.stale;

export const cheapestOffer = (offers) => offers.filter(isBuyable).sort(cheapestFirst)[0] ?? null;

/** An estimate is never "Fastest": only a time that the store quoted counts. */
export const fastestOffer = (offers) =>
  offers
    .filter((offer) => isBuyable(offer) && offer.etaSource === 'quoted')
    .sort(fastestFirst)[0] ?? null;

const NO_ETA = { etaMinutes: null, etaLabel: etaLabel(null), etaSource: null, deliverBy: null };

/**
 * Kept offers as they stand at `now`: gone past `keepUntil`, stale past `freshUntil`, and without
 * a quoted delivery time that has passed.
 */
export const offersAt = (offers, now) =>
  offers
    .filter((offer) => !hasPassed(offer.keepUntil, now))
    .map((offer) => ({
      ...offer,
      ...(offer.etaSource === 'quoted' && hasPassed(offer.deliverBy, now) && NO_ETA),
      stale: Boolean(offer.stale) || hasPassed(offer.freshUntil, now),
    }));
