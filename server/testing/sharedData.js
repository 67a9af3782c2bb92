import { existsSync } from 'node:fs';
import { fileURLToPath } from 'node:url';

const ROOT = new URL('../../../shared/', import.meta.url);

/** The path of a third-party data file, which is read in place beside the checkout. */
export const sharedPath = (name) => fileURLToPath(new URL(name, ROOT));

/** Options for a test that needs such a file: it is skipped where the file is absent. */
export const needsShared = (name) => ({
  skip: !existsSync(sharedPath(name)) && `needs ../shared/${name}`,
});
