import { MINUTE_MS } from '../../../rules/time.js';
import { StoreError } from '../errors.js';

const SETBACK_MEMORY_MS = 5 * MINUTE_MS;
const NOT_SENT = ['busy', 'paused'];
const REFUSED = { kind: 'credentials', message: 'The store keeps refusing its own new tokens' };

/** One setback may be retried at once. After that the wait doubles, up to a minute. */
const backOffMs = (count) => (count < 2 ? 0 : Math.min(MINUTE_MS, 2 ** (count - 1) * 1000));

/**
 * A token that is fetched once for all requests and servers, and renewed shortly before it expires.
 * `fetchToken()` gives `{ value, ttlMs }`. Shoppers wait for it, so it must ask at their priority.
 */
export function createTokenCache({ state, key, fetchToken }) {
  const setbackKey = `${key}:setbacks`;
  let current, refused, loading;

  const isRefused = (token) => token !== undefined && token.value === refused;
  const isUsable = (token) => token?.renewAt > Date.now() && !isRefused(token);

  const noteSetback = (previous, { kind, message }) => {
    const count = (previous?.count ?? 0) + 1;
    const setback = { count, kind, message, retryAt: Date.now() + backOffMs(count) };
    return state.set(setbackKey, setback, { ttlMs: SETBACK_MEMORY_MS });
  };

  async function renew() {
    const stored = await state.get(key);
    if (isUsable(stored)) return stored;

    const setback = await state.get(setbackKey);
    const retryAfterMs = setback?.retryAt - Date.now();
    if (retryAfterMs > 0) throw new StoreError(setback.kind, setback.message, { retryAfterMs });

    let fetched;
    try {
      fetched = await fetchToken();
    } catch (error) {
      if (error instanceof StoreError && !NOT_SENT.includes(error.kind)) {
        await noteSetback(setback, error);
      }
      throw error;
    }
    const { value, ttlMs } = fetched;
    const token = { value, renewAt: Date.now() + ttlMs - Math.min(MINUTE_MS, ttlMs / 10) };
    await state.set(key, token, { ttlMs });
    if (isRefused(stored)) await noteSetback(setback, REFUSED);
    else if (setback) await state.delete(setbackKey);
    refused = undefined;
    return token;
  }

  async function load() {
    const stored = await state.get(key);
    if (isUsable(stored)) return stored;
    try {
      return await state.withLease(key, renew);
    } catch (cause) {
      if (!['LEASE_TIMEOUT', 'LEASE_LOST'].includes(cause.code)) throw cause;
      throw new StoreError('busy', 'Another server is still fetching the token', { cause });
    }
  }

  return {
    async get() {
      if (isUsable(current)) return current.value;
      loading ??= load()
        .then((token) => (current = token))
        .finally(() => (loading = undefined));
      return (await loading).value;
    },

    /** Marks a token that the store refused. One that has been replaced already changes nothing. */
    invalidate(value) {
      if (current?.value !== value) return;
      refused = value;
      current = undefined;
    },
  };
}
