import { compareClaims } from './compareClaims.js';
import { compareDescriptions, compareLabels } from './compareLabels.js';
import { against, conflict, doubt, isIn, list } from './findings.js';
import { drugOf, isNaming, isOwnName, isStrong, isTaste } from './name.js';
import { missingFrom, sharedBy } from './nameWords.js';
import { shareStrength } from './strength.js';
import { DESCRIPTORS, PLAIN_BY_DEFAULT } from './vocabulary/ingredients.js';
import { setOf } from './vocabulary/list.js';
import { GRADES } from './vocabulary/variants.js';

const PLAIN = setOf(PLAIN_BY_DEFAULT);

/** A baby's oil is for its body unless it says otherwise. */
const isHairForm = ({ form, traits, words }) =>
  ((form.textures.includes('oil') && !words.includes('baby')) || form.uses.includes('shampoo')) &&
  !traits.some(({ group }) => group === 'site');

/**
 * Whether a word of `a` adds nothing to a strength that both state: "Triple Strength", the fish oil
 * of an omega-3, or the one drug of "Okacet Cetirizine 10 mg".
 */
function followsFromStrength(term, a, b) {
  if (!shareStrength(a, b)) return false;
  if (term.word === 'fish-oil') return a.words.includes('omega3') && b.words.includes('omega3');
  return GRADES.has(term.word) || (term === drugOf(a) && !b.name.some(isStrong));
}

const mayNameFlavour = ({ name, labels, asides, words }) =>
  !words.includes('unflavoured') &&
  (name.some(isTaste) ||
    [...labels, ...asides].some((term) => isTaste(term) || term.kind === 'coined'));

/** Whether a word is what a shopper assumes of a product with the `shared` name. */
function goesWithoutSaying({ word }, a, b, shared) {
  const hasOwnName = a.isTradeName || shared.some(isOwnName);
  if (word === 'women') return a.isForSkin && b.isForSkin && shared.some(isStrong);
  if (word === 'hair') return hasOwnName && isHairForm(a) && isHairForm(b);
  if (word === 'unflavoured') {
    return shared.some((term) => PLAIN.has(term.word)) && ![a, b].some(mayNameFlavour);
  }
  return hasOwnName && DESCRIPTORS.has(word);
}

/** What stands between the names of two listings of one brand: a finding, or null. */
export function compareNames(a, b) {
  const shared = sharedBy(a, b);
  const ours = missingFrom(b, a).filter((term) => !followsFromStrength(term, a, b));
  const theirs = missingFrom(a, b).filter((term) => !followsFromStrength(term, b, a));
  const isNeeded = (term) => isNaming(term) && !goesWithoutSaying(term, a, b, shared);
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
    compareLabels(a, b, shared) ??
    compareDescriptions(a, b, shared)
  );
}
