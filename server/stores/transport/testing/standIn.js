import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { testDatabase } from '../../../testing/database.js';
import { createStoreHttp } from '../index.js';

export const SHOP = 'https://shop.invalid';
export const GENEROUS = { perSecond: 1000, burst: 2000, queue: 2000 };

/** A loopback server that lists its `calls` and answers with `answer(call, response)`. */
export async function startStandIn(t, answer) {
  const calls = [];
  const server = createServer(async (request, response) => {
    const { method, url, headers, socket } = request;
    const call = { method, url, headers, port: socket.remotePort, body: await text(request) };
    calls.push(call);
    answer(call, response);
  });
  await once(server.listen({ port: 0, host: '127.0.0.1', backlog: 1024 }), 'listening');
  t.after(() => server.close().closeAllConnections());
  return { calls, origin: `http://127.0.0.1:${server.address().port}` };
}

export async function openClient(t, { db, ...options }) {
  const http = createStoreHttp({
    storeId: 'apollo',
    hosts: ['shop.invalid', 'images.invalid'],
    budget: GENEROUS,
    // No test but those of the deadline may meet it, however slow the machine.
    deadlineMs: 120_000,
    db: db ?? (await testDatabase(t)),
    ...options,
  });
  t.after(http.close);
  return http;
}

/** A stand-in store and a client pointed at it. */
export async function openStore(t, answer, options) {
  const store = await startStandIn(t, answer);
  return { ...store, http: await openClient(t, { origin: store.origin, ...options }) };
}

export const answering =
  (status, headers, body = '{}') =>
  (call, response) =>
    response.writeHead(status, headers).end(body);

/** 'ok', or the kind of the error. */
export const outcomeOf = (promise) =>
  promise.then(
    () => 'ok',
    (error) => error.kind ?? Promise.reject(error),
  );
