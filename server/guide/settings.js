import { OperatorError } from '../errors.js';

/** The chat endpoint under a server's address, which may or may not end in its `/v1`. */
function chatEndpoint(address) {
  const url = URL.canParse(address) ? new URL(address) : null;
  if (!url || !['http:', 'https:'].includes(url.protocol)) {
    throw new OperatorError(
      'GUIDE_MODEL_URL must be an http or https address, such as http://127.0.0.1:8080/v1',
    );
  }
  if (url.username || url.password) {
    throw new OperatorError('GUIDE_MODEL_URL must not hold a password. Use GUIDE_MODEL_KEY.');
  }
  const base = url.pathname.replace(/(\/chat\/completions)?\/?$/, '') || '/v1';
  url.pathname = `${base}/chat/completions`;
  return url.href;
}

/** `model` is null when the operator runs none; the Guide then answers from its notes. */
export function readGuideSettings(env) {
  const address = env.GUIDE_MODEL_URL?.trim();
  const name = env.GUIDE_MODEL?.trim();
  const key = env.GUIDE_MODEL_KEY?.trim() || null;

  if (!address) {
    if (name || key) {
      throw new OperatorError('GUIDE_MODEL_URL is needed with GUIDE_MODEL or GUIDE_MODEL_KEY.');
    }
    return { model: null };
  }
  const url = chatEndpoint(address);
  if (!name) throw new OperatorError('GUIDE_MODEL must name the model served at GUIDE_MODEL_URL.');
  if (key && !/^[!-~]+$/.test(key)) {
    throw new OperatorError('GUIDE_MODEL_KEY must be printable ASCII with no spaces.');
  }
  return { model: { url, name, key } };
}
