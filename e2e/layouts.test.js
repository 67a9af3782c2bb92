import assert from 'node:assert/strict';
import { it } from 'node:test';
import { assertAccessible } from './support/accessibility.js';
import { PHONE, SMALL_PHONE, TABLET, describeApp, enterPin, see } from './support/app.js';
import { button, comparisonDone, leaveBy, productRows, searchFor } from './support/shopper.js';

const WHEY = {
  id: 'on-gold-standard-100-whey-double-rich-chocolate-2lb',
  label: /Double Rich Chocolate, 2 lb/,
};

describeApp('Every screen of the shopping path', {}, (app) => {
  for (const viewport of [SMALL_PHONE, PHONE, TABLET]) {
    it(`is accessible and fits at ${viewport.width} dp`, async (t) => {
      const { page } = await app.open(t, { viewport, pin: null });
      await see(page, 'I understand');
      await assertAccessible(page);

      await enterPin(page, '560001');
      await assertAccessible(page);

      await button(page, 'Protein').click();
      await see(page, 'lowest price', { exact: true });
      await assertAccessible(page);
      await leaveBy(page, 'Back');

      await app.server.hearAllStores(`/product/${WHEY.id}`, '560001');
      await searchFor(page, 'gold standard double rich');
      const whey = productRows(page).and(page.getByLabel(WHEY.label));
      await whey.waitFor();
      await assertAccessible(page);

      await whey.click();
      await comparisonDone(page);
      await button(page, 'Save').click();
      await assertAccessible(page);
      const highlights = await page.getByTestId('highlights').boundingBox();
      const offer = await page.getByTestId('offer').first().boundingBox();
      assert.equal(offer.x > highlights.x + highlights.width, viewport === TABLET);

      await page.getByRole('button', { name: /^Best offer/ }).click();
      await see(page, 'Listed as');
      await assertAccessible(page);

      await page.goto('/');
      await see(page, 'Recently viewed');
      await assertAccessible(page);
    });
  }
});
