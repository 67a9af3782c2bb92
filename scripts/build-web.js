// Exports the web app into web/ (or the folder given), unless it is already up to date.
import { execFileSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import fs from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

const root = fileURLToPath(new URL('..', import.meta.url));
const mobile = path.join(root, 'mobile');
const output = path.resolve(process.argv[2] ?? path.join(root, 'web'));
const stamp = path.join(output, '.sources');
const { resolve } = createRequire(path.join(mobile, 'package.json'));

const NOT_SOURCE = /^(node_modules|dist|android|ios|testing|\..*|.*\.test\.js)$/;

function addFolder(hash, folder) {
  for (const entry of fs.readdirSync(folder, { withFileTypes: true })) {
    if (NOT_SOURCE.test(entry.name)) continue;
    const file = path.join(folder, entry.name);
    if (entry.isDirectory()) addFolder(hash, file);
    else hash.update(entry.name).update(fs.readFileSync(file));
  }
}

const hash = createHash('sha256');
addFolder(hash, mobile);
addFolder(hash, path.join(root, 'rules'));
const sources = hash.digest('hex');

if (!fs.existsSync(stamp) || fs.readFileSync(stamp, 'utf8') !== sources) {
  console.error('Building the web app...');
  execFileSync(
    process.execPath,
    [resolve('expo/bin/cli'), 'export', '--platform', 'web', '--output-dir', output],
    {
      cwd: mobile,
      // `npm pack` runs this script and prints the tarball's name on stdout.
      stdio: ['ignore', process.stderr, process.stderr],
      env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    },
  );
  // The scanner would otherwise fetch this from a CDN.
  const wasm = resolve('zxing-wasm/reader/zxing_reader.wasm');
  fs.copyFileSync(wasm, path.join(output, path.basename(wasm)));
  fs.writeFileSync(stamp, sources);
}
