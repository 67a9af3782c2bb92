import { LRUCache } from 'lru-cache';
import { MINUTE_MS } from '../../rules/time.js';
import { createAsking } from './asking.js';
import { runComparison } from './comparison.js';
import { pricedListing } from './findListing.js';
import { createLull } from './lull.js';
import { createMemory } from './memory.js';
import { createStored } from './stored.js';

const DEADLINE_MS = 4000;
// A finished comparison is reused only briefly: its delivery times count from the present, and
// another server may have filed newer answers. Past this it is rebuilt from the database.
const REUSE_MS = 5000;
const REUSE_COUNT = 1000;

const SHOPPER = { priority: 'shopper' };
const BACKGROUND = { priority: 'background' };
const anyone = async () => true;

function reusableUntil({ offers }, now) {
  const ends = offers
    .flatMap((offer) => [offer.freshUntil, offer.keepUntil, offer.deliverBy].map(Date.parse))
    .filter((moment) => moment > now);
  return Math.min(now + REUSE_MS, ...ends);
}

/** The comparison, and the reading and refreshing of stored prices that lists need. */
export async function createOffers({ deadlineMs = DEADLINE_MS, ...given }) {
  const { db, catalogue, logger } = given;
  const memory = createMemory(db);
  const stored = await createStored({ ...given, memory });
  const asking = createAsking({ ...given, memory });
  const parts = { ...given, memory, stored, asking, deadlineMs, lull: createLull() };

  const finished = new LRUCache({ max: REUSE_COUNT });
  const running = new Map();
  const prepared = new LRUCache({ max: 5000, ttl: 5 * MINUTE_MS });

  function holdForReview(product, { store, held }) {
    const listing = { ...held, id: held.listingId, barcodes: [] };
    return catalogue.hold(product, store.id, listing, { keepText: !store.keepMs });
  }

  function start(key, product, place, mayAsk) {
    const { revision } = catalogue;
    const run = { results: [], listeners: [] };
    const onResult = (result) => {
      run.results.push(result);
      for (const listener of run.listeners) listener(result);
    };
    run.ending = runComparison(product, place, { mayAsk, onResult }, parts)
      .then(async (comparison) => {
        await Promise.all(comparison.held.map((finding) => holdForReview(product, finding)));
        const until = reusableUntil(comparison, Date.now());
        if (comparison.complete) finished.set(key, { comparison, revision, until });
        return comparison;
      })
      .finally(() => running.delete(key));
    running.set(key, run);
    return run;
  }

  /**
   * Resolves with `{ results, offers, anyFailed }`: a result for each store, and the offers in
   * order. While stores are still being asked, `onResult` hears each result as it comes. `mayAsk`
   * is consulted once, if a store has to be called.
   */
  async function compare(product, place, { mayAsk = anyone, onResult } = {}) {
    const key = `${product.id}|${place.pin}`;
    const kept = finished.get(key);
    if (kept?.revision === catalogue.revision && kept.until > Date.now()) return kept.comparison;

    const run = running.get(key) ?? start(key, product, place, mayAsk);
    if (onResult) {
      run.results.forEach((result) => onResult(result));
      run.listeners.push(onResult);
    }
    return run.ending;
  }

  const askable = ({ store, decided }) => store.connected && !decided;

  /** Sets a PIN up at the stores that need it, so that its first comparison is quick. */
  async function prepare(place, mayAsk = anyone) {
    if (prepared.has(place.pin)) return;
    const { standings } = await stored.view(place);
    const local = standings.filter((entry) => askable(entry) && entry.store.scope !== 'country');
    if (local.length === 0 || !(await mayAsk())) return;
    prepared.set(place.pin, true);
    const locate = (standing) =>
      asking
        .locate(standing, place, SHOPPER)
        .catch((error) => asking.noteFailure(standing.store, error));
    await Promise.all(local.map(locate));
  }

  /** Runs `work` for one store on spare budget, if the store can be asked about the place. */
  const inBackground = asking.tracked(async (store, place, work) => {
    try {
      const view = await stored.view(place);
      const standing = view.standings.find((entry) => entry.store === store);
      if (askable(standing)) await work(standing, view);
    } catch (error) {
      asking.noteFailure(store, error);
    }
  });

  /** Fetches one store's price for a product, unless it has arrived meanwhile. */
  const refresh = (store, product, place) =>
    inBackground(store, place, async (standing, view) => {
      const [slots] = await stored.recall([product], view);
      if (slots.find((slot) => slot.standing === standing).settled) return;
      const ref = (await memory.refs(product.id)).get(store.id);
      await asking.ask({ standing, product, place, ref, options: BACKGROUND });
    });

  /** Searches one store, adds what it lists to the catalogue, and keeps the prices that came. */
  const discover = (store, text, place) =>
    inBackground(store, place, async (standing) => {
      const area = await asking.locate(standing, place, BACKGROUND);
      if (!area) return;
      const adopted = await catalogue.adopt(store.id, await store.search(text, place, BACKGROUND));
      if (store.confirm) return;
      for (const product of new Set(adopted.map((entry) => entry.product))) {
        const own = adopted.filter((entry) => entry.product === product);
        const listing = await pricedListing(
          store,
          own.map((entry) => entry.listing),
        );
        if (listing) await asking.file(store, product, area, { status: 'offer', listing });
      }
    });

  return {
    compare,
    prepare: asking.tracked((...args) =>
      prepare(...args).catch((err) => logger.error({ err }, 'set-up failed')),
    ),
    refresh,
    discover,
    view: stored.view,
    lowestPrices: stored.lowestPrices,
    productsAnsweredSince: memory.productsAnsweredSince,
    sync: stored.sync,
    sweep: memory.sweep,
    close: asking.close,
  };
}
