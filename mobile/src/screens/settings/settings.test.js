import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import { shareAsync } from 'expo-sharing';
import { getTrackingPermissionsAsync } from 'expo-tracking-transparency';
import { askGuide } from '../../services/guide';
import { deleteLocalData } from '../../services/localData';
import { recordOutbound } from '../../services/outbound';
import { saveReminder } from '../../services/reminders';
import { useGuideStore } from '../../state/guideStore';
import { useLibraryStore } from '../../state/libraryStore';
import { useOutboundStore } from '../../state/outboundStore';
import { useSearchHistoryStore } from '../../state/searchHistoryStore';
import { VITAMIN_C } from '../../testing/fixedData';
import { holdAnswer } from '../../testing/guideData';
import { notificationSystem as system } from '../../testing/notificationSystem';
import { busyFields, reminderFields, savedReminders } from '../../testing/reminderData';
import { freshInstall, press, renderApp } from '../../testing/renderApp';

const mockFiles = new Map();

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => {}) }));
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  File: function File(folder, name) {
    const uri = `${folder}/${name}`;
    return {
      uri,
      exists: mockFiles.has(uri),
      create: () => mockFiles.set(uri, ''),
      write: (text) => mockFiles.set(uri, text),
      delete: () => mockFiles.delete(uri),
    };
  },
}));

let standIn;

async function openSettings() {
  await renderApp();
  await press('Settings');
}

beforeEach(async () => {
  system.reset();
  mockFiles.clear();
  standIn = await freshInstall();
});

test('acceptance 12: deleting asks first, then leaves PIN entry and nothing else', async () => {
  await saveReminder(busyFields(3));
  await askGuide('what helps with tiredness');
  await useLibraryStore.getState().save(VITAMIN_C);
  await useSearchHistoryStore.getState().remember('dolo');
  standIn.on('/outbound', { status: 503 });
  await recordOutbound({ productId: VITAMIN_C.id, storeId: 'apollo', pin: '560001' });
  await openSettings();
  await press(/^Export reminders/);

  await press(/^Delete all local data/);
  await press('Cancel');
  expect(system.pending.size).toBe(18);
  expect(mockFiles.size).toBe(1);

  await press(/^Delete all local data/);
  await press('Delete');
  await screen.findByLabelText('Delivery PIN code');
  expect(system.pending.size).toBe(0);
  expect(savedReminders()).toEqual([]);
  expect(useLibraryStore.getState().saved).toEqual([]);
  expect(useOutboundStore.getState().events).toEqual([]);
  expect(await AsyncStorage.getAllKeys()).toEqual([]);
  expect(mockFiles.size).toBe(0);
});

test('a save or an answer that is under way leaves nothing behind after deleting', async () => {
  const answer = holdAnswer(standIn);
  const asking = askGuide('what helps with tiredness');
  await Promise.all([saveReminder(busyFields(3)), deleteLocalData()]);
  answer();
  await asking;

  expect(system.pending.size).toBe(0);
  expect(useGuideStore.getState().exchanges).toEqual([]);
  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});

test('each history is cleared alone', async () => {
  await askGuide('what helps with tiredness');
  await useSearchHistoryStore.getState().remember('dolo');
  await openSettings();

  await press(/^Clear search history/);
  await press('Clear');
  await screen.findByText('Search history cleared');
  expect(useSearchHistoryStore.getState().queries).toEqual([]);
  expect(useGuideStore.getState().exchanges).toHaveLength(1);

  await press(/^Clear Guide history/);
  await press('Clear');
  await screen.findByText('Guide history cleared');
  expect(useGuideStore.getState().exchanges).toEqual([]);
});

test('reminders are shared as a text file', async () => {
  await saveReminder(
    reminderFields({ dose: '1 capsule', times: ['08:00', '20:00'], days: [1, 7] }),
  );
  await openSettings();
  await press(/^Export reminders/);

  const [uri, options] = shareAsync.mock.calls[0];
  expect(options.mimeType).toBe('text/plain');
  expect(mockFiles.get(uri)).toContain(
    'Vitamin D\n  Dose: 1 capsule\n  Times: 08:00, 20:00\n  Days: Mon, Sun',
  );
});

test.each([
  ['granted', /^Allowed\./],
  ['undetermined', /^Not asked yet\./],
  ['denied', /^Not allowed\./],
])('the tracking line follows a permission that is %s', async (status, line) => {
  getTrackingPermissionsAsync.mockResolvedValue({ status });
  await openSettings();
  expect(await screen.findByText(line)).toBeOnTheScreen();
});
