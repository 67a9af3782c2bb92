import { listOf } from '../words.js';

// Patterns run over words joined by single spaces, and match whole words only. They are written
// in the usual spellings of vocabulary.js: "breathing" is read as "breathe".

/** A pattern for any entry of a comma-separated list. An entry may use regular expression syntax. */
export const oneOf = (list) => `(?:${listOf(list).join('|')})`;

/**
 * Finds any entry of a list. In an entry, " .. " stands for up to four other words.
 * JavaScript's \b knows only ASCII, so the edges of words are found by their spaces.
 */
export function phrases(list, flags = '') {
  const pattern = oneOf(list).replaceAll(' .. ', '(?: \\S+){0,4} ');
  return new RegExp(`(?<!\\S)${pattern}(?!\\S)`, flags);
}

/** A rule is a list of `phrases` that must all be found, in any order. */
export const meetsAny = (rules, text) =>
  rules.some((rule) => rule.every((part) => part.test(text)));
