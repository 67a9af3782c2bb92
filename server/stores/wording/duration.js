import { DAY_MINUTES, istDay } from '../../../rules/time.js';
import { weekdayOf, wholeDay } from './day.js';

const NUMBER = String.raw`\d{1,5}(?:\.\d{1,2})?`;
const UNITS = [
  ['weeks?', 7 * DAY_MINUTES],
  ['days?|d', DAY_MINUTES],
  ['hours?|hrs?|h', 60],
  ['minutes?|mins?|m', 1],
];
// Each unit at most once, the largest first: "4 hrs 15 mins".
const SPAN = new RegExp(
  `^${UNITS.map(([unit]) => `(?:(${NUMBER})[ -]?(?:${unit}) ?)?`).join('')}$`,
);
const RANGE = new RegExp(`^(${NUMBER})( ?[a-z]+)?(?: ?- ?| to )(\\d.*)$`);
const WORKING_DAYS = /^(\d{1,2}) (?:working|business) days?$/;

function spanMinutes(text) {
  const counts = SPAN.exec(text)?.slice(1) ?? [];
  const minutes = counts.reduce((sum, count = 0, index) => sum + count * UNITS[index][1], 0);
  return Math.ceil(minutes) || null;
}

/** Saturdays are not counted either, which errs on the late side. */
function afterWorkingDays(count, now) {
  let day = istDay(now);
  for (let left = count; left > 0;) {
    day += 1;
    if (![0, 6].includes(weekdayOf(day))) left -= 1;
  }
  return wholeDay(day);
}

/** The later end of "2-3 days" or "30 min to 1 hr", or the text itself if it is no such range. */
function laterEnd(text) {
  const [, count, unit, later] = RANGE.exec(text) ?? [];
  if (!later) return text;
  const ascends = unit
    ? (spanMinutes(count + unit) ?? Infinity) <= spanMinutes(later)
    : Number(count) <= parseFloat(later);
  return ascends ? later : text;
}

/** "10 min", "4 hrs 15 mins", "2-3 days", "5 working days": a promise, or null. */
export function readDuration(wording, now) {
  const text = laterEnd(
    wording.replace(/^(?:an?|one) /, '1 ').replace(/^next (?=working|business)/, '1 '),
  );
  const workingDays = Number(WORKING_DAYS.exec(text)?.[1]);
  if (workingDays > 0) return afterWorkingDays(workingDays, now);
  const minutes = spanMinutes(text);
  return minutes && { minutes };
}
