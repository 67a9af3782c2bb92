import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createModel } from './model.js';
import { readGuideSettings } from './settings.js';
import { completion, MODEL_ANSWER, startModelServer } from './testing/modelServer.js';

async function setUp(t, overrides) {
  const server = await startModelServer();
  t.after(server.close);
  return { server, model: createModel({ ...readGuideSettings(server.env).model, ...overrides }) };
}

test('it asks for JSON under the safety instructions, with the key', async (t) => {
  const { server, model } = await setUp(t, { key: 'the-key' });
  assert.deepEqual(await model.answer('what helps with tiredness'), MODEL_ANSWER);

  const [{ url, headers, body }] = server.requests;
  assert.equal(url, '/v1/chat/completions');
  assert.equal(headers.authorization, 'Bearer the-key');
  assert.equal(body.model, 'stand-in');
  assert.equal(body.response_format.type, 'json_schema');
  assert.deepEqual(body.response_format.json_schema.schema.properties.productNames, {
    type: 'array',
    items: { type: 'string', minLength: 1, maxLength: 120 },
    maxItems: 6,
  });
  assert.match(body.messages[0].content, /Never diagnose[^]*never give a dose[^]*JSON/);
  assert.deepEqual(body.messages[1], { role: 'user', content: 'what helps with tiredness' });
});

test('a code fence, extra fields and an overlong list are trimmed away', async (t) => {
  const { server, model } = await setUp(t);
  const nutrients = Array(9).fill({ ...MODEL_ANSWER.nutrients[0], dose: 'plenty' });
  const json = JSON.stringify({ ...MODEL_ANSWER, nutrients, diagnosis: 'anaemia' });
  server.reply = completion(`\`\`\`json\n${json}\n\`\`\`\n`);
  assert.deepEqual(await model.answer('tired'), {
    ...MODEL_ANSWER,
    nutrients: Array(6).fill(MODEL_ANSWER.nutrients[0]),
  });
});

for (const [name, reply, kind] of [
  ['prose', completion('Eat more spinach.'), 'unusable'],
  ['cut-off JSON', completion('{"summary": "Eat'), 'unusable'],
  ['null', completion(null), 'unusable'],
  ['a blank summary', completion({ ...MODEL_ANSWER, summary: ' ' }), 'unusable'],
  ['nutrients as names', completion({ ...MODEL_ANSWER, nutrients: ['Iron'] }), 'unusable'],
  ['a number as a product', completion({ ...MODEL_ANSWER, productNames: [7] }), 'unusable'],
  ['a web page', { body: '<html></html>' }, 'unusable'],
  ['an endless reply', { body: ' '.repeat(100_000), hang: true }, 'unusable'],
  ['a server error', { status: 500 }, 'refused'],
  ['a redirect', { status: 307, headers: { location: '/elsewhere' } }, 'refused'],
]) {
  test(`${name} is ${kind}`, async (t) => {
    const { server, model } = await setUp(t);
    server.reply = reply;
    await assert.rejects(model.answer('tired'), { kind });
    assert.equal(server.requests.length, 1);
  });
}

test('a reply that stalls part way times out', async (t) => {
  const { server, model } = await setUp(t, { timeoutMs: 100 });
  server.reply = { body: '{"choices":', hang: true };
  await assert.rejects(model.answer('tired'), { kind: 'timeout' });
});
