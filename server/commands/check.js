import pTimeout from 'p-timeout';
import { etaAt, etaLabel } from '../../rules/eta.js';
import { formatRupees, toRupees } from '../../rules/money.js';
import { isPin } from '../../rules/pin.js';
import { findStore, storeName } from '../../rules/stores.js';
import { STARTER_PRODUCTS } from '../catalogue/starter/index.js';
import { OperatorError } from '../errors.js';
import { compareListings, readListing, storeQuery } from '../matching/index.js';
import { adviceFor } from '../stores/advice.js';
import { StoreError } from '../stores/errors.js';

const DEFAULT_PIN = '560001';
const PATIENCE_MS = 50_000;

// Any store may lack one product, so the next is tried before it is said to fail.
const MEDICINES = ['dolo-650-tablet-15', 'shelcal-500-tablet-15'];
const WHEY = 'muscleblaze-biozyme-performance-whey-rich-chocolate-1kg';
const SUPPLEMENTS = ['dabur-chyawanprash-1kg', 'revital-h-capsule-30'];

function productsFor(store) {
  const ids =
    findStore(store.id).type === 'pharmacy' ? [...MEDICINES, WHEY] : [WHEY, ...SUPPLEMENTS];
  return ids.map((id) => STARTER_PRODUCTS.find((product) => product.id === id));
}

function listingOf(product, listings) {
  const wanted = readListing({ ...product, title: product.name, pack: product.packSize });
  const same = listings.filter(
    (listing) => compareListings(wanted, readListing(listing)).verdict === 'same',
  );
  return same.find((listing) => listing.inStock) ?? same[0];
}

async function describeDelivery(store, listing, place) {
  if (!listing.inStock) return 'out of stock';
  try {
    const promise = listing.delivery ?? (await store.delivery?.(listing, place));
    const eta = promise && etaAt(promise, Date.now());
    return eta ? `delivery ${etaLabel(eta.etaMinutes)}` : 'no delivery time quoted';
  } catch (error) {
    return `no delivery time (${error.message})`;
  }
}

/** Goes through the steps of a comparison, and names each in `progress.step` as it begins. */
async function tryStore(store, place, progress) {
  const { served } = await store.locate(place);
  if (!served) return { mark: 'skipped', says: `says that it does not deliver to ${place.pin}` };

  const products = productsFor(store);
  let seen = 0;
  for (const product of products) {
    progress.step = 'search';
    const listings = await store.search(storeQuery(product), place);
    seen += listings.length;
    const found = listingOf(product, listings);
    if (!found) continue;

    progress.step = 'look-up';
    const listing = store.lookup ? await store.lookup(found.ref, place) : found;
    if (!listing) throw new StoreError('bad_reply', 'A product from its search was not found.');
    if (listing.price === null) continue;

    const price = formatRupees(toRupees(listing.price));
    const delivery = await describeDelivery(store, listing, place);
    return { mark: 'ok', says: `${product.name}, ${product.packSize}: ${price}, ${delivery}` };
  }
  return {
    mark: 'FAILED',
    says: `gave ${seen} listings, but no price for any of ${products.length} common products`,
    advice: adviceFor(store.id, 'no_match'),
  };
}

async function checkStore(store, place, places) {
  if (!store.confirmsCoverage && !places.covers(store.id, place)) {
    return { mark: 'skipped', says: `not asked: ${place.pin} is outside its coverage table` };
  }
  const progress = { step: 'PIN set-up' };
  try {
    return await pTimeout(tryStore(store, place, progress), {
      milliseconds: PATIENCE_MS,
      message: new StoreError('timeout', `No result within ${PATIENCE_MS / 1000} s.`),
    });
  } catch (error) {
    if (!(error instanceof StoreError)) throw error;
    const says = `${progress.step}: ${error.message}`;
    return { mark: 'FAILED', says, advice: adviceFor(store.id, error.kind) };
  }
}

function print(store, { mark, says, advice }) {
  console.log(`${mark.padEnd(8)}${store.id.padEnd(12)}${says}`);
  if (advice) console.log(`${' '.repeat(20)}${advice}`);
}

function printSummary(results, off) {
  const count = (mark) => results.filter((result) => result.mark === mark).length;
  if (results.length === 0) console.log('No store is switched on.');
  else
    console.log(
      `\n${count('ok')} working, ${count('FAILED')} failed, ${count('skipped')} skipped.`,
    );
  if (count('skipped') > 0) console.log('Use --pin with another PIN to try the skipped ones.');
  if (off.length === 0) return;
  const names = off.map(({ id }) => `${id} (${storeName(id)})`).join(', ');
  console.log(`Off: ${names}.\nName a store in STORES to switch it on; see docs/stores.md.`);
}

export async function run(args, { pin = DEFAULT_PIN }, context) {
  if (!isPin(pin)) throw new OperatorError('--pin must be six digits that do not start with 0.');
  const places = await context.places();
  const place = places.find(pin);
  if (!place) throw new OperatorError(`There is no PIN ${pin} in the directory.`);

  const { all } = await context.stores();
  const connected = all.filter((store) => store.connected);
  if (context.config.sample) console.log('Sample prices, not real offers.');
  if (connected.length > 0) console.error(`Asking for prices at ${pin} (${place.city})...`);

  const results = await Promise.all(
    connected.map(async (store) => {
      const result = await checkStore(store, place, places);
      print(store, result);
      return result;
    }),
  );
  printSummary(
    results,
    all.filter((store) => !store.connected),
  );
  return results.some(({ mark }) => mark === 'FAILED') ? 1 : 0;
}
