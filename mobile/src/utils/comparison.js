import {
  cheapestFirst,
  cheapestOffer,
  fastestFirst,
  fastestOffer,
  isBuyable,
  isFast,
  offersAt,
} from '../../../rules/offers.js';
import { STORES, findStore, storeSearchUrl } from '../../../rules/stores.js';
import { withoutExpired } from './answers';

const ORDERS = { cheapest: cheapestFirst, fastest: fastestFirst };

const fetchedAt = (offer) => Date.parse(offer.fetchedAt);

/** The age of the oldest current price; or, when all are stale, of the newest. */
function lastUpdated(offers) {
  const current = offers.filter((offer) => !offer.stale);
  if (current.length > 0) return Math.min(...current.map(fetchedAt));
  return offers.length > 0 ? Math.max(...offers.map(fetchedAt)) : null;
}

/** Every store with no offer. One that has not answered is 'waiting', and afterwards 'unheard'. */
function storesWithoutOffer(answers, { product, loading }) {
  const search = `${product.name} ${product.packSize ?? ''}`.trim();
  return STORES.map(({ id }) => ({
    storeId: id,
    status: loading ? 'waiting' : 'unheard',
    searchUrl: storeSearchUrl(id, search),
    ...answers.find((answer) => answer.storeId === id),
  })).filter((answer) => !answer.offer);
}

/** What the stores' answers amount to at `now`. */
export function summarise({ answers, product, loading }, now) {
  const kept = withoutExpired(answers, now).filter((answer) => findStore(answer.storeId));
  const offers = offersAt(kept.map((answer) => answer.offer).filter(Boolean), now);
  return {
    offers,
    others: storesWithoutOffer(kept, { product, loading }),
    cheapest: cheapestOffer(offers),
    fastest: fastestOffer(offers),
    updatedAt: lastUpdated(offers),
    sample: offers.some((offer) => offer.sample),
  };
}

/** The rows for the shopper's sort and filter, and the offer for the summary bar. */
export function arrange(offers, { sort, fastOnly }) {
  const rows = offers.filter((offer) => !fastOnly || isFast(offer)).sort(ORDERS[sort]);
  const fastest = sort === 'fastest' ? fastestOffer(rows) : null;
  const timed = offers.filter((offer) => isBuyable(offer) && offer.etaMinutes != null);
  const cheapestTitle = fastOnly ? 'Cheapest fast delivery' : 'Cheapest';
  return {
    current: rows.filter((offer) => !offer.stale),
    stale: rows.filter((offer) => offer.stale),
    best: fastest ?? cheapestOffer(rows),
    bestTitle: fastest ? 'Fastest' : cheapestTitle,
    nextFastest: timed.sort(fastestFirst)[0] ?? null,
  };
}
