import { compareClaims } from './compareClaims.js';
import { compareDescriptions, compareLabels } from './compareLabels.js';
import { against, conflict, doubt, isIn, list } from './findings.js';
import { isNaming, isNutrient, isStrong, isTaste } from './terms.js';
import { missingFrom, sharedBy } from './nameWords.js';
import {
  addsOnlyItsKind,
  followsFromStrength,
  goesWithoutSaying,
  namesItsKind,
  spellsOutFormula,
} from './unsaid.js';

/** The words of a's name that b lacks, but for those that only spell out what both names say. */
function addedBy(a, b, shared) {
  const added = missingFrom(b, a).filter(
    (term) => !followsFromStrength(term, a, b) && !goesWithoutSaying(term, a, b, shared),
  );
  const isSpeltOut = spellsOutFormula(added, a, b, shared) || addsOnlyItsKind(added, b);
  return isSpeltOut ? added.filter((term) => !isNutrient(term)) : added;
}

/** What stands between the names of two listings of one brand: a finding, or null. */
export function compareNames(a, b) {
  const shared = sharedBy(a, b);
  const [ours, theirs] = [addedBy(a, b, shared), addedBy(b, a, shared)];
  const isNeeded = (term) => isNaming(term) && !namesItsKind(term, a, shared);
  const [needOurs, needTheirs] = [ours.filter(isNeeded), theirs.filter(isNeeded)];
  if (needOurs.length > 0 && needTheirs.length > 0) {
    const isFlavour = [...needOurs, ...needTheirs].every(isTaste);
    return conflict(`${isFlavour ? 'flavour' : 'line'}: ${against(needOurs, needTheirs)}`);
  }
  const needed = [...needOurs, ...needTheirs];
  if (needed.length > 0) {
    const isVariant = needed.some((term) => term.kind === 'variant' && term.word !== 'sugar-free');
    const isUnrelated = shared.length === 0 && (needOurs.length > 0 ? theirs : ours).length > 0;
    return (isVariant || isUnrelated ? conflict : doubt)(`only one says ${list(needed)}`);
  }
  if (!shared.some(isStrong) && a.name.some(isStrong) && b.name.some(isStrong)) {
    const [strongOurs, strongTheirs] = [a.name.filter(isStrong), b.name.filter(isStrong)];
    if (!strongOurs.some((term) => isIn(term, strongTheirs))) {
      return doubt(`line: ${against(strongOurs, strongTheirs)}`);
    }
  }
  return (
    compareClaims(a, b, [ours, theirs], shared) ??
    compareLabels(a, b, [ours, theirs], shared) ??
    compareDescriptions(a, b, shared)
  );
}
