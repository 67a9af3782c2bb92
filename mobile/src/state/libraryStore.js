import { object, string } from 'yup';
import { createPersistedStore, storedList } from './persistedStore';
import { momentSchema, productSchema, withoutPrices } from './schemas';

const MAX_RECENT = 10;

const entrySchema = (moment) =>
  object({
    productId: string().required(),
    [moment]: momentSchema.required(),
    product: productSchema.required(),
  });

const entryFor = (product) => ({ productId: product.id, product: withoutPrices(product) });
const except = (entries, ...ids) => entries.filter((entry) => !ids.includes(entry.productId));

/** Saved and recently viewed products, newest first, each with enough to be drawn offline. */
export const useLibraryStore = createPersistedStore('library', {
  fields: {
    saved: storedList(entrySchema('savedAt')),
    recent: storedList(entrySchema('viewedAt')),
  },
  actions: (set) => ({
    /** `openedAs` differs from the product's id when the server has merged two products. */
    noteView: (product, openedAs = product.id) =>
      set(({ saved, recent }) => {
        const viewed = { ...entryFor(product), viewedAt: new Date().toISOString() };
        const kept = saved.find((entry) => [openedAs, product.id].includes(entry.productId));
        return {
          recent: [viewed, ...except(recent, openedAs, product.id)].slice(0, MAX_RECENT),
          saved: saved.flatMap((entry) =>
            entry === kept
              ? [{ ...entry, ...entryFor(product) }]
              : except([entry], openedAs, product.id),
          ),
        };
      }),

    save: (product) =>
      set(({ saved }) => ({
        saved: [
          { ...entryFor(product), savedAt: new Date().toISOString() },
          ...except(saved, product.id),
        ],
      })),

    unsave: (productId) => set(({ saved }) => ({ saved: except(saved, productId) })),
  }),
});

export const findInLibrary = ({ saved, recent }, productId) =>
  [...recent, ...saved].find((entry) => entry.productId === productId)?.product;
