// Runs the named suites, or all of them: node scripts/test.js [server] [app] [browser]
import { spawnSync } from 'node:child_process';
import { readdirSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

const root = fileURLToPath(new URL('..', import.meta.url));
const mobile = path.join(root, 'mobile');

const testFiles = (...folders) =>
  folders.flatMap((folder) =>
    readdirSync(path.join(root, folder), { recursive: true })
      .filter((file) => file.endsWith('.test.js'))
      .map((file) => path.join(folder, file)),
  );

const nodeTest = (...folders) => ['--test', '--test-reporter=spec', ...testFiles(...folders)];
const jest = createRequire(path.join(mobile, 'package.json')).resolve('jest/bin/jest');

const SUITES = {
  server: { cwd: root, args: nodeTest('rules', 'server') },
  app: { cwd: mobile, args: [jest] },
  browser: { cwd: root, args: nodeTest('e2e') },
};

const names = process.argv.length > 2 ? process.argv.slice(2) : Object.keys(SUITES);
const failed = names.filter((name) => {
  if (!SUITES[name]) throw new Error(`The suites are ${Object.keys(SUITES).join(', ')}.`);
  const { cwd, args } = SUITES[name];
  console.log(`\n== ${name} tests ==\n`);
  return spawnSync(process.execPath, args, { cwd, stdio: 'inherit' }).status !== 0;
});

console.log(failed.length > 0 ? `\nFailed: ${failed.join(', ')}` : `\nPassed: ${names.join(', ')}`);
process.exitCode = failed.length > 0 ? 1 : 0;
