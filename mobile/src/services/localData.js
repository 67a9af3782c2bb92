import { resetAllStores } from '../state/persistedStore';
import { cancelAllThen } from './reminders';
import { removeExport } from './reminders/exportFile';

/** Cancels every notification and empties every store and queue. PIN entry then opens by itself. */
export const deleteLocalData = () =>
  cancelAllThen(async () => {
    await resetAllStores();
    removeExport();
  });
