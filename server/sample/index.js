import { loadPlaces } from '../places/index.js';
import { PROMISES } from './model/delivery.js';
import { createGeography } from './model/geography.js';
import { PROFILES } from './model/profiles.js';
import { createShelf } from './model/shelf.js';
import { isFault } from './settings.js';
import { startStoreServer } from './storeServer.js';
import { amazon } from './wire/amazon.js';
import { apollo } from './wire/apollo.js';
import { bigbasket } from './wire/bigbasket.js';
import { blinkit } from './wire/blinkit.js';
import { flipkart } from './wire/flipkart.js';
import { healthkart } from './wire/healthkart.js';
import { netmeds } from './wire/netmeds.js';
import { pharmeasy } from './wire/pharmeasy.js';
import { tata1mg } from './wire/tata1mg.js';
import { zepto } from './wire/zepto.js';

const WIRES = {
  amazon,
  flipkart,
  tata1mg,
  pharmeasy,
  netmeds,
  apollo,
  blinkit,
  zepto,
  bigbasket,
  healthkart,
};

function checkFault(storeId, fault) {
  if (!Object.hasOwn(WIRES, storeId) || (fault !== null && !isFault(fault))) {
    throw new RangeError(`The sample market has no fault ${storeId}:${fault}.`);
  }
}

/** Starts a loopback server for each of the ten stores. See docs/sample-market.md. */
export async function startSampleMarket({ delayMs, faults = {} } = {}) {
  for (const [storeId, fault] of Object.entries(faults)) checkFault(storeId, fault);

  const geography = createGeography(loadPlaces());
  const stores = {};
  for (const [storeId, wire] of Object.entries(WIRES)) {
    const shelf = createShelf(storeId);
    const server = await startStoreServer({ storeId, wire, shelf, geography, delayMs });
    server.state.fault = faults[storeId];
    stores[storeId] = { ...server, shelf };
  }

  /** What a shopper at the PIN really pays, in paise. Null if not listed or not served there. */
  function truth(storeId, productId, pin) {
    const { scope } = PROFILES[storeId];
    const spot = geography.spotFor(scope, pin);
    const row = spot.served && stores[storeId].shelf.findProduct(productId, spot);
    if (!row) return null;
    const { item, price, mrp, inStock } = row;
    const doorstep = scope === 'point' ? spot : geography.atPin(pin);
    const minutes = inStock && PROMISES[storeId]?.(item, doorstep).minutes;
    return { price, mrp, inStock, ...(minutes && { minutes }) };
  }

  return {
    origins: Object.fromEntries(Object.entries(stores).map(([id, { origin }]) => [id, origin])),
    callCount: (storeId) => stores[storeId].state.callCount,
    /** The names of the ordering tools that were called on Zepto. It must stay empty. */
    orders: stores.zepto.state.orders,
    truth,
    setFault(storeId, fault) {
      checkFault(storeId, fault);
      stores[storeId].state.fault = fault;
    },
    async close() {
      await Promise.all(Object.values(stores).map((store) => store.close()));
    },
  };
}
