import { isPackAmount } from './name.js';
import { isBreak } from './tokens.js';
import { setOf } from './vocabulary/list.js';

const BUNDLE_WORDS = setOf('combo hamper');
const JOINERS = setOf('+ and with free');

const isSize = (amount) => amount?.type === 'measure' || amount?.type === 'count';

/** "Day Cream & Night Cream", but not "Face Pack & Mask" or "Oil & Honey Lotion". */
function joinsForms(tokens, at) {
  const [before, { text }] = [tokens[at - 1], tokens[at]];
  if (before?.term.kind !== 'form' || before.place !== 'head' || before.term.word === 'oil') {
    return false;
  }
  if (text !== '+' && text !== 'and') return false;
  for (let next = at + 1; next < tokens.length && !isBreak(tokens[next]); next++) {
    const { kind, group } = tokens[next].term;
    if (kind === 'form' && group !== 'portion')
      return next > at + 1 && before.term.word !== 'sunscreen';
  }
  return false;
}

/** "1 kg with Free Shaker" and "1 kg & Acme Gainer". */
function addsGift(tokens, at, brand) {
  const [{ text }, next] = [tokens[at], tokens[at + 1]];
  if (text !== 'free' && next?.text === 'free') {
    return /coined|form/.test(tokens[at + 2]?.term.kind);
  }
  return text !== 'free' && next?.text === brand && isPackAmount(tokens[at - 1]);
}

/** The sizes of the different products that one listing sells together, or null if it sells one. */
export function readBundle({ tokens, amounts, brand, pack, packField }) {
  let size = null;
  let isJoined = false;
  const isBundle = (token, at) => {
    const { text, amount } = token;
    if (BUNDLE_WORDS.has(text)) return pack.times === 1;
    if (JOINERS.has(text) && !amount) {
      const before = tokens[at - 1];
      isJoined ||= Boolean(size) && (text === '+' || isPackAmount(before) || isBreak(before));
      return joinsForms(tokens, at) || addsGift(tokens, at, brand.id);
    }
    if (!isSize(amount) || amount.from !== at) return false;
    const isSecond = isJoined && size.to < at - 2;
    size = amount;
    return isSecond;
  };
  if (!packField.isCombo && !tokens.some(isBundle)) return null;
  return amounts
    .filter((amount) => isSize(amount) || (amounts.some(isSize) && amount.type === 'times'))
    .map(({ value }) => value);
}
