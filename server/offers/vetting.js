import { priceChecker } from '../catalogue/prices.js';

/**
 * The finding, or `unconfirmed` if it is a live answer that the product's other listings veto, or if
 * its price is implausible beside its MRP and the other stores' prices. This is decided each time
 * prices are shown, never stored, so that a wrong price which happened to arrive first cannot shut
 * the right ones out. A feed row that passed beside the other feeds meets the live prices here.
 */
export function vetted(finding, findings, product, catalogue) {
  const { store, record } = finding;
  if (!record) return finding;
  if (record.area && catalogue.isVetoed(product, store.id, record)) {
    return { store, status: 'unconfirmed' };
  }
  const check = priceChecker(findings.flatMap((other) => other.record ?? []));
  const trusted =
    check(record).isPlausible ||
    record.linked ||
    catalogue.isLinked(product, store.id, record.listingId);
  return trusted ? finding : { store, status: 'unconfirmed', held: record };
}
