import PQueue from 'p-queue';
import { MINUTE_MS } from '../../rules/time.js';
import { pinArea } from './areas.js';
import { findListing } from './findListing.js';
import { findingOf, isReusable, lacksDelivery, notServed } from './recall.js';

const RENEW_AREA_MS = 5 * MINUTE_MS;

function toAnswer(store, product, area, { status, listing }) {
  const answer = { productId: product.id, storeId: store.id, area, status, fetchedAt: Date.now() };
  if (!listing) return answer;
  const { id, ref, title, brand, pack, url, price, mrp, fee, inStock } = listing;
  // A time quoted for one PIN is never filed where another PIN would read it.
  const delivery = (store.scope === 'pin' && listing.delivery) || undefined;
  const described = { listingId: id, ref, title, brand, pack, url };
  return { ...answer, ...described, price, mrp, fee, inStock, delivery };
}

/** Puts questions to connected stores and files their answers. */
export function createAsking({ catalogue, memory, metrics, logger }) {
  const inFlight = new Map();
  const unfinished = new PQueue();
  let closed = false;

  /** Wraps `work`, which may outlive the request that began it, so that `close` waits for it. */
  function tracked(work) {
    return (...args) => unfinished.add(() => work(...args));
  }

  /** Identical questions share one call, but a shopper never waits on a background one. */
  function shared({ priority }, keyParts, work) {
    const key = `${priority}|${keyParts.join('|')}`;
    if (!inFlight.has(key)) {
      const flight = work().finally(() => inFlight.delete(key));
      inFlight.set(key, flight);
    }
    return inFlight.get(key);
  }

  function noteFailure(store, error) {
    // Stopping refuses the calls that no shopper waits for, which is no fault.
    if (closed) return;
    metrics.storeFailure(store.id, error.kind ?? 'internal');
    if (!error.kind) return logger.error({ store: store.id, err: error }, 'store question failed');
    const routine = error.kind === 'busy' || error.kind === 'paused';
    logger[routine ? 'debug' : 'warn']({ store: store.id, kind: error.kind }, error.message);
  }

  /** The area whose prices hold at the place, or null if the store does not deliver there. */
  async function locate({ store, said }, place, options) {
    const { served, area } = await store.locate(place, options);
    const found = served ? area : null;
    const isNews = said?.area !== found || Date.now() - said.checkedAt > RENEW_AREA_MS;
    if (store.confirmsCoverage && isNews) await memory.saveArea(store.id, place.pin, found);
    return found;
  }

  async function file(store, product, area, found) {
    const answer = toAnswer(store, product, area, found);
    await Promise.all([
      memory.saveAnswer(answer, store.keepMs),
      found.searched && store.lookup && memory.saveRef(store.id, product.id, found.listing.ref),
    ]);
    return answer;
  }

  async function price({ standing, product, place, ref, options }, area) {
    const { store } = standing;
    if (area !== standing.area) {
      // The store has only now named this PIN's city, and another PIN there may have asked already.
      const answers = await memory.answers([product.id], [area]);
      const filed = answers.find((answer) => answer.storeId === store.id);
      if (isReusable(filed, Date.now())) return { answer: filed };
    }
    const found = await findListing({ store, product, place, ref, options, catalogue });
    const answer = await file(store, product, area, found);
    return { answer, quote: found.listing?.delivery, quotedPin: place.pin };
  }

  async function withDelivery(store, answer, quote, place, options) {
    const listing = { id: answer.listingId, ref: answer.ref };
    const delivery = quote || (await store.delivery(listing, place, options));
    const local = { ...answer, area: pinArea(place.pin), delivery };
    await memory.saveAnswer(local, store.keepMs);
    return local;
  }

  /**
   * One store's finding for a product at a place; rejects if the store gave none. `onProgress`
   * hears what to fall back on as that changes: where the delivery time is a further call, the
   * offer without it. With no `onProgress` that call is not made. `answer` is a reusable price
   * that lacks only its delivery time.
   */
  async function ask(question) {
    const { standing, product, place, options, onProgress } = question;
    const { store } = standing;
    let fetched = { answer: question.answer };
    if (!fetched.answer) {
      const area = await locate(standing, place, options);
      if (!area) return notServed(store, false);
      if (!standing.reaches) onProgress?.({ store, status: 'failed' });
      fetched = await shared(options, [store.id, product.id, area], () => price(question, area));
    }

    const { answer, quote, quotedPin } = fetched;
    if (!onProgress || !lacksDelivery(store, answer)) return findingOf(store, answer);
    onProgress(findingOf(store, answer));
    const ownQuote = quotedPin === place.pin && quote;
    const local = await shared(options, [store.id, product.id, place.pin, 'delivery'], () =>
      withDelivery(store, answer, ownQuote, place, options),
    );
    return findingOf(store, local);
  }

  function close() {
    closed = true;
    return unfinished.onIdle();
  }

  return { ask: tracked(ask), locate, file, noteFailure, tracked, close };
}
