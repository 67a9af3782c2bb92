import { isActive } from './name.js';
import { MILLIGRAMS } from './vocabulary/units.js';

const inMilligrams = ({ value, unit }) => value * MILLIGRAMS[unit];

/** A bare number matches the same figure with any unit: "Dolo 650" and "Dolo 650 mg". */
function isEqual(a, b) {
  if (a.unit === b.unit || !a.unit || !b.unit) return a.value === b.value;
  return Math.abs(inMilligrams(a) - inMilligrams(b)) < 1e-9;
}

const notIn = (figures, others) => figures.filter((a) => !others.some((b) => isEqual(a, b)));

/** The numbers in the name (`named`) and the strengths in the description (`told`). */
export function readFigures(amounts, tokens) {
  const figures = { named: [], told: [] };
  for (const { type, value, unit, from } of amounts) {
    if (type !== 'bare' && type !== 'strength') continue;
    const figure = { value, unit };
    if (tokens[from].place === 'tail' || tokens[from].place === 'aside') {
      if (type === 'strength' || !tokens[from - 1]?.place) figures.told.push(figure);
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
  // With the main strength agreed, a supplement's title may go on to its lesser ingredients.
  const leadsAgree = ours.length > 0 && theirs.length > 0 && isEqual(ours[0], theirs[0]);
  const listsIngredients = a.name.some(isActive) && b.name.some(isActive);
  if (leadsAgree && listsIngredients && !isMedicine && unmatched.every(({ unit }) => unit))
    return 'agree';
  // A herb or an oil is rarely sold in two strengths, and stores often leave its weight out.
  const isWeight = unmatched.length === 1 && unmatched[0].unit === 'mg';
  return isWeight && a.hasOneStrength && b.hasOneStrength ? 'agree' : 'doubt';
}
