import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { DOLO, DOLO_TITLE, openShop } from '../../feeds/testing/feeds.js';
import { holds } from '../../testing/property.js';

const TITLES = [
  "Dolopar-650 Tablet 15's",
  'Dolo 156.25 mg Suspension 60 ml',
  'Zorvita Ashvagandha 60 Capsules',
  'Zorvita Vitamin D3 2000 IU 60 Capsules',
  'Zorvita Vitamin B1 60 Tablets',
  'Zorvita Vitamin B12 60 Tablets',
  'Zorvita Vitamin C 60 Tablets',
  'Zorvita Magnesium Syrup 200 ml',
  'Zorvita Magnesium 200 Tablet 10s',
  'Zorvita Magnesium 200 mg 30 Tablets',
  'Zorvita Turmeric 60 Capsules',
  'Zorvita Milk Face Wash 100 ml',
  'Zorvita Rose Face Wash 100 ml',
  'Zorvita Rose Face Wash 200 ml',
  'Zorvita Sandalwood Face Wash 100 ml',
  'Bolve Care Zinc 60 Tablets',
  'Zorvita Olvera Care Lotion 100 ml',
  ...Array.from({ length: 300 }, (_, n) => `Quelmora Zinc ${n + 1} mg 60 Tablets`),
];

test('search', async (t) => {
  const { catalogue, load } = await openShop(t);
  await load({ 'apollo.csv': ['title,price', ...TITLES.map((title) => `${title},100`)] });
  const names = (text) => catalogue.search(text, { limit: 50 }).products.map(({ name }) => name);

  await t.test('forgives the ways in which shoppers type', () => {
    const expected = {
      vi: /^Vi|Vitamin/,
      dolo650: /^Dolo 650/,
      "DOLO-650 15's": /^Dolo 650/,
      'dolo 650 15s': /^Dolo 650/,
      'dolo 650 t': /^Dolo 650/,
      'dlo 650': /^Dolo 650/,
      'buy dolo 650 online': /^Dolo 650/,
      'zorv vit d3': /^Zorvita Vitamin D3/,
      'zorvita ashwagandha': /^Zorvita Ash/,
      'zorvita ashvag': /^Zorvita Ash/,
      'ozrvita b12': /^Zorvita Vitamin B12/,
      'zor vita b12': /^Zorvita Vitamin B12/,
      'zinco vit': /^Zincovit/,
      quelmorazinc: /^Quelmora Zinc/,
      kuelmora: /^Quelmora/,
      quelmurra: /^Quelmora/,
      kuelmoraa: /^Quelmora/,
      'zorvita mlk': /^Zorvita Milk/,
      'zorvita facewsh': /Face Wash/,
      chyavanprsh: /Chyawanprash/,
      'dolo 650mg': /^Dolo 650/,
      'ON whey': /^Optimum Nutrition/,
      'zorvita haldi': /^Zorvita Turmeric/,
      'zorvita vitamin d': /^Zorvita Vitamin D3/,
      'डोलो ६५०': /^Dolo 650/,
      च्यवनप्राश: /Chyawanprash/,
      'zorvita विटामिन डी': /^Zorvita Vitamin D3/,
      'dolo 💊': /^Dolo/,
    };
    for (const [text, name] of Object.entries(expected))
      assert.match(names(text)[0] ?? '', name, text);
  });

  await t.test('finds brands, and new products of their lines, by ingredient', () => {
    for (const text of ['paracetamol', 'paracetmol']) {
      assert.ok(names(text).includes('Dolo 650 Tablet'), text);
    }
    assert.match(names('paracetamol 156.25')[0], /^Dolo/);
  });

  await t.test('puts a main ingredient above a lesser one, and Glucon-D below vitamin D', () => {
    const isBefore = (text, first, second) => {
      const [at, laterAt] = [first, second].map((name) =>
        names(text).findIndex((other) => other.startsWith(name)),
      );
      assert.ok(at >= 0 && at < laterAt, text);
    };
    isBefore('ashwagandha', 'Zorvita Ash', 'Dabur Chyawanprash');
    isBefore('vitamin c', 'Limcee', 'Zorvita Vitamin C');
    isBefore('vitamin d', 'Shelcal', 'Glucon-D');
  });

  await t.test('shows one pack of each line before further packs', () => {
    const scents = names('zorvita face wash').map((name) => name.split(' ')[1]);
    assert.deepEqual(scents, ['Milk', 'Rose', 'Sandalwood', 'Rose']);
  });

  await t.test('sees a mistyped brand that begins another word, but bends no brand', () => {
    assert.match(names('olve care')[0], /^Bolve Care/);
    assert.match(names('olve care')[1], /Olvera Care/);
    assert.deepEqual(names('bolve care'), ['Bolve Care Zinc Tablets']);
  });

  await t.test('finds a strength in mg with or without its unit, and in no other unit', () => {
    const found = names('zorvita magnesium 200mg');
    assert.equal(found.length, 2);
    assert.match(found[0], /200 mg/);
    assert.match(found[1], /200 Tablet/);
  });

  await t.test('never bends a number or the letter of a vitamin', () => {
    const [first, ...rest] = names('dolo 650');
    assert.equal(first, catalogue.get(DOLO).name);
    assert.ok(rest.length > 0 && rest.every((name) => name.includes('650')));
    assert.deepEqual(names('dolo 651'), []);
    assert.deepEqual(names('quelmora zinc 999'), []);
    assert.equal(names('zorvita b1').length, 1);
    assert.equal(names('zorvita vitamin c').length, 1);
  });

  await t.test('pages neither repeat nor lose a product', () => {
    const seen = [];
    for (let hasMore = true; hasMore;) {
      const page = catalogue.search('quel', { offset: seen.length, limit: 20 });
      seen.push(...page.products);
      ({ hasMore } = page);
    }
    assert.deepEqual([seen.length, new Set(seen).size], [300, 300]);
  });

  await t.test('is poor when it finds little or has to guess', () => {
    const isPoor = (text) => catalogue.search(text).poor;
    assert.deepEqual(['quelmora', 'kuelmora', 'xqzjw'].map(isPoor), [false, true, true]);
  });

  await t.test("takes a shopper's text as words, never as syntax", () => {
    assert.deepEqual(names('"dolo* (650) ^'), names('dolo 650'));
    assert.deepEqual(names('xqzjw OR dolo'), []);
    const piece = fc.oneof(
      fc.constantFrom('"', '*', 'NOT', 'dolo', ':', '1.5'),
      fc.string({ unit: 'binary' }),
    );
    holds(fc.property(fc.array(piece), (pieces) => Array.isArray(names(pieces.join(' ')))));
  });

  await t.test("knows the words of every store's title", async () => {
    await load({ 'zepto.csv': ['title,price', `${DOLO_TITLE} | Relieves Headache,30`] });
    assert.deepEqual(names('relieves dolo'), ['Dolo 650 Tablet']);
    assert.equal(names('dolo 650')[0], 'Dolo 650 Tablet');
  });
});
