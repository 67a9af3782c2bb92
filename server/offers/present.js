import { etaAt, etaLabel } from '../../rules/eta.js';
import { toRupees } from '../../rules/money.js';
import { storeSearchUrl } from '../../rules/stores.js';
import { unitPrice } from '../../rules/unitPrice.js';
import { storeQuery } from '../matching/index.js';
import { readDelivery } from '../stores/delivery.js';
import { freshUntil, isStale } from './recall.js';

export const isoTime = (moment) => (moment == null ? null : new Date(moment).toISOString());

/** The moment after which a store's terms forbid keeping a live answer, if they do. */
export const keepUntil = (store, record) =>
  record.area && store.keepMs ? record.fetchedAt + store.keepMs : null;

/** A quote counts only while its price is current; otherwise the typical time stands in. */
function deliveryOf(record, typical, now) {
  if (!record.inStock) return {};
  const promise = record.deliveryText ? readDelivery(record.deliveryText, now) : record.delivery;
  const quoted = promise && !isStale(record, now) && etaAt(promise, now);
  if (quoted) return { ...quoted, etaSource: 'quoted' };
  const estimated = typical && etaAt(typical, now);
  return estimated ? { ...estimated, etaSource: 'typical' } : {};
}

function scopeOf(store, record) {
  if (record.area) return store.scope;
  return record.pins ? 'pin' : 'country';
}

/** Gives the function that turns a store's finding into its line of the reply. */
export function presenter({ product, place, places, sample }) {
  const query = storeQuery(product);

  function toOffer(store, record, searchUrl, now) {
    const delivery = deliveryOf(record, places.typical(store.id, place), now);
    const price = toRupees(record.price);
    const fee = record.fee ?? store.fee(record.price);
    return {
      productId: product.id,
      storeId: store.id,
      title: record.title,
      price,
      mrp: toRupees(Math.max(record.mrp ?? 0, record.price)),
      unitPrice: unitPrice(price, product),
      fees: fee == null ? null : { delivery: toRupees(fee) },
      inStock: Boolean(record.inStock),
      etaMinutes: delivery.etaMinutes ?? null,
      etaLabel: etaLabel(delivery.etaMinutes),
      etaSource: delivery.etaSource ?? null,
      deliverBy: isoTime(delivery.deliverBy),
      scope: scopeOf(store, record),
      // The sample market's product pages do not exist.
      url: (!sample && record.url && store.offerUrl(record.url)) || searchUrl,
      fetchedAt: isoTime(record.fetchedAt),
      freshUntil: isoTime(freshUntil(record)),
      keepUntil: isoTime(keepUntil(store, record)),
      stale: isStale(record, now),
      sample,
      notices: store.notices,
    };
  }

  return ({ store, status, record, estimated }) => {
    const searchUrl = storeSearchUrl(store.id, query);
    return {
      storeId: store.id,
      status,
      ...(record && { offer: toOffer(store, record, searchUrl, Date.now()) }),
      ...(estimated && { estimated }),
      searchUrl,
    };
  };
}
