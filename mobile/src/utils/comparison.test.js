import { DAY_MS, MINUTE_MS } from '../../../rules/time.js';
import { VITAMIN_C, offerFor } from '../testing/fixedData';
import { arrange, summarise } from './comparison';
import { comparisonText } from './comparisonText';
import {
  deliveredPriceText,
  discountText,
  etaText,
  feeText,
  momentText,
  speedCostText,
} from './offerText';
import { comparePacks } from './packs';
import { explainNoOffers } from './storeReasons';

const now = Date.parse('2027-01-06T17:00:00Z');
const offer = (storeId, price, more) => offerFor(storeId, price, { now, ...more });
const summary = (offers, at = now) => {
  const answers = offers.map((one) => ({ storeId: one.storeId, status: 'offer', offer: one }));
  return summarise({ answers, product: VITAMIN_C, loading: false }, at);
};
const CHEAPEST = { sort: 'cheapest', fastOnly: false };
const storesOf = (offers) => offers.map((one) => one.storeId);

describe('badges and the summary bar', () => {
  it('pass over a cheaper offer that is sold out', () => {
    const { offers, cheapest } = summary([
      offer('amazon', 150, { inStock: false }),
      offer('apollo', 199),
    ]);
    expect(cheapest.price).toBe(199);
    expect(storesOf(arrange(offers, CHEAPEST).current)).toEqual(['apollo', 'amazon']);
  });

  it('never go to a three-day-old price', () => {
    const view = summary([offer('apollo', 10, { now: now - 3 * DAY_MS, etaMinutes: 7200 })]);
    expect(view).toMatchObject({ cheapest: null, fastest: null, updatedAt: now - 3 * DAY_MS });
    expect(arrange(view.offers, CHEAPEST)).toMatchObject({ best: null, current: [] });
  });

  it('never call an estimate fastest', () => {
    const estimate = offer('zepto', 30, { etaMinutes: 10, etaSource: 'typical' });
    const view = summary([estimate, offer('apollo', 40, { etaMinutes: 300 })]);
    expect(view.fastest.storeId).toBe('apollo');
    expect(arrange(view.offers, { sort: 'fastest' }).best.storeId).toBe('apollo');
    expect(etaText(estimate)).toBe('in 10 min (estimate)');
  });

  it('drop a delivery time that has passed', () => {
    const view = summary([offer('blinkit', 30, { etaMinutes: 10 })], now + 11 * MINUTE_MS);
    expect(view.fastest).toBeNull();
    expect(etaText(view.cheapest)).toBe('delivery time unavailable');
  });

  it('follow the fast-delivery filter', () => {
    const { offers } = summary([
      offer('amazon', 20, { etaMinutes: 61 }),
      offer('blinkit', 30, { etaMinutes: 60 }),
    ]);
    const rows = arrange(offers, { ...CHEAPEST, fastOnly: true });
    expect([storesOf(rows.current), rows.best.price]).toEqual([['blinkit'], 30]);
  });
});

describe('wording', () => {
  it('gives what speed costs in exact paise', () => {
    const cheapest = offer('amazon', 30.1);
    const fast = (price) => offer('blinkit', price, { etaMinutes: 11 });
    expect(speedCostText(fast(42.1), cheapest)).toBe('₹12 more, in 11 min');
    expect(speedCostText(fast(60.6), cheapest)).toBe('₹30.50 more, in 11 min');
    expect(speedCostText(fast(30.1), cheapest)).toBe('Same price, in 11 min');
  });

  it('never says "0% off"', () => {
    expect(discountText({ price: 999, mrp: 1000 })).toBeNull();
    expect(discountText({ price: 400, mrp: 500 })).toBe('20% off');
  });

  it('does not take an unknown fee for none', () => {
    const fees = [null, { delivery: 0 }, { delivery: 40 }];
    expect(fees.map((one) => feeText({ fees: one }))).toEqual([
      null,
      'Free delivery',
      '+ ₹40 delivery',
    ]);
  });

  it('adds a known fee to the price', () => {
    expect(deliveredPriceText({ price: 27.1, fees: { delivery: 40.2 } })).toBe(
      '₹67.30 with delivery',
    );
  });

  it('dates a price in Indian time', () => {
    expect(momentText('2027-01-06T19:00:00Z')).toMatch(/^7 Jan,? 2027,? 12:30\sam IST$/);
  });

  it('does not say "Not available" for the stores that were never asked', () => {
    const others = [{ status: 'not_served' }, { status: 'link_only' }];
    expect(explainNoOffers({ others, online: true }).title).not.toMatch(/Not available/);
  });

  it("shares old prices as old, with each store's notices", () => {
    const offers = [
      offer('apollo', 10, { stale: true }),
      offer('amazon', 123456, { notices: ['A notice.'] }),
    ];
    expect(comparisonText({ product: VITAMIN_C, pin: '560001', offers })).toMatch(
      /^Acme Vitamin C, 60 tablets\n[^]*Amazon: ₹1,23,456.*\nPrice as of[^]*Apollo.*\nOld price from[^]*A notice\.$/,
    );
  });
});

describe('other packs', () => {
  const pack = (amount, lowestPrice, more) => ({
    ...VITAMIN_C,
    quantity: { amount, unit: 'tablet' },
    lowestPrice,
    ...more,
  });
  const winners = (...otherPacks) =>
    comparePacks({ product: VITAMIN_C, cheapest: offer('apollo', 120), otherPacks }, now).map(
      (one) => one.bestValue,
    );

  it('marks the lowest unit price as best value', () => {
    expect(winners(pack(120, 200), pack(15, 45))).toEqual([false, true, false]);
  });

  it('gives no verdict on a tie, an old price, no price or another unit', () => {
    expect(winners(pack(120, 240))).toEqual([false, false]);
    expect(winners(pack(120, 100, { lowestPriceStale: true }))).toEqual([false, false]);
    expect(winners(pack(120, null))).toEqual([false, false]);
    expect(winners(pack(0, 1, { quantity: { amount: 100, unit: 'ml' } }))).toEqual([false, false]);
  });
});
