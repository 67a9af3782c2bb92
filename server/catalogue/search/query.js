/*
 * A reading of a query is an array of terms, all of which a product must have. A term is
 * `{ word, prefix, synonyms, corrections }`: the word itself, or with `prefix` any word that begins
 * with it, or one of its synonyms or corrections. A number's term may also have `inMg`.
 */
import { QUERY_MAX_LENGTH } from '../../../rules/search.js';
import { entriesOf, setOf } from '../../matching/vocabulary/list.js';
import { NUMBERED_LETTERS, SEARCH_SYNONYMS } from '../../matching/vocabulary/spellings.js';
import { isHindi } from './sound.js';
import { wordsOf } from './words.js';

const MAX_TERMS = 12;
const CORRECTED_FROM_LENGTH = 3;
const SOUNDED_FROM_LENGTH = 5;
const DROPPED_FROM_TERMS = 3;
const FILLERS = new Set(
  wordsOf('and for in of the with buy price online strip bottle pack best ka ki ke का की के'),
);
const SYNONYMS = new Map(entriesOf(SEARCH_SYNONYMS).map(([word, ...others]) => [word, others]));
const NUMBERED = [...setOf(NUMBERED_LETTERS)];

// A word with a digit is a strength, a size or a name such as B12, and is matched only as typed.
const isLetters = (word) => !/\d/.test(word);
const isNumber = (word) => /^\d/.test(word ?? '');
const isCorrectable = (word) => isLetters(word) && word.length >= CORRECTED_FROM_LENGTH;

/** "Vitamin D" is also D3, but Glucon-D is not. */
const synonymsOf = (word, previous) =>
  previous === 'vitamin' && word.length === 1
    ? NUMBERED.filter((name) => name[0] === word)
    : (SYNONYMS.get(word) ?? []);

function termsOf(words) {
  const terms = words.map((word, at) => ({
    word,
    // A lone letter is a vitamin's name before it is the start of a word.
    prefix: isLetters(word) && word.length > 1,
    synonyms: synonymsOf(word, words[at - 1]),
    corrections: [],
    inMg: isNumber(word) && words[at + 1] === 'mg',
  }));
  // Names often leave "mg" out, as Dolo 650 does.
  return terms.filter((_, at) => !terms[at - 1]?.inMg);
}

/** A word in Hindi's script as the catalogue's word that sounds like it: "डोलो" as "dolo". */
const inEnglish = (word, spelling) =>
  isHindi(word) && !spelling.has(word) ? wordsOf(spelling.alike(word)[0] ?? word) : word;

/** "zinco vit" as one word. It works on the text as typed, before "vit" has become "vitamin". */
function* joined(text, spelling) {
  for (const { index, 1: first, 2: second } of text.matchAll(/\b([a-z]+) (?=([a-z]+))/gi)) {
    if (spelling.completions((first + second).toLowerCase(), 1).length === 0) continue;
    const space = index + first.length;
    yield wordsOf(text.slice(0, space) + text.slice(space + 1));
  }
}

/** "wheyprotein" as two. */
function* split(terms, spelling) {
  for (const [at, { word }] of terms.entries()) {
    if (!isLetters(word) || spelling.has(word)) continue;
    for (let cut = word.length - 1; cut >= 2; cut--) {
      const halves = [word.slice(0, cut), word.slice(cut)];
      if (halves.every(spelling.has)) yield terms.toSpliced(at, 1, ...termsOf(halves));
    }
  }
}

/** `terms` with more corrections for each word that `isSuspect`. */
const corrected = (terms, isSuspect, correct) =>
  terms.map((term) =>
    isCorrectable(term.word) && isSuspect(term.word)
      ? { ...term, corrections: [...term.corrections, ...correct(term.word)] }
      : term,
  );

function* correctedReadings(terms, spelling) {
  const isUnknown = (word) => !spelling.has(word);

  const near = corrected(terms, isUnknown, spelling.near);
  yield near;
  yield* split(terms, spelling);
  // A slip can make another real word. One at a time, so that the others hold it in place.
  for (const { word } of terms) {
    if (spelling.has(word)) yield corrected(near, (other) => other === word, spelling.near);
  }
  const far = corrected(near, isUnknown, spelling.far);
  yield far;
  const isSounded = (word) => isUnknown(word) && word.length >= SOUNDED_FROM_LENGTH;
  const loose = corrected(far, isSounded, spelling.alike);
  yield loose;

  // Last, without one word. Never the first, a number, or a short one like the "XT" of a medicine.
  for (let at = terms.length - 1; at > 0 && terms.length >= DROPPED_FROM_TERMS; at--) {
    if (isLetters(terms[at].word) && terms[at].word.length > 3) yield loose.toSpliced(at, 1);
  }
}

/**
 * Readings of what a shopper typed, as `{ terms, guessed }`, from the most literal to the most
 * forgiving. The first that finds anything is the answer.
 */
export function* readingsOf(query, spelling) {
  const text = query.slice(0, QUERY_MAX_LENGTH);
  const typed = [...new Set(wordsOf(text))].slice(0, MAX_TERMS);
  if (typed.length === 0) return;
  yield { terms: termsOf(typed) };

  const meant = typed.filter((word) => !FILLERS.has(word));
  const words = meant.length > 0 ? meant : typed;
  yield { terms: termsOf(words) };
  const terms = termsOf(words.flatMap((word) => inEnglish(word, spelling)));
  yield { terms, guessed: true };
  const last = terms.at(-1);
  if (terms.length > 1 && isLetters(last.word)) {
    yield { terms: terms.with(-1, { ...last, prefix: true }), guessed: true };
  }
  for (const others of joined(text, spelling)) yield { terms: termsOf(others) };
  for (const guess of correctedReadings(terms, spelling)) yield { terms: guess, guessed: true };
}

/**
 * The reading in which the first word is a mistyped brand, as in "bod care" for Bold Care, or
 * undefined if there is none. A number or a lone word gives too little to tell by.
 */
export function withBrandSlip(terms, spelling) {
  const [first, ...others] = terms;
  if (first.corrections.length > 0 || !isCorrectable(first.word)) return undefined;
  if (!others.some(({ word }) => isCorrectable(word))) return undefined;
  const corrections = spelling.near(first.word);
  return corrections.length > 0 ? [{ ...first, corrections }, ...others] : undefined;
}
