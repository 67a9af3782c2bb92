import { once } from 'node:events';
import { createServer } from 'node:http';
import { isIPv6 } from 'node:net';
import { OperatorError } from '../errors.js';

// Longer than the slowest honest request, which is a Guide answer.
const GRACE_MS = 35_000;
const LIMITS = { headersTimeout: 15_000, requestTimeout: 30_000, keepAliveTimeout: 65_000 };

/** Listens, or fails naming the settings `${prefix}HOST` and `${prefix}PORT`. */
export async function listen(app, host, port, prefix) {
  const server = createServer(LIMITS, app).listen({ host, port, backlog: 2048 });
  try {
    await once(server, 'listening');
  } catch (error) {
    const cause = error.code === 'EADDRINUSE' ? 'the port is in use' : error.code;
    throw new OperatorError(
      `Cannot listen on ${prefix}HOST=${host}, ${prefix}PORT=${port}: ${cause}.`,
    );
  }

  async function close() {
    // A kept-alive connection turns idle only once its request has been answered.
    const idle = setInterval(() => server.closeIdleConnections(), 50);
    const overdue = setTimeout(() => server.closeAllConnections(), GRACE_MS);
    await once(server.close(), 'close');
    clearInterval(idle);
    clearTimeout(overdue);
  }

  return { url: `http://${isIPv6(host) ? `[${host}]` : host}:${server.address().port}`, close };
}
