import { normaliseBarcode } from '../../rules/barcode.js';
import { readAmounts } from './amounts.js';
import { leadingBrand, needsPrefix, readBrandField, startsWithField } from './brand.js';
import { readBundle } from './bundle.js';
import { isForSkin, readCreamAsTaste, readForm } from './form.js';
import { termOf } from './lexicon.js';
import { isActive, isStrong, placeWords } from './name.js';
import { readPack, readPackField } from './pack.js';
import { mayOmitStrength, readFigures } from './strength.js';
import { cleanText, isWord, joinPhrases, split } from './tokens.js';
import { NAMED_BY_PURPOSE, TRADE_NAMES } from './vocabulary/brands.js';
import { MEDICINE_FORMS } from './vocabulary/forms.js';
import { SOURCES } from './vocabulary/ingredients.js';
import { entriesOf, setOf } from './vocabulary/list.js';

const FORMULAS = new Map(entriesOf(TRADE_NAMES).map(([brand, ...formula]) => [brand, formula]));
const RANGES = setOf(NAMED_BY_PURPOSE);
const RICH_IN = new Map(Object.entries(SOURCES).map(([source, list]) => [source, setOf(list)]));
const TRUE_ANYWHERE = setOf('container injector skin grind');
const PACKAGING = setOf('container injector');
const CUT_SHORT = /[^ ]{0,30} ?\.\.\.$/;
const STOCK_CODE = /\b(?:[A-Z]{2}_)?B0[A-Z\d]{8}(?:_[A-Z]{2})?\b/;
const BYLINE = / by ([a-z][a-z' ]{1,30})(?:$|[,|(-])/i;
const NONE = Object.freeze([]);

/** Sorts the words into the name, its labels and traits, and everything that the title says. */
function sortWords(tokens, brand, packTerms, isWhole) {
  const sorted = {
    name: [],
    spelt: [],
    written: [brand.id],
    labels: [],
    asides: [],
    traits: [],
    told: [],
    words: [],
  };
  const formula = FORMULAS.get(brand.id) ?? NONE;
  const implied = RICH_IN.get(
    tokens.find(({ term, place }) => place === 'head' && RICH_IN.has(term.word))?.term.word,
  );
  for (const token of tokens) {
    const { kind, group, word } = token.term;
    if (!isWord(token) || token.text === brand.id) continue;
    if (token.amount && kind !== 'form' && !PACKAGING.has(group)) continue;
    if (token.place === 'head') sorted.written.push(token.text);
    if (kind === 'filler' || kind === 'connector') continue;
    if (!sorted.words.includes(word)) sorted.words.push(word);
    if (kind === 'form') continue;
    const term = implied?.has(word) ? termOf(word, 'claim') : token.term;
    const place = isWhole ? 'head' : formula.includes(word) ? 'tail' : token.place;
    if (place === 'aside' && isStrong(term)) sorted.asides.push(term);
    if (kind === 'trait') {
      const isNamed = place === 'head' || place === 'label';
      if (isNamed || TRUE_ANYWHERE.has(group)) sorted.traits.push(term);
      if (isNamed && group === 'skin') sorted.labels.push(term);
    } else if (place === 'head') {
      sorted.name.push(term);
      sorted.spelt.push(token.text);
    } else if (place === 'label') sorted.labels.push(term);
    else if (kind !== 'claim') sorted.told.push(term);
  }
  for (const term of packTerms) {
    if (term.kind === 'trait') sorted.words.push(term.word);
    if (PACKAGING.has(term.group) && !sorted.traits.some(({ group }) => group === term.group)) {
      sorted.traits.push(term);
    }
  }
  return sorted;
}

/** A trade name in a medicine's form, where any added word or number may be another drug. */
function looksLikeMedicine({ name, traits }, form, brand) {
  if (name.some((term) => term.group === 'medicines')) return true;
  if (brand.isListed || form.uses.length > 0) return false;
  if (name.some(isActive)) return false;
  const count = (kind) => name.filter((term) => term.kind === kind).length;
  if ([form.dose, ...form.textures].some((word) => MEDICINE_FORMS.has(word)))
    return count('coined') <= 1;
  return count('coined') + count('claim') <= 1 && !traits.some((term) => term.group === 'site');
}

/** A sunscreen or a day cream has its SPF whether or not the title gives it. */
const isMadeForSun = (form, { words }) => form.uses.includes('sunscreen') || words.includes('day');

function isNamedBySkinType(tokens) {
  const first = tokens.find(({ term }) => term.group === 'skin' || term.kind === 'form');
  return first?.term.group === 'skin' && first.place === 'head' && first.term.word !== 'normal';
}

function readTitle({ text, words, brand, brandField, packField, isPrefixed }) {
  const tokens = joinPhrases(words, brand.next);
  const amounts = readAmounts(tokens);
  const pack = readPack(amounts, tokens, packField);
  readCreamAsTaste(tokens);
  const forSkin = isForSkin(tokens);
  const isTradeName = FORMULAS.has(brand.id);
  const isCosmetic =
    forSkin && tokens.some(({ term }) => term.group === 'use' || term.group === 'site');
  const isHouse = brand.isListed || tokens.find(isWord)?.term.kind !== 'form';
  placeWords(tokens, {
    isForSkin: forSkin,
    needsName: isCosmetic || (!isTradeName && (isPrefixed || isHouse)),
  });
  const brandWords = words.slice(brand.first, brand.last + 1);
  const bundle = readBundle({ tokens, amounts, brandWords, pack, packField });
  const sorted = sortWords(tokens, brand, packField.terms, bundle || !brand.id);
  const form = readForm(tokens, packField.terms, Boolean(pack.size?.counted));
  const valueOf = (type) => amounts.find((amount) => amount.type === type)?.value ?? 0;
  const isPerMillilitre = ({ type, to }) => type === 'strength' && tokens[to].text === 'ml';
  const spf = amounts.find((amount) => amount.type === 'spf');
  const figures = readFigures(amounts, tokens);
  const parts = {
    brand: brand.id,
    suffixes: brand.suffixes,
    brandWords: brandField.isCompany ? NONE : brandField.words,
    name: sorted.name,
    spelt: sorted.spelt,
    written: sorted.written,
    labels: sorted.labels,
    asides: sorted.asides,
    traits: sorted.traits,
    told: sorted.told,
    words: sorted.words,
    figures,
    per: valueOf('per') || Number(amounts.some(isPerMillilitre)),
    spf: spf?.value ?? 0,
    isSpfNamed: Boolean(spf) && tokens[spf.from].place === 'head' && !isMadeForSun(form, sorted),
    protein: valueOf('protein'),
    age: valueOf('age'),
    form,
    pack,
    bundle,
    isForSkin: forSkin,
    spellsOutVitamin: /vitamin/i.test(text),
    isNamedBySkinType: isNamedBySkinType(tokens),
    isTradeName,
    isRange: (brand.isListed && !isTradeName) || RANGES.has(brand.id),
    isMedicine: looksLikeMedicine(sorted, form, brand),
    mayOmitStrength: !isTradeName && mayOmitStrength(sorted.name, figures),
    barcodes: NONE,
    unprefixed: null,
  };
  const servings = valueOf('servings') || packField.servings || null;
  return { parts, text, tokens, words, brand, brandField, isPrefixed, servings };
}

/** The parts, with the text and tokens that they were read from. */
export function analyse({ title, brand, pack }) {
  const clean = cleanText(title).replace(STOCK_CODE, '');
  const text = clean.endsWith('...') ? clean.replace(CUT_SHORT, '') || clean : clean;
  const packField = readPackField(String(pack ?? ''));
  const words = split(text);
  let own = leadingBrand(words);
  // A title that opens with no brand may name it later: "Face Wash by Cetaphil".
  const brandField = readBrandField(String(brand || (!own.id && BYLINE.exec(text)?.[1]) || ''));
  if (!own.id && startsWithField(brandField, words, own.first)) {
    own = leadingBrand(words, { isNamed: true });
  }
  const asWritten = { text, words, brand: own, brandField, packField, isPrefixed: false };
  if (!needsPrefix(brandField, own, words, packField.isFramed)) return readTitle(asWritten);

  const prefixed = `${brandField.name} ${text}`;
  const longer = split(prefixed);
  const reading = readTitle({
    ...asWritten,
    text: prefixed,
    words: longer,
    brand: leadingBrand(longer, { isNamed: true }),
    isPrefixed: true,
  });
  // The field may have named the maker after all, so the title's own brand is kept as well.
  if (own.isListed || (own.id && words[own.first].term.kind !== 'claim')) {
    reading.parts.unprefixed = readTitle(asWritten).parts;
  }
  return reading;
}

/** Reads a listing, or a product's own name, brand and pack, into the parts that are compared. */
export function readListing(listing) {
  const { parts } = analyse(listing);
  if (listing.barcodes?.length > 0) {
    parts.barcodes = listing.barcodes.map(normaliseBarcode).filter(Boolean);
  }
  return parts;
}
