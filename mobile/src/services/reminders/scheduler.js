import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { planTriggers } from '../../utils/reminders/triggers';

const CHANNEL_ID = 'reminders';
const OPEN_THE_APP = 'Open the app to keep this reminder going.';

// Without a handler, a reminder that falls due while the app is open is not shown.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

async function createChannel() {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Reminders',
    importance: Notifications.AndroidImportance.HIGH,
  });
}

function toExpoTrigger({ type, day, hour, minute, at }) {
  if (type === 'date') return { type, date: at };
  if (type === 'daily') return { type, hour, minute };
  // Expo's week starts on Sunday.
  return { type, weekday: (day % 7) + 1, hour, minute };
}

async function cancel(ids) {
  for (const id of ids) await Notifications.cancelScheduledNotificationAsync(id);
}

/** The production Scheduler. `memoryScheduler.js` has the same interface. */
export const scheduler = {
  /** Schedules one time of day, wholly or not at all, and resolves to the notifications' ids. */
  async schedule(time, days, text, startDate, { spareSlots, now = new Date() } = {}) {
    const ids = [];
    try {
      for (const trigger of planTriggers({ time, days, startDate, now, spareSlots })) {
        const id = await Notifications.scheduleNotificationAsync({
          content: { title: text, body: trigger.last ? OPEN_THE_APP : undefined, sound: true },
          trigger: { ...toExpoTrigger(trigger), channelId: CHANNEL_ID },
        });
        ids.push(id);
      }
      return ids;
    } catch (error) {
      await cancel(ids);
      throw error;
    }
  },

  cancel,

  async scheduledIds() {
    const requests = await Notifications.getAllScheduledNotificationsAsync();
    return requests.map((request) => request.identifier);
  },

  /** With `ask`, shows the system's prompt if it still may. */
  async permission({ ask = false } = {}) {
    // Android shows no prompt until the app has a channel.
    await createChannel();
    const current = await Notifications.getPermissionsAsync();
    const prompt = ask && !current.granted && current.canAskAgain;
    const { granted } = prompt ? await Notifications.requestPermissionsAsync() : current;
    return granted ? 'granted' : 'denied';
  },
};
