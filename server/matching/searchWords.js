import { cleanText } from './tokens.js';
import { namesOf, setOf } from './vocabulary/list.js';
import { NUMBERED_LETTERS, SEARCH_COMPOUNDS, SEARCH_SPELLINGS } from './vocabulary/spellings.js';

const SPELLINGS = namesOf(SEARCH_SPELLINGS);
const NUMBERED = setOf(NUMBERED_LETTERS);
const COMPOUNDS = new Map(
  [...setOf(SEARCH_COMPOUNDS)].map((phrase) => [phrase.replace('-', ''), phrase.split('-')]),
);
const WORD = /[a-z\u00c0-\u1fff\u3040-\ud7ff]+|\d+(?:\.\d+)?/g;

/**
 * The words of a name or a query, in one spelling each. Letters and numbers come apart
 * ("dolo650"), except in names such as B12 and D3. Prefixes are left as they are.
 */
export function searchWords(text) {
  const plain = cleanText(text)
    .toLowerCase()
    .replace(/(?<=\d)'s\b|'|(?<=\d),(?=\d{3})/g, '');
  const pieces = plain.match(WORD) ?? [];
  const words = [];
  for (let at = 0; at < pieces.length; at++) {
    const piece = pieces[at];
    if (piece.length === 1 && NUMBERED.has(piece + pieces[at + 1]))
      words.push(piece + pieces[++at]);
    else if (COMPOUNDS.has(piece)) words.push(...COMPOUNDS.get(piece));
    else words.push(SPELLINGS.get(piece) ?? piece);
  }
  return words;
}
