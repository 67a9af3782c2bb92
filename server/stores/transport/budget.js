import { setMaxListeners } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import PQueue from 'p-queue';
import { storeName } from '../../../rules/stores.js';
import { createSharedRecord } from '../../db/sharedRecord.js';
import { StoreError } from '../errors.js';
import { SHOPPER_WAIT_MS, createLedger } from './ledger.js';

const BACKGROUND_WAIT_MS = 60_000;
// About as many as the default budget can serve in that time.
const MIN_BACKGROUND_QUEUE = 10;
const PAUSE_REASONS = {
  blocked: 'refused us',
  throttled: 'asked us to slow down',
  paused: 'left a call unanswered',
};

/**
 * One store's request budget, and the pauses it has asked for, shared through the database.
 * A pause belongs to the `origin` that asked for it, so a new sample market starts without one.
 */
export function createBudget({ storeId, budget, origin, db }) {
  const name = storeName(storeId);
  const ledger = createLedger(budget);
  const shared = createSharedRecord(db, `budget:${storeId}`);
  const backgroundQueue = new PQueue({ concurrency: 1 });
  const backgroundLimit = Math.max(budget.queue, MIN_BACKGROUND_QUEUE);
  // Bookings are never given back, so a full queue stays full for a known time. Under a crowd,
  // that refusal is repeated from here, by the number of calls asked for, with no database read.
  const refusals = new Map();
  const closing = new AbortController();
  setMaxListeners(0, closing.signal);

  const busy = (reason, cause) =>
    new StoreError('busy', `${name} was not asked: ${reason}`, { cause });
  const closed = () => busy('the server is stopping');

  const wait = (ms) =>
    sleep(ms, undefined, { signal: closing.signal }).catch(() => Promise.reject(closed()));

  const pauseIn = ({ pause }, now) =>
    pause?.until > now && pause.origin === origin ? pause : undefined;

  /** Takes one step in the ledger. With no ledger to consult, the store is not asked. */
  async function attempt(step, calls) {
    if (closing.signal.aborted) throw closed();
    const outcome = await shared
      .update((record, now) => {
        const pause = pauseIn(record, now);
        return pause ? { paused: pause.kind, retryAfterMs: pause.until - now } : step(record, now);
      })
      .catch((cause) => Promise.reject(busy('its budget could not be read', cause)));

    if (closing.signal.aborted) throw closed();
    if (outcome.refusal) {
      const error = busy(outcome.refusal);
      if (outcome.fullForMs) refusals.set(calls, { error, until: Date.now() + outcome.fullForMs });
      throw error;
    }
    if (outcome.paused) {
      const { paused, retryAfterMs } = outcome;
      const seconds = Math.ceil(retryAfterMs / 1000);
      const message = `${name} ${PAUSE_REASONS[paused]}, and is left alone for another ${seconds} s`;
      throw new StoreError(paused, message, { retryAfterMs });
    }
    return outcome;
  }

  async function persist(step, deadline) {
    for (;;) {
      const outcome = await attempt(step);
      if (!outcome.retryInMs) return outcome;
      if (Date.now() + outcome.retryInMs > deadline) throw busy('its budget has no room in time');
      await wait(outcome.retryInMs);
    }
  }

  /** A shopper is answered by the first attempt. Background work that finds no room queues. */
  async function book(step, calls, priority) {
    const refusal = priority !== 'background' && refusals.get(calls);
    if (refusal?.until > Date.now()) throw refusal.error;
    if (priority !== 'background' || backgroundQueue.pending === 0) {
      const outcome = await attempt(step, calls);
      if (!outcome.retryInMs) return outcome;
    }
    if (backgroundQueue.size + backgroundQueue.pending >= backgroundLimit) {
      throw busy('its background queue is full');
    }
    const deadline = Date.now() + BACKGROUND_WAIT_MS;
    return backgroundQueue.add(() => persist(step, deadline));
  }

  const send = () => persist(ledger.send, Date.now() + SHOPPER_WAIT_MS);

  return {
    /** Resolves when one call may leave at once. A ticket with calls left skips the booking. */
    async spend(priority, ticket) {
      if (ticket?.calls > 0) {
        ticket.calls -= 1;
        await send();
        return;
      }
      const { waitMs, sent } = await book(
        (record, now) => {
          const booking = ledger.book(record, 1, priority, now);
          return { ...booking, sent: booking.waitMs === 0 && !ledger.send(record, now).retryInMs };
        },
        1,
        priority,
      );
      if (sent) return;
      await wait(waitMs);
      await send();
    },

    /** Books several calls together and waits for their turn. Unused ones are not refunded. */
    async reserve(calls, priority) {
      const { waitMs } = await book(
        (record, now) => ledger.book(record, calls, priority, now),
        calls,
        priority,
      );
      if (waitMs > 0) await wait(waitMs);
      return { calls };
    },

    /** Stops every server's calls for `ms`, unless a longer pause is already in force. */
    pause: (kind, ms) =>
      shared.update((record, now) => {
        if (pauseIn(record, now)?.until >= now + ms) return;
        record.pause = { kind, until: now + ms, origin };
      }),

    close: () => closing.abort(),
  };
}
