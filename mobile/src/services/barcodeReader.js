/** A phone reads barcodes itself. Only the web has a reader to load. */
export const loadBarcodeReader = async () => {};
