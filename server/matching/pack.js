import { demote, readAmounts } from './amounts.js';
import { remember } from './remember.js';
import {
  cleanText,
  isBreak,
  isEdge,
  isNumber,
  isPlural,
  isWord,
  joinPhrases,
  split,
} from './tokens.js';
import { MEASURES } from './vocabulary/units.js';

const LARGEST_LIKELY_COUNT = 240;
const LARGEST_MULTIPACK = 12;
const LARGEST_PORTION = 75;
const CONVERSION_TOLERANCE = 0.025;
const MAX_SIZE = 1_000_000;
const WEIGHED_DOSES = new Set(['tablet', 'capsule', 'injection']);

const round = (value) => Math.round(value * 1000) / 1000;

function sizeOf({ type, value, unit }) {
  if (type === 'count') return { amount: value, unit: unit || 'piece', counted: true, exact: true };
  const measure = MEASURES[unit];
  const amount = round(value * measure.factor);
  return { amount, unit: measure.unit, counted: false, exact: measure.exact };
}

/** Grams and millilitres are one scale here, because stores write either for a cream. */
function sameSize(a, b) {
  if (a.counted !== b.counted && a.unit && b.unit) return false;
  if (a.exact && b.exact) return a.amount === b.amount;
  return Math.abs(a.amount - b.amount) <= CONVERSION_TOLERANCE * Math.max(a.amount, b.amount);
}

/** The different sizes of one type. A bonus ("100 ml + 20 ml") is added to the size before it. */
function sizesOf(type, amounts, tokens) {
  const sizes = [];
  let earlier = null;
  for (const amount of amounts) {
    if (amount.type !== type || !(amount.value > 0 && amount.value < MAX_SIZE)) continue;
    const size = sizeOf(amount);
    const same = sizes.findIndex((other) => sameSize(other, size));
    if (earlier?.to === amount.from - 2 && tokens[amount.from - 1].text === '+') {
      sizes.at(-1).amount = round(sizes.at(-1).amount + size.amount);
    } else if (same < 0) sizes.push(size);
    else if (!sizes[same].exact || sizes[same].unit === 'piece') sizes[same] = size;
    earlier = amount;
  }
  // Ounces beside a metric size are the same pack again, however badly converted.
  return sizes.length > 1 && sizes.some((size) => size.exact)
    ? sizes.filter((size) => size.exact)
    : sizes;
}

function statedIn(amounts, tokens) {
  const times = new Set();
  for (const { type, value } of amounts) {
    if (type === 'times' && value > 1 && value < MAX_SIZE && Number.isInteger(value))
      times.add(value);
  }
  const packs = [...times].reduce((product, value) => product * value, 1);
  const withoutTotals = (sizes) =>
    sizes.filter(
      (size) => !sizes.some((one) => one !== size && sameSize(totalOf(one, packs), size)),
    );
  const counts = withoutTotals(sizesOf('count', amounts, tokens));
  return {
    measures: withoutTotals(sizesOf('measure', amounts, tokens)),
    // The "1's" of "(15 Tablets) 1's" is the one pack.
    counts: counts.length > 1 ? counts.filter(({ amount }) => amount > 1) : counts,
    times: packs,
  };
}

/** A store's separate pack field: its sizes, and the words beside them. */
export const readPackField = remember((text) => {
  const tokens = joinPhrases(split(cleanText(text)));
  const amounts = readAmounts(tokens, { isPackField: true });
  const lone = tokens.length === 1 && isNumber(tokens[0]) ? tokens[0].value : 0;
  return {
    ...statedIn(amounts, tokens),
    bare: lone < MAX_SIZE ? lone : 0,
    terms: tokens.filter(isWord).map((token) => token.term),
    servings: amounts.find((amount) => amount.type === 'servings')?.value,
    isCombo: tokens.length === 1 && tokens[0].text === 'combo',
    // Pharmacies write the pack so, and their titles always begin with the brand.
    isFramed: amounts.some((amount) => amount.firm && amount.from < amount.to - 1),
  };
});

/** Whether "40 Tablet" in a title is the pack, and not the strength as in "Telma 40 Tablet". */
function isPackCount(amount, amounts, tokens, field) {
  const before = tokens[amount.from - 1];
  const isMany = isPlural(tokens[amount.to]);
  const isSetOff = before && (!isWord(before) || before.amount || before.term.kind === 'form');
  if (before?.text === '/') return false;
  const isLater = (other) => other.firm || other.from > amount.from;
  const stated = [
    ...field.counts.map((size) => size.amount),
    ...amounts
      .filter((other) => other.type === 'count' && isLater(other))
      .map(({ value }) => value),
  ];
  if (stated.length > 0) {
    const isRepeated = stated.includes(amount.value);
    return isMany ? isSetOff || isRepeated : isSetOff && isRepeated;
  }
  if (isSetOff) return true;
  const isLikely = amount.value <= LARGEST_LIKELY_COUNT;
  const followsName = before && before.term.group !== 'line';
  return isMany ? isLikely || followsName : isLikely && followsName && amount.value % 10 === 0;
}

/** The first number of "Telma 40 CT, 15 Tablets" only looks like a count. */
const isSuffixed = ({ from, to }, amounts, tokens) =>
  /^(ct|n)$/.test(tokens[to].text) &&
  tokens.slice(0, from).every((token) => token.term.kind !== 'form') &&
  amounts.some((other) => other.type === 'count' && other.from > to);

/** Decides the numbers whose meaning depends on the rest of the listing. */
function settle(amounts, tokens, field) {
  for (const amount of amounts) {
    if (amount.type !== 'count') continue;
    const isCount = amount.firm
      ? !isSuffixed(amount, amounts, tokens)
      : !amount.unit || isPackCount(amount, amounts, tokens, field);
    if (!isCount) demote(tokens, amount);
  }
  const counted = field.counts.length > 0 || amounts.some(({ type }) => type === 'count');
  const sized = counted || field.measures.length > 0 || amounts.some((a) => a.type === 'measure');
  const dose = tokens.find((token) => token.term.group === 'dose');
  for (const amount of amounts) {
    if (!dose) break;
    const isLast = isEdge(tokens[amount.to + 1]);
    const before = tokens[amount.from - 1];
    const followsDose =
      (before === dose || (isBreak(before) && tokens[amount.from - 2] === dose)) &&
      (isPlural(dose) || dose !== tokens[0]);
    const unit = tokens[amount.to];
    const isLetters = /^(l|lb|oz)$/.test(unit.text) || (unit.text === 'g' && !unit.glued);
    if (amount.type === 'measure' && isLetters && unit.start < dose.start && counted) {
      if (WEIGHED_DOSES.has(dose.term.word)) demote(tokens, amount);
    } else if (amount.type === 'measure' && amount.unit === 'g' && amount.value <= 5) {
      if (WEIGHED_DOSES.has(dose.term.word) && (counted || before !== dose))
        amount.type = 'strength';
    } else if (amount.type === 'bare' && !sized && isLast && amount.value <= LARGEST_LIKELY_COUNT) {
      if (followsDose || before?.text === '(') amount.type = 'count';
    }
  }
}

function combine(title, field) {
  const measures = title.measures.length > 0 ? title.measures : field.measures;
  const counts = title.counts.length > 0 ? title.counts : field.counts;
  return { measure: measures[0], count: counts[0], times: Math.max(title.times, field.times) };
}

/** A title and a pack field may each give one pack or the total, but may not contradict. */
function disagree(title, field, kind) {
  const [ours, theirs] = [title[kind][0], field[kind][0]];
  if (!ours || !theirs || sameSize(ours, theirs)) return false;
  if (theirs.counted && theirs.amount === title.times) return false;
  return !sameSize(totalOf(ours, title.times), totalOf(theirs, field.times));
}

const totalOf = (size, times) => ({ ...size, amount: round(size.amount * times) });

function packOf({ measure, count, times }, dose, bare) {
  if (count && measure && (!dose || dose === 'bar')) {
    const isEach = measure.amount <= LARGEST_PORTION || count.unit === 'piece';
    return {
      size: measure,
      times: isEach && count.amount !== times ? times * count.amount : times,
    };
  }
  if (count && measure && count.amount === 1) return { size: measure, times };
  if (count) {
    const repeated = times === count.amount && times > LARGEST_MULTIPACK;
    return { size: dose ? { ...count, unit: dose } : count, times: repeated ? 1 : times };
  }
  if (measure) return { size: measure, times };
  if (bare) return { size: { amount: bare, unit: '', counted: Boolean(dose), exact: true }, times };
  // "Tablets, Pack of 15" is a count, while "Tablets, Pack of 2" hides one.
  if (times >= (dose === 'bar' ? 2 : dose ? 10 : 30))
    return { size: sizeOf({ type: 'count', value: times, unit: dose }), times: 1 };
  return { size: null, times };
}

/**
 * `{ size, times, sizes }`: one pack's size (null when unknown or contradicted), how many packs,
 * and every size in the title, of which a bundle has several.
 */
export function readPack(amounts, tokens, field) {
  settle(amounts, tokens, field);
  const title = statedIn(amounts, tokens);
  const dose = (
    tokens.find((token) => token.term.group === 'dose')?.term ??
    field.terms.find((term) => term.group === 'dose')
  )?.word;
  const { size, times } = packOf(combine(title, field), dose, field.bare);
  const unclear =
    title.measures.length + field.measures.length + title.counts.length + field.counts.length > 1 &&
    ((size.counted ? title.counts : title.measures).length > 1 ||
      (size.counted ? field.counts : field.measures).length > 1 ||
      disagree(title, field, size.counted ? 'counts' : 'measures') ||
      (title.times > 1 && field.times > 1 && title.times !== field.times));
  return { size: unclear ? null : size, times };
}

/** 'same', 'other' or 'unknown'. Two packs of 100 ml are not one of 200 ml. */
export function comparePacks(a, b) {
  if (!a.size || !b.size)
    return a.times !== b.times && (a.size ?? b.size) === null ? 'other' : 'unknown';
  if (sameSize(a.size, b.size)) return a.times === b.times ? 'same' : 'other';
  if (a.size.counted === b.size.counted) return 'other';
  // "30 sachets" and "30 x 5 g".
  const [counted, measured] = a.size.counted ? [a, b] : [b, a];
  const portions = counted.size.amount * counted.times;
  return portions > 1 && portions === measured.times ? 'same' : 'unknown';
}
