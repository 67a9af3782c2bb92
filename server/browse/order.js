/*
 * An order is a category sorted by lowest price: fresh prices, then old ones, then none, and by name
 * among equals. A product's rank is its place in `products`, which is by name. `keys` and
 * `holdsUntil` are indexed by rank, and `list` gives the products in order.
 *
 * Orders are never changed, so their parts are shared between places and serve as snapshots.
 */

const STALE_OFFSET = 2 ** 40;
const UNPRICED = 2 ** 41;

const sortKey = (lowest) => (lowest ? lowest.price + (lowest.stale ? STALE_OFFSET : 0) : UNPRICED);

const ranksByList = new WeakMap();

function ranksOf(products) {
  if (!ranksByList.has(products)) {
    ranksByList.set(products, new Map(products.map(({ id }, rank) => [id, rank])));
  }
  return ranksByList.get(products);
}

/** `sequence` is the ranks in any order; the nearer to sorted, the quicker. */
function sortedList(products, keys, sequence) {
  const sorted = sequence.toSorted((a, b) => keys[a] - keys[b] || a - b);
  return {
    sequence: sorted,
    length: sorted.length,
    slice: (start, end) => sorted.slice(start, end).map((rank) => products[rank]),
  };
}

/** An order over `products`, with what an `earlier` order knew of their prices. */
export function orderOver(products, earlier) {
  const places = products.map(({ id }) => earlier && ranksOf(earlier.products).get(id));
  const keys = Float64Array.from(places, (rank) => earlier?.keys[rank] ?? UNPRICED);
  // A product that has not been priced is due at once.
  const holdsUntil = Float64Array.from(places, (rank) => earlier?.holdsUntil[rank] ?? 0);
  return { products, keys, holdsUntil, list: sortedList(products, keys, [...products.keys()]) };
}

/** The order's products that have one of these ids, or whose price has aged by `now`. */
export function dueProducts({ products, holdsUntil }, ids, now) {
  const ranks = ranksOf(products);
  const due = new Set(ids.map((id) => products[ranks.get(id)]).filter(Boolean));
  for (let rank = 0; rank < products.length; rank++) {
    if (holdsUntil[rank] <= now) due.add(products[rank]);
  }
  return [...due];
}

/** The order with these prices, each `{ product, lowest }`. */
export function repriced(order, prices) {
  const { products, list } = order;
  const ranks = ranksOf(products);
  const changes = prices
    .map(({ product, lowest }) => ({
      rank: ranks.get(product.id),
      key: sortKey(lowest),
      until: lowest?.holdsUntil ?? Infinity,
    }))
    .filter(({ rank, key, until }) => key !== order.keys[rank] || until !== order.holdsUntil[rank]);
  if (changes.length === 0) return order;

  const [keys, holdsUntil] = [order.keys.slice(), order.holdsUntil.slice()];
  for (const { rank, key, until } of changes) {
    keys[rank] = key;
    holdsUntil[rank] = until;
  }
  return { products, keys, holdsUntil, list: sortedList(products, keys, list.sequence) };
}
