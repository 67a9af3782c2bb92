import { StoreError } from '../errors.js';

export const isRedirect = (status) => [301, 302, 303, 307, 308].includes(status);

/** The address as a URL, if it is plain https on one of the store's `hosts`. */
export function ownUrl(address, hosts, base) {
  const url = URL.parse(address, base);
  if (url?.protocol === 'https:' && hosts.includes(url.host) && !url.username && !url.password) {
    return url;
  }
  throw new StoreError('bad_reply', `An address is not https on ${hosts.join(' or ')}`);
}

/** The call that follows a redirect. Another host gets neither the caller's headers nor its body. */
export function redirected(call, { status, headers }, hosts) {
  const refuse = (why) => new StoreError('bad_reply', `${call.url.host} ${why}`, { status });
  if (typeof headers.location !== 'string') throw refuse('sent a redirect with no address');

  const url = ownUrl(headers.location, hosts, call.url.href);
  const next = { ...call, url, headers: { ...call.headers } };
  if (status === 303 || (status < 303 && call.method === 'POST')) {
    Object.assign(next, { method: 'GET', body: undefined });
    delete next.headers['content-type'];
  }
  if (url.host === call.url.host) return next;
  if (next.body != null) throw refuse('redirected a request body to another host');
  return { ...next, headers: { accept: call.headers.accept } };
}
