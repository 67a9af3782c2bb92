import { BRAND_TREE, longestPhrase, MAKER_TREE } from './lexicon.js';
import { remember } from './remember.js';
import { cleanText, isBreak, isNumber, isWord, split } from './tokens.js';
import * as brands from './vocabulary/brands.js';
import { entriesOf, setOf } from './vocabulary/list.js';
import { BRAND_SUFFIXES } from './vocabulary/wording.js';

const COMPANY_WORDS = setOf(brands.COMPANY_WORDS);
const NO_BRANDS = setOf(brands.NO_BRANDS);
const HONORIFICS = setOf(brands.HONORIFICS);
const SUFFIXES = setOf(BRAND_SUFFIXES);
const OPENERS = setOf('the new buy');
// "Baidyanath (Nagpur)" and "Bio - Oil".
const GAPS = new Set(['(', ' -', '- ']);
const INITIALS = new Map(Object.entries(brands.BRAND_INITIALS));

const wordsByBrand = (list) => new Map(entriesOf(list).map(([brand, ...words]) => [brand, words]));

/** Each trade name's ingredients. */
export const FORMULAS = wordsByBrand(brands.TRADE_NAMES);
export const OWN_LINES = wordsByBrand(brands.OWN_LINES);

const phraseAt = (tree, tokens, at) => longestPhrase(tree.get(tokens[at]?.text), tokens, at, GAPS);

function listedAt(tokens, at) {
  const phrase = phraseAt(BRAND_TREE, tokens, at);
  if (phrase) return { id: phrase.term.word, last: phrase.last };
  const id = INITIALS.get(tokens[at]?.text);
  return id ? { id, last: at } : null;
}

/** True for a word that somebody made up, as opposed to one in the vocabulary. */
const isOwnWord = (token) =>
  token?.term.kind === 'coined' || (token?.term.kind === 'variant' && token.text.length <= 2);

function firstOfBrand(tokens) {
  let at = 0;
  while (at < tokens.length - 1 && !listedAt(tokens, at)) {
    const token = tokens[at];
    const past = phraseAt(MAKER_TREE, tokens, at)?.last + 1;
    if (past && (isOwnWord(tokens[past]) || listedAt(tokens, past))) at = past;
    else if (OPENERS.has(token.text) || !(isWord(token) || isNumber(token))) at++;
    else break;
  }
  return at;
}

/**
 * The brand that `tokens` begin with. `first` and `last` are its tokens, and the name starts at
 * `next`. A title such as "Neem Face Wash" has none: its `id` is empty.
 */
export function leadingBrand(tokens, { isNamed = false } = {}) {
  const first = firstOfBrand(tokens);
  const lead = tokens[first];
  const listed = listedAt(tokens, first);
  const isGeneric = /ingredient|form/.test(lead?.term.kind) || !lead;
  const isNumbered = isNumber(tokens[first + 1]) && tokens[first + 1].glued;
  const isOwn =
    isOwnWord(lead) || (!isGeneric && (isNamed || isNumbered || isOwnWord(tokens[first + 1])));
  if (!listed && !isOwn && !(isNamed && lead)) {
    return { id: '', isListed: false, first, last: first - 1, next: first, suffixes: [] };
  }
  // "Dr Ortho" and "T-Bact" are one name each.
  const second = !listed && tokens[first + 1];
  const isHalf =
    HONORIFICS.has(lead.text) || (lead.text.length === 1 && second?.term?.kind !== 'form');
  const isJoined = second && isHalf && (isWord(second) || second.glued);
  const id = listed?.id ?? (isJoined ? lead.text + second.text : lead.text);
  const last = listed?.last ?? (isJoined ? first + 1 : first);
  const suffixes = [];
  let next = last + 1;
  while (next < tokens.length) {
    const again = listedAt(tokens, isBreak(tokens[next]) ? next + 1 : next);
    const maker = phraseAt(MAKER_TREE, tokens, next);
    if (again?.id === id) next = again.last + 1;
    else if (maker) next = maker.last + 1;
    else if (SUFFIXES.has(tokens[next].text)) suffixes.push(tokens[next++].text.replace(/s$/, ''));
    else if (
      tokens[next].text === 'and' &&
      suffixes.length > 0 &&
      SUFFIXES.has(tokens[next + 1]?.text)
    )
      next++;
    else break;
  }
  return { id, isListed: Boolean(listed), isOwn, first, last, next, suffixes };
}

/** A title's `{ text, words }`, with "Junior Horlicks" turned into "Horlicks Junior". */
export function withBrandFirst(text) {
  const tokens = split(text);
  const listed =
    tokens[0]?.term.group === 'audience' && !listedAt(tokens, 0) && listedAt(tokens, 1);
  if (!listed) return { text, words: tokens };
  const [start, end] = [tokens[1].start, tokens[listed.last].end];
  const turned = `${text.slice(start, end)} ${text.slice(0, start).trim()}${text.slice(end)}`;
  return { text: turned, words: split(turned) };
}

/** A store's brand field: the name in it, and whether that is only the company behind the brand. */
export const readBrandField = remember((value) => {
  const text = cleanText(value).replace(/^(mfr|mkt|brand|by)\b:? ?/i, '');
  const tokens = split(text);
  const words = tokens.filter((token) => !isBreak(token)).map((token) => token.text);
  const brand = leadingBrand(tokens, { isNamed: true });
  const legal = tokens.findIndex((token, at) => at > 0 && COMPANY_WORDS.has(token.text));
  const isCompany =
    legal > 0 || /^(mfr|mkt)\b/i.test(value) || phraseAt(MAKER_TREE, tokens, 0) !== null;
  const end = isCompany && brand.isListed ? tokens[brand.last].end : tokens[legal - 1]?.end;
  return {
    id: brand.id,
    name: text.slice(0, end),
    words,
    isListed: brand.isListed,
    isCompany,
    isEmpty: !brand.id || NO_BRANDS.has(words.join('-')),
  };
});

/**
 * Whether the brand field belongs in front of the title, as at stores whose titles leave the
 * brand out. `own` is the brand that the title begins with.
 */
export function needsPrefix(field, own, tokens, isPharmacyPack) {
  if (field.isEmpty || field.id === own.id) return false;
  if (startsWithField(field, tokens, own.first)) return false;
  const isMaker = !field.isListed && (field.isCompany || isPharmacyPack);
  return isMaker ? !own.id : !(own.isListed && field.isCompany);
}

/** "Nutri Burst" begins "Nutriburst Gummies", and the other way round. */
export function startsWithField(field, tokens, first) {
  const [lead, second] = [tokens[first]?.text, tokens[first + 1]?.text];
  const [word, then] = field.words;
  if (field.isEmpty || !lead) return false;
  if (lead === word)
    return !then || then === second || SUFFIXES.has(then) || isOwnWord(tokens[first]);
  return lead === word + then || word === lead + second;
}
