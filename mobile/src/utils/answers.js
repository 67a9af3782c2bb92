// An answer is what one store said: `{ storeId, status, offer?, searchUrl, estimated? }`.
import { offersAt } from '../../../rules/offers.js';

export const hasExpired = ({ offer }, now) => Boolean(offer) && offersAt([offer], now).length === 0;

/** Offers past `keepUntil` give way to the status 'expired'. */
export const withoutExpired = (answers, now) =>
  answers.map((answer) =>
    hasExpired(answer, now) ? { ...answer, status: 'expired', offer: null } : answer,
  );

/** Newer answers replace older ones, but a store that now fails keeps its last offer, as stale. */
export function mergeAnswers(older, newer) {
  const byStore = new Map(older.map((answer) => [answer.storeId, answer]));
  for (const answer of newer) {
    const last = answer.status === 'failed' && byStore.get(answer.storeId)?.offer;
    byStore.set(answer.storeId, last ? { ...answer, offer: { ...last, stale: true } } : answer);
  }
  return [...byStore.values()];
}

/** When a comparison made at `checkedAt` first loses a price or a delivery time (epoch ms). */
export function nextExpiry({ answers, checkedAt }) {
  const moments = answers
    .flatMap(({ offer }) => (offer ? [offer.freshUntil, offer.keepUntil, offer.deliverBy] : []))
    .map((moment) => Date.parse(moment));
  return Math.min(...moments.filter((moment) => moment > Date.parse(checkedAt)));
}
