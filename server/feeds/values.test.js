import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { holds } from '../testing/property.js';
import { createDateReader } from './dates.js';
import { Refusal } from './refusal.js';
import { storeNamed, storeOfFileName } from './storeNames.js';
import { NOW } from './testing/feeds.js';
import * as values from './values.js';

/** The value, or the cause under which its row is refused. */
function outcome(read, text) {
  try {
    return read(text);
  } catch (refusal) {
    if (refusal instanceof Refusal) return refusal.cause;
    throw refusal;
  }
}

const ist = (text) => Date.parse(`${text}+05:30`);

const READERS = {
  amount: [
    (text) => values.readAmount(text, 'price'),
    {
      'Rs. 1,299.00': 129900,
      '499.00 INR': 49900,
      '₹1,23,456': 12345600,
      '': null,
      '68 50': 'unreadable price',
      '₹2.10/tablet': 'unreadable price',
      '30,15': 3015,
      '₹1.299,5': 129950,
      '1,299': 129900,
      '1,23,45': 'unreadable price',
      1.299: 'unreadable price',
      '#DIV/0!': 'unreadable price',
      '-5': 'unreadable price',
      '15.00 USD': 'currency is not INR',
      $15: 'currency is not INR',
    },
  ],
  PINs: [
    values.readPins,
    {
      '': null,
      'All India': null,
      '560001; 110*': ['560001', '110'],
      '560 001': ['560001'],
      '560001.0': ['560001'],
      '5600xx|40': ['5600', '40'],
      '400 101': 'ambiguous PIN',
      '4,11,101': 'unreadable PIN',
      56001: 'unreadable PIN',
      '560001-560010': 'unreadable PIN',
      Bengaluru: 'unreadable PIN',
      'N/A': 'unreadable PIN',
      ';': 'unreadable PIN',
    },
  ],
  stock: [
    (text) => values.readStock(text, ''),
    {
      '': true,
      'In Stock': true,
      TRUE: true,
      12: true,
      0: false,
      out_of_stock: false,
      preorder: false,
      maybe: 'unreadable stock',
      '-1': 'unreadable stock',
    },
  ],
  delivery: [
    (text) => values.readDeliveryText(text, undefined, NOW),
    {
      '': null,
      '2-3 days': '2-3 days',
      15: '15 min',
      2: 'ambiguous delivery time',
      soon: 'unreadable delivery time',
    },
  ],
  barcode: [
    values.readBarcode,
    {
      884912129741: '0884912129741',
      "'0884912129741": '0884912129741',
      884912129742: null,
      '8.9E+12': 'barcode mangled by a spreadsheet',
    },
  ],
  'Merchant shipping': [
    values.readShippingFee,
    {
      'IN:::49.00 INR': 4900,
      'IN::Standard:0 INR': 0,
      'IN:KA::49 INR': null,
      'IN:::49 INR,IN::Fast:99 INR': null,
      'US:::5 USD': null,
    },
  ],
  date: [
    (text) => createDateReader(NOW).read(text),
    {
      '2024-02-01': ist('2024-02-01T00:00'),
      '2024-02-01 16:30': ist('2024-02-01T16:30'),
      '2024-02-01T11:00:00Z': ist('2024-02-01T16:30'),
      '1 Feb 2024': ist('2024-02-01T00:00'),
      '01-Feb-24': ist('2024-02-01T00:00'),
      'February 1, 2024': ist('2024-02-01T00:00'),
      '13/02/2024': ist('2024-02-13T00:00'),
      '2/13/24 4:30 PM': ist('2024-02-13T16:30'),
      '2024-02-30': 'unreadable date',
      '1 Feb': 'unreadable date',
      yesterday: 'unreadable date',
      45323: 'unreadable date',
      '2027-01-07': 'date is in the future',
    },
  ],
};

for (const [name, [read, cases]] of Object.entries(READERS)) {
  test(`reads or refuses: ${name}`, () => {
    for (const [text, expected] of Object.entries(cases)) {
      assert.deepEqual(outcome(read, text), expected, text);
    }
    const likely = fc.string({ unit: fc.constantFrom(...'0123456789 ,.;:/-*TINR₹'), size: '+1' });
    holds(fc.property(fc.oneof(fc.string(), likely), (text) => !Number.isNaN(outcome(read, text))));
  });
}

test('a PIN cell with digits never means the whole country', () => {
  const cell = fc.stringMatching(/^[ ,;*]{0,2}\d[\d ,;*]{0,12}$/);
  holds(fc.property(cell, (text) => outcome(values.readPins, text) !== null));
});

test('a store is known by its id or name, also within a file name', () => {
  assert.deepEqual(['Tata 1mg', 'AMAZON.IN', 'Apollo Pharmacy', 'Myntra'].map(storeNamed), [
    'tata1mg',
    'amazon',
    'apollo',
    undefined,
  ]);
  const files = [
    'a/Big Basket (2).csv',
    '1mg.tsv',
    'zepto2.xml',
    'amazon/x.csv',
    'amazon-zepto.csv',
  ];
  assert.deepEqual(files.map(storeOfFileName), [
    'bigbasket',
    'tata1mg',
    'zepto',
    undefined,
    undefined,
  ]);
});
