import { createHash } from 'node:crypto';
import { formatRupees, toRupees } from '../../rules/money.js';
import { plainText, wordingOf } from '../catalogue/text.js';
import { classifyListing } from '../matching/index.js';
import { readMoment } from './dates.js';
import { readText } from './listingText.js';
import { quote, refuse } from './refusal.js';
import { storeNamed } from './storeNames.js';
import * as values from './values.js';

const FIELD_LIMITS = {
  title: 1000,
  url: 2048,
  imageUrl: 2048,
  categoryHint: 2048,
  attributes: 8192,
  pins: 64_000,
};
const FIELD_LIMIT = 200;
const DELIVERY_UNITS = {
  deliveryMinutes: 'min',
  deliveryHours: 'hours',
  deliveryDays: 'days',
  delivery: undefined,
};

/** A function that gives a row's cell by field name: '' if there is none. */
export function cellsOf(fields, columns) {
  return (field) => {
    const text = columns[field] && fields[columns[field]];
    if (!text) return '';
    const limit = FIELD_LIMITS[field] ?? FIELD_LIMIT;
    if (text.length > limit) refuse('field too long', `${field} is over ${limit} characters`);
    if (text.includes('\uFFFD')) refuse('not UTF-8', `${quote(text)}; save the file as UTF-8`);
    return plainText(text);
  };
}

function readStore(text, { givenStore, fileStore }) {
  const named = storeNamed(text);
  if (givenStore && named && named !== givenStore) {
    refuse('another store', `the row says ${named}, and --store says ${givenStore}`);
  }
  return givenStore ?? (text ? named : fileStore) ?? refuse('unknown store', quote(text));
}

function isSaleOn(period, now) {
  if (!period) return true;
  const [from, until] = period.split('/').map((end) => readMoment(end.trim()));
  if (!(from <= until)) refuse('unreadable sale period', quote(period));
  return from <= now && now <= until;
}

/** The selling price comes from a price column or not at all: an MRP never stands in for it. */
function readPrices(cell, now) {
  values.checkCurrency(cell('currency'));
  const regular = values.readAmount(cell('price'), 'price');
  const offered = values.readAmount(cell('salePrice'), 'price');
  const mrp = values.readAmount(cell('mrp'), 'MRP') || null;
  const sale = offered !== null && isSaleOn(cell('salePeriod'), now) ? offered : null;
  const price = sale ?? regular;
  if (price === 0) refuse('no price', 'it is 0');
  if (!price) refuse('no price', mrp && `only an MRP of ${formatRupees(toRupees(mrp))}`);
  return { price, mrp: mrp ?? (regular > price ? regular : null) };
}

function readPlaces(cell) {
  const pins = values.readPins(cell('pins'));
  if (!cell('pins') && !values.isBlank(cell('region'))) {
    refuse('a place without a PIN', `${quote(cell('region'))}; give PINs or prefixes, or "all"`);
  }
  return pins;
}

function readDeliveryText(cell, now) {
  const field = Object.keys(DELIVERY_UNITS).find((name) => cell(name));
  return field ? values.readDeliveryText(cell(field), DELIVERY_UNITS[field], now) : null;
}

/** The feed's own id for the row, or else one made from its wording. */
function listingId(id, storeId, text) {
  if (!values.isBlank(id) && !values.isScientific(id)) return id;
  return `row-${createHash('sha256').update(wordingOf(storeId, text)).digest('hex').slice(0, 10)}`;
}

/**
 * A feed's row as a listing with its offer, or a thrown Refusal. `captured` is the date as written.
 * `file` has `givenStore` (from --store), `fileStore` (from its name), `now` and `warn(cause)`.
 */
export function readOffer(cell, file) {
  const storeId = readStore(cell('store'), file);
  const text = readText(cell);
  const prices = readPrices(cell, file.now);
  if (/used|refurbished/i.test(cell('condition'))) refuse('not new', quote(cell('condition')));
  const { categoryId, isMedicine, outOfScope } = classifyListing({
    ...text,
    categoryHint: cell('categoryHint') || null,
    prescription: values.isYes(cell('prescription')),
  });
  if (outOfScope) refuse('out of scope', outOfScope);

  const barcode = values.readBarcode(cell('barcode'));
  const url = values.readUrl(cell('url'));
  const offer = {
    storeId,
    id: listingId(cell('id'), storeId, text),
    ...text,
    barcodes: barcode ? [barcode] : [],
    categoryId,
    isMedicine,
    imageUrl: values.readUrl(cell('imageUrl')),
    ...prices,
    fee: values.readFee(cell('fee')) ?? values.readShippingFee(cell('shipping')),
    inStock: values.readStock(cell('stock'), cell('soldOut')),
    url,
    pins: readPlaces(cell),
    deliveryText: readDeliveryText(cell, file.now),
    captured: values.isBlank(cell('captured')) ? null : cell('captured'),
  };
  if (!barcode && !values.isBlank(cell('barcode'))) file.warn('an invalid barcode');
  if (!url && !values.isBlank(cell('url'))) file.warn('a link that is not http or https');
  return offer;
}

/** A barcode list's row as `{ code, text }`, or a thrown Refusal. */
export function readNamedBarcode(cell) {
  const code = values.readBarcode(cell('barcode'));
  return { code: code ?? refuse('invalid barcode', quote(cell('barcode'))), text: readText(cell) };
}
