import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import PQueue from 'p-queue';
import { createSharedRecord } from './sharedRecord.js';

const POLL_MS = 5;

const leaseError = (code, message) => Object.assign(new Error(message), { code });

/**
 * A lock that holds across processes. Its record is a line of `{ id, until }` whose first member is
 * the holder. A process has one caller in that line and the rest in a queue of its own, so
 * processes take turns. A member that stops renewing `until` is dropped by the next in line.
 */
export function createLease(db, name, ttlMs) {
  const shared = createSharedRecord(db, `lease:${name}`);
  const callers = new PQueue({ concurrency: 1 });

  /** Joins the line or stays in it, and tells whether `id` is first. */
  const stand = (id) =>
    shared.update((record, now) => {
      record.line = (record.line ?? []).filter((entry) => entry.id === id || entry.until > now);
      const own = record.line.find((entry) => entry.id === id);
      if (!own) record.line.push({ id, until: now + ttlMs });
      else if (own.until - now < ttlMs / 2) own.until = now + ttlMs;
      return record.line[0].id === id;
    });

  // Unlike `stand` this never rejoins, which would hide that the lease had been lost.
  const renew = (id) =>
    shared.update(({ line }, now) => {
      if (line[0]?.id === id) line[0].until = now + ttlMs;
    });

  /** Leaves the line, and tells whether `id` was still first. */
  const leave = (id) =>
    shared.update((record) => {
      const wasFirst = record.line?.[0]?.id === id;
      record.line = record.line?.filter((entry) => entry.id !== id);
      return wasFirst;
    });

  async function hold(work, deadline, timedOut) {
    const id = randomUUID();
    let renewal, result, heldThroughout;
    try {
      while (!(await stand(id))) {
        if (Date.now() >= deadline) throw timedOut();
        await sleep(POLL_MS);
      }
      // A failed renewal matters only if the lease is then lost, which leaving finds out.
      renewal = setInterval(() => renew(id).catch(() => {}), ttlMs / 4).unref();
      result = await work();
    } finally {
      clearInterval(renewal);
      heldThroughout = await leave(id);
    }
    if (!heldThroughout) throw leaseError('LEASE_LOST', `The ${name} lease ran out while in use`);
    return result;
  }

  return function run(work, { waitMs, priority }) {
    const deadline = Date.now() + waitMs;
    const timedOut = () => leaseError('LEASE_TIMEOUT', `The ${name} lease was not free in time`);
    const queued = new AbortController();
    const timer = setTimeout(() => queued.abort(timedOut()), waitMs);
    return callers.add(
      () => {
        clearTimeout(timer);
        return hold(work, deadline, timedOut);
      },
      { signal: queued.signal, priority: priority === 'background' ? 0 : 1 },
    );
  };
}
