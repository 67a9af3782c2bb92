import uuid from 'react-native-uuid';
import { planTriggers } from '../../utils/reminders/triggers';

/** The local Scheduler. It shows nothing, and keeps what it was asked in `scheduled`, by id. */
export function createMemoryScheduler(permission = 'granted') {
  const scheduled = new Map();

  return {
    scheduled,
    schedule: async (time, days, text, startDate, { spareSlots, now = new Date() } = {}) =>
      planTriggers({ time, days, startDate, now, spareSlots }).map((trigger) => {
        const id = uuid.v4();
        scheduled.set(id, { text, trigger });
        return id;
      }),
    cancel: async (ids) => ids.forEach((id) => scheduled.delete(id)),
    scheduledIds: async () => [...scheduled.keys()],
    permission: async () => permission,
  };
}
