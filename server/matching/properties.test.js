import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { CATEGORY_IDS } from '../../rules/categories.js';
import { holds } from '../testing/property.js';
import * as matching from './index.js';
import { asListing, verdictOf } from './testing/listing.js';
import { SUFFIXES } from './testing/mutations.js';

const oneOf = (words) => fc.constantFrom(...words.split(' '));

const WORDINGS = [
  (name, count) => ({ title: `${name} Tablet ${count}'s` }),
  (name, count) => ({
    title: `${name} Tablet`,
    brand: 'Acme Ltd',
    pack: `strip of ${count} tablets`,
  }),
  (name, count) => ({ title: `${name} Strip Of ${count} Tablets` }),
  (name, count) => ({ title: `${name.toUpperCase()} TAB ${count}S` }),
  (name, count) => ({ title: `${name.replaceAll(' ', '-')} Tablet`, pack: `${count} tablets` }),
];

const formula = fc.record({
  suffix: fc.constantFrom('', ...SUFFIXES.filter((suffix) => suffix !== 'Mix')),
  strength: fc.constantFrom('', ...'0.25 0.5 2.5 5 10 15 25 50 250 500 650 50/500 5/10'.split(' ')),
});
const shelf = fc.record({
  unit: fc.constantFrom('', 'mg', ' mg'),
  wording: fc.constantFrom(...WORDINGS),
});
const brand = oneOf('Zorvex Calmora Pentazid Rovalin');
const count = fc.constantFrom(10, 15, 30);

function medicine(name, { suffix, strength }, { unit, wording }, tablets) {
  return wording([name, suffix, strength && strength + unit].filter(Boolean).join(' '), tablets);
}

test('two strengths or suffixes of a medicine are never one product', () => {
  holds(
    fc.property(
      brand,
      formula,
      formula,
      shelf,
      shelf,
      count,
      (name, a, b, ours, theirs, tablets) => {
        for (const other of [b, { ...a, suffix: b.suffix }, { ...a, strength: b.strength }]) {
          if (other.suffix === a.suffix && other.strength === a.strength) continue;
          const verdict = verdictOf(
            medicine(name, a, ours, tablets),
            medicine(name, other, theirs, tablets),
          );
          assert.match(verdict, /different|unsure/);
        }
      },
    ),
    3000,
  );
});

test('one medicine is the same in every store’s wording', () => {
  holds(
    fc.property(brand, formula, shelf, shelf, count, (name, drug, ours, theirs, tablets) => {
      // "B 5" without a unit is the vitamin, which is at worst a missed match.
      fc.pre(!['B', 'K', 'Q'].includes(drug.suffix));
      const [a, b] = [ours, theirs].map((store) => medicine(name, drug, store, tablets));
      assert.equal(verdictOf(a, b), 'same');
      assert.equal(verdictOf(asListing(matching.describeListing(a)), b), 'same');
    }),
    1000,
  );
});

const piece = fc.oneof(
  oneOf(
    'Dolo Himalaya Dr Vitamin C D3 Whey Neem Tablet Tablets Sachet Cream Oil Face Wash Plus Men',
  ),
  oneOf("pack strip of with for by x mg ml g kg lb fl oz 's SPF buy get free combo flavour per"),
  oneOf('+ / % & , | ( ) - ... &amp; &#0; constructor __proto__ आँवला İ \u0000 \ud800'),
  oneOf('0 1 2 15 60 650 0.5 1,000 99999999999999999999999'),
);
const text = fc.oneof(
  fc
    .array(fc.tuple(piece, fc.constantFrom(' ', ' ', '')), { maxLength: 14, size: 'max' })
    .map((pairs) => pairs.flat().join('')),
  fc.string({ unit: 'binary' }),
);
const listing = fc.record({ title: text, brand: fc.option(text), pack: fc.option(text) });

function useEverything(a, b) {
  const [ours, theirs] = [a, b].map(matching.readListing);
  const result = matching.compareListings(ours, theirs);
  assert.deepEqual(matching.compareListings(theirs, ours), result);
  assert.doesNotMatch(result.reason, /\p{Cc}/u);
  assert.ok(matching.blockingKeys(ours).length > 0);
  const product = matching.describeListing(a);
  assert.doesNotMatch(`${product.name}${product.brand}${product.packSize}`, /\p{Cc}/u);
  assert.ok(
    product.quantity === null ||
      (product.quantity.amount > 0 && Number.isFinite(product.quantity.amount)),
  );
  const kind = matching.classifyListing(a);
  assert.ok(kind.outOfScope || CATEGORY_IDS.includes(kind.categoryId));
  assert.ok(matching.searchWords(a.title).every((word) => /^\S+$/.test(word)));
  return product;
}

test('any text is read, and the order of two listings does not matter', () => {
  holds(
    fc.property(listing, listing, text, (a, b, more) => {
      useEverything(a, b);
      useEverything(a, { ...a, title: `${a.title} ${more}` });
    }),
    1500,
  );
});

test('a huge, repetitive title is cut short and not searched without end', () => {
  holds(
    fc.property(
      fc.array(piece, { minLength: 1, maxLength: 3 }),
      fc.constantFrom('', ' '),
      (pieces, gap) => {
        const title = (pieces.join(gap) + gap).repeat(20_000);
        const product = useEverything({ title, brand: title, pack: title }, { title });
        assert.ok(product.name.length < 1100);
      },
    ),
    60,
  );
});
