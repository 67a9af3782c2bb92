import assert from 'node:assert/strict';
import { test } from 'node:test';
import { runCli } from '../testing/serverProcess.js';

const check = (args, env) => runCli(['check', ...args], { env: { SAMPLE_DELAY_MS: '0', ...env } });
const marked = (stdout, mark) =>
  [...stdout.matchAll(new RegExp(`^${mark} +(\\w+)`, 'gm'))].map(([, id]) => id).sort();

test('in the sample market every store works, with a price', async () => {
  const { code, stdout } = await check(['--sample'], { AMAZON_CREDENTIAL_SECRET: 'hunter2' });
  assert.equal(code, 0);
  assert.equal(marked(stdout, 'ok').length, 10);
  assert.match(stdout, /^Sample prices, not real offers/);
  assert.match(stdout, /apollo +Dolo 650 Tablet, 15 tablets: ₹\d/);
  assert.match(stdout, /blinkit .*delivery in \d+ min/);
  assert.doesNotMatch(stdout, /hunter2/);
});

test('a failing store is named with its step, its reason and what to do', async () => {
  const SAMPLE_FAULTS = 'amazon:401,blinkit:403,netmeds:html,apollo:elsewhere';
  const { code, stdout } = await check(['--sample'], { SAMPLE_FAULTS });
  assert.equal(code, 1);
  assert.deepEqual(marked(stdout, 'FAILED'), ['amazon', 'apollo', 'blinkit', 'netmeds']);
  assert.match(stdout, /amazon .*\n +Check AMAZON_CREDENTIAL_ID/);
  assert.match(stdout, /blinkit +PIN set-up: .*challenge.*\n +A refusal is final/);
  assert.match(stdout, /netmeds +search: .*JSON/);
  assert.match(stdout, /apollo .*another location/);
});

test('stores that do not deliver to the PIN are skipped, not failed', async () => {
  const { code, stdout } = await check(['--sample', '--pin', '797112']);
  assert.equal(code, 0);
  assert.deepEqual(marked(stdout, 'skipped'), ['bigbasket', 'blinkit', 'zepto']);
});

test('with nothing switched on, it names the stores that are off', async () => {
  const { code, stdout } = await check([]);
  assert.equal(code, 0);
  assert.match(stdout, /No store is switched on\.\nOff: amazon.*healthkart/);
});

test('a bad PIN, or a sign-in to the wrong store, gets one line', async () => {
  for (const args of [
    ['check', '--pin', '12'],
    ['check', '--pin', '999999'],
    ['login', 'amazon'],
  ]) {
    const { code, stdout, stderr } = await runCli(args);
    assert.deepEqual([code, stdout, stderr.trim().split('\n').length], [1, '', 1]);
  }
});
