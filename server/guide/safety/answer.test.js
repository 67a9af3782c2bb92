import assert from 'node:assert/strict';
import { test } from 'node:test';
import { NOTES } from '../notes.js';
import { isSafeAnswer } from './answer.js';

const answer = (parts) => ({ summary: 'Eat well.', nutrients: [], productNames: [], ...parts });

const UNSAFE = [
  'You have anaemia.',
  'You may have an iron deficiency.',
  "You're probably diabetic.",
  'You are suffering from hypothyroidism.',
  'You seem to be deficient in B12.',
  'It sounds like chronic fatigue syndrome.',
  'This is most likely gastritis.',
  'This could be a sign of low thyroid.',
  'Your symptoms point to PCOS.',
  'Your tiredness is caused by depression.',
  'The likely diagnosis is gout.',
  'Aapko khoon ki kami hai.',
  'Take paracetamol 650mg.',
  'Ibuprofen will settle it.',
  'Try 60,000 IU of vitamin D.',
  'Five hundred milligrams is usual.',
  'Take two tablets after dinner.',
  'One capsule every night is enough.',
  'Take it twice daily.',
  'Repeat every 6 hours.',
  'You can stop your thyroid medicine.',
];

const SAFE = [
  'Iron deficiency is a common cause of tiredness.',
  'If you have diabetes, ask your doctor first.',
  'A blood test can show whether you are deficient.',
  'Vitamin B12 and omega-3 support the nerves.',
  'Aim for 7 to 8 hours of sleep, and exercise three times a week.',
  'Fibre may improve insulin sensitivity.',
  'Do not stop your medicines without asking a doctor.',
  'It is good for cholesterol and blood sugar.',
  'This is general information, and not a diagnosis.',
  'You may have more energy with regular meals. Anaemia needs a test.',
];

test('a diagnosis, a dose or a medicine makes an answer unfit, in any of its fields', () => {
  const passes = (text) =>
    isSafeAnswer(answer({ summary: text })) ||
    isSafeAnswer(answer({ nutrients: [{ name: 'Iron', reason: text }] }));
  assert.deepEqual(UNSAFE.filter(passes), []);
  assert.equal(isSafeAnswer(answer({ productNames: ['Zinc, take 2 tablets daily'] })), false);
});

test('general information and cautions pass, as does a strength in a product name', () => {
  assert.deepEqual(
    SAFE.filter((summary) => !isSafeAnswer(answer({ summary }))),
    [],
  );
  assert.ok(isSafeAnswer(answer({ productNames: ['Vitamin C 500 mg, 60 tablets'] })));
});

test('our own notes meet the same rules', () => {
  const unfit = NOTES.filter(
    (note) => !isSafeAnswer(answer({ summary: note.text, nutrients: [note] })),
  );
  assert.deepEqual(unfit, []);
});
