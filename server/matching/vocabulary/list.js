/**
 * Reads a vocabulary list. White space separates entries, `=` joins the spellings of one entry
 * (the first is its name), and `-` joins the words of a phrase: `face-wash=facewash`.
 */
export const entriesOf = (list) =>
  list
    .trim()
    .split(/\s+/)
    .map((entry) => entry.split('='));

/** Every spelling in a list. */
export const setOf = (list) => new Set(entriesOf(list).flat());

/** A map from every spelling in a list to the name of its entry. */
export const namesOf = (list) =>
  new Map(entriesOf(list).flatMap((spellings) => spellings.map((text) => [text, spellings[0]])));
