import assert from 'node:assert/strict';
import { it } from 'node:test';
import { assertAccessible } from './support/accessibility.js';
import { describeApp, eventually, see } from './support/app.js';
import {
  DOLO,
  button,
  comparisonDone,
  goOffline,
  leaveBy,
  productRows,
  scrollDown,
  searchFor,
} from './support/shopper.js';

const labels = (rows) => rows.evaluateAll((all) => all.map((row) => row.ariaLabel));
const priceIn = (label) => Number(/₹([\d,.]+)/.exec(label)?.[1].replaceAll(',', ''));

describeApp('Search, categories and Home', {}, (app) => {
  it('check 7: searches for two letters, and sends nothing for one', async (t) => {
    const { page } = await app.open(t, { prepare: ({ context }) => context.clock.install() });
    const queries = [];
    page.on('request', (request) => {
      const { pathname, searchParams } = new URL(request.url());
      if (pathname === '/products/search') queries.push(searchParams.get('q'));
    });

    await searchFor(page, 'v');
    await page.getByRole('searchbox').press('Enter');
    await page.clock.runFor(2000);
    await page.getByRole('searchbox').fill('vi');
    await productRows(page).first().waitFor();
    assert.deepEqual([...new Set(queries)], ['vi']);
  });

  it('starts a new search at its first result', async (t) => {
    const { page } = await app.open(t);
    await searchFor(page, 'tablet');
    await productRows(page).nth(9).waitFor();
    await scrollDown(page);
    await eventually(async () => assert.ok((await productRows(page).first().boundingBox()).y < 0));

    await page.getByRole('searchbox').fill('whey');
    await eventually(async () => {
      assert.match(await productRows(page).first().innerText(), /Protein|Whey/i);
      assert.ok((await productRows(page).first().boundingBox()).y > 0);
    });
  });

  it('suggests scanning when nothing matches, and remembers a submitted search', async (t) => {
    const { page } = await app.open(t);
    await searchFor(page, 'zzqqx');
    await see(page, 'No matches');
    await button(page, 'Scan the pack').waitFor();
    await assertAccessible(page);

    const submitted = page.waitForRequest(/submit=1/);
    await page.getByRole('searchbox').press('Enter');
    await submitted;
    await button(page, 'Clear search').click();
    await button(page, 'zzqqx').waitFor();
    await assertAccessible(page);
  });

  it('fills prices in as they come, in order, and calls them samples', async (t) => {
    const { page } = await app.open(t);
    await button(page, 'Minerals').click();
    await see(page, 'Sample prices, not real offers');
    await eventually(async () => {
      const prices = (await labels(productRows(page))).slice(0, 8).map(priceIn);
      assert.ok(prices.every((price) => price > 0));
      assert.deepEqual(
        prices,
        prices.toSorted((a, b) => a - b),
      );
    });
  });

  it('pages through a whole category with no row lost or repeated', async (t) => {
    const expected = [];
    for (let page = 1, more = true; more; page++) {
      const address = `${app.server.url}/products?category=vitamins&sort=name&page=${page}`;
      const { items, hasMore } = await (await fetch(address)).json();
      expected.push(...items.map(({ name, packSize }) => `${name}, ${packSize}`));
      more = hasMore;
    }
    assert.ok(expected.length > 40);

    const { page } = await app.open(t, { path: '/category/vitamins' });
    await productRows(page).first().waitFor();
    const seen = new Set();
    await eventually(async () => {
      const mounted = (await labels(productRows(page))).map((label) => label.split(' · ')[0]);
      if (new Set(mounted).size < mounted.length) seen.add('a repeated row');
      mounted.forEach((name) => seen.add(name));
      // Only scroll past rows that have been drawn.
      if ((await productRows(page).last().boundingBox())?.y > 600) await scrollDown(page);
      assert.deepEqual([...seen].sort(), expected.toSorted());
    });
  });

  it('keeps saved and recent products, which open offline', async (t) => {
    const { page } = await app.open(t, { path: DOLO });
    await comparisonDone(page);
    await button(page, 'Save').click();
    await page.goto('/');
    await page.getByTestId('recent-product').waitFor();

    await goOffline(page);
    await see(page, "You're offline");
    await assertAccessible(page);
    await productRows(page).click();
    await page.getByTestId('offer').first().waitFor();

    await button(page, 'Remove from saved').click();
    await leaveBy(page, 'Back');
    await see(page, 'Tap the heart on a product');
  });

  it("does not let one of the browser's tabs undo another's save", async (t) => {
    const { page, context } = await app.open(t);
    const other = await context.newPage();
    await other.goto(DOLO);
    await button(other, 'Save').click();
    await productRows(page).waitFor();
  });

  it('says that a list needs a connection, and loads it when there is one', async (t) => {
    const { page, context } = await app.open(t);
    await goOffline(page);
    await button(page, 'Protein').click();
    await button(page, 'Try again').waitFor();
    await assertAccessible(page);

    await context.setOffline(false);
    await productRows(page).first().waitFor();
  });
});
