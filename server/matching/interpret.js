import { termOf } from './lexicon.js';
import { SENSES } from './senses.js';
import { isEdge, isNumber, isWord } from './tokens.js';
import { PURPOSES } from './vocabulary/claims.js';
import { FORMS_IN_DOSES, MEDICINE_FORMS } from './vocabulary/forms.js';
import { FLAVOUR_ENDINGS } from './vocabulary/ingredients.js';
import { setOf } from './vocabulary/list.js';
import { INTENSIFIERS } from './vocabulary/variants.js';
import { AFTER_CLAIMS, ENGLISH_ENDING, LINKS, NEVER_SUFFIXES } from './vocabulary/wording.js';

const PLUS = termOf('plus', 'variant', 'line');
const BAR = termOf('', 'break');
const VITAMINS = new Map(
  [...'acdek'].map((letter) => [letter, termOf(`vitamin-${letter}`, 'ingredient', 'vitamins')]),
);
const IN_CAPITALS = setOf('ip bp');
const LIST_MARKS = setOf(', and +');
const LONGEST_SUFFIX = 3;
const LONGEST_FORM_AS_SUFFIX = 4;

/** "Forte+ Tablet" and "C2+ Tablet" have a Plus, while "Aloe + Amla" and "SPF 50+" have none. */
function isPlus(before, sign, after) {
  if (before?.amount?.type === 'bare') return after?.term.kind === 'form';
  if (before && (!isWord(before) || before.amount || before.text === 'pa')) return false;
  if (isEdge(after) || after.term.kind === 'form' || after.text.endsWith('-free')) {
    return before?.term.kind !== 'form' || sign.glued;
  }
  const endsName = !before || before.term.kind === 'coined' || before.term.kind === 'variant';
  return sign.glued && !after.glued && (endsName || isNumber(after));
}

/** "Amlokind-AT Tablet" and "Acton-OR 10's": a small English word where a suffix stands. */
function isSuffix(before, token, after) {
  const { text } = token;
  if (text.length > LONGEST_SUFFIX || token.amount || NEVER_SUFFIXES.has(text)) return false;
  if (token.isCapitals && !IN_CAPITALS.has(text)) return true;
  if (!after) return text.length < LONGEST_SUFFIX;
  if (!before && !LINKS.has(text) && text.length < LONGEST_SUFFIX && text !== 'an') return true;
  const endsName = isEdge(after) || after.amount || /form|variant/.test(after.term.kind);
  if (!endsName || (LINKS.has(text) && after.amount?.type === 'noise')) return false;
  if (!before) return true;
  if (before.term.kind === 'form') return !LINKS.has(text) || isEdge(after);
  if (before.amount) {
    return /bare|strength/.test(before.amount.type) && !(LINKS.has(text) && isNumber(after));
  }
  return /coined|variant/.test(before.term.kind);
}

/** The "Tel" of "Eslo Tel 2.5 mg Tablet" is no oil: a short second form is a medicine's suffix. */
function isFormAsSuffix(before, { text, term, amount }, tokens) {
  if (amount || text.length > LONGEST_FORM_AS_SUFFIX || FORMS_IN_DOSES.has(text)) return false;
  return (
    /texture|use/.test(term.group) &&
    !MEDICINE_FORMS.has(term.word) &&
    before?.term.kind !== 'ingredient' &&
    tokens.some((other) => MEDICINE_FORMS.has(other.term.word) && other.term.word !== 'drops')
  );
}

/** The E of "Vitamin C & E". */
const isListedVitamin = (tokens, at) =>
  VITAMINS.has(tokens[at].text) &&
  LIST_MARKS.has(tokens[at - 1]?.text) &&
  tokens[at - 2]?.term.word.startsWith('vitamin-');

/** The "Intense" of a cream's "Intense Moisture" is part of a claim, and names no stronger line. */
const intensifiesClaim = ({ term }, next) =>
  INTENSIFIERS.has(term.word) && next?.term.kind === 'claim' && !PURPOSES.has(next.term.word);

const namesFlavour = ({ term }, next) =>
  FLAVOUR_ENDINGS.has(next?.text) && (/coined|claim/.test(term.kind) || term.group === 'taste');

/** The term that a token's neighbours show it to have, or a falsy value if it keeps its own. */
function termInContext(tokens, at, { isForSkin, usesBars, hasSpf }) {
  const token = tokens[at];
  const before = at > 0 ? tokens[at - 1] : undefined;
  const after = tokens.at(at + 1);
  const { text, term } = token;
  if (text === '+') return isPlus(before, token, after) && PLUS;
  if (!isWord(token)) return null;
  if (before?.text === 'non') return termOf(`non-${term.word}`, 'claim');
  if (!isForSkin && namesFlavour(token, after)) return termOf(term.word, 'ingredient', 'flavour');
  const sense =
    !token.amount && SENSES.get(term.word)?.({ token, before, after, tokens, isForSkin });
  if (sense) return sense;
  if (term.kind === 'filler' || term.kind === 'connector') {
    const isRating = text === 'pa' && (hasSpf || after?.text === '+');
    return !isRating && isSuffix(before, token, after) && termOf(text, 'variant', 'line');
  }
  if (term.kind === 'form' && before?.text === 'no' && !before.amount)
    return termOf(`no-${term.word}`, 'claim');
  if (term.kind === 'form')
    return isFormAsSuffix(before, token, tokens) && termOf(text, 'variant', 'line');
  if (term.kind === 'coined') {
    const isEnglish = text.length > 6 && ENGLISH_ENDING.test(text);
    return (isEnglish || AFTER_CLAIMS.has(after?.text)) && termOf(term.word, 'claim');
  }
  if (term.kind !== 'variant') return null;
  if (isForSkin && before && intensifiesClaim(token, after)) return termOf(term.word, 'claim');
  if (text === 'i' && (usesBars || after?.text === 'pa')) return BAR;
  if (text === 'x' && before?.amount && after?.amount?.type === 'times') return BAR;
  return isListedVitamin(tokens, at) && VITAMINS.get(text);
}

/** Gives signs and small words the meaning that their neighbours show. */
export function interpret(tokens, isForSkin) {
  const context = {
    isForSkin,
    // Sellers type a capital I where a store forbids the bar.
    usesBars: tokens.filter((token) => token.text === 'i' && !token.amount).length > 1,
    hasSpf: tokens.some((token) => token.text === 'spf'),
  };
  tokens.forEach((token, at) => {
    token.term = termInContext(tokens, at, context) || token.term;
  });
}
