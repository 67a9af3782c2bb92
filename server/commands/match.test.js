import assert from 'node:assert/strict';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { scratchFolder } from '../testing/database.js';
import { runCli } from '../testing/serverProcess.js';

function match(lines) {
  const file = join(scratchFolder(), 'pairs.csv');
  writeFileSync(file, lines.join('\r\n'));
  return runCli(['match', file]);
}

test('match prints a verdict and a reason for each row', async () => {
  const { code, stdout } = await match([
    '\ufeffA Title,a_brand,a_pack,b_title',
    "Dolo 650 Tablet,Micro Labs Ltd,strip of 15 tablets,Dolo-650 Tablet 15's",
    "Dolo 500 Tablet,,15 tablets,Dolo-650 Tablet 15's",
    '',
    'Dolo 650 Tablet,,10 tablets,"Dolo-650\nTablet, 15 tablets"',
    'Dolo 650 Tablet,,15 tablets,',
  ]);
  assert.equal(code, 0);
  assert.deepEqual(stdout.split('\n'), [
    'same\tbrand, name, strength, form and pack agree',
    'different\tstrength: 500 against 650',
    'other_pack\tpack: 10 tablets against 15 tablets',
    'unsure\ta title is missing',
    '',
  ]);
});

test('match names the columns that a file lacks', async () => {
  const { code, stdout, stderr } = await match(['title,price', 'Dolo 650,30']);
  assert.deepEqual([code, stdout], [1, '']);
  assert.match(stderr, /a_title and b_title/);
});
