import { isPlausiblePrice } from '../matching/index.js';

/**
 * For one product's records, `{ storeId, price, mrp }`: the function that checks one of them beside
 * the `others`. Those are each other store's middle price, leaving out any that its own MRP belies.
 */
export function priceChecker(records) {
  const byStore = new Map();
  for (const { storeId, price, mrp } of records) {
    if (!isPlausiblePrice({ price, mrp })) continue;
    if (byStore.has(storeId)) byStore.get(storeId).push(price);
    else byStore.set(storeId, [price]);
  }
  for (const prices of byStore.values()) prices.sort((a, b) => a - b);

  return ({ storeId, price, mrp }) => {
    const others = [];
    for (const [otherId, prices] of byStore) {
      if (otherId !== storeId) others.push(prices[prices.length >> 1]);
    }
    return { others, isPlausible: isPlausiblePrice({ price, mrp, others }) };
  };
}
