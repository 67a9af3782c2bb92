import { STARTER_PRODUCTS } from '../starter/index.js';
import { nameWords } from './words.js';

const IN_NAME = { word: 10, synonym: 9.75, correction: 7, prefix: 7 };
const ELSEWHERE = { word: 5, synonym: 5, correction: 4, prefix: 2 };
const LEADS_NAME = 3;
// The second word of a name is usually the first after its brand.
const SECOND_IN_NAME = 1.75;
const FOLLOWS_PREVIOUS = 2;
// A letter apart from the word before it says little: Glucon-D with vitamin C is not vitamin D.
const STRAY_LETTER = 1;
const IN_MG = 1;
const STARTER = 1.5;
const PER_LETTER_OF_NAME = 0.02;
// Puts a line's further packs behind other lines that match as well, but not behind worse matches.
const FURTHER_PACK = 1;

// Shelcal answers "calcium" as if that were its name, but not yet "ca".
const MAIN_INGREDIENTS = new Map(
  STARTER_PRODUCTS.map(({ id, ingredients }) => [id, nameWords(ingredients[0] ?? '')]),
);
const INGREDIENT_PREFIX_FROM_LENGTH = 4;
const OTHER_UNITS = ['mcg', 'g', 'kg', 'lb', 'ml', 'l'];

/** A term with its `needles`: the ways in which words (" dolo 650 ") can have it, best first. */
function toSought({ word, prefix, synonyms, corrections, inMg }) {
  const needle = (kind, text) => ({ text, inName: IN_NAME[kind], elsewhere: ELSEWHERE[kind] });
  const whole = [
    needle('word', ` ${word} `),
    ...synonyms.map((other) => needle('synonym', ` ${other} `)),
    ...corrections.map((other) => needle('correction', ` ${other} `)),
  ];
  const needles = prefix ? [...whole, needle('prefix', ` ${word}`)] : whole;
  const ingredientNeedles = word.length >= INGREDIENT_PREFIX_FROM_LENGTH ? needles : whole;
  return { needles, ingredientNeedles, inMg, isLetter: /^[a-z]$/.test(word) };
}

/** `{ words, at, points }` for the first of `needles` that is in `words`. */
function locate(words, needles, isName) {
  for (const { text, inName, elsewhere } of needles) {
    const at = words.indexOf(text);
    if (at >= 0) return { words, at, points: isName ? inName : elsewhere };
  }
  return undefined;
}

const nextWordAt = ({ words, at }) => words.indexOf(' ', at + 1);

function leadBonus(found, name, ingredient) {
  if (found.words === ingredient) return LEADS_NAME;
  if (found.words !== name) return 0;
  if (found.at === 0) return LEADS_NAME;
  return found.at === name.indexOf(' ', 1) ? SECOND_IN_NAME : 0;
}

/** With an `ingredient`, the query is read as naming that before the product. */
function pointsFor({ words, otherWords }, terms, ingredient) {
  let total = 0;
  let previous;
  for (const term of terms) {
    const found =
      (ingredient && locate(ingredient, term.ingredientNeedles, true)) ??
      locate(words, term.needles, true) ??
      locate(otherWords, term.needles, false);
    if (!found) continue;
    if (!previous) total += found.points + leadBonus(found, words, ingredient);
    else if (found.words === previous.words && found.at === nextWordAt(previous)) {
      total += found.points + FOLLOWS_PREVIOUS;
    } else total += term.isLetter ? STRAY_LETTER : found.points;
    if (term.inMg && found.words.startsWith(' mg ', nextWordAt(found))) total += IN_MG;
    previous = found;
  }
  return total;
}

function score(entry, terms) {
  const points = pointsFor(entry, terms);
  // Starter products keep their order of demand; elsewhere the plainer name is the likelier one.
  if (entry.source.storeId !== null) return points - entry.words.length * PER_LETTER_OF_NAME;
  const ingredient = MAIN_INGREDIENTS.get(entry.product.id);
  return STARTER + Math.max(points, pointsFor(entry, terms, ingredient));
}

/** False where a number that was typed in mg is in another unit: 500 ml is not "500 mg". */
export const fitsUnits = ({ words }, terms) =>
  terms.every(
    ({ word, inMg }) => !inMg || !OTHER_UNITS.some((unit) => words.includes(` ${word} ${unit} `)),
  );

const bestFirst = (a, b) => b.points - a.points || a.entry.rank - b.entry.rank;

/** Entries from the best answer to the worst: whole words in the name, in order, come first. */
export function rank(entries, terms) {
  const sought = terms.map(toSought);
  const scored = entries.map((entry) => ({ entry, points: score(entry, sought) })).sort(bestFirst);
  const lines = new Set();
  for (const each of scored) {
    const { name } = each.entry.product;
    if (lines.has(name)) each.points -= FURTHER_PACK;
    else lines.add(name);
  }
  return scored.sort(bestFirst).map(({ entry }) => entry);
}
