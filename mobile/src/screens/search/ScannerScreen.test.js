import { act, screen } from '@testing-library/react-native';
import { Camera } from 'expo-camera';
import * as Linking from 'expo-linking';
import { VITAMIN_C } from '../../testing/fixedData';
import { freshInstall, press, renderApp, returnToForeground } from '../../testing/renderApp';

jest.mock('expo-camera', () => {
  const { View } = require('react-native');
  return {
    CameraView: (props) => <View testID="camera" {...props} />,
    Camera: { requestCameraPermissionsAsync: jest.fn(), getCameraPermissionsAsync: jest.fn() },
  };
});

let standIn;
beforeEach(async () => {
  standIn = await freshInstall();
  Camera.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
});

async function openScanner() {
  await renderApp();
  await press('Scan a barcode');
}

async function read(...codes) {
  const { onBarcodeScanned } = (await screen.findByTestId('camera')).props;
  await act(async () => codes.forEach((data) => onBarcodeScanned({ type: 'ean13', data })));
}

const lookUps = () => standIn.calls.filter(({ url }) => url.includes('by-barcode'));

it.each(['884912129741', '0884912129741'])('opens the same product for %s', async (code) => {
  await openScanner();
  await read(code);
  expect(await screen.findByRole('heading', { name: VITAMIN_C.name })).toBeTruthy();
});

it('makes one look-up of five callbacks, one with no data', async () => {
  const code = '884912129741';
  await openScanner();
  await read(undefined, code, code, code, code);
  await screen.findByRole('heading', { name: VITAMIN_C.name });
  expect(lookUps()).toHaveLength(1);
});

it.each(['884912129742', 'https://example.com'])('does not look up %s', async (code) => {
  await openScanner();
  await read(code);
  expect(screen.getByText("Couldn't read barcode, try again")).toBeTruthy();
  expect(lookUps()).toEqual([]);
});

it('can scan again after an unknown barcode', async () => {
  await openScanner();
  await read('8901234567890');
  await screen.findByText('Product not found');
  await press('Scan again');
  await read('884912129741');
  expect(await screen.findByRole('heading', { name: VITAMIN_C.name })).toBeTruthy();
});

it('does not call a product unknown just because the phone is offline', async () => {
  standIn.setOffline(true);
  await openScanner();
  await read('884912129741');
  await screen.findByText("You're offline");
  act(() => standIn.setOffline(false));
  await press('Try again');
  expect(await screen.findByRole('heading', { name: VITAMIN_C.name })).toBeTruthy();
});

it('opens the system settings when the camera is denied, and scans on return', async () => {
  Camera.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });
  await openScanner();
  await press('Open settings');
  expect(Linking.openSettings).toHaveBeenCalled();

  Camera.getCameraPermissionsAsync.mockResolvedValue({ granted: true });
  await returnToForeground();
  expect(await screen.findByTestId('camera')).toBeTruthy();
  expect(Camera.requestCameraPermissionsAsync).toHaveBeenCalledTimes(1);
});

it('says so when the camera will not start', async () => {
  await openScanner();
  const { onMountError } = (await screen.findByTestId('camera')).props;
  act(() => onMountError({ message: 'In use' }));
  expect(screen.getByText("Couldn't start the scanner")).toBeTruthy();
});
