import { against, conflict, doubt, isIn, list } from './findings.js';
import { setOf } from './vocabulary/list.js';

const TRAIT_GROUPS = ['time', 'site', 'intake', 'grind', 'skin', 'container'];
const FOR_THE_YOUNG = setOf('kids junior paediatric baby');
const SOLD_BY_AUDIENCE = setOf('multivitamin protein');
const FAMILY_DRINKS = setOf('nutrition drink');

const inGroup = (terms, group) => terms.filter((term) => term.group === group);
const isYoung = ({ word }) => FOR_THE_YOUNG.has(word);

/** Oily skin has products of its own, while one cream may be sold as for dry or sensitive skin. */
function compareSkinTypes(ours, theirs) {
  const types = [...ours, ...theirs].map(({ word }) => word);
  if (types.includes('oily')) return conflict(`skin: ${against(ours, theirs)}`);
  return types.includes('sensitive') ? null : doubt(`skin: ${against(ours, theirs)}`);
}

function compareGroup(ours, theirs, group) {
  if (ours.length === 0 || theirs.length === 0) return null;
  if (ours.some((term) => isIn(term, theirs))) return null;
  if (group === 'skin') return compareSkinTypes(ours, theirs);
  return (group === 'container' ? doubt : conflict)(`variant: ${against(ours, theirs)}`);
}

/** Traits such as day and night, or jar and refill, mostly count only when both state them. */
export function compareTraits(a, b) {
  if (a.traits.length === 0 && b.traits.length === 0) return null;
  for (const group of TRAIT_GROUPS) {
    const found = compareGroup(inGroup(a.traits, group), inGroup(b.traits, group), group);
    if (found) return found;
  }
  const isMedicine = a.isMedicine || b.isMedicine;
  const isForSkin = a.isForSkin || b.isForSkin;
  const matters = ({ word }) =>
    word === 'night' ||
    word === 'crunchy' ||
    (word === 'day' && (isMedicine || !isForSkin)) ||
    (word === 'effervescent' && isMedicine);
  const alone = [
    ...a.traits.filter((term) => matters(term) && !b.words.includes(term.word)),
    ...b.traits.filter((term) => matters(term) && !a.words.includes(term.word)),
  ];
  return alone.length > 0 ? doubt(`only one says ${list(alone)}`) : null;
}

/** Whom it is for, wherever the title says so. */
export const audiencesOf = ({ name, labels, told }) =>
  inGroup([...name, ...labels, ...told], 'audience');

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
  const matters = isYoung(stated[0])
    ? !says(FAMILY_DRINKS) || Boolean(a.form.dose || b.form.dose)
    : says(SOLD_BY_AUDIENCE);
  return matters ? doubt(`only one is for ${stated[0].word}`) : null;
}
