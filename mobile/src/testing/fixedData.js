import { etaLabel } from '../../../rules/eta.js';
import { OFFER_FRESH_MS } from '../../../rules/offers.js';
import { MINUTE_MS } from '../../../rules/time.js';

const product = (id, name, brand, categoryId, packSize, more) => ({
  id,
  name,
  brand,
  categoryId,
  packSize,
  servings: null,
  barcodes: [],
  imageUrl: null,
  isMedicine: categoryId === 'medicines',
  quantity: { amount: parseInt(packSize, 10), unit: 'tablet' },
  ...more,
});

export const VITAMIN_C = product(
  'vitamin-c-60',
  'Acme Vitamin C',
  'Acme',
  'vitamins',
  '60 tablets',
  {
    barcodes: ['0884912129741'],
    servings: 60,
  },
);
export const VITAMIN_D = product(
  'vitamin-d-30',
  'Acme Vitamin D3',
  'Acme',
  'vitamins',
  '30 tablets',
);
export const PARACETAMOL = product(
  'paracetamol-15',
  'Acme Paracetamol 650',
  'Acme',
  'medicines',
  '15 tablets',
);

export const PLACES = {
  560001: { pin: '560001', city: 'Bengaluru', state: 'Karnataka' },
  110001: { pin: '110001', city: 'New Delhi', state: 'Delhi' },
};

export const GUIDE_ANSWER = {
  status: 'answered',
  summary: 'Tiredness has many causes, and low vitamin D is one of them.',
  nutrients: [{ name: 'Vitamin D', reason: 'Low levels are common and can leave you tired.' }],
  productNames: [VITAMIN_D.name, 'Unknown Tonic'],
};

/** An offer as the server would send it at `now`. */
export function offerFor(storeId, price, { etaMinutes = null, now = Date.now(), ...more } = {}) {
  const after = (ms) => new Date(now + ms).toISOString();
  return {
    productId: VITAMIN_C.id,
    storeId,
    price,
    mrp: price,
    etaMinutes,
    etaLabel: etaLabel(etaMinutes),
    etaSource: etaMinutes && 'quoted',
    deliverBy: etaMinutes && after(etaMinutes * MINUTE_MS),
    inStock: true,
    url: `https://store.example/${storeId}`,
    title: `Listing at ${storeId}`,
    scope: 'pin',
    unitPrice: null,
    fees: null,
    fetchedAt: after(0),
    freshUntil: after(OFFER_FRESH_MS),
    keepUntil: null,
    stale: false,
    sample: false,
    notices: [],
    ...more,
  };
}

export const fixedOffers = (productId, pin) =>
  pin === '560001'
    ? [
        offerFor('apollo', 210, { productId, mrp: 250, etaMinutes: 2880 }),
        offerFor('tata1mg', 199, { productId, etaMinutes: 1440 }),
        offerFor('blinkit', 199, { productId, etaMinutes: 10 }),
      ]
    : [offerFor('netmeds', 333, { productId, etaMinutes: 4320 })];
