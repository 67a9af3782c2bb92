import { interpret } from './interpret.js';
import { isActive, isStrong, isTaste } from './terms.js';
import { isBreak } from './tokens.js';
import { setOf } from './vocabulary/list.js';
import { PRAISE, RELEASES } from './vocabulary/variants.js';

const PRAISING = setOf(PRAISE);
const RELEASED = setOf(RELEASES);
const PACK_AMOUNTS = new Set(['measure', 'count', 'times', 'servings']);
const NAMING_KINDS = new Set(['coined', 'ingredient', 'variant', 'claim']);
const LISTING_CONNECTORS = new Set(['with', 'no', 'without', 'free-from']);
const LONGEST_LABEL = 4;
const LONGEST_CONTINUATION = 8;

export const isPackAmount = (token) => PACK_AMOUNTS.has(token?.amount?.type);

/** The drug or vitamin that is all of a name. A bare "D3" is left out: it may be a suffix. */
export function drugOf({ name, spellsOutVitamin }) {
  const [term, other] = name.filter(isStrong);
  const isDrug =
    term?.group === 'medicines' || (spellsOutVitamin && term?.word.startsWith('vitamin-'));
  return isDrug && !other ? term : undefined;
}

const isFigure = (token) => token.amount?.type === 'bare' || token.amount?.type === 'strength';
const isForm = (token) => token.term.kind === 'form';
const isMeaningful = (token) => !token.amount && token.term.kind !== 'filler';
const namesSomething = (token) =>
  isFigure(token) || (!token.amount && NAMING_KINDS.has(token.term.kind));

/**
 * Runs of words between breaks, connectors and pack sizes. `lead` is the connector in force, and
 * `isListed` marks a clause that only a comma ties to it.
 */
function clausesOf(tokens) {
  const clauses = [];
  let clause = null;
  let lead = '';
  let isListed = false;
  for (const token of tokens) {
    if (token.term.kind === 'connector' && !token.amount) {
      clause = null;
      lead = token.term.word;
      isListed = false;
    } else if (isBreak(token) || isPackAmount(token)) {
      clause = null;
      isListed = token.text === ',';
      if (!isListed) lead = '';
    } else if (token.term.kind !== 'sign') {
      if (!clause) clauses.push((clause = { lead, isListed, isLast: false, tokens: [] }));
      clause.tokens.push(token);
    }
  }
  if (clauses.length > 0) clauses.at(-1).isLast = true;
  return clauses;
}

/** Where benefits begin with no break after the form: "Stone Go Juice Kidney Care". */
function endOfName(tokens) {
  const form = tokens.findLastIndex(isForm);
  if (form < 0 || !tokens.slice(0, form).some(namesSomething)) return tokens.length;
  const claim = tokens.findIndex((token, at) => at > form && token.term.kind === 'claim');
  return claim < 0 ? tokens.length : claim;
}

/** A short clause that may pick a variant ("Mint Flavour", "Stage 2", "Double Action"). */
function isLabel(tokens, isForSkin) {
  const words = tokens.filter(isMeaningful);
  if (words.length === 0) return tokens.some((token) => isFigure(token));
  if (words.length > LONGEST_LABEL || tokens.some(({ amount }) => amount?.type === 'noise')) {
    return false;
  }
  if (words.length === 1 || words.every(({ term }) => term.kind !== 'claim')) return true;
  const namesTaste = !isForSkin && words.length < LONGEST_LABEL && isTaste(words.at(-1).term);
  return (
    namesTaste ||
    words.some(
      ({ term }) => term.group === 'flavour' || (words.length === 2 && term.group === 'line'),
    )
  );
}

/** A flavour, an age ("for men 50+") or a suffix belongs to the name wherever it stands. */
function isAlwaysNamed({ lead, tokens }, at, isForSkin) {
  const { term, amount } = tokens[at];
  if (amount) return amount.type === 'bare' && tokens[at - 1]?.term.group === 'audience';
  if (!isStrong(term)) return false;
  const marker = tokens.findIndex((token) => token.term.word === 'flavour');
  if (term.group === 'flavour' && !isForSkin) return !lead || marker >= 0 || tokens.length < 3;
  return at < marker && marker - at <= (term.group === 'taste' ? LONGEST_LABEL : 1);
}

function placeLater(clause, isFirst, isForSkin) {
  const { lead, isListed, isLast, tokens } = clause;
  // "Face Wash - Oil Clear Glow, 60 g": claims that are all that follows may name the line.
  const isOnly = isForSkin && isFirst && isLast && tokens.length <= LONGEST_LABEL;
  const isShort = isOnly || isLabel(tokens, isForSkin);
  const label = isShort && !lead;
  const isPure = label && !tokens.some(({ term }) => isStrong(term) || term.kind === 'claim');
  const isBrief = isShort || tokens.filter(isMeaningful).length <= 2;
  const isAside = isBrief && (!lead || (isListed && !LISTING_CONNECTORS.has(lead)));
  const isFlavoured = tokens.some(({ term }) => term.group === 'flavour');
  tokens.forEach((token, at) => {
    const { group, word } = token.term;
    const isPraise = PRAISING.has(word) && (tokens.length > 1 || isListed);
    const picksTaste = (group === 'taste' || isFlavoured) && !isForSkin;
    if (isAlwaysNamed(clause, at, isForSkin)) token.place = 'head';
    else if (isPure && (isFirst || !(isPraise || group === 'site'))) token.place = 'head';
    else if (label && (isFirst || picksTaste)) token.place = 'label';
    else if (isFirst && !lead && group === 'line' && !isPraise && !token.amount) {
      token.place = 'label';
    } else token.place = isAside || (isFirst && !lead && isActive(token.term)) ? 'aside' : 'tail';
  });
}

/** In "Blush & Glow - Strawberry Gel Face Wash" the name runs on as far as its form. */
const continuesName = ({ lead, tokens }) =>
  !lead && tokens.length <= LONGEST_CONTINUATION && tokens.some(isForm);

/**
 * Sets each token's `place`: 'head' for the name proper, 'label' for a short clause that may be
 * part of it, 'aside' for such a clause further on, and 'tail' for description. `needsName` is
 * true where brand and form alone name no product.
 */
export function placeWords(tokens, { isForSkin, needsName }) {
  interpret(tokens, isForSkin);
  let isNamed = false;
  let hasForm = false;
  let hasActive = false;
  let later = 0;
  clausesOf(tokens).forEach((clause, index) => {
    const isHead = isNamed
      ? (isForSkin || !hasActive) && !hasForm && later === 0 && continuesName(clause)
      : (index === 0 && !clause.lead) || (needsName && clause.lead !== 'by');
    if (!isHead) {
      placeLater(clause, later === 0, isForSkin);
      if (clause.tokens.some(isMeaningful)) later++;
      return;
    }
    const end = endOfName(clause.tokens);
    for (let at = 0; at < end; at++) {
      const isRelease =
        RELEASED.has(clause.tokens[at].text) && clause.tokens[at - 1]?.term.group === 'dose';
      clause.tokens[at].place = isRelease ? 'label' : 'head';
    }
    // A brand's range for men is as wide as the brand, so "Men Face Wash" still needs its name.
    isNamed ||= clause.tokens.some((token) =>
      token.term.group === 'audience'
        ? !isForSkin
        : namesSomething(token) || token.term.group === 'skin',
    );
    hasActive ||= clause.tokens.some(({ term }) => isActive(term));
    hasForm ||= clause.tokens.some(isForm);
    if (end < clause.tokens.length) {
      placeLater({ lead: '', tokens: clause.tokens.slice(end) }, later++ === 0, isForSkin);
    }
  });
}
