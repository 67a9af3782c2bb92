/* What a word can tell about a product. */
const NUTRIENT_GROUPS = new Set(['vitamins', 'minerals', 'fitness', 'protein']);

export const isStrong = ({ kind }) => kind === 'coined' || kind === 'ingredient';
export const isNaming = ({ kind }) => kind !== 'claim' && kind !== 'trait';
export const isOwnName = ({ kind, word }) =>
  kind === 'coined' || (kind === 'variant' && word.length === 2);
export const isTaste = ({ group }) => group === 'flavour' || group === 'taste';
export const isActive = (term) => term.kind === 'ingredient' && !isTaste(term);
export const isNutrient = ({ group }) => NUTRIENT_GROUPS.has(group);
