import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { blockingKeys, compareListings, readListing } from './index.js';
import { listingOf, verdictOf } from './testing/listing.js';
import { DIFFERENT, OTHER_PACK, SAME, UNSURE } from './testing/pairs.js';

const PAIRS = { same: SAME, other_pack: OTHER_PACK, different: DIFFERENT, unsure: UNSURE };
const read = (text) => readListing(listingOf(text));

for (const [verdict, pairs] of Object.entries(PAIRS)) {
  describe(verdict, () => {
    for (const [a, b] of pairs) {
      test(`${a} and ${b}`, () => {
        const result = compareListings(read(a), read(b));
        assert.equal(result.verdict, verdict, result.reason);
        assert.deepEqual(compareListings(read(b), read(a)), result);
      });
    }
  });
}

describe('barcodes', () => {
  const [OLD, NEW] = ['2000000000015', '2000000000022'];
  const coded = (title, ...barcodes) => ({ title, barcodes });

  test('an equal barcode settles what the words leave open', () => {
    const [a, b] = ['Nutrivia Whey', 'Nutrivia Whey Chocolate 1 kg'];
    assert.equal(verdictOf(coded(a), coded(b)), 'unsure');
    assert.equal(verdictOf(coded(a, OLD), coded(b, OLD)), 'same');
  });

  test('an equal barcode does not overrule a conflict', () => {
    const dolo = coded("Dolo 650 Tablet 15's", OLD);
    assert.equal(verdictOf(dolo, coded("Dolo 500 Tablet 15's", OLD)), 'different');
    assert.equal(verdictOf(dolo, coded("Dolo 650 Tablet 15's (Pack of 3)", OLD)), 'other_pack');
    assert.equal(verdictOf(dolo, coded("Calpol 650 Tablet 15's", OLD)), 'unsure');
  });

  test('an old and a new barcode are one product', () => {
    const title = "Dolo 650 Tablet 15's";
    assert.equal(verdictOf(coded(title, OLD), coded(title, NEW)), 'same');
  });

  test('UPC-A and EAN-13 are one code, and an invalid code is none', () => {
    const [a, b] = ['Nutrivia Whey', 'Nutrivia Whey 1 kg'];
    assert.equal(verdictOf(coded(a, '884912129741'), coded(b, '0884912129741')), 'same');
    assert.equal(verdictOf(coded(a, '884912129740'), coded(b, '884912129740')), 'unsure');
  });
});

describe('blocking keys', () => {
  test('the packs and wordings of one product share a key', () => {
    for (const [a, b] of [...SAME, ...OTHER_PACK]) {
      const keys = blockingKeys(read(a));
      assert.ok(
        blockingKeys(read(b)).some((key) => keys.includes(key)),
        `${a} and ${b}`,
      );
    }
  });

  test('buckets stay small when one brand has thousands of products', () => {
    const herbs = 'Neem Amla Tulsi Giloy Brahmi Karela Jamun Arjuna Moringa Garlic'.split(' ');
    const lines = [...'bcdfghjklm'].flatMap((first) =>
      [...'nprstvz'].map((last) => `Zo${first}a${last}ix`),
    );
    const sizes = new Map();
    for (const name of [...lines, 'Pure'].flatMap((line) =>
      herbs.map((herb) => `${line} ${herb}`),
    )) {
      for (const strength of [100, 250, 500, 1000]) {
        for (const key of blockingKeys(read(`Vedika ${name} ${strength} mg, 60 Tablets`))) {
          sizes.set(key, (sizes.get(key) ?? 0) + 1);
        }
      }
    }
    assert.ok(Math.max(...sizes.values()) <= herbs.length * 4);
  });
});
