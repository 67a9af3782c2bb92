import { formatRupees } from '../../../rules/money.js';
import { cheapestFirst } from '../../../rules/offers.js';
import { storeName } from '../../../rules/stores.js';
import { SAMPLE_NOTICE } from '../config/wording';
import { etaText, feeText, momentText } from './offerText';
import { joinFacts, productTitle } from './text';

function offerLines(offer) {
  const standing = offer.inStock ? etaText(offer) : 'out of stock';
  const price = `${storeName(offer.storeId)}: ${formatRupees(offer.price)}`;
  const checked = `${offer.stale ? 'Old price from' : 'Price as of'} ${momentText(offer.fetchedAt)}`;
  return [joinFacts(price, standing, feeText(offer)), checked, offer.url].join('\n');
}

/** The comparison as a message. It will be read later, so each price has its date and time. */
export function comparisonText({ product, pin, offers }) {
  const paragraphs = [
    offers.some((offer) => offer.sample) && SAMPLE_NOTICE,
    `${productTitle(product)}\nPrices at PIN ${pin}`,
    ...[...offers].sort(cheapestFirst).map(offerLines),
    'Stores may add fees at checkout.',
    ...new Set(offers.flatMap((offer) => offer.notices)),
  ];
  return paragraphs.filter(Boolean).join('\n\n');
}
