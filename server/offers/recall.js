import { etaAt } from '../../rules/eta.js';
import { OFFER_FRESH_MS } from '../../rules/offers.js';
import { DAY_MS } from '../../rules/time.js';
import { nearestOnly } from '../catalogue/verdicts.js';
import { pinArea } from './areas.js';

/** The moment at which a record (a live answer or a feed row) turns stale. */
export const freshUntil = (record) => record.fetchedAt + (record.area ? OFFER_FRESH_MS : DAY_MS);

export const isStale = (record, now) => freshUntil(record) <= now;

/** Whether a live answer can be given again: it is fresh, and any promise in it has not passed. */
export const isReusable = (answer, now) =>
  Boolean(answer) && !isStale(answer, now) && !(answer.delivery && !etaAt(answer.delivery, now));

/** Whether the delivery time is a call of its own that has not been made for this answer. */
export const lacksDelivery = (store, answer) =>
  Boolean(store.delivery) && answer.inStock && answer.delivery === undefined;

/**
 * A store's newest answer for an area. A city's price is copied to a PIN together with that PIN's
 * delivery time, and the copy serves until it is too old to reuse.
 */
function answerFor(answers, storeId, area, pin, now) {
  const filed = (name) => answers.find((row) => row.storeId === storeId && row.area === name);
  const wide = filed(area);
  const copy = wide && pin && filed(pinArea(pin));
  return isReusable(copy, now) || copy?.fetchedAt >= wide?.fetchedAt ? copy : wide;
}

/** How closely a feed row names the PIN: 0 if it is national, -1 if it does not hold there. */
function closeness(row, pin, reaches) {
  if (!row.pins) return reaches ? 0 : -1;
  let longest = -1;
  for (const prefix of row.pins) {
    if (pin?.startsWith(prefix)) longest = Math.max(longest, prefix.length);
  }
  return longest;
}

function feedRowFor(rows, pin, reaches, now) {
  const age = (row) => (isStale(row, now) ? now - row.fetchedAt : 0);
  return rows
    .filter((row) => closeness(row, pin, reaches) >= 0)
    .sort(
      (a, b) =>
        isStale(a, now) - isStale(b, now) ||
        closeness(b, pin, reaches) - closeness(a, pin, reaches) ||
        a.held - b.held ||
        age(a) - age(b) ||
        b.inStock - a.inStock ||
        a.price - b.price,
    )[0];
}

export const findingOf = (store, record) =>
  record.status && record.status !== 'offer'
    ? { store, status: record.status }
    : { store, status: 'offer', record };

export const notServed = (store, estimated) => ({ store, status: 'not_served', estimated });

function fromFeed({ store, reaches }, rows, row, isFed) {
  if (row) return row.held ? { store, status: 'unconfirmed' } : findingOf(store, row);
  if (!isFed) return { store, status: 'link_only' };
  return reaches && rows.length === 0 ? { store, status: 'not_listed' } : notServed(store, true);
}

/**
 * What can be said of one store from stored data alone. `finding` is `{ store, status, record? }`;
 * unless it is `settled` it is only what to fall back on if the store does not answer.
 */
export function recall(standing, known, { pin, fedStores, now }) {
  const { store, area, reaches, decided, estimated, said } = standing;
  const rows = nearestOnly(known.feed.filter((row) => row.storeId === store.id));
  const row = feedRowFor(rows, pin, reaches, now);
  if (!store.connected) {
    return { settled: true, finding: fromFeed(standing, rows, row, fedStores.has(store.id)) };
  }
  // A feed row that names the PIN outranks the coverage table, but not the store's own refusal.
  if (!reaches && (said || !row)) return { settled: decided, finding: notServed(store, estimated) };

  const answer = answerFor(known.answers, store.id, area, pin, now);
  if (isReusable(answer, now)) {
    return { settled: true, finding: findingOf(store, answer), answer };
  }
  const last = row && !row.held && !(answer?.fetchedAt > row.fetchedAt) ? row : answer;
  const fallback = last && findingOf(store, last);
  return { settled: decided, finding: fallback?.record ? fallback : { store, status: 'failed' } };
}
