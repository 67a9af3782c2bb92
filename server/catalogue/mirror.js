import { setImmediate as letOthersRun } from 'node:timers/promises';
import PQueue from 'p-queue';
import { readChanges } from './changes.js';
import { createDecisions } from './decisions.js';
import { entryFromRow, starterEntries } from './entries.js';
import { createMembers } from './members.js';
import { withWords } from './search/words.js';
import { createShelf } from './shelf.js';

const OPENING_SLICE_ROWS = 2000;
const SYNC_SLICE_ROWS = 300;

/**
 * This process's copy of the catalogue: the starter products, then the log of changes.
 * `watcher` keeps the caller's own indexes up to date: it hears of entries `added`, of an entry
 * `merged` or unmerged, and of entries `reworded`, as a map to their earlier `otherWords`.
 */
export async function openMirror({ db, partsKept, watcher }) {
  const shelf = createShelf({ partsKept });
  const decisions = createDecisions(shelf);
  const members = createMembers({ shelf, decisions });
  const turns = new PQueue({ concurrency: 1 });
  let lastRead = 0;
  let revision = 0;
  let closed = false;

  function addAll(records) {
    const added = records.filter((record) => shelf.add(record)).map(({ entry }) => entry);
    watcher?.added(added);
  }

  function addWords(rows) {
    const before = new Map();
    for (const row of rows) {
      const entry = shelf.find(row.product_id);
      if (!entry) continue;
      if (!before.has(entry)) before.set(entry, entry.otherWords);
      entry.otherWords = withWords(entry.otherWords, row.words.split(' '));
    }
    watcher?.reworded(before);
  }

  function apply(draft) {
    addAll(draft.products.map(entryFromRow));
    for (const row of draft.product_merges) {
      const entry = shelf.merge(row.product_id, row.into_id);
      if (entry) watcher?.merged(entry);
    }
    for (const row of draft.product_members) members.record(row);
    addWords(draft.product_words);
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
        if (!change.minor) revision = change.revision;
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
    members,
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
