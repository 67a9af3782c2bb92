import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';
import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import { NOT_SAVED } from '../config/wording';
import { showError } from '../services/toast';

export const STORAGE_PREFIX = 'supplement-prices/';

const stores = [];
// Keys that the device failed to read. Their data may be whole, so nothing is written over it.
const unreadKeys = new Set();

const keyOf = (store) => store.persist.getOptions().name;

export const wasRead = (store) => !unreadKeys.has(keyOf(store));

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

async function read(key) {
  try {
    const text = await AsyncStorage.getItem(key);
    unreadKeys.delete(key);
    return text;
  } catch {
    unreadKeys.add(key);
    return null;
  }
}

async function write(key, text) {
  if (unreadKeys.has(key)) return false;
  try {
    await AsyncStorage.setItem(key, text);
    return true;
  } catch {
    return false;
  }
}

const storageFor = ({ quiet }) => ({
  getItem: (key) =>
    read(key)
      .then(JSON.parse)
      .catch(() => null),
  async setItem(key, value) {
    const written = await write(key, JSON.stringify(value));
    if (!written && !quiet) showError(NOT_SAVED);
    return written;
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
    stores.find((store) => keyOf(store) === key)?.persist.rehydrate();
  window.addEventListener('storage', handleChange);
  return () => window.removeEventListener('storage', handleChange);
}

/** Empties every store, in memory and in storage. With no PIN left, PIN entry opens by itself. */
export async function resetAllStores() {
  unreadKeys.clear();
  await Promise.all(stores.map((store) => store.setState(store.getInitialState(), true)));
  await AsyncStorage.multiRemove(stores.map(keyOf));
}
