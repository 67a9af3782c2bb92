import { createLease } from './lease.js';

const LEASE_TTL_MS = 10_000;
const LEASE_WAIT_MS = 15_000;

/** JSON values and leases that every process on the database shares. */
export function createSharedState(db, { leaseTtlMs = LEASE_TTL_MS } = {}) {
  const values = () => db('shared_values');
  const leases = new Map();

  return {
    /** The value, or undefined if there is none or it has expired. */
    async get(key) {
      const row = await values().where({ key }).first('value', 'expires_at');
      if (!row || (row.expires_at !== null && row.expires_at <= Date.now())) return undefined;
      return JSON.parse(row.value);
    },

    async set(key, value, { ttlMs } = {}) {
      const expiresAt = ttlMs == null ? null : Math.round(Date.now() + ttlMs);
      await values()
        .insert({ key, value: JSON.stringify(value), expires_at: expiresAt })
        .onConflict('key')
        .merge();
    },

    async delete(key) {
      await values().where({ key }).delete();
    },

    /**
     * Runs `work` while no one else holds the lease `name`, and gives its result. Within a process,
     * callers go in order, those with the priority 'background' last. It rejects with the code
     * LEASE_TIMEOUT after `waitMs` without the lease, and with LEASE_LOST if this process stalled
     * for so long that another took over, since the result of `work` cannot then be trusted.
     * Names come from a small fixed set, and a lease cannot be taken again from inside `work`.
     */
    withLease(name, work, { waitMs = LEASE_WAIT_MS, priority } = {}) {
      if (!leases.has(name)) leases.set(name, createLease(db, name, leaseTtlMs));
      return leases.get(name)(work, { waitMs, priority });
    },

    /** Deletes the values that have expired. */
    async sweep() {
      await values().where('expires_at', '<=', Date.now()).delete();
    },
  };
}
