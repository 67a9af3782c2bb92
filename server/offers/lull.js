import { setImmediate as nextTurn } from 'node:timers/promises';

const LONGEST_WAIT_MS = 500;

/**
 * Gives a function that resolves once an event-loop turn has passed with no further caller.
 *
 * Node accepts one connection a turn. If each comparison of a crowd began its work at once, the
 * last would wait unseen in the kernel for seconds before its deadline even started to run.
 */
export function createLull() {
  let callers = 0;
  let waiting;

  async function untilQuiet() {
    const giveUpAt = performance.now() + LONGEST_WAIT_MS;
    await nextTurn();
    for (let seen = 0; seen !== callers && performance.now() < giveUpAt;) {
      seen = callers;
      await nextTurn();
    }
    waiting = undefined;
  }

  return () => {
    callers += 1;
    return (waiting ??= untilQuiet());
  };
}
