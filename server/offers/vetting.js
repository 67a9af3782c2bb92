import { isPlausiblePrice } from '../matching/index.js';

/**
 * The finding, or `unconfirmed` if it is a live answer that the product's other listings veto, or if
 * its price is implausible beside its MRP and the other stores' prices. This is decided each time
 * prices are shown, never stored, so that a wrong price which happened to arrive first cannot shut
 * the right ones out.
 */
export function vetted(finding, findings, product, catalogue) {
  const { store, record } = finding;
  if (!record) return finding;
  if (record.area && catalogue.isVetoed(product, store.id, record)) {
    return { store, status: 'unconfirmed' };
  }
  const others = [];
  for (const other of findings) {
    if (other.record && other.store !== store) others.push(other.record.price);
  }
  const trusted =
    isPlausiblePrice({ price: record.price, mrp: record.mrp, others }) ||
    catalogue.isLinked(product, store.id, record.listingId);
  return trusted ? finding : { store, status: 'unconfirmed', held: record };
}
