import { LISTED_WORDS } from './lexicon.js';
import { remember } from './remember.js';

const SHORTEST = 7;
const LONGEST = 20;

/** One wrong letter in a drug or a suffix may be another drug, so those are never corrected. */
const isCorrectable = ({ kind, group }) => kind !== 'variant' && group !== 'medicines';

/** Slips at a word's first or last letter are left alone: that is how names are coined. */
const innerPlaces = (text) => Array.from({ length: text.length - 2 }, (_, at) => at + 1);
const without = (text, at) => text.slice(0, at) + text.slice(at + 1);

const WHOLE = new Map();
const SLIPS = new Map();
for (const [text, term] of LISTED_WORDS) {
  if (text.length < SHORTEST || !isCorrectable(term)) continue;
  WHOLE.set(text, term);
  for (const at of innerPlaces(text)) {
    SLIPS.set(without(text, at), term);
    if (at > 1)
      SLIPS.set(text.slice(0, at - 1) + text[at] + text[at - 1] + text.slice(at + 1), term);
  }
}

const correct = remember(
  (text) =>
    SLIPS.get(text) ??
    innerPlaces(text)
      .map((at) => WHOLE.get(without(text, at)))
      .find(Boolean) ??
    null,
);

/** The listed term that a long word is one dropped, added or swapped letter away from, or null. */
export const misspelt = (text) =>
  text.length < SHORTEST || text.length > LONGEST ? null : correct(text);
