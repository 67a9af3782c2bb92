import { createHash } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

const FOLDERS = ['../matching', '../catalogue', '../feeds'];

function hashSources() {
  const hash = createHash('sha256');
  for (const name of FOLDERS) {
    const folder = fileURLToPath(new URL(name, import.meta.url));
    const files = readdirSync(folder, { recursive: true })
      .filter((file) => /\.(js|json|csv|txt)$/.test(file) && !/^testing|\.test\.js$/.test(file))
      .sort();
    for (const file of files) hash.update(readFileSync(path.join(folder, file)));
  }
  return hash.digest('hex').slice(0, 8);
}

/**
 * Names the code and vocabulary that read listings. Stored search words, keys and groupings carry
 * it, so that they are worked out again after an upgrade without anyone having to remember to.
 */
export const MATCHER_VERSION = hashSources();
