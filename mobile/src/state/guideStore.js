import { array, object, string } from 'yup';
import { createPersistedStore, storedList } from './persistedStore';
import { momentSchema, productSchema } from './schemas';

const MAX_EXCHANGES = 50;

/** The parts of an exchange that come from the server. */
export const answerSchema = object({
  status: string().required().oneOf(['answered', 'refused']),
  summary: string().required(),
  source: string().nullable(),
  reason: string().nullable(),
  nutrients: array(
    object({ name: string().required(), reason: string().required() }).required(),
  ).required(),
  productIds: array(string().required()).required(),
  products: array(productSchema.required()).required(),
  unresolvedNames: array(string().required()).required(),
});

const exchanges = storedList(
  answerSchema.shape({
    id: string().required(),
    question: string().required(),
    status: string().required().oneOf(['pending', 'answered', 'refused', 'failed']),
    summary: string().defined(),
    failure: string().nullable(),
    at: momentSchema.required(),
  }),
);

// No answer can come for a question that was waiting when the app closed.
const interrupted = (exchange) =>
  exchange.status === 'pending'
    ? { ...exchange, status: 'failed', failure: 'interrupted' }
    : exchange;

/** Past questions and their answers, newest first. */
export const useGuideStore = createPersistedStore('guide', {
  fields: {
    exchanges: { ...exchanges, restore: (list) => exchanges.restore(list).map(interrupted) },
  },
  actions: (set, get) => ({
    add: (exchange) => set({ exchanges: [exchange, ...get().exchanges].slice(0, MAX_EXCHANGES) }),

    /** A reply that arrives after the history was cleared writes nothing. */
    update: (id, changes) =>
      get().exchanges.some((exchange) => exchange.id === id) &&
      set({
        exchanges: get().exchanges.map((exchange) =>
          exchange.id === id ? { ...exchange, ...changes } : exchange,
        ),
      }),

    clear: () => set({ exchanges: [] }),
  }),
});
