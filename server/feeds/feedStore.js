import { chunks, deleteInBatches, insertRows } from '../catalogue/batches.js';
import { openChange, sweepChanges } from '../catalogue/changes.js';
import { placementColumns } from '../catalogue/feedRows.js';
import { OperatorError } from '../errors.js';

export async function currentFeeds(db) {
  const feeds = await db('feeds').where({ state: 'current' });
  return new Map(feeds.map((feed) => [feed.store_id, feed]));
}

/** A feed that has lost half its rows is more often a broken export than a smaller range. */
export function refuseShrunkFeeds(feeds, current) {
  for (const { storeId, offers } of feeds) {
    const last = current.get(storeId)?.row_count ?? 0;
    if (offers.length >= last / 2) continue;
    throw new OperatorError(
      `The ${storeId} feed has ${offers.length} usable rows, under half of the last one's ${last}. ` +
        'If that is right, add --allow-shrink.',
    );
  }
}

/** For each of these hashes that is known, when that content was first imported. */
export async function firstImports(db, hashes) {
  const rows = await db('feed_files').whereIn('hash', hashes);
  return new Map(rows.map((row) => [row.hash, row.first_imported_at]));
}

function toStoredRow(offer, feedId, position) {
  return {
    feed_id: feedId,
    position,
    listing_id: offer.id,
    title: offer.title,
    brand: offer.brand,
    pack: offer.pack,
    barcode: offer.barcodes[0],
    category_id: offer.categoryId,
    is_medicine: Number(offer.isMedicine),
    price: offer.price,
    mrp: offer.mrp,
    fee: offer.fee,
    in_stock: Number(offer.inStock),
    url: offer.url,
    pins: offer.pins?.join(' '),
    delivery_text: offer.deliveryText,
    fetched_at: offer.fetchedAt,
    ...placementColumns(offer.placement),
  };
}

async function stageFeed(change, feed, onRows) {
  await change.stage(async (trx) => {
    [{ id: feed.id }] = await trx('feeds')
      .insert({
        change_id: change.id,
        store_id: feed.storeId,
        state: 'staged',
        content: feed.content,
        row_count: feed.offers.length,
      })
      .returning('id');
  });
  // In the order of the index on product ids, a batch touches a few of its pages and not hundreds.
  const productOf = (offer) => offer.placement.entry?.product.id ?? '';
  feed.offers.sort((a, b) => (productOf(a) > productOf(b)) - (productOf(a) < productOf(b)));
  let position = 0;
  for (const batch of chunks(feed.offers)) {
    const rows = batch.map((offer) => toStoredRow(offer, feed.id, position++));
    await change.stage((trx) => insertRows(trx, 'feed_rows', rows));
    onRows(rows.length);
  }
}

/**
 * Stages the draft and the feeds in short batches, then makes them all current in one small
 * transaction. Sets each feed's `id`, and leaves its offers in the order of their stored positions.
 */
export async function replaceFeeds(db, { draft, feeds, hashes, now, allowShrink, onRows }) {
  const change = await openChange(db, draft);
  try {
    await change.stageDraft(onRows);
    for (const feed of feeds) await stageFeed(change, feed, onRows);
    await change.publish(async (trx) => {
      // Another import may have finished since the first check.
      if (!allowShrink) refuseShrunkFeeds(feeds, await currentFeeds(trx));
      for (const { id, storeId } of feeds) {
        await trx('feeds')
          .where({ store_id: storeId, state: 'current' })
          .update({ state: 'replaced' });
        await trx('feeds').where({ id }).update({ state: 'current' });
      }
      for (const hash of hashes) {
        await trx('feed_files')
          .insert({ hash, first_imported_at: now })
          .onConflict('hash')
          .ignore();
      }
    });
  } catch (error) {
    await change.abandon();
    throw error;
  }
}

/** Deletes replaced feeds, and whatever failed or killed imports left behind. */
export async function sweepFeeds(db) {
  await sweepChanges(db);
  const open = db('catalogue_changes').where({ state: 'open' }).select('id');
  const spent = await db('feeds').whereNot({ state: 'current' }).whereNotIn('change_id', open);
  for (const { id, row_count: count } of spent) {
    await deleteInBatches(db, 'feed_rows', { feed_id: id }, count);
    await db('feeds').where({ id }).delete();
  }
}
