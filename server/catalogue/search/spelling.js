import { distance } from 'fastest-levenshtein';
import { standardSpelling } from '../../matching/searchWords.js';
import { consonantsOf, soundOf } from './sound.js';

const LETTERS = 'abcdefghijklmnopqrstuvwxyz';
const MAX_CORRECTIONS = 16;
// "mlk" is milk, and not "ml".
const SHORTEST_CORRECTION = 3;
const TWO_SLIPS_FROM_LENGTH = 7;
const PREFIX_SLIP_FROM_LENGTH = 5;
const LETTERS_A_WRONG_VOWEL = 3;

/** Every text that is one dropped, swapped, changed or added letter away. */
function oneSlipFrom(word) {
  const slips = [];
  for (let at = 0; at <= word.length; at++) {
    const before = word.slice(0, at);
    const after = word.slice(at);
    const rest = after.slice(1);
    if (after) slips.push(before + rest);
    if (rest) slips.push(before + after[1] + after[0] + after.slice(2));
    for (const letter of LETTERS) {
      slips.push(before + letter + after);
      if (after) slips.push(before + letter + rest);
    }
  }
  return slips;
}

// All vowels count as one first sound.
const firstSound = (sound) => consonantsOf(sound.slice(0, 1));
const soundKey = (sound) => `${firstSound(sound)} ${consonantsOf(sound)}`;

function file(groups, key, word) {
  if (groups.has(key)) groups.get(key).push(word);
  else groups.set(key, [word]);
}

/** The catalogue's words, and the ones that a mistyped word may stand for. */
export function createSpelling() {
  const known = new Map();
  const byStart = new Map();
  // Few queries need sounds, so a word waits under its start until one with that first sound does.
  const bySound = new Map();
  const unsounded = new Map();
  const startingLike = (word) => byStart.get(word.slice(0, 2)) ?? [];

  /** The commonest of these that a product has, as they are or in their standard spellings. */
  function asCorrections(words) {
    const found = new Set();
    for (const word of words) {
      if (word.length < SHORTEST_CORRECTION) continue;
      const standard = standardSpelling(word);
      if (known.has(word)) found.add(word);
      if (standard !== word && known.has(standard)) found.add(standard);
    }
    const usesOf = (word) => known.get(word).uses;
    return [...found].sort((a, b) => usesOf(b) - usesOf(a)).slice(0, MAX_CORRECTIONS);
  }

  function add(word) {
    known.set(word, { uses: 1 });
    if (/\d/.test(word)) return;
    file(byStart, word.slice(0, 2), word);
    file(unsounded, word.slice(0, 2), word);
  }

  return {
    has: (word) => known.has(word),
    /** Up to `limit` known words that begin with a prefix of two letters or more. */
    completions(prefix, limit) {
      const found = [];
      for (const word of startingLike(prefix)) {
        if (word.startsWith(prefix) && found.push(word) === limit) break;
      }
      return found;
    },
    /** The two-letter beginnings of the known words that begin with this letter. */
    startsOf: (letter) =>
      [...byStart.keys()].filter((start) => start.length === 2 && start[0] === letter),

    learn(text) {
      for (const word of text.split(' ')) {
        const seen = known.get(word);
        if (seen) seen.uses += 1;
        else if (word) add(word);
      }
    },

    /** Known words one slip away. */
    near: (word) => asCorrections(oneSlipFrom(word)).filter((other) => other !== word),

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
      return asCorrections(startingLike(word).filter(isClose));
    },

    /** The known words that sound most like this one, which may be in Hindi's script. */
    alike(word) {
      const sound = soundOf(word);
      for (const [start, waiting] of unsounded) {
        if (firstSound(soundOf(start)) !== firstSound(sound)) continue;
        for (const other of waiting) file(bySound, soundKey(soundOf(other)), other);
        unsounded.delete(start);
      }
      const others = bySound.get(soundKey(sound)) ?? [];
      const gaps = others.map((other) => distance(sound, soundOf(other)));
      const least = Math.min(...gaps, Math.floor(sound.length / LETTERS_A_WRONG_VOWEL));
      return asCorrections(others.filter((_, at) => gaps[at] === least));
    },
  };
}
