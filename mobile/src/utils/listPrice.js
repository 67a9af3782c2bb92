import { formatRupees } from '../../../rules/money.js';
import { offersAt } from '../../../rules/offers.js';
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
  return {
    figure: formatRupees(lowest.price),
    note: lowest.stale ? `old price, ${age}` : `lowest seen, ${age}`,
    old: lowest.stale,
  };
}
