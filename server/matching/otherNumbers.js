/* The numbers in a title that are neither its pack nor its strength. */
import { amountOf } from './amountOf.js';
import { isBreak, isNumber } from './tokens.js';
import * as units from './vocabulary/units.js';

// A strength of five figures or more is round: 60000 IU.
const STOCK_NUMBER = /^\d{8}|^\d{5,}(?<!00)$/;

/** "Calpol 100 Drops" and "Telma 40 H" have a strength; "with 12 herbs" and ", 48 h" do not. */
function isBoast(tokens, at) {
  const before = tokens[at - 1];
  if (isBreak(before) || before?.amount || before?.term.kind === 'connector') return true;
  const { text, term } = tokens[at + 1];
  const couldBeSuffix = term.kind === 'variant' || term.kind === 'form' || text.length <= 3;
  return !couldBeSuffix && /filler|claim|form|sign/.test(before?.term.kind);
}

/** The last token of a phrase such as "3 in 1", "10x Vitamin C" or "30 Day Pack", or -1. */
function endOfNoise(tokens, at) {
  const { value } = tokens[at];
  const { text, glued } = tokens[at + 1];
  const then = tokens[at + 2];
  if (text === 'x') {
    const isClaimed =
      /claim|ingredient/.test(then?.term.kind) &&
      then.text !== 'strength' &&
      !/taste|flavour/.test(then.term.group);
    return isClaimed || then?.text === '/' ? at + 1 : -1;
  }
  if (text === 'in' && (isNumber(then) || then?.text === 'one')) return at + 2;
  if (units.PUFFS.has(text) && tokens.some(({ term }) => term.word === 'spray')) return at + 1;
  if (text === 'sprays' || (glued && value < 10 && units.ORDINALS.has(text))) return at + 1;
  if (text === '/' && value === 1 && units.ORDINALS.has(tokens[at + 3]?.text)) return at + 3;
  if (units.PERIODS.has(text) && units.COURSES.has(then?.text)) return at + 2;
  if (!units.BOASTS.has(text) || !isBoast(tokens, at)) return -1;
  return units.HOURS.has(text) || units.PERIODS.has(text) ? at + 1 : at;
}

/** "After 6 months" and "2-5 years", whose value is the youngest age. */
function readAge(tokens, at) {
  const { value } = tokens[at];
  const upper = tokens[at + 1].text === 'to' ? at + 2 : at + 1;
  const isRange = isNumber(tokens[upper]) && tokens[upper].value > value;
  const unit = isRange || tokens[upper]?.text === '+' ? upper + 1 : at + 1;
  if (!units.AGES.has(tokens[unit]?.text)) return null;
  const from = units.AGE_LIMITS.has(tokens[at - 1]?.text) ? at - 1 : at;
  return amountOf('age', value, '', from, unit);
}

/** Servings, an age or a boast, which the words after the number at `at` show. */
export function readDescriptive(tokens, at) {
  const { value } = tokens[at];
  if (units.SERVINGS.has(tokens[at + 1].text)) return amountOf('servings', value, '', at, at + 1);
  const end = endOfNoise(tokens, at);
  return end < 0 ? readAge(tokens, at) : amountOf('noise', value, '', at, end);
}

/** An SPF, a pH or a stock number, whatever else stands around it. */
export function readLabelled(tokens, at) {
  const { text, value } = tokens[at];
  const [before, after] = [tokens[at - 1]?.text, tokens[at + 1]?.text];
  if (before === 'spf' && !tokens[at - 1].amount) {
    return amountOf('spf', value, '', at - 1, after === 'plus' ? at + 1 : at);
  }
  if (before === 'ph') return amountOf('noise', value, '', at - 1, at);
  const label = after === '+' ? at + 2 : at + 1;
  if (tokens[label]?.text === 'spf') {
    const isSize = units.MEASURE_UNITS.has(tokens[label + 2]?.text);
    if (isSize || !isNumber(tokens[label + 1])) return amountOf('spf', value, '', at, label);
  }
  return STOCK_NUMBER.test(text) ? amountOf('noise', value, '', at, at) : null;
}
