import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';
import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import { showError } from '../services/toast';

export const STORAGE_PREFIX = 'supplement-prices/';

const stores = [];

function passes(schema, value) {
  try {
    return value !== undefined && schema.isValidSync(value, { strict: true });
  } catch {
    return false;
  }
}

/** A stored field that falls back to `initial` unless it passes the yup `schema`. */
export const storedValue = (schema, initial = null) => ({
  initial,
  restore: (value) => (passes(schema, value) ? value : initial),
});

/** A stored list that loses only the records that fail the yup `schema`. */
export const storedList = (schema) => ({
  initial: [],
  restore: (list) => (Array.isArray(list) ? list.filter((item) => passes(schema, item)) : []),
});

const storageFor = ({ quiet }) => ({
  async getItem(key) {
    try {
      return JSON.parse(await AsyncStorage.getItem(key));
    } catch {
      return null;
    }
  },
  async setItem(key, value) {
    try {
      await AsyncStorage.setItem(key, JSON.stringify(value));
      return true;
    } catch {
      if (!quiet) showError("Couldn't save on this device. Free some space and try again.");
      return false;
    }
  },
  removeItem: (key) => AsyncStorage.removeItem(key),
});

const mapFields = (fields, valueOf) =>
  Object.fromEntries(Object.entries(fields).map(([key, field]) => [key, valueOf(field, key)]));

/**
 * A zustand store whose `fields` (each a `storedValue` or `storedList`) are kept under one key.
 *
 * `actions(set, get)` gives its functions. `set` resolves to whether the write reached storage;
 * a failed write is shown unless the store is `quiet`. To change a format, raise `version` and
 * give `migrate(state, fromVersion)`.
 */
export function createPersistedStore(
  name,
  { fields, actions, version = 1, migrate = (state) => state, quiet = false },
) {
  const initial = mapFields(fields, (field) => field.initial);
  const store = create(
    persist((set, get) => ({ ...initial, ...actions(set, get) }), {
      name: STORAGE_PREFIX + name,
      version,
      migrate,
      storage: storageFor({ quiet }),
      skipHydration: true,
      partialize: (state) => mapFields(fields, (_field, key) => state[key]),
      merge: (stored, current) => ({
        ...current,
        ...mapFields(fields, (field, key) => field.restore(stored?.[key])),
      }),
    }),
  );
  stores.push(store);
  return store;
}

/** Reads every store from storage. It never rejects: what cannot be read starts empty. */
export const loadAllStores = () => Promise.all(stores.map((store) => store.persist.rehydrate()));

/** Keeps a browser's tabs in step, so that one does not overwrite what another has saved. */
export function followOtherTabs() {
  if (Platform.OS !== 'web') return undefined;
  const handleChange = ({ key }) =>
    stores.find((store) => store.persist.getOptions().name === key)?.persist.rehydrate();
  window.addEventListener('storage', handleChange);
  return () => window.removeEventListener('storage', handleChange);
}

/** Empties every store, in memory and in storage. With no PIN left, PIN entry opens by itself. */
export async function resetAllStores() {
  await Promise.all(stores.map((store) => store.setState(store.getInitialState(), true)));
  await AsyncStorage.multiRemove(stores.map((store) => store.persist.getOptions().name));
}
