import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import * as Linking from 'expo-linking';
import { Platform } from 'react-native';
import { saveReminder } from '../../services/reminders';
import { notificationSystem as system } from '../../testing/notificationSystem';
import { busyFields, reminderFields, savedReminders } from '../../testing/reminderData';
import { freshInstall, press, renderApp, returnToForeground } from '../../testing/renderApp';
import MomentPicker from './MomentPicker';

const typeName = async (name) =>
  fireEvent.changeText(await screen.findByLabelText('Supplement name'), name);

async function openReminders() {
  await renderApp();
  await press('Reminders');
}

async function addVitaminD() {
  await press('Add reminder');
  await typeName('Vitamin D');
  await press('Save');
}

beforeEach(async () => {
  system.reset();
  await freshInstall();
});

test('acceptance 8 and 9: a daily notification is scheduled, cancelled and scheduled again', async () => {
  await openReminders();
  await screen.findByText('No reminders yet');
  await addVitaminD();

  await screen.findByRole('switch', { name: 'Vitamin D at 08:00', checked: true });
  const daily = [
    { content: { title: 'Time for Vitamin D' }, trigger: { type: 'daily', hour: 8, minute: 0 } },
  ];
  expect(system.requests()).toMatchObject(daily);
  expect(screen.queryByText('Notifications off')).toBeNull();

  await press('Vitamin D at 08:00');
  await screen.findByRole('switch', { checked: false });
  await waitFor(() => expect(system.requests()).toEqual([]));

  await press('Vitamin D at 08:00');
  await screen.findByRole('switch', { checked: true });
  expect(system.requests()).toMatchObject(daily);
});

test('with permission denied the reminder is saved and marked, until it is allowed in settings', async () => {
  system.answerToPrompt = 'denied';
  await openReminders();
  await addVitaminD();
  await screen.findByText('Notifications off');
  expect(system.requests()).toEqual([]);

  await press('Open settings');
  expect(Linking.openSettings).toHaveBeenCalled();

  system.permission = 'granted';
  await returnToForeground();
  await waitFor(() => expect(system.requests()).toHaveLength(1));
  expect(screen.queryByText('Notifications off')).toBeNull();
});

test('a save past the cap shows the error, and keeps what was typed', async () => {
  await saveReminder(busyFields(6));
  await saveReminder(busyFields(4));
  await openReminders();
  await addVitaminD();
  await screen.findByText(/the limit is 60/);
  expect(screen.getByLabelText('Supplement name')).toHaveDisplayValue('Vitamin D');
  expect(savedReminders()).toHaveLength(2);
});

test('two taps on Save make one reminder', async () => {
  await openReminders();
  await press('Add reminder');
  await typeName('Vitamin D');
  const save = screen.getByLabelText('Save');
  await act(async () => {
    fireEvent.press(save);
    fireEvent.press(save);
  });
  await screen.findByRole('switch');
  expect(savedReminders()).toHaveLength(1);
});

test("the iOS pickers set the reminder's time and start date", async () => {
  await openReminders();
  await press('Add reminder');
  await typeName('Iron');
  const pick = (mode, moment) =>
    act(() =>
      screen
        .UNSAFE_getAllByType(DateTimePicker)
        .find(({ props }) => props.mode === mode)
        .props.onValueChange({}, moment),
    );
  pick('time', new Date(2001, 0, 15, 21, 5));
  pick('date', new Date(2099, 2, 4));
  await press('Save');

  await screen.findByRole('switch', { name: 'Iron at 21:05' });
  expect(system.triggers()[0].date).toBe(new Date(2099, 2, 4, 21, 5).getTime());
});

test("on Android a button opens the system's picker", async () => {
  const platform = jest.replaceProperty(Platform, 'OS', 'android');
  const open = jest
    .spyOn(DateTimePickerAndroid, 'open')
    .mockImplementation(({ onValueChange }) => onValueChange({}, new Date(2001, 0, 15, 7, 30)));
  const onChange = jest.fn();
  render(<MomentPicker mode="time" label="Time 1" value="08:00" onChange={onChange} />);
  await press('Time 1, 08:00');
  platform.restore();

  expect(open.mock.calls[0][0].value.getHours()).toBe(8);
  expect(onChange).toHaveBeenCalledWith('07:30');
});

test('a screen reader can delete without swiping', async () => {
  await saveReminder(reminderFields());
  await openReminders();
  const row = await screen.findByLabelText(/^Vitamin D, .*Edit$/);
  fireEvent(row, 'accessibilityAction', { nativeEvent: { actionName: 'delete' } });
  await press('Delete');
  await screen.findByText('No reminders yet');
  await waitFor(() => expect(system.requests()).toEqual([]));
});

test('Android sets its alarms afresh at a start, since a force stop drops them unseen', async () => {
  await saveReminder(reminderFields());
  const [before] = system.requests();
  const platform = jest.replaceProperty(Platform, 'OS', 'android');
  await renderApp();
  platform.restore();
  await waitFor(() => expect(system.pending.has(before.identifier)).toBe(false));
  const renewed = system.requests();
  expect(renewed).toMatchObject([{ trigger: before.trigger, content: before.content }]);

  await returnToForeground();
  expect(system.requests()).toEqual(renewed);
});
