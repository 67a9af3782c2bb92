import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { holds } from '../server/testing/property.js';
import { normaliseBarcode } from './barcode.js';
import { isPin } from './pin.js';
import { storeSearchUrl } from './stores.js';

test('a PIN is six digits of text that do not start with 0', () => {
  assert.ok(isPin('560001'));
  for (const pin of ['012345', '56000', '5600011', '56000a', '560001\n', 560001, undefined]) {
    assert.ok(!isPin(pin), String(pin));
  }
});

test('UPC-A and its EAN-13 form are one barcode', () => {
  for (const code of ['884912129741', '0884912129741', '00884912129741']) {
    assert.equal(normaliseBarcode(code), '0884912129741');
  }
  assert.equal(normaliseBarcode('96385074'), '96385074');
  for (const code of ['884912129742', '0', '00000000', '8.9E+12', undefined]) {
    assert.equal(normaliseBarcode(code), null);
  }
});

test('exactly one check digit completes any code', () => {
  holds(
    fc.property(fc.stringMatching(/^[1-9](\d{6}|\d{10,11})$/), (body) => {
      return [...'0123456789'].filter((digit) => normaliseBarcode(body + digit)).length === 1;
    }),
  );
});

test("any text stays text in a store's search link", () => {
  holds(
    fc.property(fc.string({ unit: 'binary' }), (text) => {
      const url = new URL(storeSearchUrl('amazon', text));
      return url.host === 'www.amazon.in' && url.searchParams.get('k') === text;
    }),
  );
  assert.equal(storeSearchUrl('blinkit', 'whey \ud83d'), 'https://blinkit.com/s/?q=whey%20');
});
