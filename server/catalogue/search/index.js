import Database from 'better-sqlite3';
import { readingsOf, withBrandSlip } from './query.js';
import { fitsUnits, rank } from './ranking.js';
import { createSpelling } from './spelling.js';

// Ranking every match of "vi" would take too long, so only the first of each kind are ranked.
const RANKED_A_KIND = 120;
const MAX_RESULTS = 2000;
const FEW_RESULTS = 3;
const LONGEST_INDEXED_PREFIX = 3;
const MAX_COMPLETIONS = 30;
// Bounds the work for a long query that nothing answers.
const MAX_TERMS_TRIED = 24;
// Marks an extra token for the first word of a name. No search word contains it.
const LEAD = '^';

const document = ({ words, otherWords }) =>
  LEAD + words.slice(1, words.indexOf(' ', 1)) + words + otherWords;

const quoted = (word) => `"${word.replaceAll('"', '""')}"`;

/**
 * An FTS5 expression, or undefined if a term is in no product. Words are always quoted, so a
 * shopper's text is never syntax.
 */
function expression(terms, spelling, { wholeWords = false, leading = false } = {}) {
  const groups = terms.map(({ word, prefix, synonyms, corrections }, index) => {
    const others = [...synonyms, ...corrections].filter(spelling.has);
    const mark = leading && index === 0 ? LEAD : '';
    const spelt = (words) => words.map((each) => quoted(mark + each));
    if (!prefix || wholeWords) return spelt(spelling.has(word) ? [word, ...others] : others);
    const starred = (starts) => spelt(starts).map((start) => `${start}*`);
    // Single letters have no index of their own, which would slow the build by a tenth.
    if (word.length === 1) return [...starred(spelling.startsOf(word)), ...spelt(others)];
    // FTS5 reads every row of a prefix that it has no index for, but whole words only as needed.
    const most = mark.length + word.length <= LONGEST_INDEXED_PREFIX ? 1 : MAX_COMPLETIONS;
    const completions = spelling.completions(word, most + 1);
    const useStar = completions.length > most;
    return [...(useStar ? starred([word]) : spelt(completions)), ...spelt(others)];
  });
  if (groups.some((group) => group.length === 0)) return undefined;
  return groups.map((group) => `(${group.join(' OR ')})`).join(' AND ');
}

/** The search index: an in-memory FTS5 table whose rowids are the entries' ranks. */
export function createSearchIndex() {
  const db = new Database(':memory:');
  db.exec(`create virtual table products using fts5(
    words, content='', detail=none, columnsize=0, prefix='2 3',
    tokenize="ascii tokenchars '.${LEAD}'")`);
  // Every segment slows a query, so they are merged a little sooner than FTS5 would.
  db.exec(`insert into products (products, rank) values ('automerge', 3)`);
  const insert = db.prepare('insert into products (rowid, words) values (?, ?)');
  const remove = db.prepare(
    `insert into products (products, rowid, words) values ('delete', ?, ?)`,
  );
  const select = db.prepare('select rowid from products where products match ? limit ?').pluck();
  const spelling = createSpelling();

  const add = db.transaction((entries) => {
    for (const entry of entries) {
      insert.run(entry.rank, document(entry));
      spelling.learn(entry.words + entry.otherWords);
    }
  });

  const reword = db.transaction((earlierWords) => {
    // FTS5 writes a segment whenever rowids go backwards.
    for (const [entry, otherWords] of [...earlierWords].sort(([a], [b]) => a.rank - b.rank)) {
      remove.run(entry.rank, document({ words: entry.words, otherWords }));
      insert.run(entry.rank, document(entry));
      spelling.learn(entry.otherWords.slice(otherWords.length));
    }
  });

  /** The matches to rank: the first of all, and of a crowd also the first of each better kind. */
  function poolOf(terms, widest) {
    const pool = new Set(select.all(widest, RANKED_A_KIND));
    if (pool.size < RANKED_A_KIND) return pool;
    const narrower = new Set([
      expression(terms, spelling, { wholeWords: true }),
      expression(terms, spelling, { leading: true }),
      expression(terms, spelling, { leading: true, wholeWords: true }),
    ]);
    narrower.delete(widest);
    narrower.delete(undefined);
    for (const query of narrower) for (const at of select.all(query, RANKED_A_KIND)) pool.add(at);
    return pool;
  }

  /** The first `count` matches or more. Their order does not depend on `count`, so pages agree. */
  function matches(terms, widest, count, shelf) {
    const toEntries = (ranks) =>
      [...ranks]
        .map((at) => shelf.entries[at])
        .filter((entry) => !shelf.isMerged(entry) && fitsUnits(entry, terms));
    const pool = poolOf(terms, widest);
    if (pool.size === 0) return [];
    const isCrowd = pool.size >= RANKED_A_KIND;

    const start = ` ${terms[0].word} `;
    const leadsAName = [...pool].some((at) => shelf.entries[at].words.startsWith(start));
    const slipped = isCrowd || leadsAName ? undefined : withBrandSlip(terms, spelling);
    const byBrand = slipped && expression(slipped, spelling, { leading: true, wholeWords: true });
    if (byBrand) for (const at of select.all(byBrand, RANKED_A_KIND)) pool.add(at);

    const ranked = rank(toEntries(pool), slipped ?? terms);
    if (!isCrowd || ranked.length >= count) return ranked;
    const rest = select.all(widest, MAX_RESULTS).filter((at) => !pool.has(at));
    return [...ranked, ...toEntries(rest)];
  }

  return {
    add,
    reword,
    search(shelf, text, { offset = 0, limit = 20 } = {}) {
      const end = offset + limit;
      const tried = new Set();
      let termsTried = 0;
      for (const { terms, guessed } of readingsOf(text, spelling)) {
        const query = expression(terms, spelling);
        if (!query || tried.has(query)) continue;
        tried.add(query);
        termsTried += terms.length;
        if (termsTried > MAX_TERMS_TRIED) break;
        const found = matches(terms, query, end + 1, shelf);
        if (found.length === 0) continue;
        return {
          products: found.slice(offset, end).map((entry) => entry.product),
          hasMore: found.length > end,
          poor: Boolean(guessed) || found.length < FEW_RESULTS,
        };
      }
      return { products: [], hasMore: false, poor: true };
    },
    close: () => db.close(),
  };
}
