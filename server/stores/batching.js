import { setTimeout as sleep } from 'node:timers/promises';
import DataLoader from 'dataloader';

const GATHER_MS = 5;

/**
 * Returns `load(ref, priority)`, which gathers look-ups into calls of `loadMany(refs, call)`. A
 * batch stays open while it waits for its share of the budget, so batches grow with the load.
 */
export function createBatching({ http, size, loadMany }) {
  function loaderFor(priority) {
    let reservation;
    const sendBatch = async (refs) => loadMany(refs, { priority, prepaid: await reservation });
    return new DataLoader(sendBatch, {
      cache: false,
      maxBatchSize: size,
      async batchScheduleFn(dispatch) {
        const own = sleep(GATHER_MS).then(() => http.reserve(1, priority));
        await Promise.allSettled([own]);
        // `dispatch` calls `sendBatch` at once, so no other batch can come in between.
        reservation = own;
        dispatch();
      },
    });
  }

  const loaders = { shopper: loaderFor('shopper'), background: loaderFor('background') };
  return (ref, priority) => loaders[priority].load(ref);
}
