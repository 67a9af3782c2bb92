import path from 'node:path';
import { STORES } from '../../rules/stores.js';
import { OperatorError } from '../errors.js';
import { quote } from './refusal.js';

const wordsOf = (text) => text.toLowerCase().match(/[a-z0-9]+/g) ?? [];

const BY_NAME = new Map([
  ...STORES.flatMap(({ id, name }) => [id, name].map((text) => [wordsOf(text).join(''), id])),
  ['1mg', 'tata1mg'],
  ['apollo247', 'apollo'],
  ['zeptonow', 'zepto'],
]);

export const STORE_IDS = STORES.map(({ id }) => id);

/** The id of the store with this id, name or domain, in any case. */
export const storeNamed = (text) =>
  BY_NAME.get(wordsOf(text.replace(/^www\.|\.(?:com|in)$/gi, '')).join(''));

/** The same for a command's argument, which must name a store. */
export function requireStore(text) {
  const id = storeNamed(text);
  if (id) return id;
  throw new OperatorError(`${quote(text)} is not a store. The stores: ${STORE_IDS.join(', ')}.`);
}

/** The one store that a file's name mentions, as in "Tata 1mg (2).csv" or "apollo2.tsv". */
export function storeOfFileName(file) {
  const words = wordsOf(path.parse(file).name);
  const ids = words
    .flatMap((word, at) => [word, word.replace(/\d+$/, ''), word + words[at + 1]])
    .map((word) => BY_NAME.get(word))
    .filter(Boolean);
  return new Set(ids).size === 1 ? ids[0] : undefined;
}
