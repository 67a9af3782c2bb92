import assert from 'node:assert/strict';
import { test } from 'node:test';
import { searchWords } from './index.js';

test('wordings of one thing give the same words', () => {
  const alike = [
    ['dolo650', 'Dolo-650', 'DOLO 650'],
    ['vit d3', 'Vitamin D-3', 'vitamin d 3'],
    ['ashvagandha tabs', 'Ashwagandha Tablets'],
    ['Dot &amp; Key facewash', 'dot key face wash'],
    ["Pond's Crème", 'ponds cream'],
    ['biotin 10,000mcg', 'Biotin 10000 mcg'],
    ['multi vitamins', 'Multi-Vitamin', 'multivitamin'],
    ['Muscle Blaze sun screen', 'muscleblaze sunscreen'],
    ['D3 60K', 'd3 60,000', 'डी3 ६००००'],
    ['whey 1000g', 'Whey 1 kg'],
    ['1500 ml', '1.5 ltr'],
  ];
  for (const [first, ...others] of alike) {
    for (const other of others) assert.deepEqual(searchWords(other), searchWords(first));
  }
});

test('prefixes, decimals and other scripts are kept as typed', () => {
  assert.deepEqual(searchWords('vi ashwa 0.25 B12'), ['vi', 'ashwa', '0.25', 'b12']);
  assert.deepEqual(searchWords('डोलो'), ['डोलो']);
  assert.deepEqual(searchWords('"*" -- ()'), []);
});

test('a K that is no thousand is left alone', () => {
  assert.deepEqual(searchWords('1kg D3K 2.5k'), ['1', 'kg', 'd3', 'k', '2.5', 'k']);
});
