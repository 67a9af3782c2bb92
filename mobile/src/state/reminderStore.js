import { array, boolean, string } from 'yup';
import { create } from 'zustand';
import { reminderFieldsSchema } from '../utils/reminders/fields';
import { createPersistedStore, storedList } from './persistedStore';
import { momentSchema } from './schemas';

const reminderSchema = reminderFieldsSchema.shape({
  id: string().required(),
  enabled: boolean().required(),
  notificationIds: array(string().required()).required(),
  // What the notifications were made from, to tell when they are out of date.
  scheduledAs: string().nullable(),
  createdAt: momentSchema.required(),
  updatedAt: momentSchema.required(),
});

/** Only `services/reminders` changes this, so that records and notifications stay in step. */
export const useReminderStore = createPersistedStore('reminders', {
  quiet: true,
  fields: { reminders: storedList(reminderSchema) },
  actions: (set) => ({ replace: (reminders) => set({ reminders }) }),
});

/** The Scheduler's last word on permission: 'granted', 'denied' or 'unsupported'. */
export const useNotificationPermission = create(() => ({ permission: null }));
