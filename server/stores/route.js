import { createBatching } from './batching.js';
import { StoreError } from './errors.js';
import { toListings } from './listing.js';
import { createLocations } from './locations.js';
import { badReply } from './reply.js';
import { createSharing } from './sharing.js';

const MAX_QUERY = 200;

/** Other errors may quote a reply or the search text, so they are replaced, not wrapped. */
async function asStoreError(work) {
  try {
    return await work();
  } catch (error) {
    if (error instanceof StoreError) throw error;
    throw badReply(`The reply is not in the expected format (${error?.name}).`);
  }
}

/**
 * A store's live route: a connector, plus everything that is the same for all of them.
 *
 * A connector has `search(text, location, call)`, which gives draft listings (see listing.js), and
 * may have:
 * - `locate(place, call)` -> `{ served, area?, ...anything it needs later }`, and `locationMs`;
 * - `lookup(ref, location, call)` -> a draft, or null if the store no longer lists it;
 * - `lookupMany(refs, call)` -> such an answer or an Error for each, and `batchSize`;
 * - `needsConfirming`, if only a look-up has the real price;
 * - `delivery(listing, location, call)` -> a promise for that PIN, or null;
 * - `close()`.
 * `call` is `{ priority, prepaid? }`, to be spread into the options of a request.
 */
export function createRoute({ connector, http, sites }) {
  const locations = createLocations(connector);
  const share = createSharing();
  const loadBatched =
    connector.lookupMany &&
    createBatching({ http, size: connector.batchSize, loadMany: connector.lookupMany });

  /** Runs `ask(location, call)` once for all who ask the same `question` of the same area. */
  function askOnce(question, place, { priority = 'shopper' } = {}, ask) {
    return asStoreError(() =>
      locations.at(place, priority, (location) =>
        share(JSON.stringify([location.area, ...question]), priority, async () =>
          ask(location, { priority }),
        ),
      ),
    );
  }

  async function locate(place, { priority = 'shopper' } = {}) {
    const { served, area } = await asStoreError(() => locations.find(place, priority));
    return { served, area };
  }

  function search(text, place, options) {
    const query = text.slice(0, MAX_QUERY).toWellFormed();
    return askOnce(['search', query], place, options, async (location, call) =>
      toListings(await connector.search(query, location, call), sites, query),
    );
  }

  const lookup = (ref, place, options) =>
    askOnce(['lookup', ref], place, options, async (location, call) => {
      const draft = await (loadBatched
        ? loadBatched(ref, call.priority)
        : connector.lookup(ref, location, call));
      return draft === null ? null : toListings([draft], sites)[0];
    });

  async function confirm(listing, place, options) {
    const confirmed = await lookup(listing.ref, place, options);
    if (!confirmed) throw badReply('The page of a listed product is missing.');
    return confirmed;
  }

  const delivery = (listing, place, options) =>
    askOnce(['delivery', listing.id, place.pin], place, options, (location, call) =>
      connector.delivery(listing, location, call),
    );

  return {
    locate,
    search,
    ...((connector.lookup || loadBatched) && { lookup }),
    ...(connector.needsConfirming && { confirm }),
    ...(connector.delivery && { delivery }),
  };
}
