import assert from 'node:assert/strict';
import { readdirSync } from 'node:fs';
import { it } from 'node:test';
import { setTimeout as wait } from 'node:timers/promises';
import { DAY_MS, MINUTE_MS, istDay, istDayStart } from '../rules/time.js';
import { needsShared, sharedPath } from '../server/testing/sharedData.js';
import { assertAccessible } from './support/accessibility.js';
import { describeApp, eventually, see } from './support/app.js';
import { serverWithFeeds, writeFeed } from './support/feeds.js';
import {
  DOLO,
  button,
  comparisonDone,
  offerStores,
  offerTexts,
  productRows,
  searchFor,
} from './support/shopper.js';

const THREE_DAYS_AGO = new Date(Date.now() - 3.1 * DAY_MS).toISOString();

const FEED = [
  'store,title,price,mrp,delivery_time,availability,captured',
  'netmeds,Dolo 650 Tablet 15 tablets,210,250,3 days,in stock,',
  'apollo,Dolo 650 Tablet 15 tablets,199,250,today,in stock,',
  'blinkit,Dolo 650 Tablet 15 tablets,199,250,10 min,in stock,',
  'apollo,Shelcal 500 Tablet 15 tablets,400,500,,in stock,',
  'netmeds,Shelcal 500 Tablet 15 tablets,400,400,,in stock,',
  'pharmeasy,Shelcal 500 Tablet 15 tablets,350,500,,out of stock,',
  `tata1mg,Shelcal 500 Tablet 15 tablets,300,500,,in stock,${THREE_DAYS_AGO}`,
];

/** The feed's "today" runs out as the day of its import ends in India, so that must not be near. */
async function serverForToday() {
  const left = istDayStart(istDay(Date.now()) + 1) - Date.now();
  if (left < 4 * MINUTE_MS) await wait(left + 1000);
  return serverWithFeeds([writeFeed(FEED)]);
}

describeApp('Product Detail on a feed', { startServer: serverForToday }, (app) => {
  it('check 2: orders by price, and equal prices by delivery time', async (t) => {
    const { page } = await app.open(t, { path: DOLO });
    await comparisonDone(page);
    const [first, second, third, ...rest] = await offerTexts(page);
    assert.match(first, /Cheapest.*Fastest.*Blinkit in 10 min ₹199 /);
    assert.match(second, /Apollo Pharmacy today ₹199 /);
    assert.match(third, /Netmeds in 3 days ₹210 /);
    assert.deepEqual(rest, []);
    assert.equal(await page.getByText('Sample prices').count(), 0);
  });

  it('check 3: shows a discount only below the MRP', async (t) => {
    const { page } = await app.open(t, { path: '/product/shelcal-500-tablet-15' });
    await comparisonDone(page);
    const offers = await offerTexts(page);
    assert.match(
      offers.find((text) => text.includes('Apollo')),
      /₹400 MRP ₹500 20% off/,
    );
    assert.doesNotMatch(
      offers.find((text) => text.includes('Netmeds')),
      /off|MRP/,
    );
  });

  it('puts sold-out and old offers last, with no badge, however cheap', async (t) => {
    const { page } = await app.open(t, { path: '/product/shelcal-500-tablet-15' });
    await comparisonDone(page);
    const [, , soldOut, old] = await offerTexts(page);
    assert.match(soldOut, /^PE PharmEasy Out of stock ₹350/);
    assert.match(old, /Updated 3 days ago T1 Tata 1mg/);
    assert.doesNotMatch(old, /Cheapest/);
    assert.match(await page.getByTestId('summary-bar').innerText(), /₹400/);
    await assertAccessible(page);
  });

  it('offers ten search links, and no verdict, when no store can be asked', async (t) => {
    const { page, storeVisits } = await app.open(t, { path: '/product/dolo-500-tablet-15' });
    await see(page, 'See the price at each store');
    assert.equal(await page.getByTestId('other-store').count(), 10);
    assert.equal(await page.getByText('Not available at your PIN').count(), 0);
    await assertAccessible(page);

    await button(page, 'Search at Amazon').click();
    await eventually(() => assert.match(storeVisits.join(), /amazon\.in\/s\?k=dolo/i));
  });
});

const realListings = () =>
  serverWithFeeds(
    readdirSync(sharedPath('listings')).map((name) => sharedPath(`listings/${name}`)),
  );

describeApp('Real listings', { startServer: realListings, ...needsShared('listings') }, (app) => {
  it("shows Dolo 650 at Apollo and then Tata 1mg, each with its age and Dolo's own link", async (t) => {
    const { page, storeVisits } = await app.open(t);
    await searchFor(page, 'dolo 650');
    const row = productRows(page).and(page.getByLabel(/^Dolo.650.*, 15 tablets/));
    await row.waitFor();
    assert.match(await row.innerText(), /₹30\.15\s+old price, .+ ago/);
    await row.click();
    await comparisonDone(page);

    assert.deepEqual(await offerStores(page), ['Apollo Pharmacy', 'Tata 1mg']);
    const [apollo, tata] = await offerTexts(page);
    assert.match(apollo, /Updated \d+ (year|month)s? ago.*₹30\.15/);
    assert.match(tata, /Updated \d+ (year|month)s? ago.*₹34\.27/);

    for (const [index, store] of ['Apollo Pharmacy', 'Tata 1mg'].entries()) {
      await button(page, `Go to store: ${store}`).click();
      await eventually(() => assert.match(storeVisits[index], /dolo[-%]/i));
    }
    assert.match(storeVisits[0], /^https:\/\/www\.apollopharmacy\.in\/otc\/dolo-650/);
    assert.match(storeVisits[1], /^https:\/\/www\.1mg\.com\//);
  });
});
