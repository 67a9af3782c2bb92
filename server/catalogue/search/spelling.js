import { distance } from 'fastest-levenshtein';

const LETTERS = 'abcdefghijklmnopqrstuvwxyz';
const MAX_CORRECTIONS = 16;
const TWO_SLIPS_FROM_LENGTH = 7;
const PREFIX_SLIP_FROM_LENGTH = 5;

/** Every text that is one dropped, swapped, changed or added letter away. */
function* oneSlipFrom(word) {
  for (let at = 0; at <= word.length; at++) {
    const before = word.slice(0, at);
    const after = word.slice(at);
    if (after) yield before + after.slice(1);
    if (after.length > 1) yield before + after[1] + after[0] + after.slice(2);
    for (const letter of LETTERS) {
      yield before + letter + after;
      if (after) yield before + letter + after.slice(1);
    }
  }
}

/** The catalogue's words, and the ones that a mistyped word may stand for. */
export function createSpelling() {
  const uses = new Map();
  const byStart = new Map();
  const commonest = (words) =>
    [...new Set(words)].sort((a, b) => uses.get(b) - uses.get(a)).slice(0, MAX_CORRECTIONS);
  const startingLike = (word) => byStart.get(word.slice(0, 2)) ?? [];

  function add(word) {
    const count = uses.get(word) ?? 0;
    uses.set(word, count + 1);
    if (count > 0 || /\d/.test(word)) return;
    const start = word.slice(0, 2);
    if (!byStart.has(start)) byStart.set(start, []);
    byStart.get(start).push(word);
  }

  return {
    has: (word) => uses.has(word),
    /** The known words that begin with a prefix of two letters or more. */
    completions: (prefix) => startingLike(prefix).filter((word) => word.startsWith(prefix)),

    learn(text) {
      for (const word of text.split(' ')) if (word) add(word);
    },

    /** Known words one slip away. */
    near: (word) =>
      commonest([...oneSlipFrom(word)].filter((other) => other !== word && uses.has(other))),

    /** Known words two slips from a long word, or that begin one slip from an unfinished one. */
    far(word) {
      const { length } = word;
      if (length < PREFIX_SLIP_FROM_LENGTH) return [];
      const isClose = (other) =>
        (length >= TWO_SLIPS_FROM_LENGTH &&
          Math.abs(other.length - length) <= 2 &&
          distance(word, other) <= 2) ||
        (other.length > length &&
          [length, length + 1].some((end) => distance(word, other.slice(0, end)) <= 1));
      return commonest(startingLike(word).filter(isClose));
    },
  };
}
