// Installs the package outside the checkout and checks that it serves the API and the web app.
// Usage: node scripts/check-package.js [pack] [git]
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { existsSync, readdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';
import { scratchFolder } from '../server/testing/database.js';
import { startServerProcess } from '../server/testing/serverProcess.js';

const root = fileURLToPath(new URL('..', import.meta.url));

const npm = (cwd, ...args) =>
  execFileSync('npm', args, { cwd, encoding: 'utf8', stdio: ['ignore', 'pipe', 'inherit'] });

const SOURCES = {
  pack(folder) {
    const printed = npm(root, 'pack', '--loglevel=warn', '--pack-destination', folder);
    return path.join(folder, printed.trim().split('\n').at(-1));
  },
  git: () => `git+${pathToFileURL(root)}`,
};

async function check(source) {
  const folder = scratchFolder();
  writeFileSync(path.join(folder, 'package.json'), '{}');
  npm(folder, 'install', SOURCES[source](folder));

  const installed = (name) => path.join(folder, 'node_modules', name);
  for (const name of ['react-native', 'expo']) assert.ok(!existsSync(installed(name)), name);
  const contents = () => readdirSync(installed('supplement-prices'), { recursive: true });
  const before = contents();

  const cli = installed('.bin/supplement-prices');
  const server = await startServerProcess({ args: ['--sample'], cli });
  try {
    const get = (address) => fetch(server.url + address);
    const offers = await (await get('/offers?productId=dolo-650-tablet-15&pin=560001')).json();
    assert.ok(offers.length >= 8, 'sample offers');
    const [, script] = /<script src="([^"]+)"/.exec(await (await get('/')).text());
    for (const file of [script, '/zxing_reader.wasm']) assert.ok((await get(file)).ok, file);
    const [font] = before.filter((file) => file.endsWith('.ttf'));
    assert.ok((await get(`/${path.relative('web', font)}`)).ok, 'the icon font');
  } finally {
    await server.stop();
  }
  assert.deepEqual(contents(), before, 'nothing is written inside the package');
  console.log(`Installed from ${source}: the API and the web app are served.`);
}

for (const source of process.argv.length > 2 ? process.argv.slice(2) : Object.keys(SOURCES)) {
  await check(source);
}
