const PHARMACY = { prescriptions: true, fair: 0.9, narrow: 0.7, weak: ['fitness', 'other'] };
const MARKETPLACE = { scope: 'country', fair: 0.9, narrow: 0.65, weak: ['medicines'] };
const QUICK = { scope: 'point', fair: 0.65, narrow: 0.25, multipacks: true };

/**
 * How each store behaves.
 *
 * - `scope`: what its prices depend on. A quick store knows a point on the map, not a PIN.
 * - `discount`: percent off the MRP, least and most. `step`: the paise that a price is rounded to.
 * - `fair`, `narrow`: the share it lists of items of that reach. It lists every wide item.
 *   In a `weak` category the share is halved, and it lists nothing in one that it `skips`.
 * - `searchMs`: the time of a search or product look-up. `briefMs`: of any other call.
 */
export const PROFILES = {
  amazon: { ...MARKETPLACE, multipacks: true, discount: [6, 28], step: 100, searchMs: 450 },
  flipkart: { ...MARKETPLACE, multipacks: true, discount: [5, 26], step: 100, searchMs: 380 },
  tata1mg: { ...PHARMACY, scope: 'city', discount: [4, 18], step: 10, searchMs: 300 },
  pharmeasy: { ...PHARMACY, scope: 'pin', discount: [8, 22], step: 1, searchMs: 280 },
  netmeds: { ...PHARMACY, scope: 'country', discount: [10, 24], step: 1, searchMs: 600 },
  apollo: { ...PHARMACY, scope: 'pin', discount: [2, 14], step: 1, searchMs: 260 },
  blinkit: { ...QUICK, prescriptions: true, discount: [0, 14], step: 100, searchMs: 160 },
  zepto: { ...QUICK, discount: [1, 15], step: 10, searchMs: 100, briefMs: 15 },
  bigbasket: { ...QUICK, discount: [2, 15], step: 1, searchMs: 220 },
  healthkart: {
    scope: 'country',
    fair: 0.9,
    narrow: 0.75,
    weak: ['skincare', 'ayurveda', 'minerals'],
    skips: ['medicines'],
    discount: [8, 30],
    step: 100,
    searchMs: 520,
  },
};

export const DEFAULT_BRIEF_MS = 40;
