import { analyse } from './read.js';
import { signsOf } from './signs.js';
import { AYURVEDIC_ENDING, HINTS } from './vocabulary/categories.js';
import { setOf } from './vocabulary/list.js';

const SUPPLEMENTS = ['minerals', 'vitamins', 'protein', 'fitness'];
const BY_INGREDIENT = new Set([...SUPPLEMENTS, 'ayurveda', 'medicines']);
const SWALLOWED = setOf('syrup juice suspension tonic granules expectorant');
const COMPLAINTS = setOf('pain joint ache headache cough acidity piles sprain wound');
const SKINCARE_USES = setOf('cleanser scrub toner serum sunscreen soap body-wash');
const POTENCY = /\b\d{1,4} ?(?:ch|x)\b(?! ?\d)/i;
const MAX_HINT_LENGTH = 200;

const has = (terms, ...words) => terms.some((term) => words.includes(term.word));
const firstOf = (signs, ids) => ids.find((id) => signs.has(id));

/** The category that these ingredients point to. Mostly the first decides. */
function byIngredients(terms) {
  if (has(terms, 'multivitamin')) return 'vitamins';
  if (has(terms, 'gainer')) return 'fitness';
  if (has(terms, 'whey', 'protein', 'plant-protein') && !has(terms, 'collagen')) return 'protein';
  const groups = terms.map(({ group }) => group).filter((group) => BY_INGREDIENT.has(group));
  return groups[0] === 'ayurveda' && groups[1] === 'minerals' ? 'minerals' : groups[0];
}

function exclusionOf(parts, { named, told }) {
  const { dose, uses, textures } = parts.form;
  const ingredient = byIngredients(parts.name);
  const isSkincare = uses.some((use) => SKINCARE_USES.has(use));
  if (told.has('habit')) return 'a habit-forming prescription drug';
  if (named.has('household') && !dose) return 'a household product';
  const isConsumed = dose || isSkincare || textures.length > 0 || SUPPLEMENTS.includes(ingredient);
  if (named.has('device') && !isConsumed) return 'a device or accessory';
  if (named.has('cosmetic') && !dose && !isSkincare && ingredient !== 'medicines') {
    return 'a cosmetic that is not skincare';
  }
  const isHealthProduct =
    (dose && dose !== 'bar') ||
    parts.isForSkin ||
    ingredient ||
    firstOf(named, ['skincare', 'medicines', 'protein']) ||
    parts.traits.some(({ group }) => group === 'site');
  return named.has('sweetener') || (named.has('grocery') && !isHealthProduct) ? 'a grocery' : null;
}

/** Something put on the body is skincare, unless it treats a complaint. */
function appliedCategory(parts, { named, told }, hinted) {
  const { uses, textures } = parts.form;
  const remedy = told.has('ayurveda') ? 'ayurveda' : 'medicines';
  if (uses.some((use) => use !== 'kit' && use !== 'sanitizer' && use !== 'mouthwash'))
    return 'skincare';
  if (named.has('medicines')) return parts.words.includes('pain') ? remedy : 'medicines';
  if (named.has('skincare')) return 'skincare';
  if (parts.words.some((word) => COMPLAINTS.has(word))) return remedy;
  if (hinted === 'skincare' && !textures.includes('balm')) return 'skincare';
  if (!parts.isForSkin) return undefined;
  const isPlainBalm = textures.includes('balm') && !told.has('skincare');
  const isDrugName = parts.isMedicine && parts.name.every(({ kind }) => kind === 'variant');
  return isPlainBalm || hinted === 'medicines' || (isDrugName && parts.name.length > 0)
    ? remedy
    : 'skincare';
}

function takenCategory({ parts, text }, { named, told }, hinted, isSwallowed) {
  const isClassical = parts.spelt.some((word) => word.length > 6 && AYURVEDIC_ENDING.test(word));
  const isHerbPowder = hinted === 'vitamins' && parts.form.textures.includes('powder');
  const isMisshelved = isSwallowed && (hinted === 'skincare' || hinted === 'fitness');
  return [
    byIngredients(parts.name),
    firstOf(named, SUPPLEMENTS),
    (isClassical || named.has('ayurveda')) && 'ayurveda',
    (named.has('medicines') || (parts.isMedicine && POTENCY.test(text))) && 'medicines',
    byIngredients([...parts.labels, ...parts.formula, ...parts.told]),
    firstOf(told, ['ayurveda', ...SUPPLEMENTS, 'medicines']),
    isHerbPowder && 'ayurveda',
    isMisshelved ? 'vitamins' : hinted,
    (isSwallowed || (parts.isMedicine && parts.form.textures.length > 0)) && 'medicines',
    (told.has('skincare') || parts.name.some(({ group }) => group === 'skincare')) && 'skincare',
  ].find(Boolean);
}

function categoryOf(reading, signs, hinted, isDrugShelf) {
  const { parts } = reading;
  const { dose, uses, textures } = parts.form;
  const isCosmetic = parts.isForSkin && signs.named.has('skincare');
  if (signs.told.has('homeopathy') && !isCosmetic) return 'medicines';
  if (parts.name.some(({ group }) => group === 'medicines')) return 'medicines';
  if (isDrugShelf) return firstOf(signs.named, ['vitamins', 'minerals']) ?? 'medicines';
  const isFlavoured = !parts.isForSkin && parts.name.some(({ group }) => group === 'flavour');
  const isSwallowed =
    Boolean(dose) ||
    (isFlavoured && textures.length === 0 && hinted !== 'skincare') ||
    textures.some((word) => SWALLOWED.has(word));
  const mayBeApplied =
    parts.isForSkin ||
    uses.includes('mask') ||
    textures.includes('oil') ||
    signs.named.has('skincare');
  return (
    (!isSwallowed && mayBeApplied && appliedCategory(parts, signs, hinted)) ||
    takenCategory(reading, signs, hinted, isSwallowed)
  );
}

/** `{ categoryId, isMedicine }`, or `{ outOfScope }` with the reason. */
export function classifyListing(listing) {
  const reading = analyse(listing);
  const signs = signsOf(reading);
  const outOfScope = exclusionOf(reading.parts, signs);
  if (outOfScope) return { outOfScope };

  const hint = String(listing.categoryHint ?? '')
    .slice(0, MAX_HINT_LENGTH)
    .toLowerCase();
  const hinted = HINTS.find(([pattern]) => pattern.test(hint))?.[1];
  const prescription = Boolean(listing.prescription);
  const categoryId = categoryOf(reading, signs, hinted, prescription || /^medicines?$/.test(hint));
  if (!categoryId) return { outOfScope: 'not in any of the seven categories' };
  return { categoryId, isMedicine: categoryId === 'medicines' || prescription };
}
