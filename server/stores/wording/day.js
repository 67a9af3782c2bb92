import { Chrono, strict } from 'chrono-node/en';
import { DAY_MS, MINUTE_MS, istDay, istDayStart } from '../../../rules/time.js';

// Days here are numbered as `istDay` numbers them.

// Only "14 Oct" and "Oct 14" are wanted. The full set stops the event loop for about 200 ms on
// first use, and guesses where it should refuse.
const monthDates = new Chrono({
  parsers: strict.parsers.filter(({ constructor }) => constructor.name.endsWith('EndianParser')),
  refiners: [],
});

const WEEKDAYS = ['sun', 'mon', 'tue', 'wed', 'thu', 'fri', 'sat'];
const WEEKDAY = /^(sun|mon|tue|wed|thu|fri|sat)(?:day|s|sday|nesday|rs?|rsday|urday)?\.?(?: |$)/;
const RELATIVE_DAYS = [
  /^(?:today|tonight|same[ -]?day)$/,
  /^(?:tomorrow|tom\.?|tmrw|next[ -]?day)$/,
  /^(?:the )?day after tomorrow$/,
];
const NUMERIC_DATES = [
  /^(?<year>\d{4})-(?<month>\d\d)-(?<day>\d\d)$/,
  /^(?<day>\d\d?)[/.-](?<month>\d\d?)[/.-](?<year>\d{4})$/,
];
const RANGE = / ?- ?| to | or /;

/** 0 is Sunday. */
export const weekdayOf = (day) => new Date(day * DAY_MS).getUTCDay();

export const wholeDay = (day) => ({ by: istDayStart(day + 1) - MINUTE_MS, wholeDay: true });

function dayOf(year, month, day) {
  const date = new Date(Date.UTC(year, month - 1, day));
  return date.getUTCMonth() === month - 1 && date.getUTCDate() === day ? date / DAY_MS : null;
}

function readDate(text, now) {
  const numeric = NUMERIC_DATES.map((pattern) => pattern.exec(text)).find(Boolean)?.groups;
  if (numeric) return dayOf(Number(numeric.year), Number(numeric.month), Number(numeric.day));

  const match = monthDates.parse(text, new Date(now)).find((result) => result.text === text);
  const date = match?.end ?? match?.start;
  if (!date || date.get('day') < match.start.get('day')) return null;
  const inYear = (year) => dayOf(year, date.get('month'), date.get('day'));
  if (date.isCertain('year')) return inYear(date.get('year'));

  // A date that has just passed lands almost a year ahead, which is too far to be believed.
  const today = istDay(now);
  const thisYear = new Date(today * DAY_MS).getUTCFullYear();
  return [inYear(thisYear), inYear(thisYear + 1)].find((day) => day >= today) ?? null;
}

function readOneDay(text, now) {
  const today = istDay(now);
  const daysAhead = RELATIVE_DAYS.findIndex((pattern) => pattern.test(text));
  if (daysAhead >= 0) return today + daysAhead;

  const [named, name] = WEEKDAY.exec(text) ?? [];
  if (!named) return readDate(text, now);
  const weekday = WEEKDAYS.indexOf(name);
  if (named === text) {
    // Today's own name could mean today or next week.
    return weekday === weekdayOf(today) ? null : today + ((weekday - weekdayOf(today) + 7) % 7);
  }
  const day = readDate(text.slice(named.length), now);
  return day !== null && weekdayOf(day) === weekday ? day : null;
}

/** "tomorrow", "wed 14 oct", "2027-01-08", or a range of those: the last day, or null. */
export function readDay(text, now) {
  const day = readOneDay(text, now);
  if (day !== null) return day;

  const ends = text.split(text.includes(' - ') ? ' - ' : RANGE);
  if (ends.length !== 2) return null;
  const [first, last] = ends.map((end) => readOneDay(end, now));
  return first !== null && last !== null && first <= last ? last : null;
}
