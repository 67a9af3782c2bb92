import { isActive } from './terms.js';
import { SOLD_IN_ONE_STRENGTH, USUAL_MILLIGRAMS } from './vocabulary/ingredients.js';
import { setOf } from './vocabulary/list.js';
import { MILLIGRAMS } from './vocabulary/units.js';
import { GRADES } from './vocabulary/variants.js';

const ONE_STRENGTH = setOf(SOLD_IN_ONE_STRENGTH);

const inMilligrams = ({ value, unit }) => value * MILLIGRAMS[unit];

/** A bare number matches the same figure with any unit, and "1000" also matches "1 g". */
function isEqual(a, b) {
  if (a.unit === b.unit) return a.value === b.value;
  if (!a.unit) return a.value === b.value || (b.unit === 'g' && a.value === inMilligrams(b));
  if (!b.unit) return isEqual(b, a);
  return Math.abs(inMilligrams(a) - inMilligrams(b)) < 1e-9;
}

const notIn = (figures, others) => figures.filter((a) => !others.some((b) => isEqual(a, b)));

/** The word after the number in ", 5 trace elements". */
const countsSomething = (token) =>
  token?.text.length > 3 && /claim|coined|ingredient/.test(token.term.kind);

/** The numbers in the name (`named`) and the strengths in the description (`told`). */
export function readFigures(amounts, tokens) {
  const figures = { named: [], told: [] };
  for (const { type, value, unit, from } of amounts) {
    if (type !== 'bare' && type !== 'strength') continue;
    // "Suncros 50 Gel SPF 50" says its SPF twice.
    if (!unit && amounts.some((other) => other.type === 'spf' && other.value === value)) continue;
    const figure = { value, unit };
    if (tokens[from].place === 'tail' || tokens[from].place === 'aside') {
      const standsAlone = !tokens[from - 1]?.place && !countsSomething(tokens[from + 1]);
      if (type === 'strength' || standsAlone) figures.told.push(figure);
      continue;
    }
    const repeated = figures.named.findIndex((other) => isEqual(other, figure));
    // "5/5" is two strengths, while "Jointneed-750, 750 mg" says one twice.
    if (repeated < 0 || /^[/+]$/.test(tokens[from - 1]?.text)) figures.named.push(figure);
    else if (unit) figures.named[repeated] = figure;
  }
  return figures;
}

export const describeFigures = ({ figures }) =>
  (figures.named.length > 0 ? figures.named : figures.told)
    .map(({ value, unit }) => `${value}${unit}`)
    .join('/') || 'none';

const allOf = ({ figures }) => [...figures.named, ...figures.told];

/**
 * With the main strength agreed, a supplement's title may go on to its lesser ingredients, or say
 * how rich its extract is: "70% HCA, 800 mg".
 */
function addsLesserFigures(a, b, unmatched) {
  const [ours, theirs] = [a.figures.named, b.figures.named];
  if (ours.length === 0 || theirs.length === 0) return false;
  if (!a.name.some(isActive) || !b.name.some(isActive)) return false;
  if (isEqual(ours[0], theirs[0])) return unmatched.every(({ unit }) => unit);
  const weights = [ours, theirs].map((figures) => figures.find(({ unit }) => unit === 'mg'));
  return (
    weights.every(Boolean) && isEqual(...weights) && unmatched.every(({ unit }) => unit === '%')
  );
}

/** 'agree', 'doubt' or 'conflict'. */
export function compareFigures(a, b) {
  const [ours, theirs] = [a.figures.named, b.figures.named];
  const [allOurs, allTheirs] = [allOf(a), allOf(b)];
  if (allOurs.length === 0 && allTheirs.length === 0) return 'agree';
  if (a.per && b.per && a.per !== b.per) return 'conflict';
  const [onlyOurs, onlyTheirs] = [notIn(allOurs, allTheirs), notIn(allTheirs, allOurs)];
  const isMedicine = a.isMedicine || b.isMedicine;
  if (ours.length > 0 && theirs.length > 0) {
    if (notIn(ours, theirs).length > 0 && notIn(theirs, ours).length > 0) return 'conflict';
    const inOrder = ours.length === theirs.length && ours.every((f, at) => isEqual(f, theirs[at]));
    if (isMedicine && !inOrder) return 'doubt';
  }
  const unmatched = [...notIn(ours, allTheirs), ...notIn(theirs, allOurs)];
  if (onlyOurs.length > 0 && onlyTheirs.length > 0) {
    return isMedicine && unmatched.length > 0 ? 'conflict' : 'doubt';
  }
  const isOneSided = allOurs.length === 0 || allTheirs.length === 0;
  if (unmatched.length === 0) return isMedicine && isOneSided ? 'doubt' : 'agree';
  if (isMedicine) return 'doubt';
  if (addsLesserFigures(a, b, unmatched)) return 'agree';
  const stating = notIn(ours, allTheirs).length > 0 ? a : b;
  const isWeight = unmatched.every(({ unit }) => unit === 'mg' || unit === 'mcg');
  return isWeight && stating.mayOmitStrength ? 'agree' : 'doubt';
}

/** Whether both names lead with one strength, which says much about their being one product. */
export function shareStrength(a, b) {
  const [ours, theirs] = [allOf(a)[0], allOf(b)[0]];
  return Boolean(ours && theirs) && isEqual(ours, theirs) && Boolean(ours.unit || theirs.unit);
}

/**
 * Whether the name alone tells the strength, so that a store may leave it out: a brand sells a herb
 * in one strength, a plain fish oil is 1000 mg, "Triple Strength" stands for a figure, and the
 * milligrams on a tub of creatine are only its scoop.
 */
export function mayOmitStrength(name, { named }, { size }) {
  const ingredients = name.filter((term) => term.kind === 'ingredient');
  if (ingredients.length === 0) return false;
  if (name.some(({ word }) => GRADES.has(word))) return true;
  if (size?.unit === 'g' && ingredients.length === 1 && ingredients[0].group === 'fitness')
    return true;
  const [first] = named;
  if (first && USUAL_MILLIGRAMS.get(ingredients[0].word) === inMilligrams(first)) return true;
  const isSoldInOne = ({ word, group }) => group === 'ayurveda' || ONE_STRENGTH.has(word);
  return named.length <= 1 && ingredients.every(isSoldInOne);
}
