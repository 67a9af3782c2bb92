import { normaliseBarcode } from '../../rules/barcode.js';
import { parseRupees, toRupees } from '../../rules/money.js';
import { plainText } from './html.js';
import { secureUrl, siteUrl } from './links.js';
import { pathPart } from './reply.js';
import { expectNoneMissed } from './unreadRows.js';

const MAX_ID = 100;
const MAX_TITLE = 500;
const MAX_LABEL = 200;
const MAX_MARKUP = 4000;
const MAX_BARCODES = 10;

const isAmount = (paise) => Number.isInteger(paise) && parseRupees(toRupees(paise)) !== null;
const isPrice = (paise) => isAmount(paise) && paise > 0;

/** Overlong text is refused, not cut: its end may be what tells two packs apart. */
export function cleanText(value, limit = MAX_LABEL) {
  if (typeof value !== 'string' || value.length > MAX_MARKUP) return null;
  const text = plainText(value);
  return text && text.length <= limit ? text : null;
}

function cleanBarcodes(codes) {
  const valid = (Array.isArray(codes) ? codes : []).map(normaliseBarcode).filter(Boolean);
  return [...new Set(valid)].slice(0, MAX_BARCODES);
}

/**
 * The listing for a connector's draft, or null if the draft cannot be trusted. A draft needs an id,
 * a title and a stock flag and, when in stock, a price or an explicit null. Other fields that are
 * unusable are left out.
 */
function toListing(draft, sites) {
  const id = pathPart(draft?.id);
  const title = cleanText(draft?.title, MAX_TITLE);
  if (!id || id.length > MAX_ID || !title || typeof draft.inStock !== 'boolean') return null;

  const price = isPrice(draft.price) ? draft.price : null;
  if (price === null && draft.price !== null && draft.inStock) return null;

  const pack = cleanText(draft.pack);
  if (pack === null && draft.pack?.length > MAX_LABEL) return null;

  return {
    id,
    ref: draft.ref ?? id,
    title,
    brand: cleanText(draft.brand),
    pack,
    barcodes: cleanBarcodes(draft.barcodes),
    price,
    mrp: isPrice(draft.mrp) && draft.mrp >= price ? draft.mrp : null,
    inStock: draft.inStock,
    url: siteUrl(draft.url, sites)?.href ?? null,
    imageUrl: secureUrl(draft.imageUrl)?.href ?? null,
    servings: Number.isSafeInteger(draft.servings) && draft.servings > 0 ? draft.servings : null,
    prescription: draft.prescription === true,
    sponsored: draft.sponsored === true,
    fee: isAmount(draft.fee) ? draft.fee : null,
    delivery: (draft.inStock && draft.delivery) || null,
    categoryHint: cleanText(draft.categoryHint),
  };
}

/** The readable listings of a reply to `query`, each once. */
export function toListings(drafts, sites, query = '') {
  const byId = new Map();
  const unread = [];
  for (const draft of drafts) {
    const listing = toListing(draft, sites);
    if (!listing) {
      unread.push(draft);
      continue;
    }
    const earlier = byId.get(listing.id);
    if (!earlier || (earlier.sponsored && !listing.sponsored)) byId.set(listing.id, listing);
  }
  const listings = [...byId.values()];
  expectNoneMissed(unread, listings, query);
  return listings;
}
