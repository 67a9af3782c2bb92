import assert from 'node:assert/strict';
import { truncateSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import fc from 'fast-check';
import { OperatorError } from '../errors.js';
import { holds } from '../testing/property.js';
import { MAX_FILE_BYTES, MAX_ROW_BYTES } from './files.js';
import { readTable } from './table.js';
import { fileOf } from './testing/feeds.js';

async function rowsOf(file) {
  const rows = [];
  const isHeader = (names) => names.includes('title') && names.includes('sale_price');
  for await (const row of readTable(file, { isHeader })) rows.push(row);
  return rows;
}

const read = (content) => rowsOf(fileOf('table.csv', content));

const SAVED_FORMS = {
  clean: 'title,sale_price\n"Zinc, 50 mg",₹30\n',
  'BOM and CRLF': '\ufefftitle,sale_price\r\n"Zinc, 50 mg",₹30\r\n',
  'CR alone': 'title,sale_price\r"Zinc, 50 mg",₹30\r',
  semicolons: 'title;sale_price\nZinc, 50 mg;₹30',
  tabs: 'title\tsale_price\nZinc, 50 mg\t₹30\n',
  'UTF-16': Buffer.from('\ufefftitle\tsale_price\r\nZinc, 50 mg\t₹30\r\n', 'utf16le'),
  'header case and padding': ' TITLE , Sale-Price\n "Zinc, 50 mg", ₹30 \n',
  'title and blank rows': 'sep=,\nPrices; March\n\nTitle,Sale Price\n,\n"Zinc, 50 mg",₹30\n\n',
  'spare columns': 'title,sale_price,,\n"Zinc, 50 mg",₹30,,\n',
  'a repeated header': 'title,sale_price\n"Zinc, 50 mg",₹30\nTitle,Sale Price\n',
};

for (const [form, content] of Object.entries(SAVED_FORMS)) {
  test(`reads a table saved with ${form}`, async () => {
    const rows = await read(content);
    assert.deepEqual(
      rows.map(({ fields, problem }) => problem ?? fields),
      [{ title: 'Zinc, 50 mg', sale_price: '₹30' }],
    );
  });
}

test('a row has the line on which it starts', async () => {
  const rows = await read('Report\r\n\r\ntitle,sale_price\r\n"a\r\nb",1\r\n\r\nc,2\r\n');
  assert.deepEqual(
    rows.map(({ line }) => line),
    [4, 7],
  );
});

test('flags an unquoted separator and a cut-off last row, but not a short row', async () => {
  const rows = await read('title,sale_price,pin\na,1,299.00,560001\nb,2\nc,34');
  assert.match(rows[0].problem, /4 cells under 3 columns/);
  assert.equal(rows[1].problem, undefined);
  assert.match(rows[2].problem, /cut off/);
});

test('refuses a file that is missing, empty, too large, or no table, with the cause', async () => {
  const huge = fileOf('huge.csv', 'title,sale_price\n');
  truncateSync(huge, MAX_FILE_BYTES + 1);
  await assert.rejects(rowsOf(huge), /over the limit of 512 MB/);
  await assert.rejects(rowsOf(`${huge}.gone`), /no such file/);
  await assert.rejects(rowsOf(path.dirname(huge)), /not a regular file/);
  await assert.rejects(read(''), /empty/);
  await assert.rejects(read('a,b\n1,2\n'), /no header row/);
  await assert.rejects(read('title,sale_price\n"a,1\nb,2\n'), /never closed/);
  await assert.rejects(read(`title,sale_price\n${'a'.repeat(MAX_ROW_BYTES * 2)},1\n`), /128 kB/);
});

test('any bytes give rows or a clear refusal', () =>
  holds(
    fc.asyncProperty(fc.boolean(), fc.uint8Array({ maxLength: 200 }), async (header, bytes) => {
      const content = Buffer.concat([Buffer.from(header ? 'title,sale_price\n' : ''), bytes]);
      const result = await read(content).catch((error) => error);
      assert.ok(Array.isArray(result) || result instanceof OperatorError, result);
    }),
    60,
  ));
