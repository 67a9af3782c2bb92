export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MINUTES = 1440;
export const DAY_MS = DAY_MINUTES * MINUTE_MS;

// India has one zone and no daylight saving, so a fixed offset is exact.
export const IST_OFFSET_MINUTES = 330;
const IST_OFFSET_MS = IST_OFFSET_MINUTES * MINUTE_MS;

/** The number of the calendar day in India on which a moment (epoch ms) falls. */
export const istDay = (moment) => Math.floor((moment + IST_OFFSET_MS) / DAY_MS);

/** Midnight in India at the start of a day numbered by `istDay`. */
export const istDayStart = (day) => day * DAY_MS - IST_OFFSET_MS;

const AGE_UNITS = [
  ['year', 365 * DAY_MS],
  ['month', 30.42 * DAY_MS],
  ['day', DAY_MS],
  ['hour', HOUR_MS],
];

/** "just now", "31 min ago", "3 days ago". */
export function ageLabel(moment, now) {
  const age = now - new Date(moment).getTime();
  const [unit, length] = AGE_UNITS.find(([, span]) => age >= span) ?? [];
  if (!unit) return age < MINUTE_MS ? 'just now' : `${Math.floor(age / MINUTE_MS)} min ago`;
  const count = Math.floor(age / length);
  return `${count} ${unit}${count === 1 ? '' : 's'} ago`;
}
