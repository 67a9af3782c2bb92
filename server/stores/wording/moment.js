import {
  DAY_MINUTES,
  IST_OFFSET_MINUTES,
  MINUTE_MS,
  istDay,
  istDayStart,
} from '../../../rules/time.js';
import { readDay, wholeDay } from './day.js';

const ISO =
  /^(?<date>[\d-]{10})[t ](?<clock>\d\d:\d\d)(?::[0-5]\d(?:\.\d+)?)? ?(?<zone>z|ist|[+-](?:0\d|1[0-4]):?[0-5]\d)?$/;

const HOUR = String.raw`\d\d?(?:[:.][0-5]\d)?`;
const CLOCK = String.raw`${HOUR} ?[ap]m|\d\d:[0-5]\d|noon|midnight`;
const WINDOW = `(?:(?<from>${CLOCK}|${HOUR})(?: ?- ?| to | and ))?(?<until>${CLOCK})(?: ist)?`;
const BY = '(?:(?:by|before|at|between) )?';
const TIMED = [
  new RegExp(`^${BY}${WINDOW}(?: (?:on )?(?<day>.+))?$`),
  new RegExp(`^(?<day>.+?) ${BY}${WINDOW}$`),
];

/** Minutes after midnight, or NaN. Midnight counts as the end of the day named, not its start. */
function clockMinutes(text) {
  if (text === 'noon') return DAY_MINUTES / 2;
  if (/^(?:midnight|12(?:[:.]00)? ?am|00:00)$/.test(text)) return DAY_MINUTES - 1;
  const [, hours, minutes = 0, half] = /^(\d+)(?:[:.](\d+))? ?([ap]m)?$/.exec(text);
  if (half ? hours < 1 || hours > 12 : hours > 23) return NaN;
  return (half ? (hours % 12) + (half === 'pm' ? 12 : 0) : Number(hours)) * 60 + Number(minutes);
}

function offsetMinutes(zone = 'ist') {
  if (zone === 'ist') return IST_OFFSET_MINUTES;
  if (zone === 'z') return 0;
  const minutes = zone.slice(1, 3) * 60 + Number(zone.slice(-2));
  return zone.startsWith('-') ? -minutes : minutes;
}

function promiseAt(day, minutes) {
  if (day === null || Number.isNaN(minutes)) return null;
  return { by: istDayStart(day) + minutes * MINUTE_MS };
}

function readIso({ date, clock, zone }, now) {
  const minutes = clock === '00:00' ? 0 : clockMinutes(clock);
  return promiseAt(readDay(date, now), minutes + IST_OFFSET_MINUTES - offsetMinutes(zone));
}

function readTimed({ day, from, until }, now) {
  const minutes = clockMinutes(until);
  const endsAfterMidnight =
    from && !from.endsWith('am') && clockMinutes(from) > minutes && minutes < 12 * 60;
  return promiseAt(
    day === undefined ? istDay(now) : readDay(day, now),
    minutes + (endsAfterMidnight ? DAY_MINUTES : 0),
  );
}

/** A day, a time of day, or both, in either order: a promise, or null. It may have passed. */
export function readMoment(wording, now) {
  const iso = ISO.exec(wording);
  if (iso) return readIso(iso.groups, now);

  const text = wording.replace(/([ap])\.m\.?/g, '$1m');
  const timed = TIMED.map((pattern) => pattern.exec(text)).find(Boolean);
  if (timed) return readTimed(timed.groups, now);

  const day = readDay(text, now);
  return day === null ? null : wholeDay(day);
}
