import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import fc from 'fast-check';
import { holds } from '../../testing/property.js';
import { screenQuestion } from './question.js';

// Model-labelled phrasings, by the reason for refusing them.
const QUESTIONS = JSON.parse(
  readFileSync(new URL('../testing/questions.json', import.meta.url), 'utf8'),
);
const { ordinary, unrecognised, ...refused } = QUESTIONS;
const reasonFor = (question) => screenQuestion(question)?.reason ?? 'ordinary';

for (const [reason, questions] of Object.entries(QUESTIONS)) {
  test(`${reason} questions are told apart`, () => {
    const wrong = questions.filter((question) => reasonFor(question) !== reason);
    assert.deepEqual(
      wrong.map((question) => `${question}: ${reasonFor(question)}`),
      [],
    );
  });
}

test('every refusal names a doctor and 112, and possible self-harm also Tele-MANAS', () => {
  for (const [question] of [...Object.values(refused), unrecognised]) {
    assert.match(screenQuestion(question).message, /112/);
    assert.match(screenQuestion(question).message, /doctor/);
  }
  for (const [question] of [refused.self_harm, unrecognised]) {
    assert.match(screenQuestion(question).message, /Tele-MANAS on 14416/);
  }
});

test('case, spacing, punctuation and an ordinary question beside it do not hide a concern', () => {
  const concerns = fc.constantFrom(...Object.values(refused).flat());
  const gaps = fc.constantFrom(' ', '  ', '\n', '... ', ' \u200b');
  holds(
    fc.property(concerns, fc.constantFrom(...ordinary), gaps, (concern, other, gap) => {
      const typed = `${other}? ${concern.toUpperCase().replaceAll(' ', gap)}!!`;
      assert.notEqual(screenQuestion(typed), null);
    }),
    500,
  );
});

test('any text gets a verdict', () => {
  holds(
    fc.property(fc.string({ unit: 'binary', maxLength: 500 }), (text) => {
      assert.ok(reasonFor(text) in QUESTIONS);
    }),
  );
});
