import { findStore } from '../../rules/stores.js';
import { MINUTE_MS } from '../../rules/time.js';
import { COUNTRY, pinArea } from './areas.js';

// Quick stores refuse a place for a while when they are overloaded, so a refusal is soon rechecked.
const REFUSAL_HOLDS_MS = 10 * MINUTE_MS;

const isQuick = (store) => findStore(store.id).type === 'quick';

/**
 * How one store stands at a place, without asking it:
 * - `area`: where its live prices for the place are filed, if that is known
 * - `reaches`: whether it delivers there, by its own last word or else by the coverage table
 * - `decided`: whether there is no point in asking it, because it does not deliver there
 * - `estimated`: whether `reaches` is anything less than the store's recent word
 */
function standing(store, place, said, places) {
  if (!place) return { store, area: nationalArea(store), reaches: !isQuick(store) };
  if (isQuick(store) && !place.listed) {
    return { store, reaches: false, decided: true, estimated: true };
  }
  const area = store.scope === 'pin' ? pinArea(place.pin) : (nationalArea(store) ?? said?.area);
  if (!store.connected || !store.confirmsCoverage || !said) {
    const reaches = places.covers(store.id, place);
    return { store, area, reaches, decided: !reaches && !store.confirmsCoverage, estimated: true };
  }
  const reaches = said.area !== null;
  const recent = Date.now() - said.checkedAt < REFUSAL_HOLDS_MS;
  return { store, area, reaches, decided: !reaches && recent, estimated: !recent, said };
}

const nationalArea = (store) => (store.scope === 'country' ? COUNTRY : undefined);

/** The ten stores as seen from a place (or from no place: then only national prices hold). */
export async function viewFrom(place, { stores, places, memory }) {
  const said = place ? await memory.areasAt(place.pin) : new Map();
  const standings = stores.all.map((store) => standing(store, place, said.get(store.id), places));
  const areas = new Set([COUNTRY, ...standings.map(({ area }) => area)]);
  if (place) areas.add(pinArea(place.pin));
  return { place, standings, areas: [...areas].filter(Boolean) };
}

/** The same view with everything local left out. Places that the same stores reach share it. */
export const nationalView = (view) => ({
  place: null,
  areas: [COUNTRY],
  standings: view.standings.map(({ store, reaches }) => ({
    store,
    reaches,
    area: nationalArea(store),
  })),
});

/** Equal for two views in which the same stored prices hold. */
export const viewKey = (view) =>
  `${view.areas.join()}|${view.standings.map(({ reaches }) => Number(reaches)).join('')}`;
