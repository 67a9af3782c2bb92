import { gzipSync } from 'node:zlib';
import { Router } from 'express';
import { RequestError } from '../errors.js';

const JSON_TYPE = 'application/json';
const STREAM_TYPE = 'application/x-ndjson';

const line = (value) => `${JSON.stringify(value)}\n`;
const lastLine = ({ offers }) => line({ done: true, offers });

const BODIES = {
  [JSON_TYPE]: (comparison) => JSON.stringify(comparison.offers),
  [STREAM_TYPE]: (comparison) => comparison.results.map(line).join('') + lastLine(comparison),
};

// A comparison is sent many times while it is cached, so each form of it is encoded once.
const encodings = new WeakMap();

function sendWhole(request, response, comparison, type) {
  if (!encodings.has(comparison)) encodings.set(comparison, {});
  const forms = encodings.get(comparison);
  const form = (forms[type] ??= { plain: Buffer.from(BODIES[type](comparison)) });
  let body = form.plain;
  if (request.headers['accept-encoding'] && request.acceptsEncodings('gzip')) {
    body = form.gzipped ??= gzipSync(form.plain);
    response.setHeader('Content-Encoding', 'gzip');
  }
  response.setHeader('Content-Type', `${type}; charset=utf-8`);
  response.end(body);
}

function sendLine(response, result) {
  if (!response.headersSent) {
    response.setHeader('Content-Type', `${STREAM_TYPE}; charset=utf-8`);
    // Neither a proxy's buffer nor its compression may hold a line back.
    response.setHeader('Cache-Control', 'no-store, no-transform');
    response.setHeader('X-Accel-Buffering', 'no');
  }
  // Lines that are ready in the same turn leave in one packet.
  if (!response.writableCorked) {
    response.cork();
    setImmediate(() => response.uncork());
  }
  response.write(line(result));
}

export function offerRoutes({ offers, params, mayAskStores }) {
  return Router().get('/offers', async (request, response) => {
    const { pin, productId } = request.query;
    const place = params.place(pin);
    const product = params.product(productId);
    const streamed = request.headers.accept?.includes(STREAM_TYPE);

    const comparison = await offers.compare(product, place, {
      mayAsk: mayAskStores(response),
      onResult: streamed ? (result) => sendLine(response, result) : undefined,
    });

    if (response.headersSent) return response.end(lastLine(comparison));
    if (!streamed && comparison.offers.length === 0 && comparison.anyFailed) {
      throw new RequestError(503, 'stores_unavailable', 'The stores did not answer. Try again.');
    }
    sendWhole(request, response, comparison, streamed ? STREAM_TYPE : JSON_TYPE);
  });
}
