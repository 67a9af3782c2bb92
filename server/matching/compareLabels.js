/* What follows two names that agree: short labels, and the description. */
import { against, doubt, list } from './findings.js';
import { isActive, isNaming, isStrong } from './terms.js';
import { shareStrength } from './strength.js';
import { goesWithoutSaying } from './unsaid.js';
import { COMMONPLACES, PURPOSES } from './vocabulary/claims.js';
import { DESCRIPTORS } from './vocabulary/ingredients.js';
import { GRADES } from './vocabulary/variants.js';

const isLineClaim = ({ kind, word }) =>
  kind === 'claim' && !PURPOSES.has(word) && !COMMONPLACES.has(word);

export function compareLabels(a, b, missing, shared) {
  if (a.labels.length + a.asides.length + b.labels.length + b.asides.length === 0) return null;
  const unmatched = (terms, other) => terms.filter((term) => !other.words.includes(term.word));
  const [ours, theirs] = [unmatched(a.labels, b), unmatched(b.labels, a)];
  const isTelling = (term) => isNaming(term) || (a.isForSkin && b.isForSkin);
  const allOurs = [...ours.filter(isTelling), ...unmatched(a.asides, b)];
  const allTheirs = [...theirs.filter(isTelling), ...unmatched(b.asides, a)];
  if (allOurs.length > 0 && allTheirs.length > 0)
    return doubt(`variant: ${against(allOurs, allTheirs)}`);
  const isOpposed = (labels, claims) => labels.some(isLineClaim) && claims.some(isLineClaim);
  if (
    a.isForSkin &&
    !shared.some(isStrong) &&
    (isOpposed(ours, missing[1]) || isOpposed(theirs, missing[0]))
  ) {
    return doubt(`line: ${against([...missing[0], ...ours], [...missing[1], ...theirs])}`);
  }
  // Where only claims name a cosmetic, an unknown word further on may be its scent or its line.
  const unknown = [...allOurs, ...allTheirs].filter(({ kind }) => kind === 'coined');
  const isThin = a.isForSkin && shared.length > 0 && !shared.some(isNaming);
  const otherLabels = allOurs.length > 0 ? theirs : ours;
  if (unknown.length > 0 && (isThin || (otherLabels.length > 0 && !shared.some(isStrong)))) {
    return doubt(`only one says ${list(unknown)}`);
  }
  // After a name of its own or a herb, a nutrient or a use in brackets only explains that name.
  const isHerb = shared.some(({ group }) => group === 'ayurveda');
  const isTradeName = !a.isRange && a.name.length + b.name.length === 0 && shareStrength(a, b);
  const hasOwnName = isHerb || isTradeName || shared.some(({ kind }) => kind === 'coined');
  const explains = ({ kind, group, word }) =>
    DESCRIPTORS.has(word) ||
    (isHerb && word === 'diabetic') ||
    (hasOwnName && kind === 'ingredient' && !/taste|flavour|skincare/.test(group));
  const isGrade = ({ word }) => GRADES.has(word) && shareStrength(a, b);
  const alone = [...ours, ...theirs].filter(
    (term) =>
      isNaming(term) && !explains(term) && !isGrade(term) && !goesWithoutSaying(term, a, b, shared),
  );
  return alone.length > 0 ? doubt(`only one says ${list(alone)}`) : null;
}

/** Where the name leaves it open, "… with Neem" and "… with Charcoal" may be two products. */
export function compareDescriptions(a, b, shared) {
  const isSkincare = a.isForSkin && b.isForSkin;
  if (shared.some(isSkincare ? isActive : isStrong)) return null;
  const [ours, theirs] = [a, b].map(({ told }) =>
    told.filter((term) => term.kind === 'ingredient'),
  );
  const overlap =
    ours.some((term) => b.words.includes(term.word)) ||
    theirs.some((term) => a.words.includes(term.word));
  const apart = ours.length > 0 && theirs.length > 0 && !overlap;
  return apart ? doubt(`described with ${against(ours, theirs)}`) : null;
}
