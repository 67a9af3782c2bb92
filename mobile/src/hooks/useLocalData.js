import { deleteLocalData } from '../services/localData';
import { shareExport } from '../services/reminders/exportFile';
import { showError, showSuccess } from '../services/toast';
import { useGuideStore } from '../state/guideStore';
import { useReminderStore } from '../state/reminderStore';
import { useSearchHistoryStore } from '../state/searchHistoryStore';
import { exportText } from '../utils/reminders/wording';

// A store shows its own failed write.
const clearing = (store, message) => async () => {
  if (await store.getState().clear()) showSuccess(message);
};

/** What Settings can do with the data on this device. Each action shows its own outcome. */
export function useLocalData() {
  const reminders = useReminderStore((state) => state.reminders);

  return {
    reminderCount: reminders.length,
    exportReminders: () =>
      shareExport(exportText(reminders)).catch(() => showError("Couldn't export the reminders.")),
    clearSearches: clearing(useSearchHistoryStore, 'Search history cleared'),
    clearGuide: clearing(useGuideStore, 'Guide history cleared'),
    deleteAll: () =>
      deleteLocalData().catch(() =>
        showError("Couldn't delete everything. Clear the app's storage in system settings."),
      ),
  };
}
