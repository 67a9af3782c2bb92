import { unitPrice } from '../../../rules/unitPrice.js';
import { lowestPriceAt } from './listPrice';

/**
 * This pack and the others, each `{ product, price, unitPrice, old, bestValue }`. Only current
 * prices in one unit compete for best value, and a tie has no winner.
 */
export function comparePacks({ product, cheapest, otherPacks }, now) {
  const priced = (pack, lowest) => ({
    product: pack,
    price: lowest?.price ?? null,
    unitPrice: lowest ? unitPrice(lowest.price, pack) : null,
    old: Boolean(lowest?.stale),
  });
  const packs = [
    priced(product, cheapest),
    ...otherPacks.map((pack) => priced(pack, lowestPriceAt(pack, now))),
  ];

  const [best, second] = packs
    .filter((pack) => pack.unitPrice && !pack.old)
    .filter((pack) => pack.product.quantity.unit === product.quantity?.unit)
    .sort((a, b) => a.unitPrice.amount - b.unitPrice.amount);
  const winner = second?.unitPrice.amount > best?.unitPrice.amount ? best : null;
  return packs.map((pack) => ({ ...pack, bestValue: pack === winner }));
}
