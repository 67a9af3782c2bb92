import { Counter, Histogram, Registry } from 'prom-client';

export function createMetrics() {
  const registry = new Registry();
  const registers = [registry];
  const calls = new Histogram({
    name: 'store_call_seconds',
    help: 'Calls to a store, by outcome.',
    labelNames: ['store', 'outcome'],
    buckets: [0.1, 0.25, 0.5, 1, 2, 4, 10],
    registers,
  });
  const results = new Counter({
    name: 'store_results_total',
    help: 'What a store contributed to a comparison: a status, or "stale".',
    labelNames: ['store', 'result'],
    registers,
  });
  const failures = new Counter({
    name: 'store_failures_total',
    help: 'Questions that a store did not answer, by cause.',
    labelNames: ['store', 'kind'],
    registers,
  });

  return {
    registry,
    storeCall: ({ storeId, outcome, ms }) => calls.observe({ store: storeId, outcome }, ms / 1000),
    storeResult: ({ storeId, status, offer }) =>
      results.inc({ store: storeId, result: offer?.stale ? 'stale' : status }),
    storeFailure: (storeId, kind) => failures.inc({ store: storeId, kind }),
  };
}
