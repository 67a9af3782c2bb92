import { toRupees } from '../../rules/money.js';
import { unitPrice } from '../../rules/unitPrice.js';
import { isoTime } from '../offers/present.js';
import { createDiscovery } from './discovery.js';
import { createPriceOrder } from './priceOrder.js';
import { createRefresher } from './refresher.js';
import { createSnapshots } from './snapshots.js';

const PAGE_SIZE = 20;

/** Lists and search, priced from what is stored. Nothing here waits for a store. */
export function createBrowse(parts) {
  const { catalogue, offers, sample } = parts;
  const refresher = createRefresher(parts);
  const discovery = createDiscovery(parts);
  const byPrice = createPriceOrder(parts);
  const snapshots = createSnapshots();

  async function pricesOf(products, view) {
    const rows = await offers.lowestPrices(products, view);
    const pending = view.place ? refresher.request(rows, view.place) : new Set();
    return rows.map(({ product, lowest }) => ({
      id: product.id,
      lowestPrice: lowest && toRupees(lowest.price),
      lowestPriceStale: lowest?.stale ?? false,
      lowestPriceAt: isoTime(lowest?.fetchedAt),
      lowestPriceKeepUntil: isoTime(lowest?.keepUntil),
      pricePending: pending.has(product),
      sample,
    }));
  }

  async function itemsOf(products, view) {
    const prices = await pricesOf(products, view);
    // Two spreads in one literal would take V8's slow path.
    return products.map((product, index) => Object.assign({}, product, prices[index]));
  }

  async function category({ categoryId, sort, page, snapshot, place }) {
    const view = await offers.view(place);
    const list = { kind: `${categoryId}|${sort}`, pin: place?.pin };
    const sorted = () =>
      sort === 'price' ? byPrice(categoryId, view) : catalogue.inCategory(categoryId);
    const { id, rows } =
      (page > 1 && snapshots.find(list, snapshot)) || snapshots.take(list, await sorted());

    const end = page * PAGE_SIZE;
    const products = rows.slice(end - PAGE_SIZE, end);
    return { items: await itemsOf(products, view), page, hasMore: rows.length > end, snapshot: id };
  }

  async function search({ text, page, place, submitted, mayAsk }) {
    const found = catalogue.search(text, { offset: (page - 1) * PAGE_SIZE, limit: PAGE_SIZE });
    const mayDiscover = Boolean(submitted && place);
    if (mayDiscover && found.poor && page === 1) await discovery.start(text, place, mayAsk);
    const discovering = mayDiscover && discovery.isRunning(text, place);
    const items = await itemsOf(found.products, await offers.view(place));
    return { items, page, hasMore: found.hasMore, discovering };
  }

  /** Each item carries the id that was asked for, also after a merge. */
  async function prices(ids, place) {
    const known = [...new Set(ids)].filter((id) => catalogue.get(id));
    const products = known.map((id) => catalogue.get(id));
    const items = await pricesOf(products, await offers.view(place));
    return items.map((item, index) => ({ ...item, id: known[index] }));
  }

  async function detail(product, place) {
    const packs = await itemsOf(catalogue.otherPacks(product), await offers.view(place));
    const otherPacks = packs.map((pack) => ({
      ...pack,
      unitPrice: pack.lowestPrice && unitPrice(pack.lowestPrice, pack),
    }));
    return { ...product, otherPacks };
  }

  return { category, search, prices, detail, close: refresher.close };
}
