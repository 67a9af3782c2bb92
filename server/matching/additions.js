/* What follows "with" or "for" mostly describes a product, but sometimes names another one. */
import { isPackAmount } from './name.js';
import { isActive } from './terms.js';
import { BLENDS, CLASSICAL, ENRICHMENTS } from './vocabulary/ingredients.js';
import { setOf } from './vocabulary/list.js';

const BLENDED = setOf(BLENDS);

const isPlainIngredient = (token) =>
  token?.term.kind === 'ingredient' && !BLENDED.has(token.term.word);
const isForm = (token) => token?.term.kind === 'form' && !token.amount;

/** Whether the word at `at` is all that is added: the form, a flavour or the pack comes next. */
function standsAlone(tokens, at) {
  const next = tokens[at + 1];
  if (next?.text === ',') return isPackAmount(tokens[at + 2]);
  return !next || isForm(next) || isPackAmount(next) || next.term.group === 'flavour';
}

/**
 * Moves into the name the ashwagandha of "Ginseng with Ashwagandha", the zinc of "Vitamin C 500 mg
 * with Zinc Tablets" and the women of "Daily for Women Capsules".
 */
export function placeAddition(tokens, isForSkin) {
  const at = tokens.findIndex((token) => token.place !== 'head' && token.term.kind !== 'sign');
  const [last, link, added] = [tokens[at - 1], tokens[at]?.term.word, tokens[at + 1]];
  if (!last || !added) return;
  if (link === 'for' && added.term.group === 'audience' && isForm(tokens[at + 2]) && !isForSkin) {
    added.place = 'head';
  }
  if (link === 'for' && added.term.word === 'sugar-free') added.place = 'head';
  if (link !== 'with') return;
  if (CLASSICAL.has(last.term.word) && ENRICHMENTS.has(added.term.word)) added.place = 'label';
  const isOneMore =
    !isForSkin &&
    (isActive(added.term) || added.term.kind === 'coined') &&
    standsAlone(tokens, at + 1) &&
    tokens.slice(0, at).some(({ term }) => isActive(term) || term.kind === 'coined');
  if (isOneMore || (isPlainIngredient(last) && isPlainIngredient(added))) added.place = 'head';
}
