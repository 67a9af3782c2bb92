import { against, conflict, doubt, isIn, list } from './findings.js';
import { drugOf, isActive, isOwnName, isStrong, isTaste } from './name.js';
import { shareStrength } from './strength.js';
import { DESCRIPTORS, PLAIN_BY_DEFAULT } from './vocabulary/ingredients.js';
import { setOf } from './vocabulary/list.js';
import { GRADES } from './vocabulary/variants.js';
import { COMMONPLACES, INDICATIONS, PURPOSES } from './vocabulary/wording.js';

const DESCRIBING = setOf(DESCRIPTORS);
const PLAIN = setOf(PLAIN_BY_DEFAULT);
const isNaming = (term) => term.kind !== 'claim' && term.kind !== 'trait';

/** Whether a word is written apart, or run together with its neighbour, in the other name. */
function isRespaced(a, at, b) {
  const text = a.spelt[at];
  const place = a.written.indexOf(text);
  return (
    b.written.includes(a.written[place - 1] + text) ||
    b.written.includes(text + a.written[place + 1]) ||
    b.written.some((first, index) => first + b.written[index + 1] === text)
  );
}

/** The words of a's name that b's listing has nowhere. */
function missingFrom(b, a) {
  return a.name.filter(
    (term, at) =>
      !b.words.includes(term.word) &&
      !b.suffixes.includes(a.spelt[at].replace(/s$/, '')) &&
      !isRespaced(a, at, b),
  );
}

/** The words that both names have, apart from the brand's. */
function sharedBy(a, b) {
  const isBrand = (text) => a.brandWords.includes(text) || b.brandWords.includes(text);
  const from = (ours, theirs) =>
    ours.name.filter(
      (term, at) =>
        !isBrand(ours.spelt[at]) &&
        (isIn(term, theirs.name) || isIn(term, theirs.labels) || isRespaced(ours, at, theirs)),
    );
  return [...from(a, b), ...from(b, a)];
}

function compareLabels(a, b, shared) {
  const unmatched = (terms, other) => terms.filter((term) => !other.words.includes(term.word));
  const [ours, theirs] = [unmatched(a.labels, b), unmatched(b.labels, a)];
  const isTelling = (term) => isNaming(term) || (a.isForSkin && b.isForSkin);
  const allOurs = [...ours.filter(isTelling), ...unmatched(a.asides, b)];
  const allTheirs = [...theirs.filter(isTelling), ...unmatched(b.asides, a)];
  if (allOurs.length > 0 && allTheirs.length > 0)
    return doubt(`variant: ${against(allOurs, allTheirs)}`);
  // Where only claims name a cosmetic, an unknown word further on may be its scent or its line.
  const unknown = [...allOurs, ...allTheirs].filter(({ kind }) => kind === 'coined');
  const isThin = a.isForSkin && shared.length > 0 && !shared.some(isNaming);
  const otherLabels = allOurs.length > 0 ? theirs : ours;
  if (unknown.length > 0 && (isThin || (otherLabels.length > 0 && !shared.some(isStrong)))) {
    return doubt(`only one says ${list(unknown)}`);
  }
  // After a name of its own or a herb, a nutrient or a use in brackets only explains that name.
  const isHerb = shared.some(({ group }) => group === 'ayurveda');
  const hasOwnName = isHerb || shared.some(({ kind }) => kind === 'coined');
  const explains = ({ kind, group, word }) =>
    DESCRIBING.has(word) ||
    (isHerb && word === 'diabetic') ||
    (hasOwnName && kind === 'ingredient' && !/taste|flavour|skincare/.test(group));
  const isGrade = ({ word }) => GRADES.has(word) && shareStrength(a, b);
  const alone = [...ours, ...theirs].filter(
    (term) => isNaming(term) && !explains(term) && !isGrade(term),
  );
  return alone.length > 0 ? doubt(`only one says ${list(alone)}`) : null;
}

/** Where the name leaves it open, "… with Neem" and "… with Charcoal" may be two products. */
function compareDescriptions(a, b, shared) {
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

const isBare = ({ name, labels, asides }) => name.length + labels.length + asides.length === 0;

/** "Saridon Headache Relief" is Saridon: a trade name needs no more, and a store adds what it is for. */
function saysOnlyItsPurpose(a, b, missing, shared) {
  if (a.isRange || !missing.flat().every(({ word }) => INDICATIONS.has(word))) return false;
  return shared.length > 0 || isBare(a) || isBare(b);
}

/** "Okacet Cetirizine 10 mg" is Okacet 10: the strength is that of the one drug or vitamin named. */
const namesItsDrug = (term, ours, theirs) => term === drugOf(ours) && !theirs.name.some(isStrong);

/** One title may add claims to a name that both share, but two sets of claims are two lines. */
function compareClaims(a, b, missing, shared) {
  const isMedicine = a.isMedicine && b.isMedicine && !shared.some(isStrong);
  const isStrict = isMedicine && !(a.isForSkin && b.isForSkin);
  // Beside the other's own word, even a purpose may be a whole name: "Energy" and "Sleep" tablets.
  const isDose = Boolean(a.form.dose || b.form.dose);
  const isTelling = (term) => !PURPOSES.has(term.word);
  const isOpposed =
    missing.every((terms) => terms.length > 0) &&
    missing.flat().some((term) => isTelling(term) && (isDose || isActive(term)));
  const [ours, theirs] = missing.map((terms) =>
    terms.filter((term) => isStrict || isOpposed || isTelling(term)),
  );
  if (ours.length > 0 && theirs.length > 0) return doubt(`line: ${against(ours, theirs)}`);
  const alone = [...ours, ...theirs];
  const isExplained =
    (a.isTradeName && alone.every(isActive)) || saysOnlyItsPurpose(a, b, missing, shared);
  const isAnchored =
    isExplained ||
    (shared.length > 0 && alone.every(({ word }) => word === 'moisturising')) ||
    shared.some(({ group, word }) => group !== 'audience' && !COMMONPLACES.has(word));
  return alone.length > 0 && (!isAnchored || (isStrict && !isExplained))
    ? doubt(`only one says ${list(alone)}`)
    : null;
}

/** What stands between the names of two listings of one brand: a finding, or null. */
export function compareNames(a, b) {
  const shared = sharedBy(a, b);
  const hasOwnName = a.isTradeName || shared.some(isOwnName);
  const isPlain = shared.some(({ word }) => PLAIN.has(word));
  const isNeeded = (term) =>
    isNaming(term) &&
    !(hasOwnName && DESCRIBING.has(term.word)) &&
    !(term.word === 'women' && a.isForSkin && b.isForSkin && shared.some(isStrong)) &&
    !(isPlain && term.word === 'unflavoured');
  const hasOneStrength = shareStrength(a, b);
  const isOmega = a.words.includes('omega3') && b.words.includes('omega3');
  const followsFromStrength = (term, own, other) =>
    hasOneStrength &&
    (GRADES.has(term.word) ||
      (isOmega && term.word === 'fish-oil') ||
      namesItsDrug(term, own, other));
  const [ours, theirs] = [
    missingFrom(b, a).filter((term) => !followsFromStrength(term, a, b)),
    missingFrom(a, b).filter((term) => !followsFromStrength(term, b, a)),
  ];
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
