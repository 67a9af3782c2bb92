import { NOTES } from './notes.js';
import { createSpeller, listOf, wordsOf } from './words.js';

const MAX_NOTES = 3;
const LOOKALIKES = listOf(`tried, timed, street, streets, strong, string, summit, simmer,
  stream, hearth, spring, print, listing, living, sweet, sweeting, swearing, heating, healthy,
  growing, going, gaming, gained, bulky, hearing, heading, wealth, looking, stretch`);

// The safety screen misses some crises, so every answer gives the numbers.
const HELP = 'In an emergency call 112, and in distress call 14416 (Tele-MANAS).';
const CAUTION = `Check with a doctor before starting a supplement, and about any symptom that lasts. ${HELP}`;
const NOTHING_FITS =
  'None of our notes fits that question. Try naming a goal, such as sleep, immunity or strong ' +
  `bones, or a nutrient, such as iron. For a health problem, please see a doctor. ${HELP}`;

const singular = (word) => word.replace(/(?<=\p{L}{2}[^su])s$/u, '');

/** "vitamin a" is one term, or every question with a "vitamin" and an "a" would match it. */
const termsOf = (words) =>
  words
    .map(singular)
    .join(' ')
    .replace(/\bvit(?:amin)? ([a-e])\b(?! 12)/g, 'vitamin-$1')
    .split(' ');

const INDEX = NOTES.map((note) => ({
  note,
  topics: note.topics.map((topic) => termsOf(wordsOf(topic))),
}));

const respell = createSpeller(
  [...new Set(NOTES.flatMap((note) => note.topics.flatMap(wordsOf)))],
  LOOKALIKES,
);

/** Longer topics are more exact, and earlier ones closer to the note. */
function scoreOf(topics, asked) {
  return topics.reduce((score, terms, position) => {
    if (!terms.every((term) => asked.has(term))) return score;
    return score + terms.length + 1 / (position + 1);
  }, 0);
}

/** The notes that fit a question, the best first. */
export function findNotes(question) {
  const asked = new Set(termsOf(wordsOf(question).map(respell)));
  return INDEX.map(({ note, topics }) => ({ note, score: scoreOf(topics, asked) }))
    .filter(({ score }) => score > 0)
    .sort((a, b) => b.score - a.score)
    .slice(0, MAX_NOTES)
    .map(({ note }) => note);
}

export function summaryOf(notes) {
  if (notes.length === 0) return NOTHING_FITS;
  const lead = `Worth knowing about: ${notes.map((note) => note.name).join(', ')}.`;
  return [lead, ...notes.map((note) => note.text), CAUTION].join('\n\n');
}
