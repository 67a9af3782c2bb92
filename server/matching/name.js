import { termOf } from './lexicon.js';
import { isBreak, isEdge, isNumber, isWord } from './tokens.js';
import { setOf } from './vocabulary/list.js';
import { PRAISE } from './vocabulary/variants.js';

const PRAISING = setOf(PRAISE);
const PLUS = termOf('plus', 'variant', 'line');
const PAUSE = termOf('', 'break');
const PACK_AMOUNTS = new Set(['measure', 'count', 'times', 'servings']);
const NEVER_SUFFIXES = setOf('and the for new veg usp per all box can tub pcs net buy usa');
const LINKS = setOf('of ip bp pa no in by to');
const LONGEST_LABEL = 4;

export const isPackAmount = (token) => PACK_AMOUNTS.has(token?.amount?.type);
export const isStrong = ({ kind }) => kind === 'coined' || kind === 'ingredient';
const isFigure = (token) => token.amount?.type === 'bare' || token.amount?.type === 'strength';

/** "Forte+ Tablet" has a Plus, while "Aloe + Amla" and "SPF 50+" have none. */
function isPlus(before, sign, after) {
  if (before && (!isWord(before) || before.amount || before.text === 'pa')) return false;
  if (isEdge(after) || after.term.kind === 'form')
    return before?.term.kind !== 'form' || sign.glued;
  const endsName = !before || before.term.kind === 'coined' || before.term.kind === 'variant';
  return sign.glued && !after.glued && (endsName || isNumber(after));
}

/** "Amlokind-AT Tablet" and "Acton-OR 10's": a small English word where a suffix stands. */
function isSuffix(before, token, after) {
  if (token.text.length > 3 || token.amount || NEVER_SUFFIXES.has(token.text)) return false;
  if (!isEdge(after) && !isNumber(after) && !/form|variant/.test(after.term.kind)) return false;
  if (!before || isFigure(before)) return !(LINKS.has(token.text) && isNumber(after) && before);
  if (before.term.kind === 'form') return !LINKS.has(token.text) || isEdge(after);
  return !before.amount && /coined|variant/.test(before.term.kind);
}

/** Gives signs and small words the meaning that their neighbours show. */
function interpret(tokens) {
  const bars = tokens.filter((token) => token.text === 'i' && !token.amount);
  tokens.forEach((token, at) => {
    const [before, after] = [tokens[at - 1], tokens[at + 1]];
    const { kind } = token.term;
    if (token.text === '+') {
      if (isPlus(before, token, after)) token.term = PLUS;
    } else if (kind === 'filler' || kind === 'connector') {
      if (isSuffix(before, token, after)) token.term = termOf(token.text, 'variant', 'line');
    } else if (bars.length > 1 && bars.includes(token)) {
      token.term = PAUSE;
    }
  });
}

/** Runs of words between breaks, connectors and pack sizes. `lead` is the connector in force. */
function clausesOf(tokens) {
  const clauses = [];
  let clause = null;
  let lead = '';
  for (const token of tokens) {
    if (token.term.kind === 'connector' && !token.amount) {
      [clause, lead] = [null, token.term.word];
    } else if (isBreak(token) || isPackAmount(token)) {
      clause = null;
      if (token.text !== ',') lead = '';
    } else if (token.term.kind !== 'sign') {
      if (!clause) clauses.push((clause = { lead, tokens: [] }));
      clause.tokens.push(token);
    }
  }
  return clauses;
}

const namesSomething = (token) =>
  isFigure(token) || (!token.amount && /coined|ingredient|variant|claim/.test(token.term.kind));

/** Where benefits begin after the form: "Stone Go Juice | Cleans Kidneys" with no break. */
function endOfName(tokens) {
  const form = tokens.findLastIndex((token) => token.term.kind === 'form');
  if (form < 0 || !tokens.slice(0, form).some(namesSomething)) return tokens.length;
  const claim = tokens.findIndex((token, at) => at > form && token.term.kind === 'claim');
  return claim < 0 ? tokens.length : claim;
}

/** A short clause that picks a variant ("Mint Flavour", "Stage 2", "Men") and praises nothing. */
function isLabel({ lead, tokens }) {
  const words = tokens.filter((token) => token.term.kind !== 'filler' && !token.amount);
  if (lead || words.length > LONGEST_LABEL) return false;
  if (words.some((token) => token.term.group === 'flavour')) return true;
  const claims = words.filter((token) => token.term.kind === 'claim').length;
  return claims === 0 && !tokens.some((token) => token.amount?.type === 'noise');
}

function placeLater(clause, isFirst, isForSkin) {
  const label = isLabel(clause);
  const marker = clause.tokens.findIndex((token) => token.term.word === 'flavour');
  const isPure = label && !clause.tokens.some((token) => !token.amount && isStrong(token.term));
  clause.tokens.forEach((token, at) => {
    const { kind, group, word } = token.term;
    const isFlavour =
      (group === 'flavour' &&
        !isForSkin &&
        (!clause.lead || marker >= 0 || clause.tokens.length < 3)) ||
      (isStrong(token.term) && at < marker && marker - at <= (group === 'taste' ? 4 : 1));
    const isLine = kind === 'variant' && group === 'line' && !clause.lead && !PRAISING.has(word);
    if (isFlavour || (isPure && (isFirst || !PRAISING.has(word)))) token.place = 'head';
    else if (label && (isFirst || group === 'taste' || group === 'flavour')) token.place = 'label';
    else token.place = isLine && isFirst && !token.amount ? 'label' : 'tail';
  });
}

/**
 * Sets each token's `place`: 'head' for the name proper, 'label' for what may be part of it, and
 * 'tail' for description. `needsName` is true where brand and form alone name no product.
 */
export function placeWords(tokens, { isForSkin, needsName }) {
  interpret(tokens);
  let named = false;
  let later = 0;
  clausesOf(tokens).forEach((clause, index) => {
    const isOpening = index === 0 && !clause.lead;
    if (named || !(isOpening || needsName)) {
      placeLater(clause, later === 0, isForSkin);
      if (clause.tokens.some((token) => !token.amount && token.term.kind !== 'filler')) later++;
      return;
    }
    const end = endOfName(clause.tokens);
    clause.tokens.slice(0, end).forEach((token) => (token.place = 'head'));
    named = clause.tokens.some((token) => namesSomething(token) || token.term.group === 'skin');
    if (end < clause.tokens.length) {
      placeLater({ lead: '', tokens: clause.tokens.slice(end) }, later++ === 0, isForSkin);
    }
  });
  joinAddedIngredient(tokens);
}

/** In "Ginseng with Ashwagandha Capsules" the name runs on to its form. */
function joinAddedIngredient(tokens) {
  const at = tokens.findIndex((token) => token.place !== 'head' && token.term.kind !== 'sign');
  if (tokens[at]?.term.word !== 'with' || tokens[at - 1]?.term.kind !== 'ingredient') return;
  const added = tokens[at + 1];
  if (added?.term.kind === 'ingredient' && tokens[at + 2]?.term.kind === 'form')
    added.place = 'head';
}
