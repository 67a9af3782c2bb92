import { CATEGORY_IDS } from '../../rules/categories.js';

const byName = ({ product: a }, { product: b }) =>
  a.name.localeCompare(b.name, 'en') ||
  (a.quantity?.amount ?? 0) - (b.quantity?.amount ?? 0) ||
  (a.id < b.id ? -1 : 1);

/** Each category's products by name, sorted when first asked for after a change. */
export function createCategoryLists() {
  const lists = new Map(CATEGORY_IDS.map((id) => [id, { entries: [], products: undefined }]));
  const changed = ({ product }) =>
    Object.assign(lists.get(product.categoryId), { products: undefined });

  return {
    changed,
    add(entries) {
      for (const entry of entries) changed(entry).entries.push(entry);
    },
    products(categoryId, isMerged) {
      const list = lists.get(categoryId);
      if (!list) return [];
      // Sorting in place keeps the work small when only a few entries have been added.
      list.products ??= list.entries
        .sort(byName)
        .filter((entry) => !isMerged(entry))
        .map((entry) => entry.product);
      return list.products;
    },
  };
}
