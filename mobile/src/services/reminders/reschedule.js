import { NOTIFICATION_CAP, planReminders } from '../../utils/reminders/triggers';
import { notificationText } from '../../utils/reminders/wording';
import { scheduler } from './scheduler';

const idsOf = (reminders) => reminders.flatMap((reminder) => reminder.notificationIds);
const without = (ids, others) => ids.filter((id) => !others.includes(id));

/** Cancels every notification that belongs to none of these reminders. */
export const cancelAllExcept = async (reminders) =>
  scheduler.cancel(without(await scheduler.scheduledIds(), idsOf(reminders)));

async function scheduleEveryTime(reminder, options) {
  const { times, days, startDate } = reminder;
  const ids = [];
  for (const time of times) {
    ids.push(
      ...(await scheduler.schedule(time, days, notificationText(reminder), startDate, options)),
    );
  }
  return ids;
}

/**
 * Gives each reminder the notifications that it should have now, and resolves to the records with
 * their ids. A reminder that is already right is returned as it is, unless `renew` is set.
 *
 * Replaced notifications are left for `cancelAllExcept`, so that a failure before then costs
 * nothing. Only when old and new together would pass the cap do the old ones go first.
 */
export async function reschedule(reminders, { permitted, renew = false }) {
  const now = new Date();
  const { spareSlots, triggers } = planReminders(reminders, now);
  const scheduled = await scheduler.scheduledIds();

  const plans = reminders.map((reminder, index) => {
    const wanted = JSON.stringify([notificationText(reminder), triggers[index]]);
    const isIntact = without(reminder.notificationIds, scheduled).length === 0;
    const isRight = !renew && reminder.scheduledAs === wanted && isIntact;
    return {
      reminder,
      wanted,
      isRight,
      incoming: isRight || !permitted ? 0 : triggers[index].length,
    };
  });

  const incoming = plans.reduce((count, plan) => count + plan.incoming, 0);
  if (scheduled.length + incoming > NOTIFICATION_CAP) {
    await cancelAllExcept(plans.filter((plan) => plan.isRight).map((plan) => plan.reminder));
  }

  async function follow({ reminder, wanted, isRight }) {
    if (isRight) return reminder;
    if (!permitted || !reminder.enabled) {
      return reminder.scheduledAs === null
        ? reminder
        : { ...reminder, notificationIds: [], scheduledAs: null };
    }
    const notificationIds = await scheduleEveryTime(reminder, { spareSlots, now });
    return { ...reminder, notificationIds, scheduledAs: wanted };
  }

  const result = [];
  for (const plan of plans) result.push(await follow(plan));
  return result;
}
