import pino from 'pino';

/**
 * What the commands share. Each part is loaded and opened when first asked for, so that a command
 * pays only for what it uses; `close` closes them in reverse. Several contexts can be given one
 * `runningMarket` in place of a sample market each.
 */
export function createContext(config, runningMarket) {
  const logger = pino(
    {
      level: config.logLevel,
      base: null,
      timestamp: pino.stdTimeFunctions.isoTime,
      formatters: { level: (level) => ({ level }) },
      // Only these fields: libraries hang requests, queries and causes on their errors.
      serializers: { err: ({ name, code, message, stack }) => ({ name, code, message, stack }) },
    },
    process.stderr,
  );
  const closers = [];

  function part(open, close = (opened) => opened?.close?.()) {
    let opening;
    return () =>
      (opening ??= open().then((opened) => {
        closers.unshift(() => close(opened));
        return opened;
      }));
  }

  const db = part(
    async () => (await import('./db/index.js')).openDatabase(config.database),
    (opened) => opened.destroy(),
  );
  const places = part(async () => (await import('./places/index.js')).loadPlaces(config));
  const metrics = part(async () => (await import('./metrics.js')).createMetrics());
  const catalogue = part(async () =>
    (await import('./catalogue/index.js')).openCatalogue({ db: await db() }),
  );
  const market = part(async () =>
    config.sample ? (await import('./sample/index.js')).startSampleMarket(config.market) : null,
  );
  const stores = part(async () =>
    (await import('./stores/index.js')).openStores({
      settings: config.stores,
      db: await db(),
      origins: (runningMarket ?? (await market()))?.origins,
      onCall: (await metrics()).storeCall,
    }),
  );

  async function close() {
    for (const closer of closers.splice(0)) await closer();
  }

  return { config, logger, db, places, metrics, catalogue, stores, close };
}
