import { toPaise, toRupees } from './money.js';

const MEASURES = new Set(['g', 'ml']);

const share = (rupees, parts) => toRupees(Math.round(toPaise(rupees) / parts));

/**
 * `{ amount, per, perServing }` in rupees, where `per` is "100 g", "100 ml" or a counted unit such
 * as "tablet"; null when the product's quantity is unknown.
 */
export function unitPrice(rupees, { quantity, servings }) {
  if (!(quantity?.amount > 0)) return null;
  const measured = MEASURES.has(quantity.unit);
  return {
    amount: share(rupees, measured ? quantity.amount / 100 : quantity.amount),
    per: measured ? `100 ${quantity.unit}` : quantity.unit,
    perServing: servings > 0 ? share(rupees, servings) : null,
  };
}
