import { Camera } from 'expo-camera';
import { loadBarcodeReader } from './barcodeReader';

/** Whether the camera may be used. The system's prompt is shown only if `ask` is true. */
export async function prepareCamera({ ask }) {
  const permission = ask ? Camera.requestCameraPermissionsAsync : Camera.getCameraPermissionsAsync;
  const { granted } = await permission().catch(() => ({ granted: false }));
  if (granted) await loadBarcodeReader();
  return granted;
}
