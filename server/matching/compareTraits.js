import { against, conflict, doubt, isIn, list } from './findings.js';
import { isStrong } from './terms.js';
import { areOneLiquid } from './unsaid.js';
import { BRANDS_FOR_MEN } from './vocabulary/brands.js';
import { setOf } from './vocabulary/list.js';

const TRAIT_GROUPS = ['time', 'site', 'intake', 'grind', 'injector', 'skin', 'container'];
const FOR_THE_YOUNG = setOf('kids junior paediatric baby');
const SOLD_BY_AUDIENCE = setOf('multivitamin protein');
const FAMILY_DRINKS = setOf('nutrition drink');

const inGroup = (terms, group) => terms.filter((term) => term.group === group);
const isYoung = ({ word }) => FOR_THE_YOUNG.has(word);

/** Oily skin has products of its own, while one cream may be sold as for dry or sensitive skin. */
function compareSkinTypes(ours, theirs) {
  const isFor = (terms, type, not) => isIn({ word: type }, terms) && !isIn({ word: not }, terms);
  const areOpposite = (one, other) => isFor(one, 'oily', 'dry') && isFor(other, 'dry', 'oily');
  const overlap = ours.some((term) => isIn(term, theirs));
  if (overlap && !areOpposite(ours, theirs) && !areOpposite(theirs, ours)) return null;
  const types = [...ours, ...theirs].map(({ word }) => word);
  if (types.includes('oily')) return conflict(`skin: ${against(ours, theirs)}`);
  return types.includes('sensitive') ? null : doubt(`skin: ${against(ours, theirs)}`);
}

function compareGroup(ours, theirs, group) {
  if (ours.length === 0 || theirs.length === 0) return null;
  if (group === 'skin') return compareSkinTypes(ours, theirs);
  if (ours.some((term) => isIn(term, theirs))) return null;
  return (group === 'container' ? doubt : conflict)(`variant: ${against(ours, theirs)}`);
}

/** "Oily Skin Cleanser" is named by its skin type, so the other listing must state one. */
const isSkinTypeUnmet = (a, b) => a.isNamedBySkinType && inGroup(b.traits, 'skin').length === 0;

/** Traits such as day and night, or jar and refill, mostly count only when both state them. */
export function compareTraits(a, b) {
  if (a.traits.length === 0 && b.traits.length === 0) return null;
  for (const group of TRAIT_GROUPS) {
    const found = compareGroup(inGroup(a.traits, group), inGroup(b.traits, group), group);
    if (found) return found;
  }
  const isMedicine = a.isMedicine || b.isMedicine;
  const isForSkin = a.isForSkin || b.isForSkin;
  // A pen with a name of its own, such as FlexPen, need not be called a pen.
  const hasOwnName = [a, b].every(({ name }) => name.some(({ kind }) => kind === 'coined'));
  const matters = ({ word, group }) =>
    (group === 'injector' && word !== 'vial' && !hasOwnName) ||
    word === 'night' ||
    word === 'crunchy' ||
    (word === 'day' && (isMedicine || !isForSkin)) ||
    (word === 'effervescent' && isMedicine);
  const alone = [
    ...a.traits.filter((term) => matters(term) && !b.words.includes(term.word)),
    ...b.traits.filter((term) => matters(term) && !a.words.includes(term.word)),
    ...(isSkinTypeUnmet(a, b) ? inGroup(a.traits, 'skin') : []),
    ...(isSkinTypeUnmet(b, a) ? inGroup(b.traits, 'skin') : []),
  ];
  return alone.length > 0 ? doubt(`only one says ${list(alone)}`) : null;
}

/** Whom it is for, wherever the title says so. */
export const audiencesOf = ({ name, labels, told }) =>
  inGroup([...name, ...labels, ...told], 'audience');

/** A cream with no name of its own may come in a second line for men, unless its brand is for men. */
const isPlainCosmetic = ({ isForSkin, name, brand }) =>
  isForSkin &&
  !name.some((term) => isStrong(term) || term.word === 'beard') &&
  !BRANDS_FOR_MEN.has(brand);

export function compareAudiences(a, b) {
  const [ours, theirs] = [audiencesOf(a), audiencesOf(b)];
  if (ours.length > 0 && theirs.length > 0) {
    const agree = ours.some(
      (term) => isIn(term, theirs) || (isYoung(term) && theirs.some(isYoung)),
    );
    return agree ? null : conflict(`for ${against(ours, theirs)}`);
  }
  const stated = [...ours, ...theirs];
  if (new Set(stated.map(({ word }) => word)).size !== 1) return null;
  const says = (kinds) => [...a.words, ...b.words].some((word) => kinds.has(word));
  if (isYoung(stated[0]) && (areOneLiquid(a, b) || (a.age && a.age === b.age))) return null;
  const matters = isYoung(stated[0])
    ? !says(FAMILY_DRINKS) || Boolean(a.form.dose || b.form.dose)
    : says(SOLD_BY_AUDIENCE) ||
      (stated[0].word === 'men' && isPlainCosmetic(a) && isPlainCosmetic(b));
  return matters ? doubt(`only one is for ${stated[0].word}`) : null;
}
