import { formatRupees, toRupees } from '../../rules/money.js';
import { plainText } from '../catalogue/text.js';
import { decide } from './decide.js';
import { requireStore } from './storeNames.js';

/** Prints a line that may hold stores' text, keeping its indent. */
export const say = (line) => console.log(/^ */.exec(line)[0] + plainText(line));

export const rupees = (paise) => formatRupees(toRupees(paise));

export const counted = (count, noun) =>
  `${count.toLocaleString('en-IN')} ${noun}${count === 1 ? '' : 's'}`;

export const productLabel = ({ name, packSize }) => [name, packSize].filter(Boolean).join(', ');

export const listingLabel = ({ title, brand, pack }) =>
  [title, brand, pack].filter(Boolean).join(' | ');

/** The `link` and `unlink` commands, which differ in one word. */
export const decisionCommand = (linked) =>
  async function run([store, listingName, productId], options, context) {
    const decision = { storeId: requireStore(store), listingName, productId, linked };
    const { listing, product } = await decide(await context.db(), decision);
    const subject = `${decision.storeId} ${listing.id} ${listing.title ? `(${listing.title})` : ''}`;
    say(`${subject} ${linked ? 'is' : 'is not'} ${product.id} (${productLabel(product)}).`);
  };
