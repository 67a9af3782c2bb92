import { reconcileReminders } from '../services/reminders';
import { useReminderStore } from '../state/reminderStore';
import { showError } from '../services/toast';
import { useWhenActive } from './useWhenActive';

const reconcile = () =>
  reconcileReminders().catch(() => {
    if (useReminderStore.getState().reminders.some((reminder) => reminder.enabled)) {
      showError("Couldn't schedule your reminders. Reopen the app to try again.");
    }
  });

/** Keeps the system's notifications in step with the saved reminders. Call it once. */
export const useReminderUpkeep = () => useWhenActive(reconcile);
