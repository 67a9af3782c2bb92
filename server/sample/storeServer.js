import { once } from 'node:events';
import { createServer } from 'node:http';
import express from 'express';
import { DEFAULT_BRIEF_MS, PROFILES } from './model/profiles.js';
import { htmlPage } from './wire/http.js';

const ELSEWHERE_PIN = '110001';
const BACKLOG = 4096;

function sendFault(response, fault) {
  if (fault === 'html') return response.send(htmlPage('<h1>We will be right back</h1>'));
  if (fault === 'challenge')
    return response.status(202).set('x-amzn-waf-action', 'challenge').end();
  const status = Number(fault);
  if (status === 403) response.set('cf-mitigated', 'challenge');
  if (status === 429) response.set('retry-after', '1');
  response.status(status).send(htmlPage(`<h1>Error ${status}</h1>`));
}

/** Middleware that waits, and drops the request if its connection closes meanwhile. */
const waiting = (ms) => (request, response, next) => {
  if (ms === 0) return next();
  const timer = setTimeout(next, ms);
  response.once('close', () => clearTimeout(timer));
};

/**
 * Serves one store on a loopback port, with its delays, its fault and a count of its calls.
 *
 * `wire(market)` returns an Express router for each of the store's hosts. It is given `shelf`,
 * `geography`, `slowly` (middleware for a search or look-up), `wrongPin()` (the PIN to answer for
 * under the `elsewhere` fault) and `recordOrder(tool)`.
 */
export async function startStoreServer({ storeId, wire, shelf, geography, delayMs }) {
  const searchMs = delayMs ?? PROFILES[storeId].searchMs;
  const briefMs = delayMs ?? PROFILES[storeId].briefMs ?? DEFAULT_BRIEF_MS;
  const state = { fault: null, callCount: 0, orders: [] };

  const routers = wire({
    shelf,
    geography,
    slowly: waiting(searchMs - briefMs),
    wrongPin: () => (state.fault === 'elsewhere' ? ELSEWHERE_PIN : undefined),
    recordOrder: (tool) => state.orders.push(tool),
  });

  const app = express().disable('etag').disable('x-powered-by');
  app.use((request, response, next) => {
    state.callCount += 1;
    next();
  });
  app.use(express.json(), express.urlencoded(), waiting(briefMs));
  app.use((request, response, next) => {
    if (!state.fault || state.fault === 'elsewhere') next();
    else if (state.fault !== 'hang') sendFault(response, state.fault);
  });
  for (const [host, router] of Object.entries(routers)) {
    app.use((request, response, next) =>
      (request.get('x-forwarded-host') ?? host) === host ? router(request, response, next) : next(),
    );
  }
  app.use((request, response) => response.status(404).type('text').send('Not found'));
  // A malformed or abandoned request is the caller's fault, and is not worth a stack trace.
  app.use((error, request, response, next) =>
    error.status < 500 ? response.sendStatus(error.status) : next(error),
  );

  // Idle connections are left to the client to close, so that none is reset as it is reused.
  const server = createServer({ keepAliveTimeout: 0 }, app);
  await once(server.listen({ host: '127.0.0.1', port: 0, backlog: BACKLOG }), 'listening');

  return {
    origin: `http://127.0.0.1:${server.address().port}`,
    state,
    close: () =>
      new Promise((resolve) => {
        server.close(() => resolve());
        server.closeAllConnections();
      }),
  };
}
