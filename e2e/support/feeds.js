import assert from 'node:assert/strict';
import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { scratchFolder } from '../../server/testing/database.js';
import { runCli, startServerProcess } from '../../server/testing/serverProcess.js';

export function writeFeed(lines) {
  const file = path.join(scratchFolder(), 'feed.csv');
  writeFileSync(file, lines.join('\n'));
  return file;
}

/** A server with no store switched on, after the real `import` command has loaded these files. */
export async function serverWithFeeds(files) {
  const env = { DATA_DIR: scratchFolder() };
  const { code, stderr } = await runCli(['import', ...files], { env });
  assert.equal(code, 0, stderr);
  return startServerProcess({ env });
}
