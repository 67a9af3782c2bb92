import assert from 'node:assert/strict';
import { it } from 'node:test';
import { assertAccessible } from './support/accessibility.js';
import { SMALL_PHONE, describeApp, enterPin, eventually, see } from './support/app.js';
import {
  DOLO,
  button,
  changePin,
  comparisonDone,
  goOffline,
  iconsLoaded,
  leaveBy,
} from './support/shopper.js';

describeApp('PIN entry and addresses', {}, (app) => {
  it('check 1: takes only a valid PIN with the disclaimer ticked, then opens Home', async (t) => {
    const { page } = await app.open(t, { pin: null });
    const field = page.getByLabel('Delivery PIN code');
    const understand = page.getByRole('checkbox', { name: 'I understand' });

    await field.fill('012345');
    await understand.click();
    await see(page, 'does not start with 0');
    assert.ok(await button(page, 'Continue').isDisabled());
    await assertAccessible(page);

    await understand.click();
    await field.fill('560001');
    await see(page, 'Bengaluru, Karnataka');
    assert.ok(await button(page, 'Continue').isDisabled());

    await understand.click();
    await button(page, 'Continue').click();
    await see(page, 'Categories');
    await see(page, '560001', { exact: true });

    await page.reload();
    await see(page, '560001', { exact: true });
  });

  it('keeps the checkbox still while the hint gives way to a place or an error', async (t) => {
    const { page } = await app.open(t, { viewport: SMALL_PHONE, pin: null });
    const held = [];
    await page.route('**/pins/*', (route) => held.push(route));
    const field = page.getByLabel('Delivery PIN code');
    const understand = page.getByRole('checkbox', { name: 'I understand' });
    const gap = async () => (await understand.boundingBox()).y - (await field.boundingBox()).y;
    const atFirst = await gap();
    const { y, height } = await understand.boundingBox();
    assert.ok(y + height < (await button(page, 'Continue').boundingBox()).y, 'in view at first');

    for (const [pin, answer, message] of [
      ['560001', (route) => route.continue(), 'Bengaluru, Karnataka'],
      ['744101', (route) => route.continue(), 'Andaman'],
      ['999999', (route) => route.continue(), "We don't have prices for this PIN"],
      ['400001', (route) => route.abort(), "Couldn't reach the server"],
    ]) {
      await field.fill(pin);
      await eventually(() => assert.equal(held.length, 1));
      const whileWaiting = await understand.boundingBox();
      await answer(held.pop());
      await see(page, message);
      assert.deepEqual(await understand.boundingBox(), whileWaiting, message);
      assert.equal(await gap(), atFirst, message);
    }

    await goOffline(page);
    await see(page, "You're offline");
    assert.equal(await gap(), atFirst);
    await field.fill('0');
    await see(page, 'does not start with 0');
    assert.equal(await gap(), atFirst);
  });

  it('moves nothing when the icon font arrives late', async (t) => {
    let release;
    const allowed = new Promise((resolve) => (release = resolve));
    const prepare = ({ page }) =>
      page.route('**/*.ttf*', (route) => allowed.then(() => route.continue()));
    const { page } = await app.open(t, { pin: null, prepare });
    const title = page.getByText('I understand');
    const before = await title.boundingBox();

    release();
    await iconsLoaded(page);
    assert.deepEqual(await title.boundingBox(), before);
  });

  it('keeps the old PIN when the new one is unserviceable', async (t) => {
    const { page } = await app.open(t);
    await changePin(page, '999999');
    await see(page, "We don't have prices for this PIN");
    await assertAccessible(page);

    await leaveBy(page, 'Back');
    await see(page, '560001', { exact: true });
  });

  it('explains being offline, and carries on when the connection returns', async (t) => {
    const { page, context } = await app.open(t);
    await goOffline(page);
    await changePin(page, '110001');
    await see(page, 'Connect to the internet so that we can check this PIN');

    await context.setOffline(false);
    await see(page, '110001', { exact: true });
  });

  it('returns to a linked product after the first PIN entry, with Home behind it', async (t) => {
    const { page } = await app.open(t, { path: DOLO });
    await comparisonDone(page);
    assert.equal(new URL(page.url()).pathname, DOLO);

    await leaveBy(page, 'Back');
    await see(page, 'Categories');
  });

  it('asks for the PIN only once when the first address is /pin', async (t) => {
    const { page } = await app.open(t, { path: '/pin', pin: null });
    await enterPin(page, '560001');
    await see(page, 'Categories');
  });

  it("follows the browser's Back, Forward and reload", async (t) => {
    const { page } = await app.open(t);
    await button(page, 'Medicines').click();
    await page.getByRole('radio', { name: 'Name' }).click();
    await page.getByTestId('product-row').first().click();
    await page.waitForURL('**/product/*');
    await see(page, 'Add reminder');
    const name = await page.getByRole('heading', { level: 1 }).innerText();

    await page.goBack();
    await page.getByRole('heading', { name: 'Medicines' }).waitFor();
    await page.goForward();
    await page.getByRole('heading', { name }).waitFor();
    await page.reload();
    await page.getByRole('heading', { name }).waitFor();
  });

  it('says so when an address names no product or category', async (t) => {
    const { page } = await app.open(t, { path: '/product/no-such-thing' });
    await see(page, 'Product not found');
    await assertAccessible(page);

    await page.goto('/category/sweets');
    await see(page, 'No such category');
  });
});
