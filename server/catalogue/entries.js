/*
 * An entry is a product as the catalogue holds it:
 *   product     what the API shows
 *   source      the fixed description `{ storeId, title, brand, pack }` that listings are compared
 *               with; `storeId` is null for a starter product
 *   apart       true if its listing also matched other products, so that no other listing joins it
 *   words       the search words of its name and pack, with a space before and after each
 *   otherWords  the same for its ingredients and the rest of its listings' titles
 */
import { createHash } from 'node:crypto';
import { crc32 } from 'node:zlib';
import { blockingKeys, describeListing, readListing } from '../matching/index.js';
import { ingredientsOfLine } from './ingredients.js';
import { MATCHER_VERSION } from './matcherVersion.js';
import { furtherWords, nameWords, withWords } from './search/words.js';
import { STARTER_PRODUCTS } from './starter/index.js';
import { plainText, wordingOf } from './text.js';

const SLUG_LENGTH = 52;
const MAX_SERVINGS = 100_000;

// Keys only nominate candidates, so a collision costs one comparison. Small integers save memory.
const toKey = (text) => crc32(text) | 0;

/** Finds the product that was made from this very listing. */
export const ownKey = (storeId, text) => toKey(wordingOf(storeId, text));

/**
 * Finds the products that a listing may be. The last key is its numbers together with the matcher's
 * first key, which stays selective even where one line has hundreds of packs.
 */
export function matchKeys(parts, { title, pack }) {
  const keys = blockingKeys(parts);
  const numbers = `${title} ${pack ?? ''}`.match(/\d+/g)?.sort();
  const named = keys.find((key) => !/^\d+$/.test(key));
  return [...keys, `${named} ${numbers}`].map(toKey);
}

function derive({ product, source, apart }, parts, ingredients = ingredientsOfLine(product)) {
  const { name, packSize, brand } = product;
  const words = nameWords(`${name} ${packSize}`);
  const others = furtherWords(words, [...ingredients, name, brand, source.title]);
  return {
    words,
    otherWords: withWords(' ', others),
    keys: [ownKey(source.storeId, source), ...(apart ? [] : matchKeys(parts, source))],
  };
}

/** The same listing always gets the same id, in whichever database and at whatever time. */
function productId({ name, packSize }, source) {
  const slug = `${name} ${packSize}`
    .toLowerCase()
    .replace(/[^a-z0-9]+/g, '-')
    .slice(0, SLUG_LENGTH)
    .replace(/^-|-$/g, '');
  const hash = createHash('sha256').update(wordingOf(source.storeId, source)).digest('hex');
  return `${slug || 'product'}-${hash.slice(0, 10)}`;
}

/** `{ entry, keys }` for a new product, made from a classified listing. */
export function entryFromListing(storeId, listing, { parts, apart }) {
  const source = { storeId, title: listing.title, brand: listing.brand, pack: listing.pack };
  const { name, brand, packSize, quantity, servings } = describeListing(source);
  const servingCount = Math.round(listing.servings ?? servings);
  const product = {
    id: productId({ name, packSize }, source),
    name: plainText(name),
    brand: plainText(brand ?? ''),
    categoryId: listing.categoryId,
    packSize: plainText(packSize),
    servings: servingCount > 0 && servingCount < MAX_SERVINGS ? servingCount : null,
    barcodes: [],
    imageUrl: listing.imageUrl?.startsWith('https://') ? plainText(listing.imageUrl) : null,
    isMedicine: listing.isMedicine,
    quantity: quantity ?? null,
  };
  const { words, otherWords, keys } = derive({ product, source, apart }, parts);
  return { entry: { product, source, apart, words, otherWords }, keys };
}

export const sourceOfProduct = ({ name, brand, packSize }) => ({
  storeId: null,
  title: name,
  brand,
  pack: packSize,
});

/** `{ entry, keys, barcodes }` for each starter product. They ship with the code, not the data. */
export function starterEntries() {
  return STARTER_PRODUCTS.map((starter) => {
    const { id, name, brand, categoryId, packSize, servings, barcodes, ingredients } = starter;
    const source = sourceOfProduct(starter);
    const product = {
      id,
      name,
      brand,
      categoryId,
      packSize,
      servings,
      barcodes: [],
      imageUrl: null,
      isMedicine: categoryId === 'medicines',
      quantity: describeListing(source).quantity ?? null,
    };
    const entry = { product, source, apart: false };
    const { keys, ...words } = derive(entry, readListing(source), ingredients);
    return { entry: { ...entry, ...words }, keys, barcodes };
  });
}

export const derivedColumns = ({ entry, keys }) => ({
  matcher: MATCHER_VERSION,
  words: entry.words,
  other_words: entry.otherWords,
  keys: JSON.stringify(keys),
});

export function entryToRow({ entry, keys }) {
  const { product, source } = entry;
  return {
    id: product.id,
    name: product.name,
    brand_name: product.brand,
    category_id: product.categoryId,
    pack_size: product.packSize,
    servings: product.servings,
    image_url: product.imageUrl,
    is_medicine: Number(product.isMedicine),
    amount: product.quantity?.amount,
    unit: product.quantity?.unit,
    store_id: source.storeId,
    title: source.title,
    brand: source.brand,
    pack: source.pack,
    apart: Number(entry.apart),
    ...derivedColumns({ entry, keys }),
  };
}

export function entryFromRow(row) {
  const product = {
    id: row.id,
    name: row.name,
    brand: row.brand_name,
    categoryId: row.category_id,
    packSize: row.pack_size,
    servings: row.servings,
    barcodes: [],
    imageUrl: row.image_url,
    isMedicine: row.is_medicine === 1,
    quantity: row.unit ? { amount: row.amount, unit: row.unit } : null,
  };
  const source = { storeId: row.store_id, title: row.title, brand: row.brand, pack: row.pack };
  const apart = row.apart === 1;
  const { words, otherWords, keys } =
    row.matcher === MATCHER_VERSION
      ? { words: row.words, otherWords: row.other_words, keys: JSON.parse(row.keys) }
      : derive({ product, source, apart }, readListing(source));
  return { entry: { product, source, apart, words, otherWords }, keys };
}
