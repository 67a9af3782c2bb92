import { feelTap } from '../services/haptics';
import { ReminderError, deleteReminder, toggleReminder } from '../services/reminders';
import { showError } from '../services/toast';
import { useNotificationPermission, useReminderStore } from '../state/reminderStore';

/** Resolves to whether a change to the reminders went through, and shows why if it did not. */
export const succeeds = (change) =>
  change.then(
    () => true,
    (error) => {
      showError(
        error instanceof ReminderError
          ? error.message
          : "Couldn't save that, so nothing was changed. Try again.",
      );
      return false;
    },
  );

export function useReminders() {
  const reminders = useReminderStore((state) => state.reminders);
  const permission = useNotificationPermission((state) => state.permission);

  return {
    reminders,
    permission,
    notificationsOff: permission !== null && permission !== 'granted',
    toggle: (id) => {
      feelTap();
      return succeeds(toggleReminder(id));
    },
    remove: (id) => succeeds(deleteReminder(id)),
  };
}
