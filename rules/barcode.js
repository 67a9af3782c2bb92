import { string } from 'yup';

const SHAPE = /^(\d{8}|\d{12,13}|0\d{13})$/;
const BARCODE_MESSAGE = 'A barcode has 8, 12 or 13 digits and ends in its check digit.';

function hasCheckDigit(code) {
  let sum = 0;
  for (let place = 0; place < code.length; place++) {
    sum += Number(code[code.length - 1 - place]) * (place % 2 ? 3 : 1);
  }
  return sum > 0 && sum % 10 === 0;
}

/**
 * The one spelling of a barcode, or null if it is not one. UPC-A, EAN-13 and a GTIN-14 with a
 * leading zero all become the same 13 digits; EAN-8 keeps its 8.
 */
export function normaliseBarcode(code) {
  if (typeof code !== 'string' || !SHAPE.test(code) || !hasCheckDigit(code)) return null;
  const digits = code.padStart(13, '0').slice(-13);
  return digits.startsWith('00000') ? digits.slice(5) : digits;
}

export const barcodeSchema = string()
  .strict()
  .typeError(BARCODE_MESSAGE)
  .test('barcode', BARCODE_MESSAGE, (code) => normaliseBarcode(code) !== null);
