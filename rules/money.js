const CURRENCY = String.raw`(?:₹|rs\.?|inr)`;
// Plain digits, Indian groups (1,23,456) or international groups (123,456).
const WHOLE = String.raw`\d{1,7}|[1-9]\d?(?:,\d\d){0,2},\d{3}|[1-9]\d{0,2}(?:,\d{3}){1,2}`;
const AMOUNT = new RegExp(
  String.raw`^(?:${CURRENCY}\s{0,3})?(${WHOLE})(?:\.(\d{1,20}))?(?:\s{0,3}(?:${CURRENCY}|/-))?$`,
  'i',
);
const MAX_PAISE = 10_000_000_00;

export const toPaise = (rupees) => Math.round(rupees * 100);
export const toRupees = (paise) => paise / 100;

/**
 * Whole paise from a rupee amount as stores write it (30.5, "Rs. 1,299.00", "499.00 INR"), or null
 * for anything else: "68 50", "₹2.10/tablet", or "1.299", where the dot may group thousands.
 * Zero is an amount, since a fee can be nothing; a price must also be above zero.
 */
export function parseRupees(value) {
  let rupees = value;
  if (typeof value === 'string') {
    const [, whole, fraction = '0'] = AMOUNT.exec(value.trim()) ?? [];
    if (!whole || (fraction.length === 3 && whole.length <= 3)) return null;
    rupees = Number(`${whole.replaceAll(',', '')}.${fraction}`);
  }
  if (typeof rupees !== 'number') return null;
  const paise = toPaise(rupees);
  return paise >= 0 && paise <= MAX_PAISE ? paise : null;
}

const wholeRupees = new Intl.NumberFormat('en-IN');

/** "₹1,23,456" and "₹30.50": Indian grouping, with paise only when there are some. */
export function formatRupees(rupees) {
  const paise = toPaise(rupees);
  const fraction = paise % 100 ? `.${String(paise % 100).padStart(2, '0')}` : '';
  return `₹${wholeRupees.format(Math.floor(paise / 100))}${fraction}`;
}

/** The whole percentage off, or null when there is nothing to show. */
export function discountPercent(price, mrp) {
  if (!(mrp > price)) return null;
  return Math.round(((toPaise(mrp) - toPaise(price)) * 100) / toPaise(mrp)) || null;
}
