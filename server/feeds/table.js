import { createReadStream } from 'node:fs';
import { pipeline } from 'node:stream';
import { CsvError, parse } from 'csv-parse';
import { parse as parseAll } from 'csv-parse/sync';
import { fileError, MAX_ROW_BYTES, peekAt } from './files.js';

const DELIMITERS = [',', '\t', ';', '|'];
const HEADER_WITHIN_ROWS = 50;
const LINE_BREAK = /\r\n|\n|\r/g;

const csvOptions = (delimiter) => ({
  delimiter,
  bom: true,
  record_delimiter: ['\r\n', '\n', '\r'],
  ltrim: true,
  relax_quotes: true,
  relax_column_count: true,
  max_record_size: MAX_ROW_BYTES,
});

const columnName = (cell) =>
  cell
    .trim()
    .toLowerCase()
    .replace(/[\s-]+/g, '_');

/** The delimiter under which one of the first rows is the header, and that row's place. */
function findHeader(head, isHeader) {
  const found = DELIMITERS.flatMap((delimiter) => {
    const rows = parseAll(head, {
      ...csvOptions(delimiter),
      to: HEADER_WITHIN_ROWS,
      skip_records_with_error: true,
    }).map((cells) => cells.map(columnName));
    const index = rows.findIndex((names) => isHeader(names));
    return index < 0 ? [] : { delimiter, index, names: rows[index] };
  });
  return found.sort((a, b) => b.names.length - a.names.length)[0];
}

function describeCsvError(error, line) {
  if (error.code === 'CSV_MAX_RECORD_SIZE') {
    return `a row from line ${line} on is over the limit of ${MAX_ROW_BYTES / 1024} kB, or has a quote that is never closed`;
  }
  if (error.code === 'CSV_QUOTE_NOT_CLOSED') {
    return `a quote opened from line ${line} on is never closed; the file may be cut off`;
  }
  return `the table cannot be read from line ${line} on (${error.code})`;
}

/**
 * Streams a CSV or TSV file as `{ line, fields, problem? }`, passing over title rows, blank rows
 * and repeats of the header. Column names are lower-cased, with underscores for spaces and hyphens,
 * both in `fields` and in the array given to `isHeader`. `problem` says why a row's cells may be in
 * the wrong columns. A file that cannot be read throws an OperatorError, which quotes `expected`
 * if no header is found.
 */
export async function* readTable(file, { isHeader, expected = 'the expected columns' }) {
  const { head, tail } = await peekAt(file);
  const header = findHeader(head, isHeader);
  if (!header) {
    throw fileError(file, `no header row with ${expected} was found; is it CSV or TSV in UTF-8?`);
  }
  const { names, delimiter } = header;
  const width = names.findLastIndex(Boolean) + 1;
  const endsInLineBreak = tail.includes('\n') || tail.includes('\r');

  const toRow = (cells, line) => {
    const fields = {};
    for (let column = width - 1; column >= 0; column--) fields[names[column]] = cells[column] ?? '';
    if (cells.findLastIndex(Boolean) < width) return { line, fields };
    const problem = `${cells.length} cells under ${width} columns; a value with a separator needs quotes`;
    return { line, fields, problem };
  };

  const records = pipeline(createReadStream(file), parse(csvOptions(delimiter)), () => {});
  let index = 0;
  let nextLine = 1;
  // A short row waits for the next one: only at the very end does it mean a cut-off file.
  let shortRow;
  try {
    for await (const record of records) {
      const line = nextLine;
      nextLine += record.reduce((lines, cell) => lines + (cell.match(LINE_BREAK)?.length ?? 0), 1);
      const cells = record.map((cell) => cell.trim());
      if (index++ <= header.index || !cells.some(Boolean)) continue;
      if (names.every((name, column) => name === columnName(cells[column] ?? ''))) continue;
      if (shortRow) yield shortRow;
      shortRow = cells.length < width ? toRow(cells, line) : undefined;
      if (!shortRow) yield toRow(cells, line);
    }
  } catch (error) {
    if (error instanceof CsvError) throw fileError(file, describeCsvError(error, nextLine), error);
    throw error;
  }
  if (shortRow) yield endsInLineBreak ? shortRow : { ...shortRow, problem: 'the row is cut off' };
}
