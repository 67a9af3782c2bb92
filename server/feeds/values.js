/* Readers for one cell each. A blank cell is unknown; one that cannot be read refuses its row. */
import { normaliseBarcode } from '../../rules/barcode.js';
import { parseRupees } from '../../rules/money.js';
import { readDelivery } from '../stores/delivery.js';
import { quote, refuse } from './refusal.js';

const NOTHING = /^(?:|-+|–|n\/?a|#n\/a|nan|null|none|nil)$/i;
const FOREIGN_CURRENCY = /[$€£¥₽]|^(?!INR|MRP)[A-Z]{3} ?\d|\d ?(?!INR|MRP)[A-Z]{3}$/;
const SCIENTIFIC = /^\d(?:[.,]\d+)?e\+?\d+$/i;
// A group of thousands has three digits, so a comma before the last one or two is a decimal point.
const DECIMAL_COMMA = /(?<![\d.,])(\d{1,3}(?:\.\d{3})+|\d+),(\d\d?)(?![\d.,])/;
const YES = /^(?:y|yes|true|t|1)$/;
const NO = /^(?:n|no|false|f|0)$/;
const IN_STOCK = /^(?:instock|available|limited(?:stock|availability)?|lowstock)$/;
const NOT_IN_STOCK =
  /^(?:outofstock|oos|soldout|(?:currently)?unavailable|notavailable|notinstock|preorder|(?:on)?backorder|discontinued)$/;
const EVERYWHERE = /^(?:\*|all|any|(?:all|pan)[ -]india|india|national|nationwide)$/i;
// Below this a bare number is as likely to mean days as minutes.
const BARE_MINUTES_FROM = 8;

export const isBlank = (text) => NOTHING.test(text);
export const isScientific = (text) => SCIENTIFIC.test(text);

/** Paise, or null for a blank. */
export function readAmount(text, what) {
  if (isBlank(text)) return null;
  const pointed = text
    .normalize('NFKC')
    .replace(DECIMAL_COMMA, (_, whole, fraction) => `${whole.replaceAll('.', '')}.${fraction}`);
  const paise = parseRupees(pointed);
  if (paise !== null) return paise;
  if (FOREIGN_CURRENCY.test(text)) {
    refuse('currency is not INR', `${what} ${quote(text)}`);
  }
  return refuse(`unreadable ${what}`, `${quote(text)}; write rupees as 1299.50`);
}

export function checkCurrency(text) {
  if (!/^(?:|inr|₹|rs\.?|rupees?)$/i.test(text)) refuse('currency is not INR', quote(text));
}

export const readFee = (text) => (/^free(?: \w+)?$/i.test(text) ? 0 : readAmount(text, 'fee'));

/** The fee in a Merchant `shipping` value, if it is one rate for all of India. */
export function readShippingFee(text) {
  const [, amount] = /^(?:IN)?:{1,4}(?:[^:]{1,60}:)?([^:]{1,30})$/i.exec(text) ?? [];
  const isRegional = /^[^:]*:[^:]+:/.test(text);
  return isRegional ? null : parseRupees(amount ?? text);
}

const squeezed = (text) =>
  text
    .toLowerCase()
    .replace(/^https?:\/\/schema\.org\//, '')
    .replace(/[\s_-]/g, '');

export const isYes = (text) => YES.test(squeezed(text));

/** Whether the row is in stock, from an availability column or its opposite. Blanks mean yes. */
export function readStock(stock, soldOut) {
  const flag = squeezed(soldOut);
  if (YES.test(flag)) return false;
  if (flag && !NO.test(flag)) refuse('unreadable stock', quote(soldOut));
  if (/^\d+(?:\.0+)?$/.test(stock)) return Number(stock) > 0;
  const word = squeezed(stock);
  if (NO.test(word) || NOT_IN_STOCK.test(word)) return false;
  if (!stock || IN_STOCK.test(word) || (YES.test(word) && word !== '1')) return true;
  return refuse('unreadable stock', `${quote(stock)}; write in_stock or out_of_stock`);
}

/** PINs and PIN prefixes, or null for the whole country. */
export function readPins(text) {
  if (!text || EVERYWHERE.test(text)) return null;
  // "560 001" is a PIN, since no prefix starts with 0. "400 101" could be one PIN or two prefixes.
  if (/^[1-9]\d\d[ ,][1-9]\d\d$/.test(text)) {
    refuse('ambiguous PIN', `${quote(text)}; write one PIN as 400101, or prefixes as 400;101`);
  }
  const pins = text
    .replace(/\b([1-9]\d\d)[ ,](0\d\d)\b/g, '$1$2')
    .split(/[\s,;|]+/)
    .filter(Boolean)
    // Five bare digits are more likely a PIN with one missing than a prefix.
    .map((part) => /^([1-9]\d{5})(?:\.0+)?$|^([1-9]\d{1,3})$|^([1-9]\d{0,4})[*x]+$/i.exec(part))
    .map((match) => match?.slice(1).find(Boolean));
  if (pins.length === 0 || pins.includes(undefined)) {
    refuse('unreadable PIN', `${quote(text)}; write PINs as 560001 and prefixes as 560*`);
  }
  return [...new Set(pins)];
}

/** The delivery wording to store, or null. `unit` is the one that the column's name gives. */
export function readDeliveryText(text, unit, now) {
  if (isBlank(text)) return null;
  const bare = /^(?:\d{1,5} ?(?:-|–|to) ?)?(\d{1,5})(?:\.0+)?$/.exec(text);
  if (bare && !unit && Number(bare[1]) < BARE_MINUTES_FROM) {
    refuse('ambiguous delivery time', `${quote(text)}; add "min" or "days"`);
  }
  const wording = bare ? `${bare[1]} ${unit ?? 'min'}` : text;
  if (wording === '0 days') return 'today';
  if (readDelivery(wording, now)) return wording;
  return refuse('unreadable delivery time', `${quote(text)}; write "10 min" or "2-3 days"`);
}

/** The barcode in its one spelling, or null if the text is not a valid one. */
export function readBarcode(text) {
  if (isScientific(text)) {
    refuse('barcode mangled by a spreadsheet', `${quote(text)}; format the column as text`);
  }
  return normaliseBarcode(text.replace(/^'|^="|"$|\.0+$|[ -]/g, ''));
}

/** An http(s) address, or null. Whose host it is gets checked when an offer is shown. */
export function readUrl(text) {
  const url = /^https?:\/\//i.test(text) ? URL.parse(text) : null;
  return url && url.href;
}
