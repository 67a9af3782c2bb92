import { useEffect } from 'react';
import { Platform } from 'react-native';
import { reconcileReminders } from '../services/reminders';
import { showError } from '../services/toast';
import { useReminderStore } from '../state/reminderStore';
import { useForeground } from './useForeground';

const reconcile = (options) =>
  reconcileReminders(options).catch(() => {
    if (useReminderStore.getState().reminders.some((reminder) => reminder.enabled)) {
      showError("Couldn't schedule your reminders. Reopen the app to try again.");
    }
  });

/** Keeps the system's notifications in step with the saved reminders. Call it once. */
export function useReminderUpkeep() {
  useEffect(() => {
    // Android drops the alarms of an app that was force-stopped, yet the library still lists them.
    reconcile({ renew: Platform.OS === 'android' });
  }, []);
  useForeground(reconcile);
}
