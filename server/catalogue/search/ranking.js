const IN_NAME = { word: 10, prefix: 6, correction: 8 };
const ELSEWHERE = { word: 5, prefix: 2, correction: 4 };
// A starter product's other words begin with its main ingredient: Shelcal answers "calcium".
const MAIN_INGREDIENT = 3.5;
const MAIN_INGREDIENT_WITHIN = ' vitamin '.length;
const LEADS_NAME = 3;
const FOLLOWS_PREVIOUS = 1;
const STARTER = 1.5;
const PER_LETTER_OF_NAME = 0.02;

/** `{ at, points }` for the best way in which `words` (" dolo 650 ") has the term. */
function locate(words, { exact, start, corrections }, points) {
  let at = words.indexOf(exact);
  if (at >= 0) return { at, points: points.word };
  for (const correction of corrections) {
    at = words.indexOf(correction);
    if (at >= 0) return { at, points: points.correction };
  }
  at = start ? words.indexOf(start) : -1;
  return at >= 0 ? { at, points: points.prefix } : undefined;
}

function score(entry, needles) {
  const { words, otherWords } = entry;
  const isStarter = entry.source.storeId === null;
  let total = isStarter ? STARTER : 0;
  let previousEnd;
  for (const needle of needles) {
    const inName = locate(words, needle, IN_NAME);
    const found = inName ?? locate(otherWords, needle, ELSEWHERE);
    total += found?.points ?? 0;
    if (isStarter && !inName && found?.at < MAIN_INGREDIENT_WITHIN) total += MAIN_INGREDIENT;
    if (inName?.at === 0) total += LEADS_NAME;
    else if (inName && inName.at === previousEnd) total += FOLLOWS_PREVIOUS;
    previousEnd = inName && words.indexOf(' ', inName.at + 1);
  }
  // Starter products keep their order of demand; elsewhere the plainer name is the likelier one.
  return isStarter ? total : total - words.length * PER_LETTER_OF_NAME;
}

/** Entries from the best answer to the worst: whole words in the name, in order, come first. */
export function rank(entries, terms) {
  const needles = terms.map(({ word, prefix, corrections }) => ({
    exact: ` ${word} `,
    start: prefix && ` ${word}`,
    corrections: corrections.map((correction) => ` ${correction} `),
  }));
  return entries
    .map((entry) => ({ entry, points: score(entry, needles) }))
    .sort((a, b) => b.points - a.points || a.entry.rank - b.entry.rank)
    .map(({ entry }) => entry);
}
