const ANSWERS = {
  undetermined: { status: 'undetermined', granted: false, canAskAgain: true },
  granted: { status: 'granted', granted: true, canAskAgain: true },
  denied: { status: 'denied', granted: false, canAskAgain: false },
};

let lastId = 0;

/** The phone's side of `expo-notifications`, for tests to set up and to read. */
export const notificationSystem = {
  reset() {
    Object.assign(this, {
      pending: new Map(),
      mostPending: 0,
      channels: [],
      permission: 'undetermined',
      answerToPrompt: 'granted',
      prompts: 0,
      // Given each request to schedule; the call fails when this returns true.
      refuses: () => false,
    });
  },

  requests() {
    return [...this.pending.values()];
  },

  triggers() {
    return this.requests().map(({ trigger }) => trigger);
  },

  /** Lets time pass minute by minute, and gives what would be shown as `{ at, title, body }`. */
  run(from, until) {
    const shown = [];
    for (let at = from.getTime(); at < until.getTime(); at += 60_000) {
      for (const [id, { trigger, content }] of this.pending) {
        if (!isDue(trigger, new Date(at))) continue;
        shown.push({ at: new Date(at), title: content.title, body: content.body });
        if (trigger.type === 'date') this.pending.delete(id);
      }
    }
    return shown;
  },
};
notificationSystem.reset();

function isDue({ type, date, weekday, hour, minute }, moment) {
  if (type === 'date') return date === moment.getTime();
  const isToday = type === 'daily' || weekday === moment.getDay() + 1;
  return isToday && hour === moment.getHours() && minute === moment.getMinutes();
}

/** What Jest gives in place of the library. */
export const expoNotifications = {
  AndroidImportance: { HIGH: 6 },
  setNotificationHandler() {},
  setNotificationChannelAsync: async (id) => notificationSystem.channels.push(id),
  getPermissionsAsync: async () => ANSWERS[notificationSystem.permission],

  async requestPermissionsAsync() {
    notificationSystem.prompts += 1;
    notificationSystem.permission = notificationSystem.answerToPrompt;
    return ANSWERS[notificationSystem.permission];
  },

  async scheduleNotificationAsync(request) {
    if (notificationSystem.refuses(request)) throw new Error('The system refused to schedule.');
    const { pending, mostPending } = notificationSystem;
    lastId += 1;
    const identifier = `notification-${lastId}`;
    pending.set(identifier, { identifier, ...request });
    notificationSystem.mostPending = Math.max(mostPending, pending.size);
    return identifier;
  },

  cancelScheduledNotificationAsync: async (id) => notificationSystem.pending.delete(id),
  getAllScheduledNotificationsAsync: async () => notificationSystem.requests(),
};
