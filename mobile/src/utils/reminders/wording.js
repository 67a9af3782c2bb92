import { joinFacts } from '../text';
import { dateLabel, daysLabel } from './calendar';

const nameAndDose = ({ name, dose }) => (dose ? `${name} ${dose}` : name);

export const notificationText = (reminder) => `Time for ${nameAndDose(reminder)}`;

/** The list's second line, for the row under `time`. */
export function rowDetails({ dose, days, times, startDate }, time, today) {
  const otherTimes = times.filter((other) => other !== time);
  return joinFacts(
    dose,
    daysLabel(days),
    otherTimes.length > 0 && `also at ${otherTimes.join(', ')}`,
    startDate > today && `starts ${dateLabel(startDate)}`,
  );
}

/** `[{ time, reminders }]` from the earliest. A reminder stands under each of its times. */
export const groupedByTime = (reminders) =>
  [...new Set(reminders.flatMap(({ times }) => times))].sort().map((time) => ({
    time,
    reminders: reminders.filter(({ times }) => times.includes(time)),
  }));

const exportEntry = ({ name, dose, productName, times, days, startDate, enabled }) =>
  [
    enabled ? name : `${name} (switched off)`,
    dose && `Dose: ${dose}`,
    productName && `Product: ${productName}`,
    `Times: ${times.join(', ')}`,
    `Days: ${daysLabel(days)}`,
    `From: ${dateLabel(startDate)}`,
  ]
    .filter(Boolean)
    .join('\n  ');

export const exportText = (reminders) =>
  `${['My supplement reminders', ...reminders.map(exportEntry)].join('\n\n')}\n`;
