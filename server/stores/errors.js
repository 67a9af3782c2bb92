/**
 * A store gave no usable answer. The message is safe to log: it never holds a URL's path or query,
 * a header, a body or search text.
 *
 * `kind` is one of:
 * - `blocked`: the store refused us or sent a challenge, which is final
 * - `credentials`: it did not accept the operator's credentials or token
 * - `throttled`: it asked us to slow down, for `retryAfterMs`
 * - `busy`: our own budget or queue had no room, and the store was not asked
 * - `paused`: it kept failing, and is not being asked for a while
 * - `timeout`, `network`: no whole reply arrived
 * - `bad_reply`: the reply was not what the route is known to send
 * - `wrong_location`: it answered for another place than the one asked about
 */
export class StoreError extends Error {
  constructor(kind, message, { retryAfterMs, status, cause } = {}) {
    super(message, cause === undefined ? undefined : { cause });
    Object.assign(this, { name: 'StoreError', kind, retryAfterMs, status });
  }
}
