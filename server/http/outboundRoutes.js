import { Router } from 'express';
import { object } from 'yup';
import { pinSchema } from '../../rules/pin.js';
import { STORES } from '../../rules/stores.js';
import { checked, productIdSchema, text } from './params.js';

const BODY_MESSAGE = 'The body must be a JSON object with productId, storeId, pin and at.';
const STORE_MESSAGE = 'storeId must be one of the ids from /stores.';
const TIME_MESSAGE = 'at must be a date and time such as 2027-01-06T08:00:00Z.';

const optionalId = (name) => {
  const message = `${name} must be up to 64 letters, digits, "-" or "_".`;
  return text(message)
    .matches(/^[\w-]{1,64}$/, message)
    .notRequired();
};

const eventSchema = object({
  id: optionalId('id'),
  installId: optionalId('installId'),
  productId: productIdSchema,
  storeId: text(STORE_MESSAGE).oneOf(
    STORES.map((store) => store.id),
    STORE_MESSAGE,
  ),
  pin: pinSchema,
  at: text(TIME_MESSAGE)
    .datetime({ allowOffset: true, message: TIME_MESSAGE })
    .test('real', TIME_MESSAGE, (at) => !Number.isNaN(Date.parse(at))),
})
  .strict()
  .typeError(BODY_MESSAGE)
  .required(BODY_MESSAGE);

export function outboundRoutes({ clicks, params }) {
  return Router().post('/outbound', async (request, response) => {
    const event = checked(eventSchema, request.body);
    await clicks.record({ ...event, productId: params.product(event.productId).id });
    response.status(204).end();
  });
}
