/* Which words of two listings' names are the same, however each store spaces and spells them. */
import { isIn } from './findings.js';
import { soundOf } from './lexicon.js';

const SHORTEST_RESPELT = 5;

const isHerbal = ({ name }) => name.some(({ group }) => group === 'ayurveda');

/** Whether a word is written apart, or run together with its neighbour, in the other name. */
function isRespaced(a, at, b) {
  const text = a.spelt[at];
  const place = a.written.indexOf(text);
  return (
    b.written.includes(a.written[place - 1] + text) ||
    b.written.includes(text + a.written[place + 1]) ||
    b.written.some((first, index) => first + b.written[index + 1] === text)
  );
}

/** Whether the other name of an Ayurvedic preparation has the word in another spelling. */
function isRespelt(a, at, b) {
  const { kind, word } = a.name[at];
  if (kind !== 'coined' || word.length < SHORTEST_RESPELT) return false;
  if (!isHerbal(a) || !isHerbal(b)) return false;
  return b.name.some((term) => term.kind === 'coined' && soundOf(term.word) === soundOf(word));
}

const isRewritten = (a, at, b) => isRespaced(a, at, b) || isRespelt(a, at, b);

/** The words of a's name that b's listing has nowhere. */
export function missingFrom(b, a) {
  return a.name.filter(
    (term, at) =>
      !b.words.includes(term.word) &&
      !b.suffixes.includes(a.spelt[at].replace(/s$/, '')) &&
      !isRewritten(a, at, b),
  );
}

/** The words that both names have, apart from the brand's. */
export function sharedBy(a, b) {
  const isBrand = (text) => a.brandWords.includes(text) || b.brandWords.includes(text);
  const from = (ours, theirs) =>
    ours.name.filter(
      (term, at) =>
        !isBrand(ours.spelt[at]) &&
        (isIn(term, theirs.name) || isIn(term, theirs.labels) || isRewritten(ours, at, theirs)),
    );
  return [...from(a, b), ...from(b, a)];
}
