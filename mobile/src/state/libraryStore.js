import { array, object, string } from 'yup';
import { createPersistedStore, storedList } from './persistedStore';
import { momentSchema, productSchema, withoutPrices } from './schemas';

const MAX_RECENT = 10;

const entrySchema = (moment) =>
  object({
    productId: string().required(),
    [moment]: momentSchema.required(),
    product: productSchema
      .shape({ otherPacks: array(productSchema.required()).required() })
      .required(),
  });

export const findInLibrary = ({ saved, recent }, productId) =>
  [...recent, ...saved].find((entry) => entry.productId === productId)?.product;

function entryFor(product, library) {
  // A list's row comes without the other packs, which an earlier visit may have brought.
  const otherPacks = product.otherPacks ?? findInLibrary(library, product.id)?.otherPacks ?? [];
  return {
    productId: product.id,
    product: { ...withoutPrices(product), otherPacks: otherPacks.map(withoutPrices) },
  };
}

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
      set((library) => {
        const ids = [openedAs, product.id];
        const entry = entryFor(product, library);
        const viewed = { ...entry, viewedAt: new Date().toISOString() };
        const kept = library.saved.find(({ productId }) => ids.includes(productId));
        return {
          recent: [viewed, ...except(library.recent, ...ids)].slice(0, MAX_RECENT),
          saved: library.saved.flatMap((saved) =>
            saved === kept ? [{ ...saved, ...entry }] : except([saved], ...ids),
          ),
        };
      }),

    save: (product) =>
      set((library) => ({
        saved: [
          { ...entryFor(product, library), savedAt: new Date().toISOString() },
          ...except(library.saved, product.id),
        ],
      })),

    unsave: (productId) => set(({ saved }) => ({ saved: except(saved, productId) })),
  }),
});
