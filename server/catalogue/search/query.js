/*
 * A reading of a query is an array of terms, all of which a product must have. A term is
 * `{ word, prefix, corrections }`: the word itself, or with `prefix` any word that begins with it,
 * or one of its corrections.
 */
import { QUERY_MAX_LENGTH } from '../../../rules/search.js';
import { searchWords } from '../../matching/index.js';

const MAX_TERMS = 12;
const CORRECTED_FROM_LENGTH = 3;
const FILLERS = new Set(searchWords('and for in of the with buy price online strip bottle pack'));

// A word with a digit is a strength, a size or a name such as B12, and is matched only as typed.
const isLetters = (word) => !/\d/.test(word);
const isCorrectable = (word) => isLetters(word) && word.length >= CORRECTED_FROM_LENGTH;

// A lone letter is a vitamin's name before it is the start of a word.
const asTyped = (word) => ({ word, prefix: isLetters(word) && word.length > 1, corrections: [] });

/** "muscle blaze" as one word, and "wheyprotein" as two. */
function* respaced(words, spelling) {
  for (const [at, word] of words.entries()) {
    const next = words[at + 1];
    if (next && isLetters(word + next) && spelling.begins(word + next)) {
      yield words.toSpliced(at, 2, word + next);
    }
    if (!isLetters(word) || spelling.has(word)) continue;
    for (let cut = word.length - 1; cut >= 2; cut--) {
      const halves = [word.slice(0, cut), word.slice(cut)];
      if (halves.every(spelling.has)) yield words.toSpliced(at, 1, ...halves);
    }
  }
}

/** Readings of what a shopper typed, from the most literal to the most forgiving. */
export function* readingsOf(text, spelling) {
  const typed = [...new Set(searchWords(text.slice(0, QUERY_MAX_LENGTH)))].slice(0, MAX_TERMS);
  if (typed.length === 0) return;
  yield { terms: typed.map(asTyped) };

  const meant = typed.filter((word) => !FILLERS.has(word));
  const words = meant.length > 0 ? meant : typed;
  const terms = words.map(asTyped);
  if (words.length < typed.length) yield { terms };
  const last = terms.at(-1);
  if (terms.length > 1 && !last.prefix && isLetters(last.word)) {
    yield { terms: terms.with(-1, { ...last, prefix: true }), guessed: true };
  }

  const correcting = (isSuspect, correct) => ({
    guessed: true,
    terms: terms.map((term) =>
      isCorrectable(term.word) && isSuspect(term.word)
        ? { ...term, corrections: correct(term.word) }
        : term,
    ),
  });
  const isUnknown = (word) => !spelling.has(word);
  const readings = function* () {
    yield correcting(isUnknown, spelling.near);
    for (const others of respaced(words, spelling)) yield { terms: others.map(asTyped) };
    // A slip can make another real word, but a lone real word has been answered already.
    if (terms.length > 1) yield correcting(() => true, spelling.near);
    yield correcting(isUnknown, (word) => [...spelling.near(word), ...spelling.far(word)]);
  };
  for (const reading of readings()) {
    const isNew = !reading.guessed || reading.terms.some((term) => term.corrections.length > 0);
    if (isNew) yield reading;
  }
}
