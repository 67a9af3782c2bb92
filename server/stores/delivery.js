import { DAY_MS, MINUTE_MS } from '../../rules/time.js';
import { readDuration } from './wording/duration.js';
import { readMoment } from './wording/moment.js';

const MAX_LENGTH = 120;
const MAX_AHEAD_MS = 60 * DAY_MS;

// "Ships in" and "order within" are left out on purpose: they do not say when it arrives.
const LEAD_IN =
  /^(?:(?:get|it|deliver(?:y|ed|s)?|arriv(?:es|ing|al)|eta|expected|estimated|usually|free|standard|express|by|in|within|on|before|under|about|up ?to):? )+/;
const TAIL = /(?: delivery)?[.!]?$/;
const BARE_NUMBERS = /^\d+(?: ?- ?\d+)?$/;

function tidy(text) {
  const plain = text
    .toLowerCase()
    .replace(/\p{Dash}/gu, '-')
    .replace(/[\s,|]+/g, ' ')
    .trim();
  // "1,440" is one number, which dropping the comma would turn into two.
  if (/\d,\d{3}(?!\d)/.test(text)) return '';
  return BARE_NUMBERS.test(plain) ? `${plain} min` : plain.replace(LEAD_IN, '').replace(TAIL, '');
}

/**
 * Reads a store's or a feed's delivery wording, as of `now` (epoch ms), into a promise for
 * `etaAt`. Times are Indian, a range counts as its later end, and a bare number is minutes.
 * It is null unless every word is understood and the time lies within the next 60 days.
 */
export function readDelivery(text, now) {
  if (typeof text === 'number') return readDelivery(String(text), now);
  if (typeof text !== 'string' || text.length > MAX_LENGTH) return null;

  const wording = tidy(text);
  const promise = readDuration(wording, now) ?? readMoment(wording, now);
  if (!promise) return null;
  const aheadMs = promise.by === undefined ? promise.minutes * MINUTE_MS : promise.by - now;
  return aheadMs > 0 && aheadMs <= MAX_AHEAD_MS ? promise : null;
}
