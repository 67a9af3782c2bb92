import assert from 'node:assert/strict';
import { test } from 'node:test';
import { soundOf } from './sound.js';
import { createSpelling } from './spelling.js';

test('spellings of one sound agree, in either script', () => {
  const alike = [
    ['crocin', 'krosin', 'क्रोसिन'],
    ['zinc', 'jink', 'ज़िंक'],
    ['triphala', 'trifala', 'त्रिफला'],
    ['ashwagandha', 'asvaganda', 'अश्वगंधा'],
    ['powder', 'pauder'],
    ['protein', 'प्रोटीन'],
  ];
  for (const [first, ...others] of alike) {
    for (const other of others) assert.equal(soundOf(other), soundOf(first));
  }
});

test('only the nearest sound is offered, also among words that were learnt later', () => {
  const spelling = createSpelling();
  spelling.learn(' daily dolo ');
  assert.deepEqual(spelling.alike('डोलो'), ['dolo']);
  spelling.learn(' cetirizine ');
  assert.deepEqual(spelling.alike('setrizin'), ['cetirizine']);
  assert.deepEqual(spelling.alike('suturujun'), []);
});
