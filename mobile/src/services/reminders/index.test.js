import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';
import { loadAllStores, resetAllStores } from '../../state/persistedStore';
import { notificationSystem as system } from '../../testing/notificationSystem';
import { busyFields, reminderFields, savedReminders } from '../../testing/reminderData';
import { deleteReminder, reconcileReminders, saveReminder, toggleReminder } from '.';

const DAILY_AT_EIGHT = { type: 'daily', hour: 8, minute: 0, channelId: 'reminders' };
const january = (day, hour = 0) => new Date(2027, 0, day, hour);
const pendingIds = () => [...system.pending.keys()].sort();
const storedIds = () =>
  savedReminders()
    .flatMap((reminder) => reminder.notificationIds)
    .sort();

async function add(fields) {
  await saveReminder(fields);
  return savedReminders().at(-1).id;
}

async function openTheApp() {
  await loadAllStores();
  await reconcileReminders();
}

beforeEach(async () => {
  jest.setSystemTime(january(6, 12));
  system.reset();
  await resetAllStores();
});

afterEach(() => {
  expect(system.mostPending).toBeLessThanOrEqual(60);
  expect(storedIds()).toEqual(pendingIds());
});

test('all seven days make one daily trigger a time, with the name and dose as its text', async () => {
  await add(reminderFields({ dose: '1 capsule', times: ['08:00', '20:30'] }));
  expect(system.triggers()).toEqual([DAILY_AT_EIGHT, { ...DAILY_AT_EIGHT, hour: 20, minute: 30 }]);
  expect(system.requests()[0].content.title).toBe('Time for Vitamin D 1 capsule');
});

test('Monday to Saturday is six triggers however often the app opens, and Monday is weekday 2', async () => {
  await add(reminderFields({ days: [1, 2, 3, 4, 5, 6] }));
  const ids = pendingIds();
  for (let day = 7; day < 13; day += 1) {
    jest.setSystemTime(january(day, 9));
    await openTheApp();
  }
  expect(pendingIds()).toEqual(ids);
  expect(system.triggers()).toEqual(
    [2, 3, 4, 5, 6, 7].map((weekday) => ({ ...DAILY_AT_EIGHT, type: 'weekly', weekday })),
  );
});

test('Sunday is weekday 1', async () => {
  await add(reminderFields({ days: [7] }));
  expect(system.triggers()).toMatchObject([{ weekday: 1 }]);
});

test('editing replaces the notifications of that reminder alone, and deleting cancels them', async () => {
  await add(reminderFields({ name: 'Iron', times: ['21:00'] }));
  const [iron] = system.requests();
  const id = await add(reminderFields());

  await saveReminder(reminderFields({ name: 'Zinc' }), id);
  expect(system.requests()).toMatchObject([iron, { content: { title: 'Time for Zinc' } }]);

  await deleteReminder(id);
  expect(system.requests()).toEqual([iron]);
  expect(savedReminders()).toHaveLength(1);
});

test('quick taps on a switch never schedule twice', async () => {
  const id = await add(reminderFields());
  await Promise.all([
    toggleReminder(id),
    reconcileReminders(),
    ...[1, 2, 3].map(() => toggleReminder(id)),
  ]);
  expect(system.triggers()).toEqual([DAILY_AT_EIGHT]);
  expect(system.mostPending).toBe(1);
});

describe('a start date', () => {
  const fromTheTenth = reminderFields({ startDate: '2027-01-10' });

  test('saved on 6 January for the 10th: it starts then unopened, and repeats once opened', async () => {
    await add(fromTheTenth);
    const shown = system.run(january(6, 12), january(13));
    expect(shown.map(({ at }) => at)).toEqual([january(10, 8), january(11, 8), january(12, 8)]);

    jest.setSystemTime(january(13));
    await openTheApp();
    expect(system.triggers()).toEqual([DAILY_AT_EIGHT]);
  });

  test('only the last dated notification asks for the app to be opened', async () => {
    await add(fromTheTenth);
    const bodies = system.requests().map(({ content }) => content.body);
    expect(bodies).toEqual([...Array(29), 'Open the app to keep this reminder going.']);
  });

  test('opening the app before then changes nothing', async () => {
    await add(fromTheTenth);
    const ids = pendingIds();
    jest.setSystemTime(january(8, 12));
    await openTheApp();
    expect(pendingIds()).toEqual(ids);
  });

  test('dated triggers give their borrowed slots back to a new reminder', async () => {
    await add(fromTheTenth);
    await add(busyFields(6));
    await add(busyFields(3));
    const dated = system.triggers().filter(({ type }) => type === 'date');
    expect(system.pending.size).toBe(60);
    expect(dated.map(({ date }) => new Date(date).getDate())).toEqual([10, 11, 12, 13, 14, 15]);
  });
});

describe('the cap of 60', () => {
  test('60 are taken, and one more is refused with nothing changed', async () => {
    await add(busyFields(6));
    await add(busyFields(4));
    const before = savedReminders();
    await expect(add(reminderFields())).rejects.toThrow('61 notifications, and the limit is 60');
    expect(savedReminders()).toBe(before);
    expect(system.pending.size).toBe(60);
  });

  test('an edit at the cap does not count its own old notifications', async () => {
    await add(busyFields(6));
    const id = await add(busyFields(4));
    await saveReminder(busyFields(4, { name: 'Renamed' }), id);
    expect(
      system.requests().filter(({ content }) => content.title === 'Time for Renamed'),
    ).toHaveLength(24);
  });

  test('it holds on switching a reminder back on', async () => {
    const id = await add(busyFields(6));
    await toggleReminder(id);
    await add(busyFields(5));
    await expect(toggleReminder(id)).rejects.toThrow('limit is 60');
    expect(savedReminders()[0].enabled).toBe(false);
  });

  test('it holds while permission is denied', async () => {
    system.permission = 'denied';
    await add(busyFields(6));
    await expect(add(busyFields(5))).rejects.toThrow('limit is 60');
  });
});

describe('a failed save', () => {
  test('leaves the record and its very notifications when the system refuses part way', async () => {
    const id = await add(reminderFields());
    const [before, requests] = [savedReminders(), system.requests()];
    system.refuses = ({ trigger }) => trigger.hour === 12 && trigger.weekday === 3;
    await expect(saveReminder(busyFields(2), id)).rejects.toThrow();
    expect(savedReminders()).toEqual(before);
    expect(system.requests()).toEqual(requests);
  });

  test('leaves them too when storage is full', async () => {
    const id = await add(reminderFields());
    const [before, requests] = [savedReminders(), system.requests()];
    AsyncStorage.setItem
      .mockRejectedValueOnce(new Error('full'))
      .mockRejectedValueOnce(new Error('full'));
    await expect(saveReminder(reminderFields({ name: 'Zinc' }), id)).rejects.toThrow(
      'Free some space',
    );
    expect(savedReminders()).toEqual(before);
    await loadAllStores();
    expect(savedReminders()).toEqual(before);
    expect(system.requests()).toEqual(requests);
  });

  test('puts the old notifications back when they had to make room', async () => {
    const id = await add(busyFields(6));
    const triggers = system.triggers();
    system.refuses = ({ content, trigger }) =>
      content.title === 'Time for Zinc' && trigger.hour === 21;
    await expect(saveReminder(busyFields(5, { name: 'Zinc' }), id)).rejects.toThrow();
    expect(savedReminders()).toMatchObject([{ name: 'Busy' }]);
    expect(system.triggers()).toEqual(triggers);
  });
});

describe('opening the app', () => {
  test('restores what the system lost, and cancels what no reminder owns', async () => {
    await add(reminderFields());
    system.pending.clear();
    system.pending.set('stray', { identifier: 'stray' });
    await openTheApp();
    expect(system.triggers()).toEqual([DAILY_AT_EIGHT]);
  });

  test('with unreadable storage, leaves records and notifications for the next start', async () => {
    await add(reminderFields());
    const requests = system.requests();
    const getItem = AsyncStorage.getItem.getMockImplementation();
    AsyncStorage.getItem.mockRejectedValue(new Error('I/O'));
    await openTheApp();
    AsyncStorage.getItem.mockImplementation(getItem);
    await expect(add(reminderFields({ name: 'Zinc' }))).rejects.toThrow('reopen the app');
    expect(system.requests()).toEqual(requests);

    await openTheApp();
    expect(savedReminders()).toMatchObject([{ name: 'Vitamin D' }]);
  });

  test('picks up a permission granted since, and never prompts', async () => {
    await openTheApp();
    expect(system.prompts).toBe(0);

    system.answerToPrompt = 'denied';
    await add(reminderFields());
    await add(reminderFields());
    expect(system.prompts).toBe(1);
    expect(system.pending.size).toBe(0);

    system.permission = 'granted';
    await openTheApp();
    expect(system.triggers()).toEqual([DAILY_AT_EIGHT, DAILY_AT_EIGHT]);
  });
});

test('Android gets the channel that the triggers name', async () => {
  const platform = jest.replaceProperty(Platform, 'OS', 'android');
  await add(reminderFields());
  platform.restore();
  expect(system.channels).toContain(system.triggers()[0].channelId);
});
