import { isKnownColumn, kindOfHeader, mapColumns } from './columns.js';
import { createDateReader } from './dates.js';
import { fileError, hashFile, peekAt } from './files.js';
import { readMerchantXml } from './merchantXml.js';
import { Refusal, refuse } from './refusal.js';
import { cellsOf, readNamedBarcode, readOffer } from './row.js';
import { storeOfFileName } from './storeNames.js';
import { readTable } from './table.js';

const EXPECTED = 'a title and a price (or, for a barcode list, a title and a barcode)';

/** Yields `{ line, problem, kind, cell }` whatever the file's format. */
async function* readRecords(file, { hasStore }) {
  const layouts = new Map();
  const { head } = await peekAt(file);
  const isXml = head.toString().trimStart().startsWith('<');
  const repeats = new Set();

  function isHeader(header) {
    if (!kindOfHeader(header)) return false;
    const { repeated } = mapColumns(header);
    if (repeated) repeats.add(repeated);
    return true;
  }

  function layoutOf(header) {
    const { columns } = mapColumns(header);
    const kind = isXml ? 'feed' : kindOfHeader(header);
    if (repeats.size > 0) throw fileError(file, `two columns are named "${[...repeats][0]}"`);
    if (kind === 'feed' && !hasStore && !columns.store) {
      throw fileError(file, 'nothing says which store this is for; add --store ID');
    }
    return { columns, kind };
  }

  const rows = isXml
    ? readMerchantXml(file, { isWanted: isKnownColumn })
    : readTable(file, { isHeader, expected: EXPECTED });
  for await (const { line, fields, problem } of rows) {
    // A table has one layout; XML items each have the elements they need.
    const key = isXml ? Object.keys(fields).join() : '';
    if (!layouts.has(key)) layouts.set(key, layoutOf(Object.keys(fields)));
    const { columns, kind } = layouts.get(key);
    yield { line, problem, kind, cell: cellsOf(fields, columns) };
  }
}

/**
 * Reads a feed or a barcode list into `{ file, hash, kind, rows, refused, warnings }`, the last two
 * being counts by cause. A feed's row has `fetchedAt` only if it is dated. `report` hears of each
 * refused row and of progress; `onTaken` may throw to stop at a limit.
 */
export async function readFeedFile(file, { givenStore, now, report, onTaken }) {
  const result = { file, rows: [], refused: new Map(), warnings: new Map() };
  const count = (counts, cause) => counts.set(cause, (counts.get(cause) ?? 0) + 1);
  const fileStore = storeOfFileName(file);
  const about = { givenStore, fileStore, now, warn: (cause) => count(result.warnings, cause) };
  const dates = createDateReader(now);
  const undecided = [];

  function attempt(line, read) {
    try {
      read();
    } catch (refusal) {
      if (!(refusal instanceof Refusal)) throw refusal;
      count(result.refused, refusal.cause);
      report.row(file, line, refusal.reason);
    }
  }

  function take({ line, problem, kind, cell }) {
    if (problem) refuse('malformed row', problem);
    const row = kind === 'feed' ? readOffer(cell, about) : readNamedBarcode(cell);
    row.line = line;
    row.fetchedAt = row.captured ? dates.read(row.captured) : null;
    (row.fetchedAt === undefined ? undecided : result.rows).push(row);
    onTaken();
  }

  let seen = 0;
  for await (const record of readRecords(file, { hasStore: Boolean(givenStore ?? fileStore) })) {
    result.kind = record.kind;
    attempt(record.line, () => take(record));
    report.progress(`Reading ${file}`, ++seen);
  }
  for (const row of undecided) {
    attempt(row.line, () => {
      row.fetchedAt = dates.settle(row.captured);
      result.rows.push(row);
    });
  }
  if (result.rows.length === 0) {
    const causes = [...result.refused.keys()].join(', ');
    throw fileError(
      file,
      causes ? `none of its rows is usable (${causes})` : 'it has no rows or items',
    );
  }
  result.rows.sort((a, b) => a.line - b.line);
  return { ...result, hash: await hashFile(file) };
}
