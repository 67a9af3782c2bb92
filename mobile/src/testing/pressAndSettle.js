import { act, fireEvent, screen } from '@testing-library/react-native';

/** Presses a control whose work is asynchronous, and lets that work be drawn. */
export async function pressAndSettle(label) {
  const control = await screen.findByLabelText(label);
  await act(async () => fireEvent.press(control));
}
