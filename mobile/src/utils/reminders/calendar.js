// Reminders follow the phone's own clock: times are "HH:mm" and dates "YYYY-MM-DD", with no zone.

/** Day 1 is Monday and day 7 is Sunday. */
export const EVERY_DAY = [1, 2, 3, 4, 5, 6, 7];

const DAY_NAMES = ['Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday', 'Sunday'];

export const dayName = (day) => DAY_NAMES[day - 1];
const shortDayName = (day) => dayName(day).slice(0, 3);
export const dayOfWeek = (moment) => moment.getDay() || 7;

const twoDigits = (number) => String(number).padStart(2, '0');

export const timeOf = (moment) =>
  `${twoDigits(moment.getHours())}:${twoDigits(moment.getMinutes())}`;

export const dateOf = (moment) =>
  `${moment.getFullYear()}-${twoDigits(moment.getMonth() + 1)}-${twoDigits(moment.getDate())}`;

export function hourAndMinute(time) {
  const [hour, minute] = time.split(':').map(Number);
  return { hour, minute };
}

/** The moment of `time` on the day that is `daysLater` than `date`. */
export function momentAt(date, time = '00:00', daysLater = 0) {
  const [year, month, day] = date.split('-').map(Number);
  const { hour, minute } = hourAndMinute(time);
  return new Date(year, month - 1, day + daysLater, hour, minute);
}

export const dateLabel = (date) =>
  momentAt(date).toLocaleDateString('en-IN', { day: 'numeric', month: 'short', year: 'numeric' });

/** "Every day", "Mon to Sat" or "Mon, Thu", for days that are in order. */
export function daysLabel(days) {
  if (days.length === EVERY_DAY.length) return 'Every day';
  const names = days.map(shortDayName);
  const isRun = days.length > 2 && days.at(-1) - days[0] === days.length - 1;
  return isRun ? `${names[0]} to ${names.at(-1)}` : names.join(', ');
}
