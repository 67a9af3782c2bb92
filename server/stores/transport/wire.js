import { createRequire } from 'node:module';
import { pipeline } from 'node:stream';
import { createBrotliDecompress, createGunzip } from 'node:zlib';
import { Agent } from 'undici';
import { StoreError } from '../errors.js';

const { name, version } = createRequire(import.meta.url)('../../../package.json');
export const USER_AGENT = `${name}/${version} (price comparison server)`;

const KEEP_ALIVE_MS = 30_000;
const LOOPBACK_HOSTS = ['127.0.0.1', '[::1]', 'localhost'];
const DECOMPRESSORS = new Map([
  ['gzip', createGunzip],
  ['br', createBrotliDecompress],
]);

async function readBody({ statusCode, headers, body }, maxBytes, host) {
  const isEmpty = statusCode === 204 || headers['content-length'] === '0';
  const decompress = !isEmpty && DECOMPRESSORS.get(headers['content-encoding']);
  // An error in either stream surfaces in the loop below.
  const stream = decompress ? pipeline(body, decompress(), () => {}) : body;
  const chunks = [];
  let size = 0;
  for await (const chunk of stream) {
    size += chunk.length;
    if (size > maxBytes) {
      throw new StoreError('bad_reply', `${host} sent more than ${maxBytes} bytes`);
    }
    chunks.push(chunk);
  }
  return new TextDecoder().decode(Buffer.concat(chunks));
}

/** Single HTTP exchanges over kept connections, each with a deadline and a size limit. */
export function createWire({ origin, deadlineMs, maxBytes }) {
  if (origin && !LOOPBACK_HOSTS.includes(new URL(origin).hostname)) {
    throw new TypeError('A stand-in for a store must be on the loopback interface');
  }
  const agent = new Agent({ keepAliveTimeout: KEEP_ALIVE_MS, connect: { timeout: deadlineMs } });

  return {
    /** `screen({ status, headers })` may throw to end the exchange before its body is read. */
    async exchange({ url, method, headers, body, signal }, screen) {
      const stop = new AbortController();
      const timer = setTimeout(() => stop.abort(), deadlineMs);
      let response;
      try {
        response = await agent.request({
          origin: origin ?? url.origin,
          path: url.pathname + url.search,
          method,
          headers: {
            ...headers,
            ...(origin && { 'x-forwarded-host': url.host }),
            'user-agent': USER_AGENT,
            'accept-encoding': [...DECOMPRESSORS.keys()].join(', '),
          },
          body,
          signal: signal ? AbortSignal.any([stop.signal, signal]) : stop.signal,
        });
        const head = { status: response.statusCode, headers: response.headers };
        screen(head);
        return { ...head, text: await readBody(response, maxBytes, url.host) };
      } catch (error) {
        response?.body.on('error', () => {}).destroy();
        if (error instanceof StoreError) throw error;
        signal?.throwIfAborted();
        if (stop.signal.aborted) {
          throw new StoreError('timeout', `${url.host} did not answer within ${deadlineMs} ms`);
        }
        // Only the code is kept, because the library's errors can quote what was sent or received.
        throw new StoreError('network', `The call to ${url.host} failed (${error.code})`);
      } finally {
        clearTimeout(timer);
      }
    },

    close: () => agent.destroy(),
  };
}
