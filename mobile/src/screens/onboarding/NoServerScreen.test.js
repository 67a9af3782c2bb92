import { screen } from '@testing-library/react-native';

it('says so when a phone build has no server address', async () => {
  delete process.env.EXPO_PUBLIC_API_URL;
  await require('../../testing/renderApp').renderApp();
  expect(screen.getByText(/Set EXPO_PUBLIC_API_URL/)).toBeTruthy();
});
