import { discountPercent, formatRupees, toPaise, toRupees } from '../../../rules/money.js';

const dateAndTime = new Intl.DateTimeFormat('en-IN', {
  timeZone: 'Asia/Kolkata',
  day: 'numeric',
  month: 'short',
  year: 'numeric',
  hour: 'numeric',
  minute: '2-digit',
});

/** "6 Jan 2027, 2:05 pm IST". */
export const momentText = (moment) => `${dateAndTime.format(new Date(moment))} IST`;

export const etaText = ({ etaLabel, etaSource }) =>
  etaSource === 'typical' ? `${etaLabel} (estimate)` : etaLabel;

export function discountText({ price, mrp }) {
  const percent = discountPercent(price, mrp);
  return percent && `${percent}% off`;
}

export const hasFee = ({ fees }) => fees?.delivery > 0;

/** Null when the fee is unknown, which is not the same as free. */
export function feeText({ fees }) {
  if (fees?.delivery == null) return null;
  return fees.delivery === 0 ? 'Free delivery' : `+ ${formatRupees(fees.delivery)} delivery`;
}

/** "₹67 with delivery", for an offer that has a fee. */
export const deliveredPriceText = ({ price, fees }) =>
  `${formatRupees(toRupees(toPaise(price) + toPaise(fees.delivery)))} with delivery`;

export const unitPriceText = (unitPrice) =>
  unitPrice && `${formatRupees(unitPrice.amount)}/${unitPrice.per}`;

/** Left out where a serving is one tablet, since it would repeat the unit price. */
export const servingPriceText = (unitPrice) =>
  unitPrice?.perServing != null && unitPrice.perServing !== unitPrice.amount
    ? `${formatRupees(unitPrice.perServing)}/serving`
    : null;

/** What speed costs: "₹12 more, in 11 min". */
export function speedCostText(fastest, cheapest) {
  const extra = toRupees(toPaise(fastest.price) - toPaise(cheapest.price));
  return `${extra > 0 ? `${formatRupees(extra)} more` : 'Same price'}, ${fastest.etaLabel}`;
}
