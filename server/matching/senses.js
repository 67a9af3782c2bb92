import { lookUp, termOf } from './lexicon.js';
import { isActive } from './terms.js';
import { isEdge } from './tokens.js';
import { OF_ANIMAL_ORIGIN } from './vocabulary/ingredients.js';

const listed = (text) => lookUp(text).term;
const lineWord = (word) => termOf(word, 'variant', 'line');
const isTexture = (token) => token?.term.group === 'texture';
const has = (tokens, word) => tokens.some(({ term }) => term.word === word);

/** "Neem Pack, 50 g". */
const facePack = ({ before, after }) =>
  before?.term.kind === 'ingredient' &&
  /ayurveda|skincare/.test(before.term.group) &&
  (isEdge(after) || after.amount?.type === 'measure') &&
  listed('mask');

/** A brand's mineral sunscreen is sold beside its ordinary one. */
const mineralFilter = ({ token, after, tokens }) =>
  (token.text === 'mineral-based' || after?.term.kind === 'form') &&
  tokens.some(({ text }) => text === 'spf') &&
  lineWord('mineral');

/** A capsule's shell may be vegetarian, but "Veg Omega 3" is not the brand's fish oil. */
const plantMade = ({ after }) => OF_ANIMAL_ORIGIN.has(after?.term.word) && lineWord('plant');

/** A "Cleansing Lotion" is washed off, and so is no moisturiser of the same line. */
const cleanser = ({ token, after }) =>
  token.text === 'cleansing' && (isTexture(after) || after?.text === 'milk') && listed('cleanser');

/** Juices boast of it, while a chyawanprash without sugar, or for diabetes, is another product. */
const sugarFree = ({ tokens }) => has(tokens, 'chyawanprash') && listed('sugarfree');

/** A drink's powder that comes in a box is its refill. */
const refill = ({ after, isForSkin }) => !isForSkin && isEdge(after) && listed('refill');

/** After the form, "Skin Solution for Itching" is an answer and no liquid. */
const remedy = ({ token, after, tokens }) =>
  token.text === 'solution' &&
  after?.text === 'for' &&
  tokens.some((other) => other.end < token.start && isTexture(other)) &&
  listed('remedy');

/** "Pack of 2 (800 ml Total)". */
const sumOfPacks = ({ before, tokens }) =>
  before?.amount?.type === 'measure' &&
  tokens.some(({ amount }) => amount?.type === 'times' && amount.to < before.amount.from) &&
  listed('net');

/** "Glucosamine Plus MSM". */
const conjunction = ({ before, after }) =>
  [before, after].every((token) => token && isActive(token.term)) && listed('and');

/**
 * Words with a second sense that their neighbours show. Each entry gives the term for that sense,
 * or a falsy value, from `{ token, before, after, tokens, isForSkin }`.
 */
export const SENSES = new Map(
  Object.entries({
    pack: facePack,
    mineral: mineralFilter,
    'mineral-based': mineralFilter,
    veg: plantMade,
    clean: cleanser,
    'no-added-sugar': sugarFree,
    diabetic: sugarFree,
    box: refill,
    matte: ({ after }) => after?.text === 'finish' && termOf('matte', 'claim'),
    plus: conjunction,
    mix: ({ before }) => before?.term.word === 'electrolyte' && listed('blend'),
    solution: remedy,
    total: sumOfPacks,
    volume: ({ after }) => after?.text === ':' && listed('net'),
    sun: ({ after }) => isTexture(after) && listed('sunscreen'),
    massage: ({ after }) => /^(cream|gel)$/.test(after?.term.word) && lineWord('massage'),
  }),
);
