import { isPackAmount } from './name.js';
import { isStrong } from './terms.js';
import { isBreak, isWord } from './tokens.js';
import { setOf } from './vocabulary/list.js';

const BUNDLE_WORDS = setOf('combo hamper');
const GIFTS = setOf('shaker sipper loofah');
const JOINERS = setOf('+ and with free');

const isSize = (amount) => amount?.type === 'measure' || amount?.type === 'count';

/** The token before a joiner, past any comma or bracket. */
const lastBefore = (tokens, at) => tokens[isBreak(tokens[at - 1]) ? at - 2 : at - 1];

/** "Day Cream & Night Cream", but not "Face Pack & Mask" or "Oil & Honey Lotion". */
function joinsForms(tokens, at) {
  const [before, { text }] = [tokens[at - 1], tokens[at]];
  if (before?.term.kind !== 'form' || before.term.word === 'oil') return false;
  if (text !== '+' && text !== 'and') return false;
  for (let next = at + 1; next < tokens.length && !isBreak(tokens[next]); next++) {
    const { kind, group } = tokens[next].term;
    if (kind !== 'form' || group === 'portion') continue;
    // Past the name, only a list of one kind of thing is sure: "…, Tea Mask & Clay Mask".
    const isListed =
      group === 'use' && tokens[next].term === before.term && isStrong(tokens[next - 1].term);
    return (
      next > at + 1 && before.term.word !== 'sunscreen' && (before.place === 'head' || isListed)
    );
  }
  return false;
}

/** "1 kg with Free Shaker". */
const addsGift = (tokens, at) =>
  GIFTS.has(tokens[at + 1]?.text) ||
  (tokens[at].text !== 'free' &&
    tokens[at + 1]?.text === 'free' &&
    /coined|form/.test(tokens[at + 2]?.term.kind));

/** "100 ml + Apricot Sp" and "Face Wash + Aloe Mois": a second product, though it is cut off. */
function addsProduct(tokens, at) {
  const [last, sign, next] = [lastBefore(tokens, at), tokens[at], tokens[at + 1]];
  if (sign.text !== '+' || !next || !isWord(next) || next.amount) return false;
  const isAfterUse = last?.term.group === 'use' && !sign.glued && next.term.kind !== 'form';
  return isAfterUse || isSize(last?.amount);
}

/** "… & Acme Gainer": the brand comes again, so another of its products follows. */
function repeatsBrand(tokens, at, brandWords) {
  const isAfterProduct = (token) => token.term.kind === 'form' || isSize(token.amount);
  const { text } = tokens[at];
  return (
    text !== 'free' &&
    brandWords.length > 0 &&
    brandWords.every((word, step) => tokens[at + 1 + step]?.text === word.text) &&
    tokens.slice(Math.max(0, at - 2), at).some(isAfterProduct)
  );
}

/** "100 ml and Honey Gel": a size ends one product, and another form comes before the next pause. */
function continuesAfterSize(tokens, at) {
  if (tokens[at].text !== 'and' || !isSize(lastBefore(tokens, at)?.amount)) return false;
  const end = tokens.findIndex((token, index) => index > at && isBreak(token));
  return end < 0 || tokens.slice(at + 1, end).some(({ term }) => term.kind === 'form');
}

const ADDITIONS = [joinsForms, addsGift, addsProduct, continuesAfterSize];

/** The sizes of the different products that one listing sells together, or null if it sells one. */
export function readBundle({ tokens, amounts, brandWords, pack, packField }) {
  let size = null;
  let isJoined = false;
  const isBundle = (token, at) => {
    const { text, amount } = token;
    if (BUNDLE_WORDS.has(text)) return pack.times === 1;
    if (JOINERS.has(text) && !amount) {
      const before = tokens[at - 1];
      isJoined ||= Boolean(size) && (text === '+' || isPackAmount(before) || isBreak(before));
      return ADDITIONS.some((adds) => adds(tokens, at)) || repeatsBrand(tokens, at, brandWords);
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
