import assert from 'node:assert/strict';
import { test } from 'node:test';
import { OperatorError } from '../errors.js';
import { readSampleSettings } from './settings.js';

test('with nothing set, the delays are the realistic ones and nothing fails', () => {
  assert.deepEqual(readSampleSettings({}), { delayMs: undefined, faults: {} });
});

test('a delay and faults are read', () => {
  const env = { SAMPLE_DELAY_MS: '0', SAMPLE_FAULTS: 'blinkit:hang, apollo:500,tata1mg:html,' };
  assert.deepEqual(readSampleSettings(env), {
    delayMs: 0,
    faults: { blinkit: 'hang', apollo: 500, tata1mg: 'html' },
  });
});

test('a bad value is refused by the name of its setting', () => {
  const bad = {
    SAMPLE_DELAY_MS: ['-1', '1.5', 'slow', '60001'],
    SAMPLE_FAULTS: ['blinkit', 'swiggy:hang', 'apollo:slow', 'apollo:99', 'apollo:500:1'],
  };
  for (const [name, values] of Object.entries(bad)) {
    for (const value of values) {
      assert.throws(
        () => readSampleSettings({ [name]: value }),
        (error) => error instanceof OperatorError && error.message.startsWith(name),
        value,
      );
    }
  }
});
