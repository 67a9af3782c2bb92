import * as couriers from './courierScripts.js';
import * as quick from './quickScripts.js';

/** A reply with a status of its own. Status 0 breaks the connection. */
export class Answer {
  constructor(status, body, headers) {
    Object.assign(this, { status, body, headers });
  }
}

/**
 * A store that works and lists one invented product, at ₹120 with an MRP of ₹150. Wherever the
 * format has a price that not everyone pays, it is ₹99. A script has:
 * - `routes`: a pattern for each reply's name, matched against the request's path and body;
 * - `replies`, by name, and `headers` to go with some of them;
 * - `wrap(name, value, request)`, where a reply is not plain JSON.
 */
export const scriptFor = (id) => ({ ...couriers, ...quick })[id]();

export async function respond({ routes, replies, headers = {}, wrap }, request) {
  const target = `${request.url.pathname} ${request.body}`;
  request.name = Object.keys(routes).find((name) => routes[name].test(target));

  let reply = request.name ? replies[request.name] : new Answer(404, '', {});
  if (typeof reply === 'function') reply = await reply(request);
  if (!(reply instanceof Answer)) {
    const body = wrap?.(request.name, reply, request) ?? reply;
    reply = new Answer(body === '' ? 202 : 200, body, headers[request.name]);
  }

  const isText = typeof reply.body === 'string';
  return {
    status: reply.status,
    headers: { 'content-type': isText ? 'text/html' : 'application/json', ...reply.headers },
    text: isText ? reply.body : (JSON.stringify(reply.body) ?? ''),
  };
}
