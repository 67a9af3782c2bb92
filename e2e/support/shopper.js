import { see } from './app.js';

export const DOLO = '/product/dolo-650-tablet-15';

export const button = (page, name) => page.getByRole('button', { name, exact: true });

export const productRows = (page) => page.getByTestId('product-row').filter({ visible: true });

/** Each offer's text on one line, from top to bottom. */
export const offerTexts = async (page) =>
  (await page.getByTestId('offer').allInnerTexts()).map((text) => text.replace(/\s+/g, ' '));

export const offerStores = (page) => page.getByTestId('offer').locator('h2').allInnerTexts();

export const comparisonDone = (page) => see(page, 'Prices last updated');

export const openTab = (page, name) => page.getByRole('tab', { name }).click();

/** Presses a button that closes the screen, and waits for the browser's history to follow. */
export async function leaveBy(page, name) {
  const from = await page.evaluate(() => location.href);
  await button(page, name).click();
  await page.waitForFunction((address) => location.href !== address, from);
}

export const iconsLoaded = (page) =>
  page.waitForFunction(() => [...document.fonts].some((font) => font.status === 'loaded'));

/** Cuts the connection once the icon font is in, since its library throws if it cannot load. */
export async function goOffline(page) {
  await iconsLoaded(page);
  await page.context().setOffline(true);
}

export async function searchFor(page, text) {
  await openTab(page, 'Search');
  await page.getByRole('searchbox').fill(text);
}

export async function changePin(page, pin) {
  await page.getByRole('button', { name: /^Change PIN/ }).click();
  await page.getByLabel('Delivery PIN code').fill(pin);
  await button(page, 'Continue').click();
}

/** Scrolls the visible list by a little less than its height, and says whether there is more. */
export const scrollDown = (page) =>
  page.evaluate(() => {
    const list = [...document.querySelectorAll('div')].findLast(
      (div) => getComputedStyle(div).overflowY === 'auto' && div.checkVisibility(),
    );
    list.scrollTop += list.clientHeight * 0.8;
    return list.scrollTop + list.clientHeight < list.scrollHeight - 1;
  });
