import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { parse } from 'csv-parse/sync';
import { normaliseBarcode } from '../../../rules/barcode.js';
import { CATEGORY_IDS } from '../../../rules/categories.js';
import { needsShared, sharedPath } from '../../testing/sharedData.js';
import { STARTER_PRODUCTS } from './index.js';

const BARCODE_LIST = 'barcodes/barcodes.csv';
const named = (start) => STARTER_PRODUCTS.filter(({ name }) => name.startsWith(start));
const distinct = (values) => new Set(values).size;

test('there are at least 250 products, and 25 in every category', () => {
  assert.ok(STARTER_PRODUCTS.length >= 250);
  for (const id of CATEGORY_IDS) {
    assert.ok(STARTER_PRODUCTS.filter(({ categoryId }) => categoryId === id).length >= 25, id);
  }
});

test('no id, and no name and pack, occurs twice', () => {
  assert.equal(distinct(STARTER_PRODUCTS.map(({ id }) => id)), STARTER_PRODUCTS.length);
  const packs = STARTER_PRODUCTS.map(({ name, packSize }) => `${name} ${packSize}`);
  assert.equal(distinct(packs), STARTER_PRODUCTS.length);
});

test('every product is well formed', () => {
  for (const { id, name, brand, packSize, servings, ingredients } of STARTER_PRODUCTS) {
    assert.match(id, /^[a-z0-9-]{1,64}$/);
    assert.ok(name.startsWith(`${brand} `), id);
    assert.match(packSize, /^[\d.]+ (g|kg|lb|ml|l|tablets|capsules|gummies|lozenges)$/, id);
    assert.ok(servings === null || (Number.isInteger(servings) && servings > 0), id);
    assert.ok(ingredients.length > 0, id);
  }
});

test('Dolo 650 is among the first, with no price', () => {
  assert.deepEqual(
    STARTER_PRODUCTS.slice(0, 7).find(({ id }) => id === 'dolo-650-tablet-15'),
    {
      id: 'dolo-650-tablet-15',
      name: 'Dolo 650 Tablet',
      brand: 'Dolo',
      categoryId: 'medicines',
      packSize: '15 tablets',
      servings: null,
      barcodes: [],
      ingredients: ['paracetamol'],
    },
  );
});

test('products come with their sibling strengths, flavours and packs', () => {
  for (const name of ['Dolo 500', 'Shelcal 500', 'Shelcal HD', 'Shelcal XT']) {
    assert.equal(named(name).length, 1, name);
  }
  const whey = named('MuscleBlaze Biozyme Performance Whey');
  assert.ok(distinct(whey.map(({ name }) => name)) >= 3);
  assert.ok(distinct(whey.map(({ packSize }) => packSize)) >= 2);
  assert.ok(named('Cetaphil Gentle Skin Cleanser').length >= 3);
});

test('barcodes are valid and belong to one product each', () => {
  const codes = STARTER_PRODUCTS.flatMap(({ barcodes }) => barcodes);
  assert.ok(codes.length >= 24);
  assert.equal(distinct(codes), codes.length);
  for (const code of codes) assert.equal(normaliseBarcode(code), code);
});

test('the public barcode list names each brand and pack', needsShared(BARCODE_LIST), () => {
  const rows = parse(readFileSync(sharedPath(BARCODE_LIST)), { columns: true });
  const squash = (text) => text.toLowerCase().replace(/[^a-z0-9]/g, '');
  const titles = new Map(rows.map((row) => [row.barcode, squash(row.title)]));
  for (const { id, brand, packSize, barcodes } of STARTER_PRODUCTS) {
    for (const code of barcodes) {
      assert.ok(titles.get(code).includes(squash(brand)), id);
      assert.ok(titles.get(code).includes(squash(packSize.replace(/tablets|capsules/, ''))), id);
    }
  }
});
