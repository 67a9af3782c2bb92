import { chunks } from './batches.js';
import { commitChange, draftSize } from './changes.js';
import { currentFeedRows, listingOfRow, placementColumns } from './feedRows.js';
import { createGrouping } from './grouping.js';

const ROWS_A_CHANGE = 100;

async function rowsWhere(db, column, values, filter = {}) {
  const rows = [];
  for (const batch of chunks([...new Set(values)])) {
    const query = currentFeedRows(db).whereIn(column, batch).where(filter);
    rows.push(await query.select('feed_rows.*', 'store_id'));
  }
  return rows.flat();
}

async function rowsDecidedBy(db, decisions) {
  const rows = [];
  for (const storeId of new Set(decisions.map((decision) => decision.store_id))) {
    const ofStore = decisions.filter((decision) => decision.store_id === storeId);
    for (const column of ['listing_id', 'title']) {
      const values = ofStore.map((decision) => decision[column]).filter(Boolean);
      rows.push(await rowsWhere(db, column, values, { store_id: storeId }));
    }
  }
  return rows.flat();
}

/** What must change in a row, if anything. */
function correctionOf(row, mirror, grouping) {
  const listing = listingOfRow(row);
  const current = mirror.shelf.find(row.product_id);
  const { linked, unlinked } = mirror.decisions.about(row.store_id, listing);
  const isSettled = current?.product.id === row.product_id && !unlinked.has(current);
  if (isSettled && !linked && !row.linked && grouping.keep(current, row.store_id, listing)) {
    return undefined;
  }

  const values = placementColumns(grouping.place(row.store_id, listing));
  if (values.product_id === row.product_id && values.linked === row.linked) return undefined;
  return { where: { feed_id: row.feed_id, position: row.position }, values };
}

/**
 * Places again the current feed rows that these decisions are about, or whose products have been
 * merged or, with `contested`, have a member that does not stand. Each row is compared afresh, so a
 * merge carries no row to a product it does not match.
 * It is safe to repeat, and every import does, which mends whatever a crash left undone.
 */
export async function settleFeedRows(mirror, { decisions = [], contested } = {}) {
  const { db, shelf, members } = mirror;
  await mirror.sync();
  const productIds = shelf.mergedIds().concat(contested ? members.contestedIds() : []);
  const found = [
    ...(await rowsDecidedBy(db, decisions)),
    ...(await rowsWhere(db, 'product_id', productIds)),
  ];
  const rows = [...new Map(found.map((row) => [`${row.feed_id} ${row.position}`, row])).values()];
  let mergedMore = false;
  for (const batch of chunks(rows, ROWS_A_CHANGE)) {
    const grouping = createGrouping(mirror);
    const corrections = batch.map((row) => correctionOf(row, mirror, grouping)).filter(Boolean);
    const draft = grouping.draft();
    if (corrections.length + draftSize(draft) === 0) continue;
    await commitChange(db, draft, {
      async alongside(trx) {
        for (const { where, values } of corrections) {
          await trx('feed_rows').where(where).update(values);
        }
      },
    });
    await mirror.sync();
    mergedMore ||= draft.product_merges.some((merge) => merge.into_id);
  }
  if (mergedMore) await settleFeedRows(mirror);
}

/**
 * Merges products that two processes made at the same time from different wordings. `known` is how
 * many entries this process had when it made its own, whose rows are `ownProducts`.
 */
export async function mergeDuplicates(mirror, known, ownProducts) {
  await mirror.sync();
  const ownIds = new Set(ownProducts.map(({ id }) => id));
  const arrived = mirror.shelf.entries.slice(known);
  const own = arrived.filter(({ product }) => ownIds.has(product.id));
  const others = arrived.filter(({ product }) => !ownIds.has(product.id));
  for (const batch of chunks(own.length < others.length ? own : others)) {
    const grouping = createGrouping(mirror);
    for (const { source } of batch) grouping.place(source.storeId, { ...source, barcodes: [] });
    const draft = grouping.draft();
    if (draftSize(draft) === 0) continue;
    await commitChange(mirror.db, draft);
    await mirror.sync();
  }
}
