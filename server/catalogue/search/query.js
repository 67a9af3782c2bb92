/*
 * A reading of a query is an array of terms, all of which a product must have. A term is
 * `{ word, prefix, corrections }`: the word itself, or with `prefix` any word that begins with it,
 * or one of its corrections.
 */
import { QUERY_MAX_LENGTH } from '../../../rules/search.js';
import { searchWords } from '../../matching/index.js';
import { wordsOf } from './words.js';

const MAX_TERMS = 12;
const CORRECTED_FROM_LENGTH = 3;
const DROPPED_FROM_TERMS = 3;
const FILLERS = new Set(searchWords('and for in of the with buy price online strip bottle pack'));

// A word with a digit is a strength, a size or a name such as B12, and is matched only as typed.
const isLetters = (word) => !/\d/.test(word);
const isCorrectable = (word) => isLetters(word) && word.length >= CORRECTED_FROM_LENGTH;

// A lone letter is a vitamin's name before it is the start of a word.
const asTyped = (word) => ({ word, prefix: isLetters(word) && word.length > 1, corrections: [] });

/** "zinco vit" as one word. It works on the text as typed, before "vit" has become "vitamin". */
function* joined(text, spelling) {
  for (const { index, 1: first, 2: second } of text.matchAll(/\b([a-z]+) (?=([a-z]+))/gi)) {
    if (spelling.completions((first + second).toLowerCase()).length === 0) continue;
    const space = index + first.length;
    yield wordsOf(text.slice(0, space) + text.slice(space + 1));
  }
}

/** "wheyprotein" as two. */
function* split(words, spelling) {
  for (const [at, word] of words.entries()) {
    if (!isLetters(word) || spelling.has(word)) continue;
    for (let cut = word.length - 1; cut >= 2; cut--) {
      const halves = [word.slice(0, cut), word.slice(cut)];
      if (halves.every(spelling.has)) yield words.toSpliced(at, 1, ...halves);
    }
  }
}

function* correctedReadings(terms, spelling) {
  const isUnknown = (word) => !spelling.has(word);
  const corrected = (isSuspect, correct) =>
    terms.map((term) =>
      isCorrectable(term.word) && isSuspect(term.word)
        ? { ...term, corrections: correct(term.word) }
        : term,
    );

  const words = terms.map(({ word }) => word);
  yield corrected(isUnknown, spelling.near);
  for (const others of split(words, spelling)) yield others.map(asTyped);
  // A slip can make another real word. One at a time, so that the others hold it in place.
  for (const word of words.filter(spelling.has)) {
    yield corrected((other) => other === word || isUnknown(other), spelling.near);
  }
  const loose = corrected(isUnknown, (word) => [...spelling.near(word), ...spelling.far(word)]);
  yield loose;

  // Last, without one word. Never the first, a number, or a short one like the "XT" of a medicine.
  for (let at = terms.length - 1; at > 0 && terms.length >= DROPPED_FROM_TERMS; at--) {
    if (isLetters(words[at]) && words[at].length > 3) yield loose.toSpliced(at, 1);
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
  yield { terms: typed.map(asTyped) };

  const meant = typed.filter((word) => !FILLERS.has(word));
  const terms = (meant.length > 0 ? meant : typed).map(asTyped);
  yield { terms };
  const last = terms.at(-1);
  if (terms.length > 1 && isLetters(last.word)) {
    yield { terms: terms.with(-1, { ...last, prefix: true }), guessed: true };
  }
  for (const words of joined(text, spelling)) yield { terms: words.map(asTyped) };
  for (const guess of correctedReadings(terms, spelling)) yield { terms: guess, guessed: true };
}
