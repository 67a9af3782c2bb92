import { setImmediate as letOthersRun } from 'node:timers/promises';
import PQueue from 'p-queue';
import { readChanges } from './changes.js';
import { createDecisions } from './decisions.js';
import { entryFromRow, starterEntries } from './entries.js';
import { createShelf } from './shelf.js';

const OPENING_SLICE_ROWS = 2000;
const SYNC_SLICE_ROWS = 300;

/**
 * This process's copy of the catalogue: the starter products, then the log of changes.
 * `onAdded(entries, shelf)` and `onMerged(entry)` keep the caller's own indexes up to date.
 */
export async function openMirror({ db, partsKept, onAdded = () => {}, onMerged = () => {} }) {
  const shelf = createShelf({ partsKept });
  const decisions = createDecisions(shelf);
  const turns = new PQueue({ concurrency: 1 });
  let lastRead = 0;
  let revision = 0;
  let closed = false;

  function addAll(records) {
    const added = records.filter((record) => shelf.add(record)).map(({ entry }) => entry);
    if (added.length > 0) onAdded(added);
  }

  function apply(draft) {
    addAll(draft.products.map(entryFromRow));
    for (const row of draft.product_merges) {
      const entry = shelf.merge(row.product_id, row.into_id);
      if (entry) onMerged(entry);
    }
    for (const row of draft.barcodes) shelf.recordBarcode(row);
    for (const row of draft.decisions) decisions.record(row);
  }

  async function catchUp(sliceRows) {
    if (closed) return;
    for await (const { draft, finished } of readChanges(db, lastRead, sliceRows)) {
      if (closed) return;
      apply(draft);
      for (const change of finished) {
        lastRead = change.revision;
        if (!change.barcodes_only) revision = change.revision;
      }
      await letOthersRun();
    }
  }

  const starters = starterEntries();
  addAll(starters);
  for (const { entry, barcodes } of starters) {
    for (const code of barcodes) shelf.recordBarcode({ code, product_id: entry.product.id });
  }
  await catchUp(OPENING_SLICE_ROWS);

  return {
    db,
    shelf,
    decisions,
    get revision() {
      return revision;
    },
    sync: () => turns.add(() => catchUp(SYNC_SLICE_ROWS)),
    close() {
      closed = true;
      return turns.onIdle();
    },
  };
}
