import uuid from 'react-native-uuid';
import { NOT_SAVED } from '../../config/wording';
import { wasRead } from '../../state/persistedStore';
import { useNotificationPermission, useReminderStore } from '../../state/reminderStore';
import { NOTIFICATION_CAP, slotsNeeded } from '../../utils/reminders/triggers';
import { cancelAllExcept, reschedule } from './reschedule';
import { scheduler } from './scheduler';

/** A refusal whose message is written for the shopper. */
export class ReminderError extends Error {}

const stored = () => useReminderStore.getState().reminders;
const isSame = (a, b) => a.length === b.length && a.every((item, index) => item === b[index]);

/** Resolves to whether storage has these records. */
const store = async (reminders) =>
  isSame(reminders, stored()) || useReminderStore.getState().replace(reminders);

let lastTask = Promise.resolve();

/** One task at a time: two quick taps would otherwise both schedule from the same old records. */
function inTurn(task) {
  const result = lastTask.then(task);
  lastTask = result.catch(() => {});
  return result;
}

async function isPermitted(options) {
  const permission = await scheduler.permission(options);
  useNotificationPermission.setState({ permission });
  return permission === 'granted';
}

/** Makes these the records, and the system's notifications theirs, whatever it held before. */
async function settleOn(reminders, { renew } = {}) {
  // The records on the device are unknown, so their notifications must be left alone.
  if (!wasRead(useReminderStore)) return;
  await store(reminders);
  await cancelAllExcept(reminders);
  await store(await reschedule(reminders, { permitted: await isPermitted(), renew }));
  await cancelAllExcept(stored());
}

function checkCap(before, after) {
  const needed = slotsNeeded(after);
  if (needed <= NOTIFICATION_CAP || needed <= slotsNeeded(before)) return;
  throw new ReminderError(
    `That makes ${needed} notifications, and the limit is ${NOTIFICATION_CAP}. ` +
      'Use fewer times or days, or switch off another reminder.',
  );
}

/** Applies `edit(reminders)` to records and notifications alike, or to neither. */
const change = (edit, { ask = false } = {}) =>
  inTurn(async () => {
    if (!wasRead(useReminderStore)) throw new ReminderError(NOT_SAVED);
    const before = stored();
    const after = edit(before);
    checkCap(before, after);
    try {
      const scheduled = await reschedule(after, { permitted: await isPermitted({ ask }) });
      if (!(await store(scheduled))) throw new ReminderError(NOT_SAVED);
      await cancelAllExcept(scheduled);
    } catch (error) {
      // If this fails too, the next `reconcileReminders` finishes it.
      await settleOn(before).catch(() => {});
      throw error;
    }
  });

const updating = (id, changesTo) => (reminders) =>
  reminders.map((reminder) =>
    reminder.id === id
      ? { ...reminder, ...changesTo(reminder), updatedAt: new Date().toISOString() }
      : reminder,
  );

const adding = (fields) => (reminders) => {
  const now = new Date().toISOString();
  const unscheduled = { enabled: true, notificationIds: [], scheduledAs: null };
  return [
    ...reminders,
    { id: uuid.v4(), ...fields, ...unscheduled, createdAt: now, updatedAt: now },
  ];
};

/** Saves valid `fields` over the reminder `id`, or with no id as a new one. */
export const saveReminder = (fields, id) =>
  change(id ? updating(id, () => fields) : adding(fields), { ask: true });

export const toggleReminder = (id) =>
  change(updating(id, ({ enabled }) => ({ enabled: !enabled })));

export const deleteReminder = (id) =>
  change((reminders) => reminders.filter((reminder) => reminder.id !== id));

/**
 * Catches up with time and with the system: start dates, lost notifications, a new permission.
 * `{ renew: true }` also replaces the notifications that seem to be in order.
 */
export const reconcileReminders = (options) => inTurn(() => settleOn(stored(), options));

/** Cancels every notification, then runs `erase` before any other task can schedule again. */
export const cancelAllThen = (erase) => inTurn(() => cancelAllExcept([]).finally(erase));
