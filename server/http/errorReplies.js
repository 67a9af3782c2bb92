import { RequestError } from '../errors.js';

export function noSuchRoute() {
  throw new RequestError(404, 'not_found', 'There is nothing at this address.');
}

// Express's own messages quote the request, so they are replaced.
function explain(error) {
  if (error instanceof RequestError) return error;
  if (error.status === 413) return new RequestError(413, 'too_large', 'The body is over 8 kB.');
  if (error.type === 'entity.parse.failed') {
    return new RequestError(400, 'bad_request', 'The body is not a JSON object.');
  }
  if (error.status >= 400 && error.status < 500) {
    return new RequestError(400, 'bad_request', 'The request could not be read.');
  }
  return null;
}

const FAULT = new RequestError(500, 'server_error', 'Something went wrong here. Try again.');

export function answerErrors(logger) {
  // eslint-disable-next-line no-unused-vars -- Express knows an error handler by its four arguments
  return (error, request, response, next) => {
    const { status, code, message, details } = explain(error) ?? FAULT;
    // The route's pattern, never its URL, which can hold a search.
    if (status === 500) logger.error({ err: error, route: request.route?.path }, 'request failed');
    if (response.headersSent) response.destroy();
    else response.status(status).json({ error: code, message, ...details });
  };
}
