import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { openCatalogue } from '../../catalogue/index.js';
import { openMirror } from '../../catalogue/mirror.js';
import { listReviews } from '../../catalogue/review.js';
import { emptyDatabase, scratchFolder, testDatabase } from '../../testing/database.js';
import { decide } from '../decide.js';
import { importFiles } from '../importFiles.js';
import { readFeedFile } from '../readFile.js';

export const NOW = Date.parse('2027-01-06T12:00:00+05:30');
export const DOLO = 'dolo-650-tablet-15';
export const DOLO_TITLE = "Dolo-650 Tablet 15's";

/** Writes text, bytes or an array of lines to a new file of this name. */
export function fileOf(name, content) {
  const file = path.join(scratchFolder(), name);
  writeFileSync(file, Array.isArray(content) ? `${content.join('\n')}\n` : content);
  return file;
}

function collectingReport() {
  const refusals = [];
  const row = (file, line, reason) => refusals.push(`${line}: ${reason}`);
  return { refusals, report: { row, progress() {} } };
}

/** Reads a file without a database: `{ rows, refusals, warnings }`. */
export async function readFeed(content, { name = 'apollo.csv', ...options } = {}) {
  const { refusals, report } = collectingReport();
  const settings = { now: NOW, report, onTaken() {}, ...options };
  return { ...(await readFeedFile(fileOf(name, content), settings)), refusals };
}

/** A database, a catalogue that stands for a running server's, and the operator's commands. */
export async function openShop(t) {
  const settings = emptyDatabase();
  const db = await testDatabase(t, settings);
  const catalogue = await openCatalogue({ db });
  t.after(() => catalogue.close());

  const decider = (linked) => async (storeId, listingName, productId) => {
    await decide(db, { storeId, listingName, productId, linked });
    await catalogue.sync();
  };

  return {
    settings,
    db,
    catalogue,
    link: decider(true),
    unlink: decider(false),
    reviews: async () => listReviews(await openMirror({ db })),

    /** Imports `{ 'apollo.csv': lines }` as one command. */
    async load(contents, options) {
      const files = Object.entries(contents).map(([name, content]) => fileOf(name, content));
      const { refusals, report } = collectingReport();
      const result = await importFiles(db, files, { now: NOW, report, ...options });
      await catalogue.sync();
      return { ...result, refusals };
    },

    /** A product's feed offers as sorted "store paise" texts. */
    async offers(productId) {
      const rows = (await catalogue.feedRows([productId])).filter((row) => !row.held);
      return rows.map(({ storeId, price }) => `${storeId} ${price}`).sort();
    },

    /** The product that a feed's row belongs to now. */
    async productOf(listingId) {
      const row = await db('feed_rows').where({ listing_id: listingId }).first();
      return catalogue.get(row.product_id);
    },
  };
}

/** A store's live listing. */
export const liveListing = (id, title, more) => ({
  ...{ id, title, brand: null, pack: null, barcodes: [], price: 3000, mrp: 3400 },
  ...{ inStock: true, url: null, imageUrl: null, prescription: false, categoryHint: null },
  ...more,
});
