import { LRUCache } from 'lru-cache';
import MiniSearch from 'minisearch';
import { ITEMS } from './items.js';

const MAX_WORDS = 20;

const tokenize = (text) => text.toLowerCase().match(/[a-z]+|\d+(\.\d+)?/g) ?? [];

const index = new MiniSearch({ fields: ['name', 'pack', 'ingredients'], tokenize });
index.addAll(
  ITEMS.map(({ name, packSize, ingredients }, id) => ({
    id,
    name,
    pack: packSize,
    ingredients: ingredients.join(' '),
  })),
);

const isWord = (term) => /^[a-z]{2}/.test(term);

const ranked = new LRUCache({
  max: 500,
  memoMethod: (words) =>
    index
      .search(words, {
        boost: { name: 3 },
        prefix: isWord,
        fuzzy: (term) => isWord(term) && term.length > 5 && 1,
      })
      .filter(({ queryTerms }) => queryTerms.some(isWord))
      .map(({ id }) => ITEMS[id]),
});

/** Items that share any word with the text, best first. Like a store's search, it is loose. */
export const rankItems = (text) => ranked.memo(tokenize(text).slice(0, MAX_WORDS).join(' '));
