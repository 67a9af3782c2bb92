import { object, string } from 'yup';
import { pinSchema } from '../../../rules/pin.js';
import { createPersistedStore, storedList } from './persistedStore';
import { momentSchema } from './schemas';

const MAX_EVENTS = 200;

const eventSchema = object({
  id: string().required(),
  productId: string().required(),
  storeId: string().required(),
  pin: pinSchema,
  at: momentSchema.required(),
});

/** "Go to store" taps that the server has not yet acknowledged, oldest first. */
export const useOutboundStore = createPersistedStore('outbound', {
  quiet: true,
  fields: { events: storedList(eventSchema) },
  actions: (set) => ({
    add: (event) => set(({ events }) => ({ events: [...events, event].slice(-MAX_EVENTS) })),
    remove: (id) => set(({ events }) => ({ events: events.filter((event) => event.id !== id) })),
  }),
});
