import { isStrong } from './name.js';
import { DESCRIPTORS, PLAIN_BY_DEFAULT } from './vocabulary/ingredients.js';
import { setOf } from './vocabulary/list.js';
import { PURPOSES } from './vocabulary/wording.js';

const DESCRIBING = setOf(DESCRIPTORS);
const PLAIN = setOf(PLAIN_BY_DEFAULT);
const FOR_THE_YOUNG = new Set(['kids', 'junior', 'paediatric', 'baby']);
const BY_AUDIENCE = new Set(['multivitamin', 'protein']);

const conflict = (reason) => ({ level: 'conflict', reason });
const doubt = (reason) => ({ level: 'doubt', reason });
const list = (terms) => [...new Set(terms.map((term) => term.word))].join(' ');
const against = (ours, theirs) => [list(ours), list(theirs)].sort().join(' against ');
const inGroup = (terms, group) => terms.filter((term) => term.group === group);
const isNaming = (term) => term.kind !== 'claim' && term.kind !== 'trait';
const isIn = (term, terms) => terms.some((other) => other.word === term.word);

/** Whether a word is written apart, or run together with its neighbour, in the other name. */
function isRespaced(a, at, b) {
  const text = a.spelt[at];
  const whole = [b.brand, ...b.spelt];
  return (
    whole.includes((at > 0 ? a.spelt[at - 1] : a.brand) + text) ||
    whole.includes(text + a.spelt[at + 1]) ||
    whole.some((first, index) => first + whole[index + 1] === text)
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

/** Traits conflict when both listings state them: day and night, oily and dry, jar and refill. */
function compareTraits(a, b) {
  for (const group of ['time', 'skin', 'site', 'intake', 'grind', 'container']) {
    const [ours, theirs] = [inGroup(a.traits, group), inGroup(b.traits, group)];
    if (ours.length === 0 || theirs.length === 0 || ours.some((term) => isIn(term, theirs)))
      continue;
    if (group === 'skin' && ours.concat(theirs).every(({ word }) => word !== 'oily')) continue;
    return (group === 'container' ? doubt : conflict)(`variant: ${against(ours, theirs)}`);
  }
  const isMedicine = a.isMedicine || b.isMedicine;
  const matters = ({ word, group }) =>
    word === 'night' ||
    word === 'crunchy' ||
    (group === 'time' && (isMedicine || !(a.isForSkin || b.isForSkin))) ||
    (isMedicine && word === 'effervescent');
  const alone = [
    ...a.traits.filter((term) => matters(term) && !b.words.includes(term.word)),
    ...b.traits.filter((term) => matters(term) && !a.words.includes(term.word)),
  ];
  return alone.length > 0 ? doubt(`only one says ${list(alone)}`) : null;
}

function compareAudiences(a, b) {
  const [ours, theirs] = [a, b].map(({ name, labels, told }) =>
    inGroup([...name, ...labels, ...told], 'audience'),
  );
  if (ours.length > 0 && theirs.length > 0) {
    const isYoung = ({ word }) => FOR_THE_YOUNG.has(word);
    return ours.some((term) => isIn(term, theirs) || (isYoung(term) && theirs.some(isYoung)))
      ? null
      : conflict(`for ${against(ours, theirs)}`);
  }
  const stated = [...ours, ...theirs];
  if (stated.length === 0 || new Set(stated.map(({ word }) => word)).size > 1) return null;
  const matters =
    FOR_THE_YOUNG.has(stated[0].word) ||
    [...a.words, ...b.words].some((word) => BY_AUDIENCE.has(word));
  return matters ? doubt(`only one is for ${stated[0].word}`) : null;
}

function compareLabels(a, b, shared) {
  const unmatched = (terms, other) => terms.filter((term) => !other.words.includes(term.word));
  const [ours, theirs] = [unmatched(a.labels, b), unmatched(b.labels, a)];
  const isTelling = (term) => isNaming(term) || (a.isForSkin && b.isForSkin);
  const allOurs = [...ours.filter(isTelling), ...unmatched(a.asides, b)];
  const allTheirs = [...theirs.filter(isTelling), ...unmatched(b.asides, a)];
  if (allOurs.length > 0 && allTheirs.length > 0)
    return doubt(`variant: ${against(allOurs, allTheirs)}`);
  // After a name of its own or a herb, a nutrient or a use in brackets only explains that name.
  const isHerb = shared.some(({ group }) => group === 'ayurveda');
  const hasOwnName = isHerb || a.isTradeName || shared.some(({ kind }) => kind === 'coined');
  const explains = ({ kind, group, word }) =>
    DESCRIBING.has(word) ||
    (isHerb && word === 'diabetic') ||
    (hasOwnName && kind === 'ingredient' && !/taste|flavour|skincare/.test(group));
  const alone = [...ours, ...theirs].filter((term) => isNaming(term) && !explains(term));
  return alone.length > 0 ? doubt(`only one says ${list(alone)}`) : null;
}

/** With no name of their own, "… with Neem" and "… with Charcoal" may be two products. */
function compareDescriptions(a, b) {
  const [ours, theirs] = [a, b].map(({ told }) =>
    told.filter((term) => term.kind === 'ingredient'),
  );
  const overlap =
    ours.some((term) => b.words.includes(term.word)) ||
    theirs.some((term) => a.words.includes(term.word));
  const apart = ours.length > 0 && theirs.length > 0 && !overlap;
  return apart ? doubt(`described with ${against(ours, theirs)}`) : null;
}

/** One title may add claims to a name that both share, but two sets of claims are two lines. */
function compareClaims(a, b, missing, shared) {
  const isMedicine = a.isMedicine && b.isMedicine && !shared.some(isStrong);
  const isStrict = isMedicine && !(a.isForSkin && b.isForSkin);
  const [ours, theirs] = missing.map((terms) =>
    terms.filter(({ kind, word }) => kind === 'claim' && (isStrict || !PURPOSES.has(word))),
  );
  if (ours.length > 0 && theirs.length > 0) {
    const isOneRemedy =
      !a.isForSkin && !b.isForSkin && shared.some(({ kind }) => kind === 'coined');
    return isOneRemedy ? null : doubt(`line: ${against(ours, theirs)}`);
  }
  const alone = [...ours, ...theirs];
  const isAnchored = shared.some((term) => term.group !== 'audience');
  return alone.length > 0 && (!isAnchored || isStrict)
    ? doubt(`only one says ${list(alone)}`)
    : null;
}

function compareLines(a, b) {
  const shared = sharedBy(a, b);
  const hasOwnName = shared.some((term) => term.kind === 'coined');
  const isPlain = shared.some(({ word }) => PLAIN.has(word));
  const isNeeded = (term) =>
    isNaming(term) &&
    !(hasOwnName && DESCRIBING.has(term.word)) &&
    !(isPlain && term.word === 'unflavoured');
  const [ours, theirs] = [missingFrom(b, a), missingFrom(a, b)];
  const [needOurs, needTheirs] = [ours.filter(isNeeded), theirs.filter(isNeeded)];
  if (needOurs.length > 0 && needTheirs.length > 0) {
    const isFlavour = [...needOurs, ...needTheirs].every(({ group }) =>
      /flavour|taste/.test(group),
    );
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
    (hasOwnName || shared.some(isStrong) ? null : compareDescriptions(a, b))
  );
}

/** What stands between two names of one brand: a list of `{ level: 'conflict'|'doubt', reason }`. */
export function compareNames(a, b) {
  return [compareLines(a, b), compareTraits(a, b), compareAudiences(a, b)].filter(Boolean);
}
