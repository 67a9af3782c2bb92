import { analyse } from './read.js';
import { split, isBreak } from './tokens.js';
import { AYURVEDIC_ENDING, CATEGORY_WORDS, HINTS, HOMEOPATHY } from './vocabulary/categories.js';
import { INGREDIENTS } from './vocabulary/ingredients.js';
import { entriesOf } from './vocabulary/list.js';
import * as scope from './vocabulary/scope.js';

const SIGNS = {
  ...CATEGORY_WORDS,
  homeopathy: HOMEOPATHY,
  habit: scope.HABIT_FORMING,
  device: scope.DEVICES,
  cosmetic: scope.COSMETICS,
  household: scope.HOUSEHOLD,
  grocery: scope.GROCERIES,
};

/** First word -> `[{ sign, rest }]`, `rest` being the further words of a phrase. */
const PHRASES = new Map();
for (const [sign, list] of Object.entries(SIGNS)) {
  for (const phrase of entriesOf(list).flat()) {
    const [first, ...rest] = phrase.split('-');
    PHRASES.set(first, [...(PHRASES.get(first) ?? []), { sign, rest }]);
  }
}

const SUPPLEMENTS = ['protein', 'fitness', 'minerals', 'vitamins', 'ayurveda'];
const POTENCY = /\b\d{1,4} ?(?:ch|x|c)\b(?! ?\d)|\b(?:1|10|50)m\b| q\b/i;

/** The signs in the name, and those anywhere in the listing. */
function signsOf({ text, tokens, brandField }) {
  const nameEnd =
    tokens.find(
      (token) =>
        token.place !== 'head' &&
        token.term.kind !== 'sign' &&
        token.start > (tokens.find((t) => t.place === 'head')?.start ?? 0),
    )?.start ?? text.length;
  const words = split(text).filter((token) => !isBreak(token));
  const signs = { named: new Set(), told: new Set() };
  words.forEach((word, at) => {
    const phrases = PHRASES.get(word.text) ?? PHRASES.get(word.text.replace(/s$/, '')) ?? [];
    for (const { sign, rest } of phrases) {
      if (!rest.every((part, step) => [part, `${part}s`].includes(words[at + 1 + step]?.text)))
        continue;
      signs.told.add(sign);
      if (word.start < nameEnd) signs.named.add(sign);
    }
  });
  for (const word of brandField.words) {
    for (const { sign, rest } of PHRASES.get(word) ?? []) {
      if (rest.length === 0 && (sign === 'homeopathy' || sign === 'ayurveda')) signs.told.add(sign);
    }
  }
  return signs;
}

const groupsOf = (terms) =>
  terms.filter((term) => term.group in INGREDIENTS).map((term) => term.group);

/** The category of a supplement with these ingredients, of which the first counts for most. */
function byIngredients(terms) {
  const groups = groupsOf(terms).filter((group) => group !== 'skincare');
  if (terms.some((term) => term.word === 'multivitamin')) return 'vitamins';
  if (terms.some((term) => term.word === 'whey' || term.word === 'gainer')) return 'protein';
  return groups[0];
}

function outOfScope(parts, { named, told }) {
  if (told.has('habit')) return 'a habit-forming prescription drug';
  const { dose, uses, textures } = parts.form;
  const hasForm =
    dose ||
    uses.some((use) => !/kit|mask|shampoo|conditioner|toothpaste|mist/.test(use)) ||
    textures.length > 0;
  if (named.has('household')) return 'a household product';
  if (
    named.has('device') &&
    !hasForm &&
    !groupsOf(parts.name).some((group) => /protein|fitness/.test(group))
  ) {
    return 'a device or accessory';
  }
  if (named.has('cosmetic') && !dose && !told.has('medicines'))
    return 'a cosmetic that is not skincare';
  const isRedeemed =
    (dose && dose !== 'bar') ||
    parts.isForSkin ||
    named.has('skincare') ||
    SUPPLEMENTS.some(
      (id) => groupsOf(parts.name).includes(id) || (id !== 'ayurveda' && named.has(id)),
    ) ||
    named.has('medicines');
  return named.has('grocery') && !isRedeemed ? 'a grocery' : null;
}

function categoryOf({ parts, text }, { named, told }, hinted, isDrugShelf) {
  const { form, name, labels } = parts;
  const signed = (signs, ids) => ids.find((id) => signs.has(id));
  const isSwallowed =
    form.dose || form.textures.some((word) => /syrup|juice|suspension|tonic|granules/.test(word));
  if (told.has('homeopathy') && !(parts.isForSkin && named.has('skincare'))) return 'medicines';
  if (groupsOf(name).includes('medicines')) return 'medicines';
  if (isDrugShelf) return signed(named, ['vitamins', 'minerals']) ?? 'medicines';
  const isApplied =
    !isSwallowed && (parts.isForSkin || form.textures.includes('oil') || named.has('skincare'));
  if (isApplied) {
    const isRemedy = parts.words.some((word) => /^(pain|joint|ache|cough|acidity)$/.test(word));
    const isCosmetic = named.has('skincare') || form.uses.length > 0;
    if (isRemedy && !isCosmetic) return told.has('ayurveda') ? 'ayurveda' : 'medicines';
    if (named.has('medicines') && !isCosmetic) return 'medicines';
    if (isCosmetic || (parts.isForSkin && hinted !== 'medicines') || hinted === 'skincare')
      return 'skincare';
  }
  const isClassical = parts.spelt.some((word) => word.length > 6 && AYURVEDIC_ENDING.test(word));
  return (
    byIngredients(name) ??
    signed(named, ['minerals', 'vitamins', 'protein', 'fitness']) ??
    (isClassical || named.has('ayurveda') ? 'ayurveda' : undefined) ??
    (named.has('medicines') || (POTENCY.test(text) && parts.isMedicine)
      ? 'medicines'
      : undefined) ??
    byIngredients([...labels, ...parts.told]) ??
    signed(told, ['ayurveda', 'protein', 'fitness', 'vitamins', 'minerals', 'medicines']) ??
    (hinted === 'skincare' && isSwallowed ? 'vitamins' : undefined) ??
    (hinted === 'fitness' && isSwallowed ? 'vitamins' : hinted) ??
    (isSwallowed || (parts.isMedicine && form.textures.length > 0) ? 'medicines' : undefined) ??
    (told.has('skincare') || groupsOf(name).includes('skincare') ? 'skincare' : undefined)
  );
}

/** `{ categoryId, isMedicine }`, or `{ outOfScope }` with the reason. */
export function classifyListing(listing) {
  const reading = analyse(listing);
  const signs = signsOf(reading);
  const excluded = outOfScope(reading.parts, signs);
  if (excluded) return { outOfScope: excluded };

  const hint = String(listing.categoryHint ?? '')
    .slice(0, 200)
    .toLowerCase();
  const hinted = HINTS.find(([pattern]) => pattern.test(hint))?.[1];
  const prescription = Boolean(listing.prescription);
  const isDrugShelf = prescription || /^medicines?$/.test(hint);
  const categoryId = categoryOf(reading, signs, hinted, isDrugShelf);
  if (!categoryId) return { outOfScope: 'not in any of the seven categories' };
  return { categoryId, isMedicine: categoryId === 'medicines' || prescription };
}
