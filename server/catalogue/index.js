import { normaliseBarcode } from '../../rules/barcode.js';
import { describeListing } from '../matching/index.js';
import { createCategoryLists } from './categories.js';
import { matchKeys } from './entries.js';
import { readFedStores, readFeedRows } from './feedRows.js';
import { createGrouping } from './grouping.js';
import { createLiveMatching } from './live.js';
import { openMirror } from './mirror.js';
import { createSearchIndex } from './search/index.js';
import { compareWithEntry } from './verdicts.js';

const MAX_RELATED = 20;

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
  const { shelf, decisions } = mirror;

  /** The other products on which the matcher gives this verdict. */
  function related(product, verdict) {
    const entry = shelf.find(product.id);
    if (!entry) return [];
    const verdictOn = (other) => compareWithEntry(mirror, shelf.partsOf(other), entry).verdict;
    return shelf
      .candidates(matchKeys(shelf.partsOf(entry), entry.source))
      .filter((other) => other !== entry && verdictOn(other) === verdict)
      .slice(0, MAX_RELATED)
      .map((other) => other.product);
  }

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

    otherPacks: (product) =>
      related(product, 'other_pack').sort((a, b) => amountOf(a) - amountOf(b)),

    /** The stores whose feeds have a row that may be this product, or may not. */
    async unsureStores(product) {
      const entry = shelf.find(product.id);
      const ids = related(product, 'unsure').map(({ id }) => id);
      const rows = await readFeedRows(db, ids, { pricesOnly: true });
      const isRuledOut = ({ storeId, listingId }) => {
        const { linked, unlinked } = decisions.about(storeId, { id: listingId });
        return linked || unlinked.has(entry);
      };
      return new Set(rows.filter((row) => !isRuledOut(row)).map((row) => row.storeId));
    },

    feedRows: (productIds, options) => readFeedRows(db, productIds, options),
    fedStores: () => readFedStores(db),

    async close() {
      await mirror.close();
      index.close();
    },
  };
}
