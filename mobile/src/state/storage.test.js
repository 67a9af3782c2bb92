import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import Toast from 'react-native-toast-message';
import { VITAMIN_C, VITAMIN_D, offerFor } from '../testing/fixedData';
import { freshInstall, press, renderApp } from '../testing/renderApp';
import STORED from '../testing/storage-v1.json';
import { useGuideStore } from './guideStore';
import { useLibraryStore } from './libraryStore';
import { MAX_CACHED_COMPARISONS, useOfferCacheStore } from './offerCacheStore';
import { useOutboundStore } from './outboundStore';
import { STORAGE_PREFIX, loadAllStores, resetAllStores } from './persistedStore';
import { useProfileStore } from './profileStore';
import { useReminderStore } from './reminderStore';
import { useSearchHistoryStore } from './searchHistoryStore';

const STORES = {
  profile: useProfileStore,
  library: useLibraryStore,
  searches: useSearchHistoryStore,
  offers: useOfferCacheStore,
  outbound: useOutboundStore,
  guide: useGuideStore,
  reminders: useReminderStore,
};

const storedState = (name) => STORED[STORAGE_PREFIX + name].state;
const write = (name, text) => AsyncStorage.setItem(STORAGE_PREFIX + name, text);

let standIn;
beforeEach(async () => {
  standIn = await freshInstall({ pin: null });
  await AsyncStorage.multiSet(
    Object.entries(STORED).map(([key, value]) => [key, JSON.stringify(value)]),
  );
});

describe('version 1 of the storage format', () => {
  it('is read whole', async () => {
    await loadAllStores();
    for (const [name, store] of Object.entries(STORES)) {
      expect(store.getState()).toMatchObject(storedState(name));
    }
  });

  it('has an example of every store that the app writes', async () => {
    await resetAllStores();
    expect(AsyncStorage.multiRemove.mock.lastCall[0].sort()).toEqual(Object.keys(STORED).sort());
    expect(await AsyncStorage.getAllKeys()).toEqual([]);
  });

  it('opens a saved product with its offers when there is no connection', async () => {
    standIn.setOffline(true);
    await renderApp();
    await press(/^Acme Vitamin C/);

    expect(await screen.findByText(/Prices may be outdated/)).toBeTruthy();
    expect(screen.getByLabelText('Go to store: Apollo Pharmacy')).toBeTruthy();
  });
});

describe('damaged storage', () => {
  it.each(['{"state":{"saved":[{"produ', 'null', '7', '{"version":1,"state":{"saved":"x"}}'])(
    'loses only the store that holds %s',
    async (text) => {
      await write('library', text);
      await loadAllStores();
      expect(useLibraryStore.getState()).toMatchObject({ saved: [], recent: [] });
      expect(useProfileStore.getState().pin).toBe('560001');
      expect(useReminderStore.getState().reminders).toHaveLength(1);
    },
  );

  it('loses only the damaged records of a list, and cannot replace an action', async () => {
    const [good] = storedState('library').saved;
    const saved = [
      null,
      'x',
      { ...good, product: { name: 5 } },
      good,
      { ...good, savedAt: 'never' },
    ];
    await write('library', JSON.stringify({ version: 1, state: { saved, save: 1 } }));
    await loadAllStores();
    expect(useLibraryStore.getState()).toMatchObject({ saved: [good], save: expect.any(Function) });
  });

  it('still starts, at PIN entry, when nothing can be read', async () => {
    Object.keys(STORES).forEach(() => AsyncStorage.getItem.mockRejectedValueOnce(new Error('I/O')));
    await renderApp();
    expect(screen.getByLabelText('Delivery PIN code')).toBeTruthy();
  });

  it('writes nothing over data that the device failed to read', async () => {
    Object.keys(STORES).forEach(() => AsyncStorage.getItem.mockRejectedValueOnce(new Error('I/O')));
    await loadAllStores();
    expect(await useLibraryStore.getState().save(VITAMIN_D)).toBe(false);

    await loadAllStores();
    expect(useLibraryStore.getState()).toMatchObject(storedState('library'));
    expect(await useLibraryStore.getState().save(VITAMIN_D)).toBe(true);
  });

  it('says so when a save does not reach storage', async () => {
    const show = jest.spyOn(Toast, 'show');
    AsyncStorage.setItem.mockRejectedValueOnce(new Error('full'));
    expect(await useLibraryStore.getState().save(VITAMIN_D)).toBe(false);
    expect(show).toHaveBeenCalledWith(expect.objectContaining({ type: 'error' }));
  });
});

describe('the offer cache', () => {
  const keep = (productId, pin, ...offers) =>
    useOfferCacheStore.getState().keep({
      productId,
      pin,
      answers: offers.map((offer) => ({ storeId: offer.storeId, status: 'offer', offer })),
    });
  const entries = () => useOfferCacheStore.getState().entries;

  beforeEach(loadAllStores);

  it('is emptied by a new PIN, and takes no late answer for the old one', () => {
    useProfileStore.getState().setPlace({ pin: '110001', city: 'New Delhi', state: 'Delhi' });
    keep('late', '560001');
    expect(entries()).toEqual([]);
  });

  it('keeps only the newest comparisons', () => {
    for (let n = 1; n <= MAX_CACHED_COMPARISONS + 5; n++) keep(`product-${n}`, '560001');
    expect(entries()).toHaveLength(MAX_CACHED_COMPARISONS);
    expect(entries().at(-1).productId).toBe('product-6');
  });

  it("erases an offer from storage at start-up once its store's terms forbid keeping it", async () => {
    const keepUntil = new Date(Date.now() - 1).toISOString();
    keep('any', '560001', offerFor('amazon', 777.77, { keepUntil }), offerFor('netmeds', 888.88));
    await renderApp();
    const text = await AsyncStorage.getItem(`${STORAGE_PREFIX}offers`);
    expect(text).toContain('888.88');
    expect(text).not.toContain('777.77');
  });
});

describe('saved and recent products', () => {
  const library = useLibraryStore.getState;
  const ids = (entries) => entries.map((entry) => entry.productId);

  it('keeps the ten last viewed, once each, with no price', () => {
    for (const n of [1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 5]) {
      library().noteView({ ...VITAMIN_C, id: `p${n}`, lowestPrice: 199 });
    }
    expect(ids(library().recent).join(' ')).toBe('p5 p11 p10 p9 p8 p7 p6 p4 p3 p2');
    expect(library().recent[0].product).not.toHaveProperty('lowestPrice');
  });

  it('follows two saved products that the server has merged', () => {
    library().save({ ...VITAMIN_C, id: 'old' });
    library().save(VITAMIN_C);
    library().noteView(VITAMIN_C, 'old');
    expect(ids(library().saved)).toEqual([VITAMIN_C.id]);
  });
});
