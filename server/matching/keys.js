import { stemOf } from './lexicon.js';
import { drugOf } from './name.js';
import { isOwnName, isStrong } from './terms.js';
import { remember } from './remember.js';
import { KINDS_OF_TRADE_NAMES } from './vocabulary/ingredients.js';
import { MILLIGRAMS } from './vocabulary/units.js';

const MOST_EXTRA_WORDS = 6;
const MOST_FIGURES = 3;
const OFTEN_UNSAID = new Set([...KINDS_OF_TRADE_NAMES, 'whey', 'unflavoured', 'tea', 'spf']);

/**
 * A sum over letters, so that neither the order of words nor the spaces between them count. Nor do
 * A and H, which transliterations put in or leave out.
 */
const weightOf = remember((word) => {
  let sum = 0;
  for (const letter of word.replace(/[ah]/g, '')) {
    const mixed = Math.imul(letter.charCodeAt(0), 0x9e3779b1);
    sum += Math.imul(mixed ^ (mixed >>> 15), 0x85ebca6b) >>> 4;
  }
  return sum;
});

/** The weight of the different words, as a 32-bit integer, which is quick to turn into text. */
const total = (words) =>
  words.reduce((sum, word, at) => (words.indexOf(word) < at ? sum : (sum + weightOf(word)) | 0), 0);

const wordsOf = (terms) => terms.map(({ word }) => (word === 'fish-oil' ? 'omega3' : word));
const isSaid = ({ word }) => !OFTEN_UNSAID.has(word);
const isOwn = (term) =>
  term.kind === 'coined' || (term.kind === 'variant' && term.word.length <= 2);

/** One sum for the words that identify the name, and one with each word that may complete it. */
function namesOf(parts) {
  const { name, spelt, labels, told, brandWords } = parts;
  const hasOwnName =
    parts.isTradeName ||
    (!parts.isRange && drugOf(parts) && parts.figures.named.length > 0) ||
    name.some((term, at) => isOwnName(term) && !brandWords.includes(spelt[at]));
  const own = (term) => isSaid(term) && (isOwn(term) || term.group === 'flavour');
  const broad = (term) => own(term) || (isSaid(term) && isStrong(term));
  const sums = [total([parts.brand, ...spelt])];
  const stems = name.map((term, at) => (term.kind === 'coined' ? stemOf(spelt[at]) : term));
  // Further words of a brand look like a name of its own where the store gives no brand field.
  for (const identifies of hasOwnName ? [own, broad] : [broad]) {
    const named = [
      parts.brand,
      ...wordsOf((identifies === broad && hasOwnName ? stems : name).filter(identifies)),
    ];
    const extra = wordsOf([...labels, ...told].filter(identifies)).slice(0, MOST_EXTRA_WORDS);
    sums.push(total(named));
    if (identifies === broad && hasOwnName) break;
    sums.push(...extra.map((word) => total([...named, word])), total([...named, ...extra]));
  }
  return sums;
}

function figuresOf({ figures, mayOmitStrength }) {
  const keys = figures.named.length === 0 || mayOmitStrength ? [''] : [];
  const stated = figures.named.length > 0 ? figures.named : figures.told;
  for (const { value, unit } of stated.slice(0, MOST_FIGURES)) {
    keys.push(value);
    if (unit === 'g' || unit === 'mcg') keys.push(Number((value * MILLIGRAMS[unit]).toFixed(6)));
  }
  return keys;
}

/**
 * Keys under which to look for a listing's product. Each stands for a brand, a whole name and a
 * strength, so it holds that product's packs and forms and little else.
 */
export function blockingKeys(parts) {
  const keys = new Set(parts.barcodes);
  for (const reading of parts.unprefixed ? [parts, parts.unprefixed] : [parts]) {
    const figures = figuresOf(reading);
    for (const sum of namesOf(reading)) {
      for (const figure of figures) keys.add(`${sum}:${figure}`);
    }
  }
  return [...keys];
}
