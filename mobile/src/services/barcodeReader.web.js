const OVERRIDES = { locateFile: (file) => `/${file}` };

/** Loads the reader's WebAssembly from our own server. Left alone, it would come from a CDN. */
export async function loadBarcodeReader() {
  if ('BarcodeDetector' in globalThis) return;
  const { prepareZXingModule, purgeZXingModule } = await import('barcode-detector');
  try {
    await prepareZXingModule({ overrides: OVERRIDES, fireImmediately: true });
  } catch (error) {
    // The library would otherwise remember the failure, and "Try again" could never work.
    purgeZXingModule();
    throw error;
  }
}
