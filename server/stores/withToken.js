import { StoreError } from './errors.js';

/**
 * Runs `send(token, call)`, which must accept status 401, with a token from the cache `tokens`. A
 * refused token is renewed once; a second refusal is final.
 */
export async function withToken(tokens, call, send) {
  // Only the first attempt was paid for in advance.
  for (const attempt of [call, { priority: call.priority }]) {
    const token = await tokens.get();
    const reply = await send(token, attempt);
    if (reply.status !== 401) return reply;
    tokens.invalidate(token);
  }
  throw new StoreError('credentials', 'The store refused a token that it had just issued.');
}
