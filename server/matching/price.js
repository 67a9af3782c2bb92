/** Rounding, and an MRP that has since gone up a little. */
const MOST_ABOVE_MRP = 1.25;
/** Marketplaces show up to 85% off. One tablet of a strip of ten is 90% off. */
const LEAST_SHARE_OF_MRP = 0.12;
/** A price from five years ago, or a sale, is within these multiples of another store's. */
const LEAST_SHARE_OF_OTHERS = 0.18;
const MOST_TIMES_OTHERS = 1 / LEAST_SHARE_OF_OTHERS;

const TIMES_IF_PAISE = [40, 250];

function median(values) {
  const sorted = [...values].sort((a, b) => a - b);
  const middle = (sorted.length - 1) / 2;
  return [sorted[Math.floor(middle)], sorted[Math.ceil(middle)]];
}

/**
 * Whether `price` can be what one pack costs, beside its MRP and the other stores' prices. All are
 * in paise. With an even number of other prices, either of the middle two may vouch for it.
 */
export function isPlausiblePrice({ price, mrp, others = [] }) {
  if (!(price > 0)) return false;
  if (mrp > 0 && price > mrp * MOST_ABOVE_MRP) return false;
  const known = others.filter((other) => other > 0);
  const fitsMrp = !(mrp > 0) || price >= mrp * LEAST_SHARE_OF_MRP;
  if (known.length === 0) return fitsMrp;
  const within = (other, least, most) => price >= other * least && price <= other * most;
  const middle = median(known);
  // Where other stores ask about as much, it is the MRP that is wrong.
  if (!fitsMrp) return middle.some((other) => within(other, 0.5, 2));
  // One low price cannot outvote a price that has its MRP, unless that looks like paise.
  if (known.length === 1 && mrp > 0 && price > known[0])
    return !within(known[0], ...TIMES_IF_PAISE);
  return middle.some((other) => within(other, LEAST_SHARE_OF_OTHERS, MOST_TIMES_OTHERS));
}
