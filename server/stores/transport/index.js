import { storeName } from '../../../rules/stores.js';
import { StoreError } from '../errors.js';
import { createBreaker } from './breaker.js';
import { createBudget } from './budget.js';
import { isRedirect, ownUrl, redirected } from './redirects.js';
import { judgeStatus, throttlePause } from './statuses.js';
import { createWire } from './wire.js';

// Longer than a comparison waits, so that a late answer can still fill the cache.
const DEADLINE_MS = 10_000;
const MAX_BYTES = 8 * 1024 * 1024;
const MAX_REDIRECTS = 3;

// MCP and OAuth clients act on these themselves. For MCP, 202 acknowledges a notification.
const FETCH_STATUSES = [201, 202, 204, 400, 401, 404, 405];

const lowerCased = (headers = {}) =>
  Object.fromEntries(Object.entries(headers).map(([name, value]) => [name.toLowerCase(), value]));

function readable(reply, host) {
  reply.json = () => {
    try {
      return JSON.parse(reply.text);
    } catch {
      const { status } = reply;
      const error = new StoreError('bad_reply', `${host} did not send JSON`, { status });
      if (status === 200) reply.failure = error;
      throw error;
    }
  };
  return reply;
}

/**
 * The only way to a store: https to its own `hosts`, within its `budget`, and never retried.
 * With `origin`, a checked request goes to that loopback stand-in, with the real host name in
 * `x-forwarded-host`. `onCall({ storeId, outcome, ms })` hears of each call, sent or not; the
 * outcome is 'ok' or a StoreError kind.
 */
export function createStoreHttp({
  storeId,
  hosts,
  budget: limits,
  origin,
  db,
  onCall,
  deadlineMs = DEADLINE_MS,
  maxBytes = MAX_BYTES,
}) {
  const wire = createWire({ origin, deadlineMs, maxBytes });
  const budget = createBudget({ storeId, budget: limits, origin, db });
  const breaker = createBreaker(storeName(storeId));

  const report = (error, ms) =>
    onCall?.({ storeId, outcome: error ? (error.kind ?? 'cancelled') : 'ok', ms });

  // If the pause cannot be saved, neither can a booking, so the store is left alone either way.
  const pause = (kind, ms) => budget.pause(kind, ms).catch(() => {});

  async function exchange(call, { jar, isAccepted }) {
    const cookie = [call.headers.cookie, jar?.getCookieStringSync(call.url.href)].filter(Boolean);
    const headers = { ...call.headers, cookie: cookie.join('; ') || undefined };
    let pausing;
    try {
      const reply = await wire.exchange({ ...call, headers }, (head) => {
        const verdict = judgeStatus(head, isAccepted, call.url.host);
        if (verdict.pause) pausing = pause(verdict.pause.kind, verdict.pause.ms);
        if (verdict.error) throw verdict.error;
      });
      for (const line of [reply.headers['set-cookie'] ?? []].flat()) {
        jar?.setCookieSync(line, call.url.href, { ignoreError: true });
      }
      return readable(reply, call.url.host);
    } finally {
      await pausing;
    }
  }

  async function callOnce(call, options) {
    try {
      await breaker.check();
      await budget.spend(options.priority, options.prepaid);
    } catch (error) {
      report(error, 0);
      throw error;
    }
    const startedAt = performance.now();
    return breaker.run(
      () => exchange(call, options),
      (error) => report(error, performance.now() - startedAt),
    );
  }

  /**
   * Gives `{ status, headers, text, json() }` for a 200 or a status in `accept`, and throws a
   * StoreError otherwise. Header names are in lower case. Each redirect is a call of its own,
   * unless its status is in `accept`: then it is handed back.
   */
  async function request(address, options = {}) {
    const { json, accept = [], signal } = options;
    const follows = (status) => isRedirect(status) && !accept.includes(status);
    const isAccepted = (status) => status === 200 || accept.includes(status) || follows(status);

    const body = json === undefined ? options.body?.toString() : JSON.stringify(json);
    let call = {
      url: ownUrl(address, hosts),
      method: options.method ?? (body === undefined ? 'GET' : 'POST'),
      headers: {
        ...(json !== undefined && { 'content-type': 'application/json' }),
        ...(options.body instanceof URLSearchParams && {
          'content-type': 'application/x-www-form-urlencoded',
        }),
        ...lowerCased(options.headers),
      },
      body,
      signal,
    };
    for (let hops = 0; hops <= MAX_REDIRECTS; hops += 1) {
      signal?.throwIfAborted();
      const reply = await callOnce(call, { ...options, isAccepted });
      if (!follows(reply.status)) return reply;
      call = redirected(call, reply, hosts);
    }
    throw new StoreError('bad_reply', `${call.url.host} redirected too many times`);
  }

  /** `request` in the shape of the standard `fetch`. The reply is read whole before it is given. */
  async function fetch(address, { method, headers, body, signal } = {}, options = {}) {
    const reply = await request(address, {
      accept: FETCH_STATUSES,
      ...options,
      method,
      headers: Object.fromEntries(new Headers(headers)),
      body,
      signal,
    });
    const pairs = Object.entries(reply.headers)
      .filter(([name]) => name !== 'content-encoding' && name !== 'content-length')
      .flatMap(([name, values]) => [values].flat().map((value) => [name, value]));
    return new Response(reply.text || null, { status: reply.status, headers: pairs });
  }

  return {
    request,
    fetch,

    /** A `prepaid` ticket for calls that must not queue once they have begun, as under a lease. */
    async reserve(calls, priority) {
      await breaker.check();
      return budget.reserve(calls, priority);
    },

    /** Leaves the store alone when it asks for that in a reply's body, for `ms` if it said. */
    slowDown: (ms) => pause('throttled', throttlePause(ms)),

    /** Holds back every server's calls for `ms`, while one that went unanswered may still land. */
    rest: (ms) => pause('paused', ms),

    /** Refuses every call that has not left yet. Those that have run on until `close`. */
    stopSending: budget.close,

    async close() {
      budget.close();
      await wire.close();
    },
  };
}
