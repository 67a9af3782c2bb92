import { StoreError } from '../../errors.js';
import { mayStillLand } from './session.js';

const LEASE = 'zepto:store';

/**
 * Zepto's server holds one selected store for all our PINs and servers, so calls go in turns under
 * a database lease. Calls with the same `key` that are waiting together share a turn: `prepare`
 * runs once and then all of them at once. Budget is reserved first, so no turn holds the lease
 * while it queues for budget.
 */
export function createTurns({ http, state, session }) {
  const waiting = new Map();

  async function attempt({ prepare, tasks }, call) {
    const outcomes = await Promise.allSettled([prepare?.(call)]).then(([prepared]) =>
      prepared.status === 'rejected'
        ? tasks.map(() => prepared)
        : Promise.allSettled(tasks.map((task) => task.run(task.call))),
    );
    // A call that we gave up on may still land, and must not change the store of a later turn.
    const spoilt = ({ reason }) => reason?.lostSession || mayStillLand(reason);
    if (outcomes.some(spoilt)) await session.drop();
    return outcomes;
  }

  async function play(id, turn, priority, calls) {
    const close = () => waiting.get(id) === turn && waiting.delete(id);
    try {
      await session.open();
      const call = { priority, prepaid: await http.reserve(calls, priority) };
      turn.tasks[0].call ??= call;
      const inLease = () => {
        close();
        return attempt(turn, call);
      };
      return await state.withLease(LEASE, inLease, { priority });
    } catch (error) {
      if (!['LEASE_TIMEOUT', 'LEASE_LOST'].includes(error.code)) throw error;
      throw new StoreError('busy', 'Zepto is busy with other PINs.');
    } finally {
      close();
    }
  }

  async function take({ key, priority, prepare, run }) {
    const id = `${priority} ${key}`;
    // Whoever opens a turn pays for its preparation too. Those who join pay for their own call.
    const call = waiting.has(id) ? { priority, prepaid: await http.reserve(1, priority) } : null;
    const turn = waiting.get(id) ?? { prepare, tasks: [] };
    const position = turn.tasks.push({ run, call }) - 1;
    if (position === 0) {
      waiting.set(id, turn);
      turn.outcomes = play(id, turn, priority, (prepare ? 1 : 0) + (call ? 0 : 1));
    }

    const { value, reason } = (await turn.outcomes)[position];
    if (reason) throw reason;
    return value;
  }

  return (work) =>
    take(work).catch((error) => (error.lostSession ? take(work) : Promise.reject(error)));
}
