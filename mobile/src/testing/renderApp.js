import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import App from '../../App';
import { resetAllStores } from '../state/persistedStore';
import { useProfileStore } from '../state/profileStore';
import { PLACES } from './fixedData';
import { installStandIn } from './standIn';

/** Empties the phone's storage, sets a PIN unless it is null, and gives a new stand-in. */
export async function freshInstall({ pin = '560001' } = {}) {
  await resetAllStores();
  if (pin) await useProfileStore.getState().setPlace(PLACES[pin]);
  return installStandIn();
}

/** Starts the whole app on what storage holds, and waits for its first screen. */
export async function renderApp() {
  render(<App />);
  await screen.findAllByRole('heading');
}

/** Presses the control with this label, once there is one, and lets its work be drawn. */
export async function press(label) {
  const control = await screen.findByLabelText(label);
  await act(async () => fireEvent.press(control));
}

export const returnToForeground = () =>
  act(async () => {
    for (const [event, listener] of AppState.addEventListener.mock.calls) {
      if (event === 'change') listener('active');
    }
  });
