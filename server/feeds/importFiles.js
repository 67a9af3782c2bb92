import { formatRupees, toRupees } from '../../rules/money.js';
import { draftSize } from '../catalogue/changes.js';
import { readHeldRows } from '../catalogue/feedRows.js';
import { MATCHER_VERSION } from '../catalogue/matcherVersion.js';
import { openMirror } from '../catalogue/mirror.js';
import { rederiveProducts } from '../catalogue/rederive.js';
import { mergeDuplicates, settleFeedRows } from '../catalogue/settle.js';
import { OperatorError } from '../errors.js';
import {
  currentFeeds,
  firstImports,
  refuseShrunkFeeds,
  replaceFeeds,
  sweepFeeds,
} from './feedStore.js';
import { peekAt } from './files.js';
import { groupOffers, nameBarcodes } from './groupOffers.js';
import { readFeedFile } from './readFile.js';

// Rows are grouped in memory: this many peak at about 1.4 GB.
const MAX_ROWS = 300_000;
const PARTS_KEPT = 20_000;

async function readFiles(files, { maxRows, ...options }) {
  for (const file of files) await peekAt(file);
  let taken = 0;
  const onTaken = () => {
    if (++taken <= maxRows) return;
    throw new OperatorError(`One import takes at most ${maxRows} usable rows.`);
  };
  const read = [];
  for (const file of new Set(files)) {
    read.push(await readFeedFile(file, { ...options, onTaken }));
  }
  return read;
}

/** One feed for each store: `{ storeId, offers, content }`, where `content` names what was read. */
function gatherFeeds(files, firstImported, now) {
  const feeds = new Map();
  for (const { file, hash, rows } of files) {
    for (const offer of rows) {
      if (!feeds.has(offer.storeId)) feeds.set(offer.storeId, { offers: [], hashes: new Set() });
      offer.file = file;
      offer.fetchedAt ??= firstImported.get(hash) ?? now;
      feeds.get(offer.storeId).offers.push(offer);
      feeds.get(offer.storeId).hashes.add(hash);
    }
  }
  return [...feeds].map(([storeId, { offers, hashes }]) => {
    // The sum tells when a sale in an unchanged file has begun or ended.
    const total = offers.reduce((sum, offer) => sum + offer.price, 0);
    const content = [MATCHER_VERSION, total, ...[...hashes].sort()].join(' ');
    return { storeId, offers, content, held: 0, unlinked: 0, unsure: 0 };
  });
}

/** Reports and counts the rows that were stored but are not shown. */
async function reportWithheld(db, feeds, report) {
  const productIds = new Set();
  for (const feed of feeds) {
    for (const { placement, file, line } of feed.offers) {
      if (placement.doubts.length > 0) feed.unsure += 1;
      if (placement.entry) productIds.add(placement.entry.product.id);
      else {
        feed.unlinked += 1;
        report.row(file, line, 'unlinked by the operator');
      }
    }
  }
  for await (const row of readHeldRows(db, [...productIds])) {
    const feed = feeds.find(({ id }) => id === row.feed_id);
    if (!feed) continue;
    feed.held += 1;
    const { file, line, price } = feed.offers[row.position];
    report.row(file, line, `held for review: ${formatRupees(toRupees(price))} is implausible`);
  }
}

/**
 * Imports feeds and barcode lists: all of them or, with an OperatorError, none. `report` has
 * `row(file, line, reason)` for each row that gives no offer, and `progress(task, done, total)`.
 * Resolves with `{ files, feeds, newProducts, barcodes }`.
 */
export async function importFiles(db, paths, options) {
  const { store, allowShrink, report, now = Date.now(), maxRows = MAX_ROWS } = options;
  const files = await readFiles(paths, { givenStore: store, now, report, maxRows });
  const feedFiles = files.filter(({ kind }) => kind === 'feed');
  const hashes = feedFiles.map(({ hash }) => hash);
  const feeds = gatherFeeds(feedFiles, await firstImports(db, hashes), now);
  const current = await currentFeeds(db);
  if (!allowShrink) refuseShrunkFeeds(feeds, current);
  for (const feed of feeds) feed.unchanged = current.get(feed.storeId)?.content === feed.content;
  const changed = feeds.filter((feed) => !feed.unchanged);

  await rederiveProducts(db);
  const mirror = await openMirror({ db, partsKept: PARTS_KEPT });
  const offers = changed.flatMap((feed) => feed.offers);
  const known = mirror.shelf.entries.length;
  const grouping = groupOffers(mirror, offers, report);
  const draft = grouping.draft();
  const named = files.flatMap(({ kind, rows }) => (kind === 'barcodes' ? rows : []));
  const barcodes = nameBarcodes(mirror, grouping, named);
  draft.barcodes = [...draft.barcodes, ...barcodes.rows];

  const total = draftSize(draft) + offers.length;
  let saved = 0;
  const onRows = (count) => report.progress('Saving', (saved += count), total);
  if (total > 0)
    await replaceFeeds(db, { draft, feeds: changed, hashes, now, allowShrink, onRows });

  await mergeDuplicates(mirror, known, draft.products);
  await settleFeedRows(mirror, { decisions: mirror.decisions.all, contested: true });
  await reportWithheld(db, changed, report);
  await sweepFeeds(db);
  return { files, feeds, newProducts: draft.products.length, barcodes };
}
