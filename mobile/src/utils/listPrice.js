import { formatRupees } from '../../../rules/money.js';
import { OFFER_FRESH_MS, offersAt } from '../../../rules/offers.js';
import { ageLabel } from '../../../rules/time.js';

/** A list item's lowest price as it stands at `now`: `{ price, stale, fetchedAt }` or undefined. */
export function lowestPriceAt(item, now) {
  if (item.lowestPrice == null) return undefined;
  const asOffer = {
    price: item.lowestPrice,
    stale: item.lowestPriceStale,
    fetchedAt: item.lowestPriceAt,
    keepUntil: item.lowestPriceKeepUntil,
  };
  return offersAt([asOffer], now)[0];
}

export function listPriceText(item, now) {
  const lowest = lowestPriceAt(item, now);
  if (!lowest) return { note: item.pricePending ? 'Checking prices…' : 'Open to compare stores' };
  const age = ageLabel(lowest.fetchedAt, now);
  const figure = formatRupees(lowest.price);
  if (lowest.stale) return { figure, note: `old price, ${age}`, old: true };
  const isRecent = now - Date.parse(lowest.fetchedAt) < OFFER_FRESH_MS;
  return { figure, note: isRecent ? 'lowest price' : `lowest price ${age}` };
}

/** True before the price arrives too, so that the notice does not push the rows down later. */
export const showsSamplePrice = (item) => Boolean(item.sample);

const standing = (item) => (item.lowestPrice == null ? 2 : Number(Boolean(item.lowestPriceStale)));

/** Current prices, then old ones, then none, as the server sorts a category. */
export const byLowestPrice = (a, b) => standing(a) - standing(b) || a.lowestPrice - b.lowestPrice;
