import assert from 'node:assert/strict';
import { test } from 'node:test';
import { OperatorError } from '../errors.js';
import { readGuideSettings } from './settings.js';

test('with no settings there is no model', () => {
  assert.deepEqual(readGuideSettings({ GUIDE_MODEL_URL: '' }), { model: null });
});

test('the address may be given with or without its path', () => {
  for (const path of ['', '/', '/v1', '/v1/', '/v1/chat/completions']) {
    const { model } = readGuideSettings({
      GUIDE_MODEL_URL: `http://127.0.0.1:8080${path}`,
      GUIDE_MODEL: 'small',
    });
    assert.deepEqual(model, {
      url: 'http://127.0.0.1:8080/v1/chat/completions',
      name: 'small',
      key: null,
    });
  }
});

test('a bad setting is named, and its value is not quoted', () => {
  const good = { GUIDE_MODEL_URL: 'http://127.0.0.1:8080', GUIDE_MODEL: 'small' };
  for (const [name, value] of [
    ['GUIDE_MODEL_URL', 'secret:8080'],
    ['GUIDE_MODEL_URL', 'http://me:secret@127.0.0.1'],
    ['GUIDE_MODEL_URL', ''],
    ['GUIDE_MODEL', ''],
    ['GUIDE_MODEL_KEY', 'secret\nkey'],
  ]) {
    assert.throws(
      () => readGuideSettings({ ...good, [name]: value }),
      (error) =>
        error instanceof OperatorError &&
        error.message.startsWith(`${name} `) &&
        !error.message.includes('secret'),
    );
  }
});
