import { normaliseBarcode } from '../../rules/barcode.js';
import { placeAddition } from './additions.js';
import { readAmounts } from './amounts.js';
import {
  FORMULAS,
  leadingBrand,
  needsPrefix,
  readBrandField,
  startsWithField,
  withBrandFirst,
} from './brand.js';
import { readBundle } from './bundle.js';
import { wordingOf } from './compareWording.js';
import { isForSkin, readCreamAsTaste, readForm } from './form.js';
import { placeWords } from './name.js';
import { isActive } from './terms.js';
import { readPack, readPackField } from './pack.js';
import { sortWords } from './sortWords.js';
import { mayOmitStrength, readFigures } from './strength.js';
import { cleanTitle } from './title.js';
import { isWord, joinPhrases, split } from './tokens.js';
import { NAMED_BY_PURPOSE } from './vocabulary/brands.js';
import { INDICATIONS, PARTS_OF_INDICATIONS } from './vocabulary/claims.js';
import { MEDICINE_FORMS } from './vocabulary/forms.js';
import { setOf } from './vocabulary/list.js';

const RANGES = setOf(NAMED_BY_PURPOSE);
const BYLINE = / by ([a-z][a-z' ]{1,30})(?:$|[,|(-])/i;
const NONE = Object.freeze([]);

const isMeant = (token) => isWord(token) && token.term.kind !== 'filler';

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

/** "Oily Skin Cleanser", but not "Cleanser for Oily Skin". */
function isNamedBySkinType(tokens) {
  const first = tokens.find(({ term }) => term.group === 'skin' || term.kind === 'form');
  return first?.term.group === 'skin' && first.place === 'head' && first.term.word !== 'normal';
}

function readTitle({ text, words, brand, brandField, packField, isPrefixed, hidesPack }) {
  const tokens = joinPhrases(words, brand.next);
  const amounts = readAmounts(tokens);
  const pack = readPack(amounts, tokens, packField);
  if (hidesPack && pack.times === 1) pack.size = null;
  readCreamAsTaste(tokens);
  const forSkin = isForSkin(tokens);
  const isTradeName = FORMULAS.has(brand.id);
  const isCosmetic =
    forSkin && tokens.some(({ term }) => term.group === 'use' || term.group === 'site');
  const isHouse = brand.isListed || tokens.find(isMeant)?.term.kind !== 'form';
  placeWords(tokens, {
    isForSkin: forSkin,
    needsName: isCosmetic || (!isTradeName && (isPrefixed || isHouse)),
  });
  placeAddition(tokens, forSkin);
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
    formula: sorted.formula,
    words: sorted.words,
    wording: wordingOf(tokens, brand),
    figures,
    per: valueOf('per') || Number(amounts.some(isPerMillilitre)),
    spf: spf?.value ?? 0,
    isSpfNamed: Boolean(spf) && tokens[spf.from].place === 'head' && !isMadeForSun(form, sorted),
    protein: valueOf('protein'),
    age: valueOf('age'),
    servings: valueOf('servings') || packField.servings || null,
    form,
    pack,
    bundle,
    isForSkin: forSkin,
    spellsOutVitamin: /vitamin/i.test(text),
    isNamedBySkinType: sorted.traits.length > 0 && isNamedBySkinType(tokens),
    isTradeName,
    // A brand of many products, which its name alone does not identify.
    isRange: (brand.isListed && !isTradeName) || RANGES.has(brand.id),
    isMedicine: looksLikeMedicine(sorted, form, brand),
    mayOmitStrength: !isTradeName && mayOmitStrength(sorted.name, figures, pack),
    barcodes: NONE,
    unprefixed: null,
  };
  return { parts, text, tokens, words, brand, brandField, isPrefixed };
}

/** Whether a title may open with a brand. Beside a maker's name, even "Fair Eye Cream" may. */
function mayOpenWithBrand(own, words, { isCompany }) {
  const term = words[own.first]?.term;
  if (own.isListed || (own.id && term.kind !== 'claim')) return true;
  if (!isCompany || !/claim|variant/.test(term?.kind)) return false;
  return !INDICATIONS.has(term.word) && !PARTS_OF_INDICATIONS.has(term.word);
}

/** The parts, with the text and tokens that they were read from. */
export function analyse({ title, brand, pack }) {
  const { text: cleaned, hidesPack } = cleanTitle(title);
  const { text, words } = withBrandFirst(cleaned);
  const packField = readPackField(String(pack ?? ''));
  let own = leadingBrand(words);
  // A title that opens with no brand may name it later: "Face Wash by Cetaphil".
  const brandField = readBrandField(String(brand || (!own.id && BYLINE.exec(text)?.[1]) || ''));
  if (!own.id && startsWithField(brandField, words, own.first)) {
    own = leadingBrand(words, { isNamed: true });
  }
  // "Lotus Safe Sun" with "Lotus Herbals" in its field.
  if (brandField.isListed && !own.isListed && own.id === brandField.words[0]) {
    own = { ...own, id: brandField.id, isListed: true };
  }
  const asWritten = {
    text,
    words,
    brand: own,
    brandField,
    packField,
    hidesPack,
    isPrefixed: false,
  };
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
  if (mayOpenWithBrand(own, words, brandField)) {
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
