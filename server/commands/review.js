import { openMirror } from '../catalogue/mirror.js';
import { listReviews } from '../catalogue/review.js';
import { OperatorError } from '../errors.js';
import { counted, listingLabel, productLabel, rupees, say } from '../feeds/terminal.js';

const DEFAULT_LIMIT = 50;

/** Ids come from stores, and operators paste these lines into a shell. */
const shellWord = (text) =>
  /^[\w.:/@-]+$/.test(text) ? text : `'${text.replaceAll("'", String.raw`'\''`)}'`;

function printItem({ kind, storeId, listing, product, reason, others }) {
  say(`${kind} ${storeId} ${shellWord(listing.id)} ${product.id}`);
  say(`  listing: ${listingLabel(listing) || "(the store's terms do not let its text be kept)"}`);
  say(`  product: ${productLabel(product)}`);
  const prices = [
    listing.price && rupees(listing.price),
    listing.mrp && `MRP ${rupees(listing.mrp)}`,
    others?.length > 0 && `elsewhere ${others.map(rupees).join(' and ')}`,
  ].filter(Boolean);
  if (prices.length > 0) say(`  price: ${prices.join(', ')}`);
  if (reason) say(`  doubt: ${reason}`);
  if (listing.url) say(`  page: ${listing.url}`);
  say('');
}

export async function run(args, { limit = String(DEFAULT_LIMIT) }, context) {
  if (!/^[1-9]\d*$/.test(limit)) throw new OperatorError('--limit takes a whole number above 0.');
  const items = await listReviews(await openMirror({ db: await context.db() }));
  if (items.length === 0) return say('Nothing is waiting for review.');

  const shown = items.slice(0, Number(limit));
  shown.forEach(printItem);
  const held = items.filter(({ kind }) => kind === 'held').length;
  say(
    `Showing ${shown.length} of ${counted(items.length, 'item')}: ${held} held, ` +
      `${items.length - held} unsure.`,
  );
  say('Each begins with its kind, then STORE LISTING PRODUCT. Give those three to link or unlink.');
}
