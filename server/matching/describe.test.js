import assert from 'node:assert/strict';
import { test } from 'node:test';
import { describeListing, storeQuery } from './index.js';
import { listingOf } from './testing/listing.js';

const described = (text) => describeListing(listingOf(text));

test('a name starts with the brand and drops the pack, the maker and the sales talk', () => {
  const names = [
    ['Dolo 650 Tablet ¦ Micro Labs Ltd ¦ strip of 15 tablets', 'Dolo 650 Tablet', 'Dolo'],
    ['Neem Face Wash - For All Skin Types ¦ DERMIA ¦ 100 ml', 'Dermia Neem Face Wash', 'Dermia'],
    ['NEURAVIT FORTE SR TABLET 10S', 'Neuravit Forte SR Tablet', 'Neuravit'],
    ['Dot &amp; Key Cica Serum 30ml | Reduces Acne Marks', 'Dot & Key Cica Serum', 'Dot & Key'],
    [
      'Nutrivia Whey (Chocolate, 1 kg / 2.2 lb) for Recovery',
      'Nutrivia Whey Chocolate',
      'Nutrivia',
    ],
    ['Vedika Tulsi - 60 Capsules | Boosts Immu...', 'Vedika Tulsi Capsules', 'Vedika'],
  ];
  for (const [text, name, brand] of names) {
    const product = described(text);
    assert.deepEqual([product.name, product.brand], [name, brand]);
  }
});

test('the quantity is the total over a multipack', () => {
  const packs = [
    ['Shelcal 500, 15 tablets (Pack of 3)', '3 x 15 tablets', 45, 'tablet'],
    ['Nutrivia Fish Oil, Pack of 60 Softgels', '60 capsules', 60, 'capsule'],
    ["Nutrivia Biotin Gummies 30's", '30 gummies', 30, 'gummy'],
    ['Nutrivia Whey 4.4 lb', '4.4 lb', 1996, 'g'],
    ['Nutrivia Whey 25g Protein, 4.4 lb (2 kg)', '2 kg', 2000, 'g'],
    ['Rose Toner ¦ Dermia ¦ 2x100 ml', '2 x 100 ml', 200, 'ml'],
    ['Maltiva Drink 1.5KG (2 x 750g)', '2 x 750 g', 1500, 'g'],
    ['Vedika Amla Juice ¦ ¦ 1000', '1 L', 1000, 'ml'],
    ['Calpol 250mg/5ml Suspension 60 ml', '60 ml', 60, 'ml'],
    ['Dermia Sunscreen SPF 50 100ml+20ml', '120 ml', 120, 'ml'],
  ];
  for (const [text, packSize, amount, unit] of packs) {
    const product = described(text);
    assert.deepEqual([product.packSize, product.quantity], [packSize, { amount, unit }], text);
  }
});

test('a strength is never taken for the pack', () => {
  for (const text of ['Dolo 650 Tablet', 'Telma 40 Tablet', 'Liv.52 Tablet', 'Dermia SPF 50 Gel']) {
    const { packSize, quantity } = described(text);
    assert.deepEqual([packSize, quantity], ['', null], text);
  }
});

test('a bundle has no unit price, and servings are kept where they are stated', () => {
  assert.equal(described('Vedika Amla Juice 1L + Vedika Neem Oil 100 ml').quantity, null);
  assert.equal(described('Nutrivia Creatine (100 g, 33 Servings)').servings, 33);
  assert.equal(described('Nutrivia Creatine 100 g').servings, null);
});

test('a store is asked for the name without its signs', () => {
  assert.equal(storeQuery({ name: 'Dolo 650 Tablet' }), 'Dolo 650 Tablet');
  assert.equal(storeQuery({ name: 'Dermia (New) 10% Serum, "Rose"' }), 'Dermia New 10% Serum Rose');
});
