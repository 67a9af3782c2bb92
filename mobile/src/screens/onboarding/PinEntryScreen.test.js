import { fireEvent, screen } from '@testing-library/react-native';
import { useProfileStore } from '../../state/profileStore';
import { freshInstall, press, renderApp } from '../../testing/renderApp';

const typePin = async (text) =>
  fireEvent.changeText(await screen.findByLabelText('Delivery PIN code'), text);

it('takes a pasted PIN with a space, and saves the profile after a slow reply', async () => {
  const standIn = await freshInstall({ pin: null });
  standIn.delayMs = 200;
  await renderApp();
  await typePin('560 001');
  await press('I understand');
  await press('Continue');

  await screen.findByText('Categories');
  expect(standIn.calls.map((call) => call.url)).toEqual(['/pins/560001']);
  expect(useProfileStore.getState()).toMatchObject({
    pin: '560001',
    disclaimerAcceptedAt: expect.any(String),
    installId: expect.stringMatching(/^[\da-f-]{36}$/),
  });
});

it.each([
  ['unserviceable', { status: 422 }, "We don't have prices for this PIN"],
  ['busy', { status: 429 }, /Couldn't reach the server/],
])('keeps the old PIN when the reply is %s', async (_, reply, message) => {
  const standIn = await freshInstall();
  standIn.on('/pins/110001', reply);
  await renderApp();
  await press(/^Change PIN/);
  await typePin('110001');
  await press('Continue');
  expect(await screen.findByText(message)).toBeTruthy();
  expect(useProfileStore.getState().pin).toBe('560001');
});
