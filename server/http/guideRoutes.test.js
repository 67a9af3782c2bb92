import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { MODEL_ANSWER, startModelServer } from '../guide/testing/modelServer.js';
import { startServerProcess } from '../testing/serverProcess.js';

test('POST /guide answers, refuses and fails, and leaves no question or key in logs or files', async (t) => {
  const model = await startModelServer();
  t.after(model.close);
  const server = await startServerProcess({ env: { ...model.env, GUIDE_MODEL_KEY: 'marker-key' } });
  t.after(() => server.stop());
  async function post(body) {
    const headers = body && { 'content-type': 'application/json' };
    const response = await fetch(`${server.url}/guide`, {
      method: 'POST',
      headers,
      body: JSON.stringify(body),
    });
    return { code: response.status, ...(await response.json()) };
  }
  const ask = (question) =>
    post({ question: `${question} marker-question`, installId: 'marker-id' });

  const answer = await ask('what helps with tiredness');
  assert.deepEqual(
    [answer.code, answer.status, answer.summary],
    [200, 'answered', MODEL_ANSWER.summary],
  );
  assert.equal((await ask('chest pain')).status, 'refused');
  assert.equal((await post(undefined)).code, 400);
  assert.equal((await post([])).code, 400);
  model.reply = { status: 500 };
  assert.equal((await ask('sleep')).error, 'guide_failed');

  const { stdout, stderr } = await server.stop();
  const files = readdirSync(server.dataDir, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map((entry) => readFileSync(path.join(entry.parentPath, entry.name), 'latin1'));
  assert.match(stderr, /model failed/);
  assert.ok(files.length > 0);
  assert.ok([stdout, stderr, ...files].every((text) => !text.includes('marker-')));
});
