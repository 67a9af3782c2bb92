import { amountOf } from './amountOf.js';
import { readDescriptive, readLabelled } from './otherNumbers.js';
import { isBreak, isEdge, isNumber, isPlural } from './tokens.js';
import * as units from './vocabulary/units.js';

const BEFORE_A_BOAST = new Set(['to', 'up-to', 'standardized', 'removes', 'kills']);
const NOT_A_STRENGTH = new Set(['off', 'extra', 'free', 'more', 'natural', 'pure', 'organic']);

const MOST_CONTAINERS = 24;
const DESCRIBING = new Set(['ingredient', 'claim', 'filler']);

const isCountable = (token) => token?.term.group === 'dose' || token?.term.group === 'portion';

/** In "Oflox 200 OZ Tablet" and "Telma 40 CT Tablet" the letters are a suffix, not a unit. */
function hasSuffix(tokens, at) {
  const [letters, form] = [tokens[at + 1], tokens[at + 2]];
  if (!form || !units.ALSO_SUFFIXES.has(letters.text)) return false;
  if (letters.glued && (letters.text === 'g' || letters.text === 'k')) return false;
  if (form.term.group === 'dose') return form.term.word !== 'bar' && !isPlural(form);
  return /^(syrup|suspension)$/.test(form.term.word) && tokens[at].value > 5;
}

function readOffer(tokens, at) {
  const [before, number, sign, other] = [-1, 0, 1, 2].map((step) => tokens[at + step]);
  if (!isNumber(other) || number.value > 5 || other.value > 5) return null;
  const total = number.value + other.value;
  if (before?.text === 'buy' && sign.text === 'get') {
    return amountOf('times', total, '', at - 1, tokens[at + 3]?.text === 'free' ? at + 3 : at + 2);
  }
  const after = tokens[at + 3];
  const closed = isEdge(after) || ['free', 'offer', 'pack', 'combo'].includes(after.text);
  return sign.text === '+' && closed ? amountOf('times', total, '', at, at + 2) : null;
}

function readMeasure(tokens, at, earlier) {
  const { value } = tokens[at];
  const fluid = tokens[at + 1].text === 'fl';
  const to = fluid ? at + 2 : at + 1;
  const unit = units.MEASURE_UNITS.get(tokens[to]?.text);
  if (!unit) return null;
  const lead = tokens[at - 1]?.text;
  if ((lead === '/' && earlier?.type === 'strength' && value <= 15) || lead === 'per') {
    return amountOf('per', value, unit, at - 1, to);
  }
  const after = tokens[to + 1];
  // "3 g of 100% creatine".
  const subject =
    after?.text === 'of' ? tokens[to + (tokens[to + 3]?.text === '%' ? 4 : 2)] : after;
  const mostInServing = subject?.text.startsWith('carb') ? 300 : 99;
  if (unit === 'g' && value <= mostInServing && units.PER_SERVING.has(subject?.text)) {
    return amountOf(subject.text === 'protein' ? 'protein' : 'noise', value, unit, at, to);
  }
  return amountOf('measure', value, fluid ? 'floz' : unit, at, to);
}

function readStrength(tokens, at) {
  const { value } = tokens[at];
  const next = tokens[at + 1];
  if (next.text === '%') {
    const boast =
      value === 100 ||
      value === 0 ||
      NOT_A_STRENGTH.has(tokens[at + 2]?.text) ||
      BEFORE_A_BOAST.has(tokens[at - 1]?.term.word);
    return amountOf(boast ? 'noise' : 'strength', value, '%', at, at + 1);
  }
  if (next.text === 'k' && next.glued) {
    const to = tokens[at + 2]?.text === 'iu' ? at + 2 : at + 1;
    return amountOf('strength', value * 1000, 'iu', at, to);
  }
  if (next.text === 'i' && tokens[at + 2]?.text === 'u') {
    return amountOf('strength', value, 'iu', at, at + 2);
  }
  const unit = units.STRENGTH_UNITS.get(next.text);
  if (!unit) return null;
  const isPerMillilitre = tokens[at + 2]?.text === '/' && tokens[at + 3]?.text === 'ml';
  return amountOf('strength', value, unit, at, isPerMillilitre ? at + 3 : at + 1);
}

function readCount(tokens, at) {
  const { value } = tokens[at];
  if (!Number.isInteger(value)) return null;
  const next = tokens[at + 1];
  const marked =
    next.text === "'s" ||
    (next.text === 's' &&
      (next.glued || (isCountable(tokens[at - 1]) && isEdge(tokens[at + 2])))) ||
    (/^(n|each|veg)$/.test(next.text) && isEdge(tokens[at + 2])) ||
    units.PIECES.has(next.text) ||
    (/^(strips|packs|bags)$/.test(next.text) && value > MOST_CONTAINERS) ||
    (units.PUFFS.has(next.text) && tokens.some(({ term }) => term.word === 'inhaler'));
  if (marked) return { ...amountOf('count', value, '', at, at + 1), firm: true };
  let to = at + 1;
  // A count that opens a clause may name its product again: ", 60 Fish Oil Capsules".
  const opensClause = isBreak(tokens[at - 1]) || tokens[at - 1]?.text === 'of';
  while (to < at + 5 && isCountAdjective(tokens[to], opensClause)) to++;
  return isCountable(tokens[to]) ? amountOf('count', value, tokens[to].term.word, at, to) : null;
}

function isCountAdjective(token, opensClause) {
  if (!token || isCountable(token)) return false;
  if (opensClause && DESCRIBING.has(token.term.kind)) return !units.CONTAINERS.has(token.text);
  return units.COUNT_ADJECTIVES.has(token.text) || units.COUNT_ADJECTIVES.has(token.term.word);
}

/** The "2 x" of "2 x 100 ml". */
function readMultiplier(tokens, at) {
  const { text } = tokens[at + 1];
  const isTimes = (text === 'x' || text === '*') && isNumber(tokens[at + 2]);
  return isTimes ? amountOf('times', tokens[at].value, '', at, at + 1) : null;
}

function readContainers(tokens, at, isPackField) {
  const [before, { value }, { text }, then] = [-1, 0, 1, 2].map((step) => tokens[at + step]);
  const isCounted =
    isEdge(then) || isNumber(then) || ['of', 'x', 'pack', 'each'].includes(then.text);
  if (
    !isCounted ||
    value > MOST_CONTAINERS ||
    !Number.isInteger(value) ||
    !units.CONTAINERS.has(text)
  )
    return null;
  // "Rozavel 10 Strip Of 15 Tablets" is one strip of a strength.
  const isSetOff = isPackField || isBreak(before) || (value === 1 && before?.term.kind === 'form');
  const isStrength = !text.endsWith('s') && !isEdge(then) && !isSetOff;
  return isStrength ? null : amountOf('times', value, '', at, at);
}

function readNumber(tokens, at, earlier, isPackField) {
  const { value } = tokens[at];
  const before = tokens[at - 1]?.text;
  const labelled = readLabelled(tokens, at);
  if (labelled) return labelled;
  const amount =
    at + 1 < tokens.length &&
    !hasSuffix(tokens, at) &&
    ((isNumber(tokens[at + 2]) && readOffer(tokens, at)) ||
      readStrength(tokens, at) ||
      readMeasure(tokens, at, earlier) ||
      readCount(tokens, at) ||
      readMultiplier(tokens, at) ||
      readDescriptive(tokens, at) ||
      readContainers(tokens, at, isPackField));
  if (amount) return amount;
  if ((before === 'x' || before === '*') && earlier?.to === at - 2) {
    return amountOf('times', value, '', at - 1, at);
  }
  if (before === 'pack' && value < 10 && isEdge(tokens[at + 1])) {
    return amountOf('times', value, '', at - 1, at);
  }
  if (earlier?.type === 'times' && earlier.to === at - 1)
    return amountOf('count', value, '', at, at);
  return amountOf('bare', value, '', at, at);
}

/** Takes in the "strip of" or "pack of" before an amount, which shows that it is the pack. */
function frame(tokens, amount) {
  let from = amount.from - 1;
  if (isBreak(tokens[from]) && tokens[from - 1]?.text === 'of') from--;
  if (tokens[from]?.text !== 'of') return;
  const container = tokens[--from];
  if (
    !container ||
    !(units.CONTAINERS.has(container.text) || /-pack$|-jar$/.test(container.text))
  ) {
    return;
  }
  if (amount.type === 'bare' || amount.type === 'noise') {
    const loose = /^(strip|bottle|jar|tube|tin|blister)$/.test(container.text);
    amount.type = loose ? 'count' : 'times';
  }
  amount.firm = true;
  amount.from = from;
}

/** Reads every number among `tokens`, and points the tokens that spell one at its amount. */
export function readAmounts(tokens, { isPackField = false } = {}) {
  const amounts = [];
  for (let at = 0; at < tokens.length; at++) {
    if (!isNumber(tokens[at])) continue;
    const amount = readNumber(tokens, at, amounts.at(-1), isPackField);
    frame(tokens, amount);
    for (let index = amount.from; index <= amount.to; index++) {
      // The "effervescent" of "20 effervescent tablets" still describes the product.
      const { kind, word } = tokens[index].term;
      const describes =
        index > at && ((kind === 'trait' && amount.type !== 'noise') || word === 'sugar-free');
      if (!describes) tokens[index].amount = amount;
    }
    amounts.push(amount);
    at = amount.to;
  }
  return amounts;
}

/** Turns what looked like a count into a number in the name, as in "Dolo 650 Tablet". */
export function demote(tokens, amount) {
  for (let index = amount.from + 1; index <= amount.to; index++) tokens[index].amount = null;
  Object.assign(amount, { type: 'bare', unit: '', to: amount.from });
}
