/**
 * Returns `share(key, priority, run)`, which gives callers with the same key one call in flight.
 * Background work may join a shopper's call. A shopper never joins a background call, which may
 * still be waiting for spare budget.
 */
export function createSharing() {
  const flights = { shopper: new Map(), background: new Map() };

  return function share(key, priority, run) {
    const own = flights[priority];
    const joined = flights.shopper.get(key) ?? own.get(key);
    if (joined) return joined;

    const flight = run().finally(() => own.delete(key));
    own.set(key, flight);
    return flight;
  };
}
