import { en } from 'chrono-node';
import { IST_OFFSET_MINUTES, MINUTE_MS } from '../../rules/time.js';
import { quote, refuse } from './refusal.js';

const ISO =
  /^(\d{4})[-/.]?(\d\d?)[-/.]?(\d\d?)(?:[T ](\d\d:\d\d(?::\d\d(?:\.\d{1,9})?)?) ?(Z|[+-]\d\d:?\d\d)?)?$/i;
const DAY_AND_MONTH = /^(\d\d?)[-/.](\d\d?)[-/.](\d{4}|\d\d)(?!\d)(.*)$/;
const EPOCH = /^1\d{9}(\d{3})?$/;
const EARLIEST = Date.UTC(2000, 0, 1);
const CLOCK_SLACK_MS = 5 * MINUTE_MS;

const twoDigits = (number) => String(number).padStart(2, '0');

function fromIso(text) {
  const [, year, month, day, time = '00:00', zone = '+05:30'] = ISO.exec(text) ?? [];
  // Without separators only eight digits say where the month ends.
  if (!year || /^\d{6,7}(?!\d)/.test(text)) return NaN;
  const date = `${year}-${twoDigits(month)}-${twoDigits(day)}`;
  // Date.parse would roll 30 February over into March.
  if (new Date(date).getUTCDate() !== Number(day)) return NaN;
  return Date.parse(`${date}T${time}${zone.toUpperCase()}`);
}

/** "19 Mar 2023", "March 19, 2023 4:30 pm": only a whole date, with nothing left over. */
function fromWords(text) {
  const [result] = en.strict.parse(text, { timezone: IST_OFFSET_MINUTES });
  const parts = result?.text.length === text.length && !result.end && result.start;
  if (!parts || !['year', 'month', 'day'].every((part) => parts.isCertain(part))) return NaN;
  if (!parts.isCertain('hour')) parts.assign('hour', 0);
  return parts.date().getTime();
}

/** Epoch ms, or NaN. A time is Indian unless it names a zone, and a day counts from its start. */
export function readMoment(text) {
  if (EPOCH.test(text)) return Number(text.padEnd(13, '0'));
  if (DAY_AND_MONTH.test(text)) return NaN;
  return ISO.test(text) ? fromIso(text) : fromWords(text);
}

/** The readings of a date, as `{ dayFirst, monthFirst }`; they are equal unless it is ambiguous. */
function readingsOf(text) {
  const [, first, second, year, rest] = DAY_AND_MONTH.exec(text) ?? [];
  const on = (month, day) =>
    readMoment(`${year.padStart(4, '20')}-${twoDigits(month)}-${twoDigits(day)}${rest}`);
  if (year) return { dayFirst: on(second, first), monthFirst: on(first, second) };
  const moment = readMoment(text);
  return { dayFirst: moment, monthFirst: moment };
}

/**
 * Reads one file's `captured` dates. Whether 01/02/2024 is in January or February depends on the
 * file's other dates, so `read` gives undefined for it; ask `settle` once the whole file is read.
 */
export function createDateReader(now) {
  const orders = new Set();
  let last = {};

  function checked(moment, text) {
    if (!(moment >= EARLIEST)) refuse('unreadable date', `${quote(text)}; write it as 2024-01-31`);
    if (moment > now + CLOCK_SLACK_MS) refuse('date is in the future', quote(text));
    return Math.min(moment, now);
  }

  function readings(text) {
    if (last.text !== text) last = { text, ...readingsOf(text) };
    return last;
  }

  return {
    read(text) {
      const { dayFirst, monthFirst } = readings(text);
      if (Object.is(dayFirst, monthFirst)) return checked(dayFirst, text);
      if (dayFirst && monthFirst) return undefined;
      orders.add(dayFirst ? 'dayFirst' : 'monthFirst');
      return checked(dayFirst || monthFirst, text);
    },
    settle(text) {
      if (orders.size !== 1) {
        refuse(
          'ambiguous date',
          `${quote(text)} may be day or month first; write it as 2024-01-31`,
        );
      }
      return checked(readings(text)[[...orders][0]], text);
    },
  };
}
