import { ValidationError, number, string } from 'yup';
import { pinSchema } from '../../rules/pin.js';
import { RequestError } from '../errors.js';

/** A strict text schema with one message, which never quotes the value. */
export const text = (message) => string().strict().typeError(message).required(message);

const ID_MESSAGE = 'productId must be one product id.';
export const productIdSchema = text(ID_MESSAGE).max(64, ID_MESSAGE);

const PAGE_MESSAGE = 'page must be a whole number from 1 to 100000.';
export const pageSchema = number()
  .transform((_, given) => (/^\d+$/.test(given) && !Array.isArray(given) ? Number(given) : NaN))
  .typeError(PAGE_MESSAGE)
  .min(1, PAGE_MESSAGE)
  .max(100_000, PAGE_MESSAGE)
  .default(1);

/** The value as `schema` reads it, or a 400 with the schema's message. */
export function checked(schema, value) {
  try {
    return schema.validateSync(value);
  } catch (error) {
    throw error instanceof ValidationError
      ? new RequestError(400, 'bad_request', error.message)
      : error;
  }
}

/** Turns the parameters that several routes share into the things they name. */
export function createParams({ catalogue, places }) {
  function place(pin) {
    const found = places.find(checked(pinSchema, pin));
    if (found) return found;
    throw new RequestError(422, 'unserviceable', "We don't have prices for this PIN.");
  }

  function product(id) {
    const found = catalogue.get(checked(productIdSchema, id));
    if (found) return found;
    throw new RequestError(404, 'not_found', 'Product not found.');
  }

  return { place, product, optionalPlace: (pin) => (pin ? place(pin) : null) };
}
