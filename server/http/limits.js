import ipaddr from 'ipaddr.js';
import { RateLimiterMemory } from 'rate-limiter-flexible';
import { RequestError } from '../errors.js';

const LOOKUP_MINUTES_A_DAY = 60;

/** One subscriber holds a whole IPv6 /64, so that counts as one address. */
function addressOf(ip = '') {
  if (!ip.includes(':') || !ipaddr.IPv6.isValid(ip)) return ip;
  const address = ipaddr.process(ip);
  return address.kind() === 'ipv4' ? address.toString() : address.parts.slice(0, 4).join(':');
}

/** Sets `response.locals.address`, and answers 429 past `perMinute` requests (0 is no limit). */
export function limitRequests(perMinute) {
  const limiter = perMinute > 0 && new RateLimiterMemory({ points: perMinute, duration: 60 });
  return (request, response, next) => {
    response.locals.address = addressOf(request.ip);
    response.setHeader('Cache-Control', 'no-store');
    if (!limiter || request.path === '/health') return next();
    limiter.consume(response.locals.address).then(
      () => next(),
      ({ msBeforeNext }) => {
        response.setHeader('Retry-After', Math.ceil(msBeforeNext / 1000));
        next(new RequestError(429, 'rate_limited', 'Too many requests. Try again in a minute.'));
      },
    );
  };
}

/**
 * One address's share of the work that calls stores, so that it cannot spend their budgets.
 * `mayAskStores(response)` gives the function to call once such work turns out to be needed.
 */
export function createLookupAllowance(perMinute) {
  if (perMinute === 0) return () => async () => true;
  const minute = new RateLimiterMemory({ points: perMinute, duration: 60 });
  const day = new RateLimiterMemory({ points: perMinute * LOOKUP_MINUTES_A_DAY, duration: 86_400 });
  return (response) => () =>
    minute
      .consume(response.locals.address)
      .then(() => day.consume(response.locals.address))
      .then(
        () => true,
        () => false,
      );
}
