import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DOLO_TITLE, readFeed } from './testing/feeds.js';

const pick = (rows, ...fields) => rows.map((row) => fields.map((field) => row[field]));

const merchantXml = (...items) => [
  '<?xml version="1.0"?>',
  '<rss xmlns:g="http://base.google.com/ns/1.0"><channel><title>Shop</title>',
  ...items.map((item) => `<item><title><![CDATA[${DOLO_TITLE}]]></title>${item}</item>`),
  '</channel></rss>',
];

test('reads every optional column', async () => {
  const { rows } = await readFeed([
    'SKU,Product Name,Selling Price (₹),M.R.P.,Link,Pincode,ETA Days,In Stock,Delivery Fee,EAN,Captured',
    `d1,${DOLO_TITLE},30.15,33.5,https://a.example/d,560*,2-3,no,Free,884912129741,2025-04-16`,
  ]);
  assert.deepEqual(
    pick(rows, 'id', 'price', 'mrp', 'url', 'pins', 'deliveryText', 'inStock', 'fee', 'barcodes'),
    [['d1', 3015, 3350, 'https://a.example/d', ['560'], '3 days', false, 0, ['0884912129741']]],
  );
  assert.equal(rows[0].fetchedAt, Date.parse('2025-04-16T00:00+05:30'));
});

test('each refused row is reported with its line and reason, and an MRP is no price', async () => {
  const { rows, refusals } = await readFeed([
    'title,price,mrp,city',
    `${DOLO_TITLE},30,34,`,
    `${DOLO_TITLE},,34,`,
    `${DOLO_TITLE},0,34,`,
    ',30,34,',
    'Basmati Rice 5 kg,500,600,',
    `${DOLO_TITLE},30,34,Pune`,
    `${DOLO_TITLE} ${'x'.repeat(1000)},30,34,`,
  ]);
  assert.equal(rows.length, 1);
  assert.deepEqual(
    refusals.map((refusal) => refusal.split(': ').slice(0, 2).join(' ')),
    [
      '3 no price',
      '4 no price',
      '5 no title',
      '6 out of scope',
      '7 a place without a PIN',
      '8 field too long',
    ],
  );
});

test('a row that is not UTF-8 is refused, and control characters are dropped', async () => {
  const text = `title,price\nDolo\x1b[2J 650\0 Tablet,30\nCr\xe8me Face Wash 50 ml,90\n`;
  const { rows, refusals } = await readFeed(Buffer.from(text, 'latin1'));
  assert.equal(rows[0].title, 'Dolo 650 Tablet');
  assert.match(refusals[0], /^3: not UTF-8/);
});

test('a link that is not http(s) and an invalid barcode are left out, with a warning', async () => {
  const { rows, warnings } = await readFeed([
    'title,price,url,gtin',
    `${DOLO_TITLE},30,javascript:alert(1),123`,
  ]);
  assert.deepEqual(pick(rows, 'url', 'barcodes'), [[null, []]]);
  assert.equal(warnings.size, 2);
});

test('the store comes from --store, then the column, then the name of the file', async () => {
  const lines = [
    'title,price,store',
    ...['Tata 1MG', '', 'Shop 7'].map((s) => `${DOLO_TITLE},30,${s}`),
  ];
  const plain = await readFeed(lines);
  assert.deepEqual(pick(plain.rows, 'storeId').flat(), ['tata1mg', 'apollo']);
  assert.match(plain.refusals[0], /^4: unknown store/);
  const given = await readFeed(lines, { givenStore: 'zepto' });
  assert.deepEqual(pick(given.rows, 'storeId').flat(), ['zepto', 'zepto']);
  assert.match(given.refusals[0], /^2: another store/);
  await assert.rejects(readFeed(['title,price', 'Dolo,30'], { name: 'x.csv' }), /add --store/);
});

test('01/02/2024 is read only if other dates of the file settle the order', async () => {
  const dated = (...dates) =>
    readFeed(['title,price,captured', ...dates.map((date) => `${DOLO_TITLE},30,${date}`)]);
  const first = async (...dates) => (await dated(...dates)).rows[0].fetchedAt;
  assert.equal(await first('01/02/2024', '13/02/2024'), Date.parse('2024-02-01T00:00+05:30'));
  assert.equal(await first('01/02/2024', '02/13/2024'), Date.parse('2024-01-02T00:00+05:30'));
  for (const others of [['2024-02-13'], ['13/02/2024', '02/13/2024']]) {
    assert.match((await dated('01/02/2024', ...others)).refusals[0], /^2: ambiguous date/);
  }
});

test('reads an Admitad export', async () => {
  const { rows, refusals } = await readFeed([
    'available;categoryId;currencyId;id;name;oldprice;picture;price;url;vendor',
    `true;7;INR;a1;${DOLO_TITLE};34;https://i.example/1.png;30;https://ad.example/?ulp=x;Micro Labs`,
    `true;7;USD;a2;${DOLO_TITLE};;;1;;`,
  ]);
  assert.deepEqual(pick(rows, 'id', 'brand', 'price', 'mrp', 'imageUrl'), [
    ['a1', 'Micro Labs', 3000, 3400, 'https://i.example/1.png'],
  ]);
  assert.deepEqual(refusals, ['3: currency is not INR: "USD"']);
});

test('Merchant XML and TSV give the same offers', async () => {
  const over = '2026-01-01T00:00+0530/2026-02-01T00:00+0530';
  const xml = merchantXml(
    '<g:shipping><g:country>IN</g:country><g:price>49 INR</g:price></g:shipping><g:price>34.00 INR</g:price><g:sale_price>30.00 INR</g:sale_price>',
    `<g:price>34 INR</g:price><g:sale_price>20 INR</g:sale_price><g:sale_price_effective_date>${over}</g:sale_price_effective_date><g:availability>out of stock</g:availability>`,
  );
  const tsv = [
    'title\tprice\tsale price\tsale price effective date\tavailability\tshipping(country:region:service:price)',
    `${DOLO_TITLE}\t34.00 INR\t30.00 INR\t\t\tIN:::49 INR`,
    `${DOLO_TITLE}\t34 INR\t20 INR\t${over}\tout of stock\t`,
  ];
  for (const content of [xml, tsv]) {
    assert.deepEqual(
      pick((await readFeed(content)).rows, 'title', 'price', 'mrp', 'fee', 'inStock'),
      [
        [DOLO_TITLE, 3000, 3400, 4900, true],
        [DOLO_TITLE, 3400, null, null, false],
      ],
    );
  }
});

test('a shipping price or a second price is never taken for the price', async () => {
  const { refusals } = await readFeed(
    merchantXml(
      '<g:price>30 INR</g:price>',
      '<g:shipping><g:price>49 INR</g:price></g:shipping>',
      '<g:price>30 INR</g:price><g:price>3 INR</g:price>',
    ),
  );
  assert.deepEqual(refusals, [
    '4: no price',
    '5: malformed row: the item has two different <price> values',
  ]);
});

test('refuses XML that is cut off, oversized or defines entities', async () => {
  const whole = merchantXml('<g:price>30 INR</g:price>');
  await assert.rejects(readFeed(whole.slice(0, -1)), /broken or cut off/);
  await assert.rejects(readFeed(merchantXml(`<a>${'x'.repeat(300_000)}</a>`)), /128 kB/);
  const entity = '<!DOCTYPE rss [<!ENTITY p "30">]>';
  const using = merchantXml('<g:price>&p;</g:price>').toSpliced(1, 0, entity);
  await assert.rejects(readFeed(using), /undefined entity/);
});

test('a file with no usable row or an unclear header is unusable', async () => {
  await assert.rejects(readFeed(['title,price']), /no rows/);
  await assert.rejects(readFeed(['title,price', 'Dolo 650,']), /none of its rows/);
  await assert.rejects(readFeed(['title,mrp', 'Dolo 650,34']), /no header row/);
  await assert.rejects(readFeed(['title,ean,our cost', 'Dolo,884912129741,3']), /no header row/);
  await assert.rejects(readFeed(['title,price,Price', 'Dolo 650,3,4']), /two columns/);
});

test('columns that tell variants and multipacks apart become part of the listing', async () => {
  const { rows } = await readFeed([
    'title,price,flavour,multipack,is_bundle,param',
    'Zorvita Whey 1 kg,2000,Mango,2,,',
    'Zorvita Whey Mango 1 kg (Pack of 2),2000,Mango,2,no,',
    'Zorvita Whey 1 kg,2000,,1,yes,',
    'Zorvita Whey,2000,,,,Flavour:Mango|Origin:India|Weight:1 kg',
  ]);
  assert.deepEqual(pick(rows, 'title', 'pack'), [
    ['Zorvita Whey 1 kg Mango (Pack of 2)', null],
    ['Zorvita Whey Mango 1 kg (Pack of 2)', null],
    ['Zorvita Whey 1 kg Combo', null],
    ['Zorvita Whey Mango', '1 kg'],
  ]);
});
