import { termOf } from './lexicon.js';
import { isEdge, isNumber, isWord } from './tokens.js';
import { setOf } from './vocabulary/list.js';
import { INTENSIFIERS } from './vocabulary/variants.js';
import {
  ENGLISH_ENDING,
  LINKS,
  NEVER_SUFFIXES,
  PURPOSES,
  RANGE_WORDS,
} from './vocabulary/wording.js';

const PLUS = termOf('plus', 'variant', 'line');
const MASK = termOf('mask', 'form', 'use');
const MINERAL = termOf('mineral', 'variant', 'line');
const BAR = termOf('', 'break');
const VITAMINS = new Map(
  [...'acdek'].map((letter) => [letter, termOf(`vitamin-${letter}`, 'ingredient', 'vitamins')]),
);
const IN_CAPITALS = setOf('ip bp');
const LIST_MARKS = setOf(', and +');
const LONGEST_SUFFIX = 3;

/** "Forte+ Tablet" has a Plus, while "Aloe + Amla" and "SPF 50+" have none. */
function isPlus(before, sign, after) {
  if (before && (!isWord(before) || before.amount || before.text === 'pa')) return false;
  if (isEdge(after) || after.term.kind === 'form') {
    return before?.term.kind !== 'form' || sign.glued;
  }
  const endsName = !before || before.term.kind === 'coined' || before.term.kind === 'variant';
  return sign.glued && !after.glued && (endsName || isNumber(after));
}

/** "Amlokind-AT Tablet" and "Acton-OR 10's": a small English word where a suffix stands. */
function isSuffix(before, token, after) {
  const { text } = token;
  if (text.length > LONGEST_SUFFIX || token.amount || NEVER_SUFFIXES.has(text)) return false;
  if (token.isCapitals && !IN_CAPITALS.has(text)) return true;
  if (!after) return text.length < LONGEST_SUFFIX;
  if (!before && !LINKS.has(text) && text.length < LONGEST_SUFFIX && text !== 'an') return true;
  const endsName = isEdge(after) || after.amount || /form|variant/.test(after.term.kind);
  if (!endsName) return false;
  if (!before) return true;
  if (before.term.kind === 'form') return !LINKS.has(text) || isEdge(after);
  if (before.amount) {
    return /bare|strength/.test(before.amount.type) && !(LINKS.has(text) && isNumber(after));
  }
  return /coined|variant/.test(before.term.kind);
}

/** "Neem Pack, 50 g". */
const isFacePack = (before, after) =>
  /ayurveda|skincare/.test(before.term.group) &&
  (isEdge(after) || after.amount?.type === 'measure');

/** The E of "Vitamin C & E". */
const isListedVitamin = (tokens, at) =>
  VITAMINS.has(tokens[at].text) &&
  LIST_MARKS.has(tokens[at - 1]?.text) &&
  tokens[at - 2]?.term.word.startsWith('vitamin-');

/** The "Intense" of a cream's "Intense Moisture" is part of a claim, and names no stronger line. */
const intensifiesClaim = ({ term }, next) =>
  INTENSIFIERS.has(term.word) && next?.term.kind === 'claim' && !PURPOSES.has(next.term.word);

/** "Salon Series" names a shelf of products, which stores mention or not. */
const namesRange = (token, next) => token.term.kind === 'coined' && RANGE_WORDS.has(next?.text);

/** A brand's mineral sunscreen is sold beside its ordinary one. */
const isMineralFilter = ({ text }, next) =>
  text === 'mineral-based' || (text === 'mineral' && next?.term.kind === 'form');

/** Gives signs and small words the meaning that their neighbours show. */
export function interpret(tokens, isForSkin) {
  // Sellers type a capital I where a store forbids the bar.
  const usesBars = tokens.filter((token) => token.text === 'i' && !token.amount).length > 1;
  const hasSpf = tokens.some((token) => token.text === 'spf');
  tokens.forEach((token, at) => {
    const { text, term } = token;
    if (tokens[at - 1]?.text === 'non' && isWord(token)) {
      token.term = termOf(`non-${term.word}`, 'claim');
    } else if (hasSpf && isMineralFilter(token, tokens[at + 1])) {
      token.term = MINERAL;
    } else if (text === 'x' && tokens[at - 1]?.amount && tokens[at + 1]?.amount?.type === 'times') {
      token.term = BAR;
    } else if (text === '+') {
      if (isPlus(tokens[at - 1], token, tokens[at + 1])) token.term = PLUS;
    } else if (text === 'pack' && !token.amount && tokens[at - 1]?.term.kind === 'ingredient') {
      if (isFacePack(tokens[at - 1], tokens[at + 1])) token.term = MASK;
    } else if (term.kind === 'filler' || term.kind === 'connector') {
      const isRating = text === 'pa' && (hasSpf || tokens[at + 1]?.text === '+');
      if (!isRating && isSuffix(tokens[at - 1], token, tokens[at + 1])) {
        token.term = termOf(text, 'variant', 'line');
      }
    } else if (
      namesRange(token, tokens[at + 1]) ||
      (isForSkin && at > 0 && intensifiesClaim(token, tokens[at + 1]))
    ) {
      token.term = termOf(term.word, 'claim');
    } else if (term.kind === 'coined') {
      if (text.length > 6 && ENGLISH_ENDING.test(text)) token.term = termOf(term.word, 'claim');
    } else if (text === 'i' && usesBars) {
      token.term = BAR;
    } else if (isListedVitamin(tokens, at)) {
      token.term = VITAMINS.get(text);
    }
  });
}
