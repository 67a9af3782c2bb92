import assert from 'node:assert/strict';
import { test } from 'node:test';
import { NOTES } from './notes.js';
import { findNotes, summaryOf } from './noteSearch.js';

const namesFor = (question) => findNotes(question).map((note) => note.name);

for (const [question, expected] of [
  ['what helps with tiredness', ['Iron', 'Vitamin B12', 'Vitamin D']],
  ['what helps with tierdness', ['Iron', 'Vitamin B12', 'Vitamin D']],
  ['foods for heart health', ['Omega-3', 'Fibre']],
  ['strong bones', ['Calcium', 'Vitamin D']],
  ['neend nahi aati', ['Magnesium', 'Ashwagandha']],
  ['how do I lose weight', ['Fibre', 'Protein']],
  ['dying to gain weight', ['Calories for weight gain', 'Protein']],
  ['is a vitamin like vit C any use', ['Vitamin C']],
  ['how to gain height', []],
  ['I tried to fix my bike', []],
  ['who won the cricket', []],
]) {
  test(`"${question}" finds ${expected.join(', ') || 'nothing'}`, () => {
    assert.deepEqual(namesFor(question), expected);
  });
}

test('each note comes first for its own name', () => {
  for (const { name } of NOTES) assert.equal(namesFor(`tell me about ${name}`)[0], name);
});

test('the summary opens by naming its notes', () => {
  assert.match(summaryOf(findNotes('strong bones')), /^Worth knowing about: Calcium, Vitamin D\./);
});

test('the summary says so when nothing fits', () => {
  assert.match(summaryOf([]), /^None of our notes fits/);
});

test('every summary gives the numbers to call', () => {
  for (const notes of [[], NOTES.slice(0, 2)]) assert.match(summaryOf(notes), /112.*14416/);
});
