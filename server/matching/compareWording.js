/* Stores write a range from one template, so a word swapped in like titles tells two products apart. */
import { against, doubt } from './findings.js';
import { termOf } from './lexicon.js';
import { isNutrient } from './terms.js';
import { missingFrom } from './nameWords.js';
import { isWord } from './tokens.js';
import { PURPOSES } from './vocabulary/claims.js';
import { BASE_LINES, PLAIN_LINES } from './vocabulary/variants.js';
import { LINE_SUFFIXES } from './vocabulary/wording.js';

const LONGEST_SWAP = 3;
const TELLING_KINDS = new Set(['coined', 'ingredient', 'variant', 'claim']);

const isPlainLine = ({ word }) => PLAIN_LINES.has(word);
const isNumber = ({ kind }) => kind === 'number';
const isTelling = (term) =>
  TELLING_KINDS.has(term.kind) || term.group === 'skin' || isPlainLine(term);

/** Descriptions shorten words: "Mag" for magnesium. */
const isShortFor = (short, long) => short.kind === 'coined' && long.word.startsWith(short.word);
const isLike = (a, b) => a.word === b.word || isShortFor(a, b) || isShortFor(b, a);

/** A title's telling words and bare numbers, in order. */
export function wordingOf(tokens, brand) {
  const terms = brand.suffixes
    .filter((word) => LINE_SUFFIXES.has(word))
    .map((word) => termOf(word, 'claim'));
  for (const token of tokens) {
    const { term, amount, value } = token;
    if (!amount && isWord(token) && isTelling(term)) terms.push(term);
    else if (value && amount?.type === 'bare') terms.push(termOf(token.text, 'number'));
  }
  return terms;
}

function sharedLength(ours, theirs) {
  const length = ours.findIndex((term, at) => term.word !== theirs[at]?.word);
  return length < 0 ? ours.length : length;
}

/** Those of a's `terms` that b has in no place and no spelling. */
function ownWords(terms, a, b) {
  const missing = missingFrom(b, a);
  return terms.filter(
    (term) =>
      !b.wording.some((other) => isLike(term, other)) &&
      // Each store lists some of a supplement's nutrients.
      !isNutrient(term) &&
      (!a.name.includes(term) || missing.includes(term)) &&
      (isPlainLine(term) || !PURPOSES.has(term.word)),
  );
}

/** At the end of their titles, two stores may each have added a description of their own. */
function mayBeDescriptions(ours, theirs) {
  const swapped = [...ours, ...theirs];
  if (swapped.length === 2 && swapped.some(({ word }) => BASE_LINES.has(word))) return false;
  return swapped.some((term) => term.kind === 'claim' || isPlainLine(term));
}

/** "Handwash - Original" and "Handwash - Sensitive"; "Bar with Almonds" and "Bar with Berries". */
export function compareWording(a, b) {
  const before = sharedLength(a.wording, b.wording);
  const rests = [a, b].map(({ wording }) => wording.slice(before));
  if (rests.some((rest) => rest.length === 0)) return null;
  const after = sharedLength(...rests.map((rest) => rest.toReversed()));
  const middles = rests.map((rest) => rest.slice(0, rest.length - after));
  if (middles.some((middle) => middle.length > LONGEST_SWAP)) return null;

  const own = [ownWords(middles[0], a, b), ownWords(middles[1], b, a)];
  // A number on one side alone may be a strength that the other gives with its unit.
  const areNumbered = own.every((terms) => terms.some(isNumber));
  const [ours, theirs] = own.map((terms) => terms.filter((term) => areNumbered || !isNumber(term)));
  if (ours.length === 0 || theirs.length === 0) return null;
  if ([...ours, ...theirs].every(isPlainLine)) return null;
  const isInNames = [a, b].every(({ name }, side) =>
    middles[side].every(
      (term) => own[side].includes(term) && (name.includes(term) || isPlainLine(term)),
    ),
  );
  if (after === 0 && !isInNames && mayBeDescriptions(ours, theirs)) return null;
  return doubt(`wording: ${against(ours, theirs)}`);
}
