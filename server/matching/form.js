import { termOf } from './lexicon.js';
import { isTaste } from './terms.js';
import { comparePacks } from './pack.js';
import { shareStrength } from './strength.js';
import {
  ALSO_CALLED,
  FILLINGS,
  IMPLIED_FORMS,
  INSULIN_PENS,
  LOOSE_TEXTURES,
  ORAL_USES,
  SKIN_TEXTURES,
  SWALLOWED,
} from './vocabulary/forms.js';

const isForm = (term) => term.kind === 'form';

const CREAMY_TASTE = termOf('creme', 'ingredient', 'taste');
const isFood = ({ term, amount }) =>
  term.group === 'protein' ||
  term.word === 'gainer' ||
  term.word === 'powder' ||
  amount?.type === 'servings';
const isCosmetic = ({ term }) => term.group === 'use' || /^(face|body)$/.test(term.word);

/** The cream of "Banana Cream" is no form where the listing is of a food. */
export function readCreamAsTaste(tokens) {
  const cream = tokens.find(
    ({ term }, at) => term.word === 'cream' && at > 0 && isTaste(tokens[at - 1].term),
  );
  if (cream && tokens.some(isFood) && !tokens.some(isCosmetic)) cream.term = CREAMY_TASTE;
}

/** Whether the listing is of something put on the skin, where "orange" is no flavour. */
export function isForSkin(tokens) {
  let found = false;
  for (const { term } of tokens) {
    if (term.group === 'dose' || term.group === 'protein' || SWALLOWED.has(term.word)) return false;
    found ||= (term.group === 'use' && !ORAL_USES.has(term.word)) || SKIN_TEXTURES.has(term.word);
  }
  return found;
}

function wordsIn(terms, group) {
  const words = [];
  terms.forEach((term, at) => {
    // An oil before another form is an ingredient: "Argan Oil Body Lotion".
    const isIngredient =
      term.word === 'oil' &&
      terms.slice(at + 1).some((t) => t.word !== 'oil' && t.word !== 'liquid');
    if (term.group === group && !isIngredient && !words.includes(term.word)) words.push(term.word);
  });
  return words;
}

/** `{ dose, uses, textures }`. The name's forms come first, then the pack field's, then the tail's. */
export function readForm(tokens, packTerms, isCounted) {
  // Past the name or its form, the oil of "with Jojoba Oil" is an ingredient.
  const first = tokens.findIndex(({ term }) => isForm(term));
  const isAddedOil = ({ term, place }, at) =>
    term.word === 'oil' &&
    (place !== 'head' || at > first) &&
    /ingredient|coined/.test(tokens[at - 1]?.term.kind);
  const forms = tokens.filter((token, at) => isForm(token.term) && !isAddedOil(token, at));
  const named = forms.filter((token) => token.place === 'head').map((token) => token.term);
  const packed = packTerms.filter(isForm);
  const counted = forms.filter((token) => token.amount).map((token) => token.term);
  const told = forms.filter((token) => token.place !== 'head').map((token) => token.term);
  const dose = [
    ...named,
    ...counted,
    ...packed,
    ...(named.length > 0 && !isCounted ? [] : told),
  ].find((term) => term.group === 'dose');
  if (dose) return { dose: dose.word, isNamed: true, portion: '', uses: [], textures: [] };
  // The description's first form may be of two words: "Liquid Wash".
  const next =
    tokens[tokens.findIndex(({ term, place }) => term === told[0] && place !== 'head') + 1];
  const source = [named, packed, told.slice(0, next?.term === told[1] ? 2 : 1)].find((terms) =>
    terms.some((term) => term.group !== 'portion'),
  );
  const textures = wordsIn(source ?? [], 'texture');
  return {
    dose: '',
    isNamed: source === named,
    portion: [...named, ...told, ...packed].find((term) => term.group === 'portion')?.word ?? '',
    uses: wordsIn(source ?? [], 'use'),
    textures: isCounted && source !== named ? [] : textures,
  };
}

const isLooseFor = (a, b) => LOOSE_TEXTURES[a]?.has(b) || LOOSE_TEXTURES[b]?.has(a);
const formsOf = ({ form }) => (form.dose ? [form.dose] : [...form.uses, ...form.textures]);
const says = (parts, word) =>
  [word, ALSO_CALLED.get(word)].some(
    (said) => parts.words.includes(said) || formsOf(parts).includes(said),
  );
const lacking = (words, other) => words.filter((word) => !says(other, word));

function compareMissing(stated, silent) {
  const forms = formsOf(stated);
  const isInjected =
    silent.traits.some(({ word }) => word === 'pen' || word === 'cartridge') ||
    silent.spelt.some((word) => INSULIN_PENS.has(word));
  if (stated.form.dose === 'injection' && isInjected) return 'agree';
  if (stated.form.dose && silent.form.portion) return 'conflict';
  if (stated.form.dose && silent.pack.size && !silent.pack.size.counted && silent.pack.size.unit) {
    return stated.pack.size?.counted ? 'conflict' : 'doubt';
  }
  // "10% Niacinamide" is a serum unless it says otherwise.
  if (forms.join() === 'serum' && shareStrength(stated, silent)) return 'agree';
  // What a skincare product does is its name as much as anything: a scrub is not a moisturiser.
  if (stated.form.isNamed && stated.form.uses.some((word) => word !== 'sunscreen')) {
    return silent.words.includes('moisturising') && !stated.words.includes('moisturising')
      ? 'conflict'
      : 'doubt';
  }
  if (stated.form.uses.includes('sunscreen') && !silent.spf && !says(silent, 'sun')) return 'doubt';
  const hasName = silent.name.some((term) => term.kind === 'coined' || term.kind === 'claim');
  return forms.every((word) => IMPLIED_FORMS.has(word)) ||
    (hasName && !silent.isTradeName && !stated.form.dose)
    ? 'agree'
    : 'doubt';
}

function compareTextures(a, b) {
  const [ours, theirs] = [a.form.textures, b.form.textures];
  if (ours.length === 0 || theirs.length === 0) return 'agree';
  if (ours.some((word) => theirs.includes(word))) {
    const extra = [...lacking(ours, b), ...lacking(theirs, a)];
    return extra.every((word) => IMPLIED_FORMS.has(word)) ? 'agree' : 'doubt';
  }
  const pair = [...ours, ...theirs];
  if (ours.some((word) => theirs.some((other) => isLooseFor(word, other)))) {
    // A small bottle of drops is no pack of the brand's big bottle of liquid.
    return pair.includes('drops') && comparePacks(a.pack, b.pack) === 'other' ? 'doubt' : 'agree';
  }
  if (!pair.includes('syrup') || !pair.includes('suspension')) return 'conflict';
  // Stores call one bottle a syrup or a suspension, but some brands make both, in two strengths.
  return shareStrength(a, b) ? 'agree' : 'doubt';
}

/** 'agree', 'doubt' or 'conflict'. */
export function compareForms(a, b) {
  const [ours, theirs] = [formsOf(a), formsOf(b)];
  if (ours.length === 0 && theirs.length === 0) return 'agree';
  if (ours.length === 0) return compareMissing(b, a);
  if (theirs.length === 0) return compareMissing(a, b);
  if (a.form.dose || b.form.dose) {
    const other = a.form.dose ? b : a;
    const isFilling =
      other.pack.size?.counted && !other.form.portion && FILLINGS.has(other.form.textures[0]);
    const isSoap = [a.form.dose, b.form.dose].includes('bar') && other.form.uses.includes('soap');
    return a.form.dose === b.form.dose || isFilling || isSoap ? 'agree' : 'conflict';
  }
  const [onlyOurs, onlyTheirs] = [lacking(a.form.uses, b), lacking(b.form.uses, a)];
  const bothUsed = a.form.uses.length > 0 && b.form.uses.length > 0;
  if (bothUsed && !a.form.uses.some((word) => b.form.uses.includes(word))) return 'conflict';
  const textures = compareTextures(a, b);
  if (textures === 'conflict') return textures;
  const extra = [...onlyOurs, ...onlyTheirs].filter(
    (word) => word !== 'sunscreen' || !a.spf || !b.spf,
  );
  if (extra.length === 0) return bothUsed || sharesTexture(a, b) ? textures : 'doubt';
  return bothUsed || sharesTexture(a, b) ? 'doubt' : 'conflict';
}

const sharesTexture = (a, b) => a.form.textures.length > 0 && b.form.textures.length > 0;

export const describeForm = (parts) => formsOf(parts).join(' ') || parts.form.portion || 'none';
