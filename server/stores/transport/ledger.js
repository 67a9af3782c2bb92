import { HOUR_MS } from '../../../rules/time.js';

const BACKGROUND_SHARE = 1 / 5;
export const SHOPPER_WAIT_MS = 3000;
const MAX_MARGIN_MS = 250;

/**
 * A token bucket (GCRA) kept as `{ fullAt, run }`: when it is full again, and how many calls it has
 * given since it last rested. Calls beyond the first burst keep a margin, because a call that opens
 * a connection reaches the store later than one that reuses it, and the store counts arrivals.
 */
function createBucket(perSecond, burst) {
  const intervalMs = 1000 / perSecond;
  const marginMs = Math.min(MAX_MARGIN_MS, (burst * intervalMs) / 10);
  const runAt = ({ fullAt, run }, time) => (time >= fullAt + marginMs ? 0 : run);
  const empty = { fullAt: 0, run: 0 };

  return {
    intervalMs,
    marginMs,
    waitFor(state = empty, calls, now) {
      if (runAt(state, now) + calls <= burst) return 0;
      return Math.max(0, Math.ceil(state.fullAt + (calls - burst) * intervalMs + marginMs - now));
    },
    take: (state = empty, calls, time) => ({
      fullAt: Math.max(state.fullAt, time) + calls * intervalMs,
      run: runAt(state, time) + calls,
    }),
  };
}

/**
 * A day's total, kept as calls by hour. Stores do not say when their day starts, so it holds for
 * any 24 hours.
 */
const hourOf = (time) => Math.floor(time / HOUR_MS);
const lastDay = (hours = {}, now) =>
  Object.entries(hours).filter(([hour]) => hour >= hourOf(now) - 24);
const dayTotal = (hours, now) => lastDay(hours, now).reduce((sum, [, calls]) => sum + calls, 0);
const addToDay = (hours, calls, now) => ({
  ...Object.fromEntries(lastDay(hours, now)),
  [hourOf(now)]: (hours?.[hourOf(now)] ?? 0) + calls,
});

/**
 * The arithmetic of one store's budget, over a record that all servers share.
 *
 * A call is first booked, which decides whether and when it may go, and then sent. Sending has a
 * bucket of its own because booked calls can be held up, by a lease or a late timer, and would
 * then leave together. Each step gives `{ refusal }`, `{ retryInMs }` or `{ waitMs }` (granted).
 */
export function createLedger({ perSecond, burst, queue, perDay }) {
  const all = createBucket(perSecond, burst);
  const background = createBucket(
    perSecond * BACKGROUND_SHARE,
    Math.max(1, Math.floor(burst * BACKGROUND_SHARE)),
  );
  // The default burst is two cold comparisons, and background work leaves one of them untouched.
  const keptForShoppers = Math.ceil(burst / 2);
  const longestWaitMs = Math.min(SHOPPER_WAIT_MS, queue * all.intervalMs) + all.marginMs;

  const exceedsDay = (hours, calls, share, now) =>
    Boolean(perDay) && dayTotal(hours, now) + calls > perDay * share;

  function charge(record, calls, time, now) {
    record.booked = all.take(record.booked, calls, time);
    if (perDay) record.hours = addToDay(record.hours, calls, now);
  }

  function bookShopper(record, calls, now) {
    // Calls beyond the burst are booked as a debt, and sending paces them.
    const waitMs = all.waitFor(record.booked, Math.min(calls, burst), now);
    const fullForMs = waitMs - Math.ceil(longestWaitMs);
    if (fullForMs > 0) return { refusal: 'its queue is full', fullForMs };
    charge(record, calls, now + waitMs, now);
    return { waitMs };
  }

  function bookBackground(record, calls, now) {
    if (calls + keptForShoppers > burst) {
      return { refusal: `a burst of ${burst} has no room for ${calls} in the background` };
    }
    if (exceedsDay(record.backgroundHours, calls, BACKGROUND_SHARE, now)) {
      return { refusal: "background work has had its share of the day's calls" };
    }
    const retryInMs = Math.max(
      all.waitFor(record.booked, calls + keptForShoppers, now),
      all.waitFor(record.sent, calls + keptForShoppers, now),
      background.waitFor(record.background, calls, now),
    );
    if (retryInMs > 0) return { retryInMs };

    charge(record, calls, now, now);
    record.background = background.take(record.background, calls, now);
    if (perDay) record.backgroundHours = addToDay(record.backgroundHours, calls, now);
    return { waitMs: 0 };
  }

  return {
    book(record, calls, priority, now) {
      if (exceedsDay(record.hours, calls, 1, now)) return { refusal: "the day's calls are spent" };
      return (priority === 'background' ? bookBackground : bookShopper)(record, calls, now);
    },

    send(record, now) {
      const retryInMs = all.waitFor(record.sent, 1, now);
      if (retryInMs > 0) return { retryInMs };
      record.sent = all.take(record.sent, 1, now);
      return { waitMs: 0 };
    },
  };
}
