import { normaliseBarcode } from '../../rules/barcode.js';
import { describeListing } from '../matching/index.js';
import { createCategoryLists } from './categories.js';
import { matchKeys } from './entries.js';
import { readFedStores, readFeedRows } from './feedRows.js';
import { createGrouping } from './grouping.js';
import { createLiveMatching } from './live.js';
import { openMirror } from './mirror.js';
import { createSearchIndex } from './search/index.js';
import { entriesCompare } from './verdicts.js';

const MAX_OTHER_PACKS = 20;

const amountOf = (product) => product.quantity?.amount ?? Number.MAX_SAFE_INTEGER;

/**
 * The products, their barcodes and the search index, held in memory. Reads are synchronous; `sync`
 * picks up what other processes have changed. Products are shared objects: do not modify them.
 */
export async function openCatalogue({ db }) {
  const index = createSearchIndex();
  const categories = createCategoryLists();
  const mirror = await openMirror({
    db,
    watcher: {
      added(entries) {
        index.add(entries);
        categories.add(entries);
      },
      merged: categories.changed,
      reworded: index.reword,
    },
  });
  const { shelf } = mirror;

  return {
    ...createLiveMatching(mirror),
    get size() {
      return shelf.size;
    },
    get revision() {
      return mirror.revision;
    },
    sync: mirror.sync,

    get: (id) => shelf.find(id)?.product,
    inCategory: (categoryId) => categories.products(categoryId, shelf.isMerged),
    search: (text, page) => index.search(shelf, text, page),

    byBarcode(typed) {
      const code = normaliseBarcode(typed);
      const named = shelf.barcodeName(code);
      // The named product may have arrived after the barcode list did.
      const entry = shelf.barcodeOwner(code) ?? (named && createGrouping(mirror).entryNamed(named));
      if (entry) return { product: entry.product };
      return named && { name: describeListing(named).name };
    },

    otherPacks(product) {
      const entry = shelf.find(product.id);
      if (!entry) return [];
      return shelf
        .candidates(matchKeys(shelf.partsOf(entry), entry.source))
        .filter((other) => other !== entry && entriesCompare(shelf, entry, other) === 'other_pack')
        .slice(0, MAX_OTHER_PACKS)
        .map((other) => other.product)
        .sort((a, b) => amountOf(a) - amountOf(b));
    },

    feedRows: (productIds, options) => readFeedRows(db, productIds, options),
    fedStores: () => readFedStores(db),

    async close() {
      await mirror.close();
      index.close();
    },
  };
}
