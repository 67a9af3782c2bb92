import { distance } from 'fastest-levenshtein';

/** Lower-case words and numbers, with "can't" as "cant" and "500mg" as "500", "mg". */
export const wordsOf = (text) =>
  text
    .replace(/['’‘`´]|\p{Cf}/gu, '')
    .normalize('NFKC')
    .toLowerCase()
    .match(/\d+(?:[.,]\d+)*|[\p{L}\p{M}]+\d*/gu) ?? [];

/** Hindi has no fixed Latin spelling: "zeher", "jehar" and "zaher" are one word. */
const soundOf = (word) =>
  word
    .replaceAll('ee', 'i')
    .replaceAll('oo', 'u')
    .replaceAll('z', 'j')
    .replaceAll('w', 'v')
    .replace(/[ae]h[ae]?r/, 'hr')
    .replace(/(.)\1+/g, '$1');

const sortedLetters = (word) => [...word].sort().join('');
const consonantsOf = (word) => word.replace(/[aeiouy]/g, '').replace(/(.)\1+/g, '$1');

/** One wrong letter, two swapped ones, or two wrong vowels. Short words have too many neighbours. */
function isSlipFor(typed, word) {
  if (word.length < 6 || typed.length < 5 || typed[0] !== word[0]) return false;
  const edits = distance(typed, word);
  if (edits !== 2) return edits === 1;
  return (
    sortedLetters(typed) === sortedLetters(word) ||
    (word.length >= 8 && consonantsOf(typed) === consonantsOf(word))
  );
}

/**
 * Gives a function that turns a misspelling of a word in `vocabulary` into that word.
 * `lookalikes` are real words that lie close to one of them, and are left alone.
 */
export function createSpeller(vocabulary, lookalikes) {
  const known = new Set([...vocabulary, ...lookalikes]);
  const bySound = new Map(vocabulary.map((word) => [soundOf(word), word]));
  return (typed) => {
    if (known.has(typed)) return typed;
    const [nearest] = vocabulary
      .filter((word) => isSlipFor(typed, word))
      .sort((a, b) => distance(typed, a) - distance(typed, b));
    return bySound.get(soundOf(typed)) ?? nearest ?? typed;
  };
}

/** The entries of a comma-separated list, which may run over several lines. */
export const listOf = (text) => text.split(/,\s/).map((entry) => entry.trim().replace(/\s+/g, ' '));
