import { cleanText } from './tokens.js';

const STOCK_CODE = /\b(?:[A-Z]{2}_)?B0[A-Z\d]{8}(?:_[A-Z]{2})?\b/;
const DASHED_NUMBER = /\b(omega|spf) ?- ?(?=\d)/gi;
const THREE_OMEGAS = /\bomega-? ?3[ ,/:-]{1,3}6(?:[ ,/:&-]|and){1,4}9\b/gi;
// "For Men and Wom..." is not for men alone.
const CUT_WORD = /(?:\b(?:wo)?men (?:and|&) )?[^ ]{0,30} ?\.\.\.$/i;
const CUT_IN_PACK = /(?: \+|\bx|\beach|\b(?:pack|set)(?: of?)?|\(pac?) ?\.\.\.$/i;

/**
 * A title's clean `text`, without a stock code or the word that a store cut short. `hidesPack` is
 * true for "100 ml (Pack of...", which is more than one pack, though how many is lost.
 */
export function cleanTitle(title) {
  const whole = cleanText(title).replace(DASHED_NUMBER, '$1-').replace(THREE_OMEGAS, 'Omega 3-6-9');
  const text = whole.includes('B0') ? whole.replace(STOCK_CODE, '') : whole;
  if (!text.endsWith('...')) return { text, hidesPack: false };
  return { text: text.replace(CUT_WORD, '') || text, hidesPack: CUT_IN_PACK.test(text) };
}
