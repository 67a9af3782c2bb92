import { once } from 'node:events';
import http from 'node:http';
import { text } from 'node:stream/consumers';
import { eventually } from './app.js';

/**
 * Stands in front of a server and passes everything on, but holds each `/offers` reply for the test
 * to let through. `await gate.next()` gives the oldest one held: its `lines`, `send(...lines)`,
 * and `end()`.
 */
export async function withGate(server) {
  const held = [];
  const proxy = http.createServer((request, response) => {
    const { method, headers, url } = request;
    const isOffers = url.startsWith('/offers');
    if (isOffers) delete headers['accept-encoding'];

    const onward = http.request(server.url + url, { method, headers }, async (reply) => {
      if (isOffers) delete reply.headers['content-length'];
      response.writeHead(reply.statusCode, reply.headers);
      if (!isOffers) return reply.pipe(response);
      const body = await text(reply).catch(() => '');
      held.push({
        lines: body
          .split('\n')
          .filter(Boolean)
          .map((line) => JSON.parse(line)),
        send: (...lines) => lines.forEach((line) => response.write(`${JSON.stringify(line)}\n`)),
        end: () => response.end(),
      });
    });
    request.pipe(onward).on('error', () => response.destroy());
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');

  return {
    url: `http://127.0.0.1:${proxy.address().port}`,
    hearAllStores: server.hearAllStores,
    next: () =>
      eventually(() => held.shift() ?? Promise.reject(new Error('No offers were asked for.'))),
    stop() {
      proxy.close();
      proxy.closeAllConnections();
      return server.stop();
    },
  };
}
