import { createHash } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import { parse } from 'csv-parse/sync';
import { sharedPath } from '../../testing/sharedData.js';
import { classifyListing } from '../index.js';

const NAMES_ITS_MAKER = new Set(['netmeds', 'tata1mg', '1mg']);

const readRows = (name) => parse(readFileSync(sharedPath(name)), { columns: true, bom: true });

/** The first word of the brand, found without the matcher so that tuning cannot move the split. */
function brandWord({ store, title, brand }) {
  const text = brand && !NAMES_ITS_MAKER.has(store) ? brand : title;
  return /[a-z]+/.exec(text.toLowerCase().replace(/^the /, ''))?.[0] ?? '';
}

/** True for the third of brands that are kept out of tuning. */
const isSetAside = (listing) =>
  createHash('sha256').update(brandWord(listing)).digest().readUInt32BE(0) % 3 === 0;

export function sharedPairs() {
  return readRows('matching/pairs.csv').map((row) => {
    const [a, b] = ['a', 'b'].map((side) => ({
      store: row[`${side}_store`],
      title: row[`${side}_title`],
      brand: row[`${side}_brand`],
      pack: row[`${side}_pack`],
    }));
    return { a, b, label: row.label, setAside: isSetAside(a) };
  });
}

export function sharedListings() {
  return readdirSync(sharedPath('listings'))
    .flatMap((file) => readRows(`listings/${file}`))
    .map((row) => ({ ...row, categoryHint: row.category_hint }));
}

/** The medicines among the 1mg and Apollo listings. Apollo's rows include a few supplements. */
export const sharedMedicines = () =>
  sharedListings().filter(({ store, categoryHint, ...listing }) =>
    store === 'apollo'
      ? classifyListing(listing).categoryId === 'medicines'
      : store === 'tata1mg' && categoryHint === 'medicine',
  );
