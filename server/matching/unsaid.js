/* Words that one title may have and another lack, though both mean one product. */
import { drugOf } from './name.js';
import { isActive, isNaming, isNutrient, isOwnName, isStrong, isTaste } from './terms.js';
import { missingFrom } from './nameWords.js';
import { shareStrength } from './strength.js';
import { BRANDS_FOR_MEN } from './vocabulary/brands.js';
import * as ingredients from './vocabulary/ingredients.js';
import { FOR_DIABETES, GRADES } from './vocabulary/variants.js';

const isPill = ({ form }) => form.dose === 'tablet' || form.dose === 'capsule';
const saysAny = ({ words }, known) => words.some((word) => known.has(word));

/** A baby's oil is for its body unless it says otherwise. */
const isHairForm = ({ form, traits, words }) =>
  ((form.textures.includes('oil') && !words.includes('baby')) || form.uses.includes('shampoo')) &&
  !traits.some(({ group }) => group === 'site');

const mayNameFlavour = ({ name, labels, asides, words }) =>
  !words.includes('unflavoured') &&
  (name.some(isTaste) ||
    [...labels, ...asides].some((term) => isTaste(term) || term.kind === 'coined'));

/**
 * Whether a word of `a` adds nothing to a strength that both state: "Triple Strength", the fish oil
 * of an omega-3, or the one drug of "Okacet Cetirizine 10 mg".
 */
export function followsFromStrength(term, a, b) {
  if (!shareStrength(a, b)) return false;
  if (term.word === 'fish-oil') return a.words.includes('omega3') && b.words.includes('omega3');
  return GRADES.has(term.word) || (term === drugOf(a) && !b.name.some(isStrong));
}

/**
 * Whether the nutrients that `a` adds to a line's own name are its formula, as in "Charge Vitamin C
 * & Zinc". One nutrient alone may name another line, unless both state one strength.
 */
export function spellsOutFormula(added, a, b, shared) {
  return (
    added.filter((term) => isNutrient(term) && !ingredients.DESCRIPTORS.has(term.word)).length >=
      (shareStrength(a, b) ? 1 : 2) &&
    a.isRange &&
    shared.some(({ kind }) => kind === 'coined') &&
    !b.name.some(isActive) &&
    missingFrom(a, b).length === 0
  );
}

/** A liquid medicine of one strength is for children whether or not the title says so. */
export const areOneLiquid = (a, b) =>
  shareStrength(a, b) &&
  [a, b].every(({ form }) => form.textures.some((word) => /^(drops|syrup|suspension)$/.test(word)));

/** For each word, when a shopper assumes it of a product with the `shared` name. */
const ASSUMED = new Map(
  Object.entries({
    women: (a, b, shared) => a.isForSkin && b.isForSkin && shared.some(isStrong),
    hair: (a, b, shared) =>
      isHairForm(a) &&
      isHairForm(b) &&
      (hasOwnName(a, shared) || shared.some(({ word }) => ingredients.HAIR_HERBS.has(word))),
    unflavoured: (a, b, shared) =>
      (isPill(a) ||
        isPill(b) ||
        shared.some(({ word }) => ingredients.PLAIN_BY_DEFAULT.has(word))) &&
      ![a, b].some(mayNameFlavour),
    'sugar-free': (a, b) => [a, b].every((parts) => saysAny(parts, ingredients.NEVER_SUGARED)),
    diabetic: (a, b, shared) => shared.some(({ word }) => FOR_DIABETES.has(word)),
    whey: (a, b, shared) =>
      shared.some(({ word }) => word === 'isolate') &&
      ![a, b].some((parts) => saysAny(parts, ingredients.PLANT_PROTEINS)),
    men: (a) => BRANDS_FOR_MEN.has(a.brand),
    'fragrance-free': (a, b) => [a, b].every(({ form }) => form.uses.includes('serum')),
    lubricant: (a, b, shared) => shared.some(({ word }) => word === 'eye'),
    tea: (a, b) => [a, b].some(({ form }) => form.portion === 'tea-bag'),
    paediatric: areOneLiquid,
    organic: (a) => a.brand.includes('organic'),
    spf: (a, b) => Boolean(a.spf || b.spf),
  }),
);

const hasOwnName = ({ isTradeName }, shared) => isTradeName || shared.some(isOwnName);

/** Whether a word is what a shopper assumes of a product with the `shared` name. */
export const goesWithoutSaying = ({ word }, a, b, shared) =>
  Boolean(ASSUMED.get(word)?.(a, b, shared));

/** A title that gives no name beside its brand shows the brand to be one product's name. */
const isNamedByBrand = ({ isRange, name }) => !isRange && name.every(isTaste);

/** Whether the words that `a` adds only say what kind of thing `b` is: "Zorvex Probiotic". */
export const addsOnlyItsKind = (added, b) =>
  isNamedByBrand(b) &&
  added.filter(isNaming).length === 1 &&
  added.some(({ word }) => ingredients.KINDS_OF_TRADE_NAMES.has(word));

/** Whether a word only says what kind of thing a product with a name of its own is. */
export const namesItsKind = ({ word }, a, shared) =>
  hasOwnName(a, shared) && ingredients.DESCRIPTORS.has(word);
