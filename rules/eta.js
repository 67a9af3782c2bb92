import { DAY_MINUTES, MINUTE_MS, istDay } from './time.js';

export const FAST_MINUTES = 60;

export function etaLabel(etaMinutes) {
  if (etaMinutes == null) return 'delivery time unavailable';
  if (etaMinutes <= FAST_MINUTES) return `in ${etaMinutes} min`;
  if (etaMinutes <= DAY_MINUTES) return 'today';
  const days = Math.round(etaMinutes / DAY_MINUTES);
  return days === 1 ? 'in 1 day' : `in ${days} days`;
}

/**
 * What a delivery promise means for an order placed at `now`, or null once it has passed.
 *
 * A promise is `{ minutes }` (a duration), `{ by }` (a moment, epoch ms) or `{ by, wholeDay: true }`
 * (a day with no time; `by` is its last minute in India). A later calendar day counts as whole
 * days, and tomorrow as 1441 minutes, so that it never reads "today".
 */
export function etaAt(promise, now) {
  const isDuration = promise.minutes != null;
  const deliverBy = isDuration ? now + promise.minutes * MINUTE_MS : promise.by;
  if (!(deliverBy > now)) return null;

  const minutes = Math.ceil((deliverBy - now) / MINUTE_MS);
  const days = istDay(deliverBy) - istDay(now);
  if (isDuration && minutes <= FAST_MINUTES) return { etaMinutes: minutes, deliverBy };
  if (days === 0) return { etaMinutes: promise.wholeDay ? DAY_MINUTES : minutes, deliverBy };
  return { etaMinutes: days === 1 ? DAY_MINUTES + 1 : days * DAY_MINUTES, deliverBy };
}
