import { FORMULAS, OWN_LINES } from './brand.js';
import { termOf } from './lexicon.js';
import { isStrong } from './terms.js';
import { isWord } from './tokens.js';
import { SOURCES } from './vocabulary/ingredients.js';
import { setOf } from './vocabulary/list.js';

const RICH_IN = new Map(Object.entries(SOURCES).map(([source, list]) => [source, setOf(list)]));
const TRUE_ANYWHERE = setOf('container injector skin grind');
const PACKAGING = setOf('container injector');

/**
 * Sorts the words into the `name`, its `labels`, `asides` and `traits`, the description (`told`), the
 * `formula` that a trade name implies, and all `words`. `spelt` is the name as the title spells it,
 * and `written` the same with its brand, forms and small words.
 */
export function sortWords(tokens, brand, packTerms, isWhole) {
  const sorted = {
    name: [],
    spelt: [],
    written: [brand.id],
    labels: [],
    asides: [],
    traits: [],
    told: [],
    formula: [],
    words: [],
  };
  const formula = FORMULAS.get(brand.id);
  const lines = OWN_LINES.get(brand.id);
  const implied = RICH_IN.get(
    tokens.find(({ term, place }) => place === 'head' && RICH_IN.has(term.word))?.term.word,
  );
  for (const [at, token] of tokens.entries()) {
    if (token.place === 'head' && lines?.includes(token.text)) {
      token.term = termOf(token.text, 'variant', 'line');
    }
    const { kind, group, word } = token.term;
    // "7+" is "7 Plus" to the other listing, but needs no answer there.
    if (token.text === '+' && token.glued && tokens[at - 1]?.amount?.type === 'bare')
      sorted.words.push('plus');
    if (!isWord(token) || token.text === brand.id) continue;
    if (token.amount && kind !== 'form' && !PACKAGING.has(group)) continue;
    if (token.place === 'head') sorted.written.push(token.text);
    if (kind === 'filler' || kind === 'connector') continue;
    if (!sorted.words.includes(word)) sorted.words.push(word);
    if (kind === 'form') continue;
    if (!isWhole && formula?.includes(word)) {
      sorted.formula.push(token.term);
      continue;
    }
    const term = implied?.has(word) ? termOf(word, 'claim') : token.term;
    const place = isWhole ? 'head' : token.place;
    if (place === 'aside' && isStrong(term)) sorted.asides.push(term);
    if (kind === 'trait') {
      const isNamed = place === 'head' || place === 'label';
      if (isNamed || TRUE_ANYWHERE.has(group)) sorted.traits.push(term);
      if (isNamed && group === 'skin') sorted.labels.push(term);
    } else if (place === 'head') {
      sorted.name.push(term);
      sorted.spelt.push(token.text);
    } else if (place === 'label') sorted.labels.push(term);
    else if (kind !== 'claim') sorted.told.push(term);
  }
  for (const term of packTerms) {
    if (term.kind === 'trait') sorted.words.push(term.word);
    if (PACKAGING.has(term.group) && !sorted.traits.some(({ group }) => group === term.group)) {
      sorted.traits.push(term);
    }
  }
  return sorted;
}
