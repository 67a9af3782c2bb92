import { StoreError } from './errors.js';
import { badReply } from './reply.js';

const wordsOf = (text) => new Set(text.toLowerCase().match(/\p{L}+|\d+/gu));

const failureOf = (draft) =>
  draft?.error instanceof StoreError
    ? draft.error
    : badReply('A product in the reply could not be read.');

/**
 * Throws if a row that could not be read may be the one asked for, since leaving it out would read
 * as "not listed". That is so when no row was readable, or when it has as many of the query's words
 * as any that was. An odd advert or accessory therefore spoils nothing.
 */
export function expectNoneMissed(unread, listings, query) {
  if (unread.length === 0) return;
  if (listings.length === 0) throw failureOf(unread[0]);

  const wanted = [...wordsOf(query)];
  function likeness(value) {
    const words = wordsOf(JSON.stringify([value]));
    return wanted.filter((word) => words.has(word)).length;
  }
  const best = Math.max(1, ...listings.map(({ title, brand }) => likeness([title, brand])));
  const missed = unread.find((draft) => likeness(draft?.row ?? draft) >= best);
  if (missed) throw failureOf(missed);
}
