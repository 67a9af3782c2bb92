import assert from 'node:assert/strict';
import path from 'node:path';
import { it } from 'node:test';
import { openDatabase } from '../server/db/index.js';
import { assertAccessible } from './support/accessibility.js';
import { describeApp, eventually, sampleServer, see } from './support/app.js';
import {
  DOLO,
  button,
  comparisonDone,
  goOffline,
  leaveBy,
  offerStores,
  offerTexts,
  searchFor,
} from './support/shopper.js';

const goTo = (page, store) => button(page, `Go to store: ${store}`).click();

describeApp('Product Detail in the sample market', {}, (app) => {
  async function recordedVisits(pin) {
    const db = await openDatabase({ file: path.join(app.server.dataDir, 'sample.db') });
    try {
      return await db('outbound_events')
        .where({ pin })
        .select('product_id', 'store_id', 'install_id');
    } finally {
      await db.destroy();
    }
  }

  const queuedVisits = (page) =>
    page.evaluate(() => JSON.parse(localStorage['supplement-prices/outbound']).state.events);

  it('shows labelled offers from minutes to days, cheapest first, with the answer in one screen', async (t) => {
    const { page } = await app.open(t);
    await app.server.hearAllStores(DOLO, '560001');
    await searchFor(page, 'dolo 650');
    await page.getByRole('button', { name: /^Dolo 650 Tablet, 15 tablets/ }).click();
    await comparisonDone(page);
    await see(page, 'Sample prices, not real offers');
    await see(page, 'may require a prescription');

    const offers = (await offerTexts(page)).filter((text) => !text.includes('Out of stock'));
    const prices = offers.map((text) => Number(/₹([\d.]+)/.exec(text)[1]));
    assert.deepEqual(
      prices,
      prices.toSorted((a, b) => a - b),
    );
    assert.match(offers.join(), /in \d+ min/);
    assert.match(offers.join(), /in \d+ days \(estimate\)/);

    const highlights = page.getByTestId('highlights');
    assert.match(await highlights.innerText(), /Cheapest[^]*Fastest[^]*₹[\d.]+ more, in\s\d+\smin/);
    const firstOffer = await page.getByTestId('offer').first().boundingBox();
    const bar = await page.getByTestId('summary-bar').boundingBox();
    assert.ok(firstOffer.y + firstOffer.height < bar.y);
  });

  it('check 11: opens the store and records one event', async (t) => {
    const { page, storeVisits } = await app.open(t, { path: DOLO, pin: '560002' });
    await comparisonDone(page);
    await goTo(page, 'Apollo Pharmacy');

    await eventually(async () => {
      assert.match(storeVisits.join(' '), /^https:\/\/www\.apollopharmacy\.in\/\S+$/);
      assert.deepEqual(await queuedVisits(page), []);
    });
    assert.deepEqual(await recordedVisits('560002'), [
      { product_id: 'dolo-650-tablet-15', store_id: 'apollo', install_id: null },
    ]);
  });

  it('keeps a visit that could not be sent across a restart, and records it once', async (t) => {
    const { page } = await app.open(t, { path: DOLO, pin: '560003' });
    await comparisonDone(page);
    // The server takes the event, but its reply is lost, and later tries do not get through.
    await page.route('**/outbound', (route) => route.abort());
    await page.route('**/outbound', (route) => route.fetch().then(() => route.abort()), {
      times: 1,
    });
    const lost = page.waitForEvent('requestfailed', (request) =>
      request.url().endsWith('/outbound'),
    );
    await goTo(page, 'Netmeds');
    await lost;
    await page.reload();
    await comparisonDone(page);
    assert.equal((await queuedVisits(page)).length, 1);

    await page.unroute('**/outbound');
    await page.reload();
    await eventually(async () => assert.deepEqual(await queuedVisits(page), []));
    assert.equal((await recordedVisits('560003')).length, 1);
  });

  it('sorts by speed and keeps only fast delivery, with the Space key', async (t) => {
    const { page } = await app.open(t, { path: DOLO });
    await comparisonDone(page);
    await page.getByRole('radio', { name: 'Fastest' }).press('Space');
    await page.getByRole('checkbox', { name: 'Fast delivery only' }).press('Space');
    await see(page, /^Fastest · /);
    await page.getByRole('checkbox', { checked: true }).waitFor();

    const minutes = (await offerTexts(page)).map((text) => Number(/in (\d+) min/.exec(text)[1]));
    assert.ok(minutes.length >= 2);
    assert.deepEqual(
      minutes,
      minutes.toSorted((a, b) => a - b),
    );
  });

  it('names the next fastest, and each reason, at a remote PIN', async (t) => {
    const { page } = await app.open(t, { path: DOLO, pin: '797112' });
    await comparisonDone(page);
    await page.getByRole('checkbox', { name: 'Fast delivery only' }).click();
    await see(page, /Next fastest: .+, in \d+ days?/);
    await page.getByRole('button', { name: /without a price/ }).click();
    const blinkit = page.getByTestId('other-store').filter({ hasText: 'Blinkit' });
    assert.match(await blinkit.innerText(), /doesn't deliver to your PIN/i);
    await assertAccessible(page);
  });

  it("dates Amazon's price and has its notices one tap away", async (t) => {
    const stores = await (await fetch(`${app.server.url}/stores`)).json();
    const { notices } = stores.find(({ id }) => id === 'amazon');
    assert.ok(notices.length > 0);

    const { page } = await app.open(t, { path: DOLO });
    await comparisonDone(page);
    await page
      .getByRole('button', { name: /As of \d+ \w+ \d{4}.+IST.+Details from Amazon/ })
      .click();
    for (const notice of notices) await see(page, notice);
    await assertAccessible(page);
  });

  it('shows other packs with their unit prices, and opens one', async (t) => {
    const path = '/product/muscleblaze-biozyme-performance-whey-rich-chocolate-1kg';
    const { page } = await app.open(t, { path });
    await comparisonDone(page);
    await page.getByRole('button', { name: /^2 kg.*\/100 g/ }).click();
    await page.waitForURL('**/*-rich-chocolate-2kg');
    await page.getByRole('button', { name: /^2 kg.*Shown now/ }).waitFor();
  });

  it('shares the comparison as text that still says the prices are samples', async (t) => {
    const permissions = ['clipboard-read', 'clipboard-write'];
    const prepare = ({ page }) => page.addInitScript(() => delete Navigator.prototype.share);
    const { page } = await app.open(t, { path: DOLO, permissions, prepare });
    await comparisonDone(page);
    await button(page, 'Share this comparison').click();
    await see(page, 'Copied');
    const text = await page.evaluate(() => navigator.clipboard.readText());
    assert.match(text, /^Sample prices, not real offers\n\nDolo 650 Tablet, 15 tablets\n.*560001/);
    for (const store of await offerStores(page)) assert.ok(text.includes(`${store}: ₹`));
  });

  it('check 4: offline after 31 minutes, shows cached offers as outdated, and still opens a store', async (t) => {
    const prepare = ({ context }) => context.clock.install();
    const { page, context, storeVisits } = await app.open(t, {
      path: DOLO,
      pin: '560004',
      prepare,
    });
    await comparisonDone(page);
    const stores = await offerStores(page);
    await leaveBy(page, 'Back');

    await goOffline(page);
    await page.clock.fastForward('31:00');
    await page.getByTestId('recent-product').click();
    await see(page, /Prices may be outdated \(updated 3\d min ago\)/);
    assert.deepEqual((await offerStores(page)).sort(), stores.sort());
    assert.doesNotMatch((await offerTexts(page)).join(), /Cheapest|Fastest/);
    assert.equal(await page.getByTestId('summary-bar').count(), 0);
    await assertAccessible(page);

    await goTo(page, 'Netmeds');
    await eventually(() => assert.match(storeVisits.join(), /netmeds\.com/));
    await context.setOffline(false);
    await eventually(async () => assert.equal((await recordedVisits('560004')).length, 1));
  });
});

const startServer = () => sampleServer({ SAMPLE_FAULTS: 'apollo:500' });

describeApp('Product Detail when a store fails', { startServer }, (app) => {
  it('says that the store did not answer, and asks again on Retry', async (t) => {
    const { page } = await app.open(t, { path: DOLO });
    await page.getByRole('button', { name: /didn't answer/ }).click();
    const apollo = page.getByTestId('other-store').filter({ hasText: 'Apollo' });
    assert.match(await apollo.innerText(), /Didn't answer/);
    await assertAccessible(page);

    const askedAgain = page.waitForRequest('**/offers?*');
    await button(page, 'Retry Apollo Pharmacy').click();
    await askedAgain;
  });
});
