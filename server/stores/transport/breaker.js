import { setImmediate as nextTurn } from 'node:timers/promises';
import { CircuitState, ConsecutiveBreaker, circuitBreaker, handleWhen } from 'cockatiel';
import { StoreError } from '../errors.js';

const FAILURES_IN_A_ROW = 5;
const REST_MS = 15_000;

// Other 4xx are about one request, and a shopper's odd search must not pause a store for everyone.
const isOutage = ({ kind, status }) =>
  kind === 'credentials' ||
  (['timeout', 'network', 'bad_reply'].includes(kind) && !(status >= 400 && status < 500));

/** Stops calling a store that keeps failing, and tries one call after a rest. */
export function createBreaker(name) {
  const policy = circuitBreaker(handleWhen(isOutage), {
    halfOpenAfter: REST_MS,
    breaker: new ConsecutiveBreaker(FAILURES_IN_A_ROW),
  });
  let restingUntil = 0;
  policy.onBreak(() => (restingUntil = Date.now() + REST_MS));

  // Calls made during the trial fail at once; the library would hold them until it ends.
  function throwIfOpen() {
    const retryAfterMs = Math.max(0, restingUntil - Date.now());
    if (retryAfterMs > 0 || policy.state === CircuitState.HalfOpen) {
      throw new StoreError('paused', `${name} keeps failing, and is paused`, { retryAfterMs });
    }
  }

  return {
    /** Throws 'paused' if a call would not be let through, before any budget is spent on it. */
    async check() {
      // A trial that has just been answered is judged on the next turn.
      if (policy.state === CircuitState.HalfOpen) await nextTurn();
      throwIfOpen();
    },

    /**
     * Gives the reply of `call` at once, but judges it a turn later, by when the caller has read it
     * and set its `failure` if it was unreadable. `onVerdict` gets the error, or nothing.
     */
    run: (call, onVerdict) =>
      new Promise((resolve, reject) => {
        throwIfOpen();
        policy
          .execute(async () => {
            const reply = await call();
            resolve(reply);
            await nextTurn();
            if (reply.failure) throw reply.failure;
          })
          .then(onVerdict, (error) => {
            reject(error);
            onVerdict(error);
          });
      }),
  };
}
