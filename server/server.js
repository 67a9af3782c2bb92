import { MINUTE_MS } from '../rules/time.js';
import { createBrowse } from './browse/index.js';
import { createSharedState } from './db/sharedState.js';
import { createGuide } from './guide/index.js';
import { createApp } from './http/app.js';
import { listen } from './http/listen.js';
import { createMetricsApp } from './http/metricsApp.js';
import { createClicks } from './offers/clicks.js';
import { createOffers } from './offers/index.js';

const SYNC_EVERY_MS = 1000;
const SWEEP_EVERY_MS = 5 * MINUTE_MS;

/** Runs `job` now and after each pause, never twice at once. Returns the function that stops it. */
function repeat(job, pauseMs, logger) {
  let timer;
  let running;
  function run() {
    running = job()
      .catch((err) => logger.error({ err }, 'upkeep failed'))
      .then(() => (timer = setTimeout(run, pauseMs)));
  }
  run();
  return () => running.then(() => clearTimeout(timer));
}

/** Puts the parts together and listens. `close` lets the requests in flight finish. */
export async function startServer(context) {
  const { config, logger } = context;
  const parts = {
    logger,
    sample: config.sample,
    places: await context.places(),
    db: await context.db(),
    metrics: await context.metrics(),
    catalogue: await context.catalogue(),
    stores: await context.stores(),
  };
  const { db, catalogue, metrics, stores } = parts;
  const offers = await createOffers(parts);
  const browse = createBrowse({ ...parts, offers });
  const guide = createGuide({ settings: config.guide, db, catalogue, logger });
  const clicks = createClicks({ db, retentionDays: config.clickRetentionDays });

  const app = createApp({ ...parts, config, offers, browse, guide, clicks });
  const listeners = [await listen(app, config.host, config.port, '')];
  const closeListeners = () => Promise.all(listeners.map((listener) => listener.close()));
  if (config.metricsPort !== null) {
    const opening = listen(
      createMetricsApp(metrics),
      config.metricsHost,
      config.metricsPort,
      'METRICS_',
    );
    await opening.catch(closeListeners);
    listeners.push(await opening);
  }

  async function sync() {
    await catalogue.sync();
    await offers.sync();
  }
  async function sweep() {
    await offers.sweep(SWEEP_EVERY_MS);
    for (const keeper of [clicks, guide, createSharedState(db)]) await keeper.sweep();
  }
  const upkeep = [repeat(sync, SYNC_EVERY_MS, logger), repeat(sweep, SWEEP_EVERY_MS, logger)];

  return {
    url: listeners[0].url,
    metricsUrl: listeners[1]?.url,
    async close() {
      browse.close();
      await closeListeners();
      // A call that has left may hold a lease or bring a new token, so it needs the database.
      stores.stopSending();
      await Promise.all([offers.close(), ...upkeep.map((stop) => stop())]);
    },
  };
}
