import { searchWords } from '../matching/index.js';
import { STARTER_PRODUCTS } from './starter/index.js';

// Words that leave a product's ingredients as they are. Any other word ("Plus", "Cold", "SP") may
// change them, and so makes another line.
const STRENGTH_OR_FORM = new Set(
  searchWords(
    'mg mcg g ml iu tablet tablets capsule capsules softgel softgels syrup suspension oral drops ' +
      'liquid sachet chewable strip bottle of',
  ),
);

const lineOf = (name) =>
  searchWords(name)
    .filter((word) => !STRENGTH_OR_FORM.has(word) && !/^[\d.]+$/.test(word))
    .join(' ');

const byLine = new Map();
for (const { name, ingredients } of STARTER_PRODUCTS) {
  const line = lineOf(name);
  const known = byLine.get(line) ?? ingredients;
  byLine.set(
    line,
    known.filter((ingredient) => ingredients.includes(ingredient)),
  );
}

/** What all starter products of this product's line contain: Dolo 250 Suspension is paracetamol. */
export const ingredientsOfLine = ({ name }) => byLine.get(lineOf(name)) ?? [];
