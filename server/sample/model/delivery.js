import { between, pick } from './dice.js';

// What each store that quotes a time promises at a spot: `{ minutes }`, or `{ days, hour }` for
// that hour in India so many days from today. No promise is for later today, so none can be past.

const COURIER_DAYS = { metro: [1, 2], other: [3, 4], remote: [6, 8] };

const courier = (storeId, spot, hour) => ({
  days: between(COURIER_DAYS[spot.zone], 'days', storeId, spot.key),
  hour,
});

/** Blinkit's minutes for each class of goods. */
export function blinkitMinutes(spot) {
  const express = between([8, 19], 'minutes', 'blinkit', spot.key);
  return { express, pharma_otx: express + 3, pharma_rx: express + 9 };
}

export function blinkitClass(item) {
  if (item.prescription) return 'pharma_rx';
  return item.categoryId === 'medicines' ? 'pharma_otx' : 'express';
}

/** BigBasket's minutes from each of an address's two service areas. */
export const bigbasketMinutes = (spot) => ({
  near: between([9, 32], 'minutes', 'bigbasket', spot.key),
  far: 120,
});

export const bigbasketArea = (item) => (item.reach === 'narrow' ? 'far' : 'near');

export const PROMISES = {
  blinkit: (item, spot) => ({ minutes: blinkitMinutes(spot)[blinkitClass(item)] }),

  bigbasket: (item, spot) => ({ minutes: bigbasketMinutes(spot)[bigbasketArea(item)] }),

  apollo(item, spot) {
    if (spot.zone === 'metro') return { minutes: between([25, 60], 'apollo', spot.key) * 5 };
    return spot.inBigCity ? { days: 1, hour: 22 } : courier('apollo', spot, 22);
  },

  tata1mg(item, spot) {
    if (spot.zone !== 'metro' || item.reach !== 'wide') return courier('tata1mg', spot, 21);
    const choices = [{ minutes: 30 }, { minutes: 60 }, { days: 1, hour: 17 }];
    return pick(choices, 'tata1mg', spot.key);
  },

  pharmeasy: (item, spot) => courier('pharmeasy', spot, 23),
};
