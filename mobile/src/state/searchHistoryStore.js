import { object, string } from 'yup';
import { createPersistedStore, storedList } from './persistedStore';
import { momentSchema } from './schemas';

const MAX_QUERIES = 10;

export const useSearchHistoryStore = createPersistedStore('searches', {
  fields: {
    queries: storedList(object({ text: string().required(), at: momentSchema.required() })),
  },
  actions: (set) => ({
    remember: (text) =>
      set(({ queries }) => ({
        queries: [
          { text, at: new Date().toISOString() },
          ...queries.filter((query) => query.text.toLowerCase() !== text.toLowerCase()),
        ].slice(0, MAX_QUERIES),
      })),

    clear: () => set({ queries: [] }),
  }),
});
