import { isBreak, split } from './tokens.js';
import { CATEGORY_WORDS, HOMEOPATHY } from './vocabulary/categories.js';
import { setOf } from './vocabulary/list.js';
import * as scope from './vocabulary/scope.js';

const LISTS = {
  ...CATEGORY_WORDS,
  homeopathy: HOMEOPATHY,
  habit: scope.HABIT_FORMING,
  device: scope.DEVICES,
  cosmetic: scope.COSMETICS,
  household: scope.HOUSEHOLD,
  grocery: scope.GROCERIES,
  sweetener: scope.SWEETENERS,
};

/** A brand may be called anything ("Bombay Shaving Company"), so these count only after it. */
const NEVER_BY_BRAND = setOf('device cosmetic household grocery');
const BY_MAKER = setOf('homeopathy ayurveda');

/** First word -> `[{ sign, rest }]`, `rest` being the further words of a phrase. */
const PHRASES = new Map();
for (const [sign, list] of Object.entries(LISTS)) {
  for (const phrase of setOf(list)) {
    const [first, ...rest] = phrase.split('-');
    PHRASES.set(first, [...(PHRASES.get(first) ?? []), { sign, rest }]);
  }
}

function signsAt(words, at) {
  const phrases = PHRASES.get(words[at]) ?? PHRASES.get(words[at].replace(/s$/, '')) ?? [];
  const follows = (part, step) => [part, `${part}s`].includes(words[at + 1 + step]);
  return phrases.filter(({ rest }) => rest.every(follows)).map(({ sign }) => sign);
}

/** The categories and exclusions that a listing's words point to: in its name, and anywhere. */
export function signsOf({ text, tokens, brandField }) {
  const nameStart = tokens[0]?.start ?? text.length;
  const nameEnd = tokens.findLast((token) => token.place === 'head')?.end ?? nameStart;
  const pieces = split(text).filter((token) => !isBreak(token));
  const words = pieces.map((token) => token.text);
  const named = new Set();
  const told = new Set();
  pieces.forEach(({ start }, at) => {
    for (const sign of signsAt(words, at)) {
      if (start < nameStart && NEVER_BY_BRAND.has(sign)) continue;
      told.add(sign);
      if (start < nameEnd) named.add(sign);
    }
  });
  for (const sign of brandField.words.flatMap((_, at) => signsAt(brandField.words, at))) {
    if (BY_MAKER.has(sign)) told.add(sign);
  }
  return { named, told };
}
