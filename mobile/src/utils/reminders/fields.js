import { array, number, object, string } from 'yup';
import { EVERY_DAY, dateOf, momentAt } from './calendar';

export const NAME_MAX_LENGTH = 60;
export const DOSE_MAX_LENGTH = 40;
export const MAX_TIMES = 6;

const NAME_MESSAGE = "Enter the supplement's name.";
const TIME_MESSAGE = 'Choose a time.';
const DATE_MESSAGE = 'Choose a start date.';

const atMost = ({ max }) => `Use ${max} characters or fewer.`;

/** What the editor asks for. Stored reminders are checked against the same rules. */
export const reminderFieldsSchema = object({
  name: string().required(NAME_MESSAGE).max(NAME_MAX_LENGTH, atMost),
  productId: string().nullable(),
  productName: string().nullable(),
  dose: string().nullable().max(DOSE_MAX_LENGTH, atMost),
  times: array(
    string()
      .required(TIME_MESSAGE)
      .matches(/^([01]\d|2[0-3]):[0-5]\d$/, TIME_MESSAGE),
  )
    .required()
    .min(1, TIME_MESSAGE)
    .max(MAX_TIMES, `Choose ${MAX_TIMES} times or fewer.`),
  days: array(number().required().oneOf(EVERY_DAY)).required().min(1, 'Choose at least one day.'),
  startDate: string()
    .required(DATE_MESSAGE)
    .matches(/^\d{4}-\d\d-\d\d$/, DATE_MESSAGE)
    .test('exists', DATE_MESSAGE, (date) => !date || dateOf(momentAt(date)) === date),
});

const inOrder = (list) => [...new Set(list)].sort();

/** The editor's values as they are saved: trimmed, in order, and with no time twice. */
export const tidyFields = ({ name, productId, productName, dose, times, days, startDate }) => ({
  name: name.trim(),
  productId,
  productName,
  dose: dose?.trim() || null,
  times: inOrder(times),
  days: inOrder(days),
  startDate,
});

/** A message for each field that breaks a rule. */
export function problemsWith(fields) {
  try {
    reminderFieldsSchema.validateSync(fields, { abortEarly: false, strict: true });
    return {};
  } catch (error) {
    return Object.fromEntries(
      error.inner.map(({ path, message }) => [path.split('[')[0], message]),
    );
  }
}
