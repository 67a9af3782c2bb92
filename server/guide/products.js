import { ingredientsOfLine } from '../catalogue/ingredients.js';
import { searchWords } from '../matching/index.js';
import { namesMedicine } from './safety/answer.js';

const CANDIDATES = 50;
const FOR_THE_SKIN = /\b(?:serum|cream|gel|lotion|moisturi[sz]er|sunscreen|wash|cleanser|face)/i;

/** A name as packs would print it. */
const packWording = (name) =>
  name
    .replace(/\b(?:supplements?|products?)\b/gi, ' ')
    .replace(/\bvitamin d\b/i, 'vitamin d3')
    .replace(/\b(electrolyte|multivitamin)s\b/i, '$1');

/**
 * The products that carry every word of `name` in their own name, or in their main ingredient.
 * Search alone would not do, since it forgives typos and missing words.
 */
function productsNamed(catalogue, name) {
  const text = packWording(name);
  const wanted = searchWords(text);
  if (wanted.length === 0) return [];
  const holdsAll = (words) => wanted.every((word) => words.includes(word));
  const isNamed = ({ brand, name, packSize }) =>
    holdsAll(searchWords(`${brand} ${name} ${packSize}`));
  const isMadeOf = (product) => holdsAll(searchWords(ingredientsOfLine(product)[0] ?? ''));

  const { products } = catalogue.search(text, { offset: 0, limit: CANDIDATES });
  // "Vitamin C" means the tablets, not a serum.
  const candidates = products.filter(
    ({ categoryId }) => categoryId !== 'skincare' || FOR_THE_SKIN.test(name),
  );
  const named = candidates.filter(isNamed);
  return [...named.filter(isMadeOf), ...named, ...candidates.filter(isMadeOf)];
}

const isAllowed = (product) => !product.isMedicine && !namesMedicine(product.name);

/**
 * Sorts names into catalogue `products`, one a name, and `unresolvedNames`.
 * A medicine's name is dropped, since even as plain text it would be a recommendation.
 */
export function resolveNames(catalogue, names) {
  const productNames = [];
  const unresolvedNames = [];
  const products = new Map();
  for (const name of new Set(names)) {
    const named = productsNamed(catalogue, name);
    const product = named.find(isAllowed);
    if (namesMedicine(name) || (named.length > 0 && !product)) continue;

    productNames.push(name);
    if (product) products.set(product.id, product);
    else unresolvedNames.push(name);
  }
  return { productNames, products: [...products.values()], unresolvedNames };
}
