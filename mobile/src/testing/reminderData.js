import { useReminderStore } from '../state/reminderStore';
import { EVERY_DAY } from '../utils/reminders/calendar';

/** "Vitamin D" at 08:00 every day, long since started. */
export const reminderFields = (changes) => ({
  name: 'Vitamin D',
  productId: null,
  productName: null,
  dose: null,
  times: ['08:00'],
  days: EVERY_DAY,
  startDate: '2020-01-01',
  ...changes,
});

/** Six times on each of `dayCount` days, which is six weekly triggers a day. */
export const busyFields = (dayCount, changes) =>
  reminderFields({
    name: 'Busy',
    times: ['06:00', '09:00', '12:00', '15:00', '18:00', '21:00'],
    days: EVERY_DAY.slice(0, dayCount),
    ...changes,
  });

export const savedReminders = () => useReminderStore.getState().reminders;
