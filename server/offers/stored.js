import { vetted } from './vetting.js';
import { freshUntil, isStale, recall } from './recall.js';
import { keepUntil } from './present.js';
import { viewFrom } from './view.js';

function lowestOf(slots, product, catalogue, now) {
  const findings = slots.map(({ finding }) => finding);
  const lowest = findings
    .filter((finding) => finding.record?.inStock)
    .sort(
      (a, b) => isStale(a.record, now) - isStale(b.record, now) || a.record.price - b.record.price,
    )
    .find((finding) => vetted(finding, findings, product, catalogue).record);
  if (!lowest) return null;
  const { store, record } = lowest;
  const stale = isStale(record, now);
  const kept = keepUntil(store, record);
  const holdsUntil = stale ? (kept ?? Infinity) : freshUntil(record);
  return { price: record.price, fetchedAt: record.fetchedAt, keepUntil: kept, stale, holdsUntil };
}

/** Reads what is stored, live answers and feeds alike. Nothing here calls a store. */
export async function createStored(parts) {
  const { catalogue, memory } = parts;
  let fedStores;
  let revision;

  async function sync() {
    if (revision === catalogue.revision) return;
    const seen = catalogue.revision;
    fedStores = new Set(await catalogue.fedStores());
    revision = seen;
  }

  async function load(products, view, options) {
    const ids = products.map((product) => product.id);
    const known = new Map(ids.map((id) => [id, { answers: [], feed: [] }]));
    if (ids.length === 0) return known;
    const anyConnected = view.standings.some(({ store }) => store.connected);
    const [answers, feed] = await Promise.all([
      anyConnected ? memory.answers(ids, view.areas) : [],
      catalogue.feedRows(ids, options),
    ]);
    for (const answer of answers) known.get(answer.productId).answers.push(answer);
    for (const row of feed) known.get(row.productId)?.feed.push(row);
    return known;
  }

  const slotsOf = (known, view, now) =>
    view.standings.map((standing) => ({
      standing,
      ...recall(standing, known, { pin: view.place?.pin, fedStores, now }),
    }));

  /** For each product, a slot for each store: its standing and what `recall` says of it. */
  async function recallAll(products, view) {
    const known = await load(products, view);
    const now = Date.now();
    return products.map((product) => slotsOf(known.get(product.id), view, now));
  }

  /**
   * For each product: `lowest` (in stock, fresh before stale, or null), the stores that have not
   * given a current answer, and the PINs and prefixes that its feed rows name.
   */
  async function lowestPrices(products, view) {
    const known = await load(products, view, { pricesOnly: true });
    const now = Date.now();
    return products.map((product) => {
      const own = known.get(product.id);
      const slots = slotsOf(own, view, now);
      return {
        product,
        lowest: lowestOf(slots, product, catalogue, now),
        unasked: slots.filter((slot) => !slot.settled).map((slot) => slot.standing.store),
        feedPins: own.feed.flatMap((row) => row.pins ?? []),
      };
    });
  }

  await sync();
  return { sync, view: (place) => viewFrom(place, parts), recall: recallAll, lowestPrices };
}
