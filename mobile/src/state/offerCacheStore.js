import { array, object, string } from 'yup';
import { pinSchema } from '../../../rules/pin.js';
import { hasExpired, withoutExpired } from '../utils/answers';
import { createPersistedStore, storedList } from './persistedStore';
import { useProfileStore } from './profileStore';
import { answerSchema, momentSchema } from './schemas';

export const MAX_CACHED_COMPARISONS = 30;

const entrySchema = object({
  productId: string().required(),
  pin: pinSchema,
  checkedAt: momentSchema.required(),
  answers: array(answerSchema.required()).required(),
});

const except = (entries, productId) => entries.filter((entry) => entry.productId !== productId);

/** The last complete comparison of each product, newest first. It is kept for offline use. */
export const useOfferCacheStore = createPersistedStore('offers', {
  quiet: true,
  fields: { entries: storedList(entrySchema) },
  actions: (set, get) => ({
    keep({ productId, pin, answers }) {
      if (pin !== useProfileStore.getState().pin) return;
      const entry = { productId, pin, answers, checkedAt: new Date().toISOString() };
      set({
        entries: [entry, ...except(get().entries, productId)].slice(0, MAX_CACHED_COMPARISONS),
      });
    },

    forget: (productId) => set({ entries: except(get().entries, productId) }),

    dropExpired() {
      const now = Date.now();
      const { entries } = get();
      if (!entries.some(({ answers }) => answers.some((one) => hasExpired(one, now)))) return;
      set({
        entries: entries.map((entry) => ({
          ...entry,
          answers: withoutExpired(entry.answers, now),
        })),
      });
    },
  }),
});

export const findCached = ({ entries }, productId, pin) =>
  entries.find((entry) => entry.productId === productId && entry.pin === pin);

useProfileStore.subscribe(({ pin }, before) => {
  // The first PIN, from storage or the shopper, is not a change.
  if (before.pin && pin !== before.pin) useOfferCacheStore.setState({ entries: [] });
});
