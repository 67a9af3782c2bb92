import { readFileSync } from 'node:fs';
import { parse } from 'csv-parse/sync';
import { CATEGORY_IDS } from '../../../rules/categories.js';

const list = (cell) => (cell ? cell.split(';') : []);

function readCategory(categoryId) {
  const rows = parse(readFileSync(new URL(`${categoryId}.csv`, import.meta.url)), {
    columns: true,
  });
  return rows.map((row, position) => ({
    demand: Number(row.demand),
    position,
    product: {
      id: row.id,
      name: row.name,
      brand: row.brand,
      categoryId,
      packSize: row.packSize,
      servings: row.servings ? Number(row.servings) : null,
      barcodes: list(row.barcodes),
      ingredients: list(row.ingredients),
    },
  }));
}

/**
 * The real products that every new database starts with, most commonly bought first: by the
 * `demand` column (1 is highest), then by position in the category's file. Phones store the ids,
 * so an id never changes.
 */
export const STARTER_PRODUCTS = CATEGORY_IDS.flatMap(readCategory)
  .sort((a, b) => a.demand - b.demand || a.position - b.position)
  .map(({ product }) => product);
