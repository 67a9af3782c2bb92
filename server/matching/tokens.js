import { decodeHTML } from 'entities';
import { longestPhrase, lookUp, termOf } from './lexicon.js';
import { misspelt } from './typos.js';
import { STRENGTH_UNITS } from './vocabulary/units.js';

const MAX_TEXT_LENGTH = 500;

const PIECE =
  /[a-z\u00c0-\u1fff\u3040-\ud7ff]+(?:'[a-z]+)?|\d{1,3}(?:,\d\d)?,\d{3}(?!\d)|\d+(?:\.\d+)?|(?<![a-z\d.])\.\d+|'s\b| -|- |\. |[|,;:()[\]{}!&+%/*]/g;

const NUMBER = termOf('', 'number');
const BREAK = termOf('', 'break');
const SIGN = termOf('', 'sign');
const SIGNS = new Set(['+', '%', '/', '*', "'s"]);
const BEFORE_NUMBERS = new Set(['of', 'buy', 'get']);
const ABBREVIATED = 4;

/** A store's text as plain, single-spaced characters, cut to a length that bounds all later work. */
export function cleanText(value) {
  let text = String(value ?? '').slice(0, MAX_TEXT_LENGTH);
  // Some feeds escape twice: "&amp;amp;".
  if (text.includes('&')) text = decodeHTML(decodeHTML(text));
  if (text.includes('(s)')) text = text.replaceAll('(s)', 's');
  if (/[^ -_a-~]/.test(text)) {
    text = text
      .replace(/[®™©]|\p{Cf}/gu, '')
      .replace(/[‘’`´]/g, "'")
      .replace(/[–—]/g, ' - ')
      .replace(/[•·]/g, '|')
      .replaceAll('×', 'x')
      .normalize('NFKD')
      .replace(/[\u0300-\u036f]/g, '')
      .replace(/[\s\p{Cc}\p{Extended_Pictographic}]/gu, ' ')
      .slice(0, MAX_TEXT_LENGTH);
  }
  return (text.includes('  ') ? text.replace(/ +/g, ' ') : text).trim();
}

/** "Amlokind AT Tablet", but not "NO PARABENS", where capitals mean nothing. */
function isShortWordInCapitals(text, at) {
  return text[at + 1] <= 'Z' && /[a-z]/.test(text) && !/^.. [A-Z]{4}/.test(text.slice(at, at + 7));
}

/** "Pack of Two", "Buy One Get One" and "Twin Pack". */
const isSpeltNumber = (previous, text, end) =>
  BEFORE_NUMBERS.has(previous?.text) || text.startsWith(' pack', end);

/** `spelling` is the last word as written, and `node` its place among the vocabulary's phrases. */
function tokenOf(text, term, start, end, glued) {
  return {
    text,
    spelling: text,
    term,
    node: null,
    start,
    end,
    glued,
    isCapitals: false,
    value: null,
    amount: null,
    place: '',
  };
}

/** Words, numbers, signs and breaks, each with its place in `text`, which is clean. */
export function split(text) {
  const lower = text.toLowerCase();
  const tokens = [];
  let previous = null;
  PIECE.lastIndex = 0;
  for (let match = PIECE.exec(lower); match; match = PIECE.exec(lower)) {
    const piece = match[0];
    const token = tokenOf(
      piece,
      BREAK,
      match.index,
      PIECE.lastIndex,
      previous?.end === match.index,
    );
    const first = piece[0];
    if (piece === '. ') {
      // A full stop after a short word marks an abbreviation: "Dr. Ortho", "Liv. 52".
      if (!previous || previous.text.length <= ABBREVIATED) continue;
    } else if ((first >= '0' && first <= '9') || first === '.') {
      token.term = NUMBER;
      token.value = Number(piece.replaceAll(',', ''));
    } else if (SIGNS.has(piece)) {
      token.term = SIGN;
    } else if (piece === '&' || (first >= 'a' && !'{|}'.includes(first))) {
      token.text = piece === '&' ? 'and' : piece.includes("'") ? piece.replace("'", '') : piece;
      token.node = lookUp(token.text);
      token.term = token.node.term;
      if (token.node.number && isSpeltNumber(previous, lower, token.end)) {
        token.term = NUMBER;
        token.value = token.node.number;
      }
      token.isCapitals = piece.length === 2 && isShortWordInCapitals(text, match.index);
    }
    tokens.push(token);
    previous = token;
  }
  return tokens;
}

/** Makes one token of each phrase in the vocabulary: "face wash", "vitamin b 12". Mends typos. */
export function joinPhrases(tokens, from = 0) {
  const joined = [];
  for (let index = from; index < tokens.length; index++) {
    const token = tokens[index];
    const { node } = token;
    const phrase = isWord(token) && node.next && longestPhrase(node, tokens, index);
    // The 5 of "Rabicip-B 5 mg" is a strength, not part of vitamin B5.
    if (phrase && phrase.last > index && !STRENGTH_UNITS.has(tokens[phrase.last + 1]?.text)) {
      token.term = phrase.term;
      token.text = phrase.term.word;
      token.end = tokens[phrase.last].end;
      token.spelling = tokens[phrase.last].spelling;
      index = phrase.last;
    } else if (token.term.kind === 'coined') {
      token.term = misspelt(token.text) ?? token.term;
    }
    joined.push(token);
  }
  return joined;
}

export const isWord = (token) => token.term.word !== '';
export const isPlural = (token) => token.spelling.endsWith('s');
export const isNumber = (token) => token?.term === NUMBER;
export const isBreak = (token) => token?.term.kind === 'break';

/** True where a title ends or pauses. */
export const isEdge = (token) => !token || isBreak(token);
