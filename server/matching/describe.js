import { compareListings } from './compare.js';
import { isPackAmount } from './name.js';
import { isStrong } from './terms.js';
import { describePack, quantityOf } from './packSize.js';
import { analyse, readListing } from './read.js';
import { isBreak, isWord } from './tokens.js';
import { setOf } from './vocabulary/list.js';
import { ACRONYMS } from './vocabulary/spellings.js';
import { CONTAINERS } from './vocabulary/units.js';

const CAPITALS = setOf(ACRONYMS);
const SMALL_WORDS = setOf('and to n of for with in');
const UNITS = setOf('mg mcg ml gm');
const LONGEST_QUERY = 8;

/** Words in capitals or in lower case get a capital; "MuscleBlaze", "SR" and "BCAA" stay. */
function tidyCase(text) {
  const isMixed = /[a-z]/.test(text);
  return text.replace(/(?<![\p{L}\d'])\p{L}[\p{L}']*/gu, (word, at) => {
    const lower = word.toLowerCase();
    const isCapitals = word === word.toUpperCase();
    if (CAPITALS.has(lower)) return word.toUpperCase();
    if (
      at > 0 &&
      (UNITS.has(lower) || (SMALL_WORDS.has(lower) && !(isMixed && isCapitals && word.length < 3)))
    )
      return lower;
    const isShouted = isCapitals && word.length > 3 && /[aeiouy]/.test(lower);
    const body = isShouted ? lower : word.replace(/'S$/, "'s");
    return body[0].toUpperCase() + body.slice(1);
  });
}

/** The title's text for the tokens kept: as written between neighbours, else with `gap` between. */
function spell({ text, tokens, words, brand }, isKept, gap) {
  const first = words[brand.first];
  let end = tokens[0]?.start ?? text.length;
  let spelt = first ? text.slice(first.start, end) : '';
  let skipped = false;
  for (const token of tokens) {
    if (isBreak(token) || !isKept(token)) {
      skipped = true;
      continue;
    }
    spelt += skipped ? gap : text.slice(end, token.start);
    spelt += text.slice(token.start, token.end);
    [end, skipped] = [token.end, false];
  }
  return spelt
    .replace(/ +/g, ' ')
    .replace(/ ,/g, ',')
    .replace(/(?: (?:and|of|with|for|in|&)|[ ,/*-]| \+){1,4}$/i, '');
}

const isPackWord = (token) => isPackAmount(token) && token.term.group !== 'dose';

/** The tokens of a tidy name: its words, its form once, and the signs and links between them. */
function tidyTokens({ tokens, parts }) {
  const { form, isForSkin } = parts;
  const forms = new Set([form.dose, ...form.uses, ...form.textures]);
  const kept = new Set();
  for (const token of tokens) {
    const isPackaging = CONTAINERS.has(token.text) && token.term.kind === 'filler';
    if ((token.place === 'head' || token.place === 'label') && !isPackaging) {
      kept.add(token);
      forms.delete(token.term.word);
    }
  }
  tokens.forEach((token, at) => {
    const { kind, group, word } = token.term;
    const isTelling = group === 'grind' || (group === 'audience' && !isForSkin);
    if ((kind === 'form' && forms.delete(word)) || token.amount?.type === 'spf' || isTelling) {
      kept.add(token);
    } else if ((kind === 'sign' || kind === 'connector') && !isPackAmount(token)) {
      const follows = at === 0 || kept.has(tokens[at - 1]);
      const isTrailing = token.text === '%' || (token.text === '+' && token.glued);
      const leads = kept.has(tokens[at + 1]) && (follows || isWord(token));
      if (isTrailing ? follows : leads) kept.add(token);
    }
  });
  return kept;
}

/** Names to try, the tidiest first. */
function* namesOf(reading) {
  const { parts, tokens } = reading;
  const { dose } = parts.form;
  const isUnsaid =
    dose && !parts.pack.size?.counted && !tokens.some(({ term }) => term.word === dose);
  const ending = isUnsaid ? ` ${dose}` : '';
  if (!parts.bundle && parts.brand) {
    const kept = tidyTokens(reading);
    const isKept = (token) => kept.has(token);
    if (!parts.labels.some(isStrong)) yield spell(reading, isKept, ' ') + ending;
    yield spell(reading, isKept, ', ') + ending;
  }
  if (!parts.bundle) yield spell(reading, (token) => !isPackWord(token), ', ') + ending;
  yield reading.text + ending;
}

function brandOf({ text, words, brand, brandField, isPrefixed }) {
  if (!brand.id) return '';
  const start = words[brand.first].start;
  const field = brandField.name;
  if (isPrefixed || (field && text.toLowerCase().startsWith(`${field.toLowerCase()} `, start))) {
    return field;
  }
  return text.slice(start, words[brand.last].end);
}

/** A new product's fields. Its name is the tidiest that still reads as the listing's product. */
export function describeListing(listing) {
  const reading = analyse(listing);
  const { parts } = reading;
  const { servings } = parts;
  const brand = tidyCase(brandOf(reading));
  const packSize = describePack(parts);
  const isKnown = parts.bundle ? parts.bundle.length > 0 : Boolean(packSize);
  let name = '';
  for (const candidate of namesOf(reading)) {
    name = tidyCase(candidate);
    const own = readListing({ title: name, brand, pack: packSize });
    const { verdict, reason } = compareListings(own, parts);
    const isFaithful = isKnown
      ? verdict === 'same'
      : reason.startsWith('pack') && own.pack.times === parts.pack.times;
    if (isFaithful) break;
  }
  const wholeServings = Number.isInteger(servings) && servings > 0 && servings < 10_000;
  return {
    name,
    brand,
    packSize,
    quantity: quantityOf(parts),
    servings: wholeServings ? servings * parts.pack.times : null,
  };
}

/** What to search a store for: the start of the name, without a pack or signs to misread. */
export function storeQuery({ name }) {
  const words = String(name)
    .replace(/[^\p{L}\p{M}\d.%&'+/-]+/gu, ' ')
    .split(' ')
    .filter((word) => /[\p{L}\d&]/u.test(word));
  return words.slice(0, LONGEST_QUERY).join(' ');
}
