import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import * as Linking from 'expo-linking';
import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';
import { RefreshControl, Share } from 'react-native';
import { MINUTE_MS } from '../../../../rules/time.js';
import { useLibraryStore } from '../../state/libraryStore';
import { useOfferCacheStore } from '../../state/offerCacheStore';
import { useProfileStore } from '../../state/profileStore';
import { PLACES, VITAMIN_C, fixedOffers, offerFor } from '../../testing/fixedData';
import { freshInstall, press, renderApp, returnToForeground } from '../../testing/renderApp';
import { asStream, offerLines } from '../../testing/standIn';

const NOT_AVAILABLE = 'Not available at your PIN';

let standIn;
beforeEach(async () => {
  standIn = await freshInstall();
  await useLibraryStore.getState().save(VITAMIN_C);
});

const pass = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));
const answerWith = (lines) => standIn.on('/offers', { data: asStream(lines) });
const stores = () =>
  screen.queryAllByTestId('offer').map((row) => within(row).getByRole('heading').props.children);

async function openProduct() {
  await renderApp();
  await press('Acme Vitamin C, 60 tablets · Acme');
  await pass(0);
}

function cacheOffers(offers = fixedOffers(VITAMIN_C.id, '560001')) {
  const answers = offerLines(offers).slice(0, -1);
  useOfferCacheStore.getState().keep({ productId: VITAMIN_C.id, pin: '560001', answers });
}

describe('when the server does not give offers', () => {
  it.each([408, 429, 500, 503])(
    'takes %i as unreachable, and shows cached offers',
    async (status) => {
      cacheOffers();
      standIn.on('/offers', { status });
      await openProduct();
      expect(screen.getByText('Prices may be outdated (updated just now)')).toBeTruthy();
      expect(stores()).toEqual(['Blinkit', 'Tata 1mg', 'Apollo Pharmacy']);
    },
  );

  it.each([400, 403, 404])('takes %i as a refusal, and drops cached offers', async (status) => {
    cacheOffers();
    standIn.on('/offers', { status });
    await openProduct();
    expect(screen.getByText(NOT_AVAILABLE)).toBeTruthy();
    expect(stores()).toEqual([]);
    expect(useOfferCacheStore.getState().entries).toEqual([]);
  });

  it('says when the PIN is unserviceable', async () => {
    standIn.on('/offers', { status: 422, data: { error: 'unserviceable' } });
    await openProduct();
    expect(screen.getByText("We don't have prices for this PIN")).toBeTruthy();
  });

  it('gives up after 10 s, with a way to try again', async () => {
    standIn.delayMs = 60_000;
    await openProduct();
    await pass(9000);
    expect(screen.getByText(/0 of 10 stores/)).toBeTruthy();
    await pass(1100);
    expect(screen.getByText("Couldn't get prices")).toBeTruthy();

    standIn.delayMs = 0;
    await press('Try again');
    await waitFor(() => expect(stores()).toHaveLength(3));
  });

  it('loads by itself when the connection returns', async () => {
    standIn.setOffline(true);
    await openProduct();
    expect(screen.getByText("You're offline")).toBeTruthy();
    act(() => standIn.setOffline(false));
    await waitFor(() => expect(stores()).toHaveLength(3));
  });

  it('tries again for a while when the connection returns before it works', async () => {
    standIn.setOffline(true);
    await openProduct();
    const [report] = addNetworkStateListener.mock.lastCall;
    await act(async () => report({ isConnected: true }));
    expect(screen.getByText("Couldn't get prices")).toBeTruthy();

    standIn.setUnreachable(false);
    await pass(2000);
    expect(stores()).toHaveLength(3);
  });

  it('notices a connection that returned while the app was away', async () => {
    standIn.setOffline(true);
    await openProduct();
    getNetworkStateAsync.mockResolvedValueOnce({ isConnected: true });
    await returnToForeground();
    expect(screen.queryByText("You're offline")).toBeNull();
  });

  it("does not take a Wi-Fi portal's page for an answer", async () => {
    standIn.on('/offers', { data: '<html>\nLog in\n</html>' });
    standIn.on(`/products/${VITAMIN_C.id}`, { data: '<html>Log in</html>' });
    await openProduct();
    expect(screen.getByText("Couldn't get prices")).toBeTruthy();
    expect(screen.getByRole('heading', { name: VITAMIN_C.name })).toBeTruthy();
  });

  it.each([
    ['not_listed', NOT_AVAILABLE],
    ['not_served', NOT_AVAILABLE],
    ['failed', "Couldn't get prices"],
    ['link_only', 'See the price at each store'],
    ['unconfirmed', 'See the price at each store'],
  ])('when every store is %s, says "%s"', async (status, title) => {
    answerWith(offerLines([], status));
    await openProduct();
    expect(screen.getByRole('heading', { name: title })).toBeTruthy();
    expect(screen.getAllByTestId('other-store')).toHaveLength(10);
  });

  it('keeps the last offers as old ones when every store fails', async () => {
    cacheOffers();
    answerWith(offerLines([], 'failed'));
    await openProduct();
    expect(stores()).toHaveLength(3);
    expect(screen.getByText('Older prices')).toBeTruthy();
    expect(screen.queryByTestId('summary-bar')).toBeNull();
  });
});

describe('as time passes', () => {
  it("drops the old PIN's late reply", async () => {
    standIn.delayMs = 2000;
    await openProduct();
    standIn.delayMs = 0;
    await act(() => useProfileStore.getState().setPlace(PLACES[110001]));
    await pass(3000);
    expect(stores()).toEqual(['Netmeds']);
    expect(useOfferCacheStore.getState().entries).toMatchObject([{ pin: '110001' }]);
  });

  it('asks again, once, when a price on screen grows old', async () => {
    standIn.offers = () => [offerFor('netmeds', 100)];
    await openProduct();
    await pass(29 * MINUTE_MS);
    expect(standIn.callsTo('/offers')).toHaveLength(1);
    await pass(2 * MINUTE_MS);
    await pass(2 * MINUTE_MS);
    expect(standIn.callsTo('/offers')).toHaveLength(2);
    expect(screen.getByTestId('summary-bar')).toBeTruthy();
  });

  it('takes an offer off the screen at its keepUntil, even offline', async () => {
    const keepUntil = new Date(Date.now() + 5 * MINUTE_MS).toISOString();
    cacheOffers([offerFor('amazon', 90, { keepUntil }), offerFor('netmeds', 100)]);
    standIn.setOffline(true);
    await openProduct();
    expect(stores()).toEqual(['Amazon', 'Netmeds']);
    await pass(6 * MINUTE_MS);
    expect(stores()).toEqual(['Netmeds']);
  });

  it('holds the rows still from a touch until just after it ends', async () => {
    cacheOffers([offerFor('netmeds', 300)]);
    standIn.delayMs = 1000;
    await openProduct();
    fireEvent(screen.getByTestId('comparison'), 'touchStart');
    await pass(2000);
    expect(stores()).toEqual(['Netmeds']);
    fireEvent(screen.getByTestId('comparison'), 'touchEnd');
    await pass(500);
    expect(stores()).toEqual(['Blinkit', 'Tata 1mg', 'Apollo Pharmacy']);
  });
});

describe('on a phone', () => {
  it("opens the store's link", async () => {
    await openProduct();
    await press('Go to store: Tata 1mg');
    await waitFor(() => expect(standIn.callsTo('/outbound')).toHaveLength(1));
    expect(Linking.openURL.mock.calls).toEqual([['https://store.example/tata1mg']]);
  });

  it('says so when no app can open the link', async () => {
    Linking.openURL.mockRejectedValueOnce(new Error('No activity'));
    await openProduct();
    await press('Go to store: Blinkit');
    await pass(0);
    expect(await screen.findByText(/Couldn't open the store/)).toBeTruthy();
  });

  it('refreshes on a pull', async () => {
    await openProduct();
    const control = () => screen.UNSAFE_getByType(RefreshControl).props;
    standIn.delayMs = 1000;
    act(() => control().onRefresh());
    expect(control().refreshing).toBe(true);
    await pass(1500);
    expect(control().refreshing).toBe(false);
    expect(standIn.callsTo('/offers')).toHaveLength(2);
  });

  it("shares through the system's sheet", async () => {
    const share = jest.spyOn(Share, 'share').mockResolvedValue({});
    await openProduct();
    await press('Share this comparison');
    expect(share.mock.lastCall[0].message).toContain('Blinkit: ₹199 · in 10 min');
  });

  it('fills in the reminder editor', async () => {
    await openProduct();
    await press('Add reminder');
    expect(await screen.findByDisplayValue(VITAMIN_C.name)).toBeTruthy();
  });
});
