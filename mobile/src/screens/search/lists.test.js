import { act, fireEvent, screen } from '@testing-library/react-native';
import { FlatList } from 'react-native';
import { DAY_MS } from '../../../../rules/time.js';
import { useProfileStore } from '../../state/profileStore';
import { PARACETAMOL, PLACES, VITAMIN_C, VITAMIN_D } from '../../testing/fixedData';
import { freshInstall, press, renderApp } from '../../testing/renderApp';

let standIn;
beforeEach(async () => {
  standIn = await freshInstall();
  await renderApp();
});

/** In steps, so that what one timer draws can set the next. */
async function pass(ms) {
  for (let gone = 0; gone <= ms; gone += 100) await act(() => jest.advanceTimersByTimeAsync(100));
}
const rows = () =>
  screen.queryAllByTestId('product-row').map((row) => row.props.accessibilityLabel);
const page = (items, more) => ({ data: { items, page: 1, hasMore: false, ...more } });
const priced = (product, lowestPrice, more) => ({
  ...product,
  lowestPrice,
  lowestPriceAt: new Date().toISOString(),
  pricePending: false,
  ...more,
});

describe('Search', () => {
  const type = (text) => fireEvent.changeText(screen.getByLabelText('Search products'), text);
  const searches = () => standIn.callsTo('/products/search').map((call) => call.params);

  beforeEach(() => press('Search'));

  it('sends one request for a word typed without a pause', async () => {
    for (const text of ['v', 'vi', 'vit', 'vita ']) {
      type(text);
      await pass(100);
    }
    await pass(300);
    expect(searches()).toEqual([{ q: 'vita', pin: '560001', page: 1 }]);
  });

  it('never lets a slow reply replace a newer one', async () => {
    standIn.delayMs = 2000;
    type('vitamin');
    await pass(400);
    standIn.delayMs = 0;
    type('paracetamol');
    await pass(3000);
    expect(rows()).toEqual([expect.stringContaining(PARACETAMOL.name)]);
  });

  it("shows none of the old PIN's prices while the new PIN's load", async () => {
    type('vitamin');
    await pass(500);
    expect(rows()).toHaveLength(2);
    standIn.delayMs = 2000;
    await act(() => useProfileStore.getState().setPlace(PLACES[110001]));
    expect(rows()).toEqual([]);
  });

  it('repeats a submitted search while the stores are being asked', async () => {
    standIn.on('/products/search', () =>
      searches().length < 3 ? page([], { discovering: true }) : page([VITAMIN_D]),
    );
    type('rare');
    fireEvent(screen.getByLabelText('Search products'), 'submitEditing');
    await pass(500);
    expect(screen.getByText('Asking the stores for more…')).toBeTruthy();
    expect(screen.queryByText('No matches')).toBeNull();

    await pass(8000);
    expect(rows()).toHaveLength(1);
    expect(searches().map((params) => params.submit)).toEqual([1, 1, 1]);
  });

  it('does not call a 429 "No matches"', async () => {
    standIn.on('/products/search', { status: 429 });
    type('vitamin');
    await pass(500);
    expect(screen.getByText("Couldn't reach the server")).toBeTruthy();
  });
});

describe('Category List', () => {
  const list = () => screen.UNSAFE_getAllByType(FlatList).at(-1);
  const open = async () => {
    await press('Vitamins');
    await pass(0);
  };

  it('says when a category is empty', async () => {
    await press('Fitness');
    expect(await screen.findByText('No products in this category for your area yet.')).toBeTruthy();
  });

  it("sends the first page's snapshot with later pages, and retries one that fails", async () => {
    standIn.products = Array.from({ length: 30 }, (_, n) => ({ ...VITAMIN_C, id: `p${n}` }));
    await open();
    act(() => standIn.setOffline(true));
    await act(async () => list().props.onEndReached());
    expect(screen.getByText("Couldn't load more products.")).toBeTruthy();

    act(() => standIn.setOffline(false));
    await pass(0);
    expect(standIn.callsTo('/products').at(-1).params).toMatchObject({
      page: 2,
      snapshot: 'first',
    });
    expect(list().props.data).toHaveLength(30);
  });

  it('marks an old price, and hides one past its keepUntil', async () => {
    const ago = (ms) => new Date(Date.now() - ms).toISOString();
    standIn.on(
      '/products',
      page([
        priced(VITAMIN_C, 123456, { lowestPriceStale: true, lowestPriceAt: ago(3.5 * DAY_MS) }),
        priced(VITAMIN_D, 50, { lowestPriceKeepUntil: ago(1000) }),
      ]),
    );
    await open();
    expect(screen.getByLabelText(/Vitamin C.*₹1,23,456, old price, 3 days ago/)).toBeTruthy();
    expect(screen.queryByText('₹50')).toBeNull();
  });

  describe('while prices arrive', () => {
    beforeEach(async () => {
      const pending = priced(VITAMIN_D, null, { pricePending: true });
      standIn.on('/products', page([priced(VITAMIN_C, 200), pending]));
      standIn.on('/products/prices', page([priced(VITAMIN_D, 30.5)]));
      await open();
    });

    it('keeps an untouched list in order, and stops asking once all are in', async () => {
      expect(rows()[1]).toContain('Checking prices');
      await pass(6000);
      expect(rows()[0]).toMatch(/Vitamin D3.*₹30\.50/);
      expect(standIn.callsTo('/products/prices').map((call) => call.params.ids)).toEqual([
        VITAMIN_D.id,
      ]);
    });

    it('moves no row after a touch, and offers to sort again', async () => {
      act(() => list().props.onTouchStart());
      await pass(2000);
      expect(rows()[1]).toMatch(/Vitamin D3.*₹30\.50/);
      expect(screen.getByLabelText('Sort with the new prices')).toBeTruthy();
    });
  });
});
