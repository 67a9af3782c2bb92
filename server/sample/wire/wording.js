import { HOUR_MS, istDay, istDayStart } from '../../../rules/time.js';
import { pick } from '../model/dice.js';

const COUNTED = {
  tablets: 'Tablet',
  capsules: 'Capsule',
  gummies: 'Gummy',
  lozenges: 'Lozenge',
  piece: 'Unit',
};
const GRAMS = { g: 1, kg: 1000, lb: 453.6 };

const CLAIMS = {
  vitamins: ['Supports Immunity & Energy', 'Daily Nutrition Support', 'For Overall Wellbeing'],
  medicines: ['Trusted Relief', 'For Quick Relief'],
  protein: ['Supports Strength & Recovery', 'For Everyday Nutrition', 'Easy to Mix'],
  ayurveda: ['Ayurvedic Formula', 'Made with Natural Herbs', 'Supports Overall Health'],
  skincare: ['Dermatologically Tested', 'For All Skin Types', 'For Soft, Healthy Skin'],
  minerals: ['Supports Overall Health', 'Daily Nutrition Support'],
  fitness: ['Supports Performance & Recovery', 'For Active Lifestyles'],
  other: ['Everyday Essential'],
};

/** Joins the parts that are there. */
export const join = (parts, separator = ' ') => parts.filter(Boolean).join(separator);

export const titleCase = (text) => text.replace(/(^|\s)[a-z]/g, (start) => start.toUpperCase());

export const slug = (text) =>
  text
    .toLowerCase()
    .match(/[a-z0-9]+/g)
    .join('-');

/** "Tablet" for a pack of tablets; undefined for one sold by weight or volume. */
export const countedAs = (item) => COUNTED[item.unit];

export const isPowder = (item) =>
  item.unit in GRAMS && ['protein', 'fitness'].includes(item.categoryId);

/** As printed on tubs: 2 kg is "4.4 lb" and 250 g is "0.55 lb". */
export function inPounds({ amount, unit }) {
  const pounds = (amount * GRAMS[unit]) / GRAMS.lb;
  return `${+pounds.toFixed(pounds < 2 ? 2 : 1)} lb`;
}

/** The pack in metric units, with the store's own spellings: 2 lb is "907 g" or "907 gm". */
export function metricPack(item, spellings = {}) {
  let { amount, unit } = item;
  if (unit === 'lb') {
    const grams = Math.round(amount * GRAMS.lb);
    [amount, unit] = grams < 1000 ? [grams, 'g'] : [+(grams / 1000).toFixed(2), 'kg'];
  }
  return `${amount} ${spellings[unit] ?? unit}`;
}

export function container(item) {
  if (countedAs(item)) return item.amount <= 30 && !item.servings ? 'strip' : 'bottle';
  if (!(item.unit in GRAMS)) return 'bottle';
  if (/cream|gel|ointment/i.test(item.line) && !isPowder(item)) return 'tube';
  if (/spray/i.test(item.line)) return 'bottle';
  return item.unit === 'g' && item.amount < 40 ? 'sachet' : 'jar';
}

/** "Mint Flavour", but plain "Unflavoured"; empty for an item with no flavour. */
export const flavourPhrase = ({ flavour }) =>
  !flavour || flavour === 'Unflavoured' ? flavour : `${flavour} Flavour`;

/** A marketing phrase for the item, which differs from store to store. */
export const claim = (storeId, item) => pick(CLAIMS[item.categoryId], 'claim', storeId, item.name);

export const rupees = (paise) => paise / 100;

export const decimal = (paise) => rupees(paise).toFixed(2);

export const rupeeText = (paise) => `₹${rupees(paise).toLocaleString('en-IN')}`;

export const percentOff = ({ price, mrp }) => Math.round(((mrp - price) / mrp) * 100);

/** A lower price that needs a coupon, a membership or a subscription. */
export const conditional = (paise) => Math.floor((paise * 0.85) / 10) * 10;

/** When a `{ days, hour }` promise falls due, in epoch ms. */
export const dueAt = ({ days, hour }) => istDayStart(istDay(Date.now()) + days) + hour * HOUR_MS;

const DATE_IN_INDIA = new Intl.DateTimeFormat('en-US', {
  timeZone: 'Asia/Kolkata',
  weekday: 'short',
  day: 'numeric',
  month: 'short',
});

/** The `{ weekday, day, month }` on which a promise falls due: Sat, 9, Jan. */
export const dueDate = (promise) =>
  Object.fromEntries(
    DATE_IN_INDIA.formatToParts(dueAt(promise)).map(({ type, value }) => [type, value]),
  );
