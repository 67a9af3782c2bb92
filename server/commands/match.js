import { readTable } from '../feeds/table.js';
import { compareListings, readListing } from '../matching/index.js';

function readSide(fields, side) {
  const [title, brand, pack, barcode] = ['title', 'brand', 'pack', 'barcode'].map(
    (name) => fields[`${side}_${name}`],
  );
  return readListing({ title, brand, pack, barcodes: barcode ? [barcode] : [] });
}

function judge({ fields, problem }) {
  if (problem) return { verdict: 'unsure', reason: problem };
  if (!fields.a_title || !fields.b_title)
    return { verdict: 'unsure', reason: 'a title is missing' };
  return compareListings(readSide(fields, 'a'), readSide(fields, 'b'));
}

/** Prints one line for each row, so that the output can be laid beside the file. */
export async function run([file]) {
  const rows = readTable(file, {
    isHeader: (names) => names.includes('a_title') && names.includes('b_title'),
    expected: 'a_title and b_title',
  });
  for await (const row of rows) {
    const { verdict, reason } = judge(row);
    process.stdout.write(`${verdict}\t${reason}\n`);
  }
}
