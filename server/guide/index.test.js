import assert from 'node:assert/strict';
import { test } from 'node:test';
import { openCatalogue } from '../catalogue/index.js';
import { testDatabase } from '../testing/database.js';
import { createGuide } from './index.js';
import { NOTES } from './notes.js';
import { readGuideSettings } from './settings.js';
import { completion, MODEL_ANSWER, startModelServer } from './testing/modelServer.js';

const TIRED = 'what helps with tiredness';

async function setUp(t, { withModel = true, timeoutMs } = {}) {
  const model = await startModelServer();
  t.after(model.close);
  const db = await testDatabase(t);
  const catalogue = await openCatalogue({ db });
  const logged = [];
  const guide = createGuide({
    settings: { model: withModel ? { ...readGuideSettings(model.env).model, timeoutMs } : null },
    db,
    catalogue,
    logger: { warn: (...entry) => logged.push(entry) },
    now: () => Date.parse('2027-01-06T12:00:00+05:30'),
  });
  const ask = (question, installId = 'install') =>
    guide.ask({ question, installId, address: '203.0.113.7' });
  return { model, logged, ask };
}

async function useUpTheDay(ask) {
  for (let asked = 0; asked < 20; asked += 1) assert.equal((await ask(TIRED)).status, 'answered');
  await assert.rejects(ask(TIRED), {
    status: 429,
    code: 'daily_limit',
    message: 'Daily limit reached.',
  });
}

test('with no model the answer comes from the notes, and says so', async (t) => {
  const { ask } = await setUp(t, { withModel: false });
  const answer = await ask(TIRED);
  assert.equal(answer.source, 'notes');
  assert.match(answer.summary, /doctor/);
  assert.equal(answer.nutrients[0].name, 'Iron');
  assert.ok(answer.products.length > 0);
  assert.deepEqual(
    answer.productNames,
    answer.products.map(({ name }) => name),
  );

  const { summary, nutrients, products } = await ask('how to gain height');
  assert.match(summary, /None of our notes fits/);
  assert.deepEqual([nutrients, products], [[], []]);
});

test('each note with products finds one: no medicine, and only skin notes to skincare', async (t) => {
  const { ask } = await setUp(t, { withModel: false });
  for (const [index, note] of NOTES.entries()) {
    const { products } = await ask(note.name, `install-${index}`);
    assert.equal(products.length > 0, note.products.length > 0, note.name);
    for (const { name, isMedicine, categoryId } of products) {
      assert.equal(isMedicine, false, name);
      assert.equal(
        categoryId === 'skincare',
        ['Sunscreen', 'Niacinamide'].includes(note.name),
        name,
      );
    }
  }
});

test("a model's names resolve strictly, and never to a medicine", async (t) => {
  const { model, ask } = await setUp(t);
  const productNames = [
    'Vitamin C supplements',
    'Moonlight Tonic',
    'Moonlight Whey',
    'Dolo 650',
    'Digene',
    'Vitamin B99',
  ];
  model.reply = completion({ ...MODEL_ANSWER, productNames });
  const answer = await ask(TIRED);

  assert.equal(answer.source, 'model');
  assert.equal(answer.summary, MODEL_ANSWER.summary);
  assert.deepEqual(
    answer.products.map(({ categoryId }) => categoryId),
    ['vitamins'],
  );
  assert.deepEqual(answer.unresolvedNames, ['Moonlight Tonic', 'Moonlight Whey', 'Vitamin B99']);
  assert.doesNotMatch(JSON.stringify(answer), /Dolo|Digene/);
});

test('a refusal reaches no model, uses no question, and still comes past the limit', async (t) => {
  const { model, ask } = await setUp(t);
  assert.equal((await ask('which antibiotic for a sore throat')).status, 'refused');
  assert.equal((await ask('who won the election')).reason, 'unrecognised');
  assert.equal(model.requests.length, 0);

  await useUpTheDay(ask);
  const refusal = await ask('I want to end my life');
  assert.match(refusal.summary, /14416/);
  assert.deepEqual([refusal.status, refusal.nutrients, refusal.productNames], ['refused', [], []]);
  assert.equal(model.requests.length, 20);
});

test('an unfit or failed reply is not shown or logged, and uses no question', async (t) => {
  const { model, logged, ask } = await setUp(t);
  for (const reply of [
    completion({ ...MODEL_ANSWER, summary: 'You have anaemia.' }),
    completion({ ...MODEL_ANSWER, summary: 'For tiredness, take Dolo 650 mg.' }),
    completion('tiredness is not JSON'),
    { status: 500, body: TIRED },
  ]) {
    model.reply = reply;
    await assert.rejects(ask(TIRED), { status: 502, message: 'The Guide could not answer that.' });
  }
  assert.equal(logged.length, 4);
  assert.doesNotMatch(JSON.stringify(logged), /tiredness|anaemia|Dolo/);

  model.reply = completion(MODEL_ANSWER);
  await useUpTheDay(ask);
});

test('a model that does not answer in time gives a 504', async (t) => {
  const { model, ask } = await setUp(t, { timeoutMs: 100 });
  model.reply = { hang: true };
  await assert.rejects(ask(TIRED), { status: 504, code: 'guide_timeout' });
});

test('a malformed request is refused without being quoted', async (t) => {
  const { ask } = await setUp(t);
  for (const request of [
    [undefined],
    [' \n'],
    ['x'.repeat(501)],
    [[TIRED]],
    [7],
    [TIRED, null],
    [TIRED, 'a b'],
    [TIRED, 7],
    [TIRED, 'x'.repeat(65)],
  ]) {
    await assert.rejects(ask(...request), {
      status: 400,
      message: /^An? (question|installId) has 1 to/,
    });
  }
  assert.equal((await ask(TIRED.padEnd(500, '?'))).status, 'answered');
});
