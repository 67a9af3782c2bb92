import { string } from 'yup';

const PIN_PATTERN = /^[1-9][0-9]{5}$/;
const PIN_MESSAGE = 'A PIN has six digits and does not start with 0.';

export const pinSchema = string()
  .strict()
  .typeError(PIN_MESSAGE)
  .required(PIN_MESSAGE)
  .matches(PIN_PATTERN, PIN_MESSAGE);

export const isPin = (value) => pinSchema.isValidSync(value);
