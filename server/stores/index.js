import { STORES } from '../../rules/stores.js';
import { createSharedState } from '../db/sharedState.js';
import { offerLink } from './links.js';
import { REGISTRY } from './registry.js';

/** What holds for a store whether or not it is connected, since feed offers need it too. */
function describeStore(entry, settings) {
  const { connected, affiliateQuery, deliveryFee, freeDeliveryAbove } = settings;
  const earns = connected || Object.keys(affiliateQuery).length > 0;
  return {
    id: entry.id,
    connected,
    scope: entry.scope,
    keepMs: entry.keepMs,
    confirmsCoverage: entry.confirmsCoverage,
    notices: [
      ...(earns && entry.disclosure ? [entry.disclosure] : []),
      ...(connected ? entry.notices : []),
    ],
    offerUrl: (url) => offerLink(url, entry.sites, affiliateQuery),
    fee: (price) => (freeDeliveryAbove !== null && price > freeDeliveryAbove ? 0 : deliveryFee),
  };
}

async function connectStore(entry, settings, { db, state, origin, onCall }) {
  const [{ hosts, connect }, { createRoute }, { createStoreHttp }] = await Promise.all([
    import(`./connectors/${entry.id}.js`),
    import('./route.js'),
    import('./transport/index.js'),
  ]);
  const { budget, credentials, options } = settings;
  const http = createStoreHttp({ storeId: entry.id, hosts, budget, origin, db, onCall });
  const connector = connect({ http, state, credentials, options, standIn: Boolean(origin) });
  return {
    route: createRoute({ connector, http, sites: entry.sites }),
    stopSending: http.stopSending,
    close: () => Promise.all([connector.close?.(), http.close()]),
  };
}

/**
 * The ten stores. A connected one also has the methods of route.js. With `origins` (loopback
 * addresses by store id) every call goes there instead of to the store. Opening contacts no one.
 */
export async function openStores({ settings, db, origins, onCall }) {
  const state = createSharedState(db);
  const connections = [];

  async function openStore({ id }) {
    const entry = REGISTRY.find((candidate) => candidate.id === id);
    const store = describeStore(entry, settings[id]);
    if (!store.connected) return store;
    if (origins && !origins[id]) throw new Error(`There is no stand-in for ${id}.`);

    const origin = origins?.[id];
    const connection = await connectStore(entry, settings[id], { db, state, origin, onCall });
    connections.push(connection);
    return { ...store, ...connection.route };
  }

  const all = await Promise.all(STORES.map(openStore));
  const byId = new Map(all.map((store) => [store.id, store]));
  return {
    all,
    get: (id) => byId.get(id),
    stopSending: () => connections.forEach(({ stopSending }) => stopSending()),
    async close() {
      await Promise.all(connections.map(({ close }) => close()));
    },
  };
}
