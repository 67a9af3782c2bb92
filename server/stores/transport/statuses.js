import { DAY_MS, MINUTE_MS } from '../../../rules/time.js';
import { StoreError } from '../errors.js';

const REFUSAL_PAUSE_MS = 5 * MINUTE_MS;
const THROTTLE_PAUSE_MS = 10_000;
const CHALLENGE_HEADERS = ['cf-mitigated', 'x-amzn-waf-action'];

/** How long to stay away, given what the store asked for in ms, if it said. */
export const throttlePause = (askedMs) =>
  askedMs > 0 ? Math.min(askedMs, DAY_MS) : THROTTLE_PAUSE_MS;

/** Retry-After, which is seconds or an HTTP date, in ms. NaN when it is missing or unreadable. */
function retryAfter(headers) {
  const value = String(headers['retry-after']).trim();
  return /^\d+(\.\d+)?$/.test(value) ? value * 1000 : Date.parse(value) - Date.now();
}

/**
 * What a reply's status line and headers mean: `error` unless the caller is to read the reply, and
 * `pause` when the store must be left alone. A caller may accept a 403 or 429 to read the reason,
 * and the pause still holds. A challenge is never handed on.
 */
export function judgeStatus({ status, headers }, isAccepted, host) {
  const accepted = isAccepted(status);
  const challenged = CHALLENGE_HEADERS.some((header) => header in headers);
  const askedMs = retryAfter(headers);

  function verdict(kind, what, pauseMs) {
    const pause = pauseMs && { kind, ms: pauseMs };
    if (accepted && !challenged) return { pause };
    const message = `${host} ${what} (HTTP ${status})`;
    return { pause, error: new StoreError(kind, message, { status, retryAfterMs: pauseMs }) };
  }

  if (challenged || status === 403 || status === 299 || (status === 202 && !accepted)) {
    const what = challenged ? 'sent a challenge' : 'refused the request';
    return verdict('blocked', what, Math.max(REFUSAL_PAUSE_MS, throttlePause(askedMs)));
  }
  if (status === 429 || (status >= 500 && askedMs > 0)) {
    return verdict('throttled', 'asked us to slow down', throttlePause(askedMs));
  }
  if (status === 401) return verdict('credentials', 'did not accept the credentials');
  return verdict('bad_reply', 'sent an unexpected status');
}
