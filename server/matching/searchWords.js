import { cleanText } from './tokens.js';
import { namesOf, setOf } from './vocabulary/list.js';
import {
  NUMBERED_LETTERS,
  SEARCH_COMPOUNDS,
  SEARCH_JOINED,
  SEARCH_SPELLINGS,
} from './vocabulary/spellings.js';

/** A map from each phrase, written as one word, to its two halves. */
const halvesOf = (list) =>
  new Map([...setOf(list)].map((phrase) => [phrase.replace('-', ''), phrase.split('-')]));
/** A map from the first half of each phrase to its second halves. */
function endingsOf(pairs) {
  const endings = new Map();
  for (const [first, second] of pairs) endings.set(first, [...(endings.get(first) ?? []), second]);
  return endings;
}

const SPELLINGS = namesOf(SEARCH_SPELLINGS);
const COMPOUNDS = halvesOf(SEARCH_COMPOUNDS);
const COMPOUND_ENDINGS = endingsOf(COMPOUNDS.values());
const JOINED_ENDINGS = endingsOf([
  ...halvesOf(SEARCH_JOINED).values(),
  ...[...setOf(NUMBERED_LETTERS)].map((name) => [name[0], name.slice(1)]),
]);
const THOUSAND_OF = new Map([
  ['g', 'kg'],
  ['ml', 'l'],
]);
const WORD = /[a-z\u00c0-\u1fff\u3040-\ud7ff]+|\d+(?:\.\d+)?/g;
const HINDI_ZERO = '०'.charCodeAt(0);

/** The spelling that `searchWords` gives to one word. */
export const standardSpelling = (word) => SPELLINGS.get(word) ?? word;

/** "facewash" for the words "face", "wash". */
export const compoundsIn = (words) =>
  words.flatMap((word, at) =>
    COMPOUND_ENDINGS.get(word)?.includes(words[at + 1]) ? word + words[at + 1] : [],
  );

/**
 * The words of a name or a query, in one spelling each. Letters and numbers come apart
 * ("dolo650"), except in names such as B12 and D3. An amount is written one way: 60K as 60000,
 * and 1000 g as 1 kg. Prefixes are left as they are.
 */
export function searchWords(text) {
  const plain = cleanText(text)
    .toLowerCase()
    .replace(/[०-९]/g, (digit) => digit.charCodeAt(0) - HINDI_ZERO)
    .replace(/'(?:(?<=\d')s\b)?|,(?<=\d,)(?=\d{3})/g, '')
    .replace(/k(?<=(?<![\d.]|\b[a-z])\d+k)\b/g, '000');
  const words = [];
  for (const piece of plain.match(WORD) ?? []) {
    const word = standardSpelling(piece);
    const previous = words.at(-1);
    if (JOINED_ENDINGS.get(previous)?.includes(word)) words.push(words.pop() + word);
    else if (THOUSAND_OF.has(word) && Number(previous) >= 1000) {
      words.push(String(words.pop() / 1000), THOUSAND_OF.get(word));
    } else if (COMPOUNDS.has(word)) words.push(...COMPOUNDS.get(word));
    else words.push(word);
  }
  return words;
}
