import { EVERY_DAY, dateOf, dayOfWeek, hourAndMinute, momentAt } from './calendar';

/** iOS keeps 64 pending notifications and silently drops the rest. */
export const NOTIFICATION_CAP = 60;

// About a month of a daily reminder, for a shopper who does not open the app.
const MAX_SPARE_SLOTS = 29;

/** The days that each repeating trigger covers: all seven in one, or else one each. */
const dayGroups = (days) => (days.length === EVERY_DAY.length ? [days] : days.map((day) => [day]));

/** The first `count` moments at `time` on one of `days`, from `from` on. */
function occurrences(time, days, from, count) {
  const found = [];
  for (let daysLater = 0; found.length < count; daysLater += 1) {
    const moment = momentAt(dateOf(from), time, daysLater);
    if (moment >= from && days.includes(dayOfWeek(moment))) found.push(moment);
  }
  return found;
}

/**
 * The triggers for one time of day: `{ type: 'daily', hour, minute }`, the same with 'weekly' and
 * a `day`, or `{ type: 'date', at, last }`.
 *
 * A repeating trigger has no start date. Where one would fire too early, a dated trigger takes its
 * slot, and up to `spareSlots` more follow that one.
 */
export function planTriggers({ time, days, startDate, now, spareSlots = 0 }) {
  const start = momentAt(startDate);
  const firesEarly = (group) => occurrences(time, group, now, 1)[0] < start;
  const early = dayGroups(days).filter(firesEarly);
  const repeating = dayGroups(days)
    .filter((group) => !firesEarly(group))
    .map((group) => ({
      ...(group.length > 1 ? { type: 'daily' } : { type: 'weekly', day: group[0] }),
      ...hourAndMinute(time),
    }));
  if (early.length === 0) return repeating;

  const moments = occurrences(time, early.flat(), start, early.length + spareSlots);
  const dated = moments.map((moment) => ({
    type: 'date',
    at: moment.getTime(),
    last: moment === moments.at(-1),
  }));
  return [...repeating, ...dated];
}

/** What the cap counts: the repeating triggers of the reminders that are switched on. */
export const slotsNeeded = (reminders) =>
  reminders
    .filter((reminder) => reminder.enabled)
    .reduce((slots, { times, days }) => slots + times.length * dayGroups(days).length, 0);

const triggersByTime = ({ enabled, times, days, startDate }, now, spareSlots) =>
  enabled ? times.map((time) => planTriggers({ time, days, startDate, now, spareSlots })) : [];

/**
 * The `triggers` of each reminder, in order. The slots left under the cap are shared evenly among
 * the times of day that wait for their start date, `spareSlots` to each.
 */
export function planReminders(reminders, now) {
  const waiting = reminders
    .flatMap((reminder) => triggersByTime(reminder, now, 0))
    .filter((triggers) => triggers.some(({ type }) => type === 'date'));
  const free = Math.max(0, NOTIFICATION_CAP - slotsNeeded(reminders));
  const spareSlots = Math.min(MAX_SPARE_SLOTS, Math.floor(free / Math.max(1, waiting.length)));
  return {
    spareSlots,
    triggers: reminders.map((reminder) => triggersByTime(reminder, now, spareSlots).flat()),
  };
}
