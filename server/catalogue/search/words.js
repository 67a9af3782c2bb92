/* An entry's words are kept as one string, with a space before and after each: " dolo 650 ". */
import { compoundsIn, searchWords } from '../../matching/searchWords.js';

const MAX_LENGTH = 400;
const COUNT_SUFFIX = /(?<=\d)\s?s\b/gi;

/** "15s" is the number 15, as "15's" is. */
export const wordsOf = (text) => searchWords(text.replace(COUNT_SUFFIX, ''));

export const nameWords = (name) => ` ${[...new Set(wordsOf(name))].join(' ')} `;

/**
 * The words of `texts` that are not among `known`. Each is also kept as it was spelt, since a typo
 * or a prefix of "ashvagandha" or "facewash" is not one of their standard forms.
 */
export function furtherWords(known, texts) {
  const text = texts.join(', ');
  const spelt = text.toLowerCase().match(/(?<!&)\b[a-z]{4,}/g) ?? [];
  const words = wordsOf(text);
  const all = new Set([...words, ...spelt, ...compoundsIn(words)]);
  return [...all].filter((word) => !known.includes(` ${word} `));
}

/** `known` with those of `words` that it lacks, as far as there is room. */
export function withWords(known, words) {
  const added = [];
  let { length } = known;
  for (const word of words) {
    if (known.includes(` ${word} `)) continue;
    length += word.length + 1;
    if (length > MAX_LENGTH) break;
    added.push(word);
  }
  return added.length > 0 ? `${known}${added.join(' ')} ` : known;
}
