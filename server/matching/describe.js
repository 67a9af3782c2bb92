import { compareListings } from './compare.js';
import { isPackAmount } from './name.js';
import { describePack, quantityOf } from './packSize.js';
import { analyse, readListing } from './read.js';
import { isBreak, isWord } from './tokens.js';
import { setOf } from './vocabulary/list.js';
import { ACRONYMS } from './vocabulary/spellings.js';
import { CONTAINERS } from './vocabulary/units.js';

const CAPITALS = setOf(ACRONYMS);
const SMALL_WORDS = setOf('and of for with in mg mcg ml g gm');
const LONGEST_QUERY = 8;

/** Words in capitals or in lower case get a capital; "MuscleBlaze", "SR" and "BCAA" stay. */
function tidyCase(text) {
  return text.replace(/(?<![\p{L}\d'])\p{L}[\p{L}']*/gu, (word, at) => {
    const lower = word.toLowerCase();
    if (CAPITALS.has(lower)) return word.toUpperCase();
    if (at > 0 && SMALL_WORDS.has(lower) && word.length > 1) return lower;
    const isShouted = word.length > 3 && word === word.toUpperCase() && /[aeiouy]/.test(lower);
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
    spelt += skipped ? gap(token) : text.slice(end, token.start);
    spelt += text.slice(token.start, token.end);
    [end, skipped] = [token.end, false];
  }
  return spelt
    .replace(/ +/g, ' ')
    .replace(/ ,/g, ',')
    .replace(/(?: (?:and|of|with|for|in|&)|[ ,/*-]| \+){1,4}$/i, '');
}

const isPackWord = (token) => isPackAmount(token) && token.term.group !== 'dose';

/** Names to try, the tidiest first. */
function* namesOf(reading) {
  const { tokens, parts } = reading;
  const isContainer = (token) => CONTAINERS.has(token.text) && token.term.kind === 'filler';
  const isInName = (token) => token.place === 'head' || token.place === 'label';
  const formIsNamed = tokens.some(
    (token) => isInName(token) && token.term.word === parts.form.dose,
  );
  const isForm = ({ term }) =>
    term.group === 'dose'
      ? term.word === parts.form.dose && !formIsNamed
      : parts.form.uses.includes(term.word) || parts.form.textures.includes(term.word);
  const kept = new Set(tokens.filter((token) => isInName(token) && !isContainer(token)));
  for (const token of tokens) {
    const isNew = () => ![...kept].some((other) => other.term === token.term);
    if ((isForm(token) || token.amount?.type === 'spf') && (token.amount || isNew()))
      kept.add(token);
    if (
      isPackAmount(token) &&
      (!isForm(token) || [...kept].some((t) => t !== token && t.term === token.term))
    ) {
      kept.delete(token);
    }
  }
  tokens.forEach((token, at) => {
    const isLink = token.term.kind === 'sign' || token.term.kind === 'connector';
    if (!isLink || isPackAmount(token)) return;
    const [before, after] = [tokens[at - 1], tokens[at + 1]];
    const follows = !before || kept.has(before);
    if (
      token.text === '%' || (token.text === '+' && token.glued)
        ? follows
        : kept.has(after) && (follows || isWord(token))
    ) {
      kept.add(token);
    }
  });
  if (!parts.bundle && parts.brand) {
    const needsWord = (token) => token.term.group === 'audience' && !parts.isForSkin;
    yield spell(
      reading,
      (token) => kept.has(token) || needsWord(token),
      () => ' ',
    );
    yield spell(
      reading,
      (token) => kept.has(token) || needsWord(token),
      () => ', ',
    );
  }
  if (!parts.bundle)
    yield spell(
      reading,
      (token) => !isPackWord(token),
      () => ', ',
    );
  yield reading.text;
}

function brandOf({ text, words, brand, brandField, isPrefixed }) {
  if (!brand.id) return '';
  const start = words[brand.first].start;
  const field = brandField.name;
  if (
    isPrefixed ||
    (field &&
      !brandField.isCompany &&
      text.toLowerCase().startsWith(`${field.toLowerCase()} `, start))
  ) {
    return field;
  }
  return text.slice(start, words[brand.last].end);
}

/** A new product's fields. Its name is the tidiest that still reads as the listing's product. */
export function describeListing(listing) {
  const reading = analyse(listing);
  const { parts, servings } = reading;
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
