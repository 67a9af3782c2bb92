import { findStore } from '../../rules/stores.js';
import { barcodeRow, createGrouping } from '../catalogue/grouping.js';
import { wordingOf } from '../catalogue/text.js';

// The first listing of a product names it. Pharmacies word theirs plainly; marketplaces advertise.
const NAMING_ORDER = ['pharmacy', 'health', 'quick', 'marketplace'];

/** The offers that are one listing (at different PINs, say), in an order that no file decides. */
function distinctListings(offers) {
  const groups = new Map();
  for (const offer of offers) {
    const order = NAMING_ORDER.indexOf(findStore(offer.storeId).type);
    const key = `${order}\n${wordingOf(offer.storeId, offer)}\n${offer.barcodes}\n${offer.id}`;
    if (groups.has(key)) groups.get(key).push(offer);
    else groups.set(key, [offer]);
  }
  return [...groups.keys()].sort().map((key) => groups.get(key));
}

/** Gives each offer its `placement`, and returns the grouping that holds the new products. */
export function groupOffers(mirror, offers, report) {
  const grouping = createGrouping(mirror);
  const listings = distinctListings(offers);
  const place = ([first]) => grouping.place(first.storeId, first);
  const placements = listings.map((listing, index) => {
    report.progress('Matching', index + 1, listings.length);
    return place(listing);
  });
  for (const [index, listing] of listings.entries()) {
    // A product made later in this import may match as well as the one that the listing joined.
    const placement = grouping.isOvertaken(placements[index]) ? place(listing) : placements[index];
    for (const offer of listing) offer.placement = placement;
  }
  return grouping;
}

/** What a barcode list adds, and how many of its codes have a product or only a name. */
export function nameBarcodes({ shelf }, grouping, entries) {
  const rows = [];
  const texts = new Map(entries.map(({ code, text }) => [code, text]));
  let attached = 0;
  for (const [code, text] of texts) {
    const owner = grouping.ownerOf(code);
    const match = owner ? undefined : grouping.entryNamed(text);
    const known = shelf.barcodeName(code);
    if (owner || match) attached += 1;
    if (match || !known || wordingOf('', known) !== wordingOf('', text)) {
      rows.push(barcodeRow(code, { productId: match?.product.id, text }));
    }
  }
  return { rows, attached, named: texts.size - attached };
}
