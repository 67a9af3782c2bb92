import { remember } from './remember.js';
import { BRANDS, MAKERS } from './vocabulary/brands.js';
import { CLAIMS } from './vocabulary/claims.js';
import * as forms from './vocabulary/forms.js';
import { FLAVOURS, INGREDIENTS, TASTES } from './vocabulary/ingredients.js';
import { entriesOf } from './vocabulary/list.js';
import { SPELT_NUMBERS } from './vocabulary/units.js';
import * as variants from './vocabulary/variants.js';
import { CONNECTORS, FILLERS } from './vocabulary/wording.js';

/** `[kind, group, list]`. Where a spelling is in two lists, the later one holds. */
const LISTS = [
  ['claim', '', CLAIMS],
  ['filler', '', FILLERS],
  ['connector', '', CONNECTORS],
  ...Object.entries(INGREDIENTS).map(([category, list]) => ['ingredient', category, list]),
  ['ingredient', 'taste', TASTES],
  ['ingredient', 'flavour', FLAVOURS],
  ['variant', 'line', variants.LINE_WORDS],
  ['variant', 'audience', variants.AUDIENCES],
  ['trait', 'time', variants.TIMES],
  ['trait', 'skin', variants.SKIN_TYPES],
  ['trait', 'intake', variants.INTAKES],
  ['trait', 'grind', variants.GRINDS],
  ['trait', 'site', forms.BROAD_SITES],
  ['variant', 'site', forms.NARROW_SITES],
  ['trait', 'container', forms.REFILLS],
  ['trait', 'container', forms.JARS],
  ['trait', 'injector', forms.INJECTORS],
  ['form', 'dose', forms.DOSE_FORMS],
  ['form', 'portion', forms.PORTIONS],
  ['form', 'use', forms.USES],
  ['form', 'texture', forms.TEXTURES],
];

const SHORTEST_FOLDED = 7;
const LONGEST_SUFFIX = 2;
const SHORTEST_PART = 3;

export const termOf = (word, kind, group = '') => ({ word, kind, group });

/** One spelling for the ways in which a long Sanskrit or Hindi word is written in Latin letters. */
function fold(text) {
  if (text.length < SHORTEST_FOLDED) return text;
  return text
    .replaceAll('ee', 'i')
    .replaceAll('oo', 'u')
    .replaceAll('w', 'v')
    .replace(/([bdgkst])h/g, '$1')
    .replace(/(.)\1/g, '$1')
    .replace(/(?:am|[aes])$/, '');
}

/** A transliterated word without the letters that writers put in or leave out: Kanchanar, Kanchnar. */
export const soundOf = (text) => text.replace(/(?<=.)[ah]/g, '');

/** A tree of words, whose nodes hold the term that the words so far spell. */
function treeOf(lists) {
  const root = new Map();
  for (const [kind, group, list] of lists) {
    for (const spellings of entriesOf(list)) {
      const term = termOf(spellings[0], kind, group);
      for (const spelling of spellings) {
        let node = { next: root };
        for (const word of spelling.split('-')) {
          node.next ??= new Map();
          if (!node.next.has(word)) node.next.set(word, { term: null, next: null });
          node = node.next.get(word);
        }
        node.term = term;
      }
    }
  }
  return root;
}

const WORDS = treeOf(LISTS);
const HERBS = new Map(
  entriesOf(INGREDIENTS.ayurveda)
    .flat()
    .filter((text) => WORDS.get(text)?.term)
    .map((text) => [fold(text), WORDS.get(text).term]),
);

/** `[text, term]` for each listed word that is not part of a phrase. */
export const LISTED_WORDS = [...WORDS].flatMap(([text, { term }]) => (term ? [[text, term]] : []));

export const BRAND_TREE = treeOf([['brand', '', BRANDS]]);
export const MAKER_TREE = treeOf([['maker', '', MAKERS]]);

function unlistedTerm(text) {
  if (text.length <= LONGEST_SUFFIX) return termOf(text, 'variant', 'line');
  const singular = text.length > 3 && text.endsWith('s') && WORDS.get(text.slice(0, -1))?.term;
  const folded = fold(text).replace(/(?<=^.{3,4}[^s])s$/, '');
  return singular || HERBS.get(folded) || termOf(folded, 'coined');
}

/**
 * A lower-case word's term, the phrases that it may begin and the number that it may spell. An
 * unlisted word is `coined`.
 */
export const lookUp = remember((text) => {
  const node = WORDS.get(text);
  return {
    term: node?.term ?? unlistedTerm(text),
    next: node?.next ?? null,
    number: SPELT_NUMBERS.get(text) ?? 0,
  };
});

/** The term of a word without the listed word that ends it: "Aquagel" may be written "Aqua Gel". */
export const stemOf = remember((text) => {
  for (let at = SHORTEST_PART; at <= text.length - SHORTEST_PART; at++) {
    const ending = WORDS.get(text.slice(at))?.term;
    if (ending && /form|variant|claim/.test(ending.kind)) return lookUp(text.slice(0, at)).term;
  }
  return lookUp(text).term;
});

/**
 * The longest phrase that starts with `node` at `tokens[from]`: its term and its last index. One of
 * `gaps` may stand between two of its words.
 */
export function longestPhrase(node, tokens, from, gaps) {
  let found = null;
  for (let last = from; node; node = node.next?.get(tokens[++last]?.text)) {
    if (node.term) found = { term: node.term, last };
    if (gaps?.has(tokens[last + 1]?.text)) last++;
  }
  return found;
}
