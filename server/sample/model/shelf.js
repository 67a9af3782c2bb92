import { between, pick, roll } from './dice.js';
import { NATIONWIDE } from './geography.js';
import { ITEMS } from './items.js';
import { PROFILES } from './profiles.js';
import { rankItems } from './search.js';

const SOLD_OUT_SHARE = { wide: 0, fair: 0.05, narrow: 0.15 };
const FULL_PRICE_SHARE = { wide: 0, fair: 0.08, narrow: 0.15 };
const WHOLE_RUPEES_FROM_PAISE = 50_000;

// Near misses undercut the real thing, so that a wrong match shows up as the cheapest offer.
const NEAR_MISS_EXTRA_PERCENT = 6;

function isListed(storeId, item) {
  const profile = PROFILES[storeId];
  if (profile.skips?.includes(item.categoryId)) return false;
  if (item.prescription && !profile.prescriptions) return false;
  if (item.count > 1 && !profile.multipacks) return false;
  if (item.reach === 'wide') return true;
  const share = profile[item.reach] / (profile.weak?.includes(item.categoryId) ? 2 : 1);
  return roll('listed', storeId, item.id) < share;
}

function priceAt(storeId, item, spot) {
  const { discount, step } = PROFILES[storeId];
  const mrp = step === 100 ? Math.floor(item.mrp / 100) * 100 : item.mrp;
  if (roll('full price', storeId, item.id) < FULL_PRICE_SHARE[item.reach]) {
    return { price: mrp, mrp };
  }
  const [least, most] = discount;
  const extra = item.isStarter ? 0 : NEAR_MISS_EXTRA_PERCENT;
  const percent = least + extra + roll('price', storeId, item.id, spot.key) * (most - least);
  const unit = mrp >= WHOLE_RUPEES_FROM_PAISE ? 100 : step;
  return { price: Math.min(mrp, Math.round((mrp * (1 - percent / 100)) / unit) * unit), mrp };
}

/**
 * What one store sells. A row is `{ item, id, price, mrp, inStock, isAdvert }`, with money in
 * paise. `id` is the store's own eight-digit number for the item.
 */
export function createShelf(storeId) {
  const items = ITEMS.filter((item) => isListed(storeId, item));
  const ids = new Map(items.map((item) => [item, between([1e7, 1e8 - 1], storeId, item.id)]));
  const byId = new Map(items.map((item) => [ids.get(item), item]));
  const byProductId = new Map(items.map((item) => [item.id, item]));
  const advertised = items.filter((item) => item.reach === 'wide' && !item.prescription);

  const rowOf = (item, spot = NATIONWIDE) =>
    item && {
      item,
      id: ids.get(item),
      ...priceAt(storeId, item, spot),
      inStock: roll('stock', storeId, item.id, spot.key) >= SOLD_OUT_SHARE[item.reach],
      isAdvert: false,
    };

  function advertFor(best) {
    const rivals = advertised.filter(
      (item) => item.categoryId === best.categoryId && item.brand !== best.brand,
    );
    return pick(rivals, 'advert', storeId, best.id);
  }

  /** One page (from 0) of results. The first page opens with a rival brand's advert. */
  function search(text, { spot, size, page = 0 }) {
    const found = rankItems(text).filter((item) => ids.has(item));
    const advert = found.length > 0 ? advertFor(found[0]) : undefined;
    const shown = (advert ? [advert, ...found] : found).slice(page * size, (page + 1) * size);
    return shown.map((item, position) => ({
      ...rowOf(item, spot),
      isAdvert: Boolean(advert) && page === 0 && position === 0,
    }));
  }

  /**
   * Rows grouped as by a store that nests a product's packs under one card. The first pack on the
   * shelf heads the card, whichever pack the search found.
   */
  function withOtherPacks(rows, spot) {
    const names = new Set(rows.map(({ item }) => item.name));
    return [...names].map((name) =>
      items.filter((item) => item.name === name).map((item) => rowOf(item, spot)),
    );
  }

  return {
    ids: [...ids.values()],
    search,
    withOtherPacks,
    find: (id, spot) => rowOf(byId.get(Number(id)), spot),
    findProduct: (productId, spot) => rowOf(byProductId.get(productId), spot),
  };
}
