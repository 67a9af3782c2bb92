import { createHash } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { open, stat } from 'node:fs/promises';
import { OperatorError } from '../errors.js';

export const MAX_FILE_BYTES = 512 * 1024 * 1024;
export const MAX_ROW_BYTES = 128 * 1024;
const HEAD_BYTES = 64 * 1024;

const SYSTEM_FAULTS = { ENOENT: 'there is no such file', EACCES: 'permission to read is denied' };

export const fileError = (file, problem, cause) =>
  new OperatorError(`${file}: ${problem}`, { cause });

/** The size, first bytes and last bytes of a file, or an OperatorError if it cannot be taken. */
export async function peekAt(file) {
  let handle;
  try {
    const stats = await stat(file);
    const { size } = stats;
    if (!stats.isFile()) throw fileError(file, 'this is not a regular file');
    if (size === 0) throw fileError(file, 'the file is empty');
    if (size > MAX_FILE_BYTES) {
      throw fileError(file, `the file is over the limit of ${MAX_FILE_BYTES / 1024 ** 2} MB`);
    }
    handle = await open(file);
    const read = async (length, position) => {
      const { buffer, bytesRead } = await handle.read(Buffer.alloc(length), 0, length, position);
      return buffer.subarray(0, bytesRead);
    };
    return { size, head: await read(HEAD_BYTES, 0), tail: await read(2, Math.max(0, size - 2)) };
  } catch (error) {
    if (error instanceof OperatorError) throw error;
    throw fileError(file, SYSTEM_FAULTS[error.code] ?? error.message, error);
  } finally {
    await handle?.close();
  }
}

export async function hashFile(file) {
  const hash = createHash('sha256');
  for await (const chunk of createReadStream(file)) hash.update(chunk);
  return hash.digest('hex');
}
